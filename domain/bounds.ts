import type { Bounds } from './schemas/city';
import type { Point } from './schemas/common';

export function isWithin({ south, west, north, east }: Bounds, { lat, lng }: Point): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
