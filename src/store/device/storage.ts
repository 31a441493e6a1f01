import AsyncStorage from '@react-native-async-storage/async-storage';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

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
  cache: AsyncStorage,
  // The keychain, since AsyncStorage is not encrypted. One that cannot be read, as after a new screen lock, is empty.
  secrets: {
    getItem: async (service) => ((await getGenericPassword({ service }).catch(() => null)) || null)?.password ?? null,
    setItem: (service, value) =>
      setGenericPassword(service, value, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }).catch(
        () => {},
      ),
    removeItem: async (service) => void (await resetGenericPassword({ service })),
  },
};

/** A phone has no tabs, and stays signed in. */
export const inTab: StorageArea | undefined = undefined;

/** iOS keeps the keychain when the app is deleted, and nothing else. */
export async function isFreshInstall(): Promise<boolean> {
  const isFresh = (await AsyncStorage.getAllKeys()).length === 0;
  await AsyncStorage.setItem('installed', 'yes');
  return isFresh;
}
