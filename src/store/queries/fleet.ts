import { queryOptions, useQuery } from '@tanstack/react-query';
import type { DriverInput, Fleet, TankerInput } from '../../../domain/schemas/fleet';
import { upsertById } from '../../utils/records/lists';
import { api } from '../api/client';
import type { Versioned } from '../cache/records';
import { save, showSaved, useWrite } from '../cache/writes';
import { useMe } from './profile';

/** A clerk's own hydrant, whichever is named. An admin must name one. */
const useFleetOwner = (named?: string): string | undefined => useMe().data?.staff?.hydrant?.id ?? named;

const fleetOptions = (hydrantId?: string) =>
  queryOptions({
    queryKey: ['fleet', hydrantId],
    queryFn: () => api<Fleet>('GET', '/fleet', { query: { hydrantId } }),
  });

export const useFleet = (named?: string) => useQuery(fleetOptions(useFleetOwner(named)));

/** Adds a tanker or driver, or changes the saved one. */
export function useSaveToFleet(kind: keyof Fleet, named?: string, saved?: Versioned) {
  const hydrantId = useFleetOwner(named);
  const { queryKey } = fleetOptions(hydrantId);
  return useWrite(queryKey, async (input: (TankerInput | DriverInput) & { version?: number }, write) => {
    const member = await save<Versioned>(`/fleet/${kind}`, saved, { ...input, hydrantId }, write);
    await showSaved<Fleet>(write.client, queryKey, (fleet) => ({
      ...fleet,
      [kind]: upsertById<Versioned>(fleet[kind], member),
    }));
  });
}
