import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { purgeExpired } from '../../server/app/purge';
import { device } from '../support/device';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const [MOBILE, OTHER] = ['+923001234567', '+923007654321'];

test('a device keeps the key that it was issued, for every mobile, and the key is stored hashed', async () => {
  const world = await startWorld();
  const phone = device(world, 'made-up');
  const { deviceKey } = (await phone.signIn(MOBILE)).body;
  expect(deviceKey).toMatch(/^[\w-]{43}$/);
  expect((await phone.signIn(MOBILE)).body.deviceKey).toBe(deviceKey);
  expect((await phone.signIn(OTHER)).body.deviceKey).toBe(deviceKey);
  expect(await world.rows('devices')).toHaveLength(2);
  expect(JSON.stringify([await world.rows('devices'), await world.rows('codes')])).not.toContain(deviceKey);
});

test("a stranger's locks shut out only the devices that the mobile does not know", async () => {
  const world = await startWorld();
  const [own, strangers] = [device(world), device(world)];
  await own.signIn(MOBILE);
  await strangers.signIn(OTHER);
  for (const retryAfter of [900, 86_400]) {
    await world.pass(15 * MINUTE);
    await own.ask(MOBILE);
    const code = world.providers.lastCode(MOBILE);
    expect(await strangers.lockOut(MOBILE)).toMatchObject(refusal(423, 'locked', { retryAfter }));
    expect((await own.verify(MOBILE, code)).status).toBe(200);
    expect(await device(world).ask(MOBILE)).toMatchObject(refusal(423, 'locked'));
  }
});

test('a known device has its own codes and its own lock', async () => {
  const world = await startWorld();
  const [own, unknown] = [device(world), device(world)];
  await own.signIn(MOBILE);
  await own.ask(MOBILE);
  expect(await unknown.verify(MOBILE, world.providers.lastCode(MOBILE))).toMatchObject(refusal(422, 'wrong_code'));
  await world.pass(MINUTE);
  expect(await own.lockOut(MOBILE)).toMatchObject(refusal(423, 'locked'));
  expect((await unknown.signIn(MOBILE)).status).toBe(200);
});

test("a known device has its own five codes an hour, outside its address's limit", async () => {
  const world = await startWorld({ env: { CODES_PER_IP_HOUR: '1' } });
  const own = device(world);
  await own.signIn(MOBILE);
  for (const status of [204, 204, 204, 204, 204, 429]) {
    await world.pass(MINUTE);
    expect([(await own.ask(MOBILE)).status, (await device(world).ask(MOBILE)).status]).toEqual([status, 429]);
  }
});

test('a device is known for a year', async () => {
  const world = await startWorld();
  const own = device(world);
  await own.signIn(MOBILE);
  await world.pass(365 * DAY - MINUTE);
  await device(world).lockOut(MOBILE);
  expect((await own.ask(MOBILE)).status).toBe(204);
  await world.pass(MINUTE);
  expect(await own.ask(MOBILE)).toMatchObject(refusal(423, 'locked'));
  await purgeExpired(world.ctx);
  expect(await world.rows('devices')).toEqual([]);
});

test('a mobile knows its ten newest devices', async () => {
  const world = await startWorld();
  const phones = Array.from({ length: 11 }, () => device(world));
  for (const phone of phones) {
    await phone.signIn(MOBILE);
    await world.pass(3 * HOUR);
  }
  await device(world).lockOut(MOBILE);
  expect([(await phones[0].ask(MOBILE)).status, (await phones[1].ask(MOBILE)).status]).toEqual([423, 204]);
});
