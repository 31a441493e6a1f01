import { expect, test } from 'vitest';
import { desktop, openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { workbook } from '../support/workbook';
import { startWorld } from '../support/world';

useChromium();

const buffer = workbook({
  Fleet: [
    ['Plate', 'Size', 'Driver', 'Phone'],
    ['JU-4471', 2000, 'Gul Khan', 3001234567],
    ['JU-4472', 'large'],
  ],
});

test.each([
  ['clerk', 'desk', desktop],
  ['clerk', 'phone', {}],
  ['admin', 'desk', desktop],
])('a fleet is previewed and imported by its %s: %s', async (who, look, options) => {
  const world = await startWorld();
  const [app, check] = [
    await openApp(world.url, { as: await world[who](), ...options }),
    inspector(`fleet-${who}-${look}`),
  ];
  if (who === 'clerk') await app.tab('Fleet');
  else await app.page.goto(`${world.url}/app/fleet?hydrantId=hassan`);
  await app.tap('Import');
  await check(app, 'start', 'a row for each tanker');
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Choose a file')]);
  await chooser.setFiles({ name: 'fleet.xlsx', buffer, mimeType: 'application/octet-stream' });
  await check(app, 'preview', 'To skip: 1');
  await app.tap('Import 1 row');
  await app.sees('1 row added');
  await app.back();
  await check(app, 'fleet', '2,000 gallons · Gul Khan');
  expect((await world.rows('tankers')).at(-1)).toMatchObject({
    plateNo: 'JU-4471',
    hydrantId: who === 'clerk' ? 'nipa' : 'hassan',
  });
});
