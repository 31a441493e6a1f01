import { limits } from '../../domain/limits';
import type { Address, AddressInput, AddressPatch } from '../../domain/schemas/account';
import type { City } from '../core/city';
import type { Context } from '../core/context';
import type { Db, Reader, Row } from '../db/tables';
import { zonesHolding } from '../core/coverage';
import { notFound, Refusal } from '../refusal';
import { claimKey, writeOnce, type Attempt } from '../core/once';
import { checkVersion, edited } from '../core/versions';

/** Holds off every other change to this consumer's addresses or complaints until the transaction ends. */
export function lockConsumer({ dialect }: Context, trx: Db, id: string): Promise<Row<'consumers'>> {
  const consumer = trx.selectFrom('consumers').selectAll().where('id', '=', id);
  return consumer.modifyEnd(dialect.lockRows).executeTakeFirstOrThrow();
}

const addressesOf = (db: Reader, consumerId: string) =>
  db.selectFrom('addresses').selectAll().where('consumerId', '=', consumerId).orderBy('id');

const present = (city: City, row: Row<'addresses'>): Address => ({
  ...row,
  zoneId: zonesHolding(city, row)[0]?.id ?? null,
});

export async function ownAddress(db: Reader, consumerId: string, id: string): Promise<Row<'addresses'>> {
  const address = await addressesOf(db, consumerId).where('id', '=', id).executeTakeFirst();
  if (!address) throw notFound('address');
  return address;
}

export async function listAddresses({ db, city }: Context, consumerId: string): Promise<Address[]> {
  return (await addressesOf(db, consumerId).execute()).map((row) => present(city, row));
}

export function addAddress(ctx: Context, consumerId: string, input: AddressInput, attempt: Attempt) {
  return writeOnce(ctx, attempt, {
    async write(trx, id) {
      await lockConsumer(ctx, trx, consumerId);
      if ((await addressesOf(trx, consumerId).execute()).length >= limits.addresses) {
        throw new Refusal('address_limit', (say) => say.address.limit);
      }
      await trx
        .insertInto('addresses')
        .values({ id, consumerId, ...input })
        .execute();
    },
    read: async (id) => present(ctx.city, await ownAddress(ctx.db, consumerId, id)),
    describe: ({ label, text }) => `${label}, ${text}`,
  });
}

export function updateAddress(ctx: Context, consumerId: string, id: string, patch: AddressPatch): Promise<Address> {
  return ctx.transact(async (trx) => {
    await lockConsumer(ctx, trx, consumerId);
    const address = await ownAddress(trx, consumerId, id);
    const columns = edited(address, patch, (say) => say.write.thisAddress);
    if (columns) await trx.updateTable('addresses').set(columns).where('id', '=', id).execute();
    return present(ctx.city, { ...address, ...columns });
  });
}

export function deleteAddress(ctx: Context, consumerId: string, id: string, version?: number): Promise<void> {
  return ctx.transact(async (trx) => {
    const consumer = await lockConsumer(ctx, trx, consumerId);
    if (await claimKey(ctx, trx, { key: [consumerId, 'delete', id], content: {} }, id)) return;
    checkVersion(await ownAddress(trx, consumerId, id), version, (say) => say.write.thisAddress);
    const other = await addressesOf(trx, consumerId).where('id', '!=', id).executeTakeFirst();
    if (!other) throw new Refusal('last_address', (say) => say.address.last);
    await trx.deleteFrom('addresses').where('id', '=', id).execute();
    if (consumer.defaultAddressId === id) {
      const columns = { defaultAddressId: other.id, version: consumer.version + 1 };
      await trx.updateTable('consumers').set(columns).where('id', '=', consumerId).execute();
    }
  });
}
