import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { closeAsAdmin } from '../../server/requests/actions';
import { prepare, routeTable } from '../support/routeTable';
import { startWorld } from '../support/world';

const newest = async (admin) => (await admin.get('/audit?limit=1')).items[0];
// Their own settings, a price and a text sent again change no record. A hand-in and a flag's review name them by themselves.
const adminWrites = Object.keys(routeTable).filter(
  (route) =>
    !/^GET|auth|settings|device-tokens|resend|quotes|trips|cash$|review/.test(route) &&
    routeTable[route][0].at(-1) < 300,
);

test.each(adminWrites)("an admin's %s is on record once, with nothing personal of a resident's", async (route) => {
  const world = await startWorld();
  const admin = await world.admin();
  const { owner, send } = await prepare(world, route);
  const count = (await world.rows('audit')).length;
  await world.pass(10 * MINUTE);
  const key = { 'idempotency-key': 'one' };
  expect((await send(admin, undefined, key)).status).toBeLessThan(300);
  expect(await newest(admin)).toMatchObject({ by: 'admin', staffName: 'Head office', at: '2027-01-04T04:10:00.000Z' });
  const rows = await world.rows('audit');
  expect(rows).toHaveLength(count + 1);
  const personal = [owner.name, owner.mobile.slice(3), 'House 1', 'Shop 4', '67.123', 'hours late', 'very late'];
  // What is done to the account itself names it by our number.
  if (!/consumers|addresses|waitlist/.test(route)) personal.push(owner.consumerNo, owner.id);
  expect(personal.filter((detail) => JSON.stringify(rows).includes(detail))).toEqual([]);
});

test('an entry holds what was added, the fields that changed, or what was removed', async () => {
  const admin = await (await startWorld()).admin();
  await admin.ok('PATCH', '/hydrants/nipa', { name: 'NIPA', dailyCapacity: 50 });
  await admin.patch('/hydrants/nipa', { lat: 0 });
  const closure = { hydrantId: 'nipa', from: '2027-01-05', to: '2027-01-06', notice: 'Eid' };
  const { id } = await admin.ok('POST', '/closures', closure);
  await admin.ok('DELETE', `/closures/${id}`);
  const { items } = await admin.get('/audit?limit=3');
  expect(items.map(({ kind, recordId, action, before, after }) => [kind, recordId, action, before, after])).toEqual([
    ['closure', id, 'remove', closure, null],
    ['closure', id, 'add', null, closure],
    ['hydrant', 'nipa', 'change', { dailyCapacity: 600 }, { dailyCapacity: 50 }],
  ]);
});

test("a clerk's changes to the fleet are on record, and their daily work is not", async () => {
  const world = await startWorld();
  const [admin, desk] = [await world.admin(), await world.clerk()];
  const { id, plateNo } = desk.crew.tanker;
  await desk.ok('PATCH', `/fleet/tankers/${id}`, { plateNo: 'JU-1' });
  await desk.advance(await (await world.resident()).book({ preferredDate: '2027-01-04' }), 'delivered');
  expect((await admin.get('/audit?limit=3')).items).toMatchObject([
    {
      by: 'staff',
      staffName: 'NIPA desk',
      kind: 'tanker',
      recordId: id,
      before: { plateNo },
      after: { plateNo: 'JU-1' },
    },
    { kind: 'driver', action: 'add', after: { name: desk.crew.driver.name, hydrantId: 'nipa' } },
    { kind: 'tanker', action: 'add' },
  ]);
});

test("a request's entries say what moved and why, also where a command did it", async () => {
  const world = await startWorld();
  const [admin, { request }] = [await world.admin(), await world.trip('accepted')];
  await admin.act(request, 'reassign', { hydrantId: 'hassan', reason: 'Pump failed', anyway: true });
  await closeAsAdmin(world.ctx, request.requestNo, 'Stuck');
  expect((await admin.get('/audit?limit=2')).items).toMatchObject([
    { by: 'command', staffName: null, action: 'close', after: { status: 'closed', reason: 'Stuck' } },
    {
      label: request.requestNo,
      action: 'reassign',
      before: { status: 'accepted', hydrantId: 'nipa' },
      after: { status: 'pending', hydrantId: 'hassan', reason: 'Pump failed', anyway: true },
    },
  ]);
});

test('the record is paged, newest first, and can be asked for single entries', async () => {
  const admin = await (await startWorld()).admin();
  const { items } = await admin.get('/audit');
  const first = await admin.get('/audit?limit=4');
  expect([...first.items, ...(await admin.get(`/audit?cursor=${first.nextCursor}`)).items]).toEqual(items);
  expect(items[0]).toMatchObject({ by: 'command', kind: 'staff', label: 'Head office' });
  expect((await admin.get(`/audit?ids=${items[5].id},none`)).items).toEqual([items[5]]);
});
