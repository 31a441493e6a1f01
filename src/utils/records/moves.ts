// What an action would do to each of the requests that it is asked of.
import { slots } from '../../../domain/booking';
import { transitions } from '../../../domain/requestStatus';
import type { BulkInput } from '../../../domain/schemas/admin';
import type { TankerRequest } from '../../../domain/schemas/request';
import type { Visit } from '../format/visits';

export interface Move {
  action: BulkInput['action'];
  hydrantId?: string;
  visit?: Visit | null;
}

const orderOf = ({ preferredDate, slot }: Visit): string => `${preferredDate} ${slots.indexOf(slot)}`;

/** Whether the request is as the move would leave it. */
export function isMoved(request: TankerRequest, { action, hydrantId, visit }: Move): boolean {
  if (action === 'reassign') return request.hydrantId === hydrantId;
  if (action === 'postpone') return visit ? orderOf(request) === orderOf(visit) : false;
  const { to, closeReason = null } = transitions[action];
  return request.status === to && request.closeReason === closeReason;
}

/** Whether the move would do what its name does not say: bring a booking forward, or stop a loaded tanker. */
export function isDrastic(request: TankerRequest, { action, visit }: Move): boolean {
  if (action === 'postpone') return visit ? orderOf(request) > orderOf(visit) : false;
  return request.status === 'dispatched';
}

export function placeInMove(request: TankerRequest, move: Move): 'barred' | 'moved' | 'drastic' | 'plain' {
  if (!request.actions.includes(move.action)) return 'barred';
  if (isMoved(request, move)) return 'moved';
  return isDrastic(request, move) ? 'drastic' : 'plain';
}
