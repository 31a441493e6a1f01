import { cashTitles } from '../../domain/reportWords';
import {
  CashBook,
  CashEntry,
  cashFigures,
  CashQuery,
  EntryQuery,
  HandInInput,
  ReversalInput,
  type CashFigures,
} from '../../domain/schemas/cash';
import { IdParams, rankedPageOf } from '../../domain/schemas/common';
import { scopeOf } from '../core/access/actors';
import { needs, viewerOf } from '../core/access/callers';
import { attemptOf, created, createSchema } from '../core/api/creates';
import { sendCsv, withTextKept } from '../core/api/csvAnswer';
import type { Routes } from '../core/api/routes';
import { hydrantRef } from '../core/loadedCity/city';
import { csvFile } from '../sheets/csv';
import { en } from '../words';
import { readCashBook } from './book';
import { cashPeriod, listEntries } from './entries';
import { reverseHandIn, takeHandIn } from './handIns';

function asCsv({ items, total }: CashBook, hydrant: string): string {
  const words = en.staff.report;
  const amounts = (row: CashFigures): number[] => cashFigures.map((figure) => row[figure]);
  return csvFile([
    [words.driver, words.phone, ...cashFigures.map((figure) => cashTitles[figure]), words.hydrant],
    ...items.map((row) => withTextKept([row.name, row.phone, ...amounts(row), hydrant])),
    [words.total, null, ...amounts(total), hydrant],
  ]);
}

export const cashRoutes: Routes = (app, ctx) => {
  const read = needs('cash.read');
  const take = needs('cash.take');

  app.get(
    '/cash',
    { config: read, schema: { querystring: CashQuery, response: { 200: CashBook } } },
    async (call, reply) => {
      const book = await readCashBook(ctx, viewerOf(call), call.query);
      if (call.query.format !== 'csv') return book;
      const { hydrantId } = scopeOf(viewerOf(call), call.query.hydrantId);
      const { from, to } = cashPeriod(ctx.city, call.query);
      const hydrant = hydrantId ? hydrantRef(ctx.city, hydrantId).name : en.staff.report.allHydrants;
      return sendCsv(reply, ['cash', hydrantId, from, 'to', to], asCsv(book, hydrant));
    },
  );

  app.get(
    '/cash/entries',
    { config: read, schema: { querystring: EntryQuery, response: { 200: rankedPageOf(CashEntry) } } },
    (call) => listEntries(ctx, viewerOf(call), call.query),
  );

  app.post('/cash', { config: take, schema: createSchema(HandInInput, CashEntry) }, async (call, reply) =>
    created(reply, await takeHandIn(ctx, viewerOf(call), call.body, attemptOf(call))),
  );

  app.post(
    '/cash/:id/reverse',
    { config: take, schema: { params: IdParams, body: ReversalInput, response: { 200: CashEntry } } },
    (call) => reverseHandIn(ctx, viewerOf(call), call.params.id, call.body.reason),
  );
};
