import { expect, onTestFinished, test } from 'vitest';
import { totpAt } from '../support/authenticator';
import { desktop, openApp, useChromium } from '../support/browser';
import { startClock } from '../support/clock';
import { startDemo } from '../support/demo';
import { startTanker, tanker } from '../support/command';
import { people } from '../support/people';
import { startProviders } from '../support/providers';
import { scratchDir } from '../support/scratch';
import { startWorld } from '../support/world';

useChromium();

test('from tanker init and one admin, a city is set up on screen, and a booking reaches its clerk at the right price', async () => {
  const providers = await startProviders();
  onTestFinished(providers.stop);
  const cwd = scratchDir();
  const clock = startClock(cwd);
  const options = { cwd, env: { ...providers.env, ...clock.env } };
  await tanker(['init'], options);
  await tanker(['load', 'city.yaml'], options);
  const { stdout } = await tanker(['admin', 'add', '0300 1110000', '--name', 'Head office'], options);
  const server = await startTanker('serve', options);
  onTestFinished(() => server.stop());

  const app = await openApp(server.url, desktop);
  await app.signIn('0300 1110000', () => providers.lastCode('+923001110000'));
  await app.type(/authenticator/, totpAt(/^otpauth:\S+/m.exec(stdout)[0], clock.now()));
  await app.tap('Sign in');
  await app.sees('No hydrants yet');

  await app.tap('Draw a zone');
  await app.type('Name', 'Centre');
  for (const [x, y] of [
    [0.3, 0.2],
    [0.7, 0.2],
    [0.7, 0.8],
    [0.3, 0.8],
  ])
    await app.tapMap(x, y);
  await app.sees('4 corners');
  await app.tap('Save');

  await app.go('Hydrants');
  await app.tap('Add hydrant');
  await app.type('Name', 'Central');
  await app.type('Code', 'Central');
  await app.type('Requests a day', '1,200');
  await app.tap('Centre', 'checkbox');
  await app.type(/coordinates/, '24.917, 67.097');
  await app.tap('Save');
  await app.tap('Tariffs');
  await app.tap('Add tariff');
  for (const [label, value] of [
    [/Tanker size/, '5000'],
    ['Base charge', '3,000'],
    ['Charge a km', '80'],
    ['Km included', '2.5'],
    ['Farthest km', '30'],
  ]) {
    await app.type(label, value);
  }
  await app.sees('Rs 5,200');
  await app.sees('applies by the day of booking');
  await app.tap('Save');
  await app.role('button', /Central.*5,000 gallons/).waitFor();

  await app.go('Staff');
  await app.tap('Add staff');
  await app.type('Name', 'Day desk');
  await app.type('Mobile', '0300 1110001');
  await app.choose('Central');
  await app.tap('Save');
  await app.role('button', /Day desk.*Central/).waitFor();

  await app.go('Hydrants');
  await app.tap(/Central.*Centre/);
  await app.tap('Fleet');
  await app.tap('Add tanker');
  await app.type('Number plate', 'ju-1');
  await app.tap('Save');
  await app.role('button', /JU-1.*5,000 gallons/).waitFor();

  await app.go('Zones');
  await app.tapMap(0.5, 0.5);
  await app.sees(/In Centre. Served by Central, 12 km away.\s+5,000 gallons: Rs 3,760/);

  const city = people(server.url, providers);
  const resident = await openApp(server.url, { as: await city.resident() });
  await resident.tap('Request tanker');
  // 3,000, and 9.5 km beyond the 2.5 that it includes at 80 each.
  await resident.tap('Confirm for Rs 3,760');
  const clerk = await openApp(server.url, { as: await city.signIn('+923001110001') });
  await clerk.tap(/R-100001.*5,000 gallons.*Rs 3,760/);
  await clerk.tap('Accept');
  await clerk.choose('JU-1');

  await app.go('Record of changes');
  await app.role('button', /Added tanker JU-1.*Head office/).waitFor();
  expect(app.errors.filter((error) => !/422/.test(error))).toEqual([]);
});

test('200 bookings move off a failed hydrant in at most 8 clicks', async () => {
  const world = await startWorld({ env: { CODES_PER_IP_HOUR: '999' } });
  const trips = [];
  while (trips.length < 200) trips.push(await world.trip(['pending', 'accepted', 'dispatched'][trips.length % 3]));
  const app = await openApp(world.url, { as: await world.admin(), ...desktop });
  await app.tap('200 requests');
  await app.tap('Select all', 'checkbox');
  await app.sees('200 selected');
  await app.tap('Reassign');
  await app.choose('Sakhi Hassan');
  await app.tap('Reason', 'textbox');
  await app.page.keyboard.type('The pump has failed');
  await app.tap('Also stop 66 loaded tankers', 'checkbox');
  await app.tap('Reassign 200 requests');
  await app.sees('200 requests reassigned');
  expect(app.taps).toBeLessThanOrEqual(8);
  await app.sees('No requests here');

  await world.runJobs();
  const moved = (await world.rows('requests')).filter(
    ({ hydrantId, status }) => hydrantId === 'hassan' && status === 'pending',
  );
  expect(moved.map(({ baseCharge, transportCharge }) => baseCharge + transportCharge)).toEqual(Array(200).fill(2700));
  expect(
    trips.filter(({ request }) => /moved to Sakhi Hassan.*pump/.test(world.providers.textsAbout(request).at(-1))),
  ).toHaveLength(200);
  await app.go('Overview');
  await app.isEnabled('0 requests');
  await app.isEnabled('200 requests');
}, 300_000);

test("the demo's administrator signs in with the factor that it shows", async () => {
  const demo = await startDemo();
  const app = await openApp(demo.url, desktop);
  await app.tap('Sample administrator');
  await app.sees(/authenticator app would show \d{6}/);
  await app.tap('Use this code');
  await app.isEnabled('Sakhi Hassan');
  expect(app.errors).toEqual([]);
});

test("a resident's browser downloads neither the clerk's screens nor the administrator's", async () => {
  const world = await startWorld();
  const [resident, admin] = [await world.resident(), await world.admin()];
  const holdsDeskCode = async (as, words) => {
    const app = await openApp(world.url, { as });
    await app.sees(words);
    await app.page.evaluate(() => navigator.serviceWorker.ready);
    return app.page.evaluate(async () => {
      const cached = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
      const urls = [
        ...cached.flat().map(({ url }) => url),
        ...performance.getEntriesByType('resource').map(({ name }) => name),
      ];
      const scripts = await Promise.all(
        urls.filter((url) => /\.js/.test(url)).map(async (url) => (await fetch(url)).text()),
      );
      return ['Record of changes', '/requests/bulk'].map((words) => scripts.some((script) => script.includes(words)));
    });
  };
  expect(await holdsDeskCode(resident, 'No open request')).toEqual([false, false]);
  expect(await holdsDeskCode(await world.clerk(), 'No pending requests')).toEqual([false, true]);
  expect(await holdsDeskCode(admin, 'NIPA')).toEqual([true, true]);
});
