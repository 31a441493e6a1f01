import { useQuery } from '@tanstack/react-query';
import type { Report, ReportQuery } from '../../../domain/schemas/report';
import { api } from '../api/client';
import { unsaved } from '../cache/cache';

const path = '/reports/summary';

/** No change announces a report, so it is stale as soon as it is read. */
export function useReport(query: ReportQuery) {
  const queryFn = () => api<Report>('GET', path, { query });
  return useQuery({ queryKey: ['report', query], queryFn, staleTime: 0, ...unsaved });
}

/** Reading an answer as text drops its byte order mark, without which Excel garbles Urdu. */
export const readReportCsv = async (query: ReportQuery): Promise<string> =>
  `\ufeff${await api<string>('GET', path, { query: { ...query, format: 'csv' } })}`;
