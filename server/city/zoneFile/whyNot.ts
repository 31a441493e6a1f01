import MiniSearch from 'minisearch';
import { zoneKey } from '../zoneText';

const MOST_NAMES = 5;

function nearestNames(names: string[], wanted: string): string[] {
  // Two letters typed the wrong way round are two edits, but Ward 13 is not another spelling of Ward 12.
  const fuzzy = (term: string) => /^\D{4}/.test(term) && 2;
  const index = new MiniSearch({ fields: ['name'], searchOptions: { prefix: true, fuzzy } });
  index.addAll(names.map((name) => ({ id: name, name: zoneKey(name) })));
  return index.search(zoneKey(wanted)).map(({ id }) => id as string);
}

/** Words what a file does hold, for the message about a zone that it lacks. It keeps only the names in memory. */
export function whyNotIn(names: string[], labels: Set<string>): (name: string) => string {
  return (name) => {
    if (labels.has(zoneKey(name))) return 'The file has that name, but it is not a polygon.';
    if (names.length === 0) return 'The file has no zones.';
    const nearest = nearestNames(names, name).slice(0, MOST_NAMES);
    if (nearest.length > 0) return `The nearest in the file: ${nearest.join(', ')}.`;
    return `The file has: ${names.slice(0, MOST_NAMES).join(', ')}${names.length > MOST_NAMES ? ' and more' : ''}.`;
  };
}
