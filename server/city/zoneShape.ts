import { bbox } from '@turf/bbox';
import type { MultiPolygon, Position } from 'geojson';
import type { Bounds } from '../../domain/schemas/city';
import { boundsProblem } from './bounds';
import { crossingsOf } from './zoneCrossing';
import { partAtCrossings } from './zoneLoops';

/** Its message is a cause, in lower case and with no final stop, to follow the name of a file or zone. */
export class ZoneFault extends Error {}

/** For a `catch`: the cause of a ZoneFault. Any other error is thrown on. */
export function causeOfFault(error: unknown): string {
  if (error instanceof ZoneFault) return error.message;
  throw error;
}

export const projected =
  'the coordinates are projected (metres or feet). Export the zones as WGS 84 longitude and latitude';

/** In square degrees: about a palm's area, and well above what rounding leaves of a straight line. */
const LEAST_AREA = 1e-13;
/** Loops that add up to less than this share of an outline's area are slips of the hand. More is another shape. */
const MENDED_SHARE = 0.01;
/** A ring that crosses itself this often is a scribble, and could do so millions of times. */
const MOST_CROSSINGS = 1000;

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
  const parts = listOf(value, 2);
  const [lng, lat] = parts.map((part) => (typeof part === 'string' ? Number(part || NaN) : part));
  if (typeof lng !== 'number' || typeof lat !== 'number' || Number.isNaN(lng + lat)) {
    throw new ZoneFault(`${JSON.stringify(value).slice(0, 60)} is not a [longitude, latitude] point`);
  }
  const problem = isProjected([lng, lat]) ? projected : boundsProblem(bounds, lat, lng);
  if (problem) throw new ZoneFault(problem);
  // A clean point is used as it is, since copies would double a large file's memory.
  return parts.length === 2 && parts[0] === lng && parts[1] === lat ? (parts as Position) : [lng, lat];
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
  const ring: Position[] = [];
  function add(point: Position): void {
    if (point[0] !== ring.at(-1)?.[0] || point[1] !== ring.at(-1)?.[1]) ring.push(point);
  }
  for (const point of listOf(value, 3)) add(pointOf(point, bounds));
  // An unclosed ring would hold no pin at all.
  add(ring[0] as Position);
  // A grown array keeps spare room, which adds up over many small rings.
  return ring.slice();
}

/** The halves of an even bow tie cancel out, but its fault is the crossing. */
const hasArea = (ring: Position[] = []): boolean =>
  ring.length > 3 && (areaOf(ring) >= LEAST_AREA || crossingsOf(ring, 1).length > 0);

/** With its bounding box, most pins are ruled out of a zone without a look at its points. */
function boxed(coordinates: Position[][][]): MultiPolygon {
  return { type: 'MultiPolygon', coordinates, bbox: bbox({ type: 'MultiPolygon', coordinates }) };
}

/** Checked by hand: a zone can have half a million points, and a schema would copy each. */
export function shapeOf(geometry: unknown, bounds: Bounds): MultiPolygon {
  const polygons = listOf(polygonsOf(geometry), 1).map((rings) => listOf(rings, 1).map((ring) => ringOf(ring, bounds)));
  // Clipping and rounding leave slivers in published outlines. They hold no pin, so they are dropped.
  const coordinates = polygons
    .filter(([outer]) => hasArea(outer))
    .map((rings) => (rings.length > 1 ? rings.filter(hasArea) : rings));
  if (coordinates.length === 0) {
    const ring = polygons[0]?.[0] ?? [];
    throw new ZoneFault(
      `its ring ${near(ring[0])} has ${ring.length < 4 ? 'fewer than three distinct points' : 'no area'}`,
    );
  }
  return boxed(coordinates);
}

/** Where the outline crosses itself, as a cause, if it does. Each ring is judged alone, so parts may share an edge. */
export function crossingIn(shape: MultiPolygon): string | undefined {
  for (const ring of shape.coordinates.flat()) {
    const [crossing] = crossingsOf(ring, 1);
    if (crossing) return `its outline crosses itself ${near(crossing.point)}`;
  }
  return undefined;
}

/** A ring's main course and the loops that it makes, largest first. A scribble is left as it is. */
function coursesOf(ring: Position[]): Position[][] {
  const crossings = crossingsOf(ring, MOST_CROSSINGS);
  if (crossings.length === 0 || crossings.length === MOST_CROSSINGS) return [ring];
  const courses = partAtCrossings(ring, crossings).map((course) => ({ course, area: areaOf(course) }));
  const withArea = courses.filter(({ area }) => area >= LEAST_AREA);
  return withArea.sort((a, b) => b.area - a.area).map(({ course }) => course);
}

const totalArea = (rings: Position[][]): number => rings.reduce((sum, ring) => sum + areaOf(ring), 0);

/** The outline with each loop as a part or a hole of its own, so that no ground is lost, if its loops are tiny. */
export function mended(shape: MultiPolygon): MultiPolygon | undefined {
  const polygons = shape.coordinates.map((rings) => rings.map(coursesOf));
  const loops = polygons.flat().flatMap((courses) => courses.slice(1));
  const area = totalArea(polygons.flatMap(([outer = []]) => outer));
  if (totalArea(loops) >= MENDED_SHARE * area) return undefined;

  const parts = polygons.flatMap(([outer = [], ...holes]) =>
    outer.map((course, index) => (index === 0 ? [course, ...holes.flat()] : [course])),
  );
  const result = boxed(parts);
  return crossingIn(result) ? undefined : result;
}
