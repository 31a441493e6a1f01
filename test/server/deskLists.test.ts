import { expect, test } from 'vitest';
import { HASSAN_DESK, pins } from '../support/city';
import { startWorld } from '../support/world';

const numbers = ({ items }) => items.map(({ requestNo }) => Number(requestNo.slice(-2)));

async function withDays(...days) {
  const world = await startWorld();
  const bookings = [];
  for (const [day, more] of days.map((entry) => [entry].flat())) {
    const owner = await world.resident({ pin: more?.pin });
    bookings.push({
      owner,
      request: await owner.book({ preferredDate: `2027-01-0${day}`, slot: more?.slot ?? 'evening' }),
    });
  }
  return { ...world, bookings, desk: await world.clerk() };
}

test('order=due pages by delivery day, then oldest first, for a hydrant and for the city', async () => {
  const world = await withDays(7, 5, [6, { pin: pins.west }], 4, 5, [4, { pin: pins.west }], 7);
  for (const [who, filter, expected] of [
    [world.desk, 'status=pending', [4, 2, 5, 1, 7]],
    [await world.admin(), 'state=open', [4, 6, 2, 5, 3, 1, 7]],
    [await world.admin(), '', [4, 6, 2, 5, 3, 1, 7]],
  ]) {
    const pages = [];
    do pages.push(await who.get(`/requests?order=due&limit=2&${filter}&cursor=${pages.at(-1)?.nextCursor ?? ''}`));
    while (pages.at(-1).nextCursor);
    expect(pages.flatMap(numbers)).toEqual(expected);
    const ranks = pages.flatMap((page) => page.ranks);
    expect(ranks).toEqual(ranks.toSorted((a, b) => a - b));
  }
});

test('a waiting request tells its consumer how many will be served first', async () => {
  const { bookings, desk } = await withDays(6, 5, [5, { pin: pins.west }], 5, 4);
  const ahead = () => Promise.all(bookings.map(async ({ owner, request }) => (await owner.read(request)).ahead));
  expect(await ahead()).toEqual([3, 1, 0, 2, 0]);
  await desk.advance(bookings[4].request, 'dispatched');
  await desk.advance(bookings[3].request, 'accepted');
  expect(await ahead()).toEqual([2, 0, 0, 1, undefined]);
  expect((await bookings[0].owner.get('/requests')).items[0].ahead).toBe(2);
});

test("the tabs' counts follow the same filters as the list", async () => {
  const world = await withDays(5, [5, { slot: 'morning' }], 6, [5, { pin: pins.west }], 5);
  const { desk, bookings } = world;
  await desk.advance(bookings[0].request, 'delivered');
  await desk.advance(bookings[1].request, 'accepted');
  const none = {
    pending: 0,
    accepted: 0,
    dispatched: 0,
    delivered: 0,
    late: 0,
    unreached: 0,
    waiting: 0,
    longestWaitHours: null,
  };
  for (const [filter, counts, listed] of [
    ['', { pending: 2, accepted: 1, delivered: 1 }, [1, 2, 3, 5]],
    ['date=2027-01-05&slot=evening', { pending: 1, delivered: 1 }, [1, 5]],
    ['tankerSize=2000', {}, []],
  ]) {
    expect(await desk.get(`/requests/counts?${filter}`)).toEqual({ ...none, ...counts });
    expect(numbers(await desk.get(`/requests?state=open&${filter}`))).toEqual(listed);
  }
  expect((await (await world.admin()).get('/requests/counts')).pending).toBe(3);
});

test("staff find an open request by part of its name, address, plate or driver, and any by the bill's number", async () => {
  const world = await startWorld();
  const desk = await world.clerk();
  const address = { label: 'Home', text: '100% Lane_9, Block 13-D', ...pins.east };
  const owner = await world.resident({ name: 'Ayesha صدیقی', address, existingConsumerNo: '00-451' });
  await owner.act(await owner.book(), 'cancel');
  await desk.patch(`/fleet/tankers/${desk.crew.tanker.id}`, { plateNo: 'JU-4471' });
  await desk.patch(`/fleet/drivers/${desk.crew.driver.id}`, { name: 'Gul Khan' });
  const request = await desk.advance(await owner.book(), 'dispatched');
  await world.trip();
  const complaint = (await owner.complain({ requestId: request.id })).body;

  const find = async (q, who = desk) =>
    numbers(await who.get(`/requests?${new URLSearchParams({ q, order: 'oldest' })}`));
  for (const q of ['ayesh', 'صدیق', 'block  13-d', '0% l', 'ju 4471', '۴۴۷۱', 'KHAN', desk.crew.driver.phone])
    expect(await find(q), q).toEqual([2]);
  for (const q of ['_ane', '%house', '!', "'"]) expect(await find(q), q).toEqual([]);
  expect([await find('00451'), await find('ayesh', await world.clerk(HASSAN_DESK))]).toEqual([[1, 2], []]);
  expect(numbers(await desk.get(`/requests?consumerId=${owner.id}&order=oldest`))).toEqual([1, 2]);
  expect(numbers(await (await world.resident()).get(`/requests?consumerId=${owner.id}`))).toEqual([]);
  for (const q of ['00451', owner.mobile, request.requestNo, complaint.complaintNo])
    expect((await desk.get(`/complaints?${new URLSearchParams({ q })}`)).items, q).toMatchObject([
      { id: complaint.id },
    ]);
});
