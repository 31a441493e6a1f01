import type { ComplaintAction } from '../../domain/complaintStatus';
import type { ListQuery } from '../../domain/schemas/common';
import type { Complaint, ComplaintInput } from '../../domain/schemas/complaint';
import { api, pathTo } from './api';
import { showFirst, useList } from './lists';
import { useListed, useRecord, writeRecord } from './records';
import { useWrite } from './writes';

const path = '/complaints';

export const useComplaints = (filter: Pick<ListQuery, 'state' | 'hydrantId' | 'q'>) => useList(path, filter);
export const useListedComplaints = (ids: string[]) => useListed<Complaint>(path, ids);
export const useComplaint = (id: string) => useRecord<Complaint>(path, id);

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
