// What is still to do for a text once its attempts are over.
import { DAY, HOUR } from '../../domain/time';
import type { Context, ServiceContext } from '../core/context';
import type { Reader } from '../db/tables';
import { FIRST_DELIVERY_CHECK } from './texts';
import { readTrouble } from './trouble';
import { updateText } from './unreached';

const BATCH = 50;
/** Older news is not sent again. */
const GIVE_UP = 7 * DAY;
const PROVIDER_KEEPS_LOGS = 48 * HOUR;

function dueFor(db: Reader, status: 'sent' | 'failed', now: number) {
  return db.selectFrom('messages').where('status', '=', status).where('followUpAt', '<=', now).orderBy('followUpAt');
}

function release({ transact, dialect, now }: Context, count: number) {
  return transact((trx) =>
    trx
      .updateTable('messages')
      .set((eb) => ({
        dueAt: eb
          .case()
          .when('firstTriedAt', '>', now() - GIVE_UP)
          .then(eb.cast<number>(eb.val(now()), 'bigint'))
          .end(),
        followUpAt: null,
      }))
      .where('seq', 'in', dueFor(trx, 'failed', now()).select('seq').limit(count).modifyEnd(dialect.lockFreeRows))
      .execute(),
  );
}

/**
 * Makes failed texts due again once the provider takes texts. On a quiet night nothing else would show that it does,
 * so in an outage one is tried, provided that the provider answers at all.
 */
export async function releaseFailedTexts(ctx: ServiceContext): Promise<boolean> {
  const oldest = await dueFor(ctx.db, 'failed', ctx.now()).select('id').limit(1).executeTakeFirst();
  if (!oldest) return false;
  const isWorking = !(await readTrouble(ctx.db));
  if (isWorking) await release(ctx, BATCH);
  else if (await ctx.sms.deliveries([oldest.id]).catch(() => false)) await release(ctx, 1);
  return isWorking;
}

/** Asks the provider what became of a batch of sent texts. Each is asked about again at twice its age, until it is known. */
export async function checkDeliveries(ctx: ServiceContext): Promise<boolean> {
  const now = ctx.now();
  if (!(await dueFor(ctx.db, 'sent', now).select('seq').limit(1).executeTakeFirst())) return false;
  const texts = await ctx.transact(async (trx) => {
    const rows = await dueFor(trx, 'sent', now).selectAll().limit(BATCH).modifyEnd(ctx.dialect.lockFreeRows).execute();
    for (const { seq, sentAt } of rows) {
      const age = Math.max(now - (sentAt ?? 0), FIRST_DELIVERY_CHECK);
      const followUpAt = 2 * age < PROVIDER_KEEPS_LOGS ? now + age : null;
      await trx.updateTable('messages').set({ followUpAt }).where('seq', '=', seq).execute();
    }
    return rows;
  });
  if (texts.length === 0) return false;

  const deliveries = await ctx.sms
    .deliveries(texts.map(({ id }) => id))
    .catch((err: unknown) => ctx.log.warn({ err }, 'the delivery of texts could not be checked'));
  for (const text of texts) {
    const delivery = deliveries?.get(text.id) ?? 'unknown';
    if (delivery === 'unknown') continue;
    await ctx.transact((trx) => updateText(ctx, trx, text, () => ({ delivery, followUpAt: null })));
  }
  return deliveries !== undefined;
}
