import { limits } from '../../../domain/limits';
import { Select } from '../../components/Select';
import { useStrings } from '../../components/useStrings';
import { useCity } from '../../store/city';
import { addDays, dayName } from '../../utils/dates';

const DAYS_BACK = 3;

export function DayFilter(choice: { value: string | undefined; onChange(date: string | undefined): void }) {
  const strings = useStrings();
  const { today } = useCity();
  const dates = Array.from({ length: DAYS_BACK + 1 + limits.daysAhead }, (_, index) =>
    addDays(today, index - DAYS_BACK),
  );
  const options = [
    { value: undefined, label: strings.days.any },
    ...dates.map((value) => ({ value, label: dayName(strings, value, today) })),
  ];
  return <Select {...choice} label={strings.queue.day} icon="calendar" options={options} />;
}
