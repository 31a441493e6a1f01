import { format, isDateFormat, isValidFormat } from 'numfmt';
import type { Zip } from './zippedXml';

export type ShowNumber = (value: number) => string;

/** Excel keeps 15 digits, so a longer number is shown as the rounded thing that it is. */
const isExact = (value: number): boolean => Math.abs(value) < 1e15;
export const plainNumber: ShowNumber = (value) =>
  isExact(value) ? String(Number(value.toPrecision(15))) : value.toExponential();

const isBuiltInDate = (id: number): boolean =>
  (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 45 && id <= 47) || (id >= 50 && id <= 58);

/** As 00000000, 0000-0000000 and "KW"0 do. Their zeros and letters are part of what the sheet says. */
const addsCharacters = (pattern: string): boolean =>
  /^[^.;]*(0[^.;]*0|["\\][a-z\d])/i.test(pattern.replace(/\[.*?]/g, ''));

/** A Mac's workbook may count its days from 1904, which is this many after 1900. */
const DAYS_TO_1904 = 1462;

/** Written with its month's name, by which it is told from a consumer number that only looks like a date. */
export const dateText = (date: Date | number): string => format('d-mmm-yyyy', date, { ignoreTimezone: true });

/** How a format turns a number into text. */
export function showing(id: number, pattern = '', is1904 = false): ShowNumber {
  const isCustom = pattern !== '' && isValidFormat(pattern);
  if (isCustom ? isDateFormat(pattern) : isBuiltInDate(id))
    return (value) => dateText(value + (is1904 ? DAYS_TO_1904 : 0));
  if (!isCustom || !addsCharacters(pattern)) return plainNumber;
  return (value) => (isExact(value) ? format(pattern, value) : plainNumber(value));
}

/** How each of a workbook's cell styles turns a number into text. */
export async function readNumberFormats(zip: Zip, path: string, is1904: boolean): Promise<ShowNumber[]> {
  const patterns = new Map<number, string | undefined>();
  const styles: ShowNumber[] = [];
  let list = '';
  await zip.read(path, {
    open(name, attribute) {
      if (/^(numFmts|cellXfs|cellStyleXfs|dxfs)$/.test(name)) list = name;
      const id = Number(attribute('numFmtId'));
      if (list === 'numFmts' && name === 'numFmt') patterns.set(id, attribute('formatCode'));
      if (list === 'cellXfs' && name === 'xf') styles.push(showing(id, patterns.get(id), is1904));
    },
  });
  return styles;
}
