import { StyleSheet, View } from 'react-native';
import { Icon } from '../graphics/Icon';
import { Beside } from '../layout/containers';
import { Text } from '../theme/Text';
import { metrics, useColors, type Tone } from '../theme/theme';
import { useAnnouncement } from './useAnnouncement';

/** Shows nothing where there is no message. */
export function Notice({ message, tone = 'bad' }: { message: string | undefined; tone?: Tone }) {
  const backgroundColor = useColors()[`${tone}Ground`];
  useAnnouncement(tone === 'bad' ? message : undefined);
  if (!message) return null;
  return (
    <View role={tone === 'bad' ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Beside lead={<Icon name={tone === 'bad' ? 'alert' : 'info'} color={tone} size={20} />}>
        <Text variant="small" color={tone}>
          {message}
        </Text>
      </Beside>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: 12, borderRadius: metrics.radius } });
