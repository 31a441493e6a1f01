import { infiniteQueryOptions, useInfiniteQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { limits } from '../../../domain/limits';
import type { RankedPage } from '../../../domain/schemas/common';
import { withChanges, type ListPage } from '../../utils/records/rankedPages';
import { api } from '../api/client';
import { reload, settle, unsaved } from './cache';
import { metaOf, remember, type Loadable, type Versioned } from './records';

export interface List<T = string> extends Loadable<T[]> {
  more?: { isLoading: boolean; load(): unknown };
}

type Pages = InfiniteData<ListPage, string | null>;

async function readPage(client: QueryClient, path: string, query: object): Promise<ListPage> {
  const askedAt = Date.now();
  const { items, ranks, nextCursor } = await api<RankedPage<Versioned>>('GET', path, { query });
  for (const record of items) remember(client, path, record, askedAt);
  const entries = items.map(({ id }, index) => ({ id, rank: ranks[index] as number }));
  return { entries, nextCursor, lastRank: nextCursor === null ? null : (ranks.at(-1) as number) };
}

export function listOptions(path: string, filter: { q?: string; state?: string; link?: string; figure?: string }) {
  return infiniteQueryOptions({
    queryKey: ['list', path, filter],
    queryFn: ({ client, pageParam: cursor }) =>
      readPage(client, path, {
        ...filter,
        ...(cursor ? { cursor, limit: limits.pageRows } : { limit: limits.firstPageRows }),
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: metaOf(path),
    ...((filter.q || filter.figure) && unsaved),
  });
}

const idsOf = ({ pages }: Pages): string[] => pages.flatMap(({ entries }) => entries.map(({ id }) => id));

/** The ids of a list's records, as far as it has been loaded. */
export function useList(
  path: string,
  filter: Parameters<typeof listOptions>[1],
): List & { upTo(count: number): Promise<string[]> } {
  const query = useInfiniteQuery({ ...listOptions(path, filter), select: idsOf });
  const { data, dataUpdatedAt, isStale, error, refetch, hasNextPage, isFetching, fetchNextPage } = query;
  /** Loads pages until the list has this many, and gives their ids. */
  async function upTo(count: number): Promise<string[]> {
    let last = query;
    while (last.hasNextPage && (last.data?.length ?? 0) < count) {
      last = await fetchNextPage({ cancelRefetch: false });
      if (last.isError || last.fetchStatus === 'paused') break;
    }
    return last.data?.slice(0, count) ?? [];
  }
  // One try may only join a reload that is under way, and a list tells of its end just once.
  const load = () => upTo((data?.length ?? 0) + 1);
  return {
    upTo,
    data,
    dataUpdatedAt,
    isStale,
    error,
    refetch,
    more: hasNextPage ? { isLoading: isFetching, load } : undefined,
  };
}

function editPages(client: QueryClient, queryKey: readonly unknown[], changed: string[], held: ListPage['entries']) {
  client.setQueryData<Pages>(queryKey, (list) => list && { ...list, pages: withChanges(list.pages, changed, held) });
}

/** Puts a record that was just made at the head of a list, ahead of the news of it. */
export function showFirst(client: QueryClient, path: string, filter: object, id: string): void {
  editPages(client, listOptions(path, filter).queryKey, [id], [{ id, rank: Number.MIN_SAFE_INTEGER }]);
}

/** Asks each list on screen which of these records it now holds, so that a long one is not read again for one change. */
export async function updateLists(client: QueryClient, path: string, ids: string[]): Promise<void> {
  const lists = client.getQueryCache().findAll({ queryKey: ['list', path] });
  await Promise.all(
    lists.map(async (list) => {
      const { queryKey, state } = list;
      const only = { queryKey, exact: true };
      if (!list.isActive() || !state.data || state.isInvalidated) return reload(client, only);
      const { entries } = await readPage(client, path, { ...(queryKey[2] as object), ids });
      await settle(client, only);
      editPages(client, queryKey, ids, entries);
    }),
  );
}
