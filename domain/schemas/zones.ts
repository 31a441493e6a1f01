import * as z from 'zod';
import { fields } from '../fields';
import { optional, Point, typed, Version } from './common';
import { ImportQuery } from './imports';

export const ZoneInput = z.object({
  name: typed(fields.name),
  shape: z.looseObject({ type: z.string() }).describe('A GeoJSON Polygon or MultiPolygon.'),
});
export type ZoneInput = z.infer<typeof ZoneInput>;

export const Zone = z.object({
  id: z.string(),
  version: Version,
  name: z.string(),
  shape: z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(z.array(z.array(z.number())))) }),
});
export type Zone = z.infer<typeof Zone>;

const zoneName = optional(typed(fields.name)).describe('The property that names a zone, where it is not `name`.');

export const ZoneImportInput = z.object({ text: z.string().describe('A GeoJSON or KML file.'), zoneName });
export type ZoneImportInput = z.infer<typeof ZoneImportInput>;

export const ZoneImportQuery = z.object({
  dryRun: ImportQuery.shape.dryRun,
  zoneName,
  seen: z.string().optional().describe('From a preview. With it, an import that would do anything else is refused.'),
});
export type ZoneImportQuery = z.infer<typeof ZoneImportQuery>;

const ZoneField = z.object({ name: z.string(), sample: z.string() });
export type ZoneField = z.infer<typeof ZoneField>;

const PreviewedZone = z.object({
  name: z.string(),
  outcome: z.enum(['added', 'changed', 'unchanged', 'skipped']),
  replacesId: z.string().optional().describe("The city's zone that it would change."),
  outline: z.array(z.array(z.array(Point))).describe('Parts, each of rings, thinned for a map. Empty where skipped.'),
  note: z.string().optional().describe('Why it would be skipped, or what would be mended.'),
});
export type PreviewedZone = z.infer<typeof PreviewedZone>;

const ZonePreview = z.object({
  seen: z.string(),
  fields: z.array(ZoneField).describe("The file's properties that could name its zones."),
  zoneName: z.string().nullable().describe('The one that names them. Null where one has to be chosen.'),
  zones: z.array(PreviewedZone),
  fileNotes: z.array(z.string()).describe('The notes that are on none of `zones`.'),
});
export type ZonePreview = z.infer<typeof ZonePreview>;

export const ZoneImport = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  notes: z.array(z.string()),
  preview: ZonePreview.optional().describe('Only in a dry run.'),
});
export type ZoneImport = z.infer<typeof ZoneImport>;
export type ZoneCounts = Pick<ZoneImport, 'added' | 'changed' | 'unchanged'>;
