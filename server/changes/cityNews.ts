// The city is held in memory, so its news needs no read. A cursor carries a stamp of the city that its app last heard of.
import { cityParts, type Changes, type CityPart } from '../../domain/schemas/changes';
import { isStaffSide, type Caller } from '../core/access/actors';
import type { Context } from '../core/context';
import { refreshCity } from '../core/loadedCity/city';

interface Moment {
  revision: number;
  today: string;
  slotsLeft: number;
}

function momentNow({ city, now }: Context): Moment {
  const { today, days } = city.calendar(now());
  return { revision: city.revision, today, slotsLeft: days.find(({ date }) => date === today)?.slots.length ?? 0 };
}

/** Differs when the city changes, a slot ends or the day turns. */
export function cityStamp(ctx: Context): string {
  const { revision, today, slotsLeft } = momentNow(ctx);
  return `${revision}_${today.replaceAll('-', '')}_${slotsLeft}`;
}

function parseStamp(stamp: string): Moment | undefined {
  const [, revision, year, month, day, slotsLeft] = /^(\d+)_(\d{4})(\d\d)(\d\d)_(\d)$/.exec(stamp) ?? [];
  if (!revision) return undefined;
  return { revision: Number(revision), today: `${year}-${month}-${day}`, slotsLeft: Number(slotsLeft) };
}

/** The stamp can come from a process that has seen an edit which this one has yet to. */
export async function catchUpWith(ctx: Context, stamp: string): Promise<void> {
  if ((parseStamp(stamp)?.revision ?? 0) > ctx.city.revision) await refreshCity(ctx);
}

function hasTariffStarted({ city }: Context, then: Moment, now: Moment): boolean {
  return [...city.hydrants.values()].some(({ tariffs }) =>
    tariffs.some(({ effectiveFrom }) => effectiveFrom <= then.today !== effectiveFrom <= now.today),
  );
}

function partsChangedSince(ctx: Context, stamp: string): readonly CityPart[] {
  const then = parseStamp(stamp);
  const now = momentNow(ctx);
  // A later revision than the city's own is from before a restore.
  if (!then || then.revision > now.revision) return cityParts;

  const { changedAt } = ctx.city;
  const isNewDay = then.today !== now.today;
  const hasChanged: Record<CityPart, boolean> = {
    details: changedAt.details > then.revision,
    tariffs: changedAt.tariffs > then.revision || (isNewDay && hasTariffStarted(ctx, then, now)),
    map: changedAt.map > then.revision,
    capacity: changedAt.capacity > then.revision,
    slots: isNewDay || then.slotsLeft !== now.slotsLeft,
    date: isNewDay,
    desk: stamp !== cityStamp(ctx),
  };
  return cityParts.filter((part) => hasChanged[part]);
}

/** What has changed since the stamp, of what this session can see. */
export function cityNews(ctx: Context, caller: Caller, stamp: string): Pick<Changes, 'city' | 'cityParts'> {
  const parts = partsChangedSince(ctx, stamp).filter((part) => part !== 'desk' || isStaffSide(caller));
  return parts.length > 0 ? { city: true, cityParts: parts } : {};
}
