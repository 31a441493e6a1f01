import { expect, test } from 'vitest';
import { box, pins } from '../support/city';
import { refusal } from '../support/people';
import { prepare } from '../support/routeTable';
import { startWorld } from '../support/world';

const saying = (words, more) => refusal(409, 'changed', { message: expect.stringContaining(words), ...more });

test.each([
  ['consumers', ({ owner }) => [owner, `/consumers/${owner.id}`], { name: 'First' }, { name: 'Second' }],
  ['addresses', ({ owner }) => [owner, `/addresses/${owner.defaultAddressId}`], pins.west, { label: 'Shop' }],
  ['tankers', ({ desk }) => [desk, `/fleet/tankers/${desk.crew.tanker.id}`], { active: false }, { plateNo: 'JU-1' }],
  ['drivers', ({ desk }) => [desk, `/fleet/drivers/${desk.crew.driver.id}`], { active: false }, { name: 'Aslam' }],
])(
  '%s: a stale edit writes nothing, a repeat succeeds, and other fields are left alone',
  async (table, at, first, second) => {
    const world = await startWorld();
    const [who, path] = at({ owner: await world.resident(), desk: await world.clerk() });
    const edit = (fields, version) => who.call('PATCH', path, { ...fields, version });
    const saved = { status: 200, body: { ...first, version: 2 } };
    expect(await edit(first, 1)).toMatchObject(saved);

    const before = await world.rows(table);
    expect(await edit(second, 1)).toMatchObject(saying('Someone else', { version: 2 }));
    for (const version of [1, 2, 99, undefined]) expect(await edit(first, version)).toMatchObject(saved);
    expect(await world.rows(table)).toEqual(before);
    expect((await edit(second, 2)).body).toMatchObject({ ...first, ...second, version: 3 });
  },
);

test('a rejection typed while another clerk accepted is refused, and nobody is texted of it', async () => {
  const { desk, request } = await (await startWorld()).trip();
  const accepted = (await desk.act(request, 'accept', { version: request.version })).body;
  expect(accepted.version).toBe(request.version + 1);
  const reject = (version) => desk.act(request, 'reject', { reason: 'No water', version });
  expect(await reject(request.version)).toMatchObject(saying(request.requestNo, { version: accepted.version }));
  expect(await desk.read(request)).toEqual(accepted);
  expect((await reject(accepted.version)).body.status).toBe('rejected');
});

test('a crew picked on a stale screen replaces nobody, and its clerk hears who went', async () => {
  const { desk, request } = await (await startWorld()).trip('accepted');
  const [other, { version }] = [await desk.newCrew(), request];
  const sent = (await desk.act(request, 'dispatch', { ...desk.crew.anyway, version })).body;
  expect(await desk.act(request, 'dispatch', { ...other.anyway, version })).toMatchObject(
    saying(desk.crew.driver.name),
  );
  for (const pick of [other.ids, { driverId: other.driver.id }]) {
    expect(await desk.act(request, 'assign', { ...pick, version })).toMatchObject(refusal(409, 'changed'));
  }
  expect(await desk.read(request)).toEqual(sent);
});

test('an exact repeat of an action succeeds whatever its version, and adds no event or text', async () => {
  const world = await startWorld();
  const [owner, desk] = [await world.resident(), await world.clerk()];
  const delivery = ['accept', 'assign', 'dispatch', 'deliver'];
  for (const actions of [['cancel'], ['reject'], [...delivery, 'confirm'], [...delivery, 'dispute']]) {
    let request = await owner.book();
    for (const action of actions) {
      const who = ['cancel', 'confirm', 'dispute'].includes(action) ? owner : desk;
      const body = { ...desk.crew.anyway, reason: 'No water', text: 'Nothing ever came', version: request.version };
      expect((await who.act(request, action, body)).body.version, action).toBe(request.version + 1);
      request = await desk.read(request);
      expect((await who.act(request, action, body)).status, action).toBe(200);
      expect(await desk.read(request)).toEqual(request);
    }
  }
});

test('a repeat with another reason, or other words, is told what was saved', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip();
  await desk.act(request, 'reject', { reason: 'No water' });
  const again = { reason: 'Road shut', version: request.version };
  expect(await desk.act(request, 'reject', again)).toMatchObject(saying('"No water"'));
  expect((await desk.act(request, 'reject', { reason: 'Road shut' })).status).toBe(409);
  expect((await desk.read(request)).rejectReason).toBe('No water');

  const { owner, request: delivered } = await world.trip('delivered');
  const dispute = (text) => owner.act(delivered, 'dispute', { text, version: delivered.version });
  const savedId = (await dispute('Nothing ever came')).body.complaintId;
  expect(await dispute('It went next door')).toMatchObject(saying('"Nothing ever came"', { savedId }));
  expect(await world.rows('complaints')).toMatchObject([{ text: 'Nothing ever came' }]);
});

test('a quote booked again for another day is told the day that was saved', async () => {
  const owner = await (await startWorld()).resident();
  const booking = await owner.booking();
  const { id } = await owner.ok('POST', '/requests', booking);
  expect(await owner.post('/requests', { ...booking, preferredDate: '2027-01-07' })).toMatchObject(
    saying('evening of 2027-01-05', { savedId: id }),
  );
});

test('a complaint that has had a reply is not resolved from a stale screen', async () => {
  const world = await startWorld();
  const [owner, desk] = [await world.resident(), await world.clerk()];
  const { id, version } = (await owner.complain()).body;
  const replied = await owner.ok('POST', `/complaints/${id}/replies`, { text: 'Still dry', version });
  const resolve = (seen, text = 'Done') => desk.post(`/complaints/${id}/resolve`, { text, version: seen });
  expect(await resolve(version)).toMatchObject(refusal(409, 'changed', { version: version + 1 }));
  expect(await owner.get(`/complaints/${id}`)).toEqual(replied);

  const resolved = { status: 200, body: { status: 'resolved', version: version + 2 } };
  expect([await resolve(version + 1), await resolve(version + 1)]).toMatchObject([resolved, resolved]);
  expect(await resolve(version + 1, 'Refunded')).toMatchObject(refusal(409, 'changed'));
});

test("a consumer's reply to a resolved complaint puts it back among the hydrant's open ones", async () => {
  const world = await startWorld();
  const [owner, desk] = [await world.resident(), await world.clerk()];
  const { id } = (await owner.complain()).body;
  await desk.ok('POST', `/complaints/${id}/resolve`, { text: 'Done' });
  await owner.ok('POST', `/complaints/${id}/replies`, { text: 'Still dry' });
  expect((await desk.get('/complaints?state=open')).items).toMatchObject([
    { id, status: 'open', resolvedAt: null, replies: [{ text: 'Done' }, { text: 'Still dry' }] },
  ]);
});

test("a driver's phone, corrected after dispatch, reaches the resident by assign, once", async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('dispatched');
  const phone = '+923459999999';
  await desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { phone });
  for (let tries = 0; tries < 2; tries++) {
    expect((await desk.act(request, 'assign', { ...desk.crew.anyway, version: request.version })).status).toBe(200);
  }
  await world.runJobs();
  expect((await owner.read(request)).driverPhone).toBe(phone);
  expect(world.providers.textsAbout(request).filter((text) => text.includes(phone))).toHaveLength(1);
});

test('a deleted address stays deleted, and one that has changed is not deleted unseen', async () => {
  const world = await startWorld();
  const [owner, other] = [await world.resident(), await world.resident()];
  const path = `/addresses/${(await owner.ok('POST', '/addresses', { label: 'Shop', text: 'Shop 4', ...pins.east })).id}`;
  await owner.ok('PATCH', path, { label: 'Office' });
  expect(await owner.call('DELETE', path, { version: 1 })).toMatchObject(refusal(409, 'changed'));
  for (const version of [2, 2, 1]) expect((await owner.call('DELETE', path, { version })).status).toBe(204);
  expect((await other.call('DELETE', path)).status).toBe(404);
  expect((await owner.call('PATCH', path, { label: 'Back' })).status).toBe(404);
  expect((await owner.get('/addresses')).items).toMatchObject([{ label: 'Home' }]);
});

test.each([
  ['city', () => '/city', { name: 'First' }, { currency: 'PKR' }],
  ['hydrants', () => '/hydrants/nipa', { zoneIds: ['West'] }, { dailyCapacity: 5 }],
  [
    'zones',
    () => '/zones/East',
    { name: 'First' },
    { shape: { type: 'MultiPolygon', coordinates: [[box(67, 25, 67.1, 25.1)]] } },
  ],
  ['staff', (id) => `/staff/${id}`, { hydrantId: 'hassan' }, { name: 'Second' }],
])(
  "%s: an admin's stale edit writes nothing, a repeat succeeds, and other fields are left alone",
  async (table, at, first, second) => {
    const world = await startWorld();
    const admin = await world.admin();
    const path = at((await admin.get('/staff')).items.find(({ name }) => name === 'NIPA desk').id);
    const edit = (fields, version) => admin.patch(path, { ...fields, version });
    const saved = { status: 200, body: { ...first, version: 2 } };
    expect(await edit(first, 1)).toMatchObject(saved);

    const stored = () => Promise.all([table, 'audit', 'city'].map(world.rows));
    const before = await stored();
    expect(await edit(second, 1)).toMatchObject(saying('Someone else', { version: 2 }));
    for (const version of [1, 2, 99, undefined]) expect(await edit(first, version)).toMatchObject(saved);
    expect(await stored()).toEqual(before);
    expect((await edit(second, 2)).body).toMatchObject({ ...first, ...second, version: 3 });
  },
);

test.each(['zones', 'tariffs', 'closures'])(
  '%s: a delete can be repeated, and what never was is not found',
  async (table) => {
    const world = await startWorld();
    const [admin, { prepared, send }] = [await world.admin(), await prepare(world, `DELETE /${table}/:id`)];
    const count = (await world.rows(table)).length;
    // A closure is never edited, so it has no other version.
    if (table !== 'closures')
      expect(await send(admin, { ...prepared, body: { version: 9 } })).toMatchObject(saying('Someone else'));
    expect(
      [await send(admin), await send(admin), await send(admin, { id: 'none' })].map(({ status }) => status),
    ).toEqual([204, 204, 404]);
    expect(await world.rows(table)).toHaveLength(count - 1);
  },
);
