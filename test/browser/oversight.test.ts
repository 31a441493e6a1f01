// What needs an administrator today: from the Overview to a ruling, a flag and the complaints of one driver.
import { expect, test } from 'vitest';
import { HOUR } from '../../domain/time';
import { disputedTrip, fillWaitlist } from '../support/adminScenes';
import { desktop, openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

// Every trip here costs Rs 2,700, and has the desk's one driver.
test('at a desk, an admin goes from what needs them to the evidence, and rules on each kind of dispute', async () => {
  const world = await startWorld();
  const check = inspector('oversight-desk');
  const admin = await world.admin();
  const app = await openApp(world.url, { as: admin, ...desktop });
  await check(app, 'quiet', 'Nothing needs you today but what is still to set up.');
  await world.clerk();
  await admin.ok('PATCH', '/hydrants/hassan', { active: false });
  await app.sees('Nothing needs you today.');
  expect(await app.role('link', /^Tankers/).count()).toBe(0);
  await app.seesNo(/to rule on|new flag|fortnight/);

  const marked = await disputedTrip(world, { name: 'Amina Khan' });
  const driver = marked.desk.crew.driver.name;
  const { owner, request: stillOut } = await world.trip('dispatched', { name: 'Bilal Shah' });
  await fillWaitlist(world, [1000]);
  await world.pass(7 * HOUR);
  await check(app, 'overview', 'The last fortnight');
  await app.tap('1 tanker out for over 6 hours');
  await check(app, 'out-long', stillOut.requestNo);
  await app.tap('1 consumer with no day to book');
  await app.sees('1 on the waiting list');
  await app.tap('Rs 2,700 still to be handed in');
  await app.sees(marked.desk.crew.driver.phone);
  await app.go('Overview');
  await app.tap('1 dispute to rule on');
  await app.sees('Amina Khan');
  await owner.ok('POST', `/requests/${stillOut.id}/dispute`);
  await check(app, 'rulings', 'Never marked delivered');

  await app.tap(/Amina Khan/);
  await app.sees('No tanker came to our gate.');
  await check(app, 'evidence', 'NIPA desk marked it delivered with no code.');
  await app.sees(`Rs 2,700 stays charged to ${driver}`);
  await app.tap('Save ruling');
  await app.sees('Choose whether the trip stands.');
  await app.choose(new RegExp(`^Void it.*Rs 2,700 comes off what ${driver} owes`));
  await app.type('Reason', 'The guard saw no tanker');
  await check(app, 'ruling', 'A ruling cannot be changed');
  await app.tap('Save ruling');
  await check(app, 'ruled', 'Head office ruled on it');
  const owed = async () => (await admin.get('/cash')).total.balance;
  expect(await owed()).toBe(0);

  await app.tap(/Bilal Shah/);
  await app.sees(`About ${driver}: 1`);
  await app.sees(`${marked.request.requestNo} · Ruled as not delivered`);
  await app.sees('Made by Bilal Shah: none');
  await app.choose(new RegExp(`^It stands.*Rs 2,700 is added to what ${driver} owes`));
  await app.type('Reason', 'A neighbour saw it');
  await app.tap('Save ruling');
  await app.sees('No dispute awaits a ruling');
  expect(await owed()).toBe(2700);

  const handIn = await admin.ok('POST', '/cash', { driverId: marked.desk.crew.driver.id, amount: 2000 });
  await admin.ok('POST', `/cash/${handIn.id}/reverse`, { reason: 'Wrong driver' });
  await app.go('Record of changes');
  await app.sees(`Reversed a hand-in of cash by ${driver}`);
  await app.sees('Amount: 2,000');
  await app.sees(`Ruled on request ${stillOut.requestNo}`);
  await check(app, 'changes', 'Ruling: Ruled as not delivered; Reason: The guard saw no tanker');
  for (const name of ['Overview', 'Rulings', 'Flags', 'Claims']) {
    const { y, height } = await app.role('link', name).boundingBox();
    expect([name, y >= 0 && y + height <= 768]).toEqual([name, true]);
  }
  await app.go('Flags');
  await check(app, 'flags', `${driver} was out for over 6 hours. NIPA desk dispatched it.`);
  await app.tap(/^No code/);
  await check(app, 'flag', 'What you found');
  expect(app.errors).toEqual([]);
}, 120_000);

test("on a phone, an admin looks into a flag, and narrows flags and complaints to one driver's", async () => {
  const world = await startWorld();
  const check = inspector('oversight-phone');
  const { desk, request } = await disputedTrip(world, { name: 'Amina Khan' });
  const { driver } = desk.crew;
  await (await world.resident({ name: 'Bilal Shah' })).complain();
  const app = await openApp(world.url, { as: await world.admin() });
  await check(app, 'overview', 'The last fortnight');
  await app.tap('2 new flags');
  await check(app, 'flags', 'NIPA desk marked it delivered sooner than the drive would take.');
  await app.tap(/^No code/);
  await app.tap(`View ${request.requestNo}`);
  await app.sees('Base charge');
  await app.back();
  await app.type('What you found', 'The phone was flat');
  await check(app, 'flag', 'Other flags on this request');
  await app.tap('Mark as looked into');
  await app.sees('Looked into by Head office');
  await app.tap('Done');
  await app.sees('Very quick');
  await app.seesNo('No code');

  const visit = (path) => app.page.goto(`${world.url}/app/${path}`);
  await visit(`flags?driverId=${driver.id}&name=${driver.name}&from=2027-01-02&to=2027-01-04`);
  await check(app, 'driver-flags', 'Looked into');
  await app.tap('All kinds');
  await app.choose('No code');
  await app.seesNo('sooner than the drive');
  await app.tap(/^Sat 2 Jan to/);
  await app.choose('Yesterday');
  await app.sees('No flags here');
  await visit('flags?staffId=');
  await app.sees('No flags here');

  await app.go('Rulings');
  await check(app, 'rulings', 'Amina Khan');
  await app.tap(/Amina Khan/);
  await check(app, 'evidence', 'No tanker came to our gate.');

  await visit('complaints');
  await check(app, 'complaints', 'Bilal Shah');
  await app.tap('All drivers');
  await app.choose(new RegExp(`^${driver.name}`));
  await app.sees('Amina Khan');
  await app.seesNo('Bilal Shah');
  await visit('complaints?state=all&category=late&from=2027-01-04&to=2027-01-04');
  await app.sees('Bilal Shah');
  await app.seesNo('Amina Khan');
  await app.tap('Today');
  await app.choose('Yesterday');
  await app.sees('No complaints here');
  expect(app.errors).toEqual([]);
}, 120_000);
