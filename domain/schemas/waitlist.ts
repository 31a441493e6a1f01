import * as z from 'zod';
import { slots } from '../booking';
import { fields } from '../fields';
import { Id, optional, Size, Timestamp, typed } from './common';

export const WaitlistInput = z.object({
  consumerId: optional(Id).describe('Staff and admins must give it.'),
  quoteId: Id,
  slot: z.enum(slots),
  note: optional(typed(fields.note)),
});
export type WaitlistInput = z.infer<typeof WaitlistInput>;

export const WaitlistEntry = z.object({
  id: z.string(),
  ahead: z.int().describe("How many joined this hydrant's list earlier, and still wait."),
  hydrant: z.object({ id: z.string(), name: z.string() }),
  addressSnapshot: z.string(),
  tankerSize: Size,
  slot: z.enum(slots),
  note: z.string(),
  totalCharge: z.int(),
  estimate: z.boolean(),
  createdAt: Timestamp,
  lapsesAt: Timestamp,
});
export type WaitlistEntry = z.infer<typeof WaitlistEntry>;

export const WaitlistMoveInput = z.object({ fromHydrantId: Id, hydrantId: Id });
export type WaitlistMoveInput = z.infer<typeof WaitlistMoveInput>;

export const WaitlistMove = z.object({
  moved: z.int(),
  left: z.int().describe('Those whose size the other hydrant does not offer them.'),
});
export type WaitlistMove = z.infer<typeof WaitlistMove>;
