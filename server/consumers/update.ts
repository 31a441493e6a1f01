import { limits } from '../../domain/limits';
import type { Consumer, ConsumerPatch } from '../../domain/schemas/account';
import { accountOf } from '../auth/matches';
import type { Viewer } from '../core/access/actors';
import { may } from '../core/access/roles';
import type { Context } from '../core/context';
import { requireMobile } from '../core/lookup/mobile';
import { edited } from '../core/writes/versions';
import type { Db } from '../db/tables';
import { textAccount } from '../outbox/notify';
import { invalid, Refusal } from '../refusal';
import { ownAddress } from './addresses';
import { moveClaimHome } from './claimHydrant';
import { settleLink } from './claims';
import { lockConsumer, readConsumer, recordForConsumer, type ConsumerRow } from './consumers';
import { aboutConsumer, forgetMobile } from './erase';

/** The old SIM may be in a stranger's hands, so it keeps no session and gets none of the texts that are waiting. */
async function followMobile(ctx: Context, trx: Db, before: ConsumerRow, mobile: string): Promise<void> {
  const { staff, consumers } = await accountOf(trx, mobile);
  if (staff)
    throw new Refusal('already_exists', (say) => say.staff.consumers.staffMobile(staff.name), { field: 'mobile' });
  if (consumers.length > limits.matches) throw invalid((say) => say.staff.consumers.crowdedMobile, 'mobile');
  await trx
    .deleteFrom('sessions')
    .where('staffId', 'is', null)
    .where((eb) => eb('mobile', '=', before.mobile).or(eb.and({ mobile, role: 'unregistered' })))
    .execute();
  await forgetMobile(trx, before.mobile);
  await trx
    .updateTable('messages')
    .set({ to: mobile })
    .where('subject', 'in', aboutConsumer(trx, before.id))
    .where('to', '=', before.mobile)
    .execute();
  const { consumerNo } = before;
  const { helpline } = ctx.city;
  await textAccount(ctx, trx, before, ({ text }) => text.account.movedAway(consumerNo, helpline));
  await textAccount(ctx, trx, { ...before, mobile }, ({ text }) => text.account.movedHere(consumerNo, helpline));
}

export function updateConsumer(ctx: Context, viewer: Viewer, id: string, input: ConsumerPatch): Promise<Consumer> {
  const mobile = input.mobile === undefined ? undefined : requireMobile(input.mobile, ctx.city.country, 'mobile');
  const patch = {
    ...input,
    mobile,
    existingConsumerNo: input.existingConsumerNo === '' ? null : input.existingConsumerNo,
  };

  return ctx.transact(async (trx) => {
    if (mobile !== undefined || patch.existingConsumerNo !== undefined) await ctx.dialect.lockSignIn(trx);
    const before = await lockConsumer(ctx, trx, id);
    const isOwn = viewer.role === 'consumer';
    // A number that was refused or unlinked is a new claim when it is saved again.
    const link = patch.existingConsumerNo && before.link === 'none' ? 'claimed' : undefined;
    const columns = edited(before, { ...patch, link }, (say) => (isOwn ? say.write.yourProfile : before.consumerNo));
    if (!columns) return readConsumer(trx, id);

    const after = { ...before, ...columns };
    const isNewMobile = after.mobile !== before.mobile;
    const isNewNumber = after.existingConsumerNo !== before.existingConsumerNo || link !== undefined;
    if (isNewMobile && !may(viewer, 'consumers.changeMobile'))
      throw new Refusal('forbidden', (say) => say.account.mobileByAdmin);
    if (isNewNumber && before.link === 'verified')
      throw new Refusal('wrong_status', (say) => say.account.numberVerified, { version: before.version });
    if (isNewNumber) columns.link = after.link = after.existingConsumerNo ? 'claimed' : 'none';
    if (columns.defaultAddressId !== undefined) await ownAddress(trx, id, columns.defaultAddressId);
    await trx.updateTable('consumers').set(columns).where('id', '=', id).execute();

    if (columns.defaultAddressId !== undefined) await moveClaimHome(ctx, trx, id);
    if (isNewMobile) await followMobile(ctx, trx, before, after.mobile);
    if (isNewMobile || isNewNumber) await settleLink(ctx, trx, after);
    const ends = ({ mobile: whole }: ConsumerRow) => ({ mobile: `...${whole.slice(-4)}` });
    await recordForConsumer(ctx, trx, viewer, before, { action: 'change', before: ends(before), after: ends(after) });
    return readConsumer(trx, id);
  });
}
