// The delivery code, which only the consumer is given, and the driver's page, where it is entered.
import { limits } from '../../domain/limits';
import { totalCharge } from '../../domain/price';
import { Proof, ProofInput, Trip, TripParams } from '../../domain/schemas/trip';
import { hashToken } from '../auth/tokens';
import { hydrantRef } from '../core/city';
import type { Context } from '../core/context';
import type { Routes } from '../core/routes';
import { checkVersion } from '../core/versions';
import type { Actor } from '../core/who';
import { requestNo } from '../db/values';
import { languageOfDriver } from '../fleet/fleet';
import { notFound, Refusal } from '../refusal';
import { changeRequest, lockRequest, type Change } from './change';

interface Delivery {
  deliveryCode?: string;
  version?: number;
}

const triesLeft = ({ wrongCodes }: { wrongCodes: number }): number => limits.wrongDeliveryCodes - wrongCodes;

const wrongCode = (left: number): Refusal =>
  new Refusal('wrong_code', (say) => (left > 0 ? say.signIn.wrong(left) : say.trip.noTriesLeft), {
    field: 'deliveryCode',
  });

/** A wrong code is counted in a transaction of its own, which its refusal does not undo. */
async function checkCode(ctx: Context, actor: Actor, id: string, { deliveryCode, version }: Delivery): Promise<void> {
  const left = await ctx.transact(async (trx) => {
    const request = await lockRequest(ctx, trx, actor, id);
    if (request.status !== 'dispatched') return undefined;
    checkVersion(request, version, () => requestNo(request.seq));
    if (triesLeft(request) === 0) return 0;
    if (request.deliveryCode === deliveryCode) return undefined;
    const wrongCodes = request.wrongCodes + 1;
    await trx.updateTable('requests').set({ wrongCodes }).where('seq', '=', request.seq).execute();
    return triesLeft({ wrongCodes });
  });
  if (left !== undefined) throw wrongCode(left);
}

export async function delivery(ctx: Context, actor: Actor, id: string, input: Delivery): Promise<Change> {
  const { deliveryCode, version } = input;
  if (deliveryCode !== undefined) await checkCode(ctx, actor, id, input);
  return {
    version,
    savedInstead: (_trx, { proven }) => (deliveryCode && !proven ? { words: (say) => say.trip.noCode } : undefined),
    prepare(_trx, request) {
      if (deliveryCode === undefined) return {};
      // It may have been dispatched, or its last try used, only after the check.
      if (request.deliveryCode !== deliveryCode || triesLeft(request) === 0) throw wrongCode(triesLeft(request));
      return { proven: 1 };
    },
  };
}

export const tripRoutes: Routes = (app, ctx) => {
  const config = { access: 'public' } as const;
  const tripOf = (tripHash: string) =>
    ctx.db
      .selectFrom('requests')
      .innerJoin('consumers', 'consumers.id', 'consumerId')
      .selectAll('requests')
      .select(['name', 'mobile'])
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
      triesLeft: triesLeft(trip),
    };
  });

  app.post(
    '/trips/:token/deliver',
    { config, schema: { params: TripParams, body: ProofInput, response: { 200: Proof } } },
    async ({ params, body }) => {
      const driver = { role: 'driver', tripHash: hashToken(params.token) } as const;
      const trip = await tripOf(driver.tripHash);
      // The driver's answer may have been lost.
      const isRepeat = trip?.proven && trip.deliveryCode === body.deliveryCode;
      if (!trip || (trip.status !== 'dispatched' && !isRepeat)) throw notFound('trip');
      if (!isRepeat) await changeRequest(ctx, driver, trip.id, 'deliver', await delivery(ctx, driver, trip.id, body));
      return { requestNo: requestNo(trip.seq), proven: true as const };
    },
  );
};
