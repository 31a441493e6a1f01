import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { writeCity } from '../support/city';
import { tanker } from '../support/command';
import { restore } from '../support/fixtures';
import { scratchDir } from '../support/scratch';
import { startSite } from '../support/site';

test('a backup taken under load restores as a working service', async () => {
  const site = await startSite();
  const { owner, desk, request } = await site.trip('dispatched');
  let isBackedUp = false;
  const backup = site.run('backup', "it's a copy.db").finally(() => (isBackedUp = true));
  while (!isBackedUp) await desk.newCrew();
  expect((await backup).status).toBe(0);
  await desk.act(request, 'deliver');

  await site.servers[0].stop();
  site.servers[0] = await site.serve({ DATABASE_URL: "it's a copy.db" });
  expect((await owner.read(request)).status).toBe('dispatched');
  site.skip(MINUTE);
  expect((await (await site.signIn(desk.mobile)).act(request, 'deliver')).body.status).toBe('delivered');
  for (const file of [join(site.cwd, "it's a copy.db"), site.env.DATABASE_URL])
    expect(statSync(file).mode & 0o077).toBe(0);
});

test('a backup recovers by itself when it is first served, whatever touched it before, and only then', async () => {
  const site = await startSite();
  const [desk, owner] = [await site.clerk(), await site.resident()];
  await site.run('backup', 'copy.db');
  const lost = await owner.book();
  const DATABASE_URL = 'copy.db';
  for (const args of [
    ['export', 'out'],
    ['unlock', owner.mobile],
    ['load', 'city.yaml'],
  ])
    expect((await tanker(args, { cwd: site.cwd, env: { DATABASE_URL } })).status).toBe(0);
  async function restart(env) {
    await site.servers[0].stop();
    site.servers[0] = await site.serve(env);
    return site.servers[0].output();
  }

  expect(await restart(), 'the original is not marked').not.toContain('restored');
  expect(await restart({ DATABASE_URL })).toMatch(/at 20\d\d-.* Asia\/Karachi.*dismissals.*a restored backup/);
  expect((await desk.call('GET', '/me')).status).toBe(401);
  expect(Number((await owner.book()).requestNo.slice(2))).toBeGreaterThan(Number(lost.requestNo.slice(2)) + 9000);

  site.skip(MINUTE);
  const again = await site.signIn(desk.mobile);
  expect(await restart({ DATABASE_URL })).not.toContain('restored');
  expect((await again.call('GET', '/me')).status).toBe(200);
});

test.each(['0.1.0', '0.2.0'])(
  'a backup of a %s database is upgraded and recovers when it is served',
  async (release) => {
    const [site, { databaseUrl }] = [await startSite({ processes: 0 }), await restore(release)];
    await tanker(['backup', 'copy.db'], { cwd: site.cwd, env: { DATABASE_URL: databaseUrl } });
    site.servers[0] = await site.serve({ DATABASE_URL: 'copy.db' });
    expect(site.servers[0].output()).toContain('this database is a restored backup');
  },
);

/** Which of these texts stand anywhere in a database's bytes, or in its log's. */
function foundIn(file, texts) {
  const files = [file, `${file}-wal`].filter(existsSync).map((name) => readFileSync(name));
  return texts.filter((text) => files.some((bytes) => bytes.includes(text)));
}

test("a deleted account's name, mobile and address leave the file and its log, and are in no later backup", async () => {
  const site = await startSite();
  const { owner, desk, request } = await site.trip('delivered', { name: 'Sana Awan' });
  await owner.act(request, 'confirm');
  await desk.newCrew();
  const details = ['Sana Awan', owner.mobile.slice(3), 'House 1, Street 2'];
  expect(foundIn(site.env.DATABASE_URL, details)).toEqual(details);
  await (await site.admin()).ok('DELETE', `/consumers/${owner.id}`);
  await expect.poll(() => foundIn(site.env.DATABASE_URL, details)).toEqual([]);
  await site.run('backup', 'copy.db');
  expect(foundIn(join(site.cwd, 'copy.db'), details)).toEqual([]);
});

test.each(['0.1.0', '0.2.0'])('what %s deleted leaves the file at the upgrade', async (release) => {
  const { databaseUrl } = await restore(
    release,
    `create table gone as select 'House 9, Old Lane' || hex(zeroblob(1500)) from
      (with recursive rows (n) as (select 1 union all select n + 1 from rows where n < 500) select n from rows);
     drop table gone`,
  );
  expect(foundIn(databaseUrl, ['House 9, Old Lane'])).toHaveLength(1);
  await tanker(['unlock', '03001110001'], { cwd: scratchDir(), env: { DATABASE_URL: databaseUrl } });
  expect(foundIn(databaseUrl, ['House 9, Old Lane'])).toEqual([]);
});

test('a backup never replaces a file', async () => {
  const site = await startSite({ processes: 0 });
  for (const content of ['precious', '']) {
    writeFileSync(join(site.cwd, 'taken'), content);
    expect(await site.run('backup', 'taken')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('already exists'),
    });
    expect(readFileSync(join(site.cwd, 'taken'), 'utf8')).toBe(content);
  }
  const onPostgres = await tanker(['backup', 'copy'], {
    cwd: site.cwd,
    env: { DATABASE_URL: 'postgres://127.0.0.1/tanker' },
  });
  expect(onPostgres).toMatchObject({ status: 1, stderr: expect.stringContaining('pg_dump') });
  expect(existsSync(join(site.cwd, 'copy'))).toBe(false);
});

test('a command that fails leaves no database behind', async () => {
  const cwd = scratchDir();
  expect(await tanker(['backup', 'copy.db'], { cwd })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('There is no database'),
  });
  expect(await tanker(['load', 'city.yaml'], { cwd })).toMatchObject({
    status: 1,
    stderr: 'city.yaml: there is no such file.\n',
  });
  expect(readdirSync(cwd)).toEqual([]);
});

test('a dry run, or a first load that is refused, leaves no database behind', async () => {
  const [cwd, dir] = [scratchDir(), scratchDir()];
  expect((await tanker(['load', writeCity(dir), '--dry-run'], { cwd })).stdout).toContain('add hydrant NIPA');
  expect(readdirSync(cwd)).toEqual([]);
  const crossed = writeCity(dir, (_city, { features }) =>
    features[0].geometry.coordinates[0].splice(2, 0, [67.1, 24.7]),
  );
  expect((await tanker(['load', crossed], { cwd })).stderr).toMatch(/"East" .* crosses itself near latitude 24.8,/);
  expect(readdirSync(cwd)).toEqual([]);
});

test('every commit is synced to disk', async () => {
  const { db } = await startSite({ processes: 0 });
  const pragma = async (name) => (await sql`pragma ${sql.raw(name)}`.execute(db)).rows[0][name];
  expect([await pragma('synchronous'), await pragma('journal_mode'), await pragma('foreign_keys')]).toEqual([
    2,
    'wal',
    1,
  ]);
});

test('tanker load names the database that it used, or says why it could not', async () => {
  const cwd = scratchDir();
  const file = writeCity(cwd);
  expect((await tanker(['load', file], { cwd })).stdout).toMatch(/^Loaded Karachi into \/.*\/tanker\.db: hydrants 2,/);
  expect((await tanker(['load', file], { cwd })).stdout).toContain('Nothing changed');
  for (const DATABASE_URL of ['no-such-folder/tanker.db', file]) {
    const { stderr } = await tanker(['load', file], { cwd, env: { DATABASE_URL } });
    expect(stderr).toContain('The database in DATABASE_URL could not be opened');
  }
});
