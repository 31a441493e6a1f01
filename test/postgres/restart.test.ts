import { execFileSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { refusal } from '../support/people';
import { postgresProgram, startPostgres } from '../support/postgres';
import { scratchDatabase } from '../support/scratch';
import { startSite } from '../support/site';

test('the service outlives a database crash under load, says so meanwhile, and recovers by itself', async () => {
  const cluster = await startPostgres();
  onTestFinished(cluster.stop);
  const site = await startSite({ cluster: cluster.url });
  const { owner, desk, request } = await site.trip('accepted');
  const during = Array.from({ length: 200 }, () => owner.call('PATCH', `/consumers/${owner.id}`, { name: 'Busy' }));
  await during[0];
  cluster.crash();
  for (const { status } of await Promise.all(during)) expect(status).toBeOneOf([200, 503]);
  expect(await site.nobody.call('GET', '/health')).toMatchObject(refusal(503, 'unavailable'));

  cluster.start();
  await expect.poll(async () => (await site.nobody.call('GET', '/health')).status).toBe(200);
  await desk.advance(request, 'dispatched');
  await expect.poll(() => site.providers.textsAbout(request).at(-1)).toContain('on its way');
});

test('a pg_dump restores as a working service', async () => {
  const site = await startSite();
  const { owner, request } = await site.trip('delivered');
  const copy = await scratchDatabase(site.cwd);
  const run = (program, ...args) => execFileSync(postgresProgram(program), args, { cwd: site.cwd });
  run('pg_dump', '--format=custom', '--file=backup', site.env.DATABASE_URL);
  run('pg_restore', `--dbname=${copy}`, 'backup');
  await site.servers[0].stop();
  site.servers[0] = await site.serve({ DATABASE_URL: copy });
  expect((await owner.act(request, 'confirm')).body.status).toBe('closed');
  expect((await owner.book()).requestNo).toBe('R-100002');
});
