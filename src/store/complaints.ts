import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { ComplaintAction } from '../../domain/complaintStatus';
import type { ListQuery } from '../../domain/schemas/common';
import type { Complaint, ComplaintInput } from '../../domain/schemas/complaint';
import { api, pathTo } from './api';
import { listOptions, refresh, remember, useList, useRecord, type Resource } from './records';
import { uniqueId } from './uniqueId';

export type ComplaintFilter = Pick<ListQuery, 'state'>;

const complaints: Resource<Complaint, ComplaintFilter> = {
  path: '/complaints',
  one: 'complaint',
  belongsIn: ({ resolvedAt }, { state }) => state !== (resolvedAt ? 'open' : 'closed'),
};

export const useComplaints = (filter: ComplaintFilter) => useList(complaints, filter, () => filter.state === 'open');
export const useComplaint = (id: string) => useRecord(complaints, id, ({ status }) => status !== 'closed');

export function prefetchOwnComplaints(client: QueryClient): void {
  void client.prefetchInfiniteQuery({ ...listOptions(complaints, {}), staleTime: 0 });
}

/** Sending the same input again after a lost answer reuses its key, so the server saves it once. */
function useComplaintWrite<Input>(write: (input: Input, idempotencyKey: string) => Promise<Complaint>) {
  const client = useQueryClient();
  const attempt = useRef<{ input: string; key: string }>(undefined);
  return useMutation({
    mutationFn(value: Input) {
      const input = JSON.stringify(value);
      if (attempt.current?.input !== input) attempt.current = { input, key: uniqueId() };
      return write(value, attempt.current.key);
    },
    onSuccess(complaint) {
      attempt.current = undefined;
      return remember(client, complaints, complaint);
    },
    onError: () => refresh(client, complaints),
  });
}

export const useFileComplaint = () =>
  useComplaintWrite((body: ComplaintInput, idempotencyKey) => api('POST', complaints.path, { body, idempotencyKey }));

const actionPaths: Record<ComplaintAction, string> = { reply: 'replies', resolve: 'resolve', reopen: 'reopen' };

export const useComplaintAction = (id: string) =>
  useComplaintWrite(({ action, ...body }: { action: ComplaintAction; text?: string }, idempotencyKey) =>
    api('POST', `${pathTo(complaints.path, id)}/${actionPaths[action]}`, { body, idempotencyKey }),
  );
