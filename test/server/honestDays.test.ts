import { expect, test } from 'vitest';
import { at, bookFor, day, startDrought, statesFor } from '../support/drought';
import { refusal } from '../support/people';

/** On Tuesday the 5th, with this many left over from Monday. */
async function startBehind(capacity, late) {
  const world = await startDrought();
  const requests = await world.fill(...Array(late).fill(4));
  await world.setCapacity(capacity);
  world.setTime(at(5));

  /** Books the day until it is full, and answers with how many it took. */
  async function placesOn(number) {
    const answer = await bookFor(world.desk, await world.resident(), { preferredDate: day(number) });
    if (answer.status === 201) return 1 + (await placesOn(number));
    expect(answer).toMatchObject(refusal(409, 'fully_booked'));
    return 0;
  }
  return { ...world, requests, placesOn };
}

test('with room for 20 a day and 50 late, today and tomorrow are full, and the third day has 10 places', async () => {
  const world = await startBehind(20, 50);
  const states = await statesFor(await world.resident());
  expect(states).toMatchObject({ '01-05': 'full', '01-06': 'full', '01-07': 'open' });
  expect([await world.placesOn(5), await world.placesOn(6), await world.placesOn(7)]).toEqual([0, 0, 10]);
});

test('a closed day takes none of the backlog, and a booked one only what it has left', async () => {
  const world = await startDrought(4);
  await world.fill(4, 4, 4, 4, 6, 6, 6);
  await world.admin.ok('POST', '/closures', { from: day(5), to: day(5), notice: 'Repairs' });
  world.setTime(at(5));
  // One of the four fits on the 6th, and three on the 7th.
  await world.fill(7);
  const states = await statesFor(await world.resident());
  expect(states).toMatchObject({ '01-05': 'closed', '01-06': 'full', '01-07': 'full', '01-08': 'open' });
});

test("a late request that leaves today goes on using today's room, and one that is cancelled frees it", async () => {
  const { requests, desk, placesOn } = await startBehind(4, 3);
  await desk.advance(requests[0], 'delivered');
  await desk.advance(requests[1], 'dispatched');
  await desk.ok('POST', `/requests/${requests[1].id}/recall`, { reason: 'Breakdown' });
  expect(await placesOn(5)).toBe(1);
  await requests[1].owner.act(requests[1], 'cancel');
  expect([await placesOn(5), await placesOn(6)]).toEqual([1, 4]);
});

test('once the last slot has ended, the backlog falls on tomorrow', async () => {
  const world = await startBehind(4, 3);
  world.setTime(at(5, '23:00'));
  expect(await world.placesOn(6)).toBe(1);
});

test("a late request that is postponed is held to the day's bookings, and not to its own backlog", async () => {
  const world = await startBehind(2, 5);
  const postpone = ({ owner, id }) => owner.act({ id }, 'postpone', { preferredDate: day(6), slot: 'morning' });
  const [first, second, third] = world.requests;
  expect((await first.owner.get(`/requests/${first.id}/days`)).items[1]).toMatchObject({ date: day(6), state: 'open' });
  expect([(await postpone(first)).status, (await postpone(second)).status]).toEqual([200, 200]);
  expect(await postpone(third)).toMatchObject(refusal(409, 'fully_booked'));
  expect([await world.placesOn(5), await world.placesOn(7)]).toEqual([0, 1]);
});
