import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { metrics, pressed, themed } from './theme';

export function Check({ label, value, onChange }: { label: string; value: boolean; onChange(value: boolean): void }) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={(state) => [styles.row, state.pressed && pressed]}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon name="check" color="onPrimary" size={18} />}
      </View>
      <Text>{label}</Text>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: metrics.target, flexDirection: 'row', alignItems: 'center', gap: 12 },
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
