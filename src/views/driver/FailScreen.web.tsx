import { useState } from 'react';
import { failCauses, type FailCause } from '../../../domain/trips';
import { Button } from '../../components/controls/Button';
import { Choices } from '../../components/controls/Choices';
import { Notice } from '../../components/feedback/Notice';
import { useStrings } from '../../components/language/useStrings';
import { Screen, type ScreenProps } from '../../components/layout/Screen';
import { Heading, Text } from '../../components/theme/Text';
import { useEndTrip } from '../../store/queries/trip.web';
import { useAction } from '../shared/page/useAction';
import { TallRow } from './TallRow';

interface Props extends Pick<ScreenProps, 'top' | 'hero'> {
  onBack(): void;
}

/** No cause is chosen at first, so that stray taps end no trip. */
export function FailScreen({ onBack, ...frame }: Props) {
  const strings = useStrings();
  const text = strings.trip.fail;
  const [cause, setCause] = useState<FailCause>();
  const endTrip = useEndTrip();
  const action = useAction();
  const send = () => cause && action.run(() => endTrip({ cause }));

  return (
    <Screen
      {...frame}
      footer={
        <>
          <Notice message={action.error} />
          <TallRow>
            <Button grow kind="secondary" label={strings.goBack} disabled={action.isBusy} onPress={onBack} />
            <Button grow kind="danger" label={text.send} disabled={!cause} busy={action.isBusy} onPress={send} />
          </TallRow>
        </>
      }
    >
      <Heading variant="title">{strings.steps.failed}</Heading>
      <Choices
        layout="list"
        label={text.choose}
        options={failCauses.map((value) => ({
          value,
          label: strings.failCauses[value],
          disabled: action.isBusy && value !== cause,
        }))}
        value={cause}
        onChange={setCause}
      />
      <Text>{text.effects}</Text>
      <Text variant="small" color="muted">
        {strings.trip.whyLocation}
      </Text>
    </Screen>
  );
}
