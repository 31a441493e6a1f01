import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../domain/time';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { startDemo } from '../support/demo';
import { HASSAN_DESK, pins } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const URDU_NAME = 'محمد اسلم';

/** A trip of Rs 2,700 that is delivered two hours after it was booked. */
async function deliver(world, desk, driverId, { isProved, isDisputed, pin } = {}) {
  const owner = await world.resident({ pin });
  const request = await desk.advance(await owner.book(), 'accepted');
  const act = (who, action, body) => who.ok('POST', `/requests/${request.id}/${action}`, body);
  await act(desk, 'dispatch', { ...desk.crew.anyway, driverId });
  await world.pass(2 * HOUR);
  await act(desk, 'deliver', isProved ? { deliveryCode: (await owner.read(request)).deliveryCode } : {});
  await act(owner, isDisputed ? 'dispute' : 'confirm', {});
  return request;
}

/** On Monday Aslam proves two trips. On Tuesday Zubair proves none of three, and one is disputed. */
async function twoDays() {
  const world = await startWorld();
  const desk = await world.clerk();
  const hire = async (name) => (await desk.ok('POST', '/fleet/drivers', { name, phone: world.newMobile() })).id;
  const [aslam, zubair] = [await hire(URDU_NAME), await hire('Zubair')];
  const proved = [
    await deliver(world, desk, aslam, { isProved: true }),
    await deliver(world, desk, aslam, { isProved: true }),
  ];
  world.setTime('2027-01-05T04:00:00Z');
  const unproved = [await deliver(world, desk, zubair), await deliver(world, desk, zubair)];
  const disputed = await deliver(world, desk, zubair, { isDisputed: true });
  return { world, desk, aslam, proved, unproved, disputed };
}

const figuresOf = (app, row) =>
  app
    .role('button', new RegExp(`^${row}, .+: `))
    .evaluateAll((all) => [...new Set(all.map(({ ariaLabel }) => ariaLabel))])
    .then((all) => all.map((label) => label.split(': ').at(-1)));
const shows = (app, row, figures) => expect.poll(() => figuresOf(app, row), { message: row }).toEqual(figures);

async function leadsTo(app, figure, requests) {
  await app.tap(figure);
  await expect
    .poll(async () => (await app.text(/^R-\d+$/).allTextContents()).sort(), { message: figure })
    .toEqual(requests.map(({ requestNo }) => requestNo));
}

test("a clerk's report counts the trips, puts a doubtful driver first, and leads to each figure's requests", async () => {
  const { world, desk, aslam, proved, unproved, disputed } = await twoDays();
  const app = await openApp(world.url, { as: desk });
  await app.tab(/Reports/);
  await shows(app, 'Total', ['5', '40%', '1', '2.0', 'Rs 10,800', '5', '0']);
  await shows(app, 'Mon 4 Jan', ['2', '100%', '0', '2.0', 'Rs 5,400', '2', '0']);
  await app.role('img', /^Trips a day, at most 3\./).waitFor();
  await app.role('img', /^Disputes a day, at most 1\./).waitFor();
  await app.seesNo('By hydrant');
  await leadsTo(app, 'Mon 4 Jan, Booked: 2', proved);
  await app.back();

  await app.tab('By driver');
  await shows(app, 'Zubair', ['3', '0%', '1', '2.0', 'Rs 5,400']);
  expect(await app.text(new RegExp(`^(Zubair|${URDU_NAME}|Often \\w+)$`)).allTextContents()).toEqual([
    'Zubair',
    'Often unproved',
    URDU_NAME,
  ]);
  await leadsTo(app, 'Zubair, Cash due: Rs 5,400', [...unproved, disputed]);
  await app.back();
  await leadsTo(app, 'Total, Proved: 40%', proved);
  await app.back();
  await leadsTo(app, 'Zubair, Disputes: 1', [disputed]);
  await app.page.reload();
  await app.sees('Zubair · Wed 30 Dec to Tue 5 Jan 2027');
  await app.tap(new RegExp(disputed.requestNo));
  await app.sees('Base charge');

  await app.page.goto(`${world.url}/app/reports`);
  await app.tab('By clerk');
  await leadsTo(app, 'NIPA desk, Trips: 5', [...proved, ...unproved, disputed]);
  await deliver(world, desk, aslam);
  await app.back();
  await app.isEnabled('NIPA desk, Trips: 6');
  await deliver(world, desk, aslam);
  await app.tap('Refresh');
  await app.isEnabled('NIPA desk, Trips: 7');
  expect(app.errors).toEqual([]);
});

test('an admin chooses the hydrant and the days, and downloads what is shown', async () => {
  const { world, proved } = await twoDays();
  const hassan = await world.clerk(HASSAN_DESK);
  const western = await deliver(world, hassan, hassan.crew.driver.id, { pin: pins.west });
  const app = await openApp(world.url, { as: await world.admin(), ...desktop });
  await app.go('Reports');
  await app.tab('By hydrant');
  await app.isEnabled('Total, Trips: 6');
  await leadsTo(app, 'Sakhi Hassan, Trips: 1', [western]);
  await app.back();

  await app.tap('All hydrants');
  await app.choose('NIPA');
  await app.tab('By driver');
  await app.isEnabled('Total, Trips: 5');
  await app.tap('Last 7 days');
  await app.choose('Last month');
  await app.sees('No trips on these days');
  await app.tap('Last month');
  await app.choose('Other dates');
  await app.role('group', 'Last day').getByRole('button').click();
  await app.tap('Later month');
  await app.tap('Mon 4 Jan 2027');
  await app.sees('Sat 5 Dec to Mon 4 Jan 2027');
  await leadsTo(app, 'Total, Trips: 2', proved);

  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Download CSV')]);
  expect(download.suggestedFilename()).toBe('trips-by-driver-2026-12-05-to-2027-01-04.csv');
  const file = readFileSync(await download.path(), 'utf8');
  expect(file).toMatch(/^\ufeff"?\w/);
  expect(file).toMatch(new RegExp(`${URDU_NAME}"?,2,2,`));
  expect(file).not.toContain('Zubair');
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
  await app.isEnabled('Total, Trips: 5');
  await app.tab(/Fleet/);
  await app.sees(desk.crew.tanker.plateNo);
  const saved = () => app.page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  await expect.poll(saved).toContain(desk.crew.tanker.plateNo);
  expect(await saved()).not.toContain('cashDue');

  link.set('down');
  await app.tab(/Reports/);
  await app.isDisabled('Download CSV');
  await app.sees(/^As of /);
  await app.tab('By driver');
  await app.sees('No connection');
  await app.seesNo('Rs 10,800');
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
    await app.tap('Last 7 days');
    await app.choose('Other dates');
    await app.role('group', 'First day').getByRole('button').click();
    await app.tap('Earlier month');
    await app.tap(/^\w+ 28 \w+ \d{4}$/);
    await check(app, 'custom', 'Trips a day');
    await app.text('Disputes a day').evaluate((title) => title.scrollIntoView({ block: 'center' }));
    await check(app, 'charts', 'Disputes a day');
    await app.tap('Other dates');
    await app.choose('Last 7 days');
    await app.tab('By driver');
    await check(app, 'drivers', 'Cash due leaves out');
    await app.tap(/^Total, Trips/);
    await check(app, 'requests', /^R-\d+$/);
    expect(app.errors).toEqual([]);
  },
  120_000,
);
