import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { ComplaintAction } from '../../../domain/complaintStatus';
import type { Complaint, ComplaintInput, ComplaintQuery } from '../../../domain/schemas/complaint';
import { api, pathTo } from '../api/client';
import { showFirst, useList } from '../cache/lists';
import { useListed, useRecord, writeRecord } from '../cache/records';
import { useWrite } from '../cache/writes';
import { useMe } from './profile';

const path = '/complaints';

export const useComplaints = (filter: Omit<ComplaintQuery, 'cursor' | 'limit' | 'ids'>) => useList(path, filter);
export const useListedComplaints = (ids: string[]) => useListed<Complaint>(path, ids);
export const useComplaint = (id: string) => useRecord<Complaint>(path, id);

/** Marks a complaint read while it is shown and the app is in front. Only its consumer and its hydrant leave a mark. */
export function useMarkRead(complaint: Complaint | undefined, isShown: boolean): void {
  const role = useMe().data?.role;
  const leavesMark = role === 'consumer' || role === 'staff';
  const { id, version, isNew } = complaint ?? {};
  const tried = useRef<number>(undefined);
  useEffect(() => {
    if (!id || !isNew || !isShown || !leavesMark) return;
    const mark = (): void => {
      if (tried.current === version || !focusManager.isFocused() || !onlineManager.isOnline()) return;
      tried.current = version;
      // The change feed brings the result. After a failure the mark just stays until the next visit.
      api('POST', `${pathTo(path, id)}/read`, { body: { version } }).catch(() => {});
    };
    mark();
    const subscriptions = [focusManager.subscribe(mark), onlineManager.subscribe(mark)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [id, version, isNew, isShown, leavesMark]);
}

export const useFileComplaint = () =>
  useWrite(['list', path], async (body: ComplaintInput, { client, idempotencyKey }) => {
    const complaint = await writeRecord(client, path, api<Complaint>('POST', path, { body, idempotencyKey }));
    showFirst(client, path, {}, complaint.id);
    return complaint;
  });

interface ActionInput {
  id: string;
  action: ComplaintAction;
  text?: string;
  reason?: string;
  hydrantId?: string;
  consumerId?: string;
  version?: number;
}

export const useComplaintAction = () =>
  useWrite(['record', path], ({ id, action, ...body }: ActionInput, { client, idempotencyKey }) =>
    writeRecord(
      client,
      path,
      api<Complaint>('POST', `${pathTo(path, id)}/${action === 'reply' ? 'replies' : action}`, {
        body,
        idempotencyKey,
      }),
    ),
  );
