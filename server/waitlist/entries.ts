// Joining the waiting list, leaving it, and moving it to another hydrant.
import type { WaitlistEntry, WaitlistInput, WaitlistMove, WaitlistMoveInput } from '../../domain/schemas/waitlist';
import { lockConsumer, recordAndText } from '../consumers/consumers';
import { lastTripOn } from '../consumers/ration';
import { ownerIdOf, scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { hydrantRef } from '../core/loadedCity/city';
import { writeAudit } from '../core/writes/audit';
import { claimKey, savedDifferently, type Attempt } from '../core/writes/idempotency';
import { holdsAlready } from '../core/writes/versions';
import type { Db } from '../db/tables';
import { newId, requestNo } from '../db/values';
import { entryOf, presentEntry, type Entry } from '../line/waitlist';
import { daysFor, offeredToday } from '../quotes/quotes';
import { invalid, notFound, Refusal } from '../refusal';
import { checkMayAsk, liveQuote, quoteExpired, recentRequests, waitForTurn } from '../requests/bookingChecks';

async function addEntry(
  ctx: Context,
  trx: Db,
  viewer: Viewer,
  consumerId: string,
  input: WaitlistInput,
  attempt: Attempt,
) {
  const { quoteId, slot, note = '' } = input;
  const id = newId();
  const consumer = await waitForTurn(ctx, trx, consumerId);
  const standing = await entryOf(trx, consumerId);
  const earlier = await claimKey(ctx, trx, attempt, id);
  if (standing && (standing.quoteId === quoteId || standing.id === earlier?.id)) {
    if (holdsAlready(standing, { quoteId, slot, note })) return { entry: standing, isNew: false };
    throw savedDifferently(standing.id, (say) => say.write.theEntry(standing.slot));
  }

  const recent = await recentRequests(ctx, trx, consumerId, quoteId);
  await checkMayAsk(ctx, trx, viewer, consumer, recent);
  if (recent.some((request) => request.quoteId === quoteId)) throw quoteExpired();
  const quote = await liveQuote(ctx, trx, viewer, consumer, quoteId);
  const days = await daysFor(ctx, trx, consumer, quote.hydrantId);
  if (days.some(({ state }) => state === 'open')) throw new Refusal('has_room', (say) => say.booking.hasRoom);

  const ration = { lastTripOn: await lastTripOn(ctx, trx, consumerId), notBefore: consumer.notBefore ?? '' };
  const entry: Entry = await trx
    .insertInto('waitlist')
    .values({ ...quote, ...ration, id, quoteId, slot, note, createdAt: ctx.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  // It is used up, so that a try which arrives late cannot put back someone who has left.
  await trx.deleteFrom('quotes').where('id', '=', quoteId).execute();
  await recordAndText(ctx, trx, viewer, consumer, 'joinWaitlist', ({ text }) =>
    text.waitlist.joined(ctx.city.helpline),
  );
  return { entry, isNew: true };
}

export function joinWaitlist(
  ctx: Context,
  viewer: Viewer,
  consumerId: string,
  input: WaitlistInput,
  attempt: Attempt,
): Promise<{ record: WaitlistEntry; isNew: boolean }> {
  // Presented before the commit, after which it may be booked at any moment.
  return ctx.transact(async (trx) => {
    const { entry, isNew } = await addEntry(ctx, trx, viewer, consumerId, input, attempt);
    return { record: await presentEntry(ctx.city, trx, entry), isNew };
  });
}

export function leaveWaitlist(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const own = { ...scopeOf(viewer), id };
  return ctx.transact(async (trx) => {
    if (await claimKey(ctx, trx, { key: [ownerIdOf(viewer), 'leave', id], content: {} }, id)) return;
    const entry = await trx
      .selectFrom('waitlist')
      .select('consumerId')
      .where((eb) => eb.and(own))
      .executeTakeFirst();
    const consumer = entry && (await lockConsumer(ctx, trx, entry.consumerId));
    const left = consumer && (await trx.deleteFrom('waitlist').where('id', '=', id).returning('id').executeTakeFirst());
    if (left)
      return recordAndText(ctx, trx, viewer, consumer, 'leaveWaitlist', ({ text }) =>
        text.waitlist.left(ctx.city.helpline),
      );

    // Its request has its id.
    const request = await trx
      .selectFrom('requests')
      .select('seq')
      .where((eb) => eb.and(own))
      .executeTakeFirst();
    if (!request) throw notFound('entry');
    throw new Refusal('wrong_status', (say) => say.booking.justBooked(requestNo(request.seq)), { savedId: id });
  });
}

/** Each entry keeps its price and its age, by which it takes its place among the other hydrant's. */
export function moveWaitlist(ctx: Context, admin: Viewer, input: WaitlistMoveInput): Promise<WaitlistMove> {
  const { fromHydrantId, hydrantId } = input;
  const target = ctx.city.hydrants.get(hydrantId);
  if (!target?.listed || !ctx.city.hydrants.has(fromHydrantId)) throw notFound('hydrant');
  if (hydrantId === fromHydrantId) throw invalid((say) => say.staff.moves.sameHydrant(target.name), 'hydrantId');
  if (!target.active) throw invalid((say) => say.staff.moves.paused(target.name), 'hydrantId');

  return ctx.transact(async (trx) => {
    const kinds = await trx
      .selectFrom('waitlist')
      .select((eb) => ['class', 'tankerSize', eb.fn.countAll<number>().as('count')])
      .where('hydrantId', '=', fromHydrantId)
      .groupBy(['class', 'tankerSize'])
      .execute();
    const result = { moved: 0, left: 0 };
    for (const { count, ...kind } of kinds) {
      const isOffered = offeredToday(ctx, target, kind.class).some(({ tankerSize }) => tankerSize === kind.tankerSize);
      result[isOffered ? 'moved' : 'left'] += count;
      const entries = trx.updateTable('waitlist').where((eb) => eb.and({ ...kind, hydrantId: fromHydrantId }));
      if (isOffered) await entries.set({ hydrantId, reassigned: 1 }).execute();
    }
    if (result.moved > 0) {
      const entry = {
        kind: 'hydrant',
        recordId: fromHydrantId,
        label: hydrantRef(ctx.city, fromHydrantId).name,
      } as const;
      await writeAudit(
        { trx, actor: admin, now: ctx.now() },
        { ...entry, action: 'moveWaitlist', after: { hydrantId, moved: result.moved } },
      );
    }
    return result;
  });
}
