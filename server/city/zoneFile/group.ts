// Gathers a file's features into zones by name, and accounts for each feature that joins none.
import { bbox } from '@turf/bbox';
import type { Position } from 'geojson';
import { limits } from '../../../domain/limits';
import { polygonsOf, ZoneFault } from '../zoneShape';
import { zoneKey } from '../zoneText';
import type { Feature } from './geoJson';
import { zoneLimit } from './limits';
import { whyNotIn } from './whyNot';

/** In degrees: about a kilometre, which is wider than a road or most rivers. */
const FAR_APART = 0.01;
const MOST_LISTED = 100;

export const hasPolygon = ({ geometry }: Feature): boolean => polygonsOf(geometry).length > 0;

/** Whether an empty strip, running north or east, parts some of the features from the rest. */
function lieFarApart(features: Feature[]): boolean {
  const boxes = features.map(({ geometry }) => {
    const coordinates = polygonsOf(geometry)
      .flat(2)
      .filter(Array.isArray)
      .map((point): Position => point.map(Number));
    return bbox({ type: 'MultiPoint', coordinates });
  });
  return (
    [
      [0, 2],
      [1, 3],
    ] as const
  ).some(([start, end]) => {
    let reach: number | undefined;
    for (const box of boxes.sort((a, b) => a[start] - b[start])) {
      if (reach !== undefined && box[start] - reach > FAR_APART) return true;
      reach = Math.max(reach ?? -Infinity, box[end]);
    }
    return false;
  });
}

/** A sentence on features that were left out for one cause, if there are any. */
function leftOut(which: string[], causeForOne: string, causeForMany: string): string[] {
  if (which.length === 0) return [];
  const count = which.length === 1 ? `1 ${causeForOne}, and was` : `${which.length} ${causeForMany}, and were`;
  const more = which.length > MOST_LISTED ? ` and ${which.length - MOST_LISTED} more` : '';
  return [`${count} left out: ${which.slice(0, MOST_LISTED).join(', ')}${more}.`];
}

/** Each zone's geometry is unchecked: see `shapeOf`. The notes are sentences on what was merged or left out. */
export function groupByName(features: Feature[], nameOf: (feature: Feature) => string) {
  const groups = new Map<string, { name: string; parts: Feature[] }>();
  const labels = new Set<string>();
  const nameless: string[] = [];
  const pointsAndLines: string[] = [];
  const shapeless: string[] = [];
  features.forEach((feature, index) => {
    const name = nameOf(feature);
    const key = zoneKey(name);
    const which = name ? `"${name.slice(0, 80)}"` : `feature ${index + 1}`;
    if (!hasPolygon(feature)) {
      labels.add(key);
      (/Point|LineString/.test(feature.geometry?.type ?? '') ? pointsAndLines : shapeless).push(which);
    } else if (!name) nameless.push(which);
    else if (groups.has(key)) groups.get(key)?.parts.push(feature);
    else groups.set(key, { name, parts: [feature] });
    if (groups.size > limits.zones) throw new ZoneFault(`it has too many zones. ${zoneLimit}`);
  });

  const notes = [
    ...[...groups.values()]
      .filter(({ parts }) => parts.length > 1 && lieFarApart(parts))
      .map(
        ({ name, parts }) => `${parts.length} features named "${name}" lie far apart, and were merged into one zone.`,
      ),
    ...leftOut(nameless, 'polygon has no name', 'polygons have no name'),
    ...leftOut(pointsAndLines, 'feature is a point or a line', 'features are points or lines'),
    ...leftOut(shapeless, 'feature has no outline', 'features have no outline'),
  ];
  const zones = [...groups.values()].map(({ name, parts }) => ({
    name,
    geometry: { type: 'GeometryCollection', geometries: parts.map(({ geometry }) => geometry) },
  }));
  const names = zones.map(({ name }) => name);
  return { zones, notes, whyNot: whyNotIn(names, labels) };
}
