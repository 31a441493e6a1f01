import { Children } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { hasUrdu, inTypedOrder } from '../../../domain/textOrder';
import { useIsRtl } from '../language/Direction';
import { urduType, useColors, type Colors } from './theme';

const variants = StyleSheet.create({
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
});

// An Urdu name keeps its own direction, but lines up with the English around it.
const base = { flexShrink: 1, textAlign: 'left' } as const;

/** Urdu's letters reach further above and below the line. */
const URDU_LEADING = 1.25;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: keyof Colors;
  centred?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centred, style, children, ...props }: Props) {
  const parts = Children.toArray(children);
  const words = parts.filter((part) => typeof part !== 'object').join('');
  // A Text inside this one puts its own words in order.
  const isNested = parts.some((part) => typeof part === 'object');
  const look = { color: useColors()[color], ...(centred && { textAlign: 'center' as const }) };
  const urdu = useIsRtl() && {
    ...urduType,
    lineHeight: Math.round(variants[variant].lineHeight * URDU_LEADING),
    // A phone number, plate or English address that stands alone still reads left to right.
    writingDirection: hasUrdu(words) ? ('rtl' as const) : ('ltr' as const),
  };
  return (
    <NativeText {...props} style={[base, variants[variant], urdu, look, style]}>
      {isNested ? children : inTypedOrder(words)}
    </NativeText>
  );
}

export function Heading(props: Props) {
  return <Text role="heading" aria-level={2} variant="strong" {...props} />;
}
