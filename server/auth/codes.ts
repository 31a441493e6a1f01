import { createHmac, randomInt } from 'node:crypto';
import { limits } from '../../domain/limits';
import type { SignIn } from '../../domain/schemas/account';
import { MINUTE } from '../../domain/time';
import type { ServiceContext } from '../context';
import { flag } from '../db/tables';
import { newId } from '../db/values';
import { Refusal } from '../refusal';
import { codeText } from '../texts/templates';
import { checkLock, checkSendLimits, countWrongGuess } from './codeLimits';
import { accountOf, openSession } from './sessions';

const CODE_MINUTES = 10;
/** Texts arrive late, so the code before the newest still works. */
const LIVE_CODES = 2;

function hashCode({ secret }: ServiceContext, mobile: string, code: string): string {
  return createHmac('sha256', secret).update(`${mobile} ${code}`).digest('base64url');
}

export async function sendCode(ctx: ServiceContext, mobile: string, ip: string): Promise<void> {
  const code = String(randomInt(10 ** limits.codeDigits)).padStart(limits.codeDigits, '0');
  const { seq } = await ctx.db.transaction().execute(async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    const createdAt = ctx.now();
    await checkLock(trx, mobile, createdAt);
    const registered = flag((await accountOf(trx, mobile)).role !== 'unregistered');
    const row = { mobile, ip, registered, createdAt, hash: hashCode(ctx, mobile, code), state: 'live' } as const;
    await checkSendLimits(trx, ctx.settings, row);
    return trx.insertInto('codes').values(row).returning('seq').executeTakeFirstOrThrow();
  });

  try {
    await ctx.sendText({ id: newId(), to: mobile, body: codeText(code, CODE_MINUTES), validMinutes: CODE_MINUTES });
  } catch (err) {
    ctx.log.warn({ err }, 'a sign-in code could not be sent');
    await ctx.db.updateTable('codes').set({ state: 'failed' }).where('seq', '=', seq).execute();
    throw new Refusal('text_failed', 'The code could not be sent. Please try again in a moment.');
  }
}

export async function verifyCode(ctx: ServiceContext, mobile: string, code: string): Promise<SignIn> {
  const outcome = await ctx.db.transaction().execute(async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    const now = ctx.now();
    const guesses = await checkLock(trx, mobile, now);
    const newest = await trx
      .selectFrom('codes')
      .select(['seq', 'hash', 'state'])
      .where('mobile', '=', mobile)
      .where('createdAt', '>', now - CODE_MINUTES * MINUTE)
      .where('state', '!=', 'failed')
      .orderBy('createdAt', 'desc')
      .limit(LIVE_CODES)
      .execute();
    const live = newest.filter(({ state }) => state === 'live');
    if (live.length === 0) {
      return new Refusal('wrong_code', 'That code has expired or was used. Ask for a new one.', { field: 'code' });
    }

    const hash = hashCode(ctx, mobile, code);
    const match = live.find((row) => row.hash === hash);
    if (!match) return countWrongGuess(trx, guesses, now);

    await trx.updateTable('codes').set({ state: 'void' }).where('seq', '=', match.seq).execute();
    if (guesses.count > 0)
      await trx.updateTable('wrongGuesses').set({ count: 0 }).where('mobile', '=', mobile).execute();
    return openSession(trx, mobile, now);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
