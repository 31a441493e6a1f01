// The one trip that this page's address names. The tab keeps what was read, until the trip ends.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { CityInfo } from '../../../domain/schemas/city';
import type { PhonePosition } from '../../../domain/schemas/positions';
import type { Trip } from '../../../domain/schemas/trip';
import { MINUTE } from '../../../domain/time';
import type { FailCause, TripOutcome } from '../../../domain/trips';
import type { Language } from '../../../domain/words';
import { firstListed } from '../../utils/strings/language';
import { isTransient, type ApiError } from '../api/apiError';
import { api, pathTo } from '../api/client';
import { untilItWorks } from '../cache/cache';
import { positionIfQuick } from '../device/gatePosition.web';
import { useShowLanguage } from '../language/language';
import { deviceLocale } from '../language/locale';

export type KnownTrip = Trip & Pick<CityInfo, 'currency' | 'unit'>;

export interface TripEnd {
  /** `proven` is this page's own right code, and `unknown` a link that the service does not know. */
  outcome: TripOutcome | 'proven' | 'unknown';
  requestNo?: string;
}

type Report = { deliveryCode: string } | { cause: FailCause };

interface Kept {
  trip?: KnownTrip;
  readAt?: number;
  /** A report that got no answer. He may send it again from far down the road, so it keeps its first position. */
  unanswered?: { report: string; position?: PhonePosition };
  end?: TripEnd;
}

interface Setting {
  listed?: Language[];
  drivers?: Language;
  chosen?: Language;
  helpline?: string | null;
}

const path = pathTo('/trips', location.pathname.split('/trip/')[1]?.split('/')[0] ?? '');
const inTab = <State extends object>(name: string) =>
  create(persist(() => ({}) as State, { name, storage: createJSONStorage(() => sessionStorage) }));
const useKept = inTab<Kept>(path);
/** Apart from the trip, since the page that follows its end needs it too. */
const useSetting = inTab<Setting>('tripSetting');

/** An answer that comes after the end must not bring the trip back. */
function keep(update: Kept): void {
  if (!useKept.getState().end) useKept.setState(update);
}

function finish(end: TripEnd): void {
  if (useKept.getState().end?.outcome !== 'proven') useKept.setState({ end }, true);
}

/** A link that has lately ended says how. Any other failure is thrown again. */
function finishIfGone(failure: ApiError): void {
  const { code, outcome = 'unknown', requestNo, language, helpline } = failure;
  if (code !== 'not_found') throw failure;
  if (language) useSetting.setState({ drivers: language, helpline });
  finish({ outcome, requestNo });
}

export const forgetTrip = (): void => void useKept.setState({}, true);

async function sendReport(given: Report): Promise<void> {
  const isDelivery = 'deliveryCode' in given;
  const report = JSON.stringify(given);
  const { unanswered } = useKept.getState();
  const position = unanswered?.report === report ? unanswered.position : await positionIfQuick();
  keep({ unanswered: { report, position } });
  try {
    const body = { ...given, position };
    const { requestNo } = await api<Pick<Trip, 'requestNo'>>('POST', `${path}/${isDelivery ? 'deliver' : 'fail'}`, {
      body,
    });
    finish({ outcome: isDelivery ? 'proven' : 'failed', requestNo });
  } catch (error) {
    if (!isTransient(error as ApiError)) keep({ unanswered: undefined });
    finishIfGone(error as ApiError);
  }
}

/** After a failure the trip is read again: a try may have been used, or the report taken and its answer lost. */
export function useEndTrip(): (report: Report) => Promise<void> {
  const client = useQueryClient();
  return (report) =>
    sendReport(report).catch((error: unknown) => {
      void client.refetchQueries({ queryKey: [path] });
      throw error;
    });
}

async function readCity(): Promise<CityInfo> {
  const city = await api<CityInfo>('GET', '/city', { query: { brief: true } });
  useSetting.setState({ listed: city.languages, helpline: city.helpline });
  return city;
}

async function readTrip(): Promise<null> {
  try {
    const [trip, { currency, unit }] = await Promise.all([
      api<Trip>('GET', path),
      useKept.getState().trip ?? readCity(),
    ]);
    useSetting.setState({ drivers: trip.language });
    keep({ trip: { ...trip, currency, unit }, readAt: Date.now() });
  } catch (error) {
    finishIfGone(error as ApiError);
  }
  return null;
}

export const useHelpline = () => useSetting().helpline;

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
  const { drivers, chosen, listed = drivers && [drivers] } = useSetting();
  useShowLanguage(listed && firstListed(listed, [chosen, drivers, deviceLocale()]));
  return { listed, onChoose: (language: Language) => void useSetting.setState({ chosen: language }) };
}
