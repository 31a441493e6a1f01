import { View } from 'react-native';
import { Text } from '../theme/Text';
import { metrics, pressed, themed } from '../theme/theme';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  detail: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** A setting that takes effect at once. The whole row is the target, which the platform's small switch cannot be. */
export function Toggle({ label, detail, value, disabled, onChange }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={(state) => [styles.row, state.pressed && pressed]}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: metrics.target, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 2 },
  track: { width: 52, padding: 4, borderRadius: 16, borderWidth: 2, borderColor: colors.outline },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
