import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side, tall enough for a driver's thumb. */
export function TallRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: 8, minHeight: 64 },
});
