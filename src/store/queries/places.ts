import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { CityInfo, Place } from '../../../domain/schemas/city';
import { api } from '../api/client';
import { unsaved } from '../cache/cache';
import { useCity } from './city';

/** The city, with its zones, places and hydrants where the map has nothing else to draw. They can be thousands, so they load apart. */
export function useMapCity(): CityInfo {
  const city = useCity();
  const { data: mapOutline } = useQuery({
    queryKey: ['places'],
    queryFn: async () => {
      const { places, zones, hydrants } = await api<CityInfo>('GET', '/city');
      return { places, zones, hydrants };
    },
    enabled: Platform.OS === 'web' && !city.tileUrl,
    meta: unsaved.meta,
  });
  return { ...city, ...mapOutline };
}

export function searchPlaces(q: string): Promise<Place[]> {
  // Google's terms forbid showing its results on the browser's map, which is not Google's.
  const source = Platform.OS === 'web' ? 'city' : undefined;
  return api('GET', '/geo/search', { query: { q, source } });
}
