import { limits } from '../../domain/limits';
import type { ImportReport } from '../../domain/schemas/imports';
import type { Importer } from '../sheets/importer';
import type { Api } from './routes';

/** Adds routes whose body is a file's own bytes, whatever type the sender calls them. */
export function withUploads(app: Api, addRoutes: (uploads: Api) => void): void {
  void app.register(async (uploads: Api) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_call, body, done) => done(null, body));
    uploads.addHook('onRoute', (route) => {
      route.bodyLimit = limits.uploadBytes;
      route.schema = { ...route.schema, description: 'The body is the bytes of a CSV or .xlsx file.' };
    });
    addRoutes(uploads);
  });
}

/** The readers of files are loaded at the first upload, since most days have none. */
export async function importBody<Key extends string>(
  { body, query }: { body: unknown; query: { dryRun: boolean } },
  importer: Importer<Key>,
): Promise<ImportReport> {
  const { importUpload } = await import('../sheets/upload');
  return importUpload((body as Buffer | undefined) ?? Buffer.alloc(0), importer, query.dryRun);
}
