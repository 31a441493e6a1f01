import { expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { openApp, useChromium } from '../support/browser';
import { listen } from '../support/http';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

useChromium();

const rows = (app) => app.role('button', /^R-\d+/).count();

test('the queue pages, filters by status and day, and searches every state', async () => {
  const world = await startWorld();
  for (let count = 0; count < 21; count++) await world.trip();
  await (await world.resident()).book({ preferredDate: '2027-01-08' });
  const { desk } = await world.trip('dispatched', { mobile: '+923001234567' });
  const app = await openApp(world.url, { as: desk });
  await app.sees('R-100001');
  await app.scrollUntil(app.text('R-100022'));
  await app.tap('Any day');
  await app.choose('Fri 8 Jan');
  await expect.poll(() => rows(app)).toBe(1);
  await app.tab(/^Accepted/);
  await app.sees('No accepted requests');
  await app.type(/Search by/, '0300-1234567');
  await app.sees('R-100023');
  await app.type(/Search by/, '0300');
  await app.sees('No match');
});

test('Mark delivered first names the request and the address', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('dispatched');
  const app = await openApp(world.url, { as: desk });
  await app.tab(/^Dispatched/);
  await app.tap(/R-100001/);
  await app.tap('Mark delivered');
  expect(await app.page.getByRole('dialog').innerText()).toMatch(/R-100001[^]*House 1, Street 2/);
  await app.tap('Go back');
  expect((await desk.read(request)).status).toBe('dispatched');
  await app.tap('Mark delivered');
  await app.tap('Mark delivered');
  await expect.poll(async () => (await desk.read(request)).status).toBe('delivered');
  await app.page.goBack();
  await app.sees('No dispatched requests');
});

test('a clerk swaps the crew of one request, and rejects another with a reason', async () => {
  const world = await startWorld();
  const [{ desk, request }, second] = [await world.trip('dispatched'), await world.trip()];
  let relief;
  for (let count = 0; count < 12; count++) relief = await desk.newCrew();
  const app = await openApp(world.url, { as: desk });
  await app.tap(/R-100002/);
  await app.tap('Reject');
  await app.tap('Reject request');
  await app.sees('Enter the reason.');
  await app.type('Reason', 'The lane is too narrow');
  await app.tap('Reject request');
  await app.sees('Rejected by the hydrant');
  await (await openApp(world.url, { as: second.owner })).sees('Rejected');

  await app.back();
  await app.tab(/^Dispatched/);
  await app.tap(/R-100001/);
  await app.tap('Change tanker or driver');
  await app.type('Find a driver', relief.driver.name.toUpperCase());
  await app.choose(relief.driver.name);
  await app.tap('Assign');
  await app.sees(relief.driver.phone);
  expect(await desk.read(request)).toMatchObject({ status: 'dispatched', driverId: relief.driver.id });
});

test('a clerk sees that a text failed, and that a request was cancelled under them', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('accepted');
  world.providers.answers.sms = sms.noCredit;
  for (const span of [0, 3 * MINUTE, 6 * MINUTE]) await world.pass(span);
  const app = await openApp(world.url, { as: desk });
  await app.page.goto(`${world.url}/app/requests/${request.id}`);
  await app.sees('The last text has not reached the consumer. Call them.');
  await app.sees('Failed after 3 tries');
  await owner.act(request, 'cancel');
  await app.sees('Cancelled before dispatch');
  expect(await app.role('button', 'Dispatch').count()).toBe(0);
});

test('the fleet: add, edit and deactivate, after which a driver is not offered', async () => {
  const world = await startWorld();
  const { desk } = await world.trip('accepted');
  const app = await openApp(world.url, { as: desk });
  await app.tab('Fleet');
  await app.tap('Add tanker');
  await app.type('Number plate', desk.crew.tanker.plateNo);
  await app.tap('Save');
  await app.sees('already in the fleet');
  await app.type('Number plate', 'ju-77');
  await app.choose(/2,000/);
  await app.tap('Save');
  await app.role('button', /JU-77.*2,000 gallons/).waitFor();
  await app.tab('Drivers');
  await app.tap(new RegExp(desk.crew.driver.name));
  await app.type("Driver's name", 'Retired driver');
  await app.choose('Deactivated');
  await app.tap('Save');
  await app.role('button', /Retired driver.*Deactivated/).waitFor();
  await app.tab('Queue');
  await app.tab(/^Accepted/);
  await app.tap(/R-100001/);
  await app.sees('There is no active driver.');
  await app.seesNo('JU-77');
});

test('the map is fetched on demand, shows place names as text, and can be retried', async () => {
  const world = await startWorld({
    city: (city) => (city.places = [{ text: '<img src=x> Town', lat: 24.935, lng: 67.12 }]),
  });
  const app = await openApp(world.url, { as: (await world.trip()).desk, serviceWorkers: 'block' });
  await app.sees('R-100001');
  expect(
    await app.page.evaluate(
      () => performance.getEntriesByType('resource').filter(({ name }) => /leaflet/i.test(name)).length,
    ),
  ).toBe(0);
  await app.page.route('**/LeafletMap*', (route) => route.abort());
  await app.tap(/R-100001/);
  await app.sees('The map could not be loaded');
  await app.page.unrouteAll();
  await app.tap('Try again');
  await app.sees('<img src=x> Town');
  expect(
    await app.page
      .locator('.leaflet-pane')
      .first()
      .evaluate((pane) => getComputedStyle(pane).position),
  ).toBe('absolute');
});

test('with TILE_URL set, the map loads its tiles with a Referer and shows their credit', async () => {
  const referers = [];
  const tiles = await listen((request, response) => {
    referers.push(request.headers.referer);
    response.setHeader('content-type', 'image/svg+xml').end('<svg xmlns="http://www.w3.org/2000/svg"/>');
  });
  onTestFinished(tiles.stop);
  const world = await startWorld({ env: { TILE_URL: `${tiles.url}/{z}/{x}/{y}.png` } });
  const app = await openApp(world.url, { as: (await world.trip()).desk });
  await app.tap(/R-100001/);
  await app.sees('OpenStreetMap contributors');
  await expect.poll(() => referers).toContain(`${world.url}/`);
  expect(app.errors).toEqual([]);
});
