// Calls alternate between two processes on one database.
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { HASSAN_DESK, pins } from '../support/city';
import { loadsOf, placesHeld } from '../support/loads';
import { waitForBlocked } from '../support/locks';
import { startSite } from '../support/site';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const start = (options) => startSite({ processes: 2, ...options });
const reason = 'Pump failed';

/** Starts the calls while a statement's lock is held, and lets go once each of them waits for it or for another. */
async function releasedTogether(site, lock, calls) {
  const answers = [];
  await site.allTextsSent();
  await site.db.transaction().execute(async (trx) => {
    await lock.execute(trx);
    for (const call of calls) {
      answers.push(call());
      await waitForBlocked(site, answers.length);
    }
  });
  return Promise.all(answers);
}

test('200 bookings move off a failed hydrant while clerks work: each resident is texted, prices hold, counts match', async () => {
  const site = await start({ city: (city) => (city.hydrants[1].tariffs[0].baseCharge = 9000) });
  const [admin, desk, elsewhere] = [await site.admin(), await site.clerk(), await site.clerk(HASSAN_DESK)];
  const trips = [];
  while (trips.length < 200) trips.push(...(await times(20, (index) => site.trip(index % 2 ? 'pending' : 'accepted'))));
  const ids = trips.map(({ request }) => request.id);
  const neighbours = await times(20, () => site.resident({ pin: pins.west }));
  await admin.ok('PATCH', '/hydrants/nipa', { active: false });

  const preferredDate = (await admin.get('/city')).days.at(-1).date;
  const later = { preferredDate, slot: 'morning', reason };
  const clerkSteps = [['accept'], ['dispatch', desk.crew.anyway], ['postpone', later]];
  const answers = [];
  async function work(who, stepOf, list) {
    for (const [index, { request }] of list.entries()) answers.push(await who.act(request, ...stepOf(index)));
  }
  const [moved] = await Promise.all([
    admin.ok('POST', '/requests/bulk', { action: 'reassign', hydrantId: 'hassan', reason, ids }),
    work(desk, (index) => clerkSteps[index % 3], trips),
    work(desk, (index) => clerkSteps[index % 3], trips.toReversed()),
    work(elsewhere, (index) => (index % 2 ? ['accept'] : ['postpone', later]), trips),
    ...neighbours.map((neighbour) => neighbour.book()),
  ]);
  expect(moved).toEqual({ done: ids, refused: [] });
  expect([...new Set(answers.map(({ status }) => status))]).toEqual(expect.arrayContaining([200, 404]));
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);

  const rows = (await site.rows('requests')).filter(({ id }) => ids.includes(id));
  expect(rows.map((row) => [row.hydrantId, row.baseCharge + row.transportCharge, row.driverId])).toEqual(
    Array(200).fill(['hassan', 2700, null]),
  );
  expect(await loadsOf(site)).toEqual(await placesHeld(site));
  expect((await admin.get('/overview')).items.map(({ openRequests }) => openRequests)).toEqual([0, 220]);
  await site.allTextsSent();
  const told = site.providers.texts.filter(({ text }) =>
    text.includes('moved to Sakhi Hassan. It still costs Rs 2,700.'),
  );
  expect(told.map(({ to }) => to).sort()).toEqual(trips.map(({ owner }) => owner.mobile).sort());
});

test('moves in opposite directions do not wait for each other', async () => {
  const site = await start();
  const admin = await site.admin();
  const [east, west] = [await (await site.resident()).book(), await (await site.resident({ pin: pins.west })).book()];
  const answers = await releasedTogether(site, sql`select 1 from "dayLoads" for update`, [
    () => admin.act(east, 'reassign', { hydrantId: 'hassan', reason }),
    () => admin.act(west, 'reassign', { hydrantId: 'nipa', reason }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  expect(await loadsOf(site)).toEqual(await placesHeld(site));
});

test("a clerk's action that waited for a reassignment finds the request gone", async () => {
  const site = await start();
  const [admin, { desk, request }] = [await site.admin(), await site.trip('accepted')];
  const answers = await releasedTogether(site, sql`select 1 from requests for update`, [
    () => admin.act(request, 'reassign', { hydrantId: 'hassan', reason }),
    () => desk.act(request, 'reject', { reason }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([200, 404]);
  expect(await loadsOf(site)).toEqual(await placesHeld(site));
});

test('moves and bookings share the last places of a day', async () => {
  const site = await start({ city: (city) => (city.hydrants[1].dailyCapacity = 7) });
  const [admin, trips] = [await site.admin(), await times(15, () => site.trip())];
  const owners = await times(15, () => site.resident({ pin: pins.west }));
  const bookings = await times(15, (index) => owners[index].booking());
  const answers = await times(15, (index) =>
    Promise.all([
      admin.act(trips[index].request, 'reassign', { hydrantId: 'hassan', reason }),
      owners[index].post('/requests', bookings[index]),
    ]),
  );
  expect(answers.flat().filter(({ body }) => body.code === 'fully_booked')).toHaveLength(23);
  expect((await site.rows('requests')).filter(({ hydrantId }) => hydrantId === 'hassan')).toHaveLength(7);
  expect(await loadsOf(site)).toEqual(await placesHeld(site));
});

test('of two admins who demote each other at once, one stays', async () => {
  const site = await start();
  const admins = [await site.admin(), await site.admin(site.newMobile())];
  const ids = await times(2, async (index) => (await admins[index].get('/me')).staff.id);
  const demote = (index) => () => admins[index].patch(`/staff/${ids[1 - index]}`, { role: 'staff', hydrantId: 'nipa' });
  const answers = await releasedTogether(site, sql`lock table staff in share mode`, [demote(0), demote(1)]);
  expect(answers).toMatchObject([{ status: 200 }, { status: 409, body: { code: 'last_admin' } }]);
  expect((await site.rows('staff')).filter(({ role }) => role === 'admin')).toMatchObject([{ id: ids[0] }]);
});

test('of two edits of one version of a hydrant, the second is refused', async () => {
  const site = await start();
  const admin = await site.admin();
  const edit = (dailyCapacity) => () => admin.patch('/hydrants/nipa', { dailyCapacity, version: 1 });
  const answers = await releasedTogether(site, sql`lock table hydrants in share mode`, [edit(1), edit(2)]);
  expect(answers).toMatchObject([{ status: 200 }, { status: 409, body: { code: 'changed' } }]);
});
