import { tariffsInForce, totalCharge, transportCharge } from '../../domain/price';
import type { Coverage } from '../../domain/schemas/admin';
import type { Point } from '../../domain/schemas/common';
import type { Quote, QuoteInput, Tariff } from '../../domain/schemas/request';
import { MINUTE } from '../../domain/time';
import { isServedBy, ownAddress } from '../consumers/addresses';
import { lockConsumer } from '../consumers/consumers';
import type { Viewer } from '../core/access/actors';
import type { Context, ServiceContext } from '../core/context';
import type { Hydrant } from '../core/loadedCity/city';
import { servingHydrant, zonesHolding } from '../core/loadedCity/coverage';
import { flag } from '../db/tables';
import { newId } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { daysAt } from './capacity';
import { tripDistance } from './distance';

const QUOTE_LIFE = 15 * MINUTE;

export const offeredToday = ({ city, now }: Context, hydrant: Hydrant) =>
  tariffsInForce(hydrant.tariffs, city.calendar(now()).today);

/** The tariff in force for this size at this hydrant. */
export function tariffFor(ctx: Context, hydrant: Hydrant, size: number): Tariff {
  const tariff = offeredToday(ctx, hydrant).find(({ tankerSize }) => tankerSize === size);
  if (tariff) return tariff;
  throw new Refusal('size_not_offered', (say) =>
    say.booking.sizeNotOffered(hydrant.name, say.size(size, ctx.city.unit)),
  );
}

/** The hydrant that serves one of a consumer's addresses, and what it offers today. */
export async function offerFor(ctx: Context, viewer: Viewer, consumerId: string, addressId: string) {
  const address = await ownAddress(ctx.db, consumerId, addressId);
  if (!isServedBy(ctx.city, viewer, address)) throw notFound('address');
  const hydrant = servingHydrant(ctx.city, address);
  if (hydrant instanceof Refusal) throw hydrant;
  return { address, hydrant, tariffs: offeredToday(ctx, hydrant) };
}

function chargeOf(tariff: Tariff, trip: { distanceKm: number; estimate: boolean }) {
  const parts = { baseCharge: tariff.baseCharge, transportCharge: transportCharge(tariff, trip.distanceKm) };
  return { ...trip, ...parts, totalCharge: totalCharge(parts) };
}

function pricesOf(ctx: Context, hydrant: Hydrant, trip: Parameters<typeof chargeOf>[1]) {
  return offeredToday(ctx, hydrant).map((tariff) => ({
    ...chargeOf(tariff, trip),
    tankerSize: tariff.tankerSize,
    isTooFar: trip.distanceKm > tariff.maxKm,
  }));
}

export async function createQuote(
  ctx: ServiceContext,
  viewer: Viewer,
  consumerId: string,
  input: QuoteInput,
): Promise<Quote> {
  const { address, hydrant } = await offerFor(ctx, viewer, consumerId, input.addressId);
  const tariff = tariffFor(ctx, hydrant, input.tankerSize);
  const trip = await tripDistance(ctx, hydrant, address);
  const charge = chargeOf(tariff, trip);
  if (charge.distanceKm > tariff.maxKm) {
    throw new Refusal('too_far', (say) => say.booking.tooFar(charge.distanceKm, hydrant.name, tariff.maxKm));
  }

  const quote = {
    id: newId(),
    consumerId,
    addressId: address.id,
    lat: address.lat,
    lng: address.lng,
    hydrantId: hydrant.id,
    tankerSize: tariff.tankerSize,
    distanceKm: charge.distanceKm,
    baseCharge: charge.baseCharge,
    transportCharge: charge.transportCharge,
    perKm: tariff.perKm,
    minKm: tariff.minKm,
    estimate: flag(charge.estimate),
    expiresAt: ctx.now() + QUOTE_LIFE,
  };
  await ctx.transact(async (trx) => {
    // A quote holds a pin, which must not outlast an account that is deleted while its route is fetched.
    await lockConsumer(ctx, trx, consumerId);
    await trx.insertInto('quotes').values(quote).execute();
  });
  return {
    ...charge,
    quoteId: quote.id,
    hydrant,
    days: await daysAt(ctx, hydrant),
    prices: pricesOf(ctx, hydrant, trip),
  };
}

/** What a resident at this pin would be offered today. */
export async function coverageAt(ctx: ServiceContext, pin: Point): Promise<Coverage> {
  const zones = zonesHolding(ctx.city, pin).map(({ name }) => name);
  const hydrant = servingHydrant(ctx.city, pin);
  if (hydrant instanceof Refusal) return { zones, notServed: hydrant.message, prices: [] };
  const trip = await tripDistance(ctx, hydrant, pin);
  return { zones, hydrant: hydrant.name, prices: pricesOf(ctx, hydrant, trip) };
}
