// The ledger's rows, and which of them each figure of the cash book adds up.
import type { InferResult } from 'kysely';
import type { CashEntry, CashFigure, EntryQuery } from '../../domain/schemas/cash';
import type { RankedPage } from '../../domain/schemas/common';
import { scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import type { City } from '../core/loadedCity/city';
import { listSpan, type Span } from '../core/lookup/period';
import { unindexed } from '../core/lookup/search';
import type { Reader } from '../db/tables';
import { isoTime, readPage, requestNo } from '../db/values';

export const kindsOf: Partial<Record<CashFigure, CashEntry['kind'][]>> = {
  charged: ['charge'],
  adjusted: ['adjustment'],
  handedIn: ['hand_in', 'reversal'],
};

/** Today, unless other days are named. */
export function cashPeriod(city: City, query: { from?: string; to?: string }): Span & { from: string; to: string } {
  const { to = city.today(), from = to } = query;
  return { from, to, ...listSpan(city, { from, to }) };
}

const entriesIn = (db: Reader) =>
  db
    .selectFrom('ledger')
    .innerJoin('drivers', 'drivers.id', 'ledger.driverId')
    .leftJoin('requests', 'requests.seq', 'ledger.requestSeq')
    .leftJoin('ledger as reversal', 'reversal.reverses', 'ledger.seq')
    .selectAll('ledger')
    .select(['drivers.name as driverName', 'requests.id as requestId', 'reversal.seq as reversalSeq']);

function present(row: InferResult<ReturnType<typeof entriesIn>>[number]): CashEntry {
  return {
    ...row,
    id: row.id ?? String(row.seq),
    at: isoTime(row.at),
    amount: kindsOf.handedIn?.includes(row.kind) ? -row.owed : row.owed,
    requestNo: row.requestSeq === null ? null : requestNo(row.requestSeq),
    isReversed: row.reversalSeq !== null,
  };
}

export async function readEntry({ db }: Context, id: string): Promise<CashEntry> {
  return present(await entriesIn(db).where('ledger.id', '=', id).executeTakeFirstOrThrow());
}

/** Newest first. */
export async function listEntries(ctx: Context, viewer: Viewer, query: EntryQuery): Promise<RankedPage<CashEntry>> {
  const { db, city } = ctx;
  const { figure, driverId, cursor } = query;
  const { hydrantId } = scopeOf(viewer, query.hydrantId);
  const { start, end } = cashPeriod(city, query);
  const kinds = figure && kindsOf[figure];
  const isWholePast = figure === 'opening' || figure === 'balance';

  let found = db
    .selectFrom('ledger')
    .select('seq')
    .where('at', '<', figure === 'opening' ? start : end);
  if (!isWholePast) found = found.where('at', '>=', start);
  if (kinds) found = found.where('kind', 'in', kinds);
  if (driverId) found = found.where('driverId', '=', driverId);
  if (cursor !== undefined) found = found.where('seq', '<', cursor);
  // Some days are found by hydrant and time. The whole past is walked back from its newest row.
  const hydrants = hydrantId ? [hydrantId] : [...city.hydrants.keys()];
  found = found.where(isWholePast || driverId ? unindexed('hydrantId') : 'hydrantId', 'in', hydrants);

  const page = await readPage(query, false, (count) =>
    entriesIn(db)
      .where(ctx.dialect.isAmongFew('ledger.seq', found.orderBy('seq', 'desc').limit(count)))
      .orderBy('ledger.seq', 'desc')
      .execute(),
  );
  return { ...page, items: page.items.map(present) };
}
