// What spreadsheets and exports do to a cell's text.
import type { Phrase } from '../words';
import type { Column } from './header';

/** Undoes the guards against formulas and lost zeros, and the quotes of a cell that follows ", ". */
export function plainText(cell: string, { isCode }: Column): string {
  const text = cell.replace(/^(?:\s+|=)"([^"]*)"\s*$|^'(?=[=+\-@\t\r])/, '$1').trim();
  if (!isCode) return text;
  const bare = text.replace(/^'(?=\d)/, '').replace(/^(\+?[\d,]+)[.,]00?$/, '$1');
  return /^\d{1,3}(,\d{2,3})*,\d{3}$/.test(bare) ? bare.replaceAll(',', '') : bare;
}

const ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|#+)$/;
const ROUNDED = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const DAY = '(0?[1-9]|[12]\\d|3[01])';
const YEAR = '(19|20)\\d\\d';
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const DATE = new RegExp(
  `^(\\d{4}-(0[1-9]|1[0-2])-[0-3]\\d|${DAY}/${DAY}/${YEAR}|${DAY}-${MONTH}(-\\d+)?|${MONTH}-\\d\\d)([ T]\\d+:.*)?$`,
  'i',
);

/** Why a cell cannot be what was meant. */
export function cellFault(text: string, { title, isRequired, isCode }: Column): Phrase | undefined {
  if (text === '') return isRequired ? (say) => say.imports.row.empty(title) : undefined;
  if (ERROR.test(text)) return (say) => say.imports.row.errorCell(title, text);
  if (isCode && ROUNDED.test(text)) return (say) => say.imports.row.rounded(title, text);
  if (isCode && DATE.test(text)) return (say) => say.imports.row.date(title, text);
}

/** "Total" and "Grand total: 1,204", but not a customer called Total Parco. */
export const isTotal = (cell: string): boolean =>
  /^(grand |sub[- ]?)?totals?( (rows|records|consumers|count))?[\s:=,\d]*$/i.test(cell.trim());
