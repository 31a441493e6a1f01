import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import * as z from 'zod';
import { cleanLine } from '../../domain/fields';
import { limits } from '../../domain/limits';
import { groupThousands } from '../../domain/numbers';
import { excessIn } from '../http/jsonSize';
import { polygonsOf, ZoneFault } from './zoneShape';

const Feature = z.object({
  properties: z.record(z.string(), z.unknown()).nullish().catch(null),
  geometry: z.looseObject({ type: z.string() }).nullable(),
});
/** It stops at the first item that is no feature. `z.array` would describe each of them, and there can be millions. */
const FeatureList = z
  .custom<unknown[]>((list) => Array.isArray(list) && list.every((item) => Feature.safeParse(item).success))
  .pipe(z.array(Feature));
const Features = z.union([
  z.object({ features: FeatureList }).transform(({ features }) => features),
  FeatureList,
  Feature.transform((feature) => [feature]),
]);
export type Feature = z.infer<typeof Feature>;

export const mustBeNamed = 'each zone must be a named feature';
export const zoneLimit = `A city has at most ${groupThousands(limits.zones)} zones`;

/** The XML parser's memory goes by tags and attributes more than by size. This many fit in 512 MB. */
const MOST_KML_NODES = 100_000;

const causeOf = (error: unknown): string => cleanLine((error as Error).message).slice(0, 200);

function fromKml(text: string): unknown {
  if ((text.match(/<[^/]|=["']/g)?.length ?? 0) > MOST_KML_NODES) {
    throw new ZoneFault(
      `this KML is too large: it has over ${MOST_KML_NODES.toLocaleString('en')} tags and attributes. Export the zones as GeoJSON`,
    );
  }
  if (!/<(kml|Placemark)[\s>]/.test(text)) throw new ZoneFault('this is not KML. Export the zones as GeoJSON or KML');
  // Google Earth allows spaces around a point's commas, where the converter would drop the point.
  const tidy = text.replace(/<coordinates>[^<]*/g, (points) => points.replace(/\s+/g, ' ').replace(/ ?, ?/g, ','));
  try {
    // Faults that the parser can get past, such as a bare & in a name, are not worth a refusal.
    return kml(new DOMParser({ onError: () => {} }).parseFromString(tidy, 'text/xml'));
  } catch (error) {
    throw new ZoneFault(`this is not valid KML (${causeOf(error)}). Export the zones again`);
  }
}

function fromJson(text: string): unknown {
  const excess = excessIn(text);
  if (excess === 'depth') throw new ZoneFault('its lists or geometries are nested too deeply. Export the zones again');
  if (excess === 'items') throw new ZoneFault(`it has too many features or points. ${zoneLimit}`);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ZoneFault(`this is not valid JSON (${causeOf(error)}). Export the zones as GeoJSON or KML`);
  }
}

/** The features of a GeoJSON or KML text. */
export function featuresOf(saved: string): Feature[] {
  // This drops a byte-order mark too.
  const text = saved.trim();
  if (!text) throw new ZoneFault('it is empty');
  if (text.startsWith('PK')) throw new ZoneFault('this is a KMZ or another zip file. Unzip it, and use the KML inside');
  const json = text.startsWith('<') ? fromKml(text) : fromJson(text);
  const isBareGeometry = polygonsOf(json).length > 0;
  const features = Features.safeParse(isBareGeometry ? { geometry: json } : json).data;
  if (!features) throw new ZoneFault(`this is not a GeoJSON FeatureCollection: ${mustBeNamed}`);
  return features;
}
