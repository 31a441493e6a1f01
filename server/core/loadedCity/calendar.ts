import { DateTime } from 'luxon';
import { slotHours, slots } from '../../../domain/booking';
import { limits } from '../../../domain/limits';
import type { CityInfo } from '../../../domain/schemas/city';
import { MINUTE } from '../../../domain/time';

export interface Calendar {
  today: string;
  startOfToday: number;
  hour: number;
  /** Outside the hours in which a text wakes nobody: when those begin again. */
  quietUntil?: number;
  /** The days and slots that can be booked. */
  days: CityInfo['days'];
}

const WAKING_HOURS = { from: 8, to: 20 };

function quietUntil(local: DateTime): number | undefined {
  const { from, to } = WAKING_HOURS;
  if (local.hour >= from && local.hour < to) return undefined;
  return local
    .plus({ days: local.hour < from ? 0 : 1 })
    .set({ hour: from })
    .startOf('hour')
    .toMillis();
}

function calendarAt(zone: string, now: number): Calendar {
  const local = DateTime.fromMillis(now, { zone }) as DateTime<true>;
  const days = Array.from({ length: limits.daysAhead + 1 }, (_, ahead) => ({
    date: local.plus({ days: ahead }).toISODate(),
    slots: slots.filter((slot) => ahead > 0 || local.hour < slotHours[slot].to),
  }));
  return {
    today: local.toISODate(),
    startOfToday: local.startOf('day').toMillis(),
    hour: local.hour,
    quietUntil: quietUntil(local),
    days: days.filter((day) => day.slots.length > 0),
  };
}

export const dateIn = (zone: string, time: number): string =>
  (DateTime.fromMillis(time, { zone }) as DateTime<true>).toISODate();

/** Time zone arithmetic is slow and its answer holds for a whole minute, so the last one is kept. */
export function calendarOf(zone: string): (now: number) => Calendar {
  let last: { minute: number; calendar: Calendar } | undefined;
  return (now) => {
    const minute = Math.floor(now / MINUTE);
    if (last?.minute !== minute) last = { minute, calendar: calendarAt(zone, now) };
    return last.calendar;
  };
}
