import { Migrator, type Migration } from 'kysely';
import { invalid, Refusal } from '../refusal';
import { connect, type Database, type Dialect } from './dialect';
import { firstSchema } from './migrations/001-first-schema';

/** Append only: a released migration never changes. */
const migrations = (dialect: Dialect): Record<string, Migration> => ({
  '001-first-schema': firstSchema(dialect),
});

function explained(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { message, code } = error as NodeJS.ErrnoException;
  return /previously executed migration/.test(message)
    ? invalid('A newer release has upgraded this database. Run that release, or restore a backup.')
    : invalid(`The database in DATABASE_URL could not be opened: ${message || code}`);
}

/** Connects and brings the schema up to date. */
export async function openDatabase(url: string, options?: { create?: boolean }): Promise<Database> {
  try {
    const database = connect(url, options);
    const provider = { getMigrations: async () => migrations(database.dialect) };
    const { error } = await new Migrator({ db: database.db, provider }).migrateToLatest();
    if (!error) return database;
    await database.db.destroy();
    throw error;
  } catch (error) {
    throw explained(error);
  }
}
