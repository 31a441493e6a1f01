import { randomInt } from 'node:crypto';
import type { Consumer, ConsumerContact, ConsumerPatch, RegisterInput } from '../../domain/schemas/account';
import { accountOf } from '../auth/sessions';
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { isoTime, newId } from '../db/values';
import { Refusal } from '../refusal';
import { ownAddress, withConsumerLocked } from './addresses';

/** What staff may see of the consumer on a request or complaint. */
export const contactColumns = [
  'consumers.name',
  'consumers.consumerNo',
  'consumers.mobile',
  'consumers.existingConsumerNo',
] as const;

export function contactOf({ name, consumerNo, mobile, existingConsumerNo }: ConsumerContact): ConsumerContact {
  return { name, consumerNo, mobile, existingConsumerNo };
}

const present = (row: Row<'consumers'>): Consumer => ({ ...row, createdAt: isoTime(row.createdAt) });

export async function readConsumer(db: Db, id: string): Promise<Consumer> {
  return present(await db.selectFrom('consumers').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
}

export function register(ctx: Context, mobile: string, input: RegisterInput): Promise<Consumer> {
  return ctx.db.transaction().execute(async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    if ((await accountOf(trx, mobile)).role !== 'unregistered') {
      throw new Refusal('already_registered', 'This mobile number is already registered.');
    }
    const { name, existingConsumerNo, address } = input;
    const values = { id: newId(), mobile, name, existingConsumerNo, defaultAddressId: newId(), createdAt: ctx.now() };

    let consumer: Row<'consumers'> | undefined;
    while (!consumer) {
      consumer = await trx
        .insertInto('consumers')
        .values({ ...values, consumerNo: String(randomInt(10_000_000, 100_000_000)) })
        .onConflict((conflict) => conflict.column('consumerNo').doNothing())
        .returningAll()
        .executeTakeFirst();
    }
    await trx
      .insertInto('addresses')
      .values({ ...address, id: consumer.defaultAddressId, consumerId: consumer.id })
      .execute();
    await trx.updateTable('sessions').set({ consumerId: consumer.id }).where('mobile', '=', mobile).execute();
    return present(consumer);
  });
}

export function updateConsumer(ctx: Context, id: string, patch: ConsumerPatch): Promise<Consumer> {
  return withConsumerLocked(ctx, id, async (trx, consumer) => {
    const { name = consumer.name, defaultAddressId = consumer.defaultAddressId } = patch;
    await ownAddress(trx, id, defaultAddressId);
    await trx.updateTable('consumers').set({ name, defaultAddressId }).where('id', '=', id).execute();
    return present({ ...consumer, name, defaultAddressId });
  });
}
