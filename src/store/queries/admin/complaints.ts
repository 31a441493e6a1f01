import { useQuery } from '@tanstack/react-query';
import type { Page } from '../../../../domain/schemas/common';
import type { ComplaintCount, Period } from '../../../../domain/schemas/report';
import { api } from '../../api/client';
import { unsaved } from '../../cache/cache';

/** The drivers whom the complaints of these days name. The feed reads it again as complaints change. */
export function useDriversComplainedOf(period: Period): ComplaintCount[] {
  const query = { ...period, by: 'driver' };
  const queryFn = () => api<Page<ComplaintCount>>('GET', '/reports/complaints', { query });
  const { data } = useQuery({ queryKey: ['history', '/complaints', query], queryFn, ...unsaved });
  return data?.items.filter(({ key }) => key !== '') ?? [];
}
