import AsyncStorage from '@react-native-async-storage/async-storage';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { withMemoryFallback } from './fallbackStorage';

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<unknown>;
  removeItem(key: string): Promise<void>;
}

/** Where a sign-in keeps its token and what it has read. */
export interface StorageArea {
  secrets: Storage;
  cache: Storage;
}

export const onDevice: StorageArea = {
  cache: withMemoryFallback(AsyncStorage),
  // The keychain, since AsyncStorage is not encrypted. One that cannot be read, as after a new screen lock, is empty.
  secrets: withMemoryFallback({
    getItem: async (service) => ((await getGenericPassword({ service })) || null)?.password ?? null,
    setItem: (service, value) =>
      setGenericPassword(service, value, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
    removeItem: async (service) => void (await resetGenericPassword({ service })),
  }),
};

/** A phone has no tabs, and stays signed in. */
export const inTab: StorageArea | undefined = undefined;

/** iOS keeps the keychain when the app is deleted, and nothing else. */
export async function isFreshInstall(): Promise<boolean> {
  // Storage that cannot be opened, as on a full phone, is no sign of a new install.
  const keys = await AsyncStorage.getAllKeys().catch(() => undefined);
  await onDevice.cache.setItem('installed', 'yes');
  return keys?.length === 0;
}
