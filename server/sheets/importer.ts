import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ImportChoice, ImportReport, ImportSample } from '../../domain/schemas/imports';
import type { Database } from '../db/database';
import { en, type Phrase } from '../words';
import { readChoice, recallChoices } from './choices';
import { entriesOf, type Columns } from './columns';
import { withWorkbook } from './formats';
import { unreadIn } from './header';
import { planReading } from './plan';
import type { Place, Source } from './sheet';
import { openStaging, type Staged, type Values } from './staging';
import { openTable, type Cells, type Row } from './table';

export type { Values };

/** What becomes of a row. A phrase is the cause for skipping it. */
export type Outcome = 'added' | 'changed' | 'unchanged' | Phrase;

/** Compares rows with what is stored, and writes those that differ unless it is a dry run. */
export type Save<Key extends string> = (rows: Values<Key>[]) => Promise<Outcome[]>;

/** Rows are saved so few at a time that V8 collects them young. Older garbage grows to several times what is in use. */
const PIECE = 500;

export interface Clean<Key extends string> {
  values: Values<Key>;
  /** Why some cells are left out of them. */
  flaws: Phrase[];
  /** Rows that have a note are counted under it. */
  note?: Phrase;
}

/** One kind of import, for one run. */
export interface Importer<Key extends string> {
  columns: Columns<Key>;
  /** Where choices of columns are remembered. Only imports of the same scope share them. */
  memory: { database: Database; scope: string };
  /** A row's clean values, or the cause for skipping it. */
  read(cells: Cells<Key>): Clean<Key> | Phrase;
  /** Runs the saves of one batch, which may share a transaction. */
  inBatch(dryRun: boolean, work: (save: Save<Key>) => Promise<void>): Promise<void>;
  /** Follows the last row of a real run, and may add a note. */
  finish?(): Promise<Phrase | undefined>;
}

/** A row's outcome. Its cells are as they were read where it has a cause, and otherwise as they are stored. */
export type Reported<Key extends string> = Omit<ImportSample, 'cells'> & { cells: Values<Key> };

export interface Run<Key extends string> {
  source: Source;
  mostBytes: number;
  dryRun: boolean;
  choice: ImportChoice;
  /** How many rows go in one batch. */
  batch: number;
  /** Hears of every row: some as they are read, then those to save in the order of their keys. It must not block. */
  onRow(row: Reported<Key>): void;
  onRead?(count: number): void;
  onSaved?(done: number, count: number): void;
}

export type Summary<Key extends string> = Omit<ImportReport, 'columns' | 'samples' | `${string}Csv`> & { keys: Key[] };

type Staging<Key extends string> = ReturnType<typeof openStaging<Key>>;

/** Counts each row once, under its outcome. */
function openAccount<Key extends string>(onRow: Run<Key>['onRow']) {
  const counts = { added: 0, changed: 0, unchanged: 0, skipped: 0, passedOver: 0, incomplete: 0 };
  const noted = new Map<string, { count: number; first: Place }>();
  return {
    counts,
    total: (): number => counts.added + counts.changed + counts.unchanged + counts.skipped + counts.passedOver,
    enter(row: Reported<Key>): void {
      counts[row.outcome]++;
      if (row.cause && row.outcome !== 'skipped') counts.incomplete++;
      onRow(row);
    },
    note(note: string, first: Place): void {
      const before = noted.get(note) ?? { count: 0, first };
      noted.set(note, { ...before, count: before.count + 1 });
    },
    notes: (): string[] => Array.from(noted, ([note, { count, first }]) => en.imports.note(note, count, first)),
  };
}

type Account<Key extends string> = ReturnType<typeof openAccount<Key>>;

/** Keeps a row for saving, or enters why it is not kept. */
function stage<Key extends string>(
  row: Row<Key>,
  importer: Importer<Key>,
  staging: Staging<Key>,
  account: Account<Key>,
) {
  const { sheet, line, cells, text } = row;
  const skip = (cause: Phrase): void =>
    account.enter({ outcome: 'skipped', sheet, line, cells, text, cause: cause(en) });
  if (row.isPassedOver) return account.enter({ outcome: 'passedOver', sheet, line, cells, text });

  const sound = row.flaws ? { ...cells } : cells;
  for (const key of row.flaws?.keys() ?? []) sound[key] = undefined;
  const clean = row.fault ?? importer.read(sound);
  if (typeof clean === 'function') return skip(clean);

  const cause = [...(row.flaws?.values() ?? []), ...clean.flaws].map((flaw) => flaw(en)).join(' ');
  const earlier = staging.add({ sheet, line, values: clean.values, flawed: cause ? { cause, cells } : undefined });
  if (earlier) return skip((say) => say.imports.row.repeated(entriesOf(importer.columns)[0]?.[1].title ?? '', earlier));
  if (clean.note) account.note(clean.note(en), { sheet, line });
}

function reportOf<Key extends string>({ sheet, line, values, flawed }: Staged<Key>, outcome: Outcome): Reported<Key> {
  const cells = flawed?.cells ?? values;
  if (typeof outcome === 'function') return { outcome: 'skipped', sheet, line, cells, cause: outcome(en) };
  return { outcome, sheet, line, cells, cause: flawed?.cause };
}

/** Reads the whole file before it saves a row, so a fault of the file itself leaves everything as it was. */
export async function runImport<Key extends string>(importer: Importer<Key>, run: Run<Key>): Promise<Summary<Key>> {
  const { columns, memory } = importer;
  const choice = readChoice(run.choice, columns);
  const remembered = await recallChoices(memory.database, memory.scope);
  const account = openAccount(run.onRow);
  const fields = entriesOf(columns).map(([key]) => key);
  const staging = openStaging(fields, run.mostBytes);

  async function readAll(sheets: Parameters<typeof planReading>[1]) {
    const plan = await planReading(run.source, sheets, { columns, choice, remembered });
    const table = openTable(plan);
    for await (const rows of table.rows()) {
      for (const row of rows) stage(row, importer, staging, account);
      run.onRead?.(table.count());
    }
    return { reading: plan.reading, headers: table.headers(), rows: table.count() };
  }

  async function saveAll(rows: number): Promise<void> {
    let ahead = staging.next(PIECE);
    const readAhead = () => letOthersRun().then(() => (ahead = staging.next(PIECE)));
    while (ahead.length > 0) {
      const end = account.total() + run.batch;
      await importer.inBatch(run.dryRun, async (save) => {
        while (ahead.length > 0 && account.total() < end) {
          const piece = ahead;
          const [outcomes] = await Promise.all([save(piece.map(({ values }) => values)), readAhead()]);
          piece.forEach((row, at) => account.enter(reportOf(row, outcomes[at] as Outcome)));
        }
      });
      run.onSaved?.(account.total() - account.counts.passedOver, rows - account.counts.passedOver);
    }
    if (account.total() !== rows) throw new Error(`The file has ${rows} rows, and ${account.total()} have an outcome.`);
  }

  try {
    const { reading, headers, rows } = await withWorkbook(run.source, run.mostBytes, readAll);
    await saveAll(rows);
    const last = run.dryRun ? undefined : await importer.finish?.();
    const hasChosen = Object.keys(choice.columns).length > 0 || choice.encoding !== undefined;
    if (hasChosen && !run.dryRun)
      for (const { labels, chosen } of headers)
        await remembered.keep(labels, { columns: chosen, encoding: reading.encoding });

    const unread = [...new Set(headers.flatMap(unreadIn))];
    const recalled = headers.find(({ isRemembered }) => isRemembered)?.chosen;
    const notes = [
      reading.encoding && !choice.encoding && en.imports.sameEncoding(reading.encoding),
      recalled && en.imports.sameColumns(recalled),
      unread.length > 0 && en.imports.notRead(unread),
      ...account.notes(),
      last?.(en),
    ].filter((note) => typeof note === 'string');
    const keys = fields.filter((key) => headers.some(({ layout }) => layout.has(key)));
    return { rows, ...account.counts, keys, notes, reading };
  } finally {
    staging.close();
  }
}
