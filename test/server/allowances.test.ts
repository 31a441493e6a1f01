import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { closeAsAdmin } from '../../server/requests/actions';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

test("a consumer books five times in one of the city's days", async () => {
  const world = await startWorld();
  const [owner, other] = [await world.resident(), await world.resident()];
  let booking;
  for (let count = 0; count < 5; count++) {
    booking = await owner.booking();
    await owner.act(await owner.ok('POST', '/requests', booking), 'cancel');
  }
  expect((await owner.post('/requests', booking)).status, 'a repeat of the fifth').toBe(200);

  world.setTime('2027-01-04T23:59:00+05:00');
  expect(await owner.post('/requests', await owner.booking())).toMatchObject(refusal(409, 'booking_limit'));
  expect((await other.book()).status).toBe('pending');
  await world.pass(MINUTE);
  expect((await owner.book()).status).toBe('pending');
});

test("an account's sessions share its 30 searches and 30 quotes a minute", async () => {
  const world = await startWorld();
  const [resident, other] = [await world.resident(), await world.resident()];
  await world.pass(MINUTE);
  const sessions = [resident, await world.signIn(resident.mobile)];
  for (const call of [
    (who) => who.call('GET', '/geo/search?q=a&source=city'),
    (who) => who.post('/quotes', { addressId: (who === other ? other : resident).defaultAddressId, tankerSize: 1000 }),
  ]) {
    const answers = await Promise.all(Array.from({ length: 31 }, (_, turn) => call(sessions[turn % 2])));
    const refused = answers.filter(({ status }) => status !== 200);
    expect(refused).toMatchObject([refusal(429, 'rate_limited')]);
    expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await call(other)).status).toBe(200);
  }
});

test.each([
  ['pending', 'open'],
  ['accepted', 'open'],
  ['dispatched', 'full'],
])("a quote marks a full day, and the operator's close of a request that is %s leaves it %s", async (status, state) => {
  const world = await startWorld({ city: (city) => (city.hydrants[0].dailyCapacity = 1) });
  const { request } = await world.trip(status);
  const next = await world.resident();
  const days = async () => (await next.quote()).body.days;
  expect(await days()).toEqual(
    [4, 5, 6, 7, 8, 9, 10, 11].map((day) => ({
      date: `2027-01-${String(day).padStart(2, '0')}`,
      slots: ['morning', 'afternoon', 'evening'],
      state: day === 5 ? 'full' : 'open',
    })),
  );
  await closeAsAdmin(world.ctx, request.requestNo, 'Stuck');
  expect((await days())[1].state).toBe(state);
  expect((await next.post('/requests', await next.booking())).status).toBe(state === 'open' ? 201 : 409);
});
