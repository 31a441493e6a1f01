import type { BookingInput, Day } from '../../domain/schemas/request';
import type { Context } from '../core/context';
import { closureOn, hydrantRef, type Hydrant } from '../core/loadedCity/city';
import type { Db, Row } from '../db/tables';
import { Refusal } from '../refusal';

export type HydrantDay = Pick<Row<'requests'>, 'hydrantId' | 'preferredDate'>;

/** The days that can be booked, and whether this hydrant is open and has a place left on each. */
export async function daysAt(ctx: Context, { id, dailyCapacity }: Hydrant): Promise<Day[]> {
  const { today, days } = ctx.city.calendar(ctx.now());
  const loads = await ctx.db
    .selectFrom('dayLoads')
    .select(['date', 'booked'])
    .where('hydrantId', '=', id)
    .where('date', '>=', today)
    .execute();
  return days.map(({ date, slots }) => {
    const closure = closureOn(ctx.city, id, date);
    if (closure) return { date, slots, state: 'closed', notice: closure.notice };
    const booked = loads.find((load) => load.date === date)?.booked ?? 0;
    return { date, slots, state: booked < dailyCapacity ? 'open' : 'full' };
  });
}

export function checkSlot(ctx: Context, { preferredDate, slot }: Pick<BookingInput, 'preferredDate' | 'slot'>): void {
  const { today, days } = ctx.city.calendar(ctx.now());
  if (days.find(({ date }) => date === preferredDate)?.slots.includes(slot)) return;
  throw preferredDate === today
    ? new Refusal('slot_unavailable', (say) => say.booking.slotEnded, { field: 'slot' })
    : new Refusal('slot_unavailable', (say) => say.booking.tooFarAhead, { field: 'preferredDate' });
}

/** A late request is served today at the earliest, so today's closure is the one that stands in its way. */
export function checkOpen({ city, now }: Context, { hydrantId, preferredDate }: HydrantDay): void {
  const { today } = city.calendar(now());
  const closure = closureOn(city, hydrantId, preferredDate < today ? today : preferredDate);
  if (closure)
    throw new Refusal('closed', (say) => say.booking.closed(hydrantRef(city, hydrantId).name, closure.notice));
}

interface Terms {
  /** Past a full day or a closure. */
  anyway?: boolean;
  /** The refusal where the hydrant is paused. With none, a paused one will do. */
  ifPaused?(): Refusal;
}

/**
 * Takes one of the hydrant's places for the day. Its capacity and pause are read from the database, since they may just
 * have changed. The counter's row lock makes rivals take turns.
 */
export async function takePlace(trx: Db, { hydrantId, preferredDate }: HydrantDay, { anyway, ifPaused }: Terms) {
  const hydrant = trx.selectFrom('hydrants').where('id', '=', hydrantId);
  const { name, active, dailyCapacity } = await hydrant
    .select(['name', 'active', 'dailyCapacity'])
    .executeTakeFirstOrThrow();
  if (!active && ifPaused) throw ifPaused();

  const { booked } = await trx
    .insertInto('dayLoads')
    .values({ hydrantId, date: preferredDate, booked: 1 })
    .onConflict((day) =>
      day.columns(['hydrantId', 'date']).doUpdateSet((eb) => ({ booked: eb('dayLoads.booked', '+', 1) })),
    )
    .returning('booked')
    .executeTakeFirstOrThrow();
  // The refusal undoes the count.
  if (booked > dailyCapacity && !anyway) throw new Refusal('fully_booked', (say) => say.booking.full(name));
}

export async function freePlace(trx: Db, { hydrantId, preferredDate }: HydrantDay): Promise<void> {
  await trx
    .updateTable('dayLoads')
    .set((eb) => ({ booked: eb('booked', '-', 1) }))
    .where('hydrantId', '=', hydrantId)
    .where('date', '=', preferredDate)
    .execute();
}

/** Two moves in opposite directions lock the two counters in the same order, so that neither waits for the other. */
export async function movePlace(ctx: Context, trx: Db, from: HydrantDay, to: HydrantDay, terms: Terms): Promise<void> {
  const lockOrder = ({ hydrantId, preferredDate }: HydrantDay): string => `${preferredDate} ${hydrantId}`;
  const before = lockOrder(from);
  const after = lockOrder(to);
  if (before === after) return;
  if (!terms.anyway) checkOpen(ctx, to);
  if (before < after) await freePlace(trx, from);
  await takePlace(trx, to, terms);
  if (before > after) await freePlace(trx, from);
}
