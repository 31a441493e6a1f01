import { slotHours, type Slot } from '../../domain/booking';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { strings } from './strings';

// A calendar date belongs to the city. It is read and written as UTC, so the phone's time zone cannot move it.
const dayFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});
const dateFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short' });
// Not en-GB with hour12, which older engines print as 0:30 pm.
const timeFormat = new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit' });

export function formatDay(date: string): string {
  // Engines differ on whether a comma follows the weekday.
  return dayFormat.format(new Date(date)).replace(',', '');
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** "Today" and its neighbours by name; `today` is the server's. */
export function dayName(date: string, today: string): string {
  const names = {
    [today]: strings.days.today,
    [addDays(today, 1)]: strings.days.tomorrow,
    [addDays(today, -1)]: strings.days.yesterday,
  };
  return names[date] ?? formatDay(date);
}

/** A timestamp in the phone's local time. */
export function formatMoment(time: string): string {
  const moment = new Date(time);
  return `${dateFormat.format(moment)}, ${timeFormat.format(moment).toLowerCase()}`;
}

export function slotTimes(slot: Slot): string {
  const clock = (hour: number): string => `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`;
  return `${clock(slotHours[slot].from)}–${clock(slotHours[slot].to)}`;
}

export function formatVisit({ preferredDate, slot }: { preferredDate: string; slot: Slot }): string {
  return `${formatDay(preferredDate)}, ${slotTimes(slot)}`;
}

export function formatAge(elapsed: number): string {
  if (elapsed < MINUTE) return strings.age.now;
  if (elapsed < HOUR) return strings.age.ago(Math.floor(elapsed / MINUTE), 'minute');
  if (elapsed < 2 * DAY) return strings.age.ago(Math.floor(elapsed / HOUR), 'hour');
  return strings.age.ago(Math.floor(elapsed / DAY), 'day');
}

/** Such as "42 seconds", "15 minutes" or "24 hours", rounded up. */
export function formatWait(seconds: number): string {
  if (seconds <= 60) return strings.age.span(seconds, 'second');
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 120 ? strings.age.span(minutes, 'minute') : strings.age.span(Math.ceil(minutes / 60), 'hour');
}
