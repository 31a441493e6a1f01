// What calls that wait on the change feed cost the service, and how they are let go.
import { expect, onTestFinished, test, vi } from 'vitest';
import { limits } from '../../domain/limits';
import { HOUR } from '../../domain/time';
import { countReads, follow, idsOf, settled } from '../support/follower';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const MIDNIGHT = '2027-01-04T19:00:00Z';
const times = (count, make) => Array.from({ length: count }, make);

async function waitPath(world, who) {
  await settled(world.ctx);
  return `/changes?cursor=${(await who.get('/changes')).cursor}&wait=true`;
}

test("an account's 21st wait is refused unread, and one that ends or is broken off frees its place", async () => {
  const world = await startWorld();
  const [owner, neighbour] = [await world.resident(), await world.resident()];
  await world.pass(HOUR);
  const otherPhone = await world.signIn(owner.mobile);
  const path = await waitPath(world, owner);
  const counts = await countReads(world);
  const hangUp = new AbortController();
  const headers = { authorization: `Bearer ${owner.token}` };
  fetch(world.url + path, { headers, signal: hangUp.signal }).catch(() => {});
  const held = times(19, () => owner.get(path));
  await expect.poll(() => counts.reads).toBe(20);

  const refused = await otherPhone.call('GET', path);
  expect(refused).toMatchObject(refusal(429, 'rate_limited', { retryAfter: 10 }));
  expect(refused.body.message).toContain('too many windows open');
  expect(counts.reads).toBe(20);
  // With no cursor, a wait that is let in is answered at once.
  const statusOf = async (who, wait = true) => (await who.call('GET', `/changes?wait=${wait}`)).status;
  expect([await statusOf(owner), await statusOf(owner, false), await statusOf(neighbour)]).toEqual([429, 200, 200]);

  hangUp.abort();
  await expect.poll(() => statusOf(owner), { timeout: 10_000 }).toBe(200);
  await owner.book();
  await Promise.all(held);
  expect(await Promise.all(times(20, () => statusOf(owner)))).toEqual(times(20, () => 200));
});

test("a token's surplus waits are refused before its session is read", async () => {
  const world = await startWorld();
  const owner = await world.resident();
  const path = await waitPath(world, owner);
  const counts = await countReads(world);
  times(20, () => owner.get(path).catch(() => {}));
  await expect.poll(() => counts.reads).toBe(20);
  // A read of the session would now find none, and answer 401.
  await world.ctx.transact((trx) => trx.deleteFrom('sessions').execute());
  expect(await owner.call('GET', path)).toMatchObject(refusal(429, 'rate_limited', { retryAfter: 10 }));
});

test('at midnight staff are let go ahead of a crowd, and nobody reads the log again', async () => {
  const world = await startWorld();
  const desk = await world.clerk();
  const residents = [];
  while (residents.length < 10) residents.push(await world.resident());
  const path = await waitPath(world, desk);
  const counts = await countReads(world);
  const order = [];
  const wait = (who) => who.get(path).finally(() => order.push(who));
  const crowd = residents.flatMap((resident) => times(20, () => wait(resident)));
  await expect.poll(() => counts.reads).toBe(200);
  const atDesk = wait(desk);
  await expect.poll(() => counts.reads).toBe(201);

  world.setTime(MIDNIGHT);
  const news = { cursor: expect.any(String), city: true, changed: [] };
  expect(await atDesk).toEqual({ ...news, cityParts: ['slots', 'date', 'desk'] });
  expect(await Promise.all(crowd)).toEqual(times(200, () => ({ ...news, cityParts: ['slots', 'date'] })));
  expect(order.indexOf(desk)).toBeLessThan(100);
  expect(counts.reads).toBe(201);
});

test('a wait that runs out reads nothing more, and its cursor still finds the next change', async () => {
  const world = await startWorld();
  const owner = await world.resident();
  await settled(world.ctx);
  const next = await follow(owner);
  const counts = await countReads(world);
  const { waitSeconds } = limits;
  onTestFinished(() => void (limits.waitSeconds = waitSeconds));
  limits.waitSeconds = 1;
  expect(await next(true)).toEqual({ changed: [] });
  expect(counts.reads).toBe(1);
  const { id } = await owner.book();
  expect(idsOf(await next(), 'requests')).toEqual([id]);
});

test("a change that lands as the city's news goes out is told by then, or by the next call", async () => {
  const world = await startWorld();
  const { owner, request } = await world.trip();
  await settled(world.ctx);
  const next = await follow(owner);
  const counts = await countReads(world);
  const waiting = next(true);
  await expect.poll(() => counts.reads).toBe(1);
  await world.ctx.transact((trx) => trx.updateTable('requests').set({ note: 'Blue gate' }).execute());
  world.setTime(MIDNIGHT);
  const answers = [await waiting, await next()];
  expect(answers.flatMap((news) => idsOf(news, 'requests') ?? [])).toContain(request.id);
  expect(answers.filter(({ city }) => city)).toHaveLength(1);
});

test("an edit that residents cannot see wakes staff, and leaves a resident's call waiting", async () => {
  const world = await startWorld();
  const [admin, desk, owner] = [await world.admin(), await world.clerk(), await world.resident()];
  await settled(world.ctx);
  const followers = await Promise.all([desk, owner].map(follow));
  const counts = await countReads(world);
  const [atDesk, atHome] = followers.map((next) => next(true));
  await expect.poll(() => counts.reads).toBe(2);
  await admin.ok('POST', '/staff', { name: 'Nights', mobile: '0300 1110005', role: 'staff', hydrantId: 'nipa' });
  expect(await atDesk).toEqual({ city: true, cityParts: ['desk'], changed: [] });
  await counts.afterLooks(2);
  expect(counts.reads).toBe(2);
  const { id } = await owner.book();
  expect(await atHome).toEqual({ changed: [{ kind: 'requests', ids: [id] }] });
});

test('while the log cannot be read, waiting calls fail with no read of their own, and later ones wait again', async () => {
  const world = await startWorld();
  const owner = await world.resident();
  const path = await waitPath(world, owner);
  const counts = await countReads(world);
  const held = times(20, () => owner.call('GET', path));
  await expect.poll(() => counts.reads).toBe(20);
  const outage = Object.assign(new Error('connection terminated'), { code: 'SQLITE_IOERR' });
  const read = vi.spyOn(world.ctx.db, 'selectFrom').mockImplementation(() => {
    throw outage;
  });
  expect(await Promise.all(held)).toMatchObject(times(20, () => refusal(503, 'unavailable')));
  expect(read.mock.calls.length).toBeLessThan(20);

  read.mockRestore();
  const { id } = await owner.book();
  expect(idsOf(await owner.get(path), 'requests')).toEqual([id]);
});
