// The writes to the city, the imports, and what a desk does to a consumer's record.
import { expect } from 'vitest';
import { MINUTE } from '../../../domain/time';
import { asAdmin, disputedTrip, fillWaitlist, holds, wardZone } from '../adminScenes';
import { classes, pins, tariff } from '../city';
import { wrongCodes } from '../codes';

const SOMEONE_ELSE = /Someone else/;
const REMOVED = 'This has been removed';
const triangle = [
  [0.4, 0.2],
  [0.6, 0.2],
  [0.5, 0.5],
];

export async function pickDate(app, label, date) {
  await app.role('group', label).getByRole('button').click();
  await app.page.getByRole('dialog').getByRole('button', { name: date, exact: true }).click();
}

async function typeAll(app, fields) {
  for (const [label, value] of fields) await app.type(label, value);
}

/** Opens the question whose button makes the write. */
const opens = (button) => async (app) => {
  await app.tap(button);
  await app.page.getByRole('dialog').waitFor();
};
/** The screen shows the outcome by itself, so nothing is tried again. */
const waits = async () => {};

/** There a form hides its list, which so shows only once the form has closed. */
const onPhone = (path) => asAdmin(() => ({ path, options: {} }));

/** An admin at a desk, on a record that the colleague has added. */
const onAdded = (path, body, screen) =>
  asAdmin(async (_world, other) => {
    const { id } = await other.ok('POST', path, body);
    return { id, path: `${screen}?id=${id}` };
  });

const landhi = { code: 'landhi', name: 'Landhi', ...pins.outskirts, zoneIds: [], dailyCapacity: 50 };
const rise = (more) => tariff({ hydrantId: 'nipa', baseCharge: 2500, effectiveFrom: '2027-01-10', ...more });
const eid = { from: '2027-01-09', to: '2027-01-09', notice: 'Closed for Eid' };
const nightDesk = { name: 'Night desk', mobile: '0300 7770000', role: 'staff', hydrantId: 'nipa' };
const changesRise = {
  change: ({ other }) => other.ok('POST', '/tariffs', rise({ baseCharge: 2600 })),
  told: SOMEONE_ELSE,
};

const city = [
  {
    route: 'PATCH /city',
    setUp: asAdmin('city'),
    fillIn: (app) => app.type(/^Helpline/, '1334'),
    button: 'Save',
    done: 'Saved.',
    colleague: { change: ({ other }) => other.ok('PATCH', '/city', { helpline: '1339' }), told: SOMEONE_ELSE },
  },
  {
    route: 'POST /hydrants',
    setUp: asAdmin('hydrant'),
    fillIn: (app) =>
      typeAll(app, [
        ['Name', 'Landhi East'],
        ['Code', 'landhi'],
        ['Requests a day', '300'],
        [/coordinates/, '24.84, 67.27'],
      ]),
    button: 'Save',
    done: 'Saved.',
    colleague: { change: ({ other }) => other.ok('POST', '/hydrants', landhi), told: 'Landhi has this code' },
  },
  {
    route: 'PATCH /hydrants/:id',
    setUp: asAdmin('hydrant?id=nipa'),
    fillIn: (app) => app.type('Requests a day', '300'),
    button: 'Save',
    done: 'Saved.',
    colleague: {
      change: ({ other }) => other.ok('PATCH', '/hydrants/nipa', { dailyCapacity: 50 }),
      told: SOMEONE_ELSE,
    },
  },
  {
    route: 'POST /zones',
    setUp: onPhone('zone'),
    async fillIn(app) {
      await app.type('Name', 'Ward 7');
      for (const [x, y] of triangle) await app.tapMap(x, y);
      await app.sees('3 corners');
    },
    button: 'Save',
    done: 'Draw a zone',
    colleague: {
      change: ({ other }) => other.ok('POST', '/zones', wardZone('Ward 7')),
      told: 'Another zone has this name',
    },
  },
  {
    route: 'PATCH /zones/:id',
    setUp: onAdded('/zones', wardZone('Ward'), 'zone'),
    fillIn: (app) => app.type('Name', 'Ward 7'),
    button: 'Save',
    done: 'Ward 7',
    colleague: { change: ({ other, id }) => other.ok('PATCH', `/zones/${id}`, { name: 'Ward 8' }), told: SOMEONE_ELSE },
  },
  {
    route: 'DELETE /zones/:id',
    setUp: onAdded('/zones', wardZone('Ward'), 'zone'),
    fillIn: opens('Delete zone'),
    button: 'Delete zone',
    again: waits,
    done: REMOVED,
    colleague: { change: ({ other, id }) => other.ok('PATCH', `/zones/${id}`, { name: 'Ward 8' }), told: SOMEONE_ELSE },
  },
  {
    route: 'POST /tariffs',
    name: 'from today',
    setUp: onPhone('tariffs'),
    async fillIn(app) {
      await app.tap(/NIPA.*1,000 gallons/);
      await app.type('Base charge', '2200');
      await opens('Save')(app);
    },
    button: 'Change it now',
    again: (app) => app.tap('Save'),
    done: 'Past (1)',
    colleague: {
      change: ({ other }) => other.ok('POST', '/tariffs', rise({ effectiveFrom: '2027-01-04' })),
      told: SOMEONE_ELSE,
    },
  },
  {
    route: 'POST /tariffs',
    name: 'moved to another day',
    setUp: onAdded('/tariffs', rise(), 'tariff'),
    async fillIn(app) {
      await pickDate(app, 'Starts on', 'Wed 20 Jan 2027');
      await app.tab('Scheduled (1)');
    },
    button: 'Save',
    done: /^Wed 20 Jan 2027$/,
    colleague: {
      change: ({ other, id }) => other.ok('POST', '/tariffs', rise({ id, effectiveFrom: '2027-01-15' })),
      told: SOMEONE_ELSE,
    },
  },
  {
    route: 'DELETE /tariffs/:id',
    setUp: onAdded('/tariffs', rise(), 'tariff'),
    fillIn: opens('Delete tariff'),
    button: 'Delete tariff',
    again: waits,
    done: REMOVED,
    colleague: changesRise,
  },
  {
    route: 'POST /closures',
    setUp: asAdmin('closure'),
    fillIn: (app) => app.type('Notice', 'Repairs'),
    button: 'Save',
    done: 'Remove closure',
    colleague: {
      change: ({ other }) => other.ok('POST', '/closures', eid),
      kept: holds('closures', 'notice', ['Repairs', eid.notice]),
    },
  },
  {
    route: 'DELETE /closures/:id',
    setUp: onAdded('/closures', eid, 'closure'),
    fillIn: opens('Remove closure'),
    button: 'Remove closure',
    again: waits,
    done: REMOVED,
    colleague: { change: ({ other, id }) => other.ok('DELETE', `/closures/${id}`), told: 'No closures ahead' },
  },
  {
    route: 'POST /staff',
    setUp: asAdmin('member'),
    async fillIn(app) {
      await typeAll(app, [
        ['Name', 'Second deputy'],
        ['Mobile', nightDesk.mobile],
      ]);
      await app.choose('Administrator');
    },
    button: 'Save',
    done: 'the answer that held their QR code was lost',
    colleague: { change: ({ other }) => other.ok('POST', '/staff', nightDesk), told: "That is Night desk's mobile" },
  },
  {
    route: 'PATCH /staff/:id',
    name: 'edited',
    setUp: onAdded('/staff', nightDesk, 'member'),
    fillIn: (app) => app.type('Name', 'Evening desk'),
    button: 'Save',
    done: 'Evening desk',
    colleague: {
      change: ({ other, id }) => other.ok('PATCH', `/staff/${id}`, { name: 'Day desk' }),
      told: SOMEONE_ELSE,
    },
  },
  {
    route: 'PATCH /staff/:id',
    name: 'given a new second factor',
    setUp: onAdded('/staff', { ...nightDesk, role: 'admin' }, 'member'),
    fillIn: opens('New second factor'),
    button: 'New second factor',
    again: waits,
    done: 'the answer that held their QR code was lost',
    colleague: {
      change: ({ other, id }) => other.ok('PATCH', `/staff/${id}`, { resetTotp: true }),
      told: SOMEONE_ELSE,
    },
  },
];

const listsClasses = { city: (city) => (city.classes = classes) };
const rationsShops = {
  change: ({ other }) =>
    other.ok('PATCH', '/city', {
      classes: classes.map((one) => (one.code === 'shop' ? { ...one, daysBetween: 9 } : one)),
    }),
  told: SOMEONE_ELSE,
};
const billing = { name: 'Billing', role: 'agent' };

const shares = [
  {
    route: 'PATCH /city',
    name: 'with a new class',
    world: listsClasses,
    setUp: onPhone('class'),
    fillIn: (app) =>
      typeAll(app, [
        ['Name', 'Mosque'],
        ['Code', 'mosque'],
      ]),
    button: 'Save',
    done: 'Add class',
    colleague: {
      change: rationsShops.change,
      kept: async ({ other }) =>
        expect((await other.get('/city')).classes.map(({ daysBetween }) => daysBetween)).toEqual([3, 9, 0, 0]),
    },
  },
  {
    route: 'PATCH /city',
    name: 'with a new ration',
    world: listsClasses,
    setUp: onPhone('class?id=shop'),
    fillIn: (app) => app.type('Days between loads', '5').then(() => opens('Save')(app)),
    button: 'Change it now',
    again: (app) => app.tap('Save'),
    done: 'Add class',
    colleague: rationsShops,
  },
  {
    route: 'POST /waitlist/move',
    setUp: asAdmin((world) => fillWaitlist(world, [1000]).then(() => ({ path: 'move-waiting-list/nipa' }))),
    fillIn: (app) => app.choose('Sakhi Hassan'),
    button: 'Move the waiting list',
    done: 'Nobody is waiting at this hydrant now',
    colleague: {
      change: ({ other }) => other.ok('POST', '/waitlist/move', { fromHydrantId: 'nipa', hydrantId: 'hassan' }),
      told: 'Nobody is waiting at this hydrant now',
    },
  },
  {
    route: 'POST /keys',
    setUp: asAdmin('key'),
    fillIn: (app) => app.type('Name', billing.name).then(() => app.choose(/^Agent/)),
    button: 'Save',
    done: 'the answer that held its token was lost',
    colleague: { change: ({ other }) => other.ok('POST', '/keys', billing), told: /key has this name/i },
  },
  {
    route: 'DELETE /keys/:id',
    setUp: onAdded('/keys', billing, 'key'),
    fillIn: opens('Remove key'),
    button: 'Remove key',
    again: waits,
    done: REMOVED,
    colleague: { change: ({ other, id }) => other.ok('DELETE', `/keys/${id}`), told: 'No keys' },
  },
];

/** An admin on a consumer's record. `prepare` may change the consumer first. */
const onConsumer = ({ screen = '', prepare } = {}) =>
  asAdmin(async (world, other) => {
    await world.addRows({ number: 'B1' }, { number: 'B2' });
    const owner = await world.resident({ name: 'Amina Khan', existingConsumerNo: 'B1' });
    await prepare?.({ world, other, owner });
    return { owner, path: `consumers/${owner.id}${screen}` };
  });

const renames = ({ other, owner }) => other.ok('PATCH', `/consumers/${owner.id}`, { name: 'Amina Shah' });
const keepsRenaming = { change: renames, kept: holds('consumers', 'name', ['Amina Shah']) };

const suspends =
  (reason) =>
  ({ other, owner }) =>
    other.ok('POST', `/consumers/${owner.id}/suspend`, { reason });

async function lockOut({ world, owner: { mobile } }) {
  await world.pass(5 * MINUTE);
  await world.nobody.ok('POST', '/auth/otp', { mobile });
  for (const code of wrongCodes(5, world.providers.lastCode(mobile)))
    await world.nobody.post('/auth/verify', { mobile, code });
}

const onClaim = async (world) => {
  const { owner } = await onConsumer()(world);
  return { as: await world.clerk(), owner, path: `claims/${owner.id}` };
};
const correctsClaim = {
  change: ({ owner }) => owner.ok('PATCH', `/consumers/${owner.id}`, { existingConsumerNo: 'B2' }),
  told: SOMEONE_ELSE,
};

const consumers = [
  {
    route: 'POST /consumers',
    name: 'for a caller',
    setUp: async (world) => ({ as: await world.clerk(), path: 'new-caller' }),
    async fillIn(app) {
      await typeAll(app, [
        ["Caller's mobile", '0345 1112233'],
        ["Caller's name", 'Chand Bibi'],
        ['Address', 'Flat 3, Rabia City'],
      ]);
      await app.pinBySearch('Gulshan-e-Iqbal');
    },
    button: 'Register caller',
    done: 'Has never signed in',
    colleague: { change: ({ world }) => world.resident({ mobile: '+923451112233' }), told: /already/ },
  },
  {
    route: 'PATCH /consumers/:id',
    name: 'to another mobile',
    setUp: onConsumer({ screen: '/mobile' }),
    fillIn: (app) => app.type('New mobile', '0345 1112233'),
    button: 'Change mobile',
    done: '+923451112233',
    colleague: {
      change: ({ other, owner }) => other.ok('PATCH', `/consumers/${owner.id}`, { mobile: '0345 9998877' }),
      told: SOMEONE_ELSE,
    },
  },
  {
    route: 'PATCH /consumers/:id',
    name: 'to another class',
    world: listsClasses,
    setUp: onConsumer({ screen: '/class' }),
    fillIn: (app) => app.choose(/^Hospital/),
    button: 'Save',
    done: 'Given by an administrator',
    colleague: {
      change: ({ other, owner }) => other.ok('PATCH', `/consumers/${owner.id}`, { class: 'shop' }),
      told: SOMEONE_ELSE,
    },
  },
  {
    route: 'POST /consumers/:id/suspend',
    setUp: onConsumer(),
    fillIn: (app) => app.tap('Suspend').then(() => app.type('Reason', 'Sold the water')),
    button: 'Suspend consumer',
    done: 'Lift suspension',
    colleague: { change: suspends('Unpaid bills'), told: SOMEONE_ELSE },
  },
  {
    route: 'POST /consumers/:id/unsuspend',
    setUp: onConsumer({ prepare: suspends('Sold the water') }),
    fillIn: opens('Lift suspension'),
    button: 'Lift it',
    again: waits,
    done: 'The suspension is lifted',
    colleague: { change: suspends('Unpaid bills'), told: SOMEONE_ELSE },
  },
  {
    route: 'DELETE /consumers/:id',
    name: 'by an admin',
    setUp: onConsumer(),
    fillIn: opens('Delete account'),
    button: 'Delete for good',
    again: waits,
    done: 'Deleted account',
    colleague: { change: renames, told: SOMEONE_ELSE },
  },
  ...['Approve', 'Refuse'].map((button) => ({
    route: 'POST /consumers/:id/link',
    name: button,
    setUp: onClaim,
    fillIn: opens(button),
    button,
    again: waits,
    done: button === 'Approve' ? /^Verified$/ : /^Refused$/,
    colleague: correctsClaim,
  })),
  {
    route: 'POST /consumers/:id/link',
    name: 'Unlink',
    setUp: onConsumer({
      prepare: ({ other, owner }) => other.ok('POST', `/consumers/${owner.id}/link`, { approve: true }),
    }),
    fillIn: opens('Unlink bill number'),
    button: 'Unlink',
    again: waits,
    done: /^Refused$/,
    colleague: { change: renames, told: SOMEONE_ELSE },
  },
  {
    route: 'POST /consumers/:id/language',
    world: { city: (city) => (city.languages = ['en', 'ur']) },
    setUp: onConsumer(),
    fillIn: (app) => app.sees('Amina Khan'),
    button: ['Urdu', 'radio'],
    done: 'Amina Khan',
    colleague: { none: 'There are two languages, so a colleague can only make the same choice.' },
  },
  {
    route: 'POST /consumers/:id/sign-out',
    setUp: onConsumer(),
    fillIn: opens('Sign out everywhere'),
    button: 'Sign them out',
    again: (app) => app.tap('Sign out everywhere').then(() => app.tap('Sign them out')),
    done: 'They are signed out on every device',
    colleague: keepsRenaming,
  },
  {
    route: 'POST /consumers/:id/unlock',
    setUp: onConsumer({ prepare: lockOut }),
    fillIn: (app) => app.sees('Wrong codes have locked this mobile'),
    button: 'Lift the lock',
    again: waits,
    done: 'The lock is lifted',
    colleague: keepsRenaming,
  },
];

const onComplaint = asAdmin(async (world) => {
  const owner = await world.resident();
  const { id } = (await owner.complain()).body;
  return { owner, id, path: `complaints/${id}` };
});
const residentWrites = {
  change: ({ owner, id }) => owner.ok('POST', `/complaints/${id}/replies`, { text: 'It has still not come.' }),
  told: SOMEONE_ELSE,
};

const complaints = [
  {
    route: 'POST /complaints/:id/reassign',
    setUp: onComplaint,
    fillIn: (app) => app.tap('Reassign').then(() => app.choose('Sakhi Hassan')),
    button: 'Reassign complaint',
    done: 'The tanker came hours late.',
    colleague: residentWrites,
  },
  {
    route: 'POST /complaints/:id/close',
    setUp: onComplaint,
    fillIn: (app) => app.tap('Close').then(() => app.type('Reason', 'Filed twice')),
    button: 'Close complaint',
    done: 'takes no replies',
    colleague: residentWrites,
  },
];

const oversight = [
  {
    route: 'POST /requests/:id/rule',
    setUp: asAdmin(async (world) => {
      const { request } = await disputedTrip(world);
      return { id: request.id, path: `rulings/${request.id}` };
    }),
    fillIn: (app) => app.choose(/^Void it/).then(() => app.type('Reason', 'The tracker shows it elsewhere')),
    button: 'Save ruling',
    done: 'Head office ruled on it',
    colleague: {
      change: ({ other, id }) => other.ok('POST', `/requests/${id}/rule`, { stands: true, reason: 'A guard saw it' }),
      told: 'Deputy ruled on it',
    },
  },
  {
    route: 'POST /reports/flags/:id/review',
    setUp: asAdmin(async (world, other) => {
      await world.trip('delivered');
      const [{ id, requestId }] = (await other.get('/reports/flags')).items;
      return { id, path: `flags/${requestId}/${id}` };
    }),
    fillIn: (app) => app.type('What you found', 'The consumer has the water'),
    button: 'Mark as looked into',
    done: 'Looked into by Head office',
    colleague: {
      change: ({ other, id }) => other.ok('POST', `/reports/flags/${id}/review`, { note: 'Spoke to the desk' }),
      told: 'Looked into by Deputy',
    },
  },
];

export const writes = [...city, ...shares, ...consumers, ...complaints, ...oversight];
