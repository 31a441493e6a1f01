import type { Link } from '../../../../domain/schemas/account';

/** For staff and admins. */
export const consumers = {
  consumers: {
    title: 'Consumer',
    deleted: 'Deleted account',
    erased: 'The account was deleted, and its words with it.',
    billNo: 'Bill number',
    links: { none: 'Refused', claimed: 'Not verified', verified: 'Verified' } satisfies Record<Link, string>,
    open: 'Open their record',
    noApp: 'Has never signed in, so hears only by text.',
    noneServed: 'This hydrant serves none of their addresses. Add one, or pass the call to the desk that serves them.',
    noneYet: 'None.',
  },
  callers: {
    title: 'Book for a caller',
    search: 'Mobile, consumer number or bill number',
    start: 'Who is calling?',
    startBody: 'Type their whole mobile, their consumer number or the number on their bill.',
    nobody: 'Nobody found',
    nobodyBody: 'Check that the number is whole. If it is, register them.',
    onRegister: 'On the billing register, with no account yet',
    register: 'Register caller',
    mobile: "Caller's mobile",
    mobileHint: 'Their consumer number and news of their requests are texted to it.',
    name: "Caller's name",
    billNo: 'Bill number (optional)',
    pin: {
      needed: "Search for the caller's area, or tap the map to place the pin at their gate.",
      placed: 'Pin placed. To move it to their gate, tap the map or drag it.',
    },
    for: (name: string, mobile: string) => `For ${name}, ${mobile}`,
    book: 'Book a tanker',
    isOpen: (number: string) => `${number} is still open. They can book again once it is closed.`,
    isOpenElsewhere: (number: string) => `${number} is open at another hydrant. They can book again once it is closed.`,
    anyway: {
      title: 'Book on a full day?',
      body: "This goes past the hydrant's capacity for that day, and is put on record under your name.",
      confirm: 'Book anyway',
    },
    filedBy: (clerk: string) => `Filed for the caller by ${clerk}`,
  },
  claims: {
    title: 'Claims',
    counted: (count: string) => `Claims (${count})`,
    one: 'Claim',
    review: 'Review their claim',
    none: 'No claims waiting',
    noneBody: 'A bill number that the mobile does not prove waits here to be checked.',
    of: (number: string) => `Bill number ${number}`,
    sides: { typed: 'Consumer gave', register: 'Register says' },
    fields: { name: 'Name', mobile: 'Mobile', address: 'Address' },
    same: 'Same',
    differs: 'Differs',
    missing: 'Not known',
    noRow: 'The register has no such number, so this claim cannot be approved.',
    taken:
      'Another consumer is linked to this number, so this claim cannot be approved. An administrator can unlink them.',
    settled: 'This claim is no longer waiting here.',
    approve: {
      title: 'Approve this claim?',
      body: (name: string, number: string) => `${name} is linked to bill ${number}. Only an administrator can undo it.`,
      confirm: 'Approve',
    },
    refuse: {
      title: 'Refuse this claim?',
      body: (name: string, number: string) =>
        `${name} is not linked to bill ${number}. They can correct it, and can still book.`,
      confirm: 'Refuse',
    },
  },
};
