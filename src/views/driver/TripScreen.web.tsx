import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/numbers';
import { SECOND } from '../../../domain/time';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loading } from '../../components/feedback/Loading';
import { Notice } from '../../components/feedback/Notice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { WaveBand } from '../../components/graphics/art';
import { Icon } from '../../components/graphics/Icon';
import { useStrings } from '../../components/language/useStrings';
import { Beside, Card, Fact, Wrap } from '../../components/layout/containers';
import { Screen } from '../../components/layout/Screen';
import { Heading, Text } from '../../components/theme/Text';
import { metrics } from '../../components/theme/theme';
import { useNow } from '../../store/device/clock';
import { findPosition } from '../../store/device/gatePosition.web';
import { dial, showDirections } from '../../store/device/links';
import { useHelpline, useTrip, useTripLanguage, type KnownTrip, type TripEnd } from '../../store/queries/trip.web';
import { formatSize } from '../../utils/format/sizes';
import { LanguageSwitch } from '../shared/account/LanguageSwitch';
import { errorText } from '../shared/page/errorText';
import { CodeForm } from './CodeForm.web';
import { FailScreen } from './FailScreen.web';
import { TallRow } from './TallRow';

function Band({ title }: { title: string }) {
  return (
    <WaveBand>
      <View style={styles.title}>
        <Wrap spread>
          <Heading aria-level={1} variant="title" color="onBand">
            {title}
          </Heading>
          <LanguageSwitch kind="onBand" {...useTripLanguage()} />
        </Wrap>
      </View>
    </WaveBand>
  );
}

function TripCards({ trip, onFail }: { trip: KnownTrip; onFail(): void }) {
  const strings = useStrings();
  const text = strings.trip;
  const { name, mobile } = trip.consumer;
  return (
    <>
      <Card>
        <Heading variant="title" selectable>
          {trip.address}
        </Heading>
        {trip.note !== '' && (
          <Beside lead={<Icon name="complaint" />}>
            <Text variant="strong">{trip.note}</Text>
          </Beside>
        )}
        <Beside lead={<Icon name="user" />}>
          <Text variant="strong">{name}</Text>
          <Text selectable>{mobile}</Text>
        </Beside>
        <TallRow>
          <Button grow icon="pin" label={text.directions} onPress={() => showDirections(trip)} />
          <Button grow kind="secondary" icon="phone" label={text.call} onPress={() => dial(mobile)} />
        </TallRow>
      </Card>
      <Card>
        {trip.totalCharge === 0 ? (
          <Text variant="title">{text.collectNothing}</Text>
        ) : (
          <Wrap spread>
            <Text variant="strong">{text.collect}</Text>
            <Text variant="figure">{formatMoney(trip.currency, trip.totalCharge)}</Text>
          </Wrap>
        )}
      </Card>
      <Button kind="danger" label={strings.steps.failed} onPress={onFail} />
      <Card>
        <Fact name={strings.booking.size} value={formatSize(strings, trip.tankerSize, trip.unit)} />
        {trip.plateNo && <Fact name={strings.request.tanker} value={trip.plateNo} />}
        <Fact name={strings.charge.hydrant} value={trip.hydrantName} />
      </Card>
    </>
  );
}

function CallHelpline() {
  const text = useStrings().home;
  const helpline = useHelpline();
  return (
    helpline && <Button kind="secondary" icon="phone" label={text.helpline(helpline)} onPress={() => dial(helpline)} />
  );
}

function Ended({ outcome }: Pick<TripEnd, 'outcome'>) {
  const isDelivered = outcome === 'proven' || outcome === 'delivered';
  const picture = isDelivered ? <Icon name="check" color="good" size={88} /> : 'info';
  return (
    <EmptyState picture={picture} {...useStrings().trip.ends[outcome]}>
      <CallHelpline />
    </EmptyState>
  );
}

export function TripScreen() {
  const strings = useStrings();
  const text = strings.trip;
  const { trip, readAt, end, error, refetch } = useTrip();
  const now = useNow(20 * SECOND);
  const [isFailing, setIsFailing] = useState(false);

  if (!trip) {
    return (
      <Screen hero={<Band title={end?.requestNo ? text.title(end.requestNo) : strings.appName} />}>
        {end ? (
          <Ended outcome={end.outcome} />
        ) : error ? (
          <EmptyState picture="offline" title={strings.failedToLoad} body={errorText(strings, error)}>
            <Button kind="secondary" label={strings.retry} onPress={refetch} />
          </EmptyState>
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }

  const frame = {
    top: error && <OfflineBanner isOffline={error.code === 'offline'} age={readAt && now - readAt} />,
    hero: <Band title={text.title(trip.requestNo)} />,
  };
  if (isFailing) return <FailScreen {...frame} onBack={() => setIsFailing(false)} />;

  function startFailing(): void {
    setIsFailing(true);
    void findPosition();
  }

  return (
    <Screen
      {...frame}
      footer={
        trip.triesLeft > 0 ? (
          <CodeForm triesLeft={trip.triesLeft} />
        ) : (
          <>
            <Notice message={text.noTries(trip.hydrantName)} />
            <CallHelpline />
          </>
        )
      }
    >
      <TripCards trip={trip} onFail={startFailing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: metrics.target, justifyContent: 'flex-end', paddingTop: 4 },
});
