import { expect, test } from 'vitest';
import { pins } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const eid = { from: '2027-01-05', to: '2027-01-06', notice: 'Eid holidays' };
const closed = refusal(409, 'closed', { message: expect.stringContaining('Eid holidays') });
const tryBooking = async (owner, preferredDate) => owner.post('/requests', await owner.booking({ preferredDate }));

test("a closure stops its hydrant's bookings on its dates, and sends nobody elsewhere", async () => {
  const world = await startWorld();
  const [admin, owner, west] = [await world.admin(), await world.resident(), await world.resident({ pin: pins.west })];
  const quotedBefore = await owner.booking();
  await admin.ok('POST', '/closures', { ...eid, hydrantId: 'nipa' });
  const { hydrant, days } = (await owner.quote()).body;
  expect(hydrant.id).toBe('nipa');
  expect(days.slice(0, 4).map(({ state, notice }) => notice ?? state)).toEqual([
    'open',
    eid.notice,
    eid.notice,
    'open',
  ]);
  expect(days[1].state).toBe('closed');
  expect(await owner.post('/requests', quotedBefore)).toMatchObject(closed);
  expect(await tryBooking(owner, eid.to)).toMatchObject(closed);
  expect([await tryBooking(owner, '2027-01-07'), await tryBooking(west, eid.from)]).toMatchObject([
    { status: 201 },
    { status: 201 },
  ]);
});

test('one with no hydrant closes all, leaves what is booked alone, and can be lifted', async () => {
  const world = await startWorld();
  const [admin, west] = [await world.admin(), await world.resident({ pin: pins.west })];
  const { request } = await world.trip();
  const { id } = await admin.ok('POST', '/closures', eid);
  expect(await tryBooking(west, eid.from)).toMatchObject(closed);
  expect((await admin.get(`/requests?state=open&from=${eid.from}&to=${eid.to}`)).items).toMatchObject([
    { id: request.id, version: 1 },
  ]);
  await admin.ok('DELETE', `/closures/${id}`);
  expect((await tryBooking(west, eid.from)).status).toBe(201);
});

test("a closure ends today or later, and is listed until its last day ends by the city's clock", async () => {
  const world = await startWorld();
  world.setTime('2027-01-06T18:59:59Z');
  const admin = await world.admin();
  for (const dates of [{ to: '2027-01-05' }, { from: '2027-01-09', to: '2027-01-08' }]) {
    expect(await admin.post('/closures', { ...eid, ...dates })).toMatchObject(
      refusal(422, 'invalid_input', { field: 'to' }),
    );
  }
  expect(await admin.post('/closures', { ...eid, hydrantId: 'none' })).toMatchObject(refusal(404, 'not_found'));
  await admin.ok('POST', '/closures', eid);
  expect((await admin.get('/closures')).items).toEqual([
    { ...eid, id: expect.any(String), version: 1, hydrantId: null },
  ]);
  world.setTime('2027-01-06T19:00:00Z');
  expect((await admin.get('/closures')).items).toEqual([]);
});
