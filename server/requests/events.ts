import { transitions } from '../../domain/requestStatus';
import type { EventDetails, RequestEvent } from '../../domain/schemas/request';
import { staffColumns } from '../core/audit';
import { isInside, partyOf, type Actor } from '../core/who';
import type { Db, Reader } from '../db/tables';
import { isoTime } from '../db/values';

interface Happening {
  requestSeq: number;
  at: number;
  action: 'book' | keyof typeof transitions;
  details?: EventDetails;
}

export async function addEvent(trx: Db, actor: Actor, { details, ...event }: Happening): Promise<void> {
  await trx
    .insertInto('events')
    .values({ ...event, by: partyOf(actor), ...staffColumns(trx, actor), details: details && JSON.stringify(details) })
    .execute();
}

/** A consumer is not told who acted, of a crew that never left, or of `anyway`. */
export function presentEvent(reader: Actor, stored: Omit<RequestEvent, 'at'> & { at: number }): RequestEvent {
  const { action, by, details, staffName } = stored;
  const event = { at: isoTime(stored.at), action, by };
  if (isInside(reader)) return { ...event, staffName, details };
  return details && action !== 'assign' ? { ...event, details: { ...details, anyway: undefined } } : event;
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
