import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../domain/time';
import { HASSAN_DESK } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const consumerActions = ['cancel', 'confirm', 'dispute'];
/** For each status: what each action leads to. One that is left out is refused. */
const outcomes = {
  pending: { accept: 'accepted', reject: 'rejected', cancel: 'cancelled' },
  accepted: { accept: 'accepted', reject: 'rejected', assign: 'accepted', dispatch: 'dispatched', cancel: 'cancelled' },
  dispatched: { assign: 'dispatched', dispatch: 'dispatched', deliver: 'delivered' },
  delivered: { deliver: 'delivered', confirm: 'closed', dispute: 'closed' },
};

test.each(Object.keys(outcomes))('every action on a request that is %s', async (status) => {
  const world = await startWorld();
  const seen = {};
  for (const action of ['accept', 'reject', 'assign', 'dispatch', 'deliver', ...consumerActions]) {
    const { owner, desk, request } = await world.trip(status);
    const actor = consumerActions.includes(action) ? owner : desk;
    const answer = await actor.act(request, action, { reason: 'No water', ...desk.crew.anyway });
    if (answer.status === 200) seen[action] = answer.body.status;
    else expect(answer).toMatchObject(refusal(409, 'wrong_status'));
  }
  expect(seen).toEqual(outcomes[status]);
});

test('a repeated action sends nothing and records nothing; a different one is refused', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  for (const [actor, action] of [
    [desk, 'accept'],
    [desk, 'assign'],
    [desk, 'dispatch'],
    [desk, 'deliver'],
    [owner, 'confirm'],
  ]) {
    const answers = await Promise.all([1, 2].map(() => actor.act(request, action, desk.crew.anyway)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  }
  expect(await owner.act(request, 'dispute')).toMatchObject(refusal(409, 'wrong_status'));
  const { events, messages, closeReason, actions } = await desk.read(request);
  expect(events.map(({ action }) => action)).toEqual(['book', 'accept', 'assign', 'dispatch', 'deliver', 'confirm']);
  expect(messages.map(({ kind }) => kind)).toEqual(['accepted', 'dispatched', 'delivered', 'closed']);
  expect([closeReason, actions]).toEqual(['confirmed', []]);
});

test("the crew must be active, the hydrant's own and of the booked size, at Assign and again at Dispatch", async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  const foreign = (await world.clerk(HASSAN_DESK)).crew.ids;
  const { ids } = desk.crew;
  expect(await desk.act(request, 'dispatch', { tankerId: ids.tankerId })).toMatchObject(
    refusal(422, 'driver_required'),
  );
  for (const crew of [
    { ...ids, tankerId: foreign.tankerId },
    { ...ids, driverId: foreign.driverId },
    (await desk.newCrew(2000)).ids,
  ]) {
    expect(await desk.act(request, 'assign', crew)).toMatchObject(refusal(422, 'crew_unavailable'));
  }
  await desk.act(request, 'assign', ids);
  for (const path of [`/fleet/drivers/${ids.driverId}`, `/fleet/tankers/${ids.tankerId}`]) {
    await desk.ok('PATCH', path, { active: false });
    for (const action of ['assign', 'dispatch'])
      expect(await desk.act(request, action, ids)).toMatchObject(refusal(422, 'crew_unavailable'));
    await desk.ok('PATCH', path, { active: true });
  }
  expect((await desk.act(request, 'dispatch', { anyway: true })).body.status).toBe('dispatched');
});

test('the consumer sees the crew from dispatch on, as it was then, and never what is for staff', async () => {
  const { owner, desk, request } = await (await startWorld()).trip('accepted');
  const { ids, driver, tanker } = desk.crew;
  await desk.act(request, 'assign', ids);
  expect(await owner.read(request)).toMatchObject({
    driverName: null,
    driverPhone: null,
    plateNo: null,
    driverId: null,
  });
  await desk.act(request, 'dispatch', { anyway: true });
  await desk.ok('PATCH', `/fleet/drivers/${driver.id}`, { name: 'Renamed' });
  const seen = await owner.read(request);
  expect(seen).toMatchObject({ driverName: driver.name, driverPhone: driver.phone, plateNo: tanker.plateNo });
  expect(JSON.stringify(seen)).not.toMatch(/NIPA desk|"messages"|"consumer":/);
});

test('after a breakdown it is the same request and price, with a text of the new number', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('dispatched');
  const relief = await desk.newCrew();
  expect(await desk.act(request, 'dispatch', relief.ids)).toMatchObject(refusal(409, 'wrong_status'));
  const { body } = await desk.act(request, 'assign', relief.ids);
  expect(body).toMatchObject({
    id: request.id,
    status: 'dispatched',
    totalCharge: 2700,
    driverPhone: relief.driver.phone,
  });
  await world.runJobs();
  expect(world.providers.textsAbout(request)).toHaveLength(3);
  expect(world.providers.textsAbout(request)[2]).toContain(relief.driver.phone);
});

test('a rejection needs a reason, which is texted, and the clerk is recorded', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  for (const reason of [undefined, '', ' \n ', '\u200b\u200c']) {
    expect(await desk.act(request, 'reject', { reason })).toMatchObject(
      refusal(422, 'invalid_input', { message: 'Enter the reason.' }),
    );
  }
  const { body } = await desk.act(request, 'reject', { reason: 'The lane is too narrow' });
  expect(body.events.at(-1)).toMatchObject({ action: 'reject', by: 'staff', staffName: 'NIPA desk' });
  await world.runJobs();
  expect(world.providers.textsAbout(request)).toEqual([expect.stringContaining('The lane is too narrow')]);
  expect(await owner.read(request)).toMatchObject({
    rejectReason: 'The lane is too narrow',
    closeReason: 'rejected',
    closedAt: expect.any(String),
  });
});

test('a delivered request with no action for 24 h closes as auto, with a text', async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip('delivered');
  await world.pass(24 * HOUR - 1);
  expect((await owner.read(request)).status).toBe('delivered');
  await world.pass(1);
  expect(await owner.read(request)).toMatchObject({ status: 'closed', closeReason: 'auto' });
  expect((await world.rows('messages')).filter(({ kind }) => kind === 'closed')).toMatchObject([
    { status: 'sent', to: owner.mobile },
  ]);
});

test('six hours after dispatch the consumer can end a request that staff never marked', async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip('dispatched');
  await world.pass(6 * HOUR - MINUTE);
  expect((await owner.read(request)).actions).toEqual(['correct']);
  await world.pass(MINUTE);
  expect((await owner.read(request)).actions).toEqual(['confirm', 'dispute', 'correct']);
  expect((await owner.act(request, 'confirm')).body).toMatchObject({ status: 'closed', deliveredAt: null });
});

test('a request that closed by itself can be reported as not received for 7 days, beside a newer one', async () => {
  const world = await startWorld();
  const [early, late] = [await world.trip('delivered'), await world.trip('delivered')];
  await world.pass(24 * HOUR);
  const next = await early.owner.book();
  await world.pass(7 * 24 * HOUR - 1);
  expect((await early.owner.read(early.request)).actions).toEqual(['dispute']);
  for (let tries = 0; tries < 2; tries++) {
    expect((await early.owner.act(early.request, 'dispute')).body).toMatchObject({
      closeReason: 'disputed',
      complaintId: expect.any(String),
      actions: [],
    });
  }
  expect([(await world.rows('complaints')).length, (await early.owner.read(next)).status]).toEqual([1, 'pending']);
  await world.pass(1);
  expect((await late.owner.act(late.request, 'dispute')).body.code).toBe('wrong_status');
});
