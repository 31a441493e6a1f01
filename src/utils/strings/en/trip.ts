import { limits } from '../../../../domain/limits';
import type { FailCause, Ruling } from '../../../../domain/trips';

export const trip = {
  /** Why a trip failed, in the words that its driver, its consumer and staff all read. */
  failCauses: {
    nobody_home: 'Nobody was home',
    no_access: 'The tanker could not get there',
    refused: 'The water was refused',
    breakdown: 'The tanker broke down',
  } satisfies Record<FailCause, string>,
  rulings: {
    stands: 'Ruled as delivered',
    void: 'Ruled as not delivered',
  } satisfies Record<Ruling, string>,
  /** The driver's page. */
  trip: {
    title: (number: string) => `Trip ${number}`,
    open: "Open the driver's page",
    directions: 'Directions',
    call: 'Call',
    collect: 'Collect in cash',
    collectNothing: 'Free. Collect nothing.',
    code: 'Delivery code',
    codeHint: 'Ask for it once the water is in.',
    whyLocation: 'If you allow it, your location is sent too, to show that you came.',
    triesLeft: (count: number) => `${count} ${count === 1 ? 'try' : 'tries'} left.`,
    confirm: 'Confirm',
    noTries: (hydrant: string) =>
      `Too many wrong codes, so do not ask for it again. Call the hydrant (${hydrant}) to have it marked delivered.`,
    fail: {
      choose: 'Choose the cause',
      effects: 'This ends your trip. The hydrant and the consumer are told the cause.',
      send: 'End the trip',
    },
    slip: {
      address: 'Address',
      note: 'Note',
      consumer: 'Consumer',
      mobile: 'Mobile',
      size: 'Size',
      visit: 'Day and time',
      collect: 'Cash to collect',
      tanker: 'Tanker',
      driver: 'Driver',
      code: 'Once the water is in, ask the consumer for the delivery code and give it to the hydrant.',
      noCode: 'Once the water is in, call the hydrant. Do not ask for a code.',
    },
    ends: {
      proven: { title: 'Delivered', body: 'The code was right, and the hydrant knows. You can close this page.' },
      delivered: { title: 'Delivered', body: 'The hydrant has this trip as delivered. You can close this page.' },
      failed: {
        title: 'Not delivered',
        body: 'The hydrant has this trip as not delivered, and it is over. If that is wrong, call the hydrant.',
      },
      recalled: {
        title: 'This trip is over',
        body: 'It was called back, or went to another driver. If you still have the water, call the hydrant before you deliver.',
      },
      unknown: {
        title: 'This link is wrong',
        body: `Open the whole link from your text again. A link also stops working ${limits.endedLinkDays} days after its trip.`,
      },
    },
  },
  /** Where a consumer's open request stands. */
  progress: {
    ahead: (count: number) =>
      count === 0 ? 'You are next in line' : `${count} ${count === 1 ? 'request is' : 'requests are'} ahead of yours`,
    booked: (visit: string) => `Booked for ${visit}`,
    next: 'When the tanker leaves, you get a text with a delivery code.',
    late: 'Your tanker is late',
    lateBody: 'It keeps its place in line and its price. To wait, do nothing. You can also change the day, or cancel.',
    choices: 'Wait, change the day or cancel',
    recalled: (reason: string) => `The hydrant called this trip back, and will send a tanker again. Reason: ${reason}`,
    failed: 'It could not be delivered',
    failedBody: (cause: string) =>
      `The cause given: ${cause}. Your request keeps its place in line and its price. To wait for another tanker, do nothing.`,
    codeLocked:
      'Too many wrong codes were tried, so give yours to nobody. The hydrant will mark the delivery, and you can then confirm or report it.',
    code: 'Your delivery code',
    codeHint: 'Give it to the driver only once the water is in.',
    proven: 'Your code was entered for this delivery. If the water did not come, you can still report it.',
    unproven: 'The hydrant marked it delivered without your code. If the water did not come, report it.',
  },
  /** Where the tanker was at its last fix. */
  tracking: {
    away: (distance: string, age: string) => `${distance} away, ${age}`,
    veryNear: 'Under 100 m',
    stale: (distance: string, age: string) => `Out of date. ${distance} away, ${age}. It may have moved since.`,
    simulated: 'Simulated',
  },
  steps: {
    // The mark keeps the line left to right where the name is in Urdu.
    crew: (driver: string, plate: string) => `\u200e${driver}, tanker ${plate}`,
    crewChanged: 'Tanker or driver changed',
    outOfTurn: (reason: string) => `Out of turn: ${reason}`,
    failed: 'Could not deliver',
    recalled: 'Recalled',
    byDriver: 'By the driver, with the code',
    byStaffWithCode: 'Marked by staff, with the code',
    byStaffWithNone: 'Marked by staff, with no code',
    fromWaitlist: 'Booked from the waiting list',
    urgent: 'Marked urgent',
    corrected: 'Corrected',
    address: (now: string, old: string) => `Address: ${now} (was: ${old})`,
    note: (now: string, old: string) => `Note: ${now || 'none'} (was: ${old || 'none'})`,
    forCaller: 'By staff, for the consumer',
    anyway: 'Done anyway, after a warning',
  },
};
