import type { Preferences } from '../../domain/schemas/account';
import type { City } from '../core/loadedCity/city';
import { checkLanguage, languageIn } from '../core/loadedCity/language';
import { flag, type Db, type Reader, type Row } from '../db/tables';

type Stored = { [Name in keyof Preferences]?: Row<'preferences'>[Name] | null };

/** Whoever has never changed a setting has no row of preferences, and gets everything in the city's first language. */
export const preferencesOf = (city: City, stored: Stored = {}): Preferences => ({
  pushRequests: stored.pushRequests !== 0,
  pushComplaints: stored.pushComplaints !== 0,
  optionalTexts: stored.optionalTexts !== 0,
  language: languageIn(city, stored.language),
});

/** `ownerId` is a consumer's id, or a member of staff's. */
export async function readPreferences(city: City, db: Reader, ownerId: string): Promise<Preferences> {
  const row = await db.selectFrom('preferences').selectAll().where('ownerId', '=', ownerId).executeTakeFirst();
  return preferencesOf(city, row);
}

export async function savePreferences(
  city: City,
  trx: Db,
  ownerId: string,
  patch: Partial<Preferences>,
): Promise<void> {
  const { pushRequests, pushComplaints, optionalTexts, language } = patch;
  checkLanguage(city, language);
  const flags = {
    pushRequests: flag(pushRequests),
    pushComplaints: flag(pushComplaints),
    optionalTexts: flag(optionalTexts),
  };
  const columns = { ownerId, ...flags, language };
  await trx
    .insertInto('preferences')
    .values(columns)
    .onConflict((conflict) => conflict.column('ownerId').doUpdateSet(columns))
    .execute();
}
