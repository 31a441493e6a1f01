import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { purgeExpired } from '../../server/app/purge';
import { pins } from '../support/city';
import { refusal } from '../support/people';
import { route } from '../support/providers';
import { startWorld } from '../support/world';

test('a double tap, or a retry long after, is one request and a success', async () => {
  const world = await startWorld();
  const resident = await world.resident();
  const booking = await resident.booking();
  const answers = await Promise.all([resident.post('/requests', booking), resident.post('/requests', booking)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect({ ...answers[0].body, ahead: 0 }).toEqual({ ...answers[1].body, ahead: 0 });
  await world.pass(3 * DAY);
  await purgeExpired(world.ctx);
  expect(await resident.post('/requests', booking)).toMatchObject({ status: 200, body: { id: answers[0].body.id } });
  expect(await world.rows('requests')).toHaveLength(1);
});

test("at 00:30 in Karachi the days are the city's", async () => {
  const world = await startWorld();
  world.setTime('2027-01-04T19:30:00Z');
  const statuses = [];
  for (const day of ['04', '05', '12', '13']) {
    const resident = await world.resident();
    statuses.push(
      (await resident.post('/requests', await resident.booking({ preferredDate: `2027-01-${day}` }))).status,
    );
  }
  expect(statuses).toEqual([422, 201, 201, 422]);
});

test('a slot that has ended is neither offered nor booked', async () => {
  const world = await startWorld();
  world.setTime('2027-01-04T07:00:00Z');
  const resident = await world.resident();
  expect((await world.nobody.get('/city')).days[0]).toEqual({ date: '2027-01-04', slots: ['afternoon', 'evening'] });
  const booking = await resident.booking({ preferredDate: '2027-01-04', slot: 'morning' });
  expect(await resident.post('/requests', booking)).toMatchObject(refusal(422, 'slot_unavailable'));
  world.setTime('2027-01-04T17:00:00Z');
  expect((await world.nobody.get('/city')).days[0].date).toBe('2027-01-05');
});

test('a quote dies when its pin moves, and not when its text changes', async () => {
  const world = await startWorld();
  const resident = await world.resident();
  const edit = (patch) => resident.ok('PATCH', `/addresses/${resident.defaultAddressId}`, patch);
  world.providers.answers.route = route(3000);
  const old = await resident.booking();
  await edit({ lat: 24.95, lng: 67.2 });
  world.providers.answers.route = route(14_000);
  expect(await resident.post('/requests', old)).toMatchObject(refusal(409, 'quote_expired'));
  const fresh = await resident.booking();
  await edit({ text: 'Flat 9' });
  expect((await resident.post('/requests', fresh)).body).toMatchObject({
    totalCharge: 2900,
    addressSnapshot: 'Flat 9',
  });
});

test('a quote lasts 15 minutes, for its own consumer, at an active hydrant', async () => {
  const world = await startWorld();
  const [resident, other] = [await world.resident(), await world.resident()];
  const booking = await resident.booking();
  expect(await other.post('/requests', booking)).toMatchObject(refusal(404, 'not_found'));
  await world.pass(15 * MINUTE);
  expect(await resident.post('/requests', booking)).toMatchObject(refusal(409, 'quote_expired'));
  const fresh = await resident.booking();
  await world.loadCity((city) => (city.hydrants[0].active = false));
  expect(await resident.post('/requests', fresh)).toMatchObject(refusal(409, 'quote_expired'));
  expect(await world.rows('requests')).toEqual([]);
});

test('a client writes neither a price nor a status', async () => {
  const resident = await (await startWorld()).resident();
  expect(await resident.book({ totalCharge: 1, baseCharge: 1, status: 'delivered' })).toMatchObject({
    totalCharge: 2700,
    status: 'pending',
  });
});

test('a consumer has one open request, until it closes', async () => {
  const { owner, desk, request } = await (await startWorld()).trip();
  for (const status of ['pending', 'accepted', 'dispatched', 'delivered']) {
    await desk.advance(request, status);
    expect(await owner.post('/requests', await owner.booking())).toMatchObject(refusal(409, 'open_request_exists'));
  }
  await owner.act(request, 'confirm');
  expect((await owner.book()).status).toBe('pending');
});

test('two consumers at one pin are both served', async () => {
  const world = await startWorld();
  const trips = [await world.trip('delivered', { pin: pins.east }), await world.trip('delivered', { pin: pins.east })];
  expect(new Set(trips.map(({ request }) => request.requestNo)).size).toBe(2);
});

test('of three bookings at once for two places, one is fully_booked; a cancelled or rejected place is freed', async () => {
  const world = await startWorld({ city: (city) => (city.hydrants[0].dailyCapacity = 2) });
  const residents = [await world.resident(), await world.resident(), await world.resident()];
  const bookings = await Promise.all(residents.map((resident) => resident.booking()));
  const answers = await Promise.all(residents.map((resident, index) => resident.post('/requests', bookings[index])));
  expect(answers.map(({ body }) => body.code ?? 'saved').sort()).toEqual(['fully_booked', 'saved', 'saved']);
  expect(await world.rows('requests')).toHaveLength(2);

  const [first, second] = answers.flatMap(({ status, body }, index) =>
    status === 201 ? { body, owner: residents[index] } : [],
  );
  for (let repeat = 0; repeat < 2; repeat++) await first.owner.act(first.body, 'cancel');
  await (await world.clerk()).act(second.body, 'reject', { reason: 'No water' });
  const again = [];
  for (const resident of residents) again.push((await resident.post('/requests', await resident.booking())).status);
  expect(again).toEqual([201, 201, 409]);
  expect((await residents[2].book({ preferredDate: '2027-01-06' })).status).toBe('pending');
});

test('a capacity of 0 takes no booking', async () => {
  const resident = await (await startWorld({ city: (city) => (city.hydrants[0].dailyCapacity = 0) })).resident();
  expect(await resident.post('/requests', await resident.booking())).toMatchObject(refusal(409, 'fully_booked'));
});

test('a booking that finds no place leaves no request, event or change behind', async () => {
  const world = await startWorld({ city: (city) => void (city.hydrants[0].dailyCapacity = 1) });
  await world.trip();
  const resident = await world.resident();
  const booking = await resident.booking();
  const tables = () => Promise.all(['requests', 'events', 'dayLoads', 'changes', 'writeKeys'].map(world.rows));
  const before = await tables();
  for (const headers of [{}, { 'idempotency-key': 'one' }])
    expect(await resident.call('POST', '/requests', booking, headers)).toMatchObject(refusal(409, 'fully_booked'));
  expect(await tables()).toEqual(before);
});
