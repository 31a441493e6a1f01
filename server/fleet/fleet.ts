import type { Driver, DriverInput, Fleet, Tanker, TankerInput } from '../../domain/schemas/fleet';
import { requireMobile } from '../auth/mobile';
import type { Context } from '../context';
import { flag, type Row } from '../db/tables';
import { newId } from '../db/values';
import { notFound, Refusal } from '../refusal';

function presentTanker({ id, hydrantId, plateNo, size, active }: Row<'tankers'>): Tanker {
  return { id, hydrantId, plateNo, size, active: active === 1 };
}

const presentDriver = (row: Row<'drivers'>): Driver => ({ ...row, active: row.active === 1 });

export async function readFleet({ db }: Context, hydrantId: string): Promise<Fleet> {
  const [tankers, drivers] = await Promise.all([
    db.selectFrom('tankers').selectAll().where('hydrantId', '=', hydrantId).orderBy('plateKey').execute(),
    db.selectFrom('drivers').selectAll().where('hydrantId', '=', hydrantId).orderBy('name').execute(),
  ]);
  return { tankers: tankers.map(presentTanker), drivers: drivers.map(presentDriver) };
}

/** "JU-1234" and "JU 1234" are one tanker. */
const plateKey = (plateNo: string): string => plateNo.replace(/[^\p{L}\p{N}]/gu, '');
const optionalFlag = (value?: boolean) => (value === undefined ? undefined : flag(value));

const duplicates = {
  tanker: { message: 'A tanker with this number plate is already in the fleet.', field: 'plateNo' },
  driver: { message: 'A driver with this name and number is already in the fleet.', field: 'phone' },
};

async function saved<R>(ctx: Context, what: keyof typeof duplicates, write: Promise<R | undefined>): Promise<R> {
  const row = await write.catch((error: unknown) => {
    const { message, field } = duplicates[what];
    throw ctx.dialect.isUniqueViolation(error) ? new Refusal('already_exists', message, { field }) : error;
  });
  if (!row) throw notFound(what);
  return row;
}

export async function addTanker(ctx: Context, hydrantId: string, input: TankerInput): Promise<Tanker> {
  const { plateNo, size, active = true } = input;
  const insert = ctx.db
    .insertInto('tankers')
    .values({ id: newId(), hydrantId, plateNo, plateKey: plateKey(plateNo), size, active: flag(active) });
  return presentTanker(await saved(ctx, 'tanker', insert.returningAll().executeTakeFirst()));
}

export async function updateTanker(
  ctx: Context,
  hydrantId: string,
  id: string,
  { plateNo, size, active }: Partial<TankerInput>,
): Promise<Tanker> {
  const update = ctx.db
    .updateTable('tankers')
    // Setting hydrantId to itself keeps an empty patch a valid statement.
    .set({ hydrantId, plateNo, plateKey: plateNo && plateKey(plateNo), size, active: optionalFlag(active) })
    .where((eb) => eb.and({ id, hydrantId }));
  return presentTanker(await saved(ctx, 'tanker', update.returningAll().executeTakeFirst()));
}

export async function addDriver(ctx: Context, hydrantId: string, input: DriverInput): Promise<Driver> {
  const { name, active = true } = input;
  const phone = requireMobile(input.phone, ctx.city.country, 'phone');
  const insert = ctx.db.insertInto('drivers').values({ id: newId(), hydrantId, name, phone, active: flag(active) });
  return presentDriver(await saved(ctx, 'driver', insert.returningAll().executeTakeFirst()));
}

export async function updateDriver(
  ctx: Context,
  hydrantId: string,
  id: string,
  { name, phone, active }: Partial<DriverInput>,
): Promise<Driver> {
  const mobile = phone && requireMobile(phone, ctx.city.country, 'phone');
  const update = ctx.db
    .updateTable('drivers')
    .set({ hydrantId, name, phone: mobile, active: optionalFlag(active) })
    .where((eb) => eb.and({ id, hydrantId }));
  return presentDriver(await saved(ctx, 'driver', update.returningAll().executeTakeFirst()));
}
