import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Address } from '../../../domain/schemas/account';
import type { Page } from '../../../domain/schemas/common';
import type { Day, Quote, Tariff } from '../../../domain/schemas/request';
import { api } from '../api/client';
import { unsaved } from '../cache/cache';
import { useKnownMe } from './profile';

// The pin is part of each key, so that moving it asks again.
const pinOf = (address?: Address) => [address?.id, address?.lat, address?.lng];

/** The sizes on offer at an address. Staff say whose it is. */
export function useTariffs(address?: Address, consumerId?: string) {
  // Another class can have other sizes.
  const ownClass = useKnownMe()?.consumer?.class;
  return useQuery({
    queryKey: ['tariffs', ...pinOf(address), ownClass],
    queryFn: address
      ? async () => (await api<Page<Tariff>>('GET', '/tariffs', { query: { addressId: address.id, consumerId } })).items
      : skipToken,
    ...(consumerId && unsaved),
  });
}

export function useQuote(address?: Address, tankerSize?: number, consumerId?: string) {
  return useQuery({
    queryKey: ['quote', ...pinOf(address), tankerSize],
    queryFn:
      address && tankerSize
        ? () => api<Quote>('POST', '/quotes', { body: { addressId: address.id, tankerSize, consumerId } })
        : skipToken,
    // The price must not change unasked, and a retry after a lost answer must book the same quote.
    staleTime: 'static',
    ...unsaved,
  });
}

/** A quote's days, which unlike its price follow closures and changes of capacity. */
export function useQuoteDays(address?: Address, quote?: Quote, consumerId?: string) {
  return useQuery({
    queryKey: ['days', quote?.quoteId],
    queryFn:
      address && quote
        ? async () => (await api<Page<Day>>('GET', '/days', { query: { addressId: address.id, consumerId } })).items
        : skipToken,
    initialData: quote?.days,
    ...unsaved,
  });
}

/** Every size's price from the last quote at this pin, so that they stay in sight while another size is quoted. */
export function usePrices(address?: Address, quote?: Quote): Quote['prices'] | undefined {
  const pin = pinOf(address).join();
  const [last, setLast] = useState<{ pin: string; quote: Quote }>();
  if (quote && quote !== last?.quote) setLast({ pin, quote });
  return last?.pin === pin ? last.quote.prices : undefined;
}
