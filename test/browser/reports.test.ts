import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../domain/time';
import { addDays } from '../../src/utils/format/dates';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { startDemo } from '../support/demo';
import { HASSAN_DESK, pins, withClasses } from '../support/city';
import { addsUpTo, agreesWithFile, download, figuresOf, shows } from '../support/figures';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const URDU_NAME = 'محمد اسلم';

/** A trip of Rs 2,700 that is delivered two hours after it was booked. */
async function deliver(world, desk, driver, { isProved, isDisputed, pin } = {}) {
  const owner = await world.resident({ pin });
  const request = await desk.advance(await owner.book(), 'accepted');
  const act = (who, action, body) => who.ok('POST', `/requests/${request.id}/${action}`, body);
  await act(desk, 'dispatch', { ...desk.crew.anyway, driverId: driver.id });
  await world.pass(2 * HOUR);
  await act(desk, 'deliver', isProved ? { deliveryCode: (await owner.read(request)).deliveryCode } : {});
  await act(owner, isDisputed ? 'dispute' : 'confirm', {});
  return request;
}

const hire = (world, desk, name) => desk.ok('POST', '/fleet/drivers', { name, phone: world.newMobile() });
const rowOf = ({ name, phone }) => `${name} ${phone}`;

/** On Monday Aslam proves two trips. On Tuesday Zubair proves none of three, and one is disputed. */
async function twoDays(options) {
  const world = await startWorld(options);
  const desk = await world.clerk();
  const aslam = await hire(world, desk, URDU_NAME);
  const zubair = await hire(world, desk, 'Zubair');
  const proved = [
    await deliver(world, desk, aslam, { isProved: true }),
    await deliver(world, desk, aslam, { isProved: true }),
  ];
  world.setTime('2027-01-05T04:00:00Z');
  const unproved = [await deliver(world, desk, zubair), await deliver(world, desk, zubair)];
  const disputed = await deliver(world, desk, zubair, { isDisputed: true });
  return { world, desk, aslam, zubair, proved, unproved, disputed };
}

async function groupBy(app, grouping) {
  await app.tap(/^By \w+$/);
  await app.choose(`By ${grouping}`);
}

async function leadsTo(app, figure, requests) {
  await app.tap(figure);
  await expect
    .poll(async () => (await app.text(/^R-\d+$/).allTextContents()).sort(), { message: figure })
    .toEqual(requests.map(({ requestNo }) => requestNo));
}

test("a clerk's report puts a doubtful driver first, and each figure opens rows that add up to it", async () => {
  const { world, desk, aslam, zubair, proved, unproved, disputed } = await twoDays();
  const admin = await world.admin();
  await admin.ok('POST', `/requests/${proved[0].id}/rule`, { stands: false, reason: 'Half empty' });
  const app = await openApp(world.url, { as: desk });
  await app.tab(/Reports/);
  await shows(app, 'Total', {
    Delivered: '5',
    'Proved by code': '2',
    Unproved: '3',
    Disputed: '1',
    'Median hours to deliver': '2.0',
    Volume: '5,000',
    'Cash due (Rs)': '10,800',
    'Of it, adjusted (Rs)': '-2,700',
    'In dispute (Rs)': '2,700',
  });
  await shows(app, 'Mon 4 Jan', { Booked: '2', Delivered: '2', 'Cash due (Rs)': '5,400' });
  await app.role('img', /^Trips a day, at most 3\./).waitFor();
  await leadsTo(app, 'Mon 4 Jan, Booked: 2', proved);
  await app.sees('2 requests in all');
  await app.back();
  await leadsTo(app, 'Tue 5 Jan, Cash due (Rs): 5,400', [proved[0], ...unproved, disputed]);
  await addsUpTo(app, 'Rs 5,400');
  await inspector('reports-phone')(app, 'cash-due', 'Rs -2,700');
  await app.back();
  await app.tap('Total, Volume: 5,000');
  await addsUpTo(app, '5,000 gallons');
  await app.back();
  await leadsTo(app, 'Total, In dispute (Rs): 2,700', [disputed]);
  await app.back();

  await app.tap('By day');
  expect(await app.role('radio', /^By /).allTextContents()).toEqual(
    ['day', 'driver', 'clerk', 'tanker', 'owner', 'consumer'].map((by) => `By ${by}`),
  );
  await app.choose('By driver');
  await shows(app, rowOf(zubair), { Delivered: '3', Unproved: '3', 'Cash due (Rs)': '8,100' });
  await app.seesNo('Flags');
  expect(await app.text(new RegExp(`^(Zubair|${URDU_NAME}|Often \\w+)$`)).allTextContents()).toEqual([
    'Zubair',
    'Often unproved',
    URDU_NAME,
  ]);
  await leadsTo(app, `${rowOf(zubair)}, Unproved: 3`, [...unproved, disputed]);
  await app.page.reload();
  await app.sees(`Zubair, ${zubair.phone} · Wed 30 Dec to Tue 5 Jan 2027`);
  await app.tap(new RegExp(disputed.requestNo));
  await app.sees('Base charge');

  await app.page.goto(`${world.url}/app/reports?by=clerk`);
  await leadsTo(app, 'NIPA desk, Delivered: 5', [...proved, ...unproved, disputed]);
  await deliver(world, desk, aslam);
  await app.back();
  await app.isEnabled('NIPA desk, Delivered: 6');
  await deliver(world, desk, aslam);
  await app.tap('Refresh');
  await app.isEnabled('NIPA desk, Delivered: 7');
  expect(app.errors).toEqual([]);
});

test("an admin's screen, the summary and the files agree, by each grouping, hydrant and period", async () => {
  const { world, desk, zubair, proved, unproved, disputed } = await twoDays({ city: withClasses });
  const namesake = await hire(world, desk, 'Zubair');
  const namesakes = await deliver(world, desk, namesake, { isProved: true });
  const hassan = await world.clerk(HASSAN_DESK);
  const western = await deliver(world, hassan, hassan.crew.driver, { pin: pins.west });
  const admin = await world.admin();
  const app = await openApp(world.url, { as: admin, ...desktop });
  const check = inspector('reports-desk');
  await app.go('Reports');
  await groupBy(app, 'hydrant');
  await leadsTo(app, 'Sakhi Hassan, Delivered: 1', [western]);
  await app.back();
  await app.tap('All hydrants');
  await app.choose('NIPA');

  for (const by of ['tanker', 'owner', 'class', 'consumer', 'clerk', 'driver']) {
    await groupBy(app, by);
    const { items } = await admin.ok('GET', `/reports/summary?from=2026-12-30&to=2027-01-05&hydrantId=nipa&by=${by}`);
    const names = items.map(({ name, detail }) => [name || 'Not recorded', detail].join(' ').trim());
    await shows(app, names[0], { Delivered: String(items[0].delivered) });
    await check(app, `by-${by}`, 'Delivered');
    const file = await download(app, 'Download CSV');
    expect(file.name).toBe(`trips-by-${by}-NIPA-2026-12-30-to-2027-01-05.csv`);
    for (const [at, name] of [...names, 'Total'].entries()) await agreesWithFile(app, name, file.rows[at]);
    await app.tap(`${names[0]}, Delivered: ${items[0].delivered}`);
    await app.sees(new RegExp(`^${items[0].delivered} trips? in all`));
    await app.back();
  }
  await shows(app, 'Total', { Delivered: '6', 'Cash due (Rs)': '16,200' });
  await leadsTo(app, `${rowOf(namesake)}, Delivered: 1`, [namesakes]);
  await check(app, 'beside', 'Often unproved');
  await app.back();
  await app.tap(`${rowOf(zubair)}, Flags: 3`);
  for (const { requestNo } of [...unproved, disputed]) await app.sees(requestNo);
  await app.page.goBack();

  await app.tap('Last 7 days');
  await app.choose('Last month');
  await app.sees('No trips on these days');
  await app.tap('Last month');
  await app.choose('Other dates');
  await app.role('group', 'Last day').getByRole('button').click();
  await app.tap('Later month');
  await app.tap('Mon 4 Jan 2027');
  await app.sees('A summary covers up to 31 days');
  const trips = await download(app, 'Download every trip');
  expect(trips.name).toBe('trips-NIPA-2026-12-01-to-2027-01-04.csv');
  expect(trips.rows).toMatchObject(proved.map(({ requestNo }) => ({ Request: requestNo, Driver: URDU_NAME })));
  expect(app.errors).toEqual([]);
});

test('complaints are counted by category, hydrant and driver, and each count opens its own', async () => {
  const { world, zubair } = await twoDays();
  const { complaintNo } = (await (await world.resident({ pin: pins.west })).complain({ category: 'other' })).body;
  const app = await openApp(world.url, { as: await world.admin(), path: 'reports', ...desktop });
  async function opens(row, complaints) {
    await app.tap(row);
    await expect.poll(() => app.text(/^C-\d+/).allTextContents(), { message: String(row) }).toEqual(complaints);
    await app.back();
  }
  const ofZubair = expect.stringContaining('R-100005');
  const western = expect.stringContaining(complaintNo);
  await app.tab('Complaints');
  await inspector('reports-desk')(app, 'complaints', 'Not delivered');
  await opens('Not delivered 1', [ofZubair]);
  await opens('Total 2', [western, ofZubair]);
  await groupBy(app, 'hydrant');
  await opens('Sakhi Hassan 1', [western]);
  await groupBy(app, 'driver');
  await opens(`${rowOf(zubair)} 1`, [ofZubair]);
  await app.page.setViewportSize({ width: 360, height: 740 });
  await inspector('reports-phone')(app, 'complaints', 'No driver');
  await opens('No driver 1', [western]);
  expect(app.errors).toEqual([]);
});

test("the overview's late requests, disputes and reopened complaints lead to them", async () => {
  const { world, desk, disputed } = await twoDays();
  const late = await (await world.resident()).book();
  const complainer = await world.resident();
  const { id, complaintNo } = (await complainer.complain()).body;
  await desk.ok('POST', `/complaints/${id}/resolve`, { text: 'We have spoken to the driver.' });
  await complainer.ok('POST', `/complaints/${id}/reopen`, {});
  await world.pass(2 * DAY);
  await complainer.book();

  const app = await openApp(world.url, { as: await world.admin(), ...desktop });
  await leadsTo(app, '1 late', [late]);
  await inspector('reports-desk')(app, 'overview', 'Late requests');
  await leadsTo(app, '1 dispute', [disputed]);
  await app.tap('1 reopened');
  await app.sees(complaintNo);
  expect(app.errors).toEqual([]);
});

test('with no signal a report says how old it is, and the device keeps none', async () => {
  const { world, desk } = await twoDays();
  const { app, link } = await openLinkedApp(world, { as: desk });
  await app.tab(/Reports/);
  await app.isEnabled('Total, Delivered: 5');
  await app.tab(/Fleet/);
  await app.sees(desk.crew.tanker.plateNo);
  const saved = () => app.page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  await expect.poll(saved).toContain(desk.crew.tanker.plateNo);
  expect(await saved()).not.toContain('cashDue');

  link.set('down');
  await app.tab(/Reports/);
  await app.isDisabled('Download CSV');
  await app.sees(/^As of /);
  await groupBy(app, 'driver');
  await app.sees('No connection');
  await app.seesNo('13,500');
});

test.each([
  ['desk', 'Sample administrator', desktop],
  ['phone', 'Sakhi Hassan desk', {}],
  ['dark', 'Sample administrator', { colorScheme: 'dark' }],
])(
  "the demo's reports pass axe and clip nothing: %s",
  async (look, account, options) => {
    const demo = await startDemo();
    const [app, check] = [await demo.openAs(account, options), inspector(`reports-${look}`)];
    if (look === 'dark') await check(app, 'overview', 'Last 7 days');
    await (look === 'phone' ? app.tab(/Reports/) : app.go('Reports'));
    await check(app, 'days', 'Trips a day');
    const { today } = await (await fetch(`${demo.url}/city`)).json();
    await app.page.goto(`${demo.url}/app/reports?from=${addDays(today, -30)}&to=${today}`);
    await check(app, 'custom', 'Trips a day');
    await app.text('Disputes a day').evaluate((title) => title.scrollIntoView({ block: 'center' }));
    await check(app, 'charts', 'Disputes a day');
    await app.tap('Other dates');
    await app.choose('Last 7 days');
    await groupBy(app, 'driver');
    await check(app, 'drivers', 'Delivered');
    const cashDue = (await figuresOf(app, 'Total'))['Cash due (Rs)'];
    await app.tap(/^Total, Cash due/);
    await check(app, 'trips', '50 trips so far');
    await app.scrollUntil(app.text(/trips in all$/));
    await check(app, 'all-trips', /trips in all$/);
    await addsUpTo(app, `Rs ${cashDue}`);
    await app.page.goto(`${demo.url}/app/cash?period=week`);
    await check(app, 'cash', 'Handed in');
    expect(app.errors).toEqual([]);
  },
  120_000,
);

test('the others at a pin open as one row each', async () => {
  const world = await startWorld();
  const desk = await world.clerk();
  const loads = [];
  while (loads.length < 3) loads.push(await deliver(world, desk, desk.crew.driver));
  const { name, consumerNo } = (await desk.read(loads[0])).consumer;
  const app = await openApp(world.url, { as: desk });
  await app.tab(/Reports/);
  await groupBy(app, 'consumer');
  await leadsTo(app, `${name} ${consumerNo}, Others at this pin: 2`, loads.slice(1));
  await inspector('reports-phone')(app, 'same-pin', '2 consumers in all');
});
