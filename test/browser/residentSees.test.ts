// What a resident's buttons act on is in view, and their screens say what is true now.
import { expect, test } from 'vitest';
import { en } from '../../src/utils/strings/en';
import { ur } from '../../src/utils/strings/ur';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { pins, tariff } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const check = inspector('sees');
const small = { viewport: { width: 360, height: 640 } };
const withUrdu = { city: (city) => (city.languages = ['en', 'ur']) };
const URDU = 'اردو';

/** Whether it can be seen whole without scrolling. It runs in the page. */
function isUncovered(element) {
  const { left, right, top, bottom } = element.getBoundingClientRect();
  const topmostAt = (y) =>
    document.elementsFromPoint((left + right) / 2, y).find((one) => one.dataset.testid !== 'tap-shield');
  return [top + 4, bottom - 4].every((y) => element.contains(topmostAt(y)));
}
const isInView = (locator) => expect.poll(() => locator.evaluate(isUncovered), { message: `${locator}` }).toBe(true);

const close = (admin, from, to, notice) => admin.ok('POST', '/closures', { hydrantId: 'nipa', from, to, notice });

async function newRequest(world, as) {
  const app = await openApp(world.url, { as: as ?? (await world.resident()) });
  await app.tap('Request tanker');
  return app;
}

async function editAddress(options) {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.resident(), ...options });
  await app.tab('Profile');
  await app.tap(/Default/);
  return { world, app };
}

test('a first open day that is far ahead is in view and named by the button, and each closure has its dates', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  await close(admin, '2027-01-04', '2027-01-07', 'Pump repairs');
  await close(admin, '2027-01-08', '2027-01-08', 'Strike');
  const app = await newRequest(world);
  await isInView(app.text('1,000 gallons to Home, Sat 9 Jan, 6 am–12 pm'));
  await isInView(app.role('radio', 'Sat 9 Jan'));
  await check(app, 'days', 'Closed from Mon 4 Jan to Thu 7 Jan: Pump repairs');
  expect(await app.text('Strike').innerText()).toMatch(/Pump repairs\nClosed on Fri 8 Jan: Strike$/);
});

test('New request follows a closure that comes and goes, and keeps its quote', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const app = await newRequest(world);
  await app.isEnabled(/Confirm for/);
  const closure = await close(admin, '2027-01-04', '2027-01-04', 'Pump repairs');
  await app.isDisabled(/Confirm for/);
  await app.sees('Closed on Mon 4 Jan: Pump repairs');
  await admin.ok('DELETE', `/closures/${closure.id}`, {});
  await app.seesNo('Pump repairs');
  await app.isEnabled(/Confirm for/);
  expect(await world.rows('quotes')).toHaveLength(1);
});

test('the refusal over a rival request goes when that request is cancelled', async () => {
  const world = await startWorld();
  const owner = await world.resident();
  const { app, link } = await openLinkedApp(world, { as: owner });
  await app.tap('Request tanker');
  await app.isEnabled(/Confirm for/);
  link.set('late', /^GET \/changes/);
  const rival = await owner.book();
  await app.tap(/Confirm for/);
  await app.sees('You already have an open request');
  link.set('up');
  await owner.act(rival, 'cancel', {});
  await app.isEnabled(/Confirm for/);
  await app.seesNo('You already have an open request');
});

test('an estimate says that it can rise once the service is back with routing', async () => {
  const world = await startWorld({ env: { OSRM_URL: undefined } });
  const { app, link } = await openLinkedApp(world, { as: await world.resident() });
  await app.tap('Request tanker');
  await app.isEnabled(/Confirm for Rs/);
  await app.context.setOffline(true);
  await app.sees('You are offline');
  world.ctx.settings.OSRM_URL = world.providers.env.OSRM_URL;
  await app.context.setOffline(false);
  await app.sees('It can rise by 20% at most');
  await app.isEnabled(/Confirm for about Rs/);
  expect(link.calls.filter((call) => call === 'POST /quotes')).toHaveLength(1);
});

test('a size that is too far is marked, and the others have their prices', async () => {
  const world = await startWorld({ city: (city) => (city.hydrants[0].tariffs[0] = tariff({ maxKm: 10 })) });
  const app = await newRequest(world);
  await app.sees('Too far');
  expect(await app.role('radio', /1,000 gallons\s*Too far/).isDisabled()).toBe(true);
  await check(app, 'too-far', 'That size is not on offer at this address');
  await app.choose(/2,000 gallons\s*Rs 3,700/);
  await app.tap('Confirm for Rs 3,700');
  await app.sees('Waiting for the hydrant');
  expect(await world.rows('requests')).toMatchObject([{ tankerSize: 2000 }]);
});

test('"Area not served" says what to do next', async () => {
  const world = await startWorld();
  const app = await newRequest(world, await world.resident({ pin: pins.desert }));
  await check(app, 'not-served', /Area not served\s+Check this address's pin.*call 021 3000 0000/);
});

test('Change the day keeps the time of day, and says that a later day loses the place in line', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: (await world.trip()).owner });
  await app.tap('View details');
  await app.tap('Change the day');
  await app.choose('Today');
  await app.isEnabled('Move to Mon 4 Jan, 5 pm–10 pm');
  await app.seesNo('loses its place');
  await app.choose('Thu 7 Jan');
  await check(app, 'postpone', 'It loses its place in line');
  await app.isEnabled('Move to Thu 7 Jan, 5 pm–10 pm');
});

test('a pin outside the city cannot be placed or saved, and the reason is in view', async () => {
  const { app } = await editAddress({ viewport: { width: 390, height: 844 } });
  await app.search('31.5204, 74.3587');
  await app.isDisabled('Place pin here');
  await app.tapMap(0.4, 0.4);
  await check(app, 'outside', 'This is outside Karachi');
  await app.isDisabled('Save address');
  await app.tap('Keep the old pin');
  await app.isEnabled('Save address');
});

test('after a search in Edit address, the map and Place pin here are in view on a small phone', async () => {
  const { app } = await editAddress(small);
  await app.search('24.81, 67.03');
  await isInView(app.button('Place pin here'));
  await isInView(app.role('group', 'Map'));
  await check(app, 'aiming', 'Place pin here');
});

test("Register's errors are in view on a small phone", async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.signIn(), ...small });
  await app.pinBySearch('Clifton');
  await app.tap('Register');
  await app.role('alert').first().waitFor();
  await check(app, 'register-errors', 'Full name');
  expect(await world.rows('consumers')).toEqual([]);
});

test.each(['24.81, 67.03', 'Clifton'])('Save asks about "%s" that was typed and never picked', async (typed) => {
  const { world, app } = await editAddress();
  await app.type('Label', 'Flat');
  await app.type('Find your area', typed);
  await app.tap('Save address');
  await app.sees(`You typed "${typed}", but did not place the pin there.`);
  expect(await world.rows('addresses')).toMatchObject([{ label: 'Home' }]);
  await app.tap('Keep the old pin');
  await app.sees('Edit name');
  expect(await world.rows('addresses')).toMatchObject([{ label: 'Flat', ...pins.east }]);
});

test.each([
  ['en', en, 1],
  ['ur', ur, 1.4],
])('with a tanker on the road, Home has the code and Call driver in view: %s', async (language, strings, zoom) => {
  const world = await startWorld(withUrdu);
  const { owner, request } = await world.trip('dispatched', { language });
  const app = await openApp(world.url, { as: owner, ...small });
  await app.page.evaluate((size) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`[dir=auto]:not(h1, a[role=tab] *) { zoom: ${size} }`);
    document.adoptedStyleSheets = [sheet];
  }, zoom);
  await check(app, `on-road-${language}`, strings.headline.dispatched);
  await isInView(app.text(new RegExp(`^${(await owner.read(request)).deliveryCode}$`)));
  await isInView(app.button(strings.request.callDriver));
  expect(await app.role('button', strings.home.request).count()).toBe(0);
});

test("a linked resident's two numbers have the same names on Home, in Profile and when deleting", async () => {
  const world = await startWorld();
  const mobile = world.newMobile();
  await world.addRows({ number: '0100231', mobile });
  const owner = await world.resident({ mobile, existingConsumerNo: '0100231' });
  const app = await openApp(world.url, { as: owner });
  await app.sees(`Consumer ${owner.consumerNo}`);
  await app.sees(new RegExp(`^${owner.consumerNo}$`));
  await check(app, 'linked', 'Bill number 0100231');
  await app.tab('Profile');
  await app.tap('Delete my account');
  await check(app, 'deleting', 'What is erased');
  await app.tap('Delete my account');
  await app.sees(/Bill number 0100231\s+This cannot be undone/);
});

test('a closed request says what "No code" means', async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip('delivered');
  await owner.act(request, 'confirm', {});
  const app = await openApp(world.url, { as: owner });
  await app.tap(/R-100001/);
  await app.sees('"No code" means that the hydrant marked it delivered without your delivery code.');
});

test('a clerk who was told that the resident wrote can then resolve, and go on replying', async () => {
  const world = await startWorld();
  const owner = await world.resident();
  const { id } = (await owner.complain()).body;
  const app = await openApp(world.url, { as: await world.clerk() });
  await app.tab(/Complaints/);
  await app.tap(/C-10001/);
  await app.type('Your reply', 'We are asking.');
  await app.tap('Send reply');
  await app.sees('In progress');
  await app.type('Your reply', 'It is put right.');
  await owner.ok('POST', `/complaints/${id}/replies`, { text: 'He overcharged too.' });
  await app.sees('He overcharged too.');
  await app.tap('Reply and resolve');
  await app.sees('Someone else has just changed C-10001');
  await app.tap('Reply and resolve');
  await expect.poll(() => world.rows('complaints')).toMatchObject([{ status: 'resolved' }]);
});

test("one person's choice of language leaves the next one's account alone, and a choice at Sign in is their own", async () => {
  const world = await startWorld(withUrdu);
  const first = await world.resident();
  const next = await world.resident();
  const third = await world.resident();
  const languageOf = async (owner) => (await owner.get('/me/settings')).language;
  const app = await openApp(world.url, { as: first });
  async function signOutAndIn(strings, { mobile }, choose) {
    await app.tab(strings.profile.title);
    await app.tap(strings.signOut.action);
    await app.sees(strings.signOut.body);
    await app.tap(strings.signOut.action);
    await app.sees(ur.signIn.tagline);
    await choose?.();
    await world.pass(60_000);
    await app.type(ur.signIn.mobile, mobile);
    await app.tap(ur.signIn.send);
    await app.field(ur.signIn.code).waitFor();
    await app.type(ur.signIn.code, world.providers.lastCode(mobile));
    await app.tap(ur.signIn.title);
  }
  await app.tab('Profile');
  await app.tap(URDU);
  await expect.poll(() => languageOf(first)).toBe('ur');

  await signOutAndIn(ur, next);
  await app.sees(en.home.emptyTitle);
  await signOutAndIn(en, third, () => app.tap('English').then(() => app.tap(URDU)));
  await app.sees(ur.home.emptyTitle);
  await expect.poll(() => languageOf(third)).toBe('ur');
  expect(await languageOf(next)).toBe('en');
});

test('a language chosen earlier on this phone gives way to a later choice on another', async () => {
  const world = await startWorld(withUrdu);
  const owner = await world.resident();
  const app = await openApp(world.url, { as: owner });
  await app.tab('Profile');
  await app.tap(URDU);
  await app.page.waitForFunction(
    () => /"chosen":"ur"/.test(localStorage.language) && !/unsentBy/.test(localStorage.language),
  );
  await owner.ok('PATCH', '/me/settings', { language: 'en' });
  await app.page.reload();
  await app.sees('Edit name');
  expect(await owner.get('/me/settings')).toMatchObject({ language: 'en' });
});
