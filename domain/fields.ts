import { limits } from './limits';
import { asciiDigits, compactNumber } from './numbers';

/** One typed field's rules. The app's forms and the server's schemas both run them. */
export interface FieldRule {
  clean(typed: string): string;
  /** What is wrong with a cleaned value, in words fit to show. */
  problem(value: string): string | undefined;
}

// Joiners (U+200C, U+200D) stay: Urdu spelling and emoji need them.
// eslint-disable-next-line no-control-regex
const invisible = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const surrogates = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

function cleanParagraph(typed: string): string {
  const text = typed
    .replace(invisible, '')
    .replace(surrogates, (units) => (units.length === 2 ? units : '\ufffd'))
    .replace(/\r\n?/g, '\n')
    .trim();
  return /^[\s\u200c-\u200d]*$/.test(text) ? '' : text;
}

export function cleanLine(typed: string): string {
  return cleanParagraph(typed).replace(/\s+/g, ' ');
}

function text(noun: string, min: number, max: number, clean = cleanLine): FieldRule & { max: number } {
  return {
    max,
    clean,
    problem(value) {
      // Counted in code points, so that an emoji counts once.
      const { length } = Array.from(value);
      if (length > max) return `The ${noun} has ${length} characters. The most allowed is ${max}.`;
      if (length >= min) return undefined;
      return min === 1 ? `Enter the ${noun}.` : `Write at least ${min} characters.`;
    },
  };
}

export const fields = {
  name: text('name', 1, 80),
  label: text('label', 1, 40),
  address: text('address', 1, 300, cleanParagraph),
  note: text('note', 0, 200, cleanParagraph),
  reason: text('reason', 1, 200),
  complaint: text('complaint', 10, 500, cleanParagraph),
  reply: text('reply', 1, 500, cleanParagraph),
  /** Long enough for a pasted map link. */
  placeSearch: text('place to look for', 1, 1000),
  /** Whether it is a mobile of the city's country is for the server to say. */
  mobile: text('mobile number', 1, 40),
  plateNo: text('number plate', 1, 20, (typed) => asciiDigits(cleanLine(typed)).toUpperCase()),
  existingConsumerNo: text('consumer number', 0, 40, (typed) => compactNumber(cleanLine(typed)).toUpperCase()),
  code: {
    /** People paste the whole text. */
    clean(typed: string) {
      const codes = (asciiDigits(typed).match(/\d+/g) ?? []).filter(({ length }) => length === limits.codeDigits);
      return new Set(codes).size === 1 ? (codes[0] as string) : compactNumber(typed);
    },
    problem: (value: string) =>
      /^\d+$/.test(value) && value.length === limits.codeDigits
        ? undefined
        : `Enter the ${limits.codeDigits} digits from the text.`,
  },
} satisfies Record<string, FieldRule>;
