// Settles how a file is read before any row is, and asks the user whatever would otherwise be a guess.
import type { ImportReading } from '../../domain/schemas/imports';
import { Undecided, type Choice, type Remembered } from './choices';
import { entriesOf, type Columns } from './columns';
import { csvReadings } from './csvLines';
import { headOf, isComplete, scoreOf, searchOthers, type Head } from './findHeader';
import { headerReader, placeOf, type Header, type ReadHeader } from './header';
import { rowText, type Line, type Place, type Sheet, type Source } from './sheet';
import { isUnicode } from './text';

const MOST_HEADERS_OFFERED = 200;
const EXAMPLE_CHARACTERS = 80;

export interface Plan<Key extends string> {
  columns: Columns<Key>;
  heads: Head<Key>[];
  isText: boolean;
  readHeader: ReadHeader<Key>;
  placeOf(sheet: Sheet, line: number): Place;
  reading: ImportReading;
}

export interface Wishes<Key extends string> {
  columns: Columns<Key>;
  choice: Choice;
  remembered: Remembered;
}

const likeliest = <Key extends string>(heads: Head<Key>[]): Head<Key> | undefined =>
  heads.toSorted((a, b) => scoreOf(b.header) - scoreOf(a.header))[0];

function readingOf<Key extends string>(columns: Columns<Key>, heads: Head<Key>[], encoding?: string): ImportReading {
  const main = likeliest(heads);
  const tables = heads.filter((head) => head === main || isComplete(head.header));
  const examples = new Map<string, string>();
  for (const { header, lines } of [...tables, ...heads]) {
    const below = lines.filter(({ line }) => line > (header?.lines.at(-1)?.line ?? 0));
    header?.labels.slice(0, MOST_HEADERS_OFFERED).forEach((label, place) => {
      const example = below.map(({ cells }) => cells[place]?.trim()).find(Boolean) ?? '';
      if (!examples.get(label)) examples.set(label, example.slice(0, EXAMPLE_CHARACTERS));
    });
  }
  const labelsOf = (key: Key): string[] =>
    tables.flatMap(({ header }) => header?.layout.get(key)?.map((place) => header.labels[place] as string) ?? []);
  const isOpen = (title: string): boolean =>
    tables.some(({ header }) => header?.lacking.includes(title) || header?.doubts.some((one) => one.title === title));

  return {
    columns: entriesOf(columns).map(([key, { title, isRequired = false }]) => ({
      title,
      isRequired,
      isUndecided: isOpen(title),
      headers: [...new Set(labelsOf(key))],
    })),
    headers: Array.from(examples, ([name, example]) => ({ name, example })).slice(0, MOST_HEADERS_OFFERED),
    headerRow: main?.header?.lines[0]?.line,
    firstRows: (main?.lines ?? []).map(({ line, cells }) => ({ line, text: rowText(cells, EXAMPLE_CHARACTERS) })),
    encoding,
  };
}

async function textHead<Key extends string>(source: Source, read: ReadHeader<Key>, choice: Choice): Promise<Head<Key>> {
  const heads: Head<Key>[] = [];
  for (const sheet of csvReadings(source, choice.encoding)) heads.push(await headOf(sheet, read, choice.headerRow));
  return likeliest(heads) as Head<Key>;
}

/** A chosen encoding serves only a file that needs one, since this month's may have been saved as UTF-8. */
async function encodingOf<Key extends string>(source: Source, read: ReadHeader<Key>, wishes: Wishes<Key>) {
  const { choice, remembered } = wishes;
  if (await isUnicode(source)) return undefined;
  if (choice.encoding !== undefined) return choice.encoding;
  for (const encoding of remembered.encodings) {
    const { header } = await textHead(source, read, { ...choice, encoding });
    if (header && remembered.find(header.labels)?.encoding === encoding) return encoding;
  }
  throw new Undecided('encoding', (say) => say.encoding, { columns: [], headers: [], firstRows: [] });
}

export const lineOf = ({ lines }: Header<string>): number => (lines[0] as Line).line;

/** Refuses a header that names every required column, but leaves in doubt which cell some column is. */
export function requireNoDoubt({ reading }: Plan<string>, { doubts: [doubt] }: Header<string>, place: Place): void {
  if (doubt) throw new Undecided('column', (say) => say.doubt(place, doubt.title, doubt.labels), reading);
}

function requireDecided(plan: Plan<string>, choice: Choice): void {
  const { heads, reading } = plan;
  const { sheet, header, fault } = likeliest(heads) ?? {};
  if (fault && !isComplete(header)) throw fault;
  if (!sheet || !header) {
    const required = reading.columns.filter(({ isRequired }) => isRequired).map(({ title }) => title);
    throw new Undecided('headerRow', (say) => say.noHeader(required), reading);
  }
  const names = reading.headers.map(({ name }) => name);
  const isInFile = (label: string): boolean => heads.some((head) => placeOf(head.header?.labels ?? [], label) >= 0);
  const absent = Object.values(choice.columns).find((label) => label !== '' && !isInFile(label));
  if (absent) throw new Undecided('column', (say) => say.noSuchHeader(absent, names), reading);
  if (!isComplete(header)) {
    const place = plan.placeOf(sheet, lineOf(header));
    throw new Undecided('column', (say) => say.lacks(place, header.lacking, header.labels), reading);
  }
  for (const head of heads)
    if (head.header && isComplete(head.header))
      requireNoDoubt(plan, head.header, plan.placeOf(head.sheet, lineOf(head.header)));
}

/** Plans the reading of a workbook's sheets, or with none, of a text file. */
export async function planReading<Key extends string>(
  source: Source,
  sheets: Sheet[] | undefined,
  wishes: Wishes<Key>,
) {
  const { columns, choice, remembered } = wishes;
  const readHeader = headerReader(columns, choice, remembered);
  const encoding = sheets ? undefined : await encodingOf(source, readHeader, wishes);
  const heads = sheets ? [] : [await textHead(source, readHeader, { ...choice, encoding })];
  for (const sheet of sheets ?? []) heads.push(await headOf(sheet, readHeader, choice.headerRow));
  if (choice.headerRow !== undefined) searchOthers(heads, readHeader);

  const hasSeveral = heads.filter(({ lines }) => lines.length > 0).length > 1;
  const plan: Plan<Key> = {
    columns,
    heads,
    isText: !sheets,
    readHeader,
    placeOf: ({ name }, line) => (hasSeveral ? { sheet: name, line } : { line }),
    reading: readingOf(columns, heads, encoding),
  };
  requireDecided(plan, choice);
  return plan;
}
