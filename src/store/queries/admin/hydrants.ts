import type { Hydrant, HydrantInput, HydrantLoad } from '../../../../domain/schemas/admin';
import { useCollection, useSaveTo } from '../../cache/collections';

export const useHydrants = () => useCollection<Hydrant>('/hydrants');
export const useSaveHydrant = (saved?: Hydrant) => useSaveTo<Hydrant, HydrantInput>('/hydrants', saved);
export const useOverview = () => useCollection<HydrantLoad>('/overview');

export function useHydrantName(): (id: string) => string {
  const hydrants = useHydrants().data;
  return (id) => hydrants?.find((hydrant) => hydrant.id === id)?.name ?? id;
}
