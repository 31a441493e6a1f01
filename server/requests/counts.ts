import { sql } from 'kysely';
import { openStatuses } from '../../domain/requestStatus';
import type { CountsQuery, QueueCounts } from '../../domain/schemas/request';
import { scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { hydrantsIn } from '../core/lookup/search';
import { readDemand } from '../line/waitlist';
import { isWorthACall } from '../outbox/unreached';
import { isLate } from '../line/line';

export async function countQueue(ctx: Context, viewer: Viewer, query: CountsQuery): Promise<QueueCounts> {
  const { date: preferredDate, slot, tankerSize } = query;
  const { hydrantId } = scopeOf(viewer, query.hydrantId);
  const { today } = ctx.city.calendar(ctx.now());
  const counted = ctx.db
    .selectFrom('requests')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('hydrantId', 'in', hydrantsIn(ctx.db, hydrantId))
    .where((eb) => eb.and({ preferredDate, slot, tankerSize }));
  const groups = await counted
    .select(['status', 'preferredDate'])
    .where('status', 'in', openStatuses)
    .where('closedAt', 'is', null)
    .groupBy(['status', 'preferredDate'])
    .execute();
  // A literal, since no engine picks a partial index for a parameter.
  const toCall = await counted.where('unreached', '=', sql.lit(1)).where(isWorthACall(ctx)).executeTakeFirstOrThrow();
  const counts = { pending: 0, accepted: 0, dispatched: 0, delivered: 0, late: 0, unreached: toCall.count };
  for (const group of groups) {
    counts[group.status as (typeof openStatuses)[number]] += group.count;
    if (isLate(group, today)) counts.late += group.count;
  }
  return { ...counts, ...(await readDemand(ctx, hydrantId))() };
}
