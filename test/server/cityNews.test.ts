// Which parts of the city a resident's app is told to read again.
import { expect, test } from 'vitest';
import { tariff } from '../support/city';
import { follow } from '../support/follower';
import { caller } from '../support/people';
import { startWorld } from '../support/world';

const ALL = ['details', 'tariffs', 'map', 'capacity', 'slots', 'date'];

async function followCity(world) {
  const next = await follow(await world.resident());
  return async () => (await next()).cityParts;
}

test('each edit names the parts that it changed', async () => {
  const world = await startWorld();
  const [admin, parts] = [await world.admin(), await followCity(world)];
  const closure = { from: '2027-01-06', to: '2027-01-06', notice: 'Closed for repairs' };
  for (const [method, path, body, expected] of [
    ['PATCH', '/city', { helpline: '021 3111 1111' }, ['details']],
    ['POST', '/tariffs', tariff({ hydrantId: 'nipa', baseCharge: 2500, effectiveFrom: '2027-01-04' }), ['tariffs']],
    ['PATCH', '/hydrants/nipa', { active: false }, ['tariffs']],
    ['PATCH', '/hydrants/nipa', { zoneIds: [] }, ['tariffs']],
    ['PATCH', '/hydrants/nipa', { lat: 24.92, lng: 67.1 }, ['tariffs', 'map']],
    ['PATCH', '/hydrants/nipa', { dailyCapacity: 5 }, ['capacity']],
    ['POST', '/closures', closure, ['capacity']],
    ['POST', '/staff', { name: 'Nights', mobile: '0300 1110005', role: 'staff', hydrantId: 'nipa' }, undefined],
  ]) {
    await admin.ok(method, path, body);
    expect(await parts(), JSON.stringify(body)).toEqual(expected);
  }
});

test("a city file's places and zones are news of the map", async () => {
  const world = await startWorld();
  const parts = await followCity(world);
  await world.loadCity((city) => city.places.pop());
  expect(await parts()).toEqual(['map']);
  await world.loadCity((_, zones) => (zones.features[0].geometry.coordinates[0][1][0] = 67.3));
  expect(await parts()).toEqual(['tariffs', 'map']);
});

test('an edit that was undone is still news, since an app may have read the city in between', async () => {
  const world = await startWorld();
  const [admin, parts] = [await world.admin(), await followCity(world)];
  for (const active of [false, true]) await admin.ok('PATCH', '/hydrants/nipa', { active });
  expect(await parts()).toEqual(['tariffs']);
});

test('midnight is news of the tariffs only when one has started since the cursor', async () => {
  const city = ({ hydrants }) => hydrants[0].tariffs.push(tariff({ effectiveFrom: '2027-01-07' }));
  const world = await startWorld({ city });
  const parts = await followCity(world);
  world.setTime('2027-01-04T19:00:00Z');
  expect(await parts()).toEqual(['slots', 'date']);
  world.setTime('2027-01-07T19:00:00Z');
  expect(await parts()).toEqual(['tariffs', 'slots', 'date']);
});

test("a process that is behind a cursor catches up, and tells of every part where it missed an edit's own revision", async () => {
  const world = await startWorld();
  const [admin, owner] = [await world.admin(), await world.resident()];
  // It runs no jobs, so it learns of an edit only from a call.
  const other = caller((await startWorld({ databaseUrl: world.databaseUrl })).url, owner.token);
  const before = (await owner.get('/changes')).cursor;
  for (const active of [false, true]) await admin.ok('PATCH', '/hydrants/nipa', { active });
  const after = (await owner.get('/changes')).cursor;
  expect(await other.get(`/changes?cursor=${after}`)).not.toHaveProperty('city');
  expect((await other.get(`/changes?cursor=${before}`)).cityParts).toEqual(['details', 'tariffs', 'map', 'capacity']);
});

test("a cursor from release 0.2.0 keeps its place in the log, and is told of the city's every part, once", async () => {
  const world = await startWorld();
  const owner = await world.resident();
  const old = (await owner.get('/changes')).cursor.replace(/\w+$/, '9f86d081');
  const { id } = await owner.book();
  const news = await owner.get(`/changes?cursor=${old}&wait=true`);
  expect(news).toMatchObject({ city: true, cityParts: ALL });
  expect(news.changed).toContainEqual({ kind: 'requests', ids: [id] });
  expect(await owner.get(`/changes?cursor=${news.cursor}`)).not.toHaveProperty('city');
});
