import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useStrings } from '../../components/useStrings';
import { useListedConsumers } from '../../store/consumers';
import { nameOf } from '../../utils/consumers';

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
          {strings.claims.of(existingConsumerNo)} · {strings.consumers.links[link]}
        </Text>
      )}
    </Row>
  );
}
