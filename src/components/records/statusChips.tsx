import type { ComplaintStatus } from '../../../domain/complaintStatus';
import type { CloseReason, RequestStatus } from '../../../domain/requestStatus';
import type { TankerRequest } from '../../../domain/schemas/request';
import { Chip } from '../feedback/Chip';
import { useStrings } from '../language/useStrings';
import { Wrap } from '../layout/containers';
import { type Tone } from '../theme/theme';

const tones: Record<RequestStatus | ComplaintStatus, Tone> = {
  pending: 'waiting',
  accepted: 'info',
  dispatched: 'info',
  delivered: 'good',
  closed: 'neutral',
  rejected: 'bad',
  cancelled: 'neutral',
  open: 'waiting',
  in_progress: 'info',
  resolved: 'good',
};

export function StatusChip({
  status,
  closeReason,
}: {
  status: RequestStatus | ComplaintStatus;
  closeReason?: CloseReason | null;
}) {
  const strings = useStrings();
  if (closeReason === 'disputed') return <Chip label={strings.request.dispute} tone="bad" />;
  const labels = { ...strings.requestStatus, ...strings.complaintStatus };
  return <Chip label={labels[status]} tone={tones[status]} />;
}

export function UnreachedChip() {
  return <Chip label={useStrings().consumers.unreached} tone="bad" />;
}

export function UrgentChip() {
  return <Chip label={useStrings().marks.urgent} tone="bad" />;
}

/** What a request's status alone would hide. */
export function RequestMarks({ request: { urgent, late, deliveredAt, proven } }: { request: TankerRequest }) {
  const text = useStrings().marks;
  return (
    <>
      {urgent && <UrgentChip />}
      {late && <Chip label={text.late} tone="bad" />}
      {deliveredAt !== null && !proven && <Chip label={text.noCode} tone="waiting" />}
    </>
  );
}

export function RequestChips({ request }: { request: TankerRequest }) {
  return (
    <Wrap>
      {request.unreached && <UnreachedChip />}
      <RequestMarks request={request} />
      <StatusChip status={request.status} closeReason={request.closeReason} />
    </Wrap>
  );
}
