// How soon a consumer may have their next load.
import { addDays } from '../../domain/time';
import type { Context } from '../core/context';
import { dateIn } from '../core/loadedCity/calendar';
import type { Db, Reader } from '../db/tables';
import { Refusal } from '../refusal';
import { classOf, type Classed } from './consumers';

/** The day of their last standing trip, or else empty. One that was disputed and never proved waits for its ruling. */
export async function lastTripOn({ city, dialect }: Context, db: Reader, consumerId: string): Promise<string> {
  const own = db.selectFrom('requests').select('seq').where('consumerId', '=', consumerId);
  const trips = await db
    .selectFrom('trips')
    .select(['at', 'ruling', 'disputed', 'proven'])
    .where(dialect.isAmongFew('requestSeq', own))
    .where('outcome', '=', 'delivered')
    .execute();
  const standing = trips.filter(({ ruling, disputed, proven }) => (ruling ? ruling === 'stands' : proven || !disputed));
  return standing.length > 0 ? dateIn(city.timeZone, Math.max(...standing.map(({ at }) => at))) : '';
}

/** The first day that their ration allows, while that is still to come. */
export async function nextDateOf(ctx: Context, db: Reader, consumer: Classed): Promise<string | null> {
  const { daysBetween } = classOf(ctx.city, consumer);
  const last = daysBetween > 0 ? await lastTripOn(ctx, db, consumer.id) : '';
  const own = last && addDays(last, daysBetween);
  const inherited = consumer.notBefore ?? '';
  const nextDate = own > inherited ? own : inherited;
  return nextDate > ctx.city.today() ? nextDate : null;
}

export async function checkRation(ctx: Context, db: Reader, consumer: Classed, date: string): Promise<void> {
  const nextDate = await nextDateOf(ctx, db, consumer);
  if (nextDate && date < nextDate)
    throw new Refusal('too_soon', (say) => say.booking.tooSoon(nextDate), { field: 'preferredDate', nextDate });
}

/** Follows a change in which of a consumer's trips stand, since their place on the waiting list keeps a copy. */
export async function refreshWaitingRation(ctx: Context, trx: Db, consumerId: string): Promise<void> {
  const consumer = trx.selectFrom('consumers').select('notBefore').where('id', '=', consumerId);
  const { notBefore } = await consumer.executeTakeFirstOrThrow();
  const columns = { lastTripOn: await lastTripOn(ctx, trx, consumerId), notBefore: notBefore ?? '' };
  await trx.updateTable('waitlist').set(columns).where('consumerId', '=', consumerId).execute();
}
