// The driver's page, which his link opens with no sign-in.
import { sql } from 'kysely';
import { totalCharge } from '../../domain/price';
import { WithPosition } from '../../domain/schemas/positions';
import { FailInput } from '../../domain/schemas/request';
import { Failure, Proof, ProofInput, Trip, TripParams } from '../../domain/schemas/trip';
import { triesLeftAt } from '../auth/guesses';
import { hashToken } from '../auth/tokens';
import type { Actor } from '../core/access/actors';
import { isPublic } from '../core/access/callers';
import type { Routes } from '../core/api/routes';
import { hydrantRef } from '../core/loadedCity/city';
import { requestNo } from '../db/values';
import { languageOfDriver } from '../fleet/drivers';
import { notFound, Refusal } from '../refusal';
import { changeRequest, type Change } from './change';
import { deliverySecret, driversDelivery } from './delivery';
import { failure } from './moves';

export const tripRoutes: Routes = (app, ctx) => {
  const config = isPublic;
  const tripOf = (tripHash: string) =>
    ctx.db
      .selectFrom('requests')
      .innerJoin('consumers', 'consumers.id', 'consumerId')
      // The link went to one phone, and stops as soon as that is no longer the driver's.
      .innerJoin('drivers', (join) => join.onRef('drivers.id', '=', 'driverId').onRef('phone', '=', 'driverPhone'))
      .selectAll('requests')
      .select(['consumers.name', 'mobile'])
      .where('tripHash', '=', tripHash)
      .executeTakeFirst();

  const endedLink = (hash: string) =>
    ctx.db
      .selectFrom('endedLinks')
      .selectAll()
      .where('hash', '=', hash)
      .where('expiresAt', '>', ctx.now())
      .executeTakeFirst();

  /** A link that has lately ended says how, and holds nothing personal. One that never was says nothing. */
  async function gone(hash: string): Promise<Refusal> {
    // Its trip goes on, but the driver's phone has changed.
    const lostLink = ctx.db
      .selectFrom('requests')
      .select(['seq as requestSeq', 'driverId', sql.lit('recalled' as const).as('outcome')])
      .where((eb) => eb.and({ tripHash: hash, status: 'dispatched' }));
    const ended = (await endedLink(hash)) ?? (await lostLink.executeTakeFirst());
    const refusal = notFound('trip');
    if (!ended) return refusal;
    return new Refusal(refusal.code, refusal.phrase, {
      requestNo: requestNo(ended.requestSeq),
      outcome: ended.outcome,
      language: await languageOfDriver(ctx, ctx.db, ended.driverId),
      helpline: ctx.city.helpline,
    });
  }

  /** Makes the driver's change. Where his trip is not his to change, he is told how it ended. */
  async function asDriver(
    tripHash: string,
    action: 'deliver' | 'fail',
    changeFor: (driver: Actor) => Change,
  ): Promise<string> {
    const driver = { role: 'driver', tripHash } as const;
    const trip = await tripOf(tripHash);
    if (!trip) throw await gone(tripHash);
    await changeRequest(ctx, driver, trip.id, action, changeFor(driver)).catch(async (error: unknown) => {
      const hasEnded = error instanceof Refusal && (error.code === 'not_found' || error.code === 'wrong_status');
      throw hasEnded ? await gone(tripHash) : error;
    });
    return requestNo(trip.seq);
  }

  app.get('/trips/:token', { config, schema: { params: TripParams, response: { 200: Trip } } }, async ({ params }) => {
    const hash = hashToken(params.token);
    const trip = await tripOf(hash);
    if (trip?.status !== 'dispatched') throw await gone(hash);
    return {
      ...trip,
      requestNo: requestNo(trip.seq),
      address: trip.addressSnapshot,
      consumer: trip,
      totalCharge: totalCharge(trip),
      hydrantName: hydrantRef(ctx.city, trip.hydrantId).name,
      language: await languageOfDriver(ctx, ctx.db, trip.driverId),
      triesLeft: await triesLeftAt(ctx.db, deliverySecret(trip), ctx.now()),
    };
  });

  app.post(
    '/trips/:token/deliver',
    { config, schema: { params: TripParams, body: ProofInput.extend(WithPosition.shape), response: { 200: Proof } } },
    async ({ params, body }) => {
      const deliver = (driver: Actor) => ({
        ...driversDelivery(ctx, driver, body.deliveryCode),
        position: body.position,
      });
      return { requestNo: await asDriver(hashToken(params.token), 'deliver', deliver), proven: true as const };
    },
  );

  app.post(
    '/trips/:token/fail',
    {
      config,
      schema: {
        params: TripParams,
        body: FailInput.omit({ version: true }).extend(WithPosition.shape),
        response: { 200: Failure },
      },
    },
    async ({ params, body }) => {
      const number = await asDriver(hashToken(params.token), 'fail', () => ({
        ...failure(body),
        isKnownToDriver: true,
        position: body.position,
      })).catch((error: unknown) => {
        // His first answer may have been lost.
        if (error instanceof Refusal && error.details.outcome === 'failed') return error.details.requestNo as string;
        throw error;
      });
      return { requestNo: number, outcome: 'failed' as const };
    },
  );
};
