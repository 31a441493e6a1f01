import * as z from 'zod';
import { complaintCategories } from '../complaintStatus';
import { rulings, tripCauses, tripOutcomes } from '../trips';
import { CalendarDate, HydrantQuery, Id, ListQuery, optional, pageOf, Timestamp } from './common';

export const groupings = ['day', 'hydrant', 'driver', 'clerk', 'tanker', 'owner', 'class', 'consumer'] as const;
export type Grouping = (typeof groupings)[number];

const tripCounts = ['delivered', 'proven', 'unproven', 'disputed', 'failed'] as const;
export const tripFigures = [...tripCounts, 'volume', 'cashDue', 'adjusted', 'inDispute'] as const;
export type TripFigure = (typeof tripFigures)[number];

/** Those that count requests. */
export const figures = [...tripCounts, 'booked', 'rejected'] as const;
export type Figure = (typeof figures)[number];

export const Period = HydrantQuery.extend({ from: CalendarDate, to: CalendarDate });
export type Period = z.infer<typeof Period>;

export const Format = optional(z.enum(['json', 'csv']));
export const Paging = ListQuery.pick({ cursor: true, limit: true });

export const ReportQuery = Period.extend({
  by: optional(z.enum(groupings)).describe(
    'By day, if left out. The clerk is the one who dispatched, but for `unproven`, where it is the one who marked it.',
  ),
  format: Format,
});
export type ReportQuery = z.infer<typeof ReportQuery>;

/** A waiting list as it is now. */
export const Demand = z.object({
  waiting: z.int().describe('How many are on the waiting list now.'),
  longestWaitHours: z.int().nullable().describe('For how long the first of them has waited.'),
});
export type Demand = z.infer<typeof Demand>;

export const ReportRow = z.object({
  key: z.string().describe("A date, an owner's name, a class's code, or else an id. Empty where none was recorded."),
  name: z.string(),
  detail: z.string().optional().describe("What tells two of one name apart: a driver's phone, or a consumer's number."),
  delivered: z.int(),
  proven: z.int().describe('Delivered with the code.'),
  unproven: z.int(),
  disputed: z.int().describe('After delivery, or on the road.'),
  failed: z.int(),
  volume: z.int().describe("Of the delivered trips, in the city's unit."),
  cashDue: z.int().describe('Charges and adjustments made on these days. It never changes afterwards.'),
  adjusted: z.int().describe('What of `cashDue` is adjustments.'),
  inDispute: z.int().describe('The prices of the disputed trips that await a ruling.'),
  flags: z.int().optional().describe('By clerk or driver, for admins and auditors.'),
  samePin: z.int().optional().describe('By consumer: how many others took loads within 30 m of one of their pins.'),
  medianHours: z.number().nullable().describe('From booking to delivery, to a tenth.'),
  booked: z.int().optional().describe('By day or hydrant: bookings made on these days.'),
  rejected: z.int().optional(),
  ...Demand.partial().shape,
});
export type ReportRow = z.infer<typeof ReportRow>;

export const Report = pageOf(ReportRow).extend({ total: ReportRow });
export type Report = z.infer<typeof Report>;

export const TripQuery = Period.extend({
  ...Paging.shape,
  figure: z
    .enum([...tripFigures, 'samePin'])
    .describe("`samePin` takes a consumer's id as `key`, and lists each other's last load there."),
  by: optional(z.enum(groupings)).describe(
    "With `key`, one row of the summary. A day's row is asked for by its dates.",
  ),
  key: Id.optional(),
});
export type TripQuery = z.infer<typeof TripQuery>;

/** One time that a tanker left. */
export const TripRecord = z.object({
  id: z.string(),
  requestId: z.string(),
  requestNo: z.string(),
  consumerNo: z.string(),
  consumerName: z.string(),
  tankerSize: z.int(),
  price: z.int(),
  plateNo: z.string().nullable(),
  owner: z.string().nullable(),
  driverName: z.string().nullable(),
  dispatchedBy: z.string().nullable(),
  endedBy: z.string().nullable().describe("A member of staff's name, or else `driver` or `consumer`."),
  leftAt: Timestamp,
  endedAt: Timestamp.nullable(),
  outcome: z.enum(tripOutcomes).nullable().describe('Null while it is out.'),
  cause: z.enum(tripCauses).nullable(),
  proven: z.boolean(),
  disputed: z.boolean(),
  ruling: z.enum(rulings).nullable(),
  nearestMetres: z.int().nullable().describe('How near it came to the pin. Null with no fix.'),
});
export type TripRecord = z.infer<typeof TripRecord>;

export const TripInFigure = TripRecord.extend({ amount: z.int().describe('What it adds to the figure.') });
export type TripInFigure = z.infer<typeof TripInFigure>;

const EarlierDisputes = z.object({ count: z.int(), newest: z.array(TripRecord).describe('Up to five.') });

export const Evidence = z.object({
  trips: z.array(TripRecord).describe("The request's own, oldest first."),
  driver: EarlierDisputes.describe("Of its last trip's driver."),
  consumer: EarlierDisputes,
});
export type Evidence = z.infer<typeof Evidence>;

export const ComplaintCountQuery = Period.extend({
  by: optional(z.enum(['category', 'hydrant', 'driver'])).describe('By category, if left out.'),
  category: optional(z.enum(complaintCategories)),
  driverId: optional(Id),
});
export type ComplaintCountQuery = z.infer<typeof ComplaintCountQuery>;

export const ComplaintCount = ReportRow.pick({ key: true, name: true, detail: true }).extend({ count: z.int() });
export type ComplaintCount = z.infer<typeof ComplaintCount>;
