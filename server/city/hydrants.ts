import type { HydrantInput, HydrantPatch } from '../../domain/schemas/admin';
import { readHydrants, type Hydrant } from '../core/loadedCity/city';
import { differences } from '../core/writes/audit';
import { checkVersion } from '../core/writes/versions';
import { flag } from '../db/tables';
import { invalid, Refusal } from '../refusal';
import { boundsProblem } from './bounds';
import { fitsPath, found, note, type CityEdit } from './edit';

type Facts = Required<Omit<HydrantInput, 'code'>>;

function factsOf({ name, lat, lng, zoneIds, dailyCapacity, active = true }: Omit<HydrantInput, 'code'>): Facts {
  return { name, lat, lng, zoneIds: [...new Set(zoneIds)].sort(), dailyCapacity, active };
}

export async function listedHydrant({ trx }: CityEdit, id: string): Promise<Hydrant> {
  return found(
    'hydrant',
    (await readHydrants(trx, id)).find(({ listed }) => listed),
  );
}

async function store({ trx, dialect, details }: CityEdit, id: string, version: number, facts: Facts): Promise<void> {
  const { zoneIds, active, ...rest } = facts;
  const problem = boundsProblem(details.bounds, facts.lat, facts.lng);
  if (problem) throw invalid((say) => say.staff.city.outside(problem), 'lat');
  const zones = await trx.selectFrom('zones').select('id').where(dialect.isAmong('id', zoneIds)).execute();
  if (zones.length < zoneIds.length) throw invalid((say) => say.staff.city.unknownZone, 'zoneIds');

  const columns = { ...rest, version, active: flag(active), listed: 1 } as const;
  await trx
    .insertInto('hydrants')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  await trx.deleteFrom('hydrantZones').where('hydrantId', '=', id).execute();
  for (const zoneId of zoneIds) await trx.insertInto('hydrantZones').values({ hydrantId: id, zoneId }).execute();
}

/** A code that a city file once dropped comes back with its history. */
export async function addHydrant(edit: CityEdit, input: HydrantInput): Promise<void> {
  if (!fitsPath(input.code)) throw invalid((say) => say.staff.city.codeOfDots, 'code');
  const [old] = await readHydrants(edit.trx, input.code);
  if (old?.listed) throw new Refusal('already_exists', (say) => say.staff.city.codeTaken(old.name), { field: 'code' });
  const after = factsOf(input);
  await store(edit, input.code, (old?.version ?? 0) + 1, after);
  await note(edit, { kind: 'hydrant', recordId: input.code, label: after.name, after });
}

export async function saveHydrant(edit: CityEdit, id: string, { code = id, version, ...patch }: HydrantPatch) {
  const hydrant = await listedHydrant(edit, id);
  if (code !== id) throw invalid((say) => say.staff.city.codeFixed, 'code');
  const before = factsOf(hydrant);
  const after = factsOf({ ...hydrant, ...patch });
  if (Object.keys(differences(before, after)).length === 0) return;
  checkVersion(hydrant, version, () => hydrant.name);
  await store(edit, id, hydrant.version + 1, after);
  await note(edit, { kind: 'hydrant', recordId: id, label: after.name, before, after });
}

/** Its history stays. Nobody would see what it has open, so that must be moved first. */
export async function removeHydrant(edit: CityEdit, hydrant: Hydrant): Promise<void> {
  const { trx, dialect } = edit;
  const { id } = hydrant;
  // The lock waits for bookings and complaints under way there, so none slips past the counts.
  await trx.selectFrom('hydrants').select('id').where('id', '=', id).modifyEnd(dialect.lockRowsAndReferences).execute();
  for (const [table, ended] of [
    ['requests', 'closedAt'],
    ['complaints', 'resolvedAt'],
  ] as const) {
    const open = await trx
      .selectFrom(table)
      .select('id')
      .where('hydrantId', '=', id)
      .where(ended, 'is', null)
      .execute();
    if (open.length > 0) throw new Refusal('wrong_status', (say) => say.staff.city.stillOpen(id, table, open.length));
  }
  if (await trx.selectFrom('waitlist').select('seq').where('hydrantId', '=', id).limit(1).executeTakeFirst())
    throw new Refusal('wrong_status', (say) => say.staff.city.stillWaiting(id));
  await trx.deleteFrom('hydrantZones').where('hydrantId', '=', id).execute();
  const columns = { active: 0, listed: 0, version: hydrant.version + 1 } as const;
  await trx.updateTable('hydrants').set(columns).where('id', '=', id).execute();
  await note(edit, { kind: 'hydrant', recordId: id, label: hydrant.name, before: factsOf(hydrant) });
}
