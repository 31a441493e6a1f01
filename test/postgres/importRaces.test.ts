import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { classes, pins } from '../support/city';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

async function start(starting = startWorld()) {
  const site = await starting;
  const { db } = site.ctx ?? site;
  const admin = await site.admin();
  const upload = (...rows) => admin.post('/register/import', ['Consumer No,Name,Mobile', ...rows].join('\n'));
  const consumer = async (id) => (await site.rows('consumers')).find((row) => row.id === id);

  /** Stops the first call at a lock that is held here, runs the second until it waits or ends, and lets both go on. */
  async function overlap(lock, first, second) {
    const blocked = async () => (await waiting.execute(db)).rows.length;
    const answers = await db.transaction().execute(async (trx) => {
      await lock.execute(trx);
      const stopped = first();
      await expect.poll(blocked).toBe(1);
      let hasEnded = false;
      const other = second().finally(() => (hasEnded = true));
      await expect.poll(async () => hasEnded || (await blocked()) === 2).toBe(true);
      return [stopped, other];
    });
    return Promise.all(answers);
  }
  return { site, admin, upload, consumer, overlap };
}

test('of two imports at once, the second compares its rows with what the first wrote', async () => {
  // One process would take them in turn.
  const { site, upload, overlap } = await start(startSite({ processes: 2 }));
  await upload('1,Ali,03001111111');
  const answers = await overlap(
    sql`lock table audit in share mode`,
    () => upload('1,Omar,03002222222', '2,Sara,'),
    () => upload('1,Ali Khan,03001111111', '2,Sara,'),
  );
  expect(answers.map(({ body }) => body)).toMatchObject([
    { added: 1, changed: 1, unchanged: 0 },
    { added: 0, changed: 1, unchanged: 1 },
  ]);
  expect(await site.rows('register')).toContainEqual({
    number: '1',
    name: 'Ali Khan',
    mobile: '+923001111111',
    address: null,
    class: null,
  });
});

test('a resident who registers while their row is being imported is linked to it', async () => {
  const { site, upload, consumer, overlap } = await start();
  const session = await site.signIn();
  const [registered, imported] = await overlap(
    sql`select 1 from sessions where mobile = ${session.mobile} for update`,
    () => session.post('/consumers', { name: 'Ali', address: { label: 'Home', text: 'House 1', ...pins.east } }),
    () => upload(`1,Ali,${session.mobile}`),
  );
  expect([registered.status, imported.status]).toEqual([201, 200]);
  expect(await consumer(registered.body.id)).toMatchObject({ link: 'verified', existingConsumerNo: '1' });
});

test('a claim that is approved while an import links its row to another is refused', async () => {
  const { site, admin, upload, consumer, overlap } = await start();
  const [owner, claimant] = [await site.resident(), await site.resident({ existingConsumerNo: '1' })];
  const answers = await overlap(
    sql`select 1 from consumers where id = ${owner.id} for update`,
    () => upload(`1,Ali,${owner.mobile}`),
    () => admin.post(`/consumers/${claimant.id}/link`, { approve: true }),
  );
  expect(answers).toMatchObject([{ status: 200 }, { status: 409, body: { code: 'already_exists' } }]);
  expect([await consumer(owner.id), await consumer(claimant.id)]).toMatchObject([
    { link: 'verified', existingConsumerNo: '1' },
    { link: 'claimed' },
  ]);
});

test("an import beside a deletion leaves the account erased, and links its row to the row's new mobile", async () => {
  const { site, admin, upload, consumer, overlap } = await start();
  const [leaver, heir] = [await site.resident(), await site.resident()];
  await upload(`1,Ali,${leaver.mobile}`);
  const answers = await overlap(
    sql`select 1 from addresses where "consumerId" = ${leaver.id} for update`,
    () => admin.call('DELETE', `/consumers/${leaver.id}`),
    () => upload(`1,Sara,${heir.mobile}`, `2,Ali,${leaver.mobile}`),
  );
  expect(answers.map(({ status }) => status)).toEqual([204, 200]);
  expect([await consumer(leaver.id), await consumer(heir.id)]).toMatchObject([
    { link: 'none', existingConsumerNo: null, mobile: '' },
    { link: 'verified', existingConsumerNo: '1' },
  ]);
});

test('a row whose class is removed while its file is read is skipped', async () => {
  const { site, admin } = await start(startWorld({ city: (city) => (city.classes = classes) }));
  const [importing] = await site.ctx.transact(async (trx) => {
    await site.ctx.dialect.lockRegister(trx);
    const upload = admin.ok('POST', '/register/import', 'Consumer No,Name,Class\n1,Ali,shop\n2,Sara,home');
    await expect.poll(async () => (await waiting.execute(site.ctx.db)).rows.length).toBe(1);
    await trx
      .updateTable('city')
      .set({ classes: JSON.stringify([classes[0], classes[2]]) })
      .execute();
    return [upload];
  });
  expect(await importing).toMatchObject({ added: 1, skipped: 1 });
  expect(await site.rows('register')).toMatchObject([{ number: '2', class: 'home' }]);
});
