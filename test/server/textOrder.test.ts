import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { releaseFailedTexts } from '../../server/outbox/followUps';
import { sendDuePushes } from '../../server/outbox/pushes';
import { sendDueTexts } from '../../server/outbox/texts';
import { notifyLate } from '../../server/requests/lateNotices';
import { queueLateNotices } from '../support/backlog';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

const moveClock = (world, span) => world.setTime(new Date(world.ctx.now() + span).toISOString());
const gist = ({ text }) =>
  /is late|Late|on its way|no longer yours|^Trip|by the utility|is accepted|delivered/.exec(text)?.[0];

/** Sends the next few texts, and answers with what each was about. */
async function sendNext({ ctx, providers }, count) {
  const before = providers.texts.length;
  await sendDueTexts({ ...ctx, sms: { ...ctx.sms, room: () => count } });
  return providers.texts.slice(before).map(gist).sort();
}

test("a dispatch's two texts go before 20,000 late notices, and the rest between them", async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  await world.runJobs();
  await queueLateNotices(world, 20_000);
  await world.trip('accepted');
  await desk.advance(request, 'dispatched');
  expect(await sendNext(world, 2)).toEqual(['Trip', 'on its way']);
  expect(await sendNext(world, 1)).toEqual(['is accepted']);
  expect(await sendNext(world, 1)).toEqual(['Late']);
});

test('the texts that stop a trip go before the news that another was delivered', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const made = await world.trip('dispatched');
  const stopped = await world.trip('dispatched');
  await world.runJobs();
  await made.desk.advance(made.request, 'delivered');
  moveClock(world, MINUTE);
  await admin.ok('POST', `/requests/${stopped.request.id}/close`, { reason: 'Duplicate' });
  expect(await sendNext(world, 2)).toEqual(['Trip', 'by the utility']);
});

test("a request's own late notice goes at once, and before its dispatch text", async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  await world.runJobs();
  moveClock(world, 2 * DAY);
  await queueLateNotices(world, 500);
  await notifyLate(world.ctx);
  await desk.advance(request, 'dispatched');
  expect(await sendNext(world, 2)).toEqual(['Trip', 'is late']);
  expect(await sendNext(world, 1)).toEqual(['on its way']);
});

test('a dispatch passes the texts that already wait for a turn', async () => {
  const world = await startWorld({ env: { SMS_PER_SECOND: '4' } });
  const { desk, request } = await world.trip('accepted');
  await world.runJobs();
  await desk.advance(request, 'dispatched');
  const { texts } = world.providers;
  texts.length = 0;
  const late = (_, index) => world.ctx.sms.send({ id: `${index}`, to: '+923450000000', body: 'Late' }, { priority: 0 });
  await Promise.all([...Array.from({ length: 8 }, late), sendNext(world, 2)]);
  expect(texts.map(gist).slice(-3)).toEqual(['Late', 'Late', 'Late']);
  expect(texts).toHaveLength(10);
});

test('a second try that newer news has passed in the line for a turn is not sent', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  world.providers.answers.sms = sms.serverError;
  await world.runJobs();
  world.providers.answers.sms = sms.accepted;
  moveClock(world, 3 * MINUTE);
  async function sendAfterDispatch(...call) {
    await desk.advance(request, 'dispatched');
    await world.runJobs();
    return world.ctx.sms.send(...call);
  }
  await sendDueTexts({ ...world.ctx, sms: { ...world.ctx.sms, send: sendAfterDispatch } });
  expect(world.providers.textsAbout(request)).toEqual([expect.stringContaining('on its way')]);
});

test('after an outage the texts of a trip are sent again before the late notices that failed earlier', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  await world.runJobs();
  world.providers.answers.sms = 'drop';
  await queueLateNotices(world, 60);
  await world.runJobs();
  await world.pass(3 * MINUTE);
  await desk.advance(request, 'dispatched');
  for (const minutes of [0, 6, 3]) await world.pass(minutes * MINUTE);
  expect((await world.rows('messages')).filter(({ status }) => status === 'failed')).toHaveLength(62);

  world.providers.answers.sms = sms.accepted;
  await world.signIn();
  moveClock(world, 2 * MINUTE);
  await releaseFailedTexts(world.ctx);
  expect(await sendNext(world, 2)).toEqual(['Trip', 'on its way']);
});

test("a dispatch's push goes before a backlog of late ones", async () => {
  const world = await startWorld({ push: true });
  const { owner, desk, request } = await world.trip('accepted');
  await owner.post('/device-tokens', { token: 'phone', platform: 'android' });
  await queueLateNotices(world, 500, { channel: 'push', to: 'gone', body: '{}' });
  await desk.advance(request, 'dispatched');
  await sendDuePushes(world.ctx);
  expect(world.providers.pushes).toMatchObject([{ data: { requestId: request.id, status: 'dispatched' } }]);
});
