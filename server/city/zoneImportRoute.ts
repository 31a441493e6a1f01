import { limits } from '../../domain/limits';
import { ZoneImport, ZoneImportInput, ZoneImportQuery } from '../../domain/schemas/zones';
import { needs, viewerOf } from '../core/access/callers';
import type { Routes } from '../core/api/routes';
import { validatorCompiler } from '../http/errors';
import { tooLarge } from '../refusal';

/** The body's schema is for JSON alone. A file's own bytes are checked by reading them. */
const unlessBytes: typeof validatorCompiler = (part) => {
  const validate = validatorCompiler(part);
  return (input: unknown) => (Buffer.isBuffer(input) ? { value: input } : validate(input));
};

/** `app` is a scope of its own, since this changes how bodies are read. */
export const addImportRoute: Routes = (app, ctx) => {
  app.setValidatorCompiler(unlessBytes);
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_call, body, done) => done(null, body));
  app.post(
    '/zones/import',
    {
      config: needs('city.edit'),
      // As a JSON string, a file's quotes and line ends take two bytes each.
      bodyLimit: 2 * limits.zoneFileBytes,
      schema: {
        description:
          'With any content type but application/json, the body is the bytes of a GeoJSON, KML, KMZ or zipped Shapefile.',
        querystring: ZoneImportQuery,
        body: ZoneImportInput,
        response: { 200: ZoneImport },
      },
    },
    async (call) => {
      const body = call.body as ZoneImportInput | Buffer;
      const { text: content, zoneName = call.query.zoneName } = Buffer.isBuffer(body) ? { text: body } : body;
      if (Buffer.byteLength(content) > limits.zoneFileBytes) throw tooLarge(limits.zoneFileBytes);
      // The readers are loaded at the first upload, since most days have none.
      const { importZones } = await import('./zoneFile/import');
      return importZones(ctx, viewerOf(call), content, { ...call.query, zoneName });
    },
  );
};
