import { bbox } from '@turf/bbox';
import type { MultiPolygon, Position } from 'geojson';
import { z } from 'zod';
import { cleanLine } from '../../domain/fields';
import type { Bounds } from '../../domain/schemas/city';
import { Fault } from '../refusal';
import { boundsProblem } from './bounds';

const Geometry = z.object({
  type: z.string(),
  coordinates: z.unknown().optional(),
  get geometries() {
    return z.array(Geometry).optional();
  },
});
const Feature = z.object({ properties: z.record(z.string(), z.unknown()).nullish(), geometry: Geometry.nullable() });
const Features = z.union([
  z.object({ features: z.array(Feature) }).transform(({ features }) => features),
  z.array(Feature),
  Feature.transform((feature) => [feature]),
]);
type Feature = z.infer<typeof Feature>;

export interface ZoneFile {
  /** The zone of that name, in any letter case. Only zones that are asked for are checked. */
  find(name: string): { name: string; shape: MultiPolygon } | undefined;
  /** What the file does hold, for the message about a zone that it lacks. */
  contents: string;
}

const keyOf = (name: string): string => cleanLine(name).normalize('NFKC').toLowerCase();
const mustBeNamed = 'each zone must be a named feature, with a "name" property';

function nameOf({ properties }: Feature): string {
  const names = Object.entries(properties ?? {}).filter(([key]) => keyOf(key) === 'name');
  const name = names.map(([, value]) => value).find((value) => typeof value === 'number' || value);
  return typeof name === 'string' || typeof name === 'number' ? cleanLine(String(name)) : '';
}

function polygonsOf(geometry: Feature['geometry']): unknown[] {
  if (geometry?.type === 'Polygon') return [geometry.coordinates];
  if (geometry?.type === 'MultiPolygon') return [geometry.coordinates].flat();
  return geometry?.geometries?.flatMap(polygonsOf) ?? [];
}

/** Checked by hand: a zone can have half a million points, and a schema would copy each. */
function shapeOf(polygons: unknown[], bounds: Bounds, refuse: (cause: string) => Error): MultiPolygon {
  const listOf = (value: unknown, least: number): unknown[] => {
    if (Array.isArray(value) && value.length >= least) return value;
    throw refuse('it is not a polygon whose rings each have three or more [longitude, latitude] points');
  };
  const pointOf = (value: unknown): Position => {
    const [lng, lat] = listOf(value, 2).map((part) => (typeof part === 'string' ? Number(part || NaN) : part));
    if (typeof lng !== 'number' || typeof lat !== 'number' || Number.isNaN(lng + lat)) {
      throw refuse(`${JSON.stringify(value)} is not a [longitude, latitude] point`);
    }
    const problem = isProjected([lng, lat]) ? projected : boundsProblem(bounds, lat, lng);
    if (problem) throw refuse(problem);
    return [lng, lat];
  };
  const ringOf = (value: unknown): Position[] => {
    const ring = listOf(value, 3).map(pointOf);
    // An unclosed ring would hold no pin at all.
    return String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)];
  };
  const coordinates = listOf(polygons, 1).map((rings) => listOf(rings, 1).map(ringOf));
  // With its bounding box, most pins are ruled out of a zone without a look at its points.
  return { type: 'MultiPolygon', coordinates, bbox: bbox({ type: 'MultiPolygon', coordinates }) };
}

const projected = 'the coordinates are projected (metres or feet). Export the zones as WGS 84 longitude and latitude';

/** Judged by the first point, at any depth. */
function isProjected(coordinates: unknown): boolean {
  if (!Array.isArray(coordinates)) return false;
  return Array.isArray(coordinates[0])
    ? isProjected(coordinates[0])
    : coordinates.slice(0, 2).some((part) => Math.abs(Number(part)) > 180);
}

export function readZoneFile(file: string, text: string, bounds: Bounds): ZoneFile {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new Fault(
      `${file}: this is not valid JSON (${cleanLine((error as Error).message)}). Export the zones as GeoJSON.`,
    );
  }
  const features = Features.safeParse(json).data;
  if (!features) throw new Fault(`${file}: this is not a GeoJSON FeatureCollection: ${mustBeNamed}.`);

  const zones = new Map<string, { name: string; polygons: unknown[] }>();
  for (const feature of features) {
    const name = nameOf(feature);
    const zone = zones.get(keyOf(name)) ?? { name, polygons: [] };
    zones.set(keyOf(name), { ...zone, polygons: zone.polygons.concat(polygonsOf(feature.geometry)) });
  }

  const names = [...zones.values()].map(({ name }) => name).filter(Boolean);
  const contents = [
    names.length > 0 ? `It has: ${names.slice(0, 30).join(', ')}${names.length > 30 ? ' and more' : ''}.` : '',
    zones.has('') ? `Some of its features have no name: ${mustBeNamed}.` : '',
    isProjected(zones.get('')?.polygons) ? `Also, ${projected}.` : '',
  ];
  return {
    contents: contents.filter(Boolean).join(' ') || 'It has no features.',
    find(wanted) {
      const zone = zones.get(keyOf(wanted));
      const refuse = (cause: string): Error => new Fault(`${file}: zone "${zone?.name}": ${cause}.`);
      return zone && { name: zone.name, shape: shapeOf(zone.polygons, bounds, refuse) };
    },
  };
}
