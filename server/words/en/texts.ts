// Keep these in the GSM-7 alphabet: one curly quote or long dash cuts a part from 160 characters to 70.
import type { Slot } from '../../../domain/booking';
import { limits } from '../../../domain/limits';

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
  charge: string;
  /** Where this change altered it. */
  oldCharge?: string;
  reason: string | null;
  driverName: string | null;
  driverPhone: string | null;
  plateNo: string | null;
}

const dayFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

const visit = ({ date, slot }: RequestFacts): string => `${dayFormat.format(new Date(date)).replace(',', '')}, ${slot}`;

/** As much of an answer as leaves its text in one part. */
function excerpt(words: string): string {
  const letters = Array.from(words.replace(/\s+/g, ' '));
  return letters.length > 75 ? `${letters.slice(0, 72).join('').trimEnd()}...` : letters.join('');
}

const call = (helpline: string | null): string => `call ${helpline ?? 'your hydrant'}`;

const about =
  (news: (facts: RequestFacts) => string) =>
  (facts: RequestFacts): string =>
    `Tanker request ${facts.number} ${news(facts)}`;

export const texts = {
  code: (code: string) =>
    `${code} is your Water Tanker code. It works for ${limits.codeMinutes} minutes. Do not share it, even with a driver.`,
  account: {
    registered: (number: string, helpline: string | null) =>
      `You are registered for water tankers, with consumer number ${number}. If you did not ask for this, ${call(helpline)}.`,
    movedAway: (number: string, helpline: string | null) =>
      `Water tanker account ${number} has moved to another mobile. If you did not ask for this, ${call(helpline)}.`,
    movedHere: (number: string, helpline: string | null) =>
      `Water tanker account ${number} now uses this mobile. If it is not yours, ${call(helpline)}.`,
  },
  /** Booked by staff, for a caller. */
  pending: about(
    (facts) =>
      `is booked for you: ${facts.size}, ${visit(facts)}, ${facts.charge}. If it is not yours, ${call(facts.helpline)}.`,
  ),
  accepted: about(
    (facts) =>
      `is accepted: ${facts.size}, ${visit(facts)}. ` +
      (facts.oldCharge ? `The price by road changed from ${facts.oldCharge}. ` : '') +
      `Pay ${facts.charge} in cash, and no more.`,
  ),
  // It repeats the charge because it can replace an accepted text that never went out.
  dispatched: about(
    ({ driverName, driverPhone, plateNo, charge }) =>
      `is on its way. Driver ${driverName}, ${driverPhone}, tanker ${plateNo}. Pay ${charge} in cash.`,
  ),
  delivered: about(({ usesApp, helpline }) =>
    usesApp
      ? `is marked delivered. In the app, confirm it or tap Not received within ${limits.autoCloseHours} hours.`
      : `is marked delivered. If the water has not come, ${call(helpline)}.`,
  ),
  reassigned: about(
    ({ hydrant, charge, reason }) => `has moved to ${hydrant}. It still costs ${charge}. Reason: ${reason}`,
  ),
  postponed: about(
    (facts) =>
      `is now for ${visit(facts)}. It still costs ${facts.charge}.${facts.reason ? ` Reason: ${facts.reason}` : ''}`,
  ),
  complaint: {
    /** Filed by staff, for a caller. */
    open: (number: string) => `Your complaint is filed as ${number}. The answer will come by text.`,
    resolved: (number: string, answer: string, { usesApp, helpline }: WayBack) =>
      `Complaint ${number} is resolved: "${excerpt(answer)}" ` +
      (usesApp ? `You can reopen it in the app for ${limits.reopenDays} days.` : `If it is not, ${call(helpline)}.`),
    closed: (number: string, reason: string) => `Complaint ${number} is closed by the utility. Reason: ${reason}`,
  },
  // The rest are named for why the request closed.
  confirmed: about(() => 'is closed. Thank you for confirming.'),
  disputed: about(() => 'is closed as not received. Your complaint has gone to the hydrant.'),
  auto: about(
    ({ usesApp, helpline }) =>
      `is closed, ${limits.autoCloseHours} hours after delivery. If it never came, ` +
      (usesApp ? `tap Not received in the app within ${limits.disputeDays} days.` : `${call(helpline)}.`),
  ),
  admin: about(({ reason }) => `is closed by the utility. Reason: ${reason}`),
  rejected: about(({ reason }) => `was rejected. Reason: ${reason}`),
  cancelled: about(() => 'is cancelled. There is nothing to pay.'),
};
