// A phone's JavaScript cannot be relied on to know time zones, so the app is told the city's offsets from UTC.
import { IANAZone } from 'luxon';
import type { CityInfo } from '../../domain/schemas/city';
import { DAY, MINUTE } from '../../domain/time';

const YEARS_BACK = 5;
/** No zone changes its clocks twice in this time. */
const STEP = 7 * DAY;

type UtcOffsets = CityInfo['utcOffsets'];

/** The minute at which the clocks change, between two times that have different offsets. */
function changeBetween(zone: IANAZone, before: number, after: number): number {
  if (after - before <= MINUTE) return after;
  const middle = before + Math.floor((after - before) / MINUTE / 2) * MINUTE;
  return zone.offset(middle) === zone.offset(before)
    ? changeBetween(zone, middle, after)
    : changeBetween(zone, before, middle);
}

function findOffsets(zone: IANAZone, year: number): UtcOffsets {
  const start = Date.UTC(year - YEARS_BACK, 0);
  const changes = [start];
  for (let time = start; time < Date.UTC(year + 2, 0); time += STEP) {
    if (zone.offset(time) !== zone.offset(time + STEP)) changes.push(changeBetween(zone, time, time + STEP));
  }
  return changes.map((time) => ({ from: new Date(time).toISOString(), minutes: zone.offset(time) }));
}

const found = new Map<string, UtcOffsets>();

/** From five years ago to the end of next year, oldest first. A zone with no summer time has one. */
export function utcOffsetsOf(timeZone: string, now: number): UtcOffsets {
  const year = new Date(now).getUTCFullYear();
  const key = `${timeZone} ${year}`;
  const offsets = found.get(key) ?? findOffsets(IANAZone.create(timeZone), year);
  found.set(key, offsets);
  return offsets;
}
