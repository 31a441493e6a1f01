import { compiledOnce } from '../db/compiled';
import type { Db, Row } from '../db/tables';

type Booking = Pick<Row<'requests'>, 'hydrantId' | 'preferredDate'>;

/**
 * Takes one of the hydrant's places for the day, if it is active and has one left. Both facts are read from the
 * database, since a city file may just have been loaded. The counter's row lock makes rival bookings take turns.
 */
export const takePlace = compiledOnce((db, { hydrantId, preferredDate }: Booking) => {
  const hydrant = db.selectFrom('hydrants').where('id', '=', hydrantId);
  return db
    .insertInto('dayLoads')
    .columns(['hydrantId', 'date', 'booked'])
    .expression(
      hydrant
        .select((eb) => ['id', eb.val(preferredDate).as('date'), eb.lit(1).as('booked')])
        .where('active', '=', 1)
        .where('dailyCapacity', '>', 0),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['hydrantId', 'date'])
        .doUpdateSet((eb) => ({ booked: eb('dayLoads.booked', '+', 1) }))
        .where('dayLoads.booked', '<', hydrant.select('dailyCapacity')),
    )
    .returning('booked');
});

export async function freePlace(trx: Db, { hydrantId, preferredDate }: Booking): Promise<void> {
  await trx
    .updateTable('dayLoads')
    .set((eb) => ({ booked: eb('booked', '-', 1) }))
    .where('hydrantId', '=', hydrantId)
    .where('date', '=', preferredDate)
    .execute();
}
