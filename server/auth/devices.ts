import { DAY } from '../../domain/time';
import type { Db } from '../db/tables';
import { hashToken } from './tokens';

const KNOWN_FOR = 365 * DAY;
/** Each has its own allowance of texts, so their number is capped. */
const DEVICES_A_MOBILE = 10;

/** All the devices that a mobile has not signed in on count as this one. */
export const UNKNOWN_DEVICE = '';

/** Whose codes, guesses and sends these are. */
export interface Asker {
  mobile: string;
  device: string;
}

export async function askerOf(trx: Db, mobile: string, deviceKey: string | undefined, now: number): Promise<Asker> {
  const known =
    deviceKey &&
    (await trx
      .selectFrom('devices')
      .select('hash')
      .where((eb) => eb.and({ hash: hashToken(deviceKey), mobile }))
      .where('expiresAt', '>', now)
      .executeTakeFirst());
  return { mobile, device: known ? known.hash : UNKNOWN_DEVICE };
}

/** Makes the device known to this mobile, and answers with its key: the one it sent if that was issued here, or else the new. */
export async function rememberDevice(
  trx: Db,
  mobile: string,
  sent: string | undefined,
  now: number,
  newKey: string,
): Promise<string> {
  const devices = trx.selectFrom('devices').select('hash');
  const deviceKey = sent && (await devices.where('hash', '=', hashToken(sent)).executeTakeFirst()) ? sent : newKey;
  const hash = hashToken(deviceKey);
  const expiresAt = now + KNOWN_FOR;
  await trx
    .insertInto('devices')
    .values({ mobile, hash, expiresAt })
    .onConflict((conflict) => conflict.columns(['hash', 'mobile']).doUpdateSet({ expiresAt }))
    .execute();
  const newest = devices.where('mobile', '=', mobile).orderBy('expiresAt', 'desc').limit(DEVICES_A_MOBILE);
  await trx.deleteFrom('devices').where('mobile', '=', mobile).where('hash', 'not in', newest).execute();
  return deviceKey;
}
