// What an admin's slip must not do.
import { expect, test } from 'vitest';
import { coordinatesIn } from '../../domain/coordinates';
import { DAY } from '../../domain/time';
import { HASSAN_DESK, NIPA_DESK, pins, tariff } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

async function start(options) {
  const world = await startWorld(options);
  return { world, admin: await world.admin() };
}

const rise = (effectiveFrom, more) => tariff({ hydrantId: 'nipa', baseCharge: 2500, effectiveFrom, ...more });
const scheduledDays = async (admin) =>
  (await admin.get('/tariffs')).items.filter(({ state }) => state === 'scheduled').map((one) => one.effectiveFrom);

test('a scheduled tariff moves to another day, once, and only from the version that was seen', async () => {
  const { world, admin } = await start();
  const { id } = await admin.ok('POST', '/tariffs', rise('2027-01-10'));
  const moved = rise('2027-01-20', { id, version: 1 });
  expect(await admin.post('/tariffs', moved)).toMatchObject({ status: 201, body: { id, version: 2 } });
  expect(await admin.post('/tariffs', moved)).toMatchObject({ status: 200, body: { id, version: 2 } });
  expect(await admin.post('/tariffs', rise('2027-01-25', { id, version: 1 }))).toMatchObject(refusal(409, 'changed'));
  expect(await scheduledDays(admin)).toEqual(['2027-01-20']);

  const owner = await world.resident();
  await world.pass(7 * DAY);
  expect((await owner.quote()).body.baseCharge).toBe(2000);
});

test('a tariff does not move onto another, into the past, or once it has started', async () => {
  const { admin } = await start();
  const { id } = await admin.ok('POST', '/tariffs', rise('2027-01-10'));
  await admin.ok('POST', '/tariffs', rise('2027-01-20'));
  const started = await admin.ok('POST', '/tariffs', rise('2027-01-04'));
  for (const [body, status, code] of [
    [rise('2027-01-20', { id }), 409, 'already_exists'],
    [rise('2027-01-03', { id }), 422, 'invalid_input'],
    [rise('2027-01-30', { id: started.id }), 409, 'wrong_status'],
    [rise('2027-01-30', { id: 'none' }), 404, 'not_found'],
  ]) {
    expect(await admin.post('/tariffs', body)).toMatchObject(refusal(status, code));
  }
  expect(await scheduledDays(admin)).toEqual(['2027-01-10', '2027-01-20']);
});

test('a new hydrant takes no bookings or complaints until its tariff is in force, and Overview says what it lacks', async () => {
  const { world, admin } = await start();
  const owner = await world.resident();
  const nextDoor = { code: 'new', name: 'New', ...pins.east, zoneIds: ['East'], dailyCapacity: 50 };
  const missing = async (who) => (await who.get('/overview')).items.find(({ id }) => id === 'new').missing;
  await admin.ok('POST', '/hydrants', nextDoor);
  await admin.ok('POST', '/tariffs', tariff({ hydrantId: 'new', effectiveFrom: '2027-01-05' }));
  expect((await owner.quote()).body.hydrant).toMatchObject({ id: 'nipa' });
  expect((await owner.complain()).body.hydrantId).toBe('nipa');
  expect(await missing(admin)).toEqual(['tariff', 'clerk', 'tanker']);

  await admin.ok('POST', '/staff', { name: 'Desk', mobile: world.newMobile(), role: 'staff', hydrantId: 'new' });
  const tanker = await admin.ok('POST', '/fleet/tankers', { plateNo: 'A-1', size: 1000, hydrantId: 'new' });
  expect(await missing(admin)).toEqual(['tariff']);
  await admin.ok('PATCH', `/fleet/tankers/${tanker.id}`, { active: false });
  await world.pass(DAY);
  expect((await owner.quote()).body.hydrant).toMatchObject({ id: 'new' });
  expect(await missing(await world.admin(world.newMobile()))).toEqual(['tanker']);
});

test("an admin learns whose a mobile is, and cannot give a consumer a clerk's", async () => {
  const { world, admin } = await start();
  const owner = await world.resident({ name: 'Amina Khan', mobile: '+923217654321' });
  await world.addRows({ number: 'B7', name: 'Bashir', mobile: owner.mobile });
  expect(await admin.get('/mobile-holders?mobile=0321-7654321')).toEqual({
    mobile: '+923217654321',
    residents: [
      { id: owner.id, name: 'Amina Khan', number: owner.consumerNo },
      { id: null, name: 'Bashir', number: 'B7' },
    ],
  });
  expect(await admin.patch(`/consumers/${owner.id}`, { mobile: NIPA_DESK })).toMatchObject(
    refusal(409, 'already_exists', { field: 'mobile', message: expect.stringContaining('NIPA desk') }),
  );
  expect((await owner.get('/me')).consumer.mobile).toBe('+923217654321');
});

test("a reassigned complaint's request can be read at its new hydrant, and only read", async () => {
  const { world, admin } = await start();
  const { owner, request } = await world.trip();
  const other = (await world.trip()).request;
  const desk = await world.clerk(HASSAN_DESK);
  const { id } = (await owner.complain({ requestId: request.id })).body;
  const statusOf = async ({ id }) => (await desk.call('GET', `/requests/${id}`)).status;
  expect(await statusOf(request)).toBe(404);

  await admin.ok('POST', `/complaints/${id}/reassign`, { hydrantId: 'hassan' });
  expect(await desk.read(request)).toMatchObject({ requestNo: request.requestNo, actions: [] });
  expect(await statusOf(other)).toBe(404);
  for (const action of ['accept', 'reject', 'resend'])
    expect(await desk.act(request, action, { reason: 'No water' })).toMatchObject(refusal(404, 'not_found'));

  await admin.ok('POST', `/complaints/${id}/reassign`, { hydrantId: 'nipa' });
  expect(await statusOf(request)).toBe(404);
});

test('the record of changes is searched by what and who, filtered by kind, and names the ids that it holds', async () => {
  const { world, admin } = await start();
  const { crew } = await world.clerk();
  await admin.ok('PATCH', '/hydrants/hassan', { dailyCapacity: 5 });
  await admin.ok('POST', '/closures', { from: '2027-01-09', to: '2027-01-09', notice: '50% pressure' });
  await admin.ok('PATCH', `/fleet/tankers/${crew.tanker.id}`, { driverId: crew.driver.id });
  const found = async (query) => (await admin.get(`/audit?${new URLSearchParams(query)}`)).items;
  const labels = async (query) => (await found(query)).map(({ action, label }) => `${action} ${label}`);

  expect(await labels({ q: 'sakhi', kind: 'hydrant' })).toEqual(['change Sakhi Hassan', 'add Sakhi Hassan']);
  expect(await labels({ q: 'HEAD  hassan' })).toEqual(['change Sakhi Hassan']);
  expect(await labels({ q: '%' })).toEqual(['add 50% pressure']);
  expect(await labels({ q: '۵۰%' })).toEqual(['add 50% pressure']);
  expect((await found({ kind: 'tanker' })).map(({ names }) => names)).toEqual([
    { [crew.driver.id]: crew.driver.name },
    { nipa: 'NIPA' },
  ]);
});

test.each(['24,86 67,22', '24,86; 67,22', '24,86, 67,22', '۲۴٫۸۶ ۶۷٫۲۲'])('%s is read as coordinates', (typed) =>
  expect(coordinatesIn(typed)).toEqual({ lat: 24.86, lng: 67.22 }),
);

test('a helpline needs a number, on screen and in a file', async () => {
  const { world, admin } = await start();
  expect(await admin.patch('/city', { helpline: 'call us' })).toMatchObject(
    refusal(422, 'invalid_input', { field: 'helpline', message: 'Enter a phone number, such as 1334.' }),
  );
  await expect(world.loadCity((city) => (city.helpline = 'call us'))).rejects.toThrow(/helpline.*phone number/s);
  expect((await admin.ok('PATCH', '/city', { helpline: '+92 (21) 111-222' })).helpline).toBe('+92 (21) 111-222');
});

test("a fleet's import notes a size that its hydrant has no tariff for", async () => {
  const desk = await (await startWorld()).clerk();
  expect(await desk.ok('POST', '/fleet/import?dryRun=true', 'Plate,Size\nA-1,1000\nA-2,100\nA-3,100')).toMatchObject({
    added: 3,
    notes: ['NIPA has no tariff for 100 gallons, so check that size: 2 rows, first on line 3.'],
  });
});
