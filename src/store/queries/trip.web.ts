// The one trip that this page's address names. The tab keeps what was read, until the trip ends.
import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { CityInfo } from '../../../domain/schemas/city';
import type { Trip } from '../../../domain/schemas/trip';
import { MINUTE } from '../../../domain/time';
import type { Language } from '../../../domain/words';
import { firstListed } from '../../utils/strings/language';
import { isTransient, type ApiError } from '../api/apiError';
import { api, pathTo } from '../api/client';
import { untilItWorks } from '../cache/cache';
import { useShowLanguage } from '../language/language';
import { deviceLocale } from '../language/locale';

export type KnownTrip = Trip & Pick<CityInfo, 'currency' | 'unit'>;
export type TripEnd = 'delivered' | 'gone';

interface Kept {
  trip?: KnownTrip;
  readAt?: number;
  /** A code that was sent, and may have been taken. */
  unanswered?: string;
  end?: TripEnd;
}

const path = pathTo('/trips', location.pathname.split('/trip/')[1]?.split('/')[0] ?? '');
const inTab = <State extends object>(name: string) =>
  create(persist(() => ({}) as State, { name, storage: createJSONStorage(() => sessionStorage) }));
const useKept = inTab<Kept>(path);
/** Apart from the trip, since the page that follows its end needs them too. */
const useLanguages = inTab<{ listed?: Language[]; drivers?: Language; chosen?: Language }>('tripLanguages');

/** An answer that comes after the end must not bring the trip back. */
function keep(update: Kept): void {
  if (!useKept.getState().end) useKept.setState(update);
}

function finish(end: TripEnd): void {
  if (useKept.getState().end !== 'delivered') useKept.setState({ end }, true);
}

export const forgetTrip = (): void => void useKept.setState({}, true);

export async function deliverTrip(deliveryCode: string): Promise<void> {
  keep({ unanswered: deliveryCode });
  try {
    await api('POST', `${path}/deliver`, { body: { deliveryCode } });
    finish('delivered');
  } catch (error) {
    const failure = error as ApiError;
    if (failure.code === 'not_found') return finish('gone');
    if (!isTransient(failure)) keep({ unanswered: undefined });
    throw failure;
  }
}

async function readCity(): Promise<CityInfo> {
  const city = await api<CityInfo>('GET', '/city', { query: { brief: true } });
  useLanguages.setState({ listed: city.languages });
  return city;
}

async function readTrip(): Promise<null> {
  try {
    const [trip, { currency, unit }] = await Promise.all([
      api<Trip>('GET', path),
      useKept.getState().trip ?? readCity(),
    ]);
    useLanguages.setState({ drivers: trip.language });
    keep({ trip: { ...trip, currency, unit }, readAt: Date.now() });
  } catch (error) {
    if ((error as ApiError).code !== 'not_found') throw error;
    // Only a repeat of that code can tell whether it is what ended the trip.
    const { unanswered } = useKept.getState();
    if (unanswered) await deliverTrip(unanswered);
    else finish('gone');
  }
  return null;
}

export function useTrip() {
  const kept = useKept();
  const { error, refetch } = useQuery({
    queryKey: [path],
    queryFn: readTrip,
    enabled: !kept.end,
    staleTime: 0,
    // Nothing else on this page would find out that the signal is back.
    networkMode: 'always',
    refetchInterval: (query) => untilItWorks(query) || MINUTE,
  });
  return { ...kept, error, refetch };
}

/** Shows the page in its driver's language, until he chooses another. */
export function useTripLanguage() {
  const { listed, drivers, chosen } = useLanguages();
  useShowLanguage(listed && firstListed(listed, [chosen, drivers, deviceLocale()]));
  return { listed, onChoose: (language: Language) => void useLanguages.setState({ chosen: language }) };
}
