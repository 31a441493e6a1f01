// Two dry weeks at one hydrant, asked for three times what it can give. The test keeps its own books of who was served
// when and who waits, and holds the service to them after every act.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, bookFor, day, startDrought } from '../support/drought';
import { classes } from '../support/city';

const CAPACITY = 4;
const RATION = 4;
const FIRST_DAY = 4;
const PUMP_FAILS_ON = [9, 10];
const SLOT_ENDS = { morning: 12, afternoon: 17, evening: 22 };
const ROUNDS = ['07:00', '13:00', '18:00'];

const numberOf = (date) => Number(date.slice(-2));
const isWaiting = ({ status }) => status === 'pending' || status === 'accepted';

test('a dry fortnight is shared out fairly, reseller and all', async () => {
  const dice = fc.sample(fc.nat(), { seed: 1, numRuns: 3000, unbiased: true });
  const pick = (choices) => choices[dice.pop() % choices.length];
  const { admin, desk, ...world } = await startDrought(CAPACITY);
  await admin.ok('PATCH', '/city', { classes: [{ ...classes[0], daysBetween: RATION }, ...classes.slice(1)] });
  const hospital = await world.residentOf('hospital');
  const reseller = { owner: await world.resident({ existingConsumerNo: 'B1' }), nextDay: 0 };
  const households = [reseller];
  /** Oldest first. */
  let list = [];
  /** The ids of the requests that may pass a full day. */
  const exempt = new Set();
  const seen = { fromList: 0, passedOver: 0, resellerLoads: 0, resellerRefused: 0, sentLate: 0 };
  let today;
  let hour;
  let sentToday;
  let sentLateToday;

  const mayTake = ({ household, slot }, number) =>
    number >= household.nextDay && (number > today || hour < SLOT_ENDS[slot]);

  /** The days that still have a place, once the late requests have had theirs. */
  function daysWithRoom(requests) {
    let late = requests.filter((request) => isWaiting(request) && request.preferredDate < day(today)).length;
    const days = [];
    for (let number = today; number <= today + 7; number++) {
      const booked = requests.filter(({ preferredDate }) => preferredDate === day(number));
      expect(booked.filter(({ id }) => !exempt.has(id)).length, day(number)).toBeLessThanOrEqual(CAPACITY);
      const room = Math.max(0, CAPACITY - booked.length - (number === today ? sentLateToday : 0));
      if (room > late) days.push(number);
      late = Math.max(0, late - room);
    }
    return days;
  }

  async function serveAndCheck() {
    await world.runJobs();
    const requests = (await world.rows('requests')).filter(({ status }) => status !== 'cancelled');
    const dayOf = ({ id }) => numberOf(requests.find((request) => request.id === id)?.preferredDate ?? '00');
    for (const [place, entry] of list.entries()) {
      const number = dayOf(entry);
      if (!number) continue;
      expect(mayTake(entry, number), 'a day that its ration and slot allow').toBe(true);
      const passed = list.slice(0, place).filter((older) => !dayOf(older) || dayOf(older) > number);
      expect(passed.filter((older) => mayTake(older, number))).toEqual([]);
      seen.fromList += 1;
      seen.passedOver += Math.sign(passed.length);
    }
    list = list.filter((entry) => !dayOf(entry));
    expect((await world.rows('waitlist')).map(({ id }) => id).sort()).toEqual(list.map(({ id }) => id).sort());
    const wasted = daysWithRoom(requests).filter((number) => list.some((entry) => mayTake(entry, number)));
    expect(wasted, 'empty places that someone waits for').toEqual([]);
  }

  /** A household tries the days that its quote offers, and the reseller tries them all. Then they join the list. */
  async function ask(household) {
    const { owner } = household;
    const slot = pick(Object.keys(SLOT_ENDS));
    if ((await owner.get('/me')).waiting || (await owner.get('/requests?state=open')).items.length > 0) return;
    const { quoteId, days } = (await owner.quote()).body;
    for (const { date } of days.filter(({ state }) => state === 'open' || household === reseller)) {
      const number = numberOf(date);
      const { status, body } = await owner.post('/requests', { quoteId, preferredDate: date, slot: 'evening' });
      if (body.code === 'too_soon' && household === reseller) seen.resellerRefused += 1;
      if (status !== 201) continue;
      expect(number).toBeGreaterThanOrEqual(household.nextDay);
      expect(list.filter((entry) => mayTake(entry, number))).toEqual([]);
      return;
    }
    const { status, body } = await owner.post('/waitlist', { quoteId, slot });
    expect([status, body.ahead]).toEqual([201, list.length]);
    list.push({ id: body.id, household, slot });
  }

  /** He comes back with his own mobile, or else with a new one and the same bill. */
  async function registerAgain() {
    const { id, mobile } = reseller.owner;
    await reseller.owner.ok('DELETE', `/consumers/${id}`);
    reseller.owner = await world.resident({ mobile: pick([mobile, undefined]), existingConsumerNo: 'B1' });
  }

  async function sendTankers(most) {
    const { items } = await desk.get('/requests?status=pending&order=due');
    for (const request of items.filter(({ preferredDate }) => preferredDate <= day(today)).slice(0, most - sentToday)) {
      const household = households.find(({ owner }) => owner.id === request.consumerId);
      await desk.advance(request, 'delivered');
      await (household?.owner ?? hospital).ok('POST', `/requests/${request.id}/confirm`);
      sentToday += 1;
      if (request.preferredDate < day(today)) sentLateToday += 1;
      if (!household) continue;
      expect(today, 'no sooner than the ration').toBeGreaterThanOrEqual(household.nextDay);
      household.nextDay = today + RATION;
      if (household === reseller) {
        seen.resellerLoads += 1;
        await registerAgain();
      }
      await ask(household);
    }
  }

  /** The reseller pounces on the place before the list has been served. */
  async function someoneCancels() {
    const request = pick((await desk.get('/requests?status=pending&order=due&limit=6')).items);
    if (!request || request.consumerId === reseller.owner.id) return;
    await desk.ok('POST', `/requests/${request.id}/cancel`, { consumerId: request.consumerId });
    await ask(reseller);
  }

  async function newHousehold() {
    households.push({ owner: await world.resident(), nextDay: 0 });
    return households.at(-1);
  }

  for (today = FIRST_DAY; today < FIRST_DAY + 14; today++) {
    sentToday = 0;
    sentLateToday = 0;
    for (const [round, time] of ['00:00', ...ROUNDS].entries()) {
      hour = Number.parseInt(time);
      world.setTime(at(today, time));
      await ask(reseller);
      await serveAndCheck();
      if (round === 0) continue;
      for (let count = 0; count < CAPACITY; count++) await ask(await newHousehold());
      await someoneCancels();
      await serveAndCheck();
      await sendTankers(PUMP_FAILS_ON.includes(today) ? 1 : Math.min(CAPACITY, round * 2));
      await serveAndCheck();
    }
    seen.sentLate += sentLateToday;
    if (today % 4 !== 0) continue;
    const [who, owner] = today % 8 ? [admin, (await newHousehold()).owner] : [hospital, hospital];
    const passing = await bookFor(who, owner, { preferredDate: day(today + 1), anyway: true });
    expect(passing.status).toBe(201);
    exempt.add(passing.body.id);
  }
  // Each rule was put to the test.
  for (const [name, count] of Object.entries(seen)) expect(count, name).toBeGreaterThan(1);
  expect(list.length).toBeGreaterThan(CAPACITY * 14);
});
