import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { tariff } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const [YESTERDAY, TODAY, TOMORROW] = ['2027-01-03', '2027-01-04', '2027-01-05'];

async function start(options) {
  const world = await startWorld(options);
  const [admin, owner] = [await world.admin(), await world.resident()];
  const set = (effectiveFrom, values) =>
    admin.post('/tariffs', tariff({ hydrantId: 'nipa', effectiveFrom, ...values }));
  return { ...world, admin, owner, set, price: async (values) => (await owner.quote(values)).body.totalCharge };
}

test('a tariff starts today or later, with every rate, and its distances in order', async () => {
  const { set } = await start();
  const at = (field) => refusal(422, 'invalid_input', { field });
  expect(await set(YESTERDAY)).toMatchObject(at('effectiveFrom'));
  expect(await set('2021-01-01', { baseCharge: 1 })).toMatchObject(at('effectiveFrom'));
  expect(await set(TODAY, { perKm: undefined })).toMatchObject(at('perKm'));
  expect(await set(TODAY, { maxKm: 4 })).toMatchObject(at('maxKm'));
  expect(await set(TODAY, { tankerSize: 1000.5 })).toMatchObject(at('tankerSize'));
  expect(await set(TODAY, { hydrantId: 'none' })).toMatchObject(refusal(404, 'not_found'));
  expect((await set(TODAY)).status).toBe(201);
});

test('a tariff applies by booking day, and leaves what was booked alone', async () => {
  const { admin, owner, set, price, pass } = await start();
  await set(TODAY, { baseCharge: 2500 });
  await set(TOMORROW, { baseCharge: 4000 });
  const { items } = await admin.get('/tariffs?hydrantId=nipa');
  expect(items.map(({ tankerSize, state }) => `${tankerSize} ${state}`)).toEqual([
    '1000 past',
    '1000 in_force',
    '1000 scheduled',
    '2000 in_force',
  ]);
  expect((await admin.get('/tariffs')).items).toHaveLength(5);
  const request = await owner.book({ preferredDate: '2027-01-09' });
  await pass(DAY);
  expect([(await owner.read(request)).totalCharge, await price()]).toEqual([3200, 4700]);
  expect((await owner.get(`/tariffs?addressId=${owner.defaultAddressId}`)).items[0]).toEqual(
    tariff({ baseCharge: 4000, effectiveFrom: TOMORROW }),
  );
});

test('one with the same hydrant, size and date replaces the other, unless its sender saw an older one', async () => {
  const { set, price } = await start();
  const { id } = (await set(TODAY, { baseCharge: 25_000 })).body;
  const saved = { id, version: 2, baseCharge: 2500 };
  expect((await set(TODAY, { baseCharge: 2500, version: 1 })).body).toMatchObject(saved);
  expect(await set(TODAY, { baseCharge: 2600, version: 1 })).toMatchObject(refusal(409, 'changed', { version: 2 }));
  expect(await set(TODAY, { baseCharge: 2500, version: 1 })).toMatchObject({ status: 200, body: saved });
  expect(await price()).toBe(3200);
});

test('a size is offered while it has a tariff, and not once it is withdrawn', async () => {
  const { admin, owner, set, price, pass, nobody } = await start();
  await set(TODAY, { tankerSize: 5250, baseCharge: 9000 });
  await admin.ok('POST', '/tariffs', { hydrantId: 'nipa', tankerSize: 2000, effectiveFrom: TOMORROW, withdrawn: true });
  expect([await price({ tankerSize: 5250 }), await price({ tankerSize: 2000 })]).toEqual([9700, 3700]);
  expect((await nobody.get('/city')).sizes).toEqual([1000, 2000, 5250]);
  await pass(DAY);
  expect(await owner.quote({ tankerSize: 2000 })).toMatchObject(refusal(422, 'size_not_offered'));
  expect((await owner.get(`/tariffs?addressId=${owner.defaultAddressId}`)).items).toMatchObject([
    { tankerSize: 1000 },
    { tankerSize: 5250 },
  ]);
  expect((await nobody.get('/city')).sizes).toEqual([1000, 5250]);
});

test('only a tariff that has not started can be deleted', async () => {
  const { admin, set, price, pass } = await start();
  const [started, scheduled] = [await set(TODAY, { baseCharge: 2500 }), await set(TOMORROW, { baseCharge: 4000 })];
  expect(await admin.call('DELETE', `/tariffs/${started.body.id}`)).toMatchObject(refusal(409, 'wrong_status'));
  await admin.ok('DELETE', `/tariffs/${scheduled.body.id}`);
  await pass(DAY);
  expect(await price()).toBe(3200);
});

test('a city of litres says litres in its texts and refusals', async () => {
  const world = await start({ city: (city) => (city.unit = 'litres') });
  const saying = (words) => ({ body: { message: expect.stringContaining(words) } });
  const { desk, request } = await world.trip('accepted');
  await world.runJobs();
  expect(world.providers.textsAbout(request)).toEqual([expect.stringContaining('1,000 litres, Tue 5 Jan')]);
  expect(await world.owner.quote({ tankerSize: 5000 })).toMatchObject(saying('5,000 litres'));
  expect(await desk.act(request, 'dispatch', (await desk.newCrew(5000)).anyway)).toMatchObject(
    saying('holds 5,000 litres, but 1,000 litres'),
  );
});
