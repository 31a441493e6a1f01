import { openStatuses } from '../../domain/requestStatus';
import type { CountsQuery, QueueCounts } from '../../domain/schemas/request';
import { scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { hydrantsIn } from '../core/lookup/search';
import { isLate } from './line';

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
    if (isLate(group, today)) counts.late += group.count;
    if (group.unreached) counts.unreached += group.count;
  }
  return counts;
}
