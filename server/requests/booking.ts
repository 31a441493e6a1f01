import { limits } from '../../domain/limits';
import type { BookingInput, RequestDetail } from '../../domain/schemas/request';
import type { ConsumerViewer } from '../auth/sessions';
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { isoTime, newId } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { takePlace } from './capacity';
import { presentRequest } from './present';
import { readRequest } from './read';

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

/** The quote's price and pin, with the address's present text. */
async function liveQuote(ctx: Context, consumerId: string, quoteId: string) {
  const quote = await ctx.db
    .selectFrom('quotes')
    .leftJoin('addresses', (join) =>
      join
        .onRef('addresses.id', '=', 'quotes.addressId')
        .onRef('addresses.lat', '=', 'quotes.lat')
        .onRef('addresses.lng', '=', 'quotes.lng'),
    )
    .selectAll('quotes')
    .select('addresses.text')
    .where('quotes.id', '=', quoteId)
    .executeTakeFirst();
  if (!quote) throw quoteExpired();
  if (quote.consumerId !== consumerId) throw notFound('quote');
  const { id, expiresAt, text, ...priced } = quote;
  if (expiresAt <= ctx.now() || text === null) throw quoteExpired();
  return { ...priced, quoteId: id, addressSnapshot: text };
}

async function noPlaceRefusal(trx: Db, hydrantId: string): Promise<Refusal> {
  const hydrant = trx.selectFrom('hydrants').select(['name', 'active']).where('id', '=', hydrantId);
  const { name, active } = await hydrant.executeTakeFirstOrThrow();
  return active
    ? new Refusal('fully_booked', `${name} is fully booked on that day. Choose another day.`)
    : quoteExpired();
}

async function insertRequest(ctx: Context, consumerId: string, input: BookingInput): Promise<Row<'requests'>> {
  checkSlot(ctx, input);
  const quote = await liveQuote(ctx, consumerId, input.quoteId);
  const { preferredDate, slot, note = '' } = input;

  return ctx.db.transaction().execute(async (trx) => {
    const at = ctx.now();
    // Unique indexes allow one request a quote, and one open request a consumer.
    const request = await trx
      .insertInto('requests')
      .values({ ...quote, id: newId(), preferredDate, slot, note, status: 'pending', createdAt: at })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!request) throw new Refusal('open_request_exists', 'You already have an open request.');
    await trx.insertInto('events').values({ requestSeq: request.seq, at, action: 'book', by: 'consumer' }).execute();
    // Last, because it holds the day's counter until the commit.
    if (!(await takePlace(trx, request))) throw await noPlaceRefusal(trx, request.hydrantId);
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
    const events: RequestDetail['events'] = [{ at: isoTime(row.createdAt), action: 'book', by: 'consumer' }];
    return { request: { ...presentRequest(ctx, viewer, row), events }, isNew: true };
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
