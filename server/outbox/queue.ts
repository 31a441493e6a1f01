// One outbox holds every text and push. A message is queued in the transaction of the change that it tells of.
import type { Context } from '../core/context';
import type { Db, Flag, Row } from '../db/tables';
import { newId } from '../db/values';

type MessageRow = Row<'messages'>;

/** Messages on one thread go in order, and a newer one replaces an older. */
export type Thread = Pick<MessageRow, 'channel' | 'subject' | 'to'> & { forDriver?: Flag };

/** The highest goes first. These are stored. A sign-in code skips the outbox, and goes before them all. */
export const priorities = { late: 0, usual: 1, trip: 2 } as const;

export interface NewMessage extends Thread, Pick<MessageRow, 'kind' | 'body' | 'priority'> {
  /** It waits until then, unless newer news follows it. */
  notBefore?: number;
  /** It adds to what its thread has said, and replaces none of it. */
  keepsEarlier?: boolean;
}

/** An older message still gets its first attempt, at once, but no other: stale news would mislead. */
export async function supersede(
  { now }: Context,
  trx: Db,
  { channel, subject, to, forDriver = 0 }: Thread,
): Promise<void> {
  const at = now();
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
      dueAt: eb
        .case()
        .when(eb('dueAt', '>', at).and('dueAt', '=', eb.ref('queuedAt')))
        .then(eb.cast<number>(eb.val(at), 'bigint'))
        .when('attempts', '=', 0)
        .then(eb.ref('dueAt'))
        .end(),
      followUpAt: eb.case().when('status', '=', 'sent').then(eb.ref('followUpAt')).end(),
    }))
    .where((eb) => eb.and({ channel, subject, to, forDriver, superseded: 0 }))
    .execute();
}

export async function queueMessage(ctx: Context, trx: Db, message: NewMessage): Promise<void> {
  const { channel, subject, to, forDriver = 0, kind, body, priority, notBefore = ctx.now() } = message;
  if (!message.keepsEarlier) await supersede(ctx, trx, message);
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
      priority,
      status: 'queued',
      attempts: 0,
      superseded: 0,
      queuedAt: notBefore,
      dueAt: notBefore,
    })
    .execute();
}
