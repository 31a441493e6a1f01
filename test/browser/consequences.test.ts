// An admin is told whom a change affects before it is saved.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { ADMIN, HASSAN_DESK, pins, tariff } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';
import { pickDate } from '../support/writes/admin';

useChromium();

const looks = [
  ['desk', desktop],
  ['phone', {}],
];

async function start(path, options = desktop, world) {
  world ??= await startWorld();
  const admin = await world.admin();
  return { world, admin, ...(await openLinkedApp(world, { as: admin, path, ...options })) };
}

const closeDialog = (app) => app.page.getByRole('dialog').getByRole('button', { name: 'Go back' }).click();

test.each(looks)('a scheduled tariff moves, and a price changes at once only when asked: %s', async (look, options) => {
  const { admin, app } = await start('tariffs', options);
  const check = inspector(`consequences-${look}`);
  await admin.ok('POST', '/tariffs', tariff({ hydrantId: 'nipa', baseCharge: 2500, effectiveFrom: '2027-01-10' }));
  const prices = async () =>
    (await admin.get('/tariffs?hydrantId=nipa')).items
      .filter(({ tankerSize }) => tankerSize === 1000)
      .map(({ effectiveFrom, baseCharge }) => `${effectiveFrom} ${baseCharge}`);
  await app.tab('Scheduled (1)');
  await app.tap(/Sun 10 Jan 2027/);
  await pickDate(app, 'Starts on', 'Wed 20 Jan 2027');
  await check(app, 'tariff-moves', 'will no longer change on Sun 10 Jan 2027');
  await app.tap('Save');
  await app.tab('In force (3)');
  await expect.poll(prices).toEqual(['2021-01-01 2000', '2027-01-20 2500']);

  await app.tap(/NIPA.*1,000 gallons/);
  await app.type('Base charge', '2200');
  await app.tap('Save');
  await check(app, 'tariff-now', /Now: Rs 2,000 up to 5 km.*\s+After: Rs 2,200 up to 5 km/);
  expect(await prices()).toHaveLength(2);
  await app.tap('Change it now');
  await expect.poll(prices).toEqual(['2021-01-01 2000', '2027-01-04 2200', '2027-01-20 2500']);
});

test('a rise whose answer is lost, and whose day is then changed, is one rise', async () => {
  const { admin, app, link } = await start('tariffs');
  await app.tap(/NIPA.*1,000 gallons/);
  await app.type('Base charge', '2500');
  await pickDate(app, 'Starts on', 'Sun 10 Jan 2027');
  link.set('lose-answers');
  await app.tap('Save');
  await app.sees('The service did not answer');
  link.set('up');
  await pickDate(app, 'Starts on', 'Wed 20 Jan 2027');
  await app.tap('Save');
  await app.sees('Your earlier try was saved');
  await app.tap('Save');
  await app.seesNo('What residents would pay');
  const scheduled = (await admin.get('/tariffs')).items.filter(({ state }) => state === 'scheduled');
  expect(scheduled).toMatchObject([{ effectiveFrom: '2027-01-20', baseCharge: 2500 }]);
});

test.each(looks)('Overview lists what is missing, and leads to it: %s', async (look, options) => {
  const world = await startWorld({ city: (city) => delete city.helpline, env: { PUBLIC_URL: undefined } });
  const { admin, app } = await start('', options, world);
  await world.clerk();
  await admin.ok('POST', '/hydrants', { code: 'new', name: 'Landhi', ...pins.east, zoneIds: [], dailyCapacity: 5 });
  for (const words of ['Sakhi Hassan has no tanker', 'There is no helpline', 'PUBLIC_URL is not set'])
    await app.sees(words);
  await app.seesNo('NIPA has no');
  await inspector(`consequences-${look}`)(
    app,
    'overview',
    'Landhi has no tariff, clerk or tanker, so it serves nobody yet.',
  );
  await app.tap('Add a tariff');
  await app.sees('Landhi starts taking bookings with this tariff, but it has no clerk or tanker yet.');
});

test("a resident's mobile goes to staff or to another consumer only when asked, and a clerk's to no consumer", async () => {
  const { world, app, link } = await start('member?hydrantId=nipa');
  const amina = await world.resident({ name: 'Amina Khan', mobile: '+923217654321' });
  const bashir = await world.resident({ name: 'Bashir' });
  await app.type('Name', 'Night desk');
  await app.type('Mobile', '0321 7654321');
  await app.tap('Save');
  await inspector('consequences')(app, 'whose', `+923217654321 is the mobile of Amina Khan (${amina.consumerNo}).`);
  await closeDialog(app);
  expect(await world.rows('staff')).toHaveLength(3);

  await app.page.goto(`${link.url}/app/consumers/${bashir.id}/mobile`);
  await app.type('New mobile', HASSAN_DESK);
  await app.tap('Change mobile');
  await app.sees('That is the mobile of Hassan desk');
  await app.type('New mobile', '0321 7654321');
  await app.tap('Change mobile');
  await app.sees(/Amina Khan.*could then open the account of Bashir too/);
  expect((await bashir.get('/me')).consumer.mobile).toBe(bashir.mobile);
  await app.tap('Share the mobile');
  await expect
    .poll(async () => (await world.rows('consumers')).map(({ mobile }) => mobile))
    .toEqual([amina.mobile, amina.mobile]);
});

test('the only admin is asked about their own new mobile, but not about another spelling of the old one', async () => {
  const { world, app } = await start('staff');
  await app.tap(/Head office/);
  await app.type('Mobile', '0300 1110009');
  await app.tap('Save');
  await app.seesNo('They sign in with it');
  await app.tap(/Head office/);
  await app.type('Mobile', '0300 1110090');
  await app.tap('Save');
  await app.sees(/next code goes to \+923001110090.*you are the only administrator/);
  expect((await world.rows('staff')).map(({ mobile }) => mobile)).toContain(ADMIN);
  await app.tap('The number is right');
  await app.sees('You were signed out');
});

test('a new admin whose answer is lost gets another QR code, which stays until it has been scanned', async () => {
  const { app, link } = await start('member', {});
  await app.type('Name', 'Deputy');
  await app.type('Mobile', '0300 7770000');
  await app.choose('Administrator');
  link.set('lose-answers');
  await app.tap('Save');
  await app.sees('The service did not answer');
  link.set('up');
  await app.tap('Save');
  await app.sees('the answer that held their QR code was lost');
  await app.tap('New second factor');
  await app.page.getByRole('dialog').getByRole('button', { name: 'New second factor' }).click();
  await inspector('consequences')(app, 'factor', 'Deputy must scan this');
  await app.isDisabled('Done');
  await app.back();
  await app.sees('Leave before it is scanned?');
  await closeDialog(app);
  await app.tap('It has been scanned', 'checkbox');
  await app.tap('Done');
  await app.isEnabled('Add staff');
});

test('a closure counts and offers the late requests, and is not added twice when a lost try is edited', async () => {
  const world = await startWorld();
  for (const status of ['pending', 'accepted', 'dispatched']) await world.trip(status);
  await world.pass(2 * DAY);
  const { app, link } = await start('closure', desktop, world);
  await app.type('Notice', 'Repairs');
  await app.sees('2 late requests still waiting.');
  link.set('lose-answers');
  await app.tap('Save');
  await app.sees('The service did not answer');
  link.set('up');
  await pickDate(app, 'Last day', 'Thu 7 Jan 2027');
  await app.tap('Save');
  await app.sees('Your earlier try was saved');
  await inspector('consequences')(app, 'closure', '2 late requests still waiting');
  await app.seesNo(/^Save$|No open request is affected/);
  expect(await world.rows('closures')).toMatchObject([{ from: '2027-01-06', to: '2027-01-06' }]);
  await app.tap('Move or postpone the late ones');
  for (const number of ['R-100001', 'R-100002']) await app.sees(number);
});

test("a reassigned complaint's new clerk opens its request, and is offered no action", async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip('dispatched');
  const { id } = (await owner.complain({ requestId: request.id })).body;
  await (await world.admin()).ok('POST', `/complaints/${id}/reassign`, { hydrantId: 'hassan' });
  const app = await openApp(world.url, { as: await world.clerk(HASSAN_DESK), path: `complaints/${id}` });
  await app.tap(/R-100001/);
  await inspector('consequences')(app, 'read-only', 'Base charge');
  await app.seesNo(/Mark delivered|Recall|Resend/);
  expect(app.errors).toEqual([]);
});

test.each(looks)(
  'the record of changes is searched, filtered and in words; an old entry reloads: %s',
  async (look, options) => {
    const world = await startWorld();
    const { request } = await world.trip('accepted');
    const admin = await world.admin();
    await admin.ok('POST', `/requests/${request.id}/reassign`, { hydrantId: 'hassan', reason: 'Pump', anyway: true });
    for (let dailyCapacity = 1; dailyCapacity <= 60; dailyCapacity++)
      await admin.ok('PATCH', '/hydrants/nipa', { dailyCapacity });
    const { app } = await start('changes', options, world);
    await app.tap('All kinds');
    await app.choose('Tariffs');
    await app.seesNo('Changed hydrant');
    await inspector(`consequences-${look}`)(app, 'changes', 'Added tariff');
    await app.type('Search the changes', '100001');
    await app.sees('No change matches');
    await app.tap('Tariffs');
    await app.choose('All kinds');
    await app.tap(/Reassigned request R-100001/);
    await app.sees(/^Before$/);
    await app.page.reload();
    for (const words of [/^Accepted$/, /^Sakhi Hassan$/]) await app.sees(words);
    await app.seesNo(/^(accepted|hassan|Anyway)$/);
  },
);

test("a hydrant's typed coordinates are read or refused", async () => {
  const { admin, app } = await start('hydrant?id=nipa', {});
  await app.type(/coordinates/, '24 86 67 22');
  await app.tap('Save');
  await app.sees('Those are not coordinates');
  await app.type(/coordinates/, '24,86 67,22');
  await app.tap('Save');
  await app.isDisabled('Saved.');
  expect((await admin.get('/hydrants')).items[0]).toMatchObject({ lat: 24.86, lng: 67.22 });
});

test.each(['admin', 'clerk'])("a report survives a reload, follows, and agrees with its CSV: %s's", async (who) => {
  const world = await startWorld();
  await world.trip('delivered');
  const app = await openApp(world.url, { as: await world[who](), path: 'reports?by=none&from=x', ...desktop });
  const showsTrips = (count) => app.role('button', `Total, Delivered: ${count}`).first().waitFor();
  await app.tap('Last 7 days');
  await app.choose('This month');
  await app.tap('By day');
  await app.choose('By driver');
  await expect.poll(() => app.page.url()).toContain('by=driver');
  await app.page.clock.install();
  await app.page.reload();
  await app.sees('Fri 1 Jan to Mon 4 Jan 2027');
  await showsTrips(1);

  await world.trip('delivered');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Download CSV')]);
  expect(await app.role('button', 'Total, Delivered: 1').count()).toBe(0);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^\ufeff"Driver".*"Total",2,/s);

  await world.trip('delivered');
  await app.page.clock.fastForward(MINUTE / 2);
  await showsTrips(3);
});
