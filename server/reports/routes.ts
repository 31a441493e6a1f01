import { Report, ReportQuery, type ReportRow } from '../../domain/schemas/report';
import { needs, viewerOf } from '../core/access/callers';
import type { Routes } from '../core/api/routes';
import { csvFile } from '../sheets/csv';
import { en } from '../words';
import { readReport } from './summary';

function asCsv({ items, total }: Report, by: NonNullable<ReportQuery['by']>, currency: string): string {
  const { groups, figures, ...words } = en.staff.report;
  const shown = Object.entries(figures(currency)).filter(([name]) => name in total) as [keyof ReportRow, string][];
  const rows = [...items, { ...total, name: words.total }];
  return csvFile([
    [groups[by], ...shown.map(([, title]) => title)],
    ...rows.map((row) => [row.name, ...shown.map(([name]) => row[name] ?? null)]),
  ]);
}

export const reportRoutes: Routes = (app, ctx) => {
  app.get(
    '/reports/summary',
    { config: needs('reports.read'), schema: { querystring: ReportQuery, response: { 200: Report } } },
    async (call, reply) => {
      const { from, to, by = 'day', format } = call.query;
      const report = await readReport(ctx, viewerOf(call), call.query);
      if (format !== 'csv') return report;
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="trips-by-${by}-${from}-to-${to}.csv"`)
        .send(asCsv(report, by, ctx.city.currency) as never);
    },
  );
};
