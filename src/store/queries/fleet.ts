import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Driver, DriverInput, Fleet, Tanker, TankerInput } from '../../../domain/schemas/fleet';
import { upsertById } from '../../utils/records/lists';
import { api } from '../api/client';
import { reload } from '../cache/cache';
import type { Versioned } from '../cache/records';
import { save, showSaved, useWrite } from '../cache/writes';
import { useMe } from './profile';
import { useIsAgent } from './role';

/** A clerk's own hydrant, whichever is named. An admin must name one. */
export const useFleetOwner = (named?: string): string | undefined => useMe().data?.staff?.hydrant?.id ?? named;

const fleetOptions = (hydrantId?: string) =>
  queryOptions({
    queryKey: ['fleet', hydrantId],
    queryFn: () => api<Fleet>('GET', '/fleet', { query: { hydrantId } }),
  });

/** An agent opens requests, but may read no fleet, and gets none. */
export const useFleet = (named?: string) => useQuery({ ...fleetOptions(useFleetOwner(named)), enabled: !useIsAgent() });

/** Adds a tanker or driver, or changes the saved one. With another `hydrantId`, it leaves this fleet for that one. */
export function useSaveToFleet(kind: keyof Fleet, named?: string, saved?: Versioned) {
  const hydrantId = useFleetOwner(named);
  const { queryKey } = fleetOptions(hydrantId);
  return useWrite(queryKey, async (input: (TankerInput | DriverInput) & { version?: number }, write) => {
    const member = await save<Tanker | Driver>(`/fleet/${kind}`, saved, input, write);
    await showSaved<Fleet>(write.client, queryKey, (fleet) => ({
      ...fleet,
      [kind]: upsertById<Tanker | Driver>(fleet[kind], member).filter((one) => one.hydrantId === hydrantId),
    }));
    if (member.hydrantId !== hydrantId) void reload(write.client, { queryKey: ['fleet'] });
  });
}
