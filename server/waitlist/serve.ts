// The jobs of the waiting list: booking whatever room appears, and ending the entries that have waited too long.
import { classIn } from '../../domain/classes';
import { nextDateOf } from '../consumers/ration';
import type { Context } from '../core/context';
import { refreshCity } from '../core/loadedCity/city';
import { flag, type Db } from '../db/tables';
import { ENTRY_LIFE, takersOf, type Entry } from '../line/waitlist';
import { textAccount } from '../outbox/notify';
import { readRoom } from '../quotes/room';
import { Refusal } from '../refusal';
import { insertRequest } from '../requests/booking';
import { quoteExpired, waitForTurn } from '../requests/bookingChecks';

const BATCH = 20;

type Seen = Pick<Entry, 'id' | 'consumerId' | 'hydrantId'>;

/** Takes an entry off the list, unless another process or its consumer was first. Hold the consumer's turn. */
const takeOff = (trx: Db, { id, hydrantId }: Seen) =>
  trx
    .deleteFrom('waitlist')
    .where((eb) => eb.and({ id, hydrantId }))
    .returningAll()
    .executeTakeFirst();

/** Answers whether the next entry's turn has come: this one is booked, or may not take the day after all. */
async function bookEntry(ctx: Context, trx: Db, seen: Seen, preferredDate: string): Promise<boolean> {
  // Their class may have changed since they joined, to one with a longer ration.
  const notBefore = await nextDateOf(ctx, trx, await waitForTurn(ctx, trx, seen.consumerId));
  if (notBefore && notBefore > preferredDate) {
    await trx.updateTable('waitlist').set({ notBefore }).where('id', '=', seen.id).execute();
    return true;
  }
  const entry = await takeOff(trx, seen);
  if (!entry) return false;
  const terms = { ...entry, seq: undefined, lastTripOn: undefined, notBefore: undefined };
  const urgent = flag(classIn(ctx.city.classes, terms.class).urgent);
  const values = { ...terms, preferredDate, urgent, createdAt: ctx.now() };
  await insertRequest(
    ctx,
    trx,
    { role: 'system' },
    values,
    { fromWaitlist: true },
    { turn: 'waitlist', ifPaused: quoteExpired },
  );
  return true;
}

/**
 * Books a batch for the earliest day that has a place and someone to take it. Answers whether it got anywhere.
 * An entry is tried only once the one before it is saved, so two processes cannot serve a list out of order.
 */
async function serveHydrant(ctx: Context, hydrantId: string): Promise<boolean> {
  const { active, days } = await readRoom(ctx, ctx.db, hydrantId);
  for (const day of active ? days : []) {
    const places = day.most - day.booked;
    if (day.notice !== undefined || places <= 0) continue;
    const takers = takersOf(ctx, ctx.db, hydrantId, day).select(['id', 'consumerId', 'hydrantId']);
    const entries = await takers.limit(Math.min(places, BATCH)).execute();
    for (const [index, entry] of entries.entries()) {
      const isSettled = await ctx
        .transact((trx) => bookEntry(ctx, trx, entry, day.date))
        // A refusal means that the place has gone meanwhile.
        .catch((error: unknown) => (error instanceof Refusal ? false : Promise.reject(error)));
      if (!isSettled) return index > 0;
    }
    if (entries.length > 0) return true;
  }
  return false;
}

/** One batch at each hydrant that has a list. Answers whether there may be more. */
export async function serveWaitlists(ctx: Context): Promise<boolean> {
  const hydrants = await ctx.db
    .selectFrom('hydrants')
    .select('id')
    .where((eb) => eb.exists(eb.selectFrom('waitlist').select('seq').whereRef('hydrantId', '=', 'hydrants.id')))
    .execute();
  // A closure may just have been added by another process.
  if (hydrants.length > 0) await refreshCity(ctx);
  // Side by side, their bookings share the waits for the disk.
  const booked = await Promise.all(hydrants.map(({ id }) => serveHydrant(ctx, id)));
  return booked.includes(true);
}

/** Ends one batch of the entries that have lapsed. Answers whether there were any. */
export async function endLapsedEntries(ctx: Context): Promise<boolean> {
  const lapsed = await ctx.db
    .selectFrom('waitlist')
    .select(['id', 'consumerId', 'hydrantId'])
    .where('createdAt', '<=', ctx.now() - ENTRY_LIFE)
    .limit(BATCH)
    .execute();
  const { helpline, calendar } = ctx.city;
  for (const seen of lapsed) {
    await ctx.transact(async (trx) => {
      const consumer = await waitForTurn(ctx, trx, seen.consumerId);
      if (!(await takeOff(trx, seen))) return;
      const wayBack = { usesApp: consumer.usesApp === 1, helpline };
      await textAccount(
        ctx,
        trx,
        consumer,
        ({ text }) => text.waitlist.lapsed(wayBack),
        calendar(ctx.now()).quietUntil,
      );
    });
  }
  return lapsed.length > 0;
}
