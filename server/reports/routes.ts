import { Report, ReportQuery } from '../../domain/schemas/report';
import { staffOrAdmin as config, viewerOf } from '../core/access';
import type { Routes } from '../core/routes';
import { readReport } from './summary';

export const reportRoutes: Routes = (app, ctx) => {
  app.get('/reports/summary', { config, schema: { querystring: ReportQuery, response: { 200: Report } } }, (call) =>
    readReport(ctx, viewerOf(call), call.query),
  );
};
