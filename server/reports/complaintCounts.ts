import { sql } from 'kysely';
import type { ComplaintCount, ComplaintCountQuery } from '../../domain/schemas/report';
import { scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { listSpan, within } from '../core/lookup/period';
import { unindexed } from '../core/lookup/search';
import { byName, namesOf } from './names';

const keyColumns = { category: 'category', hydrant: 'hydrantId', driver: 'driverId' } as const;

/** Those filed on these days. The most come first. */
export async function countComplaints(
  ctx: Context,
  viewer: Viewer,
  query: ComplaintCountQuery,
): Promise<ComplaintCount[]> {
  const { by = 'category', category, driverId } = query;
  const { hydrantId } = scopeOf(viewer, query.hydrantId);
  const key = sql<string>`coalesce(${sql.ref(keyColumns[by])}, '')`;
  const rows = await ctx.db
    .selectFrom('complaints')
    .select((eb) => [key.as('key'), eb.fn.countAll<number>().as('count')])
    .where(within('createdAt', listSpan(ctx.city, query)))
    .where((eb) => eb.and({ category, driverId }))
    .$if(hydrantId !== undefined, (select) => select.where(unindexed('hydrantId'), '=', hydrantId as string))
    .groupBy(key)
    .execute();
  const keys = rows.map((row) => row.key);
  const nameOf = by === 'category' ? (name: string) => ({ name }) : await namesOf(ctx, by, keys);
  return rows.map((row) => ({ ...row, ...nameOf(row.key) })).sort((a, b) => b.count - a.count || byName(a, b));
}
