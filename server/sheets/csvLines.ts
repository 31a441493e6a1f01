// Papa reads what is quoted by the book. Offices also type ditto marks and quoted words, which would swallow the rows
// that follow, so it is handed one record at a time.
import Papa from 'papaparse';
import { sheetLimits } from './limits';
import { badFile, chunksOf, type Line, type Sheet, type Source } from './sheet';
import { decoded } from './text';

const SEPARATORS = [',', ';', '\t', '|'];
const DITTO = '"';

/** One row's cells, and how many lines of the file they take. */
type Taken = { cells: string[]; count: number };

function recordReader(separator: string) {
  const parser = new Papa.Parser({ delimiter: separator, newline: '\n' });
  const end = `(?=[${separator}]|$)`;
  const typedCell = new RegExp(`(?:^|[${separator}])(?:(?!"${end})"((?:[^"]|"")*)"${end}|([^${separator}]*))`, 'g');
  let widthBefore = 0;

  function parse(text: string): { cells: string[]; error?: string } {
    const { data, errors } = parser.parse(text, 0, false) as Papa.ParseResult<string[]>;
    return { cells: data[0] ?? [], error: errors[0]?.code };
  }

  /** A line by itself, where a quotation mark that encloses no whole cell is part of the text. */
  function asTyped(line: string): string[] {
    // A first cell that is empty would otherwise match with no width, and the search would step over its separator.
    const matches = Array.from(`x${separator}${line}`.matchAll(typedCell)).slice(1);
    return matches.map(([, quoted, bare = '']) => quoted?.replaceAll('""', '"') ?? bare);
  }

  /** Two ditto marks on one line look like the quotes of a cell that holds the separators between them. */
  const hasDittoPair = (cells: string[]): boolean =>
    cells.length < widthBefore && cells.some((cell) => cell.startsWith(separator) && cell.endsWith(separator));

  /** The record that a quotation mark opens at a line, unless it is never closed. */
  function spanning(lines: string[], start: number): Taken | 'unclosed' | 'unfinished' {
    let text = lines[start] as string;
    for (let at = start + 1; at < lines.length; at++) {
      text += `\n${lines[at]}`;
      if (text.length > sheetLimits.rowCharacters) return 'unclosed';
      if (!lines[at]?.includes('"')) continue;
      const { cells, error } = parse(text);
      if (!error) return { cells, count: at - start + 1 };
      if (error !== 'MissingQuotes') return 'unclosed';
    }
    return 'unfinished';
  }

  function take(lines: string[], start: number, isLast: boolean): Taken | 'unclosed' | 'unfinished' {
    const line = lines[start] as string;
    if (!line.includes('"')) return { cells: line.split(separator), count: 1 };
    const { cells, error } = parse(line);
    if (!error) return { cells: hasDittoPair(cells) ? asTyped(line) : cells, count: 1 };

    const alone = { cells: asTyped(line), count: 1 };
    const isLeftOpen = alone.cells.some((cell) => /^"[^"]+$/.test(cell));
    if (error !== 'MissingQuotes') return isLeftOpen ? 'unclosed' : alone;
    const record = spanning(lines, start);
    if (record === 'unfinished' && !isLast) return record;
    if (typeof record === 'string') return isLeftOpen ? 'unclosed' : alone;
    const closing = asTyped(lines[start + record.count - 1] as string);
    const areDittos = !isLeftOpen && closing.length === alone.cells.length && closing.includes(DITTO);
    return areDittos ? alone : record;
  }

  return (lines: string[], start: number, isLast: boolean) => {
    const taken = take(lines, start, isLast);
    if (typeof taken !== 'string' && taken.cells.length > 1) widthBefore = Math.max(widthBefore, taken.cells.length);
    return taken;
  };
}

const shapeOf = (cell = ''): string => cell.replace(/\d+/g, '0');

/** Whether the lines of one record look like rows of their own: each as wide, with a like number in the same place. */
function areLikeRows([first = [], ...others]: string[][], width: number): boolean {
  const isLikeFirst = (other: string[]): boolean =>
    first.some((cell, at) => /\d{3}/.test(cell) && shapeOf(cell) === shapeOf(other[at]));
  return first.length >= width && others.some((other) => other.length >= width && isLikeFirst(other));
}

async function* linesOf(source: Source, separator: string, encoding: string | undefined): AsyncGenerator<Line[]> {
  const takeRecord = recordReader(separator);
  let next = 1;
  let rest = '';
  let endedInReturn = false;

  function rowOf({ cells, count }: Taken, texts: string[], start: number): Line {
    const row: Line = { line: next, cells };
    next += count;
    const spanned = count > 1 ? texts.slice(start, start + count).map((text) => text.split(separator)) : [];
    if (areLikeRows(spanned, cells.length)) row.fault = (say) => say.imports.row.swallows(row.line + count - 1);
    return row;
  }

  /** The rows before a fault come first, so that a wrong separator is known by its header and not by its faults. */
  function* parse(text: string, isLast: boolean): Generator<Line[]> {
    const texts = text.split('\n');
    const unended = isLast ? [] : texts.splice(-1);
    const rows: Line[] = [];
    let isUnclosed = false;
    let at = 0;
    while (at < texts.length) {
      const taken = takeRecord(texts, at, isLast);
      isUnclosed = taken === 'unclosed';
      if (typeof taken === 'string') break;
      rows.push(rowOf(taken, texts, at));
      at += taken.count;
    }
    yield rows;
    if (isUnclosed) throw badFile((say) => say.openQuote(next));
    if (unended.some(({ length }) => length > sheetLimits.rowCharacters))
      throw badFile((say) => say.longRow(next + texts.length - at));
    rest = [...texts.slice(at), ...unended].join('\n');
  }

  for await (const text of decoded(chunksOf(source), encoding)) {
    const fresh: string = endedInReturn ? text.replace(/^\n/, '') : text;
    endedInReturn = text.endsWith('\r');
    yield* parse(rest + fresh.replace(/\r\n?/g, '\n'), false);
  }
  yield* parse(rest, true);
}

/** The file as each separator would read it. The right one is that which shows the header. */
export const csvReadings = (source: Source, encoding: string | undefined): Sheet[] =>
  SEPARATORS.map((name) => ({ name, lines: () => linesOf(source, name, encoding) }));
