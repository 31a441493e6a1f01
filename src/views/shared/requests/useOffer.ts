import type { Address } from '../../../../domain/schemas/account';
import { usePrices, useQuote, useQuoteDays, useTariffs } from '../../../store/queries/quotes';
import { wantedOrFirst } from '../../../utils/records/lists';
import { useChoice } from './useChoice';

/** The sizes, prices and days on offer at an address, and the quote for the size that is chosen. */
export function useOffer(address: Address | undefined, likeliestSize: number | undefined, consumerId?: string) {
  const tariffs = useTariffs(address, consumerId);
  const sizes = tariffs.data?.map(({ tankerSize }) => tankerSize);
  const [wantedSize, chooseSize] = useChoice<number>(wantedOrFirst(sizes, (size) => size === likeliestSize));
  const offered = sizes?.find((size) => size === wantedSize);
  const quote = useQuote(address, offered, consumerId);

  // A size that is too far gets no quote, so the other prices come with that of the size which goes farthest.
  const [farthest] = [...(tariffs.data ?? [])].sort((a, b) => b.maxKm - a.maxKm);
  const hasFarther = quote.error?.code === 'too_far' && farthest?.tankerSize !== offered;
  const fartherQuote = useQuote(address, hasFarther ? farthest?.tankerSize : undefined, consumerId);
  const shownQuote = hasFarther ? fartherQuote : quote;
  const prices = usePrices(address, shownQuote.data);
  const days = useQuoteDays(address, shownQuote.data, consumerId);
  const error = tariffs.error ?? shownQuote.error;

  return {
    sizes,
    /** None where the chosen one is not on offer at this address. */
    size: hasFarther ? undefined : offered,
    chooseSize,
    prices,
    days: days.data,
    price: error || hasFarther || quote.isFetching ? undefined : quote.data,
    error,
    isPricing: tariffs.isFetching || shownQuote.isFetching,
    refetchDays: days.refetch,
    refetch: () => Promise.all([tariffs.refetch(), offered && shownQuote.refetch()]),
  };
}
