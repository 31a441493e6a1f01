import { globalAgent } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY, MINUTE, SECOND } from '../../domain/time';
import { closeAsAdmin } from '../../server/requests/actions';
import { sendDueTexts } from '../../server/outbox/texts';
import { noRoute, route, sms, smsStatus } from '../support/providers';
import { startWorld } from '../support/world';

async function accepted(answer) {
  const world = await startWorld();
  const trip = await world.trip('accepted');
  world.providers.answers.sms = answer;
  world.providers.calls.sms.length = 0;
  return { ...world, ...trip, messages: async () => (await trip.desk.read(trip.request)).messages };
}

test('with the provider unreachable, the text fails after 3 attempts and the request is Accepted', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip();
  world.providers.answers.sms = 'drop';
  world.providers.calls.sms.length = 0;
  expect((await desk.act(request, 'accept')).body.status).toBe('accepted');
  const attempts = [];
  for (const span of [0, 3 * MINUTE - 1, 1, 6 * MINUTE - 1, 1, DAY]) {
    await world.pass(span);
    attempts.push(world.providers.calls.sms.length);
  }
  expect(attempts).toEqual([1, 1, 2, 2, 3, 3]);
  expect(await desk.read(request)).toMatchObject({
    status: 'accepted',
    messages: [{ kind: 'accepted', status: 'failed', attempts: 3 }],
  });
  expect(new Set(world.providers.calls.sms.map(({ body }) => body.messages[0].destinations[0].messageId)).size).toBe(1);
});

test.each([
  ['group 5 inside a 200', sms.noCredit, 'queued'],
  ['group 2', smsStatus(2, 9, 'UNDELIVERABLE_NOT_DELIVERED'), 'queued'],
  ['group 4', smsStatus(4, 15, 'EXPIRED_EXPIRED'), 'queued'],
  ['a 200 with no status', { body: {} }, 'queued'],
  ['a 500', sms.serverError, 'queued'],
  ['a 403 that is not JSON', { status: 403, body: 'Forbidden' }, 'queued'],
  ['no answer in 5 s', 'hang', 'queued'],
  ['group 3', smsStatus(3, 5, 'DELIVERED_TO_HANDSET'), 'sent'],
  ['a duplicate, so the first try went out', smsStatus(5, 23, 'REJECTED_DUPLICATE_MESSAGE_ID'), 'sent'],
])('%s counts one attempt', async (_name, answer, status) => {
  const world = await accepted(answer);
  await world.runJobs();
  expect(await world.messages()).toEqual([{ kind: 'accepted', status, attempts: 1, delivery: 'unknown' }]);
});

test('Infobip is called as its reference says', async () => {
  const world = await accepted(sms.accepted);
  await world.runJobs();
  const [{ headers, body }] = world.providers.calls.sms;
  expect(headers.authorization).toBe('App infobip-test-key');
  expect(body).toEqual({
    messages: [
      {
        from: 'TANKER',
        text: expect.stringContaining('Rs 2,700'),
        validityPeriod: 24 * 60,
        destinations: [{ to: world.owner.mobile.slice(1), messageId: expect.any(String) }],
      },
    ],
  });
});

test("each of a provider's addresses gets 2 s to connect", async () => {
  const connect = vi.spyOn(globalAgent, 'createConnection');
  onTestFinished(() => connect.mockRestore());
  await (await startWorld()).signIn();
  expect(connect.mock.calls[0][0]).toMatchObject({ autoSelectFamilyAttemptTimeout: 2000 });
});

test.each(['after', 'during'])('a text that failed is dropped when a newer one comes %s its attempt', async (when) => {
  const world = await accepted('hang');
  const attempt = sendDueTexts(world.ctx);
  await expect.poll(() => world.providers.calls.sms.length).toBe(1);
  if (when === 'during') await world.desk.advance(world.request, 'dispatched');
  world.providers.dropConnections();
  await attempt;
  await world.desk.advance(world.request, 'dispatched');
  world.providers.answers.sms = sms.accepted;
  await world.pass(10 * MINUTE);
  expect((await world.messages()).map(({ status }) => status)).toEqual(['dropped', 'sent']);
  expect(world.providers.textsAbout(world.request)).toEqual([expect.stringMatching(/on its way.*Rs 2,700/)]);
});

test('a text whose sender died is claimed again when its lease ends', async () => {
  const world = await accepted(sms.accepted);
  void sendDueTexts({ ...world.ctx, sms: { ...world.ctx.sms, send: () => new Promise(() => {}) } });
  await expect.poll(async () => (await world.rows('messages'))[0].dueAt).toBeGreaterThan(world.ctx.now());
  await world.pass(14 * SECOND);
  expect(world.providers.calls.sms).toEqual([]);
  await world.pass(SECOND);
  expect(await world.messages()).toEqual([{ kind: 'accepted', status: 'sent', attempts: 1, delivery: 'unknown' }]);
});

test('every template names its request, is GSM-7 and fits one part', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const [reason, later] = [
    'The pump has failed, and is being mended',
    { preferredDate: '2027-01-06', slot: 'afternoon' },
  ];
  for (const [status, end] of [
    ['pending', ({ owner, request }) => owner.act(request, 'cancel')],
    ['pending', ({ desk, request }) => desk.act(request, 'reject', { reason: 'No water' })],
    ['pending', ({ request }) => closeAsAdmin(world.ctx, request.requestNo, 'Duplicate')],
    ['pending', ({ request }) => admin.act(request, 'reassign', { hydrantId: 'hassan', reason })],
    ['pending', ({ request }) => admin.act(request, 'postpone', { ...later, reason })],
    ['pending', ({ owner, request }) => owner.act(request, 'postpone', later)],
    ['delivered', ({ owner, request }) => owner.act(request, 'confirm')],
    ['delivered', ({ owner, request }) => owner.act(request, 'dispute')],
    ['dispatched', ({ desk, request }) => desk.act(request, 'recall', { reason })],
    ['delivered', () => world.pass(3 * DAY)],
  ]) {
    await end(await world.trip(status));
  }
  await world.runJobs();
  // A driver's text holds a whole address and a link.
  const texts = world.providers.texts.map(({ text }) => text).filter((text) => !text.includes('/app/trip/'));
  expect(texts.filter((text) => /R-\d{6}/.test(text))).toHaveLength(26);
  expect(texts.filter((text) => !/^[A-Za-z0-9 .,:+-]{1,160}$/.test(text))).toEqual([]);
});

test('look-alike punctuation is made plain, and other letters stay', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip();
  await desk.act(request, 'reject', { reason: '“Can’t” – the lane‑end is 2\u202fm wide… پانی' });
  await world.runJobs();
  expect(world.providers.textsAbout(request)).toEqual([
    `Tanker request R-100001 was rejected. Reason: "Can't" - the lane-end is 2 m wide... پانی`,
  ]);
});

test('the accepted text gives the day and slot, and says so where the price changed', async () => {
  const world = await startWorld();
  const routed = await world.trip('accepted');
  world.providers.answers.route = noRoute;
  const { desk, request } = await world.trip();
  world.providers.answers.route = route(9000);
  await desk.act(request, 'accept');
  await world.runJobs();
  expect([routed.request, request].flatMap(world.providers.textsAbout)).toEqual([
    'Tanker request R-100001 is accepted: 1,000 gallons, Tue 5 Jan, evening. Pay Rs 2,700 in cash, and no more.',
    'Tanker request R-100002 is accepted: 1,000 gallons, Tue 5 Jan, evening. ' +
      `The price by road changed from Rs ${request.totalCharge.toLocaleString('en')}. Pay Rs 2,400 in cash, and no more.`,
  ]);
});
