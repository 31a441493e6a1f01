// Calls alternate between two processes on one database.
import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { startSite } from '../support/site';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const tally = (answers) =>
  answers.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
const start = (options) => startSite({ processes: 2, ...options });

test('one open request', async () => {
  const site = await start();
  for (let round = 0; round < 5; round++) {
    const owner = await site.resident();
    const bookings = await times(12, () => owner.booking());
    expect(tally(await times(12, (index) => owner.post('/requests', bookings[index])))).toEqual({ 201: 1, 409: 11 });
  }
  expect(await site.rows('dayLoads')).toMatchObject([{ booked: 5 }]);
});

test('capacity', async () => {
  const site = await start({ city: (city) => (city.hydrants[0].dailyCapacity = 7) });
  const owners = await times(30, () => site.resident());
  const bookings = await times(30, (index) => owners[index].booking());
  expect(tally(await times(30, (index) => owners[index].post('/requests', bookings[index])))).toEqual({
    201: 7,
    409: 23,
  });
  expect(await site.rows('requests')).toHaveLength(7);
});

test('cancel against dispatch', async () => {
  const site = await start();
  for (const { owner, desk, request } of await times(25, () => site.trip('accepted'))) {
    const answers = await Promise.all([owner.act(request, 'cancel'), desk.act(request, 'dispatch', desk.crew.ids)]);
    expect(tally(answers)).toEqual({ 200: 1, 409: 1 });
    const winner = answers[0].status === 200 ? 'cancelled' : 'dispatched';
    expect(await desk.read(request)).toMatchObject({
      status: winner,
      messages: [{ kind: 'accepted' }, { kind: winner }],
    });
  }
});

test('confirm against auto-close', async () => {
  const site = await start();
  const trips = await times(80, () => site.trip('delivered'));
  site.skip(DAY);
  // The confirmations start once the jobs have, so that the two meet.
  await expect
    .poll(async () => (await site.rows('requests')).some(({ closedAt }) => closedAt), { interval: 1 })
    .toBe(true);
  const answers = await Promise.all(trips.map(({ owner, request }) => owner.act(request, 'confirm')));
  for (const [index, { desk, request }] of trips.entries()) {
    const { closeReason, messages, events } = await desk.read(request);
    expect([answers[index].status, closeReason]).toBeOneOf([
      [200, 'confirmed'],
      [409, 'auto'],
    ]);
    expect([messages.length, events.length]).toEqual([4, 5]);
  }
});

test('the complaint limit', async () => {
  const site = await start();
  const owner = await site.resident();
  expect(tally(await times(20, () => owner.complain()))).toEqual({ 201: 3, 409: 17 });
});

test('the code limits', async () => {
  const site = await start({ env: { CODES_PER_DAY: '6' } });
  const send = (mobile) => site.nobody.post('/auth/otp', { mobile });
  const verify = (mobile, code) => site.nobody.post('/auth/verify', { mobile, code });
  const [guessed, used] = [site.newMobile(), site.newMobile()];
  expect(tally(await times(20, () => send(guessed)))).toEqual({ 204: 1, 429: 19 });
  const wrong = site.providers.lastCode(guessed) === '000000' ? '111111' : '000000';
  expect(tally(await times(20, () => verify(guessed, wrong)))).toEqual({ 422: 4, 423: 16 });
  await send(used);
  expect(tally(await times(20, () => verify(used, site.providers.lastCode(used))))).toEqual({ 200: 1, 422: 19 });
  expect(tally(await times(20, () => send(site.newMobile())))).toEqual({ 204: 4, 429: 16 });
});

test('each text is claimed once, and a request’s texts go in order', async () => {
  const site = await start();
  const trips = await times(120, () => site.trip('delivered'));
  await expect.poll(async () => (await site.rows('messages')).every(({ status }) => status === 'sent')).toBe(true);
  for (const { request } of trips) {
    expect(site.providers.textsAbout(request).map((text) => /accepted|on its way|delivered/.exec(text)[0])).toEqual([
      'accepted',
      'on its way',
      'delivered',
    ]);
  }
});
