import type { ConsumerRecord } from '../../../../domain/schemas/account';
import { api, pathTo } from '../../api/client';
import { reload } from '../../cache/cache';
import { writeRecord } from '../../cache/records';
import { useConsumerWrite } from '../consumers';

const path = '/consumers';

export const useAccountAction = (id: string) =>
  useConsumerWrite((action: 'unlock' | 'sign-out', { client, idempotencyKey }) =>
    writeRecord(client, path, api<ConsumerRecord>('POST', `${pathTo(path, id)}/${action}`, { idempotencyKey })),
  );

/** Neither call answers with the whole record, so it is read again. */
function useChange<Body extends object>(method: 'PATCH' | 'DELETE', id: string) {
  const queryKey = ['record', path, id];
  return useConsumerWrite(async (body: Body, { client }) => {
    await api(method, pathTo(path, id), { body });
    await reload(client, { queryKey });
  });
}

export const useChangeMobile = (id: string) => useChange<{ mobile: string; version?: number }>('PATCH', id);
export const useDeleteConsumer = (id: string) => useChange<{ version: number }>('DELETE', id);
