import { judgeNumber } from '../auth/choose';
import { countOf, matchesOf } from '../auth/matches';
import { isStaffSide, isViewer, type Caller } from '../core/access/actors';
import { sessionOf } from '../core/access/callers';
import type { ServiceContext } from '../core/context';
import { countLookUps } from './lookUps';

/**
 * A bill number that is saved on an account is no way round the limits. It links its row if the mobile proves it, so it is
 * a guess. Otherwise it is a claim, which shows staff the row, so it is a look-up. `mobile` is that of the account.
 */
export async function countTypedNumber(
  ctx: ServiceContext,
  caller: Caller,
  mobile: string,
  number: string | null | undefined,
): Promise<void> {
  if (!number) return;
  if (!isStaffSide(caller)) {
    const matches = await matchesOf(ctx.db, mobile);
    if (matches.rows.length > 0 && countOf(matches) > 1)
      await ctx.transact((trx) => judgeNumber(ctx, trx, sessionOf({ caller }), number));
  }
  if (!isViewer(caller)) return;
  const row = await ctx.db.selectFrom('register').select('mobile').where('number', '=', number).executeTakeFirst();
  // A resident's number counts whether or not it has a row, since they must not learn which.
  const isLookUp = !isStaffSide(caller) || (row !== undefined && row.mobile !== mobile);
  if (isLookUp) await countLookUps(ctx, caller, [number]);
}
