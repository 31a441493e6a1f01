import { expect, test } from 'vitest';
import { startBooks } from '../support/books';
import { overlap, statusesOf } from '../support/locks';

async function start() {
  const world = await startBooks();
  const { desk } = world;
  const driverId = desk.crew.driver.id;
  const balances = async () => [(await desk.get('/cash')).total.balance, (await desk.get('/cash')).total.opening];
  const handIn = (who, amount, headers) => () => who.post('/cash', { driverId, amount }, headers);
  return { ...world, night: await world.nightClerk(), trip: await world.send(), handIn, balances };
}

test("two clerks who take a driver's first cash at once both count, and he is texted each balance in turn", async () => {
  const { desk, night, handIn, balances, ...world } = await start();
  expect(statusesOf(await overlap(world, 'ledger', handIn(desk, 1000), handIn(night, 200)))).toEqual([201, 201]);
  expect(await balances()).toEqual([-1200, 0]);
  const texts = (await world.textsTo(desk.crew.driver)).slice(1);
  expect(texts.map((text) => text.match(/Rs [\d,]*\d/g)).sort()).toEqual([
    ['Rs 1,000', 'Rs 1,000'],
    ['Rs 200', 'Rs 1,200'],
  ]);
});

test('a hand-in that is sent twice at once is taken once, and one beside a delivery loses neither', async () => {
  const { desk, trip, handIn, balances, ...world } = await start();
  const twice = handIn(desk, 1000, { 'idempotency-key': 'k' });
  expect(statusesOf(await overlap(world, 'ledger', twice, twice))).toEqual([201, 200]);
  await overlap(world, 'ledger', trip.prove, handIn(desk, 500));
  expect(await balances()).toEqual([1200, 0]);
});

test('two clerks who reverse one hand-in at once reverse it once', async () => {
  const { desk, night, handIn, balances, ...world } = await start();
  const { body } = await handIn(desk, 1000)();
  const reverse = (who, reason) => () => who.post(`/cash/${body.id}/reverse`, { reason });
  const answers = await overlap(world, 'ledger', reverse(desk, 'Miscounted'), reverse(night, 'Wrong driver'));
  expect([statusesOf(answers), await balances()]).toEqual([
    [200, 409],
    [0, 0],
  ]);
});

test('a void and a recall of one delivery at once take its charge back once', async () => {
  const { desk, admin, trip, balances, ...world } = await start();
  await trip.act(desk, 'deliver');
  const voiding = () => admin.act(trip, 'rule', { stands: false, reason: 'Never came' });
  await overlap(world, 'ledger', voiding, () => desk.act(trip, 'recall', { reason: 'A slip' }));
  expect(await balances()).toEqual([0, 0]);
});

test('a driver who fails a trip that is being marked delivered is told how it ended', async () => {
  const { desk, nobody, trip, balances, ...world } = await start();
  const fail = () => nobody.post(`${trip.link}/fail`, { cause: 'refused' });
  expect(await overlap(world, 'ledger', () => desk.act(trip, 'deliver'), fail)).toMatchObject([
    { status: 200 },
    { status: 404, body: { outcome: 'delivered' } },
  ]);
  expect(await balances()).toEqual([2700, 0]);
});
