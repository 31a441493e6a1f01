import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../domain/time';
import { openLinkedApp, useChromium } from '../support/browser';
import { startWorld } from '../support/world';

useChromium();

const savedCache = (app) => app.page.evaluate(() => sessionStorage.getItem('cache') ?? '');

/** A resident with a closed request and a complaint, whose app has been opened on Home only. */
async function start() {
  const world = await startWorld();
  const { owner, request } = await world.trip('delivered', { name: 'First owner' });
  await owner.act(request, 'confirm');
  await owner.complain();
  const { app, link } = await openLinkedApp(world, { as: owner });
  await expect.poll(() => savedCache(app)).toMatch(/^(?=.*C-10001)(?=.*"state":"closed")(?=.*"tariffs")/);
  return { world, link, owner, app };
}

test('in airplane mode Requests shows the cached list and a banner, and submit is disabled', async () => {
  const { app, link } = await start();
  link.set('down');
  await app.context.setOffline(true);
  await app.tab('Requests');
  await app.sees('You are offline');
  await app.sees('Last updated less than a minute ago.');
  await app.isDisabled('Request tanker');
  await app.tab('Closed');
  await app.tap(/R-100001/);
  await app.sees('Confirmed as received');
  await app.isDisabled('Complain');
  await app.back();
  await app.tab(/Complaints$/);
  await app.isDisabled('New complaint');
  await app.tap(/C-10001/);
  await app.sees('The tanker came hours late.');
  await app.isDisabled('Send reply');

  link.set('up');
  await app.context.setOffline(false);
  await app.seesNo('You are offline');
  await app.isEnabled('Send reply');
});

test('the cache holds over repeated offline starts, and the banner gives its age', async () => {
  const { app, link } = await start();
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  link.set('down');
  const savedAt = Date.now();
  for (const [later, age] of [
    [3.5 * HOUR, '3 hours ago'],
    [3.5 * DAY, '3 days ago'],
    [9.5 * DAY, '9 days ago'],
  ]) {
    await app.page.clock.setSystemTime(savedAt + later);
    await app.page.reload();
    await app.tab('Profile');
    await app.sees('First owner');
    await app.sees(`Last updated ${age}.`);
    await app.tab('Requests');
    await app.sees('R-100001');
    // Lets the save that follows the failed refetches happen.
    await app.page.waitForTimeout(600);
  }
});

test('Home on a later start is drawn from cache before any reply', async () => {
  const { app, link } = await start();
  link.set('hang');
  await app.page.reload();
  await app.role('button', /R-100001/).waitFor();
  await app.sees('House 1, Street 2');
  expect(await app.text('You are offline').count()).toBe(0);
});

test('when the API hangs, the banner is up within 10 s, what was typed is kept, and nothing is queued', async () => {
  const { world, app, link } = await start();
  await app.page.clock.install();
  await app.tab(/Complaints$/);
  await app.tap('New complaint');
  await app.choose('Overcharged');
  await app.type('What happened?', 'The driver asked for double.');
  link.set('hang');
  await app.page.clock.pauseAt(Date.now() + 60_000);
  await app.tap('Send complaint');
  await app.page.clock.runFor(10_000);
  await app.sees('You are offline');
  await app.page.clock.resume();
  await app.isDisabled('Send complaint');
  expect(await app.field('What happened?').inputValue()).toBe('The driver asked for double.');

  link.set('up');
  await app.seesNo('You are offline');
  expect(await world.rows('complaints')).toHaveLength(1);
  await app.tap('Send complaint');
  await app.sees('C-10002');
});

test.each(['sign-out', 'a 401'])("after %s nothing of one account's shows to the next", async (how) => {
  const { world, app, owner } = await start();
  if (how === 'a 401') {
    await owner.post('/auth/sign-out');
    await app.page.reload();
  } else {
    await app.tab('Profile');
    await app.tap('Sign out');
    await app.tap('Sign out');
  }
  await app.sees('Send code');
  await expect.poll(async () => (await owner.call('GET', '/me')).status).toBe(401);
  await app.page.waitForTimeout(600);
  expect(await app.page.evaluate(() => [sessionStorage.length, localStorage.length])).toEqual([0, 0]);

  const next = await world.resident({ name: 'Second owner' });
  await world.pass(HOUR);
  await app.signIn(next.mobile, () => world.providers.lastCode(next.mobile));
  await app.sees('No open request');
  await app.tab('Requests');
  await app.sees('No requests yet');
  await expect.poll(() => savedCache(app)).toContain('Second owner');
  expect(await savedCache(app)).not.toMatch(/First owner|R-100001|C-10001/);
});
