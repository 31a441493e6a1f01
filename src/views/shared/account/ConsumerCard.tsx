import { useNavigation } from '@react-navigation/native';
import type { ConsumerContact, Link } from '../../../../domain/schemas/account';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/feedback/Chip';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact, Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import type { Tone } from '../../../components/theme/theme';
import { dial } from '../../../store/device/links';
import { isErased, nameOf } from '../../../utils/format/consumers';

const tones: Record<Link, Tone> = { none: 'bad', claimed: 'waiting', verified: 'good' };

/** For staff. With an `id`, it leads to that consumer's record. */
export function ConsumerCard({ consumer, id }: { consumer: ConsumerContact; id?: string }) {
  const strings = useStrings();
  const text = strings.consumers;
  const navigation = useNavigation();
  const { consumerNo, existingConsumerNo, link, mobile } = consumer;
  return (
    <Card title={nameOf(strings, consumer)}>
      <Fact name={strings.profile.consumerNo} value={consumerNo} />
      {existingConsumerNo && (
        <Wrap spread>
          <Text color="muted">{text.billNo}</Text>
          <Wrap>
            <Text selectable>{existingConsumerNo}</Text>
            <Chip label={text.links[link]} tone={tones[link]} />
          </Wrap>
        </Wrap>
      )}
      {!isErased(consumer) && (
        <>
          <Fact name={strings.profile.mobile} value={mobile} />
          <Button kind="secondary" icon="phone" label={strings.consumers.call} onPress={() => dial(mobile)} />
        </>
      )}
      {id && <Button kind="plain" label={text.open} onPress={() => navigation.navigate('Consumer', { id })} />}
    </Card>
  );
}
