import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';

interface Props<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  /** What to say if it is left empty, where it may not be. */
  required?: string;
  /** Gives true, or what is wrong. */
  validate?(value: FieldPathValue<Values, Name>): true | string;
  children(field: {
    value: FieldPathValue<Values, Name>;
    onChange(value: FieldPathValue<Values, Name>): void;
    error?: string;
  }): ReactNode;
}

/** Ties any control that takes `value`, `onChange` and `error` to a field of a form. */
export function Controlled<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  required,
  validate,
  children,
}: Props<Values, Name>) {
  const { field, fieldState } = useController({ control, name, rules: { required, validate } });
  return children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}
