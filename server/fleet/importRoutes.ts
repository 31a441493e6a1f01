import { HydrantQuery } from '../../domain/schemas/common';
import { ImportQuery, ImportReport } from '../../domain/schemas/imports';
import { needs, viewerOf } from '../core/access/callers';
import type { Routes } from '../core/api/routes';
import { importBody, withUploads } from '../core/api/uploads';
import { fleetImport } from './import';

export const fleetImportRoutes: Routes = (app, ctx) =>
  withUploads(app, (uploads) =>
    uploads.post(
      '/fleet/import',
      {
        config: needs('fleet.edit'),
        schema: { querystring: ImportQuery.extend(HydrantQuery.shape), response: { 200: ImportReport } },
      },
      async (call) => importBody(call, fleetImport(ctx, viewerOf(call), call.query.hydrantId)),
    ),
  );
