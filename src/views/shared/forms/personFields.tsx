// A person's name, mobile and bill number, as every form asks for them.
import type { FieldValues } from 'react-hook-form';
import { fields } from '../../../../domain/fields';
import { FormField, type FormFieldProps } from '../../../components/forms/FormField';

type Props<Values extends FieldValues> = Omit<FormFieldProps<Values>, 'rule'>;

export function NameField<Values extends FieldValues>(props: Props<Values>) {
  return <FormField {...props} rule={fields.name} autoCapitalize="words" />;
}

export function MobileField<Values extends FieldValues>(props: Props<Values>) {
  return <FormField {...props} rule={fields.mobile} inputMode="tel" />;
}

export function BillNumberField<Values extends FieldValues>(props: Props<Values>) {
  return <FormField {...props} rule={fields.existingConsumerNo} autoCapitalize="characters" autoCorrect={false} />;
}
