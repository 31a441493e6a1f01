import { useIsFocused } from '@react-navigation/native';
import { isWaiting } from '../../../../domain/requestStatus';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Stack } from '../../../components/layout/containers';
import { DeliveryCode } from '../../../components/records/DeliveryCode';
import { ProgressPipe } from '../../../components/records/Timeline';
import { Heading, Text } from '../../../components/theme/Text';
import { useWatchRequest } from '../../../store/queries/requests';
import { formatMoment, formatVisit } from '../../../utils/format/dates';
import { causeOfStatus, stagesOf, unansweredFailure, type KnownRequest } from '../../../utils/format/timeline';
import { TankerDistance } from './TankerDistance';

/** Dispatched so long ago that the resident may end it. */
export const isOverdue = ({ status, actions }: KnownRequest): boolean =>
  status === 'dispatched' && actions.includes('dispute');

/** It has not come as booked, so waiting, postponing and cancelling are put first. */
export const offersChoices = (request: KnownRequest): boolean =>
  request.late || unansweredFailure(request) !== undefined;

function InLine({ request }: { request: KnownRequest }) {
  const strings = useStrings();
  const text = strings.progress;
  const cause = causeOfStatus(request);
  const recalledFor = cause?.action === 'recall' ? cause.details?.reason : undefined;
  const failure = unansweredFailure(request);
  return (
    <>
      <Notice tone="waiting" message={failure && text.failedBody(strings.failCauses[failure])} />
      <Notice tone="waiting" message={recalledFor && text.recalled(recalledFor)} />
      <Stack gap={2}>
        {request.ahead !== undefined && <Text variant="strong">{text.ahead(request.ahead)}</Text>}
        <Text>{text.booked(formatVisit(strings, request))}</Text>
      </Stack>
      {request.late && !failure && <Notice tone="waiting" message={text.lateBody} />}
      {!offersChoices(request) && !request.codeLocked && (
        <Text variant="small" color="muted">
          {text.next}
        </Text>
      )}
    </>
  );
}

/** What is happening to an open request and what comes next, on Home and on its own screen. */
export function RequestProgress({ request }: { request: KnownRequest }) {
  const strings = useStrings();
  const text = strings.progress;
  const { status, driverName, plateNo, deliveryCode, dispatchedAt, ruling } = request;
  const leftAt = isOverdue(request) && dispatchedAt;
  const isOnRoad = status === 'dispatched';
  const headline = request.late ? text.late : strings.headline[leftAt ? 'delivered' : status];
  useWatchRequest(request, useIsFocused());
  return (
    <>
      <Heading variant="title">{unansweredFailure(request) ? text.failed : headline}</Heading>
      {deliveryCode && <DeliveryCode code={deliveryCode} />}
      {isOnRoad && request.codeLocked && <Notice tone="waiting" message={text.codeLocked} />}
      <ProgressPipe steps={stagesOf(strings, request).slice(0, -1)} />
      {leftAt && <Notice tone="waiting" message={strings.request.overdue(formatMoment(strings, leftAt))} />}
      {isWaiting(request) && <InLine request={request} />}
      {isOnRoad && driverName && plateNo && <Text>{strings.steps.crew(driverName, plateNo)}</Text>}
      {isOnRoad && <TankerDistance request={request} />}
      {status === 'delivered' && (
        <Text>{ruling ? strings.rulings[ruling] : request.proven ? text.proven : text.unproven}</Text>
      )}
    </>
  );
}
