// For staff, who are spoken to in English.
export const textErased = (number: string, days: number): string =>
  `The last text of ${number} is over ${days} days old, so its words are erased. Call the consumer instead.`;
