// The fixtures are dumps of a database that 0.1.0 wrote, and what its API then answered. They never change.
import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { isPostgresUrl } from '../../server/db/database';
import { openDatabase } from '../../server/db/open';
import { caller, refusal } from '../support/people';
import { scratchDatabase, scratchDir } from '../support/scratch';
import { startWorld } from '../support/world';

/** `more` is SQL that adds what that release could also have written. */
async function restore(release, more = '') {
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

test("0.1.0's write keys and locks carry over, and places that its close kept are freed", async () => {
  const lockedAt = Date.parse('2027-01-04T04:00:00Z');
  const { databaseUrl, time, tokens } = await restore(
    '0.1.0',
    `update complaints set "idempotencyKey" = 'c';
     insert into "wrongGuesses" values ('+923451234567', 0, ${lockedAt}, ${lockedAt + 15 * MINUTE});
     update requests set status = 'closed', "closeReason" = 'admin', "closedAt" = ${lockedAt} where seq in (3, 4)`,
  );
  const world = await startWorld({ databaseUrl });
  world.setTime(time);
  const resident = caller(world.url, tokens.resident);
  const [complaint] = (await resident.get('/complaints')).items;
  const { id, category, requestId, text } = complaint;
  const reply = (words) => resident.post(`/complaints/${id}/replies`, { text: words }, { 'idempotency-key': 'k' });
  const same = { status: 200, body: complaint };
  expect(await reply("It's still dry.")).toMatchObject(same);
  expect(await reply('Other words')).toMatchObject(refusal(409, 'changed'));
  expect(await resident.post('/complaints', { category, requestId, text }, { 'idempotency-key': 'c' })).toMatchObject(
    same,
  );

  expect(await world.nobody.post('/auth/otp', { mobile: '+923451234567' })).toMatchObject(
    refusal(423, 'locked', { retryAfter: 13 * 60 }),
  );
  // Of the three places taken, only the request that was pending gives its own back.
  expect(await world.rows('dayLoads')).toEqual([{ hydrantId: 'nipa', date: '2027-01-05', booked: 2 }]);
});

test('a database from a newer release is refused, not changed', async () => {
  const { databaseUrl } = await restore('0.1.0');
  const { db, close } = await openDatabase(databaseUrl);
  await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
  await close();
  await expect(openDatabase(databaseUrl)).rejects.toThrow('A newer release has upgraded this database');
});
