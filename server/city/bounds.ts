import { bbox } from '@turf/bbox';
import type { MultiPolygon } from 'geojson';
import { isWithin } from '../../domain/bounds';
import type { Bounds } from '../../domain/schemas/city';

/** Opposite corners of the box around a shape. Bounds that hold both hold all of it. */
export function cornersOf(shape: MultiPolygon): { lat: number; lng: number }[] {
  const [west, south, east, north] = bbox(shape);
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** Why a point does not belong in the city, if it does not. */
export function boundsProblem(bounds: Bounds, lat: number, lng: number): string | undefined {
  if (isWithin(bounds, { lat, lng })) return undefined;
  const outside = `latitude ${lat}, longitude ${lng} is outside the city's bounds`;
  return isWithin(bounds, { lat: lng, lng: lat }) ? `${outside}: latitude and longitude are swapped` : outside;
}
