// A hydrant's line: who is in it, in what order, and who is late.
import { sql, type ExpressionBuilder, type RawBuilder, type SqlBool } from 'kysely';
import { isWaiting, waitingStatuses } from '../../domain/requestStatus';
import { DAY } from '../../domain/time';
import { hydrantsIn } from '../core/lookup/search';
import type { Reader, Row, Tables } from '../db/tables';

type RequestRow = Row<'requests'>;

/**
 * The line's order: by delivery day, then by time of booking. A priority would be one more key, at the top.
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

type InLine = Pick<RequestRow, (typeof keys)[number]['column']>;

export const lineColumns = keys.map(({ column }) => column);

export const rankInLine = (request: InLine): number =>
  keys.reduce((rank, { column, span, toNumber }) => rank * span + toNumber(request[column]), 0);

function valuesOfRank(rank: number): (string | number)[] {
  const values = [];
  for (const { span, fromNumber } of keys.toReversed()) {
    values.unshift(fromNumber(rank % span));
    rank = Math.floor(rank / span);
  }
  return values;
}

/** The requests that stand ahead of a rank (`<`), or behind it (`>`). */
export const standing = (side: '<' | '>', rank: number): RawBuilder<SqlBool> =>
  sql`(${sql.join(lineColumns.map(sql.ref))}) ${sql.raw(side)} (${sql.join(valuesOfRank(rank))})`;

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
export async function countAhead(db: Reader, request: InLine & Pick<RequestRow, 'hydrantId'>): Promise<number> {
  const { count } = await db
    .selectFrom('requests')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('hydrantId', '=', request.hydrantId)
    .where(whereWaiting)
    .where(standing('<', rankInLine(request)))
    .executeTakeFirstOrThrow();
  return count;
}
