import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { compactNumber } from '../../domain/numbers';
import { requestSeqOf } from '../db/values';
import type { Context } from './context';
import { toMobile } from './mobile';

interface Search {
  mobile?: string;
  consumerNo?: string;
  requestSeq?: number;
}

/** What a clerk typed: a mobile, a consumer number or a request number. Anything else matches nothing. */
export function searchFor({ city }: Context, typed: string | undefined): Search {
  if (typed === undefined) return {};
  const number = compactNumber(typed);
  const mobile = toMobile(typed, city.country);
  if (mobile) return { mobile };
  return /^\d{8}$/.test(number) ? { consumerNo: number } : { requestSeq: requestSeqOf(number) ?? 0 };
}

/**
 * Limits a list to a hydrant in the way that uses the right index. Those by hydrant hold its whole history, so a search
 * that starts from a few rows must stay off them; and a filtered list of the whole city must use them.
 */
export function atHydrant(
  column: string,
  hydrantId: string | undefined,
  rows: 'few' | 'filtered' | 'all',
): RawBuilder<SqlBool> {
  const ref = sql.ref(column);
  if (hydrantId !== undefined) return rows === 'few' ? sql`${ref} || '' = ${hydrantId}` : sql`${ref} = ${hydrantId}`;
  return rows === 'filtered' ? sql`${ref} in (select id from hydrants)` : sql`1 = 1`;
}
