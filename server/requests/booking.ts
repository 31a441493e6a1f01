// Booking a tanker: the checks in `saveBooking`, and then the request, its event and its place, in one transaction.
import type { Insertable } from 'kysely';
import type { BookingInput, EventDetails, RequestDetail } from '../../domain/schemas/request';
import { classOf } from '../consumers/consumers';
import { checkRation } from '../consumers/ration';
import { mayBookAnyway } from '../consumers/records';
import { forbidden, isStaffSide, partyOf, type Actor, type Viewer } from '../core/access/actors';
import { may } from '../core/access/roles';
import type { Context } from '../core/context';
import { writeAudit } from '../core/writes/audit';
import { claimKey, savedDifferently, type Attempt } from '../core/writes/idempotency';
import { holdsAlready } from '../core/writes/versions';
import { flag, type Db, type Row, type Tables } from '../db/tables';
import { newId, requestNo } from '../db/values';
import { checkOpen, checkSlot, takePlace, type Terms } from '../quotes/capacity';
import { checkMayAsk, liveQuote, quoteExpired, recentRequests, waitForTurn, type Recent } from './bookingChecks';
import { addEvent, lastDetails, presentEvent } from './events';
import { notifyOfRequest } from './notifications';
import { presentRequest } from './present';
import { readRequest } from './read';

type Booking = BookingInput & Pick<Row<'requests'>, 'id' | 'consumerId' | 'note' | 'createdAt'>;

/** What an earlier try of the same booking made. */
interface Earlier {
  id: string;
  isSame: boolean;
}

/** A quote is booked once. Whatever stands in the way now, to book it again answers with its request. */
async function bookedBefore(trx: Db, recent: Recent, booking: Booking): Promise<Earlier | undefined> {
  const { quoteId, preferredDate, slot, note } = booking;
  const request = recent.find((one) => one.quoteId === quoteId);
  if (!request) return undefined;
  // It may have been postponed since.
  const asBooked = { ...request, ...(await lastDetails(trx, request.seq, 'book')) };
  return { id: request.id, isSame: holdsAlready(asBooked, { preferredDate, slot, note }) };
}

type NewRequest = Omit<Insertable<Tables['requests']>, 'status'>;

/** Writes a request, its event and its place. A consumer is told of one that they did not make, and an admin's goes on record. */
export async function insertRequest(
  ctx: Context,
  trx: Db,
  actor: Actor,
  values: NewRequest,
  more: EventDetails,
  terms: Terms,
) {
  const request = await trx
    .insertInto('requests')
    .values({ ...values, status: 'pending' })
    .returningAll()
    .executeTakeFirstOrThrow();
  const { seq, id, hydrantId, preferredDate, slot, createdAt: at } = request;
  const details = { hydrantId, preferredDate, slot, ...more };
  const event = await addEvent(trx, actor, { requestSeq: seq, at, action: 'book', details });
  if (isStaffSide(actor)) await notifyOfRequest(ctx, trx, { action: 'book', before: request, after: request, details });
  if (partyOf(actor) === 'admin') {
    const entry = { kind: 'request', recordId: id, label: requestNo(seq), action: 'book', after: details } as const;
    await writeAudit({ trx, actor, now: at }, entry);
  }
  // Last, since every other booking for that day waits on its lock until the commit.
  await takePlace(ctx, trx, request, terms);
  return { request, event };
}

async function saveBooking(ctx: Context, trx: Db, viewer: Viewer, booking: Booking, attempt: Attempt) {
  const { id, consumerId, quoteId, preferredDate, slot, note, createdAt, urgent: reason } = booking;
  if (reason !== undefined && !may(viewer, 'requests.urgent')) throw forbidden(viewer);
  const consumer = await waitForTurn(ctx, trx, consumerId);
  const recent = await recentRequests(ctx, trx, consumerId, quoteId);
  const earlier = (await bookedBefore(trx, recent, booking)) ?? (await claimKey(ctx, trx, attempt, id));
  if (earlier) return { earlier };

  checkSlot(ctx, booking);
  const quote = await liveQuote(ctx, trx, viewer, consumer, quoteId);
  await checkMayAsk(ctx, trx, viewer, consumer, recent);
  checkOpen(ctx, { hydrantId: quote.hydrantId, preferredDate });
  const anyway = (booking.anyway && (await mayBookAnyway(trx, viewer, consumerId))) || undefined;
  if (!(anyway && may(viewer, 'requests.bookAnyway'))) await checkRation(ctx, trx, consumer, preferredDate);
  const urgent = reason !== undefined || classOf(ctx.city, consumer).urgent || undefined;

  const values = { ...quote, id, quoteId, preferredDate, slot, note, createdAt, urgent: flag(urgent) };
  const terms = { anyway: anyway ?? urgent, ifPaused: quoteExpired };
  return { earlier: undefined, ...(await insertRequest(ctx, trx, viewer, values, { anyway, urgent, reason }, terms)) };
}

export async function book(
  ctx: Context,
  viewer: Viewer,
  consumerId: string,
  input: BookingInput,
  attempt: Attempt,
): Promise<{ record: RequestDetail; isNew: boolean }> {
  const booking = { ...input, id: newId(), consumerId, note: input.note ?? '', createdAt: ctx.now() };
  const { earlier, ...saved } = await ctx.transact((trx) => saveBooking(ctx, trx, viewer, booking, attempt));
  // A resident's new request is known whole, so the commonest write is spared three reads.
  if ('request' in saved && !isStaffSide(viewer)) {
    const events = [presentEvent(viewer, saved.event)];
    return { record: { events, ...presentRequest(ctx, viewer, saved.request) }, isNew: true };
  }

  const record = await readRequest(ctx, viewer, earlier?.id ?? booking.id);
  if (!earlier || earlier.isSame) return { record, isNew: !earlier };
  throw savedDifferently(record.id, (say) => say.write.theBooking(record.requestNo, record.preferredDate, record.slot));
}
