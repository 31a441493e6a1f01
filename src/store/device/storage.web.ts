import type { Home } from './storage';

function homeIn(storage: Storage): Home {
  const cache = {
    getItem: async (key: string) => storage.getItem(key),
    setItem: async (key: string, value: string) => storage.setItem(key, value),
    removeItem: async (key: string) => storage.removeItem(key),
  };
  return { cache, secrets: cache };
}

export const onDevice = homeIn(localStorage);

/** The default, so that a shared desk keeps nothing and two windows can be two people. */
export const inTab: Home | undefined = homeIn(sessionStorage);

export const isFreshInstall = async (): Promise<boolean> => false;
