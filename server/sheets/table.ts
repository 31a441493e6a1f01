import { setImmediate as letOthersRun } from 'node:timers/promises';
import { limits } from '../../domain/limits';
import { Refusal } from '../refusal';
import type { Phrase } from '../words';
import { cellFault, isTotal, plainText } from './cells';
import { csvReadings } from './csv';
import { headerReader, type Columns } from './header';
import { openSharedStrings } from './sharedStrings';
import { badFile, chunksOf, type Line, type Sheet, type Source } from './sheet';
import { sheetsOf } from './workbook';
import { openZip } from './zippedXml';

/** How many rows with something in them may come before the header. */
const TITLE_ROWS = 30;

export interface Row<Key extends string> {
  line: number;
  /** A column that the file lacks is absent. */
  cells: Partial<Record<Key, string>>;
  /** Why the row cannot be trusted. */
  fault?: Phrase;
}

export interface Table<Key extends string> {
  /** The wanted columns that the file has. */
  keys: Key[];
  /** The headers of the file's other columns. */
  notRead: string[];
  /** Some dozens at a time, without titles, headers, totals and empty rows. Throws at a fault of the file. */
  rows(): AsyncIterable<Row<Key>[]>;
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

async function findHeader<Key extends string>(sheets: Sheet[], columns: Columns<Key>, isWorkbook: boolean) {
  const { lacks } = headerReader(columns);
  const required = lacks([]);
  let fewest = required.length;
  let refusal = badFile((say) => say.noHeader(required));

  async function search(sheet: Sheet): Promise<Line | undefined> {
    let seen = 0;
    for await (const lines of sheet.lines()) {
      for (const row of lines.filter(({ cells }) => cells.some(isFilled))) {
        const lacking = lacks(row.cells);
        if (lacking.length === 0) return row;
        if (lacking.length < fewest)
          [fewest, refusal] = [lacking.length, badFile((say) => say.lacksColumn(row.line, lacking))];
        if (++seen > TITLE_ROWS) return undefined;
      }
      await letOthersRun();
    }
  }

  const found: { sheet: Sheet; header: Line }[] = [];
  for (const sheet of sheets) {
    const header = await search(sheet).catch((error: unknown) => {
      // A wrong separator makes faults of its own, so only the comma's is worth telling.
      if (isWorkbook || !(error instanceof Refusal)) throw error;
      if (sheet === sheets[0] && fewest === required.length) refusal = error;
    });
    if (header) found.push({ sheet, header });
  }
  if (!found[0]) throw refusal;
  if (isWorkbook && found.length > 1) throw badFile((say) => say.twoSheets(found.map(({ sheet }) => sheet.name)));
  return found[0];
}

async function tableIn<Key extends string>(sheets: Sheet[], columns: Columns<Key>, isWorkbook: boolean) {
  const { sheet, header } = await findHeader(sheets, columns, isWorkbook);
  const { lacks, layoutOf } = headerReader(columns);
  const firstLayout = layoutOf(header);
  const keys = firstLayout.map(([key]) => key);

  async function* rows(): AsyncGenerator<Row<Key>[]> {
    let layout = firstLayout;
    let named = header.cells.length;
    // Some exports end each row with a separator, and the header with none.
    let width: number | undefined;

    function read({ line, cells }: Line): Row<Key> | undefined {
      const first = cells.find((cell = '') => isFilled(cell));
      if (line <= header.line || first === undefined || isTotal(first)) return undefined;
      // A header has no number in it, which spares most rows the search for names.
      if (
        !layout.some(([key, at]) => columns[key].isCode && /^\d/.test(cells[at] ?? '')) &&
        lacks(cells).length === 0
      ) {
        [layout, named, width] = [layoutOf({ line, cells }), cells.length, undefined];
        if (layout.map(([key]) => key).join() !== keys.join()) throw badFile((say) => say.otherHeader(line));
        return undefined;
      }
      const row: Row<Key> = { line, cells: {} };
      width ??= cells.slice(named).some(isFilled) ? named : Math.max(named, cells.length);
      const isShifted =
        !isWorkbook && cells.length > named && (cells.length > width || cells.slice(named).some(isFilled));
      if (isShifted) row.fault = (say) => say.imports.row.extraCells;
      for (const [key, place] of layout) {
        const text = (row.cells[key] = plainText(cells[place] ?? '', columns[key]));
        row.fault ??= cellFault(text, columns[key]);
      }
      return row;
    }

    for await (const lines of sheet.lines()) {
      yield lines.flatMap((line) => read(line) ?? []);
      await letOthersRun();
    }
  }

  const notRead = header.cells.filter((cell, place) => isFilled(cell) && !firstLayout.some(([, at]) => at === place));
  return { keys, notRead: notRead.map((cell) => cell.trim()), rows };
}

/** Finds the table with these columns in a CSV file or a workbook. The caller has held the file to `mostBytes`. */
export async function withTable<Key extends string, Result>(
  source: Source,
  columns: Columns<Key>,
  mostBytes: number,
  use: (table: Table<Key>) => Promise<Result>,
): Promise<Result> {
  let isZip = false;
  for await (const chunk of chunksOf(source)) {
    isZip = chunk.toString('latin1', 0, 4) === 'PK\x03\x04';
    break;
  }
  if (!isZip) return use(await tableIn(csvReadings(source), columns, false));
  const zip = await openZip(source, mostBytes * limits.unpackFactor);
  const shared = openSharedStrings();
  try {
    return await use(await tableIn(await sheetsOf(zip, shared), columns, true));
  } finally {
    shared.close();
    zip.close();
  }
}
