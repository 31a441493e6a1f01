import { sql } from 'kysely';
import { compactNumber } from '../../domain/numbers';
import type { RankedPage } from '../../domain/schemas/common';
import type { RequestQuery, TankerRequest } from '../../domain/schemas/request';
import { toMobile } from '../core/mobile';
import { isInside, scopeOf, type Viewer } from '../core/who';
import { contactColumns, contactOf } from '../consumers/consumers';
import type { Context } from '../core/context';
import { readPage, requestSeqOf } from '../db/values';
import { presentedColumns, presentRequest } from './present';

const listedColumns = [...presentedColumns.map((column) => `requests.${column}` as const), ...contactColumns];

interface Search {
  mobile?: string;
  consumerNo?: string;
  seq?: number;
}

/** What a clerk typed: a mobile, a consumer number or a request number. Anything else matches nothing. */
function searchFor({ city }: Context, typed: string): Search {
  const number = compactNumber(typed);
  const mobile = toMobile(typed, city.country);
  if (mobile) return { mobile };
  return /^\d{8}$/.test(number) ? { consumerNo: number } : { seq: requestSeqOf(number) ?? 0 };
}

export async function listRequests(
  ctx: Context,
  viewer: Viewer,
  query: RequestQuery,
): Promise<RankedPage<TankerRequest>> {
  const { state, status, date, q, ids, cursor, order } = query;
  const isEnded = state === 'closed' || status === 'closed' || status === 'rejected' || status === 'cancelled';
  const isOldestFirst = order ? order === 'oldest' : isInside(viewer) && !isEnded;
  const search = q === undefined ? {} : searchFor(ctx, q);

  const { consumerId, hydrantId } = scopeOf(viewer, query.hydrantId);
  // A search starts from its few rows. Adding '' keeps a planner off the hydrant's indexes, which hold its whole history.
  const isNarrow = ids ?? consumerId ?? search.mobile ?? search.consumerNo;
  let select = ctx.db
    .selectFrom('requests')
    .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
    .select(listedColumns)
    .where((eb) => eb.and({ consumerId, status, preferredDate: date, ...search }))
    .orderBy('seq', isOldestFirst ? 'asc' : 'desc');
  if (hydrantId !== undefined) select = select.where(isNarrow ? sql`"hydrantId" || ''` : 'hydrantId', '=', hydrantId);
  if (ids) select = select.where(ctx.dialect.isAmong('requests.id', ids));
  if (state) select = select.where('closedAt', state === 'open' ? 'is' : 'is not', null);
  if (cursor !== undefined) select = select.where('seq', isOldestFirst ? '>' : '<', cursor);

  const page = await readPage(query, isOldestFirst, (count) => select.limit(count).execute());
  return { ...page, items: page.items.map((row) => presentRequest(ctx, viewer, row, contactOf(row))) };
}
