import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { truncateSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { limits } from '../../domain/limits';
import { workbook } from '../support/workbook';
import { startSite } from '../support/site';

test('the command rehearses, imports, names what it skipped, and refuses what it cannot take', async () => {
  const { cwd, run, rows } = await startSite({ processes: 0 });
  const header = ['Consumer No', 'Name', 'Mobile'];
  writeFileSync(join(cwd, 'a.xlsx'), workbook({ A: [['Register'], header, ['007', 'Ali', 3001234567], [8]] }));

  expect((await run('import', 'register', 'a.xlsx', '--dry-run')).stdout).toMatch(/1 added.*nothing was written/);
  expect(await rows('register')).toEqual([]);
  expect(await run('import', 'register', 'a.xlsx')).toEqual({
    status: 1,
    stdout: 'Line 4 skipped: Name is empty.\n1 added, 0 changed, 0 unchanged, 1 skipped.\n',
    stderr: 'Done 2 of 2 rows\n',
  });
  expect(await rows('register')).toEqual([{ number: '007', name: 'Ali', mobile: '+923001234567', address: null }]);

  truncateSync(join(cwd, 'a.xlsx'), limits.importBytes + 1);
  for (const [file, message] of [
    ['a.xlsx', 'limit of 100 MB'],
    ['b.csv', 'no file at b.csv'],
    ['.', 'no file at .'],
  ]) {
    expect(await run('import', 'register', file)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message),
    });
  }
});

test('an import that is killed halfway runs again to the end, while bookings go on', async () => {
  const COUNT = 150_000;
  const site = await startSite({ city: (city) => (city.hydrants[0].dailyCapacity = 10_000) });
  const owner = await site.resident();
  const lines = Array.from(
    { length: COUNT },
    (_, index) => `${index},Name,${index ? `0345${1_000_000 + index}` : owner.mobile}`,
  );
  writeFileSync(join(site.cwd, 'a.csv'), ['Consumer No,Name,Mobile', ...lines].join('\n'));
  const recorded = async () =>
    (await site.rows('audit')).filter(({ kind }) => kind === 'register').map(({ after }) => JSON.parse(after));

  const child = spawn(process.execPath, [resolve('dist/tanker.js'), 'import', 'register', 'a.csv'], {
    cwd: site.cwd,
    env: site.env,
  });
  child.stderr.on('data', (progress) => String(progress).includes('40,000 of') && child.kill('SIGKILL'));
  expect(await once(child, 'close')).toEqual([null, 'SIGKILL']);
  const written = (await site.rows('register')).length;
  expect(written).toBeLessThan(COUNT);
  expect(await recorded()).toEqual([{ added: written, changed: 0, linked: 0 }]);

  let result;
  void site.run('import', 'register', 'a.csv').then((ended) => (result = ended));
  const booked = [];
  while (!result) booked.push(await (await site.resident()).book());
  expect(booked.length).toBeGreaterThan(1);
  expect(result.status).toBe(0);
  expect(await site.rows('register')).toHaveLength(COUNT);
  expect(await recorded()).toContainEqual({ added: COUNT - written, changed: 0, linked: 1 });
});
