// Gives an account of every row that has something in it.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Phrase } from '../words';
import { cellFault, plainText } from './cells';
import type { Column } from './columns';
import { isComplete, type Head } from './findHeader';
import { knownIn, type Header } from './header';
import { sheetLimits } from './limits';
import { lineOf, requireNoDoubt, type Plan } from './plan';
import { areWorded, hasDigit, hasWord, isRemark, kindInTable } from './rowKinds';
import { badFile, isFilled, rowText, type Line, type Place } from './sheet';

const TEXT_CHARACTERS = 300;

/** A column that the file or the row lacks is absent. */
export type Cells<Key extends string> = Partial<Record<Key, string>>;

export interface Row<Key extends string> extends Place {
  cells: Cells<Key>;
  /** The whole row, where it is not read by columns. */
  text?: string;
  /** It is a title, header, total or footer. */
  isPassedOver?: boolean;
  /** Why the row cannot be trusted. */
  fault?: Phrase;
  /** Why some of its optional cells cannot. */
  flaws?: Map<Key, Phrase>;
}

type Reading<Key extends string> = Omit<Row<Key>, keyof Place>;

const passedOver = ({ cells }: Line) => ({ cells: {}, text: rowText(cells, TEXT_CHARACTERS), isPassedOver: true });
const unplaced = ({ cells }: Line, fault: Phrase) => ({ cells: {}, text: rowText(cells, TEXT_CHARACTERS), fault });

/** Reads the rows that are under one header. */
function recordReader<Key extends string>({ columns, isText }: Plan<Key>, header: Header<Key>, firstLines: Line[]) {
  const layout = Array.from(header.layout, ([key, places]) => ({ key, places, column: columns[key] as Column }));
  const [keyColumn, ...others] = layout as [(typeof layout)[number], ...typeof layout];
  const required = others.filter(({ column }) => column.isRequired);
  const optional = others.filter(({ column }) => !column.isRequired);
  const named = header.labels.length;
  // Some exports end each row with a separator, and the header with none.
  let width: number | undefined;

  function isShifted(cells: string[]): boolean {
    const hasExtra = cells.length > named && cells.slice(named).some(isFilled);
    width ??= hasExtra ? named : Math.max(named, cells.length);
    return isText && (hasExtra || cells.length > width);
  }

  function recordOf({ cells, fault }: Line): Reading<Key> {
    const row: Reading<Key> = { cells: {}, fault };
    if (isShifted(cells)) row.fault ??= (say) => say.imports.row.extraCells;
    for (const { key, places, column } of layout) {
      // A line that stops short says nothing of the columns past its end.
      if (isText && !column.isRequired && (places[0] as number) >= cells.length) continue;
      const parts = places.map((place) => plainText(cells[place] ?? '', column));
      row.cells[key] = parts.filter(Boolean).join(', ');
      const flaw = parts.map((part) => cellFault(part, column)).find(Boolean);
      if (flaw && column.isRequired) row.fault ??= flaw;
      else if (flaw) (row.flaws ??= new Map()).set(key, flaw);
    }
    return row;
  }

  const keyOf = ({ cells }: Line): string => cells[keyColumn.places[0] as number]?.trim() ?? '';
  const hasWordedKeys = areWorded(firstLines.filter(({ line }) => line > lineOf(header)).map(keyOf));

  function kindOf(line: Line, rowsBefore: number) {
    const { cells } = line;
    const textOf = ({ places }: { places: number[] }): string => cells[places[0] as number]?.trim() ?? '';
    const parts = {
      cells,
      key: keyOf(line),
      required: required.map(textOf),
      optional: optional.map(textOf),
      isShort: isText && cells.length < named,
      hasWordedKeys,
    };
    return kindInTable(parts, rowsBefore);
  }

  return {
    /** A header has no number in this column, which spares most rows the search for names. */
    hasKey: (line: Line): boolean => /\d\D?\d/.test(keyOf(line)),
    /** Whether a row above the header would be a sound record under it, as when a file was sorted with its header. */
    isMisplaced(line: Line): boolean {
      const fillsRequired = required.every(({ places }) => isFilled(line.cells[places[0] as number]));
      return (
        fillsRequired &&
        hasDigit(keyOf(line)) &&
        (hasWordedKeys || !hasWord(keyOf(line))) &&
        kindOf(line, 0) === 'record'
      );
    },
    read(line: Line, rowsBefore: number): Reading<Key> {
      const kind = line.fault ? 'record' : kindOf(line, rowsBefore);
      if (kind === 'passedOver') return passedOver(line);
      const row = recordOf(line);
      if (kind === 'unclear') row.fault = (say) => say.imports.row.unclear;
      return row;
    },
  };
}

const isSameRow = (a: string[], b: string[]): boolean =>
  a.every((cell, place) => cell === (b[place] ?? '')) && b.every((cell, place) => cell === (a[place] ?? ''));

/** Reads one sheet's lines in order. `onHeader` hears of each header that rows are read by. */
function sheetReader<Key extends string>(plan: Plan<Key>, head: Head<Key>, onHeader: (header: Header<Key>) => void) {
  let { header } = head;
  let table: ReturnType<typeof recordReader<Key>> | undefined;

  function begin(next: Header<Key> | undefined): void {
    header = next;
    table = undefined;
    if (!next || !isComplete(next)) return;
    requireNoDoubt(plan, next, plan.placeOf(head.sheet, lineOf(next)));
    table = recordReader(plan, next, head.lines);
    onHeader(next);
  }
  begin(header);

  /** Files that were joined, and reports that were printed, have a header again further down. */
  function isHeader(line: Line): boolean {
    if (header?.lines.some(({ cells }) => isSameRow(cells, line.cells))) return true;
    const found = plan.readHeader([line]);
    if (knownIn(found) < 2 || line.line < (header ? lineOf(header) : 0)) return false;
    begin(found);
    return true;
  }

  return function read(line: Line, rowsBefore: number): Reading<Key> {
    if (header?.lines.some((own) => own.line === line.line)) return passedOver(line);
    if (table && header && line.line < lineOf(header))
      return table.isMisplaced(line) ? unplaced(line, (say) => say.imports.row.aboveHeader) : passedOver(line);
    if (!table?.hasKey(line) && isHeader(line)) return passedOver(line);
    if (table) return table.read(line, rowsBefore);
    if (isRemark(line.cells)) return passedOver(line);
    const above = header && lineOf(header) < line.line ? header : undefined;
    return unplaced(line, ({ imports: { row } }) =>
      above ? row.headerLacks(lineOf(above), above.lacking) : row.noHeader,
    );
  };
}

export function openTable<Key extends string>(plan: Plan<Key>) {
  /** Each different header that rows were read by. */
  const headers = new Map<string, Header<Key>>();
  let count = 0;

  function noteHeader(header: Header<Key>): void {
    headers.set(header.labels.join('\n'), header);
    if (headers.size > sheetLimits.sheets) throw badFile((say) => say.tooManySheets(sheetLimits.sheets));
  }

  /** Some dozens at a time. Throws at a fault of the file. */
  async function* rows(): AsyncGenerator<Row<Key>[]> {
    for (const head of plan.heads) {
      const read = sheetReader(plan, head, noteHeader);
      for await (const lines of head.sheet.lines()) {
        const filled = lines.filter(({ cells }) => cells.some(isFilled));
        yield filled.map((line) => Object.assign(read(line, count++), plan.placeOf(head.sheet, line.line)));
        await letOthersRun();
      }
    }
  }
  return { rows, headers: () => [...headers.values()], count: () => count };
}
