// The city's days as spans of time.
import { sql, type SqlBool } from 'kysely';
import { DateTime } from 'luxon';
import { limits } from '../../../domain/limits';
import { invalid } from '../../refusal';
import type { City } from '../loadedCity/city';

export interface Span {
  start: number;
  end: number;
}

export function cityDays({ timeZone: zone }: City, from = '', to = '', most: number = limits.reportDays) {
  const first = DateTime.fromISO(from, { zone });
  const last = DateTime.fromISO(to, { zone });
  const count = Math.round(last.diff(first, 'days').days) + 1;
  if (!(count >= 1 && count <= most)) throw invalid((say) => say.staff.reportSpan(most), 'to');
  const startOf = (ahead: number) => first.plus({ days: ahead }).startOf('day') as DateTime<true>;
  return Array.from({ length: count }, (_, ahead) => ({
    date: startOf(ahead).toISODate(),
    start: startOf(ahead).toMillis(),
    end: startOf(ahead + 1).toMillis(),
  }));
}

export const spanOf = (days: Span[]): Span => ({ start: days[0]?.start ?? 0, end: days.at(-1)?.end ?? 0 });

export const listSpan = (city: City, { from, to }: { from?: string; to?: string }): Span =>
  spanOf(cityDays(city, from, to, limits.listDays));

export const within = (column: string, { start, end }: Span) =>
  sql<SqlBool>`${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end}`;
