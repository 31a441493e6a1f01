import Sqlite from 'better-sqlite3';

/** The line on which each key first came. A Map of a million would take a third of an import's memory. */
export function firstLines() {
  // With no name, it is a scratch file that goes when the process does.
  const scratch = new Sqlite('');
  scratch.exec('create table seen (key text primary key, line integer) without rowid; begin');
  const add = scratch.prepare('insert or ignore into seen values (?, ?)');
  const find = scratch.prepare<[string], number>('select line from seen where key = ?').pluck();
  return {
    /** Notes a key, and answers with its earlier line if it has one. */
    earlier: (key: string, line: number): number | undefined =>
      add.run(key, line).changes ? undefined : find.get(key),
    close: () => void scratch.close(),
  };
}
