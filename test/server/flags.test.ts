import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { startBooks } from '../support/books';
import { wrongCodes } from '../support/codes';
import { at, bookFor, day } from '../support/drought';
import { refusal } from '../support/people';

const DAY_DESK = 'NIPA desk';
const NIGHT_DESK = 'Night desk';
const named = (flags) => flags.map(({ kind, staffName }) => [kind, staffName]);

test("a caller on the driver's mobile, sent past 385 others and proved in 3 seconds, raises three flags", async () => {
  const { desk, admin, ...world } = await startBooks();
  const { driver, ids } = desk.crew;
  await world.fillLine(385);
  const address = { label: 'Home', text: 'Plot 9', lat: 24.93, lng: 67.123 };
  const caller = await desk.ok('POST', '/consumers', { name: 'Nobody', mobile: driver.phone, address });
  const request = await desk.advance((await bookFor(desk, caller, { preferredDate: day(4) })).body, 'accepted');
  expect((await desk.read(request)).passes).toBe(385);
  await desk.ok('POST', `/requests/${request.id}/dispatch`, { ...ids, reason: 'A wedding' });
  const [, deliveryCode] = /Give code (\d+)/.exec(await world.textsTo(driver));
  world.wait(3 * SECOND);
  await desk.ok('POST', `/requests/${request.id}/deliver`, { deliveryCode });

  const about = { requestId: request.id, requestNo: request.requestNo, staffName: DAY_DESK, driverName: driver.name };
  expect(await world.flags()).toMatchObject([
    { ...about, kind: 'out_of_turn', passed: 385, reason: 'A wedding' },
    { ...about, kind: 'own_mobile' },
    { ...about, kind: 'too_fast', at: '2027-01-04T04:00:03.000Z' },
  ]);
  for (const by of ['clerk', 'driver'])
    expect((await world.summary(day(4), by)).items).toMatchObject([{ delivered: 1, flags: 3 }]);
  expect((await desk.get(`/reports/summary?from=${day(4)}&to=${day(4)}&by=clerk`)).total).not.toHaveProperty('flags');
  expect(JSON.stringify(await (await world.signIn(driver.phone)).read(request))).not.toContain('A wedding');
  expect((await admin.read(request)).proven).toBe(true);
});

test('a dispatch is out of turn past more than 10 of its size whose slot has begun, unless it is urgent', async () => {
  const world = await startBooks();
  await world.fillLine(10);
  for (const other of [{ slot: 'afternoon' }, { tankerSize: 2000 }]) await world.fillLine(3, () => other);
  await world.send();
  expect(await world.flags()).toEqual([]);

  world.setTime(at(4, '12:00'));
  await world.send({ by: await world.nightClerk() });
  const urgent = await world.send({ owner: await world.residentOf('hospital') });
  expect(await world.flags()).toMatchObject([{ kind: 'out_of_turn', passed: 13, staffName: NIGHT_DESK }]);
  expect(urgent.urgent).toBe(true);
});

test('to pass those whose tanker was turned back at the gate is not out of turn, but to pass a breakdown is', async () => {
  const world = await startBooks();
  for (const failCause of ['nobody_home', 'no_access', 'refused']) await world.fillLine(11, () => ({ failCause }));
  await world.send();
  expect(await world.flags()).toEqual([]);

  await world.fillLine(11, () => ({ failCause: 'breakdown' }));
  await world.send();
  expect(await world.flags()).toMatchObject([{ kind: 'out_of_turn', passed: 11 }]);
});

test("a trip to a clerk's own mobile is flagged against whoever sent it", async () => {
  const world = await startBooks();
  const owner = await world.resident();
  const request = await world.desk.advance(await owner.book(), 'accepted');
  const staff = { name: 'Cousin', mobile: world.newMobile(), role: 'staff', hydrantId: 'hassan' };
  const { mobile } = await world.admin.ok('POST', '/staff', staff);
  await world.ctx.transact((trx) => trx.updateTable('consumers').set({ mobile }).execute());
  await (await world.nightClerk()).act(request, 'dispatch', world.desk.crew.anyway);
  expect(named(await world.flags())).toEqual([['own_mobile', NIGHT_DESK]]);
});

test("the night clerk who marks the day clerk's trip with no code is the one who is flagged and counted", async () => {
  const { admin, ...world } = await startBooks();
  const night = await world.nightClerk();
  const unproved = await world.send();
  const proved = await world.send();
  world.wait(HOUR);
  await unproved.act(night, 'deliver');
  await proved.prove();

  expect(named(await world.flags())).toEqual([['unproven', NIGHT_DESK]]);
  expect((await world.summary(day(4), 'clerk')).items).toMatchObject([
    { name: NIGHT_DESK, delivered: 0, unproven: 1, flags: 1 },
    { name: DAY_DESK, delivered: 2, unproven: 0, flags: 0 },
  ]);
  const figure = `from=${day(4)}&to=${day(4)}&figure=unproven`;
  expect((await admin.get(`/reports/figure?${figure}&by=clerk&key=${night.id}`)).items).toMatchObject([
    { requestId: unproved.id, dispatchedBy: DAY_DESK, endedBy: NIGHT_DESK },
  ]);
  expect((await admin.get(`/requests?${figure}&clerkId=${night.id}`)).items).toMatchObject([{ id: unproved.id }]);
});

test('12 km in under 12 minutes is too fast, and a driver who enters the code himself is named alone', async () => {
  const world = await startBooks();
  const hasty = await world.send();
  const steady = await world.send();
  world.wait(12 * MINUTE - SECOND);
  await hasty.prove();
  world.wait(SECOND);
  await steady.prove();
  expect(await world.flags()).toMatchObject([
    { kind: 'too_fast', requestId: hasty.id, staffName: null, driverName: world.desk.crew.driver.name },
  ]);
});

test('a delivery that is recalled and rejected 10 hours later is kept, adjusted and flagged', async () => {
  const { desk, ...world } = await startBooks();
  world.setTime(at(4, '18:00'));
  const trip = await world.send();
  world.wait(HOUR);
  await trip.act(desk, 'deliver');
  world.wait(10 * HOUR);
  const night = await world.nightClerk();
  await trip.act(night, 'recall', { reason: 'A slip' });
  await trip.act(night, 'reject');

  expect(await world.flags()).toMatchObject([
    { kind: 'unproven', staffName: DAY_DESK },
    { kind: 'undone', staffName: NIGHT_DESK, reason: 'A slip' },
  ]);
  expect((await world.summary(day(4))).total).toMatchObject({ cashDue: 2700, adjusted: 0, delivered: 0 });
  expect((await world.summary(day(5))).total).toMatchObject({ cashDue: -2700, adjusted: -2700 });
});

test('a trip is undone by whatever ends it after an hour on the road, but not within the hour', async () => {
  const { desk, admin, ...world } = await startBooks();
  const slip = await world.send();
  const recalled = await world.send();
  const swapped = await world.send();
  const closed = await world.send();
  world.wait(HOUR);
  await slip.act(desk, 'recall');
  world.wait(SECOND);
  await recalled.act(desk, 'recall');
  await swapped.act(desk, 'assign', { tankerId: (await desk.newCrew()).tanker.id });
  await closed.act(admin, 'close');
  expect(await world.flags()).toMatchObject([
    { kind: 'undone', requestId: recalled.id, staffName: DAY_DESK },
    { kind: 'undone', requestId: swapped.id, staffName: DAY_DESK },
    { kind: 'undone', requestId: closed.id, staffName: 'Head office' },
  ]);
});

test('a trip that is out for over 6 hours is flagged once, and is on Overview while it lasts', async () => {
  const { desk, ...world } = await startBooks();
  const trip = await world.send({ by: await world.nightClerk() });
  const shown = async () => [(await world.overview()).outLong, (await desk.get('/requests?outLong=true')).items.length];
  await world.pass(6 * HOUR);
  expect([await shown(), await world.flags()]).toEqual([[0, 0], []]);
  await world.pass(SECOND);
  expect([await shown(), named(await world.flags())]).toEqual([[1, 1], [['out_long', NIGHT_DESK]]]);
  await trip.prove();
  expect([await shown(), named(await world.flags())]).toEqual([[0, 0], [['out_long', NIGHT_DESK]]]);
});

test('five wrong codes flag whoever tried the last, and nobody is shown or asked for that code again', async () => {
  const { desk, ...world } = await startBooks();
  const { owner, deliveryCode, ...trip } = await world.send();
  const night = await world.nightClerk();
  for (const code of wrongCodes(6, deliveryCode)) await night.act(trip, 'deliver', { deliveryCode: code });
  expect(named(await world.flags())).toEqual([['code_locked', NIGHT_DESK]]);
  expect((await desk.read(trip)).codeLocked).toBe(true);

  await trip.act(desk, 'fail', { cause: 'refused' });
  await desk.advance(trip, 'dispatched');
  expect((await owner.read(trip)).deliveryCode).toBeNull();
  for (const who of [owner, desk.crew.driver]) expect((await world.textsTo(who)).at(-1)).not.toMatch(/code/i);
});

test('a clerk who resolves the dispute of their own trip is flagged, and a colleague who does is not', async () => {
  const { desk, ...world } = await startBooks();
  const trips = [await world.send(), await world.send()];
  world.wait(HOUR);
  for (const [index, clerk] of [desk, await world.nightClerk()].entries()) {
    await trips[index].prove();
    const { complaintId } = await trips[index].act(trips[index].owner, 'dispute');
    await clerk.ok('POST', `/complaints/${complaintId}/resolve`, { text: 'It was delivered.' });
  }
  expect(await world.flags()).toMatchObject([{ kind: 'own_dispute', requestId: trips[0].id, staffName: DAY_DESK }]);
});

test('flags are filtered, and an admin marks one as looked into, once', async () => {
  const { admin, desk, ...world } = await startBooks();
  const night = await world.nightClerk();
  const first = await world.send();
  await first.act(night, 'deliver');
  world.setTime(at(5, '00:00'));
  const second = await world.send({ crew: await desk.newCrew() });
  await second.prove();
  const [unproven] = await world.flags();
  const review = (note, id = unproven.id) => admin.post(`/reports/flags/${id}/review`, { note });
  const done = { status: 200, body: { review: { by: 'Head office', note: 'His phone was flat' } } };
  expect([await review('His phone was flat'), await review('His phone was flat')]).toMatchObject([done, done]);
  expect(await review('Something else')).toMatchObject(refusal(409, 'changed'));
  for (const id of ['999', 'abc', '9'.repeat(30)]) expect((await review('Seen', id)).status).toBe(404);

  for (const [query, count] of Object.entries({
    '': 3,
    'isNew=true': 2,
    'kind=too_fast': 2,
    'hydrantId=hassan': 0,
    'staffId=': 1,
    [`staffId=${night.id}`]: 2,
    [`driverId=${desk.crew.driver.id}`]: 2,
    [`requestId=${second.id}`]: 1,
    [`from=${day(4)}&to=${day(4)}`]: 2,
    [`from=${day(5)}&to=${day(9)}`]: 1,
  }))
    expect(await world.flags(query), query).toHaveLength(count);
  expect((await world.overview()).newFlags).toBe(2);
});

test('an honest day of 600 trips, sent roughly in order, flags under 2% of them', async () => {
  const { desk, ...world } = await startBooks();
  const dice = fc.sample(fc.nat(1e6), { seed: 1, numRuns: 5000, unbiased: true });
  const roll = (sides) => dice.pop() % sides;
  const starts = { morning: 6, afternoon: 12, evening: 17 };
  const slots = ['morning', 'morning', 'afternoon', 'afternoon', 'evening'];
  const line = await world.fillLine(600, () => ({
    slot: slots[roll(5)],
    distanceKm: 3 + roll(15),
    deliveryCode: '4321',
  }));
  const act = ({ id }, action, body) => desk.ok('POST', `/requests/${id}/${action}`, body);
  const left = new Set(line);
  const expected = [];

  // One in thirty finds nobody home and goes again in an hour. One in a hundred has lost their code.
  async function arrive(request) {
    const chance = roll(300);
    request.arrivesAt = undefined;
    if (chance < 10) {
      request.notBefore = world.ctx.now() + HOUR;
      return act(request, 'fail', { cause: 'nobody_home' });
    }
    if (chance >= 297) expected.push(request.id);
    left.delete(request);
    return act(request, 'deliver', chance >= 297 ? {} : { deliveryCode: '4321' });
  }

  function leave(request) {
    request.arrivesAt = world.ctx.now() + (request.distanceKm / (15 + roll(26))) * HOUR + 10 * MINUTE;
    return act(request, 'dispatch', desk.crew.anyway);
  }

  // Every five minutes, any four of the first seven that are due leave. They average 15 to 40 km/h.
  for (world.setTime(at(4, '06:00')); left.size > 0; world.wait(5 * MINUTE)) {
    const now = world.ctx.now();
    const hour = (now - Date.parse(at(4, '00:00'))) / HOUR;
    await Promise.all([...left].filter(({ arrivesAt }) => arrivesAt <= now).map(arrive));
    const isDue = ({ slot, arrivesAt, notBefore = 0 }) => !arrivesAt && notBefore <= now && starts[slot] <= hour;
    const chosen = [...left].filter(isDue).slice(0, 7);
    while (chosen.length > 4) chosen.splice(roll(chosen.length), 1);
    await Promise.all(chosen.map(leave));
  }

  const flags = await world.flags();
  expect((await world.summary(day(4))).total.delivered).toBe(600);
  const unproved = flags.filter(({ kind }) => kind === 'unproven');
  expect(unproved.map(({ requestId }) => requestId).sort()).toEqual(expected.sort());
  expect(new Set(flags.map(({ requestId }) => requestId)).size).toBeLessThan(12);
});
