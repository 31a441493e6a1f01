import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { HASSAN_DESK, pins } from '../support/city';
import { startDrought } from '../support/drought';
import { refusal } from '../support/people';

/** A consumer who has turned off every text that can be, and their request. */
async function start(status) {
  const world = await startDrought();
  const { owner, request } = await world.trip(status);
  await owner.ok('PATCH', '/me/settings', { optionalTexts: false });
  const before = (await world.textsTo(owner)).length;
  const newTexts = async () => (await world.textsTo(owner)).slice(before);
  const lastOnRecord = async () => (await world.admin.get('/audit')).items[0];
  return { ...world, owner, request, newTexts, lastOnRecord, forOwner: { consumerId: owner.id } };
}

describe.each([
  ['a clerk', 'NIPA desk', ({ desk }) => desk],
  ['an agent', 'Test agent', ({ member }) => member('agent')],
  ["an agent's key", 'Phone menu', ({ key }) => key('agent', 'Phone menu')],
])('%s', (_who, staffName, staffOf) => {
  test.each([
    ['cancel', 'accepted', 'cancelled'],
    ['confirm', 'delivered', 'confirmed'],
    ['dispute', 'delivered', 'disputed'],
  ])('can %s only by naming the consumer, on record and with a text', async (action, status, closeReason) => {
    const { request, forOwner, ...world } = await start(status);
    const staff = await staffOf(world);
    expect((await staff.read(request)).callerActions).toContain(action);
    expect((await staff.act(request, action)).status).toBe(403);
    expect((await staff.act(request, action, { consumerId: (await world.resident()).id })).status).toBe(404);
    for (let tap = 0; tap < 2; tap++)
      expect((await staff.act(request, action, forOwner)).body.closeReason).toBe(closeReason);
    expect((await staff.read(request)).events.at(-1)).toMatchObject({ action, by: 'staff', staffName });
    expect(await world.lastOnRecord()).toMatchObject({ action, staffName });
    expect(await world.newTexts()).toEqual([expect.stringContaining(request.requestNo)]);
  });
});

test("another hydrant's clerk and another consumer cannot act for them", async () => {
  const { request, forOwner, ...world } = await start('accepted');
  for (const who of [await world.clerk(HASSAN_DESK), await world.resident()])
    expect((await who.act(request, 'cancel', forOwner)).status).toBe(404);
});

test("staff's confirming proves nothing, and leaves Not received open for 7 days", async () => {
  const { desk, ...world } = await startDrought();
  const [early, late, own] = await world.fill(4, 4, 4);
  for (const request of [early, late, own]) await desk.advance(request, 'delivered');
  await own.owner.act(own, 'confirm');
  for (const request of [early, late])
    expect((await desk.act(request, 'confirm', { consumerId: request.consumerId })).body.proven).toBe(false);
  expect(await own.owner.act(own, 'dispute')).toMatchObject(refusal(409, 'wrong_status'));
  await world.pass(7 * DAY - MINUTE);
  expect((await early.owner.act(early, 'dispute')).body.closeReason).toBe('disputed');
  await world.pass(MINUTE);
  expect(await late.owner.act(late, 'dispute')).toMatchObject(refusal(409, 'wrong_status'));
});

test("staff write down a caller's reply as the caller's, and reopen their complaint", async () => {
  const { owner, desk, forOwner, ...world } = await start();
  const agent = await world.member('agent');
  const path = `/complaints/${(await owner.complain()).body.id}`;
  const replied = await agent.ok('POST', `${path}/replies`, { ...forOwner, text: 'Still no water' });
  expect(replied).toMatchObject({ status: 'open', replies: [{ by: 'consumer', takenBy: 'Test agent' }] });
  expect(await world.lastOnRecord()).toMatchObject({ action: 'reply', staffName: 'Test agent' });
  expect((await agent.post(`${path}/resolve`, { text: 'Done' })).status).toBe(403);

  await desk.ok('POST', `${path}/resolve`, { text: 'Done' });
  expect((await agent.post(`${path}/reopen`)).status).toBe(403);
  expect((await agent.ok('POST', `${path}/reopen`, forOwner)).status).toBe('open');
  expect(await world.newTexts()).toEqual([expect.stringContaining('your words'), expect.stringContaining('reopened')]);
});

test("staff change and remove a caller's address, and a clerk only within their hydrant's area", async () => {
  const { owner, desk, forOwner, ...world } = await start();
  const agent = await world.member('agent');
  const path = `/addresses/${owner.defaultAddressId}`;
  expect((await desk.patch(path, { ...forOwner, text: 'House 9' })).body.text).toBe('House 9');
  expect((await desk.patch(path, { ...forOwner, ...pins.west })).body.code).toBe('area_not_served');
  expect((await agent.patch(path, { consumerId: (await world.resident()).id, text: 'House 8' })).status).toBe(404);

  await owner.ok('POST', '/addresses', { label: 'Shop', text: 'Shop 2', ...pins.west });
  await agent.ok('DELETE', `${path}?consumerId=${owner.id}`);
  expect((await owner.get('/addresses')).items).toMatchObject([{ label: 'Shop' }]);
  expect(await world.lastOnRecord()).toMatchObject({ action: 'removeAddress', by: 'agent' });
  expect(await world.newTexts()).toEqual(Array(2).fill(expect.stringContaining('changed your addresses')));
});

test('nobody but the consumer sees a delivery code', async () => {
  const { owner, request, ...world } = await start('dispatched');
  expect((await owner.read(request)).deliveryCode).toMatch(/^\d{4}$/);
  const staff = [world.desk, world.admin];
  for (const role of ['agent', 'auditor']) staff.push(await world.member(role), await world.key(role));
  for (const who of staff) {
    const seen = [await who.read(request), await who.get(`/requests?consumerId=${owner.id}`)];
    expect(JSON.stringify(seen)).not.toMatch(/deliveryCode|Give code/);
  }
});
