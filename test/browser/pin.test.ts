import { expect, test } from 'vitest';
import { desktop, openApp, useChromium } from '../support/browser';
import { pins } from '../support/city';
import { startWorld } from '../support/world';

useChromium();

const at = ({ lat, lng }, accuracy = 20) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng, accuracy },
});
const near = (lat, lng) => ({ lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) });

async function editAddress() {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.resident() });
  await app.tab('Profile');
  await app.tap(/Default/);
  return { world, app };
}

async function register(options) {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.signIn(), ...options });
  await app.type('Full name', 'Resident');
  await app.type('Address', 'House 5');
  return { world, app };
}

test('after a search the old pin cannot be saved unawares, and the new one can', async () => {
  const { world, app } = await editAddress();
  await app.search('Clifton, Karachi');
  await app.tap('Clifton');
  await app.isDisabled('Save address');
  expect(await app.page.getByTitle('Delivery pin').count()).toBe(0);
  await app.tap('Place pin here');
  await app.tap('Save address');
  await app.sees('Consumer number');
  expect(await world.rows('addresses')).toMatchObject([near(24.81, 67.03)]);
});

test('a search made by mistake can be taken back', async () => {
  const { world, app } = await editAddress();
  await app.type('Label', 'Flat');
  await app.search('clifton');
  await app.tap('Clifton');
  await app.tap('Keep the old pin');
  await app.tap('Save address');
  await app.sees('Consumer number');
  expect(await world.rows('addresses')).toMatchObject([{ label: 'Flat', ...pins.east }]);
});

test("the phone's own position is never saved unseen, and a search replaces it", async () => {
  const { world, app } = await register(at(pins.east));
  await app.isEnabled('Place pin here');
  await app.isDisabled('Register');
  await app.pinBySearch('Clifton');
  await app.tap('Register');
  await app.sees('No open request');
  expect(await world.rows('addresses')).toMatchObject([near(24.81, 67.03)]);
});

test('Use my location places the pin only for an exact fix inside the city', async () => {
  const { app } = await register(at({ lat: 51.5, lng: -0.1 }));
  await app.tap('Use my location');
  await app.sees('You seem to be outside Karachi');
  await app.isDisabled('Register');

  for (const [accuracy, words, state] of [
    [3000, 'Your location is only rough', 'isDisabled'],
    [15, 'Pin placed', 'isEnabled'],
  ]) {
    await app.context.setGeolocation(at(pins.east, accuracy).geolocation);
    await app.tap('Use my location');
    await app.sees(words);
    await app[state]('Register');
  }
});

test('coordinates or a map link move the map there, and a pin outside the city says so at once', async () => {
  const { world, app } = await editAddress();
  await app.search('31.5204, 74.3587');
  await app.sees('This is outside Karachi');
  await app.search('https://maps.app.goo.gl/abc');
  await app.sees('That link holds no coordinates');
  await app.search('https://www.google.com/maps/place/Gate/@24.9,67.0,15z/data=!4m2!3d24.9213!4d67.0921');
  await app.seesNo('This is outside Karachi');
  await app.tap('Place pin here');
  await app.tap('Save address');
  await app.sees('Consumer number');
  expect(await world.rows('addresses')).toMatchObject([near(24.9213, 67.0921)]);
});

test('a click on a map that is partly out of sight puts the pin under the pointer', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.admin(), ...desktop });
  await app.go('Hydrants');
  await app.tap(/NIPA/);
  const map = app.role('group', 'Map').last();
  await map.locator('.leaflet-marker-draggable').waitFor();
  const { x, y, height } = await map.boundingBox();
  expect(y + height).toBeGreaterThan(desktop.viewport.height - 60);
  await app.page.mouse.click(x + 120, y + 40);
  const tip = async () => {
    const pin = await map.locator('.leaflet-marker-draggable').boundingBox();
    return [pin.x + pin.width / 2 - x, pin.y + pin.height - 1 - (await map.boundingBox()).y];
  };
  await expect.poll(tip, { timeout: 10_000 }).toEqual([expect.closeTo(120, -0.5), expect.closeTo(40, -0.5)]);
});
