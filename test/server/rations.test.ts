// A household may have a load every third day.
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { purgeExpired } from '../../server/app/purge';
import { classes } from '../support/city';
import { at, bookFor, day, startDrought, statesFor } from '../support/drought';
import { refusal } from '../support/people';

const tooSoon = (number) => refusal(409, 'too_soon', { nextDate: day(number) });
const tryDay = async (owner, number) => owner.post('/requests', await owner.booking({ preferredDate: day(number) }));
const erase = (owner) => owner.ok('DELETE', `/consumers/${owner.id}`);
const suspend = ({ admin }, { id }, more) => admin.post(`/consumers/${id}/suspend`, { reason: 'Reselling', ...more });

test('after a load on Monday, Thursday is the first day to book or postpone to', async () => {
  const world = await startDrought();
  const owner = await world.resident();
  await world.serve(owner);
  expect((await owner.get('/me')).nextDate).toBe(day(7));
  expect(await statesFor(owner)).toMatchObject({ '01-04': 'too_soon', '01-06': 'too_soon', '01-07': 'open' });
  expect(await tryDay(owner, 6)).toMatchObject(tooSoon(7));

  const request = await owner.book({ preferredDate: day(8) });
  const move = (who, number) =>
    who.act(request, 'postpone', { preferredDate: day(number), slot: 'morning', reason: 'Asked' });
  expect(await move(owner, 6)).toMatchObject(tooSoon(7));
  expect(await move(world.desk, 6)).toMatchObject(tooSoon(7));
  expect((await move(owner, 7)).status).toBe(200);
  world.setTime(at(7));
  expect((await owner.get('/me')).nextDate).toBeNull();
});

test("it counts from the city's day of the delivery, and not from the day booked or confirmed", async () => {
  const world = await startDrought();
  const [{ owner, ...request }] = await world.fill(4);
  // In UTC this is still the 5th.
  world.setTime(at(6, '01:00'));
  await world.desk.advance(request, 'delivered');
  await world.pass(DAY);
  expect(await tryDay(owner, 8)).toMatchObject(tooSoon(9));
});

test('a class with no ration, and a request that brought no water, hold nobody back', async () => {
  const { desk, ...world } = await startDrought();
  const shop = await world.residentOf('shop');
  await world.serve(shop);
  const [cancelled, disputed, recalled] = await world.fill(4, 4, 4);
  for (const request of [disputed, recalled]) await desk.advance(request, 'delivered');
  await desk.ok('POST', `/requests/${recalled.id}/recall`, { reason: 'Marked by mistake' });
  await disputed.owner.act(disputed, 'dispute');
  for (const request of [cancelled, recalled]) await request.owner.act(request, 'cancel');
  for (const owner of [shop, cancelled.owner, disputed.owner, recalled.owner])
    expect((await tryDay(owner, 4)).status).toBe(201);
});

test('disputing a load that was proved by its code does not lift the ration', async () => {
  const { desk, ...world } = await startDrought();
  const [{ owner, ...request }] = await world.fill(4);
  await desk.advance(request, 'dispatched');
  await desk.act(request, 'deliver', { deliveryCode: (await owner.read(request)).deliveryCode });
  await owner.ok('POST', `/requests/${request.id}/dispute`);
  expect(await tryDay(owner, 5)).toMatchObject(tooSoon(7));
  expect(await bookFor(desk, owner, { anyway: true })).toMatchObject(tooSoon(7));
});

test("only an admin's `anyway` passes a ration", async () => {
  const world = await startDrought();
  const owner = await world.resident();
  await world.serve(owner);
  for (const who of [owner, world.desk, await world.member('agent'), world.admin])
    expect(await bookFor(who, owner, { anyway: who !== world.admin })).toMatchObject(tooSoon(7));
  const { body: request } = await bookFor(world.admin, owner, { anyway: true });
  const sooner = { preferredDate: day(4), slot: 'evening', reason: 'A funeral', anyway: true };
  expect(await world.desk.act(request, 'postpone', sooner)).toMatchObject(tooSoon(7));
  expect((await world.admin.act(request, 'postpone', sooner)).status).toBe(200);
});

test('a suspended consumer is texted, keeps an open request and can complain, but cannot book', async () => {
  const world = await startDrought();
  const [{ owner, ...request }] = await world.fill(5);
  expect((await suspend({ admin: world.desk }, owner)).status).toBe(403);
  for (let tap = 0; tap < 2; tap++) expect((await suspend(world, owner)).status).toBe(200);
  expect(await world.textsTo(owner)).toEqual([expect.stringMatching(/suspended.*Reselling/)]);
  expect((await owner.get('/me')).suspension).toEqual({ reason: 'Reselling', until: null });
  expect((await world.desk.advance(request, 'accepted')).status).toBe('accepted');
  expect((await owner.complain()).status).toBe(201);

  await owner.act(request, 'cancel');
  const suspended = refusal(409, 'suspended', { message: expect.stringContaining('Reselling') });
  for (const who of [owner, world.desk, world.admin])
    expect(await bookFor(who, owner, { anyway: true })).toMatchObject(suspended);
  await world.admin.ok('POST', `/consumers/${owner.id}/unsuspend`);
  expect(await world.textsTo(owner)).toContainEqual(expect.stringContaining('can book'));
  expect((await tryDay(owner, 5)).status).toBe(201);
});

test('a suspension ends by itself after its last day, which cannot be in the past', async () => {
  const world = await startDrought();
  const owner = await world.resident();
  expect(await suspend(world, owner, { until: day(3) })).toMatchObject(
    refusal(422, 'invalid_input', { field: 'until' }),
  );
  await suspend(world, owner, { until: day(5) });
  world.setTime(at(5, '23:59'));
  expect(await tryDay(owner, 8)).toMatchObject(refusal(409, 'suspended'));
  world.setTime(at(6, '00:00'));
  expect((await tryDay(owner, 8)).status).toBe(201);
});

test('a ration outlasts deletion, again and again, for that mobile and that bill number', async () => {
  const world = await startDrought();
  const first = await world.resident({ existingConsumerNo: 'B77' });
  await world.serve(first);
  await erase(first);
  for (const who of [{ mobile: first.mobile }, { mobile: first.mobile }, { existingConsumerNo: 'b-77' }]) {
    const again = await world.resident(who);
    expect(await tryDay(again, 6)).toMatchObject(tooSoon(7));
    await erase(again);
  }
  const later = await world.resident();
  expect((await later.get('/me')).nextDate).toBeNull();
  await later.ok('PATCH', `/consumers/${later.id}`, { existingConsumerNo: 'B77' });
  expect(await tryDay(later, 6)).toMatchObject(tooSoon(7));
  expect((await tryDay(later, 7)).status).toBe(201);
});

test("claiming a neighbour's bill number and deleting the account puts no hold on the neighbour", async () => {
  const world = await startDrought();
  const mobile = world.newMobile();
  await world.addRows({ number: 'N1', mobile });
  const claimant = await world.resident({ existingConsumerNo: 'N1' });
  await suspend(world, claimant);
  await erase(claimant);
  expect((await tryDay(await world.resident({ mobile }), 5)).status).toBe(201);
});

test('a suspension outlasts deletion without its reason, until an admin lifts it', async () => {
  const world = await startDrought();
  const first = await world.resident();
  await suspend(world, first);
  await erase(first);
  for (const table of ['consumers', 'audit', 'messages', 'holds'])
    expect(JSON.stringify(await world.rows(table)), table).not.toContain('Reselling');
  const second = await world.resident({ mobile: first.mobile });
  expect(await tryDay(second, 5)).toMatchObject(refusal(409, 'suspended'));
  await world.admin.ok('POST', `/consumers/${second.id}/unsuspend`);
  await erase(second);
  expect((await tryDay(await world.resident({ mobile: first.mobile }), 5)).status).toBe(201);
});

test("a link that an import makes inherits what is held on that bill number, and nobody else's does", async () => {
  const world = await startDrought();
  const rationed = await world.resident({ existingConsumerNo: 'B1' });
  const suspended = await world.resident({ existingConsumerNo: 'B2' });
  const shop = await world.residentOf('shop', { existingConsumerNo: 'B3' });
  await world.serve(rationed);
  await suspend(world, suspended, { until: day(9) });
  for (const owner of [rationed, suspended, shop]) await erase(owner);

  const heirs = [];
  while (heirs.length < 4) heirs.push(await world.resident());
  const rows = heirs.map(({ mobile }, index) => `B${index + 1},Bill payer,${mobile}`);
  await world.admin.ok('POST', '/register/import', ['Consumer No,Name,Mobile', ...rows].join('\n'));
  const free = { nextDate: null, suspension: null, consumer: { link: 'verified', class: 'home' } };
  expect(await Promise.all(heirs.map((heir) => heir.get('/me')))).toMatchObject([
    { ...free, nextDate: day(7) },
    { ...free, suspension: { until: day(9) } },
    { ...free, consumer: { class: 'shop' } },
    free,
  ]);
});

test('a shop that registers again still pays as a shop, until an admin undoes its class', async () => {
  const world = await startDrought();
  const { mobile, ...first } = await world.residentOf('shop');
  await erase(first);
  const second = await world.resident({ mobile });
  expect((await second.quote()).body.baseCharge).toBe(5000);
  await world.admin.ok('PATCH', `/consumers/${second.id}`, { class: null });
  await erase(second);
  expect((await (await world.resident({ mobile })).quote()).body.baseCharge).toBe(2000);
});

test("a deleted hospital's class passes to its bill number once that is verified, and to no other bill", async () => {
  const world = await startDrought();
  const classOf = async (owner) => (await owner.get('/me')).consumer.class;
  const mobile = world.newMobile();
  await world.addRows({ number: 'H1', mobile });
  const hospital = await world.residentOf('hospital', { mobile });
  await erase(hospital);
  const claimant = await world.resident({ existingConsumerNo: 'H1' });
  expect(await classOf(claimant)).toBe('home');
  await world.admin.ok('POST', `/consumers/${claimant.id}/link`, { approve: true });
  expect(await classOf(claimant)).toBe('hospital');

  await world.addRows({ number: 'H2', mobile });
  const home = await world.resident({ mobile, existingConsumerNo: 'H2' });
  expect((await home.get('/me')).consumer).toMatchObject({ link: 'verified', class: 'home' });
});

test('a class that the city has since removed is not inherited', async () => {
  const world = await startDrought();
  const setClasses = async (list) => world.admin.ok('PATCH', '/city', { classes: list });
  await setClasses([...classes, { code: 'farm', name: 'Farm' }]);
  const farmer = await world.residentOf('farm');
  await erase(farmer);
  await setClasses(classes);
  const again = await world.resident({ mobile: farmer.mobile });
  expect(await world.admin.get(`/consumers/${again.id}`)).toMatchObject({ class: 'home', givenClass: null });
});

test('only a keyed hash is kept, until it lapses, and for a year at most', async () => {
  const world = await startDrought();
  const rationed = await world.resident();
  const suspended = await world.resident();
  await world.serve(rationed);
  await suspend(world, suspended, { until: '2030-01-01' });
  for (const owner of [rationed, suspended]) await erase(owner);
  const kept = JSON.stringify(await world.rows('holds'));
  expect(kept).not.toContain(suspended.mobile.slice(3));
  expect(kept).not.toContain(createHash('sha256').update(`hold mobile ${suspended.mobile}`).digest('base64url'));

  async function heldAt(time) {
    world.setTime(time);
    while (await purgeExpired(world.ctx));
    return (await world.rows('holds')).length;
  }
  expect([await heldAt(at(6)), await heldAt(at(7)), await heldAt('2028-01-04T09:00:00+05:00')]).toEqual([2, 1, 0]);
  expect((await (await world.resident({ mobile: suspended.mobile })).get('/me')).suspension).toBeNull();
});
