import { limits } from '../../../../domain/limits';

/** What a resident reads when water is short. */
export const shares = {
  entitlement: {
    rationed: (day: string) => `Water is rationed. The next tanker can be booked for ${day} or later.`,
    suspended: 'Booking is suspended for this account.',
    suspendedUntil: (day: string) => `Booking is suspended for this account until the end of ${day}.`,
    carriedOver: 'That carries over from a deleted account.',
  },
  waitlist: {
    title: 'On the waiting list',
    noDays: 'No day is open.',
    how: `When a place comes free, it is booked at this price for whoever has waited longest. A text gives the day, and the request can be cancelled. The wait is ${limits.waitlistDays} days at most.`,
    join: 'Join the waiting list',
    already: 'You are already on the waiting list.',
    view: 'View the place on the list',
    place: (ahead: number) => (ahead === 0 ? 'First on the list' : `Number ${ahead + 1} on the list`),
    next: 'It is booked as soon as a place comes free, and a text gives the day.',
    lapses: (moment: string) => `If none comes free, the wait ends on ${moment}.`,
    leave: 'Leave the waiting list',
    leaveTitle: 'Leave the waiting list?',
    leaveBody: 'No tanker will be booked. Joining again starts at the end of the list.',
    stay: 'Keep the place',
    justBooked: 'A tanker has just been booked',
    viewRequest: 'View the request',
  },
};
