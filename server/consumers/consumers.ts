import { sql } from 'kysely';
import { classIn } from '../../domain/classes';
import type { Consumer, ConsumerContact } from '../../domain/schemas/account';
import type { ConsumerClass } from '../../domain/schemas/city';
import type { Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import type { City } from '../core/loadedCity/city';
import { writeAudit, type AuditEntry } from '../core/writes/audit';
import type { Db, Reader, Row } from '../db/tables';
import { isoTime } from '../db/values';
import { textAccount } from '../outbox/notify';
import { notFound } from '../refusal';
import type { Phrase } from '../words';

export type ConsumerRow = Row<'consumers'>;

/** What staff may see of the consumer on a request or complaint. */
export const contactColumns = [
  'consumers.name',
  'consumers.consumerNo',
  'consumers.mobile',
  'consumers.existingConsumerNo',
  'consumers.link',
] as const;

export function contactOf({ name, consumerNo, mobile, existingConsumerNo, link }: ConsumerContact): ConsumerContact {
  return { name, consumerNo, mobile, existingConsumerNo, link };
}

/** The class of a consumer's verified row of the register. A mere claim gives none. */
export const billClass = sql<string | null>`(select class from register
  where number = consumers."existingConsumerNo" and consumers.link = 'verified')`.as('billClass');

export type Classed = ConsumerRow & { billClass: string | null };

export const classOf = ({ classes }: City, consumer: Classed): ConsumerClass =>
  classIn(classes, consumer.givenClass ?? consumer.billClass);

export function presentConsumer(city: City, row: Classed): Consumer {
  return { ...row, class: classOf(city, row).code, createdAt: isoTime(row.createdAt) };
}

const byId = (db: Reader, id: string) => db.selectFrom('consumers').selectAll().select(billClass).where('id', '=', id);

const missing = () => notFound('consumer');

export const readConsumer = (db: Reader, id: string): Promise<Classed> =>
  byId(db, id).where('deletedAt', 'is', null).executeTakeFirstOrThrow(missing);

/** Holds off every other change to this consumer, their addresses or their complaints until the transaction ends. */
export const lockConsumerRow = ({ dialect }: Context, trx: Db, id: string) => byId(trx, id).modifyEnd(dialect.lockRows);

/** As `lockConsumerRow`, for an account that has not been deleted. */
export const lockConsumer = (ctx: Context, trx: Db, id: string): Promise<Classed> =>
  lockConsumerRow(ctx, trx, id).where('deletedAt', 'is', null).executeTakeFirstOrThrow(missing);

/** Records what staff do to a consumer, by our number alone, since the record outlasts the account. */
export async function recordForConsumer(
  { now }: Context,
  trx: Db,
  actor: Viewer,
  { id, consumerNo }: Pick<ConsumerRow, 'id' | 'consumerNo'>,
  entry: Pick<AuditEntry, 'action' | 'before' | 'after'>,
): Promise<void> {
  if (actor.role === 'consumer') return;
  await writeAudit({ trx, actor, now: now() }, { kind: 'consumer', recordId: id, label: consumerNo, ...entry });
}

/** As `recordForConsumer`, for what the consumer is texted too, since it may not have been their wish. */
export async function recordAndText(
  ctx: Context,
  trx: Db,
  actor: Viewer,
  consumer: ConsumerRow,
  action: string,
  say: Phrase,
): Promise<void> {
  if (actor.role === 'consumer') return;
  await recordForConsumer(ctx, trx, actor, consumer, { action });
  await textAccount(ctx, trx, consumer, say);
}
