// What a resident is told between booking and delivery.
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { openApp, openLinkedApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const looks = ['light', 'dark'];
const progress = (app) => app.role('heading', 'Progress').locator('..').innerText();
const inOrder = (...words) => new RegExp(words.join('[^]*'));

test.each(looks)('the place in line moves up, on Home and on the request: %s', async (colorScheme) => {
  const world = await startWorld();
  const [first, second, { owner, desk }] = [await world.trip(), await world.trip(), await world.trip()];
  const check = inspector(colorScheme);
  const app = await openApp(world.url, { colorScheme });
  await app.page.clock.install();
  await app.becomes(owner);
  const seesInTime = (words) =>
    expect.poll(() => app.page.clock.fastForward(MINUTE).then(() => app.text(words).count())).toBe(1);
  await check(app, 'home-waiting', '2 requests are ahead of yours');

  await desk.advance(first.request, 'dispatched');
  await seesInTime('1 request is ahead of yours');
  await app.tap('View details');
  await app.sees('Progress');
  await check(app, 'request-waiting', 'Booked for Tue 5 Jan');
  await desk.advance(second.request, 'dispatched');
  await seesInTime('You are next in line');
});

test.each(looks)('the code shows on the road, also offline, and proves the delivery: %s', async (colorScheme) => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('dispatched');
  const { deliveryCode } = await owner.read(request);
  const code = new RegExp(`^${deliveryCode}$`);
  const check = inspector(colorScheme);
  const { app, link } = await openLinkedApp(world, { as: owner, colorScheme });
  await check(app, 'home-code', code);

  await app.page.waitForFunction(() => sessionStorage.cache?.includes('deliveryCode'));
  link.set('down', /^GET \/(?!app)/);
  await app.page.reload();
  await app.sees('You are offline');
  await app.sees(code);
  link.set('up');
  await app.seesNo('You are offline');
  await app.tap('View details');
  await app.sees('Progress');
  await check(app, 'request-code', 'only once the water is in');

  await world.nobody.ok('POST', `/trips/${await world.tripToken(desk.crew.driver)}/deliver`, { deliveryCode });
  await app.sees('By the driver, with the code');
  await check(app, 'request-proven', 'Your code was entered');
  await app.seesNo(code);
  await app.isEnabled('Not received');
});

test.each(looks)('a late request keeps its place, and can be moved or cancelled: %s', async (colorScheme) => {
  const world = await startWorld();
  const { owner, request } = await world.trip('accepted');
  await world.pass(2 * DAY);
  const check = inspector(colorScheme);
  const app = await openApp(world.url, { as: owner, colorScheme });
  await check(app, 'home-late', 'Your tanker is late');
  await app.tap('Wait, change the day or cancel');
  await app.isEnabled('Cancel request');
  await check(app, 'request-late', 'keeps its place in line and its price');

  await app.tap('Change the day');
  await app.choose(/Tomorrow/);
  await app.choose(/Evening/);
  await app.tap(/^Move to/);
  await app.sees('The hydrant has accepted');
  await app.seesNo('Your tanker is late');
  await app.tap('Cancel request');
  await app.role('dialog').getByRole('button', { name: 'Cancel request' }).click();
  await app.sees('Cancelled before dispatch');
  expect((await owner.read(request)).status).toBe('cancelled');
});

test('a recall is explained, and the timeline keeps both trips', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('delivered');
  const step = (action, body) => desk.ok('POST', `/requests/${request.id}/${action}`, body);
  const check = inspector('light');
  const app = await openApp(world.url, { as: owner });
  await app.sees('marked it delivered without your code');

  await step('recall', { reason: 'Marked by mistake' });
  await check(app, 'home-recalled', /called this trip back.*Marked by mistake/);
  await app.tap('View details');
  await app.sees('Progress');
  await check(app, 'request-recalled', /called this trip back.*Marked by mistake/);

  const [spare, last] = [await desk.newCrew(), await desk.newCrew()];
  await step('dispatch', spare.anyway);
  await step('assign', last.ids);
  await step('deliver', { deliveryCode: (await owner.read(request)).deliveryCode });
  const story = inOrder(
    ...['Accepted', 'Dispatched', desk.crew.driver.name, 'Delivered', 'with no code', 'Recalled', 'Marked by mistake'],
    ...['Dispatched', spare.driver.name, 'Tanker or driver changed', 'Delivered', 'by staff, with the code', 'Closed'],
  );
  await expect.poll(() => progress(app)).toMatch(story);
  await app.seesNo('called this trip back');
  expect(await progress(app)).not.toContain('anyway');

  const clerk = await openApp(world.url, { as: desk });
  await clerk.page.goto(`${world.url}/app/requests/${request.id}`);
  await expect.poll(() => progress(clerk)).toMatch(story);
  expect(await progress(clerk)).toMatch(inOrder('Done anyway', 'Recalled', 'Done anyway', last.driver.name));
  await clerk.text('Marked by staff, with the code').scrollIntoViewIfNeeded();
  await check(clerk, 'desk-timeline', 'Recalled');
});
