// Keep these in the GSM-7 alphabet: one curly quote or long dash cuts a part from 160 characters to 70.
import type { Slot } from '../../../domain/booking';
import { limits } from '../../../domain/limits';
import type { FailCause } from '../../../domain/trips';
import { withNumbersInOrder } from '../inOrder';

/** How the reader can answer: a caller who has never signed in is given the helpline, not the app. */
export interface WayBack {
  usesApp: boolean;
  helpline: string | null;
}

/** What a text about a request may say of it. */
export interface RequestFacts extends WayBack {
  number: string;
  hydrant: string;
  date: string;
  slot: Slot;
  size: string;
  /** Absent where there is nothing to pay. */
  charge?: string;
  /** Where this change altered it. */
  oldCharge?: string;
  reason: string | null;
  driverName: string | null;
  driverPhone: string | null;
  plateNo: string | null;
  /** Null once five wrong ones have been tried. */
  deliveryCode: string | null;
  failCause: FailCause | null;
}

type TripFacts = Record<'number' | 'address' | 'name' | 'mobile' | 'note', string> & {
  charge?: string;
  link?: string;
  hasCode: boolean;
};

interface CashFacts {
  amount: string;
  staffName: string;
  balance: string;
  isInCredit: boolean;
}

const dayFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export const dayName = (date: string): string => dayFormat.format(new Date(date)).replace(',', '');
const visit = ({ date, slot }: RequestFacts): string => `${dayName(date)}, ${slot}`;

/** As much of an answer as adds no part to its text. */
export function excerpt(words: string, most = 75): string {
  const letters = Array.from(words.replace(/\s+/g, ' '));
  return letters.length > most
    ? `${letters
        .slice(0, most - 3)
        .join('')
        .trimEnd()}...`
    : letters.join('');
}

const call = (helpline: string | null): string => `call ${helpline ?? 'your hydrant'}`;

const sameCost = (charge: string | undefined): string => (charge ? `It still costs ${charge}.` : 'It is still free.');
const NOTHING_TO_PAY = 'There is nothing to pay.';

const ifNeverCame = ({ usesApp, helpline }: WayBack): string =>
  `If it never came, ${usesApp ? 'tap Not received in the app' : call(helpline)} within ${limits.disputeDays} days.`;

const failCauses: Record<FailCause, string> = {
  nobody_home: 'nobody was home',
  no_access: 'the tanker could not get there',
  refused: 'the water was refused',
  breakdown: 'the tanker broke down',
};

const waitOrChange = ({ usesApp, helpline }: WayBack): string =>
  `You can wait, or ${usesApp ? 'postpone or cancel in the app' : `${call(helpline)} to postpone or cancel`}.`;

const balanceOf = ({ balance, isInCredit }: CashFacts): string =>
  `You ${isInCredit ? 'are owed' : 'now owe'} ${balance}.`;

const about =
  (news: (facts: RequestFacts) => string) =>
  (facts: RequestFacts): string =>
    `Tanker request ${facts.number} ${news(facts)}`;

export const texts = withNumbersInOrder({
  code: (code: string) =>
    `${code} is your Water Tanker code. It works for ${limits.codeMinutes} minutes. Do not share it, even with a driver.`,
  account: {
    registered: (number: string, helpline: string | null) =>
      `You are registered for water tankers, with consumer number ${number}. If you did not ask for this, ${call(helpline)}.`,
    movedAway: (number: string, helpline: string | null) =>
      `Water tanker account ${number} has moved to another mobile. If you did not ask for this, ${call(helpline)}.`,
    addressChanged: (helpline: string | null) =>
      `Our staff changed your addresses for water tankers. If you did not ask for this, ${call(helpline)}.`,
    corrected: (number: string, address: string, helpline: string | null) =>
      `Our staff corrected tanker request ${number}, for "${excerpt(address)}". If you did not ask for this, ${call(helpline)}.`,
    suspended: (reason: string, until: string | null, helpline: string | null) =>
      `Your water tanker booking is suspended${until ? ` until the end of ${dayName(until)}` : ''}. To complain, ${call(helpline)}. Reason: ${reason}`,
    unsuspended: (): string => 'You can book water tankers again.',
    movedHere: (number: string, helpline: string | null) =>
      `Water tanker account ${number} now uses this mobile. If it is not yours, ${call(helpline)}.`,
  },
  waitlist: {
    joined: (helpline: string | null) =>
      `You are on the waiting list for a water tanker. We will text you when it is booked. To leave the list, ${call(helpline)}.`,
    left: (helpline: string | null) =>
      `Our staff took you off the water tanker waiting list. If you did not ask for this, ${call(helpline)}.`,
    lapsed: ({ usesApp, helpline }: WayBack) =>
      `No water tanker came free in ${limits.waitlistDays} days, so your place on the waiting list has ended. ` +
      `To join again, ${usesApp ? 'open the app' : call(helpline)}.`,
  },
  fromWaitlist: about(
    (facts) =>
      `is booked from the waiting list: ${facts.size}, ${visit(facts)}, ${facts.charge ?? 'free'}. ` +
      `To cancel, ${facts.usesApp ? 'open the app' : call(facts.helpline)}.`,
  ),
  /** Booked by staff, for a caller. */
  pending: about(
    (facts) =>
      `is booked for you: ${facts.size}, ${visit(facts)}, ${facts.charge ?? 'free'}. If it is not yours, ${call(facts.helpline)}.`,
  ),
  accepted: about(
    (facts) =>
      `is accepted: ${facts.size}, ${visit(facts)}. ` +
      (facts.oldCharge ? `The price by road changed from ${facts.oldCharge}. ` : '') +
      (facts.charge ? `Pay ${facts.charge} in cash, and no more.` : NOTHING_TO_PAY),
  ),
  // It repeats the charge because it can replace an accepted text that never went out.
  dispatched: about(
    ({ driverName, driverPhone, plateNo, charge, deliveryCode }) =>
      `is on its way. ${driverName}, ${driverPhone}, ${plateNo}. ${charge ? `Pay ${charge} in cash.` : NOTHING_TO_PAY}` +
      (deliveryCode ? ` Give code ${deliveryCode} only once the water is in.` : ''),
  ),
  recalled: about(({ charge, reason }) => `is waiting for another tanker. ${sameCost(charge)} Reason: ${reason}`),
  late: about(
    (facts) =>
      `is late, and keeps its place${facts.charge ? ` and its price of ${facts.charge}` : ''}. ${waitOrChange(facts)}`,
  ),
  failed: about(
    (facts) => `could not be delivered: ${failCauses[facts.failCause as FailCause]}. ${waitOrChange(facts)}`,
  ),
  stands: about(({ reason }) => `counts as delivered, by the utility's ruling. Reason: ${reason}`),
  void: about(({ reason }) => `does not count as delivered, by the utility's ruling. Reason: ${reason}`),
  driver: {
    trip: ({ number, address, name, mobile, note, charge, link, hasCode }: TripFacts) =>
      [
        `Trip ${number}: ${address}`,
        `${name}, ${mobile}`,
        note,
        `${charge ? `Collect ${charge}.` : 'This load is free.'} ${hasCode ? 'Ask for the code' : 'Call the hydrant'} once the water is in.`,
        link,
      ]
        .filter(Boolean)
        .join('\n'),
    corrected: ({ number, address, note }: Pick<TripFacts, 'number' | 'address' | 'note'>) =>
      [`Trip ${number} is corrected: ${address}`, note].filter(Boolean).join('\n'),
    hand_in: (cash: CashFacts) => `You handed in ${cash.amount} to ${cash.staffName}. ${balanceOf(cash)}`,
    reversal: (cash: CashFacts) => `${cash.staffName} reversed your hand-in of ${cash.amount}. ${balanceOf(cash)}`,
    recalled: (number: string) => `Trip ${number} is no longer yours. Do not deliver it. Call the hydrant.`,
  },
  delivered: about(({ usesApp, helpline }) =>
    usesApp
      ? `is marked delivered. In the app, confirm it or tap Not received within ${limits.autoCloseHours} hours.`
      : `is marked delivered. If the water has not come, ${call(helpline)}.`,
  ),
  reassigned: about(({ hydrant, charge, reason }) => `has moved to ${hydrant}. ${sameCost(charge)} Reason: ${reason}`),
  postponed: about(
    (facts) => `is now for ${visit(facts)}. ${sameCost(facts.charge)}${facts.reason ? ` Reason: ${facts.reason}` : ''}`,
  ),
  complaint: {
    /** Filed by staff, for a caller. */
    open: (number: string) => `Your complaint is filed as ${number}. The answer will come by text.`,
    reply: (number: string, answer: string) => `Reply to complaint ${number}: "${answer}"`,
    addedForYou: (number: string, { helpline }: WayBack) =>
      `Our staff added your words to complaint ${number}. If you did not ask for this, ${call(helpline)}.`,
    reopenedForYou: (number: string, { helpline }: WayBack) =>
      `Our staff reopened complaint ${number} for you. If you did not ask for this, ${call(helpline)}.`,
    resolved: (number: string, answer: string, { usesApp, helpline }: WayBack) =>
      `Complaint ${number} is resolved: "${usesApp ? excerpt(answer) : answer}" ` +
      (usesApp ? `You can reopen it in the app for ${limits.reopenDays} days.` : `If it is not, ${call(helpline)}.`),
    closed: (number: string, reason: string) => `Complaint ${number} is closed by the utility. Reason: ${reason}`,
  },
  // The rest are named for why the request closed.
  confirmed: about(() => 'is closed. Thank you for confirming.'),
  disputed: about(() => 'is closed as not received. Your complaint has gone to the hydrant.'),
  confirmedForYou: about(
    (facts) => `is closed: our staff confirmed for you that the water came. ${ifNeverCame(facts)}`,
  ),
  auto: about((facts) => `is closed, ${limits.autoCloseHours} hours after delivery. ${ifNeverCame(facts)}`),
  admin: about(({ reason }) => `is closed by the utility. Reason: ${reason}`),
  rejected: about(({ reason }) => `was rejected. Reason: ${reason}`),
  cancelled: about(() => `is cancelled. ${NOTHING_TO_PAY}`),
  cancelledForYou: about(
    ({ helpline }) => `is cancelled for you by our staff. If you did not ask for this, ${call(helpline)}.`,
  ),
});
