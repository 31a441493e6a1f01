import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { HASSAN_DESK, pins } from '../support/city';
import { follow, idsOf } from '../support/follower';
import { caller, refusal } from '../support/people';
import { startWorld } from '../support/world';

const address = { label: 'Home', text: 'House 1', ...pins.east };
const MOBILE = '+923211234567';

async function withRows(...numbers) {
  const world = await startWorld();
  await world.addRows(...numbers.map((number) => ({ number, mobile: MOBILE, address: `Plot ${number}` })));
  async function signIn() {
    await world.pass(MINUTE);
    await world.nobody.ok('POST', '/auth/otp', { mobile: MOBILE });
    const answer = await world.nobody.ok('POST', '/auth/verify', {
      mobile: MOBILE,
      code: world.providers.lastCode(MOBILE),
    });
    const session = caller(world.url, answer.token);
    return {
      ...session,
      ...answer,
      choose: (consumerNo) => session.post('/auth/choose', { consumerNo }),
      register: (more) => session.post('/consumers', { name: 'Typed name', address, ...more }),
    };
  }
  return { ...world, signIn };
}

test('with one row, Register is filled in and links it', async () => {
  const world = await withRows('00123');
  const phone = await world.signIn();
  expect(phone).toMatchObject({ role: 'unregistered', matches: [{ consumerNo: '00123' }] });
  expect((await phone.get('/me')).row).toMatchObject({ number: '00123', name: 'Bill payer', address: 'Plot 00123' });
  const { body: consumer } = await phone.register();
  expect(consumer).toMatchObject({
    link: 'verified',
    existingConsumerNo: '00123',
    consumerNo: expect.stringMatching(/^\d{8}$/),
  });
  expect(await world.signIn()).toMatchObject({ role: 'consumer', matches: [{ consumerNo: consumer.consumerNo }] });
  expect(await phone.patch(`/consumers/${consumer.id}`, { existingConsumerNo: '9' })).toMatchObject(
    refusal(409, 'wrong_status'),
  );
  expect(await world.rows('claims')).toEqual([]);
});

test('several matches show only their ends, and each is a consumer with its own requests', async () => {
  const world = await withRows('A1001', 'A1002');
  const phone = await world.signIn();
  const ends = [{ consumerNo: '01' }, { consumerNo: '02' }];
  expect([phone.role, phone.matches, await phone.get('/me')]).toEqual([
    'choosing',
    ends,
    { role: 'choosing', matches: ends },
  ]);

  expect((await phone.choose(' a-۱۰۰۲ ')).body).toEqual({ role: 'unregistered' });
  expect((await phone.get('/me')).row.number).toBe('A1002');
  const { body: shop } = await phone.register();
  const { quoteId } = await phone.ok('POST', '/quotes', { addressId: shop.defaultAddressId, tankerSize: 1000 });
  const request = await phone.ok('POST', '/requests', { quoteId, preferredDate: '2027-01-05', slot: 'evening' });
  expect(await phone.register()).toMatchObject(refusal(409, 'already_registered'));

  await phone.choose('A1001');
  const { body: home } = await phone.register();
  expect([shop, home]).toMatchObject(
    ['A1002', 'A1001'].map((number) => ({ existingConsumerNo: number, link: 'verified' })),
  );
  expect([(await phone.get('/requests')).items, (await phone.call('GET', `/requests/${request.id}`)).status]).toEqual([
    [],
    404,
  ]);

  const other = await world.signIn();
  expect(other.role).toBe('choosing');
  for (const number of [shop.consumerNo, 'A1002']) {
    await other.choose('A1001');
    expect((await other.choose(number)).body).toEqual({ role: 'consumer' });
    expect((await other.get('/requests')).items).toMatchObject([{ id: request.id }]);
  }
  expect((await phone.get('/me')).consumer.id).toBe(home.id);
});

test("a wrong number gets one answer, whoever's it is, and the fifth ends the session", async () => {
  const world = await withRows('A1001', 'A1002');
  await world.addRows({ number: 'B7', mobile: world.newMobile() });
  const stranger = await world.resident();
  const phone = await world.signIn();
  const answers = [];
  for (const number of ['B7', 'NONE', stranger.consumerNo, '01']) answers.push(await phone.choose(number));
  expect(answers.map(({ status, body }) => `${status} ${body.message}`)).toEqual(
    ['4 tries', '3 tries', '2 tries', '1 try'].map(
      (left) => `422 That is not one of this mobile's consumer numbers. ${left} left.`,
    ),
  );
  await phone.choose('A1001');
  expect([(await phone.choose('X')).status, (await phone.choose('A1001')).status]).toEqual([422, 401]);
});

test("a mobile on six rows is a driver's or a clerk's, and proves none of them", async () => {
  const phone = await (await withRows('1', '2', '3', '4', '5', '6')).signIn();
  expect([phone.role, phone.matches, await phone.get('/me')]).toEqual(['unregistered', [], { role: 'unregistered' }]);
  expect((await phone.choose('3')).status).toBe(422);
  expect((await phone.register({ existingConsumerNo: '3' })).body.link).toBe('claimed');
});

test('a typed number gets the same answers whether its row is missing, free or taken', async () => {
  const world = await withRows('TAKEN');
  await (await world.signIn()).register();
  await world.addRows({ number: 'FREE', name: 'Someone else', mobile: world.newMobile(), address: 'Elsewhere' });
  const seen = [];
  for (const existingConsumerNo of ['NONE', 'FREE', 'TAKEN']) {
    const typist = await world.resident({ existingConsumerNo });
    await typist.patch(`/consumers/${typist.id}`, { existingConsumerNo: '' });
    const { status } = await typist.patch(`/consumers/${typist.id}`, { existingConsumerNo });
    const { consumer, ...me } = await typist.get('/me');
    const own = { id: 0, consumerNo: 0, mobile: 0, defaultAddressId: 0, existingConsumerNo: 0 };
    seen.push({ status, me, consumer: { ...consumer, ...own }, booked: (await typist.book()).status });
  }
  expect(seen[0]).toMatchObject({
    status: 200,
    consumer: { link: 'claimed', name: 'Test resident' },
    booked: 'pending',
  });
  expect(seen).toEqual(Array(3).fill(seen[0]));
});

test("the home's hydrant sees a claim beside its row, and a row links to one consumer", async () => {
  const world = await withRows('B1');
  const [desk, other, admin] = [await world.clerk(), await world.clerk(HASSAN_DESK), await world.admin()];
  const heard = await follow(desk);
  const [first, second] = [
    await world.resident({ existingConsumerNo: 'B1' }),
    await world.resident({ existingConsumerNo: 'B1' }),
  ];
  const unknown = await world.resident({ existingConsumerNo: 'B2' });
  const claims = async (who, query = '') => (await who.get(`/consumers?link=claimed${query}`)).items;
  const judge = (who, { id }, approve, version) => who.post(`/consumers/${id}/link`, { approve, version });
  expect(idsOf(await heard(), 'consumers')).toContain(first.id);
  expect(await claims(other)).toEqual([]);
  expect(await claims(desk)).toMatchObject([
    { id: first.id, mayJudge: true, row: { number: 'B1', name: 'Bill payer', mobile: MOBILE, isTaken: false } },
    { id: second.id },
    { id: unknown.id, row: null },
  ]);
  const { nextCursor } = await admin.get('/consumers?link=claimed&limit=2');
  expect(await claims(admin, `&cursor=${nextCursor}`)).toMatchObject([{ id: unknown.id }]);

  for (let taps = 0; taps < 2; taps++)
    expect((await judge(desk, first, true, 1)).body).toMatchObject({ link: 'verified', version: 2 });
  expect(await judge(desk, first, false, 1)).toMatchObject(refusal(409, 'changed'));
  expect(await judge(desk, second, true)).toMatchObject(refusal(409, 'already_exists'));
  expect(await judge(desk, unknown, true)).toMatchObject(refusal(409, 'wrong_status'));
  await judge(desk, unknown, false);
  expect((await unknown.get('/me')).consumer).toMatchObject({ link: 'none', existingConsumerNo: 'B2' });
  expect(await claims(desk)).toMatchObject([{ id: second.id, row: { isTaken: true } }]);

  await judge(admin, first, false);
  expect((await judge(desk, second, true)).body.link).toBe('verified');
  expect((await world.signIn()).matches).toEqual([]);
});

test('a number that was corrected after the clerk read it is not approved unseen', async () => {
  const world = await withRows('B1', 'B2');
  const [owner, desk] = [await world.resident({ existingConsumerNo: 'B1' }), await world.clerk()];
  await owner.patch(`/consumers/${owner.id}`, { existingConsumerNo: 'B2' });
  expect(await desk.post(`/consumers/${owner.id}/link`, { approve: true, version: owner.version })).toMatchObject(
    refusal(409, 'changed'),
  );
});

test('a consumer who types the number of a row with their own mobile is linked at once', async () => {
  const world = await startWorld();
  const owner = await world.resident({ existingConsumerNo: 'WRONG' });
  await world.addRows({ number: 'C1', mobile: owner.mobile }, { number: 'C2', mobile: owner.mobile });
  expect((await owner.patch(`/consumers/${owner.id}`, { existingConsumerNo: 'c2' })).body.link).toBe('verified');
  expect([await world.rows('claims'), (await owner.get('/me')).matches]).toEqual([
    [],
    [{ consumerNo: 'C2' }, { consumerNo: 'C1' }],
  ]);
});

test('after a switch, a call that names the last consumer is refused, and their waiting push is dropped', async () => {
  const world = await startWorld({ push: true });
  const { owner, desk, request } = await world.trip();
  await world.addRows({ number: 'D1', mobile: owner.mobile }, { number: 'D2', mobile: owner.mobile });
  await owner.ok('POST', '/device-tokens', { token: 'phone', platform: 'ios' });
  await desk.act(request, 'accept');
  const me = (named) => owner.call('GET', '/me', undefined, { 'acting-for': named });
  expect((await me(owner.id)).status).toBe(200);
  await owner.ok('POST', '/auth/choose', { consumerNo: 'D1' });
  await world.runJobs();
  expect([(await me(owner.id)).body.code, (await me('D1')).status, world.providers.pushes]).toEqual([
    'switched',
    200,
    [],
  ]);
});

test('an Unlink holds through an import, a typed number and a new account, until staff approve it', async () => {
  const world = await withRows('B1');
  const [desk, admin] = [await world.clerk(), await world.admin()];
  let phone = await world.signIn();
  let { id } = (await phone.register()).body;
  await admin.ok('POST', `/consumers/${id}/link`, { approve: false });
  const type = async (existingConsumerNo) => (await phone.patch(`/consumers/${id}`, { existingConsumerNo })).body.link;
  const importRow = (name) => admin.ok('POST', '/register/import', `Consumer No,Name,Mobile\nB1,${name},${MOBILE}`);

  await importRow('Bill payer');
  await importRow('New name');
  expect((await phone.get('/me')).consumer.link).toBe('none');
  expect([await type('B1'), await type('X9'), await type(''), await type('B1')]).toEqual([
    'claimed',
    'claimed',
    'none',
    'claimed',
  ]);

  await phone.ok('DELETE', `/consumers/${id}`);
  phone = await world.signIn();
  expect(await phone.get('/me')).toEqual({ role: 'unregistered' });
  ({ id } = (await phone.register({ existingConsumerNo: 'B1' })).body);
  expect((await desk.get('/consumers?link=claimed')).items).toMatchObject([{ id }]);
  expect((await desk.ok('POST', `/consumers/${id}/link`, { approve: true })).link).toBe('verified');
  expect((await admin.ok('POST', `/consumers/${id}/link`, { approve: false })).link).toBe('none');
});

test('a row that was unlinked from one mobile links by itself to the mobile that replaces it', async () => {
  const world = await withRows('B1');
  const [admin, owner] = [await world.admin(), await world.resident()];
  const { id } = (await (await world.signIn()).register()).body;
  await admin.ok('POST', `/consumers/${id}/link`, { approve: false });
  await admin.ok('POST', '/register/import', `Consumer No,Name,Mobile\nB1,Bill payer,${owner.mobile}`);
  expect((await owner.get('/me')).consumer).toMatchObject({ link: 'verified', existingConsumerNo: 'B1' });
});

test("a link made while a clerk registers a caller is on record as the clerk's approval, under the bill's name", async () => {
  const world = await withRows('B1');
  const desk = await world.clerk();
  const consumer = await desk.ok('POST', '/consumers', { name: 'A reseller', mobile: MOBILE, address });
  expect(consumer).toMatchObject({ name: 'Bill payer', link: 'verified', existingConsumerNo: 'B1' });
  const { items } = await (await world.admin()).get('/audit');
  expect(items.filter(({ recordId }) => recordId === consumer.id)).toMatchObject([
    { action: 'approve', staffName: 'NIPA desk', after: { link: 'verified' } },
    { action: 'add' },
  ]);
});
