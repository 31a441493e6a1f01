import { slotHours, slots } from '../../domain/booking';
import type { Context } from '../core/context';
import type { Reader, Row } from '../db/tables';
import { countAhead } from './line';

/**
 * How many a dispatch of this request passes: those of its size that are ahead of it, and whose slot has begun.
 * One whose tanker was turned back at the gate has had its turn, although it keeps its place.
 */
export function countPassed({ city, now }: Context, db: Reader, request: Row<'requests'>): Promise<number> {
  const { today, hour } = city.calendar(now());
  const begun = slots.filter((slot) => slotHours[slot].from <= hour);
  return countAhead(db, request, today, (eb) =>
    eb.and([
      eb('tankerSize', '=', request.tankerSize),
      eb.or([eb('preferredDate', '<', today), ...begun.map((slot) => eb.and({ preferredDate: today, slot }))]),
      eb('failCause', 'is', null).or('failCause', '=', 'breakdown'),
    ]),
  );
}
