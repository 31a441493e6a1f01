import * as z from 'zod';
import { errorStatus, type ErrorCode } from '../errors';
import { cleanLine, type FieldRule } from '../fields';
import { limits } from '../limits';
import { asciiDigits } from '../numbers';
import { tripOutcomes } from '../trips';
import { fieldWords, languages } from '../words';

/** A typed field, cleaned and checked by its rule. */
export function typed(rule: FieldRule) {
  return z
    .string({ error: (issue) => (issue.input == null ? rule.problem('')?.(fieldWords) : undefined) })
    .overwrite(rule.clean)
    .check(({ value, issues }) => {
      const problem = rule.problem(value);
      if (problem) issues.push({ code: 'custom', message: problem(fieldWords), params: { problem }, input: value });
    });
}

/** Left out, null and blank all mean "not given". */
export function optional<T extends z.ZodType>(schema: T) {
  const isBlank = (value: unknown) => value === null || (typeof value === 'string' && cleanLine(value) === '');
  return z.preprocess((value) => (isBlank(value) ? undefined : value), schema.optional()).optional();
}

/** A number, also when it arrives as text in any keyboard's digits. */
export function numeric<T extends z.ZodType<number>>(schema: T) {
  return z.preprocess((value) => {
    const text = typeof value === 'string' ? asciiDigits(cleanLine(value)) : '';
    return /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : value;
  }, schema);
}

/** Cleaned so that it is safe to look up. One that is malformed simply names no record. */
export const Id = z.string().overwrite(cleanLine);
export const IdParams = z.object({ id: Id });
export const Timestamp = z.iso.datetime();
export const CalendarDate = z
  .string()
  .overwrite((text) => asciiDigits(cleanLine(text)))
  .check(z.iso.date('Write the date as YYYY-MM-DD.'));
const notASize = 'A tanker size is a whole number, such as 1000.';
export const Size = z.int(notASize).min(1, notASize).max(1_000_000, notASize);

export const Version = z.int().describe('Goes up with each change to the record.');

/** A write may say which version its sender saw. If the record has moved on, it is refused as `changed`. */
export const Seen = z.object({ version: optional(z.int()) });

/** An edit: any of a create's fields, and the version that was seen. */
export const patchOf = <Shape extends z.ZodRawShape>(input: z.ZodObject<Shape>) => input.partial().extend(Seen.shape);

export const Point = z.object({ lat: z.number(), lng: z.number() });
export type Point = z.infer<typeof Point>;

export const HydrantQuery = z.object({ hydrantId: optional(Id).describe("With none, an admin's is the whole city.") });

const pageSize = `A page holds 1 to ${limits.pageRows} rows.`;
export const ListQuery = HydrantQuery.extend({
  state: optional(z.enum(['open', 'closed'])),
  q: optional(z.string().max(80, 'Search for at most 80 characters.')),
  consumerId: optional(Id).describe("For staff: one consumer's."),
  cursor: optional(numeric(z.int('Use the nextCursor of the page before.').min(0))),
  limit: optional(numeric(z.int(pageSize).min(1, pageSize).max(limits.pageRows, pageSize))),
  ids: optional(
    z
      .string()
      .transform((text) => text.split(',').map(cleanLine))
      .refine(({ length }) => length <= limits.pageRows, pageSize),
  ).describe('Only these records, separated by commas, where the list holds them.'),
});
export type ListQuery = z.infer<typeof ListQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(item: T) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export type RankedPage<T> = Page<T> & { ranks: number[] };

export function rankedPageOf<T extends z.ZodType>(item: T) {
  return pageOf(item).extend({ ranks: z.array(z.number()).describe("Each item's place in its list, lowest first.") });
}

export const ErrorBody = z.object({
  code: z.enum(Object.keys(errorStatus) as ErrorCode[]),
  message: z.string(),
  field: z.string().optional().describe('The input at fault, as a dotted path.'),
  retryAfter: z.int().optional().describe('Seconds to wait, as in the Retry-After header.'),
  version: z.int().optional().describe("The record's version, where its state is why the call was refused."),
  nextDate: CalendarDate.optional().describe('With `too_soon`: the first day that can be booked.'),
  requestNo: z
    .string()
    .optional()
    .describe("With the 404 of a driver's link that has lately ended, as are the next three."),
  outcome: z.enum(tripOutcomes).optional(),
  language: z.enum(languages).optional(),
  helpline: z.string().nullable().optional(),
  savedId: z.string().optional().describe('What an earlier try saved, where this one differs from it.'),
});
export type ErrorBody = z.infer<typeof ErrorBody>;
