// What stands between a consumer and their next booking.
import type { Entitlement, Suspension } from '../../domain/schemas/account';
import type { Context } from '../core/context';
import type { City } from '../core/loadedCity/city';
import { entryOf, presentEntry } from '../line/waitlist';
import { Refusal } from '../refusal';
import type { Classed, ConsumerRow } from './consumers';
import { nextDateOf } from './ration';

export function suspensionOf(
  city: City,
  { suspendedFor: reason, suspendedUntil: until }: ConsumerRow,
): Suspension | null {
  const hasLapsed = until !== null && until < city.today();
  return reason === null || hasLapsed ? null : { reason, until };
}

export function checkNotSuspended(city: City, consumer: ConsumerRow): void {
  const suspension = suspensionOf(city, consumer);
  if (suspension) throw new Refusal('suspended', (say) => say.booking.suspended(suspension.reason, suspension.until));
}

export async function readEntitlement(ctx: Context, consumer: Classed): Promise<Entitlement> {
  const { db, city } = ctx;
  const entry = await entryOf(db, consumer.id);
  return {
    nextDate: await nextDateOf(ctx, db, consumer),
    suspension: suspensionOf(city, consumer),
    waiting: entry ? await presentEntry(city, db, entry) : null,
  };
}
