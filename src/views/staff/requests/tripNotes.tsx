// What staff must know of a request's trips, which its status does not say.
import { isWaiting } from '../../../../domain/requestStatus';
import { Chip } from '../../../components/feedback/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import type { KnownRequest } from '../../../utils/format/timeline';
import { staffText } from '../../../utils/strings/staff';

const lastFailure = (request: KnownRequest) => (isWaiting(request) ? request.failCause : null);
const isLocked = (request: KnownRequest): boolean =>
  request.codeLocked && (isWaiting(request) || request.status === 'dispatched');

/** In a list. */
export function TripMarks({ request }: { request: KnownRequest }) {
  const text = staffText.trip;
  const cause = lastFailure(request);
  if (!cause && !isLocked(request)) return null;
  return (
    <Wrap>
      {cause && <Chip tone="waiting" label={text.causes[cause]} />}
      {isLocked(request) && <Chip tone="bad" label={text.lockedMark} />}
    </Wrap>
  );
}

/** On the request's page. */
export function TripNotices({ request }: { request: KnownRequest }) {
  const strings = useStrings();
  const text = staffText.trip;
  const cause = lastFailure(request);
  return (
    <>
      {cause && <Notice tone="waiting" message={text.lastFailed(strings.failCauses[cause])} />}
      {isLocked(request) && <Notice tone="waiting" message={text.codeLocked} />}
    </>
  );
}
