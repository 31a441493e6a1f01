import { queryOptions, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { isWaiting, type RequestAction } from '../../../domain/requestStatus';
import type { Page } from '../../../domain/schemas/common';
import type {
  BookingInput,
  CloseInput,
  CorrectionInput,
  CountsQuery,
  CrewInput,
  Day,
  DeliverInput,
  DisputeInput,
  FailInput,
  PostponeInput,
  QueueCounts,
  ReassignInput,
  RequestDetail,
  RequestQuery,
  RulingInput,
} from '../../../domain/schemas/request';
import { MINUTE } from '../../../domain/time';
import type { KnownRequest } from '../../utils/format/timeline';
import { api, pathTo } from '../api/client';
import { unsaved } from '../cache/cache';
import { showFirst, useList } from '../cache/lists';
import { recordOptions, useListed, useRecord, writeRecord, type Loadable } from '../cache/records';
import { useWrite } from '../cache/writes';

export type RequestFilter = Omit<RequestQuery, 'cursor' | 'limit' | 'ids'>;

const path = '/requests';

export const useRequests = (filter: RequestFilter) => useList(path, filter);
export const useListedRequests = (ids: string[]) => useListed<KnownRequest>(path, ids);
export const useRequest = (id: string) => useRecord<KnownRequest>(path, id);

/** Gives the copies that lists have brought, as they are at the moment of the call. */
export function useKnownRequests(): (ids: string[]) => KnownRequest[] {
  const client = useQueryClient();
  return (ids) => ids.flatMap((id) => client.getQueryData(recordOptions<KnownRequest>(path, id).queryKey) ?? []);
}

/** Listed copies that stay fresh after they leave their list: the list of all requests reads each one that changes. */
export function useFollowedRequests(ids: string[]): KnownRequest[] {
  useRequests({ order: 'newest' });
  return useListedRequests(ids);
}

export const useQueueCounts = (query: CountsQuery) =>
  useQuery({ queryKey: ['counts', query], queryFn: () => api<QueueCounts>('GET', `${path}/counts`, { query }) }).data;

/** Keeps a consumer's open request fresh while it is in sight. No change announces a new place in line, or lateness. */
export function useWatchRequest(request: KnownRequest, isInSight: boolean): void {
  useQuery({
    ...recordOptions(path, request.id),
    enabled: isInSight,
    staleTime: 0,
    refetchInterval: isWaiting(request) && MINUTE,
  });
}

function daysOptions(id: string) {
  const queryFn = async () => (await api<Page<Day>>('GET', `${pathTo(path, id)}/days`)).items;
  return queryOptions({ queryKey: ['days', id], queryFn, ...unsaved });
}

/** The days to which a request could be postponed. */
export const useRequestDays = (id: string) => useQuery(daysOptions(id));
export const useDaysOfRequests = (ids: string[]) =>
  useQueries({ queries: ids.map(daysOptions) }).map(({ data }) => data);

/** A consumer's newest request, or null if they have none. An open request is always the newest. */
export function useLatestRequest(): Loadable<KnownRequest | null> {
  const list = useRequests({});
  const [latest] = useListedRequests(list.data?.slice(0, 1) ?? []);
  return { ...list, data: list.data && (latest ?? null) };
}

/** It needs no key: a quote is booked once. */
export const useBook = (consumerId?: string) =>
  useWrite(
    consumerId ? ['record', '/consumers', consumerId] : ['list', path],
    async (input: BookingInput, { client }) => {
      const body = { ...input, consumerId };
      const request = await writeRecord(client, path, api<RequestDetail>('POST', path, { body }));
      if (!consumerId) for (const filter of [{}, { state: 'open' }]) showFirst(client, path, filter, request.id);
      return request;
    },
  );

export const useResendText = (id: string) =>
  useWrite(['record', path, id], (_: undefined, { client, idempotencyKey }) =>
    writeRecord(client, path, api<RequestDetail>('POST', `${pathTo(path, id)}/resend`, { idempotencyKey })),
  );

export type ActionInput = { action: RequestAction } & CrewInput &
  Partial<
    ReassignInput & PostponeInput & DisputeInput & DeliverInput & CorrectionInput & FailInput & RulingInput & CloseInput
  >;

export const useRequestAction = (id: string) =>
  useWrite(['record', path, id], ({ action, ...body }: ActionInput, { client }) =>
    writeRecord(client, path, api<RequestDetail>('POST', `${pathTo(path, id)}/${action}`, { body })),
  );
