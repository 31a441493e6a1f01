import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { overlap } from '../support/locks';
import { north, phoneOf } from '../support/trackers';
import { startWorld } from '../support/world';

async function onTheRoad() {
  const world = await startWorld({ push: true });
  const { owner, desk, request } = await world.trip('dispatched');
  await owner.ok('POST', '/device-tokens', { token: 'phone', platform: 'android' });
  const phone = await phoneOf(world, desk);
  await world.pass(MINUTE);
  await phone.report(north(2000));
  async function nearPushes() {
    await world.runJobs();
    return world.providers.pushes.filter(({ data }) => data.status === 'dispatched').length;
  }
  return { world, phone, nearPushes, deliver: () => desk.ok('POST', `/requests/${request.id}/deliver`) };
}

test('a fix that is being saved as the trip ends counts, and nothing is left of it', async () => {
  const { world, phone, deliver } = await onTheRoad();
  await overlap(world, 'tracks', () => phone.report(north(50)), deliver, { isAtOnce: true });
  expect(await world.rows('tracks')).toEqual([]);
  expect(await world.rows('trips')).toMatchObject([{ outcome: 'delivered', nearestMetres: 50 }]);
  expect((await world.rows('flags')).map(({ kind }) => kind)).not.toContain('far_away');
});

test('a fix that comes as the trip is ending is not stored, and sends no push', async () => {
  const { world, phone, deliver, nearPushes } = await onTheRoad();
  await overlap(world, 'tracks', deliver, () => phone.report(north(50)));
  expect(await world.rows('tracks')).toEqual([]);
  expect(await world.rows('trips')).toMatchObject([{ outcome: 'delivered', nearestMetres: 2000 }]);
  expect(await nearPushes()).toBe(0);
});

test('two fixes at once keep the nearer distance, and send one push', async () => {
  const { world, phone, nearPushes } = await onTheRoad();
  const [first, second] = [50, 600].map((metres) => () => phone.report(north(metres)));
  await overlap(world, 'tracks', first, second);
  expect(await world.rows('tracks')).toMatchObject([{ nearestMetres: 50 }]);
  expect(await nearPushes()).toBe(1);
});
