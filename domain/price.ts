import { tankerSizes } from './booking';
import { limits } from './limits';
import type { Tariff } from './schemas/request';

type Price = Record<'baseCharge' | 'transportCharge' | 'perKm' | 'minKm', number>;

/** For each size that has one, the newest tariff that has started. */
export function tariffsInForce(tariffs: Tariff[], today: string): Tariff[] {
  const newestFirst = tariffs
    .filter(({ effectiveFrom }) => effectiveFrom <= today)
    .sort((a, b) => (a.effectiveFrom < b.effectiveFrom ? 1 : -1));
  return tankerSizes.flatMap((size) => newestFirst.find(({ tankerSize }) => tankerSize === size) ?? []);
}

/** Worked in whole metres, so that an exact half rounds up and never falls just short. */
export function transportCharge({ minKm, perKm }: Pick<Tariff, 'minKm' | 'perKm'>, distanceKm: number): number {
  const billedMetres = Math.max(0, Math.round((distanceKm - minKm) * 1000));
  return Math.round((billedMetres * perKm) / 1000);
}

/** An estimate priced again at its road distance. The total can fall freely, and rise only so far. */
export function repriced(booked: Price, distanceKm: number) {
  const mostRise = Math.floor((totalCharge(booked) * limits.estimateRisePercent) / 100);
  const transport = Math.min(transportCharge(booked, distanceKm), booked.transportCharge + mostRise);
  return { distanceKm, transportCharge: transport, estimate: 0 as const };
}

export function totalCharge(price: Pick<Price, 'baseCharge' | 'transportCharge'>): number {
  return price.baseCharge + price.transportCharge;
}
