import { describe, expect, test } from 'vitest';
import { box, pins, zone } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';
import { nestedArrays, nestedCollections, nestedKml, smallZones, zoneFile } from '../support/zoneFiles';

const MB = 1024 * 1024;
const aroundDesert = box(67.5, 25.4, 67.65, 25.6);
const bowTie = [
  [67, 25],
  [67.2, 25.2],
  [67.2, 25],
  [67, 25.2],
  [67, 25],
];
const polygon = (ring) => ({ type: 'Polygon', coordinates: [ring] });
const geojson = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
const saying = (words, field) =>
  refusal(422, 'invalid_input', { ...(field && { field }), message: expect.stringContaining(words) });

async function start() {
  const world = await startWorld();
  const admin = await world.admin();
  return {
    ...world,
    admin,
    draw: (name, ring = aroundDesert, more) => admin.post('/zones', { name, shape: polygon(ring), ...more }),
    upload: (text, zoneName) => admin.post('/zones/import', { text, zoneName }),
    names: async () => (await admin.get('/zones')).items.map(({ name }) => name),
    desert: () => admin.get(`/coverage?${new URLSearchParams(pins.desert)}`),
  };
}

test('a drawn zone is served once a hydrant takes it, follows its edits, and cannot go while in use', async () => {
  const { admin, draw, desert, names } = await start();
  const { id, shape } = (await draw('Desert', aroundDesert.slice(0, 4))).body;
  expect(shape).toEqual({ type: 'MultiPolygon', coordinates: [[aroundDesert]] });
  expect(await desert()).toMatchObject({ zones: ['Desert'], notServed: 'Area not served' });
  await admin.ok('PATCH', '/hydrants/hassan', { zoneIds: [id] });
  await admin.ok('PATCH', `/zones/${id}`, { name: 'Dunes' });
  expect(await desert()).toMatchObject({ zones: ['Dunes'], hydrant: 'Sakhi Hassan' });
  await admin.ok('PATCH', `/zones/${id}`, { shape: polygon(box(67, 25.4, 67.2, 25.6)) });
  expect(await desert()).toMatchObject({ zones: [], notServed: 'Area not served' });

  expect(await admin.call('DELETE', `/zones/${id}`)).toMatchObject(
    refusal(409, 'wrong_status', { message: expect.stringContaining('Sakhi Hassan') }),
  );
  await admin.ok('PATCH', '/hydrants/hassan', { zoneIds: [] });
  await admin.ok('DELETE', `/zones/${id}`);
  expect(await names()).toEqual(['East', 'West']);
});

test('a ring that crosses itself is refused, saying where', async () => {
  const { admin, draw } = await start();
  const before = await admin.get('/zones');
  const crossing = saying('crosses itself near latitude 25.1, longitude 67.1', 'shape');
  expect(await draw('Bow', bowTie)).toMatchObject(crossing);
  expect(await admin.patch('/zones/East', { shape: polygon(bowTie) })).toMatchObject(crossing);
  expect(
    await draw(
      'Swapped',
      aroundDesert.map(([lng, lat]) => [lat, lng]),
    ),
  ).toMatchObject(saying('swapped', 'shape'));
  expect(await admin.get('/zones')).toEqual(before);
});

test("no two zones share a name, and a renamed zone's old one is free", async () => {
  const { admin, draw, names } = await start();
  const taken = refusal(409, 'already_exists', { field: 'name' });
  expect(await draw(' EAST ')).toMatchObject(taken);
  expect(await admin.patch('/zones/West', { name: 'east' })).toMatchObject(taken);
  await admin.ok('PATCH', '/zones/East', { name: 'Old East' });
  expect((await draw('East')).body.id).not.toBe('East');
  expect(await names()).toEqual(['East', 'Old East', 'West']);
});

test.each(['گلشنِ اقبال', 'ب'.repeat(80), 'Block 13/D, 50% #2?', 'import', '..'])(
  'a zone named %s can be edited and deleted',
  async (name) => {
    const { admin, draw, names } = await start();
    const path = `/zones/${encodeURIComponent((await draw(name)).body.id)}`;
    expect(await admin.ok('PATCH', path, { shape: polygon(box(67, 25.4, 67.2, 25.6)) })).toMatchObject({
      name,
      version: 2,
    });
    await admin.ok('DELETE', path);
    expect(await names()).toEqual(['East', 'West']);
  },
);

test('a zone takes up to 2 MB, and an import 20 MB', async () => {
  const { admin, draw, upload } = await start();
  const tooLarge = (size) => refusal(413, 'too_large', { message: expect.stringContaining(`is ${size} MB`) });
  const padded = (bytes) => ({ padding: ' '.repeat(bytes) });
  expect(await draw('Large', aroundDesert, padded(2 * MB))).toMatchObject(tooLarge(2));
  expect((await draw('Large', aroundDesert, padded(2 * MB - 500))).status).toBe(201);
  expect(await admin.patch('/zones/Large', padded(2 * MB))).toMatchObject(tooLarge(2));
  expect((await admin.patch('/zones/Large', padded(MB))).status).toBe(200);

  const file = geojson(zone('Ward', aroundDesert));
  expect(await upload(file.padEnd(20 * MB + 1))).toMatchObject(tooLarge(20));
  expect((await upload(file.padEnd(19 * MB, '\t').padEnd(20 * MB))).body.added).toBe(1);
});

test('an import adds and replaces by name, skips what is at fault, and changes nothing when repeated', async () => {
  const { admin, upload, names, desert } = await start();
  const file = geojson(zone('Ward 1', box(67, 25.4, 67.2, 25.6)), zone('West', aroundDesert), zone('Bow', bowTie));
  const notes = [expect.stringMatching(/"Bow" was skipped.*crosses itself/)];
  expect((await upload(file)).body).toEqual({ added: 1, changed: 1, unchanged: 0, notes });
  expect(await names()).toEqual(['East', 'Ward 1', 'West']);
  expect((await desert()).hydrant).toBe('Sakhi Hassan');
  const before = [await admin.get('/zones'), await admin.get('/audit')];
  expect((await upload(file)).body).toEqual({ added: 0, changed: 0, unchanged: 2, notes });
  expect([await admin.get('/zones'), await admin.get('/audit')]).toEqual(before);
});

test('an import reads KML, and a name from the property that is asked for', async () => {
  const { upload, desert } = await start();
  const kml = `<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><name>Drawn</name><Polygon><outerBoundaryIs>
    <LinearRing><coordinates>${aroundDesert.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`;
  expect((await upload(kml)).body.added).toBe(1);
  const published = geojson({ ...zone('', aroundDesert), properties: { 'Ward Title': 'Published' } });
  expect(await upload(published)).toMatchObject(saying('Ward Title', 'text'));
  expect((await upload(published, 'Ward Title')).body.added).toBe(1);
  expect((await desert()).zones).toEqual(['Drawn', 'Published']);
  expect(await upload('name,lat,lng')).toMatchObject(saying('cannot be read', 'text'));
});

test('a city has at most 5,000 zones, however they are added, and can still replace them', async () => {
  const { admin, draw, upload, names, loadCity } = await start();
  expect(await upload(smallZones(4999))).toMatchObject(saying('would make 5,001 zones'));
  expect((await upload(smallZones(4997))).body.added).toBe(4997);
  const rivals = await Promise.all([draw('One'), draw('Two'), upload(smallZones(1, 'Three'))]);
  expect(rivals.filter(({ status }) => status >= 300)).toMatchObject(Array(2).fill(saying('at most 5,000')));
  expect(await names()).toHaveLength(5000);
  expect((await upload(geojson(zone('Ward 1', aroundDesert)))).body.changed).toBe(1);
  await admin.ok('PATCH', '/zones/East', { name: 'Old East' });

  const withMore = (count) => (_city, zones) => zones.features.push(...JSON.parse(smallZones(count, 'Block')).features);
  await expect(loadCity(withMore(4999), { overwrite: true })).rejects.toThrow('A city has at most 5,000 zones');
  await loadCity(withMore(2), { overwrite: true });
  expect(await names()).toEqual(['Block 0', 'Block 1', 'East', 'West']);
});

test('zones that are too many or too deeply nested are refused, saying which', async () => {
  const { admin, upload, names } = await start();
  for (const [text, cause] of [
    [smallZones(5001), 'at most 5,000 zones'],
    [smallZones(100_000), 'at most 5,000 zones'],
    [`[${'[],'.repeat(2_000_000)}[]]`, 'too many features or points'],
    [`[${'1,'.repeat(5_000_001)}1]`, 'too many features or points'],
    [zoneFile(nestedCollections(10_000)), 'nested too deeply'],
    [zoneFile(nestedArrays(10_000)), 'nested too deeply'],
    [nestedKml(10_000), 'not valid KML'],
  ])
    expect(await upload(text)).toMatchObject(saying(cause, 'text'));
  for (const shape of [nestedCollections(10_000), nestedArrays(10_000)]) {
    const body = `{"name":"Deep","shape":${shape}}`;
    const answers = [
      await admin.post('/zones', body, { 'idempotency-key': 'key' }),
      await admin.patch('/zones/East', body),
    ];
    expect(answers).toMatchObject(Array(2).fill(saying('nested too deeply')));
  }
  expect(await names()).toEqual(['East', 'West']);

  expect((await upload(zoneFile(nestedCollections(5)))).body.added).toBe(1);
  const brackets = { ...zone('', aroundDesert), properties: { name: 'Brackets', note: `"${'[{'.repeat(100)}` } };
  expect((await upload(geojson(brackets))).body.added).toBe(1);
});

/** Lets `rival` run to its end just before the transaction of `call` begins. Answers with both statuses. */
async function overtake({ ctx }, call, rival) {
  const { transact } = ctx;
  let overtaker;
  ctx.transact = async (work) => {
    ctx.transact = transact;
    overtaker = await rival();
    return transact(work);
  };
  return [(await call()).status, overtaker.status];
}

describe.each(
  Object.entries({
    'a drawn zone': ({ draw }) => draw('Desert'),
    'an imported zone': ({ upload }) => upload(geojson(zone('Desert', aroundDesert))),
    'a moved zone': ({ admin }) => admin.patch('/zones/East', { shape: polygon(aroundDesert) }),
    'a moved hydrant': ({ admin }) => admin.patch('/hydrants/nipa', { lat: 25.65 }),
  }),
)('%s and bounds that would leave it out', (_name, add) => {
  const shrink = ({ admin }) => admin.patch('/city', { bounds: { south: 24.5, west: 66.5, north: 25.55, east: 67.7 } });

  test.each([
    ['the bounds', shrink, add],
    ['it', add, shrink],
  ])('refuses %s, if the other is saved meanwhile', async (_which, slower, faster) => {
    const world = await start();
    expect(
      await overtake(
        world,
        () => slower(world),
        () => faster(world),
      ),
    ).toEqual([422, expect.toBeOneOf([200, 201])]);
  });
});
