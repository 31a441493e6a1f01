// The delivery code, which only the consumer is given, and the driver's page, where it is entered.
import { totalCharge } from '../../domain/price';
import type { DeliverInput } from '../../domain/schemas/request';
import { Proof, ProofInput, Trip, TripParams } from '../../domain/schemas/trip';
import { judgeGuess, triesLeftAt, WrongGuess, type Secret, type Verdict } from '../auth/guesses';
import { hashToken } from '../auth/tokens';
import { isPublic } from '../core/access';
import { hydrantRef } from '../core/city';
import type { ServiceContext } from '../core/context';
import type { Routes } from '../core/routes';
import type { Db, Row } from '../db/tables';
import { requestNo } from '../db/values';
import { languageOfDriver } from '../fleet/fleet';
import { notFound } from '../refusal';
import { changeRequest, type Change } from './change';

/** The code and its tries belong to the request, so a recall brings no new ones. */
const deliverySecret = ({ id }: { id: string }): Secret => ({ owner: id, name: 'deliveryCode' });

function judgeCode(ctx: ServiceContext, trx: Db, request: Row<'requests'>, value: string): Promise<Verdict> {
  return judgeGuess(ctx, trx, deliverySecret(request), { value, isRight: () => value === request.deliveryCode });
}

export function delivery(ctx: ServiceContext, { deliveryCode, version }: DeliverInput): Change {
  return {
    version,
    savedInstead: (_trx, { proven }) => (deliveryCode && !proven ? { words: (say) => say.trip.noCode } : undefined),
    async prepare(trx, request) {
      if (deliveryCode === undefined) return {};
      const { outcome, triesLeft } = await judgeCode(ctx, trx, request, deliveryCode);
      if (outcome === 'right') return { proven: 1 };
      throw new WrongGuess(
        'wrong_code',
        (say) => (triesLeft > 0 ? say.signIn.wrong(triesLeft) : say.trip.noTriesLeft),
        {
          field: 'deliveryCode',
        },
      );
    },
  };
}

/** A trip that has ended is gone for its driver, unless he repeats the code that ended it: his answer may have been lost. */
function driversDelivery(ctx: ServiceContext, deliveryCode: string): Change {
  return {
    ...delivery(ctx, { deliveryCode }),
    isDone: ({ status }) => status !== 'dispatched',
    async savedInstead(trx, request) {
      if (request.proven && (await judgeCode(ctx, trx, request, deliveryCode)).outcome === 'right') return undefined;
      const { code, phrase } = notFound('trip');
      throw new WrongGuess(code, phrase);
    },
  };
}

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
