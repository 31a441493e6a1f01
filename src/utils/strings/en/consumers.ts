import type { Link, TextFault } from '../../../../domain/schemas/account';

/** For staff and admins, in the parts that they share with residents. */
export const consumers = {
  consumers: {
    title: 'Consumer',
    deleted: 'Deleted account',
    erased: 'The account was deleted, and its words with it.',
    billNo: 'Bill number',
    call: 'Call consumer',
    unreached: 'Not reached',
    reason: 'Reason',
    reasonHint: 'The consumer gets this by text.',
    complaintMoves: { reassign: 'Reassign', close: 'Close' },
    links: { none: 'Refused', claimed: 'Not verified', verified: 'Verified' } satisfies Record<Link, string>,
    open: 'Open their record',
    noneServed: 'This hydrant serves none of their addresses. Add one, or pass the call to the desk that serves them.',
  },
  callers: {
    pin: {
      needed: "Search for the caller's area, or tap the map to place the pin at their gate.",
      placed: 'Pin placed. To move it to their gate, tap the map or drag it.',
    },
    for: (name: string, mobile: string) => `For ${name}, ${mobile}`,
    isOpen: (number: string) => `${number} is still open. They can book again once it is closed.`,
    isOpenElsewhere: (number: string) => `${number} is open at another hydrant. They can book again once it is closed.`,
    takeOff: { title: 'Take them off the waiting list?', confirm: 'Take off the list' },
    takenBy: (clerk: string) => `Taken down by ${clerk}`,
    filedBy: (clerk: string) => `Filed for the caller by ${clerk}`,
  },
  textTrouble: {
    title: (cause: string) => `Texts are failing: ${cause}`,
    body: (since: string, advice: string) => `Since ${since}. Sign-in codes fail too. ${advice}`,
    call: 'Call consumers marked Not reached.',
    causes: {
      credit: { name: 'no credit', remedy: 'Top up with the provider.' },
      sender: { name: 'sender not registered', remedy: 'Register the sender name with the provider.' },
      key: { name: 'API key refused', remedy: 'Give the service a working key.' },
      busy: { name: 'provider is busy', remedy: "If it lasts, have the provider's rate limit raised." },
      unreachable: { name: 'no answer from provider', remedy: "Check the service's connection to it." },
      provider: { name: 'provider fault', remedy: "The service's log has the details." },
    } satisfies Record<TextFault, { name: string; remedy: string }>,
  },
  panel: { back: 'Back', closePanel: 'Close panel', done: 'Done' },
};
