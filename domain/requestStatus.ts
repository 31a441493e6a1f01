import { limits } from './limits';
import { DAY, HOUR } from './time';
import type { Ruling } from './trips';

export const waitingStatuses = ['pending', 'accepted'] as const;
export const openStatuses = [...waitingStatuses, 'dispatched', 'delivered'] as const;
export const requestStatuses = [...openStatuses, 'closed', 'rejected', 'cancelled'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const isWaiting = ({ status }: { status: RequestStatus }): boolean =>
  status === 'pending' || status === 'accepted';

export const closeReasons = ['confirmed', 'auto', 'cancelled', 'rejected', 'disputed', 'admin'] as const;
export type CloseReason = (typeof closeReasons)[number];

export const parties = ['consumer', 'staff', 'system', 'admin', 'driver'] as const;
export type Party = (typeof parties)[number];

export interface Transition {
  from: readonly RequestStatus[];
  /** Also allowed on a dispatched request that is overdue, so that no household is stuck with it. */
  whenOverdue?: true;
  /** Also allowed for some days on one that closed with no word of its consumer's own: by itself, or through staff. */
  whenUnanswered?: true;
  /** Also allowed on one that was marked delivered with no code, unless an admin has upheld it. */
  whenUnproven?: true;
  /** Allowed once on a trip that was delivered or disputed, for some months. */
  whenUnruled?: true;
  /** Absent where the status stays as it is. */
  to?: RequestStatus;
  closeReason?: CloseReason;
}

/** Who may take each action is in the server's table of roles. */
const table = {
  accept: { from: ['pending'], to: 'accepted' },
  reject: { from: ['pending', 'accepted'], to: 'rejected', closeReason: 'rejected' },
  assign: { from: ['accepted', 'dispatched'] },
  dispatch: { from: ['accepted'], to: 'dispatched' },
  deliver: { from: ['dispatched'], to: 'delivered' },
  fail: { from: ['dispatched'], to: 'accepted' },
  recall: { from: ['dispatched'], whenUnproven: true, to: 'accepted' },
  cancel: { from: ['pending', 'accepted'], to: 'cancelled', closeReason: 'cancelled' },
  confirm: { from: ['delivered'], whenOverdue: true, to: 'closed', closeReason: 'confirmed' },
  dispute: {
    from: ['delivered'],
    whenOverdue: true,
    whenUnanswered: true,
    to: 'closed',
    closeReason: 'disputed',
  },
  postpone: { from: ['pending', 'accepted'] },
  correct: { from: ['pending', 'accepted', 'dispatched'] },
  urgent: { from: ['pending', 'accepted'] },
  reassign: { from: ['pending', 'accepted', 'dispatched'], to: 'pending' },
  autoClose: { from: ['delivered'], to: 'closed', closeReason: 'auto' },
  close: { from: openStatuses, to: 'closed', closeReason: 'admin' },
  rule: { from: [], whenUnruled: true },
} as const satisfies Record<string, Transition>;

export type RequestAction = keyof typeof table;
export const transitions: Record<RequestAction, Transition> = table;
export const requestActions = Object.keys(table) as RequestAction[];

/** The consumer's own actions, which staff take only by naming them. */
export const callerActions: readonly RequestAction[] = ['cancel', 'confirm', 'dispute'];

export const OVERDUE_AFTER = 6 * HOUR;

interface State extends Record<'dispatchedAt' | 'deliveredAt' | 'closedAt', number | null> {
  status: RequestStatus;
  closeReason: CloseReason | null;
  proven: number;
  urgent: number;
  confirmedByStaff: number;
  ruling: Ruling | null;
}

export function isUnruled({ deliveredAt, closedAt, closeReason, ruling }: State, now: number): boolean {
  const endedAt = deliveredAt ?? (closeReason === 'confirmed' || closeReason === 'disputed' ? closedAt : null);
  return ruling === null && endedAt !== null && now - endedAt < limits.rulingDays * DAY;
}

/** What can be done to the request now, by one role or another. */
export function possibleActions(request: State, now: number): RequestAction[] {
  const { status, closeReason, dispatchedAt, closedAt } = request;
  const isOverdue = status === 'dispatched' && dispatchedAt !== null && now - dispatchedAt >= OVERDUE_AFTER;
  const isUnheard = closeReason === 'auto' || (closeReason === 'confirmed' && request.confirmedByStaff === 1);
  const isUnanswered = isUnheard && closedAt !== null && now - closedAt < limits.disputeDays * DAY;
  const isUnproven = status === 'delivered' && !request.proven && request.ruling !== 'stands';
  return requestActions.filter((action) => {
    if (action === 'urgent' && request.urgent) return false;
    const { from, whenOverdue, whenUnanswered, whenUnproven, whenUnruled } = transitions[action];
    return (
      from.includes(status) ||
      (isOverdue && whenOverdue) ||
      (isUnanswered && whenUnanswered) ||
      (isUnproven && whenUnproven) ||
      (whenUnruled && isUnruled(request, now))
    );
  });
}

/** Whether this action is the one that led to the request's present status. */
export function isRepeat(
  request: { status: RequestStatus; closeReason: CloseReason | null },
  action: RequestAction,
): boolean {
  const { to, closeReason = null } = transitions[action];
  return to === request.status && closeReason === request.closeReason;
}
