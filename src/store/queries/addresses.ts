import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Address, AddressInput } from '../../../domain/schemas/account';
import type { Page } from '../../../domain/schemas/common';
import { api } from '../api/client';
import { unsaved } from '../cache/cache';
import { collectionKey, useRemoveFrom, useSaveTo } from '../cache/collections';

const path = '/addresses';
const keyOf = (consumerId?: string) => [...collectionKey(path), ...(consumerId ? [consumerId] : [])];

/** The resident's own, or with `consumerId` those of a caller that this desk serves. */
export function addressesOptions(consumerId?: string) {
  const queryFn = async () => (await api<Page<Address>>('GET', path, { query: { consumerId } })).items;
  return queryOptions({ queryKey: keyOf(consumerId), queryFn, ...(consumerId && unsaved) });
}

export const useAddresses = (consumerId?: string) => useQuery(addressesOptions(consumerId));

export function useSaveAddress(saved?: Address, consumerId?: string) {
  // Only what differs from the saved address is sent, and staff must always say whose it is.
  const known = saved && { ...saved, consumerId: '' };
  const save = useSaveTo<Address, AddressInput & { consumerId?: string }>(path, known, keyOf(consumerId));
  return (input: AddressInput & { version?: number }) => save({ ...input, ...(consumerId && { consumerId }) });
}

export const useDeleteAddress = (consumerId?: string) => useRemoveFrom(path, keyOf(consumerId), { consumerId });
