// Who is told of a complaint.
import type { Context } from '../core/context';
import type { Db, Row } from '../db/tables';
import { complaintNo } from '../db/values';
import { notifyConsumer, notifyStaff, type Notification } from '../outbox/notify';
import type { Words } from '../words';

type ComplaintRow = Row<'complaints'>;

function notificationOf({ id, seq, status }: ComplaintRow, key: keyof Words['push']['ofComplaint']): Notification {
  const data = { complaintId: id, status };
  const say = ({ push }: Words) => ({ title: push.complaint(complaintNo(seq)), body: push.ofComplaint[key], data });
  return { subject: id, push: { topic: 'pushComplaints', say } };
}

export async function notifyOfFiling(ctx: Context, trx: Db, complaint: ComplaintRow): Promise<void> {
  await notifyStaff(ctx, trx, complaint.hydrantId, notificationOf(complaint, 'filed'));
  // The text that closes a disputed request tells of its complaint.
  if (!complaint.staffName || complaint.fromDispute) return;
  const say = ({ text }: Words) => text.complaint.open(complaintNo(complaint.seq));
  const text = { kind: 'open', say, isOptional: false } as const;
  await notifyConsumer(ctx, trx, complaint.consumerId, { ...notificationOf(complaint, 'filedForYou'), text });
}

/** Whose words they are. `caller`: a consumer's, written down by staff. */
export type Voice = 'consumer' | 'caller' | 'staff';

type Text = NonNullable<Notification['text']>;

function textOfChange(
  voice: Voice,
  usesApp: boolean,
  [before, after]: [ComplaintRow, ComplaintRow],
  words = '',
): Text | undefined {
  const { status } = after;
  const number = complaintNo(after.seq);
  const isNewStatus = status !== before.status;
  if (voice === 'caller') {
    const say: Text['say'] = ({ text }, wayBack) =>
      text.complaint[isNewStatus ? 'reopenedForYou' : 'addedForYou'](number, wayBack);
    return { kind: 'reply', say, isOptional: false, keepsEarlier: !isNewStatus };
  }
  // With no app, texts are the only way to read the thread, so none of them replaces another.
  if (isNewStatus && (status === 'resolved' || status === 'closed')) {
    const say: Text['say'] = ({ text }, wayBack) => text.complaint[status](number, words, wayBack);
    return { kind: status, say, isOptional: usesApp, keepsEarlier: !usesApp };
  }
  if (voice === 'consumer' || usesApp || words === '') return undefined;
  return {
    kind: 'reply',
    say: ({ text }) => text.complaint.reply(number, words),
    isOptional: false,
    keepsEarlier: true,
  };
}

export async function notifyOfChange(
  ctx: Context,
  trx: Db,
  voice: Voice,
  [before, after]: [ComplaintRow, ComplaintRow],
  words: string | undefined,
): Promise<void> {
  const { status, consumerId, hydrantId } = after;
  const isNewStatus = status !== before.status;
  if (voice !== 'staff')
    await notifyStaff(ctx, trx, hydrantId, notificationOf(after, isNewStatus ? 'open' : 'addedTo'));
  else if (hydrantId !== before.hydrantId) await notifyStaff(ctx, trx, hydrantId, notificationOf(after, 'filed'));
  if (voice === 'consumer' && !isNewStatus) return;

  const consumer = trx.selectFrom('consumers').select('usesApp').where('id', '=', consumerId);
  const { usesApp } = await consumer.executeTakeFirstOrThrow();
  const hasEnded = isNewStatus && (status === 'resolved' || status === 'closed');
  const staffNews = hasEnded ? status : words === undefined ? 'moved' : 'answered';
  await notifyConsumer(ctx, trx, consumerId, {
    ...notificationOf(after, voice === 'staff' ? staffNews : isNewStatus ? 'open' : 'addedForYou'),
    text: textOfChange(voice, usesApp === 1, [before, after], words),
    // "Resolved" must not go out, after an outage, about a complaint that is open again.
    withdrawsText: isNewStatus && (usesApp === 1 || before.status === 'resolved'),
  });
}
