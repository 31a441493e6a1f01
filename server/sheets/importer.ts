import type { ImportCounts, ImportSample } from '../../domain/schemas/imports';
import { en, type Phrase } from '../words';
import { firstLines } from './firstLines';
import type { Columns } from './header';
import type { Source } from './sheet';
import { withTable, type Row } from './table';

/** A row as it would be stored. */
export type Values<Key extends string> = Partial<Record<Key, string | null>>;

/** What becomes of a row. A phrase is the cause for skipping it. */
export type Outcome = 'added' | 'changed' | 'unchanged' | Phrase;

/** One kind of import, for one run. */
export interface Importer<Key extends string> {
  columns: Columns<Key>;
  /** The column that no two rows share. */
  key: Key;
  /** A row's clean values, or the cause for skipping it. Rows that have a note are counted under it. */
  read(cells: Row<Key>['cells']): { values: Values<Key>; note?: Phrase } | Phrase;
  /** Compares rows with what is stored, and writes those that differ unless it is a dry run. */
  save(rows: Values<Key>[], dryRun: boolean): Promise<Outcome[]>;
  /** Follows the last row of a real run, and may add a note. */
  finish?(): Promise<Phrase | undefined>;
}

export interface Run {
  source: Source;
  mostBytes: number;
  dryRun: boolean;
  /** How many rows go in one transaction. */
  batch: number;
  /** Hears of every row, in the file's order. */
  onRow(row: ImportSample): void;
  onProgress?(done: number, count: number): void;
}

export type Summary = ImportCounts & { columns: string[]; notes: string[] };

export const runImport = <Key extends string>(importer: Importer<Key>, run: Run): Promise<Summary> =>
  withTable(run.source, importer.columns, run.mostBytes, async ({ keys, notRead, count, rows }) => {
    const counts = { added: 0, changed: 0, unchanged: 0, skipped: 0 };
    const noted = new Map<string, { count: number; line: number }>();
    const seen = firstLines();
    const waiting: (Row<Key> & { values?: Values<Key>; note?: Phrase })[] = [];
    let done = 0;

    function judge({ line, cells, fault }: Row<Key>): (typeof waiting)[0] {
      const read = fault ?? importer.read(cells);
      if (typeof read === 'function') return { line, cells, fault: read };
      const earlier = seen.earlier(read.values[importer.key] as string, line);
      if (earlier === undefined) return { line, cells, values: read.values, note: read.note };
      return { line, cells, fault: (say) => say.imports.row.repeated(importer.columns[importer.key].title, earlier) };
    }

    async function save(): Promise<void> {
      const sound = waiting.flatMap(({ values }) => values ?? []);
      const outcomes = (await importer.save(sound, run.dryRun)).values();
      done += waiting.length;
      for (const { line, cells, values, fault, note } of waiting.splice(0)) {
        const result = fault ?? (outcomes.next().value as Outcome);
        const [outcome, cause] = typeof result === 'function' ? (['skipped', result(en)] as const) : [result];
        counts[outcome]++;
        run.onRow({ outcome, line, cause, cells: keys.map((key) => (cause ? cells : values)?.[key] ?? '') });
        if (!note || cause) continue;
        const before = noted.get(note(en)) ?? { count: 0, line };
        noted.set(note(en), { ...before, count: before.count + 1 });
      }
      run.onProgress?.(done, count);
    }

    try {
      for await (const some of rows()) {
        for (const row of some) if (waiting.push(judge(row)) === run.batch) await save();
      }
      if (waiting.length > 0) await save();
    } finally {
      seen.close();
    }
    const last = run.dryRun ? undefined : await importer.finish?.();
    const notes = [
      ...(notRead.length > 0 ? [en.imports.notRead(notRead)] : []),
      ...[...noted].map(([note, rows]) => en.imports.note(note, rows.count, rows.line)),
      ...(last ? [last(en)] : []),
    ];
    return { ...counts, columns: keys.map((key) => importer.columns[key].title), notes };
  });
