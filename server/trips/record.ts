// Keeps each trip, and the money that it moves, in the transaction of the change to its request.
import { limits } from '../../domain/limits';
import { totalCharge } from '../../domain/price';
import type { RequestAction } from '../../domain/requestStatus';
import type { PhonePosition } from '../../domain/schemas/positions';
import type { EventDetails } from '../../domain/schemas/request';
import { DAY } from '../../domain/time';
import type { TripOutcome } from '../../domain/trips';
import { addToLedger } from '../cash/ledger';
import { partyOf, staffColumns, type Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import type { Db, Row } from '../db/tables';
import { closeTrack, openTrack } from '../tracking/tracks';
import { flagDispatch, flagEnding, flagFarAway, raiseFlag } from './flags';
import { lastTripOf, updateTrip, type Trip } from './trips';

export interface TripChange {
  trx: Db;
  actor: Actor;
  action: RequestAction;
  at: number;
  eventSeq: number;
  before: Row<'requests'>;
  after: Row<'requests'>;
  details?: EventDetails;
  position?: PhonePosition;
}

const outcomes: Partial<Record<RequestAction, TripOutcome>> = {
  deliver: 'delivered',
  confirm: 'delivered',
  fail: 'failed',
  dispute: 'failed',
};

async function chargeDriver({ trx, actor, at }: TripChange, trip: Trip, kind: 'charge' | 'adjustment', owed: number) {
  const { hydrantId, driverId, requestSeq } = trip;
  const { staffName } = staffColumns(actor);
  if (driverId !== null && owed !== 0)
    await addToLedger(trx, { at, hydrantId, driverId, kind, owed, requestSeq, staffName });
}

/** A tanker that takes over on the road is still on the errand of whoever dispatched the first. */
async function startTrip(ctx: Context, change: TripChange, replaced?: Trip): Promise<void> {
  const { trx, actor, at, eventSeq, after: request } = change;
  const { hydrantId, consumerId, tankerSize, lat, lng, tankerId, plateNo, driverId, driverName } = request;
  const { staffId, staffName } = staffColumns(actor);
  const trip = await trx
    .insertInto('trips')
    .values({
      ...{ hydrantId, consumerId, tankerSize, lat, lng, tankerId, plateNo, driverId, driverName },
      seq: eventSeq,
      requestSeq: request.seq,
      class: request.class,
      price: totalCharge(request),
      owner: trx.selectFrom('tankers').select('owner').where('id', '=', tankerId),
      clerkId: replaced ? replaced.clerkId : staffId,
      clerkName: replaced ? replaced.clerkName : staffName,
      leftAt: at,
      at,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await openTrack(trx, trip);
  if (!replaced) await flagDispatch(ctx, change, trip);
}

async function endTrip(ctx: Context, change: TripChange, out: Trip): Promise<void> {
  const { trx, actor, action, at, after: request } = change;
  const outcome = outcomes[action] ?? 'recalled';
  const { staffId, staffName } = staffColumns(actor);
  const { nearestMetres, isSure } = await closeTrack(trx, out, at, change.position);
  const trip = await updateTrip(trx, out, {
    nearestMetres,
    at,
    outcome,
    enderId: staffId,
    endedBy: staffName ?? partyOf(actor),
    ...(outcome === 'delivered' && { proven: request.proven, charge: out.price, took: at - request.createdAt }),
    ...(action === 'fail' && { cause: request.failCause }),
    ...(action === 'dispute' && { cause: 'not_received', disputed: 1 }),
  });
  await chargeDriver(change, trip, 'charge', trip.charge);
  await flagEnding(ctx, change, trip);
  if (isSure) await flagFarAway(change, trip);
}

/** Brings what a trip has charged to this amount, by an entry of today. A trip is adjusted once. */
async function settle(change: TripChange, trip: Trip, amount: number): Promise<void> {
  const adjustment = amount - trip.charge;
  if (adjustment === 0 || trip.adjustedAt !== null) return;
  await updateTrip(change.trx, trip, { adjustment, adjustedAt: change.at });
  await chargeDriver(change, trip, 'adjustment', adjustment);
}

/** What can happen to a trip after it has ended. */
async function reviseTrip(change: TripChange, trip: Trip): Promise<void> {
  const { trx, actor, action, at, before, after } = change;
  if (action === 'recall') {
    await updateTrip(trx, trip, { outcome: 'recalled', took: null });
    await settle(change, trip, 0);
    await raiseFlag(trx, 'undone', trip, { at, ...staffColumns(actor), reason: change.details?.reason });
  } else if (action === 'dispute') {
    await updateTrip(trx, trip, { disputed: 1, ruling: after.ruling });
  } else if (after.ruling !== before.ruling) {
    const stands = after.ruling === 'stands';
    const delivery = { outcome: 'delivered', cause: null, took: trip.at - after.createdAt } as const;
    await updateTrip(trx, trip, { ruling: after.ruling, ...(stands && delivery) });
    await settle(change, trip, stands ? trip.price : 0);
  }
}

/** For some days, a link that has stopped working says how its trip ended. */
async function endLink({ trx, action, at, before }: TripChange, hash: string): Promise<void> {
  const outcome = outcomes[action] ?? 'recalled';
  const expiresAt = at + limits.endedLinkDays * DAY;
  await trx
    .insertInto('endedLinks')
    .values({ hash, requestSeq: before.seq, outcome, driverId: before.driverId, expiresAt })
    .onConflict((same) => same.column('hash').doUpdateSet({ outcome, expiresAt }))
    .execute();
}

export async function keepTrips(ctx: Context, change: TripChange): Promise<void> {
  const { trx, action, before, after } = change;
  const wasOut = before.status === 'dispatched';
  const isOut = after.status === 'dispatched';
  if (before.dispatchedAt === null) return isOut ? startTrip(ctx, change) : undefined;
  if (!wasOut && action !== 'recall' && action !== 'dispute' && after.ruling === before.ruling) return;

  const hasLinkEnded = (wasOut && !isOut) || after.tripHash !== before.tripHash;
  if (before.tripHash && hasLinkEnded) await endLink(change, before.tripHash);
  const trip = (await lastTripOf(trx, before.seq)) as Trip;
  if (!wasOut) return reviseTrip(change, trip);
  if (isOut && after.tankerId === before.tankerId) {
    await updateTrip(trx, trip, { driverId: after.driverId, driverName: after.driverName });
    return;
  }
  await endTrip(ctx, change, trip);
  if (isOut) await startTrip(ctx, change, trip);
}
