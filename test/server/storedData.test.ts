// The fixtures are dumps of a database that 0.1.0 wrote, and what its API then answered. They never change.
import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { isPostgresUrl } from '../../server/db/database';
import { openDatabase } from '../../server/db/open';
import { caller } from '../support/people';
import { scratchDatabase, scratchDir } from '../support/scratch';
import { startWorld } from '../support/world';

async function restore(release) {
  const databaseUrl = await scratchDatabase(scratchDir());
  const fixture = `test/fixtures/${release}/${isPostgresUrl(databaseUrl) ? 'postgres' : 'sqlite'}`;
  const dump = readFileSync(`${fixture}.sql`, 'utf8');
  if (isPostgresUrl(databaseUrl)) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(dump);
    await client.end();
  } else {
    new Sqlite(databaseUrl).exec(dump).close();
  }
  return { databaseUrl, ...JSON.parse(readFileSync(`${fixture}.json`, 'utf8')) };
}

test('a 0.1.0 database opens whole, and its unfinished work goes on', async () => {
  const { databaseUrl, time, tokens, answers } = await restore('0.1.0');
  const world = await startWorld({ databaseUrl });
  world.setTime(time);
  const [resident, clerk] = [caller(world.url, tokens.resident), caller(world.url, tokens.clerk)];
  for (const [call, answer] of Object.entries(answers)) {
    const [who, path] = call.split(' ');
    expect(await { resident, clerk }[who].get(path), call).toMatchObject(answer);
  }

  const [delivered] = (await resident.get('/requests?state=open')).items;
  for (const span of [3 * MINUTE, DAY]) await world.pass(span);
  expect(world.providers.textsAbout(delivered)).toEqual([
    expect.stringContaining('is marked delivered'),
    expect.stringContaining('is closed'),
  ]);
  expect((await (await world.resident({ mobile: '+923451234567' })).book()).requestNo).toBe('R-100005');
});

test('a database from a newer release is refused, not changed', async () => {
  const { databaseUrl } = await restore('0.1.0');
  const { db, close } = await openDatabase(databaseUrl);
  await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
  await close();
  await expect(openDatabase(databaseUrl)).rejects.toThrow('A newer release has upgraded this database');
});
