import { View } from 'react-native';
import { Tappable } from '../controls/Tappable';
import { Text } from '../theme/Text';
import { metrics, pressed, themed } from '../theme/theme';

/** A pipe that fills, under its figure in words. */
export function Gauge({ share, label, onPress }: { share: number; label: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Tappable role="button" onPress={onPress} style={(state) => [styles.gauge, state.pressed && pressed]}>
      <Text variant="label" color="primary">
        {label}
      </Text>
      <View aria-hidden style={styles.pipe}>
        <View style={[styles.water, share >= 1 && styles.full, { width: `${Math.min(1, share) * 100}%` }]} />
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  gauge: {
    minHeight: metrics.target,
    justifyContent: 'center',
    gap: 4,
    minWidth: 140,
    alignSelf: 'stretch',
    flexGrow: 1,
  },
  pipe: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.line },
  water: { height: 8, backgroundColor: colors.primary },
  full: { backgroundColor: colors.bad },
}));
