import type { RequestDetail, RequestEvent, TankerRequest } from '../../domain/schemas/request';
import type { Strings } from './strings';

/** A request as a list holds it, or with its detail once that has loaded. */
export type KnownRequest = TankerRequest & Partial<RequestDetail>;

export interface Step {
  label: string;
  /** Null for a step still to come. */
  at: string | null;
  clerk?: string;
  /** The request ended here without its water. */
  isFailure?: boolean;
}

/** The steps of a request. One that has ended shows only those that happened. */
export function timelineOf(strings: Strings, request: KnownRequest): Step[] {
  const { requestStatus } = strings;
  const clerk = (action: RequestEvent['action']) => request.events?.find((event) => event.action === action)?.staffName;
  const steps: Step[] = [
    { label: strings.request.requested, at: request.createdAt },
    { label: requestStatus.accepted, at: request.acceptedAt, clerk: clerk('accept') },
    { label: requestStatus.dispatched, at: request.dispatchedAt, clerk: clerk('dispatch') },
    { label: requestStatus.delivered, at: request.deliveredAt, clerk: clerk('deliver') },
    {
      label: requestStatus[request.closedAt ? request.status : 'closed'],
      at: request.closedAt,
      clerk: clerk('reject'),
      isFailure: request.closeReason !== 'confirmed' && request.closeReason !== 'auto',
    },
  ];
  return request.closedAt ? steps.filter(({ at }) => at) : steps;
}
