import type { RequestDetail } from '../../domain/schemas/request';
import { scopeOf, type Viewer } from '../core/who';
import { contactColumns, contactOf } from '../consumers/consumers';
import type { Context } from '../core/context';
import { isoTime } from '../db/values';
import { notFound } from '../refusal';
import { bookEvent, presentRequest } from './present';

export async function readRequest(ctx: Context, viewer: Viewer, id: string): Promise<RequestDetail> {
  const row = await ctx.db
    .selectFrom('requests')
    .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
    .selectAll('requests')
    .select(contactColumns)
    .where(...scopeOf(viewer))
    .where('requests.id', '=', id)
    .executeTakeFirst();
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
    events: [
      bookEvent(row),
      ...events.map(({ at, action, by, name }) => ({
        at: isoTime(at),
        action,
        by,
        staffName: isStaff && name !== null ? name : undefined,
      })),
    ],
    messages,
  };
}
