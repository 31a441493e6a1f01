import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { writeCity } from '../support/city';
import { tanker } from '../support/command';
import { sms } from '../support/providers';
import { startSite } from '../support/site';

test('a running service takes up a new city file, and has no demo route', async () => {
  const site = await startSite();
  expect(
    (
      await site.run(
        'load',
        writeCity(site.cwd, (city) => (city.name = 'Hyderabad')),
      )
    ).stdout,
  ).toContain('Loaded Hyderabad');
  await expect.poll(() => site.nobody.get('/city')).toMatchObject({ name: 'Hyderabad', demo: false });
  expect((await site.nobody.call('GET', '/demo')).status).toBe(404);
});

test('tanker close closes an open request as admin and texts the consumer', async () => {
  const site = await startSite();
  const { owner, request } = await site.trip('dispatched');
  expect(await site.run('close', request.requestNo, '--reason', ' ')).toMatchObject({
    status: 1,
    stderr: 'Enter the reason.\n',
  });
  expect(await site.run('close', 'R-999999', '--reason', 'x')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('There is no request R-999999'),
  });
  expect((await site.run('close', request.requestNo.toLowerCase(), '--reason', 'The hydrant is shut')).status).toBe(0);
  expect(await owner.read(request)).toMatchObject({
    status: 'closed',
    closeReason: 'admin',
    closeNote: 'The hydrant is shut',
  });
  await expect.poll(() => site.providers.textsAbout(request).at(-1)).toContain('The hydrant is shut');

  const cancelled = await owner.book();
  await owner.act(cancelled, 'cancel');
  expect(await site.run('close', cancelled.requestNo, '--reason', 'x')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('is cancelled'),
  });
});

test('tanker serve refuses to start without its settings or a city', async () => {
  const site = await startSite({ processes: 0 });
  const { stderr, status } = await tanker(['serve'], { cwd: site.cwd, env: { TANKER_SECRET: 'short' } });
  expect([status, stderr]).toEqual([
    1,
    expect.stringMatching(/TANKER_SECRET must have 32.*\nINFOBIP_URL is not set.\nINFOBIP_KEY is not set/),
  ]);
  await site.db.deleteFrom('city').execute();
  expect(await site.run('serve')).toMatchObject({ status: 1, stderr: 'No city is loaded. Run: tanker load FILE\n' });
});

test('while the SMS provider hangs, requests move and auto-close runs', async () => {
  const site = await startSite();
  const [waiting, moving] = [await site.trip('delivered'), await site.trip()];
  await expect.poll(() => site.providers.textsAbout(waiting.request)).toHaveLength(3);
  site.providers.answers.sms = 'hang';
  const hung = site.providers.calls.sms.length;

  // An attempt is counted when it times out, so zero attempts shows that nothing here waited for one.
  const unfinished = { kind: 'accepted', status: 'queued', attempts: 0, delivery: 'unknown' };
  expect((await moving.desk.act(moving.request, 'accept')).body.messages).toEqual([unfinished]);
  await expect.poll(() => site.providers.calls.sms.length).toBeGreaterThan(hung);
  site.skip(DAY);
  await expect.poll(async () => (await waiting.owner.read(waiting.request)).closeReason).toBe('auto');
  expect((await moving.desk.read(moving.request)).messages).toEqual([unfinished]);
});

test('on SIGTERM the service finishes the call under way, then exits cleanly', async () => {
  const site = await startSite();
  const resident = await site.resident();
  site.providers.answers.route = 'hang';
  const quote = resident.quote();
  await expect.poll(() => site.providers.calls.route).toHaveLength(1);
  const stopped = site.servers[0].stop('SIGTERM');
  await expect.poll(site.servers[0].output).toContain('stopping');
  site.providers.dropConnections();
  expect((await quote).body.estimate).toBe(true);
  expect(await stopped).toBe(0);
});

test('logs are JSON lines with no code, token, key or phone number', async () => {
  const site = await startSite();
  Object.assign(site.providers.answers, { places: 'drop', route: 'drop' });
  const { owner, desk, request } = await site.trip('dispatched');
  await desk.get(`/requests?q=${owner.mobile.slice(1)}`);
  await owner.get(`/geo/search?q=${owner.mobile.slice(1)}`);
  await owner.call('GET', `/no-such-page/${owner.mobile}`);
  await expect.poll(() => site.providers.textsAbout(request)).toHaveLength(2);
  site.providers.answers.sms = { ...sms.serverError, body: { errorCode: 'E', description: owner.mobile } };
  await desk.act(request, 'deliver');
  await expect.poll(site.servers[0].output).toContain('a text could not be sent');
  await site.servers[0].stop();

  const lines = site.servers[0]
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ method: 'GET', route: '/requests', status: 200 }));
  const logged = JSON.stringify(lines.map((line) => ({ ...line, time: 0, pid: 0, hostname: '' })));
  const { INFOBIP_KEY, GOOGLE_MAPS_KEY, TANKER_SECRET } = site.env;
  const phones = [owner.mobile, desk.mobile, desk.crew.driver.phone].map((phone) => phone.slice(3));
  for (const secret of [
    site.providers.lastCode(owner.mobile),
    owner.token,
    desk.token,
    INFOBIP_KEY,
    GOOGLE_MAPS_KEY,
    TANKER_SECRET,
    ...phones,
  ]) {
    expect(logged).not.toContain(secret);
  }
});

test('the browser build is served with security headers, compression and caching', async () => {
  const site = await startSite();
  const get = (path) => fetch(site.servers[0].url + path, { headers: { 'accept-encoding': 'gzip' } });
  const page = await get('/');
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringMatching(/default-src 'self'.*frame-ancestors 'none'/),
    'x-content-type-options': 'nosniff',
  });
  const html = await page.text();
  expect(await (await get('/app/requests/some-id')).text()).toBe(html);
  const script = await get(/\/app\/assets\/index[^"]+\.js/.exec(html)[0]);
  expect(Object.fromEntries(script.headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  const missing = await get('/app/assets/gone.js');
  expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-store']);
  expect(await (await get('/app/..%2ftanker.js')).text()).toBe(html);
  expect((await get('/city')).headers.get('cache-control')).toBe('no-store');
});
