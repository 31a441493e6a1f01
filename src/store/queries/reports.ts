import { useQuery } from '@tanstack/react-query';
import type { Report, ReportQuery } from '../../../domain/schemas/report';
import { SECOND } from '../../../domain/time';
import { api } from '../api/client';
import { unsaved, untilItWorks } from '../cache/cache';

const path = '/reports/summary';

/** A busy city changes every second, and a report is too much work to read again for each change. */
const REFRESH_EVERY = 20 * SECOND;

/** It is kept fresh only while it is in view. */
export function useReport(query: ReportQuery, isInView = true) {
  const queryFn = () => api<Report>('GET', path, { query });
  return useQuery({
    queryKey: ['report', query],
    queryFn,
    enabled: isInView,
    staleTime: 0,
    refetchInterval: (report) => untilItWorks(report) || REFRESH_EVERY,
    ...unsaved,
  });
}

/** Reading an answer as text drops its byte order mark, without which Excel garbles Urdu. */
export const readReportCsv = async (query: ReportQuery): Promise<string> =>
  `\ufeff${await api<string>('GET', path, { query: { ...query, format: 'csv' } })}`;
