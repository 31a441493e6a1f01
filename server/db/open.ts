import { Fault } from '../refusal';
import { connect, type Database } from './database';
import type { ConnectOptions } from './dialect';
import { appliedMigrations, pendingAfter, runPending } from './migrations/pending';
import { withProgress } from './progress';

export interface OpenOptions extends ConnectOptions {
  /** The database is left exactly as it is, and refused if it needs an upgrade. */
  onlyReads?: boolean;
}

const NEEDS_UPGRADE =
  'This database is from an earlier release, and a command that only reads does not upgrade it. Nothing was changed.\n' +
  'To upgrade it, stop the service, run "tanker backup FILE", and then start this release with "tanker serve".';

function explained(error: unknown): Fault {
  if (error instanceof Fault) return error;
  const { message, code } = error as NodeJS.ErrnoException;
  return new Fault(`The database in DATABASE_URL could not be opened: ${message || code}`);
}

async function migrate({ db, dialect, transact, rewrite }: Database, { onlyReads }: OpenOptions): Promise<void> {
  const applied = await appliedMigrations(db).catch((error: unknown) =>
    dialect.isMissingTable(error) ? [] : Promise.reject(error),
  );
  if (pendingAfter(applied).length === 0) return;
  const isNew = applied.length === 0;
  if (onlyReads) throw new Fault(isNew ? 'No city is loaded. Run: tanker load FILE' : NEEDS_UPGRADE);
  if (isNew) return transact((trx) => runPending(trx, dialect));
  await withProgress(async (onStep) => {
    // Up to 0.2.0, what was deleted stayed readable in the file. This goes first, so that no stop can leave it undone.
    if (dialect.name === 'sqlite') onStep('Erasing what was deleted');
    await rewrite();
    await transact((trx) => runPending(trx, dialect, onStep));
  });
}

/** Brings the schema up to date, unless the command only reads, and connects. */
export async function openDatabase(url: string, given: OpenOptions = {}): Promise<Database> {
  const options = { ...given, keepsJournalMode: given.onlyReads };
  try {
    const migrating = connect(url, { ...options, isPatient: true, isMigrating: true });
    await migrate(migrating, options).finally(migrating.close);
    return connect(url, options);
  } catch (error) {
    throw explained(error);
  }
}

/**
 * For a dry run of a load, which must work on a database that has no tables yet. Each transaction brings the schema up to
 * date within itself, so rolling it back undoes that too.
 */
export async function openRehearsal(url: string): Promise<Database> {
  try {
    const database = connect(url, { create: true, isPatient: true, isMigrating: true, keepsJournalMode: true });
    const transact: Database['transact'] = (work) =>
      database.transact((trx) => runPending(trx, database.dialect).then(() => work(trx)));
    // Connects now, so that a wrong address is explained as for any other command.
    await database.db.introspection.getTables();
    return { ...database, transact };
  } catch (error) {
    throw explained(error);
  }
}
