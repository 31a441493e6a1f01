// The SQLite database that a copy reads. It is never written to.
import Sqlite from 'better-sqlite3';
import { Fault } from '../../refusal';
import { isPostgresUrl } from '../database';
import { codeOf } from '../dialect';
import { openDatabase } from '../open';

const BATCH_ROWS = 2000;

async function checkCopyable(file: string): Promise<void> {
  if (isPostgresUrl(file)) throw new Fault('DATABASE_URL is PostgreSQL already. It must name the SQLite file to copy.');
  const { db, dialect, close } = await openDatabase(file, { onlyReads: true });
  // PostgreSQL has no place for the mark, so its service would issue numbers and send texts a second time.
  if (await dialect.backupMark.read(db).finally(close))
    throw new Fault(`${file} is a backup. Run "tanker restored" on it first, or copy the service's own file.`);
}

/** Holds the file until it is closed, so that nothing can be saved there which the copy would miss. */
export async function openAlone(file: string): Promise<Sqlite.Database> {
  await checkCopyable(file);
  const source = new Sqlite(file, { timeout: 0 });
  try {
    source.pragma('locking_mode = exclusive');
    return source.exec('begin exclusive');
  } catch (error) {
    source.close();
    if (!codeOf(error).startsWith('SQLITE_BUSY')) throw error;
    throw new Fault(`Another program has ${file} open. Stop the service first. Nothing was copied.`);
  }
}

export function* batchesOf(source: Sqlite.Database, table: string): Generator<unknown[]> {
  let batch = [];
  for (const row of source.prepare(`select * from "${table}"`).iterate()) {
    batch.push(row);
    if (batch.length < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** The highest key that each table has given out, which may be higher than any that it holds. */
export const lastKeys = (source: Sqlite.Database) =>
  source.prepare<[], { name: string; seq: number }>('select name, seq from sqlite_sequence where seq > 0').all();
