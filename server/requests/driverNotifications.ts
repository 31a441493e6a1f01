import type { Context } from '../core/context';
import type { Db, Row } from '../db/tables';
import { requestNo } from '../db/values';
import { languageOfDriver } from '../fleet/drivers';
import { queueText } from '../outbox/notify';
import { priorities, supersede } from '../outbox/queue';
import { wordsIn } from '../words';
import { chargeInWords } from './notifications';

/** Texts a trip to the driver who is given it, tells him of a correction, and stops the one from whom it is taken. */
export async function notifyDrivers(
  ctx: Context,
  trx: Db,
  [before, after]: [Row<'requests'>, Row<'requests'>],
  link: string | undefined,
): Promise<void> {
  const number = requestNo(after.seq);
  const thread = (to: string) => ({ channel: 'text', subject: after.id, to, forDriver: 1 }) as const;
  const text = (to: string, kind: 'dispatched' | 'corrected' | 'recalled', body: string) =>
    // A correction does not replace the trip's text, which alone holds the link.
    queueText(ctx, trx, { ...thread(to), priority: priorities.trip, kind, body, keepsEarlier: kind === 'corrected' });
  const wordsFor = async ({ driverId }: Row<'requests'>) =>
    wordsIn(await languageOfDriver(ctx, trx, driverId)).text.driver;

  if (before.dispatchedAt !== null && before.driverPhone) {
    const wasOut = before.status === 'dispatched';
    if (after.driverPhone !== before.driverPhone || (wasOut && after.closeReason === 'admin'))
      await text(before.driverPhone, 'recalled', (await wordsFor(before)).recalled(number));
    else if (wasOut && after.status !== 'dispatched') await supersede(ctx, trx, thread(before.driverPhone));
  }

  if (!after.driverPhone || !after.tripHash) return;
  const { addressSnapshot: address, note } = after;
  if (address !== before.addressSnapshot || note !== before.note)
    await text(after.driverPhone, 'corrected', (await wordsFor(after)).corrected({ number, address, note }));
  if (after.tripHash === before.tripHash) return;
  const consumers = trx.selectFrom('consumers').select(['name', 'mobile']);
  const consumer = await consumers.where('id', '=', after.consumerId).executeTakeFirstOrThrow();
  const charge = chargeInWords(ctx, after);
  const trip = { ...consumer, number, address, note, charge, link, hasCode: !after.codeLocked };
  await text(after.driverPhone, 'dispatched', (await wordsFor(after)).trip(trip));
}
