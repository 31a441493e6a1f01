import { StyleSheet, View } from 'react-native';
import { useStrings } from '../language/useStrings';
import { Text } from '../theme/Text';
import { useColors, type Tone } from '../theme/theme';

export function Chip({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.chip, { backgroundColor: useColors()[`${tone}Ground`] }]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

/** Solid, so that it stands out from the statuses beside it. */
export function NewChip() {
  return (
    <View style={[styles.chip, { backgroundColor: useColors().primary }]}>
      <Text variant="label" color="onPrimary">
        {useStrings().complaint.unread}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 6 } });
