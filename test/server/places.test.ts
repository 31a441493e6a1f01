import { expect, test } from 'vitest';
import { refusal } from '../support/people';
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

test('a session gets 30 searches and 30 quotes a minute', async () => {
  const world = await startWorld();
  const [resident, other] = [await world.resident(), await world.resident()];
  for (const call of [(who) => who.call('GET', '/geo/search?q=a&source=city'), (who) => who.quote()]) {
    const answers = await Promise.all(Array.from({ length: 31 }, () => call(resident)));
    const refused = answers.filter(({ status }) => status !== 200);
    expect(refused).toMatchObject([refusal(429, 'rate_limited')]);
    expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await call(other)).status).toBe(200);
  }
});
