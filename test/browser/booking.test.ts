import { expect, test } from 'vitest';
import { openApp, useChromium } from '../support/browser';
import { pins } from '../support/city';
import { startWorld } from '../support/world';

useChromium();

test.each([
  ['at night', '2027-01-04T16:56:00Z', '2027-01-04T17:02:00Z', 'Mon 4 Jan, 5 pm–10 pm'],
  ['at noon', '2027-01-04T06:56:00Z', '2027-01-04T07:02:00Z', 'Mon 4 Jan, 6 am–12 pm'],
])('a slot that ends under the form %s is not swapped for another', async (_when, before, after, visit) => {
  const world = await startWorld();
  world.setTime(before);
  const app = await openApp(world.url, { as: await world.resident() });
  await app.tap('Request tanker');
  await app.isEnabled(/Confirm for/);
  world.setTime(after);
  await app.sees(`The time you chose (${visit}) has ended`);
  await app.isDisabled(/Confirm for/);
  await app.choose('Tomorrow');
  await app.tap(/Confirm for/);
  await app.sees('Waiting for the hydrant');
  expect(await world.rows('requests')).toMatchObject([{ preferredDate: '2027-01-05' }]);
});

test('"Tomorrow", chosen before midnight, is still that date after it', async () => {
  const world = await startWorld();
  world.setTime('2027-01-04T18:58:00Z');
  const app = await openApp(world.url, { as: await world.resident() });
  await app.tap('Request tanker');
  await app.choose('Tomorrow');
  world.setTime('2027-01-04T19:02:00Z');
  await expect.poll(() => app.role('radio', 'Today').getAttribute('aria-checked')).toBe('true');
  await app.tap(/Confirm for/);
  await app.sees('Waiting for the hydrant');
  expect(await world.rows('requests')).toMatchObject([{ preferredDate: '2027-01-05' }]);
});

test('full days are marked and the first open one is offered; one that fills meanwhile keeps the note', async () => {
  const world = await startWorld({ city: (city) => (city.hydrants[0].dailyCapacity = 1) });
  await (await world.resident()).book({ preferredDate: '2027-01-04' });
  const app = await openApp(world.url, { as: await world.resident() });
  await app.tap('Request tanker');
  await app.isEnabled(/Confirm for/);
  expect(await app.role('radio', /Today\s*Full/).isDisabled()).toBe(true);
  expect(await app.role('radio', 'Tomorrow').getAttribute('aria-checked')).toBe('true');

  await app.type(/Note/, 'Ring twice');
  await (await world.resident()).book({ preferredDate: '2027-01-05' });
  await app.tap(/Confirm for/);
  await app.role('radio', /Tomorrow\s*Full/).waitFor();
  await app.sees('fully booked');
  for (const goBack of [app.back, () => app.page.goBack()]) {
    await goBack();
    await app.tap('Keep editing');
    expect(await app.field(/Note/).inputValue()).toBe('Ring twice');
  }
  await app.back();
  await app.tap('Discard');
  await app.sees('No open request');
});

test("Home's card names where the tanker is going, whatever the default address is", async () => {
  const world = await startWorld();
  const { owner } = await world.trip('accepted');
  const app = await openApp(world.url, { as: owner });
  const { id } = await owner.ok('POST', '/addresses', { label: 'Shop', text: 'Shop 4', ...pins.west });
  await owner.ok('PATCH', `/consumers/${owner.id}`, { defaultAddressId: id });
  await app.sees('Default address: Shop');
  await app.sees('To House 1, Street 2');
});
