import { withMemoryFallback } from './fallbackStorage';
import type { StorageArea } from './storage';

function areaIn(storage: Storage): StorageArea {
  const cache = withMemoryFallback({
    getItem: async (key: string) => storage.getItem(key),
    setItem: async (key: string, value: string) => storage.setItem(key, value),
    removeItem: async (key: string) => storage.removeItem(key),
  });
  return { cache, secrets: cache };
}

export const onDevice = areaIn(localStorage);

/** The default, so that a shared desk keeps nothing and two windows can be two people. */
export const inTab: StorageArea | undefined = areaIn(sessionStorage);

export const isFreshInstall = async (): Promise<boolean> => false;
