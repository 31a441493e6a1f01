import { createHash } from 'node:crypto';
import { limits } from '../../domain/limits';
import type { ZoneCounts } from '../../domain/schemas/zones';
import type { Bounds } from '../../domain/schemas/city';
import { checkVersion } from '../core/writes/versions';
import type { Db, Row } from '../db/tables';
import { newId } from '../db/values';
import { invalid, Refusal } from '../refusal';
import { boundsProblem, cornersOf } from './bounds';
import { fitsPath, found, isToRemove, note, type CityEdit } from './edit';
import { causeOfFault, crossingIn, mended, shapeOf } from './zoneShape';
import { zoneKey } from './zoneText';

/** An outline that is ready to store. It is made before the transaction, since a large one takes seconds. */
export interface Outline {
  json: string;
  digest: string;
  corners: ReturnType<typeof cornersOf>;
  /** Where it crosses itself. That refuses a new outline, and not one that the city already has. */
  crossing?: string;
  /** Where it crossed itself, before its tiny loops were mended. */
  mendedCrossing?: string;
}

type Stored = Omit<Row<'zones'>, 'shape'>;

/** The outline, or why the geometry is none. Only a file's is mended: whoever draws a loop can see it, and move it. */
export function outlineOf(geometry: unknown, bounds: Bounds, { mend = false } = {}): Outline | string {
  try {
    const given = shapeOf(geometry, bounds);
    const crossing = crossingIn(given);
    const whole = mend && crossing ? mended(given) : undefined;
    const json = JSON.stringify(whole ?? given);
    const digest = createHash('sha256').update(json).digest('hex');
    return {
      json,
      digest,
      corners: cornersOf(whole ?? given),
      ...(whole ? { mendedCrossing: crossing } : { crossing }),
    };
  } catch (error) {
    return causeOfFault(error);
  }
}

/** Whether a stored shape with another digest is this outline all the same: 0.1.0 kept repeated points and loops. */
export function readsAs(stored: unknown, outline: Outline, bounds: Bounds): boolean {
  const reread = outlineOf(stored, bounds, { mend: outline.mendedCrossing !== undefined });
  return typeof reread === 'object' && reread.digest === outline.digest;
}

const badZone = (name: string, cause: string): Refusal =>
  invalid((say) => say.staff.city.badZone(name, cause), 'shape');

function checked({ details }: CityEdit, name: string, outline: Outline | string): Outline {
  if (typeof outline === 'string') throw badZone(name, outline);
  if (outline.crossing) throw badZone(name, outline.crossing);
  // The bounds may have changed since the outline was made.
  const outside = outline.corners.map(({ lat, lng }) => boundsProblem(details.bounds, lat, lng)).find(Boolean);
  if (outside) throw badZone(name, outside);
  return outline;
}

export const storedZones = (trx: Db) => trx.selectFrom('zones').select(['id', 'version', 'name', 'digest']);

/** An outline can run to megabytes, so the record keeps its size, its box and the start of its digest. */
function summary(json: string, digest: string): string {
  const { coordinates, bbox = [] } = JSON.parse(json) as { coordinates: unknown[][][]; bbox?: number[] };
  const corners = coordinates.flat().reduce((sum, ring) => sum + ring.length - 1, 0);
  return `${corners} corners in ${bbox.map((degrees) => degrees.toFixed(4)).join(', ')} (${digest.slice(0, 7)})`;
}

async function storedJson(trx: Db, id: string): Promise<string> {
  return (await trx.selectFrom('zones').select('shape').where('id', '=', id).executeTakeFirstOrThrow()).shape;
}

/** A zone's id is the name that it started with, as addresses show it, unless a renamed zone has that. */
const idFor = (name: string, taken: Set<string>): string => (taken.has(name) || !fitsPath(name) ? newId() : name);

async function insertZone(edit: CityEdit, id: string, name: string, outline: Outline | string): Promise<void> {
  const { json, digest } = checked(edit, name, outline);
  await edit.trx.insertInto('zones').values({ id, name, digest, shape: json }).execute();
  await note(edit, { kind: 'zone', recordId: id, label: name, after: { name, shape: summary(json, digest) } });
}

/** Answers whether anything changed. */
async function updateZone(edit: CityEdit, zone: Stored, name: string, outline?: Outline | string, seen?: number) {
  const digest = typeof outline === 'object' ? outline.digest : undefined;
  if (name === zone.name && (outline === undefined || digest === zone.digest)) return false;
  const old = await storedJson(edit.trx, zone.id);
  const isSame =
    outline === undefined ||
    digest === zone.digest ||
    (typeof outline === 'object' && readsAs(JSON.parse(old), outline, edit.details.bounds));
  if (name === zone.name && isSame) return false;
  checkVersion(zone, seen, () => zone.name);

  const next = isSame ? { json: old, digest: zone.digest } : checked(edit, name, outline);
  const columns = { name, shape: next.json, digest: next.digest, version: zone.version + 1 };
  await edit.trx.updateTable('zones').set(columns).where('id', '=', zone.id).execute();
  const before = { name: zone.name, shape: summary(old, zone.digest) };
  await note(edit, {
    kind: 'zone',
    recordId: zone.id,
    label: name,
    before,
    after: { name, shape: summary(next.json, next.digest) },
  });
  return true;
}

function checkNameIsFree(zones: Stored[], name: string, id?: string): void {
  if (zones.some((zone) => zone.id !== id && zoneKey(zone.name) === zoneKey(name))) {
    throw new Refusal('already_exists', (say) => say.staff.city.zoneTaken, { field: 'name' });
  }
}

/** Only to add is refused, since an earlier release let a city have more. */
export function checkRoom(count: number, added: number): void {
  if (added > 0 && count + added > limits.zones) throw invalid((say) => say.bounds.tooManyZones(count + added));
}

export const newZoneId = (zones: { id: string }[], name: string): string =>
  idFor(name, new Set(zones.map(({ id }) => id)));

export async function addZone(edit: CityEdit, id: string, name: string, outline: Outline | string): Promise<void> {
  const zones = await storedZones(edit.trx).execute();
  checkNameIsFree(zones, name);
  checkRoom(zones.length, 1);
  await insertZone(edit, id, name, outline);
}

export async function saveZone(
  edit: CityEdit,
  id: string,
  patch: { name?: string; outline?: Outline | string; version?: number },
) {
  const zones = await storedZones(edit.trx).execute();
  const zone = found(
    'zone',
    zones.find((other) => other.id === id),
  );
  const { name = zone.name, outline, version } = patch;
  checkNameIsFree(zones, name, id);
  await updateZone(edit, zone, name, outline, version);
}

/**
 * Adds these zones, or replaces the outlines of those that have their names. Answers with their ids by `zoneKey`.
 * `isLeaving` picks, by `zoneKey`, the zones that the same edit goes on to remove, and so take no room.
 */
export async function putZones(
  edit: CityEdit,
  zones: { name: string; outline: Outline }[],
  isLeaving: (key: string) => boolean = () => false,
) {
  const stored = await storedZones(edit.trx).execute();
  const byKey = new Map(stored.map((zone) => [zoneKey(zone.name), zone]));
  const taken = new Set(stored.map(({ id }) => id));
  const staying = [...byKey.keys()].filter((key) => !isLeaving(key));
  checkRoom(staying.length, zones.filter(({ name }) => !byKey.has(zoneKey(name))).length);
  const counts: ZoneCounts = { added: 0, changed: 0, unchanged: 0 };
  const ids = new Map<string, string>();
  for (const { name, outline } of zones) {
    const zone = byKey.get(zoneKey(name));
    const id = zone?.id ?? idFor(name, taken);
    ids.set(zoneKey(name), id);
    if (!zone) await insertZone(edit, id, name, outline);
    counts[!zone ? 'added' : (await updateZone(edit, zone, name, outline)) ? 'changed' : 'unchanged'] += 1;
  }
  return { counts, ids };
}

export async function removeZone(edit: CityEdit, id: string, seen?: number): Promise<void> {
  const { trx } = edit;
  const zone = await isToRemove(
    edit,
    'zone',
    id,
    await trx.selectFrom('zones').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  if (!zone) return;
  checkVersion(zone, seen, () => zone.name);
  const users = trx.selectFrom('hydrantZones').innerJoin('hydrants', 'hydrants.id', 'hydrantId').select('name');
  const names = (await users.where('zoneId', '=', id).execute()).map(({ name }) => name);
  if (names.length > 0) throw new Refusal('wrong_status', (say) => say.staff.city.zoneInUse(names));
  await trx.deleteFrom('zones').where('id', '=', id).execute();
  await note(edit, {
    kind: 'zone',
    recordId: id,
    label: zone.name,
    before: { name: zone.name, shape: summary(zone.shape, zone.digest) },
  });
}
