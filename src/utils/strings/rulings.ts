// Rulings are for administrators and auditors, so English only.
import { limits } from '../../../domain/limits';
import { groupThousands } from '../../../domain/numbers';

export const rulingsText = {
  title: 'Rulings',
  one: 'Evidence and ruling',
  columns: { request: 'Request', consumer: 'Consumer', driver: 'Driver', proof: 'Proof', ended: 'Trip ended' },
  price: 'Price',
  what: 'These consumers say that their tanker never came. Open one to see the evidence.',
  none: 'No dispute awaits a ruling',
  noneBody: `When a consumer says that a tanker never came, you have ${limits.rulingDays} days to rule on it here.`,
  proof: {
    proved: 'Proved by code',
    unproved: 'No code',
    onRoad: 'Never marked delivered',
    out: 'On the road',
    recalled: 'Recalled',
  },
  trip: {
    title: 'The trip',
    earlier: 'An earlier trip for it',
    tanker: 'Tanker',
    left: 'Left',
    ended: 'Ended',
    took: 'Took',
    tookFor: (minutes: number, km: number) =>
      `${minutes < 60 ? '' : `${Math.floor(minutes / 60)} h `}${minutes % 60} min, for ${km} km`,
    dispatchedBy: 'Dispatched by',
    endedBy: 'Ended by',
    enders: { driver: 'The driver', consumer: 'The consumer' },
    nearest: 'Nearest to the pin',
    nearestInDemo: 'Nearest to the pin (simulated)',
    metres: (metres: number) => `${groupThousands(metres)} m`,
  },
  flags: 'Flags',
  noFlags: 'No flags',
  complaint: (number: string) => `Complaint ${number}`,
  earlier: {
    title: 'Earlier disputes',
    of: (name: string, number: number, shown: number) =>
      `${name}: ${number === 0 ? 'none' : groupThousands(number)}${shown < number ? `, and these are the newest ${shown}` : ''}`,
    driver: (name: string | null) => `About ${name ?? 'this driver'}`,
    consumer: (name: string) => `Made by ${name}`,
    unruled: 'No ruling',
  },
  ruling: (number: string) => `Your ruling on ${number}`,
  choose: 'Choose whether the trip stands.',
  choices: { stands: 'It stands', void: 'Void it' },
  money: {
    free: 'The load was free, so no money moves.',
    stays: (price: string, driver: string) => `${price} stays charged to ${driver}. No money moves.`,
    takenOff: (price: string, driver: string) =>
      `${price} comes off what ${driver} owes, as an adjustment today. Past days' money stays as it is.`,
    charged: (price: string, driver: string) =>
      `It counts as delivered, and ${price} is added to what ${driver} owes, as an adjustment today.`,
    neverCharged: (driver: string) => `Nothing was charged to ${driver}, and no money moves.`,
    theDriver: 'the driver',
  },
  reasonHint: 'The consumer is texted the ruling and this reason. A ruling cannot be changed.',
  save: 'Save ruling',
  ruledBy: (name: string, moment: string) => `${name} ruled on it, ${moment}.`,
  cannotRule: `A trip can be ruled on for ${limits.rulingDays} days after it is delivered or disputed.`,
};
