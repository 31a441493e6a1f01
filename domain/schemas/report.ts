import * as z from 'zod';
import { CalendarDate, HydrantQuery, optional, pageOf } from './common';

export const groupings = ['day', 'hydrant', 'driver', 'clerk'] as const;
export const figures = ['delivered', 'proven', 'disputed', 'booked', 'rejected'] as const;
export type Figure = (typeof figures)[number];

export const ReportQuery = HydrantQuery.extend({
  from: CalendarDate,
  to: CalendarDate,
  by: optional(z.enum(groupings)).describe('By day, if left out. The clerk is the one who dispatched.'),
  format: optional(z.enum(['json', 'csv'])),
});
export type ReportQuery = z.infer<typeof ReportQuery>;

/** A waiting list as it is now. */
export const Demand = z.object({
  waiting: z.int().describe('How many are on the waiting list now.'),
  longestWaitHours: z.int().nullable().describe('For how long the first of them has waited.'),
});
export type Demand = z.infer<typeof Demand>;

export const ReportRow = z.object({
  key: z.string().describe('A date, or the id of a hydrant, driver or clerk.'),
  name: z.string(),
  delivered: z.int(),
  proven: z.int().describe('Delivered with the code.'),
  disputed: z.int().describe('After delivery, or on the road.'),
  cashDue: z.int().describe('It leaves out disputed trips.'),
  medianHours: z.number().nullable().describe('From booking to delivery, to a tenth.'),
  booked: z.int().optional().describe('By day or hydrant: bookings made on these days.'),
  rejected: z.int().optional(),
  ...Demand.partial().shape,
});
export type ReportRow = z.infer<typeof ReportRow>;

export const Report = pageOf(ReportRow).extend({ total: ReportRow });
export type Report = z.infer<typeof Report>;
