import { expect, test } from 'vitest';
import { pins } from '../support/city';
import { loadsOf } from '../support/loads';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const reason = 'Pump failed';

test.each([
  ['accept', {}, { status: 'accepted' }, { 'nipa 01-05': 3 }],
  ['reject', { reason }, { status: 'rejected', rejectReason: reason }, { 'nipa 01-05': 1 }],
  [
    'postpone',
    { reason, preferredDate: '2027-01-08', slot: 'morning' },
    { slot: 'morning' },
    { 'nipa 01-05': 1, 'nipa 01-08': 2 },
  ],
  ['reassign', { reason, hydrantId: 'hassan' }, { hydrantId: 'hassan' }, { 'nipa 01-05': 1, 'hassan 01-05': 2 }],
  ['close', { reason }, { status: 'closed', closeReason: 'admin', closeNote: reason }, { 'nipa 01-05': 1 }],
])(
  '%s acts on those that allow it, lists the rest, and texts once however often it is sent',
  async (action, fields, result, loads) => {
    const world = await startWorld();
    const [admin, first, ended, last] = [
      await world.admin(),
      await world.trip(),
      await world.trip('delivered'),
      await world.trip(),
    ];
    await ended.owner.act(ended.request, 'confirm');
    const ids = [first.request.id, ended.request.id, 'none', last.request.id];
    for (let tries = 0; tries < 2; tries++) {
      expect(await admin.ok('POST', '/requests/bulk', { action, ids, ...fields })).toEqual({
        done: [ids[0], ids[3]],
        refused: [
          { id: ids[1], code: 'wrong_status', message: expect.stringContaining(ended.request.requestNo) },
          { id: 'none', code: 'not_found', message: 'That request was not found.' },
        ],
      });
    }
    for (const { request } of [first, last]) {
      expect(await admin.read(request)).toMatchObject({ ...result, version: 2, messages: [{ status: 'queued' }] });
    }
    expect(await loadsOf(world)).toEqual(loads);
  },
);

test("a day's last places go to the first ids, and one that has changed since it was seen is refused", async () => {
  const world = await startWorld({ city: (city) => (city.hydrants[1].dailyCapacity = 1) });
  const admin = await world.admin();
  const ids = [await world.trip(), await world.trip(), await world.trip('accepted')]
    .map(({ request }) => request.id)
    .reverse();
  const body = { action: 'reassign', hydrantId: 'hassan', reason, ids, versions: [1, 1, 1] };
  expect(await admin.ok('POST', '/requests/bulk', body)).toMatchObject({
    done: [ids[1]],
    refused: [
      { id: ids[0], code: 'changed' },
      { id: ids[2], code: 'fully_booked' },
    ],
  });
});

test("a clerk can neither reassign nor close, nor reach another hydrant's requests", async () => {
  const world = await startWorld();
  const [{ desk, request }, west] = [await world.trip(), await world.resident({ pin: pins.west })];
  const foreign = await west.book();
  const send = (action) =>
    desk.post('/requests/bulk', { action, ids: [foreign.id, request.id], reason, hydrantId: 'hassan' });
  for (const action of ['reassign', 'close']) expect(await send(action)).toMatchObject(refusal(403, 'forbidden'));
  expect((await send('reject')).body).toEqual({
    done: [request.id],
    refused: [{ id: foreign.id, code: 'not_found', message: 'That request was not found.' }],
  });
  expect(await west.read(foreign)).toEqual({ ...foreign, ahead: 0 });
});

test("it takes 1 to 200 ids, one of its five actions, and that action's fields", async () => {
  const { desk, request } = await (await startWorld()).trip();
  const send = (more) => desk.post('/requests/bulk', { action: 'accept', ids: [request.id], ...more });
  for (const [more, field] of [
    [{ ids: [] }, 'ids'],
    [{ ids: Array(201).fill(request.id) }, 'ids'],
    [{ action: 'dispatch' }, 'action'],
    [{ action: 'reject' }, 'reason'],
    [{ action: 'postpone', preferredDate: '2027-01-08', slot: 'morning' }, 'reason'],
  ]) {
    expect(await send(more)).toMatchObject(refusal(422, 'invalid_input', { field }));
  }
  expect((await desk.read(request)).version).toBe(1);
  expect((await send({ ids: Array(200).fill(request.id), versions: Array(200).fill(1) })).body.done).toHaveLength(200);
});
