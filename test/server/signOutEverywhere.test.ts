import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { device } from '../support/device';
import { caller } from '../support/people';
import { startWorld } from '../support/world';

const statusesOf = (...sessions) => Promise.all(sessions.map(async (one) => (await one.call('GET', '/me')).status));

test.each(['resident', 'clerk'])('a %s signs out one device, or all of them and no one else', async (who) => {
  const world = await startWorld();
  const [first, neighbour] = [await world[who](), await world.resident()];
  const signInAgain = () => world.pass(MINUTE).then(() => world.signIn(first.mobile));
  const [second, third] = [await signInAgain(), await signInAgain()];
  await third.ok('POST', '/auth/sign-out');
  expect(await statusesOf(first, second, third)).toEqual([200, 200, 401]);
  await second.ok('POST', '/auth/sign-out', { everywhere: true });
  expect(await statusesOf(first, second, neighbour)).toEqual([401, 401, 200]);
});

test('a phone that an admin signs out is no longer known, and gets no push and no use of a code it holds', async () => {
  const world = await startWorld({ push: true });
  const { owner, desk, request } = await world.trip();
  const lost = device(world);
  await world.pass(MINUTE);
  const session = caller(world.url, (await lost.signIn(owner.mobile)).body.token);
  await session.ok('POST', '/device-tokens', { token: 'lost', platform: 'android' });
  await world.pass(MINUTE);
  await world.nobody.ok('POST', '/auth/otp', { mobile: owner.mobile });

  const admin = await world.admin();
  await admin.ok('POST', `/consumers/${owner.id}/sign-out`);
  await desk.act(request, 'accept');
  await world.runJobs();
  expect([await statusesOf(owner, session), world.providers.pushes]).toEqual([[401, 401], []]);
  expect((await lost.verify(owner.mobile, world.providers.lastCode(owner.mobile))).status).toBe(422);
  expect((await admin.get('/audit')).items[0]).toMatchObject({ action: 'signOut', label: owner.consumerNo });

  // A stranger's lock keeps out every device that is not known.
  await world.pass(MINUTE);
  await device(world).lockOut(owner.mobile);
  expect((await lost.ask(owner.mobile)).status).toBe(423);
});
