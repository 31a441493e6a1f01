import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';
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
import { bookingsIn, keyOf, tripsAdjustedIn, tripsIn, type Among } from './figures';
import { byName, namesOf } from './names';
import { hasFigure, sumAdjustments, sumTrips, sumTripsByMarker, Tally, type Sums } from './tallies';

/** PostgreSQL gives each a core. More would take too many of the connections that the desks need. */
const PARTS_AT_ONCE = 2;

interface Reading {
  ctx: Context;
  by: Grouping;
  hydrantId?: string;
  days: (Span & { date: string })[];
  /** Adds sums to the total, and to the row that `key` names, or else each to its own. */
  add(rows: Sums[], key?: string): void;
}

async function readTrips({ ctx, by, hydrantId, days, add }: Reading): Promise<void> {
  const { city } = ctx;
  const isRowAPart = by === 'day' || by === 'hydrant';
  const key = isRowAPart ? undefined : keyOf(city, by);
  const hydrants = hydrantId ? [hydrantId] : [...city.hydrants.keys()];
  const parts =
    by === 'day'
      ? days.map((day) => ({ ...day, name: day.date, hydrantId }))
      : hydrants.map((id) => ({ ...spanOf(days), name: id, hydrantId: id }));

  async function readPart(part: (typeof parts)[number]): Promise<void> {
    const trips = tripsIn(ctx, part, part);
    const sums = await (by === 'clerk'
      ? sumTripsByMarker(trips, key, keyOf(city, by, 'unproven'))
      : sumTrips(trips, key));
    const adjustments = await sumAdjustments(tripsAdjustedIn(ctx, part, part), key);
    add([...sums, ...adjustments], isRowAPart ? part.name : undefined);
    await setImmediate();
  }

  await new PQueue({ concurrency: PARTS_AT_ONCE }).addAll(parts.map((part) => () => readPart(part)));
}

async function readBookings({ ctx, by, hydrantId, days, add }: Reading): Promise<void> {
  const hydrant = unindexed('hydrantId');
  for (const day of days) {
    for (const figure of ['booked', 'rejected'] as const) {
      const bookings = bookingsIn(ctx.db, figure, day)
        .select((eb) => [hydrant.as('key'), eb.fn.countAll<number>().as(figure)])
        .$if(hydrantId !== undefined, (select) => select.where(hydrant, '=', hydrantId as string))
        .groupBy(hydrant);
      add(await bookings.execute(), by === 'day' ? day.date : undefined);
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

async function rowsOfConsumers(ctx: Context, span: Span, among: Among): Promise<ReportRow[]> {
  const key = keyOf(ctx.city, 'consumer');
  const ids = await busiestConsumers(ctx, span, among);
  const tallies = new Map(ids.map((id) => [id, new Tally()]));
  const sums = [
    ...(await sumTrips(tripsOfConsumers(ctx, span, among, ids), key)),
    ...(await sumAdjustments(tripsAdjustedIn(ctx, span, among), key)),
  ];
  for (const row of sums) tallies.get(row.key ?? '')?.add(row);
  await setImmediate();
  const others = await othersAtSamePin(ctx, span, among, ids);
  const nameOf = await namesOf(ctx, 'consumer', ids);
  return [...tallies].map(([id, tally]) => ({
    key: id,
    ...nameOf(id),
    ...shown(tally, {}),
    samePin: others.get(id)?.size,
  }));
}

/** The total is still that of everyone. */
async function reportOfConsumers(ctx: Context, viewer: Viewer, query: ReportQuery): Promise<Report> {
  const { hydrantId } = scopeOf(viewer, query.hydrantId);
  const days = cityDays(ctx.city, query.from, query.to);
  const total = new Tally();
  const add = (sums: Sums[]): void => sums.forEach((part) => total.add(part));
  const [rows] = await Promise.all([
    rowsOfConsumers(ctx, spanOf(days), { hydrantId }),
    readTrips({ ctx, by: 'day', hydrantId, days, add }),
  ]);
  return { ...whole(rows), total: { key: '', name: '', ...shown(total, {}) } };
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

  function add(rows: Sums[], named?: string): void {
    for (const row of rows.filter(hasFigure)) {
      const key = named ?? row.key ?? '';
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
