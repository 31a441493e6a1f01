import { expect, test } from 'vitest';
import { HOUR, SECOND } from '../../domain/time';
import { hashToken } from '../../server/auth/tokens';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { follow } from '../support/follower';
import { startWorld } from '../support/world';

useChromium();

async function longQueue(count) {
  const world = await startWorld({ env: { CODES_PER_IP_HOUR: '999' } });
  const trips = [];
  while (trips.length < count) trips.push(await world.trip());
  return { world, trips, desk: trips[0].desk };
}

const savedCache = (app) => app.page.evaluate(() => sessionStorage.getItem('cache') ?? '');
const row = (app, number) => app.role('button', new RegExp(`^R-${100_000 + number}`));

async function scrollTo(app, number) {
  await app.scrollUntil(row(app, number));
  await row(app, number).scrollIntoViewIfNeeded();
}

test("a colleague's change reaches a long queue without its pages being read again", async () => {
  const { world, trips, desk } = await longQueue(75);
  const { app, link } = await openLinkedApp(world, { as: desk });
  await scrollTo(app, 75);
  link.calls.length = 0;
  await desk.act(trips[73].request, 'accept');
  await expect.poll(() => row(app, 74).count()).toBe(0);
  await world.trip();
  await row(app, 76).waitFor();
  const reads = () =>
    link.calls.filter((call) => !call.startsWith('GET /changes')).map((call) => call.replace(/&ids=[\w-]+$/, '&ids'));
  await expect
    .poll(() => reads().sort())
    .toEqual([
      ...Array(2).fill('GET /requests/counts'),
      ...Array(2).fill('GET /requests?status=pending&order=due&ids'),
    ]);
});

test('a queue whose loaded rows have all been accepted goes on to the next', async () => {
  const { world, trips, desk } = await longQueue(22);
  const app = await openApp(world.url, { as: desk });
  await row(app, 1).waitFor();
  for (const { request } of trips.slice(0, 20)) await desk.act(request, 'accept');
  await row(app, 22).waitFor();
  await expect.poll(() => app.role('button', /^R-/).count()).toBe(2);
});

test('each list keeps its own place through a search, another filter, another tab and an opened request', async () => {
  const { world, trips, desk } = await longQueue(60);
  for (const { request } of trips.slice(50)) await desk.act(request, 'accept');
  const app = await openApp(world.url, { as: desk });
  await scrollTo(app, 43);
  await row(app, 43).hover();
  const top = async (number) => Math.round((await row(app, number).boundingBox()).y);
  const place = await top(43);

  await app.tab(/^Accepted/);
  expect(await top(51)).toBeGreaterThan(100);
  await app.tab(/^Pending/);
  await app.type(/Search by/, '100007');
  await row(app, 7).waitFor();
  await app.tap('Clear search');
  await app.tab('Fleet');
  await app.tab('Queue');
  await expect.poll(() => top(43)).toBe(place);
  await row(app, 43).click();
  await app.isEnabled('Accept');
  await app.back();
  await expect.poll(() => top(43)).toBe(place);
});

test('offline, every screen shows the state that Home showed', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('accepted');
  const { app, link } = await openLinkedApp(world, { as: owner });
  await app.tab('Requests');
  await app.tap(/R-100001.*Accepted/);
  await app.back();
  await app.tab('Home');
  await desk.advance(request, 'dispatched');
  await app.sees('Your tanker is on its way');
  link.set('down');
  await app.context.setOffline(true);
  await app.tab('Requests');
  await app.tab('Open');
  await app.tap(/R-100001.*Dispatched/);
  await app.sees(desk.crew.driver.phone);
});

test('the banner stays while real calls fail, though the health check and the news get through', async () => {
  const world = await startWorld();
  const { app, link } = await openLinkedApp(world, { as: (await world.trip()).owner });
  await app.sees('Waiting for the hydrant');
  link.set('down', /^GET \/requests/);
  await app.tap('View details');
  await app.sees('You are offline');
  await app.page.evaluate(() => {
    const note = () => (window.hasCleared ||= !document.body.textContent.includes('You are offline'));
    new MutationObserver(note).observe(document.body, { childList: true, subtree: true });
  });
  link.calls.length = 0;
  await expect.poll(() => link.calls.filter((call) => call.startsWith('GET /requests')).length).toBeGreaterThan(4);
  expect(await app.page.evaluate(() => window.hasCleared)).toBeFalsy();
  link.set('up');
  await app.seesNo('You are offline');
});

test('a proxy that cuts waiting calls short raises no banner, and changes still arrive', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  const { app, link } = await openLinkedApp(world, { as: owner });
  await app.sees('Waiting for the hydrant');
  link.set('down', /wait=true/);
  await desk.advance(request, 'accepted');
  await app.sees('The hydrant has accepted');
  expect(await app.text('You are offline').count()).toBe(0);
});

test('lists whose first fetch failed are fetched again, and so are there offline', async () => {
  const world = await startWorld();
  const owner = await world.resident();
  await owner.complain();
  const { app, link } = await openLinkedApp(world);
  link.set('down', /^GET \/complaints/);
  await app.becomes(owner);
  await expect.poll(() => link.calls).toContain('GET /complaints?limit=20');
  link.set('up');
  await expect.poll(() => savedCache(app)).toContain('C-10001');
});

test('an app whose account has too many waits stays online, pauses, and then hears what it missed', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  await world.pass(HOUR);
  // Other windows of the same mobile. They are of no consumer, so that no news ends their waits.
  const other = await world.signIn(owner.mobile);
  await world.ctx.transact((trx) =>
    trx
      .updateTable('sessions')
      .set({ role: 'choosing', consumerId: null })
      .where('tokenHash', '=', hashToken(other.token))
      .execute(),
  );
  const next = await follow(other);
  async function keepWaiting() {
    for (;;) await next(true);
  }
  for (let window = 0; window < 20; window++) keepWaiting().catch(() => {});

  const { app, link } = await openLinkedApp(world, { as: owner });
  await app.sees('Waiting for the hydrant');
  await expect.poll(() => world.logs.join()).toContain('"route":"/changes","status":429');
  await app.page.evaluate(() => {
    const note = () => (window.wasOffline ||= document.body.textContent.includes('You are offline'));
    new MutationObserver(note).observe(document.body, { childList: true, subtree: true });
  });
  const refusedAt = Date.now();
  await desk.advance(request, 'accepted');
  await app.sees('The hydrant has accepted');
  // It was told to pause for 10 seconds. After other failures it pauses for 2.
  expect(Date.now() - refusedAt).toBeGreaterThan(4 * SECOND);
  expect(link.calls.filter((call) => call.endsWith('wait=true')).length).toBeLessThanOrEqual(2);
  expect(await app.page.evaluate(() => window.wasOffline)).toBeFalsy();
});
