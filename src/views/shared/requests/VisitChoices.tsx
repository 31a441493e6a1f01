import type { Slot } from '../../../../domain/booking';
import type { Day } from '../../../../domain/schemas/request';
import { Choices } from '../../../components/controls/Choices';
import { useStrings } from '../../../components/language/useStrings';
import { useCity } from '../../../store/queries/city';
import { dayName, slotTimes } from '../../../utils/format/dates';
import { closureNotices, type Visit } from '../../../utils/format/visits';
import { wantedOrFirst } from '../../../utils/records/lists';

interface Props {
  days: Day[];
  value: Visit | undefined;
  onChange(visit: Visit): void;
  allowsFull?: boolean;
  /** The slot that the first day chosen gets, if it has it. */
  usualSlot?: Slot;
}

/** A delivery day and its slot. Days that take no booking are marked. */
export function VisitChoices({ days, value, onChange, allowsFull, usualSlot }: Props) {
  const strings = useStrings();
  const text = strings.booking;
  const { today } = useCity();
  const slotsOn = (date?: string): Slot[] => days.find((day) => day.date === date)?.slots ?? [];

  function chooseDay(preferredDate: string): void {
    const slots = slotsOn(preferredDate);
    onChange({ preferredDate, slot: wantedOrFirst(slots, (slot) => slot === (value?.slot ?? usualSlot)) as Slot });
  }

  return (
    <>
      <Choices
        label={text.date}
        options={days.map(({ date, state }) => ({
          value: date,
          label: dayName(strings, date, today),
          ...(state !== 'open' && { detail: text.dayStates[state], disabled: !(allowsFull && state === 'full') }),
        }))}
        value={value?.preferredDate}
        onChange={chooseDay}
        hint={closureNotices(strings, days).join('\n') || undefined}
      />
      {value && slotsOn(value.preferredDate).length > 0 && (
        <Choices
          label={text.slot}
          options={slotsOn(value.preferredDate).map((slot) => ({
            value: slot,
            label: strings.slots[slot],
            detail: slotTimes(strings, slot),
          }))}
          value={value.slot}
          onChange={(slot) => onChange({ ...value, slot })}
        />
      )}
    </>
  );
}
