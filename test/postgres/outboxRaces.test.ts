// Two runs of a job in one process meet in the database as those of two processes do.
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { checkDeliveries, releaseFailedTexts } from '../../server/outbox/followUps';
import { sendDuePushes } from '../../server/outbox/pushes';
import { sendDueTexts } from '../../server/outbox/texts';
import { notifyLate } from '../../server/requests/lateNotices';
import { queueLateNotices } from '../support/backlog';
import { overlap, statusesOf } from '../support/locks';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

const hold = (person) => () => person.post('/device-tokens', { token: 'phone', platform: 'android' });
const twice = (world, table, job) => overlap(world, table, ...Array(2).fill(() => job(world.ctx)));

test('a push is claimed once', async () => {
  const world = await startWorld({ push: true });
  const { owner, desk, request } = await world.trip();
  await hold(owner)();
  await desk.advance(request, 'accepted');
  await twice(world, 'messages', sendDuePushes);
  expect(world.providers.pushes).toMatchObject([{ data: { requestId: request.id } }]);
});

test("a phone's token that two sessions send at once gets the pushes of the later alone", async () => {
  const world = await startWorld({ push: true });
  const trips = [await world.trip(), await world.trip()];
  expect(statusesOf(await overlap(world, 'sessions', hold(trips[0].owner), hold(trips[1].owner)))).toEqual([204, 204]);
  for (const { desk, request } of trips) await desk.advance(request, 'accepted');
  await world.runJobs();
  expect(world.providers.pushes).toMatchObject([{ data: { requestId: trips[1].request.id } }]);
});

test('a text that two clerks send again at once goes once more', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  await world.runJobs();
  await world.pass(MINUTE);
  await twice(world, 'messages', () => desk.ok('POST', `/requests/${request.id}/resend`));
  await world.runJobs();
  expect(world.providers.textsAbout(request)).toHaveLength(2);
});

test('a late request is texted once', async () => {
  const world = await startWorld();
  const { request } = await world.trip();
  world.setTime(new Date(world.ctx.now() + 2 * DAY).toISOString());
  await twice(world, 'requests', notifyLate);
  await world.runJobs();
  expect(world.providers.textsAbout(request)).toHaveLength(1);
});

test("a text's delivery is asked about once at a time", async () => {
  const world = await startWorld();
  await world.trip('accepted');
  await world.runJobs();
  world.setTime(new Date(world.ctx.now() + MINUTE).toISOString());
  await twice(world, 'messages', checkDeliveries);
  expect(world.providers.calls.logs).toHaveLength(1);
});

test('a failed text does not go out again once a newer one is being queued', async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip('accepted');
  world.providers.answers.sms = sms.noCredit;
  for (const minutes of [0, 3, 6]) await world.pass(minutes * MINUTE);
  expect(await world.rows('messages')).toMatchObject([{ status: 'failed' }]);
  world.providers.answers.sms = sms.accepted;
  world.setTime(new Date(world.ctx.now() + 2 * MINUTE).toISOString());
  await overlap(
    world,
    'messages',
    () => owner.act(request, 'cancel'),
    () => releaseFailedTexts(world.ctx),
  );
  await world.runJobs();
  expect(world.providers.textsAbout(request)).toEqual([expect.stringContaining('cancelled')]);
});

test('a text that fails while its request is changing holds nobody up', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('accepted');
  world.providers.answers.sms = sms.noCredit;
  const cancel = () => owner.act(request, 'cancel');
  const [{ status }] = await overlap(world, 'events', cancel, () => sendDueTexts(world.ctx), { isAtOnce: true });
  expect(status).toBe(200);
  expect(await desk.read(request)).toMatchObject({ messages: [{ status: 'dropped' }, { status: 'queued' }] });
});

test('a text that fails while its complaint is reopened is not tried again', async () => {
  const { providers, ...world } = await startWorld();
  const [owner, desk] = [await world.resident(), await world.clerk()];
  const complaint = (await owner.complain()).body;
  await desk.ok('POST', `/complaints/${complaint.id}/resolve`, { text: 'Done' });
  providers.answers.sms = 'hang';
  const sending = sendDueTexts(world.ctx);
  await expect.poll(() => JSON.stringify(providers.calls.sms)).toContain(complaint.complaintNo);
  const reopen = () => owner.ok('POST', `/complaints/${complaint.id}/reopen`, { text: 'It is not done' });
  await overlap(world, 'messages', reopen, () => {
    providers.dropConnections();
    return sending;
  });
  providers.answers.sms = sms.accepted;
  await world.pass(3 * MINUTE);
  expect(providers.textsAbout(complaint)).toEqual([]);
});

test('a backlog of 20,000 goes out of a table that was analysed while empty', async () => {
  const world = await startWorld();
  const run = (statement) => world.ctx.transact((trx) => sql.raw(statement).execute(trx));
  await run('alter table messages set (autovacuum_enabled = false)');
  // The table has held a text, and the service has run for long enough that PostgreSQL keeps its plans.
  await world.trip('accepted');
  await world.runJobs();
  await run('delete from messages');
  await run('analyze messages');
  for (let count = 0; count < 20; count++) await world.runJobs();

  await queueLateNotices(world, 20_000);
  const before = world.providers.texts.length;
  await sendDueTexts(world.ctx);
  expect(world.providers.texts.length - before).toBe(50);
});
