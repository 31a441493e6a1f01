import { expect, test } from 'vitest';
import { HASSAN_DESK } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const keysOf = (record) => Object.keys(record).sort().join(' ');

test('an answer holds only what its schema names, nulls included', async () => {
  const world = await startWorld();
  const { owner, desk } = await world.trip();
  expect(keysOf(desk.crew.tanker)).toBe(
    'active assignedTo driverId hasPhoneSecret hydrantId id outOn owner plateNo reportAgeSeconds reportedAt size trackerId version',
  );
  expect((await desk.get('/fleet')).tankers).toEqual([desk.crew.tanker]);
  expect(keysOf(await world.nobody.get('/city'))).toBe(
    'bounds classes country currency days demo helpline hydrants languages name places push routing sizes tileUrl timeZone today tripLinks unit utcOffsets utility version zones',
  );
  const [own] = (await owner.get('/requests')).items;
  expect(own).toMatchObject({ driverName: null, acceptedAt: null, closeReason: null, note: '', estimate: false });
  expect(own).not.toHaveProperty('consumer');
});

test('the brief city is the city without its places', async () => {
  const { nobody } = await startWorld();
  const city = await nobody.get('/city');
  expect(city.places).toHaveLength(3);
  expect(await nobody.get('/city?brief=true')).toEqual({ ...city, places: [], zones: [], hydrants: [] });
});

test('ids picks the rows that a list holds for its caller, with the ranks that they have in it', async () => {
  const world = await startWorld();
  const trips = [await world.trip(), await world.trip('accepted'), await world.trip()];
  const complaints = [];
  for (const { owner } of trips) complaints.push((await owner.complain()).body);
  const [{ desk, owner }, elsewhere] = [trips[0], await world.clerk(HASSAN_DESK)];
  await desk.ok('POST', `/complaints/${complaints[1].id}/resolve`, { text: 'Done' });

  for (const [list, [first, second, third]] of [
    ['/requests?status=pending', trips.map(({ request }) => request.id)],
    ['/requests?status=pending&order=newest', trips.map(({ request }) => request.id).reverse()],
    ['/complaints?state=open', complaints.map(({ id }) => id)],
  ]) {
    const { items, ranks } = await desk.get(list);
    expect(items.map(({ id }) => id)).toEqual([first, third]);
    expect(ranks[0]).toBeLessThan(ranks[1]);
    expect(await desk.get(`${list}&ids=${third},${second},none`)).toEqual({
      items: [items[1]],
      ranks: [ranks[1]],
      nextCursor: null,
    });
    const all = `${list}&ids=${first},${second},${third}`;
    expect((await owner.get(all)).items).toMatchObject([{ consumerId: owner.id }]);
    expect((await elsewhere.get(all)).items).toEqual([]);
  }
  expect(await desk.call('GET', `/requests?ids=${Array(51).fill('a')}`)).toMatchObject(refusal(422, 'invalid_input'));
});

test('the fleet takes no plate without letters or digits, and no driver twice', async () => {
  const desk = await (await startWorld()).clerk();
  const noPlate = refusal(422, 'invalid_input', { field: 'plateNo' });
  expect(await desk.post('/fleet/tankers', { plateNo: '---', size: 1000 })).toMatchObject(noPlate);
  expect(await desk.call('PATCH', `/fleet/tankers/${desk.crew.tanker.id}`, { plateNo: '---' })).toMatchObject(noPlate);

  const { name, phone } = desk.crew.driver;
  const twice = refusal(409, 'already_exists');
  expect(await desk.post('/fleet/drivers', { name: name.toLowerCase(), phone })).toMatchObject(twice);
  const mate = await desk.ok('POST', '/fleet/drivers', { name: 'His mate', phone });
  expect(await desk.call('PATCH', `/fleet/drivers/${mate.id}`, { name: name.toUpperCase() })).toMatchObject(twice);
});

test("the city's sketch thins a large outline, and keeps a small one whole", async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const ring = Array.from({ length: 40_000 }, (_, step) => {
    const angle = (step * 2 * Math.PI) / 40_000;
    return [67.1 + Math.cos(angle) / 20, 24.9 + Math.sin(angle) / 20].map((degrees) => Number(degrees.toFixed(8)));
  });
  await admin.ok('POST', '/zones', { name: 'Round', shape: { type: 'Polygon', coordinates: [[...ring, ring[0]]] } });
  const { zones, hydrants } = await world.nobody.get('/city');
  const points = (name) => zones.find((zone) => zone.name === name).outlines[0].length;
  expect([points('East'), hydrants.map(({ text }) => text)]).toEqual([5, ['NIPA', 'Sakhi Hassan']]);
  expect(points('Round')).toBeGreaterThan(3000);
  expect(points('Round')).toBeLessThanOrEqual(4000);
});
