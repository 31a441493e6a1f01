import { expect, test } from 'vitest';
import { startBooks } from '../support/books';
import { HASSAN_DESK, pins } from '../support/city';
import { at, day } from '../support/drought';
import { refusal } from '../support/people';

/** The desk's driver has collected Rs 2,700. */
async function start() {
  const world = await startBooks();
  const { desk } = world;
  const { driver } = desk.crew;
  await (await world.send()).prove();
  const handIn = (amount, more, who = desk) => who.post('/cash', { driverId: driver.id, amount, ...more });
  const row = async (who = desk, query = '') =>
    (await who.get(`/cash?${query}`)).items.find(({ driverId }) => driverId === driver.id);
  return { ...world, driver, handIn, row };
}

test('a hand-in is recorded once with who took it, and its driver is texted the amount and his balance', async () => {
  const { desk, driver, row, handIn, textsTo } = await start();
  const take = (amount) =>
    desk.post('/cash', { driverId: driver.id, amount, note: 'Noon' }, { 'idempotency-key': 'k' });
  const { status, body } = await take('2000');
  expect([status, body]).toMatchObject([201, { kind: 'hand_in', amount: 2000, staffName: 'NIPA desk', note: 'Noon' }]);
  expect(await take(2000)).toMatchObject({ status: 200, body });
  expect(await take(200)).toMatchObject(refusal(409, 'changed'));
  expect(await row()).toMatchObject({ opening: 0, charged: 2700, handedIn: 2000, balance: 700 });
  await handIn(1000);
  expect((await textsTo(driver)).slice(1)).toEqual([
    expect.stringMatching(/^You handed in Rs 2,000 to NIPA desk\..*Rs 700/),
    expect.stringMatching(/^You handed in Rs 1,000 to NIPA desk\..*Rs 300/),
  ]);
  expect((await row()).balance).toBe(-300);
});

test('an amount that is not a whole sum of money is refused', async () => {
  const { handIn, row } = await start();
  for (const amount of [0, -5, 12.5, '', 'all of it', 1e12, null])
    expect(await handIn(amount), String(amount)).toMatchObject(refusal(422, 'invalid_input', { field: 'amount' }));
  expect((await row()).handedIn).toBe(0);
});

test("a reversal is today's entry, is made once, and is texted and on record", async () => {
  const { desk, admin, driver, handIn, row, ...world } = await start();
  const { body: taken } = await handIn(2700);
  world.setTime(at(5));
  const reverse = ({ id }, reason = 'Wrong driver', who = desk) => who.post(`/cash/${id}/reverse`, { reason });
  expect((await reverse(taken, 'Not ours', await world.clerk(HASSAN_DESK))).status).toBe(404);
  const { body: reversal } = await reverse(taken);
  expect(await reverse(taken)).toMatchObject({ status: 200, body: { id: reversal.id, amount: -2700 } });
  for (const again of [await reverse(taken, 'Another reason'), await reverse(reversal)])
    expect(again).toMatchObject(refusal(409, 'wrong_status'));

  expect(await row(desk, `from=${day(4)}&to=${day(4)}`)).toMatchObject({ handedIn: 2700, balance: 0 });
  expect(await row()).toMatchObject({ opening: 0, handedIn: -2700, balance: 2700 });
  const { items } = await desk.get(`/cash/entries?from=${day(4)}`);
  expect(items).toMatchObject([{ kind: 'reversal' }, { id: taken.id, isReversed: true }, { kind: 'charge' }]);
  expect((await reverse(items[2])).status).toBe(404);
  expect((await world.textsTo(driver)).at(-1)).toMatch(/^NIPA desk reversed your hand-in of Rs 2,700\..*Rs 2,700/);
  expect((await admin.get('/audit')).items[0]).toMatchObject({ kind: 'cash', action: 'reverse', label: driver.name });
});

test('a lent driver has an account at each hydrant, and can still settle at the old one', async () => {
  const { admin, driver, handIn, row, ...world } = await start();
  const hassan = await world.clerk(HASSAN_DESK);
  expect((await handIn(100, {}, hassan)).status).toBe(404);
  await admin.ok('PATCH', `/fleet/drivers/${driver.id}`, { hydrantId: 'hassan' });
  const crew = { driver, anyway: { ...hassan.crew.anyway, driverId: driver.id } };
  await (await world.send({ owner: await world.resident({ pin: pins.west }), by: hassan, crew })).prove();

  await handIn(1000);
  await handIn(200, {}, hassan);
  await handIn(30, { hydrantId: 'nipa' }, admin);
  await handIn(4, {}, admin);
  expect((await handIn(5, { hydrantId: 'nowhere' }, admin)).status).toBe(404);
  expect([await row(), await row(hassan), await row(admin)]).toMatchObject([
    { charged: 2700, handedIn: 1030, balance: 1670 },
    { charged: 2700, handedIn: 204, balance: 2496 },
    { charged: 5400, handedIn: 1234, balance: 4166 },
  ]);
  await handIn(1670);
  world.setTime(at(5));
  expect(await row()).toBeUndefined();
  await handIn(100);
  expect(await admin.get('/cash')).toMatchObject({ outstanding: 2496, total: { balance: 2396 } });
});

test("a driver who has left stays in the book while he owes, and another's credit does not hide it", async () => {
  const { desk, driver, row, overview } = await start();
  await desk.ok('PATCH', `/fleet/drivers/${driver.id}`, { active: false });
  await desk.ok('POST', '/cash', { driverId: (await desk.newCrew()).driver.id, amount: 500 });
  expect([(await row()).balance, (await overview()).cashOutstanding]).toEqual([2700, 2700]);
  expect(await desk.get('/cash')).toMatchObject({ outstanding: 2700, total: { balance: 2200 } });
});
