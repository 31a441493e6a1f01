// Calls alternate between two processes on one database.
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { closeUnanswered } from '../../server/requests/actions';
import { wrongCodes } from '../support/codes';
import { overlap, statusesOf, waitForBlocked } from '../support/locks';
import { sms } from '../support/providers';
import { creates, prepare, senderOf } from '../support/routeTable';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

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
    const answers = await Promise.all([owner.act(request, 'cancel'), desk.act(request, 'dispatch', desk.crew.anyway)]);
    expect(tally(answers)).toEqual({ 200: 1, 409: 1 });
    const winner = answers[0].status === 200 ? 'cancelled' : 'dispatched';
    expect(await desk.read(request)).toMatchObject({
      status: winner,
      messages: [{ kind: 'accepted' }, { kind: winner }],
    });
  }
});

test('confirm against auto-close', async () => {
  const world = await startWorld();
  const winners = [];
  for (const isConfirmFirst of [true, false]) {
    const { owner, desk, request } = await world.trip('delivered');
    world.setTime(new Date(world.ctx.now() + DAY).toISOString());
    const [confirm, close] = [() => owner.act(request, 'confirm'), () => closeUnanswered(world.ctx)];
    const outcomes = await overlap(world, 'requests', ...(isConfirmFirst ? [confirm, close] : [close, confirm]));
    const { closeReason, messages, events } = await desk.read(request);
    winners.push([outcomes[isConfirmFirst ? 0 : 1].status, closeReason]);
    expect([messages.length, events.length]).toEqual([4, 5]);
  }
  expect(winners).toEqual([
    [200, 'confirmed'],
    [409, 'auto'],
  ]);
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
  const wrong = wrongCodes(20, site.providers.lastCode(guessed));
  expect(tally(await times(20, () => verify(guessed, wrong.pop())))).toEqual({ 422: 4, 423: 16 });
  await send(used);
  expect(tally(await times(20, () => verify(used, site.providers.lastCode(used))))).toEqual({ 200: 1, 422: 19 });
  expect(tally(await times(20, () => send(site.newMobile())))).toEqual({ 204: 4, 429: 16 });
});

test('each text is claimed once', async () => {
  const site = await start();
  const trips = await times(120, () => site.trip());
  site.providers.answers.sms = sms.noCredit;
  await Promise.all(trips.map(({ desk, request }) => desk.act(request, 'accept')));
  const all = async (holds) => (await site.rows('messages')).every(holds);
  await expect.poll(() => all(({ attempts }) => attempts === 1)).toBe(true);

  // The retries come due while the table is held, so that many claims start at one instant.
  site.providers.answers.sms = sms.accepted;
  await site.db.transaction().execute(async (trx) => {
    await sql`lock table messages in exclusive mode`.execute(trx);
    site.skip(4 * MINUTE);
    await waitForBlocked(site, 4);
  });
  await site.allTextsSent();
  await Promise.all(site.servers.map((server) => server.stop()));
  expect(trips.map(({ request }) => site.providers.textsAbout(request).length)).toEqual(Array(120).fill(1));
});

test("a request's texts go in order", async () => {
  const site = await start();
  const trips = await times(120, () => site.trip('delivered'));
  await site.allTextsSent();
  for (const { request } of trips) {
    expect(site.providers.textsAbout(request).map((text) => /accepted|on its way|delivered/.exec(text)[0])).toEqual([
      'accepted',
      'on its way',
      'delivered',
    ]);
  }
});

test('tries with one Idempotency-Key', async () => {
  const site = await start();
  for (const [route, { table }] of Object.entries(creates)) {
    const { prepared, send, ...people } = await prepare(site, route);
    const who = await senderOf(site, route, people);
    const count = (await site.rows(table)).length;
    const answers = await times(8, () => send(who, prepared, { 'idempotency-key': 'one' }));
    expect(tally(answers), route).toEqual(route.includes(':id') ? { 200: 8 } : { 200: 7, 201: 1 });
    expect(await site.rows(table), route).toHaveLength(count + 1);
  }
});

test('edits of one version', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('accepted');
  const crews = await times(2, () => desk.newCrew());
  const edits = {
    consumers: (index) => owner.patch(`/consumers/${owner.id}`, { name: `Name ${index}`, version: 1 }),
    addresses: (index) => owner.patch(`/addresses/${owner.defaultAddressId}`, { label: `Label ${index}`, version: 1 }),
    drivers: (index) => desk.patch(`/fleet/drivers/${desk.crew.driver.id}`, { name: `Name ${index}`, version: 1 }),
    requests: (index) => desk.act(request, 'assign', { ...crews[index].ids, version: request.version }),
  };
  for (const [table, edit] of Object.entries(edits))
    expect(
      statusesOf(
        await overlap(
          world,
          table,
          () => edit(0),
          () => edit(1),
        ),
      ),
      table,
    ).toEqual([200, 409]);
});
