// Deleting an account. Its rows stay for the reports, with their numbers, times and amounts, and nothing else.
import { clearLocks } from '../auth/locks';
import type { Viewer } from '../core/access/actors';
import type { ServiceContext } from '../core/context';
import { checkVersion } from '../core/writes/versions';
import type { Db } from '../db/tables';
import { requestNo } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { lockConsumerRow, recordForConsumer } from './consumers';
import { leaveHolds } from './holds';

/** The ids of a consumer, their requests and their complaints: whatever a message or a record can be about. */
export function aboutConsumer(trx: Db, id: string) {
  const owned = (table: 'requests' | 'complaints') => trx.selectFrom(table).select('id').where('consumerId', '=', id);
  return trx
    .selectFrom('consumers')
    .select('id')
    .where('id', '=', id)
    .unionAll(owned('requests'))
    .unionAll(owned('complaints'));
}

/** Drops what sign-in knows of a mobile, unless it is still someone's. */
export async function forgetMobile(trx: Db, mobile: string): Promise<void> {
  for (const table of ['consumers', 'staff'] as const)
    if (await trx.selectFrom(table).select('id').where('mobile', '=', mobile).executeTakeFirst()) return;
  for (const table of ['sessions', 'codes', 'devices'] as const)
    await trx.deleteFrom(table).where('mobile', '=', mobile).execute();
  await clearLocks(trx, mobile);
}

/** Whatever someone typed can hold a name or a number. */
const PERSONAL = ['reason', 'mobile', 'addressText', 'oldAddressText', 'note', 'oldNote'];

const withoutWords = (json: string | null): string | null =>
  json && JSON.stringify(JSON.parse(json), (key, value: unknown) => (PERSONAL.includes(key) ? undefined : value));

async function eraseRequests(trx: Db, consumerId: string): Promise<void> {
  const requests = await trx
    .updateTable('requests')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .set({ addressSnapshot: '', lat: 0, lng: 0, note: '', reason: null, unreached: 0, tripHash: null })
    .where('consumerId', '=', consumerId)
    .returning(['seq', 'closedAt'])
    .execute();
  const open = requests.find(({ closedAt }) => closedAt === null);
  if (open) throw new Refusal('open_request_exists', (say) => say.account.requestOpen(requestNo(open.seq)));

  const own = trx.selectFrom('requests').select('seq').where('consumerId', '=', consumerId);
  await trx.updateTable('trips').set({ lat: 0, lng: 0 }).where('requestSeq', 'in', own).execute();
  await trx.updateTable('flags').set({ reason: null, note: null }).where('requestSeq', 'in', own).execute();
  const events = trx.selectFrom('events').select(['seq', 'details']).where('requestSeq', 'in', own);
  for (const { seq, details } of await events.execute()) {
    const kept = withoutWords(details);
    if (kept !== details) await trx.updateTable('events').set('details', kept).where('seq', '=', seq).execute();
  }
}

async function eraseComplaints(trx: Db, consumerId: string, now: number): Promise<void> {
  await trx
    .updateTable('complaints')
    .set((eb) => ({ version: eb('version', '+', 1), resolvedAt: eb.fn.coalesce('resolvedAt', eb.val(now)) }))
    .set((eb) => ({ text: '', status: 'closed', readByStaff: eb('version', '+', 1) }))
    .where('consumerId', '=', consumerId)
    .execute();
  const own = trx.selectFrom('complaints').select('seq').where('consumerId', '=', consumerId);
  await trx.deleteFrom('replies').where('complaintSeq', 'in', own).execute();
}

export function eraseConsumer(ctx: ServiceContext, viewer: Viewer, id: string, version?: number): Promise<void> {
  return ctx.transact(async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    const consumer = await lockConsumerRow(ctx, trx, id).executeTakeFirstOrThrow(() => notFound('consumer'));
    if (consumer.deletedAt !== null) return;
    checkVersion(consumer, version, () => consumer.consumerNo);
    await leaveHolds(ctx, trx, consumer);

    // A booking holds its quote, so one that is under way is an open request by the time that these have gone.
    for (const table of ['quotes', 'waitlist', 'addresses', 'claims'] as const)
      await trx.deleteFrom(table).where('consumerId', '=', id).execute();
    await trx.deleteFrom('sessions').where('mobile', '=', consumer.mobile).where('consumerId', '=', id).execute();
    await eraseRequests(trx, id);
    await eraseComplaints(trx, id, ctx.now());
    await trx.deleteFrom('messages').where('subject', 'in', aboutConsumer(trx, id)).execute();
    // An Unlink goes on holding against the mobile only where the register has that mobile anyway.
    const ownRows = trx.selectFrom('register').select('number').where('mobile', '=', consumer.mobile);
    await trx.deleteFrom('unlinks').where('consumerId', '=', id).where('number', 'not in', ownRows).execute();
    await trx.deleteFrom('preferences').where('ownerId', '=', id).execute();
    const entries = trx.selectFrom('audit').select(['seq', 'before', 'after']);
    for (const { seq, before, after } of await entries.where('recordId', 'in', aboutConsumer(trx, id)).execute()) {
      const values = { before: withoutWords(before), after: withoutWords(after) };
      await trx.updateTable('audit').set(values).where('seq', '=', seq).execute();
    }

    await trx
      .updateTable('consumers')
      .set({ name: '', mobile: '', existingConsumerNo: null, link: 'none', defaultAddressId: '' })
      .set({ givenClass: null, notBefore: null, suspendedFor: null, suspendedUntil: null })
      .set({ deletedAt: ctx.now(), version: consumer.version + 1 })
      .where('id', '=', id)
      .execute();
    await forgetMobile(trx, consumer.mobile);
    await recordForConsumer(ctx, trx, viewer, consumer, { action: 'remove' });
  });
}
