import AsyncStorage from '@react-native-async-storage/async-storage';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<unknown>;
  removeItem(key: string): Promise<void>;
}

export const cacheStorage: Storage = AsyncStorage;

/** The keychain, since AsyncStorage is not encrypted. */
export const secretStorage: Storage = {
  getItem: async (service) => ((await getGenericPassword({ service })) || null)?.password ?? null,
  setItem: (service, value) =>
    setGenericPassword(service, value, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeItem: async (service) => void (await resetGenericPassword({ service })),
};
