import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { serveWaitlists } from '../../server/waitlist/serve';
import { tariff } from '../support/city';
import { day, joinList, startDrought } from '../support/drought';
import { loadsOf, placesHeld } from '../support/loads';
import { overlap, statusesOf, waitForBlocked } from '../support/locks';
import { refusal } from '../support/people';
import { startSite } from '../support/site';

test('with two processes, killed in the middle, each place goes to one entry, in order, at its price, with one text', async () => {
  const site = await startSite({ processes: 2, city: (city) => (city.hydrants[0].dailyCapacity = 0) });
  const admin = await site.admin();
  const { today } = await site.nobody.get('/city');
  const entries = [];
  for (const baseCharge of [2100, 2200, 2300]) {
    await admin.ok('POST', '/tariffs', tariff({ hydrantId: 'nipa', baseCharge, effectiveFrom: today }));
    const owners = await Promise.all(Array.from({ length: 15 }, () => site.resident()));
    for (const owner of owners) entries.push({ ...(await joinList(owner)).body, mobile: owner.mobile });
  }
  expect(new Set(entries.map(({ totalCharge }) => totalCharge)).size).toBe(3);

  // The 18th entry's booking is held at its text, with its request written, and the other process waits behind it.
  await site.db.transaction().execute(async (trx) => {
    await sql`set local idle_in_transaction_session_timeout = 0; select pg_advisory_xact_lock(99)`.execute(trx);
    await sql`create function pause() returns trigger language plpgsql as $$
        begin perform pg_advisory_xact_lock(99); return null; end $$;
      create trigger pause after insert on messages for each row
        when (new.subject = ${sql.lit(entries[17].id)}) execute function pause()`.execute(site.db);
    await admin.ok('PATCH', '/hydrants/nipa', { dailyCapacity: 5 });
    await expect.poll(() => site.rows('requests')).toHaveLength(17);
    await waitForBlocked(site, 2);
    await Promise.all(site.servers.map((server) => server.stop('SIGKILL')));
  });
  expect(await site.rows('requests')).toHaveLength(17);
  site.servers.splice(0, 2, ...(await Promise.all([site.serve(), site.serve()])));

  // Eight days of five places.
  const served = entries.slice(0, 40);
  await expect.poll(async () => (await site.rows('requests')).length).toBe(40);
  site.skip(MINUTE);
  await expect
    .poll(async () => (await site.rows('messages')).filter(({ status }) => status === 'sent').length)
    .toBe(40);
  const requests = (await site.rows('requests')).sort((a, b) => a.seq - b.seq);
  expect(requests.map(({ id, baseCharge, transportCharge }) => [id, baseCharge + transportCharge])).toEqual(
    served.map(({ id, totalCharge }) => [id, totalCharge]),
  );
  expect(Object.values(await placesHeld(site))).toEqual(Array(8).fill(5));
  expect(await loadsOf(site)).toEqual(await placesHeld(site));
  expect(await site.rows('waitlist')).toHaveLength(5);
  // A text that was on its way at the kill goes again under the same id, by which the provider drops it.
  const textsTo = ({ mobile }) =>
    site.providers.texts.filter(({ to, text }) => to === mobile && /waiting list/.test(text));
  const counts = entries.map((entry) => new Set(textsTo(entry).map(({ id }) => id)).size);
  expect(counts).toEqual([...Array(40).fill(1), ...Array(5).fill(0)]);
});

async function startFull() {
  const world = await startDrought(1);
  const [, request] = await world.fill(4, 5, 6, 7, 8, 9, 10, 11);
  const waiter = await world.resident();
  const entry = (await joinList(waiter)).body;
  return { ...world, waiter, entry, cancel: () => request.owner.act(request, 'cancel') };
}

test('a booking that arrives during a cancellation does not take the place from the list', async () => {
  const { waiter, entry, cancel, ...world } = await startFull();
  const rival = await world.resident();
  const booking = await rival.booking({ preferredDate: day(5) });
  const [, answer] = await overlap(world, 'requests', cancel, () => rival.post('/requests', booking));
  expect(answer).toMatchObject(refusal(409, 'fully_booked'));
  await world.runJobs();
  expect((await waiter.read(entry)).preferredDate).toBe(day(5));
});

test('someone who leaves as they are booked is told of the request', async () => {
  const { waiter, entry, cancel, ...world } = await startFull();
  await cancel();
  const leave = () => waiter.call('DELETE', `/waitlist/${entry.id}`);
  const [, answer] = await overlap(world, 'waitlist', () => serveWaitlists(world.ctx), leave);
  expect(answer).toMatchObject(refusal(409, 'wrong_status', { savedId: entry.id }));
});

test('someone who is being suspended is not booked', async () => {
  const { waiter, cancel, admin, ...world } = await startFull();
  await cancel();
  const suspend = () => admin.post(`/consumers/${waiter.id}/suspend`, { reason: 'Reselling' });
  await overlap(world, 'waitlist', suspend, () => serveWaitlists(world.ctx));
  expect((await waiter.get('/requests')).items).toEqual([]);
});

test('of joining and booking at once, only one succeeds', async () => {
  const { admin, ...world } = await startDrought(0);
  const owner = await world.resident();
  const booking = await owner.booking({ consumerId: owner.id, anyway: true });
  const answers = await overlap(
    world,
    'waitlist',
    () => joinList(owner),
    () => admin.post('/requests', booking),
  );
  expect(statusesOf(answers)).toEqual([201, 409]);
});
