import { writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import { HASSAN_DESK } from '../support/city';
import { tanker } from '../support/command';
import { fcmError, newKeys, pushAccepted } from '../support/fcm';
import { refusal } from '../support/people';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

const hold = (person, token) => person.ok('POST', '/device-tokens', { token, platform: 'android' });

async function withPhone(push = true) {
  const world = await startWorld({ push });
  const trip = await world.trip();
  await hold(trip.owner, 'phone');
  /** The pushes since it was last asked, as "token: status". */
  async function pushed() {
    await world.runJobs();
    return world.providers.pushes.splice(0).map(({ token, data }) => `${token}: ${data.status}`);
  }
  const tokens = async () => (await world.rows('sessions')).flatMap(({ pushToken }) => pushToken ?? []);
  return { ...world, ...trip, pushed, tokens, accept: () => trip.desk.advance(trip.request, 'accepted') };
}

test("each status goes to each of the consumer's phones, and names nothing but the record and its news", async () => {
  const world = await withPhone();
  const { owner, desk, request, providers } = world;
  await world.pass(MINUTE);
  await hold(await world.signIn(owner.mobile), 'tablet');
  await hold(await world.resident(), 'neighbour');
  await desk.advance(request, 'delivered');
  await owner.act(request, 'confirm');
  await world.runJobs();
  const to = (phone) => providers.pushes.filter(({ token }) => token === phone);
  for (const phone of ['phone', 'tablet']) {
    expect(to(phone).map(({ data }) => data)).toEqual(
      ['accepted', 'dispatched', 'delivered', 'closed'].map((status) => ({ requestId: request.id, status })),
    );
  }
  expect(providers.pushes).toHaveLength(8);
  expect(to('phone')[1]).toEqual({
    token: 'phone',
    notification: { title: 'Request R-100001', body: 'Your tanker is on its way.' },
    data: { requestId: request.id, status: 'dispatched' },
    android: { priority: 'high', ttl: '3600s', notification: { tag: request.id } },
    apns: {
      headers: { 'apns-collapse-id': request.id, 'apns-expiration': String((world.ctx.now() + HOUR) / SECOND) },
      payload: { aps: { sound: 'default' } },
    },
  });
  expect(providers.calls.grant).toHaveLength(1);
  expect((await world.rows('messages')).filter(({ channel }) => channel === 'push')).toEqual([]);
});

test("a complaint's news goes to the other side, and a reason's words to nobody", async () => {
  const world = await withPhone();
  const { owner, desk, pushed } = world;
  const admin = await world.admin();
  await Promise.all([hold(desk, 'nipa'), hold(await world.clerk(HASSAN_DESK), 'hassan'), hold(admin, 'admin')]);
  const { id } = (await owner.complain()).body;
  expect(await pushed()).toEqual(['nipa: open']);
  const words = { text: 'Call 0300 1234567', reason: 'Call 0300 1234567', hydrantId: 'hassan' };
  for (const [actor, action, expected] of [
    [desk, 'replies', ['phone: in_progress']],
    [desk, 'replies', ['phone: in_progress']],
    [owner, 'replies', ['nipa: in_progress']],
    [desk, 'resolve', ['phone: resolved']],
    [owner, 'reopen', ['nipa: open', 'phone: open']],
    [admin, 'reassign', ['hassan: open', 'phone: open']],
    [admin, 'close', ['phone: closed']],
  ]) {
    await actor.ok('POST', `/complaints/${id}/${action}`, words);
    expect((await pushed()).sort(), action).toEqual(expected);
  }
  const sent = world.providers.calls.push.map(({ body }) => body.message);
  expect(new Set(sent.map(({ data }) => data.complaintId))).toEqual(new Set([id]));
  expect(JSON.stringify(sent)).not.toContain('1234567');
});

test.each([
  ['sign-out', ({ owner }) => owner.ok('POST', '/auth/sign-out'), []],
  ['another person signs in on the phone', async (world) => hold(await world.resident(), 'phone'), []],
  ['the token is refreshed', ({ owner }) => hold(owner, 'fresh'), ['fresh: accepted']],
])('a push that is still queued follows the session: %s', async (_name, change, expected) => {
  const world = await withPhone();
  await world.accept();
  await change(world);
  expect(await world.pushed()).toEqual(expected);
});

test('a session that has expired gets no push', async () => {
  const world = await withPhone();
  await world.pass(30 * DAY);
  await (await world.admin()).act(world.request, 'accept');
  expect(await world.pushed()).toEqual([]);
  expect(world.providers.textsAbout(world.request)).toContainEqual(expect.stringContaining('is accepted'));
});

test('with no key file nothing is offered, kept or pushed', async () => {
  const world = await withPhone(false);
  await world.accept();
  expect([(await world.nobody.get('/city')).push, await world.tokens(), await world.pushed()]).toEqual([false, [], []]);
  expect(await world.owner.post('/device-tokens', { token: '', platform: 'ios' })).toMatchObject(
    refusal(422, 'invalid_input', { field: 'token' }),
  );
});

const badRequest = { '@type': 'type.googleapis.com/google.rpc.BadRequest' };
test.each([
  ['UNREGISTERED', fcmError(404, 'NOT_FOUND', 'UNREGISTERED'), [], 1],
  ['a bad token', fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT'), [], 1],
  ['a bare 404', { status: 404, body: 'Not found' }, ['phone'], 1, 'HTTP 404'],
  ['a bad payload', fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', badRequest), ['phone'], 1, 'INVALID_ARG'],
  ["another project's key", fcmError(403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH'), ['phone'], 1, 'SENDER_ID'],
  ['a wrong APNs key', fcmError(401, 'UNAUTHENTICATED', 'THIRD_PARTY_AUTH_ERROR'), ['phone'], 2, 'THIRD_PARTY'],
])('%s is not tried again', async (_name, answer, tokens, calls, logged = '') => {
  const world = await withPhone();
  world.providers.answers.push = answer;
  await world.accept();
  for (const span of [0, 10 * MINUTE]) await world.pass(span);
  expect([await world.tokens(), world.providers.calls.push.length]).toEqual([tokens, calls]);
  expect(world.logs.join()).toContain(logged);
});

test.each([
  ['a 500', fcmError(500, 'INTERNAL', 'INTERNAL'), 10],
  ['a 503 with a date', { status: 503, body: '', headers: { 'retry-after': 'Mon, 04 Jan 2027 04:05:00 GMT' } }, 300],
  ['a 429', { ...fcmError(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'), headers: { 'retry-after': '120' } }, 120],
  ['a 429 that names no wait', fcmError(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'), 60],
  ['a dropped connection', 'drop', 10],
])('%s is tried again after its wait', async (_name, answer, seconds) => {
  const world = await withPhone();
  world.providers.answers.push = answer;
  await world.accept();
  await world.runJobs();
  world.providers.answers.push = pushAccepted;
  await world.pass(seconds * SECOND - 1);
  expect(await world.pushed()).toEqual([]);
  await world.pass((seconds * SECOND) / 2 + 1);
  expect(await world.pushed()).toEqual(['phone: accepted']);
});

test('waits grow, newer news replaces a push that is waiting, and an hour ends it', async () => {
  const world = await withPhone();
  world.providers.answers.push = fcmError(503, 'UNAVAILABLE', 'UNAVAILABLE');
  await world.accept();
  for (let minutes = 0; minutes < 120; minutes++) await world.pass(MINUTE);
  // Waits of 10 s, doubled each time and up to half as long again, fill an hour with 8 or 9 attempts.
  expect(world.providers.calls.push.length).toBeOneOf([8, 9]);

  await world.desk.advance(world.request, 'dispatched');
  await world.runJobs();
  await world.desk.advance(world.request, 'delivered');
  world.providers.answers.push = pushAccepted;
  await world.pass(MINUTE);
  expect(await world.pushed()).toEqual(['phone: delivered']);
});

test('the access token is renewed when it is refused, and before it ends', async () => {
  const world = await withPhone();
  const { calls, accessTokens } = world.providers;
  await world.accept();
  await world.runJobs();
  accessTokens.clear();
  await world.desk.advance(world.request, 'dispatched');
  await world.runJobs();
  await world.pass(59 * MINUTE);
  await world.desk.advance(world.request, 'delivered');
  expect(await world.pushed()).toHaveLength(3);
  expect(calls.push.map(({ headers }) => headers.authorization.at(-1))).toEqual(['1', '1', '2', '3']);
});

test('a key that Google refuses is in the log, and costs no token and no text', async () => {
  const world = await withPhone({ keys: newKeys() });
  await world.accept();
  expect([await world.pushed(), await world.tokens()]).toEqual([[], ['phone']]);
  expect(world.logs.join()).toContain('invalid_grant, Invalid JWT Signature.');
  expect(world.providers.textsAbout(world.request)).toHaveLength(1);
});

test.each([
  ['push', 'texts'],
  ['sms', 'pushes'],
])('while %s hangs, the %s go out', async (hanging, working) => {
  const site = await startSite({ push: true });
  const { owner, desk, request } = await site.trip();
  await hold(owner, 'phone');
  site.providers.answers[hanging] = 'hang';
  await desk.advance(request, 'dispatched');
  const about = () => site.providers[working].filter((message) => /request R-100001/i.test(JSON.stringify(message)));
  await expect.poll(() => about().length).toBe(2);
  const waiting = (await site.rows('messages')).filter(({ channel }) => (channel === 'push') === (hanging === 'push'));
  expect(new Set(waiting.map(({ attempts }) => attempts))).toEqual(new Set([0]));
});

test.each([
  ['nowhere.json', /^FCM_KEY_FILE could not be read \(ENOENT\)/],
  ['google-services.json', /^FCM_KEY_FILE must be a service account's JSON key/],
])('the service does not start on %s as its key file', async (FCM_KEY_FILE, message) => {
  const { cwd, env } = await startSite({ processes: 0 });
  writeFileSync(`${cwd}/google-services.json`, '{"project_info": {}}');
  expect(await tanker(['serve'], { cwd, env: { ...env, FCM_KEY_FILE } })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(message),
  });
});

test('settings start on, change one at a time, and silence only what they name', async () => {
  const world = await withPhone();
  const { owner, desk, request, pushed } = world;
  await hold(desk, 'nipa');
  const all = { pushRequests: true, pushComplaints: true, optionalTexts: true, language: 'en' };
  expect([await owner.get('/me/settings'), (await desk.patch('/me/settings', {})).body]).toEqual([all, all]);
  await owner.patch('/me/settings', { pushRequests: false });
  await owner.patch('/me/settings', { optionalTexts: false });
  await desk.patch('/me/settings', { pushComplaints: false });
  expect(await owner.get('/me/settings')).toEqual({ ...all, pushRequests: false, optionalTexts: false });

  await desk.advance(request, 'delivered');
  const { complaintId } = (await owner.act(request, 'dispute')).body;
  await desk.ok('POST', `/complaints/${complaintId}/resolve`, { text: 'Sorry' });
  await owner.act(await owner.book(), 'cancel');
  await desk.act(await owner.book(), 'reject', { reason: 'No water' });
  expect(await pushed()).toEqual(['phone: resolved']);
  expect((await world.rows('messages')).map(({ kind }) => kind).sort()).toEqual([
    'accepted',
    'delivered',
    'dispatched',
    'dispatched',
    'rejected',
  ]);
});
