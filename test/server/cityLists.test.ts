import { expect, test } from 'vitest';
import { HASSAN_DESK, pins } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

/** The ids of a whole list, read two at a time. */
async function idsIn(who, list, cursor = '') {
  const { items, nextCursor } = await who.get(`${list}&limit=2&cursor=${cursor}`);
  return [...items.map(({ id }) => id), ...(nextCursor ? await idsIn(who, list, nextCursor) : [])];
}

test("an admin's requests are the whole city's, in one order, under every filter", async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const [owners, ids] = [[], []];
  for (const [pin, day, action] of [
    [pins.east, '09', 'reject'],
    [pins.west, '05', 'reject'],
    [pins.east, '06', 'reject'],
    [pins.west, '07', 'accept'],
    [pins.east, '05'],
    [pins.west, '06'],
    [pins.east, '09'],
  ]) {
    owners.push(await world.resident({ pin }));
    const request = await owners.at(-1).book({ preferredDate: `2027-01-${day}` });
    if (action) await admin.ok('POST', `/requests/${request.id}/${action}`, { reason: 'No water' });
    ids.push(request.id);
  }
  for (const [query, expected] of [
    ['', [0, 1, 2, 3, 4, 5, 6]],
    ['state=open', [3, 4, 5, 6]],
    ['state=open&order=newest', [6, 5, 4, 3]],
    ['state=closed', [2, 1, 0]],
    ['status=pending', [4, 5, 6]],
    ['status=rejected', [2, 1, 0]],
    ['status=rejected&order=oldest', [0, 1, 2]],
    ['status=rejected&date=2027-01-05', [1]],
    ['hydrantId=hassan', [1, 3, 5]],
    ['hydrantId=nipa&state=open', [4, 6]],
    ['hydrantId=none', []],
    ['date=2027-01-06', [2, 5]],
    ['from=2027-01-07', [0, 3, 6]],
    ['to=2027-01-05', [1, 4]],
    ['from=2027-01-06&to=2027-01-07', [2, 3, 5]],
    ['from=2027-01-06&to=2027-01-07&state=open', [3, 5]],
    ['from=2027-01-05&to=2027-01-06&state=closed', [2, 1]],
    ['from=2027-01-05&to=2027-01-06&hydrantId=nipa', [2, 4]],
    ['from=2027-01-07&to=2027-01-06', []],
    [`q=${owners[5].consumerNo}`, [5]],
    [`q=${owners[5].consumerNo}&hydrantId=nipa`, []],
    ['q=R-100002&status=rejected&from=2027-01-05', [1]],
    [`ids=${ids[1]},${ids[4]}&to=2027-01-05`, [1, 4]],
  ]) {
    expect(
      (await idsIn(admin, `/requests?${query}`)).map((id) => ids.indexOf(id)),
      query,
    ).toEqual(expected);
  }
});

test('complaints are city-wide too, and are found by their number, their request or their consumer', async () => {
  const world = await startWorld();
  const [admin, { owner, desk, request }] = [await world.admin(), await world.trip()];
  const west = await world.resident({ pin: pins.west });
  const filed = [await owner.complain({ requestId: request.id }), await west.complain(), await owner.complain()];
  const ids = filed.map(({ body }) => body.id);
  await admin.ok('POST', `/complaints/${ids[2]}/resolve`, { text: 'Done' });
  for (const [who, query, expected] of [
    [admin, '', [2, 1, 0]],
    [admin, 'state=open', [0, 1]],
    [admin, 'state=closed', [2]],
    [admin, 'hydrantId=hassan', [1]],
    [admin, 'q=c-10002', [1]],
    [admin, `q=${request.requestNo}`, [0]],
    [admin, `q=${owner.consumerNo}`, [2, 0]],
    [admin, `q=0${west.mobile.slice(3)}`, [1]],
    [admin, 'q=late', []],
    [desk, 'q=C-10001', [0]],
    [desk, 'q=C-10002', []],
    [west, `q=${owner.consumerNo}`, []],
  ]) {
    expect(
      (await idsIn(who, `/complaints?${query}`)).map((id) => ids.indexOf(id)),
      query,
    ).toEqual(expected);
  }
  expect(await desk.call('GET', '/complaints?hydrantId=hassan')).toMatchObject(refusal(404, 'not_found'));
});

test('an admin sees every fleet, and must say whose a new member joins', async () => {
  const world = await startWorld();
  const [admin, desk, elsewhere] = [await world.admin(), await world.clerk(), await world.clerk(HASSAN_DESK)];
  const add = (hydrantId) => admin.post('/fleet/tankers', { plateNo: 'ZZ-1', size: 5000, hydrantId });
  expect(await add()).toMatchObject(refusal(422, 'invalid_input', { field: 'hydrantId' }));
  expect(await add('none')).toMatchObject(refusal(404, 'not_found'));
  const { body: tanker } = await add('hassan');
  expect((await admin.get('/fleet')).tankers).toEqual([desk.crew.tanker, elsewhere.crew.tanker, tanker]);
  expect(await admin.get('/fleet?hydrantId=hassan')).toEqual({
    tankers: [elsewhere.crew.tanker, tanker],
    drivers: [elsewhere.crew.driver],
  });
});
