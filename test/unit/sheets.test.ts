import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { csvFile } from '../../server/sheets/csv';
import { sheetLimits } from '../../server/sheets/limits';
import { csv, readRows as read } from '../support/sheetRows';
import { merged, rewritten, workbook } from '../support/workbook';
import { container, xls } from '../support/xls';

const LONGEST_ROW = sheetLimits.rowCharacters;
const HEADER = ['Consumer No', 'Name', 'Mobile'];
const ALI = ['00123', 'Ali & Sons', '03001234567'];
const SARA = ['456', 'سارہ', ''];
const clean = [ALI, SARA].map(([number, name, mobile]) => ({ line: expect.any(Number), number, name, mobile }));
const tidy = workbook({ Register: [HEADER, ALI, SARA] });
const utf16 = Buffer.from(`\ufeff${csv([HEADER, ALI, SARA], '\t', '\r\n')}`, 'utf16le');
const untidy = [['Register, January'], [], HEADER, ALI, ['', '', ''], HEADER, SARA, ['Total', '2'], []];

test.each([
  ['commas', csv([HEADER, ALI, SARA])],
  ['semicolons, a mark and a sep line', `\ufeffsep=;\r\n${csv([HEADER, ALI, SARA], ';', '\r\n')}`],
  ['tabs and bare returns', csv([HEADER, ALI, SARA], '\t', '\r')],
  ['a title, empty rows, a repeated header and a total', csv(untidy, '|')],
  ['other headers', csv([[' ACCOUNT_NUMBER ', 'customer name', 'Cell #'], ALI, SARA])],
  ['a second part in another order', csv([HEADER, ALI, HEADER.toReversed(), SARA.toReversed()])],
  ['a separator after each row', csv([HEADER, [...ALI, ''], [...SARA, '']])],
  ['UTF-16', utf16],
  ['UTF-16 with its bytes the other way', Buffer.from(utf16).swap16()],
  ["a database's empty values", csv([HEADER, ALI, ['456', 'سارہ', 'NULL']])],
  ['a title that starts like a picture', csv([['BMC register'], HEADER, ALI, SARA])],
  [
    'a sheet for each zone',
    workbook({ East: [HEADER, ALI], West: [['West'], HEADER.toReversed(), SARA.toReversed()] }),
  ],
  ['a part named in another case', rewritten(tidy, (text) => text.replace(/^xl\/shared/, 'xl/Shared'))],
  ['a workbook at the root of its zip', rewritten(tidy, (text) => text.replaceAll(/(^|")xl\//g, '$1'))],
  ['a sheet whose state is "show"', rewritten(tidy, (text) => text.replace('<sheet ', '<sheet state="show" '))],
  [
    'a cell written both ways, and a formula that gives no text',
    workbook({
      A: [
        HEADER,
        [{ xml: 't="inlineStr"><v>00123</v><is><t>00123</t></is>' }, ...ALI.slice(1)],
        [...SARA.slice(0, 2), { xml: 't="str"><f>""</f><v></v>' }],
      ],
    }),
  ],
  [
    'an .xls with a hidden sheet and formatted numbers',
    xls({
      '.Old': [HEADER, ['9', 'Gone']],
      East: [['Register'], HEADER, [{ value: 123, format: '00000' }, ALI[1], { value: 3001234567, format: '\\0#' }]],
      West: [HEADER, [456, SARA[1]]],
    }),
  ],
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
  ['3.00123E+09,Ali,', 'Consumer No is 3.00123E+09: a spreadsheet has rounded it'],
  ['1,???? ????,', 'Name has lost some letters'],
  ['1,عل?,', 'Name has lost some letters'],
  ['1,",03001234567', 'Name is a ditto mark'],
  ['1,","', 'Name is a ditto mark'],
  ['1,NULL,', 'Name is empty'],
  ['Block 2,03001234567', 'rest of a broken line'],
  ['Ward 12,Gulshan,', 'a heading'],
  ['Gulshan 13,Karachi', 'rest of a broken line'],
  ['A77,,', 'Name is empty'],
  ['12-Mar,Ali,', 'is a date'],
  ['1/2/2024,Ali,', 'is a date'],
  ['1,#REF!,', "formula's error"],
  [',Total Parco,', 'Consumer No is empty'],
  [[1234567890123456, 'Ali'], 'rounded'],
  [[{ value: 1234567890123456, format: '00000000000000000000' }, 'Ali'], 'rounded'],
  [[{ value: 45000, format: 14 }, 'Ali'], 'is a date, 15-Mar-2023'],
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

test.each([
  ['3.00123E+09', 'Mobile is 3.00123E+09: a spreadsheet has rounded it'],
  ['-do-', 'Mobile is a ditto mark'],
  [{ xml: '><f>"0"&amp;D2</f>' }, 'Mobile is a formula whose result cannot be read'],
  [{ xml: 't="e"><v>#N/A</v>' }, "Mobile is a formula's error"],
])('the optional cell %j is a flaw that spares its row', async (cell, cause) => {
  expect(await read(workbook({ A: [HEADER, ['1', 'Ali', cell]] }))).toEqual([
    { line: 2, number: '1', name: 'Ali', mobile: expect.any(String), flaw: expect.stringContaining(cause) },
  ]);
});

test('ditto marks swallow no row, a quoted word is text, and a cell may still start with a line break', async () => {
  const addresses = ['"Al-Noor" Flats, 2', '"', 'House 9', '"', '"\nPlot 4"', '"', 'Lane 3'];
  const rows = addresses.map((address, at) => [100 + at, 'Ali', address]);
  const file = csv([['Consumer No', 'Name', 'Address'], ...rows], '\t');
  expect((await read(file)).map(({ number, address, flaw }) => `${number} ${flaw ?? address}`)).toEqual([
    '100 "Al-Noor" Flats, 2',
    '101 Address is a ditto mark. Write it out.',
    '102 House 9',
    '103 Address is a ditto mark. Write it out.',
    '104 Plot 4',
    '105 Address is a ditto mark. Write it out.',
    '106 Lane 3',
  ]);
});

test('rows that stray quotation marks enclose are named, and not stored as an address', async () => {
  const file = 'Consumer No,Name,Address\n100,Ali,"Noor Flats\n101,Sara,Lane 2\n102,Omar,Pipe 12"\n103,Zia,Lane 3';
  expect(await read(file)).toMatchObject([
    { line: 2, fault: expect.stringContaining('down to line 4') },
    { line: 5, address: 'Lane 3' },
  ]);
});

test('a register may number all its consumers by their plots', async () => {
  expect(
    await read(csv([HEADER, ['Plot 1', 'Ali', ''], ['Flat 2 B', 'Sara', ''], ['Page 1 of 1', 'Printed']])),
  ).toEqual([
    { line: 2, number: 'Plot 1', name: 'Ali', mobile: '' },
    { line: 3, number: 'Flat 2 B', name: 'Sara', mobile: '' },
  ]);
});

test('a line that stops short says nothing of the columns past its end', async () => {
  expect(await read(csv([HEADER, ['1', 'Ali']]))).toStrictEqual([{ line: 2, number: '1', name: 'Ali' }]);
});

const flats = [['Consumer No', 'Name', 'Address'], ['1', 'Ali', 'Noor Flats'], ['2'], ['3', 'Zia'], ['4', 'Omar']];
test.each([
  ['.xlsx', merged(workbook({ A: flats }), 'B2:B3', 'C2:D4')],
  [
    '.xls',
    xls(
      { A: flats },
      {
        merges: [
          [1, 2, 1, 1],
          [1, 3, 2, 3],
        ],
      },
    ),
  ],
])('a merged cell of an %s belongs to each of its rows', async (_, file) => {
  expect((await read(file)).map(({ name, address }) => `${name}: ${address}`)).toEqual([
    'Ali: Noor Flats',
    'Ali: Noor Flats',
    'Zia: Noor Flats',
    'Omar: ',
  ]);
});

test("a numbered emoji stays whole, and dates follow their workbook's calendar", async () => {
  const name = { xml: 't="str"><v>&#128512;&#x1F600; &amp;#128512;</v>' };
  const rows = [HEADER, [{ value: 1, format: 'd/m/yyyy' }, name]];
  const mac = rewritten(workbook({ A: rows }), (xml) => xml.replace('<sheets>', '<workbookPr date1904="1"/>$&'));
  expect(await read(mac)).toMatchObject([{ number: '2-Jan-1904', name: '😀😀 &#128512;' }]);
  expect(await read(xls({ A: [HEADER, [{ value: 45000, format: 'd/m/yyyy' }, 'Ali']] }))).toMatchObject([
    { fault: expect.stringContaining('is a date, 15-Mar-2023') },
  ]);
});

test.each([
  ['windows-1252', '44 92 53 6f 75 7a 61 20 96', 'D’Souza –'],
  ['cp1256', 'e3 cd e3 cf', 'محمد'],
])('text in %s is read once that is named', async (encoding, hex, name) => {
  const file = Buffer.concat([Buffer.from('Consumer No,Name\n1,'), Buffer.from(hex.replaceAll(' ', ''), 'hex')]);
  await expect(read(file)).rejects.toThrow('cannot be told apart');
  expect(await read(file, { encoding })).toEqual([{ line: 2, number: '1', name }]);
  for (const unicode of [utf16, csv([HEADER, ALI, SARA])]) expect(await read(unicode, { encoding })).toEqual(clean);
});

const ods = zipSync({ mimetype: [Buffer.from('application/vnd.oasis.opendocument.spreadsheet'), { level: 0 }] });
const tabs = Object.fromEntries(Array.from({ length: 600 }, (_, at) => [`S${at}`, []]));
const book = workbook({ A: [HEADER, ALI] });
test.each([
  ['nothing', '', 'No header row'],
  ['no header', csv([ALI, SARA]), 'No header row'],
  ['no number column', csv([['Sr', 'Name'], ALI], ';'), 'line 1 has no column named "Consumer No"'],
  ['two number columns', csv([['Account No', 'Customer ID', 'Name']]), '"Account No" and "Customer ID"'],
  ['an unclosed quote', csv([HEADER, ALI, ['1', '"Ali'], SARA]), 'On line 3, a cell starts with a quotation'],
  ['an unclosed quote before another', csv([HEADER, ['1', '"Ali'], ['2', '"Sara"']], ';'), 'On line 2'],
  ['an unclosed quote in a long file', csv([HEADER, ['1', '"Ali'], ...Array(9000).fill(ALI)]), 'On line 2'],
  ['an endless line', 'a'.repeat(3 * LONGEST_ROW), 'Line 1 is too long'],
  ['UTF-16 with no mark', Buffer.from(csv([HEADER, ALI]), 'utf16le'), 'Choose its encoding'],
  ['half an .xls', xls({ A: [HEADER, ALI] }).subarray(0, 700), 'damaged'],
  ['Excel 95', xls({ A: [HEADER] }, { version: 0x500 }), 'Excel 95 or older'],
  ['a password on an .xls', xls({ A: [HEADER] }, { hasPassword: true }), 'has a password'],
  ['a password on an .xlsx', container('EncryptedPackage', Buffer.alloc(99)), 'has a password'],
  ['a Word document', container('WordDocument', Buffer.alloc(99)), 'format DOC'],
  ['an .ods', ods, 'OpenDocument'],
  ['an .xlsb', rewritten(book, (text) => text.replace('workbook.xml', 'workbook.bin')), '.xlsb'],
  ['a web page', '<html><table><tr><td>Consumer No,Name', 'web page'],
  ["Excel's old XML", '<?xml version="1.0"?>\n<Workbook xmlns="urn:schemas-microsoft-com:office:spreadsheet">', '2003'],
  ['a PDF', '%PDF-1.7\n', 'format PDF'],
  ['a picture', Buffer.from('ffd8ffe000104a46494600', 'hex'), 'format JPG'],
  ['another zip', zipSync({ 'register.csv': new Uint8Array(1) }), 'zip archive'],
  ['too large an .xls', container('Workbook', Buffer.alloc(10 * 2 ** 20)), 'at most 10 MB'],
  ['too wide an .xls', xls({ A: [...Array(8000).fill([]), [...Array(255).fill(null), 1]] }), '2,000,000 cells'],
  ['too many sheets', workbook(tabs), 'at most 500 sheets'],
  ['too many headers', csv(Object.keys(tabs).map((name) => [...HEADER, name])), '500 sheets or different headers'],
  ['too many merged cells', merged(book, 'A1:A1000001'), '1,000,000 merged cells'],
  ['half a workbook', book.subarray(0, book.length / 2), 'damaged'],
  ['a text that is not there', workbook({ A: [HEADER, [1, { xml: 't="s"><v>99</v>' }]] }), 'damaged'],
  ['a text that XML cannot hold', workbook({ A: [HEADER, [1, 'A\0li']] }), 'damaged'],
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
