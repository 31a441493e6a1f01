import { useState } from 'react';
import { View } from 'react-native';
import { addDays, formatDate, formatMonth } from '../../utils/format/dates';
import { calendar as text } from '../../utils/strings/calendar';
import { Button } from '../controls/Button';
import { Tappable } from '../controls/Tappable';
import { useStrings } from '../language/useStrings';
import { Stack, Wrap } from '../layout/containers';
import { Dialog } from '../layout/Dialog';
import { Heading, Text } from '../theme/Text';
import { metrics, pressed, themed } from '../theme/theme';
import { FieldNote } from './TextField';

interface Props {
  label: string;
  value: string;
  onChange(date: string): void;
  /** The earliest date that can be chosen. */
  first: string;
  error?: string;
}

const monthOf = (date: string): string => `${date.slice(0, 8)}01`;

function Calendar({ value, first, onChange }: Omit<Props, 'label'>) {
  const strings = useStrings();
  const styles = useStyles();
  const [month, setMonth] = useState(monthOf(value));
  const blanks = (new Date(month).getUTCDay() + 6) % 7;
  const dates = Array.from({ length: 31 }, (_, index) => addDays(month, index)).filter(
    (date) => monthOf(date) === month,
  );
  return (
    <Stack gap={4}>
      <Wrap spread>
        <Button
          kind="plain"
          icon="previous"
          iconOnly
          label={text.earlier}
          disabled={month <= first}
          onPress={() => setMonth(monthOf(addDays(month, -1)))}
        />
        <Heading>{formatMonth(strings, month)}</Heading>
        <Button
          kind="plain"
          icon="next"
          iconOnly
          label={text.later}
          onPress={() => setMonth(monthOf(addDays(month, 31)))}
        />
      </Wrap>
      <View style={styles.grid}>
        {[...text.weekdays, ...Array<string>(blanks).fill('')].map((name, index) => (
          <View key={index} aria-hidden style={styles.cell}>
            <Text variant="small" color="muted">
              {name}
            </Text>
          </View>
        ))}
        {dates.map((date) => (
          <Tappable
            key={date}
            role="button"
            aria-label={formatDate(strings, date)}
            disabled={date < first}
            onPress={() => onChange(date)}
            style={(state) => [
              styles.cell,
              date === value && styles.chosen,
              (state.pressed || date < first) && pressed,
            ]}
          >
            <Text
              variant={date < first ? 'body' : 'strong'}
              color={date === value ? 'onPrimary' : date < first ? 'muted' : 'ink'}
            >
              {Number(date.slice(8))}
            </Text>
          </Tappable>
        ))}
      </View>
    </Stack>
  );
}

export function DatePicker({ label, error, onChange, ...calendar }: Props) {
  const strings = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <Stack gap={6} role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Button
        kind="secondary"
        icon="calendar"
        label={formatDate(strings, calendar.value)}
        onPress={() => setIsOpen(true)}
      />
      <FieldNote error={error} />
      {isOpen && (
        <Dialog label={label} onDismiss={close}>
          <Calendar {...calendar} onChange={(date) => (close(), onChange(date))} />
          <Button kind="plain" label={strings.cancel} onPress={close} />
        </Dialog>
      )}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    minHeight: metrics.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.radius,
  },
  chosen: { backgroundColor: colors.primary },
}));
