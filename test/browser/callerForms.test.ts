// The forms that residents use, in the hands of staff.
import { expect, test } from 'vitest';
import { desktop, openApp, useChromium } from '../support/browser';
import { pins, withClasses } from '../support/city';
import { fillEveryDay, oneADay } from '../support/fullWeek';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const check = inspector('staff');

test('with no day open, a clerk can only add a caller to the list, and an admin can book an urgent load', async () => {
  const world = await startWorld({ city: oneADay });
  await fillEveryDay(world);
  const caller = await world.resident();
  const clerk = await openApp(world.url, { as: await world.clerk(), path: `consumers/${caller.id}/new-request` });
  await check(clerk, 'join', 'No day is open');
  expect(await clerk.role('radio', /^Tomorrow/).isDisabled()).toBe(true);
  await clerk.seesNo('Urgent');
  await clerk.tap('Join the waiting list');
  await expect.poll(() => world.rows('waitlist')).toMatchObject([{ consumerId: caller.id }]);
  await check(clerk, 'waiting', 'First on the list');
  await caller.ok('DELETE', `/waitlist/${(await caller.get('/me')).waiting.id}`);
  await clerk.seesNo('On the waiting list');

  const clinic = await world.resident();
  const path = `consumers/${clinic.id}/new-request`;
  const admin = await openApp(world.url, { as: await world.admin(), path, ...desktop });
  await admin.choose(/^Tomorrow/);
  await admin.tap('Join the waiting list instead');
  await admin.isEnabled('Join the waiting list');
  await admin.tap(/^Urgent/, 'checkbox');
  await admin.type('Reason', 'A dialysis ward');
  await check(admin, 'urgent', 'Mon 4 Jan');
  await admin.tap('Confirm for Rs 2,700');
  await admin.sees(/Marked urgent\s+A dialysis ward/);
  expect((await world.rows('requests')).at(-1)).toMatchObject({ urgent: 1, preferredDate: '2027-01-04' });
});

test('an admin is warned before booking or postponing inside a ration', async () => {
  const world = await startWorld({ city: withClasses });
  const { owner, request } = await world.trip('delivered');
  await owner.act(request, 'confirm', {});
  const app = await openApp(world.url, {
    as: await world.admin(),
    path: `consumers/${owner.id}/new-request`,
    ...desktop,
  });
  await app.choose(/^Wed 6 Jan/);
  await app.tap('Confirm for Rs 2,700');
  await check(app, 'anyway', 'Book sooner than their ration allows?');
  await app.tap('Book anyway');
  await app.sees('Done anyway');

  const [, { id }] = await world.rows('requests');
  await app.page.goto(`${world.url}/app/requests/${id}/postpone`);
  await app.choose(/^Tomorrow/);
  await app.type('Reason', 'A funeral');
  await app.tap(/^Move to Tue 5 Jan/);
  await app.tap('Book anyway');
  await expect.poll(async () => (await owner.read({ id })).preferredDate).toBe('2027-01-05');
});

test("a clerk sees what an answer costs to text, and reopens a complaint in the caller's words", async () => {
  const world = await startWorld();
  const desk = await world.clerk();
  const address = { label: 'Home', text: 'House 3', ...pins.east };
  const caller = await desk.ok('POST', '/consumers', { name: 'Zainab', mobile: world.newMobile(), address });
  const complaint = { consumerId: caller.id, category: 'late', text: 'It came two days late.' };
  const { id } = await desk.ok('POST', '/complaints', complaint);
  const app = await openApp(world.url, { as: desk, path: `complaints/${id}` });
  await app.type('Your reply', 'Sorry.');
  await app.sees('texted whole: 1 billed part');
  // The words around it add under 100 characters, and a part holds 153.
  await app.type('Your reply', 'We are sorry. '.repeat(22));
  await check(app, 'billed', 'texted whole: 3 billed parts');
  await app.tap('Reply and resolve');
  await app.sees(/^Resolved$/);

  await app.choose("The caller's words");
  await app.type("The caller's words", 'It was late again.');
  await app.seesNo('texted whole');
  await app.tap('Reopen for the caller');
  await check(app, 'reopened', 'Taken down by NIPA desk');
  expect(await world.rows('replies')).toMatchObject([{ by: 'staff' }, { by: 'consumer', text: 'It was late again.' }]);
});
