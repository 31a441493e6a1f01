import type { Preferences } from '../../domain/schemas/account';
import type { City } from '../core/city';
import { checkLanguage, languageIn } from '../core/language';
import { flag, type Db, type Reader } from '../db/tables';

/** `ownerId` is a consumer's id, or a member of staff's. */
export async function readPreferences(city: City, db: Reader, ownerId: string): Promise<Preferences> {
  const row = await db.selectFrom('preferences').selectAll().where('ownerId', '=', ownerId).executeTakeFirst();
  return {
    pushRequests: row?.pushRequests !== 0,
    pushComplaints: row?.pushComplaints !== 0,
    optionalTexts: row?.optionalTexts !== 0,
    language: languageIn(city, row?.language),
  };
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
