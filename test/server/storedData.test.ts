import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { openDatabase } from '../../server/db/open';
import { ADMIN, writeCity } from '../support/city';
import { tanker } from '../support/command';
import { contents, restore } from '../support/fixtures';
import { caller, refusal } from '../support/people';
import { scratchDatabase, scratchDir } from '../support/scratch';
import { north } from '../support/trackers';
import { startWorld } from '../support/world';

// Keeps each upgrade's progress out of the test report.
beforeEach(() => {
  const errors = vi.spyOn(console, 'error').mockReturnValue();
  return () => errors.mockRestore();
});

/** A later release may offer more actions, but no fewer. */
const allowingMoreActions = (answer) =>
  JSON.parse(JSON.stringify(answer), (key, value) => (key === 'actions' ? expect.arrayContaining(value) : value));

/** Serves a release's database at the moment of its dump, and checks that the API answers as it did then. */
async function reopen(release) {
  const { databaseUrl, time, tokens, answers, env, ...fixture } = await restore(release);
  const world = await startWorld({ databaseUrl, env, push: fixture.push });
  world.setTime(time);
  const people = Object.fromEntries(Object.entries(tokens).map(([who, token]) => [who, caller(world.url, token)]));
  for (const [call, answer] of Object.entries(answers)) {
    const [who, path] = call.split(' ');
    expect(await people[who].get(path), call).toMatchObject(allowingMoreActions(answer));
  }
  return { world, ...people, ...fixture };
}

/** The columns, indexes and triggers that a database has once it has been opened. */
async function schemaOf(databaseUrl) {
  const { db, dialect, close } = await openDatabase(databaseUrl, { create: true });
  const names = {
    sqlite: sql`select name from sqlite_schema where type != 'table' and sql is not null`,
    postgres: sql`select indexname as name from pg_indexes where schemaname = 'public' and tablename not like 'kysely%'
      union all select tgname from pg_trigger where not tgisinternal`,
  };
  const [{ rows }, tables] = [await names[dialect.name].execute(db), await db.introspection.getTables()];
  await close();
  const columns = tables.flatMap(({ name, columns }) => columns.map((one) => `${name}.${one.name} ${one.dataType}`));
  return [...rows.map(({ name }) => name), ...columns].sort();
}

test.each(['0.1.0', '0.2.0', '0.3.0'])('a %s database ends with the schema of a new one', async (release) => {
  const { databaseUrl } = await restore(release);
  expect(await schemaOf(databaseUrl)).toEqual(await schemaOf(await scratchDatabase(scratchDir())));
});

test('every row of a 0.3.0 database is carried over', async () => {
  const { databaseUrl } = await restore('0.3.0');
  const old = await contents(databaseUrl);
  await (await openDatabase(databaseUrl)).close();
  const now = await contents(databaseUrl);
  expect(Object.keys(old).filter((table) => old[table].length === 0)).toEqual(['unfinishedImports']);
  for (const [table, rows] of Object.entries(old))
    expect(now[table], table).toEqual(expect.arrayContaining(rows.map((row) => expect.objectContaining(row))));
});

test('a 0.3.0 database opens whole, and its secrets, holds and unfinished work go on', async () => {
  const { world, resident, waiting, clerk, admin, driverLink, deliveryCode, keyed, ...fixture } = await reopen('0.3.0');
  const { nobody } = world;
  const [onTheRoad] = (await resident.get('/requests?state=open')).items;
  expect(await resident.post(keyed.path, keyed.body, keyed.headers)).toMatchObject({ status: 200, body: keyed.answer });
  expect(await nobody.call('GET', fixture.endedLink)).toMatchObject(refusal(404, 'not_found', { outcome: 'failed' }));

  await admin.ok('PATCH', '/hydrants/hassan', { dailyCapacity: 10 });
  await world.pass(3 * MINUTE);
  expect(world.providers.textsTo(onTheRoad.driverPhone)).toContainEqual(expect.stringContaining('Ring twice'));
  expect((await waiting.get('/requests?state=open')).items).toMatchObject([
    { requestNo: 'R-100009', note: 'Blue gate' },
  ]);

  const { lat, lng: lon } = north(500);
  const fix = { id: fixture.phoneSecret, lat, lon, timestamp: world.ctx.now() };
  await nobody.ok('POST', `/positions?${new URLSearchParams(fix)}`);
  expect((await resident.get(`/requests/${onTheRoad.id}/position`)).position.km).toBe(0.5);
  await nobody.ok('POST', `${driverLink}/deliver`, { deliveryCode });
  // Six trips of 2,700 were charged, one of which was voided, and 5,000 was handed in.
  expect((await clerk.get('/cash')).total.balance).toBe(8500);

  const returned = await world.resident({ mobile: fixture.deletedMobile });
  expect(await returned.post('/requests', await returned.booking())).toMatchObject(refusal(409, 'suspended'));
  expect((await (await world.signIn(ADMIN, fixture.totpUri)).get('/me')).role).toBe('admin');
});

test('every row of a 0.2.0 database is carried over', async () => {
  const { databaseUrl } = await restore('0.2.0');
  const old = await contents(databaseUrl);
  await (await openDatabase(databaseUrl)).close();
  const now = await contents(databaseUrl);
  // Counts of wrong guesses are rows of their own now, which the test after this one follows.
  const uncounted = (row) => Object.fromEntries(Object.entries(row).filter(([name]) => !name.startsWith('wrong')));
  const { guesses, ...others } = old;
  expect(now.guesses.filter(({ owner }) => owner.startsWith('+')).length + now.locks.length).toBe(guesses.length);
  for (const [table, stored] of Object.entries(others)) {
    const rows = stored.map(uncounted);
    expect(rows, table).not.toEqual([]);
    expect(now[table], table).toEqual(expect.arrayContaining(rows.map((row) => expect.objectContaining(row))));
  }
});

test("0.2.0's wrong delivery codes still count, and its Unlink holds", async () => {
  const { databaseUrl, time, tokens, driverLink } = await restore(
    '0.2.0',
    `update requests set "wrongCodes" = 3 where status = 'dispatched';
     insert into audit (at, "by", kind, "recordId", label, action, before, after)
       select 0, 'admin', 'consumer', id, '', 'refuse', '{"link":"verified"}', '{"link":"none"}' from consumers;
     update consumers set link = 'none', "existingConsumerNo" = 'U1' where id = (select "consumerId" from requests where status = 'dispatched');
     insert into register select 'U1', 'Bill payer', mobile, null from consumers where "existingConsumerNo" = 'U1'`,
  );
  const world = await startWorld({ databaseUrl });
  world.setTime(time);
  expect((await world.nobody.get(driverLink)).triesLeft).toBe(2);
  const resident = caller(world.url, tokens.resident);
  const { id } = (await resident.get('/me')).consumer;
  expect((await resident.patch(`/consumers/${id}`, { existingConsumerNo: 'U1' })).body.link).toBe('claimed');
});

test('a 0.2.0 database opens whole, and its secrets, keys and unfinished work go on', async () => {
  const { world, resident, totpUri, driverLink, deliveryCode, keyed } = await reopen('0.2.0');
  const [onTheRoad] = (await resident.get('/requests?state=open')).items;
  expect(await resident.post(keyed.path, keyed.body, keyed.headers)).toMatchObject({ status: 200, body: keyed.answer });

  await world.pass(3 * MINUTE);
  expect(world.providers.textsTo((await resident.get('/me')).consumer.mobile)).toEqual([
    expect.stringMatching(new RegExp(`\\p{Script=Arabic}[^]*${deliveryCode}`, 'u')),
  ]);
  expect(world.providers.pushes).toMatchObject([{ data: { requestId: onTheRoad.id, status: 'dispatched' } }]);
  await world.nobody.ok('POST', `${driverLink}/deliver`, { deliveryCode });
  expect(await resident.read(onTheRoad)).toMatchObject({ status: 'delivered', proven: true });
  expect((await (await world.signIn(ADMIN, totpUri)).get('/me')).role).toBe('admin');
  expect((await (await world.resident({ mobile: '+923451234567' })).book()).requestNo).toBe('R-100006');
});

test('a 0.1.0 database opens whole, and its unfinished work goes on', async () => {
  const { world, resident } = await reopen('0.1.0');
  const [delivered] = (await resident.get('/requests?state=open')).items;
  for (const span of [3 * MINUTE, DAY]) await world.pass(span);
  expect(world.providers.textsAbout(delivered)).toEqual([
    expect.stringContaining('is marked delivered'),
    expect.stringContaining('is closed'),
  ]);
  expect((await (await world.resident({ mobile: '+923451234567' })).book()).requestNo).toBe('R-100005');
});

test('every row of a 0.1.0 database is carried over', async () => {
  const { databaseUrl } = await restore(
    '0.1.0',
    `insert into hydrants select 'gone', 'Gone', lat, lng, 'Lost zone', 0, 0, 1, tariffs from hydrants where id = 'hassan';
     insert into staff values ('+923001110003', 'Left', 'gone', 0);
     insert into sessions values ('new', '+923451234567', null, null, 1801627200000)`,
  );
  const old = await contents(databaseUrl);
  await (await openDatabase(databaseUrl)).close();
  const now = await contents(databaseUrl);
  function expectRows(table, rows) {
    expect(now[table], table).toHaveLength(rows.length);
    expect(now[table], table).toEqual(expect.arrayContaining(rows.map((row) => expect.objectContaining(row))));
  }
  const staffId = (mobile) => now.staff.find((member) => member.mobile === mobile)?.id ?? null;
  const byStaffId = ({ staffMobile, ...row }) => ({ ...row, staffId: staffId(staffMobile) });
  const without = (row, ...names) => Object.fromEntries(Object.entries(row).filter(([name]) => !names.includes(name)));

  for (const table of ['consumers', 'addresses', 'tankers', 'drivers', 'quotes', 'requests', 'dayLoads']) {
    expectRows(table, old[table]);
  }
  const made = old.requests.filter(({ deliveredAt }) => deliveredAt !== null);
  expect(made).not.toEqual([]);
  expectRows(
    'trips',
    made.map((row) => ({
      requestSeq: row.seq,
      at: row.deliveredAt,
      took: row.deliveredAt - row.createdAt,
      charge: row.baseCharge + row.transportCharge,
      disputed: Number(row.closeReason === 'disputed'),
      proven: 0,
      driverId: row.driverId,
      clerkId: expect.any(String),
    })),
  );
  const claimants = old.consumers.filter(({ existingConsumerNo }) => existingConsumerNo !== null);
  expect(claimants).not.toEqual([]);
  expectRows(
    'claims',
    claimants.map(({ id }) => ({ consumerId: id })),
  );
  expectRows(
    'consumers',
    old.consumers.map((row) => ({ id: row.id, link: claimants.includes(row) ? 'claimed' : 'none', usesApp: 1 })),
  );
  expectRows(
    'messages',
    old.messages.map(({ requestSeq, ...row }) => ({
      ...row,
      channel: 'text',
      subject: old.requests.find(({ seq }) => seq === requestSeq).id,
      superseded: Number(old.messages.some((other) => other.requestSeq === requestSeq && other.seq > row.seq)),
    })),
  );
  expectRows(
    'complaints',
    old.complaints.map((row) => without(row, 'idempotencyKey')),
  );
  expectRows(
    'replies',
    old.replies.map((row) => byStaffId(without(row, 'idempotencyKey'))),
  );
  expectRows(
    'staff',
    old.staff.map((row) => ({ ...row, id: expect.any(String), role: 'staff' })),
  );
  expectRows(
    'sessions',
    old.sessions.map((row) => ({
      ...row,
      role: row.hydrantId ? 'staff' : row.consumerId ? 'consumer' : 'unregistered',
      staffId: staffId(row.mobile),
    })),
  );
  const inOrder = (rows) => rows.toSorted((a, b) => a.seq - b.seq);
  expect(inOrder(now.events)).toMatchObject([
    ...inOrder(old.requests).map(({ seq, createdAt }) => ({
      requestSeq: seq,
      at: createdAt,
      action: 'book',
      by: 'consumer',
    })),
    ...inOrder(old.events).map((row) => byStaffId(without(row, 'seq'))),
  ]);

  const { places, zones, bounds, ...details } = JSON.parse(old.city[0].document);
  expectRows('city', [{ ...details, unit: 'gallons', bounds: JSON.stringify(bounds) }]);
  expectRows('places', places);
  expectRows(
    'zones',
    zones.map(({ name, shape }) => ({ name, shape: JSON.stringify(shape) })),
  );
  expectRows(
    'hydrants',
    old.hydrants.map((row) => without(row, 'zone', 'tariffs')),
  );
  expectRows('hydrantZones', [
    { hydrantId: 'nipa', zoneId: 'East' },
    { hydrantId: 'hassan', zoneId: 'West' },
  ]);
  expectRows(
    'tariffs',
    old.hydrants.flatMap(({ id, tariffs }) => JSON.parse(tariffs).map((row) => ({ ...row, hydrantId: id }))),
  );
});

test('after the upgrade, a mobile can have two consumers', async () => {
  const world = await startWorld(await restore('0.1.0'));
  const [first] = await world.rows('consumers');
  const add = (values) =>
    world.ctx.transact((trx) =>
      trx
        .insertInto('consumers')
        .values({ ...first, ...values })
        .execute(),
    );
  await expect(add({ id: 'second' })).rejects.toThrow(/unique/i);
  await add({ id: 'second', consumerNo: '10000001' });
  expect((await world.rows('consumers')).filter(({ mobile }) => mobile === first.mobile)).toHaveLength(2);
  expect(await world.rows('changes')).toContainEqual(expect.objectContaining({ consumerId: 'second' }));
});

test('the file that 0.1.0 had loaded changes nothing', async () => {
  const world = await startWorld(await restore('0.1.0'));
  expect(await world.loadCity()).toBe(false);
});

test('an outline that 0.1.0 took with repeated points and a crossing stays, in use or not', async () => {
  const ring = [
    [67.07, 24.8],
    [67.25, 25.05],
    [67.25, 25.05],
    [67.25, 24.8],
    [67.07, 25.05],
    [67.07, 24.8],
  ];
  const stored = '[[67.07,24.8],[67.25,24.8],[67.25,25.05],[67.07,25.05],[67.07,24.8]]';
  const world = await startWorld(
    await restore('0.1.0', `update city set document = replace(document, '${stored}', '${JSON.stringify(ring)}')`),
  );
  const crossed = (_city, { features }) => (features[0].geometry.coordinates = [ring]);
  expect(await world.loadCity(crossed)).toBe(false);
  await world.loadCity((city, zones) => {
    delete city.hydrants[0].zone;
    crossed(city, zones);
  });
  expect(world.ctx.city.zones[0]).toMatchObject({ name: 'East', version: 1, shape: { coordinates: [[ring]] } });
});

test('a dry run does not upgrade a 0.1.0 database', async () => {
  const [{ databaseUrl }, cwd] = [await restore('0.1.0'), scratchDir()];
  const before = await contents(databaseUrl);
  const file = writeCity(cwd, (city) => (city.currency = 'PKR'));
  const { stdout } = await tanker(['load', file, '--dry-run'], { cwd, env: { DATABASE_URL: databaseUrl } });
  expect(stdout).toContain('currency "Rs" -> "PKR"');
  expect(await contents(databaseUrl)).toEqual(before);
});

test("0.1.0's write keys and locks carry over, and places that its close kept are freed", async () => {
  const lockedAt = Date.parse('2027-01-04T04:00:00Z');
  const { databaseUrl, time, tokens } = await restore(
    '0.1.0',
    `update complaints set "idempotencyKey" = 'c';
     insert into "wrongGuesses" values ('+923451234567', 0, ${lockedAt}, ${lockedAt + 15 * MINUTE});
     update requests set status = 'closed', "closeReason" = 'admin', "closedAt" = ${lockedAt} where seq in (3, 4)`,
  );
  const world = await startWorld({ databaseUrl });
  world.setTime(time);
  const resident = caller(world.url, tokens.resident);
  const [complaint] = (await resident.get('/complaints')).items;
  const { id, category, requestId, text } = complaint;
  const reply = (words) => resident.post(`/complaints/${id}/replies`, { text: words }, { 'idempotency-key': 'k' });
  const same = { status: 200, body: complaint };
  expect(await reply("It's still dry.")).toMatchObject(same);
  expect(await reply('Other words')).toMatchObject(refusal(409, 'changed'));
  expect(await resident.post('/complaints', { category, requestId, text }, { 'idempotency-key': 'c' })).toMatchObject(
    same,
  );

  expect(await world.nobody.post('/auth/otp', { mobile: '+923451234567' })).toMatchObject(
    refusal(423, 'locked', { retryAfter: 13 * 60 }),
  );
  // Of the three places taken, only the request that was pending gives its own back.
  expect(await world.rows('dayLoads')).toEqual([{ hydrantId: 'nipa', date: '2027-01-05', booked: 2, sentLate: 0 }]);
});

test('a database from a newer release is refused, not changed', async () => {
  const { databaseUrl } = await restore('0.1.0');
  const { db, close } = await openDatabase(databaseUrl);
  await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
  await close();
  await expect(openDatabase(databaseUrl)).rejects.toThrow('A newer release has upgraded this database');
  const cwd = scratchDir();
  const dryRun = await tanker(['load', writeCity(cwd), '--dry-run'], { cwd, env: { DATABASE_URL: databaseUrl } });
  expect(dryRun.stderr).toContain('A newer release has upgraded this database');
});
