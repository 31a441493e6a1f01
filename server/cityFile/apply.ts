import { removeDroppedClasses } from '../city/classes';
import { saveDetails, savePlaces } from '../city/details';
import { editCity, type CityEdit } from '../city/edit';
import { addHydrant, removeHydrant, saveHydrant } from '../city/hydrants';
import { addStaff, saveStaff, staffWhere } from '../city/staff';
import { removeTariff, setTariff, tariffKey } from '../city/tariffs';
import { putZones, removeZone } from '../city/zones';
import { zoneKey } from '../city/zoneText';
import { readHydrants } from '../core/loadedCity/city';
import type { AuditEntry } from '../core/writes/audit';
import type { Database } from '../db/database';
import { newId } from '../db/values';
import { Fault } from '../refusal';
import type { CityPlan } from './read';
import { markLoaded, undoneScreenChanges } from './undone';

const roleNames = { admin: 'administrator', agent: 'agent', auditor: 'auditor' };

/** Answers with notes on the mobiles that it left alone. */
async function applyStaff(edit: CityEdit, staff: CityPlan['staff']): Promise<string[]> {
  const stored = new Map((await staffWhere(edit.trx).execute()).map((member) => [member.mobile, member]));
  const notes: string[] = [];
  for (const clerk of staff) {
    const old = stored.get(clerk.mobile);
    stored.delete(clerk.mobile);
    if (old && old.role !== 'staff') notes.push(`${clerk.mobile} is an ${roleNames[old.role]}'s, and stays so.`);
    else if (old) await saveStaff(edit, old.id, { ...clerk, active: true });
    else await addStaff(edit, newId(), { ...clerk, role: 'staff' });
  }
  for (const { id, role } of stored.values()) if (role === 'staff') await saveStaff(edit, id, { active: false });
  return notes;
}

async function applyPlan(edit: CityEdit, plan: CityPlan): Promise<string[]> {
  const classesBefore = edit.details.classes;
  await saveDetails(edit, plan.details);
  await savePlaces(edit, plan.places);
  const zonesInFile = new Set([...plan.zones.map(({ name }) => zoneKey(name)), ...plan.skippedZones]);
  const isLeaving = (key: string): boolean => !zonesInFile.has(key);
  const { ids } = await putZones(edit, plan.zones, isLeaving);

  const stored = new Map((await readHydrants(edit.trx)).map((hydrant) => [hydrant.id, hydrant]));
  for (const { zones, tariffs, ...facts } of plan.hydrants) {
    const old = stored.get(facts.code);
    const input = { ...facts, zoneIds: zones.map((key) => ids.get(key) as string) };
    stored.delete(facts.code);
    await (old?.listed ? saveHydrant(edit, old.id, input) : addHydrant(edit, input));
    for (const tariff of tariffs) await setTariff(edit, tariff);
    const kept = new Set(tariffs.map(tariffKey));
    for (const tariff of old?.tariffs ?? []) if (!kept.has(tariffKey(tariff))) await removeTariff(edit, tariff.id);
  }
  for (const hydrant of stored.values()) if (hydrant.listed) await removeHydrant(edit, hydrant);
  for (const { id, name } of await edit.trx.selectFrom('zones').select(['id', 'name']).execute()) {
    if (isLeaving(zoneKey(name))) await removeZone(edit, id);
  }
  await removeDroppedClasses(edit, classesBefore);
  // Last, since sign-in waits from the first change to the staff until the commit.
  return applyStaff(edit, plan.staff);
}

export interface Loaded {
  entries: AuditEntry[];
  /** The changes made on screen that the file undoes. */
  undone: string[];
  notes: string[];
}

/** Ends a dry run's transaction. */
class RolledBack extends Error {}

/** Applies all of the plan or none of it, by the commands that the screens use. */
export async function applyCity(
  database: Database,
  plan: CityPlan,
  { dryRun = false, overwrite = false } = {},
): Promise<Loaded> {
  let loaded: Loaded | undefined;
  async function work(edit: CityEdit): Promise<void> {
    const notes = await applyPlan(edit, plan);
    const undone = await undoneScreenChanges(edit);
    loaded = { entries: edit.entries, undone, notes: [...plan.notes, ...notes] };
    if (dryRun) throw new RolledBack();
    if (undone.length > 0 && !overwrite) {
      const advice = 'To keep them, start from: tanker export DIR. To let this file win, add --overwrite.';
      throw new Fault(
        ['This file would undo changes made on screen since the last load:', ...undone, advice].join('\n'),
      );
    }
    await markLoaded(edit);
  }

  await database
    .transact((trx) => editCity({ ...database, now: () => Date.now() }, trx, { role: 'command' }, work, plan.details))
    .catch((error: unknown) => (error instanceof RolledBack ? undefined : Promise.reject(error)));
  return loaded as Loaded;
}
