import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parse } from 'yaml';
import { startWorld } from '../support/world';

const found = {
  body: {
    status: 'OK',
    results: [{ formatted_address: 'Gulshan Chowrangi', geometry: { location: { lat: 24.92, lng: 67.09 } } }],
  },
};
const search = async (session, query) =>
  (await session.get(`/geo/search?${new URLSearchParams(query)}`)).map(({ text }) => text);

test("the city's places come first, then Google's, and the query reaches Google as text", async () => {
  const world = await startWorld();
  const session = await world.signIn();
  world.providers.answers.places = found;
  expect(await search(session, { q: ' GULSHAN  iqbal&' })).toEqual(['Gulshan-e-Iqbal', 'Gulshan Chowrangi']);
  expect(Object.fromEntries(world.providers.calls.places[0].url.searchParams)).toEqual({
    address: 'GULSHAN iqbal&',
    components: 'country:PK',
    bounds: '24.5,66.5|25.7,67.7',
    key: 'google-test-key',
  });
});

test('Google is not asked with source=city, or with no key', async () => {
  for (const [env, query] of [
    [{}, { source: 'city' }],
    [{ GOOGLE_MAPS_KEY: '' }, {}],
  ]) {
    const world = await startWorld({ env });
    expect(await search(await world.signIn(), { q: 'clif', ...query })).toEqual(['Clifton']);
    expect(world.providers.calls.places).toEqual([]);
  }
});

test("when Google fails, the city's places still answer", async () => {
  const world = await startWorld();
  const session = await world.signIn();
  for (const answer of [
    { body: { ...found.body, status: 'REQUEST_DENIED' } },
    { status: 500, body: 'oops' },
    { body: '<html>' },
    'drop',
  ]) {
    world.providers.answers.places = answer;
    expect(await search(session, { q: 'clifton' })).toEqual(['Clifton']);
  }
});

test("Google's answer for the whole country, and its places outside the city, are left out", async () => {
  const world = await startWorld();
  const result = (text, types, lat, lng) => ({ formatted_address: text, types, geometry: { location: { lat, lng } } });
  const results = [
    result('Pakistan', ['country', 'political'], 24.9, 67.1),
    result('Mall Road, Lahore', ['route'], 31.55, 74.33),
    result('Mall Road, Karachi', ['route'], 24.85, 67.03),
  ];
  world.providers.answers.places = { body: { status: 'OK', results } };
  expect(await search(await world.signIn(), { q: 'mall road' })).toEqual(['Mall Road, Karachi']);
});

test('a place comes first under the names that people give it', async () => {
  const { places } = parse(readFileSync('demo/city.yaml', 'utf8'));
  const session = await (await startWorld({ city: (city) => (city.places = places) })).signIn();
  for (const [q, place] of Object.entries({
    'Clifton, Karachi': 'Clifton',
    'Orangi Town': 'Orangi',
    'Gulshan-e-Iqbal Block 13': 'Gulshan-e-Iqbal',
    'Gulistan-e-Johar': 'Gulistan-e-Jauhar',
    'gulistan e johar block 15': 'Gulistan-e-Jauhar',
    gulshaneiqbal: 'Gulshan-e-Iqbal',
    korangi: 'Korangi',
    nazimabad: 'North Nazimabad',
    'scheme ۳۳': 'Scheme 33',
    West: 'West',
    'Karachi East': 'East',
  })) {
    expect((await search(session, { q }))[0], q).toBe(place);
  }
  expect(await search(session, { q: 'Peshawar' })).toEqual([]);
});

test('coordinates and map links go straight to their point, and no link is fetched', async () => {
  const world = await startWorld();
  const session = await world.signIn();
  const link = world.providers.url;
  for (const q of [
    '24.9213, 67.0921',
    '(24.9213,67.0921)',
    '24.9213° N, 67.0921° E',
    '۲۴.۹۲۱۳، ۶۷.۰۹۲۱',
    `24°55'16.7"N 67°05'31.6"E`,
    'geo:24.9213,67.0921?z=17',
    'geo:0,0?q=24.9213,67.0921(Home)',
    'Location: https://maps.google.com/?q=24.9213,67.0921',
    'https://www.google.com/maps/@24.9213,67.0921,17z?entry=ttu',
    'https://www.google.com/maps/search/?api=1&query=24.9213%2C67.0921',
    'https://www.google.com/maps/search/24.9213,+67.0921?entry=tts',
    'https://www.google.com/maps/place/Block+13/@24.91,67.08,15z/data=!3m1!4b1!4m6!3m5!8m2!3d24.9213!4d67.0921!16s',
    'https://maps.apple.com/?ll=24.9213,67.0921&q=Dropped%20Pin',
    'https://www.openstreetmap.org/#map=17/24.9213/67.0921',
    'https://www.openstreetmap.org/?mlat=24.9213&mlon=67.0921#map=12/24.8000/67.0000',
    `${link}/maps?q=24.9213,67.0921`,
  ]) {
    expect(await session.get(`/geo/search?${new URLSearchParams({ q })}`), q).toMatchObject([
      { lat: expect.closeTo(24.9213, 4), lng: expect.closeTo(67.0921, 4) },
    ]);
  }
  expect(await search(session, { q: `${link}/short-link` })).toEqual([]);
  expect(world.providers.calls).toMatchObject({ places: [], route: [] });
});
