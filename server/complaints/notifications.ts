// Who is told of a complaint.
import { type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import type { Db, Row } from '../db/tables';
import { complaintNo } from '../db/values';
import { notifyConsumer, notifyStaff, type Notification } from '../outbox/notify';
import type { Words } from '../words';
import type { WayBack } from '../words/en/texts';

type ComplaintRow = Row<'complaints'>;

function notificationOf({ id, seq, status }: ComplaintRow, key: keyof Words['push']['ofComplaint']): Notification {
  const data = { complaintId: id, status };
  const say = ({ push }: Words) => ({ title: push.complaint(complaintNo(seq)), body: push.ofComplaint[key], data });
  return { subject: id, push: { topic: 'pushComplaints', say } };
}

export async function notifyOfFiling(ctx: Context, trx: Db, complaint: ComplaintRow): Promise<void> {
  await notifyStaff(ctx, trx, complaint.hydrantId, notificationOf(complaint, 'filed'));
  if (!complaint.staffId) return;
  const say = ({ text }: Words) => text.complaint.open(complaintNo(complaint.seq));
  const text = { kind: 'open', say, isOptional: false } as const;
  await notifyConsumer(ctx, trx, complaint.consumerId, { ...notificationOf(complaint, 'filedForYou'), text });
}

export async function notifyOfChange(
  ctx: Context,
  trx: Db,
  { role }: Viewer,
  [before, after]: [ComplaintRow, ComplaintRow],
  words: string | undefined,
): Promise<void> {
  const { status, consumerId, hydrantId } = after;
  const isNewStatus = status !== before.status;
  if (role === 'consumer')
    await notifyStaff(ctx, trx, hydrantId, notificationOf(after, isNewStatus ? 'open' : 'addedTo'));
  else if (hydrantId !== before.hydrantId) await notifyStaff(ctx, trx, hydrantId, notificationOf(after, 'filed'));

  if (isNewStatus && (status === 'resolved' || status === 'closed')) {
    const say = ({ text }: Words, wayBack: WayBack) =>
      text.complaint[status](complaintNo(after.seq), words ?? '', wayBack);
    const text = { kind: status, say, isOptional: true };
    await notifyConsumer(ctx, trx, consumerId, { ...notificationOf(after, status), text });
  } else if (role !== 'consumer' || isNewStatus) {
    const key = role === 'consumer' ? 'open' : words === undefined ? 'moved' : 'answered';
    // "Resolved" must not go out, after an outage, about a complaint that is open again.
    await notifyConsumer(ctx, trx, consumerId, { ...notificationOf(after, key), withdrawsText: isNewStatus });
  }
}
