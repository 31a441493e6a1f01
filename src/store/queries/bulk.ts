import { create } from 'zustand';
import { limits } from '../../../domain/limits';
import type { BulkInput, BulkResult } from '../../../domain/schemas/admin';
import { MINUTE } from '../../../domain/time';
import { api } from '../api/client';
import type { Versioned } from '../cache/records';

/** The ids that are ticked in the list of requests. */
export const useSelection = create<{ ids: string[] }>(() => ({ ids: [] }));
export const select = (ids: string[]): void => useSelection.setState({ ids });

/** Acts on any number of requests, as many at a time as the service takes. A repeat does nothing twice. */
export async function actOnMany(
  action: BulkInput['action'],
  requests: Versioned[],
  fields: object,
): Promise<BulkResult> {
  const result: BulkResult = { done: [], refused: [] };
  for (let first = 0; first < requests.length; first += limits.bulkRequests) {
    const batch = requests.slice(first, first + limits.bulkRequests);
    const body = { ...fields, action, ids: batch.map(({ id }) => id), versions: batch.map(({ version }) => version) };
    const { done, refused } = await api<BulkResult>('POST', '/requests/bulk', { body, timeout: MINUTE });
    result.done.push(...done);
    result.refused.push(...refused);
  }
  return result;
}
