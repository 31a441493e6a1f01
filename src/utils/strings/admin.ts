// The administrator's screens stay English, and are loaded only for an administrator, so they import this directly.
import { groupThousands } from '../../../domain/numbers';
import type { HydrantLoad, MobileHolders, StaffRole, StoredTariff } from '../../../domain/schemas/admin';
import { count } from './staff';

const anyOf = (words: string[]): string => words.join(', ').replace(/, (?!.*, )/, ' or ');

const allOf = (words: string[]): string => words.join(', ').replace(/, (?!.*, )/, ' and ');

const whose = ({ mobile, residents }: MobileHolders): string =>
  `${mobile} is the mobile of ${residents.map(({ name, number }) => `${name} (${number})`).join(' and ')}.`;

export const admin = {
  menu: 'Menu',
  allHydrants: 'All hydrants',
  hydrant: 'Hydrant',
  chooseHydrant: 'Choose a hydrant.',
  name: 'Name',
  status: 'Status',
  saved: 'Saved.',
  gone: 'This has been removed',
  needsHydrant: 'Add a hydrant first.',
  notSet: 'Not set',
  readOnly: { title: 'This is for administrators', body: 'An auditor can read everything, and change nothing.' },

  overview: {
    title: 'Overview',
    today: "Today's load",
    load: (booked: number, capacity: number) => `${groupThousands(booked)} of ${groupThousands(capacity)}`,
    requests: 'Open requests',
    complaints: 'Open complaints',
    openRequests: (number: number) => count(number, 'request'),
    openComplaints: (number: number) => count(number, 'complaint'),
    late: (number: number) => `${groupThousands(number)} late`,
    reopened: (number: number) => `${groupThousands(number)} reopened`,
    lastWeek: 'Last 7 days',
    disputes: (number: number) => count(number, 'dispute'),
    missing: {
      title: 'Still to set up',
      atHydrant: (name: string, needs: HydrantLoad['missing']) =>
        `${name} has no ${anyOf(needs)}, so ${needs.includes('tariff') ? 'it serves nobody yet' : 'its bookings will wait'}.`,
      add: { tariff: 'Add a tariff', clerk: 'Add a clerk', tanker: 'Add a tanker' },
      helpline: 'There is no helpline, so texts give residents no number to call.',
      addHelpline: 'Add a helpline',
      publicUrl: "PUBLIC_URL is not set, so drivers' texts have no link to their trip. The server's operator sets it.",
    },
    none: 'No hydrants yet',
    noneBody: 'Draw a zone, add a hydrant that serves it, then give the hydrant a tariff, a clerk and a tanker.',
  },
  requests: {
    title: 'Requests',
    between: (from: string, to: string) => (from === to ? from : `${from} to ${to}`),
    none: 'No requests here',
    noneBody: 'Try another status, hydrant or day.',
  },
  consumers: {
    title: 'Consumers',
    claims: 'Claims',
    account: 'Account',
    locked: 'Wrong codes have locked this mobile out of signing in.',
    unlock: 'Lift the lock',
    unlocked: 'The lock is lifted. They can ask for a new code.',
    changeMobile: 'Change mobile',
    newMobile: 'New mobile',
    mobileEffects:
      'The old number is signed out everywhere, and both numbers get a text. Whoever holds the new one can sign in to this account, so be sure who is asking.',
    sharedMobile: {
      title: 'This mobile is in use',
      body: (holders: MobileHolders, name: string) =>
        `${whose(holders)} Whoever holds it could then open the account of ${name} too.`,
      confirm: 'Share the mobile',
    },
    signOutEverywhere: 'Sign out everywhere',
    signOut: {
      title: 'Sign them out everywhere?',
      body: (mobile: string) => `Every phone and browser that is signed in with ${mobile} will need a new code.`,
      confirm: 'Sign them out',
    },
    signedOut: 'They are signed out on every device.',
    unlink: {
      title: 'Unlink this bill number?',
      body: (number: string) =>
        `${number} is no longer verified as theirs, and another consumer can be linked to it. Only a claim that staff approve links it to them again.`,
      confirm: 'Unlink',
    },
    unlinkBill: 'Unlink bill number',
    delete: 'Delete account',
    deletion: {
      title: (name: string) => `Delete the account of ${name}?`,
      body: 'Their name, mobile, addresses, notes, texts and the words of their complaints are erased for good. Open complaints close, and the bill number is freed.\n\nNumbers, dates and amounts stay, for the reports.',
      confirm: 'Delete for good',
    },
    deleteLater: (number: string) => `It can be deleted once ${number} is closed.`,
  },
  suspension: {
    open: 'Suspend',
    title: 'Suspend consumer',
    reasonHint: 'They are texted this, and read it when they try to book.',
    span: 'For how long',
    untilLifted: 'Until it is lifted',
    untilDay: 'Until a set day',
    lastDay: 'Last day',
    effects: 'They cannot book, and nobody can book for them. They can still complain.',
    replaces: (reason: string) => `This replaces the suspension that they have${reason && `, for "${reason}"`}.`,
    keepsRequest: (number: string) => `${number} stays open.`,
    losesPlace: 'They lose their place on the waiting list for good.',
    lift: 'Lift suspension',
    lifting: {
      title: 'Lift this suspension?',
      body: (name: string) => `${name} can book again at once, and is texted so.`,
      confirm: 'Lift it',
    },
    lifted: 'The suspension is lifted.',
  },
  waitlist: {
    title: 'Waiting list',
    waiting: (number: number) => `${groupThousands(number)} waiting`,
    longest: (wait: string) => `longest ${wait}`,
    onList: (number: number) => `${groupThousands(number)} on the waiting list`,
    longestWait: 'Longest wait',
    whileActive: 'Each is booked in turn as a place comes free, or as you raise the requests a day.',
    whilePaused: 'None of them is booked while it is paused.',
    move: 'Move the waiting list',
    effects:
      'Each keeps their price, and their turn by when they joined. Where the other hydrant has room they are booked at once, and texted.',
    alreadyWaiting: (number: number, hydrant: string) =>
      `${hydrant} is full too, with ${groupThousands(number)} waiting already.`,
    moved: (number: number, hydrant: string) => `${groupThousands(number)} moved to ${hydrant}.`,
    left: (number: number, hydrant: string) =>
      `${groupThousands(number)} not moved, since ${hydrant} does not offer them their size.`,
    nobody: 'Nobody is waiting at this hydrant now.',
  },
  move: {
    to: 'To which hydrant',
    noOther: 'No other hydrant is taking bookings.',
    anyway: 'Even if the day is full or closed there',
  },
  complaints: {
    title: 'Complaints',
    columns: { number: 'Complaint', category: 'About', filed: 'Filed' },
    none: 'No complaints here',
    titles: { reassign: 'Reassign complaint', close: 'Close complaint' },
    closeHint: 'The consumer reads this in the thread, and cannot reopen it.',
  },
  hydrants: {
    title: 'Hydrants',
    add: 'Add hydrant',
    code: 'Code',
    codeHint: 'A short name for files and reports, such as nipa. It never changes.',
    capacity: 'Requests a day',
    zones: 'Zones served',
    noZones: 'There are no zones yet. Without one, a hydrant serves pins within 25 km.',
    findZone: 'Find a zone',
    pin: 'Where it stands',
    pinNeeded: 'Tap the map to place the hydrant.',
    coordinates: 'Or type its coordinates',
    notCoordinates: 'Those are not coordinates. Write them like 24.86, 67.22, or tap the map.',
    active: 'Taking bookings',
    paused: 'Paused',
    closedToday: 'Closed today',
    noTariff: 'No tariff',
    pauseHint:
      'While it is paused, residents are sent to the nearest other hydrant. To stop bookings without that, add a closure.',
    fleet: 'Fleet',
  },
  affected: {
    title: (number: number, isMore: boolean) => `${isMore ? 'Over ' : ''}${count(number, 'open request')} affected`,
    body: 'They stay as they are until they are moved.',
    none: 'No open request is affected.',
    move: 'Move or postpone them',
    late: (number: number, isMore: boolean) => `${isMore ? 'Over ' : ''}${count(number, 'late request')} still waiting`,
    lateBody: 'Any that are not delivered first will wait through the closure.',
    moveLate: 'Move or postpone the late ones',
  },
  closures: {
    title: 'Closures',
    one: 'Closure',
    add: 'Add closure',
    from: 'First day',
    to: 'Last day',
    notice: 'Notice',
    noticeHint: 'Residents read this when they book, such as: Closed for Eid.',
    what: 'A closure stops bookings for its days. It does not send residents to another hydrant.',
    none: 'No closures ahead',
    savedEarlier: 'Your earlier try was saved, as it is here. To change it, remove it and add another.',
    remove: 'Remove closure',
    removeTitle: 'Remove this closure?',
  },
  tariffs: {
    title: 'Tariffs',
    one: 'Tariff',
    add: 'Add tariff',
    states: { in_force: 'In force', scheduled: 'Scheduled', past: 'Past' } satisfies Record<
      StoredTariff['state'],
      string
    >,
    size: (unit: string) => `Tanker size, in ${unit}`,
    from: 'Starts on',
    baseCharge: 'Base charge',
    perKm: 'Charge a km',
    minKm: 'Km included',
    maxKm: 'Farthest km',
    withdraw: 'Withdraw this size from that day',
    withdrawOwn: "Withdraw this class's own tariff from that day",
    withdrawn: 'Withdrawn',
    allClasses: 'All classes',
    exceptOwn: (names: string[]) =>
      `Not ${anyOf(names)}, which ${names.length === 1 ? 'has its' : 'have their'} own for this size.`,
    fallsBack: (name: string, terms: string) => `For ${name}, this size is then ${terms}.`,
    free: 'A load that comes to 0 is free: nobody is told to pay or collect.',
    byBookingDay: 'A tariff applies by the day of booking, not of delivery. Booked requests keep their price.',
    replaces: 'This replaces the tariff of the same hydrant, size and day.',
    offer: (size: string, hydrant: string) => `${size} from ${hydrant}`,
    forClass: (offer: string, name: string) => `${offer} for ${name}`,
    replacesOwn: 'This replaces the tariff of the same hydrant, size, class and day.',
    terms: (base: string, minKm: number, perKm: string, maxKm: number) =>
      `${base} up to ${minKm} km, then ${perKm} a km up to ${maxKm} km`,
    notOffered: 'not offered',
    moves: (offer: string, day: string) =>
      `This moves the tariff. The price of ${offer} will no longer change on ${day}.`,
    opensUnready: (hydrant: string, needs: string[]) =>
      `${hydrant} starts taking bookings with this tariff, but it has no ${anyOf(needs)} yet.`,
    now: {
      title: 'Change this at once?',
      body: (classes: string[] | undefined, offer: string, before: string, after: string) =>
        `It holds for everyone ${classes ? `of ${allOf(classes)} ` : ''}who books ${offer}, from this moment.\n\nNow: ${before}.\nAfter: ${after}.\n\nTo give notice, go back and choose a later day.`,
      confirm: 'Change it now',
    },
    worked: 'What residents would pay',
    upTo: (km: number) => `Up to ${km} km`,
    at: (km: number) => `At ${km} km`,
    none: 'No tariffs here',
    noneBody: 'A hydrant offers the sizes that have a tariff in force.',
    remove: 'Delete tariff',
    removeTitle: 'Delete this tariff?',
  },
  staff: {
    title: 'Staff',
    one: 'Member of staff',
    add: 'Add staff',
    mobile: 'Mobile',
    mobileHint: 'They sign in with it. It cannot also book tankers.',
    role: 'Role',
    roles: { staff: 'Clerk', agent: 'Agent', auditor: 'Auditor', admin: 'Administrator' } satisfies Record<
      StaffRole,
      string
    >,
    rights: {
      staff: "Runs one hydrant's queue, fleet and complaints.",
      agent: 'Answers the helpline for the whole city, and sees no queue, fleet or report.',
      auditor: 'Reads all that an administrator reads, and changes nothing. Signs in with a second factor.',
      admin: 'Can do everything, at every hydrant. Signs in with a second factor.',
    } satisfies Record<StaffRole, string>,
    statusHint: 'A change of mobile, role, hydrant or status signs them out.',
    reset: 'New second factor',
    resetTitle: 'Give them a new second factor?',
    resetBody: 'The old one stops working at once.',
    scan: (name: string) => `${name} must scan this with an authenticator app. It is not shown again.`,
    scanned: 'It has been scanned',
    leaveUnscanned: {
      title: 'Leave before it is scanned?',
      body: 'They cannot sign in without it, and it is not shown again.',
      confirm: 'Leave',
    },
    factorLost: (name: string) =>
      `${name} is saved, but the answer that held their QR code was lost. Press New second factor to get another.`,
    residentsMobile: {
      title: "This is a resident's mobile",
      body: (holders: MobileHolders, role: string) =>
        `${whose(holders)} Whoever holds it would sign in as ${role}, see other residents' details, and no longer book a tanker.`,
      roles: { staff: 'a clerk', agent: 'an agent', auditor: 'an auditor', admin: 'an administrator' },
      confirm: 'Give it to staff',
    },
    ownMobile: {
      title: 'Change your own mobile?',
      body: (mobile: string, isOnlyAdmin: boolean) =>
        `You are signed out now, and your next code goes to ${mobile}. If that number is wrong, only ${isOnlyAdmin ? "the server's operator can let you back in, since you are the only administrator" : 'another administrator can correct it'}.`,
      confirm: 'The number is right',
    },
    qr: 'QR code of the second factor',
    key: 'Or type this key',
  },
  city: {
    title: 'City',
    utility: "The utility's name",
    helpline: 'Helpline',
    optional: (label: string) => `${label} (optional)`,
    languages: 'Languages for residents and drivers',
    currency: 'Currency',
    currencyHint: 'Keep to plain letters, or each text costs two or three.',
    timeZone: 'Time zone',
    unit: 'Tankers are measured in',
    bounds: 'Bounds',
    boundsHint: "The map's first view, in degrees. Every hydrant and zone lies inside.",
    sides: { north: 'North', south: 'South', west: 'West', east: 'East' },
  },
};
