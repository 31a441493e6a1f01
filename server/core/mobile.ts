import {
  getCountries,
  getCountryCallingCode,
  Metadata,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/max';
import { asciiDigits } from '../../domain/numbers';
import { invalid } from '../refusal';

/** The library's rules for one country, most of which its own types leave out. */
interface Plan {
  IDDPrefix(): string;
  nationalPrefixForParsing(): string | undefined;
  nationalNumberPattern(): string;
  type(name: 'MOBILE'): { pattern(): string; possibleLengths(): number[] } | undefined;
}
type Reader = (text: string) => string | undefined;

/**
 * Reads a mobile whose bare digits follow the calling code, a 0 or nothing, by the library's own patterns. Its parser
 * builds them anew for each number, which would be a quarter of an import's time. A country that shares its calling
 * code, or has any other rule for prefixes, is left to the parser.
 */
function plainReader(country: CountryCode): Reader {
  const [metadata, code] = [new Metadata(), getCountryCallingCode(country)];
  metadata.selectNumberingPlan(country);
  const plan = metadata.numberingPlan as unknown as Plan;
  const mobile = plan.type('MOBILE');
  const isShared = getCountries().some((other) => other !== country && getCountryCallingCode(other) === code);
  if (isShared || plan.nationalPrefixForParsing() !== '0' || !mobile?.pattern()) return () => undefined;
  const prefix = `(?:\\+${code}|(?!${code}|${plan.IDDPrefix()})0?)`;
  const plain = new RegExp(`^${prefix}(?!0)(?=(?:${plan.nationalNumberPattern()})$)(${mobile.pattern()})$`);
  return (text) => {
    const national = plain.exec(text)?.[1];
    return national && mobile.possibleLengths().includes(national.length) ? `+${code}${national}` : undefined;
  };
}
const plainReaders: Partial<Record<CountryCode, Reader>> = {};

/** The library's whole judgement of a number's digits. */
export function parseMobile(text: string, country: CountryCode): string | undefined {
  const number = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  if (number?.country !== country || number.ext) return undefined;
  // Some numbering plans do not tell mobiles from landlines.
  const type = number.getType();
  return type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE' ? number.number : undefined;
}

/** The E.164 form of a mobile number of that country, however it is spelled. */
export function toMobile(typed: string, country: CountryCode): string | undefined {
  const text = asciiDigits(typed.normalize('NFKC')).replace(
    /[\p{Cf}\p{Default_Ignorable_Code_Point}\p{Pd}\s().]/gu,
    '',
  );
  return (plainReaders[country] ??= plainReader(country))(text) ?? parseMobile(text, country);
}

export function requireMobile(typed: string, country: CountryCode, field: string): string {
  const mobile = toMobile(typed, country);
  if (!mobile) throw invalid((say) => say.input.notMobile(country), field);
  return mobile;
}
