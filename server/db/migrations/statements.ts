import { sql, type Kysely } from 'kysely';
import type { Dialect } from '../dialect';

export async function run(db: Kysely<unknown>, ...statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

interface Shape {
  /** Those after `seq`. */
  columns: string;
  /** What each of these columns refers to. */
  references?: Record<string, string>;
  /** The end of an insert: the columns, `seq` among them, and a select from the old table. */
  fill: string;
}

/**
 * Writes a large table afresh in one pass, with no index but its key. An update of every row would be slower, and on
 * PostgreSQL would leave the table twice its size.
 */
export async function rebuild(db: Kysely<unknown>, dialect: Dialect, table: string, shape: Shape): Promise<void> {
  const { columns, references = {}, fill } = shape;
  const keys = Object.entries(references).map(([column, target]) => `foreign key ("${column}") references ${target}`);
  // SQLite cannot add a foreign key later. PostgreSQL then checks it with one join, and not row by row.
  const [atOnce, later] = dialect.name === 'sqlite' ? [keys, []] : [[], keys];
  const next = `${table}_next`;
  await sql`create table ${sql.raw(next)} (seq ${dialect.sequenceKey}, ${sql.raw([columns, ...atOnce].join())})`.execute(
    db,
  );
  await run(
    db,
    `insert into ${next} ${fill}`,
    `drop table ${table}`,
    `alter table ${next} rename to ${table}`,
    ...later.map((key) => `alter table ${table} add ${key}`),
  );
  if (dialect.name === 'postgres')
    await run(db, `select setval(pg_get_serial_sequence('${table}', 'seq'), max(seq)) from ${table}`);
}
