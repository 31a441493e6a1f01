import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../domain/time';
import { HASSAN_DESK, pins } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const address = { label: 'Home', text: 'House 1', ...pins.east };

async function withRegister() {
  const world = await startWorld();
  const rows = Array.from({ length: 300 }, (_, index) => ({ number: `B${5000 + index}`, mobile: world.newMobile() }));
  await world.addRows(...rows);
  const desk = await world.clerk();
  const find = (q, who = desk) => who.call('GET', `/consumers?q=${encodeURIComponent(q)}`);
  return { ...world, register: rows, desk, find };
}

test('a clerk who looks up 300 bill numbers at once finds 120, and that goes on record once', async () => {
  const { register, find, admin, clerk, pass } = await withRegister();
  const answers = await Promise.all(register.map(({ number }) => find(number)));
  const found = answers.flatMap(({ body }) => body.rows ?? []);
  const refused = register.filter((_, index) => answers[index].status === 429);
  expect([found.length, refused.length]).toEqual([120, 180]);
  const { items } = await (await admin()).get('/audit');
  expect(items.filter(({ action }) => action === 'lookUpLimit')).toMatchObject([
    { by: 'staff', staffName: 'NIPA desk' },
  ]);

  await pass(20 * MINUTE);
  const [{ number, mobile }] = refused;
  expect(await find(number)).toMatchObject(refusal(429, 'rate_limited', { retryAfter: 40 * 60 }));
  for (const answer of [await find(found[0].number), await find(mobile), await find(number, await clerk(HASSAN_DESK))])
    expect(answer.body.rows).toHaveLength(1);
  await pass(HOUR);
  expect((await find(number)).body.rows).toHaveLength(1);
});

test('by a whole mobile there is no limit, nor on a number that finds nobody', async () => {
  const { register, find } = await withRegister();
  for (const { mobile, number } of register.slice(0, 130)) {
    expect((await find(mobile)).body.rows).toMatchObject([{ number }]);
    expect((await find(`X${number}`)).status).toBe(200);
  }
  expect((await find(register[200].number)).status).toBe(200);
});

test('consumers count too, and so does a claim that would show the clerk its row', async () => {
  const { register, find, desk, resident, newMobile } = await withRegister();
  const [first, second] = [await resident(), await resident()];
  await Promise.all(register.slice(0, 118).map(({ number }) => find(number)));
  const claim = ({ number }, mobile = newMobile()) =>
    desk.post('/consumers', { name: 'Caller', address, mobile, existingConsumerNo: number });

  expect([(await find(first.consumerNo)).status, (await claim(register[200])).status]).toEqual([200, 201]);
  expect([(await find(second.consumerNo)).status, (await claim(register[201])).status]).toEqual([429, 429]);
  expect((await claim(register[202], register[202].mobile)).status).toBe(201);
});
