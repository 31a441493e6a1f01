import type { Context } from '../core/context';
import type { Reader } from '../db/tables';
import { unmarkIfReplaced } from '../outbox/unreached';
import { lateInCity } from '../line/line';
import { notifyOfRequest } from './notifications';

/** Texts one batch of consumers that their request is late. Answers whether there were any. */
export async function notifyLate(ctx: Context): Promise<boolean> {
  const { today, quietUntil } = ctx.city.calendar(ctx.now());
  const untold = (db: Reader) => lateInCity(db, today).selectAll().where('toldLate', '=', 0).limit(20);
  if (quietUntil || !(await untold(ctx.db).executeTakeFirst())) return false;
  return ctx.transact(async (trx) => {
    const requests = await untold(trx).modifyEnd(ctx.dialect.lockFreeRows).execute();
    for (const request of requests) {
      await trx.updateTable('requests').set({ toldLate: 1 }).where('seq', '=', request.seq).execute();
      await notifyOfRequest(ctx, trx, { action: 'late', before: request, after: request });
      await unmarkIfReplaced(trx, request);
    }
    return requests.length > 0;
  });
}
