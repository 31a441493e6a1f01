import { View } from 'react-native';
import type { Complaint, Reply } from '../../domain/schemas/complaint';
import { formatMoment } from '../utils/dates';
import { Stack } from './layout';
import { Text } from './Text';
import { metrics, themed } from './theme';
import { useStrings } from './useStrings';

/** A complaint and its replies, with the reader's own on the right. */
export function ComplaintThread({ complaint, reader }: { complaint: Complaint; reader: Reply['by'] }) {
  const strings = useStrings();
  const styles = useStyles();
  const entries: Reply[] = [{ by: 'consumer', text: complaint.text, at: complaint.createdAt }, ...complaint.replies];
  return (
    <Stack gap={8}>
      {entries.map(({ by, text, at }, index) => (
        <View key={index} style={[styles.entry, by === reader && styles.own]}>
          <Text variant="small" color="muted">
            {by === 'consumer' && by === reader ? strings.complaint.you : strings.complaint.authors[by]} ·{' '}
            {formatMoment(strings, at)}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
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
