// Reading the waiting list, which stands behind a hydrant's line.
import { sql } from 'kysely';
import type { Slot } from '../../domain/booking';
import { classIn } from '../../domain/classes';
import { limits } from '../../domain/limits';
import { totalCharge } from '../../domain/price';
import type { Demand } from '../../domain/schemas/report';
import type { WaitlistEntry } from '../../domain/schemas/waitlist';
import { addDays, DAY, HOUR } from '../../domain/time';
import type { Context } from '../core/context';
import { hydrantRef, type City } from '../core/loadedCity/city';
import { hydrantsIn } from '../core/lookup/search';
import type { Reader, Row } from '../db/tables';
import { isoTime } from '../db/values';

export type Entry = Row<'waitlist'>;

export const ENTRY_LIFE = limits.waitlistDays * DAY;

export const entryOf = (db: Reader, consumerId: string) =>
  db.selectFrom('waitlist').selectAll().where('consumerId', '=', consumerId).executeTakeFirst();

export async function presentEntry(city: City, db: Reader, entry: Entry): Promise<WaitlistEntry> {
  const { ahead } = await db
    .selectFrom('waitlist')
    .select((eb) => eb.fn.countAll<number>().as('ahead'))
    .where('hydrantId', '=', entry.hydrantId)
    .where('seq', '<', entry.seq)
    .executeTakeFirstOrThrow();
  return {
    ...entry,
    ahead,
    hydrant: hydrantRef(city, entry.hydrantId),
    totalCharge: totalCharge(entry),
    estimate: entry.estimate === 1,
    createdAt: isoTime(entry.createdAt),
    lapsesAt: isoTime(entry.createdAt + ENTRY_LIFE),
  };
}

/** The entries that may take a day, oldest first: their slot has not ended on it, and their ration allows it. */
export function takersOf(
  { city, now }: Context,
  db: Reader,
  hydrantId: string,
  { date, slots }: { date: string; slots: Slot[] },
) {
  const latestTrip = (code?: string): string => addDays(date, -classIn(city.classes, code).daysBetween);
  const byClass = city.classes.map(({ code }) => sql`when ${code} then ${latestTrip(code)}`);
  return db
    .selectFrom('waitlist')
    .where('hydrantId', '=', hydrantId)
    .where('createdAt', '>', now() - ENTRY_LIFE)
    .where('slot', 'in', slots)
    .where('notBefore', '<=', date)
    .where('lastTripOn', '<=', sql<string>`case class ${sql.join(byClass, sql` `)} else ${latestTrip()} end`)
    .orderBy('seq');
}

/** Reads the lists of one hydrant or of all. The function returned gives one hydrant's demand, or with no id the sum. */
export async function readDemand({ db, now }: Context, hydrantId?: string): Promise<(id?: string) => Demand> {
  const lists = await db
    .selectFrom('waitlist')
    .select((eb) => ['hydrantId', eb.fn.countAll<number>().as('count'), eb.fn.min('createdAt').as('since')])
    .where('hydrantId', 'in', hydrantsIn(db, hydrantId))
    .groupBy('hydrantId')
    .execute();
  return (id) => {
    const own = lists.filter((list) => list.hydrantId === (id ?? list.hydrantId));
    const since = Math.min(...own.map((list) => list.since));
    return {
      waiting: own.reduce((sum, { count }) => sum + count, 0),
      longestWaitHours: own.length > 0 ? Math.floor((now() - since) / HOUR) : null,
    };
  };
}
