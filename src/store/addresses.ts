import type { Address, AddressInput } from '../../domain/schemas/account';
import { useCollection, useRemoveFrom, useSaveTo } from './collections';

const path = '/addresses';

export const useAddresses = () => useCollection<Address>(path);
export const useSaveAddress = (saved?: Address) => useSaveTo<Address, AddressInput>(path, saved);
export const useDeleteAddress = () => useRemoveFrom(path);
