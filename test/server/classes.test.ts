import { expect, test } from 'vitest';
import { applyCity } from '../../server/cityFile/apply';
import { exportCity } from '../../server/cityFile/export';
import { readCityFile } from '../../server/cityFile/read';
import { classes, tariff, withClasses } from '../support/city';
import { bookFor, day, joinList, startDrought } from '../support/drought';
import { refusal } from '../support/people';
import { scratchDir } from '../support/scratch';
import { startWorld } from '../support/world';

// Every trip here is 12 km, so it costs its base charge and Rs 700.
const priceOf = async (owner, values) => (await owner.quote(values)).body.totalCharge;

test('a city that lists no class has one, with no ration', async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip('delivered');
  await owner.act(request, 'confirm');
  expect((await world.nobody.get('/city')).classes).toMatchObject([{ daysBetween: 0, urgent: false }]);
  expect((await owner.book({ preferredDate: day(4) })).status).toBe('pending');
});

test("a class is the admin's, or else the verified row's, or else the first, and a claim gives none", async () => {
  const { admin, desk, ...world } = await startDrought();
  const mobile = world.newMobile();
  await world.addRows({ number: 'S1', mobile, class: 'shop' }, { number: 'H1', class: 'hospital' });
  const shop = await world.resident({ mobile, existingConsumerNo: 'S1' });
  const claimant = await world.resident({ existingConsumerNo: 'H1' });
  const prices = async () => [await priceOf(shop), await priceOf(claimant)];
  expect(await prices()).toEqual([5700, 2700]);

  await admin.ok('PATCH', `/consumers/${shop.id}`, { class: 'home' });
  await desk.ok('POST', `/consumers/${claimant.id}/link`, { approve: true });
  expect(await prices()).toEqual([2700, 0]);

  await admin.ok('PATCH', `/consumers/${shop.id}`, { class: null });
  await admin.ok('POST', `/consumers/${claimant.id}/link`, { approve: false });
  expect(await prices()).toEqual([5700, 2700]);
});

test('only an admin gives a class, and only one that the city lists', async () => {
  const { admin, desk, ...world } = await startDrought();
  const owner = await world.resident({ class: 'hospital' });
  const give = (who, code) => who.patch(`/consumers/${owner.id}`, { class: code });
  for (const who of [owner, desk, await world.member('agent')]) expect((await give(who, 'hospital')).status).toBe(403);
  expect(await give(admin, 'palace')).toMatchObject(refusal(422, 'invalid_input', { field: 'class' }));
  expect((await owner.quote({ class: 'hospital' })).body).toMatchObject({ class: 'home', totalCharge: 2700 });
});

test('a class sees its own tariff for a size, or else the one with no class, and never that of another', async () => {
  const { admin, ...world } = await startDrought();
  const home = await world.resident();
  const shop = await world.residentOf('shop');
  const today = { hydrantId: 'nipa', effectiveFrom: day(4) };
  await admin.ok('POST', '/tariffs', tariff({ ...today, class: 'shop', tankerSize: 5000, baseCharge: 9000 }));
  // A newer tariff with no class does not replace a class's own.
  await admin.ok('POST', '/tariffs', tariff({ ...today, baseCharge: 2100 }));
  async function offered(owner) {
    const { items } = await owner.get(`/tariffs?addressId=${owner.defaultAddressId}`);
    const { prices } = (await owner.quote()).body;
    expect(prices.map(({ totalCharge }) => totalCharge - 700)).toEqual(items.map(({ baseCharge }) => baseCharge));
    return items.map(({ tankerSize, baseCharge }) => `${tankerSize} for ${baseCharge}`);
  }
  expect(await offered(home)).toEqual(['1000 for 2100', '2000 for 3000']);
  expect(await offered(shop)).toEqual(['1000 for 5000', '2000 for 3000', '5000 for 9000']);
  expect(await home.quote({ tankerSize: 5000 })).toMatchObject(refusal(422, 'size_not_offered'));
  expect((await bookFor(world.desk, shop)).body).toMatchObject({ class: 'shop', totalCharge: 5700 });

  await admin.ok('POST', '/tariffs', { ...today, class: 'shop', tankerSize: 1000, withdrawn: true });
  expect(await priceOf(shop)).toBe(2800);
});

test('a request keeps its class and price, but a quote does not outlast a change of class', async () => {
  const { admin, ...world } = await startDrought();
  const early = await world.resident();
  const late = await world.resident();
  const request = await early.book();
  const booking = await late.booking();
  for (const { id } of [early, late]) await admin.ok('PATCH', `/consumers/${id}`, { class: 'shop' });
  expect(await world.desk.advance(request, 'dispatched')).toMatchObject({ class: 'home', totalCharge: 2700 });
  expect((await late.post('/requests', booking)).body.code).toBe('quote_expired');
});

test('where the price is 0, nobody is told to pay or collect', async () => {
  const { desk, ...world } = await startDrought();
  const hospital = await world.residentOf('hospital');
  const request = (await bookFor(desk, hospital)).body;
  await desk.advance(request, 'accepted');
  await desk.act(request, 'postpone', { preferredDate: day(6), slot: 'morning', reason: 'No water' });
  await desk.advance(request, 'dispatched');
  const texts = [...(await world.textsTo(hospital)), ...(await world.textsTo(desk.crew.driver))];
  expect(texts).toHaveLength(5);
  for (const text of texts) expect(text).not.toMatch(/Rs |Pay |Collect |undefined/);
});

test('a class cannot be removed while a tariff, consumer, row, request or entry uses it', async () => {
  const { admin, ...world } = await startDrought();
  const list = (...more) => admin.patch('/city', { classes: [...classes, ...more] });
  const inUse = refusal(409, 'class_in_use');
  const give = (owner, code) => admin.ok('PATCH', `/consumers/${owner.id}`, { class: code });
  expect(await admin.patch('/city', { classes: classes.slice(0, 2) })).toMatchObject(inUse);

  await list({ code: 'farm', name: 'Farm' });
  const farmer = await world.residentOf('farm');
  expect(await list()).toMatchObject(inUse);
  const request = await farmer.book();
  await give(farmer, null);
  expect(await list()).toMatchObject(inUse);
  await farmer.act(request, 'cancel');

  await world.setCapacity(0);
  await give(farmer, 'farm');
  const entry = (await joinList(farmer)).body;
  await give(farmer, null);
  expect(await list()).toMatchObject(inUse);
  await farmer.ok('DELETE', `/waitlist/${entry.id}`);

  expect((await list()).status).toBe(200);
  expect((await farmer.read(request)).class).toBe('farm');
  await list({ code: 'farm', name: 'Farm' });
  await world.addRows({ number: 'F1', class: 'farm' });
  expect(await list()).toMatchObject(inUse);
});

test('two classes cannot share a code or a name', async () => {
  const { admin } = await startDrought();
  const add = async (extra) => (await admin.patch('/city', { classes: [...classes, extra] })).body.field;
  expect(await add({ code: 'shop', name: 'Stall' })).toBe('classes.3.code');
  expect(await add({ code: 'stall', name: 'COMMERCIAL' })).toBe('classes.3.name');
  expect(await add({ code: 'stall', name: 'Stall', daysBetween: -1 })).toBe('classes.3.daysBetween');
});

test("a city's file gives classes and their tariffs, and its export loads back with no change", async () => {
  const { ctx, ...world } = await startWorld();
  const { owner, request } = await world.trip();
  await world.loadCity(withClasses);
  expect((await world.nobody.get('/city')).classes).toMatchObject(classes);
  expect((await owner.read(request)).class).toBe('home');
  const [file] = await exportCity(ctx, scratchDir());
  expect((await applyCity(ctx, await readCityFile(file))).entries).toEqual([]);
});

test("a city's file cannot price a class that it does not list, or drop one in use", async () => {
  const world = await startDrought();
  await expect(world.loadCity((city) => city.hydrants[0].tariffs.push(tariff({ class: 'farm' })))).rejects.toThrow(
    /city\.yaml:\d+: hydrants > nipa > tariffs > 3 > class: .*farm/,
  );
  const shop = await world.residentOf('shop');
  await expect(world.loadCity()).rejects.toThrow('Commercial');
  expect(await priceOf(shop)).toBe(5700);
});
