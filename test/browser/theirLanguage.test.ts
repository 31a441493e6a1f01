import { expect, test } from 'vitest';
import { desktop, openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

test("once an admin lists Urdu, a clerk sets a driver's and a caller's language", async () => {
  const world = await startWorld();
  const [desk, owner, check] = [await world.clerk(), await world.resident(), inspector('language')];
  let app = await openApp(world.url, { as: desk });
  await app.tab('Fleet');
  await app.tab('Drivers');
  await app.tap(new RegExp(desk.crew.driver.name));
  await app.sees('Status');
  expect(await app.role('radio', 'Urdu').count()).toBe(0);

  const office = await openApp(world.url, { as: await world.admin(), ...desktop });
  await office.go('City');
  await office.type(/utility's name/, 'Karachi Water');
  await office.tap('Urdu', 'checkbox');
  await check(office, 'city', 'Languages for residents and drivers');
  await office.tap('Save');
  await expect
    .poll(() => world.nobody.get('/city'))
    .toMatchObject({ utility: 'Karachi Water', languages: ['en', 'ur'] });

  await app.choose('Urdu');
  await check(app, 'driver', 'Language of their texts');
  await app.tap('Save');
  await expect.poll(async () => (await desk.get('/fleet')).drivers[0].language).toBe('ur');

  // Another window, since the first may still be going back from the saved form.
  app = await openApp(world.url, { as: desk });
  await app.sees('No pending requests');
  await app.page.goto(`${world.url}/app/consumers/${owner.id}`);
  await app.choose('Urdu');
  await expect.poll(async () => (await owner.get('/me/settings')).language).toBe('ur');
  await check(app, 'consumer', 'Language of their texts');

  await app.page.goto(`${world.url}/app/queue`);
  await app.tap('Book for a caller');
  await app.role('textbox').fill('0321 7654321');
  await app.tap(/^Register/);
  await app.type(/name/i, 'Caller');
  await app.choose('Urdu');
  await app.type('Address', 'House 5');
  await app.pinBySearch('Gulshan-e-Iqbal');
  await app.tap(/^Register/);
  await expect.poll(async () => (await desk.get('/consumers?q=03217654321')).items).toMatchObject([{ language: 'ur' }]);
});
