import type { Database } from './database';
import type { Reader } from './tables';
import { newId } from './values';

/** About what a few real writes need, so that a disk with one free page does not pass. */
const PROBE = 'x'.repeat(64 * 1024);

/** Whether the database can be written to. It writes only to learn whether a failure is over. */
export async function isWritable({ db, dialect, transact, trouble }: Database): Promise<boolean> {
  const { isReadOnly } = await db.selectNoFrom(dialect.isReadOnly.as('isReadOnly')).executeTakeFirstOrThrow();
  if (isReadOnly) return false;
  if (trouble.isUnwritable) {
    // It has expired already, so the next purge takes it out.
    const probe = { id: newId(), digest: PROBE, recordId: '', createdAt: 0 };
    await transact((trx) => trx.insertInto('writeKeys').values(probe).execute());
    trouble.isUnwritable = false;
  }
  return true;
}

/** Gives a check of whether the migrations, and the columns of the tables that are there now, are still the same. */
export async function watchSchema(db: Reader): Promise<() => Promise<boolean>> {
  async function describe(): Promise<string[]> {
    const migrations = await db.selectFrom('kysely_migration').select('name').orderBy('name').execute();
    const tables = await db.introspection.getTables();
    return [
      migrations.map(({ name }) => name).join(),
      ...tables.map(({ name, columns }) => `${name}: ${columns.map((column) => column.name + column.dataType)}`),
    ];
  }
  const atStart = await describe();
  return async () => {
    const now = new Set(await describe());
    return atStart.every((line) => now.has(line));
  };
}
