import { sql, type Expression, type SqlBool } from 'kysely';
import type { BookingInput, Day } from '../../domain/schemas/request';
import { closureOn, hydrantRef, type Hydrant } from '../core/city';
import type { Context } from '../core/context';
import type { Db, Reader, Row } from '../db/tables';
import { Refusal } from '../refusal';

export type Place = Pick<Row<'requests'>, 'hydrantId' | 'preferredDate'>;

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
export function checkOpen({ city, now }: Context, { hydrantId, preferredDate }: Place): void {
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

type Given<T> = T | Expression<T>;

/**
 * Takes one of the hydrant's places for the day, or gives no row. Its capacity and pause are read from the database, since
 * they may just have changed. The counter's row lock makes rivals take turns.
 */
export function placeTaking(
  db: Db,
  { hydrantId, preferredDate }: Record<keyof Place, Given<string>>,
  { anyway, mustBeActive, onlyIf }: { anyway?: boolean; mustBeActive: boolean; onlyIf?: Expression<SqlBool> },
) {
  const hydrant = db.selectFrom('hydrants').where('id', '=', hydrantId);
  return db
    .insertInto('dayLoads')
    .columns(['hydrantId', 'date', 'booked'])
    .expression(
      hydrant
        .select((eb) => ['id', sql`${preferredDate}`.as('date'), eb.lit(1).as('booked')])
        .where('active', '>=', mustBeActive ? 1 : 0)
        .where('dailyCapacity', '>=', anyway ? 0 : 1)
        .where(onlyIf ?? sql.lit(true)),
    )
    .onConflict((conflict) => {
      const count = conflict
        .columns(['hydrantId', 'date'])
        .doUpdateSet((eb) => ({ booked: eb('dayLoads.booked', '+', 1) }));
      return anyway ? count : count.where('dayLoads.booked', '<', hydrant.select('dailyCapacity'));
    })
    .returning('booked');
}

export async function whyNoPlace(db: Reader, hydrantId: string, ifPaused: Terms['ifPaused']): Promise<Refusal> {
  const hydrant = db.selectFrom('hydrants').select(['name', 'active']).where('id', '=', hydrantId);
  const { name, active } = await hydrant.executeTakeFirstOrThrow();
  return !active && ifPaused ? ifPaused() : new Refusal('fully_booked', (say) => say.booking.full(name));
}

async function takePlace(ctx: Context, trx: Db, place: Place, { anyway, ifPaused }: Terms): Promise<void> {
  if (!anyway) checkOpen(ctx, place);
  const taken = await placeTaking(trx, place, { anyway, mustBeActive: ifPaused !== undefined }).executeTakeFirst();
  if (!taken) throw await whyNoPlace(trx, place.hydrantId, ifPaused);
}

export async function freePlace(trx: Db, { hydrantId, preferredDate }: Place): Promise<void> {
  await trx
    .updateTable('dayLoads')
    .set((eb) => ({ booked: eb('booked', '-', 1) }))
    .where('hydrantId', '=', hydrantId)
    .where('date', '=', preferredDate)
    .execute();
}

/** Two moves in opposite directions lock the two counters in the same order, so that neither waits for the other. */
export async function movePlace(ctx: Context, trx: Db, from: Place, to: Place, terms: Terms): Promise<void> {
  const [before, after] = [from, to].map(({ hydrantId, preferredDate }) => `${preferredDate} ${hydrantId}`) as [
    string,
    string,
  ];
  if (before === after) return;
  if (before < after) await freePlace(trx, from);
  await takePlace(ctx, trx, to, terms);
  if (before > after) await freePlace(trx, from);
}
