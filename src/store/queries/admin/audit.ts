import { useQuery } from '@tanstack/react-query';
import type { AuditEntry, AuditQuery } from '../../../../domain/schemas/admin';
import type { Page } from '../../../../domain/schemas/common';
import { api } from '../../api/client';
import { unsaved } from '../../cache/cache';
import { useList } from '../../cache/lists';
import { useListed } from '../../cache/records';

const path = '/audit';

export const useAudit = (filter: Pick<AuditQuery, 'q' | 'kind'>) => useList(path, filter);
export const useAuditEntries = (ids: string[]) => useListed<AuditEntry>(path, ids);

/** One entry however old, or null where there is none. A list's copy shows meanwhile. */
export function useAuditEntry(id: string) {
  const [listed] = useAuditEntries([id]);
  const queryFn = async () => (await api<Page<AuditEntry>>('GET', path, { query: { ids: id } })).items[0] ?? null;
  const loaded = useQuery({ queryKey: ['history', path, id], queryFn, ...unsaved });
  return { loaded, entry: loaded.data === undefined ? listed : loaded.data };
}
