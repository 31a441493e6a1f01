import { useQuery } from '@tanstack/react-query';
import type { Address, AddressInput } from '../../domain/schemas/account';
import type { Page } from '../../domain/schemas/common';
import { upsertById } from '../utils/lists';
import { api, pathTo } from './api';
import { save, showSaved, useWrite } from './writes';

const path = '/addresses';
const queryKey = ['addresses'];

export const useAddresses = () =>
  useQuery({ queryKey, queryFn: async () => (await api<Page<Address>>('GET', path)).items });

/** Adds an address, or changes the saved one. */
export const useSaveAddress = (saved?: Address) =>
  useWrite(queryKey, async (input: AddressInput & { version?: number }, write) => {
    const address = await save<Address>(path, saved, input, write);
    await showSaved<Address[]>(write.client, queryKey, (list) => upsertById(list, address));
    return address;
  });

export const useDeleteAddress = () =>
  useWrite(queryKey, async ({ id, version }: Address, { client }) => {
    await api('DELETE', pathTo(path, id), { body: { version } });
    await showSaved<Address[]>(client, queryKey, (list) => list.filter((address) => address.id !== id));
  });
