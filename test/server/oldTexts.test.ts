import { beforeEach, expect, test, vi } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { eraseOldTexts } from '../../server/outbox/erase';
import { queueLateNotices } from '../support/backlog';
import { NIPA_DESK } from '../support/city';
import { restore } from '../support/fixtures';
import { refusal } from '../support/people';
import { smsStatus } from '../support/providers';
import { startWorld } from '../support/world';

// Keeps each upgrade's progress out of the test report.
beforeEach(() => {
  const errors = vi.spyOn(console, 'error').mockReturnValue();
  return () => errors.mockRestore();
});

const wordsLeft = async (world) => (await world.rows('messages')).filter(({ to, body }) => to || body);

test('after 30 days a text keeps its kind and status, and loses its words and number', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('dispatched');
  await world.runJobs();
  const { messages, driverText } = await desk.read(request);
  await world.pass(30 * DAY - 1);
  expect(await wordsLeft(world)).toHaveLength(3);
  await world.pass(1);
  expect(await wordsLeft(world)).toEqual([]);

  const clerk = await world.signIn(NIPA_DESK);
  expect(driverText).toMatchObject({ kind: 'dispatched', status: 'sent' });
  expect(await clerk.read(request)).toMatchObject({ messages, driverText });
  const answer = await clerk.act(request, 'resend');
  expect(answer).toMatchObject(refusal(409, 'wrong_status'));
  expect(JSON.stringify(answer.body)).toContain('over 30 days old, so its words are erased');

  // Back in the queue it is late, and that newer text can be sent again.
  await clerk.ok('POST', `/requests/${request.id}/recall`, { reason: 'Forgotten' });
  await world.runJobs();
  await world.pass(MINUTE);
  await clerk.ok('POST', `/requests/${request.id}/resend`);
  await world.runJobs();
  expect(world.providers.textsAbout(request).filter((text) => text.includes('is late'))).toHaveLength(2);
});

test('Not reached outlasts the words on an open request alone', async () => {
  const world = await startWorld();
  const open = await world.trip('dispatched');
  const ended = await world.trip();
  await ended.desk.act(ended.request, 'reject', { reason: 'No water' });
  world.providers.answers.sms = smsStatus(5, 52, 'INVALID_DESTINATION_ADDRESS');
  for (const minutes of [0, 3, 6]) await world.pass(minutes * MINUTE);
  const unreached = async () => (await world.rows('requests')).flatMap((row) => (row.unreached ? row.id : []));
  expect(await unreached()).toHaveLength(2);
  await world.pass(30 * DAY);
  expect(await unreached()).toEqual([open.request.id]);
});

test('texts are erased a batch at a time, and one that never went is dropped', async () => {
  const world = await startWorld();
  await queueLateNotices(world, 700);
  world.setTime(new Date(world.ctx.now() + 400 * DAY).toISOString());
  await eraseOldTexts(world.ctx);
  expect(await wordsLeft(world)).toHaveLength(200);
  await eraseOldTexts(world.ctx);
  await world.runJobs();
  expect(world.providers.calls.sms).toEqual([]);
  expect(new Set((await world.rows('messages')).map(({ status }) => status))).toEqual(new Set(['dropped']));
});

test.each(['0.1.0', '0.2.0'])('the texts that %s stored are erased at 30 days too', async (release) => {
  const { databaseUrl, time } = await restore(release);
  const world = await startWorld({ databaseUrl });
  const count = (await world.rows('messages')).length;
  const left = [];
  for (const days of [25, 31]) {
    world.setTime(new Date(Date.parse(time) + days * DAY).toISOString());
    await eraseOldTexts(world.ctx);
    left.push((await wordsLeft(world)).length);
  }
  expect(count).toBeGreaterThan(0);
  expect(left).toEqual([count, 0]);
});

test('texts that were waiting before the upgrade get their priority', async () => {
  const waiting = [
    ['a', 0, 'late'],
    ['b', 0, 'accepted'],
    ['c', 0, 'dispatched'],
    ['d', 0, 'closed'],
    ['d', 1, 'recalled'],
    ['e', 0, 'closed'],
  ].map(
    ([subject, forDriver, kind], index) =>
      `('old-${index}', '${subject}', ${forDriver}, '${kind}', '+923450000000', 'Words', 'queued', 0, 0, 1)`,
  );
  const { databaseUrl } = await restore(
    '0.2.0',
    `insert into messages (id, subject, "forDriver", kind, "to", body, status, attempts, superseded, "dueAt") values ${waiting}`,
  );
  const world = await startWorld({ databaseUrl });
  const texts = world.ctx.db.selectFrom('messages').select('priority').where('id', 'like', 'old-%').orderBy('id');
  expect((await texts.execute()).map(({ priority }) => priority)).toEqual([0, 1, 2, 2, 2, 1]);
});
