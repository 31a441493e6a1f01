import type { RequestDetail, RequestEvent, TankerRequest } from '../../domain/schemas/request';
import { formatVisit } from './dates';
import type { Strings } from './strings';

/** A request as a list holds it, or with its detail once that has loaded. */
export type KnownRequest = TankerRequest & Partial<RequestDetail>;

export interface Step {
  label: string;
  /** Null for a step still to come. */
  at: string | null;
  clerk?: string;
  reason?: string;
  /** The request ended here without its water. */
  isFailure?: boolean;
}

/** The stages of a request. One that has ended shows only those that happened. */
export function stagesOf(strings: Strings, request: KnownRequest): Step[] {
  const { requestStatus } = strings;
  const clerk = (action: RequestEvent['action']) =>
    request.events?.filter((event) => event.action === action).at(-1)?.staffName;
  const steps: Step[] = [
    { label: strings.request.requested, at: request.createdAt, clerk: clerk('book') },
    { label: requestStatus.accepted, at: request.acceptedAt, clerk: clerk('accept') },
    { label: requestStatus.dispatched, at: request.dispatchedAt, clerk: clerk('dispatch') },
    { label: requestStatus.delivered, at: request.deliveredAt, clerk: clerk('deliver') },
    {
      label: requestStatus[request.closedAt ? request.status : 'closed'],
      at: request.closedAt,
      clerk: clerk('reject') ?? clerk('close'),
      isFailure: request.closeReason !== 'confirmed' && request.closeReason !== 'auto',
    },
  ];
  return request.closedAt ? steps.filter(({ at }) => at) : steps;
}

/** One that closed by itself and was then reported as not received ended twice. */
function withBothEnds(strings: Strings, { events = [] }: KnownRequest, stages: Step[]): Step[] {
  const [closed, disputed] = ['autoClose', 'dispute'].map((name) => events.find(({ action }) => action === name));
  if (!closed || !disputed) return stages;
  return [
    ...stages.slice(0, -1),
    { label: strings.closedAutomatically, at: closed.at },
    { label: strings.closeReason.disputed, at: disputed.at, isFailure: true },
  ];
}

/** Its stages, with each move to another day or hydrant in its place among them. */
export function timelineOf(strings: Strings, request: KnownRequest): Step[] {
  const moves = (request.events ?? []).flatMap(({ action, at, staffName: clerk, details = {} }): Step[] => {
    const { preferredDate, slot, reason } = details;
    if (action === 'reassign') return [{ label: strings.postpone.reassigned, at, clerk, reason }];
    if (action !== 'postpone' || !preferredDate || !slot) return [];
    return [{ label: strings.postpone.step(formatVisit(strings, { preferredDate, slot })), at, clerk, reason }];
  });
  const [requested, ...stages] = withBothEnds(strings, request, stagesOf(strings, request)) as [Step, ...Step[]];
  const past = [...moves, ...stages.filter(({ at }) => at)].sort(
    (a, b) => Date.parse(a.at ?? '') - Date.parse(b.at ?? ''),
  );
  return [requested, ...past, ...stages.filter(({ at }) => !at)];
}
