// A ration and a suspension outlast their account, or deleting it and registering again would lift both.
import { createHmac } from 'node:crypto';
import { DateTime } from 'luxon';
import { limits } from '../../domain/limits';
import { addDays } from '../../domain/time';
import type { ServiceContext } from '../core/context';
import type { Db, Row } from '../db/tables';
import { readConsumer, type Classed, type ConsumerRow } from './consumers';
import { suspensionOf } from './entitlement';
import { nextDateOf } from './ration';

/** Keyed, since all the mobiles of a country are few enough to try. */
function hashesOf({ secret }: ServiceContext, mobile: string, billNumber: string | null): string[] {
  const names = billNumber ? [`mobile ${mobile}`, `bill ${billNumber}`] : [`mobile ${mobile}`];
  return names.map((name) => createHmac('sha256', secret).update(`hold ${name}`).digest('base64url'));
}

/** A mere claim to a row of the register must not put a hold on the household whose row it is. */
async function ownBillNumber(trx: Db, { existingConsumerNo: number, link }: ConsumerRow): Promise<string | null> {
  if (link === 'verified') return number;
  const row = await trx.selectFrom('register').select('number').where('number', '=', number).executeTakeFirst();
  return link === 'claimed' && !row ? number : null;
}

/** For an account that is about to be deleted. */
export async function leaveHolds(ctx: ServiceContext, trx: Db, consumer: Classed): Promise<void> {
  const { city } = ctx;
  const startOf = (date: string): number => DateTime.fromISO(date, { zone: city.timeZone }).toMillis();
  const holds: Omit<Row<'holds'>, 'hash'>[] = [];

  const nextDate = await nextDateOf(ctx, trx, consumer);
  if (nextDate) holds.push({ kind: 'ration', date: nextDate, expiresAt: startOf(nextDate) });
  const suspension = suspensionOf(city, consumer);
  if (suspension) {
    const latest = addDays(city.today(), limits.holdDays - 1);
    const date = suspension.until !== null && suspension.until < latest ? suspension.until : latest;
    holds.push({ kind: 'suspension', date, expiresAt: startOf(addDays(date, 1)) });
  }
  if (holds.length === 0) return;

  const hashes = hashesOf(ctx, consumer.mobile, await ownBillNumber(trx, consumer));
  const rows = hashes.flatMap((hash) => holds.map((hold) => ({ ...hold, hash })));
  await trx.insertInto('holds').values(rows).execute();
}

/** For an account that has just taken a mobile or a bill number. */
export async function inheritHolds(ctx: ServiceContext, trx: Db, id: string): Promise<void> {
  const consumer = await readConsumer(trx, id);
  const holds = await trx
    .selectFrom('holds')
    .select(['kind', 'date'])
    .where('hash', 'in', hashesOf(ctx, consumer.mobile, consumer.existingConsumerNo))
    .where('expiresAt', '>', ctx.now())
    .orderBy('date', 'desc')
    .execute();
  const own = trx.updateTable('consumers').where('id', '=', id);
  const entry = trx.updateTable('waitlist').where('consumerId', '=', id);

  const notBefore = holds.find(({ kind }) => kind === 'ration')?.date;
  if (notBefore && notBefore > (consumer.notBefore ?? '')) {
    await own.set({ notBefore }).execute();
    await entry.set({ notBefore }).execute();
  }
  const suspendedUntil = holds.find(({ kind }) => kind === 'suspension')?.date;
  if (suspendedUntil && !suspensionOf(ctx.city, consumer)) {
    await own.set({ suspendedFor: '', suspendedUntil }).execute();
    await trx.deleteFrom('waitlist').where('consumerId', '=', id).execute();
  }
}

/** So that a suspension which an admin has lifted is not inherited again. */
export async function liftSuspensionHolds(ctx: ServiceContext, trx: Db, consumer: ConsumerRow): Promise<void> {
  await trx
    .deleteFrom('holds')
    .where('kind', '=', 'suspension')
    .where('hash', 'in', hashesOf(ctx, consumer.mobile, consumer.existingConsumerNo))
    .execute();
}
