import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Fact } from '../../../components/layout/containers';
import { useFleet } from '../../../store/queries/fleet';
import type { KnownRequest } from '../../../utils/format/timeline';
import { staffText } from '../../../utils/strings/staff';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { CallDriverButton, CrewCard } from '../../shared/requests/requestCards';
import { SlipButton } from './SlipButton';

interface Props {
  request: KnownRequest;
  isSending: boolean;
  onChange(): void;
  onSendAgain(): void;
}

/** Who went and who sent them. Where the fleet's entry was corrected since, it offers to tell the consumer. */
export function SentCrew({ request, isSending, onChange, onSendAgain }: Props) {
  const text = staffText.desk;
  const fleet = useFleet(request.hydrantId).data;
  const driver = fleet?.drivers.find(({ id }) => id === request.driverId);
  const tanker = fleet?.tankers.find(({ id }) => id === request.tankerId);
  const now = driver && tanker && [driver.name, driver.phone, tanker.plateNo].join(', ');
  const isCorrected =
    now !== undefined && now !== [request.driverName, request.driverPhone, request.plateNo].join(', ');
  const sender = request.events?.filter(({ action }) => action === 'assign' || action === 'dispatch').at(-1)?.staffName;
  const canAssign = request.actions.includes('assign');
  const { status, attempts = 0, delivery } = request.driverText ?? {};
  const isUnreached = status === 'failed' || (status === 'queued' && attempts > 0) || delivery === 'undelivered';

  return (
    <CrewCard request={request}>
      {sender && <Fact name={text.sentBy} value={sender} />}
      {canAssign && isCorrected && (
        <>
          <Notice tone="waiting" message={text.corrected(now)} />
          <OnlineButton kind="secondary" label={text.sendCorrected} busy={isSending} onPress={onSendAgain} />
        </>
      )}
      <Notice message={canAssign && isUnreached ? text.driverUnreached : undefined} />
      <CallDriverButton request={request} />
      {canAssign && <SlipButton request={request} />}
      {canAssign && <Button kind="plain" label={text.changeCrew} onPress={onChange} />}
    </CrewCard>
  );
}
