import { isWaiting, transitions, type RequestStatus } from '../../../domain/requestStatus';
import type { RequestDetail, RequestEvent, TankerRequest } from '../../../domain/schemas/request';
import type { FailCause } from '../../../domain/trips';
import type { Strings } from '../strings';
import { formatVisit } from './dates';

/** A request as a list holds it, or with its detail once that has loaded. */
export type KnownRequest = TankerRequest & Partial<RequestDetail>;

export interface Step {
  label: string;
  /** Null for a step still to come. */
  at: string | null;
  clerk?: string;
  /** A reason, a crew, or how a delivery was proved. */
  note?: string;
  /** For staff: it was done in spite of a warning. */
  anyway?: boolean;
  /** The request ended or turned back here, without its water. */
  isFailure?: boolean;
}

/** The stages of a request as it stands. One that has ended shows only those that happened. */
export function stagesOf(strings: Strings, request: TankerRequest): Step[] {
  const { requestStatus } = strings;
  const steps: Step[] = [
    { label: strings.request.requested, at: request.createdAt },
    { label: requestStatus.accepted, at: request.acceptedAt },
    { label: requestStatus.dispatched, at: request.dispatchedAt },
    { label: requestStatus.delivered, at: request.deliveredAt },
    {
      label: requestStatus[request.closedAt ? request.status : 'closed'],
      at: request.closedAt,
      isFailure: request.closeReason !== 'confirmed' && request.closeReason !== 'auto',
    },
  ];
  return request.closedAt ? steps.filter(({ at }) => at) : steps;
}

const statusAfter = ({ action }: RequestEvent): RequestStatus | undefined =>
  action === 'book' ? 'pending' : transitions[action].to;

const lastTurn = (events: RequestEvent[]) => events.filter(statusAfter).at(-1);

/** The event that gave the request its status. There is none where a list's copy is newer than the events. */
export function causeOfStatus({ events = [], status }: KnownRequest): RequestEvent | undefined {
  const event = lastTurn(events);
  return event && statusAfter(event) === status ? event : undefined;
}

/** Why its last trip failed, while it waits and until it is moved to another day or hydrant. */
export function unansweredFailure(request: KnownRequest): FailCause | undefined {
  const latest = request.events?.filter(({ action }) => ['fail', 'postpone', 'reassign'].includes(action)).at(-1);
  const hasMoved = latest !== undefined && latest.action !== 'fail';
  return isWaiting(request) && request.failCause && !hasMoved ? request.failCause : undefined;
}

const lines = (...parts: (string | false | undefined)[]): string | undefined =>
  parts.filter(Boolean).join('\n') || undefined;

function wordCorrection({ steps: text }: Strings, { details = {} }: RequestEvent): string | undefined {
  const { addressText, oldAddressText = '', note, oldNote = '' } = details;
  return lines(
    addressText && text.address(addressText, oldAddressText),
    note !== undefined && text.note(note, oldNote),
  );
}

function wordEvent(
  strings: Strings,
  { events = [], proven }: KnownRequest,
  event: RequestEvent,
): Omit<Step, 'at'> | undefined {
  const { requestStatus, steps: text } = strings;
  const { preferredDate, slot, reason, driverName, plateNo, urgent, fromWaitlist, cause, stands } = event.details ?? {};
  const index = events.indexOf(event);
  const before = lastTurn(events.slice(0, index))?.action;
  const isFollowedBy = (name: RequestEvent['action']) => events.slice(index + 1).some(({ action }) => action === name);
  const crew = driverName && plateNo && text.crew(driverName, plateNo);
  const forCaller = event.by === 'consumer' ? undefined : text.forCaller;
  switch (event.action) {
    case 'book':
      return {
        label: fromWaitlist ? text.fromWaitlist : strings.request.requested,
        note: lines(urgent && text.urgent, reason),
      };
    case 'urgent':
      return { label: text.urgent, note: reason };
    case 'correct':
      return { label: text.corrected, note: lines(wordCorrection(strings, event), forCaller) };
    case 'accept':
      return { label: requestStatus.accepted };
    case 'assign':
      return before === 'dispatch' ? { label: text.crewChanged, note: crew } : undefined;
    case 'dispatch':
      return { label: requestStatus.dispatched, note: lines(crew, reason && text.outOfTurn(reason)) };
    case 'deliver': {
      // Only a delivery with no code can be recalled.
      const byStaff = proven && !isFollowedBy('recall') ? text.byStaffWithCode : text.byStaffWithNone;
      return { label: requestStatus.delivered, note: event.by === 'driver' ? text.byDriver : byStaff };
    }
    case 'fail':
      return { label: text.failed, note: cause && strings.failCauses[cause], isFailure: true };
    case 'recall':
      return { label: text.recalled, note: reason, isFailure: true };
    case 'reassign':
      return { label: strings.postpone.reassigned, note: reason };
    case 'postpone':
      return preferredDate && slot
        ? { label: strings.postpone.step(formatVisit(strings, { preferredDate, slot })), note: reason }
        : undefined;
    // One that staff confirmed or that closed by itself, and was then reported as not received, ended twice.
    case 'confirm':
      return { label: isFollowedBy('dispute') ? strings.closeReason.confirmed : requestStatus.closed, note: forCaller };
    case 'autoClose':
      return { label: isFollowedBy('dispute') ? strings.closedAutomatically : requestStatus.closed };
    case 'dispute': {
      const wasClosed = before === 'autoClose' || before === 'confirm';
      return {
        label: wasClosed ? strings.closeReason.disputed : requestStatus.closed,
        note: forCaller,
        isFailure: true,
      };
    }
    case 'cancel':
      return { label: requestStatus.cancelled, note: forCaller, isFailure: true };
    case 'reject':
      return { label: requestStatus.rejected, isFailure: true };
    case 'close':
      return { label: requestStatus.closed, note: lines(stands === false && strings.rulings.void), isFailure: true };
    case 'rule':
      return { label: strings.rulings[stands ? 'stands' : 'void'], note: reason, isFailure: !stands };
  }
}

/** All that happened to it, in order, and then the stages to come. */
export function timelineOf(strings: Strings, request: KnownRequest): Step[] {
  const stages = stagesOf(strings, request);
  if (!request.events || !causeOfStatus(request)) return stages;
  const past = request.events.flatMap((event): Step[] => {
    const step = wordEvent(strings, request, event);
    return step ? [{ ...step, at: event.at, clerk: event.staffName, anyway: event.details?.anyway }] : [];
  });
  return [...past, ...stages.filter(({ at }) => !at)];
}
