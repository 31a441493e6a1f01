import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { wrongCodes } from '../support/codes';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

useChromium();

const MOBILE = '+923001234567';

async function start() {
  const world = await startWorld();
  const owner = await world.resident({ mobile: MOBILE });
  await world.pass(MINUTE);
  const { app, link } = await openLinkedApp(world);
  async function signIn() {
    await app.signIn(MOBILE, () => world.providers.lastCode(MOBILE));
    await app.sees('No open request');
  }
  async function signOut() {
    await app.tab('Profile');
    await app.tap('Sign out');
    await app.tap('Sign out');
    await app.sees('Send code');
  }
  return { world, owner, app, link, signIn, signOut };
}

test('five taps on Send code while texts are down do not stop sign-in once they are back', async () => {
  const { world, app, signIn } = await start();
  world.providers.answers.sms = sms.noCredit;
  await app.type('Mobile number', MOBILE);
  for (let tries = 2; tries <= 6; tries++) {
    await app.tap('Send code');
    await expect.poll(() => world.providers.calls.sms).toHaveLength(tries);
    await app.sees('The code could not be sent');
    await world.pass(10_000);
  }
  world.providers.answers.sms = sms.accepted;
  await signIn();
});

test("a stranger's wrong codes do not lock out the owner's own device", async () => {
  const { world, signIn, signOut } = await start();
  await signIn();
  await signOut();
  await world.pass(MINUTE);
  await world.nobody.post('/auth/otp', { mobile: MOBILE });
  const statuses = [];
  for (const code of wrongCodes(5, world.providers.lastCode(MOBILE)))
    statuses.push((await world.nobody.post('/auth/verify', { mobile: MOBILE, code })).status);
  expect(statuses.at(-1)).toBe(423);
  await signIn();
});

test('asked again too soon, the app shows the wait, and the whole text can be pasted under "I have a code"', async () => {
  const { world, app } = await start();
  await app.type('Mobile number', MOBILE);
  await app.tap('Send code');
  await app.sees('We sent a text to');
  await app.back();
  await world.pass(15_000);
  await app.tap('Send code');
  await app.sees('Try again in 45 seconds');
  await app.tap('I have a code');
  await app.sees('Enter the code for');
  await app.type('6-digit code', world.providers.texts.at(-1).text);
  await app.tap('Sign in');
  await app.sees('No open request');
});

test('a session that expires says so', async () => {
  const { world, app, signIn } = await start();
  await signIn();
  await world.pass(30 * DAY);
  await app.sees('your session expired');
});

test('a sign-out with no signal ends the session when the signal returns', async () => {
  const { world, app, link, signIn, signOut } = await start();
  await signIn();
  link.set('down');
  await signOut();
  await app.sees('You are offline');
  expect(await world.rows('sessions')).toHaveLength(2);
  link.set('up');
  await expect.poll(() => world.rows('sessions')).toHaveLength(1);
  await expect.poll(() => app.page.evaluate(() => Object.keys(localStorage))).toEqual(['device']);
});

test.each([
  [false, 'Send code'],
  [true, 'No open request'],
])('a session outlives its tab only when asked to: %s', async (isKept, words) => {
  const { app, link, signIn } = await start();
  if (isKept) await app.tap('Keep me signed in on this device', 'checkbox');
  await signIn();
  const next = await app.context.newPage();
  await app.page.close();
  await next.goto(`${link.url}/app/`);
  await expect.poll(() => next.getByText(words).count()).toBe(1);
});

test('Chromium finds the web app fit to install', async () => {
  const app = await openApp((await startWorld()).url);
  const devtools = await app.context.newCDPSession(app.page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect([errors, manifest]).toMatchObject([[], { name: 'Water Tanker', start_url: '/app/', display: 'standalone' }]);
  const icon = await app.page.evaluate(
    (src) => fetch(`/app/${src}`).then((answer) => answer.text()),
    manifest.icons[0].src,
  );
  expect(icon).toContain('<svg');
});
