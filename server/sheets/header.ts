import { badFile, type Line } from './sheet';

export interface Column {
  /** Its standard header, which wins over the others. */
  title: string;
  /** Its other usual headers. Case, spaces and punctuation do not count, and "Number" and "#" are "No". */
  names: string[];
  isRequired?: boolean;
  /** Holds digits that are no quantity, such as a phone number, which spreadsheets tend to spoil. */
  isCode?: boolean;
}

export type Columns<Key extends string> = Record<Key, Column>;

/** Where each column that the file has is. */
export type Layout<Key extends string> = [Key, number][];

const plain = (header: string): string =>
  header
    .toLowerCase()
    .replace(/(number|num|#)\W*$/, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');

export function headerReader<Key extends string>(columns: Columns<Key>) {
  const keys = Object.keys(columns) as Key[];
  const keyOf = new Map(
    keys.flatMap((key) => [columns[key].title, ...columns[key].names].map((name) => [plain(name), key])),
  );
  const required = keys.filter((key) => columns[key].isRequired);
  const named = (cell: string): Key | undefined => (cell.length < 40 ? keyOf.get(plain(cell)) : undefined);

  /** The titles of the required columns that a line does not name. */
  function lacks(cells: string[]): string[] {
    const found = cells.map(named);
    return required.filter((key) => !found.includes(key)).map((key) => columns[key].title);
  }

  function layoutOf({ line, cells }: Line): Layout<Key> {
    return keys.flatMap((key): Layout<Key> => {
      const { title } = columns[key];
      const all = cells.flatMap((cell, place) => (named(cell) === key ? [{ cell, place }] : []));
      const exact = all.filter(({ cell }) => plain(cell) === plain(title));
      const best = exact.length > 0 ? exact : all;
      const headers = best.map(({ cell }) => cell.trim());
      if (best.length > 1) throw badFile((say) => say.twoColumns(line, title, headers));
      return best.map(({ place }) => [key, place]);
    });
  }
  return { lacks, layoutOf };
}
