// Previews an uploaded zone file, or saves it.
import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { MultiPolygon } from 'geojson';
import type { PreviewedZone, ZoneImport, ZoneImportQuery } from '../../../domain/schemas/zones';
import type { Actor } from '../../core/access/actors';
import { freshCity } from '../../core/api/routes';
import type { Context } from '../../core/context';
import type { City } from '../../core/loadedCity/city';
import { invalid, Refusal } from '../../refusal';
import { changeCity } from '../edit';
import { thinnerFor } from '../mapOutline';
import { checkRoom, putZones, readsAs, storedZones } from '../zones';
import { zoneKey } from '../zoneText';
import { mendingOf, notesOn, readZones, type UnreadFile, type ZoneFile } from './read';

/** For all of a preview's zones together. */
const PREVIEW_POINTS = 30_000;

const byKey = <Zone extends { name: string }>(zones: Zone[]) =>
  new Map(zones.map((zone) => [zoneKey(zone.name), zone]));

/** Stands for what an import would do: each zone of the file, and the state of the one that it would replace. */
function fingerprint({ zones }: ZoneFile, stored: { name: string; digest: string }[]): string {
  const olds = byKey(stored);
  const pairs = zones.map(({ name, outline }) => [name, outline.digest, olds.get(zoneKey(name))?.digest]);
  return createHash('sha256').update(JSON.stringify(pairs)).digest('hex');
}

async function previewedZones({ zones, skipped }: ZoneFile, city: City): Promise<PreviewedZone[]> {
  const olds = byKey(city.zones);
  const shapes = zones.map(({ outline }) => (JSON.parse(outline.json) as MultiPolygon).coordinates);
  const thinned = thinnerFor(shapes.flat(2), PREVIEW_POINTS);
  const previewed: PreviewedZone[] = [];
  for (const [index, { name, outline }] of zones.entries()) {
    // Comparing large outlines takes a while, so other calls get their turn between zones.
    await setImmediate();
    const old = olds.get(zoneKey(name));
    const isSame = old?.name === name && (old.digest === outline.digest || readsAs(old.shape, outline, city.bounds));
    previewed.push({
      name,
      outcome: !old ? 'added' : isSame ? 'unchanged' : 'changed',
      replacesId: isSame ? undefined : old?.id,
      outline: (shapes[index] ?? []).map((rings) => rings.map(thinned)),
      note: mendingOf(outline),
    });
  }
  for (const { name, cause } of skipped.values())
    previewed.push({ name, outcome: 'skipped', outline: [], note: cause });
  return previewed;
}

async function preview(file: ZoneFile, city: City): Promise<ZoneImport> {
  const zones = await previewedZones(file, city);
  const count = (outcome: PreviewedZone['outcome']): number => zones.filter((zone) => zone.outcome === outcome).length;
  checkRoom(city.zones.length, count('added'));
  const { fields, zoneName, fileNotes } = file;
  return {
    added: count('added'),
    changed: count('changed'),
    unchanged: count('unchanged'),
    notes: notesOn(file),
    preview: { seen: fingerprint(file, city.zones), fields, zoneName, zones, fileNotes },
  };
}

const askForField = ({ cause, fields }: UnreadFile): ZoneImport => ({
  added: 0,
  changed: 0,
  unchanged: 0,
  notes: [`Nothing can be imported yet: ${cause}.`],
  preview: { seen: '', fields, zoneName: null, zones: [], fileNotes: [] },
});

export async function importZones(
  ctx: Context,
  actor: Actor,
  content: Buffer | string,
  { dryRun, zoneName, seen }: ZoneImportQuery,
): Promise<ZoneImport> {
  const file = await readZones(content, zoneName, (await freshCity(ctx)).bounds);
  if ('cause' in file) {
    if (dryRun && file.fields.length > 0) return askForField(file);
    throw invalid((say) => say.staff.city.badZoneFile(file.cause), 'text');
  }
  if (dryRun) return preview(file, await freshCity(ctx));

  return changeCity(ctx, actor, async (edit) => {
    const isAsSeen = seen === undefined || seen === fingerprint(file, await storedZones(edit.trx).execute());
    const { counts } = await putZones(edit, file.zones);
    // A repeat, after a lost answer, finds the zones as it left them, and changes none.
    if (!isAsSeen && counts.added + counts.changed > 0) {
      throw new Refusal('changed', (say) => say.write.changed('what this file would do'));
    }
    return { ...counts, notes: notesOn(file) };
  });
}
