import { isRepeat, transitions, type RequestAction } from '../../domain/requestStatus';
import type { PhonePosition } from '../../domain/schemas/positions';
import type { EventDetails } from '../../domain/schemas/request';
import { transactWithGuess } from '../auth/guesses';
import { refreshWaitingRation } from '../consumers/ration';
import { isStaffSide, partyOf, scopeOf, type Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import { writeAudit } from '../core/writes/audit';
import { checkVersion, holdsAlready, outOfStep } from '../core/writes/versions';
import type { Db, Reader, Row } from '../db/tables';
import { requestNo } from '../db/values';
import { unmarkIfReplaced } from '../outbox/unreached';
import { countSentLate, freePlace } from '../quotes/capacity';
import { notFound } from '../refusal';
import { keepTrips } from '../trips/record';
import type { Phrase } from '../words';
import { notifyDrivers } from './driverNotifications';
import { addEvent } from './events';
import { notifyOfRequest } from './notifications';
import { allowedActions } from './present';

type RequestRow = Row<'requests'>;

/** What an action adds to the status table's part of a change. */
export interface Change {
  /** The version that the actor saw. */
  version?: number;
  /** Whose request the actor says that it is. */
  consumerId?: string;
  /** It is the consumer's own act, so staff who take it are recorded as acting for them. */
  isConsumersAct?: boolean;
  /** Whether the request is already as this action would leave it, where its status does not say. */
  isDone?(request: RequestRow): boolean;
  /**
   * Where it is done already, and this call asks for something else: what was saved then, in a few words. With it, the
   * id of the record that holds them, where that is not the request.
   */
  savedInstead?(trx: Db, request: RequestRow): Promise<Saved | undefined> | Saved | undefined;
  /** What to call a request on which it is done already, where its status does not say. */
  doneAs?: 'moved' | 'ruled';
  /** Only `prepare` can tell that it is a repeat, so an old version is refused after that, and not before. */
  showsRepeatLate?: boolean;
  /** Runs once the action is known to be allowed, before anything is written, and gives further columns to set. */
  prepare?(trx: Db, request: RequestRow): Promise<Partial<RequestRow>> | Partial<RequestRow>;
  /** For the driver's text, where the change gives the trip to one. */
  tripLink?: string;
  /** The driver made the change himself, so he needs no text to stop him. */
  isKnownToDriver?: boolean;
  /** It can change whether a trip counts toward the ration, with no new ruling. */
  bearsOnRation?: boolean;
  /** Where the driver's phone was, as he ended the trip. */
  position?: PhonePosition;
  /** What the event keeps of the change. */
  details?(after: RequestRow, before: RequestRow): EventDetails;
}

export interface Saved {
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

/** A driver sees nothing but the trip that his link names. */
export function findRequest(db: Reader, actor: Actor, id: string) {
  const scope = actor.role === 'driver' ? { tripHash: actor.tripHash } : scopeOf(actor);
  return db
    .selectFrom('requests')
    .selectAll()
    .where((eb) => eb.and({ ...scope, id }));
}

export async function lockRequest({ dialect }: Context, trx: Db, actor: Actor, id: string): Promise<RequestRow> {
  const request = await findRequest(trx, actor, id).modifyEnd(dialect.lockRows).executeTakeFirst();
  if (!request) throw notFound('request');
  return request;
}

function onRecord({ status, hydrantId, preferredDate, slot, plateNo, driverName, urgent, ruling }: RequestRow) {
  return { status, hydrantId, preferredDate, slot, plateNo, driverName, urgent: urgent === 1, ruling };
}

/** The one way in which a booked request changes: its row, an event and its messages, all in one transaction. */
export function changeRequest(
  ctx: Context,
  actor: Actor,
  id: string,
  action: RequestAction,
  change: Change = {},
): Promise<void> {
  return transactWithGuess(ctx, async (trx) => {
    const before = await lockRequest(ctx, trx, actor, id);
    if (before.consumerId !== (change.consumerId ?? before.consumerId)) throw notFound('request');
    const at = ctx.now();
    const number = requestNo(before.seq);
    if (change.isDone?.(before) ?? isRepeat(before, action)) {
      const saved = await change.savedInstead?.(trx, before);
      if (!saved) return;
      const done = change.doneAs ?? before.status;
      const message: Phrase = (say) => say.write.doneAlready(number, done, saved.words(say));
      throw outOfStep(before, change.version, 'wrong_status', message, saved.savedId);
    }
    if (!allowedActions(actor, before, at).includes(action)) {
      throw outOfStep(before, change.version, 'wrong_status', (say) => say.write.notNow(number, before.status));
    }

    if (!change.showsRepeatLate) checkVersion(before, change.version, () => number);
    const { to, closeReason } = transitions[action];
    const columns = {
      ...(to && { status: to, closeReason }),
      ...(to && to !== 'pending' && { [timeColumn[to]]: at }),
      ...(await change.prepare?.(trx, before)),
    };
    if (holdsAlready(before, columns)) return;
    checkVersion(before, change.version, () => number);
    const after = await trx
      .updateTable('requests')
      .set({ ...columns, version: before.version + 1 })
      .where('seq', '=', before.seq)
      .where('version', '=', before.version)
      .returningAll()
      .executeTakeFirstOrThrow();

    const details = change.details?.(after, before);
    const isForCaller = isStaffSide(actor) && change.isConsumersAct === true;
    const event = await addEvent(trx, actor, { requestSeq: after.seq, at, action, details });
    if (partyOf(actor) === 'admin' || details?.anyway || isForCaller) {
      const values = {
        before: onRecord(before),
        after: { ...onRecord(after), reason: details?.reason, anyway: details?.anyway },
      };
      await writeAudit({ trx, actor, now: at }, { kind: 'request', recordId: id, label: number, action, ...values });
    }
    // Before the messages, since a tracker's report also locks the trip's track first.
    await keepTrips(ctx, {
      trx,
      actor,
      action,
      at,
      eventSeq: event.seq,
      before,
      after,
      details,
      position: change.position,
    });
    await notifyOfRequest(ctx, trx, { action, before, after, details, isForCaller });
    if (!change.isKnownToDriver) await notifyDrivers(ctx, trx, [before, after], change.tripLink);
    await unmarkIfReplaced(trx, after);
    if (after.closedAt !== null && after.dispatchedAt === null) await freePlace(trx, after);
    await countSentLate(ctx, trx, before, after);
    if (change.bearsOnRation || after.ruling !== before.ruling) await refreshWaitingRation(ctx, trx, after.consumerId);
  });
}
