// A fixture is a dump of a database that a release wrote, and what its API then answered. It never changes.
import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { connect, isPostgresUrl } from '../../server/db/database';
import { scratchDatabase, scratchDir } from './scratch';

/** `more` is SQL that adds what that release could also have written. */
export async function restore(release, more = '') {
  const databaseUrl = await scratchDatabase(scratchDir());
  const fixture = `test/fixtures/${release}/${isPostgresUrl(databaseUrl) ? 'postgres' : 'sqlite'}`;
  const dump = readFileSync(`${fixture}.sql`, 'utf8');
  if (isPostgresUrl(databaseUrl)) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(`${dump}; set search_path = public; ${more}`);
    await client.end();
  } else {
    new Sqlite(databaseUrl).exec(dump).exec(more).close();
  }
  return { databaseUrl, ...JSON.parse(readFileSync(`${fixture}.json`, 'utf8')) };
}

/** Every row of every table, with no migration run. */
export async function contents(databaseUrl) {
  const { db, close } = connect(databaseUrl);
  const tables = {};
  for (const { name } of await db.introspection.getTables())
    tables[name] = await db.selectFrom(name).selectAll().execute();
  await close();
  return tables;
}
