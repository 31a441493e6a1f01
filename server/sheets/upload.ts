import { limits } from '../../domain/limits';
import type { ImportChoice, ImportQuery, ImportReport } from '../../domain/schemas/imports';
import { en } from '../words';
import { Undecided } from './choices';
import { csvFile } from './csv';
import { runImport, type Importer, type Reported } from './importer';

/** Few enough that the service's other calls hardly wait for one. */
const BATCH = 500;
const SAMPLES = 5;
const SAMPLE_CHARACTERS = 300;
const LIST_CHARACTERS = 5_000_000;
/** Stands in a download for a cell that its row did not have. An empty one would empty the stored value. */
const ABSENT = '#N/A';

/** Rows for a download, up to its limit. */
function openList<Key extends string>() {
  const rows: Reported<Key>[] = [];
  let characters = 0;
  return {
    rows,
    add(row: Reported<Key>): void {
      if (characters > LIST_CHARACTERS) return;
      characters += JSON.stringify(row).length;
      rows.push(row);
    },
  };
}

/** Each row's cells, and then where it was and why it is listed. */
function download<Key extends string>(rows: Reported<Key>[], keys: Key[], titles: string[]): string {
  if (rows.length === 0) return '';
  const facts = (['sheet', 'line', 'cause', 'text'] as const).filter((fact) => rows.some((row) => row[fact]));
  const cellOf = ({ cells, text }: Reported<Key>, key: Key) => (key in cells || text ? (cells[key] ?? '') : ABSENT);
  return csvFile([
    [...titles, ...facts.map((fact) => en.imports.listColumns[fact])],
    ...rows.map((row) => [...keys.map((key) => cellOf(row, key)), ...facts.map((fact) => row[fact] ?? '')]),
  ]);
}

async function reportOn<Key extends string>(
  source: Buffer,
  importer: Importer<Key>,
  dryRun: boolean,
  choice: ImportChoice,
) {
  const samples = { skipped: [], incomplete: [], changed: [], added: [], unchanged: [], passedOver: [] } as Record<
    string,
    Reported<Key>[]
  >;
  const toMend = openList<Key>();
  const passedOver = openList<Key>();

  function onRow(row: Reported<Key>): void {
    const alike = samples[row.cause && row.outcome !== 'skipped' ? 'incomplete' : row.outcome] as Reported<Key>[];
    if (alike.length < SAMPLES) alike.push(row);
    if (row.cause) toMend.add(row);
    if (row.outcome === 'passedOver') passedOver.add(row);
  }

  const run = { source, mostBytes: limits.uploadBytes, dryRun, choice, batch: BATCH, onRow };
  const { keys, notes, ...summary } = await runImport(importer, run);
  const columns = keys.map((key) => importer.columns[key]?.title ?? '');
  if (toMend.rows.length < summary.skipped + summary.incomplete) notes.push(en.imports.firstToMend(toMend.rows.length));
  if (passedOver.rows.length < summary.passedOver) notes.push(en.imports.firstPassedOver(passedOver.rows.length));
  return {
    ...summary,
    columns,
    notes,
    samples: Object.values(samples)
      .flat()
      .map((row) => ({ ...row, cells: keys.map((key) => row.cells[key]?.slice(0, SAMPLE_CHARACTERS) ?? '') })),
    skippedCsv: download(toMend.rows, keys, columns),
    passedOverCsv: download(passedOver.rows, [], []),
  };
}

export async function importUpload<Key extends string>(
  source: Buffer,
  importer: Importer<Key>,
  { dryRun, ask, ...choice }: ImportQuery,
): Promise<ImportReport> {
  try {
    return await reportOn(source, importer, dryRun, choice);
  } catch (error) {
    if (!(error instanceof Undecided && dryRun && ask)) throw error;
    const counts = { rows: 0, added: 0, changed: 0, unchanged: 0, skipped: 0, passedOver: 0, incomplete: 0 };
    const lists = { columns: [], notes: [], samples: [], skippedCsv: '', passedOverCsv: '' };
    return { ...counts, ...lists, reading: error.reading, question: { field: error.field, message: error.message } };
  }
}
