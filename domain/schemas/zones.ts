import * as z from 'zod';
import { fields } from '../fields';
import { optional, typed, Version } from './common';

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

export const ZoneImportInput = z.object({
  text: z.string().describe('A GeoJSON or KML file.'),
  zoneName: optional(typed(fields.name)).describe('The property that names a zone, where it is not `name`.'),
});
export type ZoneImportInput = z.infer<typeof ZoneImportInput>;

export const ZoneImport = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  notes: z.array(z.string()),
});
export type ZoneImport = z.infer<typeof ZoneImport>;
