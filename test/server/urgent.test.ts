import { expect, test } from 'vitest';
import { at, bookFor, day, startDrought, statesFor } from '../support/drought';
import { refusal } from '../support/people';

const reason = 'Dialysis at home';

test('an urgent class, or an admin with a reason, books past a full day but not a closed one', async () => {
  const { admin, ...world } = await startDrought(1);
  await world.fill(5);
  await admin.ok('POST', '/closures', { from: day(6), to: day(6), notice: 'Repairs' });
  const hospital = await world.residentOf('hospital');
  expect(await statesFor(hospital)).toMatchObject({ '01-05': 'open', '01-06': 'closed' });
  expect(await bookFor(hospital, hospital, { preferredDate: day(6) })).toMatchObject(refusal(409, 'closed'));
  expect(await hospital.book()).toMatchObject({ urgent: true, preferredDate: day(5) });

  const household = await world.resident();
  expect(await bookFor(admin, household)).toMatchObject(refusal(409, 'fully_booked'));
  expect(await bookFor(admin, household, { urgent: reason })).toMatchObject({ status: 201, body: { urgent: true } });
});

test('only an admin marks a request urgent, once, and with a reason that goes on record', async () => {
  const { admin, desk, ...world } = await startDrought();
  const [request] = await world.fill(5);
  const other = await world.resident();
  for (const who of [request.owner, desk, await world.member('agent')])
    expect((await who.act(request, 'urgent', { reason })).status).toBe(403);
  for (const who of [other, desk]) expect((await bookFor(who, other, { urgent: reason })).status).toBe(403);
  expect((await admin.act(request, 'urgent', {})).status).toBe(422);

  for (let tap = 0; tap < 2; tap++) expect((await admin.act(request, 'urgent', { reason })).body.urgent).toBe(true);
  expect((await admin.get('/audit?kind=request')).items).toMatchObject([{ action: 'urgent', after: { reason } }]);
});

test('it comes first once its day has come, on pages of every size, and in what each resident is told', async () => {
  const { admin, desk, ...world } = await startDrought();
  const requests = await world.fill(4, 5, 4, 6, 5, 4, 6);
  for (const index of [4, 5, 6]) await admin.act(requests[index], 'urgent', { reason });
  await desk.act(requests[2], 'accept');

  async function line(who, limit) {
    const found = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await who.get(`/requests?state=open&order=due&limit=${limit}&cursor=${cursor}`);
      found.push(...page.items.map((item) => requests.findIndex(({ id }) => id === item.id)));
      cursor = page.nextCursor;
    }
    return found;
  }

  const lines = { 4: [5, 0, 2, 1, 4, 3, 6], 5: [5, 4, 0, 2, 1, 3, 6], 6: [5, 4, 6, 0, 2, 1, 3] };
  for (const [today, expected] of Object.entries(lines)) {
    world.setTime(at(today));
    for (const who of [desk, admin])
      for (const limit of [1, 2, 3, 50]) expect(await line(who, limit)).toEqual(expected);
    for (const [ahead, index] of expected.entries()) {
      const request = requests[index];
      expect([(await request.owner.read(request)).ahead, (await desk.read(request)).ahead]).toEqual([ahead, ahead]);
    }
  }
});
