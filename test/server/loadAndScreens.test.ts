import { expect, test } from 'vitest';
import { box, NIPA_DESK, tariff, writeCity, zone } from '../support/city';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

const tables = (place) => Promise.all(['city', 'hydrants', 'tariffs', 'zones', 'staff', 'audit'].map(place.rows));
const shape = zone('', box(67, 24.9, 67.1, 25)).geometry;
const patch = (path, body) => (admin) => admin.ok('PATCH', path, body);
const post = (path, body) => (admin) => admin.ok('POST', path, body);
const patchClerk = (body) => async (admin) => {
  const { id } = (await admin.get('/staff')).items.find(({ name }) => name === 'NIPA desk');
  await admin.ok('PATCH', `/staff/${id}`, body);
};

/** The test city, with a zone that no hydrant serves and a tariff that has not started. */
function city({ hydrants }, { features }) {
  hydrants[0].tariffs.push(tariff({ effectiveFrom: '2030-01-01' }));
  features.push(zone('Spare', box(67.3, 24.8, 67.4, 24.9)));
}

test.each([
  ["the city's helpline", [patch('/city', { helpline: '1339' })], /change city Karachi: helpline .* -> "1339"/],
  ['a capacity', [patch('/hydrants/nipa', { dailyCapacity: 7 })], /change hydrant NIPA: dailyCapacity 600 -> 7/],
  ['a pause', [patch('/hydrants/nipa', { active: false })], /active true -> false/],
  ["a hydrant's zones", [patch('/hydrants/nipa', { zoneIds: ['East', 'Spare'] })], /change hydrant NIPA: zoneIds/],
  [
    'a new hydrant',
    [post('/hydrants', { code: 'new', name: 'Landhi', lat: 24.9, lng: 67.2, zoneIds: [], dailyCapacity: 1 })],
    /add hydrant Landhi/,
  ],
  ['a new zone', [post('/zones', { name: 'North', shape })], /add zone North/],
  ['a redrawn zone', [patch('/zones/East', { shape })], /change zone East: shape/],
  ['a renamed zone', [patch('/zones/East', { name: 'Orient' })], /name "East" -> "Orient"/],
  ['a deleted zone', [(admin) => admin.ok('DELETE', '/zones/Spare')], /remove zone Spare/],
  [
    'a new tariff',
    [post('/tariffs', tariff({ hydrantId: 'nipa', effectiveFrom: '2027-02-01' }))],
    /add tariff NIPA, 1,000 gallons, 2027-02-01/,
  ],
  [
    'a replaced tariff',
    [post('/tariffs', tariff({ hydrantId: 'nipa', effectiveFrom: '2030-01-01', perKm: 7 }))],
    /perKm 100 -> 7/,
  ],
  [
    'a deleted tariff',
    [
      async (admin) => {
        const { id } = (await admin.get('/tariffs')).items.find(({ state }) => state === 'scheduled');
        await admin.ok('DELETE', `/tariffs/${id}`);
      },
    ],
    /remove tariff NIPA, 1,000 gallons, 2030-01-01/,
  ],
  [
    'a new clerk',
    [post('/staff', { name: 'Nights', mobile: '0300 1110005', role: 'staff', hydrantId: 'nipa' })],
    /add staff Nights/,
  ],
  ['a dismissal', [patchClerk({ active: false })], /staff NIPA desk: active true -> false/],
  ['a moved clerk', [patchClerk({ hydrantId: 'hassan' })], /hydrantId "nipa" -> "hassan"/],
  ["a clerk's mobile", [patchClerk({ mobile: '0300 1110005' })], /mobile "\+923001110001" -> "\+923001110005"/],
  [
    "a clerk's mobile and then their dismissal",
    [patchClerk({ mobile: '0300 1110005' }), patchClerk({ active: false })],
    /mobile "\+923001110001"/,
  ],
])('a file that would undo %s is refused, until told to overwrite', async (_name, changes, listed) => {
  const world = await startWorld({ city });
  for (const change of changes) await change(await world.admin());
  const before = await tables(world);
  await expect(world.loadCity(city)).rejects.toThrow(new RegExp(`2027-01-04 09:00, Head office: .*${listed.source}`));
  expect(await tables(world)).toEqual(before);
  expect(await world.loadCity(city, { overwrite: true })).toBe(true);
  expect(await world.loadCity(city)).toBe(false);
});

test('a file cannot bring back a deleted zone that had been renamed before the last load', async () => {
  const world = await startWorld({ city });
  const admin = await world.admin();
  const renamed = (details, zones) => {
    city(details, zones);
    zones.features[2].properties.name = 'Malir';
  };
  await admin.ok('PATCH', '/zones/Spare', { name: 'Malir' });
  expect(await world.loadCity(renamed)).toBe(false);
  await admin.ok('DELETE', '/zones/Spare');
  await expect(world.loadCity(renamed)).rejects.toThrow('remove zone Malir');
});

test('a file that has the changes made on screen may change other fields, and later those too', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  await admin.ok('PATCH', '/hydrants/nipa', { dailyCapacity: 7 });
  await admin.ok('POST', '/closures', { from: '2027-01-06', to: '2027-01-07', notice: 'Eid' });
  await world.loadCity(({ hydrants }) => Object.assign(hydrants[0], { dailyCapacity: 7, name: 'Renamed' }));
  expect(world.ctx.city.hydrants.get('nipa')).toMatchObject({ dailyCapacity: 7, name: 'Renamed' });
  await world.loadCity();
  expect(world.ctx.city.hydrants.get('nipa')).toMatchObject({ dailyCapacity: 600, name: 'NIPA' });
  expect(world.ctx.city.closures).toHaveLength(1);
});

test('tanker load lists what it would undo, and a dry run prints each change and saves none', async () => {
  const site = await startSite();
  const [admin, desk] = [await site.admin(), await site.clerk()];
  await admin.ok('PATCH', '/hydrants/nipa', { dailyCapacity: 7 });
  const file = writeCity(site.cwd, ({ hydrants }) => (hydrants[0].staff = []));
  const before = await tables(site);

  const refused = await site.run('load', file);
  expect(refused).toMatchObject({ status: 1, stderr: expect.stringMatching(/600 -> 7\n.*export.*--overwrite/) });
  for (const more of [[], ['--overwrite']]) {
    const { stdout } = await site.run('load', file, '--dry-run', ...more);
    expect(stdout).toMatch(/7 -> 600\n.*NIPA desk: active true -> false\nThat needs --overwrite.*\n.*600 -> 7/);
  }
  expect(await tables(site)).toEqual(before);
  expect((await desk.get('/me')).role).toBe('staff');

  expect((await site.run('load', file, '--overwrite')).stdout).toMatch(/^Loaded .*\nThat undid .*\n.*600 -> 7/);
  expect((await admin.get('/hydrants')).items[0].dailyCapacity).toBe(600);
});

test('tanker load says which zones it merged, and which clerk it left an admin', async () => {
  const site = await startSite({ processes: 0 });
  await site.addAdmin(NIPA_DESK);
  const file = writeCity(site.cwd, (_city, { features }) => features.push(zone('East', box(67.5, 25.3, 67.6, 25.4))));
  const { stdout } = await site.run('load', file);
  expect(stdout).toContain('2 features named "East" lie far apart, and were merged');
  expect(stdout).toContain(`${NIPA_DESK} is an administrator's`);
});
