import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { HASSAN_DESK, NIPA_DESK, pins } from '../support/city';
import { startWorld } from '../support/world';

const tables = (world) => Promise.all(['city', 'hydrants', 'staff', 'sessions'].map(world.rows));
const meStatus = async (who) => (await who.call('GET', '/me')).status;

test('loading twice changes nothing', async () => {
  const world = await startWorld();
  await world.clerk();
  const before = await tables(world);
  expect(await world.loadCity()).toBe(false);
  expect(await tables(world)).toEqual(before);
});

test('a file that drops a hydrant with open requests is refused whole; later the hydrant is only deactivated', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  const dropNipa = (city) => Object.assign(city, { name: 'Renamed', hydrants: city.hydrants.slice(1) });
  const before = await tables(world);
  await expect(world.loadCity(dropNipa)).rejects.toThrow('drops hydrant nipa, which has open requests');
  expect(await tables(world)).toEqual(before);

  await owner.act(request, 'cancel');
  await world.loadCity(dropNipa);
  expect(await meStatus(desk)).toBe(401);
  expect((await owner.read(request)).hydrant.name).toBe('NIPA');
  expect((await owner.quote()).body.hydrant.id).toBe('hassan');
  expect((await owner.complain({ requestId: request.id })).body.hydrantId).toBe('hassan');
});

test('the staff of an inactive hydrant finish what it has', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip();
  await world.loadCity((city) => (city.hydrants[0].active = false));
  expect((await desk.advance(request, 'delivered')).status).toBe('delivered');
});

test('a mobile that joins, leaves or moves within the staff is signed out, and no other', async () => {
  const world = await startWorld();
  const [joiner, mover, stayer] = [await world.resident(), await world.clerk(), await world.clerk(HASSAN_DESK)];
  await world.loadCity(({ hydrants: [nipa, hassan] }) => {
    nipa.staff = [{ name: 'New clerk', mobile: joiner.mobile }];
    hassan.staff = [
      { name: 'Renamed', mobile: HASSAN_DESK },
      { name: 'Moved', mobile: NIPA_DESK },
    ];
  });
  expect(await Promise.all([joiner, mover, stayer].map(meStatus))).toEqual([401, 401, 200]);
  expect((await stayer.get('/me')).staff.name).toBe('Renamed');

  await world.pass(MINUTE);
  const asStaff = await world.signIn(joiner.mobile);
  expect(await asStaff.get('/me')).toEqual({
    role: 'staff',
    staff: { name: 'New clerk', hydrant: { id: 'nipa', name: 'NIPA' } },
  });
  await world.loadCity();
  expect(await meStatus(asStaff)).toBe(401);
  await world.pass(MINUTE);
  expect((await (await world.signIn(joiner.mobile)).get('/addresses')).items).toMatchObject([pins.east]);
});
