import type { MobileHolders, StaffMember, StaffPatch } from '../../../../domain/schemas/admin';
import { api } from '../../api/client';
import { useCollection, useSaveTo } from '../../cache/collections';

export const useStaff = () => useCollection<StaffMember>('/staff');
export const useSaveStaff = (saved?: StaffMember) => useSaveTo<StaffMember, StaffPatch>('/staff', saved);

/** Asked afresh before each save, and never cached. */
export const readMobileHolders = (mobile: string) =>
  api<MobileHolders>('GET', '/mobile-holders', { query: { mobile } });
