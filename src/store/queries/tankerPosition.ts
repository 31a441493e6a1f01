import { useQuery } from '@tanstack/react-query';
import { limits } from '../../../domain/limits';
import type { Position, RequestPosition } from '../../../domain/schemas/positions';
import type { TankerRequest } from '../../../domain/schemas/request';
import { MINUTE, SECOND } from '../../../domain/time';
import { api, pathTo } from '../api/client';
import { unsaved } from '../cache/cache';
import { useNow } from '../device/clock';

const ASK_EVERY = 15 * SECOND;

export interface Sighting extends Position {
  /** It keeps growing while the service cannot be reached. */
  age: number;
  isStale: boolean;
}

/** For a request that is on the road. No change announces a fix, so it asks, but only while it is in sight. */
export function useTankerPosition({ id, tankerId }: TankerRequest, isInSight: boolean): Sighting | undefined {
  const { data, dataUpdatedAt } = useQuery({
    queryKey: ['position', id, tankerId],
    queryFn: () => api<RequestPosition>('GET', `${pathTo('/requests', id)}/position`),
    enabled: isInSight,
    staleTime: 0,
    refetchInterval: ASK_EVERY,
    ...unsaved,
  });
  const now = useNow(ASK_EVERY);
  if (!data?.position) return undefined;
  const age = data.position.ageSeconds * SECOND + Math.max(0, now - dataUpdatedAt);
  return { ...data.position, age, isStale: age > limits.silentMinutes * MINUTE };
}
