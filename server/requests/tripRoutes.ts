// The driver's page, which his link opens with no sign-in.
import { totalCharge } from '../../domain/price';
import { Proof, ProofInput, Trip, TripParams } from '../../domain/schemas/trip';
import { triesLeftAt } from '../auth/guesses';
import { hashToken } from '../auth/tokens';
import { isPublic } from '../core/access/callers';
import type { Routes } from '../core/api/routes';
import { hydrantRef } from '../core/loadedCity/city';
import { requestNo } from '../db/values';
import { languageOfDriver } from '../fleet/fleet';
import { notFound } from '../refusal';
import { changeRequest } from './change';
import { deliverySecret, driversDelivery } from './delivery';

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

  app.get('/trips/:token', { config, schema: { params: TripParams, response: { 200: Trip } } }, async ({ params }) => {
    const trip = await tripOf(hashToken(params.token));
    if (trip?.status !== 'dispatched') throw notFound('trip');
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
    { config, schema: { params: TripParams, body: ProofInput, response: { 200: Proof } } },
    async ({ params, body }) => {
      const driver = { role: 'driver', tripHash: hashToken(params.token) } as const;
      const trip = await tripOf(driver.tripHash);
      if (!trip) throw notFound('trip');
      await changeRequest(ctx, driver, trip.id, 'deliver', driversDelivery(ctx, body.deliveryCode));
      return { requestNo: requestNo(trip.seq), proven: true as const };
    },
  );
};
