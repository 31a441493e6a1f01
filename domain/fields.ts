import { limits } from './limits';
import { asciiDigits, compactNumber } from './numbers';
import { readDate, readDegrees, readKm, readWhole } from './reading';
import type { FieldProblem, FieldWords } from './words';

/** One typed field's rules. The app's forms and the server's schemas both run them. */
export interface FieldRule {
  clean(typed: string): string;
  /** What is wrong with a cleaned value. */
  problem(value: string): FieldProblem | undefined;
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

function text(
  noun: keyof FieldWords['nouns'],
  min: number,
  max: number,
  clean = cleanLine,
): FieldRule & { max: number } {
  return {
    max,
    clean,
    problem(value) {
      // Counted in code points, so that an emoji counts once.
      const { length } = Array.from(value);
      if (length > max) return (words) => words.tooLong(words.nouns[noun], length, max);
      if (length >= min) return undefined;
      return (words) => (min === 1 ? words.missing(words.nouns[noun]) : words.tooShort(min));
    },
  };
}

/** A number or date, cleaned into its one plain spelling. */
function spelled(read: (text: string) => number | string | undefined, problem: FieldProblem): FieldRule {
  return {
    clean: (typed) => String(read(cleanLine(typed)) ?? cleanLine(typed)),
    problem: (value) => (read(value) === undefined ? problem : undefined),
  };
}

function digits(count: number, problem: FieldProblem): FieldRule {
  return {
    /** People paste the whole text. */
    clean(typed) {
      const codes = (asciiDigits(typed).match(/\d+/g) ?? []).filter(({ length }) => length === count);
      return new Set(codes).size === 1 ? (codes[0] as string) : compactNumber(typed);
    },
    problem: (value) => (/^\d+$/.test(value) && value.length === count ? undefined : problem),
  };
}

const cleanNumber = (typed: string): string => compactNumber(cleanLine(typed)).toUpperCase();

const shortCode = text('hydrantCode', 1, 40, (typed) => cleanLine(typed).toLowerCase());

const helplineText = text('helpline', 0, 40, (typed) => asciiDigits(cleanLine(typed)));

/** Residents dial it, so it needs a number. Only admins set it, and they are told in English. */
const helpline: FieldRule = {
  clean: helplineText.clean,
  problem: (value) =>
    value === '' || /(\d\D*){2}/.test(value)
      ? helplineText.problem(value)
      : () => 'Enter a phone number, such as 1334.',
};

export const fields = {
  name: text('name', 1, 80),
  label: text('label', 1, 40),
  address: text('address', 1, 300, cleanParagraph),
  note: text('note', 0, 200, cleanParagraph),
  reason: text('reason', 1, 200),
  complaint: text('complaint', 10, 500, cleanParagraph),
  reply: text('reply', 1, 500, cleanParagraph),
  /** Long enough for a pasted map link. */
  placeSearch: text('place', 1, 1000),
  /** Whether it is a mobile of the city's country is for the server to say. */
  mobile: text('mobile', 1, 40),
  plateNo: text('plate', 1, 20, (typed) => asciiDigits(cleanLine(typed)).toUpperCase()),
  consumerNo: text('consumerNo', 1, 40, cleanNumber),
  existingConsumerNo: text('consumerNo', 0, 40, cleanNumber),
  code: digits(limits.codeDigits, (words) => words.code(limits.codeDigits)),
  deliveryCode: digits(limits.deliveryCodeDigits, (words) => words.deliveryCode(limits.deliveryCodeDigits)),
  totp: digits(6, (words) => words.totp),
  notice: text('notice', 1, 200),
  hydrantCode: shortCode,
  classCode: shortCode,
  currency: text('currency', 1, 8),
  trackerId: text('hydrantCode', 0, 80, (typed) => asciiDigits(cleanLine(typed))),
  owner: text('name', 0, 80),
  utility: text('name', 0, 80),
  helpline,
  timeZone: text('timeZone', 1, 80),
  whole: spelled(readWhole, (words) => words.whole),
  km: spelled(readKm, (words) => words.decimal),
  degrees: spelled(readDegrees, (words) => words.decimal),
  date: spelled(readDate, (words) => words.date),
} satisfies Record<string, FieldRule>;
