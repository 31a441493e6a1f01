import { expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { HASSAN_DESK, pins } from '../support/city';
import { follow, settled } from '../support/follower';
import { caller, refusal } from '../support/people';
import { north, phoneOf } from '../support/trackers';
import { startWorld } from '../support/world';

const FORM = { 'content-type': 'application/x-www-form-urlencoded' };
const iso = (time) => new Date(time).toISOString();

/** A request whose tanker left a minute ago, with a phone in its cab. */
async function onTheRoad(options) {
  const world = await startWorld(options);
  const trip = await world.trip('dispatched');
  const phone = await phoneOf(world, trip.desk);
  await world.pass(MINUTE);
  const position = async (request = trip.request, who = trip.desk) =>
    (await who.get(`/requests/${request.id}/position`)).position;
  return { world, ...trip, phone, position };
}

/** What a Traccar server forwards, with some of the fields that are of no use here. */
const forwarded = (device, { lat, lng }, fixTime, more) => ({
  position: {
    protocol: 'gt06',
    network: null,
    latitude: lat,
    longitude: lng,
    fixTime,
    accuracy: 0,
    valid: true,
    ...more,
  },
  device: { id: 7, attributes: {}, status: 'online', phone: null, ...device },
});

async function everythingStored({ ctx, rows }) {
  const tables = await ctx.db.introspection.getTables();
  return JSON.stringify(await Promise.all(tables.map(({ name }) => rows(name))));
}

test("each of Traccar Client's and a Traccar server's formats moves the tanker", async () => {
  const { world, owner, desk, request, phone, position } = await onTheRoad();
  const { nobody } = world;
  const server = await world.key('tracker');
  const { id: tankerId, plateNo } = desk.crew.tanker;
  await desk.ok('PATCH', `/fleet/tankers/${tankerId}`, { trackerId: '864893031234567' });
  const id = phone.secret;
  const query = ({ lat, lng }, more) => String(new URLSearchParams({ lat, lon: lng, accuracy: 12.5, ...more }));
  const inKarachi = (at) => iso(at + 5 * HOUR).replace('Z', '+05:00');
  const formats = {
    'a GET in seconds': (to, at) => nobody.call('GET', `/positions?${query(to, { id, timestamp: at / 1000 })}`),
    'a POST in milliseconds, with an empty form': (to, at) =>
      nobody.post(`/positions?${query(to, { deviceid: id, timestamp: at, batt: 80 })}`, '', FORM),
    'a form in ISO': (to, at) => nobody.post('/positions', query(to, { id, timestamp: iso(at) }), FORM),
    'a bare + in the offset': (to, at) => nobody.post(`/positions?${query(to, { id })}&timestamp=${inKarachi(at)}`),
    'a space for the T': (to, at) =>
      nobody.post(`/positions?${query(to, { id, timestamp: iso(at).slice(0, 19).replace('T', ' ') })}`),
    'a secret typed in capitals': (to, at) =>
      nobody.post(`/positions?${query(to, { id: `${id.toUpperCase()} `, timestamp: at, accuracy: '' })}`),
    JSON: ({ lat, lng }, at) =>
      nobody.post('/positions', {
        device_id: id,
        location: { timestamp: iso(at), coords: { latitude: lat, longitude: lng, accuracy: 4 }, is_moving: true },
      }),
    'forwarded by identifier': (to, at) =>
      server.post('/positions', forwarded({ uniqueId: '864893031234567', name: 'Hino' }, to, inKarachi(at))),
    'forwarded by a name that is the plate': (to, at) =>
      server.post(
        '/positions',
        forwarded(
          { uniqueId: '99', name: plateNo.toLowerCase().replace('-', ' ') },
          to,
          iso(at).replace('Z', '+0000'),
          {
            accuracy: null,
          },
        ),
      ),
  };
  for (const [index, [format, send]] of Object.entries(formats).entries()) {
    await world.pass(10 * SECOND);
    const km = 12 - index;
    const at = world.ctx.now() - 3 * SECOND;
    expect.soft((await send(north(km * 1000), at)).status, format).toBe(200);
    expect
      .soft(await position(request, owner), format)
      .toEqual({ ...north(km * 1000), at: iso(at), ageSeconds: 3, km });
  }
  await nobody.ok('POST', `/positions?${query(north(2100), { id })}`);
  expect(await position(), 'with no time').toMatchObject({ km: 2.1, at: iso(world.ctx.now()) });
});

test('a late burst counts toward the nearest approach, and neither it nor a repeat moves the tanker back', async () => {
  const { world, desk, request, phone, position } = await onTheRoad();
  await world.pass(20 * MINUTE);
  const now = world.ctx.now();
  await phone.report(north(3000));
  const burst = [2000, 40, 900, 40].map((metres) => [north(metres), { at: now - 2 * MINUTE - metres * 100 }]);
  await Promise.all(burst.map((fix) => phone.report(...fix)));
  await phone.report(north(3000));
  expect(await position()).toEqual({ ...north(3000), at: iso(now), ageSeconds: 0, km: 3 });
  await desk.advance(request, 'delivered');
  expect((await desk.read(request)).nearestMetres).toBe(40);
});

test('a fix that cannot be trusted is answered with success, and passed over', async () => {
  const { world, desk, request, phone, position } = await onTheRoad();
  const now = world.ctx.now();
  const server = await world.key('tracker');
  await phone.report(north(5000), { accuracy: 200 });
  await phone.report(north(10), { at: now + HOUR });
  await phone.report(north(10), { at: now - 2 * MINUTE });
  await phone.report(north(10), { accuracy: 201 });
  await phone.report({ lat: 0, lng: 0 });
  for (const timestamp of ['0', `-${'9'.repeat(30)}`, '9'.repeat(30), '1980-01-06T00:00:00Z'])
    await phone.report(north(10), { timestamp });
  const device = { uniqueId: desk.crew.tanker.plateNo };
  await server.ok('POST', '/positions', forwarded(device, north(10), iso(now), { valid: false }));
  expect(await position()).toMatchObject({ km: 5, at: iso(now) });

  await phone.report(north(4000), { at: now + 20 * SECOND });
  expect(await position(), 'a clock a little ahead').toMatchObject({ km: 4, at: iso(now) });
  await desk.advance(request, 'delivered');
  expect((await desk.read(request)).nearestMetres).toBe(4000);
});

test('junk, a wrong secret and a wrong key are refused, and no log holds a secret or a position', async () => {
  const { world, owner, desk, phone, position } = await onTheRoad();
  const { nobody } = world;
  const server = await world.key('tracker');
  const { plateNo } = desk.crew.tanker;
  const id = phone.secret;
  const place = 'lat=24.98765&lon=67.12345';
  const queries = [
    ...['', `id=${id}`, place, `id=&${place}`, `id=${'0'.repeat(20)}&${place}`, `id=${plateNo}&${place}`],
    ...['lat=&lon=', 'lat=91&lon=67', 'lat=NaN&lon=67', 'lat=24&lat=25&lon=67', `${place}&timestamp=noon`].map(
      (rest) => `id=${id}&${rest}`,
    ),
  ];
  for (const query of queries)
    expect.soft(await nobody.post(`/positions?${query}`), query).toMatchObject(refusal(400, 'bad_position'));
  for (const body of ['null', '[]', '"text"', { device_id: id }, { device_id: id, location: { coords: {} } }])
    expect.soft((await nobody.post('/positions', body)).status, JSON.stringify(body)).toBe(400);

  const byPlate = forwarded({ uniqueId: plateNo }, north(10), iso(world.ctx.now()));
  const senders = [nobody, caller(world.url, 'tanker_wrong'), owner, desk, await world.key('auditor')];
  const answers = await Promise.all(senders.map((who) => who.post('/positions', byPlate)));
  expect(answers.map(({ status }) => status)).toEqual([400, 401, 403, 403, 403]);
  for (const uniqueId of ['a bus', '', '-', 'a\u0000b'])
    await server.ok('POST', '/positions', forwarded({ uniqueId }, north(10), iso(world.ctx.now())));
  expect(await position()).toBeNull();

  await nobody.ok('GET', `/positions?id=${id}&${place}`);
  expect(await position()).toMatchObject({ lat: 24.98765 });
  const log = world.logs.join('');
  expect(log).toContain('/positions');
  for (const kept of [id, server.token, '24.98', '67.12']) expect(log).not.toContain(kept);
});

test("a secret moves only its own tanker, which only that request's resident and staff see", async () => {
  const { world, owner, desk, request, phone, position } = await onTheRoad();
  const neighbour = await world.trip('accepted');
  const crew = await desk.newCrew();
  await desk.act(neighbour.request, 'assign', crew.ids);
  const otherPhone = await phoneOf(world, desk, crew.tanker);
  await otherPhone.report(north(7000));
  await phone.report(north(2000));
  expect(await position(neighbour.request, neighbour.owner), 'before it leaves').toBeNull();

  await desk.act(neighbour.request, 'dispatch', crew.anyway);
  const listed = async (who, query = '') =>
    (await who.get(`/positions${query}`)).items.map(({ plateNo, position }) => [plateNo, position?.km]);
  expect(await listed(desk)).toEqual([
    [desk.crew.tanker.plateNo, 2],
    [crew.tanker.plateNo, undefined],
  ]);
  await otherPhone.report(north(6000));
  expect((await position(request, owner)).km).toBe(2);
  expect((await position(neighbour.request, neighbour.owner)).km).toBe(6);

  const elsewhere = await world.clerk(HASSAN_DESK);
  for (const who of [neighbour.owner, elsewhere])
    expect((await who.call('GET', `/requests/${request.id}/position`)).status).toBe(404);
  const outsiders = [world.nobody, owner, await world.key('tracker'), await world.member('agent')];
  const answers = await Promise.all(outsiders.map((who) => who.call('GET', '/positions')));
  expect(answers.map(({ status }) => status)).toEqual([401, 403, 403, 403]);
  expect(await listed(elsewhere)).toEqual([]);
  expect(await listed(await world.admin())).toHaveLength(2);
  expect(await listed(await world.admin(), '?hydrantId=hassan')).toEqual([]);
  expect([(await desk.get('/me')).hasTrackers, (await elsewhere.get('/me')).hasTrackers]).toEqual([true, undefined]);

  await desk.ok('POST', `/requests/${neighbour.request.id}/assign`, (await desk.newCrew()).anyway);
  await otherPhone.report(north(5000));
  expect(await position(neighbour.request), 'once another tanker has taken over').toBeNull();
  await phoneOf(world, desk);
  await expect(phone.report(north(1000)), 'a secret that was replaced').rejects.toThrow('400');
});

test.each([
  ['deliver', {}],
  ['fail', { cause: 'breakdown' }],
  ['recall', { reason: 'Sent by mistake' }],
])('after %s only metres are left of a trip, and a tanker that is not out is not followed', async (action, body) => {
  const { world, owner, desk, request, phone, position } = await onTheRoad();
  const onTrip = north(1234);
  const afterwards = north(777);
  await phone.report(onTrip);
  expect(await everythingStored(world)).toContain(String(onTrip.lat));
  await desk.ok('POST', `/requests/${request.id}/${action}`, body);
  await world.pass(2 * MINUTE);
  await phone.report(afterwards);

  expect(await position(request, owner)).toBeNull();
  const stored = await everythingStored(world);
  for (const kept of [onTrip.lat, afterwards.lat, phone.secret]) expect(stored).not.toContain(String(kept));
  expect(await world.rows('trips')).toMatchObject([{ nearestMetres: 1234 }]);
  expect((await desk.get('/fleet')).tankers).toMatchObject([{ reportedAt: iso(world.ctx.now()) }]);
});

test('coming within 1 km sends one push, and no fix wakes the change feed', async () => {
  const { world, owner, desk, request, phone } = await onTheRoad({ push: true });
  await owner.ok('POST', '/device-tokens', { token: 'phone', platform: 'android' });
  await world.pass(10 * MINUTE);
  await settled(world.ctx);
  const feeds = await Promise.all([owner, desk, await world.admin()].map(follow));
  const logged = (await world.rows('changes')).length;
  async function pushesAfter(...fix) {
    await phone.report(...fix);
    await world.pass(SECOND);
    return world.providers.pushes.length;
  }
  expect(await pushesAfter(north(500), { at: world.ctx.now() - 6 * MINUTE }), 'a stale fix').toBe(0);
  expect(await pushesAfter(north(1010))).toBe(0);
  expect(await pushesAfter(north(990))).toBe(1);
  expect(await pushesAfter(north(1500))).toBe(1);
  expect(await pushesAfter(north(300))).toBe(1);
  expect(world.providers.pushes).toMatchObject([
    { notification: { body: expect.stringMatching(/1 km|near/) }, data: { requestId: request.id } },
  ]);
  expect(await world.rows('changes')).toHaveLength(logged);
  for (const news of feeds) expect((await news()).changed).toEqual([]);
});

test('a trip is far away only where it is known never to have come within 300 m', async () => {
  const world = await startWorld();
  const desk = await world.clerk();
  const admin = await world.admin();
  const phone = await phoneOf(world, desk);
  const asDriver = async (action, body) =>
    world.nobody.ok('POST', `/trips/${await world.tripToken(desk.crew.driver)}/${action}`, body);
  const delivers = (position) => (deliveryCode) => asDriver('deliver', { deliveryCode, position });
  const fails = (cause, position) => () => asDriver('fail', { cause, position });

  /** The tracker gives a fix each 4 minutes: so many metres away, or none. `late` ones come all at the end. */
  async function trip(route, end, { late = [] } = {}) {
    const { owner, request } = await world.trip('dispatched');
    const buffered = [];
    for (const [step, metres] of route.entries()) {
      await world.pass(4 * MINUTE);
      if (late.includes(step)) buffered.push([north(metres), { at: world.ctx.now() }]);
      else if (metres !== null) await phone.report(north(metres));
    }
    for (const fix of buffered) await phone.report(...fix);
    await end((await owner.read(request)).deliveryCode);
    const { items } = await admin.get(`/reports/flags?kind=far_away&requestId=${request.id}`);
    const { nearestMetres } = (await world.rows('trips')).find(({ consumerId }) => consumerId === owner.id);
    return [items.length === 1 ? 'flagged' : 'clear', nearestMetres];
  }

  expect(await trip([3000, 2000, 2500], delivers()), 'sold elsewhere').toEqual(['flagged', 2000]);
  expect(await trip([3000, 301, 900], fails('nobody_home')), 'never knocked').toEqual(['flagged', 301]);
  expect(await trip([3000, 300, 900], delivers()), 'came, and drove on').toEqual(['clear', 300]);
  expect(await trip([3000, 2000], fails('breakdown')), 'broke down').toEqual(['clear', 2000]);
  expect(await trip([3000, null, 2500], delivers()), 'silent midway').toEqual(['clear', 2500]);
  expect(await trip([3000, null, null], delivers()), 'silent at the end').toEqual(['clear', 3000]);
  expect(await trip([null, 3000], delivers()), 'silent at first').toEqual(['clear', 3000]);
  expect(await trip([null], delivers()), 'no fix').toEqual(['clear', null]);
  expect(await trip([3000, 2000, 2500], delivers(), { late: [1] }), 'a gap filled').toEqual(['flagged', 2000]);
  expect(await trip([null, null], delivers(north(800))), 'the page far off').toEqual(['flagged', 800]);
  expect(await trip([3000, 2000], delivers(pins.east)), 'the page at the gate').toEqual(['clear', 0]);
  expect(await trip([50, null, null], delivers(north(800))), 'confirmed later').toEqual(['clear', 50]);
  expect(await trip([null], delivers({ ...north(800), accuracy: 900 })), 'a vague page').toEqual(['clear', null]);
});
