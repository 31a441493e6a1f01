// Infobip can take a text, and refuse it only in its logs.
import { expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { checkDeliveries, releaseFailedTexts } from '../../server/outbox/followUps';
import { queueLateNotices } from '../support/backlog';
import { sms, smsStatus } from '../support/providers';
import { startWorld } from '../support/world';

/** An accepted request whose text was taken a minute ago, and has since been looked up. */
async function loggedAs(answer) {
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  world.providers.answers.smsLater = answer;
  world.providers.calls.sms.length = 0;
  await world.runJobs();
  await world.pass(MINUTE);
  async function state() {
    const { messages, unreached } = await desk.read(request);
    const { status, delivery } = messages.at(-1);
    return { status, delivery, unreached, banner: (await desk.get('/me')).textTrouble?.cause };
  }
  return { ...world, desk, request, state };
}

test.each([
  [5, 12, 'REJECTED_NOT_ENOUGH_CREDITS', 'failed', 'unknown', true, 'credit'],
  [5, 17, 'REJECTED_PREPAID_PACKAGE_EXPIRED', 'failed', 'unknown', true, 'credit'],
  [5, 13, 'REJECTED_SENDER', 'failed', 'unknown', true, 'sender'],
  [5, 18, 'REJECTED_DESTINATION_NOT_REGISTERED', 'failed', 'unknown', true, undefined],
  [4, 15, 'EXPIRED_EXPIRED', 'sent', 'undelivered', true, undefined],
  [4, 29, 'EXPIRED_DLR_UNKNOWN', 'sent', 'unknown', false, undefined],
  [3, 2, 'DELIVERED_TO_OPERATOR', 'sent', 'unknown', false, undefined],
  [3, 5, 'DELIVERED_TO_HANDSET', 'sent', 'delivered', false, undefined],
])('group %i, id %i, %s: the text is %s and its delivery %s', async (group, id, name, ...expected) => {
  const [status, delivery, unreached, banner] = expected;
  const world = await loggedAs(smsStatus(group, id, name));
  expect(await world.state()).toEqual({ status, delivery, unreached, banner });
});

test('with no credit, the banner stays until the logs pass a later text, and the refused text goes again', async () => {
  const world = await loggedAs(sms.noCredit);
  const { providers, request } = world;
  // The other resident signs in, and then their text too is taken and refused.
  providers.answers.smsLater = undefined;
  const other = await world.trip('accepted');
  providers.answers.smsLater = sms.noCredit;
  for (let minutes = 0; minutes < 10; minutes++) {
    await world.pass(MINUTE);
    expect((await world.state()).banner).toBe('credit');
  }
  expect(world.logs.join()).toContain('REJECTED_NOT_ENOUGH_CREDITS');

  providers.answers.smsLater = undefined;
  await world.trip('accepted');
  await world.runJobs();
  expect((await world.state()).banner).toBe('credit');
  providers.deliver(providers.texts.at(-1).id);
  for (let minutes = 0; minutes < 5; minutes++) await world.pass(MINUTE);
  expect(await world.state()).toMatchObject({ status: 'sent', unreached: false, banner: undefined });
  expect([request, other.request].map((one) => providers.textsAbout(one).length)).toEqual([1, 1]);
});

test('on a quiet night the tries grow rarer, and one of them ends the outage', async () => {
  const world = await loggedAs(sms.noCredit);
  const { providers } = world;
  await queueLateNotices(world, 20);
  await world.runJobs();
  providers.calls.sms.length = 0;
  for (let minutes = 0; minutes < 120; minutes += 2) await world.pass(2 * MINUTE);
  // At 2, 4, 8, 16, 32 and 64 minutes.
  expect(providers.calls.sms).toHaveLength(6);

  providers.answers.smsLater = undefined;
  await world.pass(10 * MINUTE);
  providers.deliver(providers.texts.at(-1).id);
  for (const span of [MINUTE, MINUTE]) await world.pass(span);
  expect((await world.state()).banner).toBeUndefined();
  expect(providers.texts.filter(({ text }) => text === 'Late')).toHaveLength(20);
});

test('a text that one network always refuses is sent again ten times at most', async () => {
  const blocked = smsStatus(5, 13, 'REJECTED_SENDER');
  const world = await loggedAs(blocked);
  for (let round = 0; round < 15; round++) {
    // Other texts go, which ends each outage.
    await world.ctx.transact((trx) => trx.deleteFrom('textTrouble').execute());
    for (const span of [2 * MINUTE, MINUTE]) await world.pass(span);
  }
  expect(world.providers.calls.sms).toHaveLength(11);
  expect(await world.state()).toMatchObject({ status: 'failed', unreached: true });
});

test('a text that the logs refused is not tried without pause when sending fails too', async () => {
  const world = await loggedAs(sms.noCredit);
  world.providers.answers.sms = sms.noCredit;
  await world.pass(HOUR);
  expect(world.providers.calls.sms).toHaveLength(2);
});

test('once the key may not read the logs, a text that is taken ends the outage', async () => {
  const world = await loggedAs(sms.noCredit);
  Object.assign(world.providers.answers, { smsLater: undefined, logs: { status: 403, body: 'Forbidden' } });
  await world.pass(2 * MINUTE);
  await world.signIn();
  await world.runJobs();
  expect(await world.state()).toMatchObject({ status: 'sent', banner: undefined });
});

test('the logs get under 120 calls a minute, however many processes ask', async () => {
  const world = await startWorld();
  const { ctx, providers } = world;
  await queueLateNotices(world, 10_000);
  await ctx.transact(async (trx) => {
    const texts = trx.updateTable('messages');
    await texts.set({ status: 'sent', dueAt: null, sentAt: ctx.now(), followUpAt: ctx.now() }).execute();
    await texts.set({ status: 'failed' }).where('seq', '<=', 500).execute();
    await trx.insertInto('textTrouble').values({ id: 1, cause: 'credit', since: ctx.now() }).execute();
  });
  const start = ctx.now();
  for (let span = 0; span < MINUTE; span += SECOND / 4) {
    world.setTime(new Date(start + span).toISOString());
    await Promise.all([checkDeliveries(ctx), checkDeliveries(ctx), releaseFailedTexts(ctx)]);
  }
  expect(providers.calls.logs.length).toBeGreaterThan(60);
  expect(providers.calls.logs.length).toBeLessThan(120);
});
