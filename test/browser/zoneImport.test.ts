import { expect, test } from 'vitest';
import { chooseFile } from '../support/adminScenes';
import { desktop, openApp, useChromium } from '../support/browser';
import { box } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';
import { shapefile, zipped } from '../support/zoneFiles';

useChromium();

const looped = [
  [67.3, 25.1],
  [67.4, 25.1],
  [67.4, 25.20001],
  [67.40001, 25.2],
  [67.3, 25.2],
];
const wards = zipped(
  shapefile(
    [
      { name: 'West', rings: [box(66.8, 24.9, 67.07, 25.2)] },
      { name: 'Ward 7', rings: [looped] },
      { name: 'Berlin', rings: [box(13, 52, 14, 53)] },
      { name: 'Pump', rings: [] },
    ],
    'WARD_NAME',
  ),
);

test.each([
  ['desk', desktop],
  ['phone', {}],
])('at a %s, a Shapefile is named by a chosen field, shown on the map, and only then saved', async (look, options) => {
  const world = await startWorld();
  const admin = await world.admin();
  const check = inspector(`zone-import-${look}`);
  const app = await openApp(world.url, { as: admin, path: 'import-zones', ...options });
  const names = async () => (await admin.get('/zones')).items.map(({ name }) => name);

  await chooseFile(app, 'wards.pdf', '%PDF-1.7\n');
  await check(app, 'refused', /this is a \.pdf file/);
  await chooseFile(app, 'wards.zip', wards);
  await check(app, 'field', /Choose the one that names its zones/);
  await app.choose(/WARD_NAME/);
  await app.text(/Mended: its outline crosses itself/).waitFor();
  await app.text(/Left out: .* outside the city's bounds/).waitFor();
  await app.text('1 feature has no outline, and was left out: "Pump".').waitFor();
  // Green for the new zone, amber for the new outline of West, grey for its old one, and blue for East.
  const outlines = app.role('group', 'Map').last().locator('path');
  await expect
    .poll(() => outlines.evaluateAll((paths) => paths.map((path) => path.getAttribute('stroke')).sort()))
    .toEqual(['#0B5CAD', '#1B7A3A', '#6B7280', '#B45309']);
  await check(app, 'preview', 'This is a preview. Nothing is saved until you import.');
  expect(await names()).toEqual(['East', 'West']);

  await admin.ok('PATCH', '/zones/West', { name: 'Old West' });
  await app.tap('Import 2 zones');
  await check(app, 'changed', /Someone else has just changed/);
  await app.sees('To add: 2');
  await app.tap('Import 2 zones');
  await check(app, 'done', 'Imported: 2 zones added and 0 replaced.');
  expect(await names()).toEqual(['East', 'Old West', 'Ward 7', 'West']);
  await app.back();
  await app.role('button', /Ward 7/).waitFor();
});
