import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ImportCounts, ImportSample } from '../../domain/schemas/imports';
import { en, type Phrase } from '../words';
import type { Columns } from './header';
import type { Source } from './sheet';
import { openStaging, type Values } from './staging';
import { withTable, type Row } from './table';

export type { Values };

/** What becomes of a row. A phrase is the cause for skipping it. */
export type Outcome = 'added' | 'changed' | 'unchanged' | Phrase;

/** Compares rows with what is stored, and writes those that differ unless it is a dry run. */
export type Save<Key extends string> = (rows: Values<Key>[]) => Promise<Outcome[]>;

/** Rows are saved so few at a time that V8 collects them young. Older garbage grows to several times what is in use. */
const PIECE = 500;

/** One kind of import, for one run. */
export interface Importer<Key extends string> {
  columns: Columns<Key>;
  /** The column that no two rows share. */
  key: Key;
  /** A row's clean values, or the cause for skipping it. Rows that have a note are counted under it. */
  read(cells: Row<Key>['cells']): { values: Values<Key>; note?: Phrase } | Phrase;
  /** Runs the saves of one batch, which may share a transaction. */
  inBatch(dryRun: boolean, work: (save: Save<Key>) => Promise<void>): Promise<void>;
  /** Follows the last row of a real run, and may add a note. */
  finish?(): Promise<Phrase | undefined>;
}

export interface Run {
  source: Source;
  mostBytes: number;
  dryRun: boolean;
  /** How many rows go in one batch. */
  batch: number;
  /** Hears of every row: the bad ones as they are read, then the rest in the order of their keys. It must not block. */
  onRow(row: ImportSample): void;
  onRead?(count: number): void;
  onSaved?(done: number, count: number): void;
}

export type Summary = ImportCounts & { columns: string[]; notes: string[] };

/** Reads the whole file before it saves a row, so a fault of the file itself leaves everything as it was. */
export async function runImport<Key extends string>(importer: Importer<Key>, run: Run): Promise<Summary> {
  const counts = { added: 0, changed: 0, unchanged: 0, skipped: 0 };
  const noted = new Map<string, { count: number; line: number }>();
  const staging = openStaging(importer.key, Object.keys(importer.columns) as Key[], run.mostBytes);
  let keys = [] as Key[];
  let count = 0;

  function report(line: number, values: Values<Key>, result: Outcome): void {
    const [outcome, cause] = typeof result === 'function' ? (['skipped', result(en)] as const) : [result];
    counts[outcome]++;
    run.onRow({ outcome, line, cause, cells: keys.map((key) => values[key] ?? '') });
  }

  function stage({ line, cells, fault }: Row<Key>): void {
    const read = fault ?? importer.read(cells);
    if (typeof read === 'function') return report(line, cells, read);
    const earlier = staging.add(line, read.values);
    if (earlier !== undefined)
      return report(line, cells, (say) => say.imports.row.repeated(importer.columns[importer.key].title, earlier));
    if (!read.note) return;
    const before = noted.get(read.note(en)) ?? { count: 0, line };
    noted.set(read.note(en), { ...before, count: before.count + 1 });
  }

  try {
    const notRead = await withTable(run.source, importer.columns, run.mostBytes, async (table) => {
      keys = table.keys;
      for await (const rows of table.rows()) {
        rows.forEach(stage);
        count += rows.length;
        run.onRead?.(count);
      }
      return table.notRead;
    });
    let ahead = staging.next(PIECE);
    const readAhead = () => letOthersRun().then(() => (ahead = staging.next(PIECE)));
    for (let done = counts.skipped; done < count;) {
      const end = Math.min(done + run.batch, count);
      await importer.inBatch(run.dryRun, async (save) => {
        while (done < end) {
          const { lines, rows } = ahead;
          const [outcomes] = await Promise.all([save(rows), readAhead()]);
          rows.forEach((values, at) => report(lines[at] as number, values, outcomes[at] as Outcome));
          done += rows.length;
        }
      });
      run.onSaved?.(done, count);
    }
    const last = run.dryRun ? undefined : await importer.finish?.();
    const notes = [
      ...(notRead.length > 0 ? [en.imports.notRead(notRead)] : []),
      ...[...noted].map(([note, rows]) => en.imports.note(note, rows.count, rows.line)),
      ...(last ? [last(en)] : []),
    ];
    return { ...counts, columns: keys.map((key) => importer.columns[key].title), notes };
  } finally {
    staging.close();
  }
}
