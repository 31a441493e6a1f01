import { statSync } from 'node:fs';
import { limits } from '../../domain/limits';
import { groupThousands } from '../../domain/numbers';
import { runImport, type Importer } from './importer';
import { badFile } from './sheet';

/** Each commit rewrites much of an index, so fewer are faster. */
const BATCH = 20_000;
const NEWS_EVERY = 50_000;

/** Imports a file, printing its skipped rows and its progress. Answers with the summary. */
export async function importFile<Key extends string>(path: string, importer: Importer<Key>, dryRun: boolean) {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) throw badFile((say) => say.missing(path));
  if (file.size > limits.importBytes) throw badFile((say) => say.tooLarge(limits.importBytes));

  // Printed between transactions, since a pager can hold up the process for as long as it likes.
  const skipped: string[] = [];
  const printSkipped = (): void => void (skipped.length > 0 && console.log(skipped.splice(0).join('\n')));
  let nextNews = NEWS_EVERY;
  const summary = await runImport(importer, {
    source: path,
    mostBytes: limits.importBytes,
    dryRun,
    batch: BATCH,
    onRow: ({ line, cause }) => cause && skipped.push(`Line ${line} skipped: ${cause}`),
    onRead(count) {
      printSkipped();
      for (; nextNews <= count; nextNews += NEWS_EVERY) console.error(`Read ${groupThousands(nextNews)} rows`);
    },
    onSaved(done, count) {
      printSkipped();
      console.error(`Done ${groupThousands(done)} of ${groupThousands(count)} rows`);
    },
  });
  if (summary.skipped > 0) process.exitCode = 1;
  const counts = (['added', 'changed', 'unchanged', 'skipped'] as const).map(
    (outcome) => `${groupThousands(summary[outcome])} ${outcome}`,
  );
  return [...summary.notes, `${counts.join(', ')}.${dryRun ? ' That was a dry run: nothing was written.' : ''}`].join(
    '\n',
  );
}
