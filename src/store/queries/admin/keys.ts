import { useQuery } from '@tanstack/react-query';
import type { Page } from '../../../../domain/schemas/common';
import type { Key, KeyInput } from '../../../../domain/schemas/keys';
import { upsertById } from '../../../utils/records/lists';
import { api, pathTo } from '../../api/client';
import { unsaved } from '../../cache/cache';
import { showSaved, useWrite } from '../../cache/writes';

const path = '/keys';
/** Only the record of changes announces a change to the keys, so they are read again whenever it is. */
const queryKey = ['history', '/audit', path];

export function useKeys() {
  const queryFn = async () => (await api<Page<Key>>('GET', path)).items;
  return useQuery({ queryKey, queryFn, ...unsaved });
}

/** Its token is shown once, and never cached. */
export const useAddKey = () =>
  useWrite(queryKey, async (body: KeyInput, { client, idempotencyKey }) => {
    const key = await api<Key>('POST', path, { body, idempotencyKey });
    await showSaved<Key[]>(client, queryKey, (keys) => upsertById(keys, { ...key, token: undefined }));
    return key;
  });

export const useRemoveKey = () =>
  useWrite(queryKey, async (id: string, { client }) => {
    await api('DELETE', pathTo(path, id));
    await showSaved<Key[]>(client, queryKey, (keys) => keys.filter((key) => key.id !== id));
  });
