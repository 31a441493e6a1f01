import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { writeCity } from '../support/city';
import { tanker } from '../support/command';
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
  expect((await desk.act(request, 'deliver')).body.status).toBe('delivered');
  for (const file of [join(site.cwd, "it's a copy.db"), site.env.DATABASE_URL])
    expect(statSync(file).mode & 0o077).toBe(0);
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
