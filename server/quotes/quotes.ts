import type { Quote, QuoteInput } from '../../domain/schemas/request';
import { MINUTE } from '../../domain/time';
import { ownAddress } from '../consumers/addresses';
import type { Context, ServiceContext } from '../core/context';
import { flag } from '../db/tables';
import { newId } from '../db/values';
import { tripDistance } from './distance';
import { Refusal } from '../refusal';
import { daysAt } from './capacity';
import { servingHydrant } from '../core/coverage';
import { tariffsInForce, totalCharge, transportCharge } from '../../domain/price';

const QUOTE_LIFE = 15 * MINUTE;

/** The hydrant that serves one of a consumer's addresses, and what it offers today. */
export async function offerFor(ctx: Context, consumerId: string, addressId: string) {
  const address = await ownAddress(ctx.db, consumerId, addressId);
  const hydrant = servingHydrant(ctx.city, address);
  if (!hydrant) throw new Refusal('area_not_served', (say) => say.booking.notServed);
  return { address, hydrant, tariffs: tariffsInForce(hydrant.tariffs, ctx.city.calendar(ctx.now()).today) };
}

export async function createQuote(ctx: ServiceContext, consumerId: string, input: QuoteInput): Promise<Quote> {
  const { address, hydrant, tariffs } = await offerFor(ctx, consumerId, input.addressId);
  const tariff = tariffs.find(({ tankerSize }) => tankerSize === input.tankerSize);
  if (!tariff) {
    throw new Refusal('size_not_offered', (say) =>
      say.booking.sizeNotOffered(hydrant.name, say.size(input.tankerSize)),
    );
  }
  const { distanceKm, estimate } = await tripDistance(ctx, hydrant, address);
  if (distanceKm > tariff.maxKm) {
    throw new Refusal('too_far', (say) => say.booking.tooFar(distanceKm, hydrant.name, tariff.maxKm));
  }

  const quote = {
    id: newId(),
    consumerId,
    addressId: address.id,
    lat: address.lat,
    lng: address.lng,
    hydrantId: hydrant.id,
    tankerSize: tariff.tankerSize,
    distanceKm,
    baseCharge: tariff.baseCharge,
    transportCharge: transportCharge(tariff, distanceKm),
    perKm: tariff.perKm,
    minKm: tariff.minKm,
    estimate: flag(estimate),
    expiresAt: ctx.now() + QUOTE_LIFE,
  };
  await ctx.transact((trx) => trx.insertInto('quotes').values(quote).execute());
  return {
    quoteId: quote.id,
    hydrant: { id: hydrant.id, name: hydrant.name },
    distanceKm,
    baseCharge: quote.baseCharge,
    transportCharge: quote.transportCharge,
    totalCharge: totalCharge(quote),
    estimate,
    days: await daysAt(ctx, hydrant),
  };
}
