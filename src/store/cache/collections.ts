// A short list that the service gives whole, cached under ['all', path].
import { useQuery } from '@tanstack/react-query';
import type { Page } from '../../../domain/schemas/common';
import { upsertById } from '../../utils/records/lists';
import { api, pathTo } from '../api/client';
import type { Versioned } from './records';
import { save, showSaved, useWrite } from './writes';

export const collectionKey = (path: string) => ['all', path];

export function useCollection<T>(path: string, options?: { meta: Record<string, unknown> }) {
  const queryFn = async () => (await api<Page<T>>('GET', path)).items;
  return useQuery({ queryKey: collectionKey(path), queryFn, ...options });
}

/** Adds a record, or changes the saved one. A second factor is shown once, and never cached. */
export const useSaveTo = <T extends Versioned, Input extends Record<string, unknown>>(
  path: string,
  saved?: T,
  queryKey = collectionKey(path),
) =>
  useWrite(queryKey, async (input: Input & { version?: number }, write) => {
    const record = await save<T>(path, saved, input, write);
    await showSaved<T[]>(write.client, queryKey, (list) => upsertById(list, { ...record, totpUri: undefined }));
    return record;
  });

export const useRemoveFrom = (path: string, queryKey = collectionKey(path), fields?: object) =>
  useWrite(queryKey, async ({ id, version }: Versioned, { client }) => {
    await api('DELETE', pathTo(path, id), { body: { ...fields, version } });
    await showSaved<Versioned[]>(client, queryKey, (list) => list.filter((record) => record.id !== id));
  });
