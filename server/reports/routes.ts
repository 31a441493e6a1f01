import { Readable } from 'node:stream';
import * as z from 'zod';
import { figureTitles, groupTitles } from '../../domain/reportWords';
import { IdParams, pageOf, rankedPageOf } from '../../domain/schemas/common';
import { Flag, FlagQuery, ReviewInput } from '../../domain/schemas/flags';
import {
  ComplaintCount,
  ComplaintCountQuery,
  Evidence,
  Period,
  Report,
  ReportQuery,
  TripInFigure,
  TripQuery,
  type Grouping,
  type ReportRow,
} from '../../domain/schemas/report';
import { scopeOf } from '../core/access/actors';
import { needs, viewerOf } from '../core/access/callers';
import { sendCsv, withTextKept } from '../core/api/csvAnswer';
import { whole, type Routes } from '../core/api/routes';
import { hydrantRef, type City } from '../core/loadedCity/city';
import { csvFile } from '../sheets/csv';
import { en } from '../words';
import { countComplaints } from './complaintCounts';
import { listFlags, reviewFlag } from './flagList';
import { readReport } from './summary';
import { listTrips, readEvidence } from './tripLists';
import { tripsCsv } from './tripsCsv';

function asCsv(city: City, { items, total }: Report, by: Grouping, hydrantId?: string): string {
  const words = en.staff.report;
  const rows = [...items, { ...total, name: words.total }];
  const figures = Object.entries(figureTitles(city.currency)).filter(([name]) => rows.some((row) => name in row));
  const columns: [string, (row: ReportRow) => string | number | null][] = [
    [groupTitles[by], ({ name }) => name],
    ...figures.map(([name, title]): (typeof columns)[number] => [title, (row) => row[name as keyof ReportRow] ?? null]),
  ];
  if (by === 'driver' || by === 'consumer')
    columns.push([by === 'driver' ? words.phone : words.consumerNo, ({ detail }) => detail ?? null]);
  if (hydrantId && by !== 'hydrant') columns.push([words.hydrant, () => hydrantRef(city, hydrantId).name]);
  return csvFile([
    columns.map(([title]) => title),
    ...rows.map((row) => withTextKept(columns.map(([, cell]) => cell(row)))),
  ]);
}

export const reportRoutes: Routes = (app, ctx) => {
  const config = needs('reports.read');

  app.get(
    '/reports/summary',
    { config, schema: { querystring: ReportQuery, response: { 200: Report } } },
    async (call, reply) => {
      const { from, to, by = 'day', format } = call.query;
      const report = await readReport(ctx, viewerOf(call), call.query);
      if (format !== 'csv') return report;
      const { hydrantId } = scopeOf(viewerOf(call), call.query.hydrantId);
      return sendCsv(reply, ['trips-by', by, hydrantId, from, 'to', to], asCsv(ctx.city, report, by, hydrantId));
    },
  );

  app.get(
    '/reports/figure',
    { config, schema: { querystring: TripQuery, response: { 200: rankedPageOf(TripInFigure) } } },
    (call) => listTrips(ctx, viewerOf(call), call.query),
  );

  app.get(
    '/reports/trips',
    {
      config,
      schema: { querystring: Period, response: { 200: z.string().describe('A CSV with a row for each trip.') } },
    },
    async (call, reply) => {
      const { from, to } = call.query;
      const { hydrantId } = scopeOf(viewerOf(call), call.query.hydrantId);
      const file = Readable.from(tripsCsv(ctx, { from, to, hydrantId }), { objectMode: false });
      return sendCsv(reply, ['trips', hydrantId, from, 'to', to], file);
    },
  );

  app.get(
    '/reports/complaints',
    { config, schema: { querystring: ComplaintCountQuery, response: { 200: pageOf(ComplaintCount) } } },
    async (call) => whole(await countComplaints(ctx, viewerOf(call), call.query)),
  );

  app.get(
    '/reports/flags',
    { config: needs('flags.read'), schema: { querystring: FlagQuery, response: { 200: rankedPageOf(Flag) } } },
    (call) => listFlags(ctx, call.query),
  );

  app.post(
    '/reports/flags/:id/review',
    { config: needs('flags.review'), schema: { params: IdParams, body: ReviewInput, response: { 200: Flag } } },
    (call) => reviewFlag(ctx, viewerOf(call), call.params.id, call.body.note),
  );

  app.get(
    '/requests/:id/evidence',
    { config: needs('flags.read'), schema: { params: IdParams, response: { 200: Evidence } } },
    (call) => readEvidence(ctx, call.params.id),
  );
};
