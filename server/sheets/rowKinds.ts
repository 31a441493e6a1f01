// Tells a table's records from its titles, totals and footers. A row that could be either is for a person to settle.
import { asciiDigits } from '../../domain/numbers';
import { isFilled } from './sheet';

export type RowKind = 'record' | 'passedOver' | 'unclear';

const anyWord = (words: string): RegExp => new RegExp(`(?<![\\p{L}\\p{N}])(${words})(?![\\p{L}\\p{N}])`, 'iu');

const TOTAL_WORD = anyWord('(grand|sub)?totals?|کل|میزان|ٹوٹل');
/** "Total" and "Grand total: 1,204", but not a customer called Total Parco. */
const TOTAL_ALONE = /^((grand |g\. ?|sub[- ]?)?totals?( (rows|records|consumers|count))?|کل|میزان|ٹوٹل)[\s:=,\d]*$/i;
/** What stands before a report's date or page number. */
const STAMP = /^((printed|generated|prepared|exported|as)( on| at| of)?|(report |print )?dated?|page( no\.?)?)[\s:]*$/i;
const REPORT_WORD = anyWord(
  'page|printed|prepared|generated|checked|signature|dated?|note|source|report|summary|count|sum|rows?|records?|صفحہ',
);
/** They start a section's heading or the rest of an address. But a housing society numbers its consumers by them. */
const PLACE_WORD = anyWord(
  'ward|zone|block|sector|phase|area|town|district|division|street|road|house|flat|plot|وارڈ|زون|بلاک',
);

export const hasDigit = (text: string): boolean => /\p{Nd}/u.test(text);
/** A phone or consumer number. */
const hasLongNumber = (text: string): boolean => /\p{Nd}{7}/u.test(text);
const isLabel = (text: string): boolean => REPORT_WORD.test(text) && (text.includes(' ') || !hasDigit(text));
const isPlace = (text: string): boolean => text.includes(' ') && PLACE_WORD.test(text);
export const hasWord = (text: string): boolean => /\p{L}{4}\s|\s\p{L}{4}/u.test(text);

/** Whether a table's first keys all have words in them, as "Plot 12" and "Tanker 3" do. */
export const areWorded = (keys: string[]): boolean =>
  keys.filter((key) => hasDigit(key) && !isLabel(key)).every((key) => isPlace(key) || hasWord(key));

const isProse = (text: string): boolean => !hasLongNumber(text) && (!hasDigit(text) || /^\P{Nd}+\s/u.test(text));

/** Forms number their columns under the header, and printed reports rule them off. */
const isDecoration = (filled: string[]): boolean =>
  filled.every((cell) => /^[-=_*+|\s]+$/.test(cell)) ||
  (filled.length > 1 && filled.every((cell, at) => cell.replace(/[()\s]/g, '') === String(at + 1)));

/** A row by the part that each of its cells has in the table. */
export interface RowParts {
  cells: string[];
  /** In the column that no two rows share. */
  key: string;
  /** In the other required columns. */
  required: string[];
  optional: string[];
  /** It is a line of text with fewer cells than the header. */
  isShort: boolean;
  hasWordedKeys: boolean;
}

/** `rowsBefore` is the most that a count of the rows above could be. */
export function kindInTable(parts: RowParts, rowsBefore: number): RowKind {
  const { cells, key, required, optional, isShort, hasWordedKeys } = parts;
  const filled = cells.filter(isFilled).map((cell) => cell.trim());
  const [first = ''] = filled;
  const hasDetails = optional.some(isFilled);
  if (isDecoration(filled) || TOTAL_WORD.test(key) || (filled.length === 2 && STAMP.test(first))) return 'passedOver';

  const isName = required.includes(first);
  if (isName ? TOTAL_ALONE.test(first) : !optional.includes(first) && TOTAL_WORD.test(first)) {
    if (!hasDigit(key)) return 'passedOver';
    if (isName ? hasDetails : optional.some(hasLongNumber)) return 'record';
    const count = asciiDigits(key);
    return /^[1-9]\d*$/.test(count) && Number(count) <= rowsBefore ? 'passedOver' : 'unclear';
  }
  if (isLabel(key)) return hasDetails || filled.some(hasLongNumber) ? 'unclear' : 'passedOver';
  if (isPlace(key) && !hasWordedKeys) return filled.length > 1 || hasLongNumber(key) ? 'unclear' : 'passedOver';
  if (hasWord(key) && hasDigit(key) && !hasWordedKeys && filled.length > 1 && (isShort || !hasDetails))
    return 'unclear';
  if (filled.length > 1 || optional.includes(first)) return 'record';
  // A name or a number by itself is a record that lacks the rest.
  if (isName) return (isLabel(first) || isPlace(first)) && isProse(first) ? 'passedOver' : 'record';
  const isSentence = isProse(first) && (!hasDigit(first) || first.split(' ').length > 2);
  return first !== key || isSentence ? 'passedOver' : 'record';
}

/** Whether a row of a sheet that has no header is no more than a title, a note or a total. */
export function isRemark(cells: string[]): boolean {
  const filled = cells.filter(isFilled);
  const [first = ''] = filled;
  if (!filled.some(hasDigit)) return true;
  if (filled.length === 1) return isProse(first);
  return filled.length === 2 && !filled.some(hasLongNumber) && (TOTAL_WORD.test(first) || isLabel(first));
}
