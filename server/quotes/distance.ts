import { limits } from '../../domain/limits';
import type { Point } from '../../domain/schemas/common';
import type { ServiceContext } from '../core/context';
import { straightMetres } from '../core/loadedCity/coverage';
import { countFailure } from '../providers/failures';
import { routeMetres } from '../providers/osrm';

const MOST_METRES_UNDER_STRAIGHT = 2000;

const toTenthKm = (metres: number): number => Math.round(metres / 100) / 10;

/** The road distance, or an estimate where routing is not set, fails or gives a route that cannot be right. */
export async function tripDistance(
  { settings, log }: ServiceContext,
  from: Point,
  to: Point,
): Promise<{ distanceKm: number; estimate: boolean }> {
  const straight = straightMetres(from, to);
  if (settings.OSRM_URL) {
    try {
      const road = await routeMetres(settings.OSRM_URL, from, to);
      if (road < straight - MOST_METRES_UNDER_STRAIGHT) throw new Error('The route is shorter than the straight line');
      return { distanceKm: toTenthKm(road), estimate: false };
    } catch (err) {
      countFailure('routing');
      log.warn({ err }, 'routing failed, so the distance is an estimate');
    }
  }
  return { distanceKm: toTenthKm(straight * limits.detourFactor), estimate: true };
}
