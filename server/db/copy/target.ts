// The PostgreSQL database that a copy fills.
import { sql, type TableMetadata } from 'kysely';
import { Fault } from '../../refusal';
import { connect, isPostgresUrl, type Database } from '../database';
import type { Db, Reader } from '../tables';

async function ownTables(db: Reader): Promise<TableMetadata[]> {
  const { schema } = await db.selectNoFrom(sql<string>`current_schema()`.as('schema')).executeTakeFirstOrThrow();
  // Views are left out, since a host's extensions put theirs in every database.
  return (await db.introspection.getTables()).filter((table) => table.schema === schema && !table.isView);
}

/** The target has its own change log. Kysely leaves out the record of migrations, which it also has. */
export const copiedTables = async (trx: Db): Promise<TableMetadata[]> =>
  (await ownTables(trx)).filter(({ name }) => name !== 'changes');

async function checkEmpty(db: Reader): Promise<void> {
  const { encoding } = await db
    .selectNoFrom(sql<string>`current_setting('server_encoding')`.as('encoding'))
    .executeTakeFirstOrThrow()
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new Fault(`The database to copy into could not be opened: ${message || code}`);
    });
  if (encoding !== 'UTF8') throw new Fault(`The database to copy into is in ${encoding}. Create one in UTF8.`);
  const [table] = await ownTables(db);
  if (table) throw new Fault(`The database to copy into has tables, such as ${table.name}. Create an empty one.`);
}

export async function openEmpty(url: string): Promise<Database> {
  if (!isPostgresUrl(url)) throw new Fault('Give the database to copy into as postgres://USER@HOST/NAME.');
  const target = connect(url, { isPatient: true });
  try {
    await checkEmpty(target.db);
    return target;
  } catch (error) {
    await target.close();
    throw error;
  }
}

/** Each is a select of the statements that remove something, and that make it again. References come first. */
const whatSlowsInserts = [
  sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
    from pg_constraint join (select oid as space from pg_namespace where nspname = current_schema()) own
      on connamespace = space
    where contype in ('f', 'p', 'u') order by contype`,
  sql`select format('drop index %I', indexname) as remove, indexdef as restore
    from pg_indexes where schemaname = current_schema()`,
  sql`select format('alter table %I disable trigger user', tablename) as remove,
      format('alter table %I enable trigger user', tablename) as restore
    from pg_tables where schemaname = current_schema() and hastriggers`,
];

/**
 * Takes the keys, indexes and triggers off the tables, and answers with the statements that put them back, in order.
 * Building and checking each in one pass afterwards is several times quicker than keeping it up row by row.
 */
export async function stripTables(trx: Db): Promise<string[]> {
  const statements: string[] = [];
  for (const select of whatSlowsInserts) {
    const { rows } = await select.$castTo<{ remove: string; restore: string }>().execute(trx);
    for (const { remove, restore } of rows) {
      await sql.raw(remove).execute(trx);
      statements.unshift(restore);
    }
  }
  return statements;
}

export async function insertRows(trx: Db, name: string, rows: unknown[]): Promise<void> {
  const table = sql.table(name);
  await sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(
    trx,
  );
}
