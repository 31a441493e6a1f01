import type { Storage } from './storage';

/** Storage that never fails. What a full or broken device will not take is kept in memory, until the app is closed. */
export function withMemoryFallback(storage: Storage): Storage {
  const unsaved = new Map<string, string | null>();

  async function write(key: string, value: string | null): Promise<void> {
    try {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
      unsaved.delete(key);
    } catch {
      unsaved.set(key, value);
    }
  }

  return {
    getItem: async (key) => (unsaved.has(key) ? (unsaved.get(key) ?? null) : storage.getItem(key).catch(() => null)),
    setItem: write,
    removeItem: (key) => write(key, null),
  };
}
