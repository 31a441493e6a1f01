import { useNavigation } from '@react-navigation/native';
import type { TripRecord } from '../../../../domain/schemas/report';
import { Row } from '../../../components/controls/Row';
import { Chip } from '../../../components/feedback/Chip';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { formatMoment } from '../../../utils/format/dates';
import { describeProof } from '../../../utils/format/rulings';
import { reports } from '../../../utils/strings/reports';

/** `amount` is what it adds to the figure that was opened. */
export function TripRow({ trip, amount }: { trip: TripRecord; amount?: string }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const { ruling } = trip;
  const ending = [describeProof(strings, trip), formatMoment(strings, trip.endedAt ?? trip.leftAt)];
  return (
    <Row onPress={() => navigation.navigate('Request', { id: trip.requestId })}>
      <Wrap spread>
        <Text variant="strong">{trip.requestNo}</Text>
        {amount !== undefined && <Text variant="strong">{amount}</Text>}
      </Wrap>
      <Wrap>
        <Text variant="small">{strings.dotted(ending)}</Text>
        {trip.disputed && !ruling && <Chip label={reports.disputed} tone="bad" />}
        {ruling && <Chip label={strings.rulings[ruling]} tone="neutral" />}
      </Wrap>
      <Text variant="small">{strings.dotted([trip.plateNo ?? [], trip.driverName ?? []].flat())}</Text>
      <Text variant="small" color="muted">
        {strings.dotted([trip.consumerName || [], trip.consumerNo].flat())}
      </Text>
    </Row>
  );
}
