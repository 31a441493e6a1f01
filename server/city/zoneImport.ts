import { setImmediate } from 'node:timers/promises';
import { fields } from '../../domain/fields';
import type { Bounds } from '../../domain/schemas/city';
import { orCause, outlineOf, type Outline } from './zones';
import { readZoneText, zoneKey } from './zoneText';

const MOST_SKIPS_NAMED = 10;

export interface ZoneFile {
  zones: { name: string; outline: Outline }[];
  /** Why each of the file's other zones cannot be used, by `zoneKey`. */
  faults: Map<string, string>;
  notes: string[];
  whyNot(name: string): string;
}

/**
 * The zones of a GeoJSON or KML file, or why it has none. A published file often reaches past the city, so a bad zone is
 * skipped with a note, unless its `zoneKey` is among the `needed`.
 */
export async function readZones(
  text: string,
  zoneName: string | undefined,
  bounds: Bounds,
  needed = new Set<string>(),
): Promise<ZoneFile | string> {
  const file = orCause(() => readZoneText(text, zoneName));
  if (typeof file === 'string') return file;

  const result: ZoneFile = { zones: [], faults: new Map(), notes: [...file.notes], whyNot: file.whyNot };
  const skipped: string[] = [];
  for (const { name, geometry } of file.zones) {
    // Checking a large file takes seconds, so other calls get their turn between zones.
    await setImmediate();
    const isNeeded = needed.has(zoneKey(name));
    const outline =
      fields.name.problem(name) && !isNeeded
        ? `its name has over ${fields.name.max} characters`
        : outlineOf(geometry, bounds);
    // Whether a needed zone may cross itself depends on whether the city has that outline already.
    if (typeof outline === 'object' && (isNeeded || !outline.crossing)) {
      result.zones.push({ name, outline });
      continue;
    }
    const fault = typeof outline === 'string' ? outline : (outline.crossing as string);
    result.faults.set(zoneKey(name), fault);
    if (!isNeeded) skipped.push(`Zone "${name}" was skipped: ${fault}.`);
  }
  result.notes.push(...skipped.slice(0, MOST_SKIPS_NAMED));
  if (skipped.length > MOST_SKIPS_NAMED) result.notes.push(`${skipped.length - MOST_SKIPS_NAMED} more were skipped.`);
  return result;
}
