import { expect, test } from 'vitest';
import { totpAt } from '../support/authenticator';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { startWorld } from '../support/world';

useChromium();

async function start(options) {
  const world = await startWorld(options);
  const admin = await world.admin();
  return { world, admin, ...(await openLinkedApp(world, { as: admin, ...desktop })) };
}

const pickDate = async (app, label, date) => {
  await app.role('group', label).getByRole('button').click();
  await app.page.getByRole('dialog').getByRole('button', { name: date, exact: true }).click();
};

test('pausing a hydrant shows its open requests; those that do not fit are listed, and can be moved anyway', async () => {
  const { world, app } = await start({ city: (city) => (city.hydrants[1].dailyCapacity = 2) });
  for (const status of ['pending', 'accepted', 'pending', 'delivered']) await world.trip(status);
  await app.tap('NIPA');
  await app.choose('Paused');
  await app.tap('Save');
  await app.sees('4 open requests affected');
  await app.tap('Move or postpone them');
  await app.tap('Select all', 'checkbox');
  await app.tap('Reassign');
  await app.sees('1 selected request cannot take this now');
  await app.choose('Sakhi Hassan');
  await app.type('Reason', 'The pump has failed');
  await app.tap('Reassign 3 requests');
  await app.sees('Sakhi Hassan is fully booked');
  await app.tap(/^Even if/, 'checkbox');
  await app.tap('Reassign 1 request');
  await app.sees('3 requests reassigned');
  expect((await world.rows('requests')).map(({ hydrantId }) => hydrantId)).toEqual([
    'hassan',
    'hassan',
    'hassan',
    'nipa',
  ]);
});

test('a closure shows the requests that it affects, which are postponed together, and residents read its notice', async () => {
  const { world, app } = await start();
  const [{ owner }] = [await world.trip(), await world.trip('accepted')];
  await (await world.resident()).book({ preferredDate: '2027-01-09' });
  await app.go('Closures');
  await app.tap('Add closure');
  await pickDate(app, 'First day', 'Tue 5 Jan 2027');
  await pickDate(app, 'Last day', 'Wed 6 Jan 2027');
  await app.type('Notice', 'Closed for Eid');
  await app.tap('Save');
  await app.sees('2 open requests affected');
  await app.tap('Move or postpone them');
  await app.tap('Select all', 'checkbox');
  await app.tap('Postpone');
  await app.choose('Thu 7 Jan');
  await app.type('Reason', 'Eid');
  await app.tap('Postpone 2 requests');
  await app.sees('2 requests postponed');

  const resident = await openApp(world.url, { as: owner });
  await resident.tap('View details');
  await resident.sees('Moved to Thu 7 Jan, 6 am–12 pm');
  await resident.tap('Change the day');
  expect(await resident.role('radio', /Tomorrow\s*Closed/).isDisabled()).toBe(true);
  await resident.sees('Closed for Eid');
  await resident.choose('Fri 8 Jan');
  await resident.tap(/^Move to Fri 8 Jan/);
  await resident.sees('Moved to Fri 8 Jan');

  await app.go('Closures');
  await app.tap(/Closed for Eid/);
  await app.tap('Remove closure');
  await app.tap('Remove closure');
  await app.sees('No closures ahead');
});

test('a clerk postpones with a reason, and loses a request that an admin moves away', async () => {
  const { world, app } = await start();
  const { desk, request } = await world.trip();
  const clerk = await openApp(world.url, { as: desk });
  await clerk.tap(/R-100001/);
  await clerk.tap('Postpone');
  await clerk.choose('Fri 8 Jan');
  await clerk.tap(/^Move to/);
  await clerk.sees('Enter the reason.');
  await clerk.type('Reason', 'Low pressure');
  await clerk.tap(/^Move to/);
  await clerk.sees('Moved to Fri 8 Jan');

  await app.go('Requests');
  await app.type(/Search by/, '100001');
  await app.tap(/R-100001/);
  await app.tap('Reassign');
  await app.choose('Sakhi Hassan');
  await app.type('Reason', 'Nearer');
  await app.tap('Reassign 1 request');
  await app.sees('Moved to another hydrant');
  await clerk.sees('That request was not found');
  await app.tap('Close');
  await app.type('Reason', 'A duplicate');
  await app.tap('Close 1 request');
  await app.sees('Closed by the utility');
  await app.page.reload();
  await app.sees('Reason: A duplicate');
  expect([new URL(app.page.url()).pathname, await app.role('link', 'Requests').getAttribute('aria-current')]).toEqual([
    `/app/requests/${request.id}`,
    'page',
  ]);
});

test('a complaint is found, answered, reassigned and closed', async () => {
  const { world, app } = await start();
  const owner = await world.resident();
  const { id } = (await owner.complain()).body;
  await app.tap('1 complaint');
  await app.tap(/C-10001/);
  await app.type('Your reply', 'We are on it.');
  await app.tap('Send reply');
  await app.sees('In progress');
  await app.tap('Reassign');
  await app.choose('Sakhi Hassan');
  await app.tap('Reassign complaint');
  await app.sees('No complaints here');
  await app.tap('Close');
  await app.type('Reason', 'Refunded in full');
  await app.tap('Close complaint');
  await app.sees('takes no replies');
  await app.type(/Search by/, 'c-10001');
  await app.role('button', /C-10001.*Closed.*Sakhi Hassan/).waitFor();
  expect((await owner.get(`/complaints/${id}`)).replies.map(({ text }) => text)).toEqual([
    'We are on it.',
    'Refunded in full',
  ]);
});

test("a ring that crosses itself is refused, saying where; a saved zone's corners are dragged, added and removed", async () => {
  const { admin, app } = await start();
  await app.go('Zones');
  await app.tap('Draw a zone');
  await app.type('Name', 'Bow tie');
  await app.tap('Save');
  await app.sees('at least three corners');
  for (const [x, y] of [
    [0.4, 0.2],
    [0.6, 0.2],
    [0.4, 0.5],
    [0.6, 0.5],
  ])
    await app.tapMap(x, y);
  await app.tap('Save');
  await app.sees(/crosses itself near latitude 25\.\d+, longitude 67\.\d+/);
  await app.tap('Undo');
  await app.tap('Save');
  await app.role('button', /Bow tie.*No hydrant/).waitFor();

  await app.tap(/^East/);
  await app.page.getByTitle('Corner 1').click();
  // A corner near the edge is panned into view.
  await app.page.locator('.leaflet-pan-anim').waitFor({ state: 'detached' });
  await app.tap('Remove corner');
  await app.sees('3 corners');
  await app.tapMap(0.5, 0.03);
  await app.sees('4 corners');
  const corner = app.page.getByTitle('Corner 1');
  await corner.hover();
  const { x, y } = await corner.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + 80, y + 16, { steps: 5 });
  await app.page.mouse.up();
  await app.tap('Save');
  await app.isEnabled('Draw a zone');
  const [ring] = (await admin.get('/zones')).items.find(({ name }) => name === 'East').shape.coordinates[0];
  expect([ring.length, ring[0][0] > 67.27, ring[1], ring[2][1] > 25.05, ring[3]]).toEqual([
    5,
    true,
    [67.25, 25.05],
    true,
    [67.07, 25.05],
  ]);

  await app.tap(/^East/);
  await app.tap('Delete zone');
  await app.tap('Delete zone');
  await app.sees('This zone is served by NIPA');
});

test('a rise is scheduled from the tariff in force, deleted again, and a size is withdrawn', async () => {
  const { world, app } = await start();
  const resident = await openApp(world.url, { as: await world.resident() });
  await resident.tap('Request tanker');
  await resident.role('radio', /2,000/).waitFor();
  await app.go('Tariffs');
  await app.tap(/NIPA.*1,000 gallons/);
  await pickDate(app, 'Starts on', 'Sun 10 Jan 2027');
  await app.type('Base charge', '1.300');
  await app.tap('Save');
  await app.sees('Enter a whole number');
  await app.type('Base charge', '2500');
  await app.tap('Save');
  await app.tab('Scheduled (1)');
  await app.tap(/Sun 10 Jan 2027.*Rs 2,500/);
  await app.tap('Delete tariff');
  await app.tap('Delete tariff');
  await app.tab('In force (3)');
  await app.tap(/NIPA.*2,000 gallons/);
  await app.tap(/^Withdraw/, 'checkbox');
  await app.tap('Save');
  await app.tap('Change it now');
  await app.role('button', /NIPA.*2,000 gallons.*Withdrawn/).waitFor();
  await expect.poll(() => resident.role('radio', /2,000/).count()).toBe(0);
});

test("a new admin's factor is shown once, works, and is never stored in the browser; a dismissed clerk is signed out", async () => {
  const { world, app } = await start();
  const clerk = await openApp(world.url, { as: await world.clerk() });
  await app.go('Staff');
  await app.tap(/Head office/);
  await app.choose('Deactivated');
  await app.tap('Save');
  await app.sees('last active administrator');
  await app.tap('Add staff');
  await app.tap('Discard');
  await app.type('Name', 'Deputy');
  await app.type('Mobile', '0300 7770000');
  await app.choose('Administrator');
  await app.tap('Save');
  await app.role('img', /QR code/).waitFor();
  const secret = (await app.text(/^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
  await world.nobody.post('/auth/otp', { mobile: '+923007770000' });
  const codes = {
    code: world.providers.lastCode('+923007770000'),
    totp: totpAt(`otpauth://totp/x?secret=${secret}`, world.ctx.now()),
  };
  expect((await world.nobody.ok('POST', '/auth/verify', { mobile: '+923007770000', ...codes })).role).toBe('admin');
  await app.tap('It has been scanned', 'checkbox');
  await app.tap('Done');
  const stored = () => app.page.evaluate(() => sessionStorage.getItem('cache'));
  await expect.poll(stored).toContain('Deputy');
  expect(await stored()).not.toContain(secret);

  await app.tap(/NIPA desk/);
  await app.choose('Deactivated');
  await app.tap('Save');
  await clerk.sees('You were signed out');
});

test("the city's details are saved and put on record, and leaving them unsaved is asked about", async () => {
  const { world, app } = await start();
  await app.go('City');
  await app.type('Time zone', 'Karachi');
  await app.tap('Save');
  await app.sees('That is not a time zone');
  await app.type('Time zone', 'Asia/Karachi');
  await app.type('Name', 'Greater Karachi');
  await app.choose('litres');
  await app.go('Zones');
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.isDisabled('Saved.');
  await app.go('Record of changes');
  await app.tap(/Changed city Greater Karachi.*Head office.*Name: Karachi → Greater Karachi; Unit: gallons → litres/);
  await app.sees('Before');
  const resident = await openApp(world.url, { as: (await world.trip()).owner });
  await resident.sees('1,000 litres');
});

test("a hydrant whose answer was lost is added once, and a colleague's change to it is kept", async () => {
  const { admin, app, link } = await start();
  await app.go('Hydrants');
  await app.tap('Add hydrant');
  for (const [label, value] of [
    ['Name', 'Landhi'],
    ['Code', 'landhi'],
    ['Requests a day', '300'],
    [/coordinates/, '24.84, 67.27'],
  ])
    await app.type(label, value);
  link.set('lose-answers');
  await app.tap('Save');
  await app.sees('The service did not answer');
  link.set('up');
  await app.tap('Save');
  await app.isDisabled('Saved.');
  await app.type('Name', 'Landhi East');
  await admin.ok('PATCH', '/hydrants/landhi', { dailyCapacity: 50 });
  await expect.poll(() => app.field('Requests a day').inputValue()).toBe('50');
  await app.tap('Save');
  await app.isDisabled('Saved.');
  expect((await admin.get('/hydrants')).items.filter(({ id }) => id === 'landhi')).toMatchObject([
    { name: 'Landhi East', dailyCapacity: 50 },
  ]);
});
