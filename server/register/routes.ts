import { ImportQuery, ImportReport } from '../../domain/schemas/imports';
import { needs, viewerOf } from '../core/access/callers';
import type { Routes } from '../core/api/routes';
import { importBody, withUploads } from '../core/api/uploads';
import { registerImport } from './import';

export const registerRoutes: Routes = (app, ctx) =>
  withUploads(app, (uploads) =>
    uploads.post(
      '/register/import',
      { config: needs('register.import'), schema: { querystring: ImportQuery, response: { 200: ImportReport } } },
      (call) => importBody(call, registerImport(ctx, viewerOf(call))),
    ),
  );
