import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { formatMoney } from '../../domain/numbers';
import type { CityInfo, DemoInfo, Place } from '../../domain/schemas/city';
import { MINUTE, SECOND } from '../../domain/time';
import { api } from './api';
import { unsaved } from './cache';

const cityOptions = queryOptions({ queryKey: ['city'], queryFn: () => api<CityInfo>('GET', '/city') });

/** Refreshed as it mounts and now and then, since its days and slots move on. */
export const useCityQuery = () => useQuery({ ...cityOptions, refetchInterval: 5 * MINUTE });

/** For screens behind sign-in, which show only once the city has loaded. */
export function useCity(): CityInfo {
  const { data } = useQuery({ ...cityOptions, enabled: false });
  if (!data) throw new Error('The city has not loaded');
  return data;
}

export function useMoney(): (amount: number) => string {
  const { currency } = useCity();
  return (amount) => formatMoney(currency, amount);
}

export function usePlaceSearch() {
  // Google's terms forbid showing its results on the browser's map, which is not Google's.
  const source = Platform.OS === 'web' ? 'city' : undefined;
  return useMutation({ mutationFn: (q: string) => api<Place[]>('GET', '/geo/search', { query: { q, source } }) });
}

/** The sample accounts and unsent texts, where the service is the demo. */
export function useDemo(): DemoInfo | undefined {
  const enabled = useQuery({ ...cityOptions, staleTime: Infinity }).data?.demo === true;
  const queryFn = () => api<DemoInfo>('GET', '/demo');
  return useQuery({ queryKey: ['demo'], queryFn, enabled, staleTime: 0, refetchInterval: 2 * SECOND, ...unsaved }).data;
}
