import type { FastifyReply, FastifyRequest } from 'fastify';
import { finished } from 'node:stream';
import PQueue from 'p-queue';
import { limits } from '../../../domain/limits';
import type { ImportQuery, ImportReport } from '../../../domain/schemas/imports';
import { SECOND } from '../../../domain/time';
import { waitRefusal } from '../../refusal';
import type { Importer } from '../../sheets/importer';
import type { Api } from './routes';

const RETRY_AFTER = 10 * SECOND;

/** The uploads that are in this process's memory. */
const held = new Map<FastifyRequest, 'arriving' | 'arrived'>();

/** They are worked on one at a time, which bounds the memory, and lets a file that was sent twice find itself unchanged. */
const turns = new PQueue({ concurrency: 1 });

async function takePlace(call: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (held.size >= limits.uploads) throw waitRefusal('rate_limited', (say) => say.bounds.tooManyUploads, RETRY_AFTER);
  held.set(call, 'arriving');
  // Work goes on when its sender has gone, so then the place is freed by the handler.
  finished(reply.raw, () => held.get(call) === 'arriving' && held.delete(call));
}

/** To close a connection on a sender who is still sending would lose them the answer, so the rest is thrown away. */
async function discardUnread(call: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (call.raw.complete) return;
  reply.removeHeader('connection');
  // Node does that after the answer, but only on a connection that stays open.
  if (!reply.raw.shouldKeepAlive) await new Promise((resolve) => finished(call.raw.resume(), resolve));
}

/** Adds routes that take a file. They share a few places, and a call that finds none is refused before it is read. */
export function withUploadLimit(app: Api, addRoutes: (uploads: Api) => void): void {
  void app.register(async (uploads: Api) => {
    uploads.addHook('onRequest', takePlace);
    uploads.addHook('onSend', discardUnread);
    uploads.addHook('onRoute', (route) => {
      const { handler } = route;
      route.handler = async function (call, reply) {
        held.set(call, 'arrived');
        try {
          return await turns.add(async () => handler.call(this, call, reply));
        } finally {
          held.delete(call);
        }
      };
    });
    addRoutes(uploads);
  });
}

/** Adds routes whose body is a file's own bytes, whatever type the sender calls them. */
export function withUploads(app: Api, addRoutes: (uploads: Api) => void): void {
  withUploadLimit(app, (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_call, body, done) => done(null, body));
    uploads.addHook('onRoute', (route) => {
      route.bodyLimit = limits.uploadBytes;
      route.schema = { ...route.schema, description: 'The body is the bytes of a CSV, .xlsx or .xls file.' };
    });
    addRoutes(uploads);
  });
}

/** The readers of files are loaded at the first upload, since most days have none. */
export async function importBody<Key extends string>(
  { body, query }: { body: unknown; query: ImportQuery },
  importer: Importer<Key>,
): Promise<ImportReport> {
  const { importUpload } = await import('../../sheets/upload');
  return importUpload((body as Buffer | undefined) ?? Buffer.alloc(0), importer, query);
}
