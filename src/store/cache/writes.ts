import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { changedFields } from '../../utils/records/lists';
import { isTransient, type ApiError } from '../api/apiError';
import { api, pathTo } from '../api/client';
import { uniqueId } from '../api/uniqueId';
import { feedKey, reload } from './cache';
import type { Versioned } from './records';

export interface Write {
  client: QueryClient;
  /** The same on each try until one is known to be saved, so that a lost answer never makes a second record. */
  idempotencyKey: string;
}

/** A write. Where it is refused, `queryKey` is read again first, so that the screen shows what the message speaks of. */
export function useWrite<Input, Result>(queryKey: QueryKey, send: (input: Input, write: Write) => Promise<Result>) {
  const client = useQueryClient();
  const key = useRef<string>(undefined);
  return async (input: Input): Promise<Result> => {
    try {
      const result = await send(input, { client, idempotencyKey: (key.current ??= uniqueId()) });
      key.current = undefined;
      // The feed brings what else this write changed, so it ends any pause.
      void client.refetchQueries({ queryKey: feedKey, type: 'active', fetchStatus: 'idle' });
      return result;
    } catch (error) {
      const failure = error as ApiError;
      if (failure.savedId) key.current = undefined;
      if (!isTransient(failure) && !failure.field) await reload(client, { queryKey });
      throw failure;
    }
  };
}

/** Adds a record, or sends what differs from the saved one, with the version that the user saw. */
export function save<T>(
  path: string,
  saved: Versioned | undefined,
  input: { version?: number; [field: string]: unknown },
  write: Write,
) {
  const { version, ...fields } = input;
  return saved
    ? api<T>('PATCH', pathTo(path, saved.id), { body: { ...changedFields(saved, fields), version } })
    : api<T>('POST', path, { body: fields, idempotencyKey: write.idempotencyKey });
}

/** Shows a write's answer at once. A read that began before it would bring the old state back. */
export async function showSaved<T>(client: QueryClient, queryKey: QueryKey, edit: (data: T) => T): Promise<void> {
  await client.cancelQueries({ queryKey });
  client.setQueryData<T>(queryKey, (data) => data && edit(data));
}
