import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../domain/time';
import { wrongCodes } from '../support/codes';
import { follow } from '../support/follower';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

async function onTheRoad(options) {
  const world = await startWorld(options);
  const [owner, desk] = [await world.resident({ name: 'Ayesha' }), await world.clerk()];
  const request = await desk.advance(
    await owner.book({ preferredDate: '2027-01-04', note: 'Blue gate' }),
    'dispatched',
  );
  const [{ deliveryCode }, token] = [await owner.read(request), await world.tripToken(desk.crew.driver)];
  return {
    ...{ ...world, owner, desk, request, deliveryCode, token },
    wrong: deliveryCode === '0000' ? '1111' : '0000',
    page: async (link = token) => (await world.nobody.call('GET', `/trips/${link}`)).status,
    enter: (code, link = token) => world.nobody.post(`/trips/${link}/deliver`, { deliveryCode: code }),
  };
}

test('the driver is texted the trip, sees it with no sign-in, and proves it with the code', async () => {
  const { owner, desk, request, deliveryCode, token, wrong, page, enter, providers, nobody } = await onTheRoad();
  expect([deliveryCode, Buffer.from(token, 'base64url').length]).toEqual([expect.stringMatching(/^\d{4}$/), 16]);
  expect(providers.textsTo(desk.crew.driver.phone)).toEqual([
    `Trip R-100001: House 1, Street 2\nAyesha, ${owner.mobile}\nBlue gate\n` +
      `Collect Rs 2,700. Ask for the code once the water is in.\nhttps://tanker.example.org/app/trip/${token}`,
  ]);
  expect(providers.textsAbout(request).at(-1)).toContain(`Give code ${deliveryCode} only once the water is in.`);
  expect((await desk.read(request)).driverText).toMatchObject({ status: 'sent' });

  expect(await enter(wrong)).toMatchObject(refusal(422, 'wrong_code', { field: 'deliveryCode' }));
  expect(await nobody.get(`/trips/${token}`)).toMatchObject({
    address: 'House 1, Street 2',
    consumer: { name: 'Ayesha', mobile: owner.mobile },
    lat: request.lat,
    totalCharge: 2700,
    triesLeft: 4,
  });
  const inUrdu = deliveryCode.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);
  expect([
    (await enter(inUrdu)).status,
    (await enter(deliveryCode)).status,
    (await enter(wrong)).status,
    await page(),
  ]).toEqual([200, 200, 404, 404]);

  const delivered = await desk.read(request);
  expect(delivered).toMatchObject({ status: 'delivered', proven: true, actions: [] });
  expect(delivered.events.at(-1)).toMatchObject({ action: 'deliver', by: 'driver' });
  expect((await owner.act(request, 'dispute')).body).toMatchObject({
    closeReason: 'disputed',
    proven: true,
    deliveryCode: null,
  });
});

test('after five wrong codes, from driver and clerk together, only a delivery with none is left', async () => {
  const { desk, request, deliveryCode, wrong, enter, owner, tripToken } = await onTheRoad();
  const read = (code) => desk.act(request, 'deliver', { deliveryCode: code });
  for (const [index, code] of wrongCodes(5, deliveryCode).entries())
    expect(await [enter, read][index % 2](code)).toMatchObject(refusal(422, 'wrong_code'));
  await desk.act(request, 'recall', { reason: 'To try again' });
  await desk.advance(request, 'dispatched');
  for (const answer of [await read(deliveryCode), await enter(deliveryCode, await tripToken(desk.crew.driver))])
    expect(answer).toMatchObject(refusal(422, 'wrong_code', { message: expect.stringContaining('Too many') }));

  expect((await read()).body).toMatchObject({ status: 'delivered', proven: false, actions: ['recall'] });
  // The same answer for either, so that the code cannot be found out afterwards.
  expect((await read(deliveryCode)).body).toEqual((await read(wrong)).body);
  expect((await owner.read(request)).proven).toBe(false);
});

test('a clerk enters the code that the driver reads out', async () => {
  const { desk, request, deliveryCode } = await onTheRoad();
  for (let taps = 0; taps < 2; taps++)
    expect((await desk.act(request, 'deliver', { deliveryCode, version: request.version })).body.proven).toBe(true);
  expect(await desk.act(request, 'recall', { reason: 'No' })).toMatchObject(refusal(409, 'wrong_status'));
});

test('no answer, push or log line that staff, admins and drivers get holds the code', async () => {
  const world = await onTheRoad({ push: true });
  const { owner, desk, request, token, providers } = world;
  const admin = await world.admin();
  // Digits that no id, time or price holds by chance.
  const CODE = '۷۳۹۱';
  await world.ctx.transact((trx) => trx.updateTable('requests').set({ deliveryCode: CODE }).execute());
  for (const [index, who] of [owner, desk, admin].entries())
    await who.ok('POST', '/device-tokens', { token: `t${index}`, platform: 'ios' });
  const { id: complaintId } = (await owner.complain({ requestId: request.id })).body;
  const seen = [await desk.act(request, 'assign', { tankerId: (await desk.newCrew()).tanker.id })];
  await world.runJobs();
  expect([(await owner.read(request)).deliveryCode, providers.textsAbout(request).at(-1)]).toEqual([
    CODE,
    expect.stringContaining(CODE),
  ]);

  const ids = { '/trips': token, '/requests': request.id, '/complaints': complaintId, '/consumers': owner.id };
  const query = `?from=2027-01-04&to=2027-01-04&q=${owner.consumerNo}&consumerId=${owner.id}&addressId=${request.addressId}&lat=24.9&lng=67.1`;
  async function readEverything() {
    for (const route of world.routes.filter((name) => name.startsWith('GET'))) {
      const path = route.slice(4).replace(/^(\/\w+)\/:\w+/, (_whole, list) => `${list}/${ids[list]}`);
      for (const who of [desk, admin]) seen.push(await who.call('GET', path), await who.call('GET', path + query));
    }
  }
  await readEverything();
  seen.push(
    await world.enter('0000'),
    await desk.act(request, 'resend'),
    await admin.act(request, 'recall', { reason: 'Why' }),
  );
  seen.push(await admin.act(request, 'dispatch', desk.crew.anyway), await admin.act(request, 'deliver'));
  await world.runJobs();
  await readEverything();

  expect(seen.filter(({ body }) => JSON.stringify(body).includes(request.requestNo)).length).toBeGreaterThan(20);
  const others = providers.texts.filter(({ to }) => to !== owner.mobile);
  expect(JSON.stringify([seen, providers.pushes, others, world.logs])).not.toContain(CODE);
  expect(world.logs.join()).not.toContain(token);
});

test("a provider's error that quotes a text puts neither code nor link in the log", async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('dispatched');
  const bodies = (await world.rows('messages')).map(({ body }) => body.slice(-60));
  world.providers.answers.sms = { status: 400, body: `Bad text: ${bodies.slice(1).join(' ')}` };
  await world.runJobs();
  const logged = world.logs.map((line) => JSON.parse(line).err?.message ?? '').join();
  expect(logged).toContain('Give code ... only');
  expect(logged).not.toContain((await owner.read(request)).deliveryCode);
  expect(logged).not.toContain(bodies.at(-1).slice(-22));
  expect((await desk.read(request)).driverText).toMatchObject({ status: 'queued', attempts: 1 });
});

test('the link lasts through another tanker, and ends with another driver, who is texted as the first is stopped', async () => {
  const { desk, request, page, enter, deliveryCode, tripToken, providers, owner } = await onTheRoad();
  const spare = await desk.newCrew();
  await desk.ok('POST', `/requests/${request.id}/assign`, { tankerId: spare.tanker.id });
  expect(await page()).toBe(200);
  await desk.ok('POST', `/requests/${request.id}/assign`, { driverId: spare.driver.id });
  expect([await page(), (await enter(deliveryCode)).status, await page(await tripToken(spare.driver))]).toEqual([
    404, 404, 200,
  ]);
  expect(providers.textsTo(desk.crew.driver.phone).slice(1)).toEqual([
    'Trip R-100001 is no longer yours. Do not deliver it. Call the hydrant.',
  ]);
  expect((await owner.read(request)).deliveryCode).toBe(deliveryCode);
});

test.each([
  ['recall', 'dispatched', 'accepted'],
  ['recall', 'delivered', 'accepted'],
  ['reassign', 'dispatched', 'pending'],
  ['close', 'dispatched', 'closed'],
])('%s of a %s request stops its driver and frees the crew', async (action, from, status) => {
  const world = await onTheRoad();
  const { desk, request, providers } = world;
  const [admin, heard] = [await world.admin(), await follow(desk)];
  const out = async () => Object.values(await desk.get('/fleet')).map(([member]) => member.outOn);
  expect(await out()).toEqual(['R-100001', 'R-100001']);
  await desk.advance(request, from);
  for (let taps = 0; taps < 2; taps++) {
    const { body } = await admin.act(request, action, { reason: 'It broke down', hydrantId: 'hassan' });
    expect(body).toMatchObject({
      status,
      totalCharge: 2700,
      ...(action === 'recall' && { plateNo: null, deliveredAt: null }),
    });
  }
  await world.runJobs();
  expect([await out(), await world.page(), await world.rows('trips')]).toMatchObject([
    [null, null],
    404,
    [{ outcome: 'recalled' }],
  ]);
  expect(JSON.stringify(await heard())).toContain('fleet');
  expect(providers.textsTo(desk.crew.driver.phone).slice(1)).toEqual([expect.stringContaining('no longer yours')]);
  expect(providers.textsAbout(request).at(-1)).toContain('It broke down');
});

test('a crew that is out, or a day that has not come, is asked about, and anyway is on record', async () => {
  const world = await onTheRoad();
  const { desk, request: first } = world;
  const [spare, { request }] = [await desk.newCrew(), await world.trip('accepted')];
  const { ids, tanker, driver } = desk.crew;
  const early = 'It is booked for Tue 5 Jan.';
  expect((await desk.act(request, 'assign', ids)).status).toBe(200);
  expect(await desk.act(request, 'recall', { reason: 'Why' })).toMatchObject(refusal(409, 'wrong_status'));
  for (const [crew, code, message] of [
    [ids, 'crew_busy', `${tanker.plateNo} is out on R-100001. ${driver.name} is out on R-100001. ${early}`],
    [{ ...spare.ids, driverId: driver.id }, 'crew_busy', `${driver.name} is out on R-100001. ${early}`],
    [spare.ids, 'not_due', early],
  ]) {
    expect(await desk.act(request, 'dispatch', crew)).toMatchObject(refusal(409, code, { message }));
  }
  expect((await desk.act(request, 'dispatch', spare.anyway)).body.events.at(-1).details.anyway).toBe(true);
  expect((await world.rows('audit')).at(-1)).toMatchObject({
    label: 'R-100002',
    by: 'staff',
    after: expect.stringContaining('"anyway":true'),
  });
  expect(await desk.act(first, 'assign', { tankerId: spare.tanker.id })).toMatchObject(refusal(409, 'crew_busy'));
  expect((await desk.read(first)).events.at(-1).details).not.toHaveProperty('anyway');
});

test("a tanker's usual driver is one of its hydrant's, and can be cleared", async () => {
  const world = await startWorld();
  const [desk, admin] = [await world.clerk(), await world.admin()];
  const foreign = await admin.ok('POST', '/fleet/drivers', {
    name: 'Far',
    phone: world.newMobile(),
    hydrantId: 'hassan',
  });
  const set = (driverId) => desk.patch(`/fleet/tankers/${desk.crew.tanker.id}`, { driverId });
  expect(await set(foreign.id)).toMatchObject(refusal(422, 'invalid_input', { field: 'driverId' }));
  expect([(await set(desk.crew.driver.id)).body.driverId, (await set(null)).body.driverId]).toEqual([
    desk.crew.driver.id,
    null,
  ]);
});

test('a request is late once its day has ended, and its consumer is texted once, in the morning', async () => {
  const world = await startWorld();
  const [{ owner, desk, request }, sent] = [await world.trip('accepted'), await world.trip('dispatched')];
  const lateTexts = () =>
    [request, sent.request].map(
      (one) => world.providers.textsAbout(one).filter((text) => text.includes('is late')).length,
    );
  async function at(time) {
    world.setTime(`${time}+05:00`);
    await world.runJobs();
    const listed = (await desk.get('/requests?late=true')).items.length;
    return [(await owner.read(request)).late, listed, (await desk.get('/requests/counts')).late, lateTexts()];
  }
  expect(await at('2027-01-05T23:59:59')).toEqual([false, 0, 0, [0, 0]]);
  for (const time of ['2027-01-06T00:00', '2027-01-06T07:59', '2027-01-06T20:00'])
    expect(await at(time)).toEqual([true, 1, 1, [0, 0]]);
  for (const time of ['2027-01-07T08:00', '2027-01-20T12:00']) expect(await at(time)).toEqual([true, 1, 1, [1, 0]]);
  expect(await owner.read(request)).toMatchObject({
    status: 'accepted',
    actions: ['cancel', 'postpone', 'correct'],
    version: request.version,
  });

  expect((await owner.act(request, 'postpone', { preferredDate: '2027-01-21', slot: 'morning' })).body.late).toBe(
    false,
  );
  await world.pass(2 * DAY + HOUR);
  expect(lateTexts()).toEqual([2, 0]);
});

test('a wrong code that is sent again, as after a lost answer, costs one try', async () => {
  const { deliveryCode, wrong, enter } = await onTheRoad();
  for (let tries = 0; tries < 8; tries++) expect((await enter(wrong)).body.message).toMatch(/4 tries left/);
  expect((await enter(deliveryCode)).status).toBe(200);
});

test("a link stops when its driver's phone changes, and the new phone is texted its own", async () => {
  const { desk, request, deliveryCode, page, enter, newMobile, tripToken } = await onTheRoad();
  const phone = newMobile();
  await desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { phone });
  expect([await page(), (await enter(deliveryCode)).status]).toEqual([404, 404]);
  await desk.act(request, 'assign');
  expect([await page(), (await enter(deliveryCode, await tripToken({ phone }))).status]).toEqual([404, 200]);
});
