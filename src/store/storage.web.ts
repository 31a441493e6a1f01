import type { Storage } from './storage';

/** Lasts as long as the tab, so that a shared desk keeps nothing and two windows can be two people. */
export const cacheStorage: Storage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const secretStorage = cacheStorage;
