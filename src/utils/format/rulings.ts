import { formatMoney } from '../../../domain/numbers';
import type { TripRecord } from '../../../domain/schemas/report';
import type { Ruling } from '../../../domain/trips';
import type { Strings } from '../strings';
import { rulingsText } from '../strings/rulings';

/** A deleted account has only its number. */
export const consumerOf = ({ consumerName, consumerNo }: TripRecord): string => consumerName || consumerNo;

/** What shows that a trip came, or else how it ended. */
export function describeProof(strings: Strings, { outcome, cause, proven, endedBy, disputed }: TripRecord): string {
  const text = rulingsText.proof;
  // A trip that was disputed on the road counts as delivered once it is upheld, though nobody marked it so.
  if (cause === 'not_received' || (disputed && endedBy === 'consumer')) return text.onRoad;
  if (cause) return strings.failCauses[cause];
  if (outcome === 'delivered') return proven ? text.proved : text.unproved;
  return outcome === null ? text.out : text.recalled;
}

/** What each ruling would do to money. A trip that was disputed on the road has not been charged. */
export function moneyEffects({ price, outcome, driverName }: TripRecord, currency: string): Record<Ruling, string> {
  const text = rulingsText.money;
  if (price === 0) return { stands: text.free, void: text.free };
  const money = formatMoney(currency, price);
  const driver = driverName ?? text.theDriver;
  return outcome === 'delivered'
    ? { stands: text.stays(money, driver), void: text.takenOff(money, driver) }
    : { stands: text.charged(money, driver), void: text.neverCharged(driver) };
}
