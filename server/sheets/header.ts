// Which of a header's cells is which column: by the user's choice, else by their last one, else by its usual names.
import type { Choice, Remembered } from './choices';
import { entriesOf, plainHeader, type Column, type Columns } from './columns';
import { isFilled, type Line } from './sheet';

const LONGEST_NAME = 80;
/** Added to the rank of a name that is known less surely. */
const NUMBERED = 0.5;
const UNDER_A_GROUP = 100;

export interface Header<Key extends string> {
  /** One, or two where a line of groups stands over the columns' own names. */
  lines: Line[];
  /** What each column is called. No two are alike. */
  labels: string[];
  /** The places of each column that is read. */
  layout: Map<Key, number[]>;
  /** The titles of the required columns that it does not name. */
  lacking: string[];
  /** The columns that the user must choose, with the labels that each could be. */
  doubts: { title: string; labels: string[] }[];
  /** The labels that were chosen, now or last time, by their columns' titles. */
  chosen: Choice['columns'];
  isRemembered: boolean;
}

const lettersOf = (place: number): string =>
  (place >= 26 ? lettersOf(Math.floor(place / 26) - 1) : '') + String.fromCharCode(65 + (place % 26));

const tidy = (cell = ''): string => cell.replace(/\s+/g, ' ').trim().slice(0, LONGEST_NAME);

/** Under a group such as "Driver", the column "Phone" is "Driver Phone". A group reaches right until the next. */
function namesOf([upper, lower]: Line[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper?.cells.length ?? 0, lower?.cells.length ?? 0) }, (_, place) => {
    const above = tidy(upper?.cells[place]);
    const below = tidy(lower?.cells[place]);
    if (below === '' || below === above) {
      group = '';
      return above;
    }
    group = above || group;
    return `${group} ${below}`.trim();
  });
}

function labelsOf(names: string[]): string[] {
  const seen = new Set<string>();
  return names.map((name, place) => {
    if (name === '') return `Column ${lettersOf(place)}`;
    const isRepeat = seen.has(plainHeader(name));
    seen.add(plainHeader(name));
    return isRepeat ? `${name} (column ${lettersOf(place)})` : name;
  });
}

/** A header in two scripts is known by its Latin half. */
const spellingOf = (name: string): string =>
  /[a-z]/i.test(name) ? plainHeader(name).replace(/[^a-z\d]/g, '') : plainHeader(name);
const stemOf = (spelling: string): string => spelling.replace(/(line)?\d$/, '');

function ranksOf({ title, surerNames = [], names }: Column): Map<string, number> {
  const ranked = [surerNames, [title], ...names].flatMap((alike, rank) =>
    alike.map((name) => [spellingOf(name), rank] as const),
  );
  return new Map(ranked.reverse());
}

export const placeOf = (labels: string[], label: string): number =>
  labels.findIndex((one) => plainHeader(one) === plainHeader(label));

export function headerReader<Key extends string>(columns: Columns<Key>, choice: Choice, remembered: Remembered) {
  const wanted = entriesOf(columns).map(([key, column]) => ({ key, column, ranks: ranksOf(column) }));

  return function readHeader(lines: Line[]): Header<Key> {
    const names = namesOf(lines);
    const labels = labelsOf(names);
    const spellings = names.map(spellingOf);
    const isHere = ([title, label]: [string, string]): boolean =>
      wanted.some(({ column }) => column.title === title) && (label === '' || placeOf(labels, label) >= 0);
    const before = Object.entries(remembered.find(labels)?.columns ?? {}).filter(isHere);
    const chosen = Object.fromEntries([...before, ...Object.entries(choice.columns).filter(isHere)]);
    const taken = Object.values(chosen).map((label) => (label ? placeOf(labels, label) : -1));

    function rankAt(ranks: Map<string, number>, place: number): number {
      const spelling = spellings[place] as string;
      const ownName = spellingOf(tidy(lines[1]?.cells[place]));
      return Math.min(
        ranks.get(spelling) ?? Infinity,
        (ranks.get(stemOf(spelling)) ?? Infinity) + NUMBERED,
        (ranks.get(ownName) ?? Infinity) + UNDER_A_GROUP,
      );
    }

    /** The places whose names suit a column best, and whether they are surely it. */
    function bestFor(column: Column, ranks: Map<string, number>): { places: number[]; isSure: boolean } {
      const label = chosen[column.title];
      if (label !== undefined) return { places: label ? [placeOf(labels, label)] : [], isSure: true };
      const rankOf = names.map((_, place) => (taken.includes(place) ? Infinity : rankAt(ranks, place)));
      const best = Math.min(...rankOf);
      const known = [...names.keys()].filter((place) => rankOf[place] !== Infinity);
      const places = known.filter((place) => rankOf[place] === best);
      const [first] = places;
      if (first === undefined) return { places, isSure: true };
      const parts = known.filter((place) => stemOf(spellings[place] as string) === stemOf(spellings[first] as string));
      const areParts = new Set(parts.map((place) => spellings[place])).size === parts.length;
      if (column.hasParts && areParts && places.every((place) => parts.includes(place)))
        return { places: parts, isSure: true };
      return { places, isSure: places.length === 1 && !column.isDoubtful?.(names, first) };
    }

    const isRemembered = before.some(([title]) => choice.columns[title] === undefined);
    const header: Header<Key> = { lines, labels, layout: new Map(), lacking: [], doubts: [], chosen, isRemembered };
    for (const { key, column, ranks } of wanted) {
      const { places, isSure } = bestFor(column, ranks);
      if (!isSure) header.doubts.push({ title: column.title, labels: places.map((place) => labels[place] as string) });
      else if (places.length > 0) header.layout.set(key, places);
      else if (column.isRequired) header.lacking.push(column.title);
    }
    return header;
  };
}

export type ReadHeader<Key extends string> = ReturnType<typeof headerReader<Key>>;

/** How many of the wanted columns it names. */
export const knownIn = ({ layout, doubts }: Header<string>): number => layout.size + doubts.length;

/** The labels of the columns that have a name in the file, and are not read. */
export function unreadIn({ lines, labels, layout }: Header<string>): string[] {
  const read = [...layout.values()].flat();
  return labels.filter((_, place) => !read.includes(place) && lines.some(({ cells }) => isFilled(cells[place])));
}
