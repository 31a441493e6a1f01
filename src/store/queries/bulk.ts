import { limits } from '../../../domain/limits';
import type { BulkInput, BulkResult } from '../../../domain/schemas/admin';
import { MINUTE } from '../../../domain/time';
import { api } from '../api/client';
import type { Versioned } from '../cache/records';
import { useWrite } from '../cache/writes';

/** Acts on any number of requests, as many at a time as the service takes. A repeat does nothing twice. */
export const useActOnMany = (action: BulkInput['action']) =>
  useWrite(['list', '/requests'], async ({ requests, fields }: { requests: Versioned[]; fields: object }) => {
    const result: BulkResult = { done: [], refused: [] };
    for (let first = 0; first < requests.length; first += limits.bulkRequests) {
      const batch = requests.slice(first, first + limits.bulkRequests);
      const body = { ...fields, action, ids: batch.map(({ id }) => id), versions: batch.map(({ version }) => version) };
      const { done, refused } = await api<BulkResult>('POST', '/requests/bulk', { body, timeout: MINUTE });
      result.done.push(...done);
      result.refused.push(...refused);
    }
    return result;
  });
