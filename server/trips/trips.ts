import type { Updateable } from 'kysely';
import type { Db, Reader, Row, Tables } from '../db/tables';

export type Trip = Row<'trips'>;

/** Oldest first. Sorted here, since for that PostgreSQL might walk an index of every trip. A request has very few. */
export async function tripsOf(db: Reader, requestSeq: number): Promise<Trip[]> {
  const trips = await db.selectFrom('trips').selectAll().where('requestSeq', '=', requestSeq).execute();
  return trips.sort((a, b) => a.seq - b.seq);
}

export const lastTripOf = async (db: Reader, requestSeq: number): Promise<Trip | undefined> =>
  (await tripsOf(db, requestSeq)).at(-1);

export async function updateTrip(trx: Db, trip: Trip, columns: Updateable<Tables['trips']>): Promise<Trip> {
  const { requestSeq, seq } = trip;
  await trx
    .updateTable('trips')
    .set(columns)
    .where((eb) => eb.and({ requestSeq, seq }))
    .execute();
  return { ...trip, ...columns };
}
