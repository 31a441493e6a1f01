import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { truncateSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { limits } from '../../domain/limits';
import { tanker } from '../support/command';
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
    stdout:
      'Line 4 skipped: Name is empty.\n4 rows, with 2 passed over as a title, header, total or footer.\n1 added, 0 changed, 0 unchanged, 1 skipped.\n',
    stderr: 'Done 2 of 2 rows\n',
  });
  expect(await rows('register')).toEqual([
    { number: '007', name: 'Ali', mobile: '+923001234567', address: null, class: null },
  ]);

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

test('the command says how to choose, takes the choices, and exits 1 over a bad cell', async () => {
  const { cwd, run, rows } = await startSite({ processes: 0 });
  writeFileSync(join(cwd, 'a.csv'), 'Ward,Clerk,Phone,Day\nK,Payer,SMS\n7,Jos\xe9,0300', 'latin1');
  const runWith = (...options) => run('import', 'register', 'a.csv', ...options);
  const reading = ['--encoding', 'windows-1252', '--header-row', '2'];
  const columns = ['Consumer No=K', 'Name=Payer', 'Mobile=SMS'].flatMap((pair) => ['--column', pair]);

  expect(await runWith()).toMatchObject({ status: 1, stderr: expect.stringContaining('Add --encoding') });
  expect((await runWith(...reading)).stderr).toMatch(/"K", "Payer", "SMS"\.\nAdd --column "Consumer No=HEADER"/);
  const { status, stdout } = await runWith(...reading, ...columns, '--list-passed-over');
  expect([status, ...stdout.split('\n').slice(0, 3)]).toEqual([
    1,
    'Line 1 passed over: Ward | Clerk | Phone | Day',
    'Line 2 passed over: K | Payer | SMS',
    'Line 3 kept, but not whole: "0300" is not one mobile number. Correct it, or empty the cell.',
  ]);
  expect(await rows('register')).toMatchObject([{ number: '7', name: 'José', mobile: null }]);
  expect((await runWith()).stdout).toContain('0 added, 0 changed, 1 unchanged');
});

const HEADER = 'Consumer No,Name,Mobile';

/**
 * A file that links a resident by each of its ends. The first row takes away one of a mobile's two, and so once that
 * is saved, nothing in the register or the file says whose mobile it had.
 */
async function startLongImport(count) {
  const site = await startSite({ city: (city) => (city.hydrants[0].dailyCapacity = 10_000) });
  const [first, last] = [await site.resident(), await site.resident()];
  const before = ['100000', 'A1'].map((number) => ({
    number,
    name: 'Old',
    mobile: first.mobile,
    address: null,
    class: null,
  }));
  await site.db.insertInto('register').values(before).execute();
  const rows = Array.from({ length: count }, (_, index) => ({
    number: String(100_000 + index),
    name: `Name ${index}`,
    mobile: index === count - 1 ? last.mobile : `+92345${1_000_000 + index}`,
    address: null,
    class: null,
  }));
  const file = [HEADER, ...rows.map(({ number, name, mobile }) => `${number},${name},${mobile}`)].join('\n');
  const stored = () => site.db.selectFrom('register').selectAll().orderBy('number').execute();
  const recorded = async () => {
    const entries = await site.db
      .selectFrom('audit')
      .selectAll()
      .where('kind', '=', 'register')
      .orderBy('seq')
      .execute();
    return entries.map(({ after }) => JSON.parse(after));
  };

  /** Runs the import again after a kill, and expects all that it would have left had it never been stopped. */
  async function expectRerunToFinish(rerun) {
    const added = (await stored()).length - before.length;
    expect(added).toBeLessThan(count - 1);
    expect(await recorded()).toEqual([{ added, changed: 1, linked: 0 }]);
    await rerun();
    expect(JSON.stringify(await stored())).toBe(JSON.stringify([...rows, before[1]]));
    expect((await recorded()).slice(1)).toEqual([{ added: count - 1 - added, changed: 0, linked: 2 }]);
    const linked = (await site.rows('consumers')).filter(({ link }) => link === 'verified');
    expect(Object.fromEntries(linked.map(({ id, existingConsumerNo }) => [id, existingConsumerNo]))).toEqual({
      [first.id]: 'A1',
      [last.id]: rows.at(-1).number,
    });
    return first;
  }
  return { site, file, recorded, expectRerunToFinish };
}

test('a command that is killed halfway runs again to the same end, while bookings go on', async () => {
  const { site, file, expectRerunToFinish } = await startLongImport(80_000);
  writeFileSync(join(site.cwd, 'a.csv'), file);
  const child = spawn(process.execPath, [resolve('dist/tanker.js'), 'import', 'register', 'a.csv'], {
    cwd: site.cwd,
    env: site.env,
  });
  child.stderr.on('data', (progress) => String(progress).includes('Done') && child.kill('SIGKILL'));
  expect(await once(child, 'close')).toEqual([null, 'SIGKILL']);

  await expectRerunToFinish(async () => {
    let result;
    void site.run('import', 'register', 'a.csv').then((ended) => (result = ended));
    const booked = [];
    while (!result) booked.push(await (await site.resident()).book());
    expect(booked.length).toBeGreaterThan(1);
    expect(result.status).toBe(0);
  });
});

test('an upload whose service is killed halfway is sent again to the same end', async () => {
  const { site, file, recorded, expectRerunToFinish } = await startLongImport(30_000);
  const admin = await site.admin();
  const upload = (body) => admin.ok('POST', '/register/import', body);
  const lost = upload(file).catch((error) => error);
  await expect.poll(recorded, { interval: 5 }).toHaveLength(1);
  await site.servers[0].stop('SIGKILL');
  expect(await lost).toBeInstanceOf(TypeError);
  site.servers[0] = await site.serve();
  const owner = await expectRerunToFinish(() => upload(file));

  // What the killed one owed is paid, so the next import looks no further than its own rows.
  await admin.ok('POST', `/consumers/${owner.id}/link`, { approve: false });
  expect(await upload(`${HEADER}\nB1,Sara,`)).toMatchObject({ added: 1, notes: [] });
});

test("the command needs the secret only to pass on a deleted account's suspension, and then links nobody without it", async () => {
  const site = await startSite();
  const { cwd, env } = site;
  const withoutSecret = (file) =>
    tanker(['import', 'register', file], { cwd, env: { DATABASE_URL: env.DATABASE_URL } });
  const [first, heir, other] = [
    await site.resident({ existingConsumerNo: 'B1' }),
    await site.resident(),
    await site.resident(),
  ];
  writeFileSync(join(cwd, 'a.csv'), `Consumer No,Name,Mobile\nB2,Ali,${other.mobile}`);
  writeFileSync(join(cwd, 'b.csv'), `Consumer No,Name,Mobile\nB1,Sara,${heir.mobile}`);
  expect((await withoutSecret('a.csv')).status).toBe(0);
  expect((await other.get('/me')).consumer.link).toBe('verified');

  await (await site.admin()).ok('POST', `/consumers/${first.id}/suspend`, { reason: 'Reselling' });
  await first.ok('DELETE', `/consumers/${first.id}`);
  expect(await withoutSecret('b.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('TANKER_SECRET is not set'),
  });
  expect((await heir.get('/me')).consumer.link).toBe('none');
  expect((await site.run('import', 'register', 'b.csv')).status).toBe(0);
  expect(await heir.get('/me')).toMatchObject({ consumer: { link: 'verified' }, suspension: { reason: '' } });
});
