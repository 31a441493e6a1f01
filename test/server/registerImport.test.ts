import { expect, test } from 'vitest';
import { limits } from '../../domain/limits';
import { refusal } from '../support/people';
import { workbook } from '../support/workbook';
import { startWorld } from '../support/world';

const HEADER = 'Consumer No,Name,Mobile,Address';
const csv = (...rows) => [HEADER, ...rows].join('\n');

async function start() {
  const world = await startWorld();
  const admin = await world.admin();
  const send = (file, query = '') => admin.post(`/register/import${query}`, file, { 'content-type': 'text/csv' });
  const upload = async (file, query) => (await send(file, query)).body;
  const stored = async () =>
    (await world.rows('register')).map(({ number, name, mobile, address }) => [number, name, mobile, address]).sort();
  const entries = async () => (await admin.get('/audit')).items.filter(({ kind }) => kind === 'register');
  return { world, send, upload, stored, entries };
}

test('a preview changes nothing, an import does what it said, and a repeat does no more', async () => {
  const { upload, stored, entries } = await start();
  await upload(csv('001,Ali,0300 1234567,House 1', '002,Sara,,'));
  const before = await stored();
  const file = csv('001,Ali,+923001234567,House 1', '002,Sara Khan,3011234567,', 'kw-۰۰۳,=Omar,,"Flat 2, B"', '004,,,');

  const preview = await upload(file, '?dryRun=true');
  expect(preview).toMatchObject({ added: 1, changed: 1, unchanged: 1, skipped: 1, columns: HEADER.split(',') });
  expect(preview.samples).toContainEqual({ outcome: 'added', line: 4, cells: ['KW003', '=Omar', '', 'Flat 2, B'] });
  expect(await stored()).toEqual(before);

  expect(await Promise.all([upload(file), upload(file)])).toEqual(
    expect.arrayContaining([preview, expect.objectContaining({ added: 0, changed: 0, unchanged: 3 })]),
  );
  expect(await stored()).toEqual([
    ['001', 'Ali', '+923001234567', 'House 1'],
    ['002', 'Sara Khan', '+923011234567', null],
    ['KW003', '=Omar', null, 'Flat 2, B'],
  ]);
  expect((await entries()).map(({ after }) => after)).toEqual([
    { added: 1, changed: 1, linked: 0 },
    { added: 2, changed: 0, linked: 0 },
  ]);
});

test('a column that the file lacks is left alone, and an empty cell empties its value', async () => {
  const { upload, stored } = await start();
  await upload(csv('1,Ali,03001234567,House 1'));
  expect(await upload('Consumer No,Name,Arrears\n1,Ali Khan,5')).toMatchObject({
    changed: 1,
    notes: ['Columns not read: "Arrears".'],
  });
  expect(await stored()).toEqual([['1', 'Ali Khan', '+923001234567', 'House 1']]);
  await upload(
    workbook({
      A: [
        ['Consumer No', 'Name', 'Mobile'],
        [1, 'Ali Khan'],
      ],
    }),
  );
  expect(await stored()).toEqual([['1', 'Ali Khan', null, 'House 1']]);
});

test('each doubtful row is told of, and the listed ones import once they are mended', async () => {
  const { upload, stored } = await start();
  await upload(csv('0077,Zia,,'));
  const report = await upload(
    csv(
      ...['1,Ali,021-34567890,', '2,Sara,N/A,', '3,Omar,+923001234567 / 03011234567,', '4,Hina,030012345,'],
      ...['1,Other,,', `${'9'.repeat(21)},Long,,`, 'none,Nobody,,', `5,${'x'.repeat(81)},,`, '77,Zia,,'],
    ),
  );
  expect(report).toMatchObject({ added: 5, skipped: 4, incomplete: 3 });
  expect(report.notes).toEqual([
    expect.stringMatching(/landline.*1 row.*line 2/),
    expect.stringMatching(/N\/A.*line 3/),
  ]);
  const causes = [
    'not one mobile',
    'not one mobile',
    'Line 2 has the same',
    'most allowed is 20',
    'no digit',
    'cut to its first 80',
    'has 0077',
  ];
  expect(report.skippedCsv.trim().split('\r\n').slice(1)).toHaveLength(causes.length);
  causes.forEach((cause, index) => expect(report.skippedCsv).toMatch(RegExp(`,${index + 4},".*${cause}`)));

  await upload(report.skippedCsv.replace(' / 03011234567', ''));
  expect(await stored()).toContainEqual(['3', 'Omar', '+923001234567', null]);
});

test('a fault at the end of a long file is found before any row is written', async () => {
  const { send, stored, entries } = await start();
  const rows = Array.from({ length: 20_000 }, (_, index) => `${index},Name,,`);
  expect(await send(csv(...rows, '1,"Ali'))).toMatchObject(
    refusal(422, 'invalid_input', { message: expect.stringContaining('line 20002') }),
  );
  expect([await stored(), await entries()]).toEqual([[], []]);
});

test('an upload is held to its limits', async () => {
  const { send, upload } = await start();
  expect(await send(Buffer.alloc(limits.uploadBytes + 1))).toMatchObject(
    refusal(413, 'too_large', { message: expect.stringContaining('20 MB') }),
  );
  const padding = new Uint8Array(limits.uploadBytes * limits.unpackFactor);
  expect((await upload(workbook({ A: [] }, { padding }))).message).toContain('unpacks to over 80 MB');
  expect(await send(undefined)).toMatchObject(refusal(422, 'invalid_input'));

  const many = await upload(csv(...Array(3000).fill(`1,,,${'x'.repeat(2000)}`)));
  expect(many).toMatchObject({ skipped: 3000, notes: [expect.stringMatching(/holds the first 2,\d+ skipped/)] });
});

test('an import links a typed number and a lone match, but no shared mobile', async () => {
  const { world, upload } = await start();
  const [typed, lone, undecided, clerk, stranger] = [
    await world.resident({ existingConsumerNo: '0-12' }),
    await world.resident(),
    await world.resident(),
    await world.resident({ existingConsumerNo: '41' }),
    await world.resident({ existingConsumerNo: '21' }),
  ];
  const rows = ({ mobile }, ...numbers) => numbers.map((number) => `${number},Name,${mobile},`);
  const file = csv(
    ...rows(typed, '011', '012'),
    ...rows(lone, 21),
    ...rows(undecided, 31, 32),
    ...rows(clerk, 41, 42, 43, 44, 45, 46),
  );
  const linked = async () =>
    (await world.rows('consumers'))
      .filter(({ link }) => link === 'verified')
      .map((row) => [row.existingConsumerNo, row.id])
      .sort();

  await upload(file, '?dryRun=true');
  expect(await linked()).toEqual([]);
  expect((await upload(file)).notes).toEqual(['2 consumers linked to the register.']);
  expect(await linked()).toEqual([
    ['012', typed.id],
    ['21', lone.id],
  ]);
  expect((await world.rows('claims')).map(({ consumerId }) => consumerId).sort()).toEqual(
    [clerk.id, stranger.id].sort(),
  );
});

test('an import links where a mobile has lost its other row, and not on rows that it has yet to save', async () => {
  const { world, upload } = await start();
  const [moved, twice] = [await world.resident(), await world.resident()];
  const between = Array.from({ length: 600 }, (_, index) => `2${index},Name,,`);
  const first = csv(`10,A,${moved.mobile},`, `11,A,${moved.mobile},`, `12,A,${twice.mobile},`, ...between);
  expect((await upload(`${first}\n9,A,${twice.mobile},`)).notes).toEqual([]);

  expect((await upload(csv('10,A,03451234567,'))).notes).toEqual(['1 consumer linked to the register.']);
  expect((await world.rows('consumers')).filter(({ link }) => link === 'verified')).toMatchObject([
    { id: moved.id, existingConsumerNo: '11' },
  ]);
});

test('a link that was undone is made again by no file', async () => {
  const { world, upload } = await start();
  const owner = await world.resident();
  await upload(csv(`1,Ali,${owner.mobile},`));
  await (await world.admin()).ok('POST', `/consumers/${owner.id}/link`, { approve: false });
  expect((await upload(csv('2,Sara,03451234567,'))).notes).toEqual([]);
  expect((await upload('Consumer No,Name\n1,Ali')).notes).toEqual([]);
  expect((await owner.get('/me')).consumer.link).toBe('none');
});

test('a file with more mobiles than an import keeps in mind links by its last row too', async () => {
  const { world, upload } = await start();
  const rows = Array.from({ length: 50_010 }, (_, index) => `1${index},Name,0345${1_000_000 + index},`);
  const report = await upload(`${csv(...rows)}\n2,Ali,${(await world.resident()).mobile},`);
  expect(report.notes).toEqual(['1 consumer linked to the register.']);
});
