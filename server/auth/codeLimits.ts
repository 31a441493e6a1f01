import type { ErrorCode } from '../../domain/errors';
import { limits } from '../../domain/limits';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import type { Db, Row } from '../db/tables';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';

const WRONG_GUESSES_ALLOWED = 5;
const FIRST_LOCK = 15 * MINUTE;

function waitRefusal(code: ErrorCode, cause: string, wait: number): Refusal {
  const [unit, size] = wait > 2 * HOUR ? ['hour', HOUR] : wait > MINUTE ? ['minute', MINUTE] : ['second', SECOND];
  const count = Math.ceil(wait / size);
  const message = `${cause} Try again in ${count} ${unit}${count === 1 ? '' : 's'}.`;
  return new Refusal(code, message, { retryAfter: Math.ceil(wait / SECOND) });
}

const lockRefusal = (wait: number): Refusal => waitRefusal('locked', 'Too many wrong codes.', wait);

/** Refuses a locked mobile; otherwise gives its record of wrong guesses. */
export async function checkLock(trx: Db, mobile: string, now: number): Promise<Row<'wrongGuesses'>> {
  const guesses = await trx.selectFrom('wrongGuesses').selectAll().where('mobile', '=', mobile).executeTakeFirst();
  if (guesses && guesses.lockedUntil > now) throw lockRefusal(guesses.lockedUntil - now);
  return guesses ?? { mobile, count: 0, lockedAt: 0, lockedUntil: 0 };
}

/** Counts a wrong guess, locking on the last one allowed. The refusal is returned, since throwing would undo the count. */
export async function countWrongGuess(trx: Db, before: Row<'wrongGuesses'>, now: number): Promise<Refusal> {
  const left = WRONG_GUESSES_ALLOWED - before.count - 1;
  const lock = now - before.lockedAt < DAY ? DAY : FIRST_LOCK;
  const change = left > 0 ? { count: before.count + 1 } : { count: 0, lockedAt: now, lockedUntil: now + lock };
  await trx
    .insertInto('wrongGuesses')
    .values({ ...before, ...change })
    .onConflict((conflict) => conflict.column('mobile').doUpdateSet(change))
    .execute();
  if (left > 0) {
    const message = `That code is not right. ${left === 1 ? '1 try' : `${left} tries`} left.`;
    return new Refusal('wrong_code', message, { field: 'code' });
  }
  await trx
    .updateTable('codes')
    .set({ state: 'void' })
    .where('mobile', '=', before.mobile)
    .where('state', '!=', 'failed')
    .execute();
  return lockRefusal(lock);
}

export async function checkSendLimits(
  trx: Db,
  settings: Settings,
  { mobile, ip, registered, createdAt: now }: Pick<Row<'codes'>, 'mobile' | 'ip' | 'registered' | 'createdAt'>,
): Promise<void> {
  const codes = trx.selectFrom('codes').select('createdAt').orderBy('createdAt', 'desc');
  const toMobile = codes.where('mobile', '=', mobile);
  const tooMany = 'Too many codes were asked for.';

  const check = async (sent: typeof codes, most: number, period: number, code: ErrorCode, cause: string) => {
    // Sending resumes when the last code that fitted the limit leaves the period.
    const last = await sent
      .where('createdAt', '>', now - period)
      .limit(1)
      .offset(most - 1)
      .executeTakeFirst();
    if (last) throw waitRefusal(code, cause, last.createdAt + period - now);
  };

  await check(toMobile, 10, DAY, 'rate_limited', tooMany);
  await check(toMobile, 5, HOUR, 'rate_limited', tooMany);
  const delivered = toMobile.where('state', '!=', 'failed');
  await check(delivered, 1, limits.resendSeconds * SECOND, 'code_just_sent', 'A code was just sent to this number.');
  await check(codes.where('ip', '=', ip), settings.CODES_PER_IP_HOUR, HOUR, 'rate_limited', tooMany);
  if (!registered) await check(codes.where('registered', '=', 0), settings.CODES_PER_DAY, DAY, 'rate_limited', tooMany);
}
