import type { BookingInput } from '../../domain/schemas/request';
import type { Context } from '../core/context';
import { closureOn, hydrantRef } from '../core/loadedCity/city';
import type { Db, Row } from '../db/tables';
import { Refusal } from '../refusal';
import { mostFor, readRoom, type Turn } from './room';

export type HydrantDay = Pick<Row<'requests'>, 'hydrantId' | 'preferredDate'>;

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

export interface Terms {
  /** Past a full day. */
  anyway?: boolean;
  turn?: Turn;
  /** The refusal where the hydrant is paused. With none, a paused one will do. */
  ifPaused?(): Refusal;
}

/** Changes a day's counter, whose row lock makes rivals take turns. */
function count(trx: Db, { hydrantId, preferredDate }: HydrantDay, column: 'booked' | 'sentLate', step: number) {
  return trx
    .insertInto('dayLoads')
    .values({ hydrantId, date: preferredDate, booked: 0, [column]: step })
    .onConflict((day) =>
      day.columns(['hydrantId', 'date']).doUpdateSet((eb) => ({ [column]: eb(`dayLoads.${column}`, '+', step) })),
    )
    .returning('booked')
    .executeTakeFirstOrThrow();
}

/** Takes one of the hydrant's places for the day. */
export async function takePlace(ctx: Context, trx: Db, day: HydrantDay, { anyway, turn = 'new', ifPaused }: Terms) {
  const room = await readRoom(ctx, trx, day.hydrantId);
  if (!room.active && ifPaused) throw ifPaused();
  const most = anyway ? Infinity : await mostFor(ctx, trx, room, day.preferredDate, turn);
  const { booked } = await count(trx, day, 'booked', 1);
  // The refusal undoes the count.
  if (booked > most) throw new Refusal('fully_booked', (say) => say.booking.full(room.name));
}

export const freePlace = (trx: Db, day: HydrantDay) => count(trx, day, 'booked', -1);

/** A late request that leaves today has used some of today's room, though it is no longer in the backlog. */
export async function countSentLate({ city, now }: Context, trx: Db, before: Row<'requests'>, after: Row<'requests'>) {
  const { today, startOfToday } = city.calendar(now());
  const isSentLate = ({ dispatchedAt, preferredDate }: Row<'requests'>): boolean =>
    dispatchedAt !== null && dispatchedAt >= startOfToday && preferredDate < today;
  const step = Number(isSentLate(after)) - Number(isSentLate(before));
  if (step !== 0) await count(trx, { hydrantId: before.hydrantId, preferredDate: today }, 'sentLate', step);
}

/** Two moves in opposite directions lock the two counters in the same order, so that neither waits for the other. */
export async function movePlace(ctx: Context, trx: Db, from: HydrantDay, to: HydrantDay, terms: Terms): Promise<void> {
  const lockOrder = ({ hydrantId, preferredDate }: HydrantDay): string => `${preferredDate} ${hydrantId}`;
  const before = lockOrder(from);
  const after = lockOrder(to);
  if (before === after) return;
  if (before < after) await freePlace(trx, from);
  await takePlace(ctx, trx, to, terms);
  if (before > after) await freePlace(trx, from);
}
