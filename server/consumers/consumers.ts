import type { Consumer, ConsumerContact } from '../../domain/schemas/account';
import type { Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { writeAudit, type AuditEntry } from '../core/writes/audit';
import type { Db, Reader, Row } from '../db/tables';
import { isoTime } from '../db/values';
import { notFound } from '../refusal';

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

export const presentConsumer = (row: ConsumerRow): Consumer => ({ ...row, createdAt: isoTime(row.createdAt) });

const living = (db: Reader, id: string) =>
  db.selectFrom('consumers').selectAll().where('id', '=', id).where('deletedAt', 'is', null);

const missing = () => notFound('consumer');

export async function readConsumer(db: Reader, id: string): Promise<Consumer> {
  return presentConsumer(await living(db, id).executeTakeFirstOrThrow(missing));
}

/** Holds off every other change to this consumer, their addresses or their complaints until the transaction ends. */
export function lockConsumer({ dialect }: Context, trx: Db, id: string): Promise<ConsumerRow> {
  return living(trx, id).modifyEnd(dialect.lockRows).executeTakeFirstOrThrow(missing);
}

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
