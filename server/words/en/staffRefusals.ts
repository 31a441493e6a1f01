import { limits } from '../../../domain/limits';
import { dayName } from './texts';

const classUsers = {
  tariff: 'it has a tariff. Withdraw that first',
  consumer: 'an administrator has given it to a consumer',
  row: 'rows of the billing register have it',
  request: 'an open request has it',
  entry: 'someone on a waiting list has it',
};

/** What only staff and admins can be told. */
export const staffRefusals = {
  consumers: {
    thisClaim: 'this claim',
    noClaim: 'This consumer has no claim waiting.',
    noSuchRow: 'The register has no such number, so the claim cannot be approved.',
    rowTaken: 'Another consumer is linked to that number. An administrator can unlink them.',
    crowdedMobile: 'That mobile has too many consumers already.',
    staffMobile: (name: string) =>
      `That is the mobile of ${name}, who is on the staff. It signs in only as them, so the consumer would be locked out.`,
    servedBy: (hydrant: string) => `${hydrant} serves that address, so its desk must take this call.`,
    alreadyOpen: 'This consumer already has an open request.',
    alreadyWaiting: 'This consumer is on the waiting list. Take them off it first.',
    findFirst: 'Find a caller first. Your account sees one consumer at a time.',
    nameTheCaller: 'Only the consumer can do that. To do it for a caller, send their consumerId.',
    tooManyLookUps: 'You have looked up too many numbers this hour. You can still search by mobile.',
  },
  classes: {
    unknown: (code: string) => `The city has no class "${code}".`,
    twice: (word: string) => `Two classes are called "${word}". Give each its own code and name.`,
    tooMany: `A city has at most ${limits.classes} classes.`,
    inUse: (name: string, user: keyof typeof classUsers) => `${name} cannot be removed: ${classUsers[user]}.`,
  },
  noText: (number: string) => `${number} has no text to send again.`,
  textErased: (number: string, days: number) =>
    `The last text of ${number} is over ${days} days old, so its words are erased. Call the consumer instead.`,
  chooseHydrant: 'Choose a hydrant.',
  report: {
    total: 'Total',
    driver: 'Driver',
    phone: 'Phone',
    consumerNo: 'Consumer No',
    hydrant: 'Hydrant',
    allHydrants: 'All hydrants',
  },
  reportSpan: (days: number) => `A report covers 1 to ${days} days, from the earlier date to the later.`,
  theRuling: (stands: boolean, reason = '') => `the trip ${stands ? 'standing' : 'voided'}${reason && `: "${reason}"`}`,
  reviewedAlready: (name: string | null, note: string | null) =>
    `${name} has looked into this already: "${note ?? ''}". Your note is not saved.`,
  tracking: {
    unreadable: 'That is no position in a format of Traccar Client or of a Traccar server.',
    unknownSecret: "That identifier is no tanker's phone secret.",
  },
  cash: {
    isReversal: 'A reversal cannot be reversed. Record a new hand-in.',
    reversedAlready: (reason: string) => `That hand-in is reversed already, with the reason "${reason}".`,
  },
  crew: {
    out: (name: string, trip: string) => `${name} is out on ${trip}.`,
    notDue: (date: string) => `It is booked for ${dayName(date)}.`,
    missing: (hasTanker: boolean, hasDriver: boolean) =>
      `Choose ${[!hasTanker && 'a tanker', !hasDriver && 'a driver'].filter(Boolean).join(' and ')} first.`,
    foreignTanker: "That tanker is not in this hydrant's fleet.",
    foreignDriver: "That driver is not in this hydrant's fleet.",
    inactiveTanker: (plate: string) => `Tanker ${plate} is deactivated. Choose another.`,
    inactiveDriver: (name: string) => `${name} is deactivated. Choose another driver.`,
    wrongSize: (plate: string, holds: string, booked: string) =>
      `Tanker ${plate} holds ${holds}, but ${booked} were booked.`,
    sent: (driver: string | null, plate: string | null) => `${driver} in tanker ${plate}`,
  },
  moves: {
    sameHydrant: (name: string) => `It is at ${name} already. Choose another hydrant.`,
    paused: (name: string) => `${name} is paused. Choose another hydrant.`,
  },
  people: {
    totpRequired: 'Enter the code from your authenticator app too.',
    totpUnreadable:
      'Your second factor was made under another TANKER_SECRET. Ask an administrator for a new one, or the operator to run: tanker admin add',
    mobileTaken: (name: string, isActive: boolean) =>
      `That is ${name}'s mobile.${isActive ? '' : ' They are deactivated, and can be made active again.'}`,
    lastAdmin: 'This is the last active administrator. Add another first.',
    keyNameTaken: 'Another key has this name.',
    nameNeeded: 'A new administrator needs a name: add --name NAME.',
  },
  city: {
    boundsOrder: 'South must be less than north, and west less than east.',
    leftOutside: (name: string) => `Those bounds would leave ${name} outside the city.`,
    notTimeZone: 'That is not a time zone. Write it like Asia/Karachi.',
    unitFixed: (unit: string) => `Requests have been booked in ${unit}, so the unit cannot change.`,
    outside: (cause: string) => `The pin cannot go there: ${cause}.`,
    codeTaken: (name: string) => `${name} has this code.`,
    codeOfDots: "A hydrant's code cannot be dots alone.",
    codeFixed: "A hydrant's code never changes.",
    stillOpen: (code: string, what: 'requests' | 'complaints', count: number) =>
      `The file drops hydrant ${code}, which has open ${what} (${count}). Move them to another hydrant first, or keep it with "active: false".`,
    stillWaiting: (code: string) =>
      `The file drops hydrant ${code}, which has a waiting list. Move that to another hydrant first, or keep it with "active: false".`,
    unknownZone: 'One of those zones does not exist.',
    zoneTaken: 'Another zone has this name.',
    zoneInUse: (hydrants: string[]) => `This zone is served by ${hydrants.join(' and ')}. Take it off there first.`,
    badZone: (name: string, cause: string) => `Zone "${name}" cannot be saved: ${cause}.`,
    badZoneFile: (cause: string) => `That file cannot be read: ${cause}.`,
    thisTariff: 'this tariff',
    maxUnderMin: 'The farthest distance must be at least the distance that the base charge includes.',
    inThePast: 'Choose today or a later date.',
    tariffStarted: 'This tariff has started, so it stays on record. Replace it, or withdraw the size.',
    tariffInTheWay: 'That hydrant has another tariff for that size and day. Change that one, or choose another day.',
    endsBeforeStart: 'The last day must not come before the first.',
  },
  fleet: {
    emptyPlate: 'A number plate has letters or digits.',
    samePlate: 'A tanker with this number plate is already in the fleet.',
    isOut: (trip: string) => `That cannot move to another hydrant while it is out on ${trip}.`,
    sameTracker: 'Another tanker has this tracker.',
    sameDriver: 'A driver with this name and number is already in the fleet.',
  },
};
