import { useListedRequests, useRequests } from '../../../store/queries/requests';
import type { ScreenProps } from '../../navigation/routes';
import { ComplaintForm } from '../../shared/complaints/ComplaintForm';

/** An older request is complained of from its own screen. */
const RECENT_REQUESTS = 5;

export function NewComplaintScreen({ route: { params } }: ScreenProps<'NewComplaint'>) {
  const requestId = params?.requestId;
  const ids = useRequests({}).data?.slice(0, RECENT_REQUESTS) ?? [];
  const recent = useListedRequests([...new Set([...ids, ...(requestId ? [requestId] : [])])]);
  return <ComplaintForm recent={recent} requestId={requestId} />;
}
