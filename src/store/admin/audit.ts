import type { AuditEntry } from '../../../domain/schemas/admin';
import { useList } from '../lists';
import { useListed } from '../records';

export const useAudit = () => useList('/audit', {});
export const useAuditEntries = (ids: string[]) => useListed<AuditEntry>('/audit', ids);
