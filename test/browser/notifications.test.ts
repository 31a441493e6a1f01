import { expect, test } from 'vitest';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const states = (app) =>
  app.role('switch').evaluateAll((switches) => switches.map((one) => one.getAttribute('aria-checked') === 'true'));

async function openSettings(app) {
  await app.tab('Profile');
  await app.tap('Notifications');
}

test.each(['light', 'dark'])('%s: each switch is saved, and a change made elsewhere shows', async (colorScheme) => {
  const world = await startWorld({ push: true });
  const resident = await world.resident();
  const app = await openApp(world.url, { as: resident, colorScheme });
  const check = inspector(colorScheme);
  await app.tab('Profile');
  await check(app, 'profile', 'Notifications');
  await app.tap('Notifications');
  await expect.poll(() => states(app)).toEqual([true, true, true]);

  await app.tap(/^Complaint updates/, 'switch');
  await check(app, 'notifications', 'Notifications do not show here');
  await app.tap(/^Optional texts/, 'switch');
  await expect
    .poll(() => resident.get('/me/settings'))
    .toEqual({ pushRequests: true, pushComplaints: false, optionalTexts: false, language: 'en' });

  await app.back();
  await resident.ok('PATCH', '/me/settings', { pushRequests: false, optionalTexts: true });
  await app.tap('Notifications');
  await expect.poll(() => states(app)).toEqual([false, false, true]);
  expect(app.errors).toEqual([]);
});

test('a service that sends no pushes offers only the texts', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.resident() });
  await openSettings(app);
  await app.sees('Sign-in codes are always texted');
  expect(await states(app)).toEqual([true]);
  await app.seesNo('In the phone app');
});

test('a failed save is shown and its switch goes back, and one whose answer was lost turns up', async () => {
  const world = await startWorld({ push: true });
  const { app, link } = await openLinkedApp(world, { as: await world.resident() });
  await openSettings(app);
  await expect.poll(() => states(app)).toEqual([true, true, true]);

  link.set('down');
  await app.tap(/^Request updates/, 'switch');
  await inspector('light')(app, 'notifications-failed', 'may not have been saved');
  expect(await states(app)).toEqual([true, true, true]);
  expect(await app.role('switch', /^Optional texts/).isDisabled()).toBe(true);

  link.set('lose-answers');
  await app.seesNo('You are offline');
  await app.tap(/^Optional texts/, 'switch');
  await app.sees('may not have been saved');
  await expect.poll(() => states(app)).toEqual([true, true, false]);
});
