import type { FieldValues } from 'react-hook-form';
import { fields } from '../../../../domain/fields';
import { FormField, type FormFieldProps } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';

/** Why staff are doing something to a request or a complaint. */
export function ReasonField<Values extends FieldValues>(props: Omit<FormFieldProps<Values>, 'rule' | 'label'>) {
  return <FormField {...props} rule={fields.reason} label={useStrings().consumers.reason} multiline />;
}
