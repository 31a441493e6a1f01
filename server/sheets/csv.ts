import Papa from 'papaparse';
import { badFile, chunksOf, decoded, LONGEST_ROW, type Line, type Sheet, type Source } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];

async function* linesOf(source: Source, delimiter: string): AsyncGenerator<Line[]> {
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  let line = 1;
  let rest = '';
  let endedInReturn = false;

  /** The rows before a fault come first, so that a wrong separator is known by its header and not by its faults. */
  function* parse(text: string, isLast: boolean): Generator<Line[]> {
    const { data, errors, meta } = parser.parse(text, 0, !isLast) as Papa.ParseResult<string[]>;
    const sound = Math.min(errors[0]?.row ?? Infinity, data.length);
    yield data.slice(0, sound).map((cells) => {
      const row = { line: line++, cells };
      for (const cell of cells) if (cell.includes('\n')) line += cell.split('\n').length - 1;
      return row;
    });
    rest = text.slice(meta.cursor);
    if (sound === data.length && rest.length <= LONGEST_ROW) return;
    throw badFile((say) => (sound < data.length || rest.includes('\n') ? say.openQuote(line) : say.longRow(line)));
  }

  for await (const text of decoded(chunksOf(source))) {
    if (text.includes('\0')) throw badFile((say) => say.notUtf8);
    const fresh: string = endedInReturn ? text.replace(/^\n/, '') : text;
    endedInReturn = text.endsWith('\r');
    yield* parse(rest + fresh.replace(/\r\n?/g, '\n'), false);
  }
  yield* parse(rest, true);
}

/** The file as each separator would read it. The right one is that which shows the header. */
export const csvReadings = (source: Source): Sheet[] =>
  SEPARATORS.map((name) => ({ name, lines: () => linesOf(source, name) }));

type Cell = string | number | null;

/** Rows that a spreadsheet opens with no text taken for a formula. */
export const csvRows = (rows: Cell[][]): string =>
  // The library's own pattern misses a formula that has a line break in it.
  `${Papa.unparse(rows, { quotes: (cell) => typeof cell === 'string', escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;

/** A whole file. Excel needs the mark to read it as UTF-8. */
export const csvFile = (rows: Cell[][]): string => `\ufeff${csvRows(rows)}`;
