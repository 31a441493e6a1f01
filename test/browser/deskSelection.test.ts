import { expect, test } from 'vitest';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { pins, tariff } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const sizes = [
  ['phone', {}],
  ['desktop', desktop],
];

async function queueOf(statuses, options?) {
  const world = await startWorld(options);
  const requests = [];
  for (const status of statuses) requests.push((await world.trip(status)).request);
  const column = async (name) => (await world.rows('requests')).sort((a, b) => a.seq - b.seq).map((row) => row[name]);
  return { world, desk: await world.clerk(), requests, column };
}

async function tick(app, ...numbers) {
  for (const number of numbers) await app.tap(`Select R-10000${number}`, 'checkbox');
}

test.each(sizes)('on a %s, ticks end with their action, and the form lists its requests', async (look, size) => {
  const { world, desk, column } = await queueOf(Array(4).fill('pending'));
  const app = await openApp(world.url, { as: desk, ...size });
  await tick(app, 1, 2, 3);
  await app.tap('Postpone');
  await inspector(`bulk-${look}`)(app, 'listed', 'R-100003 · Test resident · Tue 5 Jan');
  await app.choose('Fri 8 Jan');
  await app.type('Reason', 'Low pressure');
  await app.tap('Postpone 3 requests');
  await app.sees('3 requests postponed');
  // Beside the list, the result can stay open.
  if (look === 'phone') await app.tap('Done');
  await tick(app, 4);
  await app.tap('Reject');
  await app.type('Reason', 'No water');
  await app.tap('Reject 1 request');
  await app.sees('1 request rejected');
  expect(await column('status')).toEqual(['pending', 'pending', 'pending', 'rejected']);
});

test('a bulk action sends the versions that were ticked, though no news of a change has come', async () => {
  const { world, desk, requests, column } = await queueOf(['pending', 'pending']);
  const { app, link } = await openLinkedApp(world, { as: desk });
  await tick(app, 1, 2);
  await app.tap('Reject');
  await app.type('Reason', 'No water');
  link.set('late', /^GET \/changes/);
  await desk.advance(requests[0], 'accepted');
  await app.tap('Reject 2 requests');
  await inspector('bulk-phone')(app, 'refused', 'Someone else has just changed R-100001');
  await app.sees('1 request rejected');
  expect(await column('status')).toEqual(['accepted', 'rejected']);
});

test("a ticked request that a colleague takes is named, and a search leaves the form's words and requests", async () => {
  const { world, desk, requests, column } = await queueOf(Array(4).fill('pending'));
  const app = await openApp(world.url, { as: desk, ...desktop });
  await tick(app, 1, 2, 3);
  await desk.advance(requests[0], 'accepted');
  await app.sees('No longer selected, having changed or left this list: R-100001.');
  await app.tap('Reject');
  await app.type('Reason', 'No water');
  await app.type(/Search by/, 'R-100004');
  await app.seesNo(/^R-100003$/);
  await desk.advance(requests[1], 'accepted');
  await inspector('bulk-desktop')(app, 'changed', 'Left out, as changed since being selected: R-100002.');
  await app.tap('Reject 1 request');
  await app.sees('1 request rejected');
  expect(await column('status')).toEqual(['accepted', 'accepted', 'rejected', 'pending']);
});

test('a bulk action that never arrived keeps its requests for another try', async () => {
  const { world, desk, column } = await queueOf(['pending', 'pending']);
  const { app, link } = await openLinkedApp(world, { as: desk });
  await tick(app, 1, 2);
  await app.tap('Accept');
  link.set('down', /^POST/);
  await app.tap('Accept 2 requests');
  await app.sees('it is safe to try again');
  link.set('up');
  await app.tap('Accept 2 requests');
  await app.sees('2 requests accepted');
  expect(await column('status')).toEqual(['accepted', 'accepted']);
});

test('Postpone marks closed days, asks before it brings a booking forward, and counts only those texted', async () => {
  const { world, desk, column } = await queueOf(['pending']);
  for (const preferredDate of ['2027-01-07', '2027-01-09'])
    await (await world.resident()).book({ preferredDate, slot: 'morning' });
  const closure = { hydrantId: 'nipa', from: '2027-01-06', to: '2027-01-06', notice: 'Pump repairs' };
  await (await world.admin()).ok('POST', '/closures', closure);
  const app = await openApp(world.url, { as: desk });
  await app.tap('Select all', 'checkbox');
  await app.tap('Postpone');
  expect(await app.role('radio', /Wed 6 Jan\s*Closed/).isDisabled()).toBe(true);
  await app.choose('Thu 7 Jan');
  await app.type('Reason', 'Low pressure');
  await inspector('bulk-phone')(app, 'postpone', /already there: R-100002.*booked for later: R-100003/);
  await app.isEnabled('Postpone 1 request');
  await app.tap('Also bring forward 1 booked for later', 'checkbox');
  await app.tap('Postpone 2 requests');
  await app.sees('2 requests postponed. Each resident is being texted.');
  expect(await column('preferredDate')).toEqual(Array(3).fill('2027-01-07'));
  expect((await world.rows('messages')).filter(({ kind }) => kind === 'postponed')).toHaveLength(2);
});

test.each(sizes)('on a %s, Reassign spares loaded tankers and says what the target lacks', async (look, size) => {
  const city = ({ hydrants }) => Object.assign(hydrants[1], { staff: [], tariffs: [tariff({ maxKm: 10 })] });
  const { world, column } = await queueOf(['pending', 'dispatched'], { city });
  const app = await openApp(world.url, { as: await world.admin(), path: 'requests', ...size });
  await app.tap('Select all', 'checkbox');
  await app.tap('Reassign');
  await app.choose('Sakhi Hassan');
  await app.sees('Left out, as on the road: R-100002.');
  const lacks = /has no clerk.*no active tanker of 1,000 gallons.*Past its farthest distance, by estimate: R-100001/;
  await inspector(`bulk-${look}`)(app, 'reassign', lacks);
  await app.type('Reason', 'The pump has failed');
  await app.tap('Reassign 1 request');
  await app.sees('1 request reassigned');
  expect(await column('hydrantId')).toEqual(['hassan', 'nipa']);
});

test("an admin's search shows no filter that it ignores, and an open span of days is named", async () => {
  const { world } = await queueOf(['pending']);
  await (await world.resident({ pin: pins.west })).book();
  const path = 'requests?hydrantId=nipa&to=2027-01-06';
  const app = await openApp(world.url, { as: await world.admin(), path, ...desktop });
  await app.sees('R-100001');
  await app.isEnabled('Up to Wed 6 Jan');
  await app.type(/Search by/, 'R-100002');
  await app.sees('Sakhi Hassan');
  expect(await app.role('button', 'NIPA').count()).toBe(0);
  await app.tap('Clear search');
  await app.isEnabled('NIPA');
});
