// The basic journeys of a resident and a clerk, on screen.
import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { openApp, useChromium } from '../support/browser';
import { pins } from '../support/city';
import { startWorld } from '../support/world';

useChromium();

const MOBILE = '+923001234567';

test('an unknown number signs in, registers with a pin and finds Home empty', async () => {
  const world = await startWorld();
  const geolocation = { latitude: pins.east.lat, longitude: pins.east.lng };
  const app = await openApp(world.url, { permissions: ['geolocation'], geolocation });
  await app.signIn('0300 1234567', () => world.providers.lastCode(MOBILE));
  await app.type('Full name', 'New resident');
  await app.type('Address', 'House 5');
  await app.tap('Place pin here');
  await app.tap('Register');
  await app.sees('No open request');
  expect(await world.rows('consumers')).toMatchObject([
    { name: 'New resident', mobile: MOBILE, consumerNo: expect.stringMatching(/^\d{8}$/) },
  ]);
  expect(await world.rows('addresses')).toMatchObject([
    { lat: expect.closeTo(pins.east.lat, 3), lng: expect.closeTo(pins.east.lng, 3) },
  ]);
  expect(app.errors).toEqual([]);
});

test('an existing consumer on a new device gets their profile without registering', async () => {
  const world = await startWorld();
  const { consumerNo } = await world.resident({ mobile: MOBILE, name: 'Known resident' });
  await world.pass(MINUTE);
  const app = await openApp(world.url);
  await app.signIn('۰۳۰۰۱۲۳۴۵۶۷', () => world.providers.lastCode(MOBILE));
  await app.tab('Profile');
  await app.sees('Known resident');
  await app.sees(consumerNo);
});

test('inside a zone, at 12 km, New request shows 2,700 and names the hydrant', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.resident({ pin: pins.west }) });
  await app.tap('Request tanker');
  for (const shown of [/^Rs 2,700$/, 'Rs 2,000', /^Rs 700$/, '12 km', 'Sakhi Hassan']) await app.sees(shown);
});

test('outside all zones, "Area not served" appears and nothing is saved', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.resident({ pin: pins.desert }) });
  await app.tap('Request tanker');
  await app.sees('Area not served');
  await app.isDisabled('Confirm');
  expect([await world.rows('requests'), await world.rows('quotes')]).toEqual([[], []]);
});

test('with a Pending request, "Request tanker" is disabled, until it is cancelled', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: (await world.trip()).owner });
  await app.sees('Pending');
  await app.isDisabled('Request tanker');
  await app.tap('View details');
  await app.tap('Cancel request');
  await app.tap('Cancel request');
  await app.sees('Cancelled before dispatch');
  await app.back();
  await app.tap('Request tanker');
  await app.tap('Confirm for Rs 2,700');
  await app.sees('R-100002');
});

test("Dispatch is refused without a driver, then succeeds and texts the driver's phone", async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  const { tanker, driver } = desk.crew;
  const app = await openApp(world.url, { as: desk });
  await app.tap(/R-100001/);
  await app.button('Call consumer').scrollIntoViewIfNeeded();
  await app.tap('Accept');
  await expect.poll(async () => (await app.role('radio', tanker.plateNo).boundingBox()).y).toBeGreaterThan(0);
  await app.choose(tanker.plateNo);
  await app.tap('Dispatch');
  await app.sees('Choose a driver first.');
  expect((await desk.read(request)).status).toBe('accepted');
  await app.choose(driver.name);
  await app.tap('Assign');
  await app.isDisabled('Assigned');
  await app.tap('Dispatch');
  await app.tap('Send anyway');
  await app.isEnabled('Mark delivered');
  await world.runJobs();
  expect(world.providers.textsTo(owner.mobile).filter((text) => text.includes(driver.phone))).toHaveLength(1);
});

test('Not received closes the request as disputed, and both sides see its complaint', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('delivered');
  const resident = await openApp(world.url, { as: owner });
  await resident.tap('Confirm or report');
  await resident.tap('Not received');
  await resident.tap('Send complaint');
  await resident.sees('Reported as not received');
  expect(await owner.read(request)).toMatchObject({ status: 'closed', closeReason: 'disputed' });
  await resident.back();
  for (const app of [resident, await openApp(world.url, { as: desk })]) {
    await app.tab(/Complaints$/);
    await app.tap(/Not delivered.*R-100001/);
    await app.sees('The water for request R-100001 was not received.');
  }
});

test('with location denied, search places the pin, and saving is blocked until it does', async () => {
  const world = await startWorld();
  const resident = await world.resident();
  const app = await openApp(world.url, { as: resident, permissions: [] });
  await app.tap('Request tanker');
  await app.tap('Add address');
  await app.sees('Your location is not available');
  await app.type('Address', 'Flat 3, Sea View');
  await app.type('Label', 'Flat');
  await app.isDisabled('Save address');
  await app.type('Find your area', 'clif');
  await app.tap('Search');
  await app.tap('Clifton');
  await app.isDisabled('Save address');
  await app.tap('Place pin here');
  await app.tap('Save address');
  await app.sees('Sakhi Hassan');
  await app.tap(/Confirm for/);
  await app.sees('Waiting for the hydrant');
  expect(await world.rows('requests')).toMatchObject([
    { addressSnapshot: 'Flat 3, Sea View', lat: expect.closeTo(24.81, 3), lng: expect.closeTo(67.03, 3) },
  ]);
  expect(world.providers.calls.places).toEqual([]);
});

test('editing the default address updates the profile, and the open request keeps its snapshot', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: (await world.trip()).owner });
  await app.tab('Profile');
  await app.tap(/Default/);
  await app.type('Address', 'House 99, New Street');
  await app.tap('Save address');
  await app.tap('Leave the request as it is');
  await app.role('button', /Default.*House 99, New Street/).waitFor();
  await app.tab('Home');
  await app.sees('House 99, New Street');
  await app.tap('View details');
  await app.sees('House 1, Street 2');
  await app.seesNo('House 99');
});
