// Booking a tanker: the checks in `saveBooking`, and then the request, its event and its place, in one transaction.
import type { BookingInput, RequestDetail } from '../../domain/schemas/request';
import { mayBookAnyway } from '../consumers/records';
import { isStaffSide, partyOf, scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { writeAudit } from '../core/writes/audit';
import { claimKey, savedDifferently, type Attempt } from '../core/writes/idempotency';
import { holdsAlready } from '../core/writes/versions';
import type { Db, Row } from '../db/tables';
import { newId, requestNo } from '../db/values';
import { checkOpen, checkSlot, takePlace } from '../quotes/capacity';
import { notFound, Refusal } from '../refusal';
import { checkBookingLeft } from './bookingLimit';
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

const quoteExpired = (): Refusal => new Refusal('quote_expired', (say) => say.booking.quoteExpired);

/** One consumer's bookings take turns, with each other and with the deletion of their account, which takes their quotes. */
const waitForTurn = ({ dialect }: Context, trx: Db, consumerId: string) =>
  trx.selectFrom('consumers').select('id').where('id', '=', consumerId).modifyEnd(dialect.lockRows).execute();

/** The consumer's requests that bear on a booking: the one of its quote, one that is open, and those that ended today. */
function recentRequests({ city }: Context, trx: Db, { consumerId, quoteId, createdAt }: Booking) {
  const { startOfToday } = city.calendar(createdAt);
  return trx
    .selectFrom('requests')
    .select(['seq', 'id', 'quoteId', 'preferredDate', 'slot', 'note', 'closedAt'])
    .where('consumerId', '=', consumerId)
    .where((eb) => eb('quoteId', '=', quoteId).or('closedAt', 'is', null).or('closedAt', '>=', startOfToday))
    .execute();
}

type Recent = Awaited<ReturnType<typeof recentRequests>>;

/** A quote is booked once. Whatever stands in the way now, to book it again answers with its request. */
async function bookedBefore(trx: Db, recent: Recent, booking: Booking): Promise<Earlier | undefined> {
  const { quoteId, preferredDate, slot, note } = booking;
  const request = recent.find((one) => one.quoteId === quoteId);
  if (!request) return undefined;
  // It may have been postponed since.
  const asBooked = { ...request, ...(await lastDetails(trx, request.seq, 'book')) };
  return { id: request.id, isSame: holdsAlready(asBooked, { preferredDate, slot, note }) };
}

/** The consumer's quote, if it has not expired and its pin has not moved. A clerk books only for their own hydrant. */
async function liveQuote(trx: Db, viewer: Viewer, { quoteId, consumerId, createdAt }: Booking) {
  const quote = await trx
    .selectFrom('quotes')
    .leftJoin('addresses', (join) =>
      join
        .onRef('addresses.id', '=', 'addressId')
        .onRef('addresses.lat', '=', 'quotes.lat')
        .onRef('addresses.lng', '=', 'quotes.lng'),
    )
    .selectAll('quotes')
    .select('addresses.text as addressSnapshot')
    .where('quotes.id', '=', quoteId)
    .executeTakeFirst();
  if (!quote) throw quoteExpired();
  if (quote.consumerId !== consumerId) throw notFound('quote');

  const { expiresAt, addressSnapshot, ...terms } = quote;
  const isOtherHydrant = (scopeOf(viewer).hydrantId ?? quote.hydrantId) !== quote.hydrantId;
  if (expiresAt <= createdAt || addressSnapshot === null || isOtherHydrant) throw quoteExpired();
  return { ...terms, addressSnapshot };
}

function checkNoOpenRequest(viewer: Viewer, recent: Recent): void {
  if (!recent.some(({ closedAt }) => closedAt === null)) return;
  throw new Refusal('open_request_exists', (say) =>
    isStaffSide(viewer) ? say.staff.consumers.alreadyOpen : say.booking.alreadyOpen,
  );
}

/** Writes the booking's event. A consumer is told of one that staff made, and an admin's goes on record. */
async function recordBooking(ctx: Context, trx: Db, actor: Viewer, request: Row<'requests'>, anyway?: true) {
  const { seq, id, hydrantId, preferredDate, slot, createdAt: at } = request;
  const details = { hydrantId, preferredDate, slot, anyway };
  const event = await addEvent(trx, actor, { requestSeq: seq, at, action: 'book', details });
  if (isStaffSide(actor)) await notifyOfRequest(ctx, trx, { action: 'book', before: request, after: request });
  if (partyOf(actor) === 'admin') {
    const entry = { kind: 'request', recordId: id, label: requestNo(seq), action: 'book', after: details } as const;
    await writeAudit({ trx, actor, now: at }, entry);
  }
  return event;
}

async function saveBooking(ctx: Context, trx: Db, viewer: Viewer, booking: Booking, attempt: Attempt) {
  const { id, consumerId, quoteId, preferredDate, slot, note, createdAt } = booking;
  await waitForTurn(ctx, trx, consumerId);
  const recent = await recentRequests(ctx, trx, booking);
  const earlier = (await bookedBefore(trx, recent, booking)) ?? (await claimKey(ctx, trx, attempt, id));
  if (earlier) return { earlier };

  checkSlot(ctx, booking);
  const quote = await liveQuote(trx, viewer, booking);
  checkNoOpenRequest(viewer, recent);
  if (recent.length > 0) await checkBookingLeft(ctx, trx, consumerId);
  const day = { hydrantId: quote.hydrantId, preferredDate };
  checkOpen(ctx, day);
  const anyway = (booking.anyway && (await mayBookAnyway(trx, viewer, consumerId))) || undefined;

  const request = await trx
    .insertInto('requests')
    .values({ ...quote, id, quoteId, preferredDate, slot, note, createdAt, status: 'pending' })
    .returningAll()
    .executeTakeFirstOrThrow();
  const event = await recordBooking(ctx, trx, viewer, request, anyway);
  // Last, since every other booking for that day waits on its lock until the commit.
  await takePlace(trx, day, { anyway, ifPaused: quoteExpired });
  return { request, event };
}

export async function book(
  ctx: Context,
  viewer: Viewer,
  consumerId: string,
  input: BookingInput,
  attempt: Attempt,
): Promise<{ record: RequestDetail; isNew: boolean }> {
  const booking = { ...input, id: newId(), consumerId, note: input.note ?? '', createdAt: ctx.now() };
  const { earlier, request, event } = await ctx.transact((trx) => saveBooking(ctx, trx, viewer, booking, attempt));
  // A resident's new request is known whole, so the commonest write is spared three reads.
  if (request && !isStaffSide(viewer))
    return { record: { events: [presentEvent(viewer, event)], ...presentRequest(ctx, viewer, request) }, isNew: true };

  const record = await readRequest(ctx, viewer, earlier?.id ?? booking.id);
  if (!earlier || earlier.isSame) return { record, isNew: !earlier };
  throw savedDifferently(record.id, (say) => say.write.theBooking(record.requestNo, record.preferredDate, record.slot));
}
