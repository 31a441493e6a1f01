import { classIn } from '../../domain/classes';
import { tariffsInForce, totalCharge, transportCharge } from '../../domain/price';
import type { Coverage } from '../../domain/schemas/admin';
import type { Point } from '../../domain/schemas/common';
import type { Day, Quote, QuoteInput, Tariff } from '../../domain/schemas/request';
import { MINUTE } from '../../domain/time';
import { visibleAddress } from '../consumers/addresses';
import { classOf, lockConsumer, readConsumer, type Classed } from '../consumers/consumers';
import { nextDateOf } from '../consumers/ration';
import type { Viewer } from '../core/access/actors';
import type { Context, ServiceContext } from '../core/context';
import type { Hydrant } from '../core/loadedCity/city';
import { servingHydrant, zonesHolding } from '../core/loadedCity/coverage';
import { flag, type Reader } from '../db/tables';
import { newId } from '../db/values';
import { Refusal } from '../refusal';
import { tripDistance } from './distance';
import { daysAt } from './room';

const QUOTE_LIFE = 15 * MINUTE;

export const offeredToday = ({ city }: Context, hydrant: Hydrant, classCode: string) =>
  tariffsInForce(hydrant.tariffs, city.today(), classIn(city.classes, classCode).code);

/** The tariff in force for this size and class at this hydrant. */
export function tariffFor(ctx: Context, hydrant: Hydrant, size: number, classCode: string): Tariff {
  const tariff = offeredToday(ctx, hydrant, classCode).find(({ tankerSize }) => tankerSize === size);
  if (tariff) return tariff;
  throw new Refusal('size_not_offered', (say) =>
    say.booking.sizeNotOffered(hydrant.name, say.size(size, ctx.city.unit)),
  );
}

/** The hydrant that serves one of a consumer's addresses, and what it offers them today. */
export async function offerFor(ctx: Context, viewer: Viewer, consumerId: string, addressId: string) {
  const { db, city } = ctx;
  const consumer = await readConsumer(db, consumerId);
  const address = await visibleAddress(city, db, viewer, consumer, addressId);
  const { code } = classOf(city, consumer);
  const hydrant = servingHydrant(city, address, code);
  if (hydrant instanceof Refusal) throw hydrant;
  return { consumer, classCode: code, address, hydrant, tariffs: offeredToday(ctx, hydrant, code) };
}

/** The days of a new booking. */
export async function daysFor(ctx: Context, db: Reader, consumer: Classed, hydrantId: string): Promise<Day[]> {
  const nextDate = await nextDateOf(ctx, db, consumer);
  return daysAt(ctx, db, hydrantId, { nextDate, isUrgent: classOf(ctx.city, consumer).urgent });
}

function chargeOf(tariff: Tariff, trip: { distanceKm: number; estimate: boolean }) {
  const parts = { baseCharge: tariff.baseCharge, transportCharge: transportCharge(tariff, trip.distanceKm) };
  return { ...trip, ...parts, totalCharge: totalCharge(parts) };
}

function pricesOf(tariffs: Tariff[], trip: Parameters<typeof chargeOf>[1]) {
  return tariffs.map((tariff) => ({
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
  const { consumer, classCode, address, hydrant, tariffs } = await offerFor(ctx, viewer, consumerId, input.addressId);
  const tariff = tariffFor(ctx, hydrant, input.tankerSize, classCode);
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
    class: classCode,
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
    class: classCode,
    hydrant,
    days: await daysFor(ctx, ctx.db, consumer, hydrant.id),
    prices: pricesOf(tariffs, trip),
  };
}

/** What a resident of the default class at this pin would be offered today. */
export async function coverageAt(ctx: ServiceContext, pin: Point): Promise<Coverage> {
  const zones = zonesHolding(ctx.city, pin).map(({ name }) => name);
  const { code } = classIn(ctx.city.classes);
  const hydrant = servingHydrant(ctx.city, pin, code);
  if (hydrant instanceof Refusal) return { zones, notServed: hydrant.message, prices: [] };
  const trip = await tripDistance(ctx, hydrant, pin);
  return { zones, hydrant: hydrant.name, prices: pricesOf(offeredToday(ctx, hydrant, code), trip) };
}
