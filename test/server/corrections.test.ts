import { expect, test } from 'vitest';
import { pins } from '../support/city';
import { startDrought } from '../support/drought';
import { refusal } from '../support/people';

const addressText = 'House 11, Street 2';

async function start(status) {
  const world = await startDrought();
  return { ...world, ...(await world.trip(status)) };
}

test('a correction mends the words alone, and the old ones stay in the history', async () => {
  const { owner, request } = await start('accepted');
  await owner.ok('PATCH', `/addresses/${owner.defaultAddressId}`, { text: addressText });
  expect((await owner.read(request)).addressSnapshot).toBe('House 1, Street 2');
  for (let tap = 0; tap < 2; tap++)
    await owner.act(request, 'correct', { addressText, note: 'Blue gate', ...pins.west });
  const { events, ...corrected } = await owner.read(request);
  expect(corrected).toMatchObject({ addressSnapshot: addressText, note: 'Blue gate', ...pins.east, totalCharge: 2700 });
  expect(events.slice(2)).toMatchObject([{ action: 'correct', details: { oldAddressText: 'House 1, Street 2' } }]);
  expect((await owner.act(request, 'correct', { note: '' })).body).toMatchObject({
    addressSnapshot: addressText,
    note: '',
  });
  for (const body of [{}, { addressText: ' ' }]) expect((await owner.act(request, 'correct', body)).status).toBe(422);
});

test('a driver who is out is texted, and his link shows the new words', async () => {
  const { owner, desk, request, ...world } = await start('dispatched');
  await owner.ok('POST', `/requests/${request.id}/correct`, { addressText });
  const texts = await world.textsTo(desk.crew.driver);
  expect(texts).toEqual([expect.stringContaining('/app/trip/'), expect.stringContaining(addressText)]);
  const trip = await world.nobody.get(`/trips/${await world.tripToken(desk.crew.driver)}`);
  expect(JSON.stringify(trip)).toContain(addressText);
  await desk.advance(request, 'delivered');
  expect(await owner.act(request, 'correct', { note: 'Too late' })).toMatchObject(refusal(409, 'wrong_status'));
});

test("staff's correction is texted to the consumer, and a driver who has not left gets no text", async () => {
  const { owner, desk, request, ...world } = await start('accepted');
  await desk.act(request, 'assign', desk.crew.ids);
  await desk.ok('POST', `/requests/${request.id}/correct`, { addressText });
  expect((await world.textsTo(owner)).filter((text) => text.includes(addressText))).toHaveLength(1);
  expect(await world.textsTo(desk.crew.driver)).toEqual([]);
});

test('a resident corrects five times, and after that staff can', async () => {
  const { owner, desk, request } = await start();
  for (const note of 'abcde') await owner.ok('POST', `/requests/${request.id}/correct`, { note });
  expect((await owner.act(request, 'correct', { note: 'f' })).body.code).toBe('correction_limit');
  expect((await desk.act(request, 'correct', { note: 'f' })).status).toBe(200);
});

test('deleting the account erases the old words and the new', async () => {
  const { owner, admin, desk, request, ...world } = await start('dispatched');
  await owner.ok('POST', `/requests/${request.id}/correct`, { addressText, note: 'Blue gate' });
  await admin.ok('POST', `/requests/${request.id}/correct`, { addressText: 'House 12, Street 2', note: 'Red gate' });
  await desk.advance(request, 'delivered');
  await owner.act(request, 'confirm');
  await owner.ok('DELETE', `/consumers/${owner.id}`);
  for (const table of ['requests', 'events', 'audit', 'messages'])
    expect(JSON.stringify(await world.rows(table)), table).not.toMatch(/Street 2|gate/);
});
