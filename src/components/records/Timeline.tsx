import { View } from 'react-native';
import { formatMoment } from '../../utils/format/dates';
import type { Step } from '../../utils/format/timeline';
import { Icon } from '../graphics/Icon';
import { useStrings } from '../language/useStrings';
import { Card, Wrap } from '../layout/containers';
import { Text } from '../theme/Text';
import { themed } from '../theme/theme';

/** A request's steps, down a pipe that fills as they happen. */
export function Timeline({ steps }: { steps: Step[] }) {
  const strings = useStrings();
  const styles = useStyles();
  return (
    <Card title={strings.request.progress}>
      <View>
        {steps.map(({ label, at, clerk, note, anyway, isFailure }, index) => {
          const next = steps[index + 1];
          return (
            <View key={index} style={styles.step}>
              <View style={styles.track}>
                <View style={[styles.joint, at !== null && styles.full]}>
                  {at && <Icon name={isFailure ? 'close' : 'check'} color="onPrimary" size={14} />}
                </View>
                {next && <View style={[styles.pipe, next.at !== null && styles.full]} />}
              </View>
              <View style={[styles.words, next && styles.spaced]}>
                <Wrap spread>
                  <Text variant={at ? 'strong' : 'body'} color={at ? 'ink' : 'muted'}>
                    {label}
                  </Text>
                  {at && (
                    <Text variant="small" color="muted">
                      {formatMoment(strings, at)}
                    </Text>
                  )}
                </Wrap>
                {note && <Text variant="small">{note}</Text>}
                {anyway && (
                  <Text variant="label" color="waiting">
                    {strings.steps.anyway}
                  </Text>
                )}
                {clerk && (
                  <Text variant="small" color="muted">
                    {clerk}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

/** The same pipe in one line, for a summary that names the status in words. */
export function ProgressPipe({ steps }: { steps: Step[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.line}>
      {steps.map(({ label, at }) => (
        <View key={label} style={[styles.length, at !== null && styles.full]} />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  step: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center' },
  joint: {
    width: 22,
    height: 22,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
  pipe: { flex: 1, width: 6, marginVertical: -1, backgroundColor: colors.line },
  full: { backgroundColor: colors.primary },
  words: { flex: 1 },
  spaced: { paddingBottom: 14 },
  line: { flexDirection: 'row', gap: 3 },
  length: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.line },
}));
