import { openScratch } from './scratch';

/** A row as it would be stored. */
export type Values<Key extends string> = Partial<Record<Key, string | null>>;

/** Stands for a value that a row does not have, as null stands for an empty one. */
const ABSENT = 0;

/**
 * Holds a file's rows outside memory until all of it has been read. They come back in the order of their keys, which
 * the database writes several times faster.
 */
export function openStaging<Key extends string>(key: Key, fields: Key[], mostBytes: number) {
  const table = `staged (line integer primary key, ${fields.map((field) => `"${field}"`).join()}, unique ("${key}"))`;
  // Room for the index of a full file's keys.
  const scratch = openScratch(table, mostBytes / 4);
  const add = scratch.prepare(`insert or ignore into staged values (?${', ?'.repeat(fields.length)})`);
  const find = scratch.prepare<[unknown], number>(`select line from staged where "${key}" = ?`).pluck();
  const page = scratch
    .prepare<[unknown, number], unknown[]>(`select * from staged where "${key}" > ? order by "${key}" limit ?`)
    .raw();
  let after: unknown = '';

  function valuesOf(stored: unknown[]): Values<Key> {
    const values: Values<Key> = {};
    fields.forEach((field, at) => stored[at + 1] !== ABSENT && (values[field] = stored[at + 1] as string | null));
    return values;
  }
  return {
    /** Keeps a row, or answers with the earlier line that has its key. */
    add(line: number, values: Values<Key>): number | undefined {
      const cells = fields.map((field) => (values[field] === undefined ? ABSENT : values[field]));
      return add.run(line, ...cells).changes ? undefined : find.get(values[key]);
    },
    next(count: number): { lines: number[]; rows: Values<Key>[] } {
      // The index is now read once, in order, so its room can go to the database that is being written.
      if (after === '') scratch.pragma('cache_size = -2000');
      const stored = page.all(after, count);
      const rows = stored.map(valuesOf);
      after = rows.at(-1)?.[key] ?? after;
      return { lines: stored.map(([line]) => line as number), rows };
    },
    close: () => void scratch.close(),
  };
}
