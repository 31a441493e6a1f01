// What hucre leaves out of an .xls: which sheets are hidden, the formats of numbers, and where formulas are.
// The records are those of Microsoft's [MS-XLS], section 2.4.
import CFB from 'cfb';
import { sheetLimits } from './limits';
import { plainNumber, showing, type ShowNumber } from './numberFormats';
import { badFile } from './sheet';

const ids = {
  formula: 0x06,
  date1904: 0x22,
  password: 0x2f,
  sheet: 0x85,
  numbers: 0xbd,
  style: 0xe0,
  sharedText: 0xfd,
  number: 0x203,
  text: 0x204,
  flagOrError: 0x205,
  shortNumber: 0x27e,
  format: 0x41e,
  start: 0x809,
};
const CELLS = [ids.formula, ids.numbers, ids.sharedText, ids.number, ids.text, ids.flagOrError, ids.shortNumber];
const EXCEL_97 = 0x600;
const COLUMNS = 256;

export const cellKey = (row: number, column: number): number => row * COLUMNS + column;

export interface SheetRecords {
  isVisible: boolean;
  /** By `cellKey`, where the format adds something to the number. */
  formats: Map<number, ShowNumber>;
  /** The `cellKey` of each formula whose result is text. */
  textFormulas: Set<number>;
  rows: number;
  columns: number;
}

function* recordsOf(stream: Buffer): Generator<{ id: number; at: number; data: Buffer }> {
  // Zeros pad the stream's end.
  for (let at = 0; at + 4 <= stream.length && stream.readUInt32LE(at) !== 0;) {
    const end = at + 4 + stream.readUInt16LE(at + 2);
    yield { id: stream.readUInt16LE(at), at, data: stream.subarray(at + 4, end) };
    at = end;
  }
}

function workbookStream(file: Buffer): Buffer {
  const container = CFB.parse(file);
  if (CFB.find(container, 'EncryptedPackage')) throw badFile((say) => say.hasPassword);
  const entry = CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book');
  if (!entry) throw badFile((say) => say.otherFormat(CFB.find(container, 'WordDocument') ? 'doc' : 'cfb'));
  return Buffer.from(entry.content);
}

function noteCell(sheet: SheetRecords, id: number, data: Buffer, styles: ShowNumber[]): void {
  const row = data.readUInt16LE(0);
  const first = data.readUInt16LE(2);
  // A run of numbers has six bytes for each, of which the first two are its style.
  const count = id === ids.numbers ? (data.length - 6) / 6 : 1;
  for (let at = 0; at < count; at++) {
    const show = styles[data.readUInt16LE(4 + 6 * at)] ?? plainNumber;
    if (show !== plainNumber) sheet.formats.set(cellKey(row, first + at), show);
  }
  if (id === ids.formula && data[6] === 0 && data.readUInt16LE(12) === 0xffff)
    sheet.textFormulas.add(cellKey(row, first));
  sheet.rows = Math.max(sheet.rows, row + 1);
  sheet.columns = Math.max(sheet.columns, first + count);
}

/** One for each sheet, in the order of their tabs. It refuses a file that would be too large once read. */
export function readSheetRecords(file: Buffer): SheetRecords[] {
  const byStart = new Map<number, SheetRecords>();
  const patterns = new Map<number, string>();
  const styles: ShowNumber[] = [];
  let is1904 = false;
  let sheet: SheetRecords | undefined;

  for (const { id, at, data } of recordsOf(workbookStream(file))) {
    if (at === 0 && (id !== ids.start || data.readUInt16LE(0) !== EXCEL_97))
      throw badFile((say) => say.otherFormat('xls95'));
    if (id === ids.password) throw badFile((say) => say.hasPassword);
    if (id === ids.date1904) is1904 = data[0] === 1;
    if (id === ids.format) patterns.set(data.readUInt16LE(0), data.toString(data[4] ? 'utf16le' : 'latin1', 5));
    if (id === ids.style) styles.push(showing(data.readUInt16LE(2), patterns.get(data.readUInt16LE(2)), is1904));
    if (id === ids.sheet) {
      if (byStart.has(data.readUInt32LE(0))) throw badFile((say) => say.notWorkbook);
      if (byStart.size === sheetLimits.sheets) throw badFile((say) => say.tooManySheets(sheetLimits.sheets));
      const isVisible = (data.readUInt8(4) & 3) === 0;
      byStart.set(data.readUInt32LE(0), {
        isVisible,
        formats: new Map(),
        textFormulas: new Set(),
        rows: 0,
        columns: 0,
      });
    }
    // A chart inside a sheet has a start of its own, and its records are no cells.
    if (id === ids.start) sheet = byStart.get(at);
    if (sheet && CELLS.includes(id)) noteCell(sheet, id, data, styles);
  }
  const sheets = [...byStart.values()];
  if (sheets.reduce((cells, { rows, columns }) => cells + rows * columns, 0) > sheetLimits.xlsCells)
    throw badFile((say) => say.tooManyCells(sheetLimits.xlsCells));
  return sheets;
}
