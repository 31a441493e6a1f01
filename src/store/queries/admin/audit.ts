import type { AuditEntry } from '../../../../domain/schemas/admin';
import { useList } from '../../cache/lists';
import { useListed } from '../../cache/records';

export const useAudit = () => useList('/audit', {});
export const useAuditEntries = (ids: string[]) => useListed<AuditEntry>('/audit', ids);
