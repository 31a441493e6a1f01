import { sql } from 'kysely';
import { compactNumber } from '../../domain/numbers';
import type { RequestStatus } from '../../domain/requestStatus';
import type { Page } from '../../domain/schemas/common';
import type { RequestQuery, TankerRequest } from '../../domain/schemas/request';
import { toMobile } from '../auth/mobile';
import { scopeOf, type Viewer } from '../auth/sessions';
import { contactColumns, contactOf } from '../consumers/consumers';
import type { Context } from '../context';
import { compiledOnce } from '../db/compiled';
import { readPage, requestSeqOf } from '../db/values';
import { presentedColumns, presentRequest } from './present';

interface Search {
  mobile?: string;
  consumerNo?: string;
  seq?: number;
}

interface Filter extends Search {
  isStaff: boolean;
  owner: string;
  isOldestFirst: boolean;
  isOpen?: boolean;
  status?: RequestStatus;
  date?: string;
  cursor?: number;
  count: number;
}

const readRows = compiledOnce((db, filter: Filter) => {
  const { isStaff, owner, isOldestFirst, isOpen, status, date, mobile, consumerNo, seq, cursor, count } = filter;
  // A search starts from its one consumer. Adding '' keeps a planner off the hydrant's indexes, which hold its whole history.
  const hydrantId = (mobile ?? consumerNo) ? sql`"hydrantId" || ''` : sql`"hydrantId"`;
  let select = db
    .selectFrom('requests')
    .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
    .select(presentedColumns.map((column) => `requests.${column}` as const))
    .select(contactColumns)
    .where(isStaff ? hydrantId : 'consumerId', '=', owner)
    .where((eb) => eb.and({ status, preferredDate: date, mobile, consumerNo, seq }));
  if (isOpen !== undefined) select = select.where('closedAt', isOpen ? 'is' : 'is not', null);
  if (cursor !== undefined) select = select.where('seq', isOldestFirst ? '>' : '<', cursor);
  return select.orderBy('seq', isOldestFirst ? 'asc' : 'desc').limit(count);
});

/** What a clerk typed: a mobile, a consumer number or a request number. Anything else matches nothing. */
function searchFor({ city }: Context, typed: string): Search {
  const number = compactNumber(typed);
  const mobile = toMobile(typed, city.country);
  if (mobile) return { mobile };
  return /^\d{8}$/.test(number) ? { consumerNo: number } : { seq: requestSeqOf(number) ?? 0 };
}

export async function listRequests(ctx: Context, viewer: Viewer, query: RequestQuery): Promise<Page<TankerRequest>> {
  const { state, status, date, q, cursor, order } = query;
  const isStaff = viewer.role === 'staff';
  const isEnded = state === 'closed' || status === 'closed' || status === 'rejected' || status === 'cancelled';
  const isOldestFirst = order ? order === 'oldest' : isStaff && !isEnded;
  const filter = {
    isStaff,
    owner: scopeOf(viewer)[2],
    isOldestFirst,
    isOpen: state && state === 'open',
    status,
    date,
    cursor,
  };
  const search = q === undefined ? {} : searchFor(ctx, q);

  const { items, nextCursor } = await readPage(query, (count) => readRows(ctx, { ...filter, ...search, count }));
  return { items: items.map((row) => presentRequest(ctx, viewer, row, contactOf(row))), nextCursor };
}
