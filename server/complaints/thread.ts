import { type ComplaintAction } from '../../domain/complaintStatus';
import { limits } from '../../domain/limits';
import type { Complaint } from '../../domain/schemas/complaint';
import { isStaffSide, partyOf, scopeOf, staffColumns, type Viewer } from '../core/access/actors';
import { actingFor } from '../core/access/callers';
import { may } from '../core/access/roles';
import type { Context } from '../core/context';
import { writeAudit } from '../core/writes/audit';
import { writeOnce, type Attempt } from '../core/writes/idempotency';
import { checkVersion, outOfStep } from '../core/writes/versions';
import type { Db, Row } from '../db/tables';
import { complaintNo } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { flagOwnDispute } from '../trips/flags';
import { complaintHydrant } from './file';
import { notifyOfChange, type Voice } from './notifications';
import { allowedComplaintActions, readComplaint, statusAt } from './read';
import { readColumn } from './unread';

type ComplaintRow = Row<'complaints'>;

export interface Said {
  /** The words that join the thread. */
  text?: string;
  hydrantId?: string;
  version?: number;
  /** The caller whose words staff are writing down. */
  consumerId?: string;
}

function voiceOf(viewer: Viewer, { consumerId }: Said): Voice {
  if (!isStaffSide(viewer)) return 'consumer';
  return consumerId === undefined ? 'staff' : 'caller';
}

const sideOf = (voice: Voice) => (voice === 'staff' ? 'staff' : 'consumer');

/** Whether the complaint is already as this action would leave it. */
function isDone(complaint: ComplaintRow, action: ComplaintAction, { hydrantId }: Said): boolean {
  const { status, reopenedAt } = complaint;
  const done: Record<ComplaintAction, boolean> = {
    reply: false,
    resolve: status === 'resolved',
    reopen: status === 'open' && reopenedAt !== null,
    close: status === 'closed',
    reassign: complaint.hydrantId === hydrantId,
  };
  return done[action];
}

function columnsAfter(
  complaint: ComplaintRow,
  voice: Voice,
  action: ComplaintAction,
  said: Said,
  now: number,
): Partial<ComplaintRow> {
  if (action === 'resolve') return { status: 'resolved', resolvedAt: now };
  if (action === 'close') return { status: 'closed', resolvedAt: complaint.resolvedAt ?? now };
  if (action === 'reassign') return { status: 'open', hydrantId: said.hydrantId };
  if (voice === 'staff') return complaint.status === 'open' ? { status: 'in_progress' } : {};
  // Staff watch only open complaints, so whatever a consumer adds to a resolved one reopens it.
  return complaint.status === 'resolved' ? { status: 'open', resolvedAt: null, reopenedAt: now } : {};
}

async function change(ctx: Context, trx: Db, viewer: Viewer, id: string, action: ComplaintAction, said: Said) {
  const { text, version } = said;
  const voice = voiceOf(viewer, said);
  const complaint = await trx
    .selectFrom('complaints')
    .selectAll()
    .where((eb) => eb.and({ ...scopeOf(viewer), id }))
    .modifyEnd(ctx.dialect.lockRows)
    .executeTakeFirst();
  if (!complaint || complaint.consumerId !== (said.consumerId ?? complaint.consumerId)) throw notFound('complaint');
  const thread = trx.selectFrom('replies').select('text').where('complaintSeq', '=', complaint.seq);
  const own = await thread.where('by', '=', sideOf(voice)).execute();
  if (isDone(complaint, action, said) && (text === undefined || own.some((reply) => reply.text === text))) return;

  const at = ctx.now();
  const number = complaintNo(complaint.seq);
  const status = statusAt(complaint, at);
  if (!allowedComplaintActions(viewer, status).includes(action)) {
    throw outOfStep(complaint, version, 'wrong_status', (say) => say.write.notNow(number, status));
  }
  checkVersion(complaint, version, () => number);

  const next = complaint.version + 1;
  if (text !== undefined) {
    if (voice !== 'staff' && own.length >= limits.replies) {
      throw new Refusal('reply_limit', (say) => say.complaint.replyLimit);
    }
    const { staffId, staffName } = staffColumns(viewer);
    const takenBy = voice === 'caller' ? staffName : null;
    const reply = { text, complaintSeq: complaint.seq, by: sideOf(voice), staffId, takenBy, at } as const;
    await trx
      .insertInto('replies')
      .values({ ...reply, version: next })
      .execute();
  }
  const columns = columnsAfter(complaint, voice, action, said, at);
  if (columns.hydrantId !== undefined && !ctx.city.hydrants.get(columns.hydrantId)?.listed) throw notFound('hydrant');
  if (columns.reopenedAt)
    columns.hydrantId = await complaintHydrant(ctx, trx, complaint.consumerId, complaint.hydrantId);
  // What an admin does is news to the hydrant too, and what staff write for a caller is news to both sides.
  if (voice !== 'caller' && may(viewer, 'complaints.markRead')) columns[readColumn(viewer)] = next;
  const changed = await trx
    .updateTable('complaints')
    .set({ ...columns, version: next })
    .where('seq', '=', complaint.seq)
    .returningAll()
    .executeTakeFirstOrThrow();
  await notifyOfChange(ctx, trx, voice, [complaint, changed], text);
  if (action === 'resolve' && complaint.requestSeq) await flagOwnDispute(ctx, trx, viewer, complaint.requestSeq);

  if (partyOf(viewer) === 'admin' || voice === 'caller') {
    const [before, after] = [complaint, columns].map((row) => ({ status: row.status, hydrantId: row.hydrantId }));
    await writeAudit(
      { trx, actor: viewer, now: at },
      { kind: 'complaint', recordId: id, label: number, action, before, after },
    );
  }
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
  if (action === 'reopen') actingFor(viewer, said.consumerId);
  const { record } = await writeOnce(ctx, attempt, {
    id,
    write: (trx) => change(ctx, trx, viewer, id, action, said),
    read: () => readComplaint(ctx, viewer, id),
    describe: ({ replies, complaintNo: number }) => {
      const last = replies.findLast(({ by }) => by === sideOf(voiceOf(viewer, said)));
      return last ? `"${last.text}"` : number;
    },
  });
  return record;
}
