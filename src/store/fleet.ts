import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { DriverInput, Fleet, TankerInput } from '../../domain/schemas/fleet';
import { upsertById } from '../utils/lists';
import { api, pathTo } from './api';

const fleetOptions = queryOptions({ queryKey: ['fleet'], queryFn: () => api<Fleet>('GET', '/fleet') });

export const useFleet = () => useQuery({ ...fleetOptions, subscribed: useIsFocused() });

/** Adds a tanker or driver, or changes the one with this id. */
export function useSaveToFleet<Kind extends keyof Fleet>(kind: Kind, id?: string) {
  const client = useQueryClient();
  const path = `/fleet/${kind}`;
  return useMutation({
    mutationFn: (body: Kind extends 'tankers' ? TankerInput : DriverInput) =>
      api<{ id: string }>(id ? 'PATCH' : 'POST', id ? pathTo(path, id) : path, { body }),
    async onSuccess(member) {
      await client.cancelQueries(fleetOptions);
      client.setQueryData(
        fleetOptions.queryKey,
        (fleet) => fleet && { ...fleet, [kind]: upsertById(fleet[kind], member) },
      );
    },
  });
}
