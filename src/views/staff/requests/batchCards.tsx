import { useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Stack } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { nameOf } from '../../../utils/format/consumers';
import { formatDay } from '../../../utils/format/dates';
import type { KnownRequest } from '../../../utils/format/timeline';
import { staffText } from '../../../utils/strings/staff';

const FIRST_SHOWN = 4;

/** The requests that a bulk form's button will act on. */
export function TargetsCard({ requests }: { requests: KnownRequest[] }) {
  const strings = useStrings();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? requests : requests.slice(0, FIRST_SHOWN);
  if (requests.length === 0) return null;
  return (
    <Card>
      {shown.map(({ id, requestNo, consumer, preferredDate, plateNo }) => (
        <Text key={id} variant="small">
          {[requestNo, consumer && nameOf(strings, consumer), formatDay(strings, preferredDate), plateNo]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      ))}
      {shown.length < requests.length && (
        <Button kind="plain" label={staffText.move.showAll(requests.length)} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

/** Refusals with the same words are listed once, with their requests. */
export function RefusalsCard({ refused }: { refused: { requestNo: string; message: string }[] }) {
  const text = staffText.move;
  if (refused.length === 0) return null;
  const numbersOf = (message: string): string[] =>
    refused.filter((refusal) => refusal.message === message).map(({ requestNo }) => requestNo);
  return (
    <>
      <Notice message={text.refused(refused.length)} />
      <Card>
        {[...new Set(refused.map(({ message }) => message))].map((message) => (
          <Stack key={message} gap={2}>
            <Text variant="small">{message}</Text>
            <Text variant="small" color="muted">
              {numbersOf(message).join(', ')}
            </Text>
          </Stack>
        ))}
      </Card>
    </>
  );
}
