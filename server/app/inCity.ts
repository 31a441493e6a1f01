import { createContext, type Context } from '../core/context';
import type { Database } from '../db/database';
import { openDatabase, type OpenOptions } from '../db/open';
import { readSettings } from '../settings';

export async function withDatabase<T>(
  opening: Promise<Database>,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await opening;
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

export const databaseUrl = (): string => readSettings(process.env).DATABASE_URL;

/** Runs a command on the loaded city, and prints what it answers. */
export async function inCity(work: (ctx: Context) => Promise<string>, options?: OpenOptions): Promise<void> {
  const opening = openDatabase(databaseUrl(), options);
  console.log(await withDatabase(opening, async (database) => work(await createContext(database))));
}
