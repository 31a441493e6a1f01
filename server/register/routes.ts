import { ImportQuery, ImportReport } from '../../domain/schemas/imports';
import { adminOnly as config, viewerOf } from '../core/access';
import type { Routes } from '../core/routes';
import { fileOf, withUploads } from '../core/uploads';
import { importUpload } from '../sheets/upload';
import { registerImport } from './import';

export const registerRoutes: Routes = (app, ctx) =>
  withUploads(app, (uploads) =>
    uploads.post(
      '/register/import',
      { config, schema: { querystring: ImportQuery, response: { 200: ImportReport } } },
      (call) => importUpload(fileOf(call), registerImport(ctx, viewerOf(call)), call.query.dryRun),
    ),
  );
