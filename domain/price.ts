import { limits } from './limits';
import type { Tariff } from './schemas/request';

type Price = Record<'baseCharge' | 'transportCharge' | 'perKm' | 'minKm', number>;

type Dated = Pick<Tariff, 'tankerSize' | 'effectiveFrom'> & { withdrawn: number | boolean; class?: string | null };

/** For each size and class that has one, the newest tariff that has started. Smallest first. */
export function startedTariffs<T extends Dated>(tariffs: T[], today: string): T[] {
  const started = tariffs.filter(({ effectiveFrom }) => effectiveFrom <= today);
  const replaces = (next: T, old: T): boolean =>
    next.tankerSize === old.tankerSize &&
    (next.class ?? null) === (old.class ?? null) &&
    next.effectiveFrom > old.effectiveFrom;
  return started
    .filter((tariff) => !started.some((next) => replaces(next, tariff)))
    .sort((a, b) => a.tankerSize - b.tankerSize);
}

/** What a class is offered: for each size its own tariff, or else the one that names no class. */
export function tariffsInForce<T extends Dated>(tariffs: T[], today: string, classCode: string): T[] {
  const inForce = startedTariffs(tariffs, today).filter(({ withdrawn }) => !withdrawn);
  const hasOwn = (size: number): boolean => inForce.some((one) => one.class === classCode && one.tankerSize === size);
  return inForce.filter((tariff) => (tariff.class ? tariff.class === classCode : !hasOwn(tariff.tankerSize)));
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
