import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { HASSAN_DESK, NIPA_DESK } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const OTHER = '+923007770001';
const isSignedIn = async (who) => (await who.call('GET', '/me')).status === 200;
const pathOf = async (who) => `/staff/${(await who.get('/me')).staff.id}`;

test("a new clerk signs in to their hydrant, and the mobile's session as a resident ends", async () => {
  const world = await startWorld();
  const [admin, owner] = [await world.admin(), await world.resident({ mobile: OTHER })];
  const member = { name: 'Sana', role: 'staff', hydrantId: 'hassan' };
  const added = await admin.ok('POST', '/staff', { ...member, mobile: '0300 7770001' });
  expect(added).toEqual({ ...member, id: expect.any(String), version: 1, mobile: OTHER, active: true });
  expect(await isSignedIn(owner)).toBe(false);
  await world.pass(MINUTE);
  expect((await (await world.signIn(OTHER)).get('/me')).staff).toMatchObject({
    id: added.id,
    hydrant: { id: 'hassan' },
  });
});

test('a clerk needs a hydrant that exists, and a mobile that no other member has', async () => {
  const admin = await (await startWorld()).admin();
  const add = (more) =>
    admin.post('/staff', { name: 'Sana', mobile: OTHER, role: 'staff', hydrantId: 'nipa', ...more });
  expect(await add({ hydrantId: null })).toMatchObject(refusal(422, 'invalid_input', { field: 'hydrantId' }));
  expect(await add({ hydrantId: 'none' })).toMatchObject(refusal(404, 'not_found'));
  expect(await add({ mobile: '021 34567890' })).toMatchObject(refusal(422, 'invalid_input', { field: 'mobile' }));
  expect(await add({ mobile: '0300-1110001' })).toMatchObject(
    refusal(409, 'already_exists', { field: 'mobile', message: expect.stringContaining('NIPA desk') }),
  );
  expect((await admin.get('/staff')).items.map(({ name }) => name)).toEqual([
    'Hassan desk',
    'Head office',
    'NIPA desk',
  ]);
});

test('a new admin belongs to no hydrant, and their factor is shown once', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const add = () =>
    admin.ok(
      'POST',
      '/staff',
      { name: 'Sana', mobile: OTHER, role: 'admin', hydrantId: 'nipa' },
      { 'idempotency-key': 'one' },
    );
  const { totpUri, ...member } = await add();
  expect(member).toMatchObject({ role: 'admin', hydrantId: null });
  expect(await add()).toEqual(member);
  expect((await admin.get('/staff')).items).toContainEqual(member);
  expect(await admin.ok('PATCH', `/staff/${member.id}`, { name: 'Sana Ali' })).not.toHaveProperty('totpUri');
  expect((await (await world.signIn(OTHER, totpUri)).get('/me')).role).toBe('admin');
});

test.each([
  [{ name: 'Renamed' }, true],
  [{ mobile: '0300 1110001' }, true],
  [{ mobile: OTHER }, false],
  [{ hydrantId: 'hassan' }, false],
  [{ role: 'admin' }, false],
  [{ active: false }, false],
])("after the edit %j a clerk's session goes on: %s, and nobody else's ends", async (edit, goesOn) => {
  const world = await startWorld();
  const [admin, desk, other] = [await world.admin(), await world.clerk(), await world.clerk(HASSAN_DESK)];
  await admin.ok('PATCH', await pathOf(desk), edit);
  expect(await Promise.all([desk, other, admin].map(isSignedIn))).toEqual([goesOn, true, true]);
});

test('a clerk with a new mobile keeps their past, and the old mobile is a stranger', async () => {
  const world = await startWorld();
  const [admin, { desk, request }] = [await world.admin(), await world.trip('accepted')];
  await admin.ok('PATCH', await pathOf(desk), { mobile: OTHER });
  await world.pass(MINUTE);
  expect(await (await world.signIn(NIPA_DESK)).get('/me')).toEqual({ role: 'unregistered' });
  expect((await (await world.signIn(OTHER)).read(request)).events[1].staffName).toBe('NIPA desk');
});

test('a promotion brings a factor, and a demotion takes it away and needs a hydrant', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const path = await pathOf(await world.clerk());
  const { totpUri } = await admin.ok('PATCH', path, { role: 'admin' });
  await world.pass(MINUTE);
  const promoted = await world.signIn(NIPA_DESK, totpUri);
  expect((await promoted.get('/overview')).items).toHaveLength(2);

  expect(await admin.patch(path, { role: 'staff' })).toMatchObject(
    refusal(422, 'invalid_input', { field: 'hydrantId' }),
  );
  await admin.ok('PATCH', path, { role: 'staff', hydrantId: 'hassan' });
  expect(await isSignedIn(promoted)).toBe(false);
  await world.pass(MINUTE);
  expect((await (await world.signIn(NIPA_DESK)).get('/me')).role).toBe('staff');
});

test("resetting another admin's factor signs them out, and resetting one's own does not", async () => {
  const world = await startWorld();
  const [admin, other] = [await world.admin(), await world.admin(OTHER)];
  for (const who of [other, admin]) {
    const { totpUri } = await admin.ok('PATCH', await pathOf(who), { resetTotp: true });
    await world.pass(MINUTE);
    expect(await isSignedIn(who)).toBe(who === admin);
    expect(await isSignedIn(await world.signIn(who.mobile, totpUri))).toBe(true);
  }
});

test('the last active admin cannot be deactivated or demoted', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const spare = await admin.ok('POST', '/staff', { name: 'Spare', mobile: OTHER, role: 'admin', active: false });
  const path = await pathOf(admin);
  for (const edit of [{ active: false }, { role: 'staff', hydrantId: 'nipa' }]) {
    expect(await admin.patch(path, edit)).toMatchObject(refusal(409, 'last_admin'));
  }
  await admin.ok('PATCH', `/staff/${spare.id}`, { active: true });
  expect((await admin.patch(path, { active: false })).status).toBe(200);
});

test("a clerk's past entries keep the name of the time", async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('accepted');
  const admin = await world.admin();
  const filed = { consumerId: owner.id, category: 'late', text: 'It has not come yet.' };
  const complaint = await desk.ok('POST', '/complaints', filed);
  await admin.ok('PATCH', `/staff/${(await desk.get('/me')).staff.id}`, { name: 'Night desk' });

  const { events } = await desk.advance(request, 'dispatched');
  expect(events.map(({ staffName }) => staffName)).toEqual([undefined, 'NIPA desk', 'Night desk']);
  expect((await desk.get(`/complaints/${complaint.id}`)).filedBy).toBe('NIPA desk');
  expect((await admin.get('/audit')).items.find(({ kind }) => kind === 'tanker').staffName).toBe('NIPA desk');
});
