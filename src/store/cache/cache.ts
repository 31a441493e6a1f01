import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type DehydratedState, type InfiniteData, type QueryFilters } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { SECOND } from '../../../domain/time';
import type { ListPage } from '../../utils/records/rankedPages';
import { isTransient, type ApiError } from '../api/apiError';
import type { Storage } from '../device/storage';

const CACHE_KEY = 'cache';
/** Raise this when screens can no longer draw what an earlier release saved. The server has it all again. */
const CACHE_FORMAT = 3;
// A clerk opens hundreds of records a day, and the device's storage is small.
const KEPT_OF_EACH_KIND = 15;
const PAGES_KEPT = 2;
const RETRY_EVERY = 5 * SECOND;

/** The query that follows the service's changes. */
export const feedKey = ['live'];

/** For queries whose answers must not outlive their screen or reach the device's storage. */
export const unsaved = { gcTime: 0, meta: { isUnsaved: true } };

/** A `refetchInterval` that tries a read again after a failure that may pass. */
export const untilItWorks = ({ state: { error } }: { state: { error: ApiError | null } }): number | false =>
  error !== null && isTransient(error) && RETRY_EVERY;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Nothing goes stale with time: live.ts says what has changed.
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        refetchInterval: untilItWorks,
      },
    },
  });
}

/** Waits for reads under way. One that began before a change may not hold it, and would overwrite what follows. */
export function settle(client: QueryClient, filters: QueryFilters): Promise<void> {
  return client.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
}

/** Reads these again: at once if they are on screen, else when they next are. */
export async function reload(client: QueryClient, filters: QueryFilters): Promise<void> {
  await settle(client, filters);
  await client.invalidateQueries(filters);
}

type SavedQuery = DehydratedState['queries'][number];

/** The newest few queries of each kind, the first pages of lists, and the records that those pages name. */
function worthSaving(all: SavedQuery[]): SavedQuery[] {
  const counts = new Map<unknown, number>();
  const listed = new Set<unknown>();
  const isList = ({ queryKey }: SavedQuery): number => Number(queryKey[0] === 'list');
  return [...all]
    .sort((a, b) => isList(b) - isList(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => {
      const [kind, , id] = query.queryKey;
      counts.set(kind, (counts.get(kind) ?? 0) + 1);
      if ((counts.get(kind) ?? 0) > KEPT_OF_EACH_KIND && !listed.has(id)) return [];
      if (kind !== 'list') return query;
      const { pages, pageParams } = query.state.data as InfiniteData<ListPage>;
      const data = { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
      for (const { entries } of data.pages) for (const entry of entries) listed.add(entry.id);
      return { ...query, state: { ...query.state, data } };
    });
}

/** A restored query shows at once, whatever befell its last refetch. */
const asRestored = { status: 'success', error: null, fetchFailureReason: null };

function serialize(client: PersistedClient): string {
  const queries = worthSaving(client.clientState.queries).map(({ queryKey, queryHash, state }) => ({
    queryKey,
    queryHash,
    state: { ...state, ...asRestored },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function savedIn(storage: Storage, signInId: string) {
  const persister = createAsyncStoragePersister({ key: CACHE_KEY, throttleTime: SECOND / 4, serialize, storage });
  return { persister, buster: `${CACHE_FORMAT} ${signInId}` };
}

/** The saved cache if it is this sign-in's and can be read, or else an empty one. */
export async function restoreCache(storage: Storage, signInId: string): Promise<QueryClient> {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...savedIn(storage, signInId), maxAge: Infinity }).catch(() => {});
  return queryClient;
}

/** Keeps saving the cache until the function returned is called. */
export function keepCacheSaved(queryClient: QueryClient, storage: Storage, signInId: string): () => void {
  let isStopped = false;
  const untilStopped: Storage = {
    ...storage,
    // A throttled save can come due after sign-out has wiped the storage.
    setItem: async (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
  };
  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    ...savedIn(untilStopped, signInId),
    // By default a failed refetch would drop the saved copy, and a second offline start would show nothing.
    dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isUnsaved },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export const wipeSavedCache = (storage: Storage): Promise<void> => storage.removeItem(CACHE_KEY);
