// Every write that a clerk or an admin makes on a request or on the fleet.
import { expect } from 'vitest';
import { MINUTE } from '../../../domain/time';
import { desktop } from '../browser';

/** One request, open on its own screen. */
const onRequest =
  (status, role = 'clerk') =>
  async (world) => {
    const trip = await world.trip(status);
    return { ...trip, as: await world[role](), path: `requests/${trip.request.id}` };
  };

const act = (who, request, action, body) => who.ok('POST', `/requests/${request.id}/${action}`, body);
const postponeIt = ({ owner, request }) =>
  act(owner, request, 'postpone', { preferredDate: '2027-01-09', slot: 'morning' });
const postponedFirst = { change: postponeIt, told: /Someone else has just changed R-100001/ };

async function changeCrew({ desk, request }) {
  await act(desk, request, 'assign', (await desk.newCrew()).anyway);
}
const recrewedFirst = { change: changeCrew, told: /Someone else/ };

const giveReason = (app) => app.type('Reason', 'The pump is down');
const withReason = (button) => async (app) => {
  await app.tap(button);
  await giveReason(app);
};

async function chooseDay(app) {
  await app.choose('Thu 7 Jan');
  await giveReason(app);
}

async function chooseHydrant(app) {
  await app.choose('Sakhi Hassan');
  await giveReason(app);
}

async function chooseCrew(app, { desk }) {
  await app.choose(desk.crew.tanker.plateNo);
  await app.choose(desk.crew.driver.name);
}

const single = [
  {
    route: 'POST /requests/:id/accept',
    setUp: onRequest('pending'),
    fillIn: () => {},
    button: 'Accept',
    done: 'Tanker of 1,000 gallons',
    colleague: { change: ({ owner, request }) => act(owner, request, 'cancel', {}), told: 'Cancelled' },
  },
  {
    route: 'POST /requests/:id/reject',
    setUp: onRequest('pending'),
    fillIn: withReason('Reject'),
    button: 'Reject request',
    done: /^Reason: The pump is down/,
    colleague: postponedFirst,
  },
  {
    route: 'POST /requests/:id/assign',
    setUp: onRequest('accepted'),
    fillIn: chooseCrew,
    button: 'Assign',
    done: /^Assigned$/,
    colleague: recrewedFirst,
  },
  {
    route: 'POST /requests/:id/dispatch',
    async setUp(world) {
      const desk = await world.clerk();
      const owner = await world.resident();
      const request = await desk.advance(await owner.book({ preferredDate: '2027-01-04' }), 'accepted');
      return { as: desk, desk, request, path: `requests/${request.id}` };
    },
    fillIn: chooseCrew,
    button: 'Dispatch',
    done: 'Mark delivered',
    colleague: recrewedFirst,
  },
  {
    route: 'POST /requests/:id/deliver',
    setUp: onRequest('dispatched'),
    async fillIn(app, { owner, request }) {
      await app.tap('Mark delivered');
      await app.type('Delivery code', (await owner.read(request)).deliveryCode);
    },
    button: 'Mark delivered',
    done: /^Delivered$/,
    colleague: recrewedFirst,
  },
  {
    route: 'POST /requests/:id/fail',
    setUp: onRequest('dispatched'),
    fillIn: (app) => app.tap('Could not deliver').then(() => app.choose('Nobody was home')),
    button: 'End the trip',
    done: 'The last trip failed',
    colleague: recrewedFirst,
  },
  {
    route: 'POST /requests/:id/recall',
    setUp: onRequest('dispatched'),
    fillIn: withReason('Recall'),
    button: 'Recall trip',
    done: 'Tanker of 1,000 gallons',
    colleague: recrewedFirst,
  },
  {
    route: 'POST /requests/:id/postpone',
    name: 'from the desk',
    setUp: onRequest('pending'),
    fillIn: (app) => app.tap('Postpone').then(() => chooseDay(app)),
    button: /^Move to Thu 7 Jan/,
    done: /^Moved to Thu 7 Jan/,
    colleague: postponedFirst,
  },
  {
    route: 'POST /requests/:id/reassign',
    setUp: onRequest('pending', 'admin'),
    fillIn: (app) => app.tap('Reassign').then(() => chooseHydrant(app)),
    button: 'Reassign 1 request',
    done: 'Base charge',
    colleague: postponedFirst,
  },
  {
    route: 'POST /requests/:id/close',
    setUp: onRequest('pending', 'admin'),
    fillIn: withReason('Close'),
    button: 'Close 1 request',
    done: /^Reason: The pump is down/,
    colleague: postponedFirst,
  },
  {
    route: 'POST /requests/:id/urgent',
    setUp: onRequest('pending', 'admin'),
    fillIn: withReason('Mark urgent'),
    button: 'Mark as urgent',
    done: 'Base charge',
    colleague: postponedFirst,
  },
  {
    route: 'POST /requests/:id/resend',
    async setUp(world) {
      const scene = await onRequest('accepted')(world);
      await world.runJobs();
      await world.pass(2 * MINUTE);
      return scene;
    },
    fillIn: () => {},
    button: 'Resend text',
    done: /^Waiting$/,
    colleague: {
      change: ({ desk, request }) => act(desk, request, 'resend', {}),
      kept: async ({ desk, request }) => expect((await desk.read(request)).messages).toHaveLength(2),
    },
  },
];

/** The page of a caller who has one request. */
const onCaller = (status) => async (world) => {
  const trip = await world.trip(status);
  return { ...trip, as: trip.desk, path: `consumers/${trip.owner.id}` };
};

const forCaller = [
  {
    route: 'POST /requests/:id/cancel',
    name: 'for a caller',
    setUp: onCaller('accepted'),
    fillIn: (app) => app.tap('Cancel request'),
    button: 'Cancel request',
    done: /^Cancelled$/,
    colleague: { change: ({ desk, request }) => desk.advance(request, 'dispatched'), told: /^Dispatched$/ },
  },
  {
    route: 'POST /requests/:id/confirm',
    name: 'for a caller',
    setUp: onCaller('delivered'),
    fillIn: (app) => app.tap('Confirm received'),
    button: 'Confirm received',
    done: /^Closed$/,
    colleague: { change: ({ owner, request }) => act(owner, request, 'dispute', {}), told: /^Not delivered$/ },
  },
];

const bulk = (verb, result, role, fill?) => ({
  route: 'POST /requests/bulk',
  name: verb,
  async setUp(world) {
    const trip = await world.trip();
    const other = (await world.trip()).request;
    return { ...trip, other, as: await world[role](), options: desktop, path: role === 'admin' ? 'requests' : 'queue' };
  },
  async fillIn(app) {
    await app.tap('Select all', 'checkbox');
    await app.tap(verb);
    await fill?.(app);
  },
  button: new RegExp(`^${verb} \\d`),
  done: new RegExp(`\\d requests? ${result}`),
  colleague: {
    change: postponeIt,
    async kept({ as, desk, request, other }) {
      expect(await desk.read(request)).toMatchObject({ version: 2, status: 'pending', preferredDate: '2027-01-09' });
      expect((await as.read(other)).events.at(-1).action).toBe(verb.toLowerCase());
    },
  },
});

const inBulk = [
  bulk('Accept', 'accepted', 'clerk'),
  bulk('Reject', 'rejected', 'clerk', giveReason),
  bulk('Postpone', 'postponed', 'clerk', chooseDay),
  bulk('Reassign', 'reassigned', 'admin', chooseHydrant),
  bulk('Close', 'closed', 'admin', giveReason),
];

async function onFleet(world) {
  const desk = await world.clerk();
  return { as: desk, desk, path: 'fleet' };
}

/** A row of the fleet's list, where the form has closed. */
const listed = (words) => new RegExp(`^${words}$`);

const fleet = [
  {
    route: 'POST /fleet/tankers',
    setUp: onFleet,
    async fillIn(app) {
      await app.tap('Add tanker');
      await app.type('Number plate', 'JU-77');
    },
    button: 'Save',
    done: listed('JU-77'),
    colleague: {
      change: ({ desk }) => desk.ok('POST', '/fleet/tankers', { plateNo: 'JU 77', size: 2000 }),
      told: /already in the fleet/,
    },
  },
  {
    route: 'PATCH /fleet/tankers/:id',
    setUp: onFleet,
    async fillIn(app) {
      await app.tap(/^TK-/);
      await app.type('Number plate', 'JU-77');
    },
    button: 'Save',
    done: listed('JU-77'),
    colleague: {
      change: ({ desk }) => desk.ok('PATCH', `/fleet/tankers/${desk.crew.tanker.id}`, { plateNo: 'JU-88' }),
      told: /Someone else.*JU-88/,
    },
  },
  {
    route: 'PATCH /fleet/drivers/:id',
    name: 'to another hydrant',
    async setUp(world) {
      const desk = await world.clerk();
      const { id, hydrantId } = desk.crew.driver;
      return { as: await world.admin(), desk, path: `driver?id=${id}&hydrantId=${hydrantId}` };
    },
    fillIn: (app) => app.choose('Sakhi Hassan'),
    button: 'Save',
    done: 'Not in this fleet',
    colleague: {
      change: ({ world }) => world.trip('dispatched'),
      told: /R-100001/,
    },
  },
  {
    route: 'POST /fleet/drivers',
    setUp: onFleet,
    async fillIn(app) {
      await app.tab('Drivers');
      await app.tap('Add driver');
      await app.type("Driver's name", 'Gul Khan');
      await app.type("Driver's mobile", '0333 7654321');
    },
    button: 'Save',
    done: listed('Gul Khan'),
    colleague: {
      change: ({ desk }) => desk.ok('POST', '/fleet/drivers', { name: 'Gul Khan', phone: '+923337654321' }),
      told: /already in the fleet/,
    },
  },
  {
    route: 'PATCH /fleet/drivers/:id',
    setUp: onFleet,
    async fillIn(app, { desk }) {
      await app.tab('Drivers');
      await app.tap(new RegExp(`^${desk.crew.driver.name}`));
      await app.type("Driver's name", 'Gul Khan');
    },
    button: 'Save',
    done: listed('Gul Khan'),
    colleague: {
      change: ({ desk }) => desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { name: 'Sher Ali' }),
      told: /Someone else.*Sher Ali/,
    },
  },
];

export const writes = [...single, ...forCaller, ...inBulk, ...fleet];
