import { bbox } from '@turf/bbox';
import type { MultiPolygon, Position } from 'geojson';
import type { Bounds } from '../../domain/schemas/city';
import { boundsProblem } from './bounds';
import { crossingOf } from './zoneCrossing';

/** Its message is a cause, in lower case and with no final stop, to follow the name of a file or zone. */
export class ZoneFault extends Error {}

export const projected =
  'the coordinates are projected (metres or feet). Export the zones as WGS 84 longitude and latitude';

/** In square degrees: about a palm's area, and well above what rounding leaves of a straight line. */
const LEAST_AREA = 1e-13;

/** Judged by the first point, at any depth. */
export function isProjected(coordinates: unknown): boolean {
  if (!Array.isArray(coordinates)) return false;
  return Array.isArray(coordinates[0])
    ? isProjected(coordinates[0])
    : coordinates.slice(0, 2).some((part) => Math.abs(Number(part)) > 180);
}

/** The unchecked coordinates of each polygon in a geometry, without its points and lines. */
export function polygonsOf(geometry: unknown): unknown[] {
  const { type, coordinates, geometries } = (geometry ?? {}) as Record<string, unknown>;
  if (type === 'Polygon') return [coordinates];
  if (type === 'MultiPolygon') return [coordinates].flat();
  return Array.isArray(geometries) ? geometries.flatMap(polygonsOf) : [];
}

function listOf(value: unknown, least: number): unknown[] {
  if (Array.isArray(value) && value.length >= least) return value;
  throw new ZoneFault('it is not a polygon whose rings each have three or more [longitude, latitude] points');
}

function pointOf(value: unknown, bounds: Bounds): Position {
  const [lng, lat] = listOf(value, 2).map((part) => (typeof part === 'string' ? Number(part || NaN) : part));
  if (typeof lng !== 'number' || typeof lat !== 'number' || Number.isNaN(lng + lat)) {
    throw new ZoneFault(`${JSON.stringify(value).slice(0, 60)} is not a [longitude, latitude] point`);
  }
  const problem = isProjected([lng, lat]) ? projected : boundsProblem(bounds, lat, lng);
  if (problem) throw new ZoneFault(problem);
  return [lng, lat];
}

const near = ([lng = 0, lat = 0]: Position = []): string =>
  `near latitude ${Number(lat.toFixed(5))}, longitude ${Number(lng.toFixed(5))}`;

function areaOf(ring: Position[]): number {
  const [, base = 0] = ring[0] ?? [];
  const twice = ring.reduce((sum, [x1 = 0, y1 = 0], index) => {
    const [x2 = x1, y2 = y1] = ring[index + 1] ?? [];
    return sum + (x2 - x1) * (y1 - base + (y2 - base));
  }, 0);
  return Math.abs(twice) / 2;
}

function ringOf(value: unknown, bounds: Bounds): Position[] {
  const points = listOf(value, 3).map((point) => pointOf(point, bounds));
  // An unclosed ring would hold no pin at all.
  const ring = [...points, ...points.slice(0, 1)].filter(
    ([lng, lat], index) => lng !== points[index - 1]?.[0] || lat !== points[index - 1]?.[1],
  );
  if (ring.length < 4) throw new ZoneFault(`its ring ${near(ring[0])} has fewer than three distinct points`);
  // The halves of an even bow tie cancel out, but its fault is the crossing.
  if (areaOf(ring) < LEAST_AREA && !crossingOf(ring)) throw new ZoneFault(`its ring ${near(ring[0])} has no area`);
  // A filtered array keeps spare room, which adds up over many small rings.
  return ring.slice();
}

/** Checked by hand: a zone can have half a million points, and a schema would copy each. */
export function shapeOf(geometry: unknown, bounds: Bounds): MultiPolygon {
  const coordinates = listOf(polygonsOf(geometry), 1).map((rings) =>
    listOf(rings, 1).map((ring) => ringOf(ring, bounds)),
  );
  // With its bounding box, most pins are ruled out of a zone without a look at its points.
  return { type: 'MultiPolygon', coordinates, bbox: bbox({ type: 'MultiPolygon', coordinates }) };
}

/** Each ring is judged alone, so parts may share an edge. */
export function checkOutline(shape: MultiPolygon): void {
  for (const ring of shape.coordinates.flat()) {
    const crossing = crossingOf(ring);
    if (crossing) throw new ZoneFault(`its outline crosses itself ${near(crossing)}`);
  }
}
