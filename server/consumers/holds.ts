// A ration, a suspension and a given class outlast their account, or deleting it and registering again would lift them.
import { createHmac } from 'node:crypto';
import { DateTime } from 'luxon';
import { limits } from '../../domain/limits';
import { addDays } from '../../domain/time';
import type { KeyedContext } from '../core/context';
import type { Db, Row } from '../db/tables';
import type { Classed, ConsumerRow } from './consumers';
import { suspensionOf } from './entitlement';
import { nextDateOf } from './ration';

type Hold = Row<'holds'>;

/** The mobile's, and then any bill number's. Keyed, since all the mobiles of a country are few enough to try. */
function hashesOf({ secret }: KeyedContext, mobile: string, billNumber: string | null): string[] {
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
export async function leaveHolds(ctx: KeyedContext, trx: Db, consumer: Classed): Promise<void> {
  const { city } = ctx;
  const startOf = (date: string): number => DateTime.fromISO(date, { zone: city.timeZone }).toMillis();
  const through = (date: string) => ({ date, expiresAt: startOf(addDays(date, 1)) });
  const latest = addDays(city.today(), limits.holdDays - 1);
  const holds: Omit<Hold, 'hash'>[] = [];

  const nextDate = await nextDateOf(ctx, trx, consumer);
  if (nextDate) holds.push({ kind: 'ration', class: null, date: nextDate, expiresAt: startOf(nextDate) });
  const suspension = suspensionOf(city, consumer);
  if (suspension) {
    const date = suspension.until !== null && suspension.until < latest ? suspension.until : latest;
    holds.push({ kind: 'suspension', class: null, ...through(date) });
  }
  if (consumer.givenClass) holds.push({ kind: 'class', class: consumer.givenClass, ...through(latest) });
  if (holds.length === 0) return;

  const hashes = hashesOf(ctx, consumer.mobile, await ownBillNumber(trx, consumer));
  const rows = hashes.flatMap((hash) => holds.map((hold) => ({ ...hold, hash })));
  await trx.insertInto('holds').values(rows).execute();
}

/** `hashes` are the consumer's, and `holds` are those under any of them, latest first. */
async function inherit({ city }: KeyedContext, trx: Db, consumer: ConsumerRow, hashes: string[], holds: Hold[]) {
  const { id } = consumer;
  const own = trx.updateTable('consumers').where('id', '=', id);

  const notBefore = holds.find(({ kind }) => kind === 'ration')?.date;
  if (notBefore && notBefore > (consumer.notBefore ?? '')) {
    await own.set({ notBefore }).execute();
    await trx.updateTable('waitlist').set({ notBefore }).where('consumerId', '=', id).execute();
  }
  const suspendedUntil = holds.find(({ kind }) => kind === 'suspension')?.date;
  if (suspendedUntil && !suspensionOf(city, consumer)) {
    await own.set({ suspendedFor: '', suspendedUntil }).execute();
    await trx.deleteFrom('waitlist').where('consumerId', '=', id).execute();
  }
  // A class can be a gain, so a mere claim brings none. And a verified home takes none from a shop on the same mobile.
  const [ofMobile, ofBill] = hashes;
  const classHash = consumer.link === 'verified' ? ofBill : ofMobile;
  const givenClass = holds.find(({ kind, hash }) => kind === 'class' && hash === classHash)?.class;
  if (consumer.givenClass === null && city.classes.some(({ code }) => code === givenClass))
    await own.set({ givenClass }).execute();
}

/** For accounts that have just taken a mobile or a bill number. An import links thousands at a time. */
export async function inheritHolds(ctx: KeyedContext, trx: Db, ids: string[]): Promise<void> {
  const { dialect } = ctx;
  const live = trx.selectFrom('holds').selectAll().where('expiresAt', '>', ctx.now());
  if (ids.length === 0 || !(await live.limit(1).executeTakeFirst())) return;

  const consumers = await trx.selectFrom('consumers').selectAll().where(dialect.isAmong('id', ids)).execute();
  const heirs = consumers.map((consumer) => ({
    consumer,
    hashes: hashesOf(ctx, consumer.mobile, consumer.existingConsumerNo),
  }));
  const everyHash = heirs.flatMap(({ hashes }) => hashes);
  const found = await live.where(dialect.isAmong('hash', everyHash)).orderBy('date', 'desc').execute();
  for (const { consumer, hashes } of heirs) {
    const holds = found.filter(({ hash }) => hashes.includes(hash));
    if (holds.length > 0) await inherit(ctx, trx, consumer, hashes, holds);
  }
}

/** So that a suspension which an admin has lifted, or a class which they have changed, is not inherited again. */
export async function liftHolds(ctx: KeyedContext, trx: Db, consumer: ConsumerRow, kind: Hold['kind']): Promise<void> {
  // A claimant inherits a number's suspension, but not its class.
  const billNumber = kind === 'class' ? await ownBillNumber(trx, consumer) : consumer.existingConsumerNo;
  await trx
    .deleteFrom('holds')
    .where('kind', '=', kind)
    .where('hash', 'in', hashesOf(ctx, consumer.mobile, billNumber))
    .execute();
}
