import { queryOptions, useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { formatMoney } from '../../domain/numbers';
import type { CityInfo, DemoInfo, Place } from '../../domain/schemas/city';
import { SECOND } from '../../domain/time';
import { api } from './api';
import { unsaved } from './cache';

const cityOptions = queryOptions({
  queryKey: ['city'],
  queryFn: () => api<CityInfo>('GET', '/city', { query: { brief: true } }),
});

export const useCityQuery = () => useQuery(cityOptions);

/** For screens behind sign-in, which show only once the city has loaded. */
export function useCity(): CityInfo {
  const { data } = useCityQuery();
  if (!data) throw new Error('The city has not loaded');
  return data;
}

/** The city, with its zones, places and hydrants where the map has nothing else to draw. They can be thousands, so they load apart. */
export function useMapCity(): CityInfo {
  const city = useCity();
  const { data: sketch } = useQuery({
    queryKey: ['places'],
    queryFn: async () => {
      const { places, zones, hydrants } = await api<CityInfo>('GET', '/city');
      return { places, zones, hydrants };
    },
    enabled: Platform.OS === 'web' && !city.tileUrl,
    meta: unsaved.meta,
  });
  return { ...city, ...sketch };
}

/** An estimate can change on acceptance only where the service looks up road distances. */
export function useMayRise(): (charge: { estimate: boolean }) => boolean {
  const { routing } = useCity();
  return ({ estimate }) => estimate && routing;
}

export function useMoney(): (amount: number) => string {
  const { currency } = useCity();
  return (amount) => formatMoney(currency, amount);
}

export function searchPlaces(q: string): Promise<Place[]> {
  // Google's terms forbid showing its results on the browser's map, which is not Google's.
  const source = Platform.OS === 'web' ? 'city' : undefined;
  return api('GET', '/geo/search', { query: { q, source } });
}

/** The sample accounts and unsent texts, where the service is the demo. */
export function useDemo(): DemoInfo | undefined {
  const enabled = useCityQuery().data?.demo === true;
  const queryFn = () => api<DemoInfo>('GET', '/demo');
  return useQuery({ queryKey: ['demo'], queryFn, enabled, staleTime: 0, refetchInterval: 2 * SECOND, ...unsaved }).data;
}
