import type { Driver, DriverInput, Fleet, Tanker, TankerInput } from '../../domain/schemas/fleet';
import { requireMobile } from '../core/mobile';
import type { Context } from '../core/context';
import { flag, type Db, type Reader, type Row } from '../db/tables';
import { invalid, notFound, Refusal } from '../refusal';
import { writeOnce, type Attempt } from '../core/once';
import { edited } from '../core/versions';

type Patch<Input> = Partial<Input> & { version?: number };

const present = <R extends Row<'tankers' | 'drivers'>>(row: R) => ({ ...row, active: row.active === 1 });
const optionalFlag = (value?: boolean) => (value === undefined ? undefined : flag(value));

const tankersOf = (db: Reader, hydrantId: string) =>
  db.selectFrom('tankers').selectAll().where('hydrantId', '=', hydrantId);
const driversOf = (db: Reader, hydrantId: string) =>
  db.selectFrom('drivers').selectAll().where('hydrantId', '=', hydrantId);

export async function readFleet({ db }: Context, hydrantId: string): Promise<Fleet> {
  const [tankers, drivers] = await Promise.all([
    tankersOf(db, hydrantId).orderBy('plateKey').execute(),
    driversOf(db, hydrantId).orderBy('name').execute(),
  ]);
  return { tankers: tankers.map(present), drivers: drivers.map(present) };
}

/** Makes changes to one hydrant's fleet take turns, so that two clerks cannot add the same member. */
async function lockFleet({ dialect }: Context, trx: Db, hydrantId: string): Promise<void> {
  await trx.selectFrom('hydrants').select('id').where('id', '=', hydrantId).modifyEnd(dialect.lockRows).execute();
}

/** The plate's letters and digits, by which "JU-1234" and "JU 1234" are one tanker. No other may have them. */
async function freePlateKey(trx: Db, { id, hydrantId, plateNo }: Pick<Tanker, 'id' | 'hydrantId' | 'plateNo'>) {
  const plateKey = plateNo.replace(/[^\p{L}\p{N}]/gu, '');
  if (!plateKey) throw invalid((say) => say.staff.fleet.emptyPlate, 'plateNo');
  if (await tankersOf(trx, hydrantId).where('plateKey', '=', plateKey).where('id', '!=', id).executeTakeFirst()) {
    throw new Refusal('already_exists', (say) => say.staff.fleet.samePlate, {
      field: 'plateNo',
    });
  }
  return plateKey;
}

/** Two drivers may share a tanker's phone, but not their name as well. */
async function checkNewDriver(trx: Db, { id, hydrantId, name, phone }: Omit<Driver, 'active' | 'version'>) {
  const sharing = await driversOf(trx, hydrantId).where('phone', '=', phone).where('id', '!=', id).execute();
  if (sharing.some((other) => other.name.localeCompare(name, 'en', { sensitivity: 'base' }) === 0)) {
    throw new Refusal('already_exists', (say) => say.staff.fleet.sameDriver, {
      field: 'phone',
    });
  }
}

export function addTanker(ctx: Context, hydrantId: string, input: TankerInput, attempt: Attempt) {
  return writeOnce<Tanker>(ctx, attempt, {
    async write(trx, id) {
      await lockFleet(ctx, trx, hydrantId);
      const tanker = { ...input, id, hydrantId, active: flag(input.active ?? true) };
      const plateKey = await freePlateKey(trx, tanker);
      await trx
        .insertInto('tankers')
        .values({ ...tanker, plateKey })
        .execute();
    },
    read: async (id) => present(await tankersOf(ctx.db, hydrantId).where('id', '=', id).executeTakeFirstOrThrow()),
    describe: ({ plateNo, size }, say) => `${plateNo}, ${say.size(size)}`,
  });
}

export function updateTanker(ctx: Context, hydrantId: string, id: string, patch: Patch<TankerInput>): Promise<Tanker> {
  return ctx.transact(async (trx) => {
    await lockFleet(ctx, trx, hydrantId);
    const tanker = await tankersOf(trx, hydrantId).where('id', '=', id).executeTakeFirst();
    if (!tanker) throw notFound('tanker');
    const columns = edited(tanker, { ...patch, active: optionalFlag(patch.active) }, () => tanker.plateNo);
    if (columns?.plateNo) columns.plateKey = await freePlateKey(trx, { ...tanker, ...columns });
    if (columns) await trx.updateTable('tankers').set(columns).where('id', '=', id).execute();
    return present({ ...tanker, ...columns });
  });
}

export function addDriver(ctx: Context, hydrantId: string, input: DriverInput, attempt: Attempt) {
  const phone = requireMobile(input.phone, ctx.city.country, 'phone');
  return writeOnce<Driver>(ctx, attempt, {
    async write(trx, id) {
      await lockFleet(ctx, trx, hydrantId);
      const driver = { ...input, id, hydrantId, phone, active: flag(input.active ?? true) };
      await checkNewDriver(trx, driver);
      await trx.insertInto('drivers').values(driver).execute();
    },
    read: async (id) => present(await driversOf(ctx.db, hydrantId).where('id', '=', id).executeTakeFirstOrThrow()),
    describe: (driver) => `${driver.name}, ${driver.phone}`,
  });
}

export function updateDriver(ctx: Context, hydrantId: string, id: string, patch: Patch<DriverInput>): Promise<Driver> {
  const phone = patch.phone && requireMobile(patch.phone, ctx.city.country, 'phone');
  return ctx.transact(async (trx) => {
    await lockFleet(ctx, trx, hydrantId);
    const driver = await driversOf(trx, hydrantId).where('id', '=', id).executeTakeFirst();
    if (!driver) throw notFound('driver');
    const columns = edited(driver, { ...patch, phone, active: optionalFlag(patch.active) }, () => driver.name);
    if (columns?.name || columns?.phone) await checkNewDriver(trx, { ...driver, ...columns });
    if (columns) await trx.updateTable('drivers').set(columns).where('id', '=', id).execute();
    return present({ ...driver, ...columns });
  });
}
