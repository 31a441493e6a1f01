import { limits } from '../../../domain/limits';
import type { Entitlement, Suspension } from '../../../domain/schemas/account';
import type { Strings } from '../strings';
import { addDays, formatDate, formatDay } from './dates';

const wordDay = (strings: Strings, date: string): string =>
  (strings.cityClock?.today?.startsWith(date.slice(0, 4)) ? formatDay : formatDate)(strings, date);

/** What of it still holds today. A ration or a suspension ends at midnight, which no change announces. */
export function inForce({ nextDate, suspension, waiting }: Partial<Entitlement>, today: string): Entitlement {
  return {
    nextDate: nextDate && nextDate > today ? nextDate : null,
    suspension: suspension && (suspension.until ?? today) >= today ? suspension : null,
    waiting: waiting ?? null,
  };
}

export const describeRation = (strings: Strings, nextDate: string): string =>
  strings.entitlement.rationed(wordDay(strings, nextDate));

export function describeSuspension(strings: Strings, { reason, until }: Suspension): string {
  const text = strings.entitlement;
  const span = until ? text.suspendedUntil(wordDay(strings, until)) : text.suspended;
  return `${span} ${reason ? strings.request.reason(reason) : text.carriedOver}`;
}

/** Why they can neither book nor usefully join the waiting list, where a place would lapse before their first day. */
export function whyBarred(strings: Strings, { suspension, nextDate }: Entitlement, today: string): string | undefined {
  if (suspension) return describeSuspension(strings, suspension);
  const lastWithinReach = addDays(today, limits.waitlistDays + limits.daysAhead);
  return nextDate && nextDate > lastWithinReach ? describeRation(strings, nextDate) : undefined;
}
