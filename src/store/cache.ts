import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { SECOND } from '../../domain/time';
import { cacheStorage } from './storage';

const CACHE_KEY = 'cache';
/** Raise this when screens can no longer draw what an earlier release saved. The server has it all again. */
const CACHE_FORMAT = 1;
// A clerk opens hundreds of records a day, and the device's storage is small.
const KEPT_OF_EACH_KIND = 15;
const PAGES_KEPT = 3;

/** For queries whose answers must not outlive their screen or reach the device's storage. */
export const unsaved = { gcTime: 0, meta: { isUnsaved: true } };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity, staleTime: 2 * SECOND },
      // By default a write made offline would wait and go out later. Here it fails at once.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages ? { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams?.slice(0, PAGES_KEPT) } : data;
}

/** A restored query shows at once, whatever befell its last refetch, and is always fetched again. */
const asRestored = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };

function serialize(client: PersistedClient): string {
  const counts = new Map<unknown, number>();
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [kind] }) => {
      const count = (counts.get(kind) ?? 0) + 1;
      counts.set(kind, count);
      return count <= KEPT_OF_EACH_KIND;
    })
    .map(({ queryKey, queryHash, state }) => ({
      queryKey,
      queryHash,
      state: { ...state, ...asRestored, data: firstPages(state.data) },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the saved cache if it is this sign-in's, and keeps saving it until the function returned is called. */
export async function keepCacheSaved(queryClient: QueryClient, signInId: string): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    throttleTime: SECOND / 4,
    serialize,
    storage: {
      getItem: (key) => cacheStorage.getItem(key),
      removeItem: (key) => cacheStorage.removeItem(key),
      // A throttled save can come due after sign-out has wiped the storage.
      setItem: (key, value) => (isStopped ? undefined : cacheStorage.setItem(key, value)),
    },
  });
  const options = { queryClient, persister, buster: `${CACHE_FORMAT} ${signInId}` };
  // A cache that cannot be read is discarded, and the app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    // By default a failed refetch would drop the saved copy, and a second offline start would show nothing.
    dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isUnsaved },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export const wipeSavedCache = (): Promise<void> => cacheStorage.removeItem(CACHE_KEY);
