import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { TankerArt, WaveBand } from '../../../components/graphics/art';
import { Icon } from '../../../components/graphics/Icon';
import { useStrings } from '../../../components/language/useStrings';
import { Beside, Card, Rule, Stack, Wrap } from '../../../components/layout/containers';
import { StatusChip, UrgentChip } from '../../../components/records/statusChips';
import { Heading, Text } from '../../../components/theme/Text';
import { dial } from '../../../store/device/links';
import { useAddresses } from '../../../store/queries/addresses';
import { useCity, useMayRise } from '../../../store/queries/city';
import { useConsumer, useEntitlement } from '../../../store/queries/profile';
import { useTariffs } from '../../../store/queries/quotes';
import { useLatestRequest } from '../../../store/queries/requests';
import { useWatchPlace } from '../../../store/queries/waitlist';
import { whyBarred } from '../../../utils/format/entitlement';
import type { KnownRequest } from '../../../utils/format/timeline';
import { wantedOrFirst } from '../../../utils/records/lists';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { CallDriverButton, SizeAndPrice } from '../../shared/requests/requestCards';
import { RequestRow } from '../../shared/requests/RequestRow';
import { WaitingCard } from '../../shared/requests/WaitingCard';
import { isOverdue, offersChoices, RequestProgress } from './RequestProgress';
import { RequestTankerButton } from './RequestTankerButton';

function OpenRequest({ request }: { request: TankerRequest }) {
  const strings = useStrings();
  const text = strings.home;
  const navigation = useNavigation();
  const mayRise = useMayRise();
  return (
    <Card>
      <Wrap spread>
        <Text variant="label" color="muted">
          {request.requestNo}
        </Text>
        <Wrap>
          {request.urgent && <UrgentChip />}
          <StatusChip status={request.status} />
        </Wrap>
      </Wrap>
      <RequestProgress request={request} />
      <Rule />
      <Text>{text.goingTo(request.addressSnapshot)}</Text>
      <SizeAndPrice {...request} isEstimate={mayRise(request) && request.status === 'pending'} />
      <Button
        kind={request.status === 'delivered' ? 'primary' : 'secondary'}
        label={request.status === 'delivered' ? text.answer : text.details}
        onPress={() => navigation.navigate('Request', { id: request.id })}
      />
    </Card>
  );
}

function MainButtons({ latest }: { latest: KnownRequest | null | undefined }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const open = ({ id }: KnownRequest): void => navigation.navigate('Request', { id });
  if (latest && offersChoices(latest))
    return <Button kind="secondary" label={strings.progress.choices} onPress={() => open(latest)} />;
  if (latest?.status !== 'dispatched') return <RequestTankerButton latest={latest} />;
  return (
    <>
      <CallDriverButton request={latest} isMain={!isOverdue(latest)} />
      {isOverdue(latest) && <Button label={strings.home.answer} onPress={() => open(latest)} />}
    </>
  );
}

/** Stays until the first booking, so that a lost answer or a closed app cannot hide the number. */
function Registered({ number }: { number: string }) {
  const text = useStrings().home;
  useAnnouncement(`${text.registered} ${number}`);
  return (
    <Card>
      <Stack gap={2}>
        <Text>{text.registered}</Text>
        <Text variant="figure" selectable>
          {number}
        </Text>
        <Text variant="small" color="muted">
          {text.keepNumber}
        </Text>
      </Stack>
    </Card>
  );
}

export function HomeScreen() {
  const strings = useStrings();
  const text = strings.home;
  const navigation = useNavigation();
  const { helpline, utility, name, today } = useCity();
  const { defaultAddressId, consumerNo, existingConsumerNo, link } = useConsumer();
  const billNo = link === 'verified' && existingConsumerNo;
  const address = wantedOrFirst(useAddresses().data, ({ id }) => id === defaultAddressId);
  // Fetched now, so that New request opens with its sizes.
  const tariffs = useTariffs(address).data;
  const isAllFree = tariffs?.every(({ baseCharge, perKm }) => baseCharge + perKm === 0);
  const entitlement = useEntitlement();
  const { waiting } = entitlement;
  const isBarred = whyBarred(strings, entitlement, today) !== undefined;
  useWatchPlace(useIsFocused() && waiting !== null);
  const latest = useLatestRequest();
  const request = latest.data;
  const isOpen = request?.closedAt === null;
  const isOnRoad = request?.status === 'dispatched';

  return (
    <Page
      shows={latest}
      hero={
        <WaveBand>
          <Beside lead={<Icon name="user" color="onBandMuted" />}>
            <Text variant="strong" color="onBand">
              {utility || name}
            </Text>
            <Text color="onBandMuted" selectable>
              {text.consumer(consumerNo)}
            </Text>
            {billNo && (
              <Text color="onBandMuted" selectable>
                {text.billNo(billNo)}
              </Text>
            )}
          </Beside>
          {/* The delivery code and a place on the list need the room, and their cards name the address. */}
          {address && !isOnRoad && !waiting && (
            <Beside lead={<Icon name="pin" color="onBandMuted" />}>
              <Text variant="strong" color="onBand">
                {text.defaultAddress(address.label)}
              </Text>
              <Text color="onBandMuted">{address.text}</Text>
            </Beside>
          )}
        </WaveBand>
      }
      footer={!waiting && <MainButtons latest={request} />}
    >
      {request === null && !waiting && <Registered number={consumerNo} />}
      {request === undefined ? (
        <LoadingOrError on={latest} />
      ) : isOpen ? (
        <OpenRequest request={request} />
      ) : waiting ? (
        <WaitingCard entry={waiting} />
      ) : (
        <EmptyState
          picture={<TankerArt width={request ? 100 : 130} />}
          title={text.emptyTitle}
          body={request || isAllFree || isBarred ? undefined : text.emptyBody}
        />
      )}
      {request && !isOpen && (
        <Stack gap={8}>
          <Heading>{text.last}</Heading>
          <RequestRow id={request.id} />
          {!waiting && !isBarred && (
            <OnlineButton
              kind="secondary"
              label={text.again}
              onPress={() => navigation.navigate('NewRequest', { again: request.id })}
            />
          )}
        </Stack>
      )}
      {helpline && <Button kind="plain" icon="phone" label={text.helpline(helpline)} onPress={() => dial(helpline)} />}
    </Page>
  );
}
