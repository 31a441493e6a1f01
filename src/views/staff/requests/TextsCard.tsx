import { useState } from 'react';
import type { Message } from '../../../../domain/schemas/request';
import { Chip } from '../../../components/feedback/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import type { Tone } from '../../../components/theme/theme';
import { useResendText } from '../../../store/queries/requests';
import type { KnownRequest } from '../../../utils/format/timeline';
import { staffText } from '../../../utils/strings/staff';
import { useAction } from '../../shared/page/useAction';
import { WriteButton } from '../../shared/page/WriteButton';

const tones: Record<Message['status'], Tone> = { queued: 'waiting', sent: 'good', failed: 'bad', dropped: 'neutral' };

function Outcome({ status, attempts, delivery }: Message) {
  if (delivery === 'delivered' || delivery === 'undelivered')
    return <Chip tone={delivery === 'delivered' ? 'good' : 'bad'} label={staffText.messageDelivery[delivery]} />;
  const tries = status !== 'sent' && attempts > 0 ? staffText.desk.attempts(attempts) : '';
  return <Chip tone={tones[status]} label={staffText.messageStatus[status] + tries} />;
}

/** What became of each text to the consumer, and the way to send the last one again. */
export function TextsCard({ request: { id, version, unreached, closedAt, messages = [] } }: { request: KnownRequest }) {
  const strings = useStrings();
  const text = staffText.desk;
  const resend = useResendText(id);
  const action = useAction(version);
  // What the last Resend did. It is said until another text follows.
  const [done, setDone] = useState<{ count: number; message: string }>();
  const [countBefore, setCountBefore] = useState(0);
  if (messages.length === 0) return null;

  async function send(): Promise<void> {
    setDone(undefined);
    setCountBefore(messages.length);
    const count = (await resend(undefined)).messages?.length ?? 0;
    setDone({ count, message: count > messages.length ? text.resent : text.notResent });
  }

  return (
    <Card title={text.texts}>
      {messages.map((message, index) => (
        <Wrap key={index} spread>
          <Text>{{ ...strings.requestStatus, ...staffText.messageKinds }[message.kind]}</Text>
          <Outcome {...message} />
        </Wrap>
      ))}
      <Notice tone="info" message={done?.count === messages.length ? done.message : undefined} />
      {/* A text that has been added since shows that it worked, even where its answer was lost. */}
      <Notice message={messages.length > countBefore ? undefined : action.error} />
      {(unreached || !closedAt) && (
        <WriteButton kind="secondary" label={text.resend} busy={action.isBusy} onPress={() => action.run(send)} />
      )}
    </Card>
  );
}
