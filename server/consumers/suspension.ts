import type { SuspensionInput } from '../../domain/schemas/account';
import type { Viewer } from '../core/access/actors';
import type { ServiceContext } from '../core/context';
import { checkVersion, edited } from '../core/writes/versions';
import { textAccount } from '../outbox/notify';
import { invalid } from '../refusal';
import { lockConsumer, recordForConsumer } from './consumers';
import { suspensionOf } from './entitlement';
import { liftHolds } from './holds';

/** It ends their place on the waiting list. An open request stays. */
export function suspend(ctx: ServiceContext, admin: Viewer, id: string, input: SuspensionInput): Promise<void> {
  const { reason, until = null, version } = input;
  const { city } = ctx;
  if (until !== null && until < city.today()) throw invalid((say) => say.staff.city.inThePast, 'until');
  return ctx.transact(async (trx) => {
    const consumer = await lockConsumer(ctx, trx, id);
    const columns = edited(
      consumer,
      { suspendedFor: reason, suspendedUntil: until, version },
      () => consumer.consumerNo,
    );
    if (!columns) return;
    await trx.updateTable('consumers').set(columns).where('id', '=', id).execute();
    await trx.deleteFrom('waitlist').where('consumerId', '=', id).execute();
    await recordForConsumer(ctx, trx, admin, consumer, { action: 'suspend', after: { reason, until } });
    await textAccount(ctx, trx, consumer, ({ text }) => text.account.suspended(reason, until, city.helpline));
  });
}

export function unsuspend(ctx: ServiceContext, admin: Viewer, id: string, version?: number): Promise<void> {
  return ctx.transact(async (trx) => {
    const consumer = await lockConsumer(ctx, trx, id);
    if (!suspensionOf(ctx.city, consumer)) return;
    checkVersion(consumer, version, () => consumer.consumerNo);
    const columns = { suspendedFor: null, suspendedUntil: null, version: consumer.version + 1 };
    await trx.updateTable('consumers').set(columns).where('id', '=', id).execute();
    await liftHolds(ctx, trx, consumer, 'suspension');
    await recordForConsumer(ctx, trx, admin, consumer, { action: 'unsuspend' });
    await textAccount(ctx, trx, consumer, ({ text }) => text.account.unsuspended());
  });
}
