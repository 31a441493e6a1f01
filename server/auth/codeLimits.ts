import { sql } from 'kysely';
import type { ErrorCode } from '../../domain/errors';
import { limits } from '../../domain/limits';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import type { Db, Row } from '../db/tables';
import { waitRefusal } from '../refusal';
import type { Settings } from '../settings';
import type { Phrase } from '../words';
import { UNKNOWN_DEVICE } from './devices';

export const PAUSE_AFTER_FAILURE = 10 * SECOND;
/** A whole carrier's customers can share one address, and a registered mobile is far less likely to be a flood's. */
const REGISTERED_SHARE = 5;

type Send = Pick<Row<'codes'>, 'mobile' | 'device' | 'ip' | 'registered' | 'createdAt'>;

export async function checkSendLimits(trx: Db, settings: Settings, send: Send): Promise<void> {
  const { mobile, device, ip, registered, createdAt: now } = send;

  async function check(
    alike: Partial<Row<'codes'>>,
    most: number,
    period: number,
    [code, cause]: [ErrorCode, Phrase] = ['rate_limited', (say) => say.signIn.tooManyCodes],
  ): Promise<void> {
    // A send that timed out counts only while its code works.
    const ifTimedOut = Math.min(period, limits.codeMinutes * MINUTE);
    const countsUntil = sql<number>`"createdAt" + case "timedOut" when 1 then ${sql.lit(ifTimedOut)} else ${sql.lit(period)} end`;
    // Sending resumes when the last code that fitted the limit stops counting.
    const last = await trx
      .selectFrom('codes')
      .select(countsUntil.as('until'))
      .where((eb) => eb.and(alike))
      .where('state', alike.state ? '=' : '!=', 'failed')
      .where('createdAt', '>', now - period)
      .orderBy('until', 'desc')
      .limit(1)
      .offset(most - 1)
      .executeTakeFirst();
    if (last && last.until > now) throw waitRefusal(code, cause, last.until - now);
  }

  await check({ mobile, device }, 10, DAY);
  await check({ mobile, device }, 5, HOUR);
  await check({ mobile, device }, 1, limits.resendSeconds * SECOND, ['code_just_sent', (say) => say.signIn.justSent]);
  await check({ mobile, state: 'failed' }, 1, PAUSE_AFTER_FAILURE, ['rate_limited', (say) => say.signIn.justFailed]);
  if (device === UNKNOWN_DEVICE) {
    await check({ ip, device, registered }, settings.CODES_PER_IP_HOUR * (registered ? REGISTERED_SHARE : 1), HOUR);
  }
  if (!registered) await check({ registered }, settings.CODES_PER_DAY, DAY);
}
