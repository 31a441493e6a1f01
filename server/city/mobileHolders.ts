import type { MobileHolders } from '../../domain/schemas/admin';
import { matchesOf } from '../auth/matches';
import type { Context } from '../core/context';
import { requireMobile } from '../core/lookup/mobile';

/** The residents who sign in with a mobile, for an admin who is about to give it to someone else. */
export async function readMobileHolders({ db, city }: Context, typed: string): Promise<MobileHolders> {
  const mobile = requireMobile(typed, city.country, 'mobile');
  const consumers = await db
    .selectFrom('consumers')
    .select(['id', 'name', 'consumerNo as number'])
    .where('mobile', '=', mobile)
    .orderBy('consumerNo')
    .execute();
  const { rows } = await matchesOf(db, mobile);
  return { mobile, residents: [...consumers, ...rows.map(({ name, number }) => ({ id: null, name, number }))] };
}
