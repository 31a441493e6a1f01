import { cleanLine } from '../../../domain/fields';
import { ZoneFault } from '../zoneShape';

export const mustBeNamed = 'each zone must be a named feature';
export const howToSave = 'Open it in a map program, such as QGIS, and export the zones as GeoJSON or KML';

export const otherFormat = (name: string): ZoneFault => new ZoneFault(`this is ${name}. ${howToSave}`);

/** A library's own words for a fault, fit to stand in a message. */
export const wordsOf = (error: unknown): string => cleanLine((error as Error).message).slice(0, 200);
