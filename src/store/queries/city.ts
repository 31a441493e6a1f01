import { queryOptions, useQuery } from '@tanstack/react-query';
import { formatMoney } from '../../../domain/numbers';
import type { CityInfo, DemoInfo } from '../../../domain/schemas/city';
import { SECOND } from '../../../domain/time';
import { api } from '../api/client';
import { unsaved } from '../cache/cache';

export const cityOptions = queryOptions({
  queryKey: ['city'],
  queryFn: () => api<CityInfo>('GET', '/city', { query: { brief: true } }),
  // The service may have been away to restart with other settings, such as routing.
  refetchOnReconnect: 'always',
});

export const useCityQuery = () => useQuery(cityOptions);

/** For screens behind sign-in, which show only once the city has loaded. */
export function useCity(): CityInfo {
  const { data } = useCityQuery();
  if (!data) throw new Error('The city has not loaded');
  return data;
}

/** An estimate can change on acceptance only where the service looks up road distances. */
export function useMayRise(): (charge: { estimate: boolean; reassigned?: boolean; totalCharge: number }) => boolean {
  const { routing } = useCity();
  return ({ estimate, reassigned, totalCharge }) => estimate && !reassigned && routing && totalCharge > 0;
}

export function useMoney(): (amount: number) => string {
  const { currency } = useCity();
  return (amount) => formatMoney(currency, amount);
}

/** The sample accounts and unsent texts, where the service is the demo. */
export function useDemo(): DemoInfo | undefined {
  const enabled = useCityQuery().data?.demo === true;
  const queryFn = () => api<DemoInfo>('GET', '/demo');
  return useQuery({ queryKey: ['demo'], queryFn, enabled, staleTime: 0, refetchInterval: 2 * SECOND, ...unsaved }).data;
}
