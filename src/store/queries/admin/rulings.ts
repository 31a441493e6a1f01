import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { limits } from '../../../../domain/limits';
import type { Evidence, TripRecord } from '../../../../domain/schemas/report';
import { DAY } from '../../../../domain/time';
import { addDays } from '../../../utils/format/dates';
import { api, pathTo } from '../../api/client';
import { reload, unsaved } from '../../cache/cache';
import type { List } from '../../cache/lists';
import { usePaged } from '../../cache/paged';
import { useCity } from '../city';
import { useOverview } from './hydrants';

const queryKey = ['disputes'];

/** The trips that await a ruling. A busy city changes every second, so they are read again only as their count does. */
export function useOpenDisputes(): List<TripRecord> {
  const client = useQueryClient();
  const { today } = useCity();
  const counts = useOverview()
    .data?.map(({ disputesToRule }) => disputesToRule)
    .join();
  useEffect(() => void reload(client, { queryKey }), [client, counts]);
  const query = { figure: 'inDispute', from: addDays(today, -limits.rulingDays), to: today };
  const list = usePaged<TripRecord>(queryKey, '/reports/figure', query);
  // The time to rule runs out partway through the first of those days.
  const isInTime = ({ endedAt }: TripRecord): boolean =>
    list.dataUpdatedAt - Date.parse(endedAt ?? '') < limits.rulingDays * DAY;
  return { ...list, data: list.data?.filter(isInTime) };
}

/** It is read again with each version of the request. */
export const useEvidence = (id: string, version: number | undefined) =>
  useQuery({
    queryKey: ['evidence', id, version],
    queryFn: () => api<Evidence>('GET', `${pathTo('/requests', id)}/evidence`),
    enabled: version !== undefined,
    placeholderData: keepPreviousData,
    ...unsaved,
  });
