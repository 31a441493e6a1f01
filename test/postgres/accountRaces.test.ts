import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { wrongCodes } from '../support/codes';
import { NIPA_DESK, pins } from '../support/city';
import { overlap, statusesOf } from '../support/locks';
import { startWorld } from '../support/world';

const address = { label: 'Shop', text: 'Shop 4', ...pins.east };

async function withCode(world, mobile) {
  await world.nobody.ok('POST', '/auth/otp', { mobile });
  return (code = world.providers.lastCode(mobile)) => world.nobody.post('/auth/verify', { mobile, code });
}

test('of two approvals for one row, one links it', async () => {
  const world = await startWorld();
  await world.addRows({ number: 'B1' });
  const desk = await world.clerk();
  async function approval() {
    const { id } = await world.resident({ existingConsumerNo: 'B1' });
    return () => desk.post(`/consumers/${id}/link`, { approve: true });
  }
  expect(statusesOf(await overlap(world, 'consumers', await approval(), await approval()))).toEqual([200, 409]);
});

test('an approval of a version that is being edited is refused', async () => {
  const world = await startWorld();
  await world.addRows({ number: 'B1' });
  const [desk, owner] = [await world.clerk(), await world.resident({ existingConsumerNo: 'B1' })];
  const rename = () => owner.patch(`/consumers/${owner.id}`, { name: 'Another' });
  const approve = () => desk.post(`/consumers/${owner.id}/link`, { approve: true, version: owner.version });
  expect(statusesOf(await overlap(world, 'consumers', rename, approve))).toEqual([200, 409]);
});

test('a resident and a clerk who register one mobile at once make one consumer', async () => {
  const world = await startWorld();
  const [desk, session] = [await world.clerk(), await world.signIn()];
  const register = (who) => () => who.post('/consumers', { name: 'Name', address, mobile: session.mobile });
  expect(statusesOf(await overlap(world, 'consumers', register(session), register(desk)))).toEqual([201, 409]);
});

test('a sign-in on the old mobile does not outlive a change of mobile', async () => {
  const world = await startWorld();
  const [admin, owner] = [await world.admin(), await world.resident()];
  await world.pass(MINUTE);
  const change = () => admin.ok('PATCH', `/consumers/${owner.id}`, { mobile: world.newMobile() });
  const [session] = await overlap(world, 'sessions', () => world.signIn(owner.mobile), change);
  expect((await session.call('GET', '/me')).status).toBe(401);
});

test('a clerk who is being deactivated does not sign in as one', async () => {
  const world = await startWorld();
  const [admin, verify] = [await world.admin(), await withCode(world, NIPA_DESK)];
  const { id } = (await world.rows('staff')).find(({ mobile }) => mobile === NIPA_DESK);
  const answers = await overlap(world, 'staff', () => admin.patch(`/staff/${id}`, { active: false }), verify);
  expect(answers).toMatchObject([{ status: 200 }, { body: { role: 'unregistered' } }]);
});

test('of two codes asked for at once, one is sent', async () => {
  const world = await startWorld();
  const ask = () => world.nobody.post('/auth/otp', { mobile: NIPA_DESK });
  expect(statusesOf(await overlap(world, 'codes', ask, ask))).toEqual([204, 429]);
});

test('a code that is sent twice at once signs in once', async () => {
  const world = await startWorld();
  const verify = await withCode(world, NIPA_DESK);
  expect(statusesOf(await overlap(world, 'sessions', verify, verify))).toEqual([200, 422]);
});

test('an unlock lifts a lock that a guess under way is bringing', async () => {
  const world = await startWorld();
  const [admin, { id, mobile }] = [await world.admin(), await world.resident()];
  await world.pass(MINUTE);
  const verify = await withCode(world, mobile);
  const codes = wrongCodes(5, world.providers.lastCode(mobile));
  const guess = () => verify(codes.pop());
  for (let count = 0; count < 4; count++) await guess();
  const answers = await overlap(world, 'guesses', guess, () => admin.post(`/consumers/${id}/unlock`));
  expect(statusesOf(answers)).toEqual([423, 200]);
  expect((await world.nobody.post('/auth/otp', { mobile })).status).toBe(204);
});

test('of two addresses that are deleted at once, the last stays', async () => {
  const world = await startWorld();
  const owner = await world.resident();
  const shop = await owner.ok('POST', '/addresses', address);
  const remove = (id) => () => owner.call('DELETE', `/addresses/${id}`);
  const answers = await overlap(world, 'addresses', remove(shop.id), remove(owner.defaultAddressId));
  expect(answers).toMatchObject([{ status: 204 }, { body: { code: 'last_address' } }]);
});

test('a language that two clerks set at once is on record once', async () => {
  const world = await startWorld({ city: (city) => (city.languages = ['en', 'ur']) });
  const [desk, { id }] = [await world.clerk(), await world.resident()];
  const set = () => desk.post(`/consumers/${id}/language`, { language: 'ur' });
  expect(statusesOf(await overlap(world, 'preferences', set, set))).toEqual([200, 200]);
  expect((await world.rows('audit')).filter(({ recordId }) => recordId === id)).toHaveLength(1);
});
