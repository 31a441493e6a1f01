import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { limits } from '../../domain/limits';
import { MINUTE } from '../../domain/time';
import { startSite } from '../support/site';

const ROUNDS = 30;

test('30 rounds of kill -9 under load lose no acknowledged write and no queued text', async () => {
  const site = await startSite({ city: (city) => (city.hydrants[0].dailyCapacity = 100_000) });
  const desk = await site.clerk();
  const owners = [];
  while (owners.length < 8) owners.push(await site.resident());
  const acknowledged = [];
  const next = { pending: 'accept', accepted: 'dispatch', dispatched: 'deliver', delivered: 'confirm' };

  /** Makes trips until the server dies under it. A resident who has used up the day's bookings gives way to a new one. */
  async function work(owner, place) {
    let [request] = (await owner.get('/requests?state=open')).items;
    for (;;) {
      const action = next[request?.status] ?? 'book';
      if (action === 'book' && (await owner.get('/requests')).items.length === limits.bookingsPerDay) {
        owner = owners[place] = await site.resident();
      }
      const actor = action === 'confirm' ? owner : desk;
      request = await (action === 'book'
        ? owner.book()
        : actor.ok('POST', `/requests/${request.id}/${action}`, desk.crew.anyway));
      acknowledged.push(`${request.id} ${action}`);
    }
  }

  for (let round = 0; round < ROUNDS; round++) {
    const target = acknowledged.length + 10;
    const workers = Promise.allSettled(owners.map(work));
    await expect.poll(() => acknowledged.length, { interval: 5 }).toBeGreaterThan(target);
    // Spread across the texts job's half-second tick, so that some kills land mid-send.
    await sleep((round * 97) % 600);
    await site.servers[0].stop('SIGKILL');
    for (const { reason } of await workers) expect(reason).toBeInstanceOf(TypeError);
    site.servers[0] = await site.serve();
  }

  site.skip(MINUTE);
  const unsent = async () => (await site.rows('messages')).filter(({ status }) => status !== 'sent');
  await expect.poll(async () => (await unsent()).length, { timeout: 120_000, interval: 500 }).toBe(0);

  const events = await site.db
    .selectFrom('events')
    .innerJoin('requests', 'requests.seq', 'requestSeq')
    .select(['id', 'action'])
    .execute();
  const stored = new Set(events.map(({ id, action }) => `${id} ${action}`));
  expect(acknowledged.filter((write) => !stored.has(write))).toEqual([]);
  const messages = await site.rows('messages');
  expect(messages.filter(({ forDriver }) => !forDriver)).toHaveLength(
    events.filter(({ action }) => action !== 'book').length,
  );
  const received = new Set(site.providers.texts.map(({ id }) => id));
  expect(messages.filter(({ id }) => !received.has(id))).toEqual([]);
}, 600_000);
