import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../domain/time';
import { openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { inViewCheck } from '../support/inView';
import { startWorld } from '../support/world';

useChromium();

const check = inspector('in-view');
const repeated = (app) => app.page.getByTestId('repeated').filter({ visible: true });

test("a long form's errors show beside its button until they are mended, and a short form's only at the field", async () => {
  const world = await startWorld();
  const app = await openApp(world.url, { as: await world.signIn() });
  await app.pinBySearch('Clifton');
  await app.tap('Register');
  await check(app, 'register', 'Enter the name.');
  expect(await repeated(app).innerText()).toBe('Full name: Enter the name.\nAddress: Enter the address.');

  await app.type('Full name', 'Amina');
  await app.type('Address', 'House 4');
  await expect.poll(() => repeated(app).count()).toBe(0);
  await app.tap('Register');
  await app.tab('Profile');
  await app.tap('Edit name');
  await app.type('Full name', '');
  await app.tap('Save');
  await check(app, 'name', 'Enter the name.');
  expect(await repeated(app).count()).toBe(0);
});

test('a warning is repeated beside the button only while it is out of view', async () => {
  const world = await startWorld();
  const { request } = await world.trip('dispatched');
  const app = await openApp(world.url, { as: await world.admin(), path: `move/reassign?id=${request.id}` });
  await app.page.setViewportSize({ width: 360, height: 480 });
  const warning = app.page.getByTestId('warning');
  const words = await warning.innerText();
  const scrollTo = (top) =>
    warning.evaluate((element, y) => {
      while (element.scrollHeight <= element.clientHeight) element = element.parentElement;
      element.scrollTop = y;
    }, top);

  await scrollTo(9999);
  await expect.poll(() => repeated(app).allInnerTexts()).toEqual([words]);
  await scrollTo(0);
  await expect.poll(() => repeated(app).count()).toBe(0);
  await app.page.setViewportSize({ width: 360, height: 740 });
  await check(app, 'reassign', words);
});

test('the check itself fails on an error that is below the fold', async () => {
  const app = await openApp((await startWorld()).url);
  await app.page.setContent('<p role="alert" style="margin-top: 660px">Low on a small phone</p>');
  await expect(inViewCheck(app.page)()).rejects.toThrow('out of view');
});

test('open screens follow the passing of time', async () => {
  const world = await startWorld();
  const { owner, desk } = await world.trip('dispatched');
  const { id } = (await owner.complain()).body;
  await desk.ok('POST', `/complaints/${id}/resolve`, { text: 'Sorry for the wait.' });
  const app = await openApp(world.url, { as: owner });
  await app.tap('View details');
  await app.isEnabled('Complain');
  await app.seesNo('Not received');
  await world.pass(6 * HOUR);
  await app.isEnabled('Not received');

  await app.back();
  await app.tab(/Complaints/);
  await app.sees('Resolved');
  await world.pass(7 * DAY);
  await app.seesNo('Resolved');
  await app.sees(/C-10001/);
});
