import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Address, AddressInput } from '../../domain/schemas/account';
import type { Page } from '../../domain/schemas/common';
import { upsertById } from '../utils/lists';
import { api, pathTo } from './api';
import { meOptions } from './profile';

const addressOptions = queryOptions({
  queryKey: ['addresses'],
  queryFn: async () => (await api<Page<Address>>('GET', '/addresses')).items,
});

export const useAddresses = () => useQuery(addressOptions);

/** Adds an address, or changes the one with this id. */
export function useSaveAddress(id?: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: AddressInput) =>
      id ? api<Address>('PATCH', pathTo('/addresses', id), { body }) : api<Address>('POST', '/addresses', { body }),
    async onSuccess(address) {
      await client.cancelQueries(addressOptions);
      client.setQueryData(addressOptions.queryKey, (list) => list && upsertById(list, address));
    },
  });
}

export function useDeleteAddress() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api('DELETE', pathTo('/addresses', id)),
    async onSuccess(_answer, id) {
      await client.cancelQueries(addressOptions);
      client.setQueryData(addressOptions.queryKey, (list) => list?.filter((address) => address.id !== id));
      // The default may have moved to another address.
      void client.invalidateQueries(meOptions);
    },
  });
}
