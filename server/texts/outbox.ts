import type { Message } from '../../domain/schemas/request';
import { MINUTE, SECOND } from '../../domain/time';
import type { Context, ServiceContext } from '../core/context';
import type { Db, Reader, Row } from '../db/tables';
import { newId } from '../db/values';
import { en } from '../words';
import { statusText } from './templates';

/** When the second and third attempts start, counted from the first. */
const RETRIES = [3 * MINUTE, 9 * MINUTE];
/** Longer than an attempt can take. A text whose sender died is claimed again after it, with no attempt counted. */
const LEASE = 15 * SECOND;
const BATCH = 50;

/** Queues the text about a change, in that change's transaction. */
export async function queueText(
  ctx: Context,
  trx: Db,
  kind: Message['kind'],
  request: Row<'requests'>,
  reason?: string,
): Promise<void> {
  // An older text still gets its first attempt, but no retry: stale news would mislead.
  await trx
    .updateTable('messages')
    .set((eb) => ({
      superseded: 1,
      status: eb
        .case()
        .when('attempts', '>', 0)
        .then('dropped' as const)
        .else('queued' as const)
        .end(),
      dueAt: eb.case().when('attempts', '=', 0).then(eb.ref('dueAt')).end(),
    }))
    .where('requestSeq', '=', request.seq)
    .where('status', '=', 'queued')
    .execute();
  await trx
    .insertInto('messages')
    .values({
      id: newId(),
      requestSeq: request.seq,
      to: trx.selectFrom('consumers').select('mobile').where('id', '=', request.consumerId),
      kind,
      body: statusText(kind, request, ctx.city, reason)(en),
      status: 'queued',
      attempts: 0,
      superseded: 0,
      dueAt: ctx.now(),
    })
    .execute();
}

/** A request's texts go in order. */
function dueTexts(db: Reader, now: number) {
  return db
    .selectFrom('messages as due')
    .select('due.seq')
    .where('due.dueAt', '<=', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('messages as earlier')
            .select('earlier.seq')
            .whereRef('earlier.requestSeq', '=', 'due.requestSeq')
            .whereRef('earlier.seq', '<', 'due.seq')
            .where('earlier.status', '=', 'queued'),
        ),
      ),
    )
    .orderBy('due.dueAt');
}

/** Leases due texts in one statement, so that no two processes take the same one. With none due it writes nothing. */
async function claimDue({ db, dialect, transact }: Context, now: number): Promise<Row<'messages'>[]> {
  if (!(await dueTexts(db, now).limit(1).executeTakeFirst())) return [];
  return transact((trx) =>
    trx
      .updateTable('messages')
      .set({ dueAt: now + LEASE })
      .where('seq', 'in', dueTexts(trx, now).limit(BATCH).modifyEnd(dialect.lockFreeRows))
      .returningAll()
      .execute(),
  );
}

async function attempt(ctx: ServiceContext, message: Row<'messages'>, now: number): Promise<void> {
  const attempts = message.attempts + 1;
  const firstTriedAt = message.firstTriedAt ?? now;
  const record = (trx: Db) =>
    trx.updateTable('messages').set({ attempts, firstTriedAt }).where('seq', '=', message.seq);
  try {
    await ctx.sendText(message);
  } catch (err) {
    ctx.log.warn({ err, kind: message.kind, attempts }, 'a text could not be sent');
    const retry = RETRIES[attempts - 1];
    const outcome = (trx: Db) =>
      retry === undefined
        ? record(trx).set({ status: 'failed', dueAt: null })
        : record(trx).set((eb) => ({
            // Judged in the statement: a newer text may have been queued during the attempt.
            status: eb
              .case()
              .when('superseded', '=', 1)
              .then('dropped' as const)
              .else('queued' as const)
              .end(),
            dueAt: eb
              .case()
              .when('superseded', '=', 0)
              .then(eb.lit(firstTriedAt + retry))
              .end(),
          }));
    await ctx.transact((trx) => outcome(trx).where('status', '!=', 'sent').execute());
    return;
  }
  await ctx.transact((trx) => record(trx).set({ status: 'sent', dueAt: null, sentAt: ctx.now() }).execute());
}

/** Tries one batch of due texts. Answers whether there were any. */
export async function sendDueTexts(ctx: ServiceContext): Promise<boolean> {
  const now = ctx.now();
  const messages = await claimDue(ctx, now);
  await Promise.all(messages.map((message) => attempt(ctx, message, now)));
  return messages.length > 0;
}
