// Every route, with a call that succeeds for whoever may make it.
import { box, pins, tariff, zone } from './city';

export const callers = ['nobody', 'unregistered', 'choosing', 'owner', 'otherConsumer', 'staff', 'otherStaff', 'admin'];

const open = (status) => Array(8).fill(status);
const anySession = (status) => [401, ...Array(7).fill(status)];
const members = [401, 403, 403, 200, 200, 200, 200, 200];
const anyStaff = (status) => [401, 403, 403, 403, 403, status, status, status];
const ownStaff = (status = 200) => [401, 403, 403, 403, 403, status, 404, status];
const allParties = [401, 403, 403, 200, 404, 200, 404, 200];
/** The consumer, or for them a clerk whose hydrant serves their address, or an admin. */
const forOwner = (status, otherStaff = 404) => [401, 403, 403, status, 404, status, otherStaff, status];
const ownerOrAdmin = (status) => [401, 403, 403, status, 404, 403, 403, status];
const admins = (status = 200) => [401, 403, 403, 403, 403, 403, 403, status];

const address = { label: 'Shop', text: 'Shop 4', ...pins.east };
const request =
  (status, body) =>
  async ({ trip }) => {
    const { request, desk } = await trip(status);
    return { id: request.id, body: { ...desk.crew.anyway, consumerId: request.consumerId, ...body } };
  };
const complaint =
  (isResolved, body = { text: 'A few words' }) =>
  async ({ owner, staff }) => {
    const { id } = (await owner.complain()).body;
    if (isResolved) await staff.ok('POST', `/complaints/${id}/resolve`, { text: 'Done' });
    return { id, body: { ...body, ...(isResolved && { consumerId: owner.id }) } };
  };

let count = 0;
async function onTheRoad({ world, owner, trip }) {
  const { desk, request } = await trip('dispatched');
  const { deliveryCode } = await owner.read(request);
  return { id: await world.tripToken(desk.crew.driver), body: { deliveryCode } };
}
async function claim({ world, owner }) {
  const number = `B${++count}`;
  await world.addRows({ number });
  await owner.ok('PATCH', `/consumers/${owner.id}`, { existingConsumerNo: number });
  return { id: owner.id, body: { approve: true } };
}
async function joining({ world, owner }) {
  // No day is open to this one consumer, and others can still book.
  await world.transact((trx) =>
    trx.updateTable('consumers').set({ notBefore: '2099-01-01' }).where('id', '=', owner.id).execute(),
  );
  return { quoteId: (await owner.quote()).body.quoteId, slot: 'evening', note: 'Note', consumerId: owner.id };
}
const period = { hydrantId: 'nipa', from: '2027-01-01', to: '2027-01-05' };
const handIn = ({ staff }) => ({ driverId: staff.crew.driver.id, amount: 500, note: 'Morning' });
const shape = () => zone('', box(67.1, 24.9, 67.2, 25)).geometry;
/** For each list of the city's, the body of a record that it does not have yet. */
const novel = {
  '/hydrants': () => ({
    code: `h${++count}`,
    name: 'Name',
    ...pins.desert,
    zoneIds: ['East'],
    dailyCapacity: 5,
    active: false,
  }),
  '/zones': () => ({ name: `Zone ${++count}`, shape: shape() }),
  '/tariffs': () =>
    tariff({ hydrantId: 'nipa', tankerSize: 5000 + ++count, effectiveFrom: '2099-01-01', withdrawn: false }),
  '/closures': () => ({ hydrantId: 'nipa', from: '2099-01-01', to: '2099-01-02', notice: 'Repairs' }),
  '/keys': () => ({ name: `Billing ${++count}`, role: 'auditor' }),
  '/staff': (world) => ({ name: 'Name', mobile: world.newMobile(), role: 'staff', hydrantId: 'nipa', active: true }),
};
const adding =
  (path) =>
  ({ world }) => ({ body: novel[path](world) });
/** A call on a record that an admin has just added, with these fields changed. */
const added =
  (path, changes) =>
  async ({ world }) => {
    const body = novel[path](world);
    const { id, version } = await (await world.admin()).ok('POST', path, body);
    return { id, body: { ...(changes && { ...body, ...changes }), version } };
  };

/** `[the status for each of the callers, the call]`. */
export const routeTable = {
  'GET /health': [open(200)],
  'GET /city': [open(200)],
  'GET /openapi.json': [open(200)],
  'POST /auth/otp': [open(204), ({ world }) => ({ body: { mobile: world.newMobile() } })],
  'POST /auth/verify': [
    open(200),
    async ({ world }) => {
      const mobile = world.newMobile();
      await world.nobody.post('/auth/otp', { mobile });
      return { body: { mobile, code: world.providers.lastCode(mobile), totp: '123456' } };
    },
  ],
  'POST /auth/choose': [
    [401, 422, 422, 200, 422, 403, 403, 403],
    ({ owner }) => ({ body: { consumerNo: owner.consumerNo } }),
  ],
  'POST /auth/sign-out': [anySession(204), () => ({ body: { everywhere: false } })],
  'GET /me': [anySession(200)],
  'GET /me/settings': [members],
  'PATCH /me/settings': [
    members,
    () => ({ body: { pushRequests: false, pushComplaints: true, optionalTexts: true, language: 'en' } }),
  ],
  'POST /device-tokens': [[401, 403, 403, ...Array(5).fill(204)], () => ({ body: { token: 'abc', platform: 'ios' } })],
  'GET /changes': [anySession(200), () => ({ query: { cursor: '1.0.a', wait: 'false' } })],
  'GET /geo/search': [anySession(200), () => ({ query: { q: 'clifton', source: 'city' } })],
  'POST /consumers': [
    [401, 201, 403, 409, 409, 201, 422, 201],
    ({ world }) => ({ body: { name: 'Name', existingConsumerNo: '1', address, mobile: world.newMobile() } }),
  ],
  'GET /consumers': [
    anyStaff(200),
    ({ owner }) => ({ query: { q: owner.mobile, link: 'claimed', ids: 'a', cursor: '1' } }),
  ],
  'GET /consumers/:id': [anyStaff(200), ({ owner }) => ({ id: owner.id })],
  'PATCH /consumers/:id': [
    ownerOrAdmin(200),
    ({ owner }) => ({
      id: owner.id,
      body: { name: 'Name', defaultAddressId: owner.defaultAddressId, existingConsumerNo: '1', mobile: owner.mobile },
    }),
  ],
  'DELETE /consumers/:id': [ownerOrAdmin(204), ({ owner }) => ({ id: owner.id })],
  'POST /consumers/:id/link': [ownStaff(), claim],
  'POST /consumers/:id/language': [
    anyStaff(200),
    async ({ world, owner }) => {
      await world.loadCity((city) => (city.languages = ['en', 'ur']));
      return { id: owner.id, body: { language: 'ur' } };
    },
  ],
  'POST /consumers/:id/sign-out': [admins(), async ({ world }) => ({ id: (await world.resident()).id })],
  'POST /consumers/:id/unlock': [admins(), ({ owner }) => ({ id: owner.id })],
  'POST /consumers/:id/suspend': [
    admins(),
    ({ owner }) => ({ id: owner.id, body: { reason: 'Resale', until: '2099-01-01' } }),
  ],
  'POST /consumers/:id/unsuspend': [
    admins(),
    async ({ world, owner }) => {
      await (await world.admin()).ok('POST', `/consumers/${owner.id}/suspend`, { reason: 'Resale' });
      return { id: owner.id };
    },
  ],
  'GET /addresses': [forOwner(200, 200), ({ owner }) => ({ query: { consumerId: owner.id } })],
  'POST /addresses': [forOwner(201, 422), ({ owner }) => ({ body: { ...address, consumerId: owner.id } })],
  'PATCH /addresses/:id': [
    forOwner(200),
    ({ owner }) => ({ id: owner.defaultAddressId, body: { ...address, consumerId: owner.id } }),
  ],
  'DELETE /addresses/:id': [
    forOwner(204),
    async ({ owner }) => ({ id: (await owner.ok('POST', '/addresses', address)).id, body: { consumerId: owner.id } }),
  ],
  'GET /tariffs': [
    forOwner(200),
    ({ owner }) => ({ query: { addressId: owner.defaultAddressId, hydrantId: 'nipa', consumerId: owner.id } }),
  ],
  'GET /days': [forOwner(200), ({ owner }) => ({ query: { addressId: owner.defaultAddressId, consumerId: owner.id } })],
  'POST /quotes': [
    forOwner(200),
    ({ owner }) => ({ body: { addressId: owner.defaultAddressId, tankerSize: 1000, consumerId: owner.id } }),
  ],
  'POST /requests': [
    forOwner(201, 409),
    async ({ owner }) => ({ body: await owner.booking({ note: 'Note', consumerId: owner.id }) }),
  ],
  'POST /waitlist': [forOwner(201, 409), async (people) => ({ body: await joining(people) })],
  'DELETE /waitlist/:id': [
    forOwner(204),
    async (people) => people.owner.ok('POST', '/waitlist', await joining(people)),
  ],
  'POST /waitlist/move': [
    admins(),
    async (people) => {
      await people.owner.ok('POST', '/waitlist', await joining(people));
      return { body: { fromHydrantId: 'nipa', hydrantId: 'hassan' } };
    },
  ],
  'GET /requests': [
    [401, 403, 403, 200, 200, 200, 404, 200],
    () => ({
      query: {
        ids: 'a',
        state: 'open',
        status: 'pending',
        date: '2027-01-05',
        from: '2027-01-01',
        to: '2027-01-09',
        hydrantId: 'nipa',
        q: '1',
        cursor: '1',
        limit: '5',
        order: 'oldest',
      },
    }),
  ],
  'GET /requests/counts': [
    [401, 403, 403, 403, 403, 200, 404, 200],
    () => ({ query: { hydrantId: 'nipa', date: '2027-01-05', slot: 'evening', tankerSize: '1000' } }),
  ],
  'GET /reports/summary': [
    [401, 403, 403, 403, 403, 200, 404, 200],
    () => ({ query: { hydrantId: 'nipa', from: '2027-01-01', to: '2027-01-05', by: 'driver' } }),
  ],
  'GET /reports/figure': [
    ownStaff(),
    () => ({ query: { ...period, figure: 'cashDue', by: 'owner', key: 'A', cursor: '9' } }),
  ],
  'GET /reports/trips': [ownStaff(), () => ({ query: period })],
  'GET /reports/complaints': [
    ownStaff(),
    () => ({ query: { ...period, by: 'driver', category: 'late', driverId: 'a' } }),
  ],
  'GET /reports/flags': [
    admins(),
    () => ({ query: { ...period, kind: 'unproven', staffId: 'a', driverId: 'a', requestId: 'a', isNew: 'true' } }),
  ],
  'POST /reports/flags/:id/review': [
    admins(),
    async ({ world, trip }) => {
      await trip('delivered');
      return { id: (await world.rows('flags')).at(-1).seq, body: { note: 'Asked the driver' } };
    },
  ],
  'GET /cash': [ownStaff(), () => ({ query: period })],
  'GET /cash/entries': [ownStaff(), () => ({ query: { ...period, figure: 'balance', driverId: 'a', cursor: '9' } })],
  'POST /cash': [ownStaff(201), (people) => ({ body: handIn(people) })],
  'POST /cash/:id/reverse': [
    ownStaff(),
    async (people) => ({
      id: (await people.staff.ok('POST', '/cash', handIn(people))).id,
      body: { reason: 'Typed twice' },
    }),
  ],
  'GET /trips/:token': [open(200), onTheRoad],
  'POST /trips/:token/deliver': [open(200), onTheRoad],
  'POST /trips/:token/fail': [
    open(200),
    async (people) => ({ ...(await onTheRoad(people)), body: { cause: 'no_access' } }),
  ],
  'GET /requests/:id': [allParties, request('pending')],
  'POST /requests/:id/accept': [ownStaff(), request('pending')],
  'POST /requests/:id/reject': [ownStaff(), request('pending', { reason: 'No water' })],
  'POST /requests/:id/assign': [ownStaff(), request('accepted')],
  'POST /requests/:id/dispatch': [ownStaff(), request('accepted')],
  'POST /requests/:id/deliver': [ownStaff(), request('dispatched')],
  'POST /requests/:id/fail': [ownStaff(), request('dispatched', { cause: 'nobody_home' })],
  'POST /requests/:id/rule': [admins(), request('delivered', { stands: false, reason: 'Never came' })],
  'GET /requests/:id/evidence': [admins(), request('delivered')],
  'POST /requests/:id/recall': [ownStaff(), request('dispatched', { reason: 'It broke down' })],
  'POST /requests/:id/cancel': [allParties, request('pending')],
  'POST /requests/:id/resend': [ownStaff(), request('accepted')],
  'POST /requests/:id/confirm': [allParties, request('delivered')],
  'POST /requests/:id/dispute': [allParties, request('delivered', { text: 'Nothing ever came' })],
  'GET /requests/:id/days': [allParties, request('pending')],
  'POST /requests/:id/postpone': [
    allParties,
    async (people) => {
      const preferredDate = (await people.owner.get('/city')).days.at(-1).date;
      return request('pending', { preferredDate, slot: 'morning', reason: 'No water' })(people);
    },
  ],
  'POST /requests/:id/reassign': [admins(), request('accepted', { hydrantId: 'hassan', reason: 'Pump', anyway: true })],
  'POST /requests/:id/correct': [allParties, request('pending', { addressText: 'House 2', note: 'Blue gate' })],
  'POST /requests/:id/urgent': [admins(), request('pending', { reason: 'A dialysis patient' })],
  'POST /requests/:id/close': [admins(), request('delivered', { reason: 'Stuck' })],
  'POST /requests/bulk': [
    anyStaff(200),
    async ({ trip }) => ({
      body: { action: 'reject', ids: [(await trip('pending')).request.id], versions: [1], reason: 'No water' },
    }),
  ],
  'GET /fleet': [ownStaff(), () => ({ query: { hydrantId: 'nipa' } })],
  'POST /fleet/tankers': [
    ownStaff(201),
    ({ world }) => ({ body: { plateNo: world.newMobile(), size: 1000, active: true, hydrantId: 'nipa' } }),
  ],
  'PATCH /fleet/tankers/:id': [
    ownStaff(),
    ({ staff }) => ({ id: staff.crew.tanker.id, body: { plateNo: 'A-1', size: 1000, active: true } }),
  ],
  'POST /fleet/tankers/:id/phone-secret': [ownStaff(), ({ staff }) => ({ id: staff.crew.tanker.id })],
  'GET /positions': [ownStaff(), () => ({ query: { hydrantId: 'nipa' } })],
  // A tracker's key may call it too, and nobody else who sends a token.
  'POST /positions': [
    [200, ...Array(7).fill(403)],
    async ({ staff }) => {
      const { phoneSecret } = await staff.ok('POST', `/fleet/tankers/${staff.crew.tanker.id}/phone-secret`);
      return { body: { id: phoneSecret, lat: 24.9, lon: 67.1 } };
    },
  ],
  'GET /requests/:id/position': [allParties, request('dispatched')],
  'POST /fleet/drivers': [
    ownStaff(201),
    ({ world }) => ({ body: { name: 'Name', phone: world.newMobile(), hydrantId: 'nipa' } }),
  ],
  'PATCH /fleet/drivers/:id': [
    ownStaff(),
    ({ staff, world }) => ({ id: staff.crew.driver.id, body: { name: 'Name', phone: world.newMobile() } }),
  ],
  'GET /complaints': [members, () => ({ query: { state: 'open', cursor: '1', ids: 'a', q: 'C-10001' } })],
  'POST /complaints': [
    forOwner(201),
    async ({ owner, trip }) => ({
      body: {
        consumerId: owner.id,
        category: 'late',
        text: 'It came very late',
        requestId: (await trip('pending')).request.id,
      },
    }),
  ],
  'GET /complaints/:id': [allParties, complaint()],
  'POST /complaints/:id/read': [[401, 403, 403, 200, 404, 200, 404, 403], complaint(false, { version: 1 })],
  'POST /complaints/:id/replies': [allParties, complaint()],
  'POST /complaints/:id/resolve': [ownStaff(), complaint()],
  'POST /complaints/:id/reopen': [allParties, complaint(true)],
  'POST /complaints/:id/reassign': [admins(), complaint(false, { hydrantId: 'hassan' })],
  'POST /complaints/:id/close': [admins(), complaint(false, { reason: 'Filed twice' })],
  'GET /metrics': [admins()],
  'GET /overview': [admins()],
  'GET /audit': [admins(), () => ({ query: { cursor: '9', limit: '5', ids: '1', q: 'nipa', kind: 'hydrant' } })],
  'GET /coverage': [admins(), () => ({ query: pins.east })],
  'PATCH /city': [
    admins(),
    () => ({
      body: {
        name: 'Name',
        timeZone: 'Asia/Karachi',
        currency: 'PKR',
        unit: 'gallons',
        helpline: '1334',
        bounds: { south: 24, west: 66, north: 26, east: 68 },
      },
    }),
  ],
  'GET /hydrants': [admins()],
  'POST /hydrants': [admins(201), adding('/hydrants')],
  'PATCH /hydrants/:id': [admins(), added('/hydrants', { name: 'Other' })],
  'GET /zones': [admins()],
  'POST /zones': [admins(201), adding('/zones')],
  'PATCH /zones/:id': [admins(), added('/zones', { shape: zone('', box(67, 24.9, 67.2, 25)).geometry })],
  'DELETE /zones/:id': [admins(204), added('/zones')],
  'POST /zones/import': [
    admins(),
    () => ({
      body: {
        text: JSON.stringify({ type: 'FeatureCollection', features: [zone('Ward', box(67, 24.9, 67.2, 25))] }),
        zoneName: 'name',
      },
    }),
  ],
  'POST /fleet/import': [
    ownStaff(),
    () => ({ query: { dryRun: 'false', hydrantId: 'nipa' }, body: `Plate,Size\nJU-${++count},1000` }),
  ],
  'POST /register/import': [admins(), () => ({ query: { dryRun: 'false' }, body: `Cons No,Name\n${++count},A` })],
  'POST /tariffs': [admins(201), adding('/tariffs')],
  'DELETE /tariffs/:id': [admins(204), added('/tariffs')],
  'GET /closures': [admins()],
  'POST /closures': [admins(201), adding('/closures')],
  'DELETE /closures/:id': [admins(204), added('/closures')],
  'GET /keys': [admins()],
  'POST /keys': [admins(201), adding('/keys')],
  'DELETE /keys/:id': [admins(204), added('/keys')],
  'GET /mobile-holders': [admins(), ({ owner }) => ({ query: { mobile: owner.mobile } })],
  'GET /staff': [admins()],
  'POST /staff': [admins(201), adding('/staff')],
  'PATCH /staff/:id': [admins(), added('/staff', { role: 'admin', resetTotp: true })],
};

/** The calls that add a record: its table, and a change that makes the call say something else. */
export const creates = {
  'POST /consumers': { table: 'consumers', other: { name: 'Other' } },
  'POST /addresses': { table: 'addresses', other: { label: 'Other' } },
  'POST /requests': { table: 'requests', other: { slot: 'morning' } },
  'POST /fleet/tankers': { table: 'tankers', other: { plateNo: 'OTHER' } },
  'POST /fleet/drivers': { table: 'drivers', other: { name: 'Other' } },
  'POST /complaints': { table: 'complaints', other: { text: 'Quite other words' } },
  'POST /complaints/:id/replies': { table: 'replies', other: { text: 'Other words' } },
  'POST /complaints/:id/resolve': { table: 'replies', other: { text: 'Other words' } },
  'POST /complaints/:id/reopen': { table: 'replies', other: { text: 'Other words' } },
  'POST /complaints/:id/close': { table: 'replies', other: { reason: 'Other words' } },
  'POST /hydrants': { table: 'hydrants', other: { code: 'other' } },
  'POST /zones': { table: 'zones', other: { name: 'Other' } },
  'POST /tariffs': { table: 'tariffs', other: { baseCharge: 1 } },
  'POST /closures': { table: 'closures', other: { notice: 'Other' } },
  'POST /waitlist': { table: 'waitlist', other: { slot: 'morning' } },
  'POST /cash': { table: 'ledger', other: { amount: 600 } },
  'POST /keys': { table: 'apiKeys', other: { name: 'Other' } },
  'POST /staff': { table: 'staff', other: { name: 'Other' } },
};

/** The first of the callers for whom a route succeeds. */
export function senderOf(world, route, { owner, staff }) {
  const first = callers[routeTable[route][0].findIndex((status) => status < 300)];
  if (first === 'nobody' && routeTable[route][0][1] === 403) return world.nobody;
  return first === 'admin' ? world.admin() : ({ owner, staff }[first] ?? world.signIn());
}

/** Fresh records for one call of a route. */
export async function prepare(world, route) {
  const [owner, staff] = [await world.resident(), await world.clerk()];
  const trip = async (status) => ({ desk: staff, request: await staff.advance(await owner.book(), status) });
  const prepared = (await routeTable[route][1]?.({ world, owner, staff, trip })) ?? {};
  const [method, pattern] = route.split(' ');
  function send(who, { id, query, body } = prepared, headers) {
    const path = `${pattern.replace(/:\w+/, id)}?${new URLSearchParams(query)}`;
    return who.call(method, path, method === 'GET' ? undefined : body, headers);
  }
  return { owner, staff, prepared, send };
}
