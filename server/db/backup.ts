import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { sql } from 'kysely';
import { Fault } from '../refusal';
import { connectEngine, isPostgresUrl } from './database';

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

  const { writer: db } = connectEngine(databaseUrl, { isPatient: true });
  // The copy gets its name only when it is whole.
  const partial = resolve(`${file}.${randomUUID()}.partial`);
  try {
    await writeFile(partial, '', { mode: 0o600 });
    await sql`vacuum into ${partial}`.execute(db);
    refuseExisting();
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
    await db.destroy();
  }
}
