import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { wrongCodes } from '../support/codes';
import { openApp, useChromium } from '../support/browser';
import { pins } from '../support/city';
import { route } from '../support/providers';
import { startWorld } from '../support/world';

useChromium();

test('sign-in counts down to a resend, and shows the 15-minute lock', async () => {
  const world = await startWorld();
  const app = await openApp(world.url);
  await app.page.clock.install();
  await app.type('Mobile number', '021 34567890');
  await app.tap('Send code');
  await app.sees('not a mobile number in Pakistan');
  await app.type('Mobile number', '0300 1234567');
  await app.tap('Send code');
  await app.isDisabled(/Send a new code in/);
  await Promise.all([world.pass(MINUTE), app.page.clock.fastForward(MINUTE)]);
  await app.tap('Send a new code');
  await expect.poll(() => world.providers.texts).toHaveLength(2);

  const wrong = wrongCodes(5, ...world.providers.texts.map(({ text }) => text.slice(0, 6)));
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await app.type('6-digit code', wrong.pop());
    await app.tap('Sign in');
    await app.sees(`${left} left`);
  }
  await app.type('6-digit code', wrong.pop());
  await app.tap('Sign in');
  await app.sees('Sign-in is locked for 15 minutes');
  await app.isDisabled('Sign in');
  await app.page.clock.fastForward(15 * MINUTE);
  await app.isEnabled('Sign in');
  await app.seesNo('Too many wrong codes');
});

test('a GPS fix that arrives after the pin is dragged leaves it there', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.signIn() });
  await app.page.addInitScript(() => (navigator.geolocation.getCurrentPosition = (found) => (window.giveFix = found)));
  await app.page.reload();
  await app.type('Full name', 'Resident');
  await app.type('Address', 'House 5');
  await app.pinBySearch('Clifton');
  const pin = app.page.getByTitle('Delivery pin');
  await pin.hover();
  const { x, y } = await pin.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + 24 + 60, y + 24, { steps: 5 });
  await app.page.mouse.up();
  await app.page.evaluate(() => window.giveFix({ coords: { latitude: 25, longitude: 67.2 } }));
  await app.tap('Register');
  await app.sees('No open request');
  // 60 pixels east of Clifton, at zoom 12.
  expect(await world.rows('addresses')).toMatchObject([
    { lat: expect.closeTo(24.81, 2), lng: expect.closeTo(67.0506, 2) },
  ]);
});

test('when the pin moved elsewhere, the app quotes again and books only the new price', async () => {
  const world = await startWorld();
  const resident = await world.resident();
  world.providers.answers.route = route(3000);
  const app = await openApp(world.url, { as: resident, serviceWorkers: 'block' });
  await app.tap('Request tanker');
  await app.type(/Note/, 'Ring twice');
  await app.isEnabled('Confirm for Rs 2,000');
  // The app hears of the move only after the tap.
  const tapped = app.page.waitForRequest((call) => call.method() === 'POST' && call.url().endsWith('/requests'));
  await app.page.route('**/addresses*', (call) => tapped.then(() => call.continue()));
  await resident.ok('PATCH', `/addresses/${resident.defaultAddressId}`, { lat: 24.95, lng: 67.2 });
  world.providers.answers.route = route(14_000);
  await app.tap('Confirm for Rs 2,000');
  await app.sees('That price has expired');
  await app.isEnabled('Confirm for Rs 2,900');
  await app.button('Confirm for Rs 2,900').dblclick();
  await app.sees('Waiting for the hydrant');
  expect(await world.rows('requests')).toMatchObject([{ transportCharge: 900, note: 'Ring twice' }]);
});

test("a phone in another time zone books the city's day", async () => {
  const world = await startWorld();
  world.setTime('2027-01-04T19:30:00Z');
  const app = await openApp(world.url, { as: await world.resident(), timezoneId: 'America/Los_Angeles' });
  await app.tap('Request tanker');
  await app.choose('Tue 12 Jan');
  await app.choose('Today');
  await app.tap(/Confirm for/);
  await app.sees('Tue 5 Jan, 6 am–12 pm');
  await app.sees('5 Jan, 12:30 am');
  expect(await world.rows('requests')).toMatchObject([{ preferredDate: '2027-01-05' }]);
});

test('the profile: rename, add an address, make it the default, delete one', async () => {
  const world = await startWorld();
  const resident = await world.resident();
  const app = await openApp(world.url, { as: resident });
  await app.tab('Profile');
  await app.tap('Edit name');
  await app.type('Full name', '<i>نیا نام</i>');
  await app.tap('Save');
  await app.sees('<i>نیا نام</i>');
  await app.tap(/Default/);
  await app.isDisabled('Delete address');
  await app.sees('This is your only address');
  await app.back();

  await app.tap('Add address');
  await app.type('Address', 'Shop 4');
  await app.type('Label', 'Shop');
  await app.role('group', 'Map').click();
  await app.tap('Save address');
  await app.tap(/Shop 4/);
  await app.tap('Make this my default');
  await app.isDisabled('This is your default address');
  await app.tap('Delete address');
  await app.tap('Delete address');
  await app.role('button', /Default.*House 1/).waitFor();
  expect((await resident.get('/addresses')).items).toMatchObject([pins.east]);
});

test('a complaint is filed from its request, answered, resolved and reopened', async () => {
  const world = await startWorld();
  const { owner, desk } = await world.trip('dispatched');
  const [resident, clerk] = [await openApp(world.url, { as: owner }), await openApp(world.url, { as: desk })];
  await resident.tap('View details');
  await resident.tap('Complain');
  await resident.type('What happened?', 'Late');
  await resident.tap('Send complaint');
  await resident.sees('Choose what the complaint is about.');
  await resident.sees('Write at least 10 characters.');
  await resident.choose('Driver unreachable');
  await resident.type('What happened?', 'The driver does not pick up.');
  await resident.tap('Send complaint');
  await resident.sees('Request R-100001');

  await clerk.tab(/Complaints$/);
  await clerk.tap(/Driver unreachable/);
  await clerk.type('Your reply', 'Calling him now.');
  await clerk.tap('Send reply');
  await clerk.sees('In progress');
  await expect.poll(() => clerk.field('Your reply').inputValue()).toBe('');
  await clerk.tap('Reply and resolve');
  await clerk.sees('Enter the reply.');
  await clerk.type('Your reply', 'He is at your gate.');
  await clerk.tap('Reply and resolve');
  await resident.sees('He is at your gate.');
  await resident.isEnabled('Reopen');
  await resident.type('Your reply', 'Nobody is here.');
  await resident.tap('Reply and reopen');
  await clerk.sees('Nobody is here.');
  await clerk.isEnabled('Reply and resolve');
  expect([...resident.errors, ...clerk.errors]).toEqual([]);
});

test('Not received still files what was typed if the request closes by itself meanwhile', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: (await world.trip('delivered')).owner });
  await app.tap('Confirm or report');
  await app.tap('Not received');
  await app.type('What happened?', 'No tanker came to our street.');
  await world.pass(DAY);
  await app.sees('R-100001 is already closed. Sending this records it as not received');
  await app.tap('Send complaint');
  await app.tap('View complaint');
  await app.sees('C-10001');
  expect(await world.rows('complaints')).toMatchObject([
    { category: 'not_delivered', text: 'No tanker came to our street.' },
  ]);
});

test("a link to someone else's request shows an error state", async () => {
  const world = await startWorld();
  const { request } = await world.trip();
  const app = await openApp(world.url, { as: await world.resident() });
  await app.page.goto(`${world.url}/app/requests/${request.id}`);
  await app.sees('That request was not found.');
  await app.back();
  await app.sees('No open request');
});
