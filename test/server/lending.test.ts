import { expect, test } from 'vitest';
import { HASSAN_DESK, pins } from '../support/city';
import { day } from '../support/drought';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

async function start(status) {
  const world = await startWorld();
  const { desk, request } = await world.trip(status);
  const admin = await world.admin();
  const paths = [`/fleet/tankers/${desk.crew.tanker.id}`, `/fleet/drivers/${desk.crew.driver.id}`];
  const lend = (who, hydrantId = 'hassan') => Promise.all(paths.map((path) => who.patch(path, { hydrantId })));
  return { ...world, desk, request, admin, paths, lend };
}

test('an admin lends a crew that is not out, and its past trips stay put', async () => {
  const { admin, desk, request, lend, ...world } = await start('dispatched');
  expect(await lend(admin)).toMatchObject([refusal(409, 'crew_busy'), refusal(409, 'crew_busy')]);
  await desk.advance(request, 'delivered');
  expect(await lend(desk)).toMatchObject([{ status: 404 }, { status: 404 }]);
  expect(await lend(admin, 'nowhere')).toMatchObject([{ status: 404 }, { status: 404 }]);
  expect(await lend(admin)).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect(await desk.get('/fleet')).toEqual({ tankers: [], drivers: [] });

  const hassan = await world.clerk(HASSAN_DESK);
  const next = await hassan.advance(await (await world.resident({ pin: pins.west })).book(), 'accepted');
  expect((await hassan.act(next, 'dispatch', desk.crew.anyway)).status).toBe(200);
  const { items } = await desk.get(`/reports/summary?by=driver&from=${day(4)}&to=${day(4)}`);
  expect(items).toMatchObject([{ delivered: 1 }]);
  expect(await desk.read(request)).toMatchObject({ hydrantId: 'nipa', plateNo: desk.crew.tanker.plateNo });
});

test('a request that had a lent tanker assigned leaves only with another', async () => {
  const { admin, desk, request, lend } = await start('accepted');
  await desk.act(request, 'assign', desk.crew.ids);
  await lend(admin);
  expect((await desk.act(request, 'dispatch', { anyway: true })).status).toBe(422);
  expect((await desk.act(request, 'dispatch', (await desk.newCrew()).anyway)).status).toBe(200);
});

test.each([0, 1])('a tanker and its usual driver part when either is lent: %i', async (index) => {
  const { admin, desk, paths } = await start();
  await desk.ok('PATCH', paths[0], { driverId: desk.crew.driver.id });
  await admin.ok('PATCH', paths[index], { hydrantId: 'hassan' });
  expect((await admin.get('/fleet')).tankers).toMatchObject([{ driverId: null }]);
});

test('a tanker is not lent to a hydrant that has its plate', async () => {
  const { admin, desk, paths } = await start();
  await admin.ok('POST', '/fleet/tankers', { hydrantId: 'hassan', plateNo: desk.crew.tanker.plateNo, size: 1000 });
  expect(await admin.patch(paths[0], { hydrantId: 'hassan' })).toMatchObject(refusal(409, 'already_exists'));
});
