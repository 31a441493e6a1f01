// A delivered trip stands until an admin voids it.
import { isUnruled } from '../../domain/requestStatus';
import type { CloseInput, RulingInput } from '../../domain/schemas/request';
import type { Context } from '../core/context';
import type { Row } from '../db/tables';
import type { Change } from './change';
import { lastDetails } from './events';

export function ruling({ stands, reason, version }: RulingInput): Change {
  const given = stands ? 'stands' : 'void';
  return {
    version,
    doneAs: 'ruled',
    isDone: (request) => request.ruling !== null,
    async savedInstead(trx, request) {
      const saved = await lastDetails(trx, request.seq, 'rule');
      if (request.ruling === given && saved?.reason === reason) return undefined;
      return { words: (say) => say.staff.theRuling(request.ruling === 'stands', saved?.reason) };
    },
    prepare: () => ({ ruling: given }),
    details: () => ({ stands, reason }),
  };
}

/** An admin's close, which can void the request's delivered trip with it. */
export function closing({ now }: Context, input: CloseInput): Change {
  const { reason, version } = input;
  const voids = (request: Row<'requests'>): boolean => input.void === true && isUnruled(request, now());
  return {
    version,
    // A close that left the trip standing is not this one, whatever its reason.
    savedInstead: (_trx, saved) =>
      saved.reason === reason && !voids(saved)
        ? undefined
        : { words: (say) => say.write.theReason(saved.reason ?? '') },
    prepare: (_trx, request) => ({ reason, ...(voids(request) && { ruling: 'void' }) }),
    details: (after, before) => ({ reason, stands: after.ruling === before.ruling ? undefined : false }),
  };
}
