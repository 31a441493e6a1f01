import { statSync } from 'node:fs';
import { sql } from 'kysely';
import { expect } from 'vitest';

const MEGABYTE = 1024 * 1024;

/**
 * Makes a statement never end, from a trigger on `event` where the row meets a condition. On SQLite it first writes more
 * than the page cache holds, which shows that it has come that far, and leaves pages in the log that were never committed.
 */
export async function stall({ db, dialect }, databaseUrl, event, table, condition = 'true') {
  const run = async (statement) => (await sql.raw(statement).execute(db)).rows;
  const isPostgres = dialect.name === 'postgres';
  const logSize = () => (isPostgres ? 0 : statSync(`${databaseUrl}-wal`).size);
  const telltale = logSize() + 4 * MEGABYTE;
  const forever = isPostgres
    ? `perform pg_sleep(3600) where ${condition}`
    : `insert into ballast select zeroblob(${telltale + 24 * MEGABYTE}) where ${condition};
       select (with recursive n (i) as (select 1 union all select i from n) select count(*) from n) where ${condition}`;
  for (const statement of ['create table ballast (filler text)', ...dialect.trigger('stall', event, table, forever)])
    await run(statement);
  const sleepers = `from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`;
  const isReached = async () => (isPostgres ? (await run(`select 1 ${sleepers}`)).length > 0 : logSize() > telltale);

  return {
    reached: () => expect.poll(isReached).toBe(true),
    /** Spares the wait for PostgreSQL to time out the statement of a client that has died. */
    async endOrphan() {
      if (isPostgres) await run(`select pg_terminate_backend(pid) ${sleepers}`);
    },
    /** Waits for the stalled transaction to end. */
    async lift() {
      await run(isPostgres ? 'drop function stall cascade' : 'drop trigger stall');
      await run('drop table ballast');
    },
  };
}
