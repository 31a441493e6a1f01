// What each figure counts. A report and the list behind one of its figures both start here.
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { limits } from '../../domain/limits';
import type { Figure } from '../../domain/schemas/report';
import type { Context } from '../core/context';
import type { City } from '../core/loadedCity/city';
import type { Reader } from '../db/tables';
import { invalid } from '../refusal';

export interface Span {
  start: number;
  end: number;
}

export interface Among {
  hydrantId?: string;
  driverId?: string;
  clerkId?: string;
}

export function cityDays({ timeZone: zone }: City, from = '', to = ''): (Span & { date: string })[] {
  const first = DateTime.fromISO(from, { zone });
  const last = DateTime.fromISO(to, { zone });
  const count = Math.round(last.diff(first, 'days').days) + 1;
  if (!(count >= 1 && count <= limits.reportDays)) throw invalid((say) => say.staff.reportSpan, 'to');
  const startOf = (ahead: number) => first.plus({ days: ahead }).startOf('day') as DateTime<true>;
  return Array.from({ length: count }, (_, ahead) => ({
    date: startOf(ahead).toISODate(),
    start: startOf(ahead).toMillis(),
    end: startOf(ahead + 1).toMillis(),
  }));
}

export const spanOf = (days: Span[]): Span => ({ start: days[0]?.start ?? 0, end: days.at(-1)?.end ?? 0 });

export function tripsIn({ db, dialect, city }: Context, { start, end }: Span, { hydrantId, driverId, clerkId }: Among) {
  // Named one by one: given a subquery, PostgreSQL reads every trip there ever was.
  const everywhere = dialect.isAmong('hydrantId', [...city.hydrants.keys()]);
  return db
    .selectFrom('trips')
    .where((eb) => (hydrantId === undefined ? everywhere : eb('hydrantId', '=', hydrantId)))
    .where('at', '>=', start)
    .where('at', '<', end)
    .where((eb) => eb.and({ driverId, clerkId }));
}

export function bookingsIn(db: Reader, figure: 'booked' | 'rejected', { start, end }: Span) {
  const time = figure === 'booked' ? 'createdAt' : 'closedAt';
  const select = db.selectFrom('requests').where(time, '>=', start).where(time, '<', end);
  return figure === 'booked' ? select : select.where('status', '=', sql.lit('rejected'));
}

/** The `seq` of each request that a figure counts. */
export function behind(ctx: Context, figure: Figure, span: Span, among: Among) {
  if (figure === 'booked' || figure === 'rejected') return bookingsIn(ctx.db, figure, span).select('seq');
  const trips = tripsIn(ctx, span, among).select('requestSeq as seq');
  return figure === 'delivered' ? trips.where('took', 'is not', null) : trips.where(figure, '=', 1);
}
