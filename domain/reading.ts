// Numbers and dates as people write them, in a form or a file. Each gives undefined for what could mean two things.
import { asciiDigits } from './numbers';

const plain = (text: string): string => asciiDigits(text.normalize('NFKC')).trim();

/** Takes 1300, 1,300, 1 300 and 1300.00. "1.300" could be 1.3 or 1300. */
export function readWhole(text: string): number | undefined {
  const digits = /^(\d+|\d{1,3}(?:[, ']\d{2,3})*[, ']\d{3})(?:[.,]00?)?$/.exec(plain(text))?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

/** No angle reaches 1,000 degrees, so a comma here can only be a decimal comma. */
export function readDegrees(text: string): number | undefined {
  const number = plain(text)
    .replace('\u2212', '-')
    .replace(/[,\u066b]/, '.');
  return /^[+-]?\d*\.?\d+$/.test(number) ? Number(number) : undefined;
}

/** As degrees, but "2,500" could be 2.5 or 2500. */
export const readKm = (text: string): number | undefined =>
  /,\d{3}$/.test(plain(text)) ? undefined : readDegrees(text);

/** Year first only, as YYYY-MM-DD: 01/02/2027 is two dates. */
export function readDate(text: string): string | undefined {
  const [, year, month = '', day = ''] =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[T ]00:00(?::00)?Z?)?$/.exec(plain(text)) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return new Date(date).toJSON()?.startsWith(date) ? date : undefined;
}
