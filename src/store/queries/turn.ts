import { limits } from '../../../domain/limits';
import type { RequestDetail } from '../../../domain/schemas/request';
import type { KnownRequest } from '../../utils/format/timeline';
import { api, pathTo } from '../api/client';

/**
 * How many waiting requests a dispatch would pass, where that is out of turn. A list's copy has no count, and nothing
 * announces that a count fell, so it is read afresh unless the request is known to be in turn.
 */
export async function passedOutOfTurn({ id, passes: known }: KnownRequest): Promise<number | undefined> {
  if (known !== undefined && known <= limits.passedInTurn) return undefined;
  const { passes = 0 } = await api<RequestDetail>('GET', pathTo('/requests', id));
  return passes > limits.passedInTurn ? passes : undefined;
}
