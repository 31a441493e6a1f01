import Papa from 'papaparse';

type Cell = string | number | null;

/** Rows that a spreadsheet opens with no text taken for a formula. */
export const csvRows = (rows: Cell[][]): string =>
  // The library's own pattern misses a formula that has a line break in it.
  `${Papa.unparse(rows, { quotes: (cell) => typeof cell === 'string', escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;

/** A whole file. Excel needs the mark to read it as UTF-8. */
export const csvFile = (rows: Cell[][]): string => `\ufeff${csvRows(rows)}`;
