// Moving a request to another hydrant or day, or back from the road. It keeps its number and its price.
import { transitions } from '../../domain/requestStatus';
import type { Day, EventDetails, FailInput, PostponeInput, ReassignInput } from '../../domain/schemas/request';
import { readConsumer } from '../consumers/consumers';
import { checkRation, nextDateOf } from '../consumers/ration';
import type { Viewer } from '../core/access/actors';
import { may } from '../core/access/roles';
import type { Context } from '../core/context';
import { outOfStep } from '../core/writes/versions';
import type { Row } from '../db/tables';
import { requestNo } from '../db/values';
import { isLate } from '../line/line';
import { checkOpen, checkSlot, movePlace, type Terms } from '../quotes/capacity';
import { tariffFor } from '../quotes/quotes';
import { daysAt } from '../quotes/room';
import { invalid, notFound } from '../refusal';
import { checkBookingLeft } from './bookingLimit';
import type { Change, Saved } from './change';
import { noCrew } from './crew';
import { lastDetails } from './events';

function otherReason(saved: EventDetails | undefined, reason: string | undefined): Saved | undefined {
  return saved && saved.reason !== reason && reason !== undefined
    ? { words: (say) => say.write.theReason(saved.reason ?? '') }
    : undefined;
}

/** An urgent request is never kept out by a full day, and a late one not by the backlog that it is part of. */
function termsOfMove({ city }: Context, request: Row<'requests'>, anyway: boolean | undefined): Terms {
  return { anyway: anyway || request.urgent === 1, turn: isLate(request, city.today()) ? 'late' : 'new' };
}

/** The days to which a request could be postponed. Its own is never full or too soon for it. */
export async function daysOfRequest(ctx: Context, request: Row<'requests'>): Promise<Day[]> {
  const { db } = ctx;
  const { anyway: isUrgent = false, turn } = termsOfMove(ctx, request, false);
  const nextDate = await nextDateOf(ctx, db, await readConsumer(db, request.consumerId));
  const days = await daysAt(ctx, db, request.hydrantId, { nextDate, isUrgent, turn });
  return days.map((day) =>
    day.date === request.preferredDate && day.state !== 'closed' ? { ...day, state: 'open' } : day,
  );
}

export function reassignment(ctx: Context, { hydrantId, reason, anyway, version }: ReassignInput): Change {
  const hydrant = ctx.city.hydrants.get(hydrantId);
  if (!hydrant?.listed) throw notFound('hydrant');
  return {
    version,
    doneAs: 'moved',
    isDone: (request) => request.hydrantId === hydrantId,
    async savedInstead(trx, { seq }) {
      const saved = await lastDetails(trx, seq, 'reassign');
      if (!saved) throw invalid((say) => say.staff.moves.sameHydrant(hydrant.name), 'hydrantId');
      return otherReason(saved, reason);
    },
    async prepare(trx, request) {
      const ifPaused = () => invalid((say) => say.staff.moves.paused(hydrant.name), 'hydrantId');
      tariffFor(ctx, hydrant, request.tankerSize, request.class);
      const place = { ...request, hydrantId };
      if (!anyway) checkOpen(ctx, place);
      await movePlace(ctx, trx, request, place, { ...termsOfMove(ctx, request, anyway), ifPaused });
      // Priced again from another hydrant, it would no longer be the price that the consumer agreed to.
      return { hydrantId, reassigned: 1, acceptedAt: null, dispatchedAt: null, ...noCrew };
    },
    details: () => ({ hydrantId, reason, anyway: anyway || undefined }),
  };
}

/** A paused hydrant's requests can be postponed too: that is one of the ways out when a pump fails. */
export function postponement(ctx: Context, viewer: Viewer, input: PostponeInput): Change {
  const { preferredDate, slot, reason, version } = input;
  const anyway = (input.anyway && may(viewer, 'requests.bookAnyway')) || undefined;
  const isOwn = viewer.role === 'consumer';
  if (!isOwn && reason === undefined) throw invalid((say) => say.field.missing(say.field.nouns.reason), 'reason');
  return {
    version,
    doneAs: 'moved',
    isDone: (request) =>
      transitions.postpone.from.includes(request.status) &&
      request.preferredDate === preferredDate &&
      request.slot === slot,
    savedInstead: async (trx, { seq }) => otherReason(await lastDetails(trx, seq, 'postpone'), reason),
    async prepare(trx, request) {
      checkSlot(ctx, { preferredDate, slot });
      if (isOwn) await checkBookingLeft(ctx, trx, request.consumerId);
      const place = { ...request, preferredDate };
      checkOpen(ctx, place);
      if (!anyway && preferredDate !== request.preferredDate)
        await checkRation(ctx, trx, await readConsumer(trx, request.consumerId), preferredDate);
      await movePlace(ctx, trx, request, place, termsOfMove(ctx, request, anyway));
      return { preferredDate, slot, toldLate: 0 };
    },
    details: () => ({ preferredDate, slot, reason, anyway }),
  };
}

/** It waits again, in its old place. */
const backFromTheRoad = ({ acceptedAt }: Row<'requests'>) => ({
  ...noCrew,
  acceptedAt,
  dispatchedAt: null,
  deliveredAt: null,
  ruling: null,
});

export function failure({ cause, version }: FailInput): Change {
  return {
    version,
    isDone: (request) => request.status === 'accepted' && request.failCause === cause,
    prepare: (_trx, request) => ({ ...backFromTheRoad(request), failCause: cause }),
    details: () => ({ cause }),
  };
}

export function recall({ reason, version }: { reason: string; version?: number }): Change {
  return {
    version,
    async savedInstead(trx, request) {
      const saved = await lastDetails(trx, request.seq, 'recall');
      if (saved && !request.failCause) return otherReason(saved, reason);
      throw outOfStep(request, version, 'wrong_status', (say) =>
        say.write.notNow(requestNo(request.seq), request.status),
      );
    },
    prepare: (_trx, request) => backFromTheRoad(request),
    details: () => ({ reason }),
  };
}
