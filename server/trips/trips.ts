import type { Updateable } from 'kysely';
import type { Db, Reader, Row, Tables } from '../db/tables';

export type Trip = Row<'trips'>;

export const tripsOf = (db: Reader, requestSeq: number) =>
  db.selectFrom('trips').selectAll().where('requestSeq', '=', requestSeq);

/** Picked here, since to sort them PostgreSQL might walk an index of every trip. A request has very few. */
export async function lastTripOf(db: Reader, requestSeq: number): Promise<Trip | undefined> {
  return (await tripsOf(db, requestSeq).execute()).sort((a, b) => a.seq - b.seq).at(-1);
}

export async function updateTrip(trx: Db, trip: Trip, columns: Updateable<Tables['trips']>): Promise<Trip> {
  const { requestSeq, seq } = trip;
  await trx
    .updateTable('trips')
    .set(columns)
    .where((eb) => eb.and({ requestSeq, seq }))
    .execute();
  return { ...trip, ...columns };
}
