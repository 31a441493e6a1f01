// Each check is of where Chromium draws the characters, and not of the marks that the text holds.
import { expect, test } from 'vitest';
import { desktop, openApp, useChromium } from '../support/browser';
import { pins } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const ADDRESS = '12-B, Street 4, نزد مسجد';
const NOTE = 'مکان 13-D/2 پر\nفون 0321 7654321 یا\nگلی ۱۲-۳ اور ٤٥ ٦٧';
const NUMBERS = ['12-B, Street 4', '13-D/2', '0321 7654321', '۱۲-۳', '٤٥ ٦٧'];

/** Each of these, as its characters stand from left to right where it is drawn. It runs in the page. */
function asDrawn(typed) {
  const nodes = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) if (walker.currentNode.parentElement.checkVisibility()) nodes.push(walker.currentNode);
  const characters = nodes
    .flatMap((node) => node.data.split('').map((character, index) => ({ node, character, index })))
    .filter(({ character }) => !/\p{Cf}/u.test(character));
  const all = characters.map(({ character }) => character).join('');
  return typed.map((words) => {
    const start = all.lastIndexOf(words);
    if (start < 0) return `no ${words}`;
    const placed = characters.slice(start, start + words.length).map(({ node, character, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      return { character, left: range.getBoundingClientRect().left };
    });
    return placed
      .sort((a, b) => a.left - b.left)
      .map(({ character }) => character)
      .join('');
  });
}

const drawsAsTyped = (app, typed) => expect.poll(() => app.page.evaluate(asDrawn, typed)).toEqual(typed);

async function onTheRoad(language) {
  const world = await startWorld({
    city: (city) => (city.languages = ['en', 'ur']),
    env: { PUBLIC_URL: 'https://water.example' },
  });
  const desk = await world.clerk();
  await desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { language });
  const owner = await world.resident({ name: 'آمنہ خان', address: { label: 'Home', text: ADDRESS, ...pins.east } });
  await desk.advance(await owner.book({ note: NOTE }), 'dispatched');
  return { world, desk, owner, token: await world.tripToken(desk.crew.driver) };
}

test.each(['ur', 'en'])("numbers read as typed on the driver's page and in his text: %s", async (language) => {
  const { world, desk, owner, token } = await onTheRoad(language);
  const app = await openApp(world.url);
  await app.page.goto(`${world.url}/app/trip/${token}`);
  await drawsAsTyped(app, [...NUMBERS, owner.mobile]);
  await inspector(language)(app, 'typed-order', 'R-100001');

  // As a messages app draws it: each line in the direction of its first letter.
  const text = world.providers.textsTo(desk.crew.driver.phone).at(-1);
  await app.page.setContent('<pre style="unicode-bidi: plaintext"></pre>');
  await app.page.evaluate((words) => document.querySelector('pre').append(words), text);
  await drawsAsTyped(app, [...NUMBERS, owner.mobile, `https://water.example/app/trip/${token}`]);
});

test.each([
  ['ur', 'نقد وصول کریں'],
  ['en', 'Cash to collect'],
])("numbers read as typed at the desk, and on a slip in the driver's language: %s", async (language, collect) => {
  const { world, desk, owner } = await onTheRoad(language);
  const app = await openApp(world.url, { as: desk, ...desktop });
  await app.tab(/^Dispatched/);
  await app.tap(/^R-100001/);
  await drawsAsTyped(app, NUMBERS);

  await app.page.evaluate(() => void (window.print = () => (window.hasPrinted = true)));
  await app.tap('Print slip');
  await app.page.waitForFunction('window.hasPrinted');
  await app.page.emulateMedia({ media: 'print' });
  expect(await app.page.locator('body').innerText()).toContain(`${collect}\nRs 2,700`);
  await drawsAsTyped(app, [...NUMBERS, owner.mobile]);
});
