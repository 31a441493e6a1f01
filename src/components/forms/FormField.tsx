import { useEffect, useEffectEvent } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { FieldRule } from '../../../domain/fields';
import { useStrings } from '../language/useStrings';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rule: FieldRule;
}

/** A form's text field, checked by the same rule that the server applies. */
export function FormField<Values extends FieldValues>({ control, name, rule, ...props }: FormFieldProps<Values>) {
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
