import { sql } from 'kysely';
import { openStatuses } from '../../domain/requestStatus';
import type { RankedPage } from '../../domain/schemas/common';
import type { RequestQuery, TankerRequest } from '../../domain/schemas/request';
import { contactColumns, contactOf } from '../consumers/consumers';
import type { Context } from '../core/context';
import { readByHydrant, searchFor, unindexed } from '../core/search';
import { isInside, scopeOf, type Viewer } from '../core/who';
import { flag, type Reader } from '../db/tables';
import { readPage } from '../db/values';
import { presentedColumns, presentRequest } from './present';

const listedColumns = [...presentedColumns.map((column) => `requests.${column}` as const), ...contactColumns];

/** The first or last of a hydrant's requests for these days. It looks once for each day that has had a booking. */
function endOfDays(db: Reader, end: 'min' | 'max', hydrantId: string, { from = '', to = '9999-12-31' }: RequestQuery) {
  return db
    .selectFrom('dayLoads')
    .select((eb) => {
      const ofDay = eb
        .selectFrom('requests as ofDay')
        .select('ofDay.seq')
        .whereRef('ofDay.hydrantId', '=', 'dayLoads.hydrantId')
        .whereRef('ofDay.preferredDate', '=', 'dayLoads.date')
        .orderBy('ofDay.seq', end === 'min' ? 'asc' : 'desc')
        .limit(eb.lit(1));
      return eb.fn<number>(end, [ofDay]).as('seq');
    })
    .where('dayLoads.hydrantId', '=', hydrantId)
    .where((eb) => eb.between('date', from, to));
}

export async function listRequests(
  ctx: Context,
  viewer: Viewer,
  query: RequestQuery,
): Promise<RankedPage<TankerRequest>> {
  const { state, status, date, from, to, q, ids, cursor, order, unreached } = query;
  const isOpen = state === 'open' || openStatuses.some((open) => open === status);
  const isEnded = state === 'closed' || (status !== undefined && !isOpen);
  const isOldestFirst = order ? order === 'oldest' : isInside(viewer) && !isEnded;
  const { consumerId, hydrantId } = scopeOf(viewer, query.hydrantId);
  const { requestSeq: seq, ...consumer } = searchFor(ctx, q);
  // A list that starts from a few rows must stay off the indexes by hydrant, which hold its whole history.
  const isFew = (ids ?? consumerId ?? q) !== undefined;

  function read(at: string | undefined, count: number) {
    let select = ctx.db
      .selectFrom('requests')
      .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
      .select(listedColumns)
      .where((eb) => eb.and({ consumerId, status, preferredDate: date, seq, ...consumer }))
      .orderBy('seq', isOldestFirst ? 'asc' : 'desc');
    if (at !== undefined) select = select.where(isFew ? unindexed('hydrantId') : 'hydrantId', '=', at);
    if (ids) select = select.where(ctx.dialect.isAmong('requests.id', ids));
    if (state) select = select.where('closedAt', state === 'open' ? 'is' : 'is not', null);
    // A literal, since no engine picks a partial index for a parameter.
    if (unreached !== undefined && isInside(viewer)) select = select.where('unreached', '=', sql.lit(flag(unreached)));
    if (from) select = select.where(unindexed('preferredDate'), '>=', from);
    if (to) select = select.where(unindexed('preferredDate'), '<=', to);
    if (at !== undefined && !isFew && !isOpen) {
      if (from) select = select.where('seq', '>=', endOfDays(ctx.db, 'min', at, query));
      if (to) select = select.where('seq', '<=', endOfDays(ctx.db, 'max', at, query));
    }
    if (cursor !== undefined) select = select.where('seq', isOldestFirst ? '>' : '<', cursor);
    return select.limit(count).execute();
  }

  const page = await (hydrantId === undefined && !isFew && (isOpen || unreached || (status ?? date ?? from ?? to))
    ? readByHydrant(ctx, query, isOldestFirst, read)
    : readPage(query, isOldestFirst, (count) => read(hydrantId, count)));
  return { ...page, items: page.items.map((row) => presentRequest(ctx, viewer, row, contactOf(row))) };
}
