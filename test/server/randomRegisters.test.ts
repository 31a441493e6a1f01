import fc from 'fast-check';
import { expect, test } from 'vitest';
import { workbook } from '../support/workbook';
import { startWorld } from '../support/world';
import { xls } from '../support/xls';

const { array, boolean, constantFrom: oneOf, integer, record } = fc;
const KEYS = ['number', 'name', 'mobile', 'address', 'arrears'];
/** What is typed for an optional cell that cannot be read. */
const BAD = ['"', '????', '#N/A'];

const customer = record({
  prefix: oneOf('', '00', 'KW'),
  name: oneOf('Ali Khan', 'محمد اسلم', 'Total Parco', 'D’Souza; Anil', 'Khan, "Bhai"', 'Page Motors', 'Name'),
  mobile: oneOf('0300-#', '+92300#', '300#', '0300 # (son)', '', ...BAD),
  address: oneOf(
    'House 1, Block 2',
    'Flat 3\nGulshan',
    '"Noor" Flats',
    'A|B\tC;D',
    'Total Pump',
    'Pipe 12"',
    '',
    ...BAD,
  ),
});
const part = record({
  titles: fc.subarray([['Water Board'], [], ['Consumers of Zone 4, January 2027'], ['Printed', '5 Jan 2027']]),
  order: fc.shuffledSubarray(KEYS, { minLength: KEYS.length }),
  header: record({
    number: oneOf('Consumer No', 'A/C #', 'کنزیومر نمبر'),
    name: oneOf('Name', 'CUSTOMER_NAME'),
    mobile: oneOf('Mobile', 'Cell No.'),
    address: oneOf('Address', 'پتہ'),
    arrears: oneOf('Arrears'),
  }),
  hasHeader: oneOf(true, true, true, false),
  customers: array(customer, { minLength: 1, maxLength: 6 }),
  footers: fc.subarray([[], ['Total', '1'], ['Page 1 of 2'], ['Printed by Asif']]),
});
const register = record({
  parts: array(part, { minLength: 1, maxLength: 3 }),
  format: oneOf('utf8', 'utf8 with a mark', 'utf16le', 'xlsx', 'xls'),
  separator: oneOf(',', ';', '\t', '|'),
  end: oneOf('\n', '\r\n', '\r'),
  quotesAll: boolean(),
  firstNumber: integer({ min: 1000, max: 9_000_000 }),
});

function fileOf(sheets, { format, separator, end, quotesAll }) {
  if (format.startsWith('xls')) return (format === 'xls' ? xls : workbook)({ ...sheets });
  // A ditto mark is left bare, but not by a program that knows to quote a line break.
  const needsQuotes = (cell, row) =>
    cell.includes(separator) || /["\n]/.test(cell === '"' ? row.join().replaceAll('"', '') : cell);
  const quoted = (cell, _, row) => (quotesAll || needsQuotes(cell, row) ? `"${cell.replaceAll('"', '""')}"` : cell);
  const text = sheets.flat().map((cells) => cells.map(quoted).join(separator));
  return Buffer.from((format === 'utf8' ? '' : '\ufeff') + text.join(end), format === 'utf16le' ? format : 'utf8');
}

test('every customer of a random register, in a random form, comes out right or is listed', async () => {
  const world = await startWorld();
  const admin = await world.admin();

  async function check(form) {
    const wanted = [];
    const sheets = form.parts.map(({ titles, order, header, hasHeader, customers, footers }, index) => {
      const isBare = !hasHeader && index > 0 && form.format.startsWith('xls');
      const rows = customers.map(({ prefix, name, mobile, address }) => {
        const digits = 1_000_000 + wanted.length;
        const number = `${prefix}${form.firstNumber + wanted.length}`;
        const right = {
          number,
          name,
          mobile: mobile.endsWith('#') || mobile.includes('son') ? `+92300${digits}` : null,
          address: BAD.includes(address) ? null : address || null,
        };
        wanted.push({ right, isBare, isListed: isBare || BAD.includes(mobile) || BAD.includes(address) });
        const typed = { number, name, mobile: mobile.replace(/#(?!N)/, digits), address, arrears: '1,250' };
        return order.map((key) => typed[key]);
      });
      return isBare ? rows : [...titles, order.map((key) => header[key]), ...rows, ...footers];
    });

    await world.ctx.transact((trx) => trx.deleteFrom('register').execute());
    const report = await admin.ok('POST', '/register/import', fileOf(sheets, form));
    const stored = (await world.rows('register')).map(({ number, name, mobile, address }) => ({
      number,
      name,
      mobile,
      address,
    }));
    const byNumber = (a, b) => a.number.localeCompare(b.number);
    expect(stored.sort(byNumber)).toEqual(wanted.flatMap(({ right, isBare }) => (isBare ? [] : right)).sort(byNumber));
    for (const { right, isListed } of wanted)
      expect(RegExp(`[" ]${right.number}[" ]`).test(report.skippedCsv)).toBe(isListed);
    const rows = sheets.flat().filter((cells) => cells.length > 0).length;
    expect([report.rows, report.added + report.skipped + report.passedOver]).toEqual([rows, rows]);
  }
  await fc.assert(fc.asyncProperty(register, check), { seed: 20, numRuns: 200 });
});
