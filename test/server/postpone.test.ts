import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { tariff } from '../support/city';
import { loadsOf } from '../support/loads';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const friday = { preferredDate: '2027-01-08', slot: 'morning' };
const withReason = { ...friday, reason: 'No water' };

test.each(['pending', 'accepted'])(
  'a %s request moves with its place, keeps its price, and is texted of',
  async (status) => {
    const world = await startWorld();
    const [admin, { desk, request }] = [await world.admin(), await world.trip(status)];
    await admin.ok('POST', '/tariffs', tariff({ hydrantId: 'nipa', baseCharge: 9000, effectiveFrom: '2027-01-04' }));
    await admin.ok('PATCH', '/hydrants/nipa', { active: false });
    for (const who of [desk, admin]) {
      expect(await who.act(request, 'postpone', friday)).toMatchObject(
        refusal(422, 'invalid_input', { field: 'reason' }),
      );
    }
    expect((await desk.act(request, 'postpone', withReason)).body).toMatchObject({
      ...friday,
      status,
      totalCharge: 2700,
    });
    expect(await loadsOf(world)).toEqual({ 'nipa 01-08': 1 });
    await world.runJobs();
    expect(world.providers.textsAbout(request).at(-1)).toBe(
      `Tanker request ${request.requestNo} is now for Fri 8 Jan, morning. It still costs Rs 2,700. Reason: No water`,
    );
  },
);

test('it goes only to a day and slot that could be booked, and its own day is never full to it', async () => {
  const world = await startWorld({ city: (city) => (city.hydrants[0].dailyCapacity = 1) });
  world.setTime('2027-01-04T09:00:00Z');
  const [admin, { owner, request }] = [await world.admin(), await world.trip()];
  await (await world.resident()).book({ preferredDate: '2027-01-06' });
  await admin.ok('POST', '/closures', { from: '2027-01-07', to: '2027-01-07', notice: 'Eid' });
  const { items } = await owner.get(`/requests/${request.id}/days`);
  expect(items.slice(0, 5).map(({ state }) => state)).toEqual(['open', 'open', 'full', 'closed', 'open']);
  const moveTo = (day) => owner.act(request, 'postpone', { preferredDate: `2027-01-${day}`, slot: 'morning' });
  for (const day of ['03', '04', '12']) expect(await moveTo(day)).toMatchObject(refusal(422, 'slot_unavailable'));
  expect(await moveTo('06')).toMatchObject(refusal(409, 'fully_booked'));
  expect(await moveTo('07')).toMatchObject(refusal(409, 'closed'));
  expect((await moveTo('05')).body.slot).toBe('morning');
  expect(await loadsOf(world)).toEqual({ 'nipa 01-05': 1, 'nipa 01-06': 1 });
});

test('one that is on the road cannot be postponed, even to the day that it has', async () => {
  const { desk, request } = await (await startWorld()).trip('dispatched');
  for (const body of [withReason, { ...withReason, preferredDate: request.preferredDate, slot: request.slot }]) {
    expect(await desk.act(request, 'postpone', body)).toMatchObject(refusal(409, 'wrong_status'));
  }
});

test("a consumer's own counts among the day's 5 bookings, and a clerk's does not", async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  const moveTo = (who, day) => who.act(request, 'postpone', { ...withReason, preferredDate: `2027-01-${day}` });
  const limit = refusal(409, 'booking_limit');
  await world.pass(DAY);
  await moveTo(desk, '11');
  for (const day of ['06', '07', '08', '09', '10', '10']) expect((await moveTo(owner, day)).status).toBe(200);
  expect(await moveTo(owner, '06')).toMatchObject(limit);
  expect((await moveTo(desk, '06')).status).toBe(200);
  await owner.act(request, 'cancel');
  expect(await owner.post('/requests', await owner.booking())).toMatchObject(limit);
  await world.pass(DAY);
  expect((await owner.book()).status).toBe('pending');
});

test('a repeat changes nothing, one with another reason says what was saved, and the booking can still be repeated', async () => {
  const world = await startWorld();
  const [owner, desk] = [await world.resident(), await world.clerk()];
  const booking = await owner.booking();
  const request = await owner.ok('POST', '/requests', booking);
  const send = (more) => desk.act(request, 'postpone', { ...withReason, version: 1, ...more });
  const { body } = await send();
  expect(await send()).toMatchObject({ status: 200, body });
  expect(await send({ reason: 'Other' })).toMatchObject(
    refusal(409, 'changed', { message: expect.stringContaining('No water') }),
  );
  expect(await send({ slot: 'evening' })).toMatchObject(refusal(409, 'changed', { version: 2 }));
  expect(await owner.post('/requests', booking)).toMatchObject({ status: 200, body: { id: request.id, ...friday } });
});
