// Which messages go next. No statement here joins the table to itself: PostgreSQL plans for the size that it last saw,
// and with a plan made for an empty outbox, a join over a sudden backlog takes minutes.
import type { Context } from '../core/context';
import type { Row } from '../db/tables';

type MessageRow = Row<'messages'>;
type Channel = MessageRow['channel'];

const BATCH = 50;
const columns = ['seq', 'subject', 'to', 'forDriver', 'priority', 'dueAt'] as const;

/**
 * The `seq` of each message that should go next, with its priority, the most urgent first. Where an earlier message
 * of its thread has not gone yet, that one takes its place and its priority.
 */
async function nextInLine({ db, dialect }: Context, channel: Channel, now: number, most: number) {
  const next = new Map<number, number>();
  const due = await db
    .selectFrom('messages')
    .select(columns)
    .where('channel', '=', channel)
    .where('dueAt', '<=', now)
    .orderBy('priority', 'desc')
    .orderBy('dueAt')
    // Some will be waiting for a message that is being sent.
    .limit(most + BATCH)
    .execute();
  if (due.length === 0) return next;

  const subjects = due.map(({ subject }) => subject);
  const queued = await db
    .selectFrom('messages')
    .select(columns)
    .where(dialect.isAmong('subject', subjects))
    .where('status', '=', 'queued')
    .execute();
  queued.sort((a, b) => a.seq - b.seq);

  for (const message of due) {
    const { seq, subject, to, forDriver, priority } = message;
    const earlier = queued.find(
      (one) => one.seq < seq && one.subject === subject && one.to === to && one.forDriver === forDriver,
    );
    const first = earlier ?? message;
    const isDue = first.dueAt !== null && first.dueAt <= now;
    if (isDue && !next.has(first.seq) && next.size < most) next.set(first.seq, priority);
  }
  return next;
}

/**
 * Leases a channel's next messages, so that no two processes take the same one. With none due it writes nothing. One
 * whose sender died is claimed again after the lease, with no attempt counted.
 */
export async function claimDue(ctx: Context, channel: Channel, lease: number, most = BATCH): Promise<MessageRow[]> {
  const { dialect } = ctx;
  const now = ctx.now();
  if (most < 1) return [];
  const next = await nextInLine(ctx, channel, now, Math.min(most, BATCH));
  if (next.size === 0) return [];

  const claimed = await ctx.transact(async (trx) => {
    const free = await trx
      .selectFrom('messages')
      .selectAll()
      .where(dialect.isAmong('seq', [...next.keys()]))
      .modifyEnd(dialect.lockFreeRows)
      .execute();
    const stillDue = free.filter(({ dueAt }) => dueAt !== null && dueAt <= now);
    const seqs = stillDue.map(({ seq }) => seq);
    await trx
      .updateTable('messages')
      .set({ dueAt: now + lease })
      .where(dialect.isAmong('seq', seqs))
      .execute();
    return stillDue;
  });
  return [...next].flatMap(([seq, priority]) => {
    const message = claimed.find((one) => one.seq === seq);
    return message ? [{ ...message, priority }] : [];
  });
}
