import type { Context } from '../core/context';
import { giveWay } from '../core/giveWay';
import type { Db } from '../db/tables';
import { isLate, lateInCity } from '../line/line';
import { unmarkIfReplaced } from '../outbox/unreached';
import { notifyOfRequest } from './notifications';

/** A look passes over all who have been told, so it finds enough for many transactions. */
const FOUND_AT_ONCE = 200;
const TOLD_AT_ONCE = 10;

/** Answers how many it told. Some may have been sent a tanker since they were found, or told by another process. */
async function tell(ctx: Context, trx: Db, seqs: number[]): Promise<number> {
  const found = await trx
    .selectFrom('requests')
    .selectAll()
    .where(ctx.dialect.isAmong('seq', seqs))
    .modifyEnd(ctx.dialect.lockFreeRows)
    .execute();
  const requests = found.filter((request) => !request.toldLate && isLate(request, ctx.city.today()));
  for (const request of requests) {
    await trx.updateTable('requests').set({ toldLate: 1 }).where('seq', '=', request.seq).execute();
    await notifyOfRequest(ctx, trx, { action: 'late', before: request, after: request });
    await unmarkIfReplaced(trx, request);
  }
  return requests.length;
}

/** Texts one batch of consumers that their request is late. Answers whether there were any. */
export async function notifyLate(ctx: Context): Promise<boolean> {
  const { today, quietUntil } = ctx.city.calendar(ctx.now());
  if (quietUntil) return false;
  const untold = await lateInCity(ctx.db, today).select('seq').where('toldLate', '=', 0).limit(FOUND_AT_ONCE).execute();
  let told = 0;
  while (untold.length > 0) {
    const seqs = untold.splice(0, TOLD_AT_ONCE).map(({ seq }) => seq);
    told += await ctx.transact((trx) => tell(ctx, trx, seqs));
    await giveWay();
  }
  return told > 0;
}
