import type { Driver, DriverInput, Fleet, Tanker, TankerInput } from '../../domain/schemas/fleet';
import { putOnRecord } from '../core/audit';
import type { Context } from '../core/context';
import { requireMobile } from '../core/mobile';
import { writeOnce, type Attempt } from '../core/once';
import { edited } from '../core/versions';
import { scopeOf, type Actor, type Scope } from '../core/who';
import { flag, type Db, type Reader, type Row } from '../db/tables';
import { invalid, notFound, Refusal } from '../refusal';

type Patch<Input> = Partial<Input> & { version?: number };

const present = <R extends Row<'tankers' | 'drivers'>>(row: R) => ({ ...row, active: row.active === 1 });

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
    'plateNo' in member ? { plateNo: member.plateNo, size: member.size } : { name: member.name, phone: member.phone };
  return { ...own, hydrantId, active: active === 1 };
}

async function record(ctx: Context, trx: Db, actor: Actor, after: Member, before?: Member): Promise<void> {
  const [kind, label] = 'plateNo' in after ? (['tanker', after.plateNo] as const) : (['driver', after.name] as const);
  const values = { before: before && factsOf(before), after: factsOf(after) };
  await putOnRecord({ trx, actor, now: ctx.now() }, { kind, recordId: after.id, label, ...values });
}

export async function readFleet({ db }: Context, actor: Actor, hydrantId?: string): Promise<Fleet> {
  const [tankers, drivers] = await Promise.all([
    tankersIn(db, scopeOf(actor, hydrantId)).orderBy('plateKey').execute(),
    driversIn(db, scopeOf(actor, hydrantId)).orderBy('name').execute(),
  ]);
  return { tankers: tankers.map(present), drivers: drivers.map(present) };
}

/** Makes changes to one hydrant's fleet take turns, so that two clerks cannot add the same member. Gives its id. */
async function lockFleet({ dialect }: Context, trx: Db, { hydrantId }: Scope): Promise<string> {
  if (hydrantId === undefined) throw invalid((say) => say.staff.chooseHydrant, 'hydrantId');
  const hydrant = trx.selectFrom('hydrants').select('id').where('id', '=', hydrantId).modifyEnd(dialect.lockRows);
  if (!(await hydrant.executeTakeFirst())) throw notFound('hydrant');
  return hydrantId;
}

/** The member, read again once its fleet is locked. */
async function lockMember<R extends { hydrantId: string }>(
  ctx: Context,
  trx: Db,
  what: 'tanker' | 'driver',
  select: { executeTakeFirst(): Promise<R | undefined> },
): Promise<R> {
  const member = await select.executeTakeFirst();
  if (!member) throw notFound(what);
  await lockFleet(ctx, trx, member);
  return (await select.executeTakeFirst()) as R;
}

/** The plate's letters and digits, by which "JU-1234" and "JU 1234" are one tanker. No other may have them. */
async function freePlateKey(trx: Db, { id, hydrantId, plateNo }: Pick<Tanker, 'id' | 'hydrantId' | 'plateNo'>) {
  const plateKey = plateNo.replace(/[^\p{L}\p{N}]/gu, '');
  if (!plateKey) throw invalid((say) => say.staff.fleet.emptyPlate, 'plateNo');
  if (await tankersIn(trx, { hydrantId }).where('plateKey', '=', plateKey).where('id', '!=', id).executeTakeFirst()) {
    throw new Refusal('already_exists', (say) => say.staff.fleet.samePlate, { field: 'plateNo' });
  }
  return plateKey;
}

/** Two drivers may share a tanker's phone, but not their name as well. */
async function checkNewDriver(trx: Db, { id, hydrantId, name, phone }: Omit<Driver, 'active' | 'version'>) {
  const sharing = await driversIn(trx, { hydrantId }).where('phone', '=', phone).where('id', '!=', id).execute();
  if (sharing.some((other) => other.name.localeCompare(name, 'en', { sensitivity: 'base' }) === 0)) {
    throw new Refusal('already_exists', (say) => say.staff.fleet.sameDriver, { field: 'phone' });
  }
}

export function addTanker(ctx: Context, actor: Actor, input: TankerInput, attempt: Attempt) {
  return writeOnce<Tanker>(ctx, attempt, {
    async write(trx, id) {
      const hydrantId = await lockFleet(ctx, trx, scopeOf(actor, input.hydrantId));
      const tanker = { ...input, id, hydrantId, active: flag(input.active ?? true) };
      const plateKey = await freePlateKey(trx, tanker);
      await trx
        .insertInto('tankers')
        .values({ ...tanker, plateKey })
        .execute();
      await record(ctx, trx, actor, tanker);
    },
    read: async (id) => present(await tankersIn(ctx.db, { id }).executeTakeFirstOrThrow()),
    describe: ({ plateNo, size }, say) => `${plateNo}, ${say.size(size, ctx.city.unit)}`,
  });
}

export function updateTanker(ctx: Context, actor: Actor, id: string, patch: Patch<TankerInput>): Promise<Tanker> {
  const { plateNo, size, active, version } = patch;
  return ctx.transact(async (trx) => {
    const tanker = await lockMember(ctx, trx, 'tanker', tankersIn(trx, { ...scopeOf(actor, patch.hydrantId), id }));
    const columns = edited(tanker, { plateNo, size, active: flag(active), version }, () => tanker.plateNo);
    if (columns?.plateNo) columns.plateKey = await freePlateKey(trx, { ...tanker, ...columns });
    if (columns) await trx.updateTable('tankers').set(columns).where('id', '=', id).execute();
    if (columns) await record(ctx, trx, actor, { ...tanker, ...columns }, tanker);
    return present({ ...tanker, ...columns });
  });
}

export function addDriver(ctx: Context, actor: Actor, input: DriverInput, attempt: Attempt) {
  const phone = requireMobile(input.phone, ctx.city.country, 'phone');
  return writeOnce<Driver>(ctx, attempt, {
    async write(trx, id) {
      const hydrantId = await lockFleet(ctx, trx, scopeOf(actor, input.hydrantId));
      const driver = { ...input, id, hydrantId, phone, active: flag(input.active ?? true) };
      await checkNewDriver(trx, driver);
      await trx.insertInto('drivers').values(driver).execute();
      await record(ctx, trx, actor, driver);
    },
    read: async (id) => present(await driversIn(ctx.db, { id }).executeTakeFirstOrThrow()),
    describe: (driver) => `${driver.name}, ${driver.phone}`,
  });
}

export function updateDriver(ctx: Context, actor: Actor, id: string, patch: Patch<DriverInput>): Promise<Driver> {
  const { name, active, version } = patch;
  const phone = patch.phone && requireMobile(patch.phone, ctx.city.country, 'phone');
  return ctx.transact(async (trx) => {
    const driver = await lockMember(ctx, trx, 'driver', driversIn(trx, { ...scopeOf(actor, patch.hydrantId), id }));
    const columns = edited(driver, { name, phone, active: flag(active), version }, () => driver.name);
    if (columns?.name || columns?.phone) await checkNewDriver(trx, { ...driver, ...columns });
    if (columns) await trx.updateTable('drivers').set(columns).where('id', '=', id).execute();
    if (columns) await record(ctx, trx, actor, { ...driver, ...columns }, driver);
    return present({ ...driver, ...columns });
  });
}
