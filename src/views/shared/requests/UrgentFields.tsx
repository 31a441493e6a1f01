import { useController, type Control } from 'react-hook-form';
import { Check } from '../../../components/controls/Check';
import { forCallers } from '../../../utils/strings/forCallers';
import { ReasonField } from '../forms/ReasonField';

export interface BookingValues {
  note: string;
  isUrgent: boolean;
  /** Why it is urgent. */
  urgent: string;
}

/** An admin marks a booking urgent, and says why. */
export function UrgentFields({ control, onTick }: { control: Control<BookingValues>; onTick(): void }) {
  const { field } = useController({ control, name: 'isUrgent' });
  function change(isTicked: boolean): void {
    field.onChange(isTicked);
    if (isTicked) onTick();
  }
  return (
    <>
      <Check label={forCallers.urgent} value={field.value} onChange={change} />
      {field.value && <ReasonField control={control} name="urgent" hint={forCallers.urgentHint} />}
    </>
  );
}
