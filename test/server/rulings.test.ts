import { expect, test } from 'vitest';
import { DAY, HOUR, SECOND } from '../../domain/time';
import { startBooks } from '../support/books';
import { at, day, joinList } from '../support/drought';
import { refusal } from '../support/people';

/** A trip that was marked delivered at 10:00 on the 4th. */
async function delivered(world, { isProved = false, ...options } = {}) {
  world.setTime(at(4));
  const trip = await world.send(options);
  world.wait(HOUR);
  await (isProved ? trip.prove() : trip.act(world.desk, 'deliver'));
  const rule = (stands, reason = 'We rang both') => world.admin.act(trip, 'rule', { stands, reason });
  return { ...trip, rule, dispute: () => trip.act(trip.owner, 'dispute') };
}

const totalOn = async (world, number) => (await world.summary(day(number))).total;

test("a proved trip that is disputed the next day leaves yesterday's cash alone, and so does voiding it", async () => {
  const world = await startBooks();
  const { rule, dispute, owner, ...trip } = await delivered(world, { isProved: true });
  world.setTime(at(5));
  await dispute();
  expect(await totalOn(world, 4)).toMatchObject({ cashDue: 2700, disputed: 1, inDispute: 2700 });
  expect(await world.overview()).toMatchObject({ disputesToRule: 1, cashOutstanding: 2700 });

  world.setTime(at(6));
  expect((await world.desk.act(trip, 'rule', { stands: true, reason: 'Mine' })).status).toBe(403);
  const done = { status: 200, body: { ruling: 'void' } };
  expect([await rule(false), await rule(false)]).toMatchObject([done, done]);
  for (const other of [await rule(true), await rule(false, 'Another reason')])
    expect(other).toMatchObject(refusal(409, 'wrong_status', { message: expect.stringContaining('We rang both') }));
  expect(await totalOn(world, 4)).toMatchObject({ cashDue: 2700, delivered: 1, inDispute: 0 });
  expect(await totalOn(world, 6)).toMatchObject({ cashDue: -2700, adjusted: -2700 });
  expect(await world.overview()).toMatchObject({ disputesToRule: 0, cashOutstanding: 0 });
  expect((await world.textsTo(owner)).filter((text) => text.includes('ruling'))).toEqual([
    expect.stringMatching(/does not count as delivered.*We rang both/),
  ]);
  expect((await world.admin.get('/audit')).items[0]).toMatchObject({ action: 'rule', label: trip.requestNo });
});

test('closing a delivered request voids its trip only where the admin says so', async () => {
  const world = await startBooks();
  const kept = await delivered(world);
  const voided = await delivered(world);
  expect(await kept.act(world.admin, 'close')).toMatchObject({ ruling: null, actions: ['rule'] });
  const close = () => voided.act(world.admin, 'close', { reason: 'Never came', void: true });
  expect([await close(), await close()]).toMatchObject(Array(2).fill({ ruling: 'void', actions: [] }));
  expect(await totalOn(world, 4)).toMatchObject({ cashDue: 2700, adjusted: -2700 });
  // A colleague has closed it meanwhile, with the same words. This admin must not think that it is void.
  expect(await world.admin.act(kept, 'close', { reason: 'Why', void: true })).toMatchObject({ status: 409 });
});

test('a trip is ruled on within 90 days, and never one that is out or has failed', async () => {
  const world = await startBooks();
  const out = await world.send();
  const failed = await world.send();
  await failed.act(world.desk, 'fail', { cause: 'refused' });
  for (const request of [out, failed])
    expect(await world.admin.act(request, 'rule', { stands: true, reason: 'Why' })).toMatchObject({ status: 409 });
  const inTime = await delivered(world);
  const late = await delivered(world);
  await late.dispute();
  world.wait(90 * DAY - SECOND);
  expect([(await inTime.rule(false)).status, (await world.overview()).disputesToRule]).toEqual([200, 1]);
  world.wait(SECOND);
  expect([(await late.rule(false)).status, (await world.overview()).disputesToRule]).toEqual([409, 0]);
});

test('a trip that was upheld before its consumer had spoken is heard again', async () => {
  const world = await startBooks();
  const { rule, dispute } = await delivered(world);
  await rule(true);
  expect([(await dispute()).ruling, (await world.overview()).disputesToRule]).toEqual([null, 1]);
  expect((await rule(false)).status).toBe(200);
  expect(await totalOn(world, 4)).toMatchObject({ cashDue: 0, adjusted: -2700 });
});

test("a clerk's recall cannot undo a trip that an admin has upheld", async () => {
  const world = await startBooks();
  const { rule, ...trip } = await delivered(world);
  await rule(true);
  expect(await world.desk.act(trip, 'recall', { reason: 'I know better' })).toMatchObject(refusal(409, 'wrong_status'));
  expect(await totalOn(world, 4)).toMatchObject({ cashDue: 2700, delivered: 1 });
});

test('a ration follows the ruling', async () => {
  const world = await startBooks();
  const unproved = await delivered(world);
  const proved = await delivered(world, { isProved: true });
  const nextDates = () => Promise.all([unproved, proved].map(async ({ owner }) => (await owner.get('/me')).nextDate));
  for (const trip of [unproved, proved]) await trip.dispute();
  expect(await nextDates()).toEqual([null, day(7)]);
  await unproved.rule(true);
  await proved.rule(false);
  expect(await nextDates()).toEqual([day(7), null]);
});

test.each([
  ['upheld waits for its ration', { isProved: false }, true, day(7)],
  ['voided is served at once', { isProved: true }, false, day(4)],
])('on the waiting list, a household whose disputed trip is %s', async (_name, options, stands, preferredDate) => {
  const world = await startBooks();
  const { owner, dispute, rule } = await delivered(world, options);
  await dispute();
  await world.setCapacity(0);
  expect((await joinList(owner)).status).toBe(201);
  await rule(stands);
  await world.setCapacity(5);
  await world.runJobs();
  expect((await owner.get('/requests?state=open')).items).toMatchObject([{ preferredDate }]);
});

test("the evidence holds a request's trips, and its driver's and consumer's earlier disputes", async () => {
  const world = await startBooks();
  const { desk, admin } = world;
  const ofDriver = await delivered(world);
  const ofConsumer = await delivered(world, { crew: await desk.newCrew() });
  for (const trip of [ofDriver, ofConsumer]) await trip.dispute();
  world.wait(HOUR);
  const trip = await world.send({ owner: ofConsumer.owner });
  await trip.act(desk, 'fail', { cause: 'no_access' });
  await desk.advance(trip, 'dispatched');
  world.wait(6 * HOUR);
  await trip.act(trip.owner, 'dispute');

  expect(await admin.get(`/requests/${trip.id}/evidence`)).toMatchObject({
    trips: [
      { outcome: 'failed', cause: 'no_access', disputed: false },
      { outcome: 'failed', cause: 'not_received', disputed: true, endedBy: 'consumer' },
    ],
    driver: { count: 1, newest: [{ requestId: ofDriver.id }] },
    consumer: { count: 1, newest: [{ requestId: ofConsumer.id }] },
  });
  expect((await admin.get(`/requests/${ofDriver.id}/evidence`)).driver.count).toBe(0);
});

test('deleting an account erases its pin and the words about it from the books, and leaves their figures', async () => {
  const world = await startBooks();
  const { admin, desk } = world;
  const { owner, rule, dispute, ...trip } = await delivered(world, {
    owner: await world.resident({ name: 'Zubeida' }),
  });
  await trip.act(desk, 'recall', { reason: 'Zubeida was out' });
  await desk.advance(trip, 'delivered');
  await dispute();
  await rule(false, 'Zubeida is right');
  for (const { id } of await world.flags())
    await admin.ok('POST', `/reports/flags/${id}/review`, { note: 'Rang Zubeida' });
  const before = await totalOn(world, 4);
  await owner.ok('DELETE', `/consumers/${owner.id}`);

  const tables = ['trips', 'flags', 'ledger', 'endedLinks', 'events', 'audit', 'messages'];
  const stored = JSON.stringify(await Promise.all(tables.map(world.rows)));
  for (const personal of ['Zubeida', owner.mobile]) expect(stored).not.toContain(personal);
  expect(await world.rows('trips')).toMatchObject(Array(2).fill({ lat: 0, lng: 0 }));
  expect(await totalOn(world, 4)).toEqual(before);
  expect((await world.summary(day(4), 'consumer')).items).toMatchObject([{ name: '', delivered: 1, samePin: 0 }]);
});
