// A request, complaint or consumer is cached once, under ['record', path, id]. Lists hold only ids, so no two screens disagree.
import { queryOptions, useQueries, useQuery, type QueryClient } from '@tanstack/react-query';
import type { ApiError } from '../api/apiError';
import { api, pathTo } from '../api/client';
import { unsaved } from './cache';

export interface Versioned {
  id: string;
  version: number;
}

/** What a screen needs to know of anything that it loads. */
export interface Loadable<T = unknown> {
  data: T | undefined;
  dataUpdatedAt: number;
  /** It is known to have changed since it was read. */
  isStale: boolean;
  error: ApiError | null;
  refetch(): unknown;
}

/** Whoever a desk looks up stays out of the device's storage. */
export const metaOf = (path: string) => (path === '/consumers' ? unsaved.meta : undefined);

export function recordOptions<T>(path: string, id: string) {
  const queryFn = () => api<T>('GET', pathTo(path, id));
  return queryOptions({ queryKey: ['record', path, id], queryFn, meta: metaOf(path) });
}

/** Keeps a record from an answer, unless a newer version came after that answer was asked for. */
export function remember<T extends Versioned>(client: QueryClient, path: string, record: T, askedAt: number): void {
  const { queryKey, meta } = recordOptions<Versioned>(path, record.id);
  // Setting the data alone would make a query without its `meta`.
  const { data: known, dataUpdatedAt } = client.getQueryCache().build<Versioned>(client, { queryKey, meta }).state;
  if (known && known.version > record.version && dataUpdatedAt >= askedAt) return;
  // A list's copy lacks the detail, which stays until it is read again.
  client.setQueryData(queryKey, { ...known, ...record });
}

/** The copies that a list brought. It makes no call. */
export function useListed<T>(path: string, ids: string[]): T[] {
  const queries = ids.map((id) => ({ ...recordOptions<T>(path, id), enabled: false }));
  return useQueries({ queries }).flatMap(({ data }) => (data as T | undefined) ?? []);
}

/** A record with its detail. A copy that a list brought shows at once, and offline. */
export function useRecord<T>(path: string, id: string): Loadable<T> {
  const { data, dataUpdatedAt, isStale, error, refetch } = useQuery({
    ...recordOptions<T>(path, id),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
  return { data: error?.code === 'not_found' ? undefined : data, dataUpdatedAt, isStale, error, refetch };
}

/** Makes a write that answers with its record, and shows that everywhere. */
export async function writeRecord<T extends Versioned>(
  client: QueryClient,
  path: string,
  write: Promise<T>,
): Promise<T> {
  const askedAt = Date.now();
  const record = await write;
  // A read that began before the write would bring the old state back.
  await client.cancelQueries(recordOptions(path, record.id));
  remember(client, path, record, askedAt);
  return record;
}
