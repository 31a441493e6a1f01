import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Refusal } from '../refusal';
import { knownIn, type Header, type ReadHeader } from './header';
import { sheetLimits } from './limits';
import { isFilled, type Line, type Sheet } from './sheet';

/** The top of a sheet. */
export interface Head<Key extends string> {
  sheet: Sheet;
  lines: Line[];
  /** The first that names every required column, or else the likeliest. */
  header?: Header<Key>;
  /** The fault of the file at which the search ended. */
  fault?: Refusal;
}

const filledIn = ({ cells }: Line): number => cells.filter(isFilled).length;
const hasNumber = ({ cells }: Line): boolean => cells.some((cell) => /^\s*\d|\d{3}/.test(cell));
export const isComplete = (header: Header<string> | undefined): boolean => header?.lacking.length === 0;

/** Higher for a likelier header. */
export function scoreOf(header: Header<string> | undefined): number {
  if (!header) return 0;
  return (isComplete(header) ? 1e9 : 0) + knownIn(header) * 1e5 + filledIn(header.lines[0] as Line);
}

/** The second line of a header has no data, and leaves alone the columns that the first has named in full. */
function isSecondLine(upper: Line, lower: Line): boolean {
  const isLeftAlone = (cell: string, place: number): boolean =>
    isFilled(cell) && (!isFilled(lower.cells[place]) || lower.cells[place] === cell);
  const addsName = lower.cells.some((cell, place) => isFilled(cell) && cell !== upper.cells[place]);
  return filledIn(upper) > 1 && !hasNumber(lower) && addsName && upper.cells.some(isLeftAlone);
}

function headerAt<Key extends string>(upper: Line, lower: Line | undefined, read: ReadHeader<Key>): Header<Key> {
  const single = read([upper]);
  if (lower?.line !== upper.line + 1 || !isSecondLine(upper, lower)) return single;
  const double = read([upper, lower]);
  const alone = read([lower]);
  // A whole header under a title is not its second line, and nor is a row that names no column.
  const isUnderTitle = isComplete(alone) && knownIn(single) === 0;
  const addsColumn = knownIn(alone) > 0 || knownIn(double) > knownIn(single);
  return addsColumn && !isUnderTitle && knownIn(double) >= knownIn(single) ? double : single;
}

function headerAmong<Key extends string>(lines: Line[], read: ReadHeader<Key>, named?: number) {
  let likeliest: Header<Key> | undefined;
  for (const [at, line] of lines.entries()) {
    if (named === undefined ? at > sheetLimits.titleRows : line.line !== named) continue;
    const header = headerAt(line, lines[at + 1], read);
    if (isComplete(header) || named !== undefined) return header;
    const isLikely = knownIn(header) > 1 || (!hasNumber(line) && (knownIn(header) > 0 || filledIn(line) > 1));
    if (isLikely && scoreOf(header) > scoreOf(likeliest)) likeliest = header;
  }
  return likeliest;
}

/** Looks for a sheet's header in its first rows, or on the line `named`. */
export async function headOf<Key extends string>(sheet: Sheet, read: ReadHeader<Key>, named?: number) {
  const head: Head<Key> = { sheet, lines: [] };
  // Beyond the titles and the header, for its second line and for an example.
  const wanted = sheetLimits.titleRows + 3;
  const isNearNamed = ({ line }: Line): boolean => named !== undefined && line >= named && line < named + 3;
  try {
    for await (const lines of sheet.lines()) {
      for (const line of lines)
        if (filledIn(line) > 0 && (head.lines.length < wanted || isNearNamed(line))) head.lines.push(line);
      if (head.lines.length >= wanted && (lines.at(-1)?.line ?? 0) > (named ?? 0) + 1) break;
      await letOthersRun();
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    head.fault = error;
  }
  head.header = headerAmong(head.lines, read, named);
  return head;
}

/** As the line that the user named may be the header of some sheets only, the others are searched after all. */
export function searchOthers<Key extends string>(heads: Head<Key>[], read: ReadHeader<Key>): void {
  if (!heads.some(({ header }) => isComplete(header))) return;
  for (const head of heads) if (!isComplete(head.header)) head.header = headerAmong(head.lines, read);
}
