import { expect, test } from 'vitest';
import { DAY, HOUR, SECOND } from '../../domain/time';
import { readCsv, startBooks } from '../support/books';
import { day } from '../support/drought';
import { refusal } from '../support/people';

const ended = (outcome, language = 'en') => ({
  code: 'not_found',
  message: expect.any(String),
  requestNo: 'R-100001',
  outcome,
  language,
  helpline: '021 3000 0000',
});

test('a driver who finds nobody home says so once, and the request waits again with its consumer told why', async () => {
  const { desk, nobody, ...world } = await startBooks();
  const { owner, link, ...trip } = await world.send();
  const fail = (cause) => nobody.post(`${link}/fail`, { cause });
  expect(await fail('bored')).toMatchObject(refusal(422, 'invalid_input', { field: 'cause' }));
  const done = { status: 200, body: { requestNo: 'R-100001', outcome: 'failed' } };
  expect([await fail('nobody_home'), await fail('nobody_home')]).toMatchObject([done, done]);

  const waiting = await owner.read(trip);
  expect(waiting).toMatchObject({ status: 'accepted', failCause: 'nobody_home', plateNo: null });
  expect(waiting.actions).toEqual(expect.arrayContaining(['cancel', 'postpone']));
  expect(waiting.events.filter(({ action }) => action === 'fail')).toMatchObject([
    { by: 'driver', details: { cause: 'nobody_home' } },
  ]);
  expect((await world.textsTo(owner)).at(-1)).toContain('could not be delivered: nobody was home');
  expect(await world.textsTo(desk.crew.driver)).toHaveLength(1);
  expect((await desk.get('/fleet')).drivers).toMatchObject([{ outOn: null }]);

  expect((await desk.advance(trip, 'dispatched')).failCause).toBeNull();
  // His old link cannot end the new trip.
  expect([await fail('refused'), await desk.read(trip)]).toMatchObject([done, { status: 'dispatched' }]);
  await trip.act(desk, 'deliver');
  expect((await world.summary(day(4))).total).toMatchObject({ failed: 1, delivered: 1, cashDue: 2700 });
  expect(readCsv(await desk.get(`/reports/trips?from=${day(4)}&to=${day(4)}`))).toMatchObject([
    { Outcome: 'failed', Cause: 'nobody_home', 'Ended by': 'driver', 'Charged (Rs)': 0 },
    { Outcome: 'delivered', Cause: '', 'Ended by': 'NIPA desk', 'Charged (Rs)': 2700 },
  ]);
});

test("a clerk's report of a failure stops the driver, and acts only on the trip that they saw", async () => {
  const { desk, ...world } = await startBooks();
  const trip = await world.send();
  const fail = (cause) => desk.act(trip, 'fail', { cause, version: trip.version });
  expect([(await fail('breakdown')).status, (await fail('breakdown')).status]).toEqual([200, 200]);
  expect((await fail('refused')).status).toBe(409);
  expect((await world.textsTo(desk.crew.driver)).at(-1)).toContain('no longer yours');
  await desk.advance(trip, 'dispatched');
  expect(await fail('breakdown')).toMatchObject(refusal(409, 'changed'));
  expect((await world.summary(day(4))).total.failed).toBe(1);
});

test.each([
  ['delivered', (trip) => trip.prove()],
  ['failed', (trip, desk) => trip.act(desk, 'fail', { cause: 'no_access' })],
  ['recalled', (trip, desk) => trip.act(desk, 'recall')],
  ['recalled', async (trip, desk) => trip.act(desk, 'assign', { driverId: (await desk.newCrew()).driver.id })],
  ['recalled', (trip, desk) => trip.act(desk, 'deliver').then(() => trip.act(desk, 'recall'))],
])('for 7 days a link says that its trip was %s, and nothing personal: %#', async (outcome, end) => {
  const bilingual = (city) => (city.languages = ['en', 'ur']);
  const { desk, nobody, ...world } = await startBooks({ city: bilingual });
  const trip = await world.send();
  await desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { language: 'ur' });
  await end(trip, desk);
  world.wait(7 * DAY - SECOND);
  const open = () => nobody.call('GET', trip.link);
  const wrongCode = { deliveryCode: trip.deliveryCode === '0000' ? '1111' : '0000' };
  for (const { status, body } of [await open(), await nobody.post(`${trip.link}/deliver`, wrongCode)])
    expect([status, body]).toEqual([404, ended(outcome, 'ur')]);
  world.wait(SECOND);
  expect(Object.keys((await open()).body)).toEqual(['code', 'message']);
});

test('a link that is cut short or has a full stop added says nothing of any trip', async () => {
  const { nobody, ...world } = await startBooks();
  const { link, prove } = await world.send();
  world.wait(HOUR);
  await prove();
  expect((await nobody.post(`${link}/fail`, { cause: 'refused' })).body).toEqual(ended('delivered'));
  for (const wrong of [link.slice(0, -1), `${link}.`]) {
    for (const { status, body } of [
      await nobody.call('GET', wrong),
      await nobody.post(`${wrong}/fail`, { cause: 'refused' }),
    ])
      expect([status, Object.keys(body)]).toEqual([404, ['code', 'message']]);
  }
});
