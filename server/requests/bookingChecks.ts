// What a booking and a place on the waiting list both need.
import { classOf, lockConsumerRow, type Classed } from '../consumers/consumers';
import { checkNotSuspended } from '../consumers/entitlement';
import { isStaffSide, scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import type { Db } from '../db/tables';
import { entryOf } from '../line/waitlist';
import { notFound, Refusal } from '../refusal';
import { checkBookingLeft } from './bookingLimit';

export const quoteExpired = (): Refusal => new Refusal('quote_expired', (say) => say.booking.quoteExpired);

/** One consumer's bookings take turns, with each other and with the deletion of their account, which takes their quotes. */
export const waitForTurn = (ctx: Context, trx: Db, consumerId: string): Promise<Classed> =>
  lockConsumerRow(ctx, trx, consumerId).executeTakeFirstOrThrow(() => notFound('quote'));

/** The consumer's requests that bear on a booking: the one of its quote, one that is open, and those that ended today. */
export function recentRequests({ city, now }: Context, trx: Db, consumerId: string, quoteId: string) {
  const { startOfToday } = city.calendar(now());
  return trx
    .selectFrom('requests')
    .select(['seq', 'id', 'quoteId', 'preferredDate', 'slot', 'note', 'closedAt'])
    .where('consumerId', '=', consumerId)
    .where((eb) => eb('quoteId', '=', quoteId).or('closedAt', 'is', null).or('closedAt', '>=', startOfToday))
    .execute();
}

export type Recent = Awaited<ReturnType<typeof recentRequests>>;

/**
 * The consumer's quote, if it has not expired and neither its pin nor their class has changed. A clerk books only for
 * their own hydrant.
 */
export async function liveQuote({ city, now }: Context, trx: Db, viewer: Viewer, consumer: Classed, quoteId: string) {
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
  if (quote.consumerId !== consumer.id) throw notFound('quote');

  const { expiresAt, addressSnapshot, ...terms } = quote;
  const isOtherHydrant = (scopeOf(viewer).hydrantId ?? quote.hydrantId) !== quote.hydrantId;
  const isOtherClass = quote.class !== classOf(city, consumer).code;
  if (expiresAt <= now() || addressSnapshot === null || isOtherHydrant || isOtherClass) throw quoteExpired();
  return { ...terms, addressSnapshot };
}

/** A consumer has an open request or a place on the waiting list, and never both. */
export async function checkMayAsk(
  ctx: Context,
  trx: Db,
  viewer: Viewer,
  consumer: Classed,
  recent: Recent,
): Promise<void> {
  const refusal = (cause: 'alreadyOpen' | 'alreadyWaiting'): Refusal =>
    new Refusal('open_request_exists', (say) => (isStaffSide(viewer) ? say.staff.consumers : say.booking)[cause]);
  checkNotSuspended(ctx.city, consumer);
  if (recent.some(({ closedAt }) => closedAt === null)) throw refusal('alreadyOpen');
  if (await entryOf(trx, consumer.id)) throw refusal('alreadyWaiting');
  if (recent.length > 0) await checkBookingLeft(ctx, trx, consumer.id);
}
