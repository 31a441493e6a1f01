import { Fault } from '../refusal';
import { connect, type Database } from './database';
import type { ConnectOptions } from './dialect';
import { appliedMigrations, pendingAfter, runPending } from './migrations/pending';
import { withProgress } from './progress';

function explained(error: unknown): Fault {
  if (error instanceof Fault) return error;
  const { message, code } = error as NodeJS.ErrnoException;
  return new Fault(`The database in DATABASE_URL could not be opened: ${message || code}`);
}

async function migrate({ db, dialect, transact }: Database): Promise<void> {
  // A new database has no such table. Any other fault shows again in the transaction.
  const applied = await appliedMigrations(db).catch((error: unknown) =>
    dialect.isOutage(error) ? Promise.reject(error) : [],
  );
  if (pendingAfter(applied).length === 0) return;
  const upgrade = (onStep?: (step: string) => void) => transact((trx) => runPending(trx, dialect, onStep));
  await (applied.length === 0 ? upgrade() : withProgress(upgrade));
}

/** Brings the schema up to date, and connects. */
export async function openDatabase(url: string, options: ConnectOptions = {}): Promise<Database> {
  try {
    const migrating = connect(url, { ...options, isPatient: true, isMigrating: true });
    await migrate(migrating).finally(migrating.close);
    return connect(url, options);
  } catch (error) {
    throw explained(error);
  }
}

/** For a dry run. Each transaction brings the schema up to date within itself, so rolling it back undoes that too. */
export async function openRehearsal(url: string): Promise<Database> {
  try {
    const database = connect(url, { create: true, isPatient: true, isMigrating: true });
    const transact: Database['transact'] = (work) =>
      database.transact((trx) => runPending(trx, database.dialect).then(() => work(trx)));
    // Connects now, so that a wrong address is explained as for any other command.
    await database.transact(async () => {});
    return { ...database, transact };
  } catch (error) {
    throw explained(error);
  }
}
