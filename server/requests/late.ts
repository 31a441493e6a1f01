// A request whose day has ended is never cancelled for that: a backlog is normal in a drought.
import { sql } from 'kysely';
import { waitingStatuses } from '../../domain/requestStatus';
import type { Context } from '../core/context';
import { hydrantsIn } from '../core/search';
import type { Reader, Row } from '../db/tables';
import { tellOfRequest } from './news';

/** Hours of the city's day in which a text wakes nobody. */
const [FROM, UNTIL] = [8, 20];

export function waiting(db: Reader, hydrantId?: string) {
  return db
    .selectFrom('requests')
    .where('hydrantId', 'in', hydrantsIn(db, hydrantId))
    .where('status', 'in', waitingStatuses)
    .where('closedAt', 'is', null);
}

/** How many will be served before this one: those of an earlier day, and those of its day that were booked first. */
export async function countAhead(db: Reader, request: Pick<Row<'requests'>, 'hydrantId' | 'preferredDate' | 'seq'>) {
  const { count } = await waiting(db, request.hydrantId)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(sql<boolean>`("preferredDate", seq) < (${request.preferredDate}, ${request.seq})`)
    .executeTakeFirstOrThrow();
  return count;
}

/** Texts one batch of consumers that their request is late. Answers whether there were any. */
export async function tellLate(ctx: Context): Promise<boolean> {
  const { today, hour } = ctx.city.calendar(ctx.now());
  const untold = (db: Reader) =>
    waiting(db).selectAll().where('preferredDate', '<', today).where('toldLate', '=', 0).limit(20);
  if (hour < FROM || hour >= UNTIL || !(await untold(ctx.db).executeTakeFirst())) return false;
  return ctx.transact(async (trx) => {
    const requests = await untold(trx).modifyEnd(ctx.dialect.lockFreeRows).execute();
    for (const request of requests) {
      await trx.updateTable('requests').set({ toldLate: 1 }).where('seq', '=', request.seq).execute();
      await tellOfRequest(ctx, trx, { action: 'late', before: request, after: request });
    }
    return requests.length > 0;
  });
}
