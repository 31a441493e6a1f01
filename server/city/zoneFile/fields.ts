// Which of a file's fields names its zones.
import { fields as rules } from '../../../domain/fields';
import type { ZoneField } from '../../../domain/schemas/zones';
import { isProjected, polygonsOf, projected } from '../zoneShape';
import { tidyName, zoneKey } from '../zoneText';
import { mustBeNamed } from './faults';
import type { Feature } from './geoJson';

const MOST_FIELDS = 60;

/** Exports write one field as `Zone Name`, `ZONE_NAME` or `ZoneName`. */
const fieldKey = (field: string): string => zoneKey(field).replace(/[ _]/g, '');

/** An empty number in a Shapefile reads as NaN. */
const textOf = (value: unknown): string =>
  typeof value === 'string' || Number.isFinite(value) ? tidyName(String(value)) : '';

/** The field that names this feature, and the name. A field spelled just as it was asked for comes before its likes. */
export function namingOf(
  { properties }: Feature,
  asked: string | undefined,
): { field: string; name: string } | undefined {
  const wantedKey = fieldKey(asked ?? 'name');
  const alike = Object.entries(properties ?? {})
    .filter(([field]) => fieldKey(field) === wantedKey)
    .map(([field, value]) => ({ field, name: textOf(value) }))
    .filter(({ name }) => name);
  return alike.find(({ field }) => field === asked) ?? alike[0];
}

/** The fields that could name these features, each with its first value. */
export function fieldsOf(features: Feature[]): ZoneField[] {
  const samples = new Map<string, string>();
  for (const { properties } of features) {
    for (const [field, value] of Object.entries(properties ?? {})) {
      if (samples.size === MOST_FIELDS || samples.has(field) || rules.name.problem(field)) continue;
      if (textOf(value)) samples.set(field, textOf(value).slice(0, 60));
    }
  }
  return [...samples].map(([name, sample]) => ({ name, sample }));
}

/** The cause for refusing polygons that have no names. */
export function noNames(polygons: Feature[], fields: ZoneField[], asked = 'name'): string {
  const listed = fields.map(({ name, sample }) => `"${name}" (such as "${sample}")`).join(', ');
  const sentences = [
    `${mustBeNamed}, and none has a "${asked}" property`,
    isProjected(polygonsOf(polygons[0]?.geometry)) && `Also, ${projected}`,
    listed && `The file's fields are: ${listed}`,
  ];
  return sentences.filter(Boolean).join('. ');
}
