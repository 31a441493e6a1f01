import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../graphics/Icon';
import { metrics, themed } from '../theme/theme';
import { Tappable } from './Tappable';

/** A slip that opens something when pressed. */
export function Row({ onPress, children }: { onPress(): void; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Tappable role="button" onPress={onPress} style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      <View style={styles.content}>{children}</View>
      <Icon name="next" size={20} />
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  row: {
    minHeight: metrics.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    paddingStart: metrics.gutter,
    paddingEnd: 8,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.infoGround },
  content: { flex: 1, gap: 3 },
}));
