const parts = (count: number): string => `${count} billed ${count === 1 ? 'part' : 'parts'}`;

/** What only staff read in the forms that they share with residents. */
export const forCallers = {
  alreadyWaiting: 'They are already on the waiting list.',
  joinInstead: 'Join the waiting list instead',
  urgent: 'Urgent: first in line',
  urgentHint: "It stays in the request's history, which the consumer can read.",
  urgentNeedsDay: 'Choose a day. The waiting list takes no urgent request.',
  anyway: {
    full: {
      title: 'Book on a full day?',
      body: "This goes past the hydrant's capacity for that day, and is put on record under your name.",
      confirm: 'Book anyway',
    },
    too_soon: {
      title: 'Book sooner than their ration allows?',
      body: "This goes past their ration, and the hydrant's capacity if that day is full. It is put on record under your name.",
      confirm: 'Book anyway',
    },
  },
  words: { label: 'Whose words?', ours: 'Our answer', callers: "The caller's words" },
  addWords: "Add the caller's words",
  reopen: 'Reopen for the caller',
  billed: (reply: number, resolve = reply) =>
    `They have no app, so this is texted whole: ${parts(reply)}${resolve === reply ? '' : `, or ${resolve} if it resolves the complaint`}.`,
};
