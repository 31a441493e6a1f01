// A clerk, or an admin, serves someone who has phoned.
import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { HASSAN_DESK, pins } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const SEARCH = 'Mobile, consumer number or bill number';
const looks = [
  ['phone', {}],
  ['desk', desktop],
];

async function find(app, typed, name) {
  await app.type(SEARCH, typed);
  await app.tap(new RegExp(`^${name}`));
}

async function takeCall(app, { mobile, name }) {
  await app.tap('Book for a caller');
  await find(app, mobile, name);
}

test.each(looks)('a clerk books for a known caller in three taps, and is on record: %s', async (look, options) => {
  const world = await startWorld();
  const check = inspector(`caller-${look}`);
  const caller = await world.resident({ name: 'Amina Khan', mobile: '+923217654321' });
  const app = await openApp(world.url, { as: await world.clerk(), ...options });
  await check(app, 'queue', 'No pending requests');
  await app.tap('Book for a caller');
  await check(app, 'start', 'Who is calling?');
  await app.type(SEARCH, '0321 7654321');
  app.taps = 0;
  await check(app, 'found', 'Amina Khan');
  await app.tap(/^Amina Khan/);
  await check(app, 'record', 'House 1, Street 2');
  await app.tap('Book a tanker');
  await app.sees('For Amina Khan, +923217654321');
  await check(app, 'form', 'Confirm for Rs 2,700');
  await app.tap('Confirm for Rs 2,700');
  await app.button('Accept').waitFor();
  expect(app.taps).toBe(3);
  await app.sees('NIPA desk');
  await app.sees(/^Booked$/);
  expect((await caller.get('/requests')).items).toMatchObject([{ requestNo: 'R-100001', status: 'pending' }]);

  await app.back();
  await check(app, 'open', 'Next in line');
  await app.seesNo('Book a tanker');
  await app.tap('New complaint');
  await app.choose('Late');
  await app.choose(/R-100001/);
  await app.type('What happened?', 'She has waited since morning.');
  await check(app, 'complaint-form', 'For Amina Khan');
  await app.tap('Send complaint');
  await check(app, 'complaint', 'Filed for the caller by NIPA desk');
  expect((await caller.get('/complaints')).items).toMatchObject([{ requestNo: 'R-100001', category: 'late' }]);
  await app.back();
  await app.sees(/C-10001/);
  await app.tap('View R-100001');
  await app.button('Accept').waitFor();
  expect(app.errors).toEqual([]);
});

test("a caller's older requests come with Show more", async () => {
  const world = await startWorld();
  const caller = await world.resident();
  for (let count = 0; count < 6; count++) {
    await world.pass(DAY);
    await caller.act(await caller.book(), 'cancel', {});
  }
  const app = await openApp(world.url, { as: await world.clerk() });
  await takeCall(app, caller);
  await app.sees(/R-100002/);
  await app.seesNo(/R-100001/);
  await app.tap('Show more');
  await app.sees(/R-100001/);
  await app.seesNo('Show more');
});

test('a caller is registered from their register row, and the pin does not start at the desk', async () => {
  const world = await startWorld();
  const check = inspector('caller-phone');
  const row = { number: 'KW0042', name: 'Bashir Ahmed', mobile: '+923331234567', address: 'Plot 9, Block 4' };
  await world.ctx.transact((trx) => trx.insertInto('register').values([row]).execute());
  const app = await openApp(world.url, {
    as: await world.clerk(),
    permissions: ['geolocation'],
    geolocation: { latitude: pins.east.lat, longitude: pins.east.lng, accuracy: 5 },
  });
  await app.tap('Book for a caller');
  await app.page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = navigator.geolocation.watchPosition = () => (window.wasLocated = true);
  });
  await app.type(SEARCH, 'kw-0042');
  await check(app, 'row', 'On the billing register');
  await app.tap(/^Bashir Ahmed/);
  await check(app, 'register', "Search for the caller's area");
  expect(await app.field("Caller's mobile").inputValue()).toBe(row.mobile);
  expect(app.page.url()).toBe(`${world.url}/app/new-caller`);
  await app.isDisabled('Register caller');
  await app.seesNo('Use my location');

  await app.pinBySearch('Clifton');
  await app.tap('Register caller');
  await app.sees('Sakhi Hassan serves that address');
  await app.pinBySearch('Gulshan-e-Iqbal');
  await app.tap('Register caller');
  await app.sees('Has never signed in');
  await app.sees(/^Verified$/);
  await app.sees(row.address);
  expect(await app.page.evaluate('window.wasLocated')).toBeUndefined();
  expect(await world.rows('consumers')).toMatchObject([{ name: row.name, mobile: row.mobile, link: 'verified' }]);
  await app.back();
  await app.sees('Bill number KW0042 · Verified');
  await app.seesNo('On the billing register');
});

test('a stranger is registered once and booked once, though both answers are lost', async () => {
  const world = await startWorld();
  const { app, link } = await openLinkedApp(world, { as: await world.clerk() });
  await app.tap('Book for a caller');
  await app.type(SEARCH, '0345 1112233');
  await inspector('caller-phone')(app, 'nobody', 'Nobody found');
  await app.tap('Register caller');
  await app.type("Caller's name", 'Chand Bibi');
  await app.type('Address', 'Flat 3, Rabia City');
  await app.pinBySearch('Gulshan-e-Iqbal');
  link.set('lose-answers', /^POST|^GET \/changes/);
  await app.tap('Register caller');
  await app.sees('The service did not answer');
  link.set('up');
  await app.tap('Register caller');
  await app.tap('Book a tanker');
  await app.isEnabled(/^Confirm for/);
  link.set('lose-answers', /^POST|^GET \/changes/);
  await app.tap(/^Confirm for/);
  await app.sees('The service did not answer');
  link.set('up');
  await app.button('Accept').waitFor();
  expect(await world.rows('consumers')).toMatchObject([{ mobile: '+923451112233' }]);
  expect(await world.rows('requests')).toHaveLength(1);
});

test("one caller's details reach neither the next one's form nor the device's storage", async () => {
  const world = await startWorld();
  const { owner: first, desk, request } = await world.trip('pending', { name: 'Amina Khan' });
  await first.act(request, 'cancel');
  const address = { label: 'Home', text: 'Villa 7, West Wharf', ...pins.west };
  const second = await world.resident({ name: 'Dawood Shah', address });
  const app = await openApp(world.url, { as: desk });
  await takeCall(app, first);
  await app.sees('R-100001');
  await app.tap('Book a tanker');
  await app.isEnabled('Confirm for Rs 2,700');
  await app.back();
  await app.back();

  await find(app, second.consumerNo, second.name);
  await app.tap('Book a tanker');
  await app.sees('For Dawood Shah');
  await app.sees('This hydrant serves none of their addresses');
  await app.isDisabled('Confirm');
  await app.seesNo(/House 1|Villa 7|Rs 2,700/);
  await app.tap('Add address');
  await app.type('Address', 'Shop 12, Main Road');
  await app.type('Label', 'Shop');
  await app.pinBySearch('Gulshan-e-Iqbal');
  await app.tap('Save address');
  await app.isEnabled(/^Confirm for/);
  expect((await second.get('/addresses')).items).toHaveLength(2);

  // Storage is written in order, so once it holds this later change, it holds all that it will of the callers.
  const later = await (await world.resident({ name: 'Later Resident' })).book();
  const stored = () => app.page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));
  await expect.poll(stored).toContain(later.requestNo);
  for (const detail of [first.name, first.mobile, second.name, second.mobile, second.id, 'Shop 12'])
    expect(await stored()).not.toContain(detail);

  await app.page.reload();
  await app.tap(/^Confirm for/);
  await app.button('Accept').waitFor();
  expect((await second.get('/requests')).items).toMatchObject([{ addressSnapshot: 'Shop 12, Main Road' }]);
});

test('a request that opens meanwhile, or at another hydrant, is said in place of booking', async () => {
  const world = await startWorld();
  const caller = await world.resident();
  const app = await openApp(world.url, { as: await world.clerk() });
  await takeCall(app, caller);
  await app.tap('Book a tanker');
  await app.isEnabled(/^Confirm for/);
  await caller.book();
  await app.sees('R-100001 is still open');
  await app.tap('View R-100001');
  await app.button('Accept').waitFor();

  const other = await openApp(world.url, { as: await world.clerk(HASSAN_DESK) });
  await takeCall(other, caller);
  await other.sees('R-100001 is open at another hydrant');
  await other.seesNo(/Book a tanker|View R-/);
});

test('a full day is closed to a clerk, and an admin is asked before booking past it', async () => {
  const world = await startWorld({ city: (city) => (city.hydrants[0].dailyCapacity = 1) });
  await (await world.resident()).book({ preferredDate: '2027-01-05' });
  const caller = await world.resident({ name: 'Amina Khan' });
  const desk = await openApp(world.url, { as: await world.clerk() });
  await takeCall(desk, caller);
  await desk.tap('Book a tanker');
  await expect.poll(() => desk.role('radio', /Tomorrow.*Full/).isDisabled()).toBe(true);

  const app = await openApp(world.url, { as: await world.admin(), ...desktop });
  await app.go('Consumers');
  await find(app, caller.mobile, caller.name);
  await app.tap('Book a tanker');
  await app.choose(/Tomorrow.*Full/);
  await app.tap('Confirm for Rs 2,700');
  await inspector('caller-admin')(app, 'anyway', 'Book on a full day?');
  expect(await world.rows('requests')).toHaveLength(1);
  await app.tap('Book anyway');
  await app.sees('Head office');
  expect((await caller.get('/requests')).items).toMatchObject([{ preferredDate: '2027-01-05' }]);
  await app.go('Record of changes');
  await app.sees('Booked request R-100002');
});

test('a clerk may book past a full day for a caller whose last load never came', async () => {
  const world = await startWorld({ city: (city) => (city.hydrants[0].dailyCapacity = 1) });
  const { owner, desk, request } = await world.trip('delivered');
  await owner.ok('POST', `/requests/${request.id}/dispute`, {});
  const app = await openApp(world.url, { as: desk });
  await takeCall(app, owner);
  await app.tap('Book a tanker');
  await app.choose(/Tomorrow.*Full/);
  await app.tap(/^Confirm for/);
  await app.tap('Book anyway');
  await app.button('Accept').waitFor();
  expect((await owner.get('/requests?state=open')).items).toMatchObject([{ preferredDate: request.preferredDate }]);
});

test('an admin registers a caller and adds an address anywhere, and both are on record', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.admin(), ...desktop });
  await app.go('Consumers');
  await app.type(SEARCH, '0345 1112233');
  await app.tap('Register caller');
  await app.type("Caller's name", 'Chand Bibi');
  await app.type('Address', 'Flat 3, Rabia City');
  await app.pinBySearch('Gulshan-e-Iqbal');
  await app.tap('Register caller');
  await app.tap('Add address');
  await app.type('Address', 'Shop 12, Boat Basin');
  await app.type('Label', 'Shop');
  await app.pinBySearch('Clifton');
  await app.tap('Save address');
  await app.button('Book a tanker').waitFor();
  await app.sees('Shop 12, Boat Basin');
  await app.seesNo('Nobody found');

  const [{ consumerNo }] = await world.rows('consumers');
  await app.go('Record of changes');
  for (const deed of ['Added', 'Added an address for']) await app.sees(`${deed} consumer ${consumerNo}`);
});
