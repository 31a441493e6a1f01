import type { AuditEntry, HydrantLoad } from '../../domain/schemas/admin';
import type { ListQuery, RankedPage } from '../../domain/schemas/common';
import { closureOn, listedHydrants } from '../core/city';
import type { Context } from '../core/context';
import { isoTime, readPage } from '../db/values';

export async function readOverview({ db, city, now }: Context): Promise<HydrantLoad[]> {
  const { today } = city.calendar(now());
  const counts = await db
    .selectFrom('hydrants')
    .select((eb) => {
      const count = eb.fn.countAll<number>().as('count');
      return [
        'id',
        eb
          .selectFrom('dayLoads')
          .select('booked')
          .whereRef('hydrantId', '=', 'hydrants.id')
          .where('date', '=', today)
          .as('booked'),
        eb
          .selectFrom('requests')
          .select(count)
          .whereRef('hydrantId', '=', 'hydrants.id')
          .where('closedAt', 'is', null)
          .as('requests'),
        eb
          .selectFrom('complaints')
          .select(count)
          .whereRef('hydrantId', '=', 'hydrants.id')
          .where('resolvedAt', 'is', null)
          .as('complaints'),
      ];
    })
    .execute();
  return listedHydrants(city).map((hydrant) => {
    const own = counts.find(({ id }) => id === hydrant.id);
    return {
      ...hydrant,
      isClosedToday: closureOn(city, hydrant.id, today) !== undefined,
      bookedToday: own?.booked ?? 0,
      openRequests: own?.requests ?? 0,
      openComplaints: own?.complaints ?? 0,
    };
  });
}

/** The record of changes, newest first. */
export async function listAudit({ db, dialect }: Context, query: ListQuery): Promise<RankedPage<AuditEntry>> {
  let select = db
    .selectFrom('audit')
    .leftJoin('staff', 'staff.id', 'audit.staffId')
    .selectAll('audit')
    .select('name as staffName');
  if (query.cursor !== undefined) select = select.where('seq', '<', query.cursor);
  if (query.ids) select = select.where(dialect.isAmong('seq', query.ids.map(Number).filter(Number.isSafeInteger)));
  const page = await readPage(query, false, (count) => select.orderBy('seq', 'desc').limit(count).execute());
  const values = (json: string | null) => JSON.parse(json ?? 'null') as AuditEntry['before'];
  const items = page.items.map((row) => ({
    ...row,
    ...{ id: String(row.seq), version: 1, at: isoTime(row.at), before: values(row.before), after: values(row.after) },
  }));
  return { ...page, items };
}
