import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { box, pins, tariff } from '../support/city';
import { refusal } from '../support/people';
import { noRoute, route } from '../support/providers';
import { startWorld } from '../support/world';

/** 8.0 km due north of NIPA. */
const eightKm = { lat: 24.98895, lng: 67.097 };

test('the distance is rounded to 0.1 km and then priced', async () => {
  const world = await startWorld();
  const resident = await world.resident();
  for (const [metres, distanceKm, totalCharge] of [
    [12_034.5, 12, 2700],
    [12_050, 12.1, 2710],
    [3_000, 3, 2000],
    [30_049, 30, 4500],
  ]) {
    world.providers.answers.route = route(metres);
    expect((await resident.quote()).body).toMatchObject({ distanceKm, baseCharge: 2000, totalCharge, estimate: false });
  }
  world.providers.answers.route = route(30_050);
  expect(await resident.quote()).toMatchObject(refusal(422, 'too_far'));
  const { pathname, search } = world.providers.calls.route[0].url;
  expect(pathname + search).toBe('/route/v1/driving/67.097,24.917;67.123,24.93?overview=false&radiuses=1000;1000');
});

test.each([
  ['Ok with distance 0', route(0)],
  ['an end that snapped over 1 km', route(9000, 1001)],
  ['NoRoute', noRoute],
  ['Ok with no route', { body: { code: 'Ok', routes: [] } }],
  ['a page that is not JSON', { body: '<html>' }],
  ['no answer in 5 s', 'hang'],
])('%s gives an estimate of the straight line times 1.3', async (_name, answer) => {
  const world = await startWorld();
  world.providers.answers.route = answer;
  const { body } = await (await world.resident({ pin: eightKm })).quote();
  expect(body).toMatchObject({ distanceKm: 10.4, totalCharge: 2540, estimate: true });
});

test.each([
  ['falls freely', route(7000), { distanceKm: 7, totalCharge: 2200, estimate: false }, 'Rs 2,200'],
  ['rises', route(12_000), { distanceKm: 12, totalCharge: 2700, estimate: false }, 'Rs 2,700'],
  ['rises by 20% at most, even past maxKm', route(45_000), { transportCharge: 1048, totalCharge: 3048 }, 'Rs 3,048'],
  ['stands if routing fails again', noRoute, { totalCharge: 2540, estimate: true }, 'Rs 2,540'],
])('on Accept an estimate %s, at the booked tariff', async (_name, answer, charge, text) => {
  const world = await startWorld();
  world.providers.answers.route = noRoute;
  const { desk, request } = await world.trip('pending', { pin: eightKm });
  await world.loadCity((city) => (city.hydrants[0].tariffs = [tariff({ perKm: 999 })]));
  world.providers.answers.route = answer;
  expect((await desk.act(request, 'accept')).body).toMatchObject(charge);
  await world.runJobs();
  expect(world.providers.textsAbout(request)).toEqual([expect.stringContaining(text)]);
});

test('a tariff raised after booking touches neither the app nor the text', async () => {
  const rate = (baseCharge) => (city) => (city.hydrants[0].tariffs = [tariff({ baseCharge, perKm: 56, minKm: 10 })]);
  const world = await startWorld({ city: rate(1300) });
  world.providers.answers.route = route(14_000);
  const { owner, desk, request } = await world.trip();
  await world.loadCity(rate(2600));
  await desk.advance(request, 'dispatched');
  await world.runJobs();
  expect((await owner.read(request)).totalCharge).toBe(1524);
  expect(world.providers.textsAbout(request)).toEqual(Array(2).fill(expect.stringContaining('Rs 1,524')));
});

test('the sizes offered are those with a tariff in force, each at its newest', async () => {
  const tomorrow = { effectiveFrom: '2027-01-05' };
  const tariffs = [tariff({ ...tomorrow, baseCharge: 2500 }), tariff(), tariff({ ...tomorrow, tankerSize: 3000 })];
  const world = await startWorld({ city: (city) => (city.hydrants[0].tariffs = tariffs) });
  const resident = await world.resident();
  const offered = async () => (await resident.get(`/tariffs?addressId=${resident.defaultAddressId}`)).items;
  expect(await offered()).toEqual([tariffs[1]]);
  expect(await resident.quote({ tankerSize: 3000 })).toMatchObject(refusal(422, 'size_not_offered'));
  await world.pass(DAY);
  expect(await offered()).toEqual([tariffs[0], tariffs[2]]);
});

test.each([
  ['the zone wins over a nearer hydrant', pins.west, undefined, 'hassan'],
  ['a shared edge is in both zones, so the nearer wins', { lat: 24.9, lng: 67.07 }, undefined, 'nipa'],
  ['an outer edge is inside', { lat: 24.8, lng: 67.06 }, undefined, 'hassan'],
  ['in no zone, the nearest within 25 km serves', pins.outskirts, undefined, 'nipa'],
  ['an inactive hydrant is passed over', pins.west, (city) => (city.hydrants[1].active = false), 'nipa'],
  [
    'a hole is outside its zone',
    pins.west,
    (_city, zones) => zones.features[1].geometry.coordinates.push(box(67.05, 24.89, 67.065, 24.91)),
    'nipa',
  ],
  [
    'a tie goes to the lowest code',
    pins.outskirts,
    (city) => Object.assign(city.hydrants[1], { lat: 24.917, lng: 67.097 }),
    'hassan',
  ],
])('%s', async (_name, pin, city, hydrant) => {
  const world = await startWorld({ city, env: { OSRM_URL: '' } });
  expect((await (await world.resident({ pin })).quote()).body.hydrant.id).toBe(hydrant);
  expect(world.providers.calls.route).toEqual([]);
});

test('beyond 25 km of every hydrant the area is not served', async () => {
  const resident = await (await startWorld()).resident({ pin: pins.desert });
  expect(await resident.quote()).toMatchObject(refusal(422, 'area_not_served', { message: 'Area not served' }));
});
