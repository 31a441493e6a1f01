import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';
import { cleanLine, fields } from '../../domain/fields';
import { limits } from '../../domain/limits';
import { toMobile } from '../core/lookup/mobile';
import type { Tables } from '../db/tables';
import type { Columns } from '../sheets/header';
import type { Importer, Values } from '../sheets/importer';
import type { Phrase } from '../words';

export type Field = keyof Tables['register'];

const each = (firsts: string[], lasts: string[]): string[] =>
  firsts.flatMap((first) => lasts.map((last) => `${first} ${last}`));
const holders = ['Consumer', 'Customer', 'Cons', 'Account', 'Acct', 'A/C'];

export const columns: Columns<Field> = {
  number: {
    title: 'Consumer No',
    names: [...each([...holders, 'Connection'], ['No', 'ID', 'Code']), 'صارف نمبر'],
    isRequired: true,
    isCode: true,
  },
  name: {
    title: 'Name',
    names: [...each([...holders, 'Owner', 'Full'], ['Name']), 'Name of Consumer', 'نام'],
    isRequired: true,
  },
  mobile: {
    title: 'Mobile',
    names: [
      ...each(['Mobile', 'Mob', 'Cell', 'Phone', 'Mobile Phone', 'Cell Phone'], ['', 'No']),
      'Contact No',
      'موبائل',
      'موبائل نمبر',
    ],
    isCode: true,
  },
  address: {
    title: 'Address',
    names: [...each([...holders, 'Service', 'Billing', 'Postal', 'Property'], ['Address']), 'پتہ'],
  },
};

const NO_NUMBER = /^([0\s.\p{Pd}]*|n[/.]?a\.?|nil|null|none|no|not available|unknown)$/iu;

/** What is plainly no mobile is stored as none. What may be a mistyped one, or two, is for a person to settle. */
function readMobile(text: string, country: CountryCode): { mobile: string | null; note?: Phrase } | Phrase {
  if (NO_NUMBER.test(text)) return { mobile: null, note: text ? (say) => say.imports.register.noNumber : undefined };
  const mobile = toMobile(text, country);
  if (mobile) return { mobile };
  const type = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false })?.getType();
  if (type === 'FIXED_LINE') return { mobile: null, note: (say) => say.imports.register.landline };
  return (say) => say.imports.register.notMobile(cleanLine(text).slice(0, fields.mobile.max));
}

export const rowReader =
  (country: CountryCode): Importer<Field>['read'] =>
  (cells) => {
    const number = fields.existingConsumerNo.clean(cells.number ?? '');
    const name = fields.name.clean(cells.name ?? '');
    const address = fields.address.clean(cells.address ?? '');
    if (number.length > limits.billNumber)
      return ({ field }) => field.tooLong(field.nouns.consumerNo, number.length, limits.billNumber);
    if (!/\d/.test(number)) return (say) => say.imports.register.notNumber(number);
    const problem = fields.name.problem(name) ?? (address ? fields.address.problem(address) : undefined);
    if (problem) return (say) => problem(say.field);

    const values: Values<Field> = { number, name };
    if (cells.address !== undefined) values.address = address || null;
    if (cells.mobile === undefined) return { values };
    const read = readMobile(cells.mobile, country);
    if (typeof read === 'function') return read;
    values.mobile = read.mobile;
    return { values, note: read.note };
  };
