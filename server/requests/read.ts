import type { Message, RequestDetail } from '../../domain/schemas/request';
import { contactColumns, contactOf } from '../consumers/consumers';
import type { Context } from '../core/context';
import { isInside, scopeOf, type Viewer } from '../core/who';
import { notFound } from '../refusal';
import { readEvents } from './events';
import { textsAbout } from './news';
import { presentRequest } from './present';

export async function readRequest(ctx: Context, viewer: Viewer, id: string): Promise<RequestDetail> {
  const row = await ctx.db
    .selectFrom('requests')
    .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
    .selectAll('requests')
    .select(contactColumns)
    .where((eb) => eb.and({ ...scopeOf(viewer), 'requests.id': id }))
    .executeTakeFirst();
  if (!row) throw notFound('request');

  const texts = textsAbout(ctx.db, row)
    .select(['kind', 'status', 'attempts', 'delivery'])
    .$narrowType<Pick<Message, 'kind'>>();
  const [events, messages] = await Promise.all([
    readEvents(ctx.db, viewer, row.seq),
    isInside(viewer) ? texts.orderBy('seq').execute() : undefined,
  ]);
  return { ...presentRequest(ctx, viewer, row, contactOf(row)), events, messages };
}
