import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import type { Grouping, Report, ReportQuery, ReportRow } from '../../domain/schemas/report';
import { scopeOf, type Viewer } from '../core/access/actors';
import { may } from '../core/access/roles';
import { whole } from '../core/api/routes';
import type { Context } from '../core/context';
import { listedHydrants } from '../core/loadedCity/city';
import { cityDays, spanOf, within, type Span } from '../core/lookup/period';
import { unindexed } from '../core/lookup/search';
import { readDemand } from '../line/waitlist';
import { busiestConsumers, othersAtSamePin, tripsOfConsumers } from './consumers';
import { bookingsIn, keyOf, tripsAdjustedIn, tripsIn } from './figures';
import { byName, namesOf } from './names';
import { sumAdjustments, sumTrips, Tally, type Sums } from './tallies';

interface Reading {
  ctx: Context;
  by: Grouping;
  hydrantId?: string;
  days: (Span & { date: string })[];
  /** Adds sums to their rows and to the total. By day, the row is that of `date`. */
  add(rows: (Sums & { key: string })[], date?: string): void;
}

async function readTrips({ ctx, by, hydrantId, days, add }: Reading): Promise<void> {
  const { city } = ctx;
  const key = keyOf(city, by);
  const hydrants = hydrantId ? [hydrantId] : [...city.hydrants.keys()];
  const parts =
    by === 'day'
      ? days.map((day) => ({ ...day, hydrantId }))
      : hydrants.map((id) => ({ ...spanOf(days), date: '', hydrantId: id }));
  for (const part of parts) {
    const trips = tripsIn(ctx, part, part);
    const rows = await sumTrips(trips, key);
    if (by === 'clerk') {
      add(rows.map((row) => ({ ...row, unproven: 0 })));
      add(
        await sumTrips(trips.where('proven', '=', 0).where('outcome', '=', 'delivered'), keyOf(city, by, 'unproven'), [
          'unproven',
        ]),
      );
    } else add(rows, part.date);
    add(await sumAdjustments(tripsAdjustedIn(ctx, part, part), key), part.date);
    await setImmediate();
  }
}

async function readBookings({ ctx, hydrantId, days, add }: Reading): Promise<void> {
  const hydrant = unindexed('hydrantId');
  for (const day of days) {
    for (const figure of ['booked', 'rejected'] as const) {
      const counts = bookingsIn(ctx.db, figure, day)
        .select((eb) => [hydrant.as('key'), eb.fn.countAll<number>().as(figure)])
        .$if(hydrantId !== undefined, (select) => select.where(hydrant, '=', hydrantId as string))
        .groupBy(hydrant);
      add(await counts.execute(), day.date);
    }
    await setImmediate();
  }
}

async function readFlags({ ctx, by, hydrantId, days, add }: Reading): Promise<void> {
  const key = sql<string>`coalesce(${sql.ref(by === 'clerk' ? 'staffId' : 'driverId')}, '')`;
  const flags = ctx.db
    .selectFrom('flags')
    .select((eb) => [key.as('key'), eb.fn.countAll<number>().as('flags')])
    .where(within('at', spanOf(days)))
    .where((eb) => eb.and({ hydrantId }))
    .groupBy(key);
  add(await flags.execute());
}

/** The total is still that of everyone. */
async function reportOfConsumers(ctx: Context, viewer: Viewer, query: ReportQuery): Promise<Report> {
  const among = scopeOf(viewer, query.hydrantId);
  const span = spanOf(cityDays(ctx.city, query.from, query.to));
  const key = keyOf(ctx.city, 'consumer');
  const ids = await busiestConsumers(ctx, span, among);
  const tallies = new Map(ids.map((id) => [id, new Tally()]));
  const sums = [
    ...(await sumTrips(tripsOfConsumers(ctx, span, among, ids), key)),
    ...(await sumAdjustments(tripsAdjustedIn(ctx, span, among), key)),
  ];
  for (const row of sums) tallies.get(row.key)?.add(row);
  await setImmediate();
  const others = await othersAtSamePin(ctx, span, among, ids);
  const nameOf = await namesOf(ctx, 'consumer', ids);
  const rows = [...tallies].map(([id, tally]) => ({
    key: id,
    ...nameOf(id),
    ...shown(tally, {}),
    samePin: others.get(id),
  }));
  return { ...whole(rows), total: (await readReport(ctx, viewer, { ...query, by: 'class' })).total };
}

function shown(tally: Tally, { hasBookings = false, hasFlags = false }): Omit<ReportRow, 'key' | 'name'> {
  const { booked, rejected, flags, ...figures } = tally.figures();
  return { ...figures, ...(hasBookings && { booked, rejected }), ...(hasFlags && { flags }) };
}

export async function readReport(ctx: Context, viewer: Viewer, query: ReportQuery): Promise<Report> {
  const { by = 'day' } = query;
  if (by === 'consumer') return reportOfConsumers(ctx, viewer, query);
  const { hydrantId } = scopeOf(viewer, query.hydrantId);
  const days = cityDays(ctx.city, query.from, query.to);
  const hasBookings = by === 'day' || by === 'hydrant';
  const hasFlags = (by === 'clerk' || by === 'driver') && may(viewer, 'flags.read');
  const hydrants = listedHydrants(ctx.city).flatMap(({ id }) => ((hydrantId ?? id) === id ? id : []));
  const always = by === 'day' ? days.map(({ date }) => date) : by === 'hydrant' ? hydrants : [];
  const tallies = new Map(always.map((key) => [key, new Tally()]));
  const total = new Tally();

  function add(rows: Parameters<Reading['add']>[0], date = ''): void {
    for (const row of rows) {
      const key = by === 'day' ? date : row.key;
      if (!tallies.has(key)) tallies.set(key, new Tally());
      tallies.get(key)?.add(row);
      total.add(row);
    }
  }

  const reading = { ctx, by, hydrantId, days, add };
  await readTrips(reading);
  if (hasBookings) await readBookings(reading);
  if (hasFlags) await readFlags(reading);

  const nameOf = await namesOf(ctx, by, [...tallies.keys()]);
  const demandAt = by === 'hydrant' ? await readDemand(ctx, hydrantId) : undefined;
  const figuresOf = (tally: Tally, key?: string) => ({
    ...shown(tally, { hasBookings, hasFlags }),
    ...demandAt?.(key),
  });
  const rows = [...tallies].map(([key, tally]) => ({ key, ...nameOf(key), ...figuresOf(tally, key) }));
  return { ...whole(rows.sort(byName)), total: { key: '', name: '', ...figuresOf(total) } };
}
