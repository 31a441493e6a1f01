import type { FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';

/** Sends a file, named by these words. The route's schema describes only its JSON, hence the `never`. */
export function sendCsv(reply: FastifyReply, words: (string | undefined)[], file: string | Readable): FastifyReply {
  const name = words
    .filter(Boolean)
    .join('-')
    .replace(/[^\w-]/g, '_');
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(file as never);
}

type Cell = string | number | null;

/** A spreadsheet would take these for numbers, and drop their leading zeros or show 1.2E+11. */
const LIKE_A_NUMBER = /^(?:0\d|\d{12}|\d+E\d+$)/i;

/** The mark keeps such text as it is. */
export const withTextKept = (row: Cell[]): Cell[] =>
  row.map((cell) => (typeof cell === 'string' && LIKE_A_NUMBER.test(cell) ? `'${cell}` : cell));
