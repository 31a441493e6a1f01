import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { follow } from '../support/follower';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

async function withTextsDown(status) {
  const world = await startWorld();
  const trip = await world.trip(status);
  await world.runJobs();
  world.providers.answers.sms = sms.noCredit;
  async function toCall() {
    const { items } = await trip.desk.get('/requests?toCall=true');
    expect((await trip.desk.get('/requests/counts')).unreached).toBe(items.length);
    return items.map(({ requestNo }) => requestNo);
  }
  return { world, ...trip, toCall };
}

test('a rejection that no text told of waits for a call, for three days', async () => {
  const { world, desk, request, toCall } = await withTextsDown('pending');
  await desk.act(request, 'reject', { reason: 'No water' });
  await world.runJobs();
  expect(await toCall()).toEqual(['R-100001']);
  expect((await desk.read(request)).notReached).toEqual({ consumer: true, drivers: [] });
  // With no job run, the text stays unsent.
  world.setTime('2027-01-07T03:59:00Z');
  world.providers.answers.sms = sms.accepted;
  const nextShift = await world.signIn(desk.mobile);
  expect((await nextShift.get('/requests?toCall=true')).items).toHaveLength(1);
  world.setTime('2027-01-07T04:00:00Z');
  expect((await nextShift.get('/requests?toCall=true')).items).toEqual([]);
});

test("nobody need be called about a consumer's own cancellation", async () => {
  const { world, owner, request, toCall } = await withTextsDown('pending');
  await owner.act(request, 'cancel', {});
  await world.runJobs();
  expect(await toCall()).toEqual([]);
});

test('a stopped driver stays to be called until his own text goes, whatever the consumer hears or does', async () => {
  const { world, desk, owner, request, toCall } = await withTextsDown('dispatched');
  const { name, phone } = desk.crew.driver;
  await desk.act(request, 'recall', { reason: 'Wrong tanker' });
  await world.runJobs();
  expect((await desk.read(request)).notReached).toEqual({ consumer: true, drivers: [{ name, phone }] });

  world.providers.answers.sms = sms.accepted;
  await owner.act(request, 'cancel', {});
  await world.runJobs();
  expect((await desk.read(request)).notReached).toEqual({ consumer: false, drivers: [{ name, phone }] });
  expect(await toCall()).toEqual(['R-100001']);
  expect(await owner.read(request)).not.toHaveProperty('notReached');

  await world.pass(3 * MINUTE);
  expect(await toCall()).toEqual([]);
});

test('the fleet says which requests wait for each member, and open desks hear of it', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  const second = (await world.trip('accepted')).request;
  const heard = await follow(desk);
  for (const one of [request, second]) await desk.act(one, 'assign', desk.crew.ids);
  expect(JSON.stringify(await heard())).toContain('fleet');
  const both = { outOn: null, assignedTo: ['R-100001', 'R-100002'] };
  expect(await desk.get('/fleet')).toMatchObject({ tankers: [both], drivers: [both] });
  await desk.advance(request, 'dispatched');
  expect((await desk.get('/fleet')).tankers).toMatchObject([{ outOn: 'R-100001', assignedTo: ['R-100002'] }]);
});
