/** A push shows on a locked screen, so it names the record and its news, and quotes nothing that anyone typed. */
export const pushes = {
  request: (number: string) => `Request ${number}`,
  ofRequest: {
    pending: 'The hydrant has booked it for you.',
    accepted: 'The hydrant has accepted it. See the day and the price.',
    dispatched: 'Your tanker is on its way.',
    delivered: 'It is marked delivered. Did the water arrive?',
    reassigned: 'It has moved to another hydrant, at the same price.',
    postponed: 'It has moved to another day or time.',
    confirmed: 'It is closed. Thank you for confirming.',
    disputed: 'It is closed as not received, and your complaint is with the hydrant.',
    auto: 'It has closed by itself. If the water never came, you can still say so.',
    admin: 'The utility has closed it. See why.',
    rejected: 'The hydrant has rejected it. See why.',
    cancelled: 'It is cancelled.',
  },
  complaint: (number: string) => `Complaint ${number}`,
  ofComplaint: {
    filed: 'A new complaint is waiting.',
    filedForYou: 'The hydrant has filed it for you.',
    addedTo: 'The consumer has replied.',
    open: 'It is open again.',
    answered: 'The hydrant has replied.',
    moved: 'It has moved to another hydrant.',
    resolved: 'It is resolved. See the answer.',
    closed: 'The utility has closed it. See why.',
  },
};
