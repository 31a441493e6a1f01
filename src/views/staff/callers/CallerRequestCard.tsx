import { useNavigation } from '@react-navigation/native';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Button } from '../../../components/controls/Button';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Stack } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { staffText } from '../../../utils/strings/staff';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { RequestSummary } from '../../shared/requests/RequestRow';
import { CallerActions, PlaceInLine } from './CallerActions';

/** A request on its consumer's page, with all that they may ask for it. */
export function CallerRequestCard({ request }: { request: TankerRequest }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const { id, requestNo, hydrant, actions, closedAt, status, plateNo, driverName, driverPhone } = request;
  const forms = [
    { action: 'postpone', screen: 'Postpone', label: staffText.desk.postpone },
    { action: 'correct', screen: 'Correct', label: staffText.callers.correct },
  ] as const;
  const buttons = forms
    .filter(({ action }) => actions.includes(action))
    .map(({ screen, label }) => (
      <OnlineButton
        key={screen}
        grow
        kind="secondary"
        label={label}
        onPress={() => navigation.navigate(screen, { id })}
      />
    ));

  return (
    <Card>
      <Stack gap={3}>
        <RequestSummary request={{ ...request, consumer: undefined }} />
        <Text variant="small" color="muted">
          {strings.pin.hydrant(hydrant.name)}
        </Text>
        <PlaceInLine request={request} />
        {status === 'dispatched' && <Text selectable>{[plateNo, driverName, driverPhone].join(' · ')}</Text>}
      </Stack>
      <CallerActions request={request}>{buttons.length > 0 && buttons}</CallerActions>
      {/* The page's main button opens the one that is open. */}
      {closedAt && (
        <Button
          kind="plain"
          label={strings.booking.viewOpen(requestNo)}
          onPress={() => navigation.navigate('Request', { id })}
        />
      )}
    </Card>
  );
}
