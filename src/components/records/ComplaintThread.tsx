import { useState } from 'react';
import { View } from 'react-native';
import type { Complaint, Reply } from '../../../domain/schemas/complaint';
import { formatMoment } from '../../utils/format/dates';
import { NewChip } from '../feedback/Chip';
import { useStrings } from '../language/useStrings';
import { Stack, Wrap } from '../layout/containers';
import { ScrollStop } from '../layout/ScrollStop';
import { Text } from '../theme/Text';
import { metrics, themed } from '../theme/theme';

/** The indexes of the entries that were new at any time in this visit, since showing them marks them read. */
function useNewIndexes(entries: Reply[]): number[] {
  const [kept, setKept] = useState<number[]>([]);
  const indexes = entries.flatMap(({ isNew }, index) => (isNew || kept.includes(index) ? index : []));
  if (indexes.length > kept.length) setKept(indexes);
  return indexes;
}

/** A complaint and its replies, with the reader's own at the far side. It opens at what is new, or else at its end. */
export function ComplaintThread({ complaint, reader }: { complaint: Complaint; reader: Reply['by'] }) {
  const strings = useStrings();
  const styles = useStyles();
  const words = complaint.text || strings.complaint.disputeText(complaint.requestNo ?? '');
  const opening: Reply = { by: 'consumer', text: words, at: complaint.createdAt, isNew: false };
  const entries = [opening, ...complaint.replies];
  const newIndexes = useNewIndexes(entries);
  const stop = newIndexes[0] ?? entries.length - 1;
  return (
    <Stack gap={8}>
      {entries.map(({ by, text, at, takenBy }, index) => {
        const entry = (
          <View key={index} style={[styles.entry, by === reader && styles.own]}>
            <Wrap>
              <Text variant="small" color="muted">
                {by === 'consumer' && by === reader ? strings.complaint.you : strings.complaint.authors[by]} ·{' '}
                {formatMoment(strings, at)}
              </Text>
              {newIndexes.includes(index) && <NewChip />}
            </Wrap>
            <Text selectable>{text}</Text>
            {takenBy && (
              <Text variant="small" color="muted">
                {strings.callers.takenBy(takenBy)}
              </Text>
            )}
          </View>
        );
        return index === stop ? <ScrollStop key={index}>{entry}</ScrollStop> : entry;
      })}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  entry: {
    maxWidth: '88%',
    alignSelf: 'flex-start',
    gap: 2,
    padding: 12,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.infoGround },
}));
