import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import type { Report, ReportQuery, ReportRow } from '../../domain/schemas/report';
import { HOUR } from '../../domain/time';
import { scopeOf, type Viewer } from '../core/access/actors';
import { whole } from '../core/api/routes';
import type { Context } from '../core/context';
import { hydrantRef, listedHydrants } from '../core/loadedCity/city';
import { unindexed } from '../core/lookup/search';
import { readDemand } from '../line/waitlist';
import { bookingsIn, cityDays, spanOf, tripsIn } from './figures';

const keyColumns = { day: 'hydrantId', hydrant: 'hydrantId', driver: 'driverId', clerk: 'clerkId' } as const;
const hydrant = unindexed('hydrantId');
const counted = ['proven', 'disputed', 'cashDue', 'booked', 'rejected'] as const;

/** `times` holds how long each delivery took, as lists with commas: the engines share no median. */
type Tally = Record<(typeof counted)[number], number> & { times: string[] };

const newTally = (): Tally => ({ proven: 0, disputed: 0, cashDue: 0, booked: 0, rejected: 0, times: [] });

function rowOf(
  key: string,
  name: string,
  { times, booked, rejected, ...sums }: Tally,
  hasBookings: boolean,
): ReportRow {
  const took = new Float64Array(JSON.parse(`[${times}]`) as number[]).sort();
  const middle = ((took[(took.length - 1) >> 1] ?? NaN) + (took[took.length >> 1] ?? NaN)) / 2;
  const medianHours = took.length > 0 ? Math.round((middle * 10) / HOUR) / 10 : null;
  return { key, name, delivered: took.length, ...sums, medianHours, ...(hasBookings && { booked, rejected }) };
}

async function namesOf({ db, city, dialect }: Context, by: keyof typeof keyColumns, keys: string[]) {
  if (by === 'day') return new Map(keys.map((key) => [key, key]));
  if (by === 'hydrant') return new Map(keys.map((key) => [key, hydrantRef(city, key).name]));
  const people = db.selectFrom(by === 'driver' ? 'drivers' : 'staff').select(['id', 'name']);
  return new Map((await people.where(dialect.isAmong('id', keys)).execute()).map(({ id, name }) => [id, name]));
}

export async function readReport(ctx: Context, viewer: Viewer, query: ReportQuery): Promise<Report> {
  const { by = 'day' } = query;
  const { hydrantId } = scopeOf(viewer, query.hydrantId);
  const days = cityDays(ctx.city, query.from, query.to);
  const hasBookings = keyColumns[by] === 'hydrantId';
  const hydrants = listedHydrants(ctx.city).flatMap(({ id }) => ((hydrantId ?? id) === id ? id : []));
  const always = by === 'day' ? days.map(({ date }) => date) : by === 'hydrant' ? hydrants : [];
  const tallies = new Map(always.map((key) => [key, newTally()]));
  const total = newTally();

  function add(date: string, row: Partial<Omit<Tally, 'times'>> & { key: string | null; times?: string | null }): void {
    const key = by === 'day' ? date : (row.key ?? '');
    if (!tallies.has(key)) tallies.set(key, newTally());
    for (const tally of [tallies.get(key) as Tally, total]) {
      // PostgreSQL gives a sum of big integers as text.
      for (const figure of counted) tally[figure] += Number(row[figure] ?? 0);
      if (row.times) tally.times.push(row.times);
    }
  }

  // A day or a hydrant at a time, since SQLite holds the whole process while it reads.
  const parts =
    by === 'day'
      ? days.map((day) => ({ ...day, hydrantId }))
      : (hydrantId ? [hydrantId] : [...ctx.city.hydrants.keys()]).map((id) => ({
          ...spanOf(days),
          date: '',
          hydrantId: id,
        }));
  for (const part of parts) {
    const trips = tripsIn(ctx, part, part)
      .select((eb) => [
        eb.ref(keyColumns[by]).as('key'),
        eb.fn.sum<number>('proven').as('proven'),
        eb.fn.sum<number>('disputed').as('disputed'),
        sql<number>`sum(charge * (1 - disputed))`.as('cashDue'),
        sql<string | null>`string_agg(cast(took as text), ',')`.as('times'),
      ])
      .groupBy(keyColumns[by]);
    for (const row of await trips.execute()) add(part.date, row);
    await setImmediate();
  }
  for (const day of hasBookings ? days : []) {
    for (const figure of ['booked', 'rejected'] as const) {
      const counts = bookingsIn(ctx.db, figure, day)
        .select((eb) => [hydrant.as('key'), eb.fn.countAll<number>().as(figure)])
        .$if(hydrantId !== undefined, (select) => select.where(hydrant, '=', hydrantId as string))
        .groupBy(hydrant);
      for (const row of await counts.execute()) add(day.date, row);
    }
    await setImmediate();
  }

  const names = await namesOf(ctx, by, [...tallies.keys()]);
  const rows = [...tallies].map(([key, tally]) => rowOf(key, names.get(key) ?? '', tally, hasBookings));
  rows.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
  const totalRow = rowOf('', '', total, hasBookings);
  if (by !== 'hydrant') return { ...whole(rows), total: totalRow };
  const demandAt = await readDemand(ctx, hydrantId);
  return { ...whole(rows.map((row) => ({ ...row, ...demandAt(row.key) }))), total: { ...totalRow, ...demandAt() } };
}
