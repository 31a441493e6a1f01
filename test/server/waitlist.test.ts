import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { HASSAN_DESK, tariff } from '../support/city';
import { at, bookFor, day, joinList, startDrought, statesFor } from '../support/drought';
import { refusal } from '../support/people';

/** NIPA takes one a day, and each of its eight days is booked. */
async function startFull() {
  const world = await startDrought(1);
  const requests = await world.fill(4, 5, 6, 7, 8, 9, 10, 11);
  async function waiter(values) {
    const owner = await world.resident();
    const answer = await joinList(owner, values);
    expect(answer.status).toBe(201);
    return { ...owner, entry: answer.body };
  }
  const free = (number) => requests[number - 4].owner.ok('POST', `/requests/${requests[number - 4].id}/cancel`);
  return { ...world, requests, waiter, free };
}

const waitingOf = async (owner) => (await owner.get('/me')).waiting;
const bookedDay = async (owner) => (await owner.get('/requests?state=open')).items[0]?.preferredDate;

test('nobody joins while a day is open, and nobody has both a request and a place', async () => {
  const world = await startFull();
  const [first, second] = [await world.waiter(), await world.waiter()];
  expect([first.entry.ahead, second.entry.ahead]).toEqual([0, 1]);
  const taken = refusal(409, 'open_request_exists');
  expect(await joinList(first)).toMatchObject(taken);
  expect(await joinList(world.requests[0].owner)).toMatchObject(taken);
  expect(await bookFor(world.admin, first, { anyway: true })).toMatchObject(taken);

  expect((await second.call('DELETE', `/waitlist/${first.entry.id}`)).status).toBe(404);
  for (let tap = 0; tap < 2; tap++) await first.ok('DELETE', `/waitlist/${first.entry.id}`);
  expect([await waitingOf(first), (await waitingOf(second)).ahead]).toEqual([null, 0]);
  await world.setCapacity(2);
  await world.runJobs();
  expect(await joinList(first)).toMatchObject(refusal(409, 'has_room'));
});

test('joining again with the same quote is a repeat, and cannot put back someone who has left', async () => {
  const world = await startFull();
  const owner = await world.resident();
  const body = { quoteId: (await owner.quote()).body.quoteId, slot: 'morning' };
  const { id } = await owner.ok('POST', '/waitlist', body);
  expect(await owner.post('/waitlist', body)).toMatchObject({ status: 200, body: { id } });
  await owner.ok('DELETE', `/waitlist/${id}`);
  expect((await owner.post('/waitlist', body)).body.code).toBe('quote_expired');
  expect(await waitingOf(owner)).toBeNull();
});

test('a freed place goes to the oldest, at the quoted price and address, with one text', async () => {
  const world = await startFull();
  const first = await world.waiter({ note: 'Blue gate', slot: 'morning' });
  const second = await world.waiter();
  await world.admin.ok('POST', '/tariffs', tariff({ hydrantId: 'nipa', baseCharge: 9000, effectiveFrom: day(4) }));
  await first.ok('PATCH', `/addresses/${first.defaultAddressId}`, { text: 'Elsewhere', lat: 24.95, lng: 67.2 });
  await world.free(8);
  await world.pass(HOUR);

  expect(await first.read(first.entry)).toMatchObject({
    status: 'pending',
    preferredDate: day(8),
    slot: 'morning',
    note: 'Blue gate',
    totalCharge: 2700,
    addressSnapshot: 'House 1, Street 2',
    lat: 24.93,
  });
  expect(await world.textsTo(first)).toEqual([expect.stringMatching(/waiting list.*Fri 8 Jan, morning, Rs 2,700/)]);
  expect([await waitingOf(first), (await waitingOf(second)).ahead]).toEqual([null, 0]);
  const tooLate = await first.call('DELETE', `/waitlist/${first.entry.id}`);
  expect(tooLate).toMatchObject(refusal(409, 'wrong_status', { savedId: first.entry.id }));

  await first.ok('POST', `/requests/${first.entry.id}/cancel`);
  await world.runJobs();
  expect(await bookedDay(second)).toBe(day(8));
});

test('no booking or postponement takes a place that an entry could have had', async () => {
  const world = await startFull();
  const waiter = await world.waiter();
  const rival = await world.resident();
  await world.free(8);
  expect((await statesFor(rival))['01-08']).toBe('full');
  const full = refusal(409, 'fully_booked');
  for (const who of [rival, world.desk])
    expect(await bookFor(who, rival, { preferredDate: day(8) })).toMatchObject(full);
  const [{ owner, ...request }] = world.requests;
  expect(await owner.act(request, 'postpone', { preferredDate: day(8), slot: 'evening' })).toMatchObject(full);
  await world.runJobs();
  expect(await bookedDay(waiter)).toBe(day(8));
});

test('an entry is passed over for a day that its ration or slot rules out, and keeps its place', async () => {
  const world = await startFull();
  const [{ owner: rationed, ...served }] = world.requests;
  await world.desk.advance(served, 'delivered');
  await rationed.act(served, 'confirm');
  await joinList(rationed);
  await world.free(5);
  // Nobody on the list may take the 5th, so it is open to all.
  const [direct] = await world.fill(5);
  const [morning, evening] = [await world.waiter({ slot: 'morning' }), await world.waiter()];

  await direct.owner.act(direct, 'cancel');
  world.setTime(at(5, '15:00'));
  await world.admin.ok('POST', '/closures', { from: day(12), to: day(12), notice: 'Repairs' });
  await world.runJobs();
  const days = () => Promise.all([rationed, morning, evening].map(bookedDay));
  expect(await days()).toEqual([undefined, undefined, day(5)]);
  await world.free(7);
  await world.runJobs();
  expect(await days()).toEqual([day(7), undefined, day(5)]);
});

test('someone who is given a rationed class while they wait keeps to its ration, and to their price', async () => {
  const world = await startDrought(1);
  const owner = await world.residentOf('shop');
  await world.serve(owner);
  const requests = await world.fill(5, 6, 7, 8, 9, 10, 11);
  const { totalCharge } = (await joinList(owner)).body;
  const next = await world.resident();
  await joinList(next);
  await world.admin.ok('PATCH', `/consumers/${owner.id}`, { class: 'home' });

  for (const request of [requests[0], requests[2]]) await request.owner.act(request, 'cancel');
  await world.runJobs();
  expect([await bookedDay(owner), await bookedDay(next)]).toEqual([day(7), day(5)]);
  expect((await owner.get('/requests?state=open')).items).toMatchObject([{ totalCharge, class: 'shop' }]);
});

test('the backlog comes before the list', async () => {
  const world = await startFull();
  const waiter = await world.waiter();
  world.setTime(at(5));
  await world.runJobs();
  expect(await bookedDay(waiter)).toBeUndefined();
  await world.free(4);
  await world.runJobs();
  expect(await bookedDay(waiter)).toBe(day(12));
});

test('at night its text waits for 08:00, unless the day is today or tomorrow', async () => {
  const world = await startFull();
  const waiters = [await world.waiter(), await world.waiter(), await world.waiter()];
  await world.desk.advance(world.requests[0], 'delivered');
  const textCounts = async () => {
    await world.runJobs();
    return waiters.map(({ mobile }) => world.providers.textsTo(mobile).filter((text) => /booked/.test(text)).length);
  };
  world.setTime(at(5, '00:01'));
  await world.free(5);
  await world.free(6);
  expect(await textCounts()).toEqual([1, 1, 0]);
  expect(await bookedDay(waiters[2])).toBe(day(12));
  world.setTime(at(5, '07:59'));
  expect(await textCounts()).toEqual([1, 1, 0]);
  world.setTime(at(5, '08:00'));
  expect(await textCounts()).toEqual([1, 1, 1]);
});

test('an entry lapses after 14 days, with a text, and is not booked after that', async () => {
  const world = await startDrought(0);
  const owner = await world.resident();
  await joinList(owner);
  await world.pass(14 * DAY - MINUTE);
  expect(await waitingOf(owner)).toMatchObject({ lapsesAt: '2027-01-18T04:00:00.000Z' });
  await world.setCapacity(1);
  await world.pass(MINUTE);
  expect([await waitingOf(owner), await bookedDay(owner)]).toEqual([null, undefined]);
  expect(await world.textsTo(owner)).toEqual([expect.stringContaining('14 days')]);
});

test('a suspension or a deletion ends an entry, and a suspended consumer cannot join', async () => {
  const world = await startFull();
  const [suspended, deleted, last] = [await world.waiter(), await world.waiter(), await world.waiter()];
  await world.admin.ok('POST', `/consumers/${suspended.id}/suspend`, { reason: 'Reselling' });
  await deleted.ok('DELETE', `/consumers/${deleted.id}`);
  expect(await joinList(suspended)).toMatchObject(refusal(409, 'suspended'));
  expect(await world.rows('waitlist')).toMatchObject([{ consumerId: last.id }]);
});

test("a paused hydrant's list waits, and an admin moves it where its size is offered, at its price", async () => {
  const { admin, ...world } = await startFull();
  const small = await world.waiter();
  const large = await world.resident();
  await large.ok('POST', '/waitlist', {
    quoteId: (await large.quote({ tankerSize: 2000 })).body.quoteId,
    slot: 'morning',
  });
  await admin.ok('POST', '/tariffs', tariff({ hydrantId: 'hassan', baseCharge: 9000, effectiveFrom: day(4) }));
  await admin.ok('PATCH', '/hydrants/nipa', { active: false });
  await world.free(8);
  await world.runJobs();
  expect(await world.rows('waitlist')).toHaveLength(2);

  const move = (who, fromHydrantId, hydrantId) => who.post('/waitlist/move', { fromHydrantId, hydrantId });
  expect((await move(world.desk, 'nipa', 'hassan')).status).toBe(403);
  expect((await move(admin, 'hassan', 'nipa')).status).toBe(422);
  expect((await move(admin, 'nipa', 'hassan')).body).toEqual({ moved: 1, left: 1 });
  await world.runJobs();
  const accepted = await (await world.clerk(HASSAN_DESK)).advance(small.entry, 'accepted');
  expect(accepted).toMatchObject({ hydrantId: 'hassan', totalCharge: 2700 });

  await admin.ok('PATCH', '/hydrants/nipa', { active: true });
  await world.runJobs();
  expect(await bookedDay(large)).toBe(day(8));
});

test('staff add and remove a caller, who is texted each time, and a clerk only at their own hydrant', async () => {
  const { desk, ...world } = await startDrought(0);
  const caller = await world.resident();
  const hassan = await world.clerk(HASSAN_DESK);
  const body = { consumerId: caller.id, quoteId: (await caller.quote()).body.quoteId, slot: 'morning' };
  expect((await hassan.post('/waitlist', body)).body.code).toBe('quote_expired');
  const { id } = await desk.ok('POST', '/waitlist', body);
  expect((await desk.get(`/consumers/${caller.id}`)).waiting).toMatchObject({ id, ahead: 0 });
  expect((await hassan.call('DELETE', `/waitlist/${id}`)).status).toBe(404);
  await (await world.member('agent')).ok('DELETE', `/waitlist/${id}`);
  expect(await world.textsTo(caller)).toEqual([expect.stringContaining('You are on'), expect.stringContaining('off')]);
});

test("Overview, the queue and the hydrant's report row show how many wait, and the longest wait", async () => {
  const { admin, desk, ...world } = await startDrought(0);
  for (const hours of [3, 2]) {
    await joinList(await world.resident());
    await world.pass(hours * HOUR);
  }
  const demand = { waiting: 2, longestWaitHours: 5 };
  const none = { waiting: 0, longestWaitHours: null };
  expect((await admin.get('/overview')).items).toMatchObject([demand, none]);
  expect(await desk.get('/requests/counts')).toMatchObject(demand);
  expect(await (await world.clerk(HASSAN_DESK)).get('/requests/counts')).toMatchObject(none);
  const { items } = await admin.get(`/reports/summary?by=hydrant&from=${day(4)}&to=${day(4)}`);
  expect(items).toContainEqual(expect.objectContaining(demand));
});
