// What a resident sees of a tanker on the road, and of a trip that failed or was ruled on.
import { expect, test } from 'vitest';
import { MINUTE, SECOND } from '../../domain/time';
import { en } from '../../src/utils/strings/en';
import { ur } from '../../src/utils/strings/ur';
import { openLinkedApp, useChromium } from '../support/browser';
import { englishIn } from '../support/english';
import { inspector } from '../support/inspect';
import { north, phoneOf } from '../support/trackers';
import { startWorld } from '../support/world';

useChromium();

/** The browser's clock is a day off the service's, as a cheap phone's can be. */
async function watching(language) {
  const world = await startWorld({ city: (city) => (city.languages = [language]) });
  const { owner, desk, request } = await world.trip('dispatched');
  const { app, link } = await openLinkedApp(world, { as: owner });
  await app.page.clock.install({ time: '2027-01-05T04:00:00Z' });
  await app.page.reload();
  const inspect = inspector(language);
  return { world, owner, desk, request, app, link, check: (screen, words) => inspect(app, screen, words) };
}

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, value);

test.each([
  ['en', en, '2.1 km away, a minute ago', /^Out of date\. 2\.1 km away, 6 minutes ago/],
  ['ur', ur, /2\.1\W کلومیٹر دور، \W1\W منٹ پہلے/, /پرانی ہے.*6\W منٹ پہلے/],
])('Home and the map follow the tanker, and say when its fix is old: %s', async (language, s, fresh, stale) => {
  const { world, desk, request, app, check } = await watching(language);
  const { report } = await phoneOf(world, desk);
  const map = app.role('group', s.pin.map);
  await app.tap(s.home.details);
  await check('no-fix', s.request.crew);
  expect(await map.count()).toBe(0);
  await app.seesNo(language === 'en' ? 'away' : 'دور');

  await report(north(2100));
  await world.pass(MINUTE);
  await app.tap(s.goBack);
  await check('home-tanker', fresh);
  await app.seesNo(s.tracking.simulated);
  await app.tap(s.home.details);
  await map.getByTitle(s.request.tanker).or(map.getByLabel(s.request.tanker)).waitFor();
  await map.scrollIntoViewIfNeeded();
  await check('request-tanker', fresh);
  // With no tiles, the zones are its land.
  await map.locator('.leaflet-overlay-pane path').first().waitFor({ state: 'attached' });

  await world.pass(5 * MINUTE);
  await app.page.clock.fastForward(15 * SECOND);
  await check('request-stale', stale);
  await report(north(20));
  await app.page.clock.fastForward(15 * SECOND);
  await check('request-near', s.tracking.veryNear);

  await desk.advance(request, 'delivered');
  await app.sees(s.headline.delivered);
  expect(await map.count()).toBe(0);
  expect(app.errors).toEqual([]);
});

test('the app asks only while the tanker is out and in sight, and a fix grows old with no signal', async () => {
  const { world, desk, request, app, link } = await watching('en');
  const { report } = await phoneOf(world, desk);
  await report(north(2100));
  await app.page.reload();
  await app.sees('2.1 km away');
  /** Counted in the page, where a call shows as soon as its timer has run. */
  const asksInAMinute = async () => {
    await app.page.evaluate(() => {
      window.realFetch ??= window.fetch;
      window.asks = 0;
      window.fetch = (url, init) => ((window.asks += url.endsWith('/position')), window.realFetch(url, init));
    });
    await app.page.clock.fastForward(MINUTE);
    return app.page.evaluate('asks');
  };
  await expect.poll(asksInAMinute).toBeGreaterThan(0);

  await app.tab('Profile');
  await app.sees('Consumer number');
  expect(await asksInAMinute()).toBe(0);
  await app.tab('Home');
  await app.sees('2.1 km away');
  await setVisibility(app.page, 'hidden');
  expect(await asksInAMinute()).toBe(0);
  await setVisibility(app.page, 'visible');

  link.set('down');
  await app.page.clock.fastForward(6 * MINUTE);
  await expect.poll(() => asksInAMinute().then(() => app.text(/^Out of date/).count())).toBe(1);
  expect(await app.page.evaluate('sessionStorage.cache')).not.toContain('"position"');
  link.set('up');
  await desk.advance(request, 'delivered');
  await app.sees('Did your water arrive?');
  expect(await asksInAMinute()).toBe(0);
});

test.each([
  ['en', en],
  ['ur', ur],
])('a resident reads of a locked code, a failed trip and a ruling: %s', async (language, s) => {
  const { world, owner, desk, request, app, check } = await watching(language);
  const { deliveryCode } = await owner.read(request);
  await app.sees(deliveryCode);
  for (const guess of ['1111', '2222', '3333', '4444', '5555', '6666'].filter((each) => each !== deliveryCode))
    await desk.act(request, 'deliver', { deliveryCode: guess });
  await check('home-locked', s.progress.codeLocked);
  await app.seesNo(s.progress.code);

  await desk.ok('POST', `/requests/${request.id}/fail`, { cause: 'no_access' });
  await check('home-failed', s.progress.failedBody(s.failCauses.no_access));
  expect((await app.button(s.progress.choices).boundingBox()).y).toBeLessThan(740 - 2 * 48);
  await app.tap(s.progress.choices);
  await check('request-failed', s.progress.failed);
  for (const name of [s.postpone.title, s.request.cancel])
    expect((await app.button(name).boundingBox()).y, name).toBeLessThan(740 - 48);
  if (language === 'ur') expect(englishIn((await app.text(s.failCauses.no_access).allInnerTexts()).join())).toEqual([]);

  // Once it has moved, it no longer keeps its place.
  const { preferredDate } = request;
  await owner.ok('POST', `/requests/${request.id}/postpone`, { preferredDate, slot: 'morning' });
  await app.sees(s.headline.accepted);
  await app.seesNo(s.progress.failedBody(s.failCauses.no_access));
  await app.seesNo(s.progress.next);
  await app.sees(s.failCauses.no_access);

  await desk.advance(request, 'delivered');
  await owner.ok('POST', `/requests/${request.id}/dispute`, {});
  const reason = 'The tracker never came near';
  await (await world.admin()).ok('POST', `/requests/${request.id}/rule`, { stands: false, reason });
  await check('request-ruled', `${s.rulings.void} ${s.request.reason(reason)}`);
  await app.text(s.failCauses.no_access).scrollIntoViewIfNeeded();
  await check('request-timeline', s.steps.failed);
  await app.tap(s.goBack);
  await app.sees(s.home.last);
  await check('home-ruled', s.rulings.void);
});
