// Visits every screen of the resident's and the clerk's.
import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { openApp, useChromium } from '../support/browser';
import { tariff } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const URDU_NAME = 'صاحبزادہ محمد عبدالرحمٰن خان یوسفزئی ولد حاجی غلام مصطفیٰ خان یوسفزئی نقشبندی';

test.each([
  {
    look: 'light',
    width: 360,
    colorScheme: 'light',
    name: 'Sample resident',
    address: 'House 12, Block 7, Gulistan-e-Jauhar',
  },
  { look: 'narrow', width: 320, colorScheme: 'dark', name: URDU_NAME, address: `${URDU_NAME} ${'W'.repeat(60)}` },
])(
  'every screen passes axe and clips nothing: $look, $width px',
  async ({ look, width, colorScheme, name, address }) => {
    const world = await startWorld({
      city: (city) => city.hydrants[0].tariffs.push(tariff({ tankerSize: 3000, baseCharge: 4000 })),
    });
    const options = {
      viewport: { width, height: 740 },
      colorScheme,
      deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    };
    const check = inspector(look);

    const resident = await openApp(world.url, options);
    await check(resident, 'sign-in', 'Book a tanker');
    await resident.type('Mobile number', '0300 1234567');
    await resident.tap('Send code');
    await check(resident, 'code', 'We sent a text to');
    await resident.type('6-digit code', world.providers.lastCode('+923001234567'));
    await resident.tap('Sign in');
    await check(resident, 'register', 'Full name');
    await resident.type('Full name', name);
    await resident.type(/on your water bill/, 'A-0451');
    await resident.type('Address', address);
    await resident.pinBySearch('Gulshan-e-Iqbal');
    await check(resident, 'register-pin', 'Pin placed');
    await resident.tap('Register');
    await check(resident, 'home-empty', 'No open request');
    await resident.tab('Requests');
    await check(resident, 'requests-empty', 'No requests yet');
    await resident.tap('Request tanker');
    await check(resident, 'new-request', 'Confirm for');
    await resident.type(/Note/, 'Blue gate, opposite the park');
    await check(resident, 'new-request-price', 'Road distance');
    await resident.tap(/Confirm for/);
    await check(resident, 'request-pending', 'Waiting for the hydrant');

    await resident.tap('Change the day');
    await resident.choose('Tomorrow');
    await check(resident, 'postpone', 'The price stays the same');
    await resident.tap(/^Move to/);

    const desk = await world.clerk();
    await desk.newCrew();
    await desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, {
      name: look === 'narrow' ? URDU_NAME : 'Driver 1',
    });
    for (let more = 0; more < 3; more++) await world.trip();
    const clerk = await openApp(world.url, { ...options, as: desk });
    await check(clerk, 'queue', 'R-100004');
    await clerk.tap('Any day');
    await check(clerk, 'queue-day', 'Delivery day');
    await clerk.choose('Any day');
    await clerk.tap(/R-100001/);
    await check(clerk, 'desk-pending', 'Blue gate');
    await clerk.tap('Reject');
    await check(clerk, 'reject', 'The consumer gets this by text');
    await clerk.back();
    await world.pass(12 * MINUTE);
    await clerk.tap('Accept');
    await clerk.choose(desk.crew.tanker.plateNo);
    await clerk.choose(look === 'narrow' ? URDU_NAME : 'Driver 1');
    await check(clerk, 'desk-assign', 'Tanker of 1,000 gallons');
    await world.pass(35 * MINUTE);
    await clerk.tap('Dispatch');
    await check(clerk, 'desk-anyway', 'It is booked for');
    await clerk.tap('Send anyway');
    await check(clerk, 'desk-dispatched', 'Change tanker or driver');
    await clerk.text('Texts to the consumer').scrollIntoViewIfNeeded();
    await check(clerk, 'desk-history', 'Texts to the consumer');
    await check(resident, 'request-dispatched', 'Your tanker is on its way');
    await resident.back();
    await check(resident, 'requests', 'R-100001');
    await resident.tab('Home');
    await check(resident, 'home', 'Your tanker is on its way');

    await clerk.tap('Mark delivered');
    await check(clerk, 'desk-confirm', 'Mark R-100001 delivered?');
    await clerk.tap('Mark delivered');
    await resident.tap('Confirm or report');
    await check(resident, 'request-delivered', 'Did your water arrive?');
    await resident.tap('Not received');
    await check(resident, 'not-received', 'Sending this closes');
    await resident.tap('Send complaint');
    await check(resident, 'request-disputed', 'Reported as not received');
    await resident.back();
    await check(resident, 'home-last', 'Your last request');

    await clerk.back();
    await clerk.tab(/Complaints$/);
    await check(clerk, 'staff-complaints', 'C-10001');
    await clerk.tap(/C-10001/);
    await clerk.type('Your reply', 'We are sorry. The driver has been called in.');
    await check(clerk, 'staff-complaint', 'Reply and resolve');
    await clerk.tap('Reply and resolve');
    await clerk.sees('Resolved');
    await clerk.back();
    await clerk.tab('Fleet');
    await check(clerk, 'fleet-tankers', 'Add tanker');
    await clerk.tap(/TK-1/);
    await check(clerk, 'tanker', 'Number plate');
    await clerk.back();
    await clerk.tab('Drivers');
    await check(clerk, 'fleet-drivers', 'Add driver');
    await clerk.tap('Add driver');
    await clerk.tap('Save');
    await check(clerk, 'driver', 'Enter the name.');

    await resident.tab(/Complaints$/);
    await check(resident, 'complaints', 'Resolved');
    await resident.tap(/C-10001/);
    await check(resident, 'complaint', 'The driver has been called in');
    await resident.back();
    await resident.tap('New complaint');
    await check(resident, 'new-complaint', 'What is it about?');
    await resident.back();
    await resident.tab('Profile');
    await check(resident, 'profile', 'Consumer number');
    await resident.tap('Edit name');
    await check(resident, 'name', 'Full name');
    await resident.back();
    await resident.tap(/Default/);
    await check(resident, 'address', 'Pin placed');
    await resident.back();
    // The browser logs the refusal that the clerk was asked about.
    expect([...resident.errors, ...clerk.errors]).toEqual([expect.stringContaining('409')]);

    await resident.tab('Requests');
    await resident.context.setOffline(true);
    await check(resident, 'offline', 'You are offline');
  },
  300_000,
);
