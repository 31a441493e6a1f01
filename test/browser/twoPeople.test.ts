// Two clerks, or one account on two phones. "Unheard" holds the news of the other's change back from the first screen.
import { expect, test } from 'vitest';
import { NIPA_DESK } from '../support/city';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { startWorld } from '../support/world';

useChromium();

const NIGHT_DESK = '+923001110003';
const NEWS = /^GET \/changes/;
const eitherWay = test.each([
  ['heard', 'up'],
  ['unheard', 'late'],
]);

async function twoClerks(status) {
  const world = await startWorld({
    city: (city) => city.hydrants[0].staff.push({ name: 'Night desk', mobile: NIGHT_DESK }),
  });
  const trip = await world.trip(status);
  const other = await world.clerk(NIGHT_DESK);
  const { app, link } = await openLinkedApp(world, { as: await world.clerk(NIPA_DESK) });
  return { world, ...trip, other, app, link };
}

eitherWay('a clerk who was picking a crew sees who went and who sent them: %s', async (_name, state) => {
  const { world, desk, request, other, app, link } = await twoClerks('accepted');
  const colleague = await openApp(world.url, { as: other });
  for (const [screen, { tanker, driver }] of [
    [app, desk.crew],
    [colleague, other.crew],
  ]) {
    await screen.tab(/^Accepted/);
    await screen.tap(/R-100001/);
    await screen.choose(tanker.plateNo);
    await screen.choose(driver.name);
  }
  link.set(state, NEWS);
  await colleague.tap('Dispatch');
  await colleague.tap('Send anyway');
  await colleague.isEnabled('Mark delivered');
  if (state === 'late') await app.tap('Assign');

  await app.sees(state === 'late' ? 'Someone else has just changed R-100001' : 'that you picked was not saved');
  await app.sees(other.crew.driver.phone);
  await app.sees('Night desk');
  await app.seesNo(desk.crew.driver.name);
  expect(await desk.read(request)).toMatchObject(other.crew.ids);
});

test("half a pick does not merge with a colleague's", async () => {
  const { desk, request, other, app } = await twoClerks('accepted');
  await app.tab(/^Accepted/);
  await app.tap(/R-100001/);
  await app.choose(desk.crew.driver.name);
  await other.act(request, 'assign', other.crew.ids);
  await app.sees('that you picked was not saved');
  await app.tap('Dispatch');
  await app.sees('Someone else has just changed R-100001');
  await app.tap('Dispatch');
  await app.tap('Send anyway');
  await app.isEnabled('Mark delivered');
  expect(await desk.read(request)).toMatchObject(other.crew.ids);
});

eitherWay('a clerk typing a rejection is told first that a colleague accepted: %s', async (_name, state) => {
  const { desk, request, other, app, link } = await twoClerks();
  await app.tap(/R-100001/);
  await app.tap('Reject');
  await app.type('Reason', 'No water');
  link.set(state, NEWS);
  await other.act(request, 'accept');
  await other.act(request, 'assign', other.crew.ids);
  if (state === 'up') await app.sees(other.crew.driver.name);
  await app.tap('Reject request');
  await app.sees('Someone else has just changed R-100001');
  await app.sees(other.crew.driver.name);
  expect((await desk.read(request)).status).toBe('accepted');
  await app.tap('Reject request');
  await app.sees('Reason: No water');
});

test("a second clerk's reason for rejecting is not taken for saved", async () => {
  const { request, other, app } = await twoClerks();
  await app.tap(/R-100001/);
  await app.tap('Reject');
  await app.type('Reason', 'The lane is too narrow');
  await other.act(request, 'reject', { reason: 'No water' });
  await app.tap('Reject request');
  await app.sees('rejected already, with the reason "No water"');
  expect(await app.field('Reason').inputValue()).toBe('The lane is too narrow');
});

eitherWay('a driver stays deactivated when a colleague corrects his name: %s', async (_name, state) => {
  const { desk, other, app, link } = await twoClerks();
  const { id, name } = desk.crew.driver;
  await app.tab('Fleet');
  await app.tab('Drivers');
  await app.tap(new RegExp(name));
  await app.type("Driver's name", 'Right name');
  link.set(state, NEWS);
  await other.ok('PATCH', `/fleet/drivers/${id}`, { active: false });
  if (state === 'late') {
    await app.tap('Save');
    await app.sees('Someone else has just changed');
  }
  await expect.poll(() => app.role('radio', 'Deactivated').getAttribute('aria-checked')).toBe('true');
  const sent = app.page.waitForRequest((request) => request.method() === 'PATCH');
  await app.tap('Save');
  expect((await sent).postDataJSON()).toEqual({ name: 'Right name', version: 2 });
  await app.role('button', /Right name.*Deactivated/).waitFor();
});

test('an address edited on two phones keeps both changes, and a clash in one field is told first', async () => {
  const world = await startWorld();
  const owner = await world.resident();
  const edit = (patch) => owner.ok('PATCH', `/addresses/${owner.defaultAddressId}`, patch);
  const app = await openApp(world.url, { as: owner });
  await app.tab('Profile');
  await edit({ label: 'Flat' });
  await app.tap(/Flat.*Default/);
  await app.type('Address', 'My words');
  await edit({ lat: 24.95, lng: 67.2, label: 'Villa', text: 'Their words' });
  await expect.poll(() => app.field('Label').inputValue()).toBe('Villa');
  await app.tap('Save address');
  await app.sees('It now says: Their words');
  await app.tap('Save address');
  await app.role('button', /Villa.*My words/).waitFor();
  expect(await world.rows('addresses')).toMatchObject([{ label: 'Villa', text: 'My words', lat: 24.95, lng: 67.2 }]);
});

test('a new crew that was picked and not assigned is asked about, and can be cancelled', async () => {
  const { desk, other, app } = await twoClerks('dispatched');
  await app.tab(/^Dispatched/);
  await app.tap(/R-100001/);
  await app.tap('Change tanker or driver');
  await app.choose(other.crew.driver.name);
  await app.tap('Mark delivered');
  await app.sees(`stays on record as ${desk.crew.driver.name}'s`);
  await app.tap('Go back');
  await app.back();
  await app.sees('Drop your choice?');
  await app.tap('Stay');
  await app.tap('Cancel');
  await app.sees(desk.crew.driver.phone);
  await app.back();
  await app.sees('Any day');
});

test("a driver's phone that was corrected after dispatch can be sent to the resident", async () => {
  const { world, desk, request, other, app } = await twoClerks('dispatched');
  await app.tab(/^Dispatched/);
  await app.tap(/R-100001/);
  await other.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { phone: '0300 9998887' });
  await app.tap('Text the new details');
  await app.seesNo('The fleet now says');
  await world.runJobs();
  expect(world.providers.textsAbout(request).at(-1)).toContain('+923009998887');
});

eitherWay('when two phones book for one account, the loser is told so: %s', async (_name, state) => {
  const world = await startWorld();
  const owner = await world.resident();
  const { app, link } = await openLinkedApp(world, { as: owner });
  await app.tap('Request tanker');
  await app.type(/Note/, 'Ring twice');
  await app.isEnabled(/Confirm for/);
  link.set(state, NEWS);
  await owner.book();
  if (state === 'late') await app.tap(/Confirm for/);
  await app.sees('You already have an open request');
  await app.isEnabled('View R-100001');
  expect(await app.field(/Note/).inputValue()).toBe('Ring twice');
});

test('a refused cancel is shown until the request moves on', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('accepted');
  const app = await openApp(world.url, { as: owner });
  await app.tap('View details');
  await app.tap('Cancel request');
  await desk.advance(request, 'dispatched');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();
  await app.sees('R-100001 is dispatched, so that cannot be done now');
  await desk.advance(request, 'delivered');
  await app.sees('Did your water arrive?');
  await app.seesNo('cannot be done now');
});
