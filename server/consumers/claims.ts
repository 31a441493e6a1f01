// A typed bill's number is a claim, until the consumer's mobile proves it or staff approve it.
import type { LinkInput } from '../../domain/schemas/account';
import { registerRows } from '../auth/matches';
import { scopeOf, type Viewer } from '../core/access/actors';
import { may } from '../core/access/roles';
import type { Context, ServiceContext } from '../core/context';
import { checkVersion, outOfStep } from '../core/writes/versions';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../refusal';
import { ownAddress } from './addresses';
import { linkProven } from './autoLink';
import { claimHydrantAt } from './claimHydrant';
import { lockConsumer, recordForConsumer, type ConsumerRow } from './consumers';
import { inheritHolds } from './holds';

export const dropClaim = (trx: Db, id: string) => trx.deleteFrom('claims').where('consumerId', '=', id).execute();

/**
 * Follows a new number or mobile, under the sign-in lock, and answers whether that linked the consumer. A claim that stays
 * goes to the hydrant of the home address.
 */
export async function settleLink(ctx: Context, trx: Db, consumer: ConsumerRow): Promise<boolean> {
  const { id, link, defaultAddressId } = consumer;
  await dropClaim(trx, id);
  const isLinked = (await linkProven(ctx, trx, [id])).length > 0;
  if (isLinked || link !== 'claimed') return isLinked;
  const home = await ownAddress(trx, id, defaultAddressId);
  const hydrantId = claimHydrantAt(ctx.city, home);
  await trx.insertInto('claims').values({ consumerId: id, hydrantId }).execute();
  return false;
}

async function checkRowIsFree(trx: Db, number: string | null): Promise<void> {
  const row = await registerRows(trx).where('number', '=', number).executeTakeFirst();
  if (!row) throw new Refusal('wrong_status', (say) => say.staff.consumers.noSuchRow);
  if (row.holderId) throw new Refusal('already_exists', (say) => say.staff.consumers.rowTaken);
}

/** The mobile is kept too, so that deleting the account and registering again does not bring the link back. */
async function holdUnlink(trx: Db, { id, mobile, existingConsumerNo }: ConsumerRow): Promise<void> {
  const number = existingConsumerNo as string;
  const proof = trx
    .selectFrom('register')
    .select('mobile')
    .where((eb) => eb.and({ number, mobile }));
  await trx.insertInto('unlinks').values({ number, consumerId: id, mobile: proof }).execute();
}

async function liftUnlink(trx: Db, { id, mobile, existingConsumerNo }: ConsumerRow): Promise<void> {
  await trx
    .deleteFrom('unlinks')
    .where('number', '=', existingConsumerNo)
    .where((eb) => eb.or({ consumerId: id, mobile }))
    .execute();
}

/** An admin can also refuse a link that was verified, which frees its row. A refused number stays, to be corrected. */
export function judgeClaim(
  ctx: ServiceContext,
  viewer: Viewer,
  id: string,
  { approve, version }: LinkInput,
): Promise<void> {
  return ctx.transact(async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    const consumer = await lockConsumer(ctx, trx, id);
    const link = approve ? 'verified' : 'none';
    if (consumer.link === link) return;
    const claim = await trx.selectFrom('claims').select('hydrantId').where('consumerId', '=', id).executeTakeFirst();
    if (!claim && (approve || !may(viewer, 'claims.unlink')))
      throw outOfStep(consumer, version, 'wrong_status', (say) => say.staff.consumers.noClaim);
    if ((scopeOf(viewer).hydrantId ?? claim?.hydrantId) !== claim?.hydrantId) throw notFound('claim');
    checkVersion(consumer, version, (say) => say.staff.consumers.thisClaim);
    if (approve) await checkRowIsFree(trx, consumer.existingConsumerNo);

    await trx
      .updateTable('consumers')
      .set({ link, version: consumer.version + 1 })
      .where('id', '=', id)
      .execute();
    await dropClaim(trx, id);
    if (approve) await liftUnlink(trx, consumer);
    else if (consumer.link === 'verified') await holdUnlink(trx, consumer);
    if (approve) await inheritHolds(ctx, trx, [id]);
    const entry = { action: approve ? 'approve' : 'refuse', before: { link: consumer.link }, after: { link } };
    await recordForConsumer(ctx, trx, viewer, consumer, entry);
  });
}
