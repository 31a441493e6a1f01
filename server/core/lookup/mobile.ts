import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';
import { asciiDigits, withoutTelLink } from '../../../domain/numbers';
import { invalid } from '../../refusal';

/** The E.164 form of a mobile number of that country, however it is spelled. */
export function toMobile(typed: string, country: CountryCode): string | undefined {
  const text = withoutTelLink(asciiDigits(typed.normalize('NFKC'))).replace(
    /[\p{Cf}\p{Default_Ignorable_Code_Point}\p{Pd}\s().]/gu,
    '',
  );
  const number = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  if (number?.country !== country || number.ext) return undefined;
  // Some numbering plans do not tell mobiles from landlines.
  const type = number.getType();
  return type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE' ? number.number : undefined;
}

export function requireMobile(typed: string, country: CountryCode, field: string): string {
  const mobile = toMobile(typed, country);
  if (!mobile) throw invalid((say) => say.input.notMobile(country), field);
  return mobile;
}
