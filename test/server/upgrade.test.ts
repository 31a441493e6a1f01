import { expect, onTestFinished, test } from 'vitest';
import { connectEngine } from '../../server/db/database';
import { writeCity } from '../support/city';
import { spawnTanker, tanker } from '../support/command';
import { contents, restore } from '../support/fixtures';
import { startProviders } from '../support/providers';
import { scratchDatabase, scratchDir } from '../support/scratch';
import { stall } from '../support/stall';

const counts = (tables) => Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.length]));

test('an upgrade that is killed halfway changes nothing, and of two commands that follow, one does it', async () => {
  const [{ databaseUrl }, untroubled] = [await restore('0.1.0'), await restore('0.1.0')];
  const [cwd, providers, before] = [scratchDir(), await startProviders(), await contents(databaseUrl)];
  const { writer: db, dialect } = connectEngine(databaseUrl, { isPatient: true });
  const exportFrom = (DATABASE_URL, dir) => tanker(['export', dir], { cwd, env: { DATABASE_URL } });

  // Complaints are updated just after the events and the texts have been rewritten.
  const { reached, lift } = await stall({ db, dialect }, databaseUrl, 'update', 'complaints');
  const service = spawnTanker('serve', { cwd, env: { ...providers.env, DATABASE_URL: databaseUrl } });
  onTestFinished(() => Promise.all([service.stop('SIGKILL'), providers.stop(), db.destroy()]));
  await reached();
  await service.says(/^Upgrading the database\.[^]*\nStep 4 of \d+: texts\n {2}still working, \d+ s\n/);
  await service.stop('SIGKILL');

  // On PostgreSQL this also waits for the killed client's statement to give up its locks.
  await lift();
  expect(await contents(databaseUrl)).toEqual(before);

  const runs = await Promise.all([exportFrom(databaseUrl, 'one'), exportFrom(databaseUrl, 'two')]);
  expect(runs).toMatchObject([{ status: 0 }, { status: 0 }]);
  expect(runs.filter(({ stderr }) => stderr.includes('Step '))).toMatchObject([
    { stderr: expect.stringMatching(/\nStep 1 of [^]*\nStep (\d+) of \1: [^]*\nThe database is up to date/) },
  ]);
  await exportFrom(untroubled.databaseUrl, 'three');
  expect(counts(await contents(databaseUrl))).toEqual(counts(await contents(untroubled.databaseUrl)));
});

test('nothing is said of an upgrade where the database is new or up to date', async () => {
  const cwd = scratchDir();
  const env = { DATABASE_URL: await scratchDatabase(cwd) };
  const load = () => tanker(['load', writeCity(cwd)], { cwd, env });
  expect([await load(), await load()]).toMatchObject(Array(2).fill({ status: 0, stderr: '' }));
});
