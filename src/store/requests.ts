import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { RequestAction } from '../../domain/requestStatus';
import type { BookingInput, CrewInput, RequestDetail, RequestQuery } from '../../domain/schemas/request';
import type { KnownRequest } from '../utils/timeline';
import { api, pathTo } from './api';
import { prefetchOwnComplaints } from './complaints';
import { listOptions, refresh, remember, useList, useRecord, type Loadable, type Resource } from './records';

export type RequestFilter = Omit<RequestQuery, 'cursor'>;

const isOpen = (request: KnownRequest): boolean => request.closedAt === null;

const requests: Resource<KnownRequest, RequestFilter> = {
  path: '/requests',
  one: 'request',
  belongsIn: (request, { state, status = request.status, date = request.preferredDate }) =>
    state !== (isOpen(request) ? 'closed' : 'open') && status === request.status && date === request.preferredDate,
};

export const useOwnRequests = (filter: RequestFilter) => useList(requests, filter, (page) => page.some(isOpen));
export const useQueue = (filter: RequestFilter) => useList(requests, filter, () => true);

/** A consumer's newest request, or null if they have none. An open request is always the newest. */
export function useLatestRequest(): Loadable<KnownRequest | null> {
  const list = useOwnRequests({ limit: 1 });
  return { ...list, data: list.data && (list.data[0] ?? null) };
}

export function useRequest(id: string): Loadable<KnownRequest> {
  const isSending = ({ messages }: KnownRequest): boolean =>
    messages?.some(({ status }) => status === 'queued') ?? false;
  return useRecord(requests, id, (request) => isOpen(request) || isSending(request));
}

/** Fetches a consumer's lists ahead, so that they are there offline even if never opened. */
export function prefetchOwnRequests(client: QueryClient): void {
  const filters: RequestFilter[] = [{}, { state: 'open' }, { state: 'closed' }];
  for (const filter of filters) void client.prefetchInfiniteQuery(listOptions(requests, filter));
}

function useRequestWrite<Input>(write: (input: Input) => Promise<RequestDetail>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSuccess(request) {
      if (request.complaintId) prefetchOwnComplaints(client);
      return remember(client, requests, request);
    },
    onError: () => refresh(client, requests),
  });
}

export const useBook = () => useRequestWrite((body: BookingInput) => api('POST', requests.path, { body }));

export type ActionInput = { action: RequestAction } & CrewInput & { reason?: string; text?: string };

export const useRequestAction = (id: string) =>
  useRequestWrite(({ action, ...body }: ActionInput) =>
    api('POST', `${pathTo(requests.path, id)}/${action}`, { body }),
  );
