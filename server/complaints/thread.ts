import { allowedComplaintActions, type ComplaintAction } from '../../domain/complaintStatus';
import { limits } from '../../domain/limits';
import { scopeOf, type Viewer } from '../auth/sessions';
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { complaintNo } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { keyReused } from './file';
import { statusAt } from './read';

type ComplaintRow = Row<'complaints'>;

interface Change {
  isRepeat(trx: Db, complaint: ComplaintRow): Promise<boolean> | boolean;
  reply?: { text: string; idempotencyKey?: string };
  columns(complaint: ComplaintRow, now: number): Partial<ComplaintRow> | undefined;
}

function changeComplaint(ctx: Context, viewer: Viewer, id: string, action: ComplaintAction, change: Change) {
  return ctx.db.transaction().execute(async (trx) => {
    const complaint = await trx
      .selectFrom('complaints')
      .selectAll()
      .where('id', '=', id)
      .where(...scopeOf(viewer))
      .modifyEnd(ctx.dialect.lockRows)
      .executeTakeFirst();
    if (!complaint) throw notFound('complaint');
    if (await change.isRepeat(trx, complaint)) return;

    const at = ctx.now();
    const status = statusAt(complaint, at);
    if (!allowedComplaintActions[status][viewer.role].includes(action)) {
      const message = `${complaintNo(complaint.seq)} is ${status.replace('_', ' ')}, so that cannot be done now.`;
      throw new Refusal('wrong_status', message);
    }
    if (change.reply) {
      if (viewer.role === 'consumer' && (await repliesBy(trx, complaint, viewer).execute()).length >= limits.replies) {
        throw new Refusal('reply_limit', `You can reply ${limits.replies} times to one complaint. File a new one.`);
      }
      const staffMobile = viewer.role === 'staff' ? viewer.mobile : null;
      const reply = { ...change.reply, complaintSeq: complaint.seq, by: viewer.role, staffMobile, at };
      await trx.insertInto('replies').values(reply).execute();
    }
    const columns = change.columns(complaint, at);
    if (columns) await trx.updateTable('complaints').set(columns).where('seq', '=', complaint.seq).execute();
  });
}

const repliesBy = (trx: Db, { seq }: ComplaintRow, { role }: Viewer) =>
  trx.selectFrom('replies').select('text').where('complaintSeq', '=', seq).where('by', '=', role);

export function reply(ctx: Context, viewer: Viewer, id: string, text: string, idempotencyKey?: string): Promise<void> {
  return changeComplaint(ctx, viewer, id, 'reply', {
    async isRepeat(trx, complaint) {
      if (idempotencyKey === undefined) return false;
      const earlier = await repliesBy(trx, complaint, viewer)
        .where('idempotencyKey', '=', idempotencyKey)
        .executeTakeFirst();
      if (earlier && earlier.text !== text) throw keyReused();
      return earlier !== undefined;
    },
    reply: { text, idempotencyKey },
    columns: ({ status }) => (viewer.role === 'staff' && status === 'open' ? { status: 'in_progress' } : undefined),
  });
}

export function resolve(ctx: Context, viewer: Viewer, id: string, text: string): Promise<void> {
  return changeComplaint(ctx, viewer, id, 'resolve', {
    // With another text it is no repeat: answering 200 would lose what a second clerk typed.
    isRepeat: async (trx, complaint) =>
      complaint.status === 'resolved' &&
      (await repliesBy(trx, complaint, viewer).where('text', '=', text).executeTakeFirst()) !== undefined,
    reply: { text },
    columns: (_complaint, now) => ({ status: 'resolved', resolvedAt: now }),
  });
}

export function reopen(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  return changeComplaint(ctx, viewer, id, 'reopen', {
    isRepeat: (_trx, { status, reopenedAt }) => status === 'open' && reopenedAt !== null,
    columns: (_complaint, now) => ({ status: 'open', resolvedAt: null, reopenedAt: now }),
  });
}
