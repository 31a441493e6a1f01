import { limits } from '../../domain/limits';
import type { ConsumerPatch } from '../../domain/schemas/account';
import { accountOf } from '../auth/matches';
import { forbidden, type Viewer } from '../core/access/actors';
import { may } from '../core/access/roles';
import type { Context, ServiceContext } from '../core/context';
import { readDetails } from '../core/loadedCity/city';
import { requireMobile } from '../core/lookup/mobile';
import { edited } from '../core/writes/versions';
import type { Db } from '../db/tables';
import { textAccount } from '../outbox/notify';
import { invalid, Refusal } from '../refusal';
import { ownAddress } from './addresses';
import { moveClaimHome } from './claimHydrant';
import { settleLink } from './claims';
import { lockConsumer, recordForConsumer, type ConsumerRow } from './consumers';
import { aboutConsumer, forgetMobile } from './erase';
import { inheritHolds, liftHolds } from './holds';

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

/** Read under the city's lock, so that the class cannot be removed while it is being given. */
async function checkClass({ dialect }: Context, trx: Db, code: string): Promise<void> {
  await dialect.lockCity(trx);
  const { classes = [] } = (await readDetails(trx)) ?? {};
  if (!classes.some((one) => one.code === code)) throw invalid((say) => say.staff.classes.unknown(code), 'class');
}

/** What goes on record: no name, and only the end of a mobile. */
const onRecord = ({ mobile, givenClass }: ConsumerRow) => ({ mobile: `...${mobile.slice(-4)}`, class: givenClass });

export function updateConsumer(ctx: ServiceContext, viewer: Viewer, id: string, input: ConsumerPatch): Promise<void> {
  const { class: givenClass, ...rest } = input;
  if (givenClass !== undefined && !may(viewer, 'consumers.setClass')) throw forbidden(viewer);
  const mobile = input.mobile === undefined ? undefined : requireMobile(input.mobile, ctx.city.country, 'mobile');
  const patch = {
    ...rest,
    givenClass,
    mobile,
    existingConsumerNo: input.existingConsumerNo === '' ? null : input.existingConsumerNo,
  };

  return ctx.transact(async (trx) => {
    if (givenClass) await checkClass(ctx, trx, givenClass);
    if (mobile !== undefined || patch.existingConsumerNo !== undefined) await ctx.dialect.lockSignIn(trx);
    const before = await lockConsumer(ctx, trx, id);
    const isOwn = viewer.role === 'consumer';
    // A number that was refused or unlinked is a new claim when it is saved again.
    const link = patch.existingConsumerNo && before.link === 'none' ? 'claimed' : undefined;
    const columns = edited<ConsumerRow>(before, { ...patch, link }, (say) =>
      isOwn ? say.write.yourProfile : before.consumerNo,
    );
    if (!columns) return;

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
    if (after.givenClass !== before.givenClass) await liftHolds(ctx, trx, before, 'class');
    if (isNewMobile) await followMobile(ctx, trx, before, after.mobile);
    if (isNewMobile || isNewNumber) await settleLink(ctx, trx, after);
    if (isNewMobile || isNewNumber) await inheritHolds(ctx, trx, [id]);
    await recordForConsumer(ctx, trx, viewer, before, {
      action: 'change',
      before: onRecord(before),
      after: onRecord(after),
    });
  });
}
