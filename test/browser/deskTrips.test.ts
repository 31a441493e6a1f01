// Trips that go out of turn, fail or are voided, and who owns the tankers, as the desk meets them.
import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { desktop, openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const looks = [
  ['phone', {}],
  ['desk', desktop],
];
const WHY = 'Why (optional)';

/** Accepted requests whose slot has begun, in their order in line. */
async function lineOf(world, length) {
  const desk = await world.clerk();
  const line = [];
  while (line.length < length) {
    const request = await (await world.resident()).book({ preferredDate: '2027-01-04', slot: 'morning' });
    line.push(await desk.advance(request, 'accepted'));
  }
  return line;
}

async function flagsOf(world) {
  const { items } = await (await world.admin()).get('/reports/flags?kind=out_of_turn');
  return items.map(({ requestNo, reason }) => [requestNo, reason]).sort();
}

test('a dispatch past more than ten asks why, by key too, and one in turn asks nothing', async () => {
  const world = await startWorld();
  const line = await lineOf(world, 13);
  const desk = await world.clerk();
  const other = await desk.newCrew();
  await desk.ok('POST', `/requests/${line[12].id}/assign`, desk.crew.ids);
  await desk.ok('POST', `/requests/${line[11].id}/assign`, other.ids);
  const app = await openApp(world.url, { as: desk, ...desktop });
  await app.tab(/^Accepted/);
  await app.tap(/^R-100013/);
  await app.sees('12 requests ahead in line');
  await app.page.keyboard.press('d');
  await inspector('turn-desk')(app, 'why', '12 requests of this size are due, and ahead of it in line');
  await app.page.keyboard.type('A school with no water');
  await app.page.keyboard.press('Enter');
  await app.sees('R-100013: Dispatched');

  // Nothing tells the open page that it now passes only ten.
  await app.tap(/^R-100012/);
  await app.sees('11 requests ahead in line');
  await desk.ok('POST', `/requests/${line[0].id}/reject`, { reason: 'Booked twice' });
  await app.tap('Dispatch');
  await app.sees('R-100012: Dispatched');
  expect(await flagsOf(world)).toEqual([['R-100013', 'A school with no water']]);
  expect(app.errors).toEqual([]);
});

test('one prompt takes the reason, or none, and the warning of a crew that is out', async () => {
  const world = await startWorld();
  const check = inspector('turn-phone');
  const line = await lineOf(world, 13);
  const desk = await world.clerk();
  const { tanker, driver } = desk.crew;
  const app = await openApp(world.url, { as: desk });
  async function dispatch(request) {
    await app.page.goto(`${world.url}/app/requests/${request.id}`);
    await app.choose(new RegExp(`^${tanker.plateNo}`));
    await app.choose(new RegExp(`^${driver.name}`));
    await app.tap('Dispatch');
    await app.sees(`${tanker.plateNo} · ${driver.name}`);
  }
  await dispatch(line[12]);
  await check(app, 'why', 'Send R-100013 out of turn?');
  await app.tap('Dispatch');
  await app.sees('Mark delivered');

  await dispatch(line[11]);
  await app.type(WHY, 'Same street');
  await app.tap('Dispatch');
  await check(app, 'busy', 'Send anyway');
  await app.tap('Send anyway');
  await app.sees('Mark delivered');
  expect(await flagsOf(world)).toEqual([
    ['R-100012', 'Same street'],
    ['R-100013', null],
  ]);
});

test.each(looks)('a trip fails, its code is locked, and an admin voids the next: %s', async (look, options) => {
  const world = await startWorld();
  const check = inspector(`trips-${look}`);
  const { desk, owner, request } = await world.trip('dispatched');
  const { tanker, driver } = desk.crew;
  const { phoneSecret } = await desk.ok('POST', `/fleet/tankers/${tanker.id}/phone-secret`);
  await world.pass(10 * MINUTE);
  // A hundredth of a degree of latitude is 1,112 m.
  const fix = { id: phoneSecret, lat: request.lat + 0.01, lon: request.lng, timestamp: world.ctx.now() / 1000 };
  await world.nobody.get(`/positions?${new URLSearchParams(fix)}`);

  const app = await openApp(world.url, { as: desk, ...options });
  const toQueue = () => (look === 'phone' ? app.back() : undefined);
  await app.tap('Tankers out');
  await check(app, 'map', '1.1 km from the pin');
  await app.back();
  await app.tab(/^Dispatched/);
  await app.tap(/^R-100001/);
  await check(app, 'out', '1,112 m from the pin');
  await app.tap('Could not deliver');
  await app.tap('End the trip');
  await check(app, 'fail', 'Choose what happened');
  await app.choose('The tanker could not get there');
  await app.tap('End the trip');
  await check(app, 'failed', 'The last trip failed. The tanker could not get there.');
  expect(await owner.read(request)).toMatchObject({ status: 'accepted', failCause: 'no_access' });
  await toQueue();
  await app.tab(/^Accepted/);
  await check(app, 'queue', 'No access');

  await desk.advance(request, 'dispatched');
  const { deliveryCode } = await owner.read(request);
  const wrong = ['1111', '2222', '3333', '4444', '5555', '6666'].filter((code) => code !== deliveryCode);
  for (const code of wrong.slice(0, 4)) await desk.act(request, 'deliver', { deliveryCode: code });
  await app.tab(/^Dispatched/);
  await app.tap(/^R-100001/);
  await app.seesNo(/No access|The last trip failed/);
  await app.tap('Mark delivered');
  await app.type('Delivery code', wrong[4]);
  await app.tap('Mark delivered');
  await check(app, 'locked', 'Five wrong codes were tried');
  expect(await app.field('Delivery code').count()).toBe(0);
  if (look === 'desk') await app.sees('Code locked');
  await app.tap('Mark delivered');
  await app.sees(/^No code$/);
  await app.seesNo(/Rule on it|View the evidence|Five wrong codes/);

  const admin = await world.admin();
  await app.becomes(admin);
  await check(app, 'admin', 'Rule on it');
  await app.tap('Close');
  await app.sees(`Rs 2,700 stays charged to ${driver.name}`);
  await app.tap(/^Also void its trip/, 'checkbox');
  await app.type('Reason', 'It went elsewhere');
  await check(app, 'void', `Rs 2,700 comes off what ${driver.name} owes`);
  await app.tap('Close 1 request');
  await check(app, 'voided', 'View the evidence');
  await app.sees('Ruled as not delivered');
  expect((await desk.get('/cash')).total).toMatchObject({ charged: 2700, adjusted: -2700, balance: 0 });

  await app.becomes(await world.member('auditor'));
  await app.tap('View the evidence');
  await expect.poll(() => app.page.url()).toContain(`rulings/${request.id}`);
  await app.sees('Ruled as not delivered');
});

test('the slip of a locked code does not ask for it', async () => {
  const world = await startWorld();
  const { desk, owner, request } = await world.trip('dispatched');
  const { deliveryCode } = await owner.read(request);
  for (const code of ['1111', '2222', '3333', '4444', '5555', '6666'].filter((code) => code !== deliveryCode))
    await desk.act(request, 'deliver', { deliveryCode: code });
  const app = await openApp(world.url, { as: desk, path: `requests/${request.id}` });
  await app.page.evaluate(() => void (window.print = () => {}));
  await app.tap('Print slip');
  expect(await app.page.locator('#slip p').textContent()).toMatch(/Do not ask for a code/);
});

test.each(looks)('a tanker takes an owner that is in use with one tap: %s', async (look, options) => {
  const world = await startWorld();
  const check = inspector(`owner-${look}`);
  const desk = await world.clerk();
  const app = await openApp(world.url, { as: desk, path: 'fleet', ...options });
  await app.sees(/^TK-/);
  await app.seesNo(/Owner/);
  expect(await app.button('Tankers out').count()).toBe(0);
  await app.tap(/^TK-/);
  await app.type('Owner (optional)', 'Khan & Sons');
  await app.tap('Save');
  await check(app, 'list', 'Owner: Khan & Sons');
  if (look === 'phone') {
    // The five tabs fit the narrowest phone.
    await app.page.setViewportSize({ width: 320, height: 640 });
    await check(app, 'narrow', 'Cash');
    await app.page.setViewportSize({ width: 360, height: 740 });
  }

  await app.tap('Add tanker');
  await app.type('Number plate', 'JU-77');
  await app.type('Owner (optional)', 'khan and');
  await app.choose('Khan & Sons');
  await check(app, 'form', 'Owners in this fleet');
  await app.tap('Save');
  await app.sees(/^JU-77$/);
  expect((await desk.get('/fleet')).tankers.map(({ owner }) => owner)).toEqual(['Khan & Sons', 'Khan & Sons']);
});
