import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { Choices } from '../../../components/controls/Choices';
import { Controlled } from '../../../components/forms/Controlled';
import { staffText } from '../../../utils/strings/staff';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  hint?: string;
}

/** Whether a tanker, a driver or a member of staff is in service. */
export function ActiveField<Values extends FieldValues>({ control, name, hint }: Props<Values>) {
  const text = staffText.fleet;
  const options = [
    { value: true, label: text.active },
    { value: false, label: text.inactive },
  ];
  return (
    <Controlled control={control} name={name}>
      {(field) => <Choices<boolean> {...field} label={text.status} hint={hint ?? text.statusHint} options={options} />}
    </Controlled>
  );
}
