// What a search forgives: another keyboard's letters and digits, capitals, vowel marks, spaces and punctuation.
import { sql, type Expression, type RawBuilder } from 'kysely';
import { asciiDigits } from '../../../domain/numbers';
import { hasUrdu } from '../../../domain/textOrder';

/** Arabic keyboards type these letters with other code points than Urdu ones do. */
const urduLetters: Record<string, string> = {
  '\u064a': '\u06cc',
  '\u0649': '\u06cc',
  '\u0643': '\u06a9',
  '\u0647': '\u06c1',
};
const separators = [..." \n-\u2013'\u2018\u2019.,\u060c/#"];

/** One spelling for all the ways of typing the same letters and digits. */
export function plainSpelling(text: string): string {
  return asciiDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[\u064a\u0649\u0643\u0647]/g, (letter) => urduLetters[letter] ?? letter);
}

/** What a search compares, in which B-12, b 12 and B12 are the same. */
export const searchKeyOf = (text: string): string =>
  [...plainSpelling(text)].filter((character) => !separators.includes(character)).join('');

const range = (first: number, last: number): string[] =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index));

/** What stored text may hold in another spelling than the plain one. */
const variants = [
  ...separators,
  ...range(0x0660, 0x0669), // Arabic digits
  ...range(0x06f0, 0x06f9), // Urdu digits
  ...range(0x0966, 0x096f), // Devanagari digits
  ...range(0x09e6, 0x09ef), // Bengali digits
];
/** The non-joiner, and the letters and vowel marks. Each costs a pass over the text, so only an Urdu search has them. */
const urduVariants = ['\u200c', ...range(0x0621, 0x0652), ...range(0x0670, 0x06d3)];

/**
 * Stored text as its search key, as far as that bears on what was typed. Neither engine can run `searchKeyOf`, so it is
 * asked what becomes of each character, and the database replaces them.
 */
export function asSearchKey(stored: Expression<unknown>, typed: string): RawBuilder<string> {
  const wanted = searchKeyOf(typed);
  // The engines' `lower` is sure only of A to Z.
  const typedVariants = [...typed, ...typed.toLowerCase(), ...typed.toUpperCase()].filter((one) => one > 'z');
  let key = sql<string>`lower(${stored})`;
  for (const variant of new Set([...variants, ...(hasUrdu(typed) ? urduVariants : []), ...typedVariants])) {
    const plain = searchKeyOf(variant);
    if (plain !== variant && wanted.includes(plain)) key = sql`replace(${key}, ${variant}, ${plain})`;
  }
  return key;
}
