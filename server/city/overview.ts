import { sql } from 'kysely';
import type { HydrantLoad } from '../../domain/schemas/admin';
import { DAY } from '../../domain/time';
import type { Context } from '../core/context';
import { closureOn, listedHydrants } from '../core/loadedCity/city';
import { isPriced } from '../core/loadedCity/coverage';
import { unindexed } from '../core/lookup/search';
import { lateInCity } from '../line/line';
import { readDemand } from '../line/waitlist';
import { tripsIn, unruledTrips } from '../reports/figures';
import { tripsOutLong } from '../trips/flags';

export async function readOverview(ctx: Context): Promise<HydrantLoad[]> {
  const { db, city, now } = ctx;
  const { today, startOfToday } = city.calendar(now());
  const booked = db.selectFrom('dayLoads').select(['hydrantId', 'booked as count']).where('date', '=', today);
  const count = sql<number>`count(*)`.as('count');
  // Grouped, the counts read only the indexes of open rows. Asked for one hydrant, SQLite reads its whole history.
  const open = (table: 'requests' | 'complaints', ended: 'closedAt' | 'resolvedAt') =>
    db.selectFrom(table).select(['hydrantId', count]).where(ended, 'is', null).groupBy('hydrantId');
  const active = (table: 'staff' | 'tankers') =>
    db.selectFrom(table).select(['hydrantId', count]).where('active', '=', 1).groupBy('hydrantId');
  const week = { start: startOfToday - 6 * DAY, end: now() + 1 };
  const [loads, requests, late, disputes, complaints, reopened, clerks, tankers] = await Promise.all([
    booked.execute(),
    open('requests', 'closedAt').execute(),
    lateInCity(db, today).select(['hydrantId', count]).groupBy('hydrantId').execute(),
    tripsIn(ctx, week, {}).where('disputed', '=', 1).select(['hydrantId', count]).groupBy('hydrantId').execute(),
    open('complaints', 'resolvedAt').execute(),
    open('complaints', 'resolvedAt').where('reopenedAt', 'is not', null).execute(),
    active('staff').execute(),
    active('tankers').execute(),
  ]);
  const hydrantId = unindexed('hydrantId').as('hydrantId');
  const owed = sql<number>`sum(balance)`.as('count');
  const [unruled, outLong, flags, cash] = await Promise.all([
    unruledTrips(ctx).select([hydrantId, count]).groupBy(unindexed('hydrantId')).execute(),
    tripsOutLong(ctx).select([hydrantId, count]).groupBy(unindexed('hydrantId')).execute(),
    db.selectFrom('flags').select(['hydrantId', count]).where('reviewedAt', 'is', null).groupBy('hydrantId').execute(),
    db.selectFrom('balances').select(['hydrantId', owed]).where('balance', '>', 0).groupBy('hydrantId').execute(),
  ]);
  const demandAt = await readDemand(ctx);
  return listedHydrants(city).map((hydrant) => {
    // PostgreSQL gives a sum of big integers as text.
    const own = (counts: typeof clerks): number =>
      Number(counts.find((row) => row.hydrantId === hydrant.id)?.count ?? 0);
    const hasTariff = city.classes.some(({ code }) => isPriced(city, hydrant, code));
    const has = { tariff: hasTariff, clerk: own(clerks) > 0, tanker: own(tankers) > 0 };
    return {
      ...hydrant,
      isClosedToday: closureOn(city, hydrant.id, today) !== undefined,
      bookedToday: own(loads),
      openRequests: own(requests),
      lateRequests: own(late),
      ...demandAt(hydrant.id),
      disputes: own(disputes),
      disputesToRule: own(unruled),
      outLong: own(outLong),
      newFlags: own(flags),
      cashOutstanding: own(cash),
      openComplaints: own(complaints),
      reopenedComplaints: own(reopened),
      missing: (['tariff', 'clerk', 'tanker'] as const).filter((need) => !has[need]),
    };
  });
}
