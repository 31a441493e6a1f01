import { useQuery } from '@tanstack/react-query';
import type { CashBook, CashEntry, CashQuery, EntryQuery, HandInInput } from '../../../domain/schemas/cash';
import { api, pathTo } from '../api/client';
import { reload, unsaved } from '../cache/cache';
import { usePaged } from '../cache/paged';
import { useWrite } from '../cache/writes';
import { readCsv } from './reports';

const path = '/cash';
/** The feed reads again whatever has this at the start of its key. */
const kind = 'cash';

/** Every delivery changes it, so it is kept fresh only while it is in view. */
export const useCashBook = (query: CashQuery, isInView = true) =>
  useQuery({
    queryKey: [kind, path, query],
    queryFn: () => api<CashBook>('GET', path, { query }),
    enabled: isInView,
    staleTime: 0,
    ...unsaved,
  });

export const useCashEntries = (query: Omit<EntryQuery, 'cursor' | 'limit'>) =>
  usePaged<CashEntry>([kind], `${path}/entries`, query);

export const readCashCsv = (query: CashQuery) => readCsv(path, { ...query, format: 'csv' });

/** It ends once the balances on screen hold the new entry. */
const useAddEntry = <Body extends object>(to: string) =>
  useWrite([kind], async (body: Body, { client, idempotencyKey }) => {
    const entry = await api<CashEntry>('POST', to, { body, idempotencyKey });
    await reload(client, { queryKey: [kind] });
    return entry;
  });

export const useHandIn = () => useAddEntry<HandInInput>(path);
export const useReversal = (id: string) => useAddEntry<{ reason: string }>(`${pathTo(path, id)}/reverse`);
