import { expect, test } from 'vitest';
import { box, zone } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';
import { shapefile, smallZones, zipped } from '../support/zoneFiles';

const EAST = box(67.07, 24.8, 67.25, 25.05);
const NORTH = box(67, 25.4, 67.2, 25.6);
const DESERT = box(67.5, 25.4, 67.65, 25.6);
/** Its north side overshoots the corner by a metre. */
const LOOPED = [
  [67, 25.4],
  [67.2, 25.4],
  [67.2, 25.60001],
  [67.20001, 25.6],
  [67, 25.6],
];
const geojson = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

async function start() {
  const world = await startWorld();
  const admin = await world.admin();
  return {
    ...world,
    admin,
    send: (bytes, query = {}) =>
      admin.post(`/zones/import?${new URLSearchParams(query)}`, bytes, { 'content-type': 'application/octet-stream' }),
    state: async () => [await admin.get('/zones'), await admin.get('/audit')],
  };
}

test('a preview saves nothing, and says what the import then does', async () => {
  const { admin, send, state } = await start();
  const file = geojson(
    zone('East', EAST),
    zone('west', DESERT),
    zone('North', LOOPED),
    zone('Berlin', box(13, 52, 14, 53)),
  );
  const before = await state();
  const { preview, ...planned } = (await send(file, { dryRun: true })).body;
  expect(await state()).toEqual(before);
  expect(planned).toEqual({
    added: 1,
    changed: 1,
    unchanged: 1,
    notes: [
      expect.stringContaining('"Berlin" was skipped'),
      expect.stringMatching(/"North" was mended.*latitude 25.6,/),
    ],
  });
  expect(preview.zones).toMatchObject([
    { name: 'East', outcome: 'unchanged' },
    { name: 'west', outcome: 'changed', replacesId: 'West', outline: [[DESERT.map(([lng, lat]) => ({ lat, lng }))]] },
    { name: 'North', outcome: 'added', note: expect.stringContaining('crosses itself') },
    { name: 'Berlin', outcome: 'skipped', note: expect.stringContaining('outside') },
  ]);
  expect((await admin.post('/zones/import?dryRun=true', { text: file })).body).toEqual({ ...planned, preview });

  expect((await send(file, { seen: preview.seen })).body).toEqual(planned);
  expect((await admin.get('/coverage?lat=25.5&lng=67.1')).zones).toEqual(['North']);
  const after = await state();
  expect((await send(file, { seen: preview.seen })).body).toMatchObject({ added: 0, changed: 0, unchanged: 3 });
  expect(await state()).toEqual(after);
});

test('an import is refused where it would do what its preview did not show', async () => {
  const { admin, send, state } = await start();
  const file = geojson(zone('West', DESERT), zone('North', NORTH), zone('Beyond', box(67.8, 25, 67.9, 25.1)));
  const look = async () => (await send(file, { dryRun: true })).body.preview.seen;
  const shape = zone('', EAST).geometry;
  for (const change of [
    () => admin.ok('PATCH', '/zones/West', { shape }),
    () => admin.ok('POST', '/zones', { name: 'NORTH', shape }),
    () => admin.ok('PATCH', '/city', { bounds: { south: 24.5, west: 66.5, north: 25.7, east: 68 } }),
  ]) {
    const seen = await look();
    await change();
    const before = await state();
    expect(await send(file, { seen })).toMatchObject(refusal(409, 'changed'));
    expect(await state()).toEqual(before);
  }
  const seen = await look();
  await admin.ok('PATCH', '/zones/East', { name: 'Old East' });
  expect((await send(file, { seen })).body).toMatchObject({ added: 1, changed: 2 });
});

test("a Shapefile's bytes are imported once a field is chosen among its own", async () => {
  const { admin, send } = await start();
  const file = zipped(shapefile([{ name: 'شمالی', rings: [NORTH] }], 'WARD'));
  expect(await send(file)).toMatchObject(refusal(422, 'invalid_input', { message: expect.stringContaining('"WARD"') }));
  expect((await send(file, { dryRun: true })).body).toMatchObject({
    added: 0,
    preview: { zoneName: null, fields: [{ name: 'WARD', sample: 'شمالی' }], zones: [] },
  });
  expect((await send(file, { zoneName: 'ward' })).body.added).toBe(1);
  expect((await admin.get('/coverage?lat=25.5&lng=67.1')).zones).toEqual(['شمالی']);
});

test('bytes and previews are held to the limits', async () => {
  const { send } = await start();
  const file = geojson(zone('North', NORTH)).padEnd(20 * 1024 * 1024);
  expect((await send(file, { dryRun: true })).body.added).toBe(1);
  expect(await send(`${file} `)).toMatchObject(refusal(413, 'too_large'));
  expect((await send('')).body.message).toContain('it is empty');
  expect((await send(smallZones(4999), { dryRun: true })).body.message).toContain('would make 5,001 zones');
});

test('a zone that a hydrant needs loads despite a tiny loop, and again with no change', async () => {
  const { loadCity } = await start();
  const withLoop = (_city, { features }) => (features[0].geometry.coordinates = [LOOPED]);
  expect(await loadCity(withLoop)).toBe(true);
  expect(await loadCity(withLoop)).toBe(false);
});
