import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../domain/time';
import { pins } from '../support/city';
import { device } from '../support/device';
import { refusal } from '../support/people';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

test('a new mobile signs the old one out, texts both, and gets the texts that were waiting', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const { owner, request } = await world.trip('dispatched');
  world.providers.answers.sms = sms.noCredit;
  await world.runJobs();
  world.providers.answers.sms = sms.accepted;
  const [mobile, path] = [world.newMobile(), `/consumers/${owner.id}`];
  expect(await owner.patch(path, { mobile })).toMatchObject(refusal(403, 'forbidden'));
  expect(await admin.patch(path, { mobile: '021 34567890' })).toMatchObject(
    refusal(422, 'invalid_input', { field: 'mobile' }),
  );

  world.providers.texts.length = 0;
  for (let taps = 0; taps < 2; taps++)
    expect((await admin.patch(path, { mobile, version: 1 })).body).toMatchObject({ mobile, version: 2 });
  await world.pass(HOUR);
  const textsTo = (number) => world.providers.texts.flatMap(({ to, text }) => (to === number ? text : [])).sort();
  expect(textsTo(owner.mobile)).toEqual([expect.stringContaining(`${owner.consumerNo} has moved to another mobile`)]);
  expect(textsTo(mobile)).toEqual([
    expect.stringContaining('on its way'),
    expect.stringContaining('now uses this mobile'),
  ]);

  expect((await owner.call('GET', '/me')).status).toBe(401);
  expect((await (await world.signIn(mobile)).read(request)).status).toBe('dispatched');
  expect(await (await world.signIn(owner.mobile)).get('/me')).toEqual({ role: 'unregistered' });
});

test('one mobile cannot be put on more than five accounts', async () => {
  const world = await startWorld();
  const [admin, mobile, statuses] = [await world.admin(), world.newMobile(), []];
  while (statuses.length < 6)
    statuses.push((await admin.patch(`/consumers/${(await world.resident()).id}`, { mobile })).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 422]);
});

test("an admin sees and lifts a consumer's sign-in lock, which is recorded once", async () => {
  const world = await startWorld();
  const [owner, admin] = [await world.resident(), await world.admin()];
  await world.pass(MINUTE);
  await device(world).lockOut(owner.mobile);
  expect((await admin.get(`/consumers/${owner.id}`)).isLocked).toBe(true);
  for (let tap = 0; tap < 2; tap++)
    expect((await admin.ok('POST', `/consumers/${owner.id}/unlock`)).isLocked).toBe(false);
  expect((await world.rows('audit')).filter(({ action }) => action === 'unlock')).toHaveLength(1);
  expect((await device(world).signIn(owner.mobile)).body.role).toBe('consumer');
});

test('after a deletion no table holds anything of the person, and the amounts still add up', async () => {
  const world = await startWorld({ push: true });
  const [desk, admin, neighbour] = [await world.clerk(), await world.admin(), await world.trip('delivered')];
  const [oldMobile, mobile, pin] = [
    '+923217650001',
    '+923217650002',
    { lat: pins.east.lat + 0.000731, lng: pins.east.lng + 0.000917 },
  ];
  await world.addRows({ number: 'BILLX' });
  const address = { label: 'SECRET label', text: 'SECRET street', ...pin };
  const { id, defaultAddressId: addressId } = await world.resident({
    mobile: oldMobile,
    name: 'SECRET name',
    address,
    existingConsumerNo: 'BILLX',
  });
  await desk.ok('POST', `/consumers/${id}/link`, { approve: true });
  await admin.ok('PATCH', `/consumers/${id}`, { mobile });
  const owner = await world.signIn(mobile);
  await owner.ok('POST', '/device-tokens', { token: 'SECRET-token', platform: 'ios' });
  await owner.ok('PATCH', '/me/settings', { pushComplaints: false });
  await owner.ok('POST', '/addresses', address);
  const quote = () => owner.ok('POST', '/quotes', { addressId, tankerSize: 1000 });
  const book = async () =>
    owner.ok('POST', '/requests', {
      quoteId: (await quote()).quoteId,
      preferredDate: '2027-01-05',
      slot: 'evening',
      note: 'SECRET note',
    });

  const moved = await book();
  await admin.ok('POST', `/requests/${moved.id}/postpone`, {
    preferredDate: '2027-01-06',
    slot: 'evening',
    reason: 'SECRET is away',
  });
  await admin.ok('POST', `/requests/${moved.id}/close`, { reason: 'SECRET rang' });
  const last = await desk.advance(await book(), 'delivered');
  const path = `/consumers/${id}`;
  expect(await owner.call('DELETE', path)).toMatchObject(
    refusal(409, 'open_request_exists', { message: expect.stringContaining(last.requestNo) }),
  );
  expect(await owner.read(last)).toMatchObject({ note: 'SECRET note', version: last.version });
  const { complaintId } = (await owner.act(last, 'dispute', { text: 'SECRET complaint' })).body;
  await desk.ok('POST', `/complaints/${complaintId}/replies`, { text: 'Dear SECRET' });
  await quote();
  await world.pass(MINUTE);
  await device(world).lockOut(mobile);

  const tables = (await world.ctx.db.introspection.getTables()).map(({ name }) => name);
  const details = /SECRET|765000|\.\.\.000[12]|BILLX|/.source + `${pin.lat}|${pin.lng}`.replaceAll('.', '\\.');
  const holders = async () => {
    const dumps = await Promise.all(tables.map(async (table) => JSON.stringify(await world.rows(table))));
    return tables.filter((_table, index) => new RegExp(details).test(dumps[index])).sort();
  };
  const amounts = async () =>
    (await admin.get('/requests')).items.map(({ requestNo, totalCharge, status }) => [requestNo, totalCharge, status]);
  const before = await amounts();
  expect((await holders()).join(' ')).toBe(
    'addresses audit codes complaints consumers devices events locks messages quotes register replies requests sessions trips',
  );

  expect((await owner.call('DELETE', path)).status).toBe(204);
  // The register is the utility's own, and keeps the bill's number.
  expect([await holders(), await amounts()]).toEqual([['register'], before]);
  expect([(await owner.call('GET', '/me')).status, (await admin.call('DELETE', path)).status]).toEqual([401, 204]);
  expect(await desk.get(`/complaints/${complaintId}`)).toMatchObject({
    status: 'closed',
    actions: [],
    consumer: { name: '' },
  });
  expect((await desk.get('/consumers?q=BILLX')).rows).toHaveLength(1);
  expect((await desk.post('/addresses', { ...address, consumerId: id })).status).toBe(404);
  expect((await neighbour.owner.read(neighbour.request)).addressSnapshot).toBe('House 1, Street 2');
  expect(await (await world.signIn(mobile)).get('/me')).toEqual({ role: 'unregistered' });
});

test("deleting one of a mobile's consumers leaves the other signed in", async () => {
  const world = await startWorld();
  const [kept, gone, admin] = [await world.resident(), await world.resident(), await world.admin()];
  await admin.ok('PATCH', `/consumers/${gone.id}`, { mobile: kept.mobile });
  await admin.ok('DELETE', `/consumers/${gone.id}`);
  expect(await kept.get('/me')).toMatchObject({ consumer: { id: kept.id, mobile: kept.mobile } });
  expect((await admin.get(`/consumers?q=${gone.consumerNo}`)).items).toMatchObject([{ isDeleted: true, name: '' }]);
});
