// Bill numbers run in order, so finding people by number is limited: otherwise a desk could copy the whole register.
import { limits } from '../../domain/limits';
import { HOUR } from '../../domain/time';
import { ownerIdOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { writeAudit } from '../core/writes/audit';
import type { Db } from '../db/tables';
import { waitRefusal } from '../refusal';

/** Once an hour at most, however often they go on trying. */
async function recordLimit(trx: Db, viewer: Viewer, now: number): Promise<void> {
  if (viewer.role === 'consumer') return;
  const entry = {
    kind: 'keyId' in viewer ? 'key' : 'staff',
    recordId: ownerIdOf(viewer),
    action: 'lookUpLimit',
  } as const;
  const entries = trx
    .selectFrom('audit')
    .select('seq')
    .where((eb) => eb.and(entry));
  if (await entries.where('at', '>', now - HOUR).executeTakeFirst()) return;
  await writeAudit(
    { trx, actor: viewer, now },
    { ...entry, label: viewer.name, after: { lookUps: limits.lookUpsPerHour } },
  );
}

/** Counts what a number has found, as consumers' ids and rows' numbers, or refuses it. Finding one again is free. */
export async function countLookUps(ctx: Context, viewer: Viewer, found: string[]): Promise<void> {
  if (found.length === 0) return;
  const account = ownerIdOf(viewer);
  const wait = await ctx.transact(async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    const now = ctx.now();
    const own = trx.selectFrom('lookUps').select(['found', 'at']).where('account', '=', account);
    const earlier = await own
      .where('at', '>', now - HOUR)
      .orderBy('at')
      .execute();
    const fresh = found.filter((one) => !earlier.some((lookUp) => lookUp.found === one));
    if (fresh.length === 0) return 0;

    const total = earlier.length + fresh.length;
    if (total >= limits.lookUpsPerHour) await recordLimit(trx, viewer, now);
    if (total > limits.lookUpsPerHour) return (earlier[0]?.at ?? now) + HOUR - now;
    await trx
      .insertInto('lookUps')
      .values(fresh.map((one) => ({ account, found: one, at: now })))
      .onConflict((conflict) => conflict.columns(['account', 'found']).doUpdateSet({ at: now }))
      .execute();
    return 0;
  });
  if (wait === 0) return;
  const isOwn = viewer.role === 'consumer';
  throw waitRefusal('rate_limited', (say) => (isOwn ? say.tooManySearches : say.staff.consumers.tooManyLookUps), wait);
}
