import * as z from 'zod';
import { fields } from '../fields';
import { flagKinds } from '../trips';
import { Id, optional, Timestamp, typed } from './common';
import { Paging, Period } from './report';

export const FlagQuery = Period.partial().extend({
  ...Paging.shape,
  kind: optional(z.enum(flagKinds)),
  staffId: Id.optional().describe('Empty for those that name no clerk.'),
  driverId: Id.optional(),
  requestId: optional(Id),
  isNew: optional(z.stringbool()).describe('Only those that nobody has looked into.'),
});
export type FlagQuery = z.infer<typeof FlagQuery>;

export const ReviewInput = z.object({ note: typed(fields.reason) });

export const Flag = z.object({
  id: z.string(),
  kind: z.enum(flagKinds),
  requestId: z.string(),
  requestNo: z.string(),
  hydrantId: z.string(),
  at: Timestamp,
  staffName: z.string().nullable().describe('Who did the act. Null where no member of staff did.'),
  driverName: z.string().nullable(),
  passed: z.int().nullable().describe('With `out_of_turn`: how many it passed.'),
  reason: z.string().nullable().describe('The one that the clerk gave.'),
  review: z.object({ by: z.string(), at: Timestamp, note: z.string() }).nullable(),
});
export type Flag = z.infer<typeof Flag>;
