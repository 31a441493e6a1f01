import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { HASSAN_DESK, NIPA_DESK, pins, tariff } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const tables = (world) =>
  Promise.all(['city', 'hydrants', 'tariffs', 'zones', 'staff', 'sessions', 'audit'].map(world.rows));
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
    newComplaints: 0,
    staff: { id: expect.any(String), name: 'New clerk', hydrant: { id: 'nipa', name: 'NIPA' } },
  });
  await world.loadCity();
  expect(await meStatus(asStaff)).toBe(401);
  await world.pass(MINUTE);
  expect((await (await world.signIn(joiner.mobile)).get('/addresses')).items).toMatchObject([pins.east]);
});

test('a file cannot drop a hydrant until its open complaints are moved', async () => {
  const world = await startWorld();
  const complaint = (await (await world.resident()).complain()).body;
  const dropNipa = (city) => city.hydrants.shift();
  await expect(world.loadCity(dropNipa)).rejects.toThrow('drops hydrant nipa, which has open complaints (1)');
  await (await world.admin()).ok('POST', `/complaints/${complaint.id}/reassign`, { hydrantId: 'hassan' });
  expect(await world.loadCity(dropNipa)).toBe(true);
});

test('a load leaves admins alone, also one whom the file lists as a clerk', async () => {
  const world = await startWorld();
  const admins = [await world.admin(), await world.admin(NIPA_DESK)];
  expect(await world.loadCity()).toBe(false);
  await world.loadCity((city) => (city.hydrants = []), { overwrite: true });
  for (const admin of admins) expect((await admin.get('/me')).role).toBe('admin');
});

test('a city with no hydrants takes residents, and tells them that it does not deliver', async () => {
  const world = await startWorld({ city: (city) => delete city.hydrants });
  expect((await (await world.resident()).quote()).body.code).toBe('area_not_served');
  expect((await (await world.admin()).get('/zones')).items).toMatchObject([{ name: 'East' }, { name: 'West' }]);
});

test('a hydrant serves each zone in its list', async () => {
  const world = await startWorld({
    city: ({ hydrants: [nipa, hassan] }) => ([nipa.zone, hassan.zone] = [[], ['East', 'West']]),
  });
  for (const pin of [pins.east, pins.west]) {
    expect((await (await world.resident({ pin })).quote()).body.hydrant.id).toBe('hassan');
  }
});

test.each([
  ['gallons', 'litres'],
  ['litres', 'gallons'],
])('5,000 %s can be booked, and then a file cannot change the unit', async (unit, other) => {
  const cityIn = (name) => (city) => {
    city.unit = name;
    city.hydrants[0].tariffs = [tariff({ tankerSize: 5000 })];
  };
  const world = await startWorld({ city: cityIn(unit) });
  const owner = await world.resident();
  expect(await owner.quote({ tankerSize: 1000 })).toMatchObject(refusal(422, 'size_not_offered'));
  const request = await owner.book({ quoteId: (await owner.quote({ tankerSize: 5000 })).body.quoteId });
  await (await world.clerk()).act(request, 'accept');
  await world.runJobs();
  expect(world.providers.textsAbout(request)).toEqual([expect.stringContaining(`5,000 ${unit}`)]);
  await expect(world.loadCity(cityIn(other))).rejects.toThrow(`booked in ${unit}`);
});
