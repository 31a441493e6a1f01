import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { follow, idsOf } from '../support/follower';
import { startSite } from '../support/site';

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
