import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

useChromium();

const BANNER = 'Texts are failing: no credit';
const sizes = [
  ['phone', {}],
  ['desktop', desktop],
];
const rows = (app) => app.role('button', /^R-/);
const listed = async (app) => (await rows(app).allTextContents()).map((row) => row.slice(0, 8));

/** R-100001 was told that it is accepted. R-100002 is pending, and `runOut` accepts it with no credit left. */
async function beforeOutage() {
  const world = await startWorld();
  await world.trip('accepted');
  const missed = await world.trip();
  await world.runJobs();
  async function runOut() {
    world.providers.answers.sms = sms.noCredit;
    await missed.desk.advance(missed.request, 'accepted');
    for (const span of [0, 3 * MINUTE, 6 * MINUTE]) await world.pass(span);
  }
  return { world, ...missed, runOut };
}

test.each(sizes)('on a %s, a clerk sees texts fail, finds who was missed, and sees it end', async (look, size) => {
  const check = inspector(`trouble-${look}`);
  const { world, desk, runOut } = await beforeOutage();
  const app = await openApp(world.url, { as: desk, ...size });
  await app.tab(/^Accepted/);
  await app.sees('R-100001');
  expect(await app.text(/Texts are failing|Not reached/).count()).toBe(0);

  await runOut();
  await app.sees(/Since 4 Jan, 9:0\d am. Sign-in codes fail too. Call consumers/);
  await app.role('button', /^R-100002.*Not reached/).waitFor();
  await app.tab(/^Not reached/);
  await expect.poll(() => listed(app)).toEqual(['R-100002']);
  await check(app, 'queue', BANNER);
  await app.tap(/^R-100002/);
  await check(app, 'request', 'The last text has not reached the consumer.');

  world.providers.answers.sms = sms.accepted;
  await world.pass(HOUR);
  await app.seesNo(/Texts are failing|has not reached/);
  await app.back();
  await app.sees('Nobody is waiting for a call');
  expect(app.errors).toEqual([]);
});

test.each(sizes)('on a %s, an admin sees the banner once, and filters the table', async (look, size) => {
  const check = inspector(`trouble-${look}`);
  const { world, runOut } = await beforeOutage();
  const app = await openApp(world.url, { as: await world.admin(), ...size });
  await app.go('Requests');
  await expect.poll(() => listed(app)).toEqual(['R-100001', 'R-100002']);
  await runOut();
  await app.role('button', /^R-100002.*Not reached/).waitFor();
  await check(app, 'admin-table', 'Top up with the provider');
  await app.tap('Not reached', 'checkbox');
  await expect.poll(() => listed(app)).toEqual(['R-100002']);
  await app.tap(/^R-100002/);
  await check(app, 'admin-request', 'The last text has not reached the consumer.');
  expect(await app.text(BANNER).count()).toBe(1);
});

test('a resident is shown neither the banner nor the mark', async () => {
  const { world, owner, runOut } = await beforeOutage();
  await runOut();
  const app = await openApp(world.url, { as: owner });
  await app.tap('View details');
  await app.sees('Progress');
  expect(await app.text(/Texts are failing|Not reached/).count()).toBe(0);
});

test('an undelivered text is sent again once, though the answer is lost and Resend is tapped again', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  await world.runJobs();
  const report = (isDelivered) => world.providers.deliver(world.providers.texts.at(-1).id, isDelivered);
  report(false);
  const { app, link } = await openLinkedApp(world, { as: desk });
  await app.page.goto(`${link.url}/app/requests/${request.id}`);
  await app.sees('Sent');
  await world.pass(2 * MINUTE);
  await app.sees('Did not reach the phone');
  await app.sees('Not reached');

  link.set('lose-answers');
  await app.tap('Resend text');
  await app.sees('The service did not answer.');
  link.set('up');
  await app.sees(/^Waiting$/);
  await app.tap('Resend text');
  await app.sees('so no other was added');
  await world.runJobs();
  expect(world.providers.textsAbout(request)).toHaveLength(2);

  report(true);
  await world.pass(2 * MINUTE);
  await app.sees('Reached the phone');
  await app.seesNo('Not reached');
  await app.tap('Resend text');
  await inspector('trouble-phone')(app, 'resent', 'A new text was added above.');
});

test('a request that closed by itself can be reported for 7 days, and its timeline shows both', async () => {
  const check = inspector('trouble-phone');
  const world = await startWorld();
  const { owner, request } = await world.trip('delivered');
  await world.pass(DAY);
  await world.pass(2 * DAY);
  await owner.book();
  const app = await openApp(world.url, { as: owner });
  await app.tab('Requests');
  await app.tap(/^R-100001/);
  await check(app, 'auto-closed', 'you can report it until 12 Jan, 9:00 am.');
  expect(await app.role('button', 'Confirm received').count()).toBe(0);
  await app.tap('Not received');
  await check(app, 'late-dispute', 'R-100001 is already closed.');
  await app.tap('Send complaint');
  await app.button('View complaint').waitFor();
  await app.sees(/Closed automatically5 Jan, 9:00 amReported as not received7 Jan, 9:00 am/);
  await app.seesNo('you can report it until');
  await app.text('Closed automatically').scrollIntoViewIfNeeded();
  await check(app, 'disputed', 'Reported as not received');
  expect(await owner.read(request)).toMatchObject({ closeReason: 'disputed' });
});

test('after those days Not received is no longer offered', async () => {
  const world = await startWorld();
  const { owner } = await world.trip('delivered');
  await world.pass(DAY);
  await world.pass(7 * DAY);
  const app = await openApp(world.url, { as: owner });
  await app.tap(/^R-100001/);
  await app.sees('Closed automatically');
  expect(await app.text(/Not received|you can report it/).count()).toBe(0);
});
