import type { Hydrant, HydrantInput, HydrantLoad } from '../../../../domain/schemas/admin';
import type { WaitlistMove, WaitlistMoveInput } from '../../../../domain/schemas/waitlist';
import { api } from '../../api/client';
import { reload } from '../../cache/cache';
import { collectionKey, useCollection, useSaveTo } from '../../cache/collections';
import { useWrite } from '../../cache/writes';

export const useHydrants = () => useCollection<Hydrant>('/hydrants');
export const useSaveHydrant = (saved?: Hydrant) => useSaveTo<Hydrant, HydrantInput>('/hydrants', saved);
export const useOverview = () => useCollection<HydrantLoad>('/overview');

const overviewKey = collectionKey('/overview');

/** A repeat finds nobody left to move. */
export const useMoveWaitlist = () =>
  useWrite(overviewKey, async (body: WaitlistMoveInput, { client }) => {
    const result = await api<WaitlistMove>('POST', '/waitlist/move', { body });
    await reload(client, { queryKey: overviewKey });
    return result;
  });

export function useHydrantName(): (id: string) => string {
  const hydrants = useHydrants().data;
  return (id) => hydrants?.find((hydrant) => hydrant.id === id)?.name ?? id;
}
