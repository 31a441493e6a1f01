import { bbox } from '@turf/bbox';
import type { Position } from 'geojson';
import MiniSearch from 'minisearch';
import { cleanLine } from '../../domain/fields';
import { limits } from '../../domain/limits';
import { type Feature, featuresOf, mustBeNamed, zoneLimit } from './zoneFeatures';
import { isProjected, polygonsOf, projected, ZoneFault } from './zoneShape';

interface ZoneText {
  /** Each geometry is unchecked: see `shapeOf`. */
  zones: { name: string; geometry: unknown }[];
  /** Sentences on what was merged or left out. */
  notes: string[];
  /** A sentence on what the file does hold, for the message about a zone that it lacks. */
  whyNot(name: string): string;
}

const MOST_NAMES = 5;
const MOST_FIELDS = 30;
/** In degrees: about a kilometre, which is wider than a road or most rivers. */
const FAR_APART = 0.01;

/** A name's identity, whatever its letter case and spacing. */
export const zoneKey = (name: string): string => cleanLine(name).normalize('NFKC').toLowerCase();

/** Exports write one field as `Zone Name`, `ZONE_NAME` or `ZoneName`. */
const fieldKey = (field: string): string => zoneKey(field).replace(/[ _]/g, '');
const textOf = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? cleanLine(String(value)) : '';
const fieldsOf = ({ properties }: Feature) => Object.entries(properties ?? {});
const hasPolygon = ({ geometry }: Feature): boolean => polygonsOf(geometry).length > 0;

function nameOf(feature: Feature, wantedKey: string): string {
  return textOf(fieldsOf(feature).find(([field, value]) => fieldKey(field) === wantedKey && textOf(value))?.[1]);
}

function noNames(features: Feature[], nameProperty: string): ZoneFault {
  const samples = new Map<string, string>();
  for (const [field, value] of features.flatMap(fieldsOf)) {
    if (samples.size === MOST_FIELDS) break;
    if (!samples.has(field) && textOf(value)) samples.set(field, textOf(value).slice(0, 60));
  }
  const fields = [...samples].map(([field, sample]) => `"${field}" (such as "${sample}")`).join(', ');
  const sentences = [
    `${mustBeNamed}, and none has a "${nameProperty}" property`,
    isProjected(polygonsOf(features[0]?.geometry)) && `Also, ${projected}`,
    fields && `The file's fields are: ${fields}`,
  ];
  return new ZoneFault(sentences.filter(Boolean).join('. '));
}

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

function nearestNames(names: string[], wanted: string): string[] {
  // Two letters typed the wrong way round are two edits, but Ward 13 is not another spelling of Ward 12.
  const fuzzy = (term: string) => /^\D{4}/.test(term) && 2;
  const index = new MiniSearch({ fields: ['name'], searchOptions: { prefix: true, fuzzy } });
  index.addAll(names.map((name) => ({ id: name, name: zoneKey(name) })));
  return index.search(zoneKey(wanted)).map(({ id }) => id as string);
}

export function readZoneText(text: string, nameProperty = 'name'): ZoneText {
  const wantedKey = fieldKey(nameProperty);
  const groups = new Map<string, { name: string; features: Feature[] }>();
  const labels = new Set<string>();
  const nameless: Feature[] = [];
  for (const feature of featuresOf(text)) {
    const name = nameOf(feature, wantedKey);
    const key = zoneKey(name);
    if (!hasPolygon(feature)) labels.add(key);
    else if (!name) nameless.push(feature);
    else if (groups.has(key)) groups.get(key)?.features.push(feature);
    else groups.set(key, { name, features: [feature] });
    if (groups.size > limits.zones) throw new ZoneFault(`it has too many zones. ${zoneLimit}`);
  }
  if (groups.size === 0 && nameless.length > 0) throw noNames(nameless, nameProperty);

  const notes = [...groups.values()]
    .filter(({ features }) => features.length > 1 && lieFarApart(features))
    .map(
      ({ name, features }) =>
        `${features.length} features named "${name}" lie far apart, and were merged into one zone.`,
    );
  if (nameless.length > 0) {
    const count =
      nameless.length === 1 ? '1 polygon has no name, and was' : `${nameless.length} polygons have no name, and were`;
    notes.push(`${count} left out.`);
  }
  const zones = [...groups.values()].map(({ name, features }) => ({
    name,
    geometry: { type: 'GeometryCollection', geometries: features.map(({ geometry }) => geometry) },
  }));
  return {
    zones,
    notes,
    whyNot: whyNotIn(
      zones.map(({ name }) => name),
      labels,
    ),
  };
}

/** Made apart from the reading, so that it keeps only the names in memory. */
function whyNotIn(names: string[], labels: Set<string>): ZoneText['whyNot'] {
  return (name) => {
    if (labels.has(zoneKey(name))) return 'The file has that name, but it is not a polygon.';
    if (names.length === 0) return 'The file has no zones.';
    const nearest = nearestNames(names, name).slice(0, MOST_NAMES);
    if (nearest.length > 0) return `The nearest in the file: ${nearest.join(', ')}.`;
    return `The file has: ${names.slice(0, MOST_NAMES).join(', ')}${names.length > MOST_NAMES ? ' and more' : ''}.`;
  };
}
