import { expect, test } from 'vitest';
import { buildApp } from '../../server/app/http';
import { readChanges } from '../../server/changes/changes';
import { listComplaints, readComplaint } from '../../server/complaints/read';
import { listAddresses } from '../../server/consumers/addresses';
import { listConsumers } from '../../server/consumers/records';
import { attemptOf } from '../../server/core/api/creates';
import { writeAudit } from '../../server/core/writes/audit';
import { readFleet } from '../../server/fleet/fleet';
import { readReport } from '../../server/reports/summary';
import { countQueue } from '../../server/requests/counts';
import { listRequests } from '../../server/requests/list';
import { readRequest } from '../../server/requests/read';
import { prepare, routeTable } from '../support/routeTable';
import { startWorld } from '../support/world';

test('a role that the table does not list gets nothing from any route', async () => {
  const world = await startWorld();
  const intern = await world.resident();
  const { staff } = await (await world.clerk()).get('/me');
  const asIntern = { role: 'intern', staffId: staff.id, hydrantId: 'nipa' };
  await world.ctx.transact((trx) =>
    trx.updateTable('sessions').set(asIntern).where('mobile', '=', intern.mobile).execute(),
  );

  const guarded = Object.keys(routeTable).filter((route) => routeTable[route][0][0] === 401);
  const answers = {};
  for (const route of guarded) answers[route] = (await (await prepare(world, route)).send(intern)).body;
  const forbidden = { code: 'forbidden', message: 'Your account cannot do that.' };
  expect(guarded.length).toBeGreaterThan(70);
  expect(answers).toEqual(Object.fromEntries(guarded.map((route) => [route, forbidden])));
});

test.each(['intern', 'driver'])('as a %s, every list and record is refused, whatever ids it holds', async (role) => {
  const world = await startWorld();
  const { owner, request } = await world.trip('dispatched');
  const complaint = (await owner.complain()).body;
  const [{ tripHash }] = await world.rows('requests');
  const { cursor } = await owner.get('/changes');
  await owner.complain();
  const { ctx } = world;
  const actor = { role, tripHash, consumerId: owner.id, hydrantId: 'nipa' };

  for (const read of [
    () => listRequests(ctx, actor, {}),
    () => readRequest(ctx, actor, request.id),
    () => countQueue(ctx, actor, {}),
    () => listComplaints(ctx, actor, {}),
    () => readComplaint(ctx, actor, complaint.id),
    () => listAddresses(ctx, actor, owner.id),
    () => listConsumers(ctx, actor, { q: owner.mobile }),
    () => readFleet(ctx, actor),
    () => readReport(ctx, actor, { from: '2027-01-04', to: '2027-01-05' }),
  ])
    await expect(read(), String(read)).rejects.toMatchObject({ code: 'forbidden' });
  expect((await readChanges(ctx, actor, cursor)).changed).toEqual([]);
});

test('the service does not start with a route that names no access', async () => {
  const { ctx } = await startWorld();
  const careless = (api) => api.get('/secrets', async () => 'everything');
  await expect(buildApp(ctx, [careless])).rejects.toThrow('GET /secrets has no `access`');
});

test('a caller with no mobile and no place on the staff has its own keys, and is named on record', async () => {
  const world = await startWorld();
  const keyOf = (account) =>
    attemptOf({ caller: { account }, routeOptions: { url: '/requests' }, headers: { 'idempotency-key': '1' } }).key;
  expect(keyOf('billing')).not.toEqual(keyOf('phone menu'));

  const actor = { role: 'admin', name: 'Billing system' };
  const entry = { kind: 'city', recordId: 'details', label: 'Karachi', action: 'change' };
  const admin = await world.admin();
  await world.ctx.transact((trx) => writeAudit({ trx, actor, now: world.ctx.now() }, entry));
  expect((await admin.get('/audit')).items[0]).toMatchObject({ staffName: 'Billing system', label: 'Karachi' });
});
