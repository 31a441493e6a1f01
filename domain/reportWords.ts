// The headings of the reports, which a screen and its CSV share. Staff read them in English.
export const groupTitles = {
  day: 'Day',
  hydrant: 'Hydrant',
  driver: 'Driver',
  clerk: 'Clerk',
  tanker: 'Tanker',
  owner: 'Owner',
  class: 'Class',
  consumer: 'Consumer',
};

/** In the order of a CSV's columns, where a new one goes last. */
export const figureTitles = (currency: string) => ({
  booked: 'Booked',
  rejected: 'Rejected',
  delivered: 'Delivered',
  proven: 'Proved by code',
  disputed: 'Disputed',
  medianHours: 'Median hours to deliver',
  cashDue: `Cash due (${currency})`,
  adjusted: `Of it, adjusted (${currency})`,
  inDispute: `In dispute (${currency})`,
  unproven: 'Unproved',
  failed: 'Failed',
  volume: 'Volume',
  flags: 'Flags',
  samePin: 'Others at this pin',
  waiting: 'Waiting now',
  longestWaitHours: 'Longest wait (hours)',
});

export const cashTitles = {
  opening: 'Opening',
  charged: 'Charged',
  adjusted: 'Adjusted',
  handedIn: 'Handed in',
  balance: 'Balance',
};
