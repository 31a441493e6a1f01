// What spreadsheets and exports do to a cell's text.
import type { Phrase } from '../words';
import type { Column } from './columns';
import { NO_RESULT } from './sheet';

/** How databases write an empty value. */
const NULL = /^(NULL|null|\(null\)|\\N)$/;

/** Undoes the guards against formulas and lost zeros, and the quotes of a cell that follows ", ". */
export function plainText(cell: string, { isCode }: Column): string {
  const text = cell.replace(/^(?:\s+|=)"([^"]*)"\s*$|^'(?=[=+\-@\t\r])/, '$1').trim();
  if (NULL.test(text)) return '';
  if (!isCode) return text;
  const bare = text.replace(/^'(?=\d)/, '').replace(/^(\+?[\d,]+)[.,]00?$/, '$1');
  return /^\d{1,3}(,\d{2,3})*,\d{3}$/.test(bare) ? bare.replaceAll(',', '') : bare;
}

/** What people type where there is nothing to say. */
export const meansNone = (text: string): boolean =>
  /^([0\s.\p{Pd}]*|n[/.]?a\.?|nil|null|none|no( (mobile|phone|number|driver))?|not available|unknown|vacant)$/iu.test(
    text,
  );

const ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|#+)$/;
const DITTO = /^(["“”〃]|''|,,|-+ ?do ?-+|ditto|same as above|ایضاً?)$/i;
/** Letters that an encoding could not hold. One question mark after a word may be a real one. */
const LOST_LETTERS = /\ufffd|\?\?|\?\p{L}|\p{Script=Arabic}\?|^[^\p{L}]*\?[^\p{L}]*$/u;
const ROUNDED = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const DAY = '(0?[1-9]|[12]\\d|3[01])';
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const TIME = '[ T]\\d+:.*';
const NAMED_DATE = new RegExp(`^(${DAY}-${MONTH}(-\\d+)?|${MONTH}-\\d\\d)(${TIME})?$`, 'i');
/** A bare 2019-11-03 is left out: numbers are written so, and a spreadsheet writes the dates that it makes otherwise. */
const OTHER_DATE = new RegExp(
  `^(\\d{4}-\\d\\d-\\d\\d${TIME}|(${DAY}/${DAY}/|${DAY} ${MONTH}[a-z]*,? )(19|20)\\d\\d(${TIME})?)$`,
  'i',
);

/** Why a cell cannot be what was meant. */
export function cellFault(text: string, { title, isRequired, isCode }: Column): Phrase | undefined {
  if (text === '') return isRequired ? (say) => say.imports.row.empty(title) : undefined;
  if (text === NO_RESULT) return (say) => say.imports.row.noResult(title);
  if (ERROR.test(text)) return (say) => say.imports.row.errorCell(title, text);
  if (DITTO.test(text)) return (say) => say.imports.row.ditto(title);
  if (/[?\ufffd]/.test(text) && LOST_LETTERS.test(text)) return (say) => say.imports.row.lostLetters(title);
  if (isCode && ROUNDED.test(text)) return (say) => say.imports.row.rounded(title, text);
  if (NAMED_DATE.test(text) || (isCode && OTHER_DATE.test(text))) return (say) => say.imports.row.date(title, text);
}
