import { expect, test } from 'vitest';
import { startSite } from '../support/site';

const times = (count, work) => Promise.all(Array.from({ length: count }, work));

test('of a booking and a deletion at once, one wins whole', async () => {
  const site = await startSite({ processes: 2 });
  const admin = await site.admin();
  const outcomes = [];
  for (let round = 0; round < 60; round++) {
    const owner = await site.resident();
    const body = await owner.booking();
    const erase = () => admin.call('DELETE', `/consumers/${owner.id}`);
    // The deletion starts at each point of the booking in turn.
    const later = new Promise((resolve) => setTimeout(resolve, round % 6));
    const book = () => owner.post('/requests', body);
    const [booked, erased] = await Promise.all(
      round % 12 < 6 ? [book(), later.then(erase)] : [later.then(book), erase()],
    );
    outcomes.push(`${booked.status === 201} ${erased.status}`);
  }
  expect(outcomes.filter((outcome) => outcome !== 'true 409' && outcome !== 'false 204')).toEqual([]);
});

test('of many approvals for one row, one links it', async () => {
  const site = await startSite({ processes: 2 });
  await site.db.insertInto('register').values({ number: 'B1', name: 'Bill payer' }).execute();
  const [desk, claimants] = [await site.clerk(), await times(10, () => site.resident({ existingConsumerNo: 'B1' }))];
  const answers = await Promise.all(claimants.map(({ id }) => desk.post(`/consumers/${id}/link`, { approve: true })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
});
