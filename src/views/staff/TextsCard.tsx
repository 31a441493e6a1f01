import type { Message } from '../../../domain/schemas/request';
import { Chip } from '../../components/Chip';
import { Card, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/theme';
import { useStrings } from '../../components/useStrings';

const tones: Record<Message['status'], Tone> = { queued: 'waiting', sent: 'good', failed: 'bad', dropped: 'neutral' };

/** What became of each text to the consumer. */
export function TextsCard({ messages }: { messages: Message[] }) {
  const strings = useStrings();
  if (messages.length === 0) return null;
  return (
    <Card title={strings.desk.texts}>
      {messages.map(({ kind, status, attempts }, index) => (
        <Wrap key={index} spread>
          <Text>{{ ...strings.requestStatus, ...strings.messageKinds }[kind]}</Text>
          <Chip
            tone={tones[status]}
            label={
              strings.messageStatus[status] + (status !== 'sent' && attempts > 0 ? strings.desk.attempts(attempts) : '')
            }
          />
        </Wrap>
      ))}
    </Card>
  );
}
