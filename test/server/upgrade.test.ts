import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connectEngine, isPostgresUrl } from '../../server/db/database';
import { writeCity } from '../support/city';
import { spawnTanker, tanker } from '../support/command';
import { contents, restore } from '../support/fixtures';
import { startProviders } from '../support/providers';
import { scratchDatabase, scratchDir } from '../support/scratch';
import { stall } from '../support/stall';

const counts = (tables) => Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.length]));

// Each is stopped at its first update of a complaint, which comes after the events have been rewritten.
test.each([
  ['0.1.0', 'texts', ''],
  ['0.2.0', 'every trip, cash and flags', 'update complaints set "staffId" = null'],
])(
  'an upgrade from %s that is killed halfway changes nothing, and of two commands that follow, one does it',
  async (release, step, more) => {
    const [{ databaseUrl }, untroubled] = [await restore(release, more), await restore(release, more)];
    const [cwd, providers, before] = [scratchDir(), await startProviders(), await contents(databaseUrl)];
    const { writer: db, dialect } = connectEngine(databaseUrl, { isPatient: true });
    const unlock = (DATABASE_URL) => tanker(['unlock', '03001110001'], { cwd, env: { DATABASE_URL } });

    const { reached, lift } = await stall({ db, dialect }, databaseUrl, 'update', 'complaints');
    const service = spawnTanker('serve', { cwd, env: { ...providers.env, DATABASE_URL: databaseUrl } });
    onTestFinished(() => Promise.all([service.stop('SIGKILL'), providers.stop(), db.destroy()]));
    await reached();
    await service.says(
      new RegExp(`^Upgrading the database[^]*\nStep \\d+ of \\d+: ${step}\n {2}still working, \\d+ s\n`),
    );
    await service.stop('SIGKILL');

    // On PostgreSQL this also waits for the killed client's statement to give up its locks.
    await lift();
    expect(await contents(databaseUrl)).toEqual(before);

    const runs = await Promise.all([unlock(databaseUrl), unlock(databaseUrl)]);
    expect(runs).toMatchObject([{ status: 0 }, { status: 0 }]);
    expect(runs.filter(({ stderr }) => stderr.includes('Step '))).toMatchObject([
      { stderr: expect.stringMatching(/\nStep 1 of [^]*\nStep (\d+) of \1: [^]*\nThe database is up to date/) },
    ]);
    await unlock(untroubled.databaseUrl);
    await unlock(untroubled.databaseUrl);
    expect(counts(await contents(databaseUrl))).toEqual(counts(await contents(untroubled.databaseUrl)));
  },
);

test('nothing is said of an upgrade where the database is new or up to date', async () => {
  const cwd = scratchDir();
  const env = { DATABASE_URL: await scratchDatabase(cwd) };
  const load = () => tanker(['load', writeCity(cwd)], { cwd, env });
  expect([await load(), await load()]).toMatchObject(Array(2).fill({ status: 0, stderr: '' }));
});

test('a command that only reads leaves an earlier release’s database untouched, and says how to upgrade it', async () => {
  const [{ databaseUrl }, cwd] = [await restore('0.1.0'), scratchDir()];
  const run = (...args) => tanker(args, { cwd, env: { DATABASE_URL: databaseUrl } });
  const stored = async () => (isPostgresUrl(databaseUrl) ? contents(databaseUrl) : readFileSync(databaseUrl, 'base64'));
  const before = await stored();
  writeFileSync(join(cwd, 'register.csv'), 'Consumer No,Name\n0100231,Sana Awan\n');
  writeFileSync(join(cwd, 'fleet.csv'), 'Plate,Size\nTK-1,1000\n');
  for (const command of [
    'export out',
    'import register register.csv --dry-run',
    'import fleet fleet.csv --hydrant nipa --dry-run',
  ]) {
    expect(await run(...command.split(' '))).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/earlier release.*Nothing was changed.*\n.*tanker backup.*tanker serve/),
    });
  }
  expect(existsSync(join(cwd, 'out'))).toBe(false);
  expect(
    (
      await run(
        'load',
        writeCity(cwd, (city) => (city.name = 'Sukkur')),
        '--dry-run',
      )
    ).stdout,
  ).toContain('Nothing is saved');
  expect((await run('backup', 'copy.db')).status).toBe(isPostgresUrl(databaseUrl) ? 1 : 0);
  expect(await stored()).toEqual(before);
});
