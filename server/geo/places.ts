import { asciiDigits } from '../../domain/numbers';
import type { Place } from '../../domain/schemas/city';

const MOST_RESULTS = 8;

/** Arabic keyboards type these three letters with other code points than Urdu ones do. */
const urduLetters: Record<string, string> = { '\u064a': '\u06cc', '\u0643': '\u06a9', '\u0647': '\u06c1' };

function wordsOf(text: string): string[] {
  const plain = asciiDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[\u064a\u0643\u0647]/g, (letter) => urduLetters[letter] ?? letter);
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Finds places that hold every word typed, whatever the case, spacing or punctuation. Those that start so come first. */
export function placeFinder(places: Place[]): (query: string) => Place[] {
  const index = places.map((place) => ({ place, key: wordsOf(place.text).join('') }));
  return (query) => {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    const start = words.join('');
    return index
      .filter(({ key }) => words.every((word) => key.includes(word)))
      .sort((a, b) => Number(b.key.startsWith(start)) - Number(a.key.startsWith(start)))
      .slice(0, MOST_RESULTS)
      .map(({ place }) => place);
  };
}
