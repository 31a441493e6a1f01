import { Migrator, type Migration } from 'kysely';
import { Fault } from '../refusal';
import { connect, connectEngine, type Database } from './database';
import type { ConnectOptions, Dialect } from './dialect';
import { firstSchema } from './migrations/001-first-schema';
import { truthfulWrites } from './migrations/002-truthful-writes';
import { whoActs } from './migrations/003-who-acts';
import { cityInTables } from './migrations/004-city-in-tables';

/** Append only: a released migration never changes. */
const migrations = (dialect: Dialect): Record<string, Migration> => ({
  '001-first-schema': firstSchema(dialect),
  '002-truthful-writes': truthfulWrites(dialect),
  '003-who-acts': whoActs(dialect),
  '004-city-in-tables': cityInTables(dialect),
});

function explained(error: unknown): Fault {
  if (error instanceof Fault) return error;
  const { message, code } = error as NodeJS.ErrnoException;
  return /previously executed migration/.test(message)
    ? new Fault('A newer release has upgraded this database. Run that release, or restore a backup.')
    : new Fault(`The database in DATABASE_URL could not be opened: ${message || code}`);
}

async function migrate(url: string, options: ConnectOptions): Promise<void> {
  const { writer, dialect } = connectEngine(url, { ...options, isPatient: true, isMigrating: true });
  const migrator = new Migrator({ db: writer, provider: { getMigrations: async () => migrations(dialect) } });
  const { error } = await migrator.migrateToLatest();
  await writer.destroy();
  if (error) throw error;
}

/** Brings the schema up to date, and connects. */
export async function openDatabase(url: string, options: ConnectOptions = {}): Promise<Database> {
  try {
    await migrate(url, options);
    return connect(url, options);
  } catch (error) {
    throw explained(error);
  }
}
