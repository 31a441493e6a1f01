import { useRef, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '../graphics/Icon';
import { Beside } from '../layout/containers';
import { Text } from '../theme/Text';
import { metrics, useColors, type Tone } from '../theme/theme';
import { useBesideButton, type Problem } from './besideButton';
import { useAnnouncement } from './useAnnouncement';

function Box({ message, tone, ...view }: { message: string; tone: Tone; ref?: Ref<View> } & ViewProps) {
  const backgroundColor = useColors()[`${tone}Ground`];
  return (
    <View {...view} style={[styles.notice, { backgroundColor }]}>
      <Beside lead={<Icon name={tone === 'bad' ? 'alert' : 'info'} color={tone} size={20} />}>
        <Text variant="small" color={tone}>
          {message}
        </Text>
      </Beside>
    </View>
  );
}

interface Props {
  message: string | undefined;
  /** It must be read before the screen's button is pressed, as an error must. */
  isWarning?: boolean;
  tone?: Tone;
}

/** Shows nothing where there is no message. */
export function Notice({ message, isWarning, tone = isWarning ? 'waiting' : 'bad' }: Props) {
  const isError = tone === 'bad';
  const box = useRef<View>(null);
  useAnnouncement(isError ? message : undefined);
  useBesideButton(isError || isWarning ? message : undefined, isError ? undefined : box);
  if (!message) return null;
  return (
    <Box
      ref={box}
      message={message}
      tone={tone}
      role={isError ? 'alert' : undefined}
      testID={isWarning ? 'warning' : undefined}
    />
  );
}

/** A screen reader has met these where they stand, so the copies are for the eye alone. */
export function RepeatedProblems({ problems }: { problems: Problem[] }) {
  return (['waiting', 'bad'] as const).map((tone) => {
    const alike = problems.filter(({ warning }) => tone === (warning ? 'waiting' : 'bad'));
    const message = [...new Set(alike.map((problem) => problem.message))].join('\n');
    return message ? <Box key={tone} aria-hidden testID="repeated" message={message} tone={tone} /> : null;
  });
}

const styles = StyleSheet.create({ notice: { padding: 12, borderRadius: metrics.radius } });
