import { compactNumber } from '../../domain/numbers';
import type { Page } from '../../domain/schemas/common';
import type { RequestDetail, RequestQuery, TankerRequest } from '../../domain/schemas/request';
import { toMobile } from '../auth/mobile';
import { scopeOf, type Viewer } from '../auth/sessions';
import { contactColumns, contactOf } from '../consumers/consumers';
import type { Context } from '../context';
import { isoTime, readPage, requestSeqOf } from '../db/values';
import { notFound } from '../refusal';
import { presentRequest } from './present';

function visibleRequests({ db }: Context, viewer: Viewer) {
  return db
    .selectFrom('requests')
    .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
    .selectAll('requests')
    .select(contactColumns)
    .where(...scopeOf(viewer));
}

/** The requests that a typed mobile, consumer number or request number names. */
function matching({ db, city }: Context, typed: string) {
  const number = compactNumber(typed);
  return db
    .selectFrom('consumers')
    .innerJoin('requests', 'requests.consumerId', 'consumers.id')
    .select('requests.seq')
    .where((eb) =>
      eb.or({ mobile: toMobile(typed, city.country) ?? '', consumerNo: /^\d+$/.test(number) ? number : '' }),
    )
    .unionAll(
      db
        .selectFrom('requests')
        .select('seq')
        .where('seq', '=', requestSeqOf(number) ?? 0),
    );
}

export async function listRequests(ctx: Context, viewer: Viewer, query: RequestQuery): Promise<Page<TankerRequest>> {
  const { state, status, date, q, cursor } = query;
  const isEnded = state === 'closed' || status === 'closed' || status === 'rejected' || status === 'cancelled';
  const order = query.order ?? (viewer.role === 'staff' && !isEnded ? 'oldest' : 'newest');

  let select = visibleRequests(ctx, viewer).orderBy('seq', order === 'oldest' ? 'asc' : 'desc');
  if (state) select = select.where('closedAt', state === 'open' ? 'is' : 'is not', null);
  if (status) select = select.where('status', '=', status);
  if (date) select = select.where('preferredDate', '=', date);
  if (q) select = select.where('seq', 'in', matching(ctx, q));
  if (cursor !== undefined) select = select.where('seq', order === 'oldest' ? '>' : '<', cursor);

  const { items, nextCursor } = await readPage(query, (count) => select.limit(count).execute());
  return { items: items.map((row) => presentRequest(ctx, viewer, row, contactOf(row))), nextCursor };
}

export async function readRequest(ctx: Context, viewer: Viewer, id: string): Promise<RequestDetail> {
  const row = await visibleRequests(ctx, viewer).where('requests.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('request');
  const isStaff = viewer.role === 'staff';

  const [events, messages] = await Promise.all([
    ctx.db
      .selectFrom('events')
      .leftJoin('staff', 'staff.mobile', 'events.staffMobile')
      .select(['at', 'action', 'by', 'staff.name'])
      .where('requestSeq', '=', row.seq)
      .orderBy('seq')
      .execute(),
    isStaff
      ? ctx.db
          .selectFrom('messages')
          .select(['kind', 'status', 'attempts'])
          .where('requestSeq', '=', row.seq)
          .orderBy('seq')
          .execute()
      : undefined,
  ]);
  return {
    ...presentRequest(ctx, viewer, row, contactOf(row)),
    events: events.map(({ at, action, by, name }) => ({
      at: isoTime(at),
      action,
      by,
      staffName: isStaff && name !== null ? name : undefined,
    })),
    messages,
  };
}
