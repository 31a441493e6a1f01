import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { pins } from '../support/city';
import { overlap, statusesOf } from '../support/locks';
import { startWorld } from '../support/world';

const text = 'Words that must not stay';

/** A consumer with a complaint, and with a request that closed by itself and can still be disputed. */
async function start() {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('delivered');
  await world.pass(DAY);
  const [admin, complaint] = [await world.admin(), (await owner.complain()).body];
  const erase = () => admin.call('DELETE', `/consumers/${owner.id}`);
  return { ...world, owner, desk, admin, request, complaint, erase };
}

/** Each with a table that it writes to. */
const writes = [
  ['a new name', 'consumers', ({ owner }) => owner.patch(`/consumers/${owner.id}`, { name: text })],
  ['a new address', 'addresses', ({ owner }) => owner.post('/addresses', { label: 'Shop', text, ...pins.east })],
  ['a complaint', 'complaints', ({ owner }) => owner.complain({ text })],
  ['a reply', 'replies', ({ owner, complaint }) => owner.post(`/complaints/${complaint.id}/replies`, { text })],
  ['a dispute', 'complaints', ({ owner, request }) => owner.act(request, 'dispute', { text })],
];

async function expectNoWords({ rows }) {
  for (const table of ['consumers', 'addresses', 'complaints', 'replies', 'events', 'messages'])
    expect(JSON.stringify(await rows(table)), table).not.toContain(text);
}

test.each(writes)('%s is erased by a deletion that began before it was saved', async (_name, table, write) => {
  const world = await start();
  const answers = await overlap(world, table, () => write(world), world.erase);
  expect(statusesOf(answers)).toEqual([expect.toBeOneOf([200, 201]), 204]);
  await expectNoWords(world);
});

test.each(writes)('%s is refused during a deletion', async (_name, _table, write) => {
  const world = await start();
  const answers = await overlap(world, 'consumers', world.erase, () => write(world));
  expect(statusesOf(answers)).toEqual([204, expect.toBeOneOf([404, 409])]);
  await expectNoWords(world);
});

test('a booking that is under way stops a deletion', async () => {
  const { owner, erase, ...world } = await start();
  const booking = await owner.booking();
  expect(statusesOf(await overlap(world, 'requests', () => owner.post('/requests', booking), erase))).toEqual([
    201, 409,
  ]);
});

test('a deletion that is under way stops a booking', async () => {
  const { owner, erase, ...world } = await start();
  const booking = await owner.booking();
  const answers = await overlap(world, 'consumers', erase, () => owner.post('/requests', booking));
  expect(answers).toMatchObject([{ status: 204 }, { body: { code: 'quote_expired' } }]);
  expect(await world.rows('requests')).toHaveLength(1);
});

test('a quote that is asked for during a deletion leaves no pin', async () => {
  const { owner, erase, ...world } = await start();
  expect(statusesOf(await overlap(world, 'consumers', erase, () => owner.quote()))).toEqual([204, 404]);
  expect(await world.rows('quotes')).toEqual([]);
});

test('a sign-in that is under way does not outlive a deletion', async () => {
  const { owner, erase, ...world } = await start();
  const [session] = await overlap(world, 'sessions', () => world.signIn(owner.mobile), erase);
  expect((await session.call('GET', '/me')).status).toBe(401);
});

test('a consumer who is being deleted cannot be chosen', async () => {
  const { owner, admin, erase, ...world } = await start();
  await admin.ok('PATCH', `/consumers/${(await world.resident()).id}`, { mobile: owner.mobile });
  const session = await world.signIn(owner.mobile);
  const choose = () => session.post('/auth/choose', { consumerNo: owner.consumerNo });
  expect(statusesOf(await overlap(world, 'consumers', erase, choose))).toEqual([204, 422]);
  expect((await session.get('/me')).role).toBe('choosing');
});
