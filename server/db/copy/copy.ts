// `tanker copy`. All of it is one transaction, so a copy that is cut short leaves the target empty.
import type Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { SECOND } from '../../../domain/time';
import { Fault } from '../../refusal';
import type { Dialect } from '../dialect';
import { runPending } from '../migrations/pending';
import { restartChangeLog } from '../restartChangeLog';
import type { Db } from '../tables';
import { batchesOf, lastKeys, openAlone } from './source';
import { copiedTables, insertRows, openEmpty, stripTables } from './target';
import { checkTotals } from './totals';

const inFigures = (count: number): string => count.toLocaleString('en');

/** Says on standard error that a step has begun. The function returned counts work, and every 5 s says how much. */
function startStep(title: string, total: number): (more: number) => void {
  console.error(`${title}: ${inFigures(total)}`);
  let done = 0;
  let toldAt = performance.now();
  return (more) => {
    done += more;
    if (performance.now() - toldAt < 5 * SECOND) return;
    toldAt = performance.now();
    console.error(`  ${inFigures(done)} of ${inFigures(total)}`);
  };
}

async function copyTable(source: Sqlite.Database, trx: Db, name: string, count: (rows: number) => void): Promise<void> {
  const batches = batchesOf(source, name);
  // The pause lets one batch leave, so that the next is read while PostgreSQL stores it.
  const readNext = () => setImmediate().then(() => batches.next());
  try {
    for (let batch = batches.next(); !batch.done;) {
      count(batch.value.length);
      [, batch] = await Promise.all([insertRows(trx, name, batch.value), readNext()]);
    }
  } catch (error) {
    throw new Fault(`The table ${name} could not be copied: ${(error as Error).message}`);
  } finally {
    batches.return(undefined);
  }
}

async function copyAll(source: Sqlite.Database, trx: Db, dialect: Dialect): Promise<string> {
  await runPending(trx, dialect);
  const tables = await copiedTables(trx);
  const rowsIn = (name: string) => source.prepare(`select count(*) from "${name}"`).pluck().get() as number;
  const rows = tables.reduce((sum, { name }) => sum + rowsIn(name), 0);
  const restoring = await stripTables(trx);

  const countRows = startStep('Copying rows', rows);
  for (const { name } of tables) await copyTable(source, trx, name, countRows);
  for (const { name, seq } of lastKeys(source)) await dialect.skipKeys(name, seq).execute(trx);
  await restartChangeLog(trx, dialect, Date.now());

  const countTables = startStep('Checking the counts and sums of tables', tables.length);
  for (const table of tables) await checkTotals(source, trx, table).then(() => countTables(1));

  const countIndexes = startStep('Building indexes and checking references', restoring.length);
  for (const statement of restoring)
    await sql
      .raw(statement)
      .execute(trx)
      .then(() => countIndexes(1));
  await sql`analyze`.execute(trx);
  return `Copied ${inFigures(rows)} rows, with ${inFigures(rowsIn('requests'))} requests. Counts and sums agree.`;
}

/** Copies a stopped service's SQLite database into an empty PostgreSQL one. Answers with what to tell the operator. */
export async function copyToPostgres(file: string, url: string): Promise<string> {
  const source = await openAlone(file);
  try {
    const { transact, dialect, close } = await openEmpty(url);
    console.error('Copying the database. If this is stopped or fails, the new one is left empty.');
    const summary = await transact((trx) => copyAll(source, trx, dialect)).finally(close);
    return `${summary}\nSet DATABASE_URL to the new database, and start the service. ${file} is unchanged: do not serve it again.`;
  } finally {
    source.close();
  }
}
