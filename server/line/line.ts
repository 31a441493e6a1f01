// A hydrant's line: who is in it, in what order, and who is late.
import { sql, type Expression, type ExpressionBuilder, type RawBuilder, type SqlBool } from 'kysely';
import { isWaiting, waitingStatuses } from '../../domain/requestStatus';
import { DAY } from '../../domain/time';
import { hydrantsIn, unindexed } from '../core/lookup/search';
import type { Reader, Row, Tables } from '../db/tables';

type RequestRow = Row<'requests'>;

/**
 * The line has two parts: the urgent requests whose day has come, and then the rest. Each is in the order of these keys.
 * A request's rank is its keys' numbers read as one, so that it serves as a list's cursor too. Each is below its `span`.
 */
const keys = [
  {
    column: 'preferredDate',
    span: 100_000,
    toNumber: (date: unknown) => Date.parse(date as string) / DAY,
    fromNumber: (days: number) => new Date(days * DAY).toISOString().slice(0, 10),
  },
  { column: 'seq', span: 1e9, toNumber: Number, fromNumber: Number },
] as const;

export type InLine = Pick<RequestRow, (typeof keys)[number]['column'] | 'urgent' | 'closedAt'>;

const byIndex = keys.map(({ column }) => sql.ref(column));
/** The same order, found by sorting. It keeps a read off the index by day, which holds the whole history. */
const bySorting = keys.map(({ column }, index) => (index === 0 ? unindexed(column) : sql.ref(column)));

/** The rest's ranks start here, above all those of the urgent part. */
const REST = keys.reduce((ranks, { span }) => ranks * span, 1);

export function rankInLine(request: InLine, today: string): number {
  const part = request.urgent && request.closedAt === null && request.preferredDate <= today ? 0 : 1;
  return keys.reduce((rank, { column, span, toNumber }) => rank * span + toNumber(request[column]), part);
}

function valuesOfRank(rank: number): (string | number)[] {
  const values = [];
  for (const { span, fromNumber } of keys.toReversed()) {
    values.unshift(fromNumber(rank % span));
    rank = Math.floor(rank / span);
  }
  return values;
}

/** A literal, since no engine picks a partial index for a parameter. */
const isUrgentNow = (today: string) =>
  sql<SqlBool>`(urgent = 1 and "closedAt" is null and ${unindexed('preferredDate')} <= ${today})`;

const standing = (side: '<' | '>', rank: number, order: Expression<unknown>[] = byIndex) =>
  sql<SqlBool>`(${sql.join(order)}) ${sql.raw(side)} (${sql.join(valuesOfRank(rank))})`;

interface Part {
  condition: RawBuilder<SqlBool>;
  order: Expression<unknown>[];
}

/**
 * The line, or what of it stands behind a rank. Each part is read by itself, since the day on which they part moves,
 * and no one index can hold their order.
 */
export function partsOfLine(
  today: string,
  after: number | undefined,
  mustSort: Record<'urgent' | 'rest', boolean>,
): Part[] {
  const urgent = { condition: isUrgentNow(today), order: mustSort.urgent ? bySorting : byIndex };
  const rest = { condition: sql<SqlBool>`not ${urgent.condition}`, order: mustSort.rest ? bySorting : byIndex };
  if (after === undefined) return [urgent, rest];
  const behind = ({ condition, order }: Part): Part => ({
    condition: sql`${condition} and ${standing('>', after, order)}`,
    order,
  });
  return after < REST ? [behind(urgent), rest] : [behind(rest)];
}

/** What stands ahead of a rank, as conditions that share no request. The large one is counted from an index alone. */
function groupsAhead(today: string, rank: number): RawBuilder<SqlBool>[] {
  const urgent = isUrgentNow(today);
  const earlier = standing('<', rank);
  return rank < REST ? [sql`${urgent} and ${earlier}`] : [earlier, sql`${urgent} and not ${earlier}`];
}

/** `closedAt` adds nothing but the use of the indexes that hold only open requests. */
const whereWaiting = (eb: ExpressionBuilder<Tables, 'requests'>) =>
  eb('requests.status', 'in', waitingStatuses).and('closedAt', 'is', null);

/** Still waiting when its day has ended. It is never cancelled for that: a backlog is normal in a drought. */
export const isLate = (request: Pick<RequestRow, 'status' | 'preferredDate'>, today: string): boolean =>
  isWaiting(request) && request.preferredDate < today;

/** `isLate`, for the database. */
export const whereLate = (today: string) => (eb: ExpressionBuilder<Tables, 'requests'>) =>
  whereWaiting(eb).and('preferredDate', '<', today);

export const lateInCity = (db: Reader, today: string) =>
  db.selectFrom('requests').where('hydrantId', 'in', hydrantsIn(db, undefined)).where(whereLate(today));

/** How many will be served before this one. */
export async function countAhead(
  db: Reader,
  request: InLine & Pick<RequestRow, 'hydrantId'>,
  today: string,
  only?: (eb: ExpressionBuilder<Tables, 'requests'>) => Expression<SqlBool>,
): Promise<number> {
  const waiting = db
    .selectFrom('requests')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('hydrantId', '=', request.hydrantId)
    .where((eb) => (only ? whereWaiting(eb).and(only(eb)) : whereWaiting(eb)));
  const counts = groupsAhead(today, rankInLine(request, today)).map((part) => waiting.where(part));
  const { ahead } = await db
    .selectNoFrom(sql<number>`${sql.join(counts, sql` + `)}`.as('ahead'))
    .executeTakeFirstOrThrow();
  return ahead;
}
