// What a resident sees before, between and after bookings.
import { expect, test } from 'vitest';
import { limits } from '../../domain/limits';
import { DAY } from '../../domain/time';
import { openApp, useChromium } from '../support/browser';
import { startDemo } from '../support/demo';
import { pins } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const looks = ['light', 'dark'];

test.each(looks)('Register shows the map on a small phone, then the new number: %s', async (colorScheme) => {
  const world = await startWorld();
  const check = inspector(colorScheme);
  const app = await openApp(world.url, {
    as: await world.signIn(),
    colorScheme,
    viewport: { width: 320, height: 568 },
  });
  await check(app, 'register-small', 'NIPA hydrant');
  const map = await app.role('group', 'Map').boundingBox();
  const footer = await app.text('Place the pin on the map to continue.').boundingBox();
  expect(footer.y - map.y).toBeGreaterThan(200);

  await app.pinBySearch('Clifton');
  await app.type('Full name', 'Resident');
  await app.type('Address', 'House 5');
  await app.tap('Register');
  await check(app, 'registered', 'You are registered');
  const [{ consumerNo }] = await world.rows('consumers');
  for (const words of [new RegExp(`^${consumerNo}$`), `Consumer ${consumerNo}`, /^Karachi$/]) await app.sees(words);
});

test.each(looks)('the same address, size and note are booked again in 2 taps: %s', async (colorScheme) => {
  const world = await startWorld({ city: (city) => (city.utility = 'City Water Board') });
  const owner = await world.resident({ pin: pins.west });
  const shop = await owner.ok('POST', '/addresses', { label: 'Shop', text: 'Shop 4', ...pins.east });
  const { quoteId } = (await owner.quote({ addressId: shop.id, tankerSize: 2000 })).body;
  await owner.act(await owner.book({ quoteId, note: 'Ring twice' }), 'cancel', {});
  const check = inspector(colorScheme);
  const app = await openApp(world.url, { as: owner, colorScheme });
  await app.sees('City Water Board');
  await check(app, 'home-again', 'Book the same again');

  await app.tap('Book the same again');
  await check(app, 'again', 'Confirm for Rs 3,700');
  await app.role('radio', /1,000 gallons\s*Rs 2,700/).waitFor();
  await app.tap('Confirm for Rs 3,700');
  await check(app, 'booked', 'Waiting for the hydrant');
  expect(app.taps).toBe(2);
  const same = { addressId: shop.id, tankerSize: 2000, note: 'Ring twice', totalCharge: 3700 };
  expect((await owner.get('/requests')).items).toMatchObject([same, same]);
});

test('a size that cannot come this far says so, and cannot be chosen', async () => {
  const world = await startWorld({ city: (city) => (city.hydrants[0].tariffs[1].maxKm = 10) });
  const app = await openApp(world.url, { as: await world.resident() });
  await app.tap('Request tanker');
  expect(await app.role('radio', /2,000 gallons\s*Too far/).isDisabled()).toBe(true);
});

test.each(looks)('Home offers the way out of a forgotten dispatch, and history is plain: %s', async (colorScheme) => {
  const world = await startWorld();
  const { owner } = await world.trip('dispatched');
  await world.pass(DAY);
  const check = inspector(colorScheme);
  const app = await openApp(world.url, { as: owner, colorScheme });
  await check(app, 'home-forgotten', 'no delivery has been recorded');
  await app.seesNo('on its way');
  await app.tap('Confirm or report');
  await app.tap('Not received');
  await app.tap('Send complaint');
  await app.sees('Reported as not received');
  await app.back();
  await app.tab('Requests');
  await app.role('button', /R-100001.*Not received.*Tue 5 Jan, /).waitFor();
  await app.tab('Open');
  await check(app, 'none-open', 'Your earlier requests are under Closed.');
});

test('a request from another year says its year', async () => {
  const world = await startWorld();
  world.setTime('2026-12-28T05:00:00Z');
  const owner = await world.resident();
  await owner.act(await owner.book(), 'cancel', {});
  world.setTime('2027-01-02T05:00:00Z');
  const app = await openApp(world.url, { as: owner });
  await app.tap(/R-100001.*Tue 29 Dec 2026/);
  await app.sees('Progress');
  await app.sees('Tue 29 Dec 2026');
});

test('a rise is warned of where routing has failed', async () => {
  const world = await startWorld();
  world.providers.answers.route = { status: 500, body: {} };
  const app = await openApp(world.url, { as: await world.resident() });
  await app.tap('Request tanker');
  await app.isEnabled(/Confirm for about/);
  await app.sees('It can rise by 20%');
});

test.each(looks)('the demo draws its city, and with no routing warns of no rise: %s', async (colorScheme) => {
  const demo = await startDemo();
  const check = inspector(colorScheme);
  const app = await openApp(demo.url, { colorScheme });
  await app.tap('Sample resident');
  await app.tap('Use this code');
  await app.tap('Request tanker');
  await check(app, 'demo-sizes', 'Confirm for Rs 1,390');
  await app.seesNo('can rise');
  await app.tap('Add address');
  await app.role('group', 'Map').scrollIntoViewIfNeeded();
  await check(app, 'demo-map', 'NIPA hydrant');
  expect(await app.role('group', 'Map').locator('.leaflet-overlay-pane path').count()).toBe(8);
  await app.back();
  await app.tap('Confirm for Rs 1,390');
  await app.sees('Pay the driver this amount in cash');
  await app.seesNo('can rise');
});

test('the only address cannot be deleted, nor an eleventh begun', async () => {
  const world = await startWorld();
  const owner = await world.resident();
  const app = await openApp(world.url, { as: owner });
  await app.tab('Profile');
  await app.tap(/Default/);
  await app.sees('This is your only address');
  await app.isDisabled('Delete address');
  await app.back();

  for (let count = 2; count <= limits.addresses; count++)
    await owner.ok('POST', '/addresses', { label: `Shop ${count}`, text: `Shop ${count}, Main Road`, ...pins.east });
  await app.sees('You can keep up to 10 addresses');
  await app.isDisabled('Add address');
  await app.tab('Home');
  await app.tap('Request tanker');
  await app.sees('Tanker size');
  await app.isDisabled('Add address');
});
