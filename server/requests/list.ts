import { sql, type Expression, type SqlBool } from 'kysely';
import { isWaiting, openStatuses } from '../../domain/requestStatus';
import type { RankedPage } from '../../domain/schemas/common';
import type { RequestQuery, TankerRequest } from '../../domain/schemas/request';
import { contactColumns, contactOf } from '../consumers/consumers';
import { isStaffSide, listScope, type Scope, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { cityDays, spanOf } from '../core/lookup/period';
import { readByHydrant, unindexed } from '../core/lookup/search';
import { flag, type Reader } from '../db/tables';
import { readPage } from '../db/values';
import { isWorthACall } from '../outbox/unreached';
import { requestsBehind } from '../reports/figures';
import { tripsOutLong } from '../trips/flags';
import { countAhead, partsOfLine, rankInLine, whereLate, type InLine } from '../line/line';
import { presentedColumns, presentRequest } from './present';
import { requestsFound } from './search';

const listedColumns = [...presentedColumns.map((column) => `requests.${column}` as const), ...contactColumns];

/** A query, with what follows from it for every hydrant that it reads. */
interface Filter extends RequestQuery {
  among?: Expression<SqlBool>;
  /** The list starts from a few rows, and must stay off the indexes by hydrant, which hold its whole history. */
  isFew: boolean;
  isOpen: boolean;
  isOldestFirst: boolean;
}

/** The requests that were named, searched for, or counted in a report's figure. */
function chosen(ctx: Context, scope: Scope, query: RequestQuery): Expression<SqlBool> | undefined {
  const { ids, q, figure, from, to } = query;
  const conditions: Expression<SqlBool>[] = [];
  if (q) conditions.push(ctx.dialect.isAmongFew('seq', requestsFound(ctx, scope, q)));
  if (figure) {
    const span = spanOf(cityDays(ctx.city, from, to));
    conditions.push(sql`seq in ${requestsBehind(ctx, figure, span, { ...query, hydrantId: scope.hydrantId })}`);
  }
  if (query.outLong) conditions.push(ctx.dialect.isAmongFew('seq', tripsOutLong(ctx).select('requestSeq')));
  if (ids) conditions.push(ctx.dialect.isAmong('requests.id', ids));
  return conditions.length > 0 ? sql`${sql.join(conditions, sql` and `)}` : undefined;
}

function filterOf(ctx: Context, viewer: Viewer, query: RequestQuery): Filter {
  const { state, status, order, late, figure } = query;
  const scope = listScope(viewer, query);
  const among = chosen(ctx, scope, query);
  const isOpen = state === 'open' || late === true || openStatuses.some((open) => open === status);
  const isEnded = state === 'closed' || (status !== undefined && !isOpen);
  return {
    ...query,
    ...scope,
    // With a figure, these are the report's days and not the requests' own.
    from: figure ? undefined : query.from,
    to: figure ? undefined : query.to,
    unreached: isStaffSide(viewer) ? query.toCall || query.unreached : undefined,
    toCall: isStaffSide(viewer) && query.toCall,
    among,
    isFew: (among ?? scope.consumerId) !== undefined,
    isOpen,
    isOldestFirst: order ? order !== 'newest' : isStaffSide(viewer) && !isEnded,
  };
}

/** The first or last of a hydrant's requests for these days. It looks once for each day that has had a booking. */
function endOfDays(db: Reader, end: 'min' | 'max', hydrantId: string, { from, to }: Filter) {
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

function matching(ctx: Context, filter: Filter, hydrantId: string | undefined) {
  const { db, city } = ctx;
  const { consumerId, status, date, slot, tankerSize, from, to, unreached, among, isFew, isOpen } = filter;
  let select = db
    .selectFrom('requests')
    .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
    .select(listedColumns)
    .where((eb) => eb.and({ consumerId, status, preferredDate: date, slot, tankerSize }));
  if (hydrantId) select = select.where(isFew ? unindexed('hydrantId') : 'hydrantId', '=', hydrantId);
  if (among) select = select.where(among);
  if (isOpen) select = select.where('closedAt', 'is', null);
  if (filter.state === 'closed') select = select.where('closedAt', 'is not', null);
  if (filter.late) select = select.where(whereLate(city.today()));
  // A literal, since no engine picks a partial index for a parameter.
  if (unreached !== undefined) select = select.where('unreached', '=', sql.lit(flag(unreached)));
  if (filter.toCall) select = select.where(isWorthACall(ctx));
  if (from) select = select.where(unindexed('preferredDate'), '>=', from);
  if (to) select = select.where(unindexed('preferredDate'), '<=', to);
  if (hydrantId && !isFew && !isOpen) {
    if (from) select = select.where('seq', '>=', endOfDays(db, 'min', hydrantId, filter));
    if (to) select = select.where('seq', '<=', endOfDays(db, 'max', hydrantId, filter));
  }
  return select;
}

type Matching = ReturnType<typeof matching>;

async function readInLineOrder(select: Matching, filter: Filter, count: number, today: string) {
  const { cursor, isFew, isOpen, status, unreached } = filter;
  // Only one status has an index in this order. Without one, the index by day would lead through the whole history.
  const mustSort = { urgent: isFew || !status, rest: isFew || unreached === true || (isOpen && !status) };
  const parts = await Promise.all(
    partsOfLine(today, cursor, mustSort).map(({ condition, order }) =>
      select.where(condition).orderBy(sql.join(order)).limit(count).execute(),
    ),
  );
  return parts.flat();
}

function readInBookingOrder(select: Matching, { cursor, q, isOldestFirst }: Filter, count: number) {
  // What a search finds is sorted, where PostgreSQL would walk the whole history in order to meet it.
  const ordered = select.orderBy(q === undefined ? 'seq' : sql`seq + 0`, isOldestFirst ? 'asc' : 'desc').limit(count);
  return (cursor === undefined ? ordered : ordered.where('seq', isOldestFirst ? '>' : '<', cursor)).execute();
}

export async function listRequests(
  ctx: Context,
  viewer: Viewer,
  query: RequestQuery,
): Promise<RankedPage<TankerRequest>> {
  const filter = filterOf(ctx, viewer, query);
  const { hydrantId, status, date, from, to, unreached, isFew, isOpen, isOldestFirst } = filter;
  const isLine = query.order === 'due';
  const today = ctx.city.today();
  const readInOrder = isLine ? readInLineOrder : readInBookingOrder;
  const rankOf = isLine ? (row: InLine) => rankInLine(row, today) : undefined;
  const read = (at: string | undefined, count: number) => readInOrder(matching(ctx, filter, at), filter, count, today);

  const needsHydrantIndex = !isFew && (isOpen || unreached || isLine || (status ?? date ?? from ?? to));
  const page = await (hydrantId === undefined && needsHydrantIndex
    ? readByHydrant(ctx, query, isOldestFirst, read, rankOf)
    : readPage(query, isOldestFirst, (count) => read(hydrantId, count), rankOf));
  const items = page.items.map((row) => presentRequest(ctx, viewer, row, contactOf(row)));
  const own = filter.consumerId === undefined ? undefined : page.items.find(isWaiting);
  if (own) (items[page.items.indexOf(own)] as TankerRequest).ahead = await countAhead(ctx.db, own, today);
  return { ...page, items };
}
