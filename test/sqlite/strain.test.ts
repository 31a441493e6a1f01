import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { refreshCity } from '../../server/core/loadedCity/city';
import { purgeExpired } from '../../server/app/purge';
import { freePort } from '../support/http';
import { caller, refusal } from '../support/people';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

const unavailable = refusal(503, 'unavailable');

test('an idle service writes nothing', async () => {
  const world = await startWorld();
  const { desk } = await world.trip('delivered');
  await world.runJobs();
  await sql`pragma query_only = on`.execute(world.ctx.db);
  await Promise.all([world.runJobs(), purgeExpired(world.ctx), refreshCity(world.ctx)]);
  for (const path of ['/health', '/changes', '/requests']) expect((await desk.call('GET', path)).status).toBe(200);
  expect(await desk.post('/auth/sign-out'), 'a write would have failed').toMatchObject(unavailable);
});

test('while another program holds the write lock, reads answer, and a write waits or gives up with a 503', async () => {
  const site = await startSite();
  const { owner, desk, request } = await site.trip();
  await sql`begin immediate`.execute(site.db);
  let answer;
  void owner.act(request, 'cancel').then((given) => (answer = given));
  let reads = 0;
  for (; !answer; reads++) expect((await desk.read(request)).status).toBe('pending');
  expect(answer).toMatchObject(unavailable);
  expect(reads, 'reads did not queue behind the write').toBeGreaterThan(10);
  expect(site.servers[0].output()).not.toContain('a job failed');

  const waiting = desk.act(request, 'accept');
  await owner.read(request);
  await sql`rollback`.execute(site.db);
  expect((await waiting).body.status).toBe('accepted');
});

test('a full database is a 503 with its real cause in the log, until there is room again', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  const health = () => world.nobody.call('GET', '/health');
  await sql`pragma max_page_count = 1`.execute(world.ctx.db);
  const addDriver = () => desk.post('/fleet/drivers', { name: 'ب'.repeat(80), phone: world.newMobile() });
  let answer;
  do answer = await addDriver();
  while (answer.status === 201);
  expect([answer, await health(), await health()]).toMatchObject([unavailable, unavailable, unavailable]);
  expect(world.logs.join()).toContain('disk is full');
  expect(world.logs.join()).not.toContain('cannot rollback');
  expect((await owner.read(request)).status).toBe('pending');

  await sql`pragma max_page_count = 1000000`.execute(world.ctx.db);
  expect([(await health()).status, (await addDriver()).status]).toEqual([200, 201]);
});

test('with no room for its log, the service serves on and still obeys SIGTERM', async () => {
  const { cwd, env } = await startSite({ processes: 0 });
  const PORT = String(await freePort());
  // Where there is no /dev/full, a file opened for reading refuses each line as well.
  const script = 'if [ -c /dev/full ]; then exec "$@" > /dev/full; else exec "$@" 1< city.yaml; fi';
  const child = spawn('sh', ['-c', script, 'sh', process.execPath, resolve('dist/tanker.js'), 'serve'], {
    cwd,
    env: { ...env, PORT, PATH: process.env.PATH },
  });
  const exited = once(child, 'exit');
  onTestFinished(() => void child.kill('SIGKILL'));
  const nobody = caller(`http://127.0.0.1:${PORT}`);
  await expect.poll(() => nobody.get('/health')).toEqual({ status: 'ok' });
  for (let calls = 0; calls < 100; calls++) await nobody.get('/city');
  child.kill('SIGTERM');
  expect(await exited).toEqual([0, null]);
});
