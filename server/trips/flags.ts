// A flag shows an admin where to look, and accuses nobody. It names the clerk who did that act.
import { sql, type Insertable } from 'kysely';
import { limits } from '../../domain/limits';
import { OVERDUE_AFTER } from '../../domain/requestStatus';
import { HOUR, MINUTE } from '../../domain/time';
import type { FlagKind } from '../../domain/trips';
import { isStaffSide, staffColumns, type Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import { straightMetres } from '../core/loadedCity/coverage';
import type { Db, Reader, Row, Tables } from '../db/tables';
import { countPassed } from '../line/passed';
import type { TripChange } from './record';
import { lastTripOf, type Trip } from './trips';

const FASTEST_KM_AN_HOUR = 60;
const FAR_METRES = 300;
const SHORTEST_TRIP = 2 * MINUTE;
/** A recall within this time is taken for the mending of a slip. */
const TIME_TO_RECALL = HOUR;

type Act = Pick<Insertable<Tables['flags']>, 'at' | 'staffId' | 'staffName' | 'passed' | 'reason'>;

/** A trip has one flag of a kind. */
export async function raiseFlag(trx: Db, kind: FlagKind, trip: Trip, act: Act): Promise<void> {
  const { seq: tripSeq, requestSeq, hydrantId, driverId, driverName } = trip;
  await trx
    .insertInto('flags')
    .values({ kind, tripSeq, requestSeq, hydrantId, driverId, driverName, ...act })
    .onConflict((same) => same.doNothing())
    .execute();
}

async function isCrewsOwn(db: Reader, consumerId: string): Promise<boolean> {
  const mobile = db.selectFrom('consumers').select('mobile').where('id', '=', consumerId);
  const drivers = db.selectFrom('drivers').select('id').where('phone', '=', mobile);
  const staff = db.selectFrom('staff').select('id').where('mobile', '=', mobile).where('active', '=', 1);
  return (await drivers.unionAll(staff).executeTakeFirst()) !== undefined;
}

export async function flagDispatch(
  ctx: Context,
  { trx, actor, at, after, details }: TripChange,
  trip: Trip,
): Promise<void> {
  const act = { at, ...staffColumns(actor) };
  const passed = await countPassed(ctx, trx, after);
  if (passed > limits.passedInTurn)
    await raiseFlag(trx, 'out_of_turn', trip, { ...act, passed, reason: details?.reason });
  if (await isCrewsOwn(trx, after.consumerId)) await raiseFlag(trx, 'own_mobile', trip, act);
}

/** A reassigned request keeps the distance from its first hydrant, which says nothing of this trip. */
function leastTime({ city }: Context, request: Row<'requests'>): number {
  const hydrant = city.hydrants.get(request.hydrantId);
  const km = request.reassigned && hydrant ? straightMetres(hydrant, request) / 1000 : request.distanceKm;
  return Math.max(SHORTEST_TRIP, (km / FASTEST_KM_AN_HOUR) * HOUR);
}

const flagOutLong = (trx: Db, trip: Trip): Promise<void> =>
  raiseFlag(trx, 'out_long', trip, {
    at: trip.leftAt + OVERDUE_AFTER,
    staffId: trip.clerkId,
    staffName: trip.clerkName,
  });

export async function flagEnding(
  ctx: Context,
  { trx, actor, at, after, details }: TripChange,
  trip: Trip,
): Promise<void> {
  const act = { at, ...staffColumns(actor) };
  const timeOut = at - trip.leftAt;
  if (timeOut > OVERDUE_AFTER) await flagOutLong(trx, trip);
  if (trip.outcome === 'recalled' && timeOut > TIME_TO_RECALL)
    await raiseFlag(trx, 'undone', trip, { ...act, reason: details?.reason });
  if (trip.outcome !== 'delivered') return;
  // A consumer who confirms it themselves needs no code.
  if (!trip.proven && isStaffSide(actor)) await raiseFlag(trx, 'unproven', trip, act);
  if (timeOut < leastTime(ctx, after)) await raiseFlag(trx, 'too_fast', trip, act);
}

/** For a trip whose nearest approach is known for sure. */
export async function flagFarAway({ trx, actor, at }: TripChange, trip: Trip): Promise<void> {
  const saysItCame = trip.outcome === 'delivered' || trip.cause === 'nobody_home';
  if (saysItCame && (trip.nearestMetres ?? 0) > FAR_METRES)
    await raiseFlag(trx, 'far_away', trip, { at, ...staffColumns(actor) });
}

export async function flagLockedCode({ now }: Context, trx: Db, actor: Actor, requestSeq: number): Promise<void> {
  const trip = (await lastTripOf(trx, requestSeq)) as Trip;
  await raiseFlag(trx, 'code_locked', trip, { at: now(), ...staffColumns(actor) });
}

/** For whoever resolves a complaint about this request. */
export async function flagOwnDispute({ now }: Context, trx: Db, actor: Actor, requestSeq: number): Promise<void> {
  const act = { at: now(), ...staffColumns(actor) };
  const trip = await lastTripOf(trx, requestSeq);
  if (trip?.disputed && act.staffId && [trip.clerkId, trip.enderId].includes(act.staffId))
    await raiseFlag(trx, 'own_dispute', trip, act);
}

export const tripsOutLong = ({ db, now }: Context) =>
  db
    .selectFrom('trips')
    .where('outcome', 'is', null)
    .where('leftAt', '<', now() - OVERDUE_AFTER);

/** Flags one batch of the trips that are still out. Answers whether there were any. */
export async function flagLongTrips(ctx: Context): Promise<boolean> {
  const flagged = ctx.db
    .selectFrom('flags')
    .select('flags.seq')
    .where('flags.requestSeq', '=', sql.ref<number>('trips.requestSeq'))
    .where('tripSeq', '=', sql.ref<number>('trips.seq'))
    .where('kind', '=', 'out_long');
  const trips = await tripsOutLong(ctx)
    .selectAll()
    .where((eb) => eb.not(eb.exists(flagged)))
    .limit(50)
    .execute();
  for (const trip of trips) await ctx.transact((trx) => flagOutLong(trx, trip));
  return trips.length > 0;
}
