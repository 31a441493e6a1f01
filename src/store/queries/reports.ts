import { useQuery } from '@tanstack/react-query';
import type { Page } from '../../../domain/schemas/common';
import type {
  ComplaintCount,
  ComplaintCountQuery,
  Period,
  Report,
  ReportQuery,
  TripInFigure,
  TripQuery,
} from '../../../domain/schemas/report';
import { MINUTE, SECOND } from '../../../domain/time';
import { api } from '../api/client';
import { unsaved, untilItWorks } from '../cache/cache';
import { usePaged } from '../cache/paged';

/** A busy city changes every second, and a report is too much work to read again for each change. */
const REFRESH_EVERY = 20 * SECOND;

/** A large city's month of trips is some 50 MB. */
const DOWNLOAD_TIMEOUT = 20 * MINUTE;

/** It is kept fresh only while it is in view. */
function useCounts<T>(path: string, query: object, isInView: boolean) {
  return useQuery({
    queryKey: ['report', path, query],
    queryFn: () => api<T>('GET', path, { query }),
    enabled: isInView,
    staleTime: 0,
    refetchInterval: (report) => untilItWorks(report) || REFRESH_EVERY,
    ...unsaved,
  });
}

export const useReport = (query: ReportQuery, isInView = true) =>
  useCounts<Report>('/reports/summary', query, isInView);

export const useComplaintCounts = (query: ComplaintCountQuery, isInView: boolean) =>
  useCounts<Page<ComplaintCount>>('/reports/complaints', query, isInView);

export const useTripsInFigure = (query: Partial<TripQuery>) =>
  usePaged<TripInFigure>(['report'], '/reports/figure', query);

/** Reading an answer as text drops its byte order mark, without which Excel garbles Urdu. */
export const readCsv = async (path: string, query: object): Promise<string> =>
  `\ufeff${await api<string>('GET', path, { query, timeout: DOWNLOAD_TIMEOUT })}`;

export const readReportCsv = (query: ReportQuery) => readCsv('/reports/summary', { ...query, format: 'csv' });
export const readTripsCsv = (query: Period) => readCsv('/reports/trips', query);
