// Consumers as a desk sees them. Nothing here reaches the device's storage.
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Consumer, ConsumerPage, ConsumerRecord, RegisterInput } from '../../../domain/schemas/account';
import type { Page } from '../../../domain/schemas/common';
import type { Complaint } from '../../../domain/schemas/complaint';
import type { TankerRequest } from '../../../domain/schemas/request';
import type { Language } from '../../../domain/words';
import { isTransient, type ApiError } from '../api/apiError';
import { api, pathTo } from '../api/client';
import { reload, unsaved } from '../cache/cache';
import { useList, type List } from '../cache/lists';
import { remember, useListed, useRecord, writeRecord, type Versioned } from '../cache/records';
import { useWrite, type Write } from '../cache/writes';

const path = '/consumers';
const searches = ['search', path];
export const HISTORY_ROWS = 5;

export const useConsumerRecord = (id: string) => useRecord<ConsumerRecord>(path, id);
export const useListedConsumers = (ids: string[]) => useListed<ConsumerRecord>(path, ids);
export const useClaims = () => useList(path, { link: 'claimed' });

/** How many claims wait, as "3" or "20+", if any do. */
export function useClaimCount(): string | undefined {
  const { data = [], more } = useClaims();
  return more ? `${data.length}+` : data.length > 0 ? `${data.length}` : undefined;
}

/** The consumers, and the register's unlinked rows, that a whole mobile or number finds. */
export function useConsumerSearch(q: string | undefined) {
  return useQuery({
    queryKey: [...searches, q],
    queryFn: q
      ? async ({ client }) => {
          const askedAt = Date.now();
          const { items, rows } = await api<ConsumerPage>('GET', path, { query: { q } });
          for (const consumer of items) remember(client, path, consumer, askedAt);
          return { ids: items.map(({ id }) => id), rows };
        }
      : skipToken,
    ...unsaved,
  });
}

/** It holds the records themselves: those that a list brings are saved, and name their consumer. */
function useHistory<T>(of: string, { id: consumerId }: Consumer): List<T> {
  const { data, dataUpdatedAt, isStale, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey: ['history', of, consumerId],
      queryFn: ({ pageParam: cursor }) =>
        api<Page<T>>('GET', of, { query: { consumerId, order: 'newest', cursor, limit: HISTORY_ROWS } }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
      select: ({ pages }) => pages.flatMap(({ items }) => items),
      ...unsaved,
    });
  const more = hasNextPage ? { isLoading: isFetchingNextPage, load: () => fetchNextPage() } : undefined;
  return { data, dataUpdatedAt, isStale, error, refetch, more };
}

export const useRequestsOf = (consumer: Consumer) => useHistory<TankerRequest>('/requests', consumer);
export const useComplaintsOf = (consumer: Consumer) => useHistory<Complaint>('/complaints', consumer);

export const useRegisterCaller = () =>
  useWrite(searches, async (body: RegisterInput, { client, idempotencyKey }) => {
    const consumer = await api<Consumer>('POST', path, { body, idempotencyKey });
    void reload(client, { queryKey: searches });
    return consumer;
  });

/**
 * A desk's write to a consumer. The change feed tells a desk of few changes to consumers, so where the answer is lost
 * the record is read again, as soon as it can be.
 */
export function useConsumerWrite<Input, Result>(send: (input: Input, write: Write) => Promise<Result>) {
  const queryKey = ['record', path];
  return useWrite(queryKey, (input: Input, write) =>
    send(input, write).catch((error: ApiError) => {
      if (isTransient(error)) void reload(write.client, { queryKey });
      throw error;
    }),
  );
}

/** Refusing a link that was verified unlinks it, which only an admin may. */
export const useJudgeClaim = () =>
  useConsumerWrite(({ id, ...body }: Versioned & { approve: boolean }, { client }) =>
    writeRecord(client, path, api<ConsumerRecord>('POST', `${pathTo(path, id)}/link`, { body })),
  );

export const useSetLanguage = (id: string) =>
  useConsumerWrite((language: Language, { client }) =>
    writeRecord(client, path, api<ConsumerRecord>('POST', `${pathTo(path, id)}/language`, { body: { language } })),
  );
