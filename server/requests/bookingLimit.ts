import { limits } from '../../domain/limits';
import type { Context } from '../core/context';
import type { Db } from '../db/tables';
import { Refusal } from '../refusal';

/** Each booking can cost the utility several texts, so a consumer's day has only so many. Their own postponing counts. */
export async function checkBookingLeft({ city, now }: Context, trx: Db, consumerId: string): Promise<void> {
  const { startOfToday } = city.calendar(now());
  const { count } = await trx
    .selectFrom('requests')
    .innerJoin('events', 'events.requestSeq', 'requests.seq')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('consumerId', '=', consumerId)
    .where((eb) => eb('closedAt', 'is', null).or('closedAt', '>=', startOfToday))
    .where('at', '>=', startOfToday)
    .where((eb) => eb('action', '=', 'book').or(eb.and({ action: 'postpone', by: 'consumer' })))
    .executeTakeFirstOrThrow();
  if (count >= limits.bookingsPerDay) throw new Refusal('booking_limit', (say) => say.booking.limit);
}
