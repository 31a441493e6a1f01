// The writes of residents and drivers, and those that everyone shares: signing in and out, and a complaint's thread.
import { expect } from 'vitest';
import { pins } from '../city';
import { fillEveryDay, joinWaitlist, oneADay } from '../fullWeek';

export const withoutButton = {
  'POST /quotes': 'New request asks for a price by itself, and a quote changes nothing.',
  'POST /device-tokens': 'A phone sends its token by itself, until the service has it. A browser has none.',
  'POST /complaints/:id/read': 'Showing a complaint marks it, and a mark that is lost is made at the next visit.',
};

const MOBILE = '+923001234567';
const SHOP = { label: 'Shop', text: 'Shop 4', ...pins.west };
const CHANGED = /Someone else has just changed/;

const resident = async (world) => ({ as: await world.resident() });
const rename = ({ as }) => as.ok('PATCH', `/consumers/${as.id}`, { name: 'Named elsewhere' });
const holds = (table, rows) => async (scene) => expect(await scene.world.rows(table)).toMatchObject(rows);

const withRequest = (status) => async (world) => {
  const { owner, desk, request } = await world.trip(status);
  return { as: owner, desk, request };
};

async function onDriversPage(world) {
  const { owner, desk, request } = await world.trip('dispatched');
  const { deliveryCode } = await owner.read(request);
  return { path: `trip/${await world.tripToken(desk.crew.driver)}`, desk, request, deliveryCode };
}

const recallsTrip = {
  change: ({ desk, request }) => desk.act(request, 'recall', { reason: 'It broke down' }),
  told: 'This trip is over',
};

async function withShop(world) {
  const as = await world.resident();
  return { as, shop: await as.ok('POST', '/addresses', SHOP) };
}

async function openShop(app) {
  await app.tab('Profile');
  await app.tap(/Shop 4/);
}

/** A complaint, as its `owner` or its `desk` sees it. */
const withComplaint = (side, isResolved) => async (world) => {
  const people = { owner: await world.resident(), desk: await world.clerk() };
  const path = `/complaints/${(await people.owner.complain()).body.id}`;
  if (isResolved) await people.desk.ok('POST', `${path}/resolve`, { text: 'We have spoken to the driver.' });
  return { ...people, as: people[side], complaintPath: path };
};

async function openComplaint(app, words) {
  await app.tab(/Complaints/);
  await app.tap(/C-10001/);
  if (words) await app.type('Your reply', words);
}

const writesBack = (side) => (scene) =>
  scene[side].ok('POST', `${scene.complaintPath}/replies`, { text: 'One more thing.' });

async function askToSignOut(app) {
  await app.tab('Profile');
  await app.tap('Sign out');
}

const signingIn = [
  {
    route: 'POST /auth/otp',
    setUp: async () => ({}),
    fillIn: (app) => app.type('Mobile number', MOBILE),
    button: 'Send code',
    done: 'We sent a text to',
    colleague: { none: 'Asking for a code changes no record.' },
  },
  {
    route: 'POST /auth/verify',
    setUp: async () => ({}),
    async fillIn(app, { world }) {
      await app.type('Mobile number', MOBILE);
      await app.tap('Send code');
      await app.field('6-digit code').waitFor();
      await app.type('6-digit code', world.providers.lastCode(MOBILE));
    },
    button: 'Sign in',
    done: 'Full name',
    colleague: { none: 'Only this device has the code.' },
  },
  {
    route: 'POST /auth/choose',
    async setUp(world) {
      await world.addRows({ number: '0100231', mobile: MOBILE }, { number: '0100477', mobile: MOBILE });
      return { as: await world.signIn(MOBILE), isOutsideFeed: true };
    },
    fillIn: (app) => app.type('Whole consumer number', '0100477'),
    button: 'Continue',
    done: 'Registering links you to this bill',
    colleague: { none: "The choice is this session's own." },
  },
  {
    route: 'POST /auth/sign-out',
    setUp: resident,
    fillIn: askToSignOut,
    button: 'Sign out',
    done: 'We will text you a code',
    colleague: { none: "It ends this device's own session." },
  },
  {
    route: 'POST /auth/sign-out',
    name: 'everywhere',
    setUp: resident,
    async fillIn(app) {
      await askToSignOut(app);
      await app.tap('On my other devices too', 'checkbox');
    },
    button: 'Sign out everywhere',
    done: /You (are|were) signed out/,
    colleague: { none: 'It ends every session, whichever there are by then.' },
  },
];

const account = [
  {
    route: 'POST /consumers',
    name: 'registering',
    setUp: async (world) => ({ as: await world.signIn(), isOutsideFeed: true }),
    async fillIn(app) {
      await app.type('Full name', 'Sana Awan');
      await app.type('Address', 'House 5');
      await app.pinBySearch('Clifton');
    },
    button: 'Register',
    done: 'You are registered',
    colleague: {
      change: ({ as }) => as.ok('POST', '/consumers', { name: 'Sana', address: SHOP }),
      told: 'You are registered',
    },
  },
  {
    route: 'PATCH /consumers/:id',
    name: 'a name',
    setUp: resident,
    async fillIn(app) {
      await app.tab('Profile');
      await app.tap('Edit name');
      await app.type('Full name', 'Sana Awan');
    },
    button: 'Save',
    done: 'Edit name',
    colleague: { change: rename, told: 'It now says: Named elsewhere' },
  },
  {
    route: 'PATCH /consumers/:id',
    name: 'a bill number',
    setUp: resident,
    async fillIn(app) {
      await app.tab('Profile');
      await app.tap('Add the number on your water bill');
      await app.type('Number on your water bill', 'B090');
    },
    button: 'Save',
    done: 'Waiting for approval',
    colleague: { change: rename, kept: holds('consumers', [{ name: 'Named elsewhere', existingConsumerNo: 'B090' }]) },
  },
  {
    route: 'PATCH /consumers/:id',
    name: 'a default address',
    setUp: withShop,
    fillIn: openShop,
    button: 'Make this my default',
    done: 'This is your default address',
    colleague: {
      change: rename,
      kept: (scene) => holds('consumers', [{ name: 'Named elsewhere', defaultAddressId: scene.shop.id }])(scene),
    },
  },
  {
    route: 'DELETE /consumers/:id',
    name: 'their own',
    setUp: resident,
    async fillIn(app) {
      await app.tab('Profile');
      await app.tap('Delete my account');
      await app.sees('What is erased');
      await app.tap('Delete my account');
    },
    button: 'Delete for good',
    done: 'Your account was deleted',
    colleague: { change: ({ as }) => as.book(), told: 'R-100001 is still open' },
  },
  {
    route: 'PATCH /me/settings',
    setUp: resident,
    async fillIn(app) {
      await app.tab('Profile');
      await app.tap('Notifications');
    },
    button: [/./, 'switch'],
    // A second tap would be another choice, and the switch must show the first without it.
    again: (app) => expect.poll(() => app.role('switch', /./).last().isChecked()).toBe(false),
    done: 'Notifications',
    colleague: {
      change: ({ as }) => as.ok('PATCH', '/me/settings', { pushRequests: false }),
      kept: ({ as }) =>
        expect.poll(() => as.get('/me/settings')).toMatchObject({ pushRequests: false, optionalTexts: false }),
    },
  },
];

const addresses = [
  {
    route: 'POST /addresses',
    name: 'their own',
    setUp: resident,
    async fillIn(app) {
      await app.tab('Profile');
      await app.tap('Add address');
      await app.type('Address', 'Flat 3');
      await app.type('Label', 'Flat');
      await app.pinBySearch('Clifton');
    },
    button: 'Save address',
    done: 'Edit name',
    colleague: {
      change: ({ as }) => as.ok('POST', '/addresses', SHOP),
      kept: async ({ world }) => expect(await world.rows('addresses')).toHaveLength(3),
    },
  },
  {
    route: 'PATCH /addresses/:id',
    setUp: withShop,
    async fillIn(app) {
      await openShop(app);
      await app.type('Address', 'Shop 40');
    },
    button: 'Save address',
    done: 'Edit name',
    colleague: { change: ({ as, shop }) => as.ok('PATCH', `/addresses/${shop.id}`, { text: 'Shop 5' }), told: CHANGED },
  },
  {
    route: 'DELETE /addresses/:id',
    setUp: withShop,
    async fillIn(app) {
      await openShop(app);
      await app.tap('Delete address');
      await app.sees('Delete this address?');
    },
    button: 'Delete address',
    again: async () => {},
    done: 'This address has been deleted',
    colleague: { change: ({ as, shop }) => as.ok('PATCH', `/addresses/${shop.id}`, { text: 'Shop 5' }), told: CHANGED },
  },
];

const requests = [
  {
    route: 'POST /requests',
    name: 'their own',
    setUp: resident,
    fillIn: (app) => app.tap('Request tanker'),
    button: 'Confirm for Rs 2,700',
    again: async () => {},
    done: 'Waiting for the hydrant',
    colleague: { change: ({ as }) => as.book(), told: 'You already have an open request' },
  },
  {
    route: 'POST /requests/:id/cancel',
    setUp: withRequest('accepted'),
    async fillIn(app) {
      await app.tap('View details');
      await app.tap('Cancel request');
      await app.sees('No tanker will come');
    },
    button: 'Cancel request',
    again: async () => {},
    done: 'Cancelled before dispatch',
    colleague: { change: ({ desk, request }) => desk.advance(request, 'dispatched'), told: 'R-100001 is dispatched' },
  },
  {
    route: 'POST /requests/:id/postpone',
    name: 'their own',
    setUp: withRequest('pending'),
    async fillIn(app) {
      await app.tap('View details');
      await app.tap('Change the day');
      await app.choose('Thu 7 Jan');
    },
    button: /^Move to Thu 7 Jan/,
    again: async () => {},
    done: /^Moved to Thu 7 Jan/,
    colleague: { change: ({ desk, request }) => desk.advance(request, 'dispatched'), told: 'R-100001 is dispatched' },
  },
  {
    route: 'POST /requests/:id/correct',
    name: 'their own',
    setUp: withRequest('accepted'),
    async fillIn(app) {
      await app.tap('View details');
      await app.tap('Correct address or note');
      await app.type('Address', 'House 7, Street 2');
    },
    button: 'Correct R-100001',
    again: async () => {},
    done: /^Corrected$/,
    colleague: {
      change: ({ as, request }) => as.act(request, 'correct', { addressText: 'House 9' }),
      told: 'It now says: House 9',
    },
  },
  {
    route: 'POST /requests/:id/confirm',
    setUp: withRequest('delivered'),
    fillIn: (app) => app.tap('Confirm or report'),
    button: 'Confirm received',
    done: 'Confirmed as received',
    colleague: { change: ({ as, request }) => as.act(request, 'dispute', {}), told: 'Reported as not received' },
  },
  {
    route: 'POST /requests/:id/dispute',
    setUp: withRequest('delivered'),
    async fillIn(app) {
      await app.tap('Confirm or report');
      await app.tap('Not received');
      await app.type('What happened?', 'Nothing ever came.');
    },
    button: 'Send complaint',
    again: async () => {},
    done: 'Reported as not received',
    colleague: { change: ({ as, request }) => as.act(request, 'confirm', {}), told: 'has been confirmed as received' },
  },
  {
    route: 'POST /trips/:token/deliver',
    setUp: onDriversPage,
    fillIn: (app, { deliveryCode }) => app.type('Delivery code', deliveryCode),
    button: 'Confirm',
    done: /^Delivered$/,
    colleague: recallsTrip,
  },
  {
    route: 'POST /trips/:token/fail',
    setUp: onDriversPage,
    async fillIn(app) {
      await app.tap('Could not deliver');
      await app.choose('Nobody was home');
    },
    button: 'End the trip',
    done: /^Not delivered$/,
    colleague: recallsTrip,
  },
];

/** NIPA has room for one a day, and all of it is taken. */
const drought = { city: oneADay };

const inDrought = (isOnList) => async (world) => {
  const others = await fillEveryDay(world);
  const as = await world.resident();
  return { as, others, entry: isOnList && (await joinWaitlist(as)) };
};

async function freeAPlace({ world, others }) {
  await others[1].owner.act(others[1].request, 'cancel', {});
  await world.runJobs();
}

const waiting = [
  {
    route: 'POST /waitlist',
    name: 'their own',
    world: drought,
    setUp: inDrought(false),
    fillIn: (app) => app.tap('Request tanker'),
    button: 'Join the waiting list',
    again: async () => {},
    done: 'First on the list',
    colleague: { change: freeAPlace, told: 'A day is open' },
  },
  {
    route: 'DELETE /waitlist/:id',
    name: 'their own',
    world: drought,
    setUp: inDrought(true),
    async fillIn(app) {
      await app.tap('Leave the waiting list');
      await app.sees('No tanker will be booked');
    },
    button: 'Leave the waiting list',
    again: async () => {},
    done: 'No open request',
    colleague: { change: freeAPlace, told: /just been booked from the list, as R-100009/ },
  },
];

const complaints = [
  {
    route: 'POST /complaints',
    name: 'their own',
    setUp: resident,
    async fillIn(app) {
      await app.tab('Complaints');
      await app.tap('New complaint');
      await app.choose('Overcharged');
      await app.type('What happened?', 'He asked for Rs 500 more.');
    },
    button: 'Send complaint',
    done: 'Your reply',
    colleague: {
      change: ({ as }) => as.complain(),
      kept: holds('complaints', [{ category: 'late' }, { category: 'overcharged' }]),
    },
  },
  {
    route: 'POST /complaints/:id/replies',
    name: "a resident's",
    setUp: withComplaint('owner'),
    fillIn: (app) => openComplaint(app, 'It came at midnight.'),
    button: 'Send reply',
    again: (app) => expect.poll(() => app.field('Your reply').inputValue()).toBe(''),
    done: 'C-10001',
    colleague: {
      change: writesBack('desk'),
      kept: ({ world }) =>
        expect.poll(() => world.rows('replies')).toMatchObject([{ by: 'staff' }, { by: 'consumer' }]),
    },
  },
  {
    route: 'POST /complaints/:id/replies',
    name: "a clerk's",
    setUp: withComplaint('desk'),
    fillIn: (app) => openComplaint(app, 'We are asking the driver.'),
    button: 'Send reply',
    again: (app) => expect.poll(() => app.field('Your reply').inputValue()).toBe(''),
    done: 'In progress',
    colleague: { change: writesBack('owner'), told: CHANGED },
  },
  {
    route: 'POST /complaints/:id/resolve',
    setUp: withComplaint('desk'),
    fillIn: (app) => openComplaint(app, 'We have spoken to the driver.'),
    button: 'Reply and resolve',
    done: /^Resolved$/,
    colleague: { change: writesBack('owner'), told: CHANGED },
  },
  {
    route: 'POST /complaints/:id/reopen',
    setUp: withComplaint('owner', true),
    fillIn: (app) => openComplaint(app),
    button: 'Reopen',
    done: 'Send reply',
    colleague: {
      async change({ world, complaintPath }) {
        await (await world.admin()).ok('POST', `${complaintPath}/close`, { reason: 'Filed twice' });
      },
      told: 'This complaint is closed',
    },
  },
];

export const writes = [...signingIn, ...account, ...addresses, ...requests, ...waiting, ...complaints];
