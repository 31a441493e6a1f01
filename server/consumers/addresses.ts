import { limits } from '../../domain/limits';
import type { Address, AddressInput, AddressPatch } from '../../domain/schemas/account';
import type { Point } from '../../domain/schemas/common';
import { scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import type { City } from '../core/loadedCity/city';
import { servingHydrant, zonesHolding } from '../core/loadedCity/coverage';
import { claimKey, writeOnce, type Attempt } from '../core/writes/idempotency';
import { checkVersion, edited } from '../core/writes/versions';
import type { Reader, Row } from '../db/tables';
import { notFound, Refusal } from '../refusal';
import type { Phrase } from '../words';
import { moveClaimHome } from './claimHydrant';
import { classOf, lockConsumer, readConsumer, recordAndText, recordForConsumer, type Classed } from './consumers';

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

/** A clerk sees and uses only the addresses that their hydrant serves. */
export function isServedBy(city: City, viewer: Viewer, pin: Point, classCode?: string): boolean {
  const { hydrantId } = scopeOf(viewer);
  return hydrantId === undefined || servingHydrant(city, pin, classCode) === city.hydrants.get(hydrantId);
}

export function checkServed(city: City, viewer: Viewer, pin: Point, classCode?: string): void {
  if (isServedBy(city, viewer, pin, classCode)) return;
  const other = servingHydrant(city, pin, classCode);
  throw other instanceof Refusal
    ? other
    : new Refusal('area_not_served', (say) => say.staff.consumers.servedBy(other.name));
}

export async function visibleAddress(city: City, db: Reader, viewer: Viewer, consumer: Classed, id: string) {
  const address = await ownAddress(db, consumer.id, id);
  if (!isServedBy(city, viewer, address, classOf(city, consumer).code)) throw notFound('address');
  return address;
}

export async function listAddresses({ db, city }: Context, viewer: Viewer, consumerId: string): Promise<Address[]> {
  const { code } = classOf(city, await readConsumer(db, consumerId));
  const addresses = await addressesOf(db, consumerId).execute();
  return addresses.filter((row) => isServedBy(city, viewer, row, code)).map((row) => present(city, row));
}

export function addAddress(
  ctx: Context,
  viewer: Viewer,
  input: AddressInput & { consumerId: string },
  attempt: Attempt,
) {
  const { consumerId } = input;
  return writeOnce(ctx, attempt, {
    async write(trx, id) {
      const consumer = await lockConsumer(ctx, trx, consumerId);
      checkServed(ctx.city, viewer, input, classOf(ctx.city, consumer).code);
      if ((await addressesOf(trx, consumerId).execute()).length >= limits.addresses) {
        throw new Refusal('address_limit', (say) => say.address.limit);
      }
      await trx
        .insertInto('addresses')
        .values({ id, ...input })
        .execute();
      await recordForConsumer(ctx, trx, viewer, consumer, { action: 'addAddress' });
    },
    read: async (id) => present(ctx.city, await ownAddress(ctx.db, consumerId, id)),
    describe: ({ label, text }) => `${label}, ${text}`,
  });
}

const changedByStaff =
  ({ city }: Context): Phrase =>
  ({ text }) =>
    text.account.addressChanged(city.helpline);

export function updateAddress(
  ctx: Context,
  viewer: Viewer,
  consumerId: string,
  id: string,
  patch: AddressPatch,
): Promise<Address> {
  const { city } = ctx;
  return ctx.transact(async (trx) => {
    const consumer = await lockConsumer(ctx, trx, consumerId);
    const before = await visibleAddress(city, trx, viewer, consumer, id);
    const columns = edited(before, patch, (say) => say.write.thisAddress);
    if (!columns) return present(city, before);
    const after = { ...before, ...columns };
    checkServed(city, viewer, after, classOf(city, consumer).code);
    await trx.updateTable('addresses').set(columns).where('id', '=', id).execute();
    await moveClaimHome(ctx, trx, consumerId);
    await recordAndText(ctx, trx, viewer, consumer, 'changeAddress', changedByStaff(ctx));
    return present(city, after);
  });
}

export function deleteAddress(
  ctx: Context,
  viewer: Viewer,
  consumerId: string,
  id: string,
  version?: number,
): Promise<void> {
  return ctx.transact(async (trx) => {
    const consumer = await lockConsumer(ctx, trx, consumerId);
    if (await claimKey(ctx, trx, { key: [consumerId, 'delete', id], content: {} }, id)) return;
    checkVersion(await visibleAddress(ctx.city, trx, viewer, consumer, id), version, (say) => say.write.thisAddress);
    const other = await addressesOf(trx, consumerId).where('id', '!=', id).executeTakeFirst();
    if (!other) throw new Refusal('last_address', (say) => say.address.last);
    await trx.deleteFrom('addresses').where('id', '=', id).execute();
    if (consumer.defaultAddressId === id) {
      const columns = { defaultAddressId: other.id, version: consumer.version + 1 };
      await trx.updateTable('consumers').set(columns).where('id', '=', consumerId).execute();
      await moveClaimHome(ctx, trx, consumerId);
    }
    await recordAndText(ctx, trx, viewer, consumer, 'removeAddress', changedByStaff(ctx));
  });
}
