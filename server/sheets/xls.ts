import { readXls } from 'hucre/xlsx';
import { readFile, stat } from 'node:fs/promises';
import { Refusal } from '../refusal';
import { sheetLimits } from './limits';
import { mergedCells } from './merges';
import { dateText, plainNumber } from './numberFormats';
import { badFile, NO_RESULT, type Line, type Sheet, type Source } from './sheet';
import { cellKey, readSheetRecords, type SheetRecords } from './xlsRecords';

type Grid = Awaited<ReturnType<typeof readXls>>['sheets'][number];

const LINES_AT_A_TIME = 50;

function textOf(value: unknown, key: number, { formats, textFormulas }: SheetRecords): string {
  if (value instanceof Date) return dateText(value);
  if (typeof value === 'number') return (formats.get(key) ?? plainNumber)(value);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  // The library misses the result of the first in a run of copied formulas.
  return (value as string | null | undefined) ?? (textFormulas.has(key) ? NO_RESULT : '');
}

async function* linesOf(grid: Grid, records: SheetRecords): AsyncGenerator<Line[]> {
  const merges = mergedCells();
  for (const { startCol, startRow, endRow } of grid.merges ?? [])
    merges.add({ column: startCol, from: startRow + 1, to: endRow + 1 });
  const fillMerged = merges.filler();
  const lines: Line[] = [];
  for (let row = 0; row < records.rows; row++) {
    const cells = Array.from({ length: records.columns }, (_, column) =>
      textOf(grid.rows[row]?.[column], cellKey(row, column), records),
    );
    if (cells.join('').length > sheetLimits.rowCharacters) throw badFile((say) => say.longRow(row + 1));
    if (cells.some(Boolean)) lines.push(fillMerged({ line: row + 1, cells }));
    if (lines.length === LINES_AT_A_TIME) yield lines.splice(0);
  }
  yield lines;
}

/** The sheets of an Excel 97-2003 workbook that are not hidden. */
export async function xlsSheets(source: Source): Promise<Sheet[]> {
  const size = typeof source === 'string' ? (await stat(source)).size : source.length;
  if (size > sheetLimits.xlsBytes) throw badFile((say) => say.xlsTooLarge(sheetLimits.xlsBytes));
  const file = typeof source === 'string' ? await readFile(source) : source;
  try {
    const all = readSheetRecords(file);
    const { sheets } = await readXls(file);
    return sheets.flatMap((grid, at) => {
      const records = all[at] as SheetRecords;
      return records.isVisible ? [{ name: grid.name, lines: () => linesOf(grid, records) }] : [];
    });
  } catch (error) {
    throw error instanceof Refusal ? error : badFile((say) => say.notWorkbook);
  }
}
