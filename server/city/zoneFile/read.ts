import { setImmediate } from 'node:timers/promises';
import { fields as rules } from '../../../domain/fields';
import type { Bounds } from '../../../domain/schemas/city';
import type { ZoneField } from '../../../domain/schemas/zones';
import { outlineOf, type Outline } from '../zones';
import { causeOfFault } from '../zoneShape';
import { zoneKey } from '../zoneText';
import { fieldsOf, namingOf, noNames } from './fields';
import { featuresOf } from './formats';
import { groupByName, hasPolygon } from './group';

export interface ZoneFile {
  zones: { name: string; outline: Outline }[];
  /** The file's other zones, by `zoneKey`. */
  skipped: Map<string, { name: string; cause: string }>;
  /** Sentences on the features that were merged, or are in no zone. */
  fileNotes: string[];
  fields: ZoneField[];
  /** The field that named the zones. */
  zoneName: string | null;
  whyNot(name: string): string;
}

/** A file that gives no zones. Where it has `fields`, choosing one of them as the name would help. */
export interface UnreadFile {
  cause: string;
  fields: ZoneField[];
}

function nameProblem(name: string): string | undefined {
  // Bytes of another encoding decode as U+FFFD, and an export that lacks a letter writes a question mark.
  if (/\ufffd|\?{3}/.test(name)) return 'its name is garbled. Export the zones again, with the UTF-8 encoding';
  return rules.name.problem(name) ? `its name has over ${rules.name.max} characters` : undefined;
}

async function readFile(content: Buffer | string, asked: string | undefined, bounds: Bounds, needed: Set<string>) {
  const { features, notes: readingNotes } = await featuresOf(content);
  const polygons = features.filter(hasPolygon);
  const fields = fieldsOf(polygons);
  const named = polygons.find((feature) => namingOf(feature, asked));
  if (!named && polygons.length > 0) return { cause: noNames(polygons, fields, asked), fields };

  const { zones, notes, whyNot } = groupByName(features, (feature) => namingOf(feature, asked)?.name ?? '');
  const zoneName = (named && namingOf(named, asked)?.field) ?? null;
  const fileNotes = [...readingNotes, ...notes];
  const file: ZoneFile = { zones: [], skipped: new Map(), fileNotes, fields, zoneName, whyNot };
  for (const { name, geometry } of zones) {
    // Checking a large file takes seconds, so other calls get their turn between zones.
    await setImmediate();
    const isNeeded = needed.has(zoneKey(name));
    const outline = (!isNeeded && nameProblem(name)) || outlineOf(geometry, bounds, { mend: true });
    if (typeof outline === 'string') file.skipped.set(zoneKey(name), { name, cause: outline });
    // Whether a needed zone may cross itself depends on whether the city has that outline already.
    else if (outline.crossing && !isNeeded) file.skipped.set(zoneKey(name), { name, cause: outline.crossing });
    else file.zones.push({ name, outline });
  }
  return file;
}

/**
 * The zones of a file, or why it has none. A published file often reaches past the city, so a bad zone is skipped, and
 * the rest are read. `needed` holds the `zoneKey` of each zone that the caller cannot do without.
 */
export function readZones(
  content: Buffer | string,
  zoneName: string | undefined,
  bounds: Bounds,
  needed = new Set<string>(),
): Promise<ZoneFile | UnreadFile> {
  return readFile(content, zoneName, bounds, needed).catch((error) => ({ cause: causeOfFault(error), fields: [] }));
}

export const mendingOf = ({ mendedCrossing }: Outline): string | undefined =>
  mendedCrossing && `${mendedCrossing}, in loops of under 1% of its area`;

/** All that whoever loads the file should know of how it was read. */
export function notesOn({ zones, skipped, fileNotes }: ZoneFile): string[] {
  return [
    ...fileNotes,
    ...[...skipped.values()].map(({ name, cause }) => `Zone "${name}" was skipped: ${cause}.`),
    ...zones
      .filter(({ outline }) => outline.mendedCrossing)
      .map(({ name, outline }) => `Zone "${name}" was mended: ${mendingOf(outline)}.`),
  ];
}
