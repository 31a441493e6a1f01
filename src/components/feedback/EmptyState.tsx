import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../graphics/Icon';
import { Heading, Text } from '../theme/Text';
import { metrics, useColors } from '../theme/theme';
import { useStrings } from '../language/useStrings';

export function Loading({ label }: { label?: string }) {
  const strings = useStrings();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={label ?? strings.loading} size="large" color={useColors().primary} />
      {label && <Text color="muted">{label}</Text>}
    </View>
  );
}

interface Props {
  picture: IconName | ReactNode;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would be: an empty list, or one that failed to load. */
export function Placard({ picture, title, body, children }: Props) {
  return (
    <View style={styles.centre}>
      {typeof picture === 'string' ? <Icon name={picture as IconName} color="primary" size={44} /> : picture}
      <Heading variant="title" centred>
        {title}
      </Heading>
      {body && (
        <Text color="muted" centred>
          {body}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: metrics.gap, padding: metrics.gutter },
});
