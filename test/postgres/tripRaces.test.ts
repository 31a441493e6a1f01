import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { wrongCodes } from '../support/codes';
import { overlap, statusesOf, waitForBlocked } from '../support/locks';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

const times = (count, work) => Promise.all(Array.from({ length: count }, work));
const codesOf = (answers) => answers.map(({ body }) => body.code ?? 'done').sort();

test.each(['tankerId', 'driverId'])(
  'clerks who send one %s on several trips at once are asked, but for the first',
  async (shared) => {
    const site = await startSite({ processes: 2 });
    const desk = await site.clerk();
    const trips = await times(6, async () => ({ ...(await site.trip('accepted')), crew: await desk.newCrew() }));
    await site.allTextsSent();
    await site.db.updateTable('requests').set({ preferredDate: '2020-01-01', toldLate: 1 }).execute();
    let answers;
    // Each has looked for the crew's other trips, or is waiting to, before any can record its own.
    await site.db.transaction().execute(async (trx) => {
      await sql`lock table events in exclusive mode`.execute(trx);
      answers = Promise.all(
        trips.map(({ request, crew }) =>
          desk.act(request, 'dispatch', { ...crew.ids, [shared]: desk.crew.ids[shared] }),
        ),
      );
      await waitForBlocked(site, trips.length);
    });
    expect(codesOf(await answers)).toEqual([...Array(5).fill('crew_busy'), 'done']);
  },
);

test('guesses at a delivery code that arrive together are five in all', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('dispatched');
  const codes = wrongCodes(20, (await owner.read(request)).deliveryCode);
  const guess = () => desk.act(request, 'deliver', { deliveryCode: codes.pop() });
  const answers = (await overlap(world, 'guesses', guess, () => times(19, guess))).flat();
  expect(answers.filter(({ body }) => / left\.$/.test(body.message))).toHaveLength(4);
  expect(await world.rows('guesses')).toHaveLength(5);
});

test.each([
  ['tankers', { plateNo: 'A-1', size: 1000 }],
  ['drivers', { name: 'Akram', phone: '+923211234567' }],
])('two clerks who add the same one to the %s at once add it once', async (table, member) => {
  const world = await startWorld();
  const desk = await world.clerk();
  const add = () => desk.post(`/fleet/${table}`, member);
  expect(statusesOf(await overlap(world, table, add, add))).toEqual([201, 409]);
});
