// What a resident and a driver see when water is short.
import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { formatDay, formatMoment } from '../../src/utils/format/dates';
import { en } from '../../src/utils/strings/en';
import { ur } from '../../src/utils/strings/ur';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { withClasses } from '../support/city';
import { fillEveryDay, joinWaitlist, oneADay } from '../support/fullWeek';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const languages = Object.entries({ en, ur });
const startCity = (language, ...edits) =>
  startWorld({ city: (city) => edits.forEach((edit) => edit(Object.assign(city, { languages: [language] }))) });
const karachi = { today: '2027-01-04', utcOffsets: [{ from: '2020-01-01', minutes: 300 }] };

test.each(languages)('a resident joins the waiting list, moves up, and is booked from it: %s', async (language, s) => {
  const world = await startCity(language, oneADay);
  const check = inspector(language);
  const others = await fillEveryDay(world);
  const earlier = await world.resident();
  const earlierEntry = await joinWaitlist(earlier);
  const app = await openApp(world.url, { as: await world.resident() });
  await app.page.clock.install();
  await app.page.reload();

  await app.tap(s.home.request);
  await app.choose(new RegExp(s.slots.evening));
  await app.type(s.booking.note, 'Blue gate');
  await app.text(s.waitlist.how).scrollIntoViewIfNeeded();
  await check(app, 'join', s.waitlist.noDays);
  await app.tap(s.waitlist.join);
  await check(app, 'waiting', s.waitlist.place(1));
  await app.sees('Rs 2,700');
  await app.sees(s.waitlist.lapses(formatMoment({ ...s, cityClock: karachi }, '2027-01-18T04:00:00Z')));
  expect((await world.rows('waitlist'))[1]).toMatchObject({ slot: 'evening', note: 'Blue gate' });

  await app.tap(s.waitlist.leave);
  await check(app, 'leave', s.waitlist.leaveBody);
  await app.tap(s.waitlist.stay);
  await earlier.ok('DELETE', `/waitlist/${earlierEntry.id}`);
  await app.page.clock.fastForward(MINUTE);
  await app.sees(s.waitlist.place(0));

  await others[2].owner.act(others[2].request, 'cancel', {});
  await world.runJobs();
  await app.sees(s.headline.pending);
  await app.seesNo(s.waitlist.title);
  await app.sees(formatDay(s, '2027-01-06'));
  await app.tap(s.home.details);
  await app.sees(s.steps.fromWaitlist);
});

test.each(languages)('Home tells of a ration and a suspension before any form: %s', async (language, s) => {
  const world = await startCity(language, withClasses);
  const check = inspector(language);
  const admin = await world.admin();
  const { owner, desk, request } = await world.trip('dispatched');
  const app = await openApp(world.url, { as: owner });
  await app.sees(s.headline.dispatched);
  await desk.advance(request, 'delivered');
  await desk.ok('POST', `/requests/${request.id}/confirm`, { consumerId: owner.id });
  const rationed = s.entitlement.rationed(formatDay(s, '2027-01-07'));
  await app.sees(s.home.last);
  await check(app, 'rationed', rationed);

  await app.tap(s.home.request);
  const tooSoon = app.role('radio', new RegExp(s.booking.dayStates.too_soon));
  await expect.poll(() => tooSoon.and(app.page.locator('[aria-disabled=true]')).count()).toBe(3);
  await tooSoon.last().scrollIntoViewIfNeeded();
  await check(app, 'too-soon', rationed);
  expect(await app.role('radio', formatDay(s, '2027-01-07')).isChecked()).toBe(true);
  await app.tap(s.booking.confirmAt('Rs 2,700', false));
  await app.tap(s.postpone.title);
  await check(app, 'postpone-too-soon', s.postpone.choose);
  await expect.poll(() => tooSoon.and(app.page.locator('[aria-disabled=true]')).count()).toBe(3);
  await app.tap(s.goBack);
  await owner.act((await world.rows('requests'))[1], 'cancel', {});
  await app.sees(s.closeReason.cancelled);
  await app.tap(s.goBack);

  await admin.ok('POST', `/consumers/${owner.id}/suspend`, { reason: 'Reselling', until: '2027-01-20' });
  await check(app, 'suspended', s.entitlement.suspendedUntil(formatDay(s, '2027-01-20')));
  await app.sees(s.request.reason('Reselling'));
  await app.isDisabled(s.home.request);
  await app.seesNo(s.home.again);
  await admin.ok('POST', `/consumers/${owner.id}/unsuspend`, {});
  await app.sees(rationed);

  // Staff's confirming proves nothing, and a load that never came uses up no ration.
  await app.tab(s.request.listTitle);
  await app.tap(/R-100001/);
  await check(app, 'confirmed-by-staff', s.request.confirmedByStaff);
  await app.sees(s.steps.forCaller);
  await app.tap(s.request.dispute);
  await app.tap(s.complaint.send);
  await app.sees(s.closeReason.disputed);
  await app.tap(s.goBack);
  await app.tab(s.home.title);
  await app.sees(s.home.last);
  await app.seesNo(rationed);

  await app.tab(s.profile.title);
  await check(app, 'class', 'Household');
  await app.tap(s.deletion.title);
  await check(app, 'deletion', s.deletion.kept[2]);
});

test.each(languages)('a free, urgent request names no money, and its words are corrected: %s', async (language, s) => {
  const world = await startCity(language, withClasses);
  const check = inspector(language);
  const desk = await world.clerk();
  const owner = await world.resident();
  await (await world.admin()).ok('PATCH', `/consumers/${owner.id}`, { class: 'hospital' });
  const app = await openApp(world.url, { as: owner });
  await app.tap(s.home.request);
  await check(app, 'free-booking', s.booking.confirmFree);
  await app.tap(s.booking.confirmFree);
  await app.sees(s.headline.pending);
  await check(app, 'free-request', s.charge.nothingToPay);
  await app.seesNo(s.charge.cash);
  await app.tap(s.goBack);
  await check(app, 'free-home', s.marks.urgent);
  await app.seesNo('Rs');

  const [request] = await world.rows('requests');
  await desk.advance(request, 'dispatched');
  await app.tab(s.profile.title);
  await app.tap(/House 1/);
  await app.type(s.address.text, 'House 7, Street 2');
  await app.tap(s.address.save);
  await check(app, 'correct', s.correct.offer('R-100001', 'House 1, Street 2'));
  await app.type(s.booking.note, 'Ward 3');
  await app.tap(s.correct.save('R-100001'));
  await app.sees(s.profile.editName);
  await app.tab(s.home.title);
  await app.tap(s.home.details);
  await app.text(s.steps.corrected).last().scrollIntoViewIfNeeded();
  await check(app, 'corrected', s.steps.address('House 7, Street 2', 'House 1, Street 2'));

  const driver = await openApp(world.url, { path: `trip/${await world.tripToken(desk.crew.driver)}` });
  await check(driver, 'free-trip', s.trip.collectNothing);
  await driver.sees('House 7, Street 2');
  await driver.seesNo(s.trip.collect);
});

test('Home follows a ration that begins, changes and runs out while it is open', async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip('delivered');
  await owner.act(request, 'confirm', {});
  const app = await openApp(world.url, { as: owner });
  await app.sees('Your last request');
  const admin = await world.admin();
  const ration = (daysBetween) =>
    admin.ok('PATCH', '/city', { classes: [{ code: 'all', name: 'Everyone', daysBetween }] });

  // A place on the waiting list would lapse long before that day.
  await ration(30);
  await app.sees('can be booked for Wed 3 Feb or later');
  await app.isDisabled('Request tanker');
  await ration(1);
  await app.sees('can be booked for Tue 5 Jan or later');
  await app.isEnabled('Request tanker');
  world.setTime('2027-01-04T19:00:01Z');
  await app.seesNo('Water is rationed');
  await app.tab('Profile');
  await app.sees('Consumer number');
  await app.seesNo('Everyone');
});

test('after signing in, Home reads each thing once', async () => {
  const world = await startWorld();
  const { mobile } = await world.resident();
  await world.pass(MINUTE);
  const { app, link } = await openLinkedApp(world);
  await app.signIn(mobile, () => world.providers.lastCode(mobile));
  await app.sees('No open request');
  await expect.poll(() => link.calls.join()).toMatch(/\/tariffs/);
  await expect.poll(() => link.calls.join()).toMatch(/wait=true/);
  const reads = link.calls.slice(link.calls.indexOf('POST /auth/verify')).filter((call) => !call.includes('/app/'));
  expect(reads).toContain('GET /me');
  expect(reads).toEqual([...new Set(reads)]);
});
