import { expect, test } from 'vitest';
import { columnsIn } from '../../server/fleet/importRows';
import { csv, readRows } from '../support/sheetRows';
import { merged, workbook } from '../support/workbook';

const ALI = { number: '1001', name: 'Ali', mobile: '03001234567' };
const fleet = { columns: columnsIn('gallons') };

test.each([
  'Acc. No.,Name of the Consumer,Mob',
  "Consumer #,Consumer's Name,Contact #",
  'CUST_ID,CUST_NAME,MOB_NO',
  'Reference Number,Name of Owner,WhatsApp',
  'Account,Name*,Registered Mobile No.',
  'کنزیومر نمبر,صارف کا نام,رابطہ نمبر',
  'كنزيومر نمبر,نام,فون',
  'Consumer No / صارف نمبر,نام (Name),Mobile / موبائل',
  '"Consumer\nNo.",Name,Mobile No. (SMS)',
])('the header %j needs no choice', async (header) => {
  expect(await readRows(`${header}\n1001,Ali,03001234567`)).toMatchObject([ALI]);
});

test('a cell phone wins over a phone, and the lines of an address are joined', async () => {
  const file =
    'Consumer No,Name,Phone No,Cell No,Address Line 1,Address Line 2\n1001,Ali,021,03001234567,House 1,Block 2';
  expect(await readRows(file)).toEqual([{ line: 2, ...ALI, address: 'House 1, Block 2' }]);
});

const twoLines = [
  ['Register', '', '', '', '', ''],
  ['Sr', 'Consumer', '', 'Contact', '', 'Address'],
  ['', 'No', 'Name', 'Landline', 'Mobile', ''],
  ['1', '1001', 'Ali', '02134567890', '03001234567', 'Lane 2'],
];
test.each([
  ['text', csv([...twoLines, ...twoLines.slice(1, 3)])],
  ['a workbook', merged(workbook({ A: twoLines }), 'A2:A3', 'B2:C2', 'D2:E2', 'F2:F3')],
])('a header of two lines is read as one, in %s', async (_, file) => {
  expect(await readRows(file)).toEqual([{ line: 4, ...ALI, address: 'Lane 2' }]);
});

test.each([
  ['Bill No,Name,Mobile', 'no column named "Consumer No". Choose from "Bill No", "Name"', ['consumer no = bill no']],
  ['K,Who,SMS', 'no column named "Consumer No" or "Name"', ['Consumer No=K', 'Name=Who', 'Mobile=SMS']],
  ['Consumer No,Name,Mobile 1,Mobile 2', '"Mobile 1" and "Mobile 2" could each be', ['Mobile=Mobile 1']],
  ['Consumer No,Name,Mobile,Name', '"Name" and "Name (column D)" could each be', ['Name=Name']],
  ['Consumer No,,Mobile', 'no column named "Name"', ['Name=Column B']],
])('the header %j is asked about, and read as chosen', async (header, question, column) => {
  const file = `Register\n${header}\n1001,Ali,03001234567`;
  await expect(readRows(file)).rejects.toThrow(question);
  expect(await readRows(file, { column })).toEqual([{ line: 3, ...ALI }]);
});

test("a header's row can be named, also far down", async () => {
  const file = csv([...Array(40).fill(['Notes']), ['Consumer No', 'Name', 'Mobile'], Object.values(ALI)]);
  await expect(readRows(file)).rejects.toThrow('No header row');
  expect(await readRows(file, { headerRow: 41 })).toEqual([{ line: 42, ...ALI }]);
});

test.each([
  [{ column: 'Mobile=Cel' }, 'no column headed "Cel"'],
  [{ column: 'Phone' }, 'is not a choice of column'],
  [{ column: ['Name=Name', 'Name=Mobile'] }, 'chosen twice'],
  [{ encoding: 'urdu' }, '"urdu" is not an encoding'],
  [{ headerRow: 2 }, 'line 2 has no column named'],
  [{ headerRow: 9 }, 'No header row'],
])('the mistaken choice %j is refused', async (choice, message) => {
  await expect(readRows('Consumer No,Name,Mobile\n1001,Ali,', choice)).rejects.toThrow(message);
});

test.each([
  ['Vehicle #,Capacity (Gln),Owner,Contact No,Name of Driver,Driver Cell', 'F'],
  ['Plate,Size,Owner,Phone,Driver,Driver Mobile No', 'F'],
  ['Plate,Size,Driver,Contact,Owner,Owner Phone', 'D'],
  ['Plate,Size,Owner,Driver,Phone,Notes', 'E'],
  ['Plate,Size,Owner,,Driver,\n,,Name,Phone,Name,Phone', 'F'],
  ['Plate,Size,Driver,Owner,Owner Phone,Notes', undefined],
])("under %j, the driver's phone is in column %s", async (header, letter) => {
  const [row] = await readRows(`${header}\nJU-1,1000,C,D,E,F`, fleet);
  expect([row.plate, row.phone]).toEqual(['JU-1', letter]);
});

test.each([
  ['Plate,Size,Owner,Phone,Driver', '"Phone" may be someone else\'s'],
  ['Plate,Size,Mobile,Contractor,Driver', '"Mobile" may be someone else\'s'],
  ['Tanker No,Reg No,Size', '"Tanker No" and "Reg No" could each be'],
])('the fleet header %j is asked about', async (header, question) => {
  await expect(readRows(header, fleet)).rejects.toThrow(question);
});
