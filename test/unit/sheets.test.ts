import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { columns } from '../../server/register/rows';
import { csvFile } from '../../server/sheets/csv';
import { LONGEST_ROW } from '../../server/sheets/sheet';
import { withTable } from '../../server/sheets/table';
import { en } from '../../server/words';
import { workbook } from '../support/workbook';

const read = (file, mostBytes = 2 ** 20) =>
  withTable(Buffer.from(file), columns, mostBytes, async (table) => {
    const rows = [];
    for await (const some of table.rows()) rows.push(...some);
    return rows.map(({ line, cells, fault }) => ({ line, ...cells, ...(fault && { fault: fault(en) }) }));
  });

const HEADER = ['Consumer No', 'Name', 'Mobile'];
const ALI = ['00123', 'Ali & Sons', '03001234567'];
const SARA = ['456', 'سارہ', ''];
const clean = [ALI, SARA].map(([number, name, mobile]) => ({ line: expect.any(Number), number, name, mobile }));
const csv = (rows, separator = ',', end = '\n') => rows.map((cells) => cells.join(separator)).join(end);
const untidy = [['Register, January'], [], HEADER, ALI, ['', '', ''], HEADER, SARA, ['Total', '2'], []];

test.each([
  ['commas', csv([HEADER, ALI, SARA])],
  ['semicolons, a mark and a sep line', `\ufeffsep=;\r\n${csv([HEADER, ALI, SARA], ';', '\r\n')}`],
  ['tabs and bare returns', csv([HEADER, ALI, SARA], '\t', '\r')],
  ['a title, empty rows, a repeated header and a total', csv(untidy, '|')],
  ['other headers', csv([[' ACCOUNT_NUMBER ', 'customer name', 'Cell #'], ALI, SARA])],
  ['a second part in another order', csv([HEADER, ALI, HEADER.toReversed(), SARA.toReversed()])],
  ['a separator after each row', csv([HEADER, [...ALI, ''], [...SARA, '']])],
  ['a short row', csv([HEADER, ALI, SARA.slice(0, 2)])],
  ['guarded zeros', csv([HEADER, ['="00123"', ' "Ali & Sons"', "'03001234567"], ['456.0', ...SARA.slice(1)]])],
  [
    'a second likely column',
    csv([
      ['Account No', ...HEADER],
      ['1', ...ALI],
      ['2', ...SARA],
    ]),
  ],
  ['an untidy workbook', workbook({ Notes: [['Read me']], '.Old': [HEADER, ALI], Register: untidy })],
  [
    'a workbook of escaped texts',
    workbook({
      Register: [HEADER, [ALI[0], 'Ali_x0020_& Sons', { xml: 't="str"><v><![CDATA[03001234567]]></v>' }], SARA],
    }),
  ],
  [
    'a workbook of numbers, formulas and rich text',
    workbook({
      Register: [
        [null, ...HEADER],
        [
          null,
          { value: 123, format: '00000' },
          { xml: 't="inlineStr"><is><r><t>Ali &amp;</t></r><r><t> Sons</t></r><rPh><t>x</t></rPh></is>' },
          { value: 3001234567, format: '\\0#' },
          'A note in the margin',
        ],
        [null, { value: 456, format: '#,##0.00' }, { xml: 't="str"><f>A1</f><v>سارہ</v>' }],
      ],
    }),
  ],
])('%s read like a clean file', async (_, file) => {
  expect(await read(file)).toEqual(clean);
});

test("lines are the file's own, wherever its pieces end", async () => {
  const rows = Array.from({ length: 12_000 }, (_, index) => [index, '"سارہ\r\nعلی"']);
  for (const title of ['', 'a', 'ab', 'abc', 'abcd', 'abcde']) {
    const file = csv([[title], HEADER.slice(0, 2), ...rows], ',', '\r\n');
    expect(Buffer.byteLength(file)).toBeGreaterThan(4 * LONGEST_ROW);
    expect(await read(file)).toEqual(rows.map(([at]) => ({ line: 3 + 2 * at, number: `${at}`, name: 'سارہ\nعلی' })));
  }
});

test("a workbook's cells find their texts in any order", async () => {
  const names = Array.from({ length: 3000 }, (_, index) => (index % 7 ? `نام ${index}` : ''));
  const scattered = names.map((_, index) => (index * 1009) % names.length);
  const rows = scattered.map((place) => [place, { xml: `t="s"><v>${place}</v>` }]);
  const file = workbook({ '.Texts': names.map((name) => [name]), Register: [HEADER.slice(0, 2), ...rows] });
  expect(await read(file)).toMatchObject(scattered.map((place) => ({ number: `${place}`, name: names[place] })));
});

test.each([
  ['1,Khan, Ali,03001234567', 'more cells'],
  ['1,Khan, Ali,', 'more cells'],
  ['1,Ali,3.00123E+09', 'Mobile is 3.00123E+09: a spreadsheet has rounded it'],
  ['12-Mar,Ali,', 'is a date'],
  ['1/2/2024,Ali,', 'is a date'],
  ['1,#REF!,', "formula's error"],
  [',Total Parco,', 'Consumer No is empty'],
  [[1234567890123456, 'Ali'], 'rounded'],
  [[{ value: 1234567890123456, format: '00000000000000000000' }, 'Ali'], 'rounded'],
  [[{ value: 45000, format: 14 }, 'Ali'], 'is a date, 2023-03-15'],
  [[{ value: 45000, format: 'mmm\\-yy' }, 'Ali'], 'is a date'],
  [[{ xml: 't="e"><v>#N/A</v>' }, 'Ali'], "formula's error"],
])('the row %j has a fault, and its neighbours have none', async (row, cause) => {
  const file = Array.isArray(row) ? workbook({ A: [HEADER, ALI, row, SARA] }) : csv([HEADER, ALI, [row], SARA]);
  expect(await read(file)).toEqual([
    clean[0],
    expect.objectContaining({ line: 3, fault: expect.stringContaining(cause) }),
    clean[1],
  ]);
});

const book = workbook({ A: [HEADER, ALI] });
test.each([
  ['nothing', '', 'No header row'],
  ['no header', csv([ALI, SARA]), 'No header row'],
  ['no number column', csv([['Sr', 'Name'], ALI], ';'), 'line 1 has no column named "Consumer No"'],
  ['two number columns', csv([['Account No', 'Customer ID', 'Name']]), '"Account No" and "Customer ID"'],
  ['a second table', csv([HEADER, ALI, HEADER.slice(0, 2)]), 'Line 3 starts a table with other columns'],
  ['an unclosed quote', csv([HEADER, ALI, ['1', '"Ali'], SARA]), 'On line 3, a cell starts with a quotation'],
  ['an unclosed quote before another', csv([HEADER, ['1', '"Ali'], ['2', '"Sara"']], ';'), 'On line 2'],
  ['an unclosed quote in a long file', csv([HEADER, ['1', '"Ali'], ...Array(9000).fill(ALI)]), 'On line 2'],
  ['an endless line', 'a'.repeat(3 * LONGEST_ROW), 'Line 1 is too long'],
  ['Latin-1', Buffer.from(csv([HEADER, ['1', 'José', '']]), 'latin1'), 'CSV UTF-8'],
  ['UTF-16', Buffer.from(csv([HEADER, ALI]), 'utf16le'), 'CSV UTF-8'],
  ['an .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'as .xlsx with no password'],
  ['another zip', zipSync({ 'content.xml': new Uint8Array(1) }), 'not an .xlsx workbook'],
  ['half a workbook', book.subarray(0, book.length / 2), 'damaged'],
  ['a text that is not there', workbook({ A: [HEADER, [1, { xml: 't="s"><v>99</v>' }]] }), 'damaged'],
  ['a text that XML cannot hold', workbook({ A: [HEADER, [1, 'A\0li']] }), 'damaged'],
  ['two sheets', workbook({ East: [HEADER, ALI], West: [HEADER, SARA] }), '"East" and "West"'],
  ['too much inside', workbook({ A: [HEADER] }, { more: new Uint8Array(6 * 2 ** 20) }), 'unpacks to over 4 MB'],
])('a file with %s is refused', async (_, file, message) => {
  await expect(read(file)).rejects.toThrow(message);
});

test('what is written holds no formula, and reads back the same', async () => {
  const names = ['=1+1', '@A1', '-2\n+3', 'Khan, "Ali"'];
  const file = csvFile([HEADER, ...names.map((name) => ['007', name, '+923001234567'])]);
  expect(file).toMatch(/^\ufeff"Consumer No"/);
  expect(file).not.toMatch(/(^|,)"?[=+\-@]/);
  expect(await read(file)).toMatchObject(names.map((name) => ({ number: '007', name, mobile: '+923001234567' })));
});
