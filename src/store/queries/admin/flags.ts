import type { Flag, FlagQuery } from '../../../../domain/schemas/flags';
import { api, pathTo } from '../../api/client';
import { reload } from '../../cache/cache';
import { usePaged } from '../../cache/paged';
import { useWrite } from '../../cache/writes';

const path = '/reports/flags';
const queryKey = ['flags'];

export const useFlags = (filter: Omit<FlagQuery, 'cursor' | 'limit'>) => usePaged<Flag>(queryKey, path, filter);

/** It needs no key: a flag is reviewed once, and the same note again is a repeat. */
export const useReviewFlag = (id: string) =>
  useWrite(queryKey, async (body: { note: string }, { client }) => {
    await api<Flag>('POST', `${pathTo(path, id)}/review`, { body });
    await reload(client, { queryKey });
  });
