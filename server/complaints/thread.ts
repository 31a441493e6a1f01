import { allowedComplaintActions, type ComplaintAction } from '../../domain/complaintStatus';
import { limits } from '../../domain/limits';
import type { Complaint } from '../../domain/schemas/complaint';
import { isInside, scopeOf, staffIdOf, type Viewer } from '../core/who';
import type { Context } from '../core/context';
import type { Db, Row } from '../db/tables';
import { complaintNo } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { writeOnce, type Attempt } from '../core/once';
import { checkVersion, outOfStep } from '../core/versions';
import { readComplaint, statusAt } from './read';

type ComplaintRow = Row<'complaints'>;

interface Said {
  text?: string;
  version?: number;
}

const sideOf = (viewer: Viewer) => (isInside(viewer) ? 'staff' : 'consumer');

/** Whether this action, with these words, is what led to the complaint's present state. */
function isRepeat({ status, reopenedAt }: ComplaintRow, action: ComplaintAction, isSaid: boolean): boolean {
  if (action === 'resolve') return status === 'resolved' && isSaid;
  return action === 'reopen' && status === 'open' && reopenedAt !== null && isSaid;
}

function columnsAfter({ status }: ComplaintRow, viewer: Viewer, action: ComplaintAction, now: number) {
  if (action === 'resolve') return { status: 'resolved', resolvedAt: now } as const;
  // Staff watch only open complaints, so whatever a consumer adds to a resolved one reopens it.
  if (viewer.role === 'consumer')
    return status === 'resolved' && ({ status: 'open', resolvedAt: null, reopenedAt: now } as const);
  return status === 'open' && ({ status: 'in_progress' } as const);
}

async function change(ctx: Context, trx: Db, viewer: Viewer, id: string, action: ComplaintAction, said: Said) {
  const { text, version } = said;
  const complaint = await trx
    .selectFrom('complaints')
    .selectAll()
    .where('id', '=', id)
    .where((eb) => eb.and(scopeOf(viewer)))
    .modifyEnd(ctx.dialect.lockRows)
    .executeTakeFirst();
  if (!complaint) throw notFound('complaint');
  const thread = trx.selectFrom('replies').select('text').where('complaintSeq', '=', complaint.seq);
  const own = await thread.where('by', '=', sideOf(viewer)).execute();
  if (isRepeat(complaint, action, text === undefined || own.some((reply) => reply.text === text))) return;

  const [at, number] = [ctx.now(), complaintNo(complaint.seq)];
  const status = statusAt(complaint, at);
  if (!allowedComplaintActions[status][viewer.role].includes(action)) {
    throw outOfStep(complaint, version, 'wrong_status', (say) => say.write.notNow(number, status));
  }
  checkVersion(complaint, version, () => number);

  if (text !== undefined) {
    if (viewer.role === 'consumer' && own.length >= limits.replies) {
      throw new Refusal('reply_limit', (say) => say.complaint.replyLimit);
    }
    await trx
      .insertInto('replies')
      .values({ text, complaintSeq: complaint.seq, by: sideOf(viewer), staffId: staffIdOf(viewer), at })
      .execute();
  }
  await trx
    .updateTable('complaints')
    .set({ ...columnsAfter(complaint, viewer, action, at), version: complaint.version + 1 })
    .where('seq', '=', complaint.seq)
    .execute();
}

/** The one way in which a filed complaint changes. */
export async function changeComplaint(
  ctx: Context,
  viewer: Viewer,
  id: string,
  action: ComplaintAction,
  said: Said,
  attempt: Attempt,
): Promise<Complaint> {
  const { record } = await writeOnce(ctx, attempt, {
    id,
    write: (trx) => change(ctx, trx, viewer, id, action, said),
    read: () => readComplaint(ctx, viewer, id),
    describe: ({ replies, complaintNo: number }) => {
      const last = replies.findLast(({ by }) => by === sideOf(viewer));
      return last ? `"${last.text}"` : number;
    },
  });
  return record;
}
