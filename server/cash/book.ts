// The cash book: what each driver owed before some days, what they added, and what he owes after them.
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { cashFigures, type CashBook, type CashFigures, type CashQuery } from '../../domain/schemas/cash';
import { scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import type { Span } from '../core/lookup/period';
import type { Reader } from '../db/tables';
import { cashPeriod, kindsOf } from './entries';

const noCash = (): CashFigures => ({ opening: 0, charged: 0, adjusted: 0, handedIn: 0, balance: 0 });

function figuresIn(accounts: Map<string, CashFigures>, driverId: string): CashFigures {
  if (!accounts.has(driverId)) accounts.set(driverId, noCash());
  return accounts.get(driverId) as CashFigures;
}

/** Worked back from today's balance, in one statement, so that a trip which ends meanwhile is in all of it or none. */
function accountsAt(db: Reader, hydrantId: string, { start, end }: Span) {
  const sumOf = (figure: keyof CashFigures) =>
    sql<number>`sum(case when at < ${end} and kind in (${sql.join(kindsOf[figure] ?? [])}) then owed else 0 end)`;
  const zero = sql.lit(0);
  const since = db
    .selectFrom('ledger')
    .select([
      'driverId',
      sql<number>`-sum(owed)`.as('opening'),
      sumOf('charged').as('charged'),
      sumOf('adjusted').as('adjusted'),
    ])
    .select(sql<number>`-${sumOf('handedIn')}`.as('handedIn'))
    .where('hydrantId', '=', hydrantId)
    .where('at', '>=', start)
    .groupBy('driverId');
  const today = db
    .selectFrom('balances')
    .select(['driverId', 'balance as opening', zero.as('charged'), zero.as('adjusted'), zero.as('handedIn')])
    .where('hydrantId', '=', hydrantId);
  return since.unionAll(today).execute();
}

/** It lists the active drivers, and any other who has a figure. */
export async function readCashBook({ db, city }: Context, viewer: Viewer, query: CashQuery): Promise<CashBook> {
  const { hydrantId } = scopeOf(viewer, query.hydrantId);
  const period = cashPeriod(city, query);
  const accounts = new Map<string, CashFigures>();
  const total = noCash();
  let outstanding = 0;

  // A hydrant at a time, since SQLite holds the whole process while it reads.
  for (const id of hydrantId ? [hydrantId] : city.hydrants.keys()) {
    const here = new Map<string, CashFigures>();
    for (const { driverId, ...sums } of await accountsAt(db, id, period)) {
      for (const figures of [figuresIn(here, driverId), figuresIn(accounts, driverId), total]) {
        // PostgreSQL gives a sum of big integers as text.
        for (const [name, sum] of Object.entries(sums)) figures[name as keyof typeof sums] += Number(sum);
        figures.balance = figures.opening + figures.charged + figures.adjusted - figures.handedIn;
      }
    }
    // As Overview counts it: a credit at one hydrant pays no debt at another.
    for (const { balance } of here.values()) outstanding += Math.max(0, balance);
    await setImmediate();
  }

  const drivers = await db.selectFrom('drivers').selectAll().orderBy('name').orderBy('phone').execute();
  const items = drivers.flatMap(({ id: driverId, name, phone, active, hydrantId: home }) => {
    const figures = accounts.get(driverId) ?? noCash();
    const isListed = (active && home === (hydrantId ?? home)) || cashFigures.some((figure) => figures[figure] !== 0);
    return isListed ? { driverId, name, phone, ...figures } : [];
  });
  return { items, nextCursor: null, total, outstanding };
}
