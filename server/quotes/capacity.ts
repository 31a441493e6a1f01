import type { Day } from '../../domain/schemas/request';
import type { Hydrant } from '../core/city';
import type { Context } from '../core/context';
import type { Db, Row } from '../db/tables';

type Booking = Pick<Row<'requests'>, 'hydrantId' | 'preferredDate'>;

/** The days that can be booked, and whether this hydrant has a place left on each. */
export async function daysAt(ctx: Context, { id, dailyCapacity }: Hydrant): Promise<Day[]> {
  const { today, days } = ctx.city.calendar(ctx.now());
  const loads = await ctx.db
    .selectFrom('dayLoads')
    .select(['date', 'booked'])
    .where('hydrantId', '=', id)
    .where('date', '>=', today)
    .execute();
  return days.map((day) => {
    const booked = loads.find(({ date }) => date === day.date)?.booked ?? 0;
    return { ...day, state: booked < dailyCapacity ? 'open' : 'full' };
  });
}

/**
 * Takes one of the hydrant's places for the day, if it is active and has one left. Both facts are read from the
 * database, since a city file may just have been loaded. The counter's row lock makes rival bookings take turns.
 */
export async function takePlace(trx: Db, { hydrantId, preferredDate }: Booking): Promise<boolean> {
  const hydrant = trx.selectFrom('hydrants').where('id', '=', hydrantId);
  const place = await trx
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
    .returning('booked')
    .executeTakeFirst();
  return place !== undefined;
}

export async function freePlace(trx: Db, { hydrantId, preferredDate }: Booking): Promise<void> {
  await trx
    .updateTable('dayLoads')
    .set((eb) => ({ booked: eb('booked', '-', 1) }))
    .where('hydrantId', '=', hydrantId)
    .where('date', '=', preferredDate)
    .execute();
}
