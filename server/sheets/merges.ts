import { sheetLimits } from './limits';
import { badFile, type Line } from './sheet';

/** The first column of a merged range, and its first and last lines. */
export interface Merge {
  column: number;
  from: number;
  to: number;
}

/** Gathers a sheet's merges that span rows. A workbook keeps such a cell's text in its first row alone. */
export function mergedCells() {
  const merges: Merge[] = [];
  let covered = 0;

  function add(merge: Merge): void {
    if (merge.to <= merge.from) return;
    covered += merge.to - merge.from + 1;
    if (covered > sheetLimits.mergedCells) throw badFile((say) => say.tooManyMerges(sheetLimits.mergedCells));
    merges.push(merge);
  }

  /** Gives each line, as they come in order, the texts that it shares with the lines above. */
  function filler(): (line: Line) => Line {
    const waiting = merges.toSorted((a, b) => b.from - a.from);
    const open = new Map<number, { text: string; to: number }>();
    return (row) => {
      for (const [column, { text, to }] of open) {
        if (to < row.line) open.delete(column);
        else row.cells[column] ||= text;
      }
      while ((waiting.at(-1)?.from ?? Infinity) <= row.line) {
        const { column, from, to } = waiting.pop() as Merge;
        const text = row.cells[column];
        if (from === row.line && text) open.set(column, { text, to });
      }
      return row;
    };
  }
  return { add, filler };
}

export type MergedCells = ReturnType<typeof mergedCells>;
