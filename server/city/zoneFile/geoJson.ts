import * as z from 'zod';
import { excessIn } from '../../http/jsonSize';
import { polygonsOf, ZoneFault } from '../zoneShape';
import { mustBeNamed, otherFormat, wordsOf } from './faults';
import { zoneLimit } from './limits';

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

function parse(text: string): unknown {
  const excess = excessIn(text);
  if (excess === 'depth') throw new ZoneFault('its lists or geometries are nested too deeply. Export the zones again');
  if (excess === 'items') throw new ZoneFault(`it has too many features or points. ${zoneLimit}`);
  try {
    return JSON.parse(text);
  } catch (error) {
    if (/^\{.*\}\s*\n\{/.test(text)) throw otherFormat('JSON with a feature on each line (GeoJSONSeq)');
    throw new ZoneFault(`this is not valid JSON (${wordsOf(error)}). Export the zones as GeoJSON or KML`);
  }
}

export function geoJsonFeatures(text: string): Feature[] {
  const json = parse(text) as { type?: unknown; geometryType?: unknown };
  if (json.type === 'Topology') throw otherFormat('TopoJSON');
  if (json.geometryType) throw otherFormat('Esri JSON');
  const isBareGeometry = polygonsOf(json).length > 0;
  const features = Features.safeParse(isBareGeometry ? { geometry: json } : json).data;
  if (!features) throw new ZoneFault(`this is not a GeoJSON FeatureCollection: ${mustBeNamed}`);
  return features;
}
