import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading, Text } from '../theme/Text';
import { metrics, themed } from '../theme/theme';

export function Stack({ gap = metrics.gap, style, ...props }: ViewProps & { gap?: number }) {
  return <View {...props} style={[{ gap }, style]} />;
}

/** A row whose items move to another line when they do not fit. */
export function Wrap({ spread, children }: { spread?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.wrap, spread && styles.spread]}>{children}</View>;
}

/** A leading item, such as an icon, and content that takes the rest of the row. */
export function Beside({ lead, children }: { lead: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.beside}>
      {lead}
      <View style={styles.rest}>{children}</View>
    </View>
  );
}

/** Two fields side by side, or one above the other where they do not fit. */
export function Pair({ children, least = 150 }: { children: [ReactNode, ReactNode]; least?: number }) {
  const styles = useStyles();
  const half = { flexGrow: 1, flexBasis: least };
  return (
    <View style={styles.pair}>
      <View style={half}>{children[0]}</View>
      <View style={half}>{children[1]}</View>
    </View>
  );
}

/** Takes the room that is left, with its content in the middle. */
export function Centred({ children }: { children: ReactNode }) {
  return <View style={useStyles().centred}>{children}</View>;
}

export function Card({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={useStyles().card}>
      {title && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

/** A name at the start of a line and its value at the end. */
export function Fact({ name, value }: { name: string; value: string }) {
  return (
    <Wrap spread>
      <Text color="muted">{name}</Text>
      <Text selectable>{value}</Text>
    </Wrap>
  );
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

const useStyles = themed((colors) => ({
  wrap: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  spread: { justifyContent: 'space-between' },
  beside: { flexDirection: 'row', gap: 10 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap },
  rest: { flex: 1, gap: 2 },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: metrics.gap, padding: metrics.gutter },
  card: {
    gap: 10,
    padding: metrics.gutter,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  rule: { height: 1, backgroundColor: colors.line },
}));
