import type { CityInfo } from '../../../domain/schemas/city';
import type { BookingInput, Day } from '../../../domain/schemas/request';
import type { Strings } from '../strings';
import { formatVisit } from './dates';

export type Visit = Pick<BookingInput, 'preferredDate' | 'slot'>;

/** The city's days, which move with its clock, in the states that a quote gave for its hydrant. */
export function daysOnOffer(city: CityInfo, quoted: Day[] = []): Day[] {
  return city.days.map((day) => ({ state: 'open', ...quoted.find(({ date }) => date === day.date), ...day }));
}

/** The days as they are to someone who may book past a hydrant's capacity. */
export const withFullOpen = (days: Day[]): Day[] =>
  days.map((day) => (day.state === 'full' ? { ...day, state: 'open' } : day));

export function firstOpenVisit(days: Day[]): Visit | undefined {
  const day = days.find(({ state }) => state === 'open');
  return day?.slots[0] && { preferredDate: day.date, slot: day.slots[0] };
}

/** Why this choice cannot be booked, if it cannot. */
export function visitProblem(strings: Strings, days: Day[], visit: Visit | undefined): string | undefined {
  const text = strings.booking;
  if (!visit) return firstOpenVisit(days) ? undefined : (days[0]?.notice ?? text.noDays);
  const day = days.find(({ date }) => date === visit.preferredDate);
  if (!day?.slots.includes(visit.slot)) return text.ended(formatVisit(strings, visit));
  return day.state === 'open' ? undefined : (day.notice ?? text.dayFull);
}
