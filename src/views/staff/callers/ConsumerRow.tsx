import { Row } from '../../../components/controls/Row';
import { useStrings } from '../../../components/language/useStrings';
import { Text } from '../../../components/theme/Text';
import { useListedConsumers } from '../../../store/queries/consumers';
import { nameOf } from '../../../utils/format/consumers';
import { staffText } from '../../../utils/strings/staff';

export function ConsumerRow({ id, onPress }: { id: string; onPress(): void }) {
  const strings = useStrings();
  const [consumer] = useListedConsumers([id]);
  if (!consumer) return null;
  const { mobile, consumerNo, existingConsumerNo, link } = consumer;
  return (
    <Row onPress={onPress}>
      <Text variant="strong">{nameOf(strings, consumer)}</Text>
      <Text variant="small">{[mobile, consumerNo].filter(Boolean).join(' · ')}</Text>
      {existingConsumerNo && (
        <Text variant="small" color="muted">
          {staffText.claims.of(existingConsumerNo)} · {strings.consumers.links[link]}
        </Text>
      )}
    </Row>
  );
}
