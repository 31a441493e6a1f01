import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { device } from '../support/device';
import { follow, idsOf, settled } from '../support/follower';
import { startWorld } from '../support/world';

/** The ids of this kind that someone hears of while the time passes. */
async function heardOver(world, who, kind, span) {
  await settled(world.ctx);
  const next = await follow(who);
  await world.pass(span);
  return idsOf(await next(), kind);
}

test('a trip is announced once, when it has been out for 6 hours', async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip('dispatched');
  await world.runJobs();
  const heard = (span) => heardOver(world, owner, 'requests', span);
  expect([await heard(6 * HOUR - 1), await heard(1), await heard(HOUR)]).toEqual([undefined, [request.id], undefined]);
});

test('a request and a complaint are announced when their 7 days are over', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('delivered');
  const { id } = (await owner.complain()).body;
  await desk.ok('POST', `/complaints/${id}/resolve`, { text: 'Done' });
  await world.pass(DAY);
  expect(await heardOver(world, desk, 'complaints', 6 * DAY)).toEqual([id]);
  expect(await heardOver(world, owner, 'requests', DAY)).toEqual([request.id]);
});

test('an admin hears of a lock, and of its end', async () => {
  const world = await startWorld();
  const [admin, { id, mobile }] = [await world.admin(), await world.resident()];
  await world.pass(MINUTE);
  await device(world).lockOut(mobile);
  const heard = (span) => heardOver(world, admin, 'consumers', span);
  expect([await heard(MINUTE), await heard(MINUTE), await heard(13 * MINUTE)]).toEqual([[id], undefined, [id]]);
});
