import type { StaffMember, StaffPatch } from '../../../../domain/schemas/admin';
import { useCollection, useSaveTo } from '../../cache/collections';

export const useStaff = () => useCollection<StaffMember>('/staff');
export const useSaveStaff = (saved?: StaffMember) => useSaveTo<StaffMember, StaffPatch>('/staff', saved);
