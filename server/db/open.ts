import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { Fault } from '../refusal';
import { connect, connectEngine, type Database } from './database';
import type { ConnectOptions, Dialect } from './dialect';
import { firstSchema } from './migrations/001-first-schema';
import { truthfulWrites } from './migrations/002-truthful-writes';
import { whoActs } from './migrations/003-who-acts';
import { cityInTables } from './migrations/004-city-in-tables';
import { oneOutbox } from './migrations/005-one-outbox';
import { register } from './migrations/006-register';
import { trips } from './migrations/007-trips';
import { languages } from './migrations/008-languages';

/** Append only: a released migration never changes. */
const migrations = (dialect: Dialect): Record<string, Migration> => ({
  '001-first-schema': firstSchema(dialect),
  '002-truthful-writes': truthfulWrites(dialect),
  '003-who-acts': whoActs(dialect),
  '004-city-in-tables': cityInTables(dialect),
  '005-one-outbox': oneOutbox(dialect),
  '006-register': register(dialect),
  '007-trips': trips(dialect),
  '008-languages': languages,
});

const NEWER = 'A newer release has upgraded this database. Run that release, or restore a backup.';

function explained(error: unknown): Fault {
  if (error instanceof Fault) return error;
  const { message, code } = error as NodeJS.ErrnoException;
  return /previously executed migration/.test(message)
    ? new Fault(NEWER)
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

/** Kysely's migrator always commits, and cannot run in a transaction that another has begun. */
async function runPending(trx: Kysely<unknown>, dialect: Dialect): Promise<void> {
  const known = migrations(dialect);
  const states = await new Migrator({ db: trx, provider: { getMigrations: async () => known } }).getMigrations();
  if (states.some(({ executedAt }) => executedAt)) {
    const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(trx);
    if (rows.some(({ name }) => !(name in known))) throw new Fault(NEWER);
  }
  for (const { migration, executedAt } of states) if (!executedAt) await migration.up(trx);
}

/** For a dry run. Each transaction brings the schema up to date within itself, so rolling it back undoes that too. */
export async function openRehearsal(url: string): Promise<Database> {
  try {
    const database = connect(url, { create: true, isPatient: true, isMigrating: true });
    const transact: Database['transact'] = (work) =>
      database.transact((trx) => runPending(trx as Kysely<unknown>, database.dialect).then(() => work(trx)));
    // Connects now, so that a wrong address is explained as for any other command.
    await database.transact(async () => {});
    return { ...database, transact };
  } catch (error) {
    throw explained(error);
  }
}
