import { expect, test } from 'vitest';
import { readOverview } from '../../server/city/overview';
import { pins, tariff } from '../support/city';
import { refusal } from '../support/people';
import { noRoute } from '../support/providers';
import { startWorld } from '../support/world';

const north = { code: 'north', name: 'North', ...pins.desert, zoneIds: [], dailyCapacity: 10 };
const servedBy = async (owner) => (await owner.quote()).body.hydrant.id;

test('a city with no hydrants serves nobody, until an admin adds one with a tariff', async () => {
  const world = await startWorld({ city: (city) => (city.hydrants = []) });
  const [admin, owner] = [await world.admin(), await world.resident({ pin: pins.desert })];
  for (const path of ['/hydrants', '/overview', '/tariffs', '/requests?status=rejected', '/complaints?state=open']) {
    expect((await admin.get(path)).items).toEqual([]);
  }
  for (const answer of [await owner.quote(), await owner.complain()]) {
    expect(answer).toMatchObject(refusal(422, 'area_not_served'));
  }

  expect(await admin.ok('POST', '/hydrants', { ...north, code: ' North ' })).toEqual({
    ...north,
    id: 'north',
    version: 1,
    active: true,
  });
  expect(await owner.quote()).toMatchObject(refusal(422, 'area_not_served'));
  await admin.ok('POST', '/tariffs', tariff({ hydrantId: 'north', effectiveFrom: '2027-01-04' }));
  expect(await owner.book()).toMatchObject({ hydrant: { id: 'north', name: 'North' }, totalCharge: 2700 });
});

test('a hydrant serves any number of zones, and with none it serves whoever is nearest', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const owners = [await world.resident({ pin: pins.east }), await world.resident({ pin: pins.west })];
  await admin.ok('PATCH', '/hydrants/nipa', { zoneIds: [] });
  expect((await admin.ok('PATCH', '/hydrants/hassan', { zoneIds: ['West', 'East', 'West'] })).zoneIds).toEqual([
    'East',
    'West',
  ]);
  expect(await Promise.all(owners.map(servedBy))).toEqual(['hassan', 'hassan']);
  await admin.ok('PATCH', '/hydrants/hassan', { zoneIds: [] });
  expect(await Promise.all(owners.map(servedBy))).toEqual(['nipa', 'nipa']);
});

test('pausing sends residents to another hydrant, and with none in reach they hear of the pause', async () => {
  const world = await startWorld();
  const [admin, owner, far] = [await world.admin(), await world.resident(), await world.resident({ pin: pins.desert })];
  const quoted = await owner.booking();
  await admin.ok('PATCH', '/hydrants/nipa', { active: false });
  expect(await owner.post('/requests', quoted)).toMatchObject(refusal(409, 'quote_expired'));
  expect(await servedBy(owner)).toBe('hassan');
  await admin.ok('PATCH', '/hydrants/hassan', { active: false });
  expect(await owner.quote()).toMatchObject(
    refusal(422, 'area_not_served', { message: expect.stringContaining('paused') }),
  );
  expect(await far.quote()).toMatchObject(refusal(422, 'area_not_served', { message: 'Area not served' }));
});

test("a hydrant's code is its own for good, its pin is in the city, and its zones exist", async () => {
  const admin = await (await startWorld()).admin();
  const before = await admin.get('/hydrants');
  const add = (more) => admin.post('/hydrants', { ...north, ...more });
  const at = (field) => refusal(422, 'invalid_input', { field });
  expect(await add({ code: 'NIPA' })).toMatchObject(refusal(409, 'already_exists', { field: 'code' }));
  expect(await add({ code: '..' })).toMatchObject(at('code'));
  expect(await add({ zoneIds: ['East', 'Nowhere'] })).toMatchObject(at('zoneIds'));
  expect(await add({ dailyCapacity: 1.5 })).toMatchObject(at('dailyCapacity'));
  expect((await add({ lat: 67.1, lng: 24.9 })).body).toMatchObject({
    field: 'lat',
    message: expect.stringContaining('swapped'),
  });
  expect(await admin.patch('/hydrants/nipa', { code: 'other' })).toMatchObject(at('code'));
  expect(await admin.get('/hydrants')).toEqual(before);
});

test('a pin that is tried shows its zones, its hydrant and each price, or why it is not served', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const tryPin = (pin) => admin.get(`/coverage?${new URLSearchParams(pin)}`);
  await admin.ok(
    'POST',
    '/tariffs',
    tariff({ hydrantId: 'nipa', tankerSize: 2000, baseCharge: 3000, maxKm: 11, effectiveFrom: '2027-01-04' }),
  );
  const trip = { distanceKm: 12, transportCharge: 700, estimate: false };
  expect(await tryPin(pins.east)).toEqual({
    zones: ['East'],
    hydrant: 'NIPA',
    prices: [
      { ...trip, tankerSize: 1000, baseCharge: 2000, totalCharge: 2700, isTooFar: false },
      { ...trip, tankerSize: 2000, baseCharge: 3000, totalCharge: 3700, isTooFar: true },
    ],
  });
  expect(await tryPin(pins.desert)).toEqual({ zones: [], notServed: 'Area not served', prices: [] });
  world.providers.answers.route = noRoute;
  expect(await tryPin(pins.west)).toMatchObject({ hydrant: 'Sakhi Hassan', prices: [{ estimate: true }] });
});

test("the overview gives each hydrant's load today, and what it has open", async () => {
  const world = await startWorld();
  const [admin, desk, owner] = [await world.admin(), await world.clerk(), await world.resident()];
  const today = { preferredDate: '2027-01-04' };
  await owner.act(await owner.book(today), 'cancel');
  await owner.act(await desk.advance(await owner.book(today), 'delivered'), 'dispute');
  await owner.book();
  await world.trip('accepted');
  await desk.ok('POST', `/complaints/${(await owner.complain()).body.id}/resolve`, { text: 'Done' });
  await admin.ok('POST', '/closures', { hydrantId: 'hassan', from: '2027-01-04', to: '2027-01-04', notice: 'Repairs' });
  const alike = {
    active: true,
    dailyCapacity: 600,
    lateRequests: 0,
    waiting: 0,
    longestWaitHours: null,
    disputes: 0,
    reopenedComplaints: 0,
    disputesToRule: 0,
    outLong: 0,
    newFlags: 0,
    cashOutstanding: 0,
  };
  expect((await admin.get('/overview')).items).toEqual([
    {
      ...alike,
      disputes: 1,
      disputesToRule: 1,
      // It was marked delivered at once, and with no code.
      newFlags: 2,
      cashOutstanding: 2700,
      id: 'nipa',
      name: 'NIPA',
      isClosedToday: false,
      bookedToday: 1,
      openRequests: 2,
      openComplaints: 1,
      missing: [],
    },
    {
      ...alike,
      id: 'hassan',
      name: 'Sakhi Hassan',
      isClosedToday: true,
      bookedToday: 0,
      openRequests: 0,
      openComplaints: 0,
      missing: ['tanker'],
    },
  ]);

  await owner.ok('POST', `/complaints/${(await owner.get('/complaints')).items[0].id}/reopen`);
  for (const [time, disputes] of [
    ['2027-01-10T18:59Z', 1],
    ['2027-01-10T19:00Z', 0],
  ]) {
    world.setTime(time);
    expect((await readOverview(world.ctx))[0]).toMatchObject({ lateRequests: 2, reopenedComplaints: 1, disputes });
  }
});
