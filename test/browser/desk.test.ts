import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

useChromium();

const sizes = [
  ['phone', {}],
  ['desktop', desktop],
];
const rows = (app) => app.role('button', /^R-/);
const listed = async (app) => (await rows(app).allTextContents()).map((row) => Number(row.slice(2, 8)) - 100_000);
const lists = (app, numbers) => expect.poll(() => listed(app)).toEqual(numbers);
const opened = (app, requestNo) => app.role('heading', requestNo).waitFor();
const counts = (app, tab, count) =>
  expect.poll(() => app.role('tab', `${tab} ${count}`).count(), { message: `${tab} ${count}` }).toBe(1);

/** A hydrant with requests for today, and tankers that each have a usual driver. */
async function hydrant(requestCount, crewCount = 1) {
  const world = await startWorld({ env: { CODES_PER_IP_HOUR: '999', PUBLIC_URL: 'https://water.example' } });
  const desk = await world.clerk();
  const crews = [desk.crew];
  while (crews.length < crewCount) crews.push(await desk.newCrew());
  for (const { tanker, driver } of crews)
    await desk.ok('PATCH', `/fleet/tankers/${tanker.id}`, { driverId: driver.id });
  const trips = [];
  async function book(values) {
    const owner = await world.resident();
    trips.push({ owner, ...(await owner.book({ preferredDate: '2027-01-04', ...values })) });
  }
  while (trips.length < requestCount) await book();
  const statuses = () => Promise.all(trips.map(async (trip) => (await desk.read(trip)).status));
  const codeOf = async (trip) => (await trip.owner.read(trip)).deliveryCode;
  return { world, desk, crews, trips, book, statuses, codeOf };
}

const rowsInSight = (app) =>
  rows(app).evaluateAll((all) => all.filter((row) => row.getBoundingClientRect().bottom <= innerHeight).length);

test('at 1366x768, 12 rows show and 20 requests go out in 45 clicks; the driver does the rest', async () => {
  const check = inspector('desk-desktop');
  const { world, desk, crews, trips, statuses, codeOf } = await hydrant(20, 20);
  const app = await openApp(world.url, { as: desk, ...desktop });
  await counts(app, 'Pending', 20);
  await check(app, 'queue', 'R-100012');
  expect(await rowsInSight(app)).toBeGreaterThanOrEqual(12);

  await app.tap('Select all', 'checkbox');
  await app.tap('Accept');
  await check(app, 'many', '20 selected');
  await app.tap('Accept 20 requests');
  await app.sees('20 requests accepted');
  await app.tab(/^Accepted/);
  await app.tap(/^R-100001/);
  await check(app, 'panel', 'Tanker of 1,000 gallons');
  expect(await rowsInSight(app)).toBeGreaterThanOrEqual(12);
  for (const { requestNo } of trips) {
    await opened(app, requestNo);
    // The tanker that has just left moves to the end once the fleet's news is in.
    const sent = new Set((await desk.get('/fleet')).tankers.filter(({ outOn }) => outOn).map(({ plateNo }) => plateNo));
    const first = app.role('radio', /^TK-/).first();
    await expect
      .poll(async () => /^TK-\d+$/.test(await first.innerText()) && !sent.has(await first.innerText()))
      .toBe(true);
    await app.choose(await first.innerText());
    if (requestNo === 'R-100016') await check(app, 'next', 'R-100015: Dispatched');
    await app.tap('Dispatch');
  }
  await counts(app, 'Dispatched', 20);
  expect(app.taps).toBeLessThanOrEqual(45);
  expect(await statuses()).toEqual(Array(20).fill('dispatched'));

  await app.tab(/^Dispatched/);
  const { plateNo, driverId, driverName } = await desk.read(trips[0]);
  const { tanker, driver } = crews.find(({ ids }) => ids.driverId === driverId);
  expect(plateNo).toBe(tanker.plateNo);
  await app.role('button', new RegExp(`^R-100001 ${plateNo} ${driverName} 4 Jan, 9:00 am`)).waitFor();
  await check(app, 'dispatched', 'Time out');
  const deliveryCode = await codeOf(trips[0]);
  await world.nobody.ok('POST', `/trips/${await world.tripToken(driver)}/deliver`, { deliveryCode });
  await counts(app, 'Delivered', 1);
  expect(await desk.read(trips[0])).toMatchObject({ status: 'delivered', proven: true });
  expect(app.errors).toEqual([]);
}, 300_000);

test('on a phone a trip takes at most 7 taps, and a wrong code is told beside its field', async () => {
  const check = inspector('desk-phone');
  const { world, desk, trips, codeOf } = await hydrant(4);
  const app = await openApp(world.url, { as: desk });
  await check(app, 'queue', 'R-100002');
  await app.tap(/^R-100001/);
  await app.tap('Accept');
  await app.choose(desk.crew.tanker.plateNo);
  await app.tap('Dispatch');
  await app.tap('Mark delivered');
  const code = await codeOf(trips[0]);
  await app.type('Delivery code', code === '1111' ? '2222' : '1111');
  await app.field('Delivery code').press('Enter');
  await check(app, 'code', /4 tries/);
  await app.type('Delivery code', code);
  await app.tap('Mark delivered');
  await expect.poll(() => desk.read(trips[0])).toMatchObject({ status: 'delivered', proven: true, ...desk.crew.ids });
  expect(app.taps).toBeLessThanOrEqual(7);
  await app.seesNo(/No code/);
});

test('the desk works from the keyboard, and typing is no shortcut', async () => {
  const { world, desk, statuses } = await hydrant(3);
  const app = await openApp(world.url, { as: desk, ...desktop });
  const { keyboard } = app.page;
  const press = (key, next) => keyboard.press(key).then(() => opened(app, next));
  await lists(app, [1, 2, 3]);
  await press('ArrowDown', 'R-100001');
  await press('ArrowDown', 'R-100002');
  await press('a', 'R-100003');
  await lists(app, [1, 3]);
  await press('r', 'Reject request');
  await app.field('Reason').pressSequentially('a dry pipe');
  await keyboard.press('Tab');
  await press('Enter', 'R-100001');
  await keyboard.press('x');
  await app.sees('1 selected');
  await keyboard.press('Escape');
  await app.seesNo('Base charge');
  await app.role('tab', /^Accepted/).press('Enter');
  await lists(app, [2]);
  await press('ArrowDown', 'R-100002');
  await app.sees('Tanker of 1,000 gallons');
  await keyboard.press('1');
  await app.role('radio', desk.crew.driver.name).and(app.page.locator('[aria-checked=true]')).waitFor();
  await keyboard.press('d');
  await expect.poll(statuses).toEqual(['pending', 'dispatched', 'rejected']);
});

test.each(sizes)(
  'on a %s, late requests come first, turn late at midnight, and filters narrow the counts',
  async (look, size) => {
    const { world, desk, book } = await hydrant(0);
    await book({ preferredDate: '2027-01-08' });
    await book({ preferredDate: '2027-01-05', slot: 'morning' });
    await book();
    const app = await openApp(world.url, { as: desk, ...size });
    await lists(app, [3, 2, 1]);
    await world.pass(DAY - 8 * 60 * MINUTE);
    await app.role('button', /^R-100003 Late/).waitFor();
    await counts(app, 'Late', 1);
    await inspector(`desk-${look}`)(app, 'late', 'R-100003');
    await app.tab(/^Late/);
    await lists(app, [3]);
    await app.tab(/^Pending/);
    await app.tap('Any time');
    await app.choose('Evening');
    await lists(app, [3, 1]);
    await counts(app, 'Pending', 2);
    await app.tap('Any size');
    await app.choose('2,000 gallons');
    await app.sees('No pending requests');
    await counts(app, 'Pending', 0);
  },
);

test('many are rejected or postponed at once, also after an answer that was lost', async () => {
  const { world, desk, trips, statuses } = await hydrant(3);
  const { app, link } = await openLinkedApp(world, { as: desk });
  await app.tap('Select R-100001', 'checkbox');
  await app.tap('Select R-100002', 'checkbox');
  await inspector('desk-phone')(app, 'many', '2 selected');
  await app.tap('Postpone');
  await app.choose('Wed 6 Jan');
  await app.type('Reason', 'The pump is down');
  link.set('lose-answers');
  await app.tap('Postpone 2 requests');
  await app.sees('2 requests postponed');
  link.set('up');
  await app.tap('Done');
  await lists(app, [3, 1, 2]);
  expect((await desk.read(trips[0])).events.map(({ action }) => action)).toEqual(['book', 'postpone']);

  await app.tap('Select all', 'checkbox');
  await app.tap('Reject');
  await app.type('Reason', 'No water');
  await app.tap('Reject 3 requests');
  await app.sees('3 requests rejected');
  expect(await statuses()).toEqual(Array(3).fill('rejected'));
});

test('a crew that is out comes last and is asked about, with a day that has not come', async () => {
  const { world, desk, crews, trips, book } = await hydrant(1, 2);
  await book({ preferredDate: '2027-01-08' });
  await desk.advance(trips[0], 'dispatched');
  await desk.advance(trips[1], 'accepted');
  const [out, free] = crews.map(({ tanker }) => tanker.plateNo);
  const app = await openApp(world.url, { as: desk });
  await app.tab(/^Accepted/);
  await app.tap(/^R-100002/);
  await expect.poll(() => app.role('radio', /^TK-/).allTextContents()).toEqual([free, `${out}Out on R-100001`]);
  await app.choose(free);
  await app.choose(/^TK-.*Out on/);
  await inspector('desk-phone')(app, 'crews', 'Out on R-100001');
  await app.tap('Dispatch');
  await app.sees(/is out on R-100001.*is out on R-100001.*booked for Fri 8 Jan/);
  await app.tap('Go back');
  expect((await desk.read(trips[1])).status).toBe('accepted');
  await app.tap('Dispatch');
  await app.tap('Send anyway');
  await expect.poll(() => desk.read(trips[1])).toMatchObject({ status: 'dispatched', ...desk.crew.ids });
});

test('a tanker added from a request has its size, and its usual driver can be set and cleared', async () => {
  const { world, desk } = await hydrant(0);
  const owner = await world.resident();
  await desk.advance(await owner.book({ quoteId: (await owner.quote({ tankerSize: 2000 })).body.quoteId }), 'accepted');
  const added = async () => (await desk.get('/fleet')).tankers.find(({ plateNo }) => plateNo === 'BIG-1');
  const app = await openApp(world.url, { as: desk, ...desktop });
  await app.tab(/^Accepted/);
  await app.tap(/^R-100001/);
  await app.tap('Add tanker');
  await app.type('Number plate', 'BIG-1');
  await app.choose(new RegExp(desk.crew.driver.name));
  await app.tab('Fleet');
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.role('radio', 'BIG-1').waitFor();
  expect(await added()).toMatchObject({ size: 2000, driverId: desk.crew.driver.id });
  await app.tab('Fleet');
  await app.tap(/^BIG-1/);
  await app.choose('None');
  await app.tap('Save');
  await expect.poll(added).toMatchObject({ driverId: null });
});

test('a delivery with no code is marked so for clerk and admin, and can be recalled', async () => {
  const { world, desk, trips } = await hydrant(1);
  await desk.advance(trips[0], 'dispatched');
  const app = await openApp(world.url, { as: desk, ...desktop });
  await app.type(/Search by/, desk.crew.tanker.plateNo);
  await app.tap(/^R-100001/);
  await app.tap('Mark delivered');
  await app.sees('Mark R-100001 delivered?');
  await app.tap('Mark delivered');
  await app.role('button', /^R-100001.*No code/).waitFor();
  await app.tab(/^Delivered/);
  await app.role('button', /^R-100001 No code/).waitFor();
  const admin = await openApp(world.url, { as: await world.admin(), ...desktop });
  await admin.go('Requests');
  await admin.role('button', /^R-100001.*No code/).waitFor();

  await app.tap('Recall');
  await app.type('Reason', 'It broke down');
  await app.tap('Recall trip');
  await counts(app, 'Accepted', 1);
  await admin.seesNo('No code');
  expect((await desk.read(trips[0])).events.at(-1)).toMatchObject({
    action: 'recall',
    details: { reason: 'It broke down' },
  });
});

test('a driver whom no text reaches gets a slip, with words as typed and no code', async () => {
  const { world, desk, trips, book, codeOf } = await hydrant(0);
  await book({ note: '<img src=x> Blue gate' });
  await desk.advance(trips[0], 'dispatched');
  world.providers.answers.sms = sms.noCredit;
  for (const span of [0, 3 * MINUTE, 6 * MINUTE]) await world.pass(span);
  const app = await openApp(world.url, { as: desk, ...desktop });
  await app.tab(/^Dispatched/);
  await app.tap(/^R-100001/);
  await app.sees('The text to the driver has not got through');
  await app.page.evaluate(() => void (window.print = () => (window.hasPrinted = true)));
  await app.tap('Print slip');
  await app.page.waitForFunction('window.hasPrinted');
  await app.page.emulateMedia({ media: 'print' });
  const paper = await app.page.locator('body').innerText();
  expect(paper).toMatch(/^R-100001[^]*House 1, Street 2[^]*<img src=x> Blue gate[^]*Rs 2,700[^]*TK-1/);
  expect(paper).not.toMatch(new RegExp(`Dispatched|\\b${await codeOf(trips[0])}\\b`));
});

test("the clerk's complaints can be searched, resolved ones too", async () => {
  const { world, desk, trips } = await hydrant(2);
  const [first] = [(await trips[0].owner.complain()).body, await trips[1].owner.complain()];
  await desk.ok('POST', `/complaints/${first.id}/resolve`, { text: 'We are sorry about that.' });
  const app = await openApp(world.url, { as: desk });
  await app.tab(/Complaints$/);
  await app.sees('C-10002');
  await app.type(/complaint number/, trips[0].owner.mobile);
  await app.role('button', /Resolved.*C-10001/).waitFor();
  await app.seesNo('C-10002');
});
