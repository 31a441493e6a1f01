// Staff set up a tracker, and watch the tankers that are out.
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../domain/time';
import { desktop, openApp, useChromium } from '../support/browser';
import { pins } from '../support/city';
import { inspector } from '../support/inspect';
import { north, phoneOf } from '../support/trackers';
import { startWorld } from '../support/world';

useChromium();

test('a clerk sets up a phone, and finds fresh, silent and unseen tankers on a map that asks only while open', async () => {
  const world = await startWorld();
  const desk = await world.clerk();
  const check = inspector('tracking');
  const app = await openApp(world.url, { as: desk, path: `tanker?id=${desk.crew.tanker.id}` });
  await app.sees('It has never reported.');
  await app.tap('Make phone secret');
  await app.text(`${world.url}/positions`).scrollIntoViewIfNeeded();
  await check(app, 'secret', 'The secret is not shown again.');
  const secret = await app.text(/^[0-9a-f]{20}$/).textContent();
  const report = ({ lat, lng }) => world.nobody.ok('POST', `/positions?id=${secret}&lat=${lat}&lon=${lng}`);
  await report(north(9000));
  await app.tap('Check again');
  await app.sees(/^Last reported/);
  expect(await app.page.evaluate('JSON.stringify([localStorage, sessionStorage])')).not.toContain(secret);

  const { request } = await world.trip('dispatched');
  const silent = await desk.newCrew();
  const unseen = await desk.newCrew();
  for (const crew of [silent, unseen]) await desk.act((await world.trip('accepted')).request, 'dispatch', crew.anyway);
  await (await phoneOf(world, desk, silent.tanker)).report({ ...pins.east, lng: 67.08 });
  await world.pass(6 * MINUTE);
  await report(north(2100));

  await app.page.clock.install();
  await app.page.goto(`${world.url}/app/queue`);
  await app.tap('Tankers out');
  await check(app, 'phone', '3 out · 1 silent · 1 with no position');
  const marker = (start) => app.role('group', 'Map').getByRole('button', { name: new RegExp(`^${start},`) });
  expect(await marker(`${silent.tanker.plateNo} · Silent`).getAttribute('aria-label')).toContain('6 minutes ago');
  await app.role('button', new RegExp(`^${unseen.tanker.plateNo} No position`)).waitFor();
  await app.seesNo('Simulated');
  await report(north(1400));
  await app.page.clock.fastForward('10');
  await app.sees('1.4 km from the pin');

  await marker(desk.crew.tanker.plateNo).click();
  await app.sees('Mark delivered');
  expect(app.page.url()).toContain(request.id);
  const asked = [];
  app.page.on('request', (call) => asked.push(new URL(call.url()).pathname));
  await app.page.clock.fastForward('15');
  await desk.advance(request, 'delivered');
  await app.seesNo('Mark delivered');
  expect(asked).not.toContain('/positions');
  await app.page.setViewportSize(desktop.viewport);
  await app.back();
  await check(app, 'desk', '2 out · 1 silent');
  expect(app.errors).toEqual([]);

  const office = await openApp(world.url, { as: await world.member('auditor'), path: 'tankers', ...desktop });
  await office.tap(new RegExp(`^${unseen.tanker.plateNo} No position`));
  await check(office, 'auditor', 'Test resident');
  await office.sees('2 out · 1 silent');
  await office.page.setViewportSize({ width: 360, height: 740 });
  await office.back();
  await check(office, 'auditor-phone', '2 out · 1 silent');
  expect(office.errors).toEqual([]);
});

test("an open desk is offered the map once a tracker reports, and its age is by the service's clock", async () => {
  const world = await startWorld();
  const desk = await world.clerk();
  const phone = await phoneOf(world, desk);
  const app = await openApp(world.url, { as: desk });
  await app.page.clock.install({ time: world.ctx.now() + 3 * HOUR });
  await app.page.reload();
  await app.role('tab', /Queue/).waitFor();
  expect(await app.role('button', 'Tankers out').count()).toBe(0);
  await phone.report(north(9000));
  await app.page.clock.fastForward('01:00');
  await app.role('button', 'Tankers out').waitFor();

  await world.pass(7 * MINUTE);
  await app.page.goto(`${world.url}/app/tanker?id=${desk.crew.tanker.id}`);
  await app.sees('Last reported 7 minutes ago.');
});
