import { expect, test } from 'vitest';
import { loadsOf, placesHeld } from '../support/loads';
import { overlap, statusesOf } from '../support/locks';
import { startWorld } from '../support/world';

const reason = 'Pump failed';

async function start(status) {
  const world = await startWorld();
  const trips = [await world.trip(status), await world.trip(status), await world.trip(status)];
  const [admin, ids] = [await world.admin(), trips.map(({ request }) => request.id)];
  const preferredDate = (await admin.get('/city')).days.at(-1).date;
  const fields = { reason, hydrantId: 'hassan', preferredDate, slot: 'morning' };
  const bulk = (action, order = ids) => admin.ok('POST', '/requests/bulk', { action, ids: order, ...fields });
  return { ...world, trips, admin, ids, bulk };
}

const actions = ['accept', 'reject', 'postpone', 'reassign', 'close'];

test.each(actions)('a bulk %s refuses a request that is being cancelled, and does the rest', async (action) => {
  const { trips, ids, bulk, ...world } = await start();
  const { owner, request } = trips[0];
  const [, result] = await overlap(
    world,
    'requests',
    () => owner.act(request, 'cancel'),
    () => bulk(action),
  );
  expect(result).toMatchObject({ done: ids.slice(1), refused: [{ id: ids[0], code: 'wrong_status' }] });
  expect(await loadsOf(world)).toEqual(await placesHeld(world));
});

test.each(['reject', 'reassign'])('a bulk %s that is sent twice, in opposite orders, acts once', async (action) => {
  const { trips, ids, bulk, ...world } = await start();
  const results = await overlap(
    world,
    'requests',
    () => bulk(action),
    () => bulk(action, ids.toReversed()),
  );
  expect(results).toEqual([ids, ids.toReversed()].map((done) => ({ done, refused: [] })));
  expect(await loadsOf(world)).toEqual(await placesHeld(world));
  await world.runJobs();
  expect(trips.map(({ request }) => world.providers.textsAbout(request).length)).toEqual([1, 1, 1]);
});

test('a driver cannot deliver a trip that is being reassigned', async () => {
  const world = await startWorld();
  const [admin, { owner, desk, request }] = [await world.admin(), await world.trip('dispatched')];
  const [token, { deliveryCode }] = [await world.tripToken(desk.crew.driver), await owner.read(request)];
  const reassign = () => admin.act(request, 'reassign', { hydrantId: 'hassan', reason });
  const deliver = () => world.nobody.post(`/trips/${token}/deliver`, { deliveryCode });
  expect(statusesOf(await overlap(world, 'requests', reassign, deliver))).toEqual([200, 404]);
  expect(await world.rows('trips')).toMatchObject([{ outcome: 'recalled', charge: 0 }]);
});

test('a hydrant that a request is being moved to cannot be removed', async () => {
  const world = await startWorld();
  const [admin, { request }] = [await world.admin(), await world.trip()];
  const reassign = () => admin.act(request, 'reassign', { hydrantId: 'hassan', reason });
  const remove = () => world.loadCity((city) => city.hydrants.pop()).catch(({ message }) => message);
  expect(await overlap(world, 'requests', reassign, remove)).toMatchObject([
    { status: 200 },
    expect.stringMatching(/hassan.*open request/),
  ]);
});
