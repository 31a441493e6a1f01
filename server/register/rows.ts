import { cleanLine, fields } from '../../domain/fields';
import { limits } from '../../domain/limits';
import type { City } from '../core/loadedCity/city';
import { mobileInCell } from '../core/lookup/mobileCell';
import { meansNone } from '../sheets/cells';
import type { Clean, Importer } from '../sheets/importer';
import type { Phrase } from '../words';
import type { Field } from './columns';

export const notClass =
  (text: string, classes: City['classes']): Phrase =>
  (say) =>
    say.imports.register.notClass(
      text,
      classes.map(({ name }) => name),
    );

// Each of these leaves a bad cell out of the row's values, so that what is stored stays.

function readMobile(row: Clean<Field>, text: string, { country }: City): void {
  const mobile = text === '' ? null : mobileInCell(text, country);
  if (mobile === null || typeof mobile === 'string') row.values.mobile = mobile;
  else if (mobile.reason === 'unclear') row.flaws.push(mobile.flaw);
  else if (mobile.reason === 'landline') row.note = (say) => say.imports.register.landline;
  else {
    row.values.mobile = null;
    row.note = (say) => say.imports.register.noNumber;
  }
}

function readAddress(row: Clean<Field>, text: string): void {
  const address = fields.address.clean(text);
  const problem = address ? fields.address.problem(address) : undefined;
  if (problem) row.flaws.push((say) => problem(say.field));
  else row.values.address = meansNone(address) ? null : address;
}

function readClass(row: Clean<Field>, text: string, { classes }: City): void {
  const typed = cleanLine(text).toLowerCase();
  const found =
    classes.find(({ code }) => code.toLowerCase() === typed) ??
    classes.find(({ name }) => name.toLowerCase() === typed);
  if (found || meansNone(text)) row.values.class = found?.code ?? null;
  else row.flaws.push(notClass(cleanLine(text).slice(0, fields.name.max), classes));
}

export const rowReader =
  (city: City): Importer<Field>['read'] =>
  (cells) => {
    const number = fields.existingConsumerNo.clean(cells.number ?? '');
    const name = fields.name.clean(cells.name ?? '');
    if (number.length > limits.billNumber)
      return ({ field }) => field.tooLong(field.nouns.consumerNo, number.length, limits.billNumber);
    if (!/\d/.test(number)) return (say) => say.imports.register.notNumber(number);
    if (!/\p{L}/u.test(name)) return (say) => say.imports.register.notName(name.slice(0, fields.name.max));

    const row: Clean<Field> = { values: { number, name }, flaws: [] };
    if (fields.name.problem(name)) {
      row.values.name = Array.from(name).slice(0, fields.name.max).join('').trim();
      row.flaws.push((say) => say.imports.register.nameCut(fields.name.max));
    }
    if (cells.mobile !== undefined) readMobile(row, cells.mobile, city);
    if (cells.address !== undefined) readAddress(row, cells.address);
    if (cells.class !== undefined) readClass(row, cells.class, city);
    return row;
  };
