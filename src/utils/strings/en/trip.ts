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
    triesLeft: (count: number) => `${count} ${count === 1 ? 'try' : 'tries'} left.`,
    confirm: 'Confirm',
    noTries: (hydrant: string) => `Too many wrong codes. Call the hydrant (${hydrant}) to have it marked delivered.`,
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
    },
    ends: {
      delivered: { title: 'Delivered', body: 'The code was right, and the hydrant knows. You can close this page.' },
      gone: {
        title: 'This trip is over',
        body: 'It has ended, or went to another driver. If you still have the water, call the hydrant before you deliver.',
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
    code: 'Your delivery code',
    codeHint: 'Give it to the driver only once the water is in.',
    proven: 'Your code was entered for this delivery. If the water did not come, you can still report it.',
    unproven: 'The hydrant marked it delivered without your code. If the water did not come, report it.',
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
