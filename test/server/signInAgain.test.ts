import { expect, test } from 'vitest';
import { caller, refusal } from '../support/people';
import { startWorld } from '../support/world';

const mobile = '+923001234567';
const retryKey = 'a-random-key-of-this-phone';

async function signInOnce() {
  const world = await startWorld();
  await world.nobody.ok('POST', '/auth/otp', { mobile });
  const verify = (values) =>
    world.nobody.post('/auth/verify', { mobile, code: world.providers.lastCode(mobile), retryKey, ...values });
  return { world, verify, first: (await verify()).body };
}

test('a sign-in repeated with its key gives the same session and device key', async () => {
  const { world, verify, first } = await signInOnce();
  expect(await verify()).toMatchObject({ status: 200, body: first });
  expect(await caller(world.url, first.token).get('/me')).toMatchObject({ role: 'unregistered' });
  expect(await world.rows('sessions')).toHaveLength(1);
});

test('a used code opens nothing with another key or none, nor its key with another code', async () => {
  const { world, verify } = await signInOnce();
  const code = world.providers.lastCode(mobile) === '111111' ? '222222' : '111111';
  for (const other of [{ retryKey: `${retryKey}2` }, { retryKey: undefined }, { code }])
    expect(await verify(other)).toMatchObject(refusal(422, 'wrong_code'));
  expect((await verify({ retryKey: 'short' })).body).toMatchObject({ field: 'retryKey' });
});

test('a repeat does not bring back a session that was ended', async () => {
  const { world, verify, first } = await signInOnce();
  await caller(world.url, first.token).ok('POST', '/auth/sign-out', {});
  expect(await verify()).toMatchObject(refusal(422, 'wrong_code'));
});

test('a repeat works only while its code would have', async () => {
  const { world, verify } = await signInOnce();
  await world.pass(9 * 60_000);
  expect((await verify()).status).toBe(200);
  await world.pass(60_000);
  expect(await verify()).toMatchObject(refusal(422, 'wrong_code'));
});
