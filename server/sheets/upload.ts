import { limits } from '../../domain/limits';
import type { ImportReport, ImportSample } from '../../domain/schemas/imports';
import { en } from '../words';
import { csvFile, csvRows } from './csv';
import { runImport, type Importer } from './importer';

/** Few enough that the service's other calls hardly wait for one. */
const BATCH = 500;
const SAMPLES = 5;
const SAMPLE_CHARACTERS = 300;
const SKIPPED_CHARACTERS = 5_000_000;

export async function importUpload<Key extends string>(
  source: Buffer,
  importer: Importer<Key>,
  dryRun: boolean,
): Promise<ImportReport> {
  const samples = { skipped: [], changed: [], added: [], unchanged: [] } as Record<string, ImportSample[]>;
  let skipped = '';
  let listed = 0;

  function onRow(row: ImportSample): void {
    const alike = samples[row.outcome] as ImportSample[];
    if (alike.length < SAMPLES)
      alike.push({ ...row, cells: row.cells.map((cell) => cell.slice(0, SAMPLE_CHARACTERS)) });
    if (!row.cause || skipped.length > SKIPPED_CHARACTERS) return;
    skipped += csvRows([[...row.cells, row.line, row.cause]]);
    listed++;
  }

  const summary = await runImport(importer, { source, mostBytes: limits.uploadBytes, dryRun, batch: BATCH, onRow });
  return {
    ...summary,
    notes: [...summary.notes, ...(listed < summary.skipped ? [en.imports.firstSkipped(listed)] : [])],
    samples: Object.values(samples).flat(),
    skippedCsv: skipped && csvFile([[...summary.columns, ...en.imports.skippedColumns]]) + skipped,
  };
}
