import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { desktop, openLinkedApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

test.each([
  ['resident', {}],
  ['clerk', {}],
  ['clerk', desktop],
])('a %s signs out a lost phone, and with no signal is told that it did not work', async (who, options) => {
  const world = await startWorld();
  const check = inspector(`everywhere-${who}${options.viewport ? '-wide' : ''}`);
  const lostPhone = await world[who]();
  await world.pass(MINUTE);
  const { app, link } = await openLinkedApp(world, { as: await world.signIn(lostPhone.mobile), ...options });
  if (who === 'resident') await app.tab('Profile');
  await app.tap('Sign out');
  await app.tap('On my other devices too', 'checkbox');
  await check(app, 'ask', 'For a lost phone');

  link.set('down', /^POST/);
  await app.tap('Sign out everywhere');
  await app.role('dialog').getByRole('alert').waitFor();
  expect((await lostPhone.call('GET', '/me')).status).toBe(200);

  link.set('up');
  await app.tap('Sign out everywhere');
  await check(app, 'done', 'You are signed out on every device.');
  expect((await lostPhone.call('GET', '/me')).status).toBe(401);
});
