import { expect, test } from 'vitest';
import { pins } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

async function ids(who, query) {
  const all = [];
  let cursor = '';
  do {
    const page = await who.get(`/requests?${query}&limit=2&cursor=${cursor}`);
    all.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return all;
}

test('lists are filtered, ordered and paged for each role', async () => {
  const world = await startWorld();
  const { owner, desk, request: cancelled } = await world.trip();
  await owner.act(cancelled, 'cancel');
  const rejected = await owner.book();
  await desk.act(rejected, 'reject', { reason: 'No water' });
  const later = await owner.book({ preferredDate: '2027-01-09' });
  const { request: accepted } = await world.trip('accepted');
  const { request: pending } = await world.trip();
  const elsewhere = await world.resident({ pin: pins.west });
  await elsewhere.book();

  for (const [who, query, expected] of [
    [desk, '', [cancelled, rejected, later, accepted, pending]],
    [desk, 'state=open', [later, accepted, pending]],
    [desk, 'state=closed', [rejected, cancelled]],
    [desk, 'status=pending', [later, pending]],
    [desk, 'status=pending&date=2027-01-05', [pending]],
    [desk, 'date=2027-01-09', [later]],
    [desk, `q=${owner.consumerNo}&order=newest`, [later, rejected, cancelled]],
    [desk, `q=${owner.consumerNo}&status=rejected`, [rejected]],
    [desk, `q=${elsewhere.consumerNo}`, []],
    [owner, '', [later, rejected, cancelled]],
    [owner, 'state=open', [later]],
  ]) {
    expect(await ids(who, query), query).toEqual(expected.map(({ id }) => id));
  }
  expect(await desk.call('GET', '/requests?limit=51')).toMatchObject(refusal(422, 'invalid_input'));
});

test('a page holds 50 rows', async () => {
  const world = await startWorld();
  for (let count = 0; count < 51; count++) await world.trip();
  const page = await (await world.clerk()).get('/requests');
  expect([page.items.length, page.nextCursor !== null]).toEqual([50, true]);
});

test('staff find a request by mobile, consumer number or request number, however typed', async () => {
  const world = await startWorld();
  await world.trip();
  const { owner, desk, request } = await world.trip('pending', { mobile: '+923001234567' });
  const elsewhere = await (await world.resident({ pin: pins.west })).book();
  const find = (q) => ids(desk, `q=${encodeURIComponent(q)}`);
  const spaced = owner.consumerNo.replace(/\d{4}/, '$& ');
  const urdu = request.requestNo.slice(2).replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);
  for (const q of [
    '0300-1234567',
    '+92 300 1234567',
    '۰۳۰۰۱۲۳۴۵۶۷',
    spaced,
    request.requestNo,
    ` ${request.requestNo.toLowerCase()} `,
    urdu,
  ]) {
    expect(await find(q), q).toEqual([request.id]);
  }
  for (const q of [elsewhere.requestNo, '%', "' or 1=1 --", '9'.repeat(30), 'a\0b'])
    expect(await find(q), q).toEqual([]);
});

test('fleet entries are tidied, and a duplicate is refused', async () => {
  const desk = await (await startWorld()).clerk();
  const tanker = await desk.ok('POST', '/fleet/tankers', { plateNo: ' ju-۴۵۶۷ ', size: '۲۰۰۰' });
  expect(tanker).toMatchObject({ plateNo: 'JU-4567', size: 2000, active: true });
  expect(await desk.post('/fleet/tankers', { plateNo: 'JU 4567', size: 1000 })).toMatchObject(
    refusal(409, 'already_exists'),
  );
  expect(await desk.call('PATCH', `/fleet/tankers/${desk.crew.tanker.id}`, { plateNo: 'ju4567' })).toMatchObject(
    refusal(409, 'already_exists'),
  );
  expect(await desk.ok('PATCH', `/fleet/tankers/${tanker.id}`, {})).toEqual(tanker);
  expect((await desk.ok('POST', '/fleet/drivers', { name: 'Driver', phone: '۰۳۰۰ ۲۲۲۳۳۳۴' })).phone).toBe(
    '+923002223334',
  );
  expect(await desk.post('/fleet/drivers', { name: 'Driver' })).toMatchObject(
    refusal(422, 'invalid_input', { field: 'phone' }),
  );
});
