import { sql } from 'kysely';
import type { AuditEntry, HydrantLoad } from '../../domain/schemas/admin';
import type { ListQuery, RankedPage } from '../../domain/schemas/common';
import { DAY } from '../../domain/time';
import type { Context } from '../core/context';
import { closureOn, listedHydrants } from '../core/loadedCity/city';
import { isoTime, readPage } from '../db/values';
import { tripsIn } from '../reports/figures';
import { lateInCity } from '../requests/line';

export async function readOverview(ctx: Context): Promise<HydrantLoad[]> {
  const { db, city, now } = ctx;
  const { today, startOfToday } = city.calendar(now());
  const booked = db.selectFrom('dayLoads').select(['hydrantId', 'booked as count']).where('date', '=', today);
  const count = sql<number>`count(*)`.as('count');
  // Grouped, the counts read only the indexes of open rows. Asked for one hydrant, SQLite reads its whole history.
  const open = (table: 'requests' | 'complaints', ended: 'closedAt' | 'resolvedAt') =>
    db.selectFrom(table).select(['hydrantId', count]).where(ended, 'is', null).groupBy('hydrantId');
  const week = { start: startOfToday - 6 * DAY, end: now() + 1 };
  const [loads, requests, late, disputes, complaints, reopened] = await Promise.all([
    booked.execute(),
    open('requests', 'closedAt').execute(),
    lateInCity(db, today).select(['hydrantId', count]).groupBy('hydrantId').execute(),
    tripsIn(ctx, week, {}).where('disputed', '=', 1).select(['hydrantId', count]).groupBy('hydrantId').execute(),
    open('complaints', 'resolvedAt').execute(),
    open('complaints', 'resolvedAt').where('reopenedAt', 'is not', null).execute(),
  ]);
  return listedHydrants(city).map((hydrant) => {
    const own = (counts: typeof loads): number => counts.find(({ hydrantId }) => hydrantId === hydrant.id)?.count ?? 0;
    return {
      ...hydrant,
      isClosedToday: closureOn(city, hydrant.id, today) !== undefined,
      bookedToday: own(loads),
      openRequests: own(requests),
      lateRequests: own(late),
      disputes: own(disputes),
      openComplaints: own(complaints),
      reopenedComplaints: own(reopened),
    };
  });
}

/** The record of changes, newest first. */
export async function listAudit({ db, dialect }: Context, query: ListQuery): Promise<RankedPage<AuditEntry>> {
  let select = db.selectFrom('audit').selectAll();
  if (query.cursor !== undefined) select = select.where('seq', '<', query.cursor);
  if (query.ids) select = select.where(dialect.isAmong('seq', query.ids.map(Number).filter(Number.isSafeInteger)));
  const page = await readPage(query, false, (count) => select.orderBy('seq', 'desc').limit(count).execute());
  const values = (json: string | null) => JSON.parse(json ?? 'null') as AuditEntry['before'];
  const items = page.items.map((row) => ({
    ...row,
    id: String(row.seq),
    version: 1,
    at: isoTime(row.at),
    before: values(row.before),
    after: values(row.after),
  }));
  return { ...page, items };
}
