import { expect, test } from 'vitest';
import { en } from '../../src/utils/strings/en';
import { ur } from '../../src/utils/strings/ur';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { englishIn } from '../support/english';
import { inspector } from '../support/inspect';
import { walk } from '../support/walk';
import { startWorld } from '../support/world';

useChromium();

const URDU = 'اردو';
const startCity = (languages = ['en', 'ur']) =>
  startWorld({ push: true, city: (city) => (city.languages = languages) });
const directionOf = (app) => app.page.evaluate(() => `${document.documentElement.lang} ${document.dir}`);
const accountLanguage = (owner) => expect.poll(async () => (await owner.get('/me/settings')).language);

/** All that is shown or read out. It runs in the page. */
function wording() {
  const named = [...document.querySelectorAll('[aria-label], [title], [alt], [placeholder]')];
  const names = named.flatMap((each) =>
    ['aria-label', 'title', 'alt', 'placeholder'].map((name) => each.getAttribute(name)),
  );
  return [document.title, document.body.innerText, ...names].join(' ');
}

/** As a phone's large text does, which leaves the header and the tab bar alone. It runs in the page. */
function enlargeText() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('[dir=auto]:not(h1, a[role=tab] *) { zoom: 1.4 }');
  document.adoptedStyleSheets = [sheet];
}

// LOOKS="en 360 light large,ur 320 dark" walks others.
const looks = process.env.LOOKS?.split(',') ?? ['ur 320 light', 'ur 360 dark large'];

test.each(looks)(
  'every resident and driver screen passes axe, clips nothing and is in one language: %s',
  async (look) => {
    const [language, width, colorScheme, isLarge] = look.split(' ');
    const world = await startCity();
    const desk = await world.clerk();
    await desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { language });
    const inspect = inspector(look.replaceAll(' ', '-'));

    async function open(path) {
      // The driver's browser is in English, so that only his record can put the page in Urdu.
      const locale = path ? 'en-GB' : `${language}-PK`;
      const app = await openApp(world.url, { locale, colorScheme, viewport: { width: Number(width), height: 740 } });
      if (isLarge) await app.context.addInitScript(enlargeText);
      await app.page.goto(`${world.url}/app/${path}`);
      return app;
    }
    async function check(app, screen, words) {
      await inspect(app, screen, words);
      if (language === 'en') return;
      expect.soft(await directionOf(app), screen).toBe('ur rtl');
      expect.soft(englishIn(await app.page.evaluate(wording)), screen).toEqual([]);
    }
    await walk({ world, strings: { en, ur }[language], open, check });
  },
  300_000,
);

/** Where each of these pieces of an element's text starts, from the left. It runs in the page. */
function placesOf(element, pieces) {
  const node = element.firstChild;
  return pieces.map((piece) => {
    const range = new Range();
    range.setStart(node, node.data.indexOf(piece));
    range.setEnd(node, node.data.indexOf(piece) + piece.length);
    return range.getBoundingClientRect().left;
  });
}

async function runsLeftToRight(locator, pieces) {
  const places = await locator.evaluate(placesOf, pieces);
  expect(places, pieces.join(' ')).toEqual(places.toSorted((a, b) => a - b));
}

test('numbers keep their order, in a sentence, alone and in a field', async () => {
  const world = await startCity();
  const { owner } = await world.trip('pending', { language: 'ur' });
  const app = await openApp(world.url, { locale: 'ur-PK', viewport: { width: 680, height: 740 } });
  await app.sees(ur.signIn.tagline);
  await app.type(ur.signIn.mobile, '+92 300 1234567');
  expect(await app.field(ur.signIn.mobile).evaluate((input) => getComputedStyle(input).direction)).toBe('ltr');

  await app.becomes(owner);
  await runsLeftToRight(app.text(ur.home.helpline('021 3000 0000')), ['021', '3000', '0000', 'ہیلپ']);
  await runsLeftToRight(app.text('Rs 2,700'), ['Rs', '2', '700']);
  await runsLeftToRight(app.text(/^1,000/), [ur.units.gallons, '1', '000']);
  await app.tab(ur.profile.title);
  await runsLeftToRight(app.text(owner.mobile), ['+', '92']);
});

test('an English reader downloads no Urdu; switching keeps what was typed, and then works offline', async () => {
  const { app, link } = await openLinkedApp(await startCity());
  const kept = () =>
    app.page.evaluate(async () => {
      await navigator.serviceWorker.ready;
      const all = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
      return all.flat().map(({ url }) => url);
    });
  await app.type(en.signIn.mobile, '0300');
  await app.tap(en.signIn.send);
  await app.role('alert').waitFor();
  await app.button(URDU).waitFor();
  const fetched = await app.page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  for (const url of new Set([...fetched, ...(await kept())])) {
    expect(url).not.toMatch(/urdu|woff/);
    if (url.endsWith('.js'))
      expect((await (await fetch(url)).text()).replace(URDU, ''), url).not.toMatch(/[\u0627-\u064a]{3}/);
  }

  link.set('down');
  await app.tap(URDU);
  await app.sees(en.offline.noAnswer);
  link.set('up');
  await app.tap(URDU);
  await app.sees(ur.signIn.tagline);
  expect(await app.field(ur.signIn.mobile).inputValue()).toBe('0300');
  await expect.poll(async () => englishIn(await app.page.evaluate(wording))).toEqual([]);

  await expect.poll(async () => (await kept()).filter((url) => /urdu|woff/.test(url))).toHaveLength(3);
  await (await app.context.newCDPSession(app.page)).send('Network.clearBrowserCache');
  link.set('down');
  await app.page.reload();
  await app.sees(ur.signIn.tagline);
  expect(await app.page.evaluate(async () => (await document.fonts.load('16px Naskh', 'پانی')).length)).toBe(1);
});

test("the account's language beats the device's, and a choice made with no signal reaches the account", async () => {
  const world = await startCity();
  const owner = await world.resident({ language: 'ur' });
  const { app, link } = await openLinkedApp(world, { as: owner, locale: 'en-GB' });
  await app.tab(ur.profile.title);
  link.set('down');
  await app.tap('English');
  await app.sees(en.offline.title);
  expect(await directionOf(app)).toBe('en ltr');
  await accountLanguage(owner).toBe('ur');
  link.set('up');
  await accountLanguage(owner).toBe('en');
  await app.tap(URDU);
  await accountLanguage(owner).toBe('ur');
});

test("a clerk's screens and calls are English on a device that chose Urdu", async () => {
  const world = await startCity();
  const app = await openApp(world.url);
  await app.tap(URDU);
  await app.sees(ur.signIn.tagline);
  const queueRead = app.page.waitForRequest((call) => new URL(call.url()).pathname === '/requests');
  await app.becomes(await world.clerk());
  await app.sees('Queue');
  expect([await directionOf(app), (await queueRead).headers()['accept-language']]).toEqual(['en ltr', 'en']);
});

test('a city that lists only English offers no switch, and stays English on an Urdu device', async () => {
  const world = await startCity(['en']);
  const app = await openApp(world.url, { locale: 'ur-PK', as: await world.resident() });
  await app.tab(en.profile.title);
  await app.sees(en.profile.consumerNo);
  expect(await app.role('button', URDU).count()).toBe(0);
});

test("a driver's switch keeps his half-typed code, and outlasts a reload", async () => {
  const world = await startCity();
  const { desk } = await world.trip('dispatched');
  const app = await openApp(world.url);
  await app.page.goto(`${world.url}/app/trip/${await world.tripToken(desk.crew.driver)}`);
  await app.type(en.trip.code, '12');
  await app.tap(URDU);
  expect(await app.field(ur.trip.code).inputValue()).toBe('12');
  await app.page.reload();
  await app.sees(ur.trip.collect);
});
