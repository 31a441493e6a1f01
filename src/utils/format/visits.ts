import type { CityInfo } from '../../../domain/schemas/city';
import type { BookingInput, Day } from '../../../domain/schemas/request';
import type { Strings } from '../strings';
import { addDays, formatDay, formatVisit } from './dates';

export type Visit = Pick<BookingInput, 'preferredDate' | 'slot'>;

/** The city's days, which move with its clock, in the states that a quote gave for its hydrant. */
export function daysOnOffer(city: CityInfo, quoted: Day[] = []): Day[] {
  return city.days.map((day) => ({ state: 'open', ...quoted.find(({ date }) => date === day.date), ...day }));
}

/** The states of a day that some staff may book in spite of. */
export type Passable = Extract<Day['state'], 'full' | 'too_soon'>;

/** Which of those states the chosen day is in, if any. */
export function statePassed(days: Day[], visit: Visit | undefined, passes: Passable[]): Passable | undefined {
  const day = days.find(({ date }) => date === visit?.preferredDate);
  return passes.find((state) => state === day?.state);
}

export function firstVisit(days: Day[], wanted: Day['state']): Visit | undefined {
  const day = days.find(({ state }) => state === wanted);
  return day?.slots[0] && { preferredDate: day.date, slot: day.slots[0] };
}

/** A line for each closure among these days, with its dates. */
export function closureNotices(strings: Strings, days: Day[]): string[] {
  const closures: { from: string; to: string; notice: string }[] = [];
  for (const { date, notice } of days) {
    const last = closures.at(-1);
    if (last && last.notice === notice && addDays(last.to, 1) === date) last.to = date;
    else if (notice) closures.push({ from: date, to: date, notice });
  }
  return closures.map(({ from, to, notice }) =>
    from === to
      ? strings.booking.closedOn(formatDay(strings, from), notice)
      : strings.booking.closedFrom(formatDay(strings, from), formatDay(strings, to), notice),
  );
}

/** Why this choice cannot be booked, if it cannot. */
export function visitProblem(
  strings: Strings,
  days: Day[],
  visit: Visit | undefined,
  passes: Passable[] = [],
): string | undefined {
  const text = strings.booking;
  if (!visit && days.some(({ state }) => ['open', ...passes].includes(state))) return undefined;
  if (!visit) return days[0]?.notice ? closureNotices(strings, days)[0] : strings.waitlist.noDays;
  const day = days.find(({ date }) => date === visit.preferredDate);
  if (!day?.slots.includes(visit.slot)) return text.ended(formatVisit(strings, visit));
  if (day.state === 'open' || statePassed(days, visit, passes)) return undefined;
  return day.state === 'too_soon' ? text.dayTooSoon : (closureNotices(strings, [day])[0] ?? text.dayFull);
}
