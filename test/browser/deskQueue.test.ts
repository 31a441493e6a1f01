import { expect, test } from 'vitest';
import { SECOND } from '../../domain/time';
import { desktop, openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

useChromium();

const sizes = [
  ['phone', {}],
  ['desktop', desktop],
];

/** A desk with its first request open, whose clock moves only when the test says. */
async function atTheKeys() {
  const world = await startWorld();
  for (let count = 0; count < 3; count++) await world.trip();
  const app = await openApp(world.url, { as: await world.clerk(), ...desktop });
  const writes = [];
  app.page.on('request', (call) => call.method() === 'POST' && writes.push(call.url().split('/').at(-1)));
  await app.page.clock.install();
  await app.tap(/^R-100001/);
  await app.sees('Base charge');
  await app.page.clock.pauseAt(Date.now() + 30 * SECOND);
  async function type(keys, gap) {
    for (const key of keys) {
      await app.page.keyboard.type(key);
      await app.page.clock.runFor(gap);
    }
  }
  /** Lets whatever was waiting happen, and then makes a call that must come after it. */
  async function writesMade() {
    await app.page.clock.runFor(3 * SECOND);
    await app.page.evaluate(() => fetch('/health'));
    return writes;
  }
  return { app, type, writesMade };
}

test.each(['Sana Awan', 'awan', 'Aamir', 'rashid', 'a-12'])(
  'typing "%s" outside a field does nothing',
  async (words) => {
    const { app, type, writesMade } = await atTheKeys();
    await type(words, 300);
    expect(await writesMade()).toEqual([]);
    await app.seesNo('Reject request');
  },
);

test.each([100, 700])('A pressed twice, %i ms apart, accepts one request', async (gap) => {
  const { app, type, writesMade } = await atTheKeys();
  await type('a', gap);
  // The second press meets the next request, where the first has had time to act.
  if (gap > 500)
    await expect
      .poll(() => app.page.clock.runFor(10).then(() => app.role('heading', 'R-100002').count()))
      .toBeGreaterThan(0);
  await type('a', gap);
  expect(await writesMade()).toEqual(['accept']);
});

test('Clear search leaves the field ready for the next search', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.clerk(), ...desktop });
  await app.type(/Search by/, 'Bilal');
  await app.tap('Clear search');
  await app.page.keyboard.type('Sana Awan');
  expect(await app.field(/Search by/).inputValue()).toBe('Sana Awan');
});

test('on a phone, Back shows the same rows, 75 down, though a colleague accepted one meanwhile', async () => {
  const world = await startWorld({ env: { CODES_PER_IP_HOUR: '999' } });
  const trips = [];
  while (trips.length < 120) trips.push(await world.trip());
  const desk = await world.clerk();
  const app = await openApp(world.url, { as: desk });
  const inSight = () =>
    app
      .role('button', /^R-/)
      .evaluateAll((rows) =>
        rows
          .filter((row) => row.getBoundingClientRect().top > 200 && row.getBoundingClientRect().top < 650)
          .map((row) => Number(row.textContent.slice(2, 8))),
      );
  await app.role('button', /^R-100001/).hover();
  const scrollOn = () => app.page.mouse.wheel(0, 500).then(async () => (await inSight())[0] ?? 0);
  await expect.poll(scrollOn, { timeout: 90 * SECOND, interval: 100 }).toBeGreaterThanOrEqual(100_075);
  const [first] = await inSight();
  await app.tap(new RegExp(`^R-${first}`));
  await app.sees('Base charge');
  await desk.advance(trips[9].request, 'accepted');
  await app.page.locator('[role=tab]', { hasText: '119' }).waitFor({ state: 'attached' });
  await app.back();
  await inspector('queue-phone')(app, 'back', 'Pending');
  expect(Math.abs((await inSight())[0] - first)).toBeLessThanOrEqual(1);
}, 240_000);

test.each(sizes)('on a %s, a rejected resident and a recalled driver are in Not reached', async (look, size) => {
  const world = await startWorld();
  const { desk, request } = await world.trip('pending', { name: 'Sana Awan' });
  const onTheRoad = (await world.trip('dispatched')).request;
  await world.runJobs();
  world.providers.answers.sms = sms.noCredit;
  await desk.act(request, 'reject', { reason: 'No water' });
  await desk.act(onTheRoad, 'recall', { reason: 'Wrong tanker' });
  await world.runJobs();
  const app = await openApp(world.url, { as: desk, ...size });
  await app.tab('Not reached 2');
  await app.tap(/^R-100001/);
  await app.isEnabled('Call Sana Awan');
  await app.back();
  await app.tap(/^R-100002/);
  const { name } = desk.crew.driver;
  await inspector(`queue-${look}`)(app, 'unreached', `The text that tells ${name} to stop has not got through`);
  await app.isEnabled(`Call ${name}`);
});

test.each(sizes)('on a %s, Accepted shows each crew, and one that is shared or deactivated', async (look, size) => {
  const check = inspector(`queue-${look}`);
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  const second = (await world.trip('accepted')).request;
  const { tanker, driver, ids } = desk.crew;
  const app = await openApp(world.url, { as: desk, ...size });
  await app.tab(/^Accepted/);
  await desk.act(request, 'assign', ids);
  await app.sees(`${tanker.plateNo} · ${driver.name}`);
  await desk.act(second, 'assign', ids);
  await check(app, 'crews', 'Also on R-100002');
  await app.tap(/^R-100002/);
  await app.role('radio', new RegExp(`${tanker.plateNo}\\s*Assigned to R-100001`)).waitFor();

  await desk.ok('PATCH', `/fleet/tankers/${tanker.id}`, { active: false });
  await check(app, 'deactivated', `Deactivated since being assigned: ${tanker.plateNo}.`);
  await app.seesNo(/^Assigned$/);
  await app.back();
  await app.role('button', /^R-100001.*Deactivated/).waitFor();
});
