import type { ConsumerRecord, SuspensionInput } from '../../../../domain/schemas/account';
import { api, pathTo } from '../../api/client';
import { reload } from '../../cache/cache';
import { writeRecord } from '../../cache/records';
import { useConsumerWrite } from '../consumers';

const path = '/consumers';

export const useAccountAction = (id: string) =>
  useConsumerWrite((action: 'unlock' | 'sign-out', { client, idempotencyKey }) =>
    writeRecord(client, path, api<ConsumerRecord>('POST', `${pathTo(path, id)}/${action}`, { idempotencyKey })),
  );

function useSuspension<Body extends object>(action: 'suspend' | 'unsuspend', id: string) {
  return useConsumerWrite((body: Body, { client }) =>
    writeRecord(client, path, api<ConsumerRecord>('POST', `${pathTo(path, id)}/${action}`, { body })),
  );
}

export const useSuspend = (id: string) => useSuspension<SuspensionInput>('suspend', id);
export const useUnsuspend = (id: string) => useSuspension<{ version: number }>('unsuspend', id);

/** Neither call answers with the whole record, so it is read again. */
function useChange<Body extends object>(method: 'PATCH' | 'DELETE', id: string) {
  const queryKey = ['record', path, id];
  return useConsumerWrite(async (body: Body, { client }) => {
    await api(method, pathTo(path, id), { body });
    await reload(client, { queryKey });
  });
}

export const useChangeMobile = (id: string) => useChange<{ mobile: string; version?: number }>('PATCH', id);
export const useGiveClass = (id: string) => useChange<{ class: string | null; version?: number }>('PATCH', id);
export const useDeleteConsumer = (id: string) => useChange<{ version: number }>('DELETE', id);
