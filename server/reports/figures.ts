// What each figure counts. A report and the list behind one of its figures both start here.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { classIn, onlyClass } from '../../domain/classes';
import { limits } from '../../domain/limits';
import type { Figure, Grouping, TripFigure } from '../../domain/schemas/report';
import { DAY } from '../../domain/time';
import type { Context } from '../core/context';
import type { City } from '../core/loadedCity/city';
import { within, type Span } from '../core/lookup/period';
import { unindexed } from '../core/lookup/search';
import type { Reader } from '../db/tables';

/** Which trips a figure counts on the day that they ended. Adjustments count on their own day, apart from these. */
export const counts: Record<Exclude<TripFigure, 'adjusted'>, RawBuilder<SqlBool>> = {
  delivered: sql`outcome = 'delivered'`,
  proven: sql`trips.proven = 1`,
  unproven: sql`outcome = 'delivered' and trips.proven = 0`,
  disputed: sql`disputed = 1`,
  failed: sql`outcome = 'failed'`,
  volume: sql`outcome = 'delivered'`,
  cashDue: sql`charge != 0`,
  inDispute: sql`disputed = 1 and trips.ruling is null`,
};

/** What each such trip adds, where that is not 1. */
export const amounts: Partial<Record<TripFigure, 'tankerSize' | 'charge' | 'price'>> = {
  volume: 'tankerSize',
  cashDue: 'charge',
  inDispute: 'price',
};

const keyColumns = {
  day: 'hydrantId',
  hydrant: 'hydrantId',
  driver: 'driverId',
  clerk: 'clerkId',
  tanker: 'tankerId',
  owner: 'owner',
  consumer: 'consumerId',
} as const;

/** The row of a report in which a trip's figure counts. An unproved trip is that of whoever marked it delivered. */
export function keyOf({ classes }: City, by: Grouping, figure?: TripFigure): RawBuilder<string> {
  const column = (name: string) => sql.ref(`trips.${name}`);
  if (by === 'clerk' && figure === 'unproven') return sql`coalesce("enderId", "clerkId", '')`;
  if (by !== 'class') return sql`coalesce(${column(keyColumns[by])}, '')`;
  const standard = classIn(classes, onlyClass.code).code;
  return sql`case ${column('class')} when ${onlyClass.code} then ${standard} else ${column('class')} end`;
}

export interface Among {
  hydrantId?: string;
  driverId?: string;
  clerkId?: string;
}

/** Those that ended in the span, and those still out that left in it. */
export function tripsIn({ db, dialect, city }: Context, span: Span, { hydrantId }: Among) {
  // Named one by one: given a subquery, PostgreSQL reads every trip there ever was.
  const everywhere = dialect.isAmong('trips.hydrantId', [...city.hydrants.keys()]);
  return db
    .selectFrom('trips')
    .where((eb) => (hydrantId === undefined ? everywhere : eb('trips.hydrantId', '=', hydrantId)))
    .where(within('at', span));
}

export function tripsAdjustedIn({ db }: Context, span: Span, { hydrantId }: Among) {
  const trips = db.selectFrom('trips').where(within('adjustedAt', span));
  return hydrantId === undefined ? trips : trips.where(unindexed('trips.hydrantId'), '=', hydrantId);
}

/** The disputes that can still be ruled on. */
export const unruledTrips = ({ db, now }: Context) =>
  db
    .selectFrom('trips')
    .where(counts.inDispute)
    .where('at', '>', now() - limits.rulingDays * DAY);

export function bookingsIn(db: Reader, figure: 'booked' | 'rejected', span: Span) {
  const select = db.selectFrom('requests').where(within(figure === 'booked' ? 'createdAt' : 'closedAt', span));
  return figure === 'booked' ? select : select.where('status', '=', sql.lit('rejected'));
}

/** The `seq` of each request that a figure counts. */
export function requestsBehind(ctx: Context, figure: Figure, span: Span, among: Among) {
  if (figure === 'booked' || figure === 'rejected') return bookingsIn(ctx.db, figure, span).select('seq');
  const { driverId, clerkId } = among;
  return tripsIn(ctx, span, among)
    .select('requestSeq as seq')
    .where(counts[figure])
    .where((eb) => eb.and({ driverId }))
    .$if(clerkId !== undefined, (trips) => trips.where(keyOf(ctx.city, 'clerk', figure), '=', clerkId as string));
}
