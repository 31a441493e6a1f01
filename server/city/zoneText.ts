import { cleanLine } from '../../domain/fields';

/** How exports write a number that was kept as a float: `2.0`, `2.5000000000000000` or `2.00000000000e+000`. */
const FLOAT = /^\d{1,15}\.(0+|\d{6,}(e[+-]?\d{1,3})?)$/i;

/** A name as a person would write it. Ward `1.10` stays as it is, since it is not ward `1.1`. */
export function tidyName(name: string): string {
  const line = cleanLine(name);
  return FLOAT.test(line) ? String(Number(line)) : line;
}

/** A name's identity, whatever its letter case and spacing. */
export const zoneKey = (name: string): string => tidyName(name).normalize('NFKC').toLowerCase();
