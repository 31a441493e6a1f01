import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { HASSAN_DESK, pins } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const home = { label: 'Home', text: 'House 1', ...pins.east };

async function bookFor(who, { id: consumerId, defaultAddressId: addressId }, more) {
  const { quoteId } = await who.ok('POST', '/quotes', { consumerId, addressId, tankerSize: 1000 });
  return who.post('/requests', { consumerId, quoteId, preferredDate: '2027-01-05', slot: 'evening', ...more });
}

test('a caller is registered, booked for and heard, and their texts name the helpline until they sign in', async () => {
  const world = await startWorld({ city: (city) => (city.helpline = '1334') });
  const desk = await world.clerk();
  const consumer = await desk.ok('POST', '/consumers', { name: 'Caller', mobile: '0321 1234567', address: home });
  const { body: request } = await bookFor(desk, consumer);
  expect(request).toMatchObject({
    consumer: { name: 'Caller' },
    events: [{ action: 'book', by: 'staff', staffName: 'NIPA desk' }],
  });
  await desk.advance(request, 'delivered');
  await world.pass(DAY);
  const body = { consumerId: consumer.id, category: 'late', text: 'It came a day late.' };
  const complaint = await desk.ok('POST', '/complaints', body);
  expect(complaint).toMatchObject({ filedBy: 'NIPA desk', hydrantId: 'nipa' });
  await desk.ok('POST', `/complaints/${complaint.id}/resolve`, { text: 'Sorry' });
  await world.runJobs();

  const texts = () => world.providers.texts.flatMap(({ to, text }) => (to === '+923211234567' ? text : []));
  expect(texts().sort()).toEqual([
    'Complaint C-10001 is resolved: "Sorry" If it is not, call 1334.',
    expect.stringContaining('is accepted'),
    'Tanker request R-100001 is booked for you: 1,000 gallons, Tue 5 Jan, evening, Rs 2,700. If it is not yours, call 1334.',
    'Tanker request R-100001 is closed, 24 hours after delivery. If it never came, call 1334 within 7 days.',
    'Tanker request R-100001 is marked delivered. If the water has not come, call 1334.',
    expect.stringContaining('is on its way'),
    `You are registered for water tankers, with consumer number ${consumer.consumerNo}. If you did not ask for this, call 1334.`,
    'Your complaint is filed as C-10001. The answer will come by text.',
  ]);

  const phone = await world.signIn('+923211234567');
  expect(JSON.stringify([await phone.read(request), await phone.get('/complaints')])).not.toContain('NIPA desk');
  await desk.advance((await bookFor(desk, consumer)).body, 'delivered');
  await world.runJobs();
  expect(texts().at(-1)).toContain('In the app');
});

test('only a whole mobile or number finds a consumer or a row', async () => {
  const world = await startWorld();
  await world.addRows({ number: '00777', mobile: '+923451234567' }, { number: '00888', mobile: '+923211234567' });
  const [owner, desk] = [await world.resident({ mobile: '+923211234567' }), await world.clerk()];
  async function found(q) {
    const { items, rows } = await desk.get(`/consumers?${new URLSearchParams({ q })}`);
    return [...items.map(({ id }) => id), ...rows.map(({ number }) => number)];
  }
  for (const q of ['۰۳۲۱-۱۲۳۴۵۶۷', owner.consumerNo, '00 888']) expect(await found(q), q).toEqual([owner.id]);
  for (const q of ['0345 1234567', '00777']) expect(await found(q), q).toEqual(['00777']);
  for (const q of ['0321123456', '777', 'Test resident', '%', '-']) expect(await found(q), q).toEqual([]);
  expect(await desk.call('GET', '/consumers')).toMatchObject(refusal(422, 'invalid_input'));

  const register = (mobile) => desk.post('/consumers', { name: 'Caller', mobile, address: home });
  expect((await register('03451234567')).body).toMatchObject({ link: 'verified', existingConsumerNo: '00777' });
  expect(await register(owner.mobile)).toMatchObject(refusal(409, 'already_registered'));
  expect(await register(undefined)).toMatchObject(refusal(422, 'invalid_input', { field: 'mobile' }));
});

test("a clerk sees and uses only their hydrant's addresses and requests", async () => {
  const world = await startWorld();
  const [owner, desk, other] = [await world.resident(), await world.clerk(), await world.clerk(HASSAN_DESK)];
  const shop = { label: 'Shop', text: 'Shop 4', ...pins.west, consumerId: owner.id };
  expect(await desk.post('/addresses', shop)).toMatchObject(
    refusal(422, 'area_not_served', { message: expect.stringContaining('Hassan') }),
  );
  await other.ok('POST', '/addresses', shop);
  const labels = async (who) => (await who.get(`/addresses?consumerId=${owner.id}`)).items.map(({ label }) => label);
  expect([await labels(desk), await labels(other), await labels(owner)]).toEqual([
    ['Home'],
    ['Shop'],
    ['Home', 'Shop'],
  ]);

  const request = await owner.book();
  const open = async (who) => (await who.get(`/consumers/${owner.id}`)).openRequest;
  expect([await open(desk), await open(other)]).toEqual(
    [request.id, null].map((id) => ({ id, requestNo: 'R-100001' })),
  );
  expect(await bookFor(desk, owner)).toMatchObject(refusal(409, 'open_request_exists'));
});

test('a full day is passed by an admin, or by a clerk after a dispute, and a closed one by nobody', async () => {
  const world = await startWorld({ city: ({ hydrants }) => (hydrants[0].dailyCapacity = 1) });
  const { owner: wronged, desk, request } = await world.trip('delivered');
  const [owner, admin, anyway] = [await world.resident(), await world.admin(), true];
  for (const who of [owner, desk])
    expect(await bookFor(who, owner, { anyway })).toMatchObject(refusal(409, 'fully_booked'));
  expect(await bookFor(admin, owner)).toMatchObject(refusal(409, 'fully_booked'));
  expect((await bookFor(admin, owner, { anyway })).body.events).toMatchObject([{ by: 'admin', details: { anyway } }]);

  await wronged.act(request, 'dispute');
  expect((await bookFor(wronged, wronged, { anyway })).status).toBe(409);
  expect((await bookFor(desk, wronged, { anyway })).status).toBe(201);
  expect(await world.rows('dayLoads')).toMatchObject([{ booked: 3 }]);

  await admin.ok('POST', '/closures', { from: '2027-01-05', to: '2027-01-05', notice: 'Eid' });
  expect(await bookFor(admin, await world.resident(), { anyway })).toMatchObject(refusal(409, 'closed'));
});

test('a caller who is waiting at Register goes on as the consumer whom the clerk registers', async () => {
  const world = await startWorld();
  const [phone, desk] = [await world.signIn(), await world.clerk()];
  await world.pass(MINUTE);
  const { id } = await desk.ok('POST', '/consumers', { name: 'Caller', mobile: phone.mobile, address: home });
  expect([(await phone.get('/me')).consumer.id, (await desk.get('/me')).role]).toEqual([id, 'staff']);
  expect((await desk.get(`/consumers/${id}`)).usesApp).toBe(true);
});
