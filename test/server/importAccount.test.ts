import { expect, test } from 'vitest';
import { refusal } from '../support/people';
import { workbook } from '../support/workbook';
import { startWorld } from '../support/world';

const HEADER = ['Consumer No', 'Name', 'Mobile', 'Address'];
const classes = [
  { code: 'home', name: 'Household' },
  { code: 'shop', name: 'Small business' },
];
const csv = (...rows) => [HEADER, ...rows].join('\n');
const linesOf = (file) => file.trim().split('\r\n').slice(1);

async function start(options) {
  const world = await startWorld(options);
  const admin = await world.admin();
  const send = (file, query = []) => admin.post(`/register/import?${new URLSearchParams(query)}`, file);
  const upload = async (file, query) => (await send(file, query)).body;
  const stored = async () =>
    (await world.rows('register')).map((row) => Object.values(row).filter(Boolean).join(' / '));
  return { world, admin, send, upload, stored: async () => (await stored()).sort() };
}

test('titles, totals and footers are passed over and listed, and a customer called Total is kept', async () => {
  const { upload, stored } = await start();
  const before = ['Water Board', 'Zone 4,January 2027', 'S.No,Name,Consumer No,Mobile', '(1),(2),(3),(4)', '---,---'];
  const customers = ['1,Ali,1001,', ',TOTAL,1002,03001234567', '3,Total Parco,1003,'];
  const after = ['Total Gulshan,consumers,3,', ',Total,3,', ',2,کل,', ',,Ward 12,', 'Page 1 of 1', 'G. Total,,,3'];
  const report = await upload([...before, ...customers, '', ',,,', ...after].join('\n'));

  expect(report).toMatchObject({ rows: 14, added: 3, skipped: 0, passedOver: 11, skippedCsv: '' });
  expect(linesOf(report.passedOverCsv).map((row) => parseInt(row))).toEqual([1, 2, 3, 4, 5, 11, 12, 13, 14, 15, 16]);
  expect(await stored()).toEqual(['1001 / Ali', '1002 / TOTAL / +923001234567', '1003 / Total Parco']);
});

test('every visible sheet loads or has its rows named, and a second table is not read as the first', async () => {
  const { upload, stored } = await start();
  const file = workbook({
    Notes: [
      ['Prepared by', 'Billing'],
      ['Total consumers', 6],
    ],
    East: [['1000', 'Sorted'], HEADER, ['1001', 'Ali', null, 'Lane 1'], ['Name', 'Address', 'Meter'], ['M1', 'x', 7]],
    West: [
      ['Name', 'Acc No'],
      ['Sara', '1002'],
      ['Again', '1001'],
    ],
    More: [['1003', 'Omar']],
    North: [
      ['Consumer No', 'Payer'],
      ['1004', 'Zia'],
    ],
    '.Old': [HEADER, ['9', 'Gone']],
  });
  const report = await upload(file);
  expect(report).toMatchObject({ rows: 13, added: 2, skipped: 5, passedOver: 6 });
  expect(linesOf(report.skippedCsv)).toEqual([
    expect.stringMatching(/"East",1,"It is above the header.*"1000 \| Sorted"/),
    expect.stringMatching(/"East",5,"The header on line 4 has no column named ""Consumer No""/),
    expect.stringMatching(/^"1001","Again","#N\/A","#N\/A","West",3,"Line 3 of ""East"" has the same/),
    expect.stringMatching(/"More",1,"Its sheet has no header.*"1003 \| Omar"/),
    expect.stringMatching(/"North",2,"The header on line 1 has no column named ""Name""/),
  ]);

  expect(await upload(file, { column: 'Name=Payer' })).toMatchObject({ added: 1, unchanged: 2, skipped: 4 });
  expect(await stored()).toEqual(['1001 / Ali / Lane 1', '1002 / Sara', '1004 / Zia']);
});

test('a bad optional cell costs neither the row nor the stored value', async () => {
  const { upload, stored } = await start();
  await upload(csv(...[1, 2, 3, 4, 5].map((number) => `${number},علی,0300123450${number},گلشن`)));
  const report = await upload(
    csv(
      '1,Ali,0300 1111111 / 0321 2222222,???? 1',
      '2,Ali,3.00123E+09,Lane 2',
      `3,Ali,021-34567890,${'x'.repeat(301)}`,
      '4,???,03001111111,Lane 4',
      '5,Ali,No mobile,\\N',
      '6,New,030012,Lane 6',
      `2019-11-03,${'Long '.repeat(20)},,`,
    ),
  );
  expect(report).toMatchObject({ rows: 8, added: 2, changed: 4, skipped: 1, incomplete: 5 });
  expect(linesOf(report.skippedCsv)).toHaveLength(6);
  expect(report.skippedCsv).toMatch(
    /"1","Ali","0300 1111111 \/ 0321 2222222","\?{4} 1",2,"Address has lost.*not one mobile/,
  );
  expect(await stored()).toEqual([
    '1 / Ali / +923001234501 / گلشن',
    '2 / Ali / +923001234502 / Lane 2',
    `20191103 / ${'Long '.repeat(16).trim()}`,
    '3 / Ali / +923001234503 / گلشن',
    '4 / علی / +923001234504 / گلشن',
    '5 / Ali',
    '6 / New / Lane 6',
  ]);
});

test('a cell with one clear mobile among other words gives that mobile', async () => {
  const { upload, stored } = await start();
  const cells = [
    '0300-1234567 (son)',
    '021-34567890, 0300-1234567',
    'Cell03001234567',
    '0300/1234567',
    '92 0300 1234567',
  ];
  expect(await upload(csv(...cells.map((cell, at) => `${at},A,"${cell}",`)))).toMatchObject({ incomplete: 0 });
  expect(await stored()).toEqual(cells.map((_, at) => `${at} / A / +923001234567`));
});

test('a choice is asked for, remembered by a real import alone, and used for the same headers', async () => {
  const { world, send, upload, stored } = await start();
  const header = 'Bill No,Payer,Phone';
  const windows = (number) => Buffer.from(`${header}\n${number},Jos\xe9,03001234567`, 'latin1');
  const preview = { dryRun: 'true', ask: 'true' };
  const encoding = ['encoding', 'windows-1252'];
  const columns = ['Consumer No=Bill No', 'Name=Payer', 'Mobile='].map((pair) => ['column', pair]);

  expect(await send(windows(1), { ask: 'true' })).toMatchObject(refusal(422, 'invalid_input', { field: 'encoding' }));
  expect(await upload(windows(1), preview)).toMatchObject({ rows: 0, question: { field: 'encoding' } });
  const asked = await upload(windows(1), [...Object.entries(preview), encoding]);
  expect(asked).toMatchObject({ question: { field: 'column' }, reading: { headerRow: 1 } });
  expect(asked.reading.headers[1]).toEqual({ name: 'Payer', example: 'José' });
  expect(await upload(windows(1), [['dryRun', 'true'], encoding, ...columns])).toMatchObject({ added: 1 });
  expect(await world.rows('importChoices')).toEqual([]);

  await upload(windows(1), [encoding, ...columns]);
  expect((await upload(windows(2))).notes.slice(0, 2)).toEqual([
    'Read as windows-1252, as was chosen for these headers before.',
    'Columns as chosen for these headers before: Consumer No from "Bill No", Name from "Payer", no Mobile.',
  ]);
  await upload(`Now in UTF-8\n${header}\n3,José,03001234567`, { column: 'Mobile=Phone' });
  await upload(windows(4));
  expect(await stored()).toEqual(['1 / José', '2 / José', '3 / José / +923001234567', '4 / José / +923001234567']);
  expect((await send(`${header},Arrears\n5,Ali,,0`)).status).toBe(422);
});

test('a class is read by its code or name, and only in a city that has classes', async () => {
  const file = (...cells) => ['Consumer No,Name,Category', ...cells.map((cell, at) => `${at},A,${cell}`)].join('\n');
  const { upload, stored } = await start({ city: (city) => (city.classes = classes) });
  await upload(file('SHOP', 'small business', 'shop', 'shop'));
  const report = await upload(file('shop', 'Small  Business', 'Farm', ''));
  expect(report).toMatchObject({ unchanged: 3, changed: 1, incomplete: 1 });
  expect(report.samples[0].cause).toBe('"Farm" is not a class. The city has "Household", "Small business".');
  expect(await stored()).toEqual(['0 / A / shop', '1 / A / shop', '2 / A / shop', '3 / A']);

  const plain = await (await start()).upload(file('Farm'));
  expect(plain).toMatchObject({ added: 1, incomplete: 0, notes: ['Columns not read: "Category".'] });
  expect(plain.reading.columns.map(({ title }) => title)).toEqual(HEADER);
});

test("one hydrant's choice of columns is not another's", async () => {
  const { admin } = await start();
  const file = 'Tanker No,Reg No,Size\nT-1,JU-1,1000';
  const send = async (query) => (await admin.post(`/fleet/import?${query}`, file)).status;
  expect([
    await send('hydrantId=nipa&column=Plate%3DReg+No'),
    await send('hydrantId=nipa'),
    await send('hydrantId=hassan'),
  ]).toEqual([200, 200, 422]);
});
