import { useState } from 'react';
import { slots, type Slot } from '../../../../domain/booking';
import type { Day } from '../../../../domain/schemas/request';
import { useCity } from '../../../store/queries/city';
import { daysOnOffer, firstVisit, statePassed, type Passable, type Visit } from '../../../utils/format/visits';
import { useChoice } from './useChoice';

/** When a new request is for: a day and its slot, or where no day is open just a slot, for the waiting list. */
export function useVisit(quoted: Day[] | undefined, passes: Passable[]) {
  const days = daysOnOffer(useCity(), quoted);
  const firstOpen = firstVisit(days, 'open');
  const [visit, chooseVisit] = useChoice<Visit>(quoted && firstOpen);
  const [slot, chooseSlot] = useState<Slot>();
  const passed = statePassed(days, visit, passes);
  return {
    days,
    visit,
    chooseVisit,
    /** The state of the chosen day, where it is booked in spite of that. */
    passed,
    hasNoDay: !firstOpen,
    isJoining: !firstOpen && !passed,
    slot: slot ?? visit?.slot ?? slots[0],
    chooseSlot,
  };
}
