import type { StoredTariff, TariffInput } from '../../../../domain/schemas/admin';
import { api } from '../../api/client';
import { reload } from '../../cache/cache';
import { collectionKey, useCollection, useRemoveFrom } from '../../cache/collections';
import { useWrite } from '../../cache/writes';
import { useCity } from '../city';

const path = '/tariffs';
const queryKey = collectionKey(path);

export const useAllTariffs = () => useCollection<StoredTariff>(path);
export const useDeleteTariff = () => useRemoveFrom(path);

/** A city with one class is spared the subject, unless a tariff names that class. */
export function useIsPricedByClass(): boolean {
  const { classes } = useCity();
  const tariffs = useAllTariffs().data ?? [];
  return classes.length > 1 || tariffs.some((tariff) => tariff.class !== null);
}

/** A tariff can change the state of others, so all are read again. */
export const useSetTariff = () =>
  useWrite(queryKey, async (body: TariffInput, { client, idempotencyKey }) => {
    await api('POST', path, { body, idempotencyKey });
    await reload(client, { queryKey });
  });
