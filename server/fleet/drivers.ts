import type { Driver, DriverInput } from '../../domain/schemas/fleet';
import type { Language } from '../../domain/words';
import { scopeOf, type Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import { checkLanguage, languageIn } from '../core/loadedCity/language';
import { requireMobile } from '../core/lookup/mobile';
import { writeOnce, type Attempt } from '../core/writes/idempotency';
import { edited } from '../core/writes/versions';
import { flag, type Db, type Reader, type Row } from '../db/tables';
import { Refusal } from '../refusal';
import { dutiesAt } from './duties';
import { lockFleet, lockMember } from './locks';
import { driversIn, presentMember, recordMember, type Patch } from './members';

const present = async (db: Reader, row: Row<'drivers'>): Promise<Driver> =>
  presentMember(await dutiesAt(db, row.hydrantId), row);

export async function languageOfDriver({ city }: Context, db: Reader, id: string | null): Promise<Language> {
  return languageIn(
    city,
    (await db.selectFrom('drivers').select('language').where('id', '=', id).executeTakeFirst())?.language,
  );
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
      await recordMember(ctx, trx, actor, driver);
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
    await recordMember(ctx, trx, actor, after, driver);
    return present(trx, after);
  });
}
