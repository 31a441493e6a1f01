import { limits } from '../../domain/limits';
import type { BookingInput, RequestDetail } from '../../domain/schemas/request';
import type { ConsumerViewer } from '../auth/sessions';
import type { Context } from '../context';
import { compiledOnce } from '../db/compiled';
import type { Db, Row } from '../db/tables';
import { newId } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { takePlace } from './capacity';
import { bookEvent, presentRequest } from './present';
import { readRequest } from './read';

type Booking = Required<BookingInput> & Pick<Row<'requests'>, 'id' | 'consumerId' | 'createdAt' | 'note'>;

const quoteExpired = (): Refusal =>
  new Refusal('quote_expired', 'That price has expired. Check the new price and confirm.');

function checkSlot(ctx: Context, { preferredDate, slot }: BookingInput): void {
  const { today, days } = ctx.city.calendar(ctx.now());
  const day = days.find(({ date }) => date === preferredDate);
  if (day?.slots.includes(slot)) return;
  if (preferredDate === today) {
    throw new Refusal('slot_unavailable', 'That time slot has ended. Choose a later one.', { field: 'slot' });
  }
  const message = `Choose a date between today and ${limits.daysAhead} days ahead.`;
  throw new Refusal('slot_unavailable', message, { field: 'preferredDate' });
}

/** The consumer's quote, if it has not expired and its pin has not moved. */
function liveQuote(db: Db, { quoteId, consumerId, createdAt }: Booking) {
  return db
    .selectFrom('quotes')
    .innerJoin('addresses', 'addresses.id', 'quotes.addressId')
    .where('quotes.id', '=', quoteId)
    .where('quotes.consumerId', '=', consumerId)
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

/** Copies a live quote into a request. Unique indexes allow one request a quote, and one open request a consumer. */
const insertFromQuote = compiledOnce((db, booking: Booking) =>
  db
    .insertInto('requests')
    .columns([...quoted, ...given, 'addressSnapshot', 'status'])
    .expression(
      liveQuote(db, booking)
        .select(quoted.map((column) => `quotes.${column}` as const))
        .select((eb) => given.map((column) => eb.val(booking[column]).as(column)))
        .select((eb) => ['addresses.text', eb.val('pending').as('status')]),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returningAll(),
);

async function whyNotInserted(trx: Db, booking: Booking): Promise<Refusal> {
  if (await liveQuote(trx, booking).select('quotes.id').executeTakeFirst()) {
    return new Refusal('open_request_exists', 'You already have an open request.');
  }
  const quote = await trx
    .selectFrom('quotes')
    .select('consumerId')
    .where('id', '=', booking.quoteId)
    .executeTakeFirst();
  return quote && quote.consumerId !== booking.consumerId ? notFound('quote') : quoteExpired();
}

async function whyNoPlace(trx: Db, hydrantId: string): Promise<Refusal> {
  const hydrant = trx.selectFrom('hydrants').select(['name', 'active']).where('id', '=', hydrantId);
  const { name, active } = await hydrant.executeTakeFirstOrThrow();
  return active
    ? new Refusal('fully_booked', `${name} is fully booked on that day. Choose another day.`)
    : quoteExpired();
}

function insertRequest(ctx: Context, consumerId: string, input: BookingInput): Promise<Row<'requests'>> {
  checkSlot(ctx, input);
  return ctx.db.transaction().execute(async (trx) => {
    const booking = { ...input, note: input.note ?? '', id: newId(), consumerId, createdAt: ctx.now() };
    const [request] = await insertFromQuote(ctx, booking, trx);
    if (!request) throw await whyNotInserted(trx, booking);
    const { hydrantId, preferredDate } = request;
    const [place] = await takePlace(ctx, { hydrantId, preferredDate }, trx);
    if (!place) throw await whyNoPlace(trx, hydrantId);
    return request;
  });
}

export async function book(
  ctx: Context,
  viewer: ConsumerViewer,
  input: BookingInput,
): Promise<{ request: RequestDetail; isNew: boolean }> {
  try {
    const row = await insertRequest(ctx, viewer.consumerId, input);
    return { request: { ...presentRequest(ctx, viewer, row), events: [bookEvent(row)] }, isNew: true };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // Whatever stands in the way now, a quote that was booked before answers with its request.
    const booked = await ctx.db
      .selectFrom('requests')
      .select('id')
      .where('quoteId', '=', input.quoteId)
      .where('consumerId', '=', viewer.consumerId)
      .executeTakeFirst();
    if (!booked) throw error;
    return { request: await readRequest(ctx, viewer, booked.id), isNew: false };
  }
}
