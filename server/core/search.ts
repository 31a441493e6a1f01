import { sql, type RawBuilder } from 'kysely';
import { compactNumber } from '../../domain/numbers';
import type { ListQuery, RankedPage } from '../../domain/schemas/common';
import { readPage, requestSeqOf } from '../db/values';
import type { Context } from './context';
import { toMobile } from './mobile';

interface Search {
  'consumers.mobile'?: string;
  consumerNo?: string;
  requestSeq?: number;
}

/** What a clerk typed: a mobile, a consumer number or a request number. Anything else matches nothing. */
export function searchFor({ city }: Context, typed: string | undefined): Search {
  if (typed === undefined) return {};
  const number = compactNumber(typed);
  const mobile = toMobile(typed, city.country);
  if (mobile) return { 'consumers.mobile': mobile };
  return /^\d{8}$/.test(number) ? { consumerNo: number } : { requestSeq: requestSeqOf(number) ?? 0 };
}

/** A column's value in a form that no index holds, for a filter whose index would lead through the whole history. */
export const unindexed = (column: string): RawBuilder<string> => sql`(${sql.ref(column)} || '')`;

/**
 * Reads a page of a list that is filtered by state or day. Those indexes start with the hydrant, so the whole city's
 * page is the first rows of each hydrant's.
 */
export function readByHydrant<R extends { seq: number }>(
  { db }: Context,
  query: ListQuery,
  isOldestFirst: boolean,
  read: (hydrantId: string, count: number) => Promise<R[]>,
): Promise<RankedPage<R>> {
  return readPage(query, isOldestFirst, async (count) => {
    const hydrants = await db.selectFrom('hydrants').select('id').execute();
    const rows = (await Promise.all(hydrants.map(({ id }) => read(id, count)))).flat();
    // A record that is reassigned between two reads can be in both.
    const distinct = [...new Map(rows.map((row) => [row.seq, row])).values()];
    return distinct.sort((a, b) => (isOldestFirst ? a.seq - b.seq : b.seq - a.seq));
  });
}
