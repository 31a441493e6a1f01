import MiniSearch from 'minisearch';
import type { Place } from '../../../domain/schemas/city';
import { plainSpelling } from '../lookup/spelling';

const MOST_RESULTS = 8;

/** A lone letter, as in Gulshan-e-Iqbal, would match half the city. */
const wordsOf = (text: string): string[] => plainSpelling(text).match(/\p{L}{2,}|\p{N}+/gu) ?? [];

const isWord = (term: string): boolean => !/\d/.test(term);

function indexOf(places: Place[]): MiniSearch {
  const index = new MiniSearch({
    fields: ['text', 'joined'],
    tokenize: wordsOf,
    // Block 13 is not another spelling of Block 12.
    searchOptions: { prefix: isWord, fuzzy: (term) => isWord(term) && 0.3, boost: { joined: 0.5 } },
  });
  index.addAll(places.map(({ text }, id) => ({ id, text, joined: text.replace(/[^\p{L}]/gu, '') })));
  return index;
}

/** Two results that read the same cannot be told apart, as with a zone that is named after a place. The first stays. */
function withoutNamesakes(places: Place[]): Place[] {
  const byName = new Map<string, Place>();
  for (const place of places) {
    const name = place.text.toLowerCase();
    if (!byName.has(name)) byName.set(name, place);
  }
  return [...byName.values()];
}

/** Finds the places nearest to what was typed, forgiving an extra word or another spelling. */
export function placeFinder(all: Place[], cityName: string): (query: string) => Place[] {
  const places = withoutNamesakes(all);
  let index: MiniSearch | undefined;
  const cityWords = new Set(wordsOf(cityName));
  return (query) => {
    const words = wordsOf(query);
    // People add the city's name to any place, so it counts only where it is all that they typed.
    const telling = words.filter((word) => !cityWords.has(word));
    return (index ??= indexOf(places))
      .search((telling.length > 0 ? telling : words).join(' '))
      .slice(0, MOST_RESULTS)
      .map(({ id }) => places[id as number] as Place);
  };
}
