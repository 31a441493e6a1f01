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

/** A spreadsheet would read this as a number, and drop its leading zeros or its last digits. The mark keeps it text. */
export const asText = (code: string | null | undefined): string | null =>
  code?.replace(/^(?=0\d|\d{16}|\d+E\d+$)/, "'") ?? null;
