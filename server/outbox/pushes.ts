import type { DeviceTokenInput } from '../../domain/schemas/account';
import { HOUR, MINUTE, SECOND } from '../../domain/time';
import type { Session } from '../core/access/actors';
import type { Context, ServiceContext } from '../core/context';
import type { Db, Row } from '../db/tables';
import { PushRefused, type Push } from '../providers/fcm';
import { claimDue } from './claim';
import { queueMessage, type NewMessage } from './queue';

/** Longer than an attempt can take, with two access tokens and two calls. */
const LEASE = MINUTE;
const FIRST_RETRY = 10 * SECOND;
/** A phone that is off for longer gets the text, and the app reads the record when it opens. */
const LIFE = HOUR;

export type PushContent = Pick<Push, 'title' | 'body' | 'data'>;
type Stored = Omit<Push, 'token' | 'tag'>;

/** A push is addressed to a session, so it goes nowhere once that has ended or has lost its token to another. */
export function queuePush(
  ctx: Context,
  trx: Db,
  tokenHash: string,
  { subject, priority, notBefore = ctx.now() }: Pick<NewMessage, 'subject' | 'priority' | 'notBefore'>,
  content: PushContent,
): Promise<void> {
  const body = JSON.stringify({ ...content, expiresAt: notBefore + LIFE } satisfies Stored);
  return queueMessage(ctx, trx, { channel: 'push', subject, to: tokenHash, kind: 'push', body, priority, notBefore });
}

const forgetToken = (trx: Db, token: string) =>
  trx.updateTable('sessions').set({ pushToken: null, platform: null }).where('pushToken', '=', token).execute();

export function saveDeviceToken(ctx: Context, { tokenHash }: Session, { token, platform }: DeviceTokenInput) {
  return ctx.transact(async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    await forgetToken(trx, token);
    await trx.updateTable('sessions').set({ pushToken: token, platform }).where('tokenHash', '=', tokenHash).execute();
  });
}

/** Answers with when to try again, if at all. */
async function trySending(ctx: ServiceContext, { to, subject, body, attempts }: Row<'messages'>) {
  const push = JSON.parse(body) as Stored;
  const session = ctx.db.selectFrom('sessions').select('pushToken').where('tokenHash', '=', to);
  const token = (await session.where('expiresAt', '>', ctx.now()).executeTakeFirst())?.pushToken;
  if (!token || push.expiresAt <= ctx.now()) return undefined;
  try {
    await ctx.sendPush?.({ ...push, token, tag: subject });
    return undefined;
  } catch (err) {
    const { isTokenGone, retryAfter } = err instanceof PushRefused ? err.advice : { isTokenGone: false, retryAfter: 0 };
    if (isTokenGone) await ctx.transact((trx) => forgetToken(trx, token));
    else ctx.log.warn({ err, attempts }, 'a push could not be sent');
    if (retryAfter === undefined) return undefined;
    return ctx.now() + Math.ceil(Math.max(retryAfter, FIRST_RETRY * 2 ** attempts) * (1 + Math.random() / 2));
  }
}

/** Nobody looks a push up afterwards, so one that is over is deleted. */
async function attempt(ctx: ServiceContext, push: Row<'messages'>): Promise<void> {
  const dueAt = await trySending(ctx, push);
  await ctx.transact(async (trx) => {
    const retry = trx.updateTable('messages').set({ dueAt, attempts: push.attempts + 1 });
    const newest = retry.where('seq', '=', push.seq).where('superseded', '=', 0);
    if (dueAt && (await newest.returning('seq').executeTakeFirst())) return;
    await trx.deleteFrom('messages').where('seq', '=', push.seq).execute();
  });
}

/** Tries one batch of due pushes. Answers whether there were any. */
export async function sendDuePushes(ctx: ServiceContext): Promise<boolean> {
  const pushes = await claimDue(ctx, 'push', LEASE);
  await Promise.all(pushes.map((push) => attempt(ctx, push)));
  return pushes.length > 0;
}
