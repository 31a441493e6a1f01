import * as z from 'zod';
import { complaintActions, complaintCategories, complaintStatuses } from '../complaintStatus';
import { fields } from '../fields';
import { ConsumerContact, ForConsumer, HydrantRef } from './account';
import { CalendarDate, Id, ListQuery, optional, Seen, Timestamp, typed, Version } from './common';

export const ComplaintInput = ForConsumer.extend({
  category: z.enum(complaintCategories, 'Choose what the complaint is about.'),
  requestId: optional(Id),
  text: typed(fields.complaint),
});
export type ComplaintInput = z.infer<typeof ComplaintInput>;

export const ComplaintQuery = ListQuery.extend({
  category: optional(z.enum(complaintCategories)),
  driverId: Id.optional().describe('The driver that its request had when it was filed. Empty for those with none.'),
  from: optional(CalendarDate).describe('With `to`: filed on these days.'),
  to: optional(CalendarDate),
});
export type ComplaintQuery = z.infer<typeof ComplaintQuery>;

export const ResolveInput = Seen.extend({ text: typed(fields.reply) });
export const ReplyInput = ResolveInput.extend({
  consumerId: optional(Id).describe("From staff: these are the caller's words, and not the hydrant's answer."),
});
export const ReopenInput = Seen.extend({ ...ForConsumer.shape, text: optional(typed(fields.reply)) });

export const ComplaintMoveInput = Seen.extend({ hydrantId: Id });

export const ReadInput = z.object({ version: z.int().describe('The version that was shown.') });

const IsNew = z.boolean().describe("The caller's side has not read it. An admin is told of the hydrant's.");

export const Reply = z.object({
  by: z.enum(['consumer', 'staff']),
  text: z.string(),
  at: Timestamp,
  isNew: IsNew,
  takenBy: z.string().optional().describe("For staff only: who wrote down a caller's words."),
});
export type Reply = z.infer<typeof Reply>;

export const Complaint = z.object({
  id: z.string(),
  version: Version,
  complaintNo: z.string(),
  consumerId: z.string(),
  requestId: z.string().nullable(),
  requestNo: z.string().nullable(),
  hydrantId: z.string(),
  hydrant: HydrantRef,
  category: z.enum(complaintCategories),
  text: z.string().describe('Empty where Not received was sent with no words, and after a deletion.'),
  status: z.enum(complaintStatuses),
  replies: z.array(Reply),
  isNew: IsNew,
  createdAt: Timestamp,
  resolvedAt: Timestamp.nullable(),
  reopenedAt: Timestamp.nullable(),
  actions: z.array(z.enum(complaintActions)).describe('What the caller may do now.'),
  callerActions: z
    .array(z.enum(complaintActions))
    .optional()
    .describe('For staff: what they may do by sending `consumerId`.'),
  textFrames: z
    .object({ reply: z.string(), resolve: z.string() })
    .optional()
    .describe('For staff, where the consumer has no app: the words that are texted around an answer.'),
  filedBy: z.string().optional().describe('For staff only: the clerk who filed it for a caller.'),
  consumer: ConsumerContact.optional().describe('For staff only.'),
});
export type Complaint = z.infer<typeof Complaint>;
