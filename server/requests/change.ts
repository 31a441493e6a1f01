import { allowedActions, isRepeat, transitions, type RequestAction } from '../../domain/requestStatus';
import { scopeOf, type Viewer } from '../auth/sessions';
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { requestNo } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { queueText } from '../texts/outbox';
import { freePlace } from './capacity';

export type Actor = Viewer | { role: 'system' } | { role: 'admin' };
type RequestRow = Row<'requests'>;

/** What an action adds to the status table's part of a change. */
export interface Change {
  /** Where the action already led to the present status, whether this call asks for something else. */
  differsFrom?(request: RequestRow): boolean;
  /** Runs once the action is known to be allowed, and gives further columns to set. */
  prepare?(trx: Db, request: RequestRow): Promise<Partial<RequestRow>> | Partial<RequestRow>;
}

const timeColumn = {
  accepted: 'acceptedAt',
  dispatched: 'dispatchedAt',
  delivered: 'deliveredAt',
  closed: 'closedAt',
  rejected: 'closedAt',
  cancelled: 'closedAt',
} as const;

export function findRequest(db: Db, actor: Actor, id: string) {
  const select = db.selectFrom('requests').selectAll().where('id', '=', id);
  return actor.role === 'system' || actor.role === 'admin' ? select : select.where(...scopeOf(actor));
}

/** The one way in which a booked request changes: its row, an event and the text, all in one transaction. */
export function changeRequest(
  ctx: Context,
  actor: Actor,
  id: string,
  action: RequestAction,
  change: Change = {},
): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    const before = await findRequest(trx, actor, id).modifyEnd(ctx.dialect.lockRows).executeTakeFirst();
    if (!before) throw notFound('request');
    if (isRepeat(before, action) && !change.differsFrom?.(before)) return;
    const at = ctx.now();
    if (!allowedActions(before, actor.role, at).includes(action)) {
      throw new Refusal('wrong_status', `${requestNo(before.seq)} is ${before.status}, so that cannot be done now.`);
    }

    const { to, closeReason } = transitions[action];
    const columns = {
      ...(await change.prepare?.(trx, before)),
      ...(to && { status: to, [timeColumn[to]]: at, closeReason }),
    };
    // Only assigning the crew that the request already has sets nothing.
    if (Object.keys(columns).length === 0) return;
    const after = await trx
      .updateTable('requests')
      .set(columns)
      .where('seq', '=', before.seq)
      .where('status', '=', before.status)
      .returningAll()
      .executeTakeFirstOrThrow();

    const staffMobile = actor.role === 'staff' ? actor.mobile : null;
    await trx.insertInto('events').values({ requestSeq: after.seq, at, action, by: actor.role, staffMobile }).execute();
    // A new crew on the road is news to the consumer, though the status stays.
    const news = to ?? (after.status === 'dispatched' ? 'dispatched' : undefined);
    if (news) await queueText(ctx, trx, news, after);
    if (to === 'cancelled' || to === 'rejected') await freePlace(trx, after);
  });
}
