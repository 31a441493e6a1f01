import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Page } from '../../../domain/schemas/common';
import type { PhoneSecret, TankerOut } from '../../../domain/schemas/positions';
import { MINUTE, SECOND } from '../../../domain/time';
import { api, pathTo } from '../api/client';
import { reload, unsaved } from '../cache/cache';
import { useWrite } from '../cache/writes';
import { meKey } from '../session/viewer';
import { meOptions } from './profile';

const fleetKey = ['fleet'];

/** The feed does not announce a fix, so this asks again and again, but only while it is shown. */
export function useTankersOut(hydrantId: string | undefined, isShown: boolean) {
  return useQuery({
    queryKey: ['positions', hydrantId],
    queryFn: async () => (await api<Page<TankerOut>>('GET', '/positions', { query: { hydrantId } })).items,
    enabled: isShown,
    staleTime: 0,
    refetchInterval: 10 * SECOND,
    ...unsaved,
  });
}

/** Whether any tanker of theirs has reported. No report wakes the feed, so this asks again until one has. */
export const useHasTrackers = (): boolean =>
  useQuery({ ...meOptions, refetchInterval: ({ state }) => !state.data?.hasTrackers && MINUTE }).data?.hasTrackers ===
  true;

/** Reads again when each tracker last reported, and whether there is any. The feed announces neither. */
export function useCheckTrackers(): () => Promise<unknown> {
  const client = useQueryClient();
  return useCallback(() => Promise.all([fleetKey, meKey].map((queryKey) => reload(client, { queryKey }))), [client]);
}

/** The secret is shown once, and never cached. */
export const useNewPhoneSecret = (tankerId: string) =>
  useWrite<undefined, string>(fleetKey, async () => {
    const path = `${pathTo('/fleet/tankers', tankerId)}/phone-secret`;
    return (await api<PhoneSecret>('POST', path)).phoneSecret;
  });
