// A trip that has ended has one narrow row, from which a month's report is read in a fraction of the time.
import { sql } from 'kysely';
import { totalCharge } from '../../domain/price';
import { flag, type Db, type Row } from '../db/tables';

/** A trip counts from its delivery, or from its consumer's word on the road. */
function tripOf(request: Row<'requests'>) {
  const { deliveredAt, closedAt, closeReason, hydrantId, driverId, proven } = request;
  const disputed = flag(closeReason === 'disputed');
  const arrivedAt = deliveredAt ?? (closeReason === 'confirmed' ? closedAt : null);
  const at = arrivedAt ?? (disputed ? closedAt : null);
  const took = arrivedAt === null ? null : arrivedAt - request.createdAt;
  return at === null ? undefined : { at, hydrantId, driverId, proven, disputed, charge: totalCharge(request), took };
}

export async function keepTrip(trx: Db, before: Row<'requests'>, after: Row<'requests'>): Promise<void> {
  const old = tripOf(before);
  const trip = tripOf(after);
  const requestSeq = after.seq;
  if (old?.disputed === trip?.disputed) return;
  if (old)
    await trx
      .deleteFrom('trips')
      .where((eb) => eb.and({ hydrantId: old.hydrantId, at: old.at, requestSeq }))
      .execute();
  if (!trip) return;
  const dispatches = trx.selectFrom('events').where((eb) => eb.and({ requestSeq, action: 'dispatch' }));
  const clerkId = dispatches.select('staffId').orderBy('seq', 'desc').limit(sql.lit(1));
  await trx
    .insertInto('trips')
    .values({ ...trip, requestSeq, clerkId })
    .execute();
}
