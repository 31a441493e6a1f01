import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { startDemo } from '../support/demo';
import { pins } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const check = inspector('linking');
const READS = /^GET \/(?!app)/;
const MOBILE = '+923001234567';
const house = { number: '0100231', name: 'Amina Khan', mobile: MOBILE, address: 'House 4, Block 2' };
const shop = { number: '0100477', name: 'Khan Stores', mobile: MOBILE, address: 'Shop 9, Block 13' };
const strangers = { number: 'B900', name: 'Bilal Ahmed', mobile: null, address: 'House 30' };

async function startWith(rows) {
  const world = await startWorld();
  await world.ctx.transact((trx) => trx.insertInto('register').values(rows).execute());
  return world;
}

/** Both rows are registered. The session is the house's, which has an open request. */
async function startLandlord() {
  const world = await startWith([house, shop]);
  const owner = await world.signIn(MOBILE);
  let consumer;
  for (const { number, name, address } of [shop, house]) {
    await owner.ok('POST', '/auth/choose', { consumerNo: number });
    consumer = await owner.ok('POST', '/consumers', { name, address: { label: 'Home', text: address, ...pins.east } });
  }
  const { quoteId } = await owner.ok('POST', '/quotes', { addressId: consumer.defaultAddressId, tankerSize: 1000 });
  const request = await owner.ok('POST', '/requests', { quoteId, preferredDate: '2027-01-05', slot: 'evening' });
  const { app, link } = await openLinkedApp(world, { as: owner });
  await app.sees(request.requestNo);
  return { world, owner, request, app, link };
}

const savedCache = (app) => app.page.evaluate(() => sessionStorage.getItem('cache') ?? '');
const valueOf = (app, label) => expect.poll(() => app.field(label).inputValue());

async function choose(app, number) {
  await app.type('Whole consumer number', number);
  await app.tap('Continue');
}

async function switchTo(app, { number }) {
  await app.tab('Profile');
  await app.tap('Switch consumer');
  await app.tap(`Open ${number}`);
}

async function register(app) {
  await app.tapMap(0.5, 0.5);
  await app.tap('Register');
  await app.sees('No open request');
}

async function seesOnlyTheShop(app, request) {
  await app.sees(`Bill number ${shop.number}`);
  await app.sees(shop.address);
  await app.sees('No open request');
  await expect.poll(() => savedCache(app)).toContain(shop.address);
  for (const words of [house.name, house.address, request.requestNo]) {
    expect(await savedCache(app)).not.toContain(words);
    expect(await app.page.content()).not.toContain(words);
  }
}

test('one match: Register opens filled in, and links the bill', async () => {
  const world = await startWith([house]);
  const app = await openApp(world.url);
  await app.signIn(MOBILE, () => world.providers.lastCode(MOBILE));
  await check(app, 'register', 'Registering links you to this bill');
  await app.sees(house.number);
  await valueOf(app, 'Full name').toBe(house.name);
  await valueOf(app, 'Address').toBe(house.address);
  await app.seesNo(/on your water bill|Choose another connection/);
  await app.isDisabled('Register');
  await register(app);
  await app.tab('Profile');
  await app.sees(house.number);
  await check(app, 'profile-linked', 'Linked');
  await app.seesNo('Switch consumer');
  expect(app.errors).toEqual([]);
});

test('several matches show only their ends, and Register leads back to choosing', async () => {
  const world = await startWith([house, shop]);
  const app = await openApp(world.url, { as: await world.signIn(MOBILE) });
  await check(app, 'choose', 'This mobile has 2 connections');
  await app.sees('Number ending in 31');
  await app.sees('Number ending in 77');
  await app.seesNo(/Khan|0100/);
  await choose(app, house.number);
  await valueOf(app, 'Full name').toBe(house.name);
  await check(app, 'register-several', house.number);
  await app.tap('Choose another connection');
  await choose(app, shop.number);
  await valueOf(app, 'Full name').toBe(shop.name);
  await register(app);
  await check(app, 'home', `Bill number ${shop.number}`);
  await app.tab('Profile');
  await check(app, 'profile-several', 'Switch consumer');
  await switchTo(app, house);
  await valueOf(app, 'Address').toBe(house.address);
});

test('wrong numbers count down, and the fifth says why it signed out', async () => {
  const world = await startWith([house, shop, strangers]);
  const app = await openApp(world.url, { as: await world.signIn(MOBILE) });
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await choose(app, strangers.number + left[0]);
    await app.sees(`${left} left`);
  }
  await check(app, 'wrong-number', '1 try left');
  await choose(app, '31');
  await check(app, 'too-many', 'signed out after 5 wrong consumer numbers');
  expect(await world.rows('sessions')).toEqual([]);
});

test('a landlord sees which connection is open, and goes back to another with one tap', async () => {
  const { app, request } = await startLandlord();
  await app.tab('Profile');
  await app.tap('Switch consumer');
  await check(app, 'switch', 'Open now');
  await app.seesNo('Whole consumer number');
  await app.tap(`Open ${shop.number}`);
  await seesOnlyTheShop(app, request);
});

test('someone who cannot choose can sign out', async () => {
  const world = await startWith([house, shop]);
  const app = await openApp(world.url, { as: await world.signIn(MOBILE) });
  await app.tap('Sign out');
  await app.sees('Sign out?');
  await app.tap('Sign out');
  await app.sees('Send code');
  await expect.poll(() => world.rows('sessions')).toEqual([]);
});

test('a first choice whose answer is lost goes on by itself', async () => {
  const world = await startWith([house, shop]);
  const { app, link } = await openLinkedApp(world, { as: await world.signIn(MOBILE) });
  link.set('lose-answers');
  await choose(app, shop.number);
  await valueOf(app, 'Full name').toBe(shop.name);
});

test('a typed number waits, is refused, removed, added again and approved', async () => {
  const world = await startWith([strangers]);
  const [owner, admin] = [await world.signIn(MOBILE), await world.admin()];
  const app = await openApp(world.url, { as: owner });
  await app.type('Full name', 'Sara Ahmed');
  await app.type(/on your water bill/, 'B090');
  await app.sees('The hydrant will check it. You can book in the meantime.');
  await app.type('Address', 'House 30');
  await register(app);
  await app.isEnabled('Request tanker');
  await app.tab('Profile');
  await check(app, 'profile-waiting', 'Waiting for approval');
  const { id } = (await owner.get('/me')).consumer;
  await admin.ok('POST', `/consumers/${id}/link`, { approve: false });
  await app.tap(/Not approved/);
  await check(app, 'bill-refused', 'Remove number');
  await app.type(/on your water bill/, 'B009');
  await app.tap('Save');
  await app.tap(/B009.*Waiting for approval/);
  await app.tap('Remove number');
  await app.tap('Add the number on your water bill');
  await app.type(/on your water bill/, strangers.number);
  await app.tap('Save');
  await app.tap(/B900.*Waiting for approval/);
  await app.sees('Remove number');
  await app.seesNo(strangers.name);

  await admin.ok('POST', `/consumers/${id}/link`, { approve: true });
  await app.sees('Only the utility can change it');
  await app.seesNo(/Remove number|on your water bill|^Save$/);
});

test('a switch leaves nothing of the last consumer, also offline after a reload, and the feed follows it', async () => {
  const { world, app, link, request } = await startLandlord();
  await expect.poll(() => savedCache(app)).toContain(request.requestNo);
  await switchTo(app, shop);
  await seesOnlyTheShop(app, request);
  link.set('down', /^\w+ \/(?!app)/);
  await app.page.reload();
  await app.sees('You are offline');
  await seesOnlyTheShop(app, request);

  link.set('up');
  await switchTo(app, house);
  await app.sees('Waiting for the hydrant');
  await (await world.clerk()).advance(request, 'accepted');
  await app.sees('The hydrant has accepted');
});

test('a switch whose answer is lost is followed', async () => {
  const { app, link, request } = await startLandlord();
  link.set('lose-answers');
  await switchTo(app, shop);
  await seesOnlyTheShop(app, request);
});

test("after another tab has switched, a save is not made under the other consumer's name", async () => {
  const { world, owner, app, link, request } = await startLandlord();
  await app.page.goto(`${link.url}/app/new-complaint`);
  await app.choose(/late/i);
  await app.role('textbox').fill('The tanker for the house came hours late.');
  link.set('late', READS);
  await owner.ok('POST', '/auth/choose', { consumerNo: shop.number });
  await app.tap('Send complaint');
  await app.seesNo('Send complaint');
  link.set('up');
  await seesOnlyTheShop(app, request);
  expect(await world.rows('complaints')).toEqual([]);
});

test("a reload after another tab has switched drops the last consumer's saved cache", async () => {
  const { owner, app, request } = await startLandlord();
  await expect.poll(() => savedCache(app)).toContain(request.requestNo);
  await owner.ok('POST', '/auth/choose', { consumerNo: shop.number });
  await app.page.reload();
  await seesOnlyTheShop(app, request);
});

async function confirmDeletion(app) {
  await app.tap('Delete my account');
  await app.tap('Delete for good');
}

async function startDeleting() {
  const world = await startWorld();
  const owner = await world.resident();
  const { app, link } = await openLinkedApp(world, { as: owner });
  await app.tab('Profile');
  await app.tap('Delete my account');
  await app.sees('What is erased');
  const names = async () => (await world.rows('consumers')).map(({ name }) => name);
  return { world, owner, app, link, names };
}

test('deletion waits for an open request, asks first, and leaves the other connection', async () => {
  const { world, owner, app, request } = await startLandlord();
  await app.tab('Profile');
  await app.tap('Delete my account');
  await check(app, 'delete-open', `${request.requestNo} is still open`);
  await owner.ok('POST', `/requests/${request.id}/cancel`);
  await app.seesNo('is still open');
  await app.tap('Delete my account');
  await check(app, 'delete-ask', `Delete the account of ${house.name}?`);
  await app.tap('Keep account');
  await check(app, 'delete', 'The other connections of this mobile');
  await confirmDeletion(app);
  await check(app, 'deleted', 'Your account was deleted');
  await expect.poll(() => app.page.evaluate(() => sessionStorage.length)).toBe(0);
  expect((await world.rows('consumers')).map(({ name }) => name).sort()).toEqual(['', shop.name]);

  await world.pass(MINUTE);
  await app.signIn(MOBILE, () => world.providers.lastCode(MOBILE));
  await choose(app, house.number);
  await app.sees('Registering links you to this bill');
});

test('a deletion whose answer is lost still says that the account was deleted', async () => {
  const { app, link, names } = await startDeleting();
  link.set('lose-answers');
  await confirmDeletion(app);
  await app.sees('Your account was deleted');
  expect(await names()).toEqual(['']);
});

test("it says so too when the change feed's 401 comes first", async () => {
  const { app, link, names } = await startDeleting();
  link.set('late', /^DELETE/);
  await confirmDeletion(app);
  await expect.poll(names).toEqual(['']);
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.sees('Your account was deleted');
});

test('a session that had already ended is not taken for a deletion', async () => {
  const { owner, app, link, names } = await startDeleting();
  await app.tap('Delete my account');
  link.set('late', READS);
  await owner.ok('POST', '/auth/sign-out');
  await app.tap('Delete for good');
  await app.sees('your session expired');
  expect(await names()).toEqual([owner.name]);
});

test('nor is one that ends after a deletion that never arrived', async () => {
  const { owner, app, link } = await startDeleting();
  link.set('down', /^DELETE/);
  await confirmDeletion(app);
  await app.sees('The service did not answer');
  await owner.ok('PATCH', `/consumers/${owner.id}`, { name: 'Still here' });
  await expect.poll(() => savedCache(app)).toContain('Still here');
  await owner.ok('POST', '/auth/sign-out');
  await app.page.reload();
  await app.sees('your session expired');
});

test("the demo shows its landlord's numbers", async () => {
  const demo = await startDemo();
  const app = await demo.openAs('Sample landlord');
  await check(app, 'demo', 'Numbers that the bills would show');
  await app.tap('Use 0100477');
  await valueOf(app, 'Address').toBe('Shop 9, Block 13, Gulistan-e-Jauhar');
  await register(app);
  await app.tab('Profile');
  await app.tap('Switch consumer');
  await app.tap('Use 0100231');
  await valueOf(app, 'Address').toBe('House 4, Block 2, Gulshan-e-Iqbal');
});
