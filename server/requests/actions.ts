import { fields } from '../../domain/fields';
import { limits } from '../../domain/limits';
import { compactNumber } from '../../domain/numbers';
import { repriced, totalCharge } from '../../domain/price';
import { isWaiting } from '../../domain/requestStatus';
import type { DisputeInput } from '../../domain/schemas/request';
import { HOUR } from '../../domain/time';
import { complaintHydrant, insertComplaint } from '../complaints/file';
import { readConsumer } from '../consumers/consumers';
import { isStaffSide, staffColumns, type Viewer } from '../core/access/actors';
import { actingFor } from '../core/access/callers';
import type { Context, ServiceContext } from '../core/context';
import { flag, type Row } from '../db/tables';
import { newId, requestNo, requestSeqOf } from '../db/values';
import { tripDistance } from '../quotes/distance';
import { Fault, invalid, Refusal } from '../refusal';
import { changeRequest, findRequest, type Change } from './change';

/** Accepts, pricing an estimate again if routing now answers. The route is fetched outside the transaction. */
export async function acceptance(ctx: ServiceContext, clerk: Viewer, id: string, version?: number): Promise<Change> {
  const seen = await findRequest(ctx.db, clerk, id).executeTakeFirst();
  const hydrant = seen && ctx.city.hydrants.get(seen.hydrantId);
  const isOpenToChange = ({ estimate, reassigned }: Row<'requests'>) => estimate && !reassigned;
  const trip =
    hydrant && isOpenToChange(seen) && seen.status === 'pending' ? await tripDistance(ctx, hydrant, seen) : undefined;
  return {
    version,
    // It may have been reassigned while the route was fetched, which fixes its price.
    prepare: (_trx, request) =>
      isOpenToChange(request) && trip && !trip.estimate ? repriced(request, trip.distanceKm) : {},
    details: (after) => ({ totalCharge: totalCharge(after) }),
  };
}

export function withReason({ reason, version }: { reason: string; version?: number }): Change {
  return {
    version,
    savedInstead: (_trx, saved) =>
      saved.reason === reason ? undefined : { words: (say) => say.write.theReason(saved.reason ?? '') },
    prepare: () => ({ reason }),
    details: () => ({ reason }),
  };
}

/** One of the consumer's own, which staff take only by naming them. */
export function ownAction(viewer: Viewer, { version, consumerId }: Pick<Change, 'version' | 'consumerId'>): Change {
  return { version, consumerId: actingFor(viewer, consumerId), isConsumersAct: true };
}

/** Only the consumer's own word ends their right to say that the water never came. */
export function confirmation(viewer: Viewer, input: Pick<Change, 'version' | 'consumerId'>): Change {
  return { ...ownAction(viewer, input), prepare: () => ({ confirmedByStaff: flag(isStaffSide(viewer)) }) };
}

export function urgency({ reason, version }: { reason: string; version?: number }): Change {
  return {
    version,
    isDone: (request) => request.urgent === 1 && isWaiting(request),
    prepare: () => ({ urgent: 1 }),
    details: () => ({ reason }),
  };
}

/** Closes the request and files its complaint together, outside the daily limit. */
export function dispute(ctx: Context, viewer: Viewer, input: DisputeInput): Change {
  return {
    ...ownAction(viewer, input),
    bearsOnRation: true,
    async savedInstead(trx, { complaintId }) {
      const complaint = trx.selectFrom('complaints').select(['id', 'text']).where('id', '=', complaintId);
      const { id: savedId, text } = await complaint.executeTakeFirstOrThrow();
      return (input.text ?? text) === text ? undefined : { words: (say) => say.write.theComplaint(text), savedId };
    },
    async prepare(trx, request) {
      const { seq, consumerId } = request;
      // The account may have been deleted while this waited for the request.
      await readConsumer(trx, consumerId);
      const hydrantId = await complaintHydrant(ctx, trx, consumerId, request.hydrantId);
      const complaint = { id: newId(), consumerId, hydrantId, requestSeq: seq, text: input.text ?? '' };
      await insertComplaint(ctx, trx, {
        ...complaint,
        ...staffColumns(viewer),
        category: 'not_delivered',
        fromDispute: 1,
      });
      // A trip that was upheld before its consumer had spoken is heard again.
      return { complaintId: complaint.id, ruling: request.ruling === 'void' ? 'void' : null };
    },
  };
}

/** Closes one batch of delivered requests that nobody answered. Answers whether there were any. */
export async function closeUnanswered(ctx: Context): Promise<boolean> {
  const due = await ctx.db
    .selectFrom('requests')
    .select('id')
    .where('deliveredAt', '<=', ctx.now() - limits.autoCloseHours * HOUR)
    .where('closedAt', 'is', null)
    .orderBy('deliveredAt')
    .limit(20)
    .execute();
  for (const { id } of due) {
    await changeRequest(ctx, { role: 'system' }, id, 'autoClose').catch((error: unknown) => {
      // A refusal means that the consumer answered first.
      if (!(error instanceof Refusal)) throw error;
    });
  }
  return due.length > 0;
}

/** The operator's way to end a request that is stuck. Answers with its number. */
export async function closeAsAdmin(ctx: Context, typedNo: string, typedReason: string): Promise<string> {
  const reason = fields.reason.clean(typedReason);
  const problem = fields.reason.problem(reason);
  if (problem) throw invalid((say) => problem(say.field));
  const seq = requestSeqOf(compactNumber(typedNo)) ?? 0;
  const request = await ctx.db.selectFrom('requests').select('id').where('seq', '=', seq).executeTakeFirst();
  if (!request) throw new Fault(`There is no request ${typedNo}. Numbers look like ${requestNo(1)}.`);
  await changeRequest(ctx, { role: 'command' }, request.id, 'close', withReason({ reason }));
  return requestNo(seq);
}
