import type { Consumer } from '../../../../domain/schemas/account';
import { Chip } from '../../../components/feedback/Chip';
import { useStrings } from '../../../components/language/useStrings';
import { Stack, Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';

const tones = { verified: 'good', claimed: 'waiting', none: 'bad' } as const;

/** The bill's number, and what became of it. */
export function BillNumber({ consumer: { existingConsumerNo, link } }: { consumer: Consumer }) {
  const text = useStrings().bill;
  return (
    <Stack gap={4}>
      <Text color="muted">{text.title}</Text>
      <Wrap spread>
        <Text variant="strong">{existingConsumerNo}</Text>
        <Chip label={text.states[link]} tone={tones[link]} />
      </Wrap>
      <Text variant="small" color="muted">
        {text.meanings[link]}
      </Text>
    </Stack>
  );
}
