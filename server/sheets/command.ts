import { statSync } from 'node:fs';
import { limits } from '../../domain/limits';
import type { ImportChoice } from '../../domain/schemas/imports';
import { Fault } from '../refusal';
import { en } from '../words';
import { Undecided } from './choices';
import { runImport, type Importer, type Reported } from './importer';
import { badFile } from './sheet';

/** Each commit rewrites much of an index, so fewer are faster. */
const BATCH = 20_000;
const NEWS_EVERY = 50_000;

export type ImportOptions = ImportChoice & { dryRun?: boolean; listPassedOver?: boolean };

/** Imports a file, printing the rows to mend and its progress. Answers with the summary. */
export async function importFile<Key extends string>(path: string, importer: Importer<Key>, options: ImportOptions) {
  const say = en.imports.command;
  const { dryRun = false } = options;
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) throw badFile((say) => say.missing(path));
  if (file.size > limits.importBytes) throw badFile((say) => say.tooLarge(limits.importBytes));

  // Printed between transactions, since a pager can hold up the process for as long as it likes.
  const listed: string[] = [];
  const printListed = (): void => void (listed.length > 0 && console.log(listed.splice(0).join('\n')));
  function onRow(row: Reported<Key>): void {
    if (row.cause) listed.push((row.outcome === 'skipped' ? say.skipped : say.incomplete)(row, row.cause));
    else if (row.outcome === 'passedOver' && options.listPassedOver) listed.push(say.passedOver(row, row.text ?? ''));
  }

  let nextNews = NEWS_EVERY;
  const summary = await runImport(importer, {
    source: path,
    mostBytes: limits.importBytes,
    dryRun,
    choice: options,
    batch: BATCH,
    onRow,
    onRead(count) {
      printListed();
      for (; nextNews <= count; nextNews += NEWS_EVERY) console.error(say.read(nextNews));
    },
    onSaved(done, count) {
      printListed();
      console.error(say.done(done, count));
    },
  }).catch((error: unknown) => {
    if (!(error instanceof Undecided)) throw error;
    const title = error.reading.columns.find(({ isUndecided }) => isUndecided)?.title;
    throw new Fault(`${error.message}\n${say.howToChoose(error.field, title)}`);
  });
  if (summary.skipped + summary.incomplete > 0) process.exitCode = 1;
  return [...summary.notes, say.account(summary), say.outcomes(summary, dryRun)].join('\n');
}
