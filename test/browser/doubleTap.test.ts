import { expect, test } from 'vitest';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { startWorld } from '../support/world';

useChromium();

/** The second tap lands once the first has brought up what `next` names, with the page's timers held 520 ms on or a little more. */
async function doubleTap(app, name, next) {
  // An earlier tap's timer is a real one, which would end the next shield early.
  await expect.poll(() => app.page.getByTestId('tap-shield').count()).toBe(0);
  await app.page.clock.install();
  await app.button(name).hover();
  await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 3000));
  const tap = () => app.page.mouse.down().then(() => app.page.mouse.up());
  await tap();
  let steps = 20;
  await expect
    .poll(async () => {
      await app.page.clock.runFor(steps-- > 0 ? 10 : 0);
      return app.role('button', next).count();
    })
    .toBeGreaterThan(0);
  await app.page.clock.runFor(520);
  await tap();
  await app.page.clock.resume();
}

const writes = (link) =>
  link.calls.filter((call) => /^POST \/requests/.test(call)).map((call) => call.split('/').at(-1));

test('a double tap on Not received leaves its form to be read', async () => {
  const world = await startWorld();
  const { app, link } = await openLinkedApp(world, { as: (await world.trip('delivered')).owner });
  await app.tap('Confirm or report');
  await doubleTap(app, 'Not received', 'Send complaint');
  await app.type('What happened?', 'Still being written.');
  expect(writes(link)).toEqual([]);
});

test('a double tap on Save address books nothing, and one on Confirm does not open Cancel', async () => {
  const world = await startWorld();
  const { app, link } = await openLinkedApp(world, { as: await world.resident() });
  await app.tap('Request tanker');
  await app.tap('Add address');
  await app.type('Address', 'Flat 3');
  await app.type('Label', 'Flat');
  await app.pinBySearch('Clifton');
  await doubleTap(app, 'Save address', /Confirm for/);
  await app.type(/Note/, 'Ring twice');
  expect(writes(link)).toEqual([]);

  await doubleTap(app, /Confirm for/, 'Cancel request');
  await app.isEnabled('Complain');
  expect([writes(link), await app.page.getByRole('dialog').count()]).toEqual([['requests'], 0]);
});

test('a double tap on Accept does not dispatch', async () => {
  const world = await startWorld();
  const { app, link } = await openLinkedApp(world, { as: (await world.trip()).desk });
  await app.tap(/R-100001/);
  await doubleTap(app, 'Accept', 'Dispatch');
  await app.choose(/TK-/);
  expect(writes(link)).toEqual(['accept']);
});

test('leaving during a slow save says that it may be saved, and its late answer moves no other screen', async () => {
  const world = await startWorld();
  const { app, link } = await openLinkedApp(world, { as: await world.resident() });
  await app.tab('Profile');
  await app.tap('Edit name');
  await app.type('Full name', 'Slow name');
  // The change feed would bring the saved name by way of /me, and then there would be nothing to ask about.
  link.set('late', /^(PATCH |GET \/me$)/);
  await app.tap('Save');
  await app.back();
  await app.sees('may be saved even if you leave');
  await app.tap('Leave');
  await app.tap('Add address');
  const answered = app.page.waitForResponse((response) => response.request().method() === 'PATCH');
  link.set('up');
  await (await answered).finished();
  await app.type('Label', 'Still here');
  await app.isDisabled('Save address');
});

test('a screen that throws gives way to a message, and the app can start again', async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: (await world.trip()).owner, serviceWorkers: 'block' });
  await app.page.route('**/requests/*', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), hydrant: null } }),
  );
  await app.tap('View details');
  await app.sees('Something went wrong');
  await app.page.unrouteAll();
  await app.tap('Start again');
  await app.sees('Waiting for the hydrant');
});
