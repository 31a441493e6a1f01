import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { applyCity } from '../../server/cityFile/apply';
import { exportCity } from '../../server/cityFile/export';
import { readCityFile } from '../../server/cityFile/read';
import { box, zone } from '../support/city';
import { scratchDir } from '../support/scratch';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

async function changesOnLoadingBack({ ctx }) {
  const [file] = await exportCity(ctx, scratchDir());
  return (await applyCity(ctx, await readCityFile(file))).entries;
}

const AWKWARD = [
  'No #2',
  '#1',
  'a, b',
  `"it's"`,
  '007',
  '1e3',
  'null',
  'nULL',
  '~',
  'no',
  'کراچی ۲',
  '<<',
  'a: b',
  '- [x]',
  '*a',
  'a\\n',
];

test('what was set up on screen loads back with no change, whatever it is named', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  for (const [index, name] of AWKWARD.entries()) {
    const { id: zoneId } = await admin.ok('POST', '/zones', {
      name: name === 'nULL' ? 'Other' : name,
      shape: zone('', box(67, 24.9, 67.1, 25)).geometry,
    });
    const facts = {
      lat: 24.9 + index / 3000,
      lng: 67,
      zoneIds: [zoneId, 'East'],
      dailyCapacity: index,
      active: index % 2 === 0,
    };
    const { id: hydrantId } = await admin.ok('POST', '/hydrants', {
      code: name === 'nULL' ? 'other' : name,
      name,
      ...facts,
    });
    await admin.ok('POST', '/staff', { name, mobile: world.newMobile(), role: 'staff', hydrantId, active: index > 0 });
    await admin.ok('PATCH', '/city', { name, currency: name, helpline: `${name}13` });
    expect(await changesOnLoadingBack(world), name).toEqual([]);
  }
});

test.each(
  Object.entries({
    'awkward places': (city) => {
      const texts = ['Gate #2, Block 7\n  کراچی\n\n- back lane', `${'Long lane '.repeat(9)}\n#3`, '12'];
      city.places = texts.map((text) => ({ text, lat: 24.9, lng: 67 }));
    },
    'a withdrawn size, in litres': (city) => {
      city.unit = 'litres';
      city.hydrants[0].tariffs.push({ tankerSize: 1000, withdrawn: true, effectiveFrom: '2026-01-01' });
    },
    'a dropped hydrant': (city) => city.hydrants.pop(),
    'no hydrants, zones, places or helpline': (city) =>
      Object.assign(city, { hydrants: null, zones: null, places: null, helpline: null }),
  }),
)('a city with %s loads back with no change', async (_name, edit) => {
  const world = await startWorld();
  expect(await world.loadCity(edit)).toBe(true);
  expect(await changesOnLoadingBack(world)).toEqual([]);
});

test('tanker export makes its folder, and never replaces a file', async () => {
  const site = await startSite({ processes: 0 });
  expect((await site.run('export', 'new/folder')).status).toBe(0);
  expect((await site.run('load', 'new/folder/city.yaml')).stdout).toContain('Nothing changed');
  const before = readFileSync(join(site.cwd, 'city.yaml'), 'utf8');
  expect(await site.run('export', '.')).toMatchObject({ status: 1, stderr: expect.stringContaining('already exists') });
  expect(readFileSync(join(site.cwd, 'city.yaml'), 'utf8')).toBe(before);
});
