// How the browser's app comes in, piece by piece, over a link that can fail.
import { expect, onTestFinished, test } from 'vitest';
import { openApp, useChromium } from '../support/browser';
import { startLink } from '../support/link';
import { startWorld } from '../support/world';

useChromium();

/** A new resident's app, opened over a link that is in this state for these calls. */
async function open(state, pattern, options) {
  const world = await startWorld();
  const link = await startLink(world.url);
  onTestFinished(link.stop);
  link.set(state, pattern);
  return { link, app: await openApp(link.url, { as: await world.resident(), ...options }) };
}

test("Home's calls are made while its code is still on the way, and its list is read once", async () => {
  const { app, link } = await open('late', /assets\/App/);
  const reads = ['GET /city?brief=true', 'GET /me', 'GET /requests?limit=20', 'GET /addresses'];
  const answered = () => app.page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  await expect.poll(answered).toEqual(expect.arrayContaining(reads.map((call) => call.replace('GET ', link.url))));
  link.set('late', /^GET \/(?!app)/);
  await app.sees('No open request');
  await app.sees('House 1, Street 2');
  link.set('up');
  await expect.poll(() => link.calls.some((call) => call.endsWith('wait=true'))).toBe(true);
  expect(link.calls.filter((call) => call === 'GET /requests?limit=20')).toHaveLength(1);
});

test('a start that fails offers to try again', async () => {
  const { app, link } = await open('down', /assets\/App/);
  await app.sees('Try again');
  link.set('up');
  await app.tap(/^Try again/, 'link');
  await app.sees('No open request');
});

test('Home shows without the other screens, which can be tried again', async () => {
  const { app, link } = await open('down', /assets\/residentScreens/, { serviceWorkers: 'block' });
  await app.sees('No open request');
  await app.tab('Profile');
  await app.sees('This could not be loaded');
  // A second failure loads the page afresh, on the same screen.
  await Promise.all([app.page.waitForEvent('load'), app.tap('Try again')]);
  await app.sees('This could not be loaded');
  link.set('up');
  await app.tap('Try again');
  await app.sees('Test resident');
});

test('a resident who has seen only Home can open the other screens with no signal', async () => {
  const { app, link } = await open('up');
  await app.page.waitForFunction(() => navigator.serviceWorker.controller && /"tariffs"/.test(sessionStorage.cache));
  const devtools = await app.context.newCDPSession(app.page);
  await devtools.send('Network.clearBrowserCache');
  link.set('down');
  for (const [path, words] of [
    ['requests', 'No requests yet'],
    ['profile', 'Test resident'],
    ['new-request', '1,000 gallons'],
    ['new-complaint', 'What happened?'],
    ['name', 'Full name'],
  ]) {
    await app.page.goto(`${link.url}/app/${path}`);
    await app.sees(words);
  }
});
