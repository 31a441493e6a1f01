import { useNavigation } from '@react-navigation/native';
import type { TankerRequest } from '../../../domain/schemas/request';
import { TankerArt, WaveBand } from '../../components/art';
import { Button } from '../../components/Button';
import { Chip, StatusChip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Beside, Card, Rule, Stack, Wrap } from '../../components/layout';
import { Placard } from '../../components/states';
import { Heading, Text } from '../../components/Text';
import { useStrings } from '../../components/useStrings';
import { useAddresses } from '../../store/addresses';
import { useCity, useMoney } from '../../store/city';
import { dial } from '../../store/device';
import { useConsumer, useMe } from '../../store/profile';
import { useTariffs } from '../../store/quotes';
import { useLatestRequest } from '../../store/requests';
import { wantedOrFirst } from '../../utils/lists';
import { Page } from '../common/Page';
import { CallDriverButton } from '../common/requestCards';
import { RequestRow } from '../common/RequestRow';
import { Waiting } from '../common/Waiting';
import { RequestTankerButton } from './RequestTankerButton';
import { Standing } from './Standing';
import { useSize } from '../common/useSize';

function OpenRequest({ request }: { request: TankerRequest }) {
  const strings = useStrings();
  const text = strings.home;
  const sizeOf = useSize();
  const navigation = useNavigation();
  const money = useMoney();
  return (
    <Card>
      <Wrap spread>
        <Text variant="label" color="muted">
          {request.requestNo}
        </Text>
        <StatusChip status={request.status} />
      </Wrap>
      <Standing request={request} />
      <Rule />
      <Text>{text.goingTo(request.addressSnapshot)}</Text>
      <Wrap spread>
        <Wrap>
          <Text>{sizeOf(request.tankerSize)}</Text>
          {request.estimate && request.status === 'pending' && <Chip label={strings.charge.estimate} tone="waiting" />}
        </Wrap>
        <Text variant="figure">{money(request.totalCharge)}</Text>
      </Wrap>
      {request.status === 'dispatched' && <CallDriverButton request={request} isMain />}
      <Button
        kind={request.status === 'delivered' ? 'primary' : 'secondary'}
        label={request.status === 'delivered' ? text.answer : request.late ? strings.standing.choices : text.details}
        onPress={() => navigation.navigate('Request', { id: request.id })}
      />
    </Card>
  );
}

export function HomeScreen() {
  const strings = useStrings();
  const text = strings.home;
  const { helpline } = useCity();
  const { defaultAddressId, consumerNo, existingConsumerNo, link } = useConsumer();
  const hasOthers = useMe().data?.matches !== undefined;
  const address = wantedOrFirst(useAddresses().data, ({ id }) => id === defaultAddressId);
  // Fetched now, so that New request opens with its sizes.
  useTariffs(address);
  const latest = useLatestRequest();
  const request = latest.data;
  const isOpen = request?.closedAt === null;

  return (
    <Page
      shows={latest}
      hero={
        <WaveBand>
          {hasOthers && (
            <Beside lead={<Icon name="user" color="onBandMuted" />}>
              <Text variant="strong" color="onBand">
                {text.consumer((link === 'verified' && existingConsumerNo) || consumerNo)}
              </Text>
            </Beside>
          )}
          {address && (
            <Beside lead={<Icon name="pin" color="onBandMuted" />}>
              <Text variant="strong" color="onBand">
                {text.defaultAddress(address.label)}
              </Text>
              <Text color="onBandMuted">{address.text}</Text>
            </Beside>
          )}
        </WaveBand>
      }
      footer={<RequestTankerButton latest={request} />}
    >
      {request === undefined ? (
        <Waiting on={latest} />
      ) : isOpen ? (
        <OpenRequest request={request} />
      ) : (
        <Placard picture={<TankerArt width={request ? 130 : 200} />} title={text.emptyTitle} body={text.emptyBody} />
      )}
      {request && !isOpen && (
        <Stack gap={8}>
          <Heading>{text.last}</Heading>
          <RequestRow id={request.id} />
        </Stack>
      )}
      {helpline && <Button kind="plain" icon="phone" label={text.helpline(helpline)} onPress={() => dial(helpline)} />}
    </Page>
  );
}
