import { openStatuses } from '../../domain/requestStatus';
import type { RankedPage } from '../../domain/schemas/common';
import type { RequestQuery, TankerRequest } from '../../domain/schemas/request';
import { contactColumns, contactOf } from '../consumers/consumers';
import type { Context } from '../core/context';
import { atHydrant, searchFor } from '../core/search';
import { isInside, scopeOf, type Viewer } from '../core/who';
import { readPage } from '../db/values';
import { presentedColumns, presentRequest } from './present';

const listedColumns = [...presentedColumns.map((column) => `requests.${column}` as const), ...contactColumns];

export async function listRequests(
  ctx: Context,
  viewer: Viewer,
  query: RequestQuery,
): Promise<RankedPage<TankerRequest>> {
  const { state, status, date, from, to, q, ids, cursor, order } = query;
  const isOpen = state === 'open' || openStatuses.some((open) => open === status);
  const isEnded = state === 'closed' || (status !== undefined && !isOpen);
  const isOldestFirst = order ? order === 'oldest' : isInside(viewer) && !isEnded;
  const { consumerId, hydrantId } = scopeOf(viewer, query.hydrantId);
  const { requestSeq: seq, ...consumer } = searchFor(ctx, q);

  let select = ctx.db
    .selectFrom('requests')
    .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
    .select(listedColumns)
    .where(atHydrant('hydrantId', hydrantId, (ids ?? consumerId ?? q) ? 'few' : isOpen || date ? 'filtered' : 'all'))
    .where((eb) => eb.and({ consumerId, status, preferredDate: date, seq, ...consumer }))
    .orderBy('seq', isOldestFirst ? 'asc' : 'desc');
  if (ids) select = select.where(ctx.dialect.isAmong('requests.id', ids));
  if (state) select = select.where('closedAt', state === 'open' ? 'is' : 'is not', null);
  if (from) select = select.where('preferredDate', '>=', from);
  if (to) select = select.where('preferredDate', '<=', to);
  if (cursor !== undefined) select = select.where('seq', isOldestFirst ? '>' : '<', cursor);

  const page = await readPage(query, isOldestFirst, (count) => select.limit(count).execute());
  return { ...page, items: page.items.map((row) => presentRequest(ctx, viewer, row, contactOf(row))) };
}
