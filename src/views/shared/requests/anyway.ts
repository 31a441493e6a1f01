// Booking a day that is full or too soon, which some staff may do once they have been warned.
import { useMe } from '../../../store/queries/profile';
import { ask } from '../../../store/ui/question';
import type { Passable } from '../../../utils/format/visits';
import { forCallers } from '../../../utils/strings/forCallers';

/** An admin passes both. Other staff pass a full day only, and only for a caller who is owed a load. */
export function usePasses(isOwedLoad?: boolean): Passable[] {
  if (useMe().data?.role === 'admin') return ['full', 'too_soon'];
  return isOwedLoad ? ['full'] : [];
}

export const sendOrWarn = (passed: Passable | undefined, send: (anyway?: true) => unknown): unknown =>
  passed ? ask({ ...forCallers.anyway[passed], onConfirm: () => send(true) }) : send();
