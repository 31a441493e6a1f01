import { createHmac, randomInt } from 'node:crypto';
import { limits } from '../../domain/limits';
import type { CodeInput, SignIn, VerifyInput } from '../../domain/schemas/account';
import { MINUTE, SECOND } from '../../domain/time';
import type { Language } from '../../domain/words';
import type { Actor } from '../core/access/actors';
import { rightsOf } from '../core/access/roles';
import type { Context, ServiceContext } from '../core/context';
import { languageIn } from '../core/loadedCity/language';
import { requireMobile } from '../core/lookup/mobile';
import { writeAudit } from '../core/writes/audit';
import { flag, type Db } from '../db/tables';
import { newId } from '../db/values';
import { noteFault, noteTaken, readTrouble } from '../outbox/trouble';
import { isTimeout } from '../providers/call';
import { Fault, Refusal } from '../refusal';
import { wordsIn } from '../words';
import { checkSendLimits, PAUSE_AFTER_FAILURE } from './codeLimits';
import { askerOf, rememberDevice } from './devices';
import { forgetGuesses, judgeGuess, transactWithGuess, WrongGuess } from './guesses';
import { checkLock, clearLocks, findLock, lockOut, signInSecret } from './locks';
import { accountOf, countOf } from './matches';
import { openSession } from './sessions';
import { earlierSignIn, keysFor } from './signInAgain';
import { factorOf, takeTotp } from './totp';

/** Texts arrive late, so the code before the newest still works. */
const LIVE_CODES = 2;
/** Marks a code that the operator printed, which works on any device. */
const ANY_DEVICE = '*';

const newCode = (): string => String(randomInt(10 ** limits.codeDigits)).padStart(limits.codeDigits, '0');

function hashCode(secret: string, mobile: string, code: string): string {
  return createHmac('sha256', secret).update(`${mobile} ${code}`).digest('base64url');
}

export async function sendCode(ctx: ServiceContext, input: CodeInput, ip: string, language?: Language): Promise<void> {
  const mobile = requireMobile(input.mobile, ctx.city.country, 'mobile');
  const code = newCode();
  const { seq } = await ctx.transact(async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    const createdAt = ctx.now();
    const asker = await askerOf(trx, mobile, input.deviceKey, createdAt);
    await checkLock(trx, asker, createdAt);
    const account = await accountOf(trx, mobile);
    const send = { ...asker, ip, createdAt, registered: flag(account.staff !== undefined || countOf(account) > 0) };
    await checkSendLimits(trx, ctx.settings, send);
    const row = { ...send, hash: hashCode(ctx.secret, mobile, code), state: 'live' } as const;
    return trx.insertInto('codes').values(row).returning('seq').executeTakeFirstOrThrow();
  });

  try {
    const text = {
      id: newId(),
      to: mobile,
      body: wordsIn(languageIn(ctx.city, language)).text.code(code),
      validMinutes: limits.codeMinutes,
    };
    await ctx.sms.send(text, { goesFirst: true });
  } catch (err) {
    ctx.log.warn({ err }, 'a sign-in code could not be sent');
    const outcome = isTimeout(err) ? ({ timedOut: 1 } as const) : ({ state: 'failed' } as const);
    await ctx.transact(async (trx) => {
      await trx.updateTable('codes').set(outcome).where('seq', '=', seq).execute();
      await noteFault(ctx, trx, err);
    });
    throw isTimeout(err)
      ? new Refusal('text_failed', (say) => say.signIn.slow, {
          retryAfter: limits.resendSeconds,
        })
      : new Refusal('text_failed', (say) => say.signIn.notSent, {
          retryAfter: PAUSE_AFTER_FAILURE / SECOND,
        });
  }
  if (await readTrouble(ctx.db)) await ctx.transact(noteTaken);
}

/** Only the end of the mobile goes on record, since it may be a resident's. */
function recordSignIn({ now }: Context, trx: Db, actor: Actor, action: string, mobile: string) {
  const entry = { kind: 'signIn', recordId: '', label: `...${mobile.slice(-4)}`, action } as const;
  return writeAudit({ trx, actor, now: now() }, entry);
}

/** A code for a member of staff, for the operator to read out while texts are down. */
export function issueStaffCode(ctx: Context, secret: string, mobile: string) {
  return ctx.transact(async (trx) => {
    if (!(await accountOf(trx, mobile)).staff) throw new Fault(`${mobile} is not a staff mobile.`);
    const code = newCode();
    const row = { mobile, device: ANY_DEVICE, ip: '', registered: 1, state: 'live', createdAt: ctx.now() } as const;
    await trx
      .insertInto('codes')
      .values({ ...row, hash: hashCode(secret, mobile, code) })
      .execute();
    await recordSignIn(ctx, trx, { role: 'command' }, 'code', mobile);
    return { code, isLocked: Boolean(await findLock(trx, { mobile }, ctx.now())) };
  });
}

/** Clears a mobile's locks, wrong guesses and send counts, on every device. Its codes go with their counts. */
export function unlock(ctx: Context, actor: Actor, mobile: string): Promise<void> {
  return ctx.transact(async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    const hadLocks = await clearLocks(trx, mobile);
    const texted = trx.deleteFrom('codes').where('mobile', '=', mobile).where('device', '!=', ANY_DEVICE);
    const codes = await texted.returning('mobile').execute();
    // A repeat finds nothing left to clear.
    if (hadLocks || codes.length > 0) await recordSignIn(ctx, trx, actor, 'unlock', mobile);
  });
}

export async function verifyCode(ctx: ServiceContext, input: VerifyInput): Promise<SignIn> {
  const mobile = requireMobile(input.mobile, ctx.city.country, 'mobile');
  return transactWithGuess(ctx, async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    const now = ctx.now();
    const asker = await askerOf(trx, mobile, input.deviceKey, now);
    await checkLock(trx, asker, now);
    const keys = keysFor(ctx.secret, mobile, input);
    const hash = hashCode(ctx.secret, mobile, input.code);
    const unexpired = trx
      .selectFrom('codes')
      .select(['seq', 'hash', 'state'])
      .where('mobile', '=', mobile)
      .where('createdAt', '>', now - limits.codeMinutes * MINUTE);
    const earlier = await earlierSignIn(trx, asker, keys, input.deviceKey);
    if (earlier && (await unexpired.where('hash', '=', hash).executeTakeFirst())) return earlier;

    const newest = await unexpired
      .where('device', 'in', [asker.device, ANY_DEVICE])
      .where('state', '!=', 'failed')
      .orderBy('seq', 'desc')
      .limit(LIVE_CODES)
      .execute();
    const live = newest.filter(({ state }) => state === 'live');
    if (live.length === 0) throw new Refusal('wrong_code', (say) => say.signIn.expired, { field: 'code' });

    async function check(field: 'code' | 'totp', isRight: () => boolean | Promise<boolean>): Promise<void> {
      const guess = { value: `${field} ${input[field]}`, isRight };
      const { outcome, triesLeft } = await judgeGuess(ctx, trx, signInSecret(asker), guess);
      if (outcome === 'right') return;
      if (triesLeft === 0) throw await lockOut(trx, asker, now);
      throw new WrongGuess('wrong_code', (say) => say.signIn.wrong(triesLeft), { field });
    }

    const used = live.filter((row) => row.hash === hash).map(({ seq }) => seq);
    await check('code', () => used.length > 0);

    // Asked for only after a right code, so that a stranger cannot learn whose mobiles are admins'.
    const { staff } = await accountOf(trx, mobile);
    if (staff && rightsOf(staff).hasSecondFactor) {
      const { totp } = input;
      if (totp === undefined)
        throw new Refusal('totp_required', (say) => say.staff.people.totpRequired, { field: 'totp' });
      const factor = factorOf(ctx.secret, staff);
      if (!factor) throw new Refusal('wrong_code', (say) => say.staff.people.totpUnreadable, { field: 'totp' });
      await check('totp', () => takeTotp(trx, factor, staff, totp, now));
    }

    await trx.updateTable('codes').set({ state: 'void' }).where('seq', 'in', used).execute();
    await forgetGuesses(trx, signInSecret(asker));
    const deviceKey = await rememberDevice(trx, mobile, input.deviceKey, now, keys.deviceKey);
    return { ...(await openSession(trx, mobile, now, keys.token)), deviceKey };
  });
}
