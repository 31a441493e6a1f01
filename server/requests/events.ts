import { transitions } from '../../domain/requestStatus';
import type { EventDetails, RequestEvent } from '../../domain/schemas/request';
import { isStaffSide, partyOf, staffColumns, type Actor } from '../core/access/actors';
import type { Db, Reader } from '../db/tables';
import { isoTime } from '../db/values';

interface NewEvent {
  requestSeq: number;
  at: number;
  action: 'book' | keyof typeof transitions;
  details?: EventDetails;
}

type StoredEvent = Omit<RequestEvent, 'at'> & { at: number };

export async function addEvent(
  trx: Db,
  actor: Actor,
  { details, ...given }: NewEvent,
): Promise<StoredEvent & { seq: number }> {
  const event = { ...given, by: partyOf(actor) };
  const { seq } = await trx
    .insertInto('events')
    .values({ ...event, ...staffColumns(actor), details: details && JSON.stringify(details) })
    .returning('seq')
    .executeTakeFirstOrThrow();
  return { ...event, seq, details };
}

/** What was asked for when this action was last taken, if it ever was. */
export async function lastDetails(
  db: Reader,
  requestSeq: number,
  action: NewEvent['action'],
): Promise<EventDetails | undefined> {
  const events = db
    .selectFrom('events')
    .select('details')
    .where((eb) => eb.and({ requestSeq, action }));
  const event = await events.orderBy('seq', 'desc').executeTakeFirst();
  return event && (JSON.parse(event.details ?? '{}') as EventDetails);
}

/** A consumer is not told who acted, of a crew that never left, of `anyway`, or why it left out of turn. */
export function presentEvent(reader: Actor, stored: StoredEvent): RequestEvent {
  const { action, by, details, staffName } = stored;
  const event = { at: isoTime(stored.at), action, by };
  if (isStaffSide(reader)) return { ...event, staffName, details };
  if (!details || action === 'assign') return event;
  return { ...event, details: { ...details, anyway: undefined, ...(action === 'dispatch' && { reason: undefined }) } };
}

/** A request's history, oldest first. */
export async function readEvents(db: Reader, reader: Actor, requestSeq: number): Promise<RequestEvent[]> {
  const events = await db
    .selectFrom('events')
    .select(['at', 'action', 'by', 'details', 'staffName'])
    .where('requestSeq', '=', requestSeq)
    .orderBy('seq')
    .execute();
  return events.map(({ details, staffName, ...event }) =>
    presentEvent(reader, {
      ...event,
      staffName: staffName ?? undefined,
      details: details ? (JSON.parse(details) as EventDetails) : undefined,
    }),
  );
}
