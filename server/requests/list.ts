import { sql } from 'kysely';
import { isWaiting, openStatuses } from '../../domain/requestStatus';
import type { RankedPage } from '../../domain/schemas/common';
import type { CountsQuery, QueueCounts, RequestQuery, TankerRequest } from '../../domain/schemas/request';
import { DAY } from '../../domain/time';
import { contactColumns, contactOf } from '../consumers/consumers';
import type { Context } from '../core/context';
import { hydrantsIn, readByHydrant, unindexed } from '../core/search';
import { isInside, listScope, scopeOf, type Viewer } from '../core/who';
import { flag, type Reader } from '../db/tables';
import { readPage } from '../db/values';
import { behind, cityDays, spanOf } from '../reports/figures';
import { countAhead } from './late';
import { presentedColumns, presentRequest } from './present';
import { requestsFound } from './search';

const listedColumns = [...presentedColumns.map((column) => `requests.${column}` as const), ...contactColumns];

/** A place in the order of delivery is one number: the day, then nine digits of `seq`. */
const SEQS = 1e9;
const duePlace = ({ preferredDate, seq }: { preferredDate: string; seq: number }): number =>
  (Date.parse(preferredDate) / DAY) * SEQS + seq;
const isAfterPlace = (place: number) =>
  sql<boolean>`("preferredDate", seq) > (${new Date(Math.floor(place / SEQS) * DAY).toISOString().slice(0, 10)}, ${place % SEQS})`;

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
  const { state, status, date, slot, tankerSize, q, ids, cursor, order, late, figure } = query;
  const { from, to } = figure ? { from: undefined, to: undefined } : query;
  const unreached = isInside(viewer) ? query.unreached : undefined;
  const isOpen = state === 'open' || late || openStatuses.some((open) => open === status);
  const isEnded = state === 'closed' || (status !== undefined && !isOpen);
  const isOldestFirst = order ? order !== 'newest' : isInside(viewer) && !isEnded;
  const scope = listScope(viewer, query);
  const { consumerId, hydrantId } = scope;
  // A list that starts from a few rows must stay off the indexes by hydrant, which hold its whole history.
  const isFew = (ids ?? consumerId ?? q ?? figure) !== undefined;
  const { today } = ctx.city.calendar(ctx.now());

  function read(at: string | undefined, count: number) {
    let select = ctx.db
      .selectFrom('requests')
      .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
      .select(listedColumns)
      .where((eb) => eb.and({ consumerId, status, preferredDate: date, slot, tankerSize }))
      .$if(order === 'due', (all) =>
        all.orderBy(isFew || (isOpen && !status) ? unindexed('preferredDate') : 'preferredDate'),
      )
      // What a search finds is sorted, where PostgreSQL would walk the whole history in order to meet it.
      .orderBy(q ? sql`seq + 0` : 'seq', isOldestFirst ? 'asc' : 'desc');
    if (at !== undefined) select = select.where(isFew ? unindexed('hydrantId') : 'hydrantId', '=', at);
    if (ids) select = select.where(ctx.dialect.isAmong('requests.id', ids));
    if (q) select = select.where('seq', 'in', requestsFound(ctx, scope, q));
    if (figure)
      select = select.where(
        'seq',
        'in',
        behind(ctx.db, figure, spanOf(cityDays(ctx.city, query.from, query.to)), { ...query, hydrantId }),
      );
    if (isOpen) select = select.where('closedAt', 'is', null);
    if (state === 'closed') select = select.where('closedAt', 'is not', null);
    if (late) select = select.where('dispatchedAt', 'is', null).where(unindexed('preferredDate'), '<', today);
    // A literal, since no engine picks a partial index for a parameter.
    if (unreached !== undefined) select = select.where('unreached', '=', sql.lit(flag(unreached)));
    if (from) select = select.where(unindexed('preferredDate'), '>=', from);
    if (to) select = select.where(unindexed('preferredDate'), '<=', to);
    if (at !== undefined && !isFew && !isOpen) {
      if (from) select = select.where('seq', '>=', endOfDays(ctx.db, 'min', at, query));
      if (to) select = select.where('seq', '<=', endOfDays(ctx.db, 'max', at, query));
    }
    if (cursor !== undefined)
      select =
        order === 'due' ? select.where(isAfterPlace(cursor)) : select.where('seq', isOldestFirst ? '>' : '<', cursor);
    return select.limit(count).execute();
  }

  const placeOf = order === 'due' ? duePlace : undefined;
  const page = await (hydrantId === undefined &&
  !isFew &&
  (isOpen || unreached || placeOf || (status ?? date ?? from ?? to))
    ? readByHydrant(ctx, query, isOldestFirst, read, placeOf)
    : readPage(query, isOldestFirst, (count) => read(hydrantId, count), placeOf));
  const items = page.items.map((row) => presentRequest(ctx, viewer, row, contactOf(row)));
  const own = isInside(viewer) ? undefined : page.items.find(isWaiting);
  if (own) (items[page.items.indexOf(own)] as TankerRequest).ahead = await countAhead(ctx.db, own);
  return { ...page, items };
}

export async function countQueue(ctx: Context, viewer: Viewer, query: CountsQuery): Promise<QueueCounts> {
  const { date: preferredDate, slot, tankerSize } = query;
  const { hydrantId } = scopeOf(viewer, query.hydrantId);
  const { today } = ctx.city.calendar(ctx.now());
  const groups = await ctx.db
    .selectFrom('requests')
    .select((eb) => ['status', 'preferredDate', 'unreached', eb.fn.countAll<number>().as('count')])
    .where('hydrantId', 'in', hydrantsIn(ctx.db, hydrantId))
    .where('status', 'in', openStatuses)
    .where('closedAt', 'is', null)
    .where((eb) => eb.and({ preferredDate, slot, tankerSize }))
    .groupBy(['status', 'preferredDate', 'unreached'])
    .execute();
  const counts = { pending: 0, accepted: 0, dispatched: 0, delivered: 0, late: 0, unreached: 0 };
  for (const group of groups) {
    counts[group.status as (typeof openStatuses)[number]] += group.count;
    if (isWaiting(group) && group.preferredDate < today) counts.late += group.count;
    if (group.unreached) counts.unreached += group.count;
  }
  return counts;
}
