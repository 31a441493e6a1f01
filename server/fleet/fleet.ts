import { plateKeyOf } from '../../domain/numbers';
import type { Driver, DriverInput, Fleet, Tanker, TankerInput } from '../../domain/schemas/fleet';
import type { Language } from '../../domain/words';
import { scopeOf, type Actor, type Scope } from '../core/access/actors';
import type { Context } from '../core/context';
import { checkLanguage, languageIn } from '../core/loadedCity/language';
import { requireMobile } from '../core/lookup/mobile';
import { writeAudit } from '../core/writes/audit';
import { writeOnce, type Attempt } from '../core/writes/idempotency';
import { edited } from '../core/writes/versions';
import { flag, type Db, type Reader, type Row } from '../db/tables';
import { invalid, Refusal } from '../refusal';
import { dutiesAt } from './duties';
import { lockFleet, lockMember } from './locks';

type Patch<Input> = Partial<Input> & { version?: number };

export async function languageOfDriver({ city }: Context, db: Reader, id: string | null): Promise<Language> {
  return languageIn(
    city,
    (await db.selectFrom('drivers').select('language').where('id', '=', id).executeTakeFirst())?.language,
  );
}

type MemberRow = Row<'tankers' | 'drivers'>;

const presentWith = <R extends MemberRow>(dutiesOf: Awaited<ReturnType<typeof dutiesAt>>, row: R) => ({
  ...dutiesOf(row.id),
  ...row,
  active: row.active === 1,
});

const present = async <R extends MemberRow>(db: Reader, row: R) => presentWith(await dutiesAt(db, row.hydrantId), row);

const tankersIn = (db: Reader, match: Scope & { id?: string }) =>
  db
    .selectFrom('tankers')
    .selectAll()
    .where((eb) => eb.and(match));
const driversIn = (db: Reader, match: Scope & { id?: string }) =>
  db
    .selectFrom('drivers')
    .selectAll()
    .where((eb) => eb.and(match));

type Member = Omit<Row<'tankers'>, 'version' | 'plateKey'> | Omit<Row<'drivers'>, 'version'>;

function factsOf(member: Member) {
  const { hydrantId, active } = member;
  const own =
    'plateNo' in member
      ? { plateNo: member.plateNo, size: member.size, owner: member.owner, driverId: member.driverId }
      : { name: member.name, phone: member.phone, language: member.language };
  return { ...own, hydrantId, active: active === 1 };
}

async function record(ctx: Context, trx: Db, actor: Actor, after: Member, before?: Member): Promise<void> {
  const [kind, label] = 'plateNo' in after ? (['tanker', after.plateNo] as const) : (['driver', after.name] as const);
  const values = { before: before && factsOf(before), after: factsOf(after) };
  await writeAudit({ trx, actor, now: ctx.now() }, { kind, recordId: after.id, label, ...values });
}

export async function readFleet({ db }: Context, actor: Actor, hydrantId?: string): Promise<Fleet> {
  const [dutiesOf, tankers, drivers] = await Promise.all([
    dutiesAt(db, scopeOf(actor, hydrantId).hydrantId),
    tankersIn(db, scopeOf(actor, hydrantId)).orderBy('plateKey').execute(),
    driversIn(db, scopeOf(actor, hydrantId)).orderBy('name').execute(),
  ]);
  return {
    tankers: tankers.map((row) => presentWith(dutiesOf, row)),
    drivers: drivers.map((row) => presentWith(dutiesOf, row)),
  };
}

async function freePlateKey(trx: Db, { id, hydrantId, plateNo }: Pick<Tanker, 'id' | 'hydrantId' | 'plateNo'>) {
  const plateKey = plateKeyOf(plateNo);
  if (!plateKey) throw invalid((say) => say.staff.fleet.emptyPlate, 'plateNo');
  if (await tankersIn(trx, { hydrantId }).where('plateKey', '=', plateKey).where('id', '!=', id).executeTakeFirst()) {
    throw new Refusal('already_exists', (say) => say.staff.fleet.samePlate, { field: 'plateNo' });
  }
  return plateKey;
}

const names = new Intl.Collator('en', { sensitivity: 'base' });
export const isSameName = (a: string, b: string): boolean => names.compare(a, b) === 0;

/** Two drivers may share a tanker's phone, but not their name as well. */
async function checkNewDriver(
  trx: Db,
  { id, hydrantId, name, phone }: Pick<Driver, 'id' | 'hydrantId' | 'name' | 'phone'>,
) {
  const sharing = await driversIn(trx, { hydrantId }).where('phone', '=', phone).where('id', '!=', id).execute();
  if (sharing.some((other) => isSameName(other.name, name))) {
    throw new Refusal('already_exists', (say) => say.staff.fleet.sameDriver, { field: 'phone' });
  }
}

async function checkUsualDriver(trx: Db, { hydrantId, driverId: id }: Pick<Tanker, 'hydrantId' | 'driverId'>) {
  if (id !== null && !(await driversIn(trx, { hydrantId, id }).executeTakeFirst()))
    throw invalid((say) => say.staff.crew.foreignDriver, 'driverId');
}

export function addTanker(ctx: Context, actor: Actor, input: TankerInput, attempt: Attempt) {
  return writeOnce<Tanker>(ctx, attempt, {
    async write(trx, id) {
      const hydrantId = await lockFleet(ctx, trx, scopeOf(actor, input.hydrantId));
      const tanker = {
        ...input,
        id,
        hydrantId,
        owner: input.owner || null,
        driverId: input.driverId || null,
        active: flag(input.active ?? true),
      };
      await checkUsualDriver(trx, tanker);
      const plateKey = await freePlateKey(trx, tanker);
      await trx
        .insertInto('tankers')
        .values({ ...tanker, plateKey })
        .execute();
      await record(ctx, trx, actor, tanker);
    },
    read: async (id) => present(ctx.db, await tankersIn(ctx.db, { id }).executeTakeFirstOrThrow()),
    describe: ({ plateNo, size }, say) => `${plateNo}, ${say.size(size, ctx.city.unit)}`,
  });
}

export function updateTanker(ctx: Context, actor: Actor, id: string, patch: Patch<TankerInput>): Promise<Tanker> {
  const { plateNo, size, active, hydrantId, version } = patch;
  return ctx.transact(async (trx) => {
    const tanker = await lockMember(ctx, trx, actor, 'tankers', { id, hydrantId });
    const isMoving = tanker.hydrantId !== (hydrantId ?? tanker.hydrantId);
    // Its usual driver stays behind.
    const losesDriver = patch.driverId === '' || (isMoving && (patch.driverId ?? tanker.driverId) === tanker.driverId);
    const driverId = losesDriver ? null : patch.driverId;
    const owner = patch.owner === '' ? null : patch.owner;
    const changes = { plateNo, size, owner, driverId, hydrantId, active: flag(active), version };
    const columns = edited(tanker, changes, () => tanker.plateNo);
    if (!columns) return present(trx, tanker);

    const after = { ...tanker, ...columns };
    await checkUsualDriver(trx, after);
    columns.plateKey = await freePlateKey(trx, after);
    await trx.updateTable('tankers').set(columns).where('id', '=', id).execute();
    await record(ctx, trx, actor, after, tanker);
    return present(trx, after);
  });
}

export function addDriver(ctx: Context, actor: Actor, input: DriverInput, attempt: Attempt) {
  const phone = requireMobile(input.phone, ctx.city.country, 'phone');
  checkLanguage(ctx.city, input.language);
  return writeOnce<Driver>(ctx, attempt, {
    async write(trx, id) {
      const hydrantId = await lockFleet(ctx, trx, scopeOf(actor, input.hydrantId));
      const driver = {
        ...input,
        id,
        hydrantId,
        phone,
        language: input.language ?? null,
        active: flag(input.active ?? true),
      };
      await checkNewDriver(trx, driver);
      await trx.insertInto('drivers').values(driver).execute();
      await record(ctx, trx, actor, driver);
    },
    read: async (id) => present(ctx.db, await driversIn(ctx.db, { id }).executeTakeFirstOrThrow()),
    describe: (driver) => `${driver.name}, ${driver.phone}`,
  });
}

export function updateDriver(ctx: Context, actor: Actor, id: string, patch: Patch<DriverInput>): Promise<Driver> {
  const { name, language, active, hydrantId, version } = patch;
  checkLanguage(ctx.city, language);
  const phone = patch.phone && requireMobile(patch.phone, ctx.city.country, 'phone');
  return ctx.transact(async (trx) => {
    const driver = await lockMember(ctx, trx, actor, 'drivers', { id, hydrantId });
    const columns = edited(
      driver,
      { name, phone, language, hydrantId, active: flag(active), version },
      () => driver.name,
    );
    if (!columns) return present(trx, driver);

    const after = { ...driver, ...columns };
    const isMoving = after.hydrantId !== driver.hydrantId;
    if (name || phone || isMoving) await checkNewDriver(trx, after);
    await trx.updateTable('drivers').set(columns).where('id', '=', id).execute();
    const usual = trx.updateTable('tankers').where('driverId', '=', id);
    if (isMoving) await usual.set((eb) => ({ driverId: null, version: eb('version', '+', 1) })).execute();
    await record(ctx, trx, actor, after, driver);
    return present(trx, after);
  });
}
