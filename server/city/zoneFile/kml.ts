import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { groupThousands } from '../../../domain/numbers';
import { ZoneFault } from '../zoneShape';
import { wordsOf } from './faults';
import type { Feature } from './geoJson';
import { zoneFileLimits } from './limits';

const NUMBER = String.raw`[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?`;
/** A word that is not a longitude and a latitude, with or without a height. */
const NOT_A_POINT = new RegExp(`(?:^| )(?!${NUMBER},${NUMBER}(?:,[^ ,]*)?,?(?: |$))([^ ]{1,60})`, 'i');
const RESERVED = ['xml', 'xmlns'];
/** How a feature is drawn, which the converter lists among its fields. */
const STYLE = /^(styleUrl$|(stroke|fill|icon|label)(-|$))/;

/** Google Earth allows spaces around a point's commas. The converter would drop that point, or any that it cannot read. */
function tidyPoints(written: string): string {
  const points = written
    .replace(/&#\w+;/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ , ?|, /g, ',');
  const bad = NOT_A_POINT.exec(points)?.[1];
  if (bad) throw new ZoneFault(`"${bad}" is not a point: KML has longitude,latitude and then a space`);
  return points;
}

/** Exports often use a prefix, such as `xsi:`, without declaring it. Any namespace will do, since none is read. */
function namespacesFor(text: string): Record<string, string> {
  const used = text.matchAll(/<([\w.-]{1,40}):|\s([\w.-]{1,40}):[\w.-]+=["']/g);
  const prefixes = Array.from(used, ([, ofTag, ofAttribute = '']) => ofTag ?? ofAttribute);
  return Object.fromEntries(
    prefixes.filter((prefix) => !RESERVED.includes(prefix)).map((prefix) => [prefix, 'undeclared']),
  );
}

export function kmlFeatures(saved: string): Feature[] {
  if ((saved.match(/<[^/]|=["']/g)?.length ?? 0) > zoneFileLimits.kmlNodes) {
    const most = groupThousands(zoneFileLimits.kmlNodes);
    throw new ZoneFault(`this KML is too large: it has over ${most} tags and attributes. Export the zones as GeoJSON`);
  }
  // The converter knows `<Placemark>`, and not `<kml:Placemark>`.
  const own = /<([\w.-]{1,40}:)Placemark[\s>]/.exec(saved)?.[1];
  const plain = own ? saved.replaceAll(`<${own}`, '<').replaceAll(`</${own}`, '</') : saved;
  const text = plain.replace(
    /(<coordinates>)([^<]*)/g,
    (_all, tag: string, points: string) => tag + tidyPoints(points),
  );
  try {
    // Faults that the parser can get past, such as a bare & in a name, are not worth a refusal.
    const parser = new DOMParser({ onError: () => {}, xmlns: namespacesFor(text) });
    return kml(parser.parseFromString(text, 'text/xml')).features.map(({ properties, geometry }) => ({
      properties: Object.fromEntries(Object.entries(properties ?? {}).filter(([field]) => !STYLE.test(field))),
      // The converter gives the frame of a picture, or of a link to another file, as a polygon of this kind.
      geometry: properties?.['@geometry-type'] ? null : (geometry as Feature['geometry']),
    }));
  } catch (error) {
    throw new ZoneFault(`this is not valid KML (${wordsOf(error)}). Export the zones again`);
  }
}
