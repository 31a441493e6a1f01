import type { Slot, Unit } from '../../../domain/booking';
import type { ComplaintStatus } from '../../../domain/complaintStatus';
import { limits } from '../../../domain/limits';
import { groupThousands } from '../../../domain/numbers';
import type { RequestStatus } from '../../../domain/requestStatus';
import { dayName } from './texts';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const count = (number: number, noun: string): string => `${number} ${noun}${number === 1 ? '' : 's'}`;

/** What a resident can be told. */
export const refusals = {
  things: {
    page: 'page',
    consumer: 'consumer',
    claim: 'claim',
    trip: 'trip',
    address: 'address',
    quote: 'quote',
    request: 'request',
    complaint: 'complaint',
    tanker: 'tanker',
    driver: 'driver',
    hydrant: 'hydrant',
    zone: 'zone',
    tariff: 'tariff',
    closure: 'closure',
    staffMember: 'member of staff',
    entry: 'place on the waiting list',
    key: 'key',
    handIn: 'hand-in',
    flag: 'flag',
  },
  size: (size: number, unit: Unit) => `${groupThousands(size)} ${unit}`,
  notFound: (thing: string) => `That ${thing} was not found.`,
  signInAgain: 'Please sign in again.',
  registerFirst: 'Register first.',
  chooseFirst: 'Enter your consumer number first.',
  forbidden: 'Your account cannot do that.',
  unavailable: 'The service is not available just now. Please try again in a moment.',
  readOnly: 'The database is read-only.',
  internal: 'Something went wrong on our side. Please try again.',
  tryAgainIn: (cause: string, number: number, unit: 'hour' | 'minute' | 'second') =>
    `${cause} Try again in ${count(number, unit)}.`,
  tooManySearches: 'Too many searches.',
  tooManyQuotes: 'Too many price checks.',
  tooManyWaits: 'This account has too many windows open.',

  input: {
    tooLarge: (bytes: number) =>
      `That is too long. The limit is ${bytes < 2 ** 20 ? `${bytes / 1024} kB` : `${bytes / 2 ** 20} MB`}.`,
    notJson: 'The body must be JSON, sent as application/json.',
    unreadable: 'That call could not be read.',
    body: 'The body',
    missing: (field: string) => `${field} is missing.`,
    wrongType: (field: string, type: string) => `${field} must be a JSON ${type}.`,
    notAmong: (field: string, values: string) => `${field} must be one of: ${values}.`,
    invalid: (field: string) => `${field} is not valid.`,
    notMobile: (country: string) => `That is not a mobile number in ${countryNames.of(country)}. Check the digits.`,
  },

  write: {
    changed: (what: string) => `Someone else has just changed ${what}. Check it, then try again.`,
    thisAddress: 'this address',
    yourProfile: 'your profile',
    savedEarlier: (saved: string) => `Your earlier try was saved: ${saved}. What you changed since is not saved yet.`,
    notNow: (number: string, status: RequestStatus | ComplaintStatus) =>
      `${number} is ${status.replace('_', ' ')}, so that cannot be done now.`,
    doneAlready: (number: string, status: RequestStatus | 'moved' | 'ruled', saved: string) =>
      `${number} is ${status} already, with ${saved}. Yours is not saved.`,
    theReason: (reason: string) => `the reason "${reason}"`,
    theComplaint: (text: string) => `the complaint "${text}"`,
    theBooking: (number: string, date: string, slot: Slot) => `${number}, for the ${slot} of ${date}`,
    theEntry: (slot: Slot) => `a place on the waiting list, for the ${slot}`,
  },

  signIn: {
    locked: 'Too many wrong codes.',
    tooManyCodes: 'Too many codes were asked for.',
    justSent: 'A code was asked for less than a minute ago.',
    justFailed: 'The last code could not be sent.',
    notSent: 'The code could not be sent. Please try again in a moment.',
    slow: 'Texts are slow just now. If the code arrives, it will work.',
    expired: 'That code has expired or was used. Ask for a new one.',
    wrong: (left: number) => `That code is not right. ${left === 1 ? '1 try' : `${left} tries`} left.`,
    registered: 'This mobile number is already registered.',
    wrongNumber: (left: number) =>
      `That is not one of this mobile's consumer numbers. ${left === 1 ? '1 try' : `${left} tries`} left.`,
    switched: 'This session has switched to another consumer.',
    lastNumber: 'That number is wrong too, and it was the last try. Try again tomorrow, or call the helpline.',
    numbersLocked: 'Too many wrong consumer numbers.',
  },

  account: {
    mobileByAdmin: 'Only the utility can change your mobile number.',
    numberVerified: 'This number is verified, so only the utility can change it.',
    requestOpen: (number: string) => `${number} is still open. The account can be deleted once it has ended.`,
  },

  address: {
    limit: `You can keep up to ${limits.addresses} addresses. Delete one first.`,
    last: 'This is your only address. Add another before you delete it.',
  },

  booking: {
    notServed: 'Area not served',
    paused: 'Area not served: deliveries here are paused for now.',
    closed: (hydrant: string, notice: string) => `${hydrant} is closed on that day: ${notice}`,
    sizeNotOffered: (hydrant: string, size: string) => `${hydrant} does not offer tankers of ${size}.`,
    tooFar: (km: number, hydrant: string, most: number) =>
      `This address is ${km} km from ${hydrant}, which delivers up to ${most} km.`,
    quoteExpired: 'That price has expired. Check the new price and confirm.',
    slotEnded: 'That time slot has ended. Choose a later one.',
    tooFarAhead: `Choose a date between today and ${limits.daysAhead} days ahead.`,
    alreadyOpen: 'You already have an open request.',
    limit: `You can book ${limits.bookingsPerDay} times a day. Please try again tomorrow.`,
    full: (hydrant: string) => `${hydrant} is fully booked on that day. Choose another day.`,
    tooSoon: (nextDate: string) =>
      `Water is rationed. The next tanker can be booked for ${dayName(nextDate)} or later.`,
    suspended: (reason: string, until: string | null) =>
      `Booking is suspended for this account${until ? ` until the end of ${dayName(until)}` : ''}. ` +
      (reason ? `Reason: ${reason}` : 'That carries over from a deleted account.'),
    hasRoom: 'A day is open, so there is no need to wait. Book it.',
    alreadyWaiting: 'You are already on the waiting list.',
    justBooked: (number: string) => `A tanker has just been booked from the list, as ${number}. That can be cancelled.`,
    correctionLimit: `You can correct a request ${limits.corrections} times. Call the helpline to correct it again.`,
  },

  trip: {
    noTriesLeft:
      'Too many wrong codes, so none works for this trip now. The hydrant can mark it delivered without one.',
    noCode: 'no code',
  },

  complaint: {
    limit: `You can file ${limits.complaintsPerDay} complaints a day. Reply to one of them, or try tomorrow.`,
    replyLimit: `You can reply ${limits.replies} times to one complaint. File a new one.`,
  },
};
