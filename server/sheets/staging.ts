import { openScratch } from './scratch';
import type { Place } from './sheet';

/** A row as it would be stored. A value that is absent leaves the stored one as it is. */
export type Values<Key extends string> = Partial<Record<Key, string | null>>;

export interface Staged<Key extends string> extends Place {
  values: Values<Key>;
  /** For a row that is saved without some cell: why, and its cells as they were read. */
  flawed?: { cause: string; cells: Values<Key> };
}

/** Stands for a value that a row does not have, as null stands for an empty one. */
const ABSENT = 0;

type Stored = [sheet: string | null, line: number, flawed: string | null, ...values: (string | null | typeof ABSENT)[]];

/**
 * Holds a file's rows outside memory until all of it has been read. They come back in the order of their keys, which
 * the database writes several times faster. The first field is the key.
 */
export function openStaging<Key extends string>(fields: Key[], mostBytes: number) {
  const key = fields[0] as Key;
  const table = `staged (sheet, line, flawed, ${fields.map((field) => `"${field}"`).join()}, unique ("${key}"))`;
  // Room for the index of a full file's keys.
  const scratch = openScratch(table, mostBytes / 4);
  const add = scratch.prepare(`insert or ignore into staged values (?, ?, ?${', ?'.repeat(fields.length)})`);
  const find = scratch.prepare<[unknown], Stored>(`select * from staged where "${key}" = ?`).raw();
  const page = scratch
    .prepare<[unknown, number], Stored>(`select * from staged where "${key}" > ? order by "${key}" limit ?`)
    .raw();
  let after: unknown = '';

  function stagedOf([sheet, line, flawed, ...stored]: Stored): Staged<Key> {
    const values: Values<Key> = {};
    fields.forEach((field, at) => stored[at] !== ABSENT && (values[field] = stored[at] as string | null));
    return { sheet: sheet ?? undefined, line, values, flawed: flawed ? JSON.parse(flawed) : undefined };
  }
  return {
    /** Keeps a row, or answers with the earlier one that has its key. */
    add({ sheet, line, values, flawed }: Staged<Key>): Place | undefined {
      const cells = fields.map((field) => (values[field] === undefined ? ABSENT : values[field]));
      const { changes } = add.run(sheet ?? null, line, flawed ? JSON.stringify(flawed) : null, ...cells);
      return changes ? undefined : stagedOf(find.get(values[key]) as Stored);
    },
    next(count: number): Staged<Key>[] {
      // The index is now read once, in order, so its room can go to the database that is being written.
      if (after === '') scratch.pragma('cache_size = -2000');
      const rows = page.all(after, count).map(stagedOf);
      after = rows.at(-1)?.values[key] ?? after;
      return rows;
    },
    close: () => void scratch.close(),
  };
}
