import { writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { refusal } from '../support/people';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

async function fleetOf(desk) {
  const { tankers, drivers } = await desk.get('/fleet');
  return tankers.slice(0, -1).map(({ plateNo, size, driverId }) => {
    const driver = drivers.find(({ id }) => id === driverId);
    return [plateNo, size, driver?.name, driver?.phone].join(' ').trim();
  });
}

const saved = `Fleet of NIPA\n\nVehicle No;CAPACITY;Driver Name;Mobile
ju-1;1,000 gallons;گل خان;3001234501
JU-2;2000;Ali;0300-1234502
JU-3;۳۰۰۰;;
JU-4;1000;Ali;0300-1234502
JU 2;1000;Other;03001234509
JU-5;5000 litres;Asad;03001234505
JU-6;1000;Asad;
`;

test('an upload previews, then adds tankers with their usual drivers, and a second one updates them', async () => {
  const desk = await (await startWorld()).clerk();
  const upload = (file, query = '') => desk.ok('POST', `/fleet/import?${query}`, file);
  const preview = await upload(saved, 'dryRun=true');
  expect([preview, await fleetOf(desk)]).toMatchObject([{ added: 5, skipped: 2, incomplete: 1 }, []]);
  expect(preview.samples.flatMap(({ line, cause }) => (cause ? `${line}: ${cause}` : []))).toEqual([
    '8: Line 5 has the same Plate, and is the one that counts.',
    '9: A size is a whole number of gallons, such as 1000.',
    '10: The driver Asad needs a mobile, for the links to his trips.',
  ]);

  expect([await upload(saved), await upload(saved)]).toMatchObject([
    { added: 5 },
    { added: 0, changed: 0, unchanged: 5 },
  ]);
  const next = 'Plate,Size,Driver,Phone\nJU1,1000,گل خان,03001234511\nJU-2,3000,,\nJU-3,3000,Ali,03001234533';
  expect(await upload(next)).toMatchObject({ added: 0, changed: 3 });
  expect(await fleetOf(desk)).toEqual([
    'JU-1 1000 گل خان +923001234511',
    'JU-2 3000 Ali +923001234502',
    'JU-3 3000 Ali +923001234533',
    'JU-4 1000 Ali +923001234502',
    'JU-6 1000',
  ]);
  expect((await desk.get('/fleet')).drivers).toHaveLength(4);
});

test('a tanker is kept whatever its driver cells hold, and totals are no tankers', async () => {
  const desk = await (await startWorld()).clerk();
  const upload = (...rows) => desk.ok('POST', '/fleet/import', ['Plate,Size,Driver,Phone', ...rows].join('\n'));
  await upload('JU-1,1000,Gul,03001234501');
  const tankers = ['JU-1,2000 Gln,Gul,0300-1234502/0321-1234503', 'JU-2,1000,Vacant,N/A', 'JU-3,1000,,03001234504'];
  const footers = ['Total capacity,4000,,', 'G. Total,3,,', 'Overall,4000,,'];
  expect(await upload(...tankers, ...footers)).toMatchObject({ incomplete: 2, passedOver: 3, skipped: 1 });
  expect(await fleetOf(desk)).toEqual(['JU-1 2000 Gul +923001234501', 'JU-2 1000', 'JU-3 1000']);
});

test("a tanker's owner is set by its column, emptied by an empty cell, and otherwise left", async () => {
  const desk = await (await startWorld()).clerk();
  const upload = (...rows) => desk.ok('POST', '/fleet/import', rows.join('\n'));
  await upload('Plate,Size,Contractor', 'JU-1,1000,Haji', 'JU-2,1000,Haji', 'JU-3,1000,Haji');
  expect(await upload('Plate,Size', 'JU-1,1000')).toMatchObject({ unchanged: 1 });
  const report = await upload('Plate,Size,Owner', 'JU-1,2000,????', 'JU-2,1000,', 'JU-3,1000,Khan & Co');
  expect(report).toMatchObject({ changed: 3, incomplete: 1 });
  expect((await desk.get('/fleet')).tankers.slice(0, 3).map(({ owner }) => owner)).toEqual(['Haji', null, 'Khan & Co']);
});

test('a file of more tankers than any hydrant has, or in another unit, is refused whole', async () => {
  const desk = await (await startWorld()).clerk();
  const rows = Array.from({ length: 2001 }, (_, index) => `JU-${index},1000`);
  expect(await desk.post('/fleet/import', `Plate,Size\n${rows.join('\n')}`)).toMatchObject(
    refusal(422, 'invalid_input', { message: expect.stringContaining('2,000') }),
  );
  expect((await desk.post('/fleet/import', 'Plate,Size (litres)\nJU-1,5000')).body.message).toContain('"Size"');
  expect(await fleetOf(desk)).toEqual([]);
});

test('the command imports to the hydrant named, and exits 1 where it skipped a row', async () => {
  const site = await startSite();
  writeFileSync(`${site.cwd}/fleet.csv`, saved);
  const run = (code) => site.run('import', 'fleet', 'fleet.csv', '--hydrant', code);
  expect(await run('nowhere')).toMatchObject({ status: 1, stderr: 'That hydrant was not found.\n' });
  expect(await run('NIPA')).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('5 added, 0 changed, 0 unchanged, 2 skipped.'),
  });
  expect(await fleetOf(await site.clerk())).toHaveLength(5);
});
