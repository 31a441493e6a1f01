import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { at, joinList, startDrought } from '../support/drought';
import { scrape } from '../support/metrics';
import { noRoute, sms } from '../support/providers';

async function start(capacity, options) {
  const world = await startDrought(capacity, options);
  const { token } = await world.key('auditor');
  return { ...world, read: () => scrape(world.url, token) };
}

test('only auditors and admins can scrape', async () => {
  const world = await start();
  const callers = [world.admin, await world.member('auditor'), world.desk, await world.key('agent'), { token: 'x' }];
  const scrapes = await Promise.all(callers.map(({ token }) => scrape(world.url, token)));
  expect(scrapes.map(({ status }) => status)).toEqual([200, 200, 403, 403, 401]);
  expect(scrapes[0].type).toBe('text/plain; version=0.0.4; charset=utf-8');
});

test("calls are counted by their route's pattern, so what a caller types adds no series", async () => {
  const world = await start();
  const [{ owner, id }] = await world.fill(5);
  async function browse(word) {
    await owner.get(`/requests/${id}`);
    await owner.call('GET', `/requests/${word}`);
    await owner.call('GET', `/${word}`);
    await world.desk.get(`/consumers?q=0${owner.mobile.slice(3)}&x=${word}`);
    return world.read();
  }
  await world.read();
  const first = await browse('first');
  const { text, values } = await browse('second');
  expect(Object.keys(values)).toEqual(Object.keys(first.values));
  expect(values).toMatchObject({
    'tanker_calls_total{method="GET",route="/requests/:id",status="200"}': 2,
    'tanker_calls_total{method="GET",route="/requests/:id",status="404"}': 2,
    'tanker_calls_total{method="POST",route="/requests",status="201"}': 1,
    'tanker_call_duration_seconds_count{method="GET",route="/requests/:id"}': 4,
  });
  for (const personal of [id, owner.id, owner.name, owner.mobile.slice(3)]) expect(text).not.toContain(personal);
});

test('each hydrant has its open, late and waiting counts, until it is dropped', async () => {
  const world = await start();
  const [cancelled] = await world.fill(4, 4, 4, 6);
  await cancelled.owner.act(cancelled, 'cancel');
  await world.setCapacity(0);
  await joinList(await world.resident());
  world.setTime(at(5));
  expect((await world.read()).values).toMatchObject({
    'tanker_open_requests{hydrant="nipa"}': 3,
    'tanker_late_requests{hydrant="nipa"}': 2,
    'tanker_waitlist_entries{hydrant="nipa"}': 1,
    'tanker_open_requests{hydrant="hassan"}': 0,
  });
  const dropHassan = (city) => {
    world.city(city);
    city.hydrants.pop();
  };
  await world.loadCity(dropHassan, { overwrite: true });
  expect((await world.read()).text).not.toContain('hassan');
});

test('a text counts as waiting through an outage, also once it has failed, and until it goes', async () => {
  const world = await start();
  const texts = async () => {
    const { values } = await world.read();
    return [values.tanker_texts_waiting, values.tanker_oldest_text_age_seconds];
  };
  await world.trip('accepted');
  world.providers.answers.sms = sms.noCredit;
  for (const minutes of [1, 3, 6]) await world.pass(minutes * MINUTE);
  expect(await world.rows('messages')).toMatchObject([{ status: 'failed' }]);
  expect(await texts()).toEqual([1, 600]);
  world.providers.answers.sms = sms.accepted;
  await world.pass(5 * MINUTE);
  expect(await texts()).toEqual([0, 0]);
});

test('a text that is held for the morning is not waiting', async () => {
  const world = await start(0);
  const owner = await world.resident();
  await world.admin.ok('POST', '/closures', { from: '2027-01-04', to: '2027-01-08', notice: 'Dry' });
  await joinList(owner);
  world.setTime(at(5, '00:30'));
  await world.setCapacity(1);
  await world.runJobs();
  expect(await world.rows('messages')).toMatchObject([{ status: 'queued' }]);
  expect((await world.read()).values).toMatchObject({ tanker_texts_waiting: 0, tanker_oldest_text_age_seconds: 0 });
});

test("each provider's failures are counted, and so is a text that is refused only in the logs", async () => {
  const world = await start(600, { push: true });
  const { answers } = world.providers;
  const { owner, request } = await world.trip();
  await owner.ok('POST', '/device-tokens', { token: 'device', platform: 'android' });
  const before = (await world.read()).values;
  async function added() {
    const { values } = await world.read();
    const names = ['texts', 'pushes', 'routing', 'places'].map(
      (name) => `tanker_provider_failures_total{provider="${name}"}`,
    );
    return names.map((name) => values[name] - before[name]);
  }

  Object.assign(answers, { sms: sms.serverError, push: 'drop', route: noRoute, places: 'drop' });
  await world.desk.advance(request, 'accepted');
  await world.runJobs();
  await owner.quote();
  await owner.get('/geo/search?q=nowhere');
  expect(await added()).toEqual([1, 1, 1, 1]);

  Object.assign(answers, { sms: sms.accepted, smsLater: sms.noCredit });
  await world.pass(3 * MINUTE);
  await world.pass(MINUTE);
  expect((await added())[0]).toBe(2);
});
