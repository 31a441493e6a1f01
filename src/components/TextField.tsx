import { useEffect, useEffectEvent, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { FieldRule } from '../../domain/fields';
import { directionOfText } from '../utils/language';
import { useIsRtl } from './Direction';
import { Stack } from './layout';
import { Text } from './Text';
import { metrics, themed, urduType, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useStrings } from './useStrings';

interface Props extends TextInputProps {
  label: string;
  /** Where the surroundings say what the field is. Screen readers still hear the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** A button beside the input. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, hint, error, action, ...input }: Props) {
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
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}

export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text variant="small" color={error ? 'bad' : 'muted'} role={error ? 'alert' : undefined}>
      {error ?? hint}
    </Text>
  );
}

interface FormProps<Values extends FieldValues> extends Props {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rule: FieldRule;
}

/** A form's text field, checked by the same rule that the server applies. */
export function FormField<Values extends FieldValues>({ control, name, rule, ...props }: FormProps<Values>) {
  const strings = useStrings();
  const validate = (value: string) => rule.problem(rule.clean(value))?.(strings.field);
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { ref, value, onChange, onBlur } = field;
  // A problem was worded in the language before, so the field is checked again.
  const recheck = useEffectEvent(() => fieldState.error && onChange(value));
  useEffect(() => void recheck(), [strings]);
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', gap: 8 },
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
