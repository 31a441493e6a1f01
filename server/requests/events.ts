import { transitions } from '../../domain/requestStatus';
import type { EventDetails, RequestEvent } from '../../domain/schemas/request';
import { isInside, partyOf, staffIdOf, type Actor } from '../core/who';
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
    .values({ ...event, by: partyOf(actor), staffId: staffIdOf(actor), details: details && JSON.stringify(details) })
    .execute();
}

/** A request's history, oldest first. A consumer is told neither who acted nor of a crew that never left. */
export async function readEvents(db: Reader, reader: Actor, requestSeq: number): Promise<RequestEvent[]> {
  const events = await db
    .selectFrom('events')
    .leftJoin('staff', 'staff.id', 'events.staffId')
    .select(['at', 'action', 'by', 'details', 'staff.name'])
    .where('requestSeq', '=', requestSeq)
    .orderBy('seq')
    .execute();
  return events.map(({ at, action, by, details, name }) => ({
    at: isoTime(at),
    action,
    by,
    staffName: isInside(reader) ? (name ?? undefined) : undefined,
    details: details && (isInside(reader) || action !== 'assign') ? (JSON.parse(details) as EventDetails) : undefined,
  }));
}
