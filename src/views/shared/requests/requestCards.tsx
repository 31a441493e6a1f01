// The parts of a request's screen that the consumer and the clerk both see.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/feedback/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { Icon } from '../../../components/graphics/Icon';
import { useStrings } from '../../../components/language/useStrings';
import { Beside, Card, Fact, Stack, Wrap } from '../../../components/layout/containers';
import { RequestChips } from '../../../components/records/statusChips';
import { Heading, Text } from '../../../components/theme/Text';
import { dial } from '../../../store/device/links';
import { useCity } from '../../../store/queries/city';
import { formatVisit } from '../../../utils/format/dates';
import type { KnownRequest } from '../../../utils/format/timeline';
import { usePrice } from './usePrice';
import { useSize } from './useSize';

interface Props {
  request: KnownRequest;
  children?: ReactNode;
}

/** A close that voided the trip already shows its reason. */
function RulingNotice({ request: { ruling, events = [] } }: Props) {
  const strings = useStrings();
  if (!ruling) return null;
  const { action, details } = events.filter((event) => event.details?.stands !== undefined).at(-1) ?? {};
  const reason = action === 'rule' && details?.reason && strings.request.reason(details.reason);
  return <Notice tone="info" message={[strings.rulings[ruling], reason].filter(Boolean).join('\n')} />;
}

export function RequestHeader({ request, children }: Props) {
  const strings = useStrings();
  const navigation = useNavigation();
  const { closeReason, complaintId } = request;
  const reason = request.rejectReason ?? request.closeNote;
  return (
    <Stack gap={6}>
      <Wrap spread>
        <Heading variant="title" selectable>
          {request.requestNo}
        </Heading>
        <RequestChips request={request} />
      </Wrap>
      {closeReason ? <Text>{strings.closeReason[closeReason]}</Text> : children}
      <Notice tone="waiting" message={reason ? strings.request.reason(reason) : undefined} />
      <RulingNotice request={request} />
      {complaintId && (
        <Button
          kind="secondary"
          label={strings.request.viewComplaint}
          onPress={() => navigation.navigate('Complaint', { id: complaintId })}
        />
      )}
    </Stack>
  );
}

export function SizeAndPrice(props: Pick<TankerRequest, 'tankerSize' | 'totalCharge'> & { isEstimate: boolean }) {
  const strings = useStrings();
  const sizeOf = useSize();
  const priceOf = usePrice();
  return (
    <Wrap spread>
      <Wrap>
        <Text>{sizeOf(props.tankerSize)}</Text>
        {props.isEstimate && <Chip label={strings.charge.estimate} tone="waiting" />}
      </Wrap>
      <Text variant="figure">{priceOf(props.totalCharge)}</Text>
    </Wrap>
  );
}

export function DeliveryFacts({ request }: Props) {
  const strings = useStrings();
  const sizeOf = useSize();
  const { today } = useCity();
  return (
    <>
      <Beside lead={<Icon name="truck" />}>
        <Text>{sizeOf(request.tankerSize)}</Text>
      </Beside>
      <Beside lead={<Icon name="calendar" />}>
        <Text>{formatVisit(strings, request, today)}</Text>
      </Beside>
      {request.addressSnapshot !== '' && (
        <Beside lead={<Icon name="pin" />}>
          <Text selectable>{request.addressSnapshot}</Text>
        </Beside>
      )}
      {request.note !== '' && (
        <Beside lead={<Icon name="complaint" />}>
          <Text selectable>{request.note}</Text>
        </Beside>
      )}
    </>
  );
}

export function CrewCard({ request: { driverName, driverPhone, plateNo }, children }: Props) {
  const strings = useStrings();
  return (
    <Card title={strings.request.crew}>
      {driverName && <Fact name={strings.request.driver} value={driverName} />}
      {driverPhone && <Fact name={strings.request.phone} value={driverPhone} />}
      {plateNo && <Fact name={strings.request.tanker} value={plateNo} />}
      {children}
    </Card>
  );
}

export function CallDriverButton({ request: { driverPhone }, isMain }: Props & { isMain?: boolean }) {
  const strings = useStrings();
  return (
    <Button
      kind={isMain ? 'primary' : 'secondary'}
      icon="phone"
      label={strings.request.callDriver}
      disabled={!driverPhone}
      onPress={() => driverPhone && dial(driverPhone)}
    />
  );
}
