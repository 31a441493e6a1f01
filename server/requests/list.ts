import { sql, type Expression, type SqlBool } from 'kysely';
import { isWaiting, openStatuses } from '../../domain/requestStatus';
import type { RankedPage } from '../../domain/schemas/common';
import type { CountsQuery, QueueCounts, RequestQuery, TankerRequest } from '../../domain/schemas/request';
import { DAY } from '../../domain/time';
import { contactColumns, contactOf } from '../consumers/consumers';
import type { Context } from '../core/context';
import { hydrantsIn, readByHydrant, unindexed } from '../core/search';
import { isInside, listScope, scopeOf, type Scope, type Viewer } from '../core/who';
import type { Slots } from '../db/prepared';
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
const fromDuePlace = (place: number): Pick<Filter, 'afterDate' | 'afterSeq'> => ({
  afterDate: new Date(Math.floor(place / SEQS) * DAY).toISOString().slice(0, 10),
  afterSeq: place % SEQS,
});

interface Filter extends Pick<
  RequestQuery,
  'consumerId' | 'hydrantId' | 'status' | 'date' | 'slot' | 'tankerSize' | 'from' | 'to' | 'unreached'
> {
  /** Where the list starts from a few rows, and must stay off the indexes by hydrant, which hold its whole history. */
  isFew: boolean;
  isSearch: boolean;
  isOpen: boolean;
  isClosed: boolean;
  isByDay: boolean;
  isOldestFirst: boolean;
  among?: Expression<SqlBool>;
  lateBefore?: string;
  afterDate?: string;
  afterSeq?: number;
  count: number;
}

/** The first or last of a hydrant's requests for these days. It looks once for each day that has had a booking. */
function endOfDays(db: Reader, end: 'min' | 'max', hydrantId: Expression<string>, { from, to }: Slots<Filter>) {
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
    .where((eb) => eb.between('date', from ?? '', to ?? '9999-12-31'));
}

function selectRequests(db: Reader, filter: Slots<Filter>) {
  const { consumerId, hydrantId, status, date, slot, tankerSize, from, to, unreached, among, lateBefore } = filter;
  const { isFew, isOpen, isOldestFirst, afterDate, afterSeq } = filter;
  let select = db
    .selectFrom('requests')
    .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
    .select(listedColumns)
    .where((eb) => eb.and({ consumerId, status, preferredDate: date, slot, tankerSize }))
    .$if(filter.isByDay, (all) =>
      all.orderBy(isFew || (isOpen && !status) ? unindexed('preferredDate') : 'preferredDate'),
    )
    // What a search finds is sorted, where PostgreSQL would walk the whole history in order to meet it.
    .orderBy(filter.isSearch ? sql`seq + 0` : 'seq', isOldestFirst ? 'asc' : 'desc');
  if (hydrantId) select = select.where(isFew ? unindexed('hydrantId') : 'hydrantId', '=', hydrantId);
  if (among) select = select.where(among);
  if (isOpen) select = select.where('closedAt', 'is', null);
  if (filter.isClosed) select = select.where('closedAt', 'is not', null);
  if (lateBefore) select = select.where('dispatchedAt', 'is', null).where(unindexed('preferredDate'), '<', lateBefore);
  // A literal, since no engine picks a partial index for a parameter.
  if (unreached !== undefined) select = select.where('unreached', '=', sql.lit(flag(unreached)));
  if (from) select = select.where(unindexed('preferredDate'), '>=', from);
  if (to) select = select.where(unindexed('preferredDate'), '<=', to);
  if (hydrantId && !isFew && !isOpen) {
    if (from) select = select.where('seq', '>=', endOfDays(db, 'min', hydrantId, filter));
    if (to) select = select.where('seq', '<=', endOfDays(db, 'max', hydrantId, filter));
  }
  if (afterDate) select = select.where(sql<boolean>`("preferredDate", seq) > (${afterDate}, ${afterSeq})`);
  else if (afterSeq) select = select.where('seq', isOldestFirst ? '>' : '<', afterSeq);
  return select.limit(filter.count);
}

/** The requests that were named, searched for, or counted in a report's figure. */
function chosen(ctx: Context, scope: Scope, query: RequestQuery): Expression<SqlBool> | undefined {
  const { ids, q, figure, from, to } = query;
  const sets = [
    q && requestsFound(ctx, scope, q),
    figure && behind(ctx, figure, spanOf(cityDays(ctx.city, from, to)), { ...query, hydrantId: scope.hydrantId }),
  ];
  const conditions = sets.flatMap((set) => (set ? sql<SqlBool>`seq in ${set}` : []));
  if (ids) conditions.push(ctx.dialect.isAmong('requests.id', ids));
  return conditions.length > 0 ? sql`${sql.join(conditions, sql` and `)}` : undefined;
}

export async function listRequests(
  ctx: Context,
  viewer: Viewer,
  query: RequestQuery,
): Promise<RankedPage<TankerRequest>> {
  const { state, status, date, slot, tankerSize, cursor, order, late } = query;
  const { from, to } = query.figure ? { from: undefined, to: undefined } : query;
  const unreached = isInside(viewer) ? query.unreached : undefined;
  const isOpen = state === 'open' || late === true || openStatuses.some((open) => open === status);
  const isEnded = state === 'closed' || (status !== undefined && !isOpen);
  const isOldestFirst = order ? order !== 'newest' : isInside(viewer) && !isEnded;
  const scope = listScope(viewer, query);
  const [{ consumerId, hydrantId }, among] = [scope, chosen(ctx, scope, query)];
  const [isFew, isByDay] = [(among ?? consumerId) !== undefined, order === 'due'];
  const { afterDate, afterSeq } = isByDay && cursor !== undefined ? fromDuePlace(cursor) : { afterSeq: cursor };
  const lateBefore = late ? ctx.city.calendar(ctx.now()).today : undefined;
  const [isSearch, isClosed] = [query.q !== undefined, state === 'closed'];
  // prettier-ignore
  const read = (at: string | undefined, count: number) => ctx.readPrepared(selectRequests, {
    hydrantId: at, consumerId, status, date, slot, tankerSize, from, to, unreached, among, lateBefore,
    isFew, isSearch, isOpen, isClosed, isByDay, isOldestFirst, afterDate, afterSeq, count,
  } as Filter);

  const placeOf = isByDay ? duePlace : undefined;
  const page = await (hydrantId === undefined &&
  !isFew &&
  (isOpen || unreached || isByDay || (status ?? date ?? from ?? to))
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
