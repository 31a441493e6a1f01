import { limits } from '../../domain/limits';
import type { BookingInput, RequestDetail } from '../../domain/schemas/request';
import { mayBookAnyway } from '../consumers/records';
import { putOnRecord } from '../core/audit';
import { isInside, scopeOf, type Viewer } from '../core/who';
import type { Context } from '../core/context';
import type { Db, Row } from '../db/tables';
import { newId, requestNo } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { claimKey, savedDifferently, type Attempt } from '../core/once';
import { holdsAlready } from '../core/versions';
import { checkOpen, checkSlot, takePlace } from '../quotes/capacity';
import { addEvent, presentEvent } from './events';
import { tellOfRequest } from './news';
import { presentRequest } from './present';
import { readRequest } from './read';

/** `hydrantId` is a clerk's own, for which alone they can book. */
type Booking = BookingInput &
  Pick<Row<'requests'>, 'id' | 'consumerId' | 'createdAt' | 'note'> & { hydrantId?: string };

const quoteExpired = (): Refusal => new Refusal('quote_expired', (say) => say.booking.quoteExpired);

/** The consumer's quote, if it has not expired and its pin has not moved. */
function liveQuote(db: Db, { quoteId, consumerId, hydrantId, createdAt }: Booking) {
  return db
    .selectFrom('quotes')
    .innerJoin('addresses', 'addresses.id', 'quotes.addressId')
    .where('quotes.id', '=', quoteId)
    .where((eb) => eb.and({ 'quotes.consumerId': consumerId, hydrantId }))
    .where('quotes.expiresAt', '>', createdAt)
    .whereRef('addresses.lat', '=', 'quotes.lat')
    .whereRef('addresses.lng', '=', 'quotes.lng');
}

const quoted = [
  'addressId',
  'lat',
  'lng',
  'hydrantId',
  'tankerSize',
  'distanceKm',
  'baseCharge',
  'transportCharge',
  'perKm',
  'minKm',
  'estimate',
] as const;
const given = ['id', 'quoteId', 'consumerId', 'preferredDate', 'slot', 'note', 'createdAt'] as const;

/** Each booking can cost the utility several texts, so a consumer's day has only so many. Their own postponing counts. */
export function hasBookingLeft({ city, now }: Context, trx: Db, consumerId: string) {
  const { startOfToday } = city.calendar(now());
  return trx
    .selectFrom('requests')
    .innerJoin('events', 'events.requestSeq', 'requests.seq')
    .select((eb) => eb(eb.fn.countAll(), '<', limits.bookingsPerDay).as('isLeft'))
    .where('consumerId', '=', consumerId)
    .where((eb) => eb('closedAt', 'is', null).or('closedAt', '>=', startOfToday))
    .where('at', '>=', startOfToday)
    .where((eb) => eb('action', '=', 'book').or(eb.and({ action: 'postpone', by: 'consumer' })));
}

export const bookingLimit = (): Refusal => new Refusal('booking_limit', (say) => say.booking.limit);

/** Copies a live quote into a request. Unique indexes allow one request a quote, and one open request a consumer. */
function insertFromQuote(ctx: Context, trx: Db, booking: Booking): Promise<Row<'requests'> | undefined> {
  return trx
    .insertInto('requests')
    .columns([...quoted, ...given, 'addressSnapshot', 'status'])
    .expression(
      liveQuote(trx, booking)
        .select(quoted.map((column) => `quotes.${column}` as const))
        .select((eb) => given.map((column) => eb.val(booking[column]).as(column)))
        .select((eb) => ['addresses.text', eb.val('pending').as('status')])
        .where(hasBookingLeft(ctx, trx, booking.consumerId).$asScalar().$notNull())
        // Deleting the account waits for this.
        .modifyEnd(ctx.dialect.lockRows),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

async function whyNotInserted(ctx: Context, trx: Db, actor: Viewer, booking: Booking): Promise<Refusal> {
  const { consumerId, quoteId } = booking;
  if (!(await liveQuote(trx, booking).select('quotes.id').executeTakeFirst())) {
    const quote = await trx.selectFrom('quotes').select('consumerId').where('id', '=', quoteId).executeTakeFirst();
    return quote && quote.consumerId !== consumerId ? notFound('quote') : quoteExpired();
  }
  const open = trx
    .selectFrom('requests')
    .select('id')
    .where('consumerId', '=', consumerId)
    .where('closedAt', 'is', null);
  const { isLeft } = await hasBookingLeft(ctx, trx, booking.consumerId).executeTakeFirstOrThrow();
  return isLeft || (await open.executeTakeFirst())
    ? new Refusal('open_request_exists', (say) =>
        isInside(actor) ? say.staff.consumers.alreadyOpen : say.booking.alreadyOpen,
      )
    : bookingLimit();
}

const eventOf = ({ seq, createdAt, hydrantId, preferredDate, slot }: Row<'requests'>, anyway?: true) =>
  ({ requestSeq: seq, at: createdAt, action: 'book', details: { hydrantId, preferredDate, slot, anyway } }) as const;

async function bookedForCaller(ctx: Context, trx: Db, actor: Viewer, request: Row<'requests'>, anyway?: true) {
  await tellOfRequest(ctx, trx, { action: 'book', before: request, after: request });
  if (actor.role !== 'admin') return;
  const { action, details, at } = eventOf(request, anyway);
  const deed = {
    kind: 'request',
    recordId: request.id,
    label: requestNo(request.seq),
    action,
    after: details,
  } as const;
  await putOnRecord({ trx, actor, now: at }, deed);
}

/** The new request, or the one that an earlier try with this key made. */
function insertRequest(ctx: Context, actor: Viewer, booking: Booking, attempt: Attempt) {
  return ctx.transact(async (trx) => {
    const earlier = await claimKey(ctx, trx, attempt, booking.id);
    if (earlier) return earlier;
    checkSlot(ctx, booking);
    const anyway = (booking.anyway && (await mayBookAnyway(trx, actor, booking.consumerId))) || undefined;
    const request = await insertFromQuote(ctx, trx, booking);
    if (!request) throw await whyNotInserted(ctx, trx, actor, booking);
    checkOpen(ctx, request);
    await addEvent(trx, actor, eventOf(request, anyway));
    if (isInside(actor)) await bookedForCaller(ctx, trx, actor, request, anyway);
    // Last, since rival bookings wait on its lock until the commit.
    await takePlace(ctx, trx, request, { anyway, ifPaused: quoteExpired });
    return request;
  });
}

/** Whatever stands in the way now, a quote that was booked before answers with its request. */
async function bookedBefore({ db }: Context, { quoteId, consumerId, preferredDate, slot, note }: Booking) {
  const booked = await db
    .selectFrom('requests')
    .innerJoin('events', 'events.requestSeq', 'requests.seq')
    .select(['id', 'preferredDate', 'slot', 'note', 'details'])
    .where((eb) => eb.and({ quoteId, consumerId, action: 'book' }))
    .executeTakeFirst();
  // It may have been postponed since.
  const asBooked = booked && { ...booked, ...(JSON.parse(booked.details ?? '{}') as object) };
  return asBooked && { id: asBooked.id, isSame: holdsAlready(asBooked, { preferredDate, slot, note }) };
}

export async function book(
  ctx: Context,
  viewer: Viewer,
  consumerId: string,
  input: BookingInput,
  attempt: Attempt,
): Promise<{ record: RequestDetail; isNew: boolean }> {
  const booking = {
    ...input,
    ...scopeOf(viewer),
    note: input.note ?? '',
    id: newId(),
    consumerId,
    createdAt: ctx.now(),
  };
  const saved = await insertRequest(ctx, viewer, booking, attempt).catch(async (error: unknown) => {
    const earlier = error instanceof Refusal && (await bookedBefore(ctx, booking));
    if (!earlier) throw error;
    return earlier;
  });
  // A resident's new request is known whole, and the commonest write is spared three reads.
  if ('seq' in saved && !isInside(viewer)) {
    const events = [presentEvent(viewer, { ...eventOf(saved), by: 'consumer' })];
    return { record: { ...presentRequest(ctx, viewer, saved), events }, isNew: true };
  }
  const record = await readRequest(ctx, viewer, saved.id);
  if ('seq' in saved || saved.isSame) return { record, isNew: 'seq' in saved };
  throw savedDifferently(record.id, (say) => say.write.theBooking(record.requestNo, record.preferredDate, record.slot));
}
