// Migrations run in the caller's transaction, so a crash or a dry run undoes them all. Kysely's migrator always commits.
import { sql, type Kysely, type Migration } from 'kysely';
import { Fault } from '../../refusal';
import type { Dialect } from '../dialect';
import type { Db, Reader } from '../tables';
import { firstSchema } from './001-first-schema';
import { truthfulWrites } from './002-truthful-writes';
import { whoActs } from './003-who-acts';
import { cityInTables } from './004-city-in-tables';
import { oneOutbox } from './005-one-outbox';
import { register } from './006-register';
import { trips } from './007-trips';
import { guards } from './008-guards';
import { texts } from './009-texts';
import { imports } from './010-imports';
import { time } from './011-time';
import { desk } from './012-desk';
import { fairShares } from './013-fair-shares';
import { callers } from './014-callers';
import { books } from './015-books';
import { tracking } from './016-tracking';
import { run } from './statements';

/** Append only: a released migration never changes. The operator is told what each is about. */
const migrations: [name: string, about: string, (dialect: Dialect) => Migration][] = [
  ['001-first-schema', 'the first tables', firstSchema],
  ['002-truthful-writes', 'versions and sign-in', truthfulWrites],
  ['003-who-acts', 'staff, and the history of each request', whoActs],
  ['004-city-in-tables', 'the city', cityInTables],
  ['005-one-outbox', 'texts', oneOutbox],
  ['006-register', 'consumers', register],
  ['007-trips', 'trips, for the reports', trips],
  ['008-guards', 'wrong guesses, and who did what', guards],
  ['009-texts', 'the order and age of texts', texts],
  ['010-imports', 'unfinished imports', imports],
  ['011-time', 'what changes with time', time],
  ['012-desk', 'assigned crews, and reassigned prices', desk],
  ['013-fair-shares', 'classes, rations and the waiting list', fairShares],
  ['014-callers', 'what staff do for callers, and keys', callers],
  ['015-books', 'every trip, cash and flags', books],
  ['016-tracking', 'where tankers are', tracking],
];

const BEGIN_ON_POSTGRES = [
  // A killed client's statement would otherwise run to its end, holding every lock. Not every server can watch for that.
  `do $$ begin set local client_connection_check_interval = '1s';
    exception when undefined_object or invalid_parameter_value then null; end $$`,
  `set local statement_timeout = 0; set local lock_timeout = 0; set local work_mem = '64MB'`,
  // With no statistics for what was just rebuilt, it would spend longer compiling small statements than running them.
  'set local jit = off',
  // The lock of Kysely's migrator, so that 0.1.0 waits for it too.
  'select pg_advisory_xact_lock(3853314791062309107)',
];

export async function appliedMigrations(db: Reader): Promise<string[]> {
  return (await db.selectFrom('kysely_migration').select('name').execute()).map(({ name }) => name);
}

export function pendingAfter(applied: string[]): typeof migrations {
  if (applied.some((one) => !migrations.some(([name]) => name === one)))
    throw new Fault('A newer release has upgraded this database. Run that release, or restore a backup.');
  return migrations.filter(([name]) => !applied.includes(name));
}

/** Waits for any other process that is doing the same, and then does what is left. */
export async function runPending(trx: Db, dialect: Dialect, onStep?: (step: string) => void): Promise<void> {
  const db = trx as Kysely<unknown>;
  await run(
    db,
    ...(dialect.name === 'postgres' ? BEGIN_ON_POSTGRES : []),
    'create table if not exists kysely_migration (name varchar(255) not null primary key, timestamp varchar(255) not null)',
  );
  const applied = await appliedMigrations(trx);
  const pending = pendingAfter(applied);
  const begin = (index: number, about: string) => onStep?.(`Step ${index + 1} of ${pending.length + 1}: ${about}`);
  for (const [index, [name, about, migration]] of pending.entries()) {
    begin(index, about);
    await migration(dialect).up(db);
    await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(db);
  }
  if (applied.length === 0 || pending.length === 0) return;

  begin(pending.length, 'checking and saving');
  await dialect.checkReferences(db);
  // The planner knows nothing of the rebuilt tables and new columns until then.
  if (dialect.name === 'postgres') await run(db, 'analyze (skip_locked)');
}
