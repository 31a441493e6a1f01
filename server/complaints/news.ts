// Who is told of a complaint, and what each side has read of it.
import type { Context } from '../core/context';
import { scopeOf, type Viewer } from '../core/who';
import type { Db, Reader, Row } from '../db/tables';
import { complaintNo } from '../db/values';
import { tellConsumer, tellStaff, type News } from '../outbox/tell';
import type { Words } from '../words';
import type { WayBack } from '../words/en/texts';

type ComplaintRow = Row<'complaints'>;

/** The column that holds the version which this viewer's side has read. */
export const readColumn = ({ role }: Viewer) => (role === 'consumer' ? 'readByConsumer' : 'readByStaff');

function newsOf({ id, seq, status }: ComplaintRow, key: keyof Words['push']['ofComplaint']): News {
  const data = { complaintId: id, status };
  const say = ({ push }: Words) => ({ title: push.complaint(complaintNo(seq)), body: push.ofComplaint[key], data });
  return { subject: id, push: { topic: 'pushComplaints', say } };
}

export async function tellOfFiling(ctx: Context, trx: Db, complaint: ComplaintRow): Promise<void> {
  await tellStaff(ctx, trx, complaint.hydrantId, newsOf(complaint, 'filed'));
  if (!complaint.staffId) return;
  const say = ({ text }: Words) => text.complaint.open(complaintNo(complaint.seq));
  const text = { kind: 'open', say, isOptional: false } as const;
  await tellConsumer(ctx, trx, complaint.consumerId, { ...newsOf(complaint, 'filedForYou'), text });
}

export async function tellOfChange(
  ctx: Context,
  trx: Db,
  { role }: Viewer,
  [before, after]: [ComplaintRow, ComplaintRow],
  words: string | undefined,
): Promise<void> {
  const { status, consumerId, hydrantId } = after;
  const isNewStatus = status !== before.status;
  if (role === 'consumer') await tellStaff(ctx, trx, hydrantId, newsOf(after, isNewStatus ? 'open' : 'addedTo'));
  else if (hydrantId !== before.hydrantId) await tellStaff(ctx, trx, hydrantId, newsOf(after, 'filed'));

  if (isNewStatus && (status === 'resolved' || status === 'closed')) {
    const say = ({ text }: Words, wayBack: WayBack) =>
      text.complaint[status](complaintNo(after.seq), words ?? '', wayBack);
    const text = { kind: status, say, isOptional: true };
    await tellConsumer(ctx, trx, consumerId, { ...newsOf(after, status), text });
  } else if (role !== 'consumer' || isNewStatus) {
    const key = role === 'consumer' ? 'open' : words === undefined ? 'moved' : 'answered';
    // "Resolved" must not go out, after an outage, about a complaint that is open again.
    await tellConsumer(ctx, trx, consumerId, { ...newsOf(after, key), withdrawsText: isNewStatus });
  }
}

/** Staff watch only open complaints. */
export async function countNew(db: Reader, viewer: Viewer): Promise<number> {
  const { count } = await db
    .selectFrom('complaints')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and(scopeOf(viewer)))
    .$if(viewer.role !== 'consumer', (select) => select.where('resolvedAt', 'is', null))
    .whereRef(readColumn(viewer), '<', 'version')
    .executeTakeFirstOrThrow();
  return count;
}

/** What came after the version that was shown stays new. */
export async function markRead({ transact }: Context, viewer: Viewer, id: string, version: number): Promise<void> {
  await transact((trx) =>
    trx
      .updateTable('complaints')
      .set(readColumn(viewer), version)
      .where((eb) => eb.and({ ...scopeOf(viewer), id }))
      .where(readColumn(viewer), '<', version)
      .where('version', '>=', version)
      .execute(),
  );
}
