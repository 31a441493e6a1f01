// What open apps read again when the city changes, and that their screens are right after it.
import { expect, test } from 'vitest';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { tariff } from '../support/city';
import { startWorld } from '../support/world';

useChromium();

/** The end of Monday 4 January in Karachi, and of Tuesday, for which tests book. */
const [MONDAY_ENDS, TUESDAY_ENDS] = ['2027-01-04T19:00:00Z', '2027-01-05T19:00:00Z'];

const isWaiting = (link) => expect.poll(() => link.calls.at(-1)).toMatch(/wait=true$/);

/** The calls that an app makes on hearing of something, up to its next wait. */
async function readsAfter(link, happen) {
  link.calls.length = 0;
  await happen();
  await isWaiting(link);
  return link.calls.filter((call) => !call.startsWith('GET /changes')).sort();
}

/** Opens a resident's app, and waits until it has read all that it reads at the start. */
async function openHome(world, owner) {
  const { app, link } = await openLinkedApp(world, { as: owner, serviceWorkers: 'block' });
  await app.page.waitForFunction(() => /"tariffs"/.test(sessionStorage.cache));
  await app.tab('Requests');
  await readsAfter(link, () => owner.ok('PATCH', `/consumers/${owner.id}`, { name: 'Renamed' }));
  return { app, link };
}

test("at midnight a resident's app reads the city's days, and a request only if it has turned late", async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip();
  const { app, link } = await openHome(world, owner);
  expect(await readsAfter(link, () => world.setTime(MONDAY_ENDS))).toEqual(['GET /city?brief=true']);
  expect(await readsAfter(link, () => world.setTime(TUESDAY_ENDS))).toEqual([
    'GET /city?brief=true',
    `GET /requests/${request.id}`,
  ]);
  await app.role('button', /R-100001.*Late/).waitFor();
});

test("after an admin's edits a resident's app reads only what they changed, and offers the new size", async () => {
  const world = await startWorld();
  const [admin, owner] = [await world.admin(), await world.resident()];
  const { app, link } = await openHome(world, owner);
  const reads = await readsAfter(link, async () => {
    await admin.ok('POST', '/staff', { name: 'Nights', mobile: '0300 1110005', role: 'staff', hydrantId: 'nipa' });
    await admin.ok('POST', '/tariffs', tariff({ hydrantId: 'nipa', tankerSize: 3000, effectiveFrom: '2027-01-04' }));
  });
  expect(reads).toEqual(['GET /city?brief=true', `GET /tariffs?addressId=${owner.defaultAddressId}`]);
  expect(await readsAfter(link, () => admin.ok('PATCH', '/hydrants/nipa', { dailyCapacity: 5 }))).toEqual([]);
  await app.tab('Home');
  await app.tap(/^Request/);
  await app.sees('3,000 gallons');
});

test('a closure shows on a Postpone screen that is open', async () => {
  const world = await startWorld();
  const [admin, { owner, request }] = [await world.admin(), await world.trip()];
  const app = await openApp(world.url, { as: owner });
  await app.tap('View details');
  await app.tap('Change the day');
  await app.role('radio', /7 Jan/).waitFor();
  const closure = { hydrantId: request.hydrantId, from: '2027-01-07', to: '2027-01-07', notice: 'Pump repairs' };
  await admin.ok('POST', '/closures', closure);
  await app.sees(/Pump repairs/);
});

test("a clerk's queue turns late at midnight, and an admin's list shows a colleague's edit", async () => {
  const world = await startWorld();
  const [admin, { desk }] = [await world.admin(), await world.trip()];
  const office = await openApp(world.url, { as: admin, ...desktop });
  await office.go('Staff');
  await office.sees('NIPA desk');
  await admin.ok('POST', '/staff', { name: 'Night desk', mobile: '0300 1110005', role: 'staff', hydrantId: 'nipa' });
  await office.sees('Night desk');

  const app = await openApp(world.url, { as: desk });
  await app.role('button', /^R-100001/).waitFor();
  world.setTime(TUESDAY_ENDS);
  await app.role('button', /^R-100001.*Late/).waitFor();
});
