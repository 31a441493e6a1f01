// The parts of a table of figures, which the reports and the cash book share.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack, Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { metrics } from '../../../components/theme/theme';

/** `detail` tells two of one name apart. */
export function RowName({ name, detail, children }: { name: string; detail?: string; children?: ReactNode }) {
  return (
    <Wrap>
      <View style={styles.name}>
        <Text variant="label">{name}</Text>
        {Boolean(detail) && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Wrap>
  );
}

/** Figures side by side, each under its title. */
export function Tiles<Name extends string>({ names, tile }: { names: readonly Name[]; tile(name: Name): ReactNode }) {
  return (
    <View style={styles.tiles}>
      {names.map((name) => (
        <View key={name} style={styles.tile}>
          {tile(name)}
        </View>
      ))}
    </View>
  );
}

export function AboveTable({ children }: { children: ReactNode }) {
  return <Stack style={styles.above}>{children}</Stack>;
}

export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="small" color="muted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, minHeight: 24, justifyContent: 'center' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  tile: { width: '31%', maxWidth: 148, justifyContent: 'flex-end' },
  above: { paddingTop: 4, paddingBottom: metrics.gap },
  footnote: { paddingTop: metrics.gap },
});
