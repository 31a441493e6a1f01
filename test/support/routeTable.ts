// Every route, with a call that succeeds for whoever may make it.
import { pins } from './city';

export const callers = ['nobody', 'unregistered', 'owner', 'otherConsumer', 'staff', 'otherStaff'];

const open = (status) => Array(6).fill(status);
const anySession = (status) => [401, status, status, status, status, status];
const members = [401, 403, 200, 200, 200, 200];
const consumers = (status) => [401, 403, status, status, 403, 403];
const anyStaff = (status) => [401, 403, 403, 403, status, status];
const owner = (status = 200) => [401, 403, status, 404, 403, 403];
const ownStaff = [401, 403, 403, 403, 200, 404];
const bothParties = [401, 403, 200, 404, 200, 404];

const address = { label: 'Shop', text: 'Shop 4', ...pins.east };
const request =
  (status, body) =>
  async ({ trip }) => {
    const { request, desk } = await trip(status);
    return { id: request.id, body: { ...desk.crew.ids, ...body } };
  };
const complaint =
  (isResolved) =>
  async ({ owner, staff }) => {
    const { id } = (await owner.complain()).body;
    if (isResolved) await staff.ok('POST', `/complaints/${id}/resolve`, { text: 'Done' });
    return { id, body: { text: 'A few words' } };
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
      return { body: { mobile, code: world.providers.lastCode(mobile) } };
    },
  ],
  'POST /auth/sign-out': [anySession(204)],
  'GET /me': [anySession(200)],
  'GET /changes': [anySession(200), () => ({ query: { cursor: '1.0.a', wait: 'false' } })],
  'GET /geo/search': [anySession(200), () => ({ query: { q: 'clifton', source: 'city' } })],
  'POST /consumers': [
    [401, 201, 409, 409, 403, 403],
    () => ({ body: { name: 'Name', existingConsumerNo: '1', address } }),
  ],
  'PATCH /consumers/:id': [
    owner(),
    ({ owner }) => ({ id: owner.id, body: { name: 'Name', defaultAddressId: owner.defaultAddressId } }),
  ],
  'GET /addresses': [consumers(200)],
  'POST /addresses': [consumers(201), () => ({ body: address })],
  'PATCH /addresses/:id': [owner(), ({ owner }) => ({ id: owner.defaultAddressId, body: address })],
  'DELETE /addresses/:id': [owner(204), ({ owner }) => owner.ok('POST', '/addresses', address)],
  'GET /tariffs': [owner(), ({ owner }) => ({ query: { addressId: owner.defaultAddressId } })],
  'POST /quotes': [owner(), ({ owner }) => ({ body: { addressId: owner.defaultAddressId, tankerSize: 1000 } })],
  'POST /requests': [owner(201), async ({ owner }) => ({ body: await owner.booking({ note: 'Note' }) })],
  'GET /requests': [
    members,
    () => ({
      query: {
        ids: 'a',
        state: 'open',
        status: 'pending',
        date: '2027-01-05',
        q: '1',
        cursor: '1',
        limit: '5',
        order: 'oldest',
      },
    }),
  ],
  'GET /requests/:id': [bothParties, request('pending')],
  'POST /requests/:id/accept': [ownStaff, request('pending')],
  'POST /requests/:id/reject': [ownStaff, request('pending', { reason: 'No water' })],
  'POST /requests/:id/assign': [ownStaff, request('accepted')],
  'POST /requests/:id/dispatch': [ownStaff, request('accepted')],
  'POST /requests/:id/deliver': [ownStaff, request('dispatched')],
  'POST /requests/:id/cancel': [owner(), request('pending')],
  'POST /requests/:id/confirm': [owner(), request('delivered')],
  'POST /requests/:id/dispute': [owner(), request('delivered', { text: 'Nothing ever came' })],
  'GET /fleet': [anyStaff(200)],
  'POST /fleet/tankers': [
    anyStaff(201),
    ({ world }) => ({ body: { plateNo: world.newMobile(), size: 1000, active: true } }),
  ],
  'PATCH /fleet/tankers/:id': [
    ownStaff,
    ({ staff }) => ({ id: staff.crew.tanker.id, body: { plateNo: 'A-1', size: 1000, active: true } }),
  ],
  'POST /fleet/drivers': [anyStaff(201), ({ world }) => ({ body: { name: 'Name', phone: world.newMobile() } })],
  'PATCH /fleet/drivers/:id': [
    ownStaff,
    ({ staff, world }) => ({ id: staff.crew.driver.id, body: { name: 'Name', phone: world.newMobile() } }),
  ],
  'GET /complaints': [members, () => ({ query: { state: 'open', cursor: '1', ids: 'a' } })],
  'POST /complaints': [
    owner(201),
    async ({ trip }) => ({
      body: { category: 'late', text: 'It came very late', requestId: (await trip('pending')).request.id },
    }),
  ],
  'GET /complaints/:id': [bothParties, complaint()],
  'POST /complaints/:id/replies': [bothParties, complaint()],
  'POST /complaints/:id/resolve': [ownStaff, complaint()],
  'POST /complaints/:id/reopen': [owner(), complaint(true)],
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
};

/** The first of the callers for whom a route succeeds. */
export function senderOf(world, route, { owner, staff }) {
  return { owner, staff }[callers[routeTable[route][0].findIndex((status) => status < 300)]] ?? world.signIn();
}

/** Fresh records for one call of a route. */
export async function prepare(world, route) {
  const [owner, staff] = [await world.resident(), await world.clerk()];
  const trip = async (status) => ({ desk: staff, request: await staff.advance(await owner.book(), status) });
  const prepared = (await routeTable[route][1]?.({ world, owner, staff, trip })) ?? {};
  const [method, pattern] = route.split(' ');
  function send(who, { id, query, body } = prepared, headers) {
    const path = `${pattern.replace(':id', id)}?${new URLSearchParams(query)}`;
    return who.call(method, path, method === 'GET' ? undefined : body, headers);
  }
  return { owner, staff, prepared, send };
}
