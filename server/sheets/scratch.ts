import Sqlite from 'better-sqlite3';

/** A database of one table. With no name, it is a scratch file that goes when it is closed or the process ends. */
export function openScratch(table: string, cacheBytes: number): Sqlite.Database {
  const scratch = new Sqlite('');
  scratch.pragma(`cache_size = -${Math.ceil(cacheBytes / 1024)}`);
  return scratch.exec(`create table ${table}; begin`);
}
