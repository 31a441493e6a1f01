import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { HASSAN_DESK, pins } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

async function filed() {
  const world = await startWorld();
  const [owner, desk] = [await world.resident(), await world.clerk()];
  const path = `/complaints/${(await owner.complain()).body.id}`;
  return { ...world, owner, desk, path };
}

test('Not received after 23 h 59 min is filed, past the daily limit', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('delivered');
  await world.pass(23 * HOUR + 59 * MINUTE);
  for (let count = 0; count < 3; count++) expect((await owner.complain()).status).toBe(201);
  const [{ body }] = await Promise.all([owner.act(request, 'dispute'), owner.act(request, 'dispute')]);
  expect(body).toMatchObject({ status: 'closed', closeReason: 'disputed' });
  expect(await desk.get(`/complaints/${body.complaintId}`)).toMatchObject({
    category: 'not_delivered',
    requestId: request.id,
    requestNo: request.requestNo,
  });
  expect(await world.rows('complaints')).toHaveLength(4);
});

test('a dispute with too short a text changes nothing, and one that goes uses none of the day', async () => {
  const { owner, request } = await (await startWorld()).trip('delivered');
  expect(await owner.act(request, 'dispute', { text: 'No' })).toMatchObject(refusal(422, 'invalid_input'));
  expect((await owner.act(request, 'dispute', { text: 'Nothing ever came' })).status).toBe(200);
  for (let count = 0; count < 3; count++) expect((await owner.complain()).status).toBe(201);
});

test("three complaints a day, by the city's midnight", async () => {
  const world = await startWorld();
  world.setTime('2027-01-04T18:59:00Z');
  const owner = await world.resident();
  for (let count = 0; count < 3; count++) await owner.complain();
  expect(await owner.complain()).toMatchObject(refusal(409, 'complaint_limit'));
  await world.pass(MINUTE);
  expect((await owner.complain()).status).toBe(201);
});

test('length is counted in code points, after trimming', async () => {
  const owner = await (await startWorld()).resident();
  const statuses = [];
  for (const text of ['  123456789  ', '💧'.repeat(9), '💧'.repeat(10), ` ${'💧'.repeat(500)}\n`, 'x'.repeat(501)]) {
    statuses.push((await owner.complain({ text })).status);
  }
  expect(statuses).toEqual([422, 422, 201, 201, 422]);
});

test("a complaint goes to its request's hydrant, else the default address's, else the nearest", async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip();
  const moveTo = (pin) => owner.ok('PATCH', `/addresses/${owner.defaultAddressId}`, pin);
  await moveTo(pins.west);
  expect((await owner.complain({ requestId: request.id })).body.hydrantId).toBe('nipa');
  expect((await owner.complain()).body.hydrantId).toBe('hassan');
  await moveTo(pins.desert);
  expect((await owner.complain()).body.hydrantId).toBe('nipa');
  expect((await (await world.clerk(HASSAN_DESK)).get('/complaints')).items).toHaveLength(1);
  expect(await (await world.resident()).complain({ requestId: request.id })).toMatchObject(refusal(404, 'not_found'));
});

test('a thread runs from open to resolved, reopens for 7 days, and then closes', async () => {
  const { owner, desk, path, pass } = await filed();
  const status = async (who, action, text) => (await who.ok('POST', `${path}/${action}`, { text })).status;
  expect(await owner.post(`${path}/reopen`)).toMatchObject(refusal(409, 'wrong_status'));
  expect(await status(owner, 'replies', 'Any news?')).toBe('open');
  expect(await status(desk, 'replies', 'Looking into it')).toBe('in_progress');
  expect(await desk.post(`${path}/resolve`, { text: ' ' })).toMatchObject(refusal(422, 'invalid_input'));
  for (let repeat = 0; repeat < 2; repeat++) expect(await status(desk, 'resolve', 'Refunded')).toBe('resolved');
  expect(await desk.post(`${path}/resolve`, { text: 'A second clerk' })).toMatchObject(refusal(409, 'wrong_status'));
  expect((await desk.get('/complaints?state=open')).items).toEqual([]);

  await pass(7 * DAY - 1);
  for (let repeat = 0; repeat < 2; repeat++) expect(await status(owner, 'reopen')).toBe('open');
  await status(desk, 'resolve', 'Refunded in full');
  await pass(7 * DAY);
  for (const [who, action] of [
    [owner, 'reopen'],
    [owner, 'replies'],
    [desk, 'replies'],
  ]) {
    expect(await who.post(`${path}/${action}`, { text: 'Too late' })).toMatchObject(refusal(409, 'wrong_status'));
  }
  const closed = await owner.get(path);
  expect(closed).toMatchObject({ status: 'closed', actions: [] });
  expect(closed.replies.map(({ by, text }) => `${by}: ${text}`)).toEqual([
    'consumer: Any news?',
    'staff: Looking into it',
    'staff: Refunded',
    'staff: Refunded in full',
  ]);
});

test('an Idempotency-Key files and replies once, for its own sender alone', async () => {
  const { owner, desk, path, resident } = await filed();
  const key = { 'idempotency-key': 'one' };
  const answers = await Promise.all([1, 2, 3].map(() => owner.complain({}, key)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await owner.complain({ text: 'Something quite different' }, key)).toMatchObject(refusal(409, 'changed'));
  expect((await (await resident()).complain({}, key)).status).toBe(201);
  await Promise.all([owner, owner, desk].map((who) => who.ok('POST', `${path}/replies`, { text: 'Hello' }, key)));
  expect((await owner.get(path)).replies).toHaveLength(2);

  const first = await owner.get('/complaints?limit=1');
  const second = await owner.get(`/complaints?limit=1&cursor=${first.nextCursor}`);
  expect([first.items[0].id, `/complaints/${second.items[0].id}`, second.nextCursor]).toEqual([
    answers[0].body.id,
    path,
    null,
  ]);
});

test('a consumer replies 50 times to one complaint, and staff can still resolve it', async () => {
  const { owner, desk, path } = await filed();
  for (let count = 0; count < 50; count++) await owner.ok('POST', `${path}/replies`, { text: 'Any news?' });
  expect(await owner.post(`${path}/replies`, { text: 'Any news?' })).toMatchObject(refusal(409, 'reply_limit'));
  expect((await desk.ok('POST', `${path}/resolve`, { text: 'Refunded' })).status).toBe('resolved');
});

test('a reassigned complaint is open at its new hydrant, with its thread, and gone from the old', async () => {
  const world = await startWorld();
  const [admin, owner, desk] = [await world.admin(), await world.resident(), await world.clerk()];
  const path = `/complaints/${(await owner.complain()).body.id}`;
  await desk.ok('POST', `${path}/replies`, { text: 'Not ours' });
  const move = (hydrantId, version) => admin.post(`${path}/reassign`, { hydrantId, version });
  expect(await move('none')).toMatchObject(refusal(404, 'not_found'));
  expect(await move('hassan', 1)).toMatchObject(refusal(409, 'changed'));
  const moved = { hydrantId: 'hassan', status: 'open', version: 3, replies: [{ text: 'Not ours' }] };
  expect([await move('hassan', 2), await move('hassan', 2)]).toMatchObject([{ body: moved }, { body: moved }]);
  expect((await desk.call('GET', path)).status).toBe(404);
  await (await world.clerk(HASSAN_DESK)).ok('POST', `${path}/resolve`, { text: 'Done' });
  expect(await move('nipa')).toMatchObject(refusal(409, 'wrong_status'));
});

test.each([false, true])(
  'a complaint that an admin closes shows why, and stays closed. Resolved before: %s',
  async (isResolved) => {
    const world = await startWorld();
    const [admin, owner] = [await world.admin(), await world.resident()];
    const path = `/complaints/${(await owner.complain()).body.id}`;
    if (isResolved) await admin.ok('POST', `${path}/resolve`, { text: 'Done' });
    const close = (reason) => admin.post(`${path}/close`, { reason });
    const { body } = await close('Filed twice');
    expect(await close('Filed twice')).toMatchObject({ status: 200, body });
    const { status, actions, replies } = await owner.get(path);
    expect([status, actions, replies.at(-1).text]).toEqual(['closed', [], 'Filed twice']);
    for (const answer of [
      await close('Other'),
      await owner.post(`${path}/reopen`),
      await owner.post(`${path}/replies`, { text: 'Why?' }),
    ]) {
      expect(answer).toMatchObject(refusal(409, 'wrong_status'));
    }
    expect((await admin.get('/complaints?state=open')).items).toEqual([]);
  },
);
