import { allowedActions, isRepeat, transitions, type RequestAction } from '../../domain/requestStatus';
import type { EventDetails } from '../../domain/schemas/request';
import { partyOf, scopeOf, type Actor } from '../core/who';
import type { Context } from '../core/context';
import type { Db, Reader, Row } from '../db/tables';
import { requestNo } from '../db/values';
import { notFound } from '../refusal';
import { queueText } from '../texts/outbox';
import { checkVersion, holdsAlready, outOfStep } from '../core/versions';
import { freePlace } from '../quotes/capacity';
import type { Phrase } from '../words';
import { addEvent } from './events';

type RequestRow = Row<'requests'>;

/** What an action adds to the status table's part of a change. */
export interface Change {
  /** The version that the actor saw. */
  version?: number;
  /**
   * Where the action already led to the present status, and this call asks for something else: what was saved then, in
   * a few words. With it, the id of the record that holds them, where that is not the request.
   */
  savedInstead?(trx: Db, request: RequestRow): Promise<Saved | undefined> | Saved | undefined;
  /** Runs once the action is known to be allowed, and gives further columns to set. */
  prepare?(trx: Db, request: RequestRow): Promise<Partial<RequestRow>> | Partial<RequestRow>;
  /** What the event keeps of the change. */
  details?(after: RequestRow): EventDetails;
}

interface Saved {
  words: Phrase;
  savedId?: string;
}

const timeColumn = {
  accepted: 'acceptedAt',
  dispatched: 'dispatchedAt',
  delivered: 'deliveredAt',
  closed: 'closedAt',
  rejected: 'closedAt',
  cancelled: 'closedAt',
} as const;

export function findRequest(db: Reader, actor: Actor, id: string) {
  return db
    .selectFrom('requests')
    .selectAll()
    .where((eb) => eb.and({ ...scopeOf(actor), id }));
}

/** The one way in which a booked request changes: its row, an event and the text, all in one transaction. */
export function changeRequest(
  ctx: Context,
  actor: Actor,
  id: string,
  action: RequestAction,
  change: Change = {},
): Promise<void> {
  return ctx.transact(async (trx) => {
    const before = await findRequest(trx, actor, id).modifyEnd(ctx.dialect.lockRows).executeTakeFirst();
    if (!before) throw notFound('request');
    const [at, number] = [ctx.now(), requestNo(before.seq)];
    if (isRepeat(before, action)) {
      const saved = await change.savedInstead?.(trx, before);
      if (!saved) return;
      const message: Phrase = (say) => say.write.doneAlready(number, before.status, saved.words(say));
      throw outOfStep(before, change.version, 'wrong_status', message, saved.savedId);
    }
    if (!allowedActions(before, partyOf(actor), at).includes(action)) {
      const message: Phrase = (say) => say.write.notNow(number, before.status);
      throw outOfStep(before, change.version, 'wrong_status', message);
    }

    const { to, closeReason } = transitions[action];
    if (to) checkVersion(before, change.version, () => number);
    const columns = {
      ...(await change.prepare?.(trx, before)),
      ...(to && { status: to, [timeColumn[to]]: at, closeReason }),
    };
    // An action that keeps the status is a repeat where it changes nothing else.
    if (holdsAlready(before, columns)) return;
    checkVersion(before, change.version, () => number);
    const after = await trx
      .updateTable('requests')
      .set({ ...columns, version: before.version + 1 })
      .where('seq', '=', before.seq)
      .where('version', '=', before.version)
      .returningAll()
      .executeTakeFirstOrThrow();

    await addEvent(trx, actor, { requestSeq: after.seq, at, action, details: change.details?.(after) });
    // A new crew on the road is news to the consumer, though the status stays.
    const news = to ?? (after.status === 'dispatched' ? 'dispatched' : undefined);
    if (news) await queueText(ctx, trx, news, after);
    if (after.closedAt !== null && after.dispatchedAt === null) await freePlace(trx, after);
  });
}
