import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const PANES_KEPT = 8;

/** Hides a view and keeps its size. With `display: 'none'` a long list measures its rows as empty, and loses its place. */
export const outOfSight = StyleSheet.create({
  view: {
    position: 'absolute',
    inset: 0,
    opacity: 0,
    pointerEvents: 'none',
    ...(Platform.OS === 'web' && { visibility: 'hidden' }),
  },
}).view;

/** Shows one pane, and keeps those shown before it mounted out of sight, so that each keeps its scroll position. */
export function KeptPanes({ id, children }: { id: string; children: ReactNode }) {
  const [panes, setPanes] = useState([{ id, children }]);
  if (panes[0]?.id !== id || panes[0].children !== children) {
    setPanes([{ id, children }, ...panes.filter((pane) => pane.id !== id)].slice(0, PANES_KEPT));
  }
  // In a fixed order, since a browser scrolls an element back to its start when it is moved.
  const ordered = [...panes].sort((a, b) => (a.id < b.id ? -1 : 1));
  return (
    <View style={styles.frame}>
      {ordered.map((pane) => (
        <View key={pane.id} aria-hidden={pane.id !== id} style={pane.id === id ? StyleSheet.absoluteFill : outOfSight}>
          {pane.children}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
