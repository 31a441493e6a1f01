import type { Bounds } from '../../domain/schemas/city';

/** Why a point does not belong in the city, if it does not. */
export function boundsProblem({ south, west, north, east }: Bounds, lat: number, lng: number): string | undefined {
  const holds = (y: number, x: number): boolean => y >= south && y <= north && x >= west && x <= east;
  if (holds(lat, lng)) return undefined;
  const outside = `latitude ${lat}, longitude ${lng} is outside the city's bounds`;
  return holds(lng, lat) ? `${outside}: latitude and longitude are swapped` : outside;
}
