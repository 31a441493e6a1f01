import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../graphics/Icon';
import { Beside } from '../layout/containers';
import { Text } from '../theme/Text';
import { column, metrics, useColors, type Tone } from '../theme/theme';

/** A strip across the top of a screen, for a state that lasts. */
export function Banner({ icon, tone, title, body }: { icon: IconName; tone: Tone; title: string; body: string }) {
  return (
    <View role="status" aria-live="polite" style={{ backgroundColor: useColors()[`${tone}Ground`] }}>
      <View style={styles.content}>
        <Beside lead={<Icon name={icon} color={tone} size={20} />}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          <Text variant="small" color={tone}>
            {body}
          </Text>
        </Beside>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { ...column, paddingHorizontal: metrics.gutter, paddingVertical: 8 } });
