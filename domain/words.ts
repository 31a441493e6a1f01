export const languages = ['en', 'ur'] as const;
export type Language = (typeof languages)[number];

/** What the field rules say, in English. Another language is another object of this type. */
export const fieldWords = {
  nouns: {
    name: 'name',
    label: 'label',
    address: 'address',
    note: 'note',
    reason: 'reason',
    notice: 'notice',
    complaint: 'complaint',
    reply: 'reply',
    place: 'place to look for',
    mobile: 'mobile number',
    plate: 'number plate',
    consumerNo: 'consumer number',
    hydrantCode: 'code',
    currency: 'currency',
    helpline: 'helpline',
    timeZone: 'time zone',
  },
  missing: (noun: string) => `Enter the ${noun}.`,
  tooShort: (least: number) => `Write at least ${least} characters.`,
  tooLong: (noun: string, length: number, most: number) =>
    `The ${noun} has ${length} characters. The most allowed is ${most}.`,
  code: (digits: number) => `Enter the ${digits} digits from the text.`,
  deliveryCode: (digits: number) => `Enter the ${digits} digits that the consumer gives.`,
  totp: 'Enter the 6 digits from your authenticator app.',
  whole: 'Enter a whole number, such as 1300.',
  decimal: 'Enter a number, such as 12.5.',
  date: 'Write the date year first, such as 2027-01-31.',
};

export type FieldWords = typeof fieldWords;

/** What is wrong with a value: a key of the catalogue with its values, still to be put into a language. */
export type FieldProblem = (words: FieldWords) => string;
