import type { Slot } from '../../../../domain/booking';
import type { Day } from '../../../../domain/schemas/request';
import { Choices } from '../../../components/controls/Choices';
import { useStrings } from '../../../components/language/useStrings';
import { useCity } from '../../../store/queries/city';
import { dayName, slotTimes } from '../../../utils/format/dates';
import { closureNotices, type Passable, type Visit } from '../../../utils/format/visits';
import { wantedOrFirst } from '../../../utils/records/lists';

interface Props {
  days: Day[];
  value: Visit | undefined;
  onChange(visit: Visit): void;
  /** The states in which a day can be chosen all the same. */
  passes?: Passable[];
  /** The slot that the first day chosen gets, if it has it. */
  usualSlot?: Slot;
}

export function SlotChoices({ slots, ...choice }: { slots: readonly Slot[]; value: Slot; onChange(slot: Slot): void }) {
  const strings = useStrings();
  const options = slots.map((slot) => ({ value: slot, label: strings.slots[slot], detail: slotTimes(strings, slot) }));
  return <Choices {...choice} label={strings.booking.slot} options={options} />;
}

/** A delivery day and its slot. Days that take no booking are marked. */
export function VisitChoices({ days, value, onChange, passes = [], usualSlot }: Props) {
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
          ...(state !== 'open' && { detail: text.dayStates[state], disabled: !passes.some((one) => one === state) }),
        }))}
        value={value?.preferredDate}
        onChange={chooseDay}
        hint={closureNotices(strings, days).join('\n') || undefined}
      />
      {value && slotsOn(value.preferredDate).length > 0 && (
        <SlotChoices
          slots={slotsOn(value.preferredDate)}
          value={value.slot}
          onChange={(slot) => onChange({ ...value, slot })}
        />
      )}
    </>
  );
}
