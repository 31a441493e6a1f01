import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { en } from '../../src/utils/strings/en';
import { ur } from '../../src/utils/strings/ur';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { startDemo } from '../support/demo';
import { englishIn } from '../support/english';
import { inspector } from '../support/inspect';
import { caller } from '../support/people';
import { startWorld } from '../support/world';

useChromium();

const ADDRESS = 'House 1, Street 2';
const NOTE = 'Green gate, behind the mosque';

async function onTheRoad(options) {
  const world = await startWorld({ city: (city) => (city.languages = ['en', 'ur']) });
  const [owner, desk] = [await world.resident({ name: 'Ayesha Khan' }), await world.clerk()];
  const request = await desk.advance(await owner.book({ note: NOTE }), 'dispatched');
  const token = await world.tripToken(desk.crew.driver);
  const { deliveryCode: code } = await owner.read(request);
  const { app, link } = await openLinkedApp(world, options);
  const open = () => app.page.goto(`${link.url}/app/trip/${token}`);
  const wrong = ['1111', '2222', '3333', '4444', '5555', '6666'].filter((guess) => guess !== code).slice(0, 5);
  return { world, owner, desk, request, token, code, wrong, app, link, open };
}

async function enter(app, code) {
  await app.type('Delivery code', code);
  await app.tap('Confirm');
}

const stored = (app) => app.page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));

test.each(['light', 'dark'])('a driver finds the gate, and delivers with the code: %s', async (colorScheme) => {
  const { owner, desk, request, code, wrong, app, open } = await onTheRoad({ colorScheme });
  const check = inspector(colorScheme);
  await open();
  await check(app, 'trip', ADDRESS);
  for (const words of [NOTE, 'Ayesha Khan', 'Rs 2,700', '1,000 gallons', desk.crew.tanker.plateNo])
    await app.sees(words);

  await app.page.evaluate(() => {
    window.opened = [];
    window.open = (url) => void window.opened.push(url);
    navigation.onnavigate = (event) => {
      event.preventDefault();
      window.opened.push(event.destination.url);
    };
  });
  await app.tap('Directions');
  await app.tap('Call');
  await expect
    .poll(() => app.page.evaluate('opened'))
    .toEqual([
      `https://www.google.com/maps/dir/?api=1&destination=${request.lat},${request.lng}`,
      `tel:${owner.mobile}`,
    ]);

  await enter(app, '12');
  await app.sees(/4.digit/);
  await enter(app, wrong[0]);
  await check(app, 'trip-wrong', '4 tries left');
  await app.isDisabled('Confirm');
  await enter(app, code);
  await check(app, 'trip-delivered', 'The code was right');
  expect(await owner.read(request)).toMatchObject({ status: 'delivered', proven: true });

  await app.page.reload();
  await app.sees('The code was right');
  expect(await stored(app)).not.toContain(ADDRESS);
});

test('after five wrong codes it says to call the hydrant', async () => {
  const { wrong, app, open } = await onTheRoad();
  await open();
  for (const [index, guess] of wrong.entries()) {
    await enter(app, guess);
    if (index < 4) await app.sees(new RegExp(`${4 - index} tr(y|ies) left`));
  }
  await inspector('light')(app, 'trip-no-tries', 'Call the hydrant');
  expect(await app.field('Delivery code').count()).toBe(0);
  await app.sees(ADDRESS);
  await app.isEnabled('Helpline 021 3000 0000');
  await app.isEnabled('Could not deliver');
});

test.each([
  ['within a minute', (page) => page.clock.fastForward(MINUTE)],
  [
    'on coming to the front',
    (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))),
  ],
])('an open page notices a recall %s, and forgets the trip', async (_when, happen) => {
  const { desk, request, app, open } = await onTheRoad();
  await app.page.clock.install();
  await open();
  await app.sees(ADDRESS);
  await desk.ok('POST', `/requests/${request.id}/recall`, { reason: 'Breakdown' });
  await happen(app.page);
  await app.sees('went to another driver');
  await app.seesNo(ADDRESS);
  expect(await stored(app)).not.toContain(ADDRESS);
  await inspector('light')(app, 'trip-over', 'This trip is over');
});

test('a code for a trip that has gone to another driver delivers nothing', async () => {
  const { owner, desk, request, code, app, open } = await onTheRoad();
  await open();
  await app.sees(ADDRESS);
  await desk.ok('POST', `/requests/${request.id}/assign`, (await desk.newCrew()).ids);
  await enter(app, code);
  await app.sees('went to another driver');
  expect((await owner.read(request)).status).toBe('dispatched');
});

test('on a weak signal the trip stays over a reload, and a lost answer still ends in Delivered', async () => {
  const { owner, request, code, app, link, open } = await onTheRoad();
  link.set('down', /^GET \/trips/);
  await open();
  await app.sees('This could not be loaded');
  link.set('up');
  await app.sees(ADDRESS);

  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  link.set('down');
  await app.page.reload();
  await app.sees(ADDRESS);
  await enter(app, code);
  await app.sees('safe to try again');
  await inspector('light')(app, 'trip-offline', 'You are offline');

  link.set('lose-answers', /^\w+ \/trips/);
  await app.tap('Confirm');
  await expect.poll(async () => (await owner.read(request)).proven).toBe(true);
  await app.page.reload();
  await app.sees(ADDRESS);
  link.set('up');
  await app.sees('has this trip as delivered');
});

test.each([
  ['en', en],
  ['ur', ur],
])('a driver says why he could not deliver, and his link then says how it ended: %s', async (language, s) => {
  const { world, owner, desk, request, token, app, open } = await onTheRoad();
  await desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { language });
  const check = inspector(language);
  await open();
  await check(app, 'trip-start', s.trip.whyLocation);
  await app.button(s.steps.failed).dblclick({ delay: 60 });
  await check(app, 'trip-causes', s.trip.fail.effects);
  expect(await app.page.getByRole('radio', { checked: false }).count()).toBe(4);
  expect(await app.page.evaluate('String(getSelection())')).toBe('');
  await app.isDisabled(s.trip.fail.send);
  await app.tap(s.goBack);
  await app.tap(s.steps.failed);
  await app.choose(s.failCauses.no_access);
  await check(app, 'trip-cause-chosen', s.trip.fail.effects);
  await app.tap(s.trip.fail.send);
  await app.sees(s.trip.ends.failed.body);
  expect(await owner.read(request)).toMatchObject({ status: 'accepted', failCause: 'no_access' });
  expect(await stored(app)).not.toContain(ADDRESS);

  // Another browser, in English, knows only what the link tells it.
  const later = await openApp(world.url, { path: `trip/${token}` });
  await check(later, 'trip-failed', s.trip.ends.failed.body);
  await later.sees(s.trip.title('R-100001'));
  await later.isEnabled(s.home.helpline('021 3000 0000'));
  if (language === 'ur') expect(englishIn(await later.page.innerText('body'))).toEqual([]);
  for (const mangled of [`${token}.`, token.slice(0, -1), '']) {
    await later.page.goto(`${world.url}/app/trip/${mangled}`);
    await check(later, 'trip-wrong-link', s.trip.ends.unknown.title);
    await later.isEnabled(s.home.helpline('021 3000 0000'));
  }
});

const nearestMetres = async (desk, request) => (await desk.read(request)).nearestMetres;

test("the phone's position goes with the code", async () => {
  const { desk, request, code, app, open } = await onTheRoad({ permissions: ['geolocation'] });
  // A hundredth of a degree of latitude is 1,112 m.
  await app.context.setGeolocation({ latitude: request.lat + 0.01, longitude: request.lng, accuracy: 20 });
  await open();
  await enter(app, code);
  await app.sees('The code was right');
  expect(await nearestMetres(desk, request)).toBeCloseTo(1112, -1);
});

test('a report that is sent again from down the road keeps the position at the gate', async () => {
  const { desk, request, app, link, open } = await onTheRoad({ permissions: ['geolocation'] });
  await app.context.setGeolocation({ latitude: request.lat, longitude: request.lng, accuracy: 20 });
  await open();
  await app.tap('Could not deliver');
  await app.choose('Nobody was home');
  link.set('down');
  await app.tap('End the trip');
  await app.sees('safe to try again');
  await app.context.setGeolocation({ latitude: request.lat + 0.03, longitude: request.lng, accuracy: 20 });
  link.set('up');
  await app.page.reload();
  await app.tap('Could not deliver');
  await app.choose('Nobody was home');
  await app.tap('End the trip');
  await app.sees('Not delivered');
  expect(await nearestMetres(desk, request)).toBe(0);
});

test('a question about location that is never answered does not hold up the code, and opening the page asks none', async () => {
  const { desk, request, code, app, open } = await onTheRoad();
  await app.page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => (window.wasAsked = true)));
  await open();
  await app.sees(ADDRESS);
  expect(await app.page.evaluate('window.wasAsked')).toBeUndefined();
  await app.type('Delivery code', code);
  expect(await app.page.evaluate('window.wasAsked')).toBe(true);
  await app.tap('Confirm');
  await app.sees('The code was right');
  expect(await nearestMetres(desk, request)).toBeNull();
});

test("the page neither uses nor disturbs the browser's session, and loads none of its screens", async () => {
  const { owner, code, app, link, open } = await onTheRoad({ serviceWorkers: 'block' });
  await app.becomes(owner);
  await app.sees('Your tanker is on its way');
  await open();
  await app.sees(NOTE);
  const calls = [];
  app.page.on('request', (call) => calls.push(call));
  await app.page.reload();
  await enter(app, code);
  await app.sees('The code was right');
  expect(calls.filter((call) => call.headers().authorization)).toEqual([]);
  expect(calls.map((call) => call.url()).filter((url) => /assets\/(Driver)?App/.test(url))).toEqual([
    expect.stringContaining('DriverApp'),
  ]);

  await app.page.goto(`${link.url}/app/`);
  await app.sees('Did your water arrive?');
});

test("the demo's texts open the driver's page, and its tanker is labelled as simulated", async () => {
  const demo = await startDemo();
  const [resident, clerk] = [await demo.openAs('Sample resident'), await demo.openAs('NIPA desk')];
  await resident.tap('Request tanker');
  await resident.tap(/^Confirm for/);
  await Promise.all([resident.sees('You are next in line'), clerk.sees('Sample resident')]);
  const desk = caller(demo.url, await clerk.page.evaluate(() => JSON.parse(sessionStorage.session).token));
  const [{ id, tankerSize }] = (await desk.get('/requests?status=pending')).items;
  const tanker = (await desk.get('/fleet')).tankers.find(({ size }) => size === tankerSize);
  await desk.ok('POST', `/requests/${id}/accept`);
  await desk.ok('POST', `/requests/${id}/dispatch`, { tankerId: tanker.id, driverId: tanker.driverId, anyway: true });

  const [page] = await Promise.all([resident.context.waitForEvent('page'), resident.tap("Open the driver's page")]);
  await page.getByText('Collect in cash').waitFor();
  expect(page.url()).toContain(`${demo.url}/app/trip/`);
  await page.close();
  await expect.poll(async () => (await desk.get(`/requests/${id}/position`)).position).not.toBeNull();
  await resident.page.reload();
  await resident.sees('Simulated');
  await inspector('light')(resident, 'demo-tanker', /km away/);
});
