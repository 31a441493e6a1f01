import { sql, type ExpressionBuilder, type RawBuilder } from 'kysely';
import { fields } from '../../../domain/fields';
import type { ListQuery, RankedPage } from '../../../domain/schemas/common';
import type { Reader, Tables } from '../../db/tables';
import { readPage, requestSeqOf } from '../../db/values';
import type { Context } from '../context';
import { toMobile } from './mobile';

/** What a clerk typed, as the consumers whose whole mobile or number it is, and as a request's `seq`. */
export function searchFor({ db, city }: Context, typed: string) {
  const mobile = toMobile(typed, city.country);
  const number = fields.consumerNo.clean(typed);
  const consumers = db.selectFrom('consumers').select('id').where(isConsumer(number, mobile));
  const requestSeq = requestSeqOf(number);
  return { consumers, mobile, number, requestSeq: requestSeq ?? 0, isWhole: requestSeq !== undefined };
}

const isConsumer = (number: string, mobile: string | undefined) => (eb: ExpressionBuilder<Tables, 'consumers'>) =>
  eb.or([
    eb('consumerNo', '=', number),
    // Someone who typed another consumer's own number as their bill's is not found by it.
    eb('existingConsumerNo', '=', number).and(
      eb('link', '=', 'verified').or(
        eb.not(eb.exists(eb.selectFrom('consumers as own').select('own.id').where('own.consumerNo', '=', number))),
      ),
    ),
    eb('mobile', '=', mobile ?? null),
  ]);

/** A pattern for `like … escape '!'` that holds the text anywhere, with its own % and _ made plain. */
export const anywhere = (text: string): string => `%${text.replace(/[!%_]/g, '!$&')}%`;

/** For a filter by hydrant that may be the whole city's, which the indexes that start with the hydrant can still serve. */
export const hydrantsIn = (db: Reader, hydrantId: string | undefined) =>
  hydrantId === undefined ? db.selectFrom('hydrants').select('id') : [hydrantId];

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
  positionOf = (row: R): number => row.seq,
): Promise<RankedPage<R>> {
  return readPage(
    query,
    isOldestFirst,
    async (count) => {
      const hydrants = await db.selectFrom('hydrants').select('id').execute();
      const rows = (await Promise.all(hydrants.map(({ id }) => read(id, count)))).flat();
      // A record that is reassigned between two reads can be in both.
      const distinct = [...new Map(rows.map((row) => [row.seq, row])).values()];
      return distinct.sort((a, b) => (positionOf(a) - positionOf(b)) * (isOldestFirst ? 1 : -1));
    },
    positionOf,
  );
}
