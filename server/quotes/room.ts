// How much room a hydrant really has on each of the days that can be booked.
import type { Slot } from '../../domain/booking';
import type { Day } from '../../domain/schemas/request';
import type { Context } from '../core/context';
import { closureOn } from '../core/loadedCity/city';
import type { Reader } from '../db/tables';
import { whereLate } from '../line/line';
import { takersOf } from '../line/waitlist';

export interface DayRoom {
  date: string;
  slots: Slot[];
  /** Of its closure. */
  notice?: string;
  booked: number;
  /** How many bookings it can hold, beside the late requests that it must serve first. */
  most: number;
}

/** The capacity and the pause are read from the database, since they may just have changed. */
export async function readRoom({ city, now }: Context, db: Reader, hydrantId: string) {
  const { today, days: calendar } = city.calendar(now());
  const late = db.selectFrom('requests').where('requests.hydrantId', '=', hydrantId).where(whereLate(today));
  const entry = db.selectFrom('waitlist').select('seq').where('waitlist.hydrantId', '=', hydrantId);
  const rows = await db
    .selectFrom('hydrants')
    .leftJoin('dayLoads', (join) => join.onRef('dayLoads.hydrantId', '=', 'hydrants.id').on('date', '>=', today))
    .select(['name', 'active', 'dailyCapacity', 'date', 'booked', 'sentLate'])
    .select((eb) => [late.select(eb.fn.countAll<number>().as('count')).as('late'), eb.exists(entry).as('hasWaitlist')])
    .where('hydrants.id', '=', hydrantId)
    .execute();
  const { name, active, dailyCapacity, hasWaitlist, ...first } = rows[0] as (typeof rows)[number];

  // Late requests use up the open days, earliest first. Those that have left today have used today's share already.
  let backlog = first.late ?? 0;
  const days = calendar.map(({ date, slots }): DayRoom => {
    const load = rows.find((row) => row.date === date);
    const booked = load?.booked ?? 0;
    const capacity = dailyCapacity - (load?.sentLate ?? 0);
    const notice = closureOn(city, hydrantId, date)?.notice;
    const most = capacity - backlog;
    if (notice === undefined) backlog -= Math.min(backlog, Math.max(0, capacity - booked));
    return { date, slots, notice, booked, most };
  });
  return { hydrantId, name, active, dailyCapacity, hasWaitlist, days };
}

export type Room = Awaited<ReturnType<typeof readRoom>>;

/**
 * What stands ahead of someone who wants a place. A late request is part of the backlog, so only the day's bookings do.
 * The waiting list comes after the backlog, and a new booking after both.
 */
export type Turn = 'late' | 'waitlist' | 'new';

/** How many bookings the day may hold, the one of this turn included. */
export async function mostFor(ctx: Context, db: Reader, room: Room, date: string, turn: Turn): Promise<number> {
  const day = room.days.find((one) => one.date === date);
  if (!day || turn === 'late') return room.dailyCapacity;
  if (turn === 'waitlist' || !room.hasWaitlist) return day.most;
  const places = day.most - day.booked;
  const takers = places > 0 ? await takersOf(ctx, db, room.hydrantId, day).select('seq').limit(places).execute() : [];
  // Where the list may want every place, it also gets any that a cancellation frees after these were counted.
  return takers.length < places ? day.most - takers.length : 0;
}

interface Asker {
  nextDate: string | null;
  isUrgent: boolean;
  turn?: Turn;
}

/** The days that can be booked, each as it is for this consumer. */
export async function daysAt(ctx: Context, db: Reader, hydrantId: string, asker: Asker): Promise<Day[]> {
  const { nextDate, isUrgent, turn = 'new' } = asker;
  const room = await readRoom(ctx, db, hydrantId);

  async function stateOf({ date, notice, booked }: DayRoom): Promise<Day['state']> {
    if (notice !== undefined) return 'closed';
    if (nextDate && date < nextDate) return 'too_soon';
    return isUrgent || booked < (await mostFor(ctx, db, room, date, turn)) ? 'open' : 'full';
  }

  const days: Day[] = [];
  for (const day of room.days)
    days.push({ date: day.date, slots: day.slots, notice: day.notice, state: await stateOf(day) });
  return days;
}
