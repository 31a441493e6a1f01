import { findPhoneNumbersInText, type CountryCode } from 'libphonenumber-js/max';
import { cleanLine, fields } from '../../../domain/fields';
import { meansNone } from '../../sheets/cells';
import type { Phrase } from '../../words';
import { toMobile } from './mobile';

const LONGEST_SEARCHED = 200;

/** Why a cell of a file gives no mobile. */
export type NoMobile = { reason: 'none' | 'landline' | 'unclear'; flaw: Phrase };

/** The one mobile in a cell, which may also hold a landline or some words. */
export function mobileInCell(text: string, country: CountryCode): string | NoMobile {
  const whole = toMobile(text, country);
  if (whole) return whole;
  const flaw: Phrase = (say) => say.imports.row.notMobile(cleanLine(text).slice(0, fields.mobile.max));
  if (meansNone(text)) return { reason: 'none', flaw };
  if (text.length > LONGEST_SEARCHED) return { reason: 'unclear', flaw };

  // The library takes what follows a comma for an extension, and misses a number that touches a letter.
  const found = findPhoneNumbersInText(text.replace(/[,;#\p{L}]+/gu, ' | '), country).map(({ number }) => number);
  const [mobile, another] = new Set(found.flatMap(({ number }) => toMobile(number, country) ?? []));
  if (mobile && !another) return mobile;
  const areLandlines = found.length > 0 && found.every((number) => number.getType() === 'FIXED_LINE');
  return { reason: areLandlines ? 'landline' : 'unclear', flaw };
}
