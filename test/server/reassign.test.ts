import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { acceptance } from '../../server/requests/actions';
import { changeRequest } from '../../server/requests/change';
import { HASSAN_DESK, pins } from '../support/city';
import { loadsOf } from '../support/loads';
import { refusal } from '../support/people';
import { noRoute, route } from '../support/providers';
import { startWorld } from '../support/world';

const toHassan = { hydrantId: 'hassan', reason: 'Pump failed' };

async function start(options) {
  const world = await startWorld(options);
  const admin = await world.admin();
  return { ...world, admin, move: (request, more) => admin.act(request, 'reassign', { ...toHassan, ...more }) };
}

test.each(['pending', 'accepted', 'dispatched'])(
  'a %s request goes to pending elsewhere, with its number, price and place in line, and no crew',
  async (status) => {
    const world = await start({ city: (city) => (city.hydrants[1].tariffs[0].baseCharge = 9000) });
    const { owner, desk, request } = await world.trip(status);
    const later = await (await world.resident({ pin: pins.west })).book();
    const { requestNo, createdAt } = request;
    expect((await world.move(request)).body).toMatchObject({
      ...{
        requestNo,
        createdAt,
        totalCharge: 2700,
        status: 'pending',
        hydrant: { id: 'hassan', name: 'Sakhi Hassan' },
      },
      ...{
        tankerId: null,
        driverId: null,
        driverName: null,
        driverPhone: null,
        plateNo: null,
        acceptedAt: null,
        dispatchedAt: null,
      },
    });
    expect(await loadsOf(world)).toEqual({ 'hassan 01-05': 2 });
    expect(await desk.act(request, 'accept')).toMatchObject(refusal(404, 'not_found'));
    const elsewhere = await world.clerk(HASSAN_DESK);
    expect((await elsewhere.get('/requests?status=pending')).items).toMatchObject([
      { id: request.id },
      { id: later.id },
    ]);
    await world.runJobs();
    expect(world.providers.texts.findLast(({ to }) => to === owner.mobile).text).toBe(
      `Tanker request ${requestNo} has moved to Sakhi Hassan. It still costs Rs 2,700. Reason: Pump failed`,
    );
    await owner.act(request, 'cancel');
    expect(await loadsOf(world)).toEqual({ 'hassan 01-05': 1 });
  },
);

test('an estimate is priced no more, even by an Accept that fetched its route before the move', async () => {
  const world = await start();
  world.providers.answers.route = noRoute;
  const { request } = await world.trip();
  world.providers.answers.route = route(9000);
  const actor = { role: 'admin', name: 'Head office', staffId: (await world.admin.get('/me')).staff.id };
  const underWay = await acceptance(world.ctx, actor, request.id);
  expect((await world.move(request)).body).toMatchObject({ estimate: true, reassigned: true });
  await changeRequest(world.ctx, actor, request.id, 'accept', underWay);
  expect(await world.admin.read(request)).toMatchObject({ status: 'accepted', totalCharge: 2000, estimate: true });
});

test('it needs another hydrant that is active and offers the size, and water that has not come', async () => {
  const world = await start();
  const [owner, { request }, delivered] = [await world.resident(), await world.trip(), await world.trip('delivered')];
  const large = await owner.book({ quoteId: (await owner.quote({ tankerSize: 2000 })).body.quoteId });
  const unfit = refusal(422, 'invalid_input', { field: 'hydrantId' });
  expect(await world.move(request, { hydrantId: 'nipa' })).toMatchObject(unfit);
  expect(await world.move(request, { hydrantId: 'none' })).toMatchObject(refusal(404, 'not_found'));
  expect(await world.move(large, { anyway: true })).toMatchObject(refusal(422, 'size_not_offered'));
  expect(await world.move(delivered.request)).toMatchObject(refusal(409, 'wrong_status'));
  await world.admin.ok('PATCH', '/hydrants/hassan', { active: false });
  expect(await world.move(request, { anyway: true })).toMatchObject(unfit);
  expect(await loadsOf(world)).toEqual({ 'nipa 01-05': 3 });
});

test('a day that is full or closed there refuses it, unless it is sent anyway', async () => {
  const world = await start({ city: (city) => (city.hydrants[1].dailyCapacity = 1) });
  const [first, second, third] = [await world.trip(), await world.trip(), await world.trip()].map(
    ({ request }) => request,
  );
  await world.move(first);
  expect(await world.move(second)).toMatchObject(refusal(409, 'fully_booked'));
  expect((await world.move(second, { anyway: true })).status).toBe(200);
  await world.admin.ok('POST', '/closures', {
    hydrantId: 'hassan',
    from: '2027-01-05',
    to: '2027-01-05',
    notice: 'Eid',
  });
  expect(await world.move(third)).toMatchObject(refusal(409, 'closed'));
  expect((await world.move(third, { anyway: true })).status).toBe(200);
  expect(await loadsOf(world)).toEqual({ 'hassan 01-05': 3 });
});

test('a stale move is refused, a repeat changes nothing, and one with another reason says what was saved', async () => {
  const world = await start();
  const { request } = await world.trip('accepted');
  expect(await world.move(request, { version: 1 })).toMatchObject(refusal(409, 'changed', { version: 2 }));
  const { body } = await world.move(request, { version: 2 });
  expect(await world.move(request, { version: 2 })).toMatchObject({ status: 200, body });
  expect(await world.move(request, { version: 2, reason: 'Other' })).toMatchObject(
    refusal(409, 'changed', { message: expect.stringContaining('Pump failed') }),
  );
  expect(await loadsOf(world)).toEqual({ 'hassan 01-05': 1 });
});

test('a late request is not moved to a hydrant that is closed today, but for `anyway`', async () => {
  const world = await startWorld();
  const { request } = await world.trip();
  world.setTime('2027-01-07T04:00:00Z');
  const admin = await world.admin();
  await admin.ok('POST', '/closures', { hydrantId: 'hassan', from: '2027-01-07', to: '2027-01-08', notice: 'Pump' });
  const move = (anyway) => admin.act(request, 'reassign', { hydrantId: 'hassan', reason: 'Backlog', anyway });
  expect(await move()).toMatchObject(refusal(409, 'closed'));
  expect((await move(true)).body.hydrantId).toBe('hassan');
});

test('Not received, about a hydrant that has gone since, reaches one that exists', async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip('delivered');
  await world.pass(DAY);
  await world.loadCity((city) => city.hydrants.shift(), { overwrite: true });
  const { complaintId } = await owner.ok('POST', `/requests/${request.id}/dispute`);
  const { items } = await (await world.clerk(HASSAN_DESK)).get('/complaints?state=open');
  expect(items).toMatchObject([{ id: complaintId, category: 'not_delivered' }]);
});
