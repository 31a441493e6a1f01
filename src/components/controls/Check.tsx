import { View } from 'react-native';
import { Icon } from '../graphics/Icon';
import { Text } from '../theme/Text';
import { metrics, pressed, themed } from '../theme/theme';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** Where the surroundings say what it ticks. Screen readers still hear the label. */
  hideLabel?: boolean;
  value: boolean;
  onChange(value: boolean): void;
}

export function Check({ label, hideLabel, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={(state) => [styles.row, hideLabel && styles.alone, state.pressed && pressed]}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon name="check" color="onPrimary" size={18} />}
      </View>
      {!hideLabel && <Text>{label}</Text>}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: metrics.target, flexDirection: 'row', alignItems: 'center', gap: 12 },
  alone: { minHeight: metrics.row, width: metrics.target, justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
