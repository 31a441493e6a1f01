import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { limits } from '../../../domain/limits';
import type { Page } from '../../../domain/schemas/common';
import { api } from '../api/client';
import { unsaved } from './cache';
import type { List } from './lists';

/** A long list of rows that are not records. Each change under `kind` reads it again, as far as it has been loaded. */
export function usePaged<T>(kind: QueryKey, path: string, query: object): List<T> {
  const { data, dataUpdatedAt, isStale, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: [...kind, path, query],
    queryFn: ({ pageParam: cursor }) =>
      api<Page<T>>('GET', path, { query: { ...query, cursor, limit: limits.pageRows } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    ...unsaved,
  });
  const load = () => fetchNextPage({ cancelRefetch: false });
  return {
    data,
    dataUpdatedAt,
    isStale,
    error,
    refetch,
    more: hasNextPage ? { isLoading: isFetching, load } : undefined,
  };
}
