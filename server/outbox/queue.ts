// One outbox holds every text and push. A message is queued in the transaction of the change that it tells of.
import type { Context } from '../core/context';
import type { Db, Flag, Reader, Row } from '../db/tables';
import { newId } from '../db/values';

type MessageRow = Row<'messages'>;

/** Messages on one thread go in order, and a newer one replaces an older. */
export type Thread = Pick<MessageRow, 'channel' | 'subject' | 'to'> & { forDriver?: Flag };

const BATCH = 50;

/** An older message still gets its first attempt, but no other: stale news would mislead. */
export async function supersede(trx: Db, { channel, subject, to, forDriver = 0 }: Thread): Promise<void> {
  await trx
    .updateTable('messages')
    .set((eb) => ({
      superseded: 1,
      status: eb
        .case()
        .when(eb('status', '=', 'queued').and('attempts', '>', 0))
        .then('dropped' as const)
        .else(eb.ref('status'))
        .end(),
      dueAt: eb.case().when('attempts', '=', 0).then(eb.ref('dueAt')).end(),
      followUpAt: eb.case().when('status', '=', 'sent').then(eb.ref('followUpAt')).end(),
    }))
    .where((eb) => eb.and({ channel, subject, to, forDriver, superseded: 0 }))
    .execute();
}

export async function queueMessage(
  { now }: Context,
  trx: Db,
  { channel, subject, to, forDriver = 0, kind, body }: Thread & Pick<MessageRow, 'kind' | 'body'>,
): Promise<void> {
  await supersede(trx, { channel, subject, to, forDriver });
  await trx
    .insertInto('messages')
    .values({
      id: newId(),
      channel,
      subject,
      to,
      forDriver,
      kind,
      body,
      status: 'queued',
      attempts: 0,
      superseded: 0,
      dueAt: now(),
    })
    .execute();
}

function due(db: Reader, channel: MessageRow['channel'], now: number) {
  return db
    .selectFrom('messages as due')
    .select('due.seq')
    .where('due.channel', '=', channel)
    .where('due.dueAt', '<=', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('messages as earlier')
            .select('earlier.seq')
            .whereRef('earlier.subject', '=', 'due.subject')
            .whereRef('earlier.to', '=', 'due.to')
            .whereRef('earlier.seq', '<', 'due.seq')
            .where('earlier.status', '=', 'queued'),
        ),
      ),
    )
    .orderBy('due.dueAt');
}

/**
 * Leases a channel's due messages in one statement, so that no two processes take the same one. With none due it
 * writes nothing. One whose sender died is claimed again after the lease, with no attempt counted.
 */
export async function claimDue(
  { db, dialect, transact, now }: Context,
  channel: MessageRow['channel'],
  lease: number,
  most = BATCH,
): Promise<MessageRow[]> {
  const at = now();
  if (most < 1 || !(await due(db, channel, at).limit(1).executeTakeFirst())) return [];
  return transact((trx) =>
    trx
      .updateTable('messages')
      .set({ dueAt: at + lease })
      .where('seq', 'in', due(trx, channel, at).limit(Math.min(most, BATCH)).modifyEnd(dialect.lockFreeRows))
      .returningAll()
      .execute(),
  );
}
