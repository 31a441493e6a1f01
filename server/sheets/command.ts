import { statSync } from 'node:fs';
import { limits } from '../../domain/limits';
import { groupThousands } from '../../domain/numbers';
import { runImport, type Importer } from './importer';
import { badFile } from './sheet';

/** Each commit rewrites much of an index, so fewer are faster. This many hold SQLite's lock for about 0.1 s. */
const BATCH = 10_000;

/** Imports a file, printing its skipped rows and its progress. Answers with the summary. */
export async function importFile<Key extends string>(path: string, importer: Importer<Key>, dryRun: boolean) {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) throw badFile((say) => say.missing(path));
  if (file.size > limits.importBytes) throw badFile((say) => say.tooLarge(limits.importBytes));

  console.error(`Checking ${path}`);
  const summary = await runImport(importer, {
    ...{ source: path, mostBytes: limits.importBytes, dryRun, batch: BATCH },
    onRow: ({ line, cause }) => cause && console.log(`Line ${line} skipped: ${cause}`),
    onProgress: (done, count) => console.error(`${groupThousands(done)} of ${groupThousands(count)} rows`),
  });
  if (summary.skipped > 0) process.exitCode = 1;
  const counts = (['added', 'changed', 'unchanged', 'skipped'] as const).map(
    (outcome) => `${groupThousands(summary[outcome])} ${outcome}`,
  );
  return [...summary.notes, `${counts.join(', ')}.${dryRun ? ' That was a dry run: nothing was written.' : ''}`].join(
    '\n',
  );
}
