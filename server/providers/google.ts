import type { Logger } from 'pino';
import * as z from 'zod';
import { isWithin } from '../../domain/bounds';
import type { Bounds, Place } from '../../domain/schemas/city';
import { Point } from '../../domain/schemas/common';
import type { Settings } from '../settings';
import { callProvider } from './call';
import { countFailure } from './failures';

const Result = z.object({
  formatted_address: z.string(),
  types: z.array(z.string()).default([]),
  geometry: z.object({ location: Point }),
});
const Answer = z.object({
  status: z.string(),
  results: z.array(Result).default([]),
});

interface Asker {
  settings: Settings;
  city: { country: string; bounds: Bounds };
  log: Logger;
}

/** Google's matches, or none where there is no key or it fails. Its terms limit keeping them, so nothing is cached. */
export async function geocode({ settings, city, log }: Asker, address: string): Promise<Place[]> {
  if (!settings.GOOGLE_MAPS_KEY) return [];
  const { south, west, north, east } = city.bounds;
  const query = new URLSearchParams({
    address,
    components: `country:${city.country}`,
    bounds: `${south},${west}|${north},${east}`,
    key: settings.GOOGLE_MAPS_KEY,
  });
  try {
    const { status, results } = await callProvider(`${settings.GOOGLE_GEOCODE_URL}?${query}`, Answer);
    if (status !== 'OK' && status !== 'ZERO_RESULTS') throw new Error(`Google answered ${status}`);
    // Finding nothing, Google answers with the middle of the country. Its `bounds` is only a preference.
    return results
      .filter(({ types, geometry }) => !types.includes('country') && isWithin(city.bounds, geometry.location))
      .map((result) => ({ text: result.formatted_address, ...result.geometry.location }));
  } catch (err) {
    countFailure('places');
    log.warn({ err }, 'place search failed');
    return [];
  }
}
