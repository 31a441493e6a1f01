import { slotHours, type Slot } from '../../../domain/booking';
import { DAY, HOUR, MINUTE } from '../../../domain/time';
import type { Strings } from '../strings';

/** A formatter is slow to make, so each locale's is kept. */
function byLocale(options: Intl.DateTimeFormatOptions): (locale: string) => Intl.DateTimeFormat {
  const made: Record<string, Intl.DateTimeFormat> = {};
  return (locale) => (made[locale] ??= new Intl.DateTimeFormat(locale, options));
}

// A calendar date belongs to the city. It is read and written as UTC, so the phone's time zone cannot move it.
const dayFormat = byLocale({ weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' });
const monthFormat = byLocale({ month: 'long', year: 'numeric', timeZone: 'UTC' });
const dateFormat = byLocale({ day: 'numeric', month: 'short', timeZone: 'UTC' });

export const onClock = (hour: number): number => hour % 12 || 12;

export function formatDay(strings: Strings, date: string): string {
  // Engines differ on whether a comma follows the weekday.
  return dayFormat(strings.dates.locale)
    .format(new Date(date))
    .replace(/[,\u060c]/, '');
}

/** With its year. */
export const formatDate = (strings: Strings, date: string): string => `${formatDay(strings, date)} ${date.slice(0, 4)}`;

export const formatMonth = (strings: Strings, date: string): string =>
  monthFormat(strings.dates.locale).format(new Date(date));

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** "Today" and its neighbours by name; `today` is the server's. */
export function dayName(strings: Strings, date: string, today: string): string {
  const names = {
    [today]: strings.days.today,
    [addDays(today, 1)]: strings.days.tomorrow,
    [addDays(today, -1)]: strings.days.yesterday,
  };
  return names[date] ?? formatDay(strings, date);
}

/** The minutes by which the city is ahead of UTC at that time. Until the city has said, the device's own stand in. */
function utcOffsetAt({ cityClock }: Strings, time: number): number {
  const offsets = cityClock?.utcOffsets ?? [];
  const inForce = offsets.filter(({ from }) => Date.parse(from) <= time).pop() ?? offsets[0];
  return inForce?.minutes ?? -new Date(time).getTimezoneOffset();
}

/** A timestamp by the city's clock, wherever the device is. One in another year says which. */
export function formatMoment(strings: Strings, time: string | number): string {
  const { dates, cityClock } = strings;
  const instant = new Date(time).getTime();
  const local = new Date(instant + utcOffsetAt(strings, instant) * MINUTE);
  const day = dateFormat(dates.locale).format(local);
  const year = String(local.getUTCFullYear());
  const isThisYear = cityClock?.today?.startsWith(year) ?? true;
  const minutes = String(local.getUTCMinutes()).padStart(2, '0');
  return dates.dayAndTime(isThisYear ? day : `${day} ${year}`, dates.time(local.getUTCHours(), minutes));
}

export function slotTimes(strings: Strings, slot: Slot): string {
  return strings.dates.hours(slotHours[slot].from, slotHours[slot].to);
}

/** Given `today`, a visit in another year says which. */
export function formatVisit(
  strings: Strings,
  { preferredDate, slot }: { preferredDate: string; slot: Slot },
  today = preferredDate,
): string {
  const format = preferredDate.slice(0, 4) === today.slice(0, 4) ? formatDay : formatDate;
  return strings.dates.dayAndTime(format(strings, preferredDate), slotTimes(strings, slot));
}

export function formatAge(strings: Strings, elapsed: number): string {
  if (elapsed < MINUTE) return strings.age.now;
  if (elapsed < HOUR) return strings.age.ago(Math.floor(elapsed / MINUTE), 'minute');
  if (elapsed < 2 * DAY) return strings.age.ago(Math.floor(elapsed / HOUR), 'hour');
  return strings.age.ago(Math.floor(elapsed / DAY), 'day');
}

/** Such as "42 seconds", "15 minutes" or "24 hours", rounded up. */
export function formatWait(strings: Strings, seconds: number): string {
  if (seconds <= 60) return strings.age.span(seconds, 'second');
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 120 ? strings.age.span(minutes, 'minute') : strings.age.span(Math.ceil(minutes / 60), 'hour');
}
