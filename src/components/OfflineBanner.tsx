import { View } from 'react-native';
import { formatAge } from '../utils/dates';
import { Icon } from './Icon';
import { Beside } from './layout';
import { Text } from './Text';
import { column, metrics, themed } from './theme';
import { useStrings } from './useStrings';

interface Props {
  /** False where the service answers but could not give newer data. */
  isOffline: boolean;
  /** How old the data on screen is, where there is any. */
  age?: number;
}

export function OfflineBanner({ isOffline, age }: Props) {
  const strings = useStrings();
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <View style={styles.content}>
        <Beside lead={<Icon name="offline" color="waiting" size={20} />}>
          <Text variant="label" color="waiting">
            {isOffline ? strings.offline.title : strings.offline.stale}
          </Text>
          <Text variant="small" color="waiting">
            {age === undefined ? strings.offline.waiting : strings.offline.savedAgo(formatAge(strings, age))}
          </Text>
        </Beside>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  banner: { backgroundColor: colors.waitingGround },
  content: { ...column, paddingHorizontal: metrics.gutter, paddingVertical: 8 },
}));
