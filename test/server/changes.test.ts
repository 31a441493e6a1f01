import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { HOUR } from '../../domain/time';
import { purgeExpired } from '../../server/app/purge';
import { HASSAN_DESK, pins, writeCity } from '../support/city';
import { follow, idsOf, settled } from '../support/follower';
import { caller } from '../support/people';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

const nothing = { changed: [] };
/** The log line of a call that nothing woke. It still answers, with any news, once its 20 seconds have run out. */
const RAN_OUT = /"route":"\/changes","status":200,"ms":\d*[2-9]\d{4}/;

/** Adds this many drivers in one transaction. */
const addDrivers = ({ ctx }, count) =>
  ctx.transact((trx) =>
    sql`insert into drivers (id, "hydrantId", name, phone, active)
      with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < ${sql.lit(count)})
      select ${sql.lit(`${count}-`)} || n, 'nipa', ${sql.lit(`${count}-`)} || n, '', 1 from numbers`.execute(trx),
  );

test("each hears of their own records, and never of another consumer's or hydrant's", async () => {
  const world = await startWorld();
  const [owner, neighbour] = [await world.resident(), await world.resident()];
  const [desk, elsewhere, stranger] = [await world.clerk(), await world.clerk(HASSAN_DESK), await world.signIn()];
  await settled(world.ctx);
  const followers = await Promise.all([owner, desk, neighbour, elsewhere, stranger].map(follow));

  const request = await desk.advance(await owner.book(), 'accepted');
  await world.runJobs();
  const complaint = (await owner.complain()).body;
  const address = await owner.ok('POST', '/addresses', { label: 'Shop', text: 'Shop 4', ...pins.east });
  await owner.ok('PATCH', `/consumers/${owner.id}`, { name: 'Renamed' });
  await desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { active: false });

  const hear = () => Promise.all(followers.map((next) => next()));
  const heard = (await hear()).map(({ changed }) => Object.fromEntries(changed.map(({ kind, ids }) => [kind, ids])));
  const shared = { requests: [request.id], complaints: [complaint.id] };
  expect(heard).toEqual([
    { ...shared, addresses: [address.id], me: [owner.id] },
    { ...shared, texts: [request.id], fleet: [desk.crew.driver.id] },
    {},
    {},
    {},
  ]);
  expect(await hear()).toEqual(followers.map(() => nothing));
});

test("a city's very first change is told as itself", async () => {
  const world = await startWorld();
  const desk = await world.signIn(HASSAN_DESK);
  const next = await follow(desk);
  await world.signIn();
  const { id } = await desk.ok('POST', '/fleet/tankers', { plateNo: 'JU-1', size: 1000 });
  await settled(world.ctx);
  expect(await next()).toEqual({ changed: [{ kind: 'fleet', ids: [id] }] });
});

test('more ids than a page holds are told as their kind alone', async () => {
  const world = await startWorld();
  const desk = await world.clerk();
  await settled(world.ctx);
  const next = await follow(desk);
  await addDrivers(world, 50);
  await settled(world.ctx);
  expect(idsOf(await next(), 'fleet')).toHaveLength(50);
  await addDrivers(world, 51);
  expect(await next()).toEqual({ changed: [{ kind: 'fleet' }] });
});

test('no cursor, one from the future and one whose changes were purged each give everything, once', async () => {
  const world = await startWorld();
  const desk = await world.clerk();
  const old = (await desk.get('/changes')).cursor;
  await desk.newCrew();
  await addDrivers(world, 20_001);
  await settled(world.ctx);
  const current = await follow(desk);
  while (await purgeExpired(world.ctx));
  expect(await world.rows('changes')).not.toContainEqual(expect.objectContaining({ id: desk.crew.tanker.id }));

  for (const cursor of ['', '999999999999999.0.a', old]) {
    const answer = await desk.get(`/changes?cursor=${cursor}&wait=true`);
    expect(answer, cursor).toEqual({ cursor: expect.any(String), everything: true, changed: [] });
    expect(await desk.get(`/changes?cursor=${answer.cursor}`)).not.toHaveProperty('everything');
  }
  expect(await current()).toEqual(nothing);
});

test('the city is news when a slot ends, and not in between', async () => {
  const world = await startWorld();
  const next = await follow(await world.signIn());
  await world.pass(3 * HOUR - 1);
  expect(await next()).toEqual(nothing);
  const waiting = next(true);
  await world.pass(1);
  expect(await waiting).toEqual({ city: true, cityParts: ['slots'], changed: [] });
  expect(await next()).toEqual(nothing);
});

test('a waiting call is woken by a change made through another process, or by a command', async () => {
  const site = await startSite();
  const { owner, desk, request } = await site.trip();
  const other = await site.serve();
  site.servers.push(other);
  const next = await follow(caller(other.url, owner.token));
  const first = caller(site.servers[0].url, desk.token);

  for (const change of [
    () => first.act(request, 'accept'),
    () => site.run('close', request.requestNo, '--reason', 'x'),
  ]) {
    const [news] = await Promise.all([next(true), change()]);
    expect(idsOf(news, 'requests')).toEqual([request.id]);
  }
  const file = writeCity(site.cwd, (city) => (city.name = 'Hyderabad'));
  expect((await Promise.all([next(true), site.run('load', file)]))[0]).toEqual({
    city: true,
    cityParts: ['details'],
    changed: [],
  });
  expect(await other.stop()).toBe(0);
  expect(other.output()).not.toMatch(RAN_OUT);
});

test('on SIGTERM a waiting call is answered, and the service exits cleanly', async () => {
  const site = await startSite();
  const [idle, busy] = [await site.resident(), await site.resident()];
  const waiting = (await follow(idle))(true);
  // By the time that a later call has waited and been woken, the first is waiting too.
  await Promise.all([(await follow(busy))(true), busy.book()]);
  expect(await site.servers[0].stop('SIGTERM')).toBe(0);
  expect((await waiting).changed).toEqual([]);
  expect(site.servers[0].output()).not.toMatch(RAN_OUT);
});

test("an admin hears of the whole city's work and of the record of changes, and of nothing that is a resident's own", async () => {
  const world = await startWorld();
  const [admin, east, west] = [await world.admin(), await world.resident(), await world.resident({ pin: pins.west })];
  await settled(world.ctx);
  const next = await follow(admin);
  const waiting = next(true);
  const requests = [await east.book()];
  expect(idsOf(await waiting, 'requests')).toEqual([requests[0].id]);
  expect(world.logs.join()).not.toMatch(RAN_OUT);
  await settled(world.ctx);
  await next();

  requests.push(await west.book());
  await west.ok('PATCH', `/consumers/${west.id}`, { name: 'Renamed' });
  await west.ok('POST', '/addresses', { label: 'Shop', text: 'Shop 4', ...pins.east });
  await admin.ok('PATCH', '/hydrants/nipa', { dailyCapacity: 5 });
  const [entry] = (await admin.get('/audit?limit=1')).items;
  const { city, changed } = await next();
  expect([city, Object.fromEntries(changed.map(({ kind, ids }) => [kind, ids]))]).toEqual([
    true,
    { requests: [requests[1].id], audit: [entry.id] },
  ]);
});

test('both hydrants hear of a reassignment, and neither of the record of changes', async () => {
  const world = await startWorld();
  const [admin, { owner, desk, request }] = [await world.admin(), await world.trip()];
  const [complaint, elsewhere] = [(await owner.complain()).body, await world.clerk(HASSAN_DESK)];
  await settled(world.ctx);
  const followers = await Promise.all([owner, desk, elsewhere].map(follow));
  await admin.act(request, 'reassign', { hydrantId: 'hassan', reason: 'Pump failed' });
  await admin.ok('POST', `/complaints/${complaint.id}/reassign`, { hydrantId: 'hassan' });
  for (const next of followers) {
    const news = await next();
    expect(['requests', 'complaints', 'audit'].map((kind) => idsOf(news, kind))).toEqual([
      [request.id],
      [complaint.id],
      undefined,
    ]);
  }
});

test('a second process follows what an admin changes in the first', async () => {
  const site = await startSite({ processes: 2 });
  const [admin, owner] = [await site.admin(), await site.resident()];
  const [first, second] = [caller(site.servers[0].url, admin.token), caller(site.servers[1].url, owner.token)];
  await first.ok('PATCH', '/hydrants/nipa', { active: false });
  const quote = () => second.post('/quotes', { addressId: owner.defaultAddressId, tankerSize: 1000 });
  await expect.poll(async () => (await quote()).body.hydrant?.id, { interval: 500 }).toBe('hassan');
});
