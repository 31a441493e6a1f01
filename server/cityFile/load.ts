import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { isPostgresUrl } from '../db/database';
import { openDatabase, openRehearsal } from '../db/open';
import { applyCity, type Loaded } from './apply';
import { readCityFile, type CityPlan } from './read';
import { describeEntry } from './undone';

function describeLoad(plan: CityPlan, { entries, undone, notes }: Loaded, where: string, dryRun: boolean): string {
  const { details, hydrants, staff, zones, places } = plan;
  const counts = `hydrants ${hydrants.length}, staff ${staff.length}, zones ${zones.length}, places ${places.length}`;
  const undoing =
    undone.length > 0
      ? [`That ${dryRun ? 'needs --overwrite, as it would undo' : 'undid'} these changes made on screen:`, ...undone]
      : [];
  const lines =
    entries.length === 0
      ? [`${where} already has this file. Nothing changed.`]
      : dryRun
        ? [`Nothing is saved. A load into ${where} would:`, ...entries.map((entry) => `  ${describeEntry(entry)}`)]
        : [`Loaded ${details.name} into ${where}: ${counts}.`];
  return [...lines, ...undoing, ...notes].join('\n');
}

/** `tanker load`. Answers with what to print. */
export async function loadCity(file: string, url: string, { dryRun = false, overwrite = false }): Promise<string> {
  const plan = await readCityFile(file);
  // Named, because a forgotten DATABASE_URL loads the city into a file that the service never reads.
  const where = isPostgresUrl(url) ? 'PostgreSQL' : resolve(url);
  const isNew = !isPostgresUrl(url) && !existsSync(url);
  const database = await (dryRun ? openRehearsal(url) : openDatabase(url, { create: true }));
  let isSaved = false;
  try {
    const loaded = await applyCity(database, plan, { dryRun, overwrite });
    isSaved = !dryRun;
    return describeLoad(plan, loaded, where, dryRun);
  } finally {
    await database.close();
    if (isNew && !isSaved) await rm(url);
  }
}
