import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connectEngine } from '../../server/db/database';
import { openDatabase } from '../../server/db/open';
import { spawnTanker, startTanker, tanker } from '../support/command';
import { contents } from '../support/fixtures';
import { waitForBlocked } from '../support/locks';
import { caller } from '../support/people';
import { scratchDatabase, scratchDir, workerCluster } from '../support/scratch';
import { startSite } from '../support/site';

/** A release's SQLite database, an empty PostgreSQL one, and the command between them. */
async function setUp({ release = '0.3.0', more = '' } = {}) {
  const cwd = scratchDir();
  const file = join(cwd, 'tanker.db');
  new Sqlite(file).exec(readFileSync(`test/fixtures/${release}/sqlite.sql`, 'utf8')).close();
  const run = (...args) => tanker(args, { cwd });
  new Sqlite(file).exec(more).close();
  const target = await scratchDatabase(cwd);
  return { cwd, file, target, run, copy: () => run('copy', target) };
}

function connectTo(url) {
  const { writer: db } = connectEngine(url, { isPatient: true });
  onTestFinished(() => db.destroy());
  return db;
}

async function sortedRows(url) {
  const tables = await contents(url);
  delete tables.changes;
  const asText = (row) => JSON.stringify(row, Object.keys(row).sort());
  return Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.map(asText).sort()]));
}

async function keysIndexesAndTriggers(url) {
  const { rows } = await sql`select indexdef as made from pg_indexes where schemaname = 'public'
    union all select conname || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
    union all select pg_get_triggerdef(oid) || tgenabled::text from pg_trigger where not tgisinternal
    order by 1`.execute(connectTo(url));
  return rows;
}

test('every row is copied, into the schema of a new database, and the original is left as it was', async () => {
  const many = `insert into register (number, name) with recursive numbers (n) as
    (select 1 union all select n + 1 from numbers where n < 4500) select 'N' || n, 'نام "' || n || '\\' from numbers`;
  const { cwd, file, target, copy } = await setUp({ more: many });
  const original = await sortedRows(file);
  const rows = Object.values(original).flat().length.toLocaleString('en');

  expect(await copy()).toMatchObject({
    status: 0,
    stderr: expect.stringContaining(`Copying rows: ${rows}\n`),
    stdout: expect.stringContaining(`Copied ${rows} rows, with ${original.requests.length} requests.`),
  });
  expect(await sortedRows(target)).toEqual(original);
  expect(await sortedRows(file)).toEqual(original);
  const fresh = await scratchDatabase(cwd);
  await (await openDatabase(fresh)).close();
  expect(await keysIndexesAndTriggers(target)).toEqual(await keysIndexesAndTriggers(fresh));
});

test('a running service is not copied; once it is stopped, its sessions, numbers and trips go on', async () => {
  const site = await startSite({ cluster: '' });
  const target = await scratchDatabase(site.cwd);
  // Half of an emoji, as a phone sends when it cuts a name short.
  const { owner, desk, request } = await site.trip('dispatched', { name: 'ثمینہ \ud83d' });
  const neighbour = await site.resident();
  const booking = await neighbour.booking();
  const { deliveryCode } = await owner.read(request);
  const { consumer } = await owner.get('/me');
  const { cursor } = await desk.get('/changes');
  await expect.poll(() => site.providers.textsTo(desk.crew.driver.phone)).toHaveLength(1);
  const [token] = /(?<=\/trip\/)[\w-]+/.exec(site.providers.textsTo(desk.crew.driver.phone)[0]);
  // As after a restore, the numbers given out run past the last request.
  await site.transact((trx) => site.dialect.skipKeys('requests', 500).execute(trx));
  await site.db.destroy();

  expect(await site.run('copy', target)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Stop the service'),
  });
  expect(await contents(target)).toEqual({});
  // Its newest writes are then in the write-ahead log alone.
  await site.servers[0].stop('SIGKILL');
  expect(await site.run('copy', target)).toMatchObject({ status: 0 });

  const { url, stop } = await startTanker('serve', { cwd: site.cwd, env: { ...site.env, DATABASE_URL: target } });
  onTestFinished(() => stop('SIGKILL'));
  const [resident, clerk] = [owner, desk].map((who) => caller(url, who.token));
  expect((await resident.get('/me')).consumer).toEqual(consumer);
  const caughtUp = await clerk.get(`/changes?cursor=${cursor}`);
  expect(caughtUp.everything).toBe(true);
  await caller(url).ok('POST', `/trips/${token}/deliver`, { deliveryCode });
  expect(await resident.read(request)).toMatchObject({ status: 'delivered', proven: true });
  expect((await clerk.get(`/changes?cursor=${caughtUp.cursor}`)).changed).toContainEqual({
    kind: 'requests',
    ids: [request.id],
  });
  expect((await clerk.get('/cash')).total.balance).toBe(request.totalCharge);
  expect((await caller(url, neighbour.token).ok('POST', '/requests', booking)).requestNo).toBe('R-100502');
});

test('a copy that is killed leaves the target empty, and can be run again', async () => {
  const { cwd, file, target, copy } = await setUp();
  const db = connectTo(target);
  // Once the rows are in, the copy waits at its first index for a lock that this test holds.
  await sql`create function hold() returns event_trigger language plpgsql as $$ begin
      if to_regclass('requests') is not null then
        if exists (select from requests) then perform pg_advisory_xact_lock(99); end if;
      end if; end $$;
    create event trigger hold on ddl_command_start when tag in ('CREATE INDEX') execute function hold()`.execute(db);
  await db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(99)`.execute(trx);
    const copying = spawnTanker(target, { cwd, command: [process.execPath, resolve('dist/tanker.js'), 'copy'] });
    await waitForBlocked({ db }, 1);
    expect(() => new Sqlite(file, { timeout: 0 }).exec('delete from sessions')).toThrow('locked');
    await copying.stop('SIGKILL');
  });

  expect(await contents(target)).toEqual({});
  expect((await copy()).status).toBe(0);
  expect(await sortedRows(target)).toEqual(await sortedRows(file));
});

test.each([
  ['would arrive changed', "update places set text = x'ff'", 'The sum of text in places'],
  ['PostgreSQL cannot hold', 'update places set text = char(0)', 'The table places could not be copied'],
  ['refers to nothing', "pragma foreign_keys = off; update addresses set consumerId = 'gone'", 'violates foreign key'],
])('a value that %s fails the copy, and leaves the target empty', async (_, more, message) => {
  const { target, copy } = await setUp({ more });
  expect(await copy()).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(message) });
  expect(await contents(target)).toEqual({});
});

test('what cannot be copied, or copied into, is refused with its cause', async () => {
  const { cwd, target, run, copy } = await setUp();
  const refused = (cause) => ({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(new RegExp(`^.*${cause}.*\\n$`)),
  });
  const cluster = workerCluster();
  const latin = `latin_${Date.now()}`;
  await sql`create database ${sql.id(latin)} encoding 'LATIN1' template template0`.execute(connectTo(target));
  await run('backup', 'backup.db');
  const copyFrom = (DATABASE_URL) => tanker(['copy', target], { cwd, env: { DATABASE_URL } });

  expect(await run('copy', 'other.db')).toEqual(refused('as postgres://'));
  expect(await run('copy', `${cluster}/mistyped`)).toEqual(refused('"mistyped" does not exist'));
  expect(await run('copy', `${cluster}/${latin}`)).toEqual(refused('is in LATIN1'));
  expect(await copyFrom('mistyped.db')).toEqual(refused('no database at'));
  expect(await copyFrom(target)).toEqual(refused('PostgreSQL already'));
  expect(await copyFrom('backup.db')).toEqual(refused('is a backup'));
  expect(await contents(target)).toEqual({});

  await copy();
  const copied = await contents(target);
  expect(await copy()).toEqual(refused('has tables'));
  expect(await contents(target)).toEqual(copied);
});

test("an earlier release's database is to be upgraded first", async () => {
  const { file, target, copy } = await setUp({ release: '0.2.0' });
  const before = await contents(file);
  expect(await copy()).toMatchObject({ status: 1, stderr: expect.stringContaining('from an earlier release') });
  expect([await contents(file), await contents(target)]).toEqual([before, {}]);
});
