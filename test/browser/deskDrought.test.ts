// Classes, rations, the waiting list and lent tankers, as clerks, admins and auditors meet them.
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../domain/time';
import { desktop, openApp, useChromium } from '../support/browser';
import { HASSAN_DESK, withClasses } from '../support/city';
import { fillEveryDay, joinWaitlist, oneADay } from '../support/fullWeek';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const looks = [
  ['phone', {}],
  ['desk', desktop],
];

async function ofClass(world, code, name) {
  const resident = await world.resident({ name });
  await (await world.admin()).ok('PATCH', `/consumers/${resident.id}`, { class: code });
  return resident;
}

test.each(looks)('a clerk puts a caller on the waiting list, and takes them off: %s', async (look, options) => {
  const world = await startWorld({ city: oneADay });
  const check = inspector(`waitlist-${look}`);
  await fillEveryDay(world);
  await joinWaitlist(await world.resident());
  await world.pass(3 * HOUR);
  const caller = await world.resident({ name: 'Amina Khan' });

  const app = await openApp(world.url, { as: await world.clerk(), ...options });
  await check(app, 'queue', '1 on the waiting list · longest wait: 3 hours');
  await app.seesNo('Standard');
  await app.tap('Book for a caller');
  await app.type('Mobile, consumer number or bill number', caller.mobile);
  await app.tap(/^Amina Khan/);
  await app.tap('Book a tanker');
  await app.tap('Join the waiting list');
  await check(app, 'caller', 'Number 2 on the list');
  await app.seesNo(/Book a tanker|Standard/);
  expect((await caller.get('/me')).waiting).toMatchObject({ ahead: 1, totalCharge: 2700 });
  if (look === 'desk') await app.sees('2 on the waiting list');

  await app.tap('Take off the list');
  await app.tap('Take off the list');
  await app.isEnabled('Book a tanker');
  expect((await caller.get('/me')).waiting).toBeNull();
  expect(app.errors).toEqual([]);
});

test.each(looks)('the desk shows classes, what is urgent or free, and who may not book: %s', async (look, options) => {
  const world = await startWorld({ city: withClasses });
  const check = inspector(`classes-${look}`);
  const today = { preferredDate: '2027-01-04' };
  const home = await world.resident({ name: 'Amina Khan' });
  await home.book(today);
  await (await ofClass(world, 'shop', 'Karim Bakery')).book(today);
  const free = await (await ofClass(world, 'hospital', 'Civil Clinic')).book(today);
  const desk = await world.clerk();

  const app = await openApp(world.url, { as: desk, ...options });
  await check(app, 'queue', 'Commercial');
  const rows = await app.role('button', /^R-1/).allInnerTexts();
  expect(rows.map((row) => row.match(/Urgent|Free|Hospital|Household|Commercial/g).sort())).toEqual([
    ['Free', 'Hospital', 'Urgent'],
    ['Household'],
    ['Commercial'],
  ]);
  await app.tap(/^R-100002/);
  await check(app, 'request', '2 requests ahead in line');
  await app.seesNo('Mark urgent');

  await app.becomes(await world.admin());
  await check(app, 'admin', 'Mark urgent');
  await app.tap('Mark urgent');
  await app.type('Reason', 'A fire at the bakery');
  await check(app, 'urgent', 'It goes first in line');
  await app.tap('Mark as urgent');
  await app.sees('Next in line');
  await app.seesNo('Mark urgent');

  await desk.advance(free, 'dispatched');
  await app.page.goto(`${world.url}/app/requests/${free.id}`);
  await check(app, 'free', 'Print slip');
  await app.seesNo(/Rs 0|in line/);
  await app.page.evaluate(() => void (window.print = () => (window.hasPrinted = true)));
  await app.tap('Print slip');
  await app.page.waitForFunction('window.hasPrinted');
  await app.page.emulateMedia({ media: 'print' });
  const paper = await app.page.locator('body').innerText();
  expect(paper).toMatch(/collect nothing/i);
  expect(paper).not.toMatch(/Cash to collect|Rs/);
  await app.page.emulateMedia({ media: 'screen' });

  await desk.advance((await home.get('/requests')).items[0], 'delivered');
  await world.pass(DAY);
  const admin = await world.admin('+923001110008');
  await admin.ok('POST', `/consumers/${home.id}/suspend`, { reason: 'Resold the water' });
  await app.becomes(desk);
  await app.page.goto(`${world.url}/app/consumers/${home.id}`);
  await check(app, 'barred', 'Resold the water');
  await app.sees('can be booked for Thu 7 Jan or later');
  await app.sees(/^Household$/);
  await app.isDisabled('Book a tanker');
  await app.isEnabled('Not received');
});

test("an admin postpones many sooner than one consumer's ration, which does not shut the day for the rest", async () => {
  const world = await startWorld({ city: withClasses });
  const friday = { preferredDate: '2027-01-08' };
  const other = await (await world.resident()).book({ preferredDate: '2027-01-04' });
  const { owner, request } = await world.trip('delivered');
  await owner.act(request, 'confirm');
  const rationed = await owner.book(friday);
  const admin = await world.admin();
  const app = await openApp(world.url, { as: admin, path: 'requests', ...desktop });
  await app.tap('Select all', 'checkbox');
  await app.tap('Postpone');
  await app.choose('Wed 6 Jan');
  await app.tap(/^Also bring forward/, 'checkbox');
  await app.type('Reason', 'The pump is mended');
  await app.tap('Postpone 2 requests');
  await inspector('ration-desk')(app, 'bulk', '1 request refused');
  expect(await admin.read(other)).toMatchObject({ preferredDate: '2027-01-06' });
  expect(await admin.read(rationed)).toMatchObject(friday);

  await app.sees('That day is sooner than their ration allows');
  await app.tap(/^Even if that day is full/, 'checkbox');
  await app.tap('Postpone 1 request');
  await app.sees('2 requests postponed');
  expect(await admin.read(rationed)).toMatchObject({ preferredDate: '2027-01-06' });
});

test.each(looks)('an admin lends a tanker, and its request asks for another: %s', async (look, options) => {
  const world = await startWorld();
  const check = inspector(`lend-${look}`);
  const { desk, request } = await world.trip('accepted');
  const { tanker, ids } = desk.crew;
  await desk.ok('POST', `/requests/${request.id}/assign`, ids);
  const out = await desk.newCrew();
  const sent = await desk.advance(await (await world.resident()).book(), 'accepted');
  await desk.ok('POST', `/requests/${sent.id}/dispatch`, out.anyway);

  const clerk = await openApp(world.url, { as: desk, path: `tanker?id=${tanker.id}`, ...options });
  await clerk.sees('Usual driver');
  await clerk.seesNo('Sakhi Hassan');

  const app = await openApp(world.url, {
    as: await world.admin(),
    path: `fleet?hydrantId=${tanker.hydrantId}`,
    ...options,
  });
  await app.tap(new RegExp(`^${out.tanker.plateNo}`));
  await app.sees('Out on R-100002, so cannot be moved yet');
  expect(await app.role('radio', 'Sakhi Hassan').isDisabled()).toBe(true);
  await app.back();
  await app.tap(new RegExp(`^${tanker.plateNo}`));
  await app.choose('Sakhi Hassan');
  await check(app, 'form', 'R-100001 cannot be dispatched until another is chosen');
  await app.tap('Save');
  await app.button('Add tanker').waitFor();
  await app.seesNo(tanker.plateNo);
  expect((await (await world.clerk(HASSAN_DESK)).get('/fleet')).tankers.map(({ id }) => id)).toContain(tanker.id);

  await clerk.sees('Not in this fleet');
  await clerk.back();
  await clerk.tab(/^Accepted/);
  await clerk.sees('Moved away');
  await clerk.tap(/^R-100001/);
  await check(clerk, 'request', `Moved to another hydrant since being assigned: ${tanker.plateNo}`);
});

test("an auditor reads a request, a caller's page and a fleet, and is offered no action", async () => {
  const world = await startWorld({ city: (city) => (city.languages = ['en', 'ur']) });
  const { owner, request } = await world.trip('accepted');
  const app = await openApp(world.url, { as: await world.member('auditor') });
  const check = inspector('auditor-phone');
  /** What can be pressed, and leads neither to a record nor to the telephone. */
  async function offered(path, screen, words) {
    await app.page.goto(`${world.url}/app/${path}`);
    await check(app, screen, words);
    const controls = app.role('button').or(app.role('checkbox')).or(app.role('radio'));
    const names = await controls.evaluateAll((all) => all.map((one) => one.ariaLabel ?? one.textContent));
    return names.filter((name) => !/^(R-1|View|Open their|Call |Back|Zoom|$)/.test(name));
  }
  expect(await offered(`consumers/${owner.id}`, 'caller', 'House 1, Street 2')).toEqual([]);
  expect(await offered(`requests/${request.id}`, 'request', 'Texts to the consumer')).toEqual([]);
  expect(await offered(`fleet?hydrantId=${request.hydrantId}`, 'fleet', /^TK-/)).toEqual([]);
});
