import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { waitForBlocked } from '../support/locks';
import { caller, refusal } from '../support/people';
import { startPostgres } from '../support/postgres';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

const unavailable = refusal(503, 'unavailable');

test('when one of two processes freezes in the middle of a booking, reads go on and bookings recover', async () => {
  const site = await startSite({ processes: 2 });
  const { desk, request } = await site.trip();
  const [frozen, healthy] = site.servers;
  const [first, ...others] = await Promise.all(
    Array.from({ length: 13 }, async () => {
      const owner = await site.resident();
      const booking = await owner.booking();
      // With a key it is a transaction of several statements. Without one, a frozen process would hold no lock.
      return ({ url }) => caller(url, owner.token).call('POST', '/requests', booking, { 'idempotency-key': 'one' });
    }),
  );

  // The booking is held up at the day's count, and so takes that lock just after its process has stopped.
  let interrupted;
  await site.db.transaction().execute(async (trx) => {
    await sql`select 1 from "dayLoads" for update`.execute(trx);
    interrupted = first(frozen);
    await waitForBlocked(site, 1);
    process.kill(frozen.pid, 'SIGSTOP');
  });
  const waiting = Promise.all(others.map((book) => book(healthy)));
  await waitForBlocked(site, 5);
  expect((await caller(healthy.url, desk.token).read(request)).status).toBe('pending');
  await waitForBlocked(site, 1);

  for (const { status } of await waiting) expect(status).toBeOneOf([201, 503]);
  for (const book of others) await expect.poll(async () => (await book(healthy)).status).toBeLessThan(300);
  process.kill(frozen.pid, 'SIGCONT');
  expect(await interrupted).toMatchObject(unavailable);
  expect((await first(frozen)).status).toBe(201);
  expect(await site.rows('dayLoads')).toMatchObject([{ booked: 14 }]);
});

test('a read-only database is a 503 with its real cause in the log, until it can be written again', async () => {
  const cluster = await startPostgres();
  onTestFinished(cluster.stop);
  const site = await startSite({ cluster: cluster.url });
  const { owner, desk, request } = await site.trip();
  async function setReadOnly(value, health) {
    await sql`alter system set default_transaction_read_only = ${sql.raw(value)}`.execute(site.db);
    await sql`select pg_reload_conf()`.execute(site.db);
    await expect.poll(async () => (await site.nobody.call('GET', '/health')).status).toBe(health);
  }

  await setReadOnly('on', 503);
  expect(await desk.act(request, 'accept')).toMatchObject(unavailable);
  await expect.poll(site.servers[0].output).toContain('in a read-only transaction');
  expect((await owner.read(request)).status).toBe('pending');
  await setReadOnly('off', 200);
  expect((await desk.act(request, 'accept')).status).toBe(200);
});

test('a connection that goes silent is a 503, and is replaced', async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip();
  const url = new URL(world.databaseUrl);
  const [port, links] = [Number(url.port), []];
  const relay = createServer((near) => {
    const far = connect(port, '127.0.0.1');
    links.push({ near, far });
    near.on('error', () => {}).on('close', () => far.destroy());
    near.pipe(far.on('error', () => {})).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  url.port = relay.address().port;
  const through = caller((await startWorld({ databaseUrl: url.href })).url, owner.token);
  expect((await through.read(request)).status).toBe('pending');

  for (const { near, far } of links) far.unpipe(near);
  expect(await through.call('GET', `/requests/${request.id}`)).toMatchObject(unavailable);
  await expect.poll(async () => (await through.call('GET', `/requests/${request.id}`)).status).toBe(200);
});
