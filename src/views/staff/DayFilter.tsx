import { useState } from 'react';
import { limits } from '../../../domain/limits';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Dialog } from '../../components/Dialog';
import { useStrings } from '../../components/useStrings';
import { useCity } from '../../store/city';
import { addDays, dayName } from '../../utils/dates';

const DAYS_BACK = 3;

export function DayFilter({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange(date: string | undefined): void;
}) {
  const strings = useStrings();
  const { today } = useCity();
  const [isOpen, setIsOpen] = useState(false);
  const nameOf = (date?: string): string => (date ? dayName(strings, date, today) : strings.days.any);
  const dates = Array.from({ length: DAYS_BACK + 1 + limits.daysAhead }, (_, index) =>
    addDays(today, index - DAYS_BACK),
  );

  return (
    <>
      <Button
        kind={value ? 'primary' : 'secondary'}
        icon="calendar"
        label={nameOf(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog label={strings.queue.day} onDismiss={() => setIsOpen(false)}>
          <Choices
            label={strings.queue.day}
            options={[undefined, ...dates].map((date) => ({ value: date, label: nameOf(date) }))}
            value={value}
            onChange={(date) => {
              setIsOpen(false);
              onChange(date);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
