import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import { sendDueTexts } from '../../server/outbox/texts';
import { follow } from '../support/follower';
import { refusal } from '../support/people';
import { sms, smsStatus } from '../support/providers';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

async function accepted(answer, options) {
  const world = await startWorld(options);
  const trip = await world.trip('accepted');
  world.providers.answers.sms = answer;
  const { desk, request } = trip;
  return {
    ...world,
    ...trip,
    statuses: async () => (await desk.read(request)).messages.map(({ status }) => status),
    trouble: async () => (await desk.get('/me')).textTrouble,
    unreached: async () => (await desk.get('/requests?unreached=true')).items.map(({ id }) => id),
    async fail() {
      for (const span of [0, 3 * MINUTE, 6 * MINUTE]) await world.pass(span);
    },
  };
}

test.each([
  ['credit', sms.noCredit, 'REJECTED_NOT_ENOUGH_CREDITS'],
  ['sender', smsStatus(5, 11, 'REJECTED_SOURCE'), 'REJECTED_SOURCE'],
  ['credit', smsStatus(5, 17, 'REJECTED_PREPAID_PACKAGE_EXPIRED'), 'REJECTED_PREPAID_PACKAGE_EXPIRED'],
  ['sender', smsStatus(5, 13, 'REJECTED_SENDER'), 'REJECTED_SENDER'],
  ['key', sms.wrongKey, 'HTTP 401: UNAUTHORIZED, Invalid login details'],
  ['provider', { status: 400, body: { errorCode: 'E400', description: 'Bad sender' } }, 'HTTP 400: E400, Bad sender'],
  ['provider', { status: 502, body: 'Bad gateway' }, 'HTTP 502: Bad gateway'],
  ['unreachable', 'drop', 'socket hang up'],
])("staff and admins are told the cause, %s, and the log has the provider's own", async (cause, answer, logged) => {
  const world = await accepted(sms.accepted);
  const admin = await world.admin();
  world.providers.answers.sms = answer;
  expect(await world.trouble()).toBeUndefined();
  await world.runJobs();
  await world.pass(3 * MINUTE);
  for (const viewer of [world.desk, admin]) {
    expect((await viewer.get('/me')).textTrouble).toEqual({ cause, since: '2027-01-04T04:00:00.000Z' });
    expect((await viewer.read(world.request)).unreached).toBe(true);
  }
  expect(world.logs.join()).toContain(logged);
  expect(JSON.stringify([await world.owner.get('/me'), await world.owner.read(world.request)])).not.toMatch(
    /textTrouble|unreached/,
  );

  world.providers.answers.sms = sms.accepted;
  await world.pass(6 * MINUTE);
  expect([await world.trouble(), await world.unreached()]).toEqual([undefined, []]);
});

test('a sign-in code raises the alarm and ends it, and open apps hear of both', async () => {
  const world = await startWorld();
  const desk = await world.clerk();
  const heard = await follow(desk);
  for (const answer of [sms.noCredit, sms.accepted]) {
    world.providers.answers.sms = answer;
    await world.nobody.post('/auth/otp', { mobile: world.newMobile() });
    expect((await desk.get('/me')).textTrouble?.cause).toBe(answer === sms.noCredit ? 'credit' : undefined);
    await expect.poll(async () => JSON.stringify(await heard())).toContain('"me"');
  }
});

test.each([
  [52, 'INVALID_DESTINATION_ADDRESS'],
  [18, 'REJECTED_DESTINATION_NOT_REGISTERED'],
])(
  'a number that is refused with id %i marks its request, raises no alarm and is not tried for ever',
  async (id, name) => {
    const world = await accepted(smsStatus(5, id, name));
    await world.fail();
    expect([await world.trouble(), await world.unreached()]).toEqual([undefined, [world.request.id]]);
    world.providers.answers.sms = sms.accepted;
    await world.signIn();
    await world.pass(HOUR);
    expect(await world.statuses()).toEqual(['failed']);
  },
);

test.each(['drop', sms.noCredit, sms.serverError])(
  'a failed text goes out once as a new message, though nothing else is being sent: %j',
  async (answer) => {
    const world = await accepted(answer);
    await world.fail();
    for (let hours = 0; hours < 5; hours++) await world.pass(HOUR);
    expect([await world.statuses(), await world.unreached()]).toEqual([['failed'], [world.request.id]]);

    world.providers.answers.sms = sms.accepted;
    for (const span of [2 * MINUTE, HOUR]) await world.pass(span);
    expect([await world.statuses(), await world.unreached()]).toEqual([['failed', 'sent'], []]);
    expect(world.providers.textsAbout(world.request)).toEqual([expect.stringContaining('is accepted')]);
    expect(await world.trouble()).toBeUndefined();
  },
);

test('a failed text goes out again although the key may not read the logs', async () => {
  const world = await accepted('drop');
  world.providers.answers.logs = { status: 403, body: 'Forbidden' };
  await world.fail();
  world.providers.answers.sms = sms.accepted;
  await world.signIn();
  await world.pass(2 * MINUTE);
  expect(await world.statuses()).toEqual(['failed', 'sent']);
});

test('a failed text stays unsent once there is newer news, or after a week', async () => {
  const world = await accepted(sms.noCredit);
  const [desk, old] = [world.desk, world.request];
  await world.fail();
  await desk.advance(old, 'dispatched');
  await world.fail();
  // No attempt falls in the week, so its age must be judged when it would go out.
  world.providers.answers.sms = 'drop';
  await world.pass(7 * DAY);
  world.providers.answers.sms = sms.accepted;
  await world.signIn();
  await world.pass(HOUR);
  expect([await world.statuses(), world.providers.textsAbout(old)]).toEqual([['failed', 'failed'], []]);
});

test('delivery is read from the logs, where an earlier refused attempt says nothing', async () => {
  const world = await accepted(sms.noCredit);
  const delivery = async () => (await world.desk.read(world.request)).messages.map((text) => text.delivery);
  await world.runJobs();
  world.providers.answers.sms = sms.accepted;
  for (const span of [3 * MINUTE, MINUTE]) await world.pass(span);
  expect([await delivery(), world.providers.calls.logs.length]).toEqual([['unknown'], 1]);

  world.providers.deliver(world.providers.texts.at(-1).id, false);
  await world.pass(MINUTE);
  expect([await delivery(), await world.unreached()]).toEqual([['undelivered'], [world.request.id]]);

  await world.desk.advance(world.request, 'dispatched');
  expect(await world.unreached()).toEqual([]);
  await world.runJobs();
  world.providers.deliver(world.providers.texts.findLast(({ to }) => to === world.owner.mobile).id);
  await world.pass(MINUTE);
  expect([await delivery(), await world.trouble()]).toEqual([['undelivered', 'delivered'], undefined]);
});

test('the logs are asked less and less often, and not after their two days', async () => {
  const world = await accepted(sms.accepted);
  await world.owner.act(world.request, 'cancel');
  for (let hours = 0; hours < 100; hours++) await world.pass(HOUR);
  // An hour after it was sent, then at 2, 4, 8, 16 and 32.
  expect(world.providers.calls.logs).toHaveLength(6);
});

test('Resend sends the newest text again, once however often it is tapped', async () => {
  const world = await accepted(smsStatus(5, 20, 'REJECTED_FLOODING_FILTER'));
  const { desk, request } = world;
  await world.fail();
  world.providers.answers.sms = sms.accepted;
  const resend = (key) => desk.post(`/requests/${request.id}/resend`, undefined, key && { 'idempotency-key': key });
  const answers = await Promise.all([resend('one'), resend(), resend()]);
  expect(answers).toMatchObject(Array(3).fill({ status: 200, body: { unreached: false, version: request.version } }));
  await world.runJobs();
  await resend();
  await world.pass(MINUTE);
  await resend('one');
  expect(await world.statuses()).toEqual(['failed', 'sent']);

  await resend();
  await world.runJobs();
  expect(new Set(world.providers.textsAbout(request)).size).toBe(1);
  expect(await world.statuses()).toEqual(['failed', 'sent', 'sent']);
  expect(await desk.act((await world.trip()).request, 'resend')).toMatchObject(refusal(409, 'wrong_status'));
});

test('a 429 spends no attempt, and when the provider takes texts again a sign-in code goes first', async () => {
  const world = await startWorld({ env: { SMS_PER_SECOND: '3' } });
  const trips = [await world.trip('accepted'), await world.trip('accepted'), await world.trip('accepted')];
  const { answers, calls, texts } = world.providers;
  answers.sms = sms.tooMany;
  await sendDueTexts(world.ctx);
  expect((await trips[0].desk.read(trips[0].request)).messages).toMatchObject([{ status: 'queued', attempts: 0 }]);
  expect((await trips[0].desk.get('/me')).textTrouble.cause).toBe('busy');

  texts.length = calls.sms.length = 0;
  const sending = world.pass(SECOND);
  const asking = world.nobody.post('/auth/otp', { mobile: world.newMobile() });
  await expect.poll(() => calls.sms.some(({ body }) => /^\d{6} /.test(body.messages[0].text))).toBe(true);
  answers.sms = sms.accepted;
  await sending;
  expect((await asking).status).toBe(204);
  await world.pass(SECOND);
  expect(texts.map(({ text }) => /^\d{6} |is accepted/.exec(text)[0])).toEqual([
    expect.stringMatching(/\d/),
    ...Array(3).fill('is accepted'),
  ]);
});

test('after 2,000 changes in a 20-minute outage each resident gets their newest text once, at the set pace', async () => {
  const [RESIDENTS, PACE] = [1000, 200];
  const site = await startSite({
    env: { SMS_PER_SECOND: String(PACE) },
    city: ({ hydrants }) => hydrants.forEach((hydrant) => (hydrant.dailyCapacity = RESIDENTS)),
  });
  const trips = [];
  while (trips.length < RESIDENTS) trips.push(...(await Promise.all(Array.from({ length: 20 }, () => site.trip()))));
  const { answers, limits, texts } = site.providers;
  const allAre = (holds) => expect.poll(async () => (await site.rows('messages')).every(holds), { interval: 500 });

  answers.sms = sms.serverError;
  for (const { desk, request } of trips) await desk.advance(request, 'dispatched');
  for (const [attempts, minutes] of [3, 6, 11].entries()) {
    await allAre((text) => text.status === 'dropped' || text.attempts > attempts).toBe(true);
    site.skip(minutes * MINUTE);
  }
  expect((await trips[0].desk.get('/requests?unreached=true')).items).toHaveLength(50);

  texts.length = 0;
  limits.textsPerSecond = PACE;
  answers.sms = sms.accepted;
  await expect.poll(() => texts.length).toBeGreaterThan(1);
  await site.signIn();
  expect(texts.length).toBeLessThan(2 * RESIDENTS);
  await allAre((text) => text.superseded || text.status === 'sent').toBe(true);

  expect(trips.map(({ request }) => site.providers.textsAbout(request))).toEqual(
    trips.map(() => [expect.stringMatching(/on its way.*Rs 2,700/)]),
  );
  expect(await trips[0].desk.get('/requests?unreached=true')).toMatchObject({ items: [] });
}, 300_000);

test('texts are spaced to the set pace, whatever the provider would take', async () => {
  const world = await startWorld({ env: { SMS_PER_SECOND: '10' } });
  for (let count = 0; count < 12; count++) await world.trip('accepted');
  const start = performance.now();
  await world.runJobs();
  expect(performance.now() - start).toBeGreaterThan(SECOND);
  expect((await world.rows('messages')).map(({ status }) => status)).toEqual(Array(12).fill('sent'));
});
