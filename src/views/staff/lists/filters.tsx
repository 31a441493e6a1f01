import { slots, type Slot } from '../../../../domain/booking';
import { limits } from '../../../../domain/limits';
import { Select } from '../../../components/controls/Select';
import { useStrings } from '../../../components/language/useStrings';
import { useCity } from '../../../store/queries/city';
import { addDays, dayName } from '../../../utils/format/dates';
import { staffText } from '../../../utils/strings/staff';
import { useSize } from '../../shared/requests/useSize';

const DAYS_BACK = 3;

interface Choice<T> {
  value: T | undefined;
  onChange(value: T | undefined): void;
}

export function DayFilter(choice: Choice<string>) {
  const strings = useStrings();
  const { today } = useCity();
  const dates = Array.from({ length: DAYS_BACK + 1 + limits.daysAhead }, (_, index) =>
    addDays(today, index - DAYS_BACK),
  );
  // A link can name any day.
  if (choice.value && !dates.includes(choice.value)) dates.push(choice.value);
  const options = [
    { value: undefined, label: strings.days.any },
    ...dates.map((value) => ({ value, label: dayName(strings, value, today) })),
  ];
  return <Select {...choice} label={staffText.queue.day} options={options} />;
}

export function SlotFilter(choice: Choice<Slot>) {
  const strings = useStrings();
  const options = [
    { value: undefined, label: staffText.queue.anySlot },
    ...slots.map((value) => ({ value, label: strings.slots[value] })),
  ];
  return <Select {...choice} label={staffText.queue.slot} options={options} />;
}

export function SizeFilter(choice: Choice<number>) {
  const strings = useStrings();
  const sizeOf = useSize();
  const { sizes } = useCity();
  const options = [
    { value: undefined, label: staffText.queue.anySize },
    ...sizes.map((value) => ({ value, label: sizeOf(value) })),
  ];
  return <Select {...choice} label={strings.booking.size} options={options} />;
}
