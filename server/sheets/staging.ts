import Sqlite from 'better-sqlite3';

/**
 * Holds a file's rows outside memory until all of it has been read. They come back in the order of their keys, which
 * the database writes several times faster, and in which two imports cannot each wait for a row of the other's.
 */
export function openStaging<T>() {
  // With no name, it is a scratch file that goes when the process does.
  const scratch = new Sqlite('');
  // Room for the index of a million keys.
  scratch.pragma('cache_size = -28000');
  scratch.exec('create table staged (line integer primary key, key text unique, json text); begin');
  const add = scratch.prepare('insert or ignore into staged values (?, ?, ?)');
  const find = scratch.prepare<[string], number>('select line from staged where key = ?').pluck();
  const page = scratch.prepare<[string, number], { line: number; key: string; json: string }>(
    'select * from staged where key > ? order by key limit ?',
  );
  return {
    /** Keeps a row, or answers with the earlier line that has its key. */
    add: (line: number, key: string, values: T): number | undefined =>
      add.run(line, key, JSON.stringify(values)).changes ? undefined : find.get(key),
    *batches(size: number): Generator<{ line: number; values: T }[]> {
      for (let after: string | undefined = ''; after !== undefined;) {
        const rows: { line: number; key: string; json: string }[] = page.all(after, size);
        after = rows.at(-1)?.key;
        if (rows.length > 0) yield rows.splice(0).map(({ line, json }) => ({ line, values: JSON.parse(json) as T }));
      }
    },
    close: () => void scratch.close(),
  };
}
