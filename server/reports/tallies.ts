// The sums behind a report's rows, read a part at a time, since SQLite holds the whole process while it reads.
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { ReportRow } from '../../domain/schemas/report';
import { HOUR } from '../../domain/time';
import type { Tables } from '../db/tables';
import { amounts, counts } from './figures';

type Trips = SelectQueryBuilder<Tables, 'trips', object>;
type Key = RawBuilder<string> | undefined;

const summed = ['proven', 'unproven', 'disputed', 'failed', 'volume', 'cashDue', 'inDispute'] as const;
const figureNames = [...summed, 'adjusted', 'booked', 'rejected', 'flags'] as const;

/** `times` holds how long each delivery took, as a list with commas: the engines share no median. */
export type Sums = Partial<Record<(typeof figureNames)[number], number>> & { key?: string; times?: string | null };

/** With no key they are summed as one, which spares SQLite from sorting them. */
const groupedBy = (trips: Trips, key: Key): Trips => (key ? trips.select(key.as('key')).groupBy('key') : trips);

export function sumTrips(trips: Trips, key: Key): Promise<Sums[]> {
  const sumOf = (figure: (typeof summed)[number]) => {
    const column = amounts[figure];
    return sql<number>`sum(${column ? sql.ref(column) : sql.lit(1)}) filter (where ${counts[figure]})`.as(figure);
  };
  const times = sql<string | null>`string_agg(cast(took as text), ',')`.as('times');
  return (
    groupedBy(trips, key)
      .select([...summed.map(sumOf), times])
      // A trip that is out, or was called back uncharged, is in no figure and makes no row.
      .where((eb) => eb('outcome', 'in', ['delivered', 'failed']).or('charge', '!=', 0))
      .execute()
  );
}

/** As `sumTrips`, but each unproved trip counts as such in the row of its `marker`. */
export async function sumTripsByMarker(trips: Trips, key: Key, marker: RawBuilder<string>): Promise<Sums[]> {
  const rows: (Sums & { marker?: string })[] = await sumTrips(trips.select(marker.as('marker')).groupBy('marker'), key);
  return rows.flatMap(({ unproven, ...row }) => (unproven ? [row, { key: row.marker, unproven }] : [row]));
}

export function sumAdjustments(trips: Trips, key: Key): Promise<Sums[]> {
  const sum = sql<number>`sum(adjustment)`;
  return groupedBy(trips, key)
    .select([sum.as('adjusted'), sum.as('cashDue')])
    .execute();
}

/** The sum of no trips is a row of nulls. */
export const hasFigure = (sums: Sums): boolean => Object.values(sums).some((sum) => sum !== null);

export class Tally {
  private readonly sums = Object.fromEntries(figureNames.map((name) => [name, 0])) as Required<
    Omit<Sums, 'key' | 'times'>
  >;
  private readonly times: string[] = [];

  add(more: Sums): void {
    // PostgreSQL gives a sum of big integers as text.
    for (const name of figureNames) this.sums[name] += Number(more[name] ?? 0);
    if (more.times) this.times.push(more.times);
  }

  figures(): Omit<ReportRow, 'key' | 'name'> {
    const took = new Float64Array(JSON.parse(`[${this.times}]`) as number[]).sort();
    const middle = ((took[(took.length - 1) >> 1] ?? NaN) + (took[took.length >> 1] ?? NaN)) / 2;
    const medianHours = took.length > 0 ? Math.round((middle * 10) / HOUR) / 10 : null;
    return { ...this.sums, delivered: took.length, medianHours };
  }
}
