import { z } from 'zod';
import type { Place } from '../../domain/schemas/city';
import { Point } from '../../domain/schemas/common';
import type { ServiceContext } from '../context';
import { callProvider } from '../provider';

const Answer = z.object({
  status: z.string(),
  results: z.array(z.object({ formatted_address: z.string(), geometry: z.object({ location: Point }) })).default([]),
});

/** Google's matches, or none where there is no key or it fails. Its terms limit keeping them, so nothing is cached. */
export async function geocode({ settings, city, log }: ServiceContext, address: string): Promise<Place[]> {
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
    return results.map((result) => ({ text: result.formatted_address, ...result.geometry.location }));
  } catch (err) {
    log.warn({ err }, 'place search failed');
    return [];
  }
}
