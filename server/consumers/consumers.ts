import { randomInt } from 'node:crypto';
import type { Consumer, ConsumerContact, ConsumerPatch, RegisterInput } from '../../domain/schemas/account';
import { accountOf } from '../auth/sessions';
import type { Context } from '../core/context';
import type { Db, Reader, Row } from '../db/tables';
import { isoTime, newId } from '../db/values';
import { Refusal } from '../refusal';
import { writeOnce, type Attempt } from '../core/once';
import { edited } from '../core/versions';
import { lockConsumer, ownAddress } from './addresses';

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

export async function readConsumer(db: Reader, id: string): Promise<Consumer> {
  return present(await db.selectFrom('consumers').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
}

export function register(ctx: Context, mobile: string, input: RegisterInput, attempt: Attempt) {
  async function write(trx: Db, id: string): Promise<void> {
    await ctx.dialect.lockSignIn(trx);
    if ((await accountOf(trx, mobile)).role !== 'unregistered') {
      throw new Refusal('already_registered', (say) => say.signIn.registered);
    }
    const { name, existingConsumerNo, address } = input;
    const values = { id, mobile, name, existingConsumerNo, defaultAddressId: newId(), createdAt: ctx.now() };

    const insert = () =>
      trx
        .insertInto('consumers')
        .values({ ...values, consumerNo: String(randomInt(10_000_000, 100_000_000)) })
        .onConflict((conflict) => conflict.column('consumerNo').doNothing())
        .returning('id')
        .executeTakeFirst();
    while (!(await insert()));
    await trx
      .insertInto('addresses')
      .values({ ...address, id: values.defaultAddressId, consumerId: id })
      .execute();
    await trx.updateTable('sessions').set({ role: 'consumer', consumerId: id }).where('mobile', '=', mobile).execute();
  }
  return writeOnce(ctx, attempt, { write, read: (id) => readConsumer(ctx.db, id), describe: ({ name }) => name });
}

export function updateConsumer(ctx: Context, id: string, patch: ConsumerPatch): Promise<Consumer> {
  return ctx.transact(async (trx) => {
    const consumer = await lockConsumer(ctx, trx, id);
    const columns = edited(consumer, patch, (say) => say.write.yourProfile);
    if (columns?.defaultAddressId !== undefined) await ownAddress(trx, id, columns.defaultAddressId);
    if (columns) await trx.updateTable('consumers').set(columns).where('id', '=', id).execute();
    return present({ ...consumer, ...columns });
  });
}
