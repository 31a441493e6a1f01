import * as z from 'zod';
import { fields } from '../fields';
import { Id, numeric, optional, Timestamp, typed } from './common';
import { Format, Paging, Period } from './report';

const notAnAmount = 'Enter a whole amount, such as 1300.';

export const HandInInput = z.object({
  driverId: Id,
  amount: numeric(z.int(notAnAmount).min(1, notAnAmount).max(1e9, 'That is too large.')),
  note: optional(typed(fields.note)),
  hydrantId: optional(Id).describe("From an admin: whose cash it is, where that is not the driver's present hydrant."),
});
export type HandInInput = z.infer<typeof HandInInput>;

export const ReversalInput = z.object({ reason: typed(fields.reason) });

export const CashQuery = Period.partial().extend({ format: Format });
export type CashQuery = z.infer<typeof CashQuery>;

export const cashFigures = ['opening', 'charged', 'adjusted', 'handedIn', 'balance'] as const;
export type CashFigure = (typeof cashFigures)[number];

export const CashFigures = z.object({
  opening: z.int(),
  charged: z.int(),
  adjusted: z.int(),
  handedIn: z.int().describe('Less what was reversed.'),
  balance: z.int().describe('Opening, plus charged and adjusted, less handed in.'),
});
export type CashFigures = z.infer<typeof CashFigures>;

export const CashRow = CashFigures.extend({ driverId: z.string(), name: z.string(), phone: z.string() });
export type CashRow = z.infer<typeof CashRow>;

export const CashBook = z.object({
  items: z.array(CashRow),
  nextCursor: z.null(),
  total: CashFigures,
  outstanding: z.int().describe('The balances that are owed, which the total nets with those in credit.'),
});
export type CashBook = z.infer<typeof CashBook>;

export const EntryQuery = Period.partial().extend({
  ...Paging.shape,
  driverId: optional(Id),
  figure: optional(z.enum(cashFigures)).describe('The entries that add up to it. With none, all of these days.'),
});
export type EntryQuery = z.infer<typeof EntryQuery>;

export const CashEntry = z.object({
  id: z.string(),
  kind: z.enum(['charge', 'adjustment', 'hand_in', 'reversal']),
  at: Timestamp,
  hydrantId: z.string(),
  driverId: z.string(),
  driverName: z.string(),
  amount: z.int().describe("A hand-in's lowers what the driver owes, and its reversal's is negative."),
  owed: z.int().describe('What it adds to his balance.'),
  requestId: z.string().nullable(),
  requestNo: z.string().nullable(),
  staffName: z.string().nullable(),
  note: z.string().describe("A hand-in's note, or a reversal's reason."),
  isReversed: z.boolean(),
});
export type CashEntry = z.infer<typeof CashEntry>;
