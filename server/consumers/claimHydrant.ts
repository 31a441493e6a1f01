// A claim is judged by the hydrant of its consumer's default address.
import type { Point } from '../../domain/schemas/common';
import type { Context } from '../core/context';
import { listedHydrants, type City } from '../core/loadedCity/city';
import { answeringHydrant } from '../core/loadedCity/coverage';
import type { Db } from '../db/tables';

/** Null in a city that has no hydrant yet. */
export const claimHydrantAt = (city: City, home: Point): string | null =>
  listedHydrants(city).length > 0 ? answeringHydrant(city, home).id : null;

/** Follows a default address that has moved, or become another. The claim keeps its age in the list. */
export async function moveClaimHome({ city }: Context, trx: Db, consumerId: string): Promise<void> {
  const claim = await trx
    .selectFrom('claims')
    .innerJoin('consumers', 'consumers.id', 'claims.consumerId')
    .innerJoin('addresses', 'addresses.id', 'consumers.defaultAddressId')
    .select(['claims.hydrantId', 'addresses.lat', 'addresses.lng'])
    .where('claims.consumerId', '=', consumerId)
    .executeTakeFirst();
  if (!claim) return;
  const hydrantId = claimHydrantAt(city, claim);
  if (hydrantId !== claim.hydrantId)
    await trx.updateTable('claims').set({ hydrantId }).where('consumerId', '=', consumerId).execute();
}
