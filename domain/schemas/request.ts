import * as z from 'zod';
import { slots } from '../booking';
import { fields } from '../fields';
import { limits } from '../limits';
import { closeReasons, parties, requestActions, requestStatuses } from '../requestStatus';
import { failCauses, rulings } from '../trips';
import { ConsumerContact, ForConsumer, HydrantRef } from './account';
import { Demand, figures } from './report';
import { BookableDay } from './city';
import {
  CalendarDate,
  HydrantQuery,
  Id,
  ListQuery,
  numeric,
  optional,
  Point,
  Seen,
  Size,
  Timestamp,
  typed,
  Version,
} from './common';

export const Tariff = z.object({
  tankerSize: Size,
  baseCharge: z.int(),
  perKm: z.int(),
  minKm: z.number(),
  maxKm: z.number(),
  effectiveFrom: CalendarDate,
});
export type Tariff = z.infer<typeof Tariff>;

export const Charge = z.object({
  distanceKm: z.number(),
  baseCharge: z.int(),
  transportCharge: z.int(),
  totalCharge: z.int(),
  estimate: z.boolean().describe('The distance is the straight line times 1.3, not a road distance.'),
});
export type Charge = z.infer<typeof Charge>;

export const TariffQuery = HydrantQuery.extend({
  ...ForConsumer.shape,
  addressId: optional(Id).describe('Gives those in force at that address. All but an admin must give it.'),
});
export const QuoteInput = ForConsumer.extend({ addressId: Id, tankerSize: numeric(Size) });
export type QuoteInput = z.infer<typeof QuoteInput>;

export const Day = BookableDay.extend({
  state: z.enum(['open', 'full', 'closed', 'too_soon']),
  notice: z.string().optional(),
});
export type Day = z.infer<typeof Day>;

export const Quote = Charge.extend({
  quoteId: z.string(),
  class: z.string(),
  hydrant: HydrantRef,
  days: z.array(Day),
  prices: z
    .array(z.object({ tankerSize: Size, totalCharge: z.int(), isTooFar: z.boolean() }))
    .describe('Of every size that the hydrant offers, at this address.'),
});
export type Quote = z.infer<typeof Quote>;

export const BookingInput = ForConsumer.extend({
  quoteId: Id,
  preferredDate: CalendarDate,
  slot: z.enum(slots),
  note: optional(typed(fields.note)),
  anyway: z
    .boolean()
    .optional()
    .describe(
      "Even if the day is full, where the consumer's `mayBookAnyway` allows it. An admin's passes a ration too.",
    ),
  urgent: optional(typed(fields.reason)).describe('From an admin: why it is urgent.'),
});
export type BookingInput = z.infer<typeof BookingInput>;

export const ReasonInput = Seen.extend({ reason: typed(fields.reason) });
export const CloseInput = ReasonInput.extend({
  void: z.boolean().optional().describe('Voids its delivered trip too.'),
});
export type CloseInput = z.infer<typeof CloseInput>;
export const RulingInput = ReasonInput.extend({ stands: z.boolean() });
export type RulingInput = z.infer<typeof RulingInput>;
export const FailInput = Seen.extend({ cause: z.enum(failCauses, 'Choose why it could not be delivered.') });
export type FailInput = z.infer<typeof FailInput>;
export const ReassignInput = ReasonInput.extend({
  hydrantId: Id,
  anyway: z.boolean().optional().describe('Even if the day is full or closed there.'),
});
export type ReassignInput = z.infer<typeof ReassignInput>;
export const PostponeInput = Seen.extend({
  preferredDate: CalendarDate,
  slot: z.enum(slots),
  reason: optional(typed(fields.reason)).describe('Staff and admins must give it.'),
  anyway: z.boolean().optional().describe('From an admin: even if the day is full or too soon.'),
});
export type PostponeInput = z.infer<typeof PostponeInput>;
export const CrewInput = Seen.extend({
  tankerId: optional(Id),
  driverId: optional(Id),
  anyway: z.boolean().optional().describe('Even if the crew is out, or the booked day is still to come.'),
  reason: optional(typed(fields.reason)).describe('On dispatch: why it goes out of turn.'),
});
export const DeliverInput = Seen.extend({ deliveryCode: optional(typed(fields.deliveryCode)) });
export type DeliverInput = z.infer<typeof DeliverInput>;
export type CrewInput = z.infer<typeof CrewInput>;
export const CallerInput = Seen.extend(ForConsumer.shape);
export const DisputeInput = CallerInput.extend({ text: optional(typed(fields.complaint)) });
export type DisputeInput = z.infer<typeof DisputeInput>;

export const CorrectionInput = CallerInput.extend({
  addressText: typed(fields.address).optional(),
  note: typed(fields.note).optional().describe('An empty one removes it.'),
});
export type CorrectionInput = z.infer<typeof CorrectionInput>;

export const CountsQuery = HydrantQuery.extend({
  date: optional(CalendarDate),
  slot: optional(z.enum(slots)),
  tankerSize: optional(numeric(Size)),
});
export type CountsQuery = z.infer<typeof CountsQuery>;

export const QueueCounts = z.object({
  pending: z.int(),
  accepted: z.int(),
  dispatched: z.int(),
  delivered: z.int(),
  late: z.int(),
  unreached: z.int().describe('Those that the list gives for `toCall`.'),
  ...Demand.shape,
});
export type QueueCounts = z.infer<typeof QueueCounts>;

export const RequestQuery = ListQuery.extend({
  ...CountsQuery.shape,
  status: optional(z.enum(requestStatuses)),
  late: optional(z.stringbool()).describe('Only those that are late.'),
  outLong: optional(z.stringbool()).describe('Only those that have been on the road for over 6 hours.'),
  figure: optional(z.enum(figures)).describe('Those that a report counts in this figure, between `from` and `to`.'),
  driverId: optional(Id).describe('With `figure`.'),
  clerkId: optional(Id).describe('With `figure`.'),
  from: optional(CalendarDate),
  to: optional(CalendarDate),
  order: optional(z.enum(['oldest', 'newest', 'due'])).describe(
    '`due` is the line: urgent ones whose day has come, then by delivery day, then oldest first.',
  ),
  unreached: optional(z.stringbool()).describe('For staff: only the requests that are marked so.'),
  toCall: optional(z.stringbool()).describe(
    `For staff: the unreached that are open, and for ${limits.unreachedDays} days those that staff ended or whose driver was stopped.`,
  ),
});
export type RequestQuery = z.infer<typeof RequestQuery>;

export const TankerRequest = z.object({
  id: z.string(),
  version: Version,
  requestNo: z.string(),
  consumerId: z.string(),
  addressId: z.string(),
  addressSnapshot: z.string(),
  ...Point.shape,
  hydrantId: z.string(),
  hydrant: HydrantRef,
  class: z.string().describe('The one that it was priced for.'),
  urgent: z.boolean(),
  tankerSize: Size,
  preferredDate: CalendarDate,
  slot: z.enum(slots),
  note: z.string(),
  ...Charge.shape,
  reassigned: z.boolean().describe('It keeps the distance and price from its first hydrant, even an estimate.'),
  status: z.enum(requestStatuses),
  tankerId: z.string().nullable(),
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
  plateNo: z.string().nullable(),
  rejectReason: z.string().nullable(),
  closeNote: z.string().nullable().describe("The admin's reason, where closeReason is admin."),
  complaintId: z.string().nullable(),
  createdAt: Timestamp,
  acceptedAt: Timestamp.nullable(),
  dispatchedAt: Timestamp.nullable(),
  deliveredAt: Timestamp.nullable(),
  closedAt: Timestamp.nullable(),
  closeReason: z.enum(closeReasons).nullable(),
  late: z.boolean().describe('It is still waiting, and its day has ended.'),
  proven: z.boolean().describe('It was delivered with its code.'),
  codeLocked: z.boolean().describe('Five wrong codes were tried, so nobody is asked for its code.'),
  failCause: z.enum(failCauses).nullable().describe('Why its last trip failed, until it leaves again.'),
  ruling: z.enum(rulings).nullable().describe('On its delivered or disputed trip.'),
  ahead: z
    .int()
    .optional()
    .describe(
      "While it waits: how many will be served first. Not in a resident's booking's answer, nor in a list of several consumers' requests.",
    ),
  deliveryCode: z.string().nullable().optional().describe('For its consumer alone, and null unless it is on the road.'),
  actions: z.array(z.enum(requestActions)).describe('What the caller may do now.'),
  callerActions: z
    .array(z.enum(requestActions))
    .optional()
    .describe('For staff: what they may do by sending `consumerId`.'),
  consumer: ConsumerContact.optional().describe('For staff only.'),
  unreached: z
    .boolean()
    .optional()
    .describe('For staff only: the newest text to its consumer, or one that stops a driver, has not got through.'),
});
export type TankerRequest = z.infer<typeof TankerRequest>;

/** What an event's actor asked for. */
export const EventDetails = z
  .object({
    reason: z.string(),
    hydrantId: z.string(),
    preferredDate: CalendarDate,
    slot: z.enum(slots),
    totalCharge: z.int(),
    plateNo: z.string(),
    driverName: z.string(),
    anyway: z.boolean(),
    cause: z.enum(failCauses),
    stands: z.boolean(),
    urgent: z.boolean(),
    fromWaitlist: z.boolean(),
    addressText: z.string(),
    oldAddressText: z.string(),
    note: z.string(),
    oldNote: z.string(),
  })
  .partial();
export type EventDetails = z.infer<typeof EventDetails>;

export const RequestEvent = z.object({
  at: Timestamp,
  action: z.enum(['book', ...requestActions]),
  by: z.enum(parties),
  staffName: z.string().optional().describe('The clerk who acted. For staff only.'),
  details: EventDetails.optional(),
});
export type RequestEvent = z.infer<typeof RequestEvent>;

export const Message = z.object({
  kind: z.enum([...requestStatuses, 'reassigned', 'postponed', 'recalled', 'late', 'corrected', 'failed', 'ruled']),
  status: z.enum(['queued', 'sent', 'failed', 'dropped']),
  attempts: z.int(),
  delivery: z.enum(['unknown', 'delivered', 'undelivered']),
});
export type Message = z.infer<typeof Message>;

export const RequestDetail = TankerRequest.extend({
  events: z.array(RequestEvent),
  nearestMetres: z.int().nullable().optional().describe('For staff: how near its last trip has come to the pin.'),
  passes: z
    .int()
    .optional()
    .describe('For staff, while it is accepted: how many a dispatch now would pass. Over 10 is out of turn.'),
  messages: z.array(Message).optional().describe("For staff only: the consumer's texts."),
  driverText: Message.nullable().optional().describe('For staff only: the newest text to its driver.'),
  notReached: z
    .object({ consumer: z.boolean(), drivers: z.array(z.object({ name: z.string(), phone: z.string() })) })
    .optional()
    .describe('For staff only, while it is `unreached`: whom to call. The drivers are those who were told to stop.'),
});
export type RequestDetail = z.infer<typeof RequestDetail>;
