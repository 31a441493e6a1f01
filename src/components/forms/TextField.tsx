import { type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { directionOfText } from '../../utils/strings/language';
import { useBesideButton } from '../feedback/besideButton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useIsRtl } from '../language/Direction';
import { Stack } from '../layout/containers';
import { Text } from '../theme/Text';
import { metrics, themed, urduType, useColors } from '../theme/theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Where the surroundings say what the field is. Screen readers still hear the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** A button beside the input. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, hint, error, action, ...input }: TextFieldProps) {
  const styles = useStyles();
  // A number is typed left to right, or its groups would swap places. Unlike a text's, an input's sides never swap.
  const isNumber = input.inputMode === 'tel' || input.inputMode === 'numeric';
  const urdu =
    useIsRtl() &&
    ({
      fontFamily: urduType.fontFamily,
      textAlign: 'right',
      writingDirection: isNumber ? 'ltr' : input.value ? directionOfText(input.value) : 'rtl',
    } as const);
  return (
    <Stack gap={6}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholderTextColor={useColors().muted}
          {...input}
          style={[styles.input, urdu, input.multiline && styles.tall, error !== undefined && styles.wrong, input.style]}
        />
        {action}
      </View>
      <FieldNote label={label} error={error} hint={hint} />
    </Stack>
  );
}

export function FieldNote({ label, error, hint }: { label?: string; error?: string; hint?: string }) {
  useAnnouncement(error);
  useBesideButton(error && label ? `${label}: ${error}` : error);
  if (!error && !hint) return null;
  return (
    <Text variant="small" color={error ? 'bad' : 'muted'} role={error ? 'alert' : undefined}>
      {error ?? hint}
    </Text>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.target,
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontSize: 16,
    color: colors.ink,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tall: { minHeight: 88, textAlignVertical: 'top' },
  wrong: { borderWidth: 2, borderColor: colors.bad },
}));
