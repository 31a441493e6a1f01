// The shape of a city file. YAML is read with its failsafe schema, so every value arrives as the text that was typed.
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
import * as z from 'zod';
import type { Unit } from '../../domain/booking';
import { cleanLine, fields } from '../../domain/fields';
import { DaysBetween } from '../../domain/schemas/admin';
import { Languages } from '../../domain/schemas/city';
import { asciiDigits } from '../../domain/numbers';
import { readDate, readDegrees, readWhole } from '../../domain/reading';
import { optional, Size, typed } from '../../domain/schemas/common';
import { classesOf } from '../city/classes';
import { timeZoneOf } from '../city/details';
import { en } from '../words';

const line = z.string().overwrite(cleanLine).min(1, 'is empty');

/** A value that `read` understands, or else a message that quotes it and says what is wanted. */
function scalar<T>(wanted: string, read: (text: string) => T | undefined) {
  return line.transform((text, ctx) => {
    const value = read(asciiDigits(text.normalize('NFKC')));
    if (value === undefined) ctx.addIssue(`"${text}" is not ${wanted}`);
    return value as T;
  });
}

const whole = scalar('a whole number, such as 1300', readWhole).pipe(z.number().max(1e9, 'is too large'));
const decimal = scalar('a number, such as 24.917', readDegrees);

const km = z
  .string()
  .refine((text) => !/,\d{3}$/.test(text), 'has a comma that could mark decimals or thousands: write 2.5 or 2500')
  .pipe(decimal)
  .pipe(z.number().min(0, 'must not be negative').max(10_000, 'is too large'));
const degrees = (most: number) =>
  decimal.pipe(z.number().refine((value) => Math.abs(value) <= most, `must be WGS 84 degrees, -${most} to ${most}`));
const lat = degrees(90);
const lng = degrees(180);

const date = scalar('a date written year first, such as 2021-01-31', readDate);

const yesOrNo = scalar('true or false', (text) =>
  /^(true|yes|on|1)$/i.test(text) ? true : /^(false|no|off|0)$/i.test(text) ? false : undefined,
);

const country = scalar('a two-letter country code, such as PK', (text) =>
  isSupportedCountry(text.toUpperCase()) ? (text.toUpperCase() as CountryCode) : undefined,
);

const timeZone = scalar('a time zone, such as Asia/Karachi', timeZoneOf);

const unit = scalar(
  'gallons or litres',
  (text) =>
    (/^gal(lons?)?$/i.test(text) ? 'gallons' : /^(l|lit(re|er)s?)$/i.test(text) ? 'litres' : undefined) as
      Unit | undefined,
);

/** A mapping whose keys may be spelled in any letter case, with or without `_`, `-` or spaces. */
function entry<Shape extends z.ZodRawShape>(shape: Shape) {
  const plain = (key: string): string => key.toLowerCase().replace(/[\s_-]/g, '');
  const known = new Map(Object.keys(shape).map((key) => [plain(key), key]));
  const unknownKey = (key: string, value: unknown): string =>
    /^\d+$/.test(key)
      ? `a comma inside { } cut a number in two before "${key}": leave the comma out`
      : value === null
        ? `unknown key "${key}": if it belongs to the text before its comma, put that text in quotes`
        : `unknown key "${key}" (the keys here are ${Object.keys(shape).join(', ')})`;

  return z.preprocess((value, ctx) => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    const renamed: Record<string, unknown> = {};
    for (const [key, item] of Object.entries(value)) {
      const name = known.get(plain(key));
      if (name && !(name in renamed)) renamed[name] = item;
      else
        ctx.addIssue({ code: 'custom', path: [key], message: name ? `${name} is given twice` : unknownKey(key, item) });
    }
    return renamed;
  }, z.object(shape));
}

const listOf = <T extends z.ZodType>(item: T) => optional(z.array(item)).transform((items) => items ?? []);

const code = line.max(40, 'has more than 40 characters').toLowerCase();

const ClassEntry = entry({
  code,
  name: typed(fields.name),
  daysBetween: optional(whole.pipe(DaysBetween)),
  urgent: optional(yesOrNo),
});

const TariffEntry = entry({
  tankerSize: whole.pipe(Size),
  class: optional(code),
  baseCharge: optional(whole),
  perKm: optional(whole),
  minKm: optional(km),
  maxKm: optional(km),
  withdrawn: optional(yesOrNo),
  effectiveFrom: date,
});

const HydrantEntry = entry({
  code,
  name: typed(fields.name),
  lat,
  lng,
  zone: z
    .preprocess((value) => (typeof value === 'string' && cleanLine(value) ? [value] : value), listOf(line))
    .optional()
    .transform((names) => names ?? []),
  active: optional(yesOrNo),
  dailyCapacity: whole,
  tariffs: listOf(TariffEntry),
  staff: listOf(entry({ name: typed(fields.name), mobile: line })),
});

export const CityFile = entry({
  name: typed(fields.name),
  country,
  timeZone,
  currency: line.max(8, 'has more than 8 characters'),
  unit: optional(unit),
  utility: optional(line.max(80, 'has more than 80 characters')),
  languages: optional(
    z.preprocess((value) => [value].flat().map((code) => String(code).trim().toLowerCase()), Languages),
  ),
  helpline: optional(typed(fields.helpline)),
  bounds: entry({ south: lat, west: lng, north: lat, east: lng }).refine(
    ({ south, west, north, east }) => south < north && west < east,
    'south must be less than north, and west less than east',
  ),
  classes: listOf(ClassEntry).transform((listed, ctx) =>
    classesOf(listed, (phrase, path) => ctx.addIssue({ code: 'custom', path, message: phrase(en) })),
  ),
  zones: optional(z.string().trim()),
  zoneName: optional(line),
  hydrants: listOf(HydrantEntry),
  places: listOf(entry({ text: typed(fields.address), lat, lng })),
});
export type CityFile = z.infer<typeof CityFile>;
