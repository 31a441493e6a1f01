import { limits } from '../../domain/limits';
import type { Address, AddressInput } from '../../domain/schemas/account';
import type { City } from '../city/snapshot';
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { newId } from '../db/values';
import { zonesHolding } from '../quotes/hydrantChoice';
import { notFound, Refusal } from '../refusal';

/** Runs a transaction that no other change to this consumer's addresses or complaints overlaps. */
export function withConsumerLocked<T>(
  { db, dialect }: Context,
  id: string,
  work: (trx: Db, consumer: Row<'consumers'>) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (trx) => {
    const consumer = trx.selectFrom('consumers').selectAll().where('id', '=', id).modifyEnd(dialect.lockRows);
    return work(trx, await consumer.executeTakeFirstOrThrow());
  });
}

const addressesOf = (db: Db, consumerId: string) =>
  db.selectFrom('addresses').selectAll().where('consumerId', '=', consumerId).orderBy('id');

const present = (city: City, row: Row<'addresses'>): Address => ({
  ...row,
  zoneId: zonesHolding(city, row)[0] ?? null,
});

export async function ownAddress(db: Db, consumerId: string, id: string): Promise<Row<'addresses'>> {
  const address = await addressesOf(db, consumerId).where('id', '=', id).executeTakeFirst();
  if (!address) throw notFound('address');
  return address;
}

export async function listAddresses({ db, city }: Context, consumerId: string): Promise<Address[]> {
  return (await addressesOf(db, consumerId).execute()).map((row) => present(city, row));
}

export function addAddress(ctx: Context, consumerId: string, input: AddressInput): Promise<Address> {
  return withConsumerLocked(ctx, consumerId, async (trx) => {
    if ((await addressesOf(trx, consumerId).execute()).length >= limits.addresses) {
      throw new Refusal('address_limit', `You can keep up to ${limits.addresses} addresses. Delete one first.`);
    }
    const address = { id: newId(), consumerId, ...input };
    await trx.insertInto('addresses').values(address).execute();
    return present(ctx.city, address);
  });
}

export function updateAddress(
  ctx: Context,
  consumerId: string,
  id: string,
  patch: Partial<AddressInput>,
): Promise<Address> {
  return withConsumerLocked(ctx, consumerId, async (trx) => {
    const address = { ...(await ownAddress(trx, consumerId, id)), ...patch };
    await trx.updateTable('addresses').set(address).where('id', '=', id).execute();
    return present(ctx.city, address);
  });
}

export function deleteAddress(ctx: Context, consumerId: string, id: string): Promise<void> {
  return withConsumerLocked(ctx, consumerId, async (trx, consumer) => {
    await ownAddress(trx, consumerId, id);
    const other = await addressesOf(trx, consumerId).where('id', '!=', id).executeTakeFirst();
    if (!other) throw new Refusal('last_address', 'This is your only address. Add another before you delete it.');
    await trx.deleteFrom('addresses').where('id', '=', id).execute();
    if (consumer.defaultAddressId === id) {
      await trx.updateTable('consumers').set({ defaultAddressId: other.id }).where('id', '=', consumerId).execute();
    }
  });
}
