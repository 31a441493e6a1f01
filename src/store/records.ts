// How requests and complaints are cached: paged lists under [list, filter], and single records under [one, id].
import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { Page } from '../../domain/schemas/common';
import { SECOND } from '../../domain/time';
import { api, pathTo, type ApiError } from './api';
import { unsaved } from './cache';

const PAGE_ROWS = 20;
const REFRESH_EVERY = 5 * SECOND;

/** What a screen needs to know of anything that it loads. */
export interface Loadable<T = unknown> {
  data: T | undefined;
  dataUpdatedAt: number;
  error: ApiError | null;
  refetch(): unknown;
}

export interface List<T> extends Loadable<T[]> {
  more?: { isLoading: boolean; load(): unknown };
}

export interface Resource<T extends { id: string }, Filter> {
  path: string;
  one: string;
  belongsIn(record: T, filter: Filter): boolean;
}

type Pages<T> = InfiniteData<Page<T>>;
type AnyFilter = { q?: string; limit?: number; state?: string };

export function listOptions<T extends { id: string }, F extends AnyFilter>({ path }: Resource<T, F>, filter: F) {
  return infiniteQueryOptions({
    queryKey: [path, filter],
    queryFn: ({ pageParam: cursor }) =>
      api<Page<T>>('GET', path, { query: { limit: PAGE_ROWS, ...filter, cursor: cursor ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...(filter.q && unsaved),
  });
}

/** A list that refreshes when its screen gains focus and, where `isLive` says so, while it stays there. */
export function useList<T extends { id: string }, F extends AnyFilter>(
  resource: Resource<T, F>,
  filter: F,
  isLive: (firstPage: T[]) => boolean,
): List<T> {
  const query = useInfiniteQuery({
    ...listOptions(resource, filter),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => isLive(state.data?.pages[0]?.items ?? []) && REFRESH_EVERY,
    select: itemsOf<T>,
  });
  const { data, dataUpdatedAt, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const more = hasNextPage ? { isLoading: isFetchingNextPage, load: fetchNextPage } : undefined;
  return { data, dataUpdatedAt, error, refetch, more };
}

const itemsOf = <T>({ pages }: Pages<T>): T[] => pages.flatMap(({ items }) => items);

function newestListed<T extends { id: string }>(client: QueryClient, path: string, id: string) {
  const copies = client
    .getQueryCache()
    .findAll({ queryKey: [path] })
    .flatMap(({ state: { data, dataUpdatedAt } }) => {
      const record = data && itemsOf(data as Pages<T>).find((item) => item.id === id);
      return record ? [{ record, dataUpdatedAt }] : [];
    });
  return copies.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}

/** One record. Where a list holds a newer copy, that shows at once, and offline. */
export function useRecord<T extends { id: string }, F>(
  { path, one }: Resource<T, F>,
  id: string,
  isLive: (record: T) => boolean,
): Loadable<T> {
  const listed = newestListed<T>(useQueryClient(), path, id);
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: [one, id],
    queryFn: () => api<T>('GET', pathTo(path, id)),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => state.data !== undefined && isLive(state.data) && REFRESH_EVERY,
  });
  return listed && listed.dataUpdatedAt > dataUpdatedAt
    ? { data: { ...(data as T), ...(listed.record as T) }, dataUpdatedAt: listed.dataUpdatedAt, error, refetch }
    : { data, dataUpdatedAt, error, refetch };
}

/** Puts a record that the server just answered with into every cached view of it, so none waits for a refetch. */
export async function remember<T extends { id: string; consumer?: unknown }, F>(
  client: QueryClient,
  resource: Resource<T, F>,
  record: T,
): Promise<void> {
  // A refetch that began before the change would bring the old state back.
  await Promise.all([resource.path, resource.one].map((kind) => client.cancelQueries({ queryKey: [kind] })));
  client.setQueryData([resource.one, record.id], record);

  for (const { queryKey, state } of client.getQueryCache().findAll({ queryKey: [resource.path] })) {
    const list = state.data as Pages<T> | undefined;
    if (!list) continue;
    const belongs = resource.belongsIn(record, queryKey[1] as F);
    // A consumer's lists run newest first. Its place in a staff list is for the refetch to find.
    const isAdded = belongs && !record.consumer && !itemsOf(list).some(({ id }) => id === record.id);
    const pages = list.pages.map(({ items, nextCursor }, index) => ({
      items: [
        ...(isAdded && index === 0 ? [record] : []),
        ...items.flatMap((item) => (item.id !== record.id ? item : belongs ? record : [])),
      ],
      nextCursor,
    }));
    client.setQueryData(queryKey, { ...list, pages }, { updatedAt: state.dataUpdatedAt });
  }
  void client.invalidateQueries({ queryKey: [resource.path] });
}

/** After a refusal the record has probably changed, so it is read again. */
export function refresh(client: QueryClient, { path, one }: { path: string; one: string }): void {
  for (const kind of [path, one]) void client.invalidateQueries({ queryKey: [kind] });
}
