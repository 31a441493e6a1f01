import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { sql } from 'kysely';
import { Fault } from '../refusal';
import { connectEngine, isPostgresUrl } from './database';

/** Marks a copy, so that the service knows that it has been restored. A copy of a copy keeps the older time. */
async function markAsBackup(file: string, takenAt: number): Promise<void> {
  const { writer: db, dialect } = connectEngine(file, { isPatient: true, keepsJournalMode: true });
  try {
    await dialect.backupMark.write(db, (await dialect.backupMark.read(db)) ?? takenAt);
  } finally {
    await db.destroy();
  }
}

/** Copies one consistent moment of a live SQLite database. It runs no migration, so it is safe before an upgrade. */
export async function backUp(databaseUrl: string, file: string): Promise<void> {
  if (isPostgresUrl(databaseUrl)) {
    throw new Fault(
      'This is a PostgreSQL database. Back it up with: pg_dump --format=custom --file=FILE "$DATABASE_URL"',
    );
  }
  const refuseExisting = (): void => {
    if (existsSync(file)) throw new Fault(`${file} already exists. A backup never replaces a file: choose a new name.`);
  };
  refuseExisting();
  if (!existsSync(dirname(file))) throw new Fault(`The folder ${dirname(file)} does not exist.`);

  const { writer: db } = connectEngine(databaseUrl, { isPatient: true, keepsJournalMode: true });
  // The copy gets its name only when it is whole.
  const partial = resolve(`${file}.${randomUUID()}.partial`);
  try {
    await writeFile(partial, '', { mode: 0o600 });
    const takenAt = Date.now();
    await sql`vacuum into ${partial}`.execute(db);
    await markAsBackup(partial, takenAt);
    refuseExisting();
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
    await db.destroy();
  }
}
