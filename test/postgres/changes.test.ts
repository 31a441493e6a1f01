import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { countReads, follow, idsOf, settled } from '../support/follower';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

test('a change that commits after a later one is not missed', async () => {
  const site = await startSite();
  const desk = await site.clerk();
  const next = await follow(desk);
  const { tanker, driver } = desk.crew;
  let waiting;
  await site.db.transaction().execute(async (trx) => {
    await trx.updateTable('tankers').set({ active: 0 }).execute();
    await desk.ok('PATCH', `/fleet/drivers/${driver.id}`, { active: false });
    expect(idsOf(await next(), 'fleet')).toContain(driver.id);
    expect(await next()).toEqual({ changed: [] });
    waiting = next(true);
  });
  expect(idsOf(await waiting, 'fleet')).toContain(tanker.id);
});

test("a log restored from a busier cluster's dump does not make apps load everything for ever", async () => {
  const site = await startSite();
  const desk = await site.clerk();
  await sql`update changes set position = position + 1000000000`.execute(site.db);
  const next = await follow(desk);
  expect(await next()).toEqual({ changed: [] });
  await desk.newCrew();
  expect(await next()).not.toEqual({ changed: [] });
  await expect.poll(next).toEqual({ changed: [] });
});

test('while a long transaction holds the log back, a change wakes its waiter once', async () => {
  const world = await startWorld();
  const owner = await world.resident();
  await settled(world.ctx);
  const next = await follow(owner);
  const counts = await countReads(world);
  await world.ctx.transact(async (trx) => {
    await sql`set local idle_in_transaction_session_timeout = 0; select pg_current_xact_id()`.execute(trx);
    const request = await owner.book();
    expect(idsOf(await next(true), 'requests')).toEqual([request.id]);
    await counts.afterLooks(2);

    counts.reads = 0;
    const waiting = next(true);
    await counts.afterLooks(4);
    expect(counts.reads).toBe(1);
    const { body: complaint } = await owner.complain();
    expect(idsOf(await waiting, 'complaints')).toEqual([complaint.id]);
    expect(counts.reads).toBe(2);
  });
});
